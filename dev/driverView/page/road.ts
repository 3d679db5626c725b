import type { Scenario } from '../../../src/domain/scenario';
import { disc, fade, HEIGHT, HORIZON, scatter, shape, times, WIDTH, type Brush } from './brush';
import { paintCloud, paintFall, paintHaze, paintLand, paintShade, paintSky } from './landscape';

// The road is measured in metres: `side` to the driver's right, and `ahead` of them.
const FOCAL_PX = 760;
const EYE_HEIGHT = 1.5;
const LANE = 3.6;
const SPEED = 12;
const LOOP = 180;
const VISIBILITY = { clear: LOOP, rain: 130, snow: 100, fog: 45 };

const TRAFFIC = {
  none: { oncoming: 0, followingAt: [] },
  light: { oncoming: 1, followingAt: [] },
  moderate: { oncoming: 3, followingAt: [30] },
  intense: { oncoming: 8, followingAt: [16] },
  congested: { oncoming: 22, followingAt: [7] },
};
const CAR_COLOURS = ['#2563eb', '#e2e8f0', '#b91c1c', '#475569', '#d97706'];
const CAR_LAMPS = 'M-.8-.78h.4v.16h-.4zM.4-.78h.4v.16h-.4z';
const BONNET = `M0 ${HEIGHT}v-14Q${WIDTH / 2} ${HEIGHT - 90} ${WIDTH} ${HEIGHT - 14}v14z`;

interface Place {
  side: number;
  ahead: number;
}

const project = (side: number, ahead: number) =>
  [WIDTH / 2 + (side * FOCAL_PX) / ahead, HORIZON + (EYE_HEIGHT * FOCAL_PX) / ahead] as const;

function strip(side: number, width: number, from = 1, to = 2000) {
  const [left, right] = [side - width / 2, side + width / 2];
  return `M${[project(left, from), project(left, to), project(right, to), project(right, from)].join('L')}z`;
}

/** How far ahead one of `count` evenly spaced things is, as they pass by in a loop. */
const passing = (index: number, count: number, metres: number) =>
  1 + LOOP - (((index * LOOP) / count + metres) % LOOP);

/** Paints in metres, with the origin where the thing stands. It fades in as it comes into sight. */
function paintAt(brush: Brush, { side, ahead }: Place, visibility: number, paint: () => void) {
  if (ahead >= visibility) return;
  brush.save();
  brush.globalAlpha = Math.min(1, 1.7 * (1 - ahead / visibility));
  brush.translate(...project(side, ahead));
  brush.scale(FOCAL_PX / ahead, FOCAL_PX / ahead);
  paint();
  brush.restore();
}

function paintTree(brush: Brush, isSnowy: boolean) {
  shape(brush, '#4a3526', 'M-.2 0h.4v-1.2h-.4z');
  shape(brush, '#1f5138', 'M-2-1l1-2h-.5l.9-1.8h-.4l1-2.2 1 2.2h-.4l.9 1.8h-.5l1 2z');
  shape(brush, isSnowy ? '#eef3f9' : '#2d6b47', 'M-2-1l1-2h-.5l.9-1.8h-.4l1-2.2v5z');
}

function paintCar(brush: Brush, colour: string) {
  shape(brush, '#11151c', 'M-.85 0h.35v-.2h1v.2h.35v-.4h-1.7z');
  shape(brush, colour, 'M-.9-.25v-.55l.12-.15.18-.5h1.2l.18.5.12.15v.55z');
  shape(brush, '#1c2736', 'M-.67-.95l.14-.42h1.06l.14.42zM-.3-.52h.6v.14h-.6z');
}

function paintScene(brush: Brush, scenario: Scenario, metres: number, seconds: number) {
  const { weather, timeOfDay, traffic } = scenario;
  const { oncoming, followingAt } = TRAFFIC[traffic];
  const trees = times(44, (index) => ({
    side: index % 2 ? 5.5 + scatter(index) * 16 : -9 - scatter(index) * 16,
    ahead: passing(index, 44, metres),
    paint: () => paintTree(brush, weather === 'snow'),
  }));
  const cars = [
    ...followingAt.map((ahead) => ({ side: 0, ahead: ahead + Math.sin(seconds / 2) })),
    ...times(oncoming, (index) => ({ side: -LANE, ahead: passing(index + 0.7, oncoming, 2 * metres) })),
  ].map((place, index) => ({
    ...place,
    paint: () => paintCar(brush, CAR_COLOURS[index % CAR_COLOURS.length] ?? ''),
  }));

  brush.clearRect(0, 0, WIDTH, HEIGHT);
  paintLand(brush, scenario);
  shape(brush, weather === 'snow' ? '#8792a3' : '#454b57', strip(-LANE / 2, 2 * LANE + 0.8));
  const dashes = times(20, (dash) => passing(dash, 20, metres)).map((at) =>
    strip(-LANE / 2, 0.14, at, at + 3),
  );
  shape(brush, '#f1f5f9', [strip(LANE / 2, 0.14), strip(-1.5 * LANE, 0.14), ...dashes].join(''));
  paintHaze(brush, scenario);
  paintCloud(brush, scenario);
  for (const thing of [...trees, ...cars].sort((a, b) => b.ahead - a.ahead)) {
    paintAt(brush, thing, VISIBILITY[weather], thing.paint);
  }
  paintShade(brush, scenario);
  paintSky(brush, scenario);

  if (timeOfDay === 'evening' || timeOfDay === 'night') {
    shape(brush, fade(brush, HORIZON + 25, HEIGHT, '#fff3c400', '#fff3c455'), strip(0, 4.6, 1, 50));
  }
  for (const car of cars) {
    paintAt(brush, car, VISIBILITY[weather], () => {
      const colour = car.side < 0 ? '#fff8d6' : '#ff4545';
      shape(brush, `${colour}22`, disc(-0.6, -0.7, 0.32) + disc(0.6, -0.7, 0.32));
      shape(brush, colour, CAR_LAMPS);
    });
  }
  paintFall(brush, scenario, seconds);
  shape(brush, '#121722', BONNET);
}

/** Starts painting the road, and returns the way to say what it shows. A road that stands still costs nothing. */
export function animateRoad(canvas: HTMLCanvasElement) {
  const brush = Object.assign(canvas, { width: WIDTH, height: HEIGHT }).getContext('2d');
  if (!brush) throw new Error('This browser cannot paint on a canvas');
  const reducedMotion = matchMedia('(prefers-reduced-motion)');
  const shown: { scenario?: Scenario; isMoving?: boolean } = {};
  let [metres, seconds, lastMs, isStale] = [0, 0, 0, false];

  const frame = (nowMs: number) => {
    const step = shown.isMoving && !reducedMotion.matches ? (nowMs - lastMs) / 1000 : 0;
    seconds += step;
    metres += step * (shown.scenario?.traffic === 'congested' ? SPEED / 8 : SPEED);
    if (shown.scenario && (isStale || step > 0)) paintScene(brush, shown.scenario, metres, seconds);
    [lastMs, isStale] = [nowMs, false];
    requestAnimationFrame(frame);
  };
  requestAnimationFrame(frame);

  return (change: typeof shown) => {
    Object.assign(shown, change);
    isStale = true;
  };
}

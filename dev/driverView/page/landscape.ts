import type { Scenario } from '../../../src/domain/scenario';
import { band, disc, fade, HEIGHT, HORIZON, scatter, shape, times, WIDTH, type Brush } from './brush';

/** `shade` is laid over all that does not shine by itself. The orb is the sun or the moon. */
const DAYLIGHT = {
  sunrise: {
    sky: ['#5b7fc7', '#f6b8a8', '#ffe3a3'],
    orb: disc(560, 270, 44),
    glow: '#fff3c4',
    shade: '#4a2a5533',
  },
  day: { sky: ['#2f7fe0', '#7dbcf5', '#d9eeff'], orb: disc(470, 90, 36), glow: '#fffbe6', shade: '#0000' },
  sunset: {
    sky: ['#3b3270', '#e0635a', '#ffb347'],
    orb: disc(720, 275, 52),
    glow: '#ffdf8a',
    shade: '#3d123655',
  },
  evening: {
    sky: ['#111a44', '#37407f', '#a8688a'],
    orb: disc(760, 170, 22),
    glow: '#e9e6f5',
    shade: '#0d103599',
  },
  night: {
    sky: ['#03060f', '#0a1430', '#1b2b52'],
    orb: disc(520, 95, 26),
    glow: '#edf1f7',
    shade: '#030718cc',
  },
};

const CLOUD = { clear: '#0000', fog: '#cfd5dcf7', rain: '#5f6b7cee', snow: '#b4becde6' };

const FAR_PEAKS =
  'M0 215l70-50 40 22 45-92 22 30 20-48 30 70 26-22 50 95 60-25 90 75 130 42 120-8 130-50 60 14 70-98 28 20 24-88 26 44 22-60 36 96 40-26 60 70 81-40V351H0z';
const NEAR_HILLS = 'M0 262Q160 235 330 305T640 346Q800 345 960 300T1280 255V351H0z';

export function paintLand(brush: Brush, { weather }: Scenario) {
  const isWhite = weather === 'snow';
  shape(brush, fade(brush, 70, HORIZON, '#f3eeea', '#9aa3b8', '#7389a6'), FAR_PEAKS);
  shape(brush, isWhite ? '#d3dce8' : '#47795a', NEAR_HILLS);
  const meadow = isWhite ? ['#dfe7f1', '#ffffff'] : ['#7fae62', '#3f7d3a'];
  shape(brush, fade(brush, HORIZON, HEIGHT, ...meadow), band(HORIZON, HEIGHT));
}

/** Lays a colour over what has been painted so far, and leaves the sky open. */
function tint(brush: Brush, paint: string | CanvasGradient) {
  brush.globalCompositeOperation = 'source-atop';
  shape(brush, paint, band(0, HEIGHT));
  brush.globalCompositeOperation = 'source-over';
}

export function paintHaze(brush: Brush, { weather }: Scenario) {
  if (weather === 'fog') tint(brush, fade(brush, HORIZON + 15, HEIGHT, '#cfd5dc', '#cfd5dc66', '#cfd5dc22'));
  if (weather === 'rain') tint(brush, fade(brush, HORIZON - 80, HEIGHT, '#5f6b7caa', '#3c465555'));
  if (weather === 'snow') tint(brush, fade(brush, HORIZON - 80, HEIGHT, '#d3dce888', '#d3dce800'));
}

export const paintShade = (brush: Brush, { timeOfDay }: Scenario) => tint(brush, DAYLIGHT[timeOfDay].shade);

/** Fills in behind the land, so each layer here lies behind the one before. */
function behind(brush: Brush, paint: string | CanvasGradient, path: string) {
  brush.globalCompositeOperation = 'destination-over';
  shape(brush, paint, path);
  brush.globalCompositeOperation = 'source-over';
}

export const paintCloud = (brush: Brush, { weather }: Scenario) =>
  behind(brush, CLOUD[weather], band(0, HORIZON));

const STARS = times(80, (star) =>
  disc(scatter(star) * WIDTH, scatter(star + 99) * 260, 0.6 + scatter(star + 7)),
).join('');

export function paintSky(brush: Brush, { timeOfDay }: Scenario) {
  const { sky, orb, glow } = DAYLIGHT[timeOfDay];
  brush.save();
  Object.assign(brush, { shadowColor: glow, shadowBlur: 50 });
  behind(brush, glow, orb);
  brush.restore();
  if (timeOfDay === 'night') behind(brush, '#fffb', STARS);
  behind(brush, fade(brush, 0, HORIZON, ...sky), band(0, HORIZON));
}

export function paintFall(brush: Brush, { weather }: Scenario, seconds: number) {
  if (weather !== 'rain' && weather !== 'snow') return;
  const drops = times(170, (drop) => {
    const nearness = 0.4 + scatter(drop + 500);
    const x = scatter(drop) * WIDTH;
    const y = (scatter(drop + 250) * HEIGHT + seconds * nearness * (weather === 'rain' ? 900 : 90)) % HEIGHT;
    return weather === 'rain'
      ? `M${x + 40 - y / 8} ${y}l${-3 * nearness} ${24 * nearness}h${1.8 * nearness}z`
      : disc(x + Math.sin(seconds + drop) * 18, y, 2.8 * nearness);
  });
  shape(brush, weather === 'rain' ? '#dbe8ffaa' : '#fffe', drops.join(''));
}

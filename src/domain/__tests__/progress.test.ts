import { aPlan, aSession } from '../../../test/builders';
import { createMark } from '../marks';
import { progressOf } from '../progress';
import type { Session } from '../session';
import { changed, CLEAR_DAY, fired, lit, SESSION_ID } from './entries';

const continuing = ({ id, elapsedSec: atSec }: Session, elapsedSec: number) =>
  aSession({ elapsedSec, continuedFrom: { sessionId: id, atSec, scenario: CLEAR_DAY, lights: [] } });

it('is empty before the first lesson', () => {
  const { notDriven, ...counts } = progressOf([]);
  expect(counts).toEqual({ lessons: 0, drivenSec: 0, good: 0, mistakes: 0, hazards: [] });
  expect(notDriven).toHaveLength(14);
});

it('counts a lesson once and its seconds once, however often it was continued', () => {
  const first = aSession({ elapsedSec: 100 });
  const second = continuing(first, 250);
  const third = continuing(second, 600);
  expect(progressOf([third, first, second, aSession()])).toMatchObject({ lessons: 2, drivenSec: 1200 });
  expect(progressOf([second, third])).toMatchObject({ lessons: 1, drivenSec: 500 });
});

it('counts every mark, and those on an event under its hazard too', () => {
  const log = [lit(10, 'tyres'), fired(100, 'ball', 1), fired(200, 'ball', 5)];
  const sessions = [
    aSession({ marks: [createMark('mistake', 12, log), createMark('good', 101, log)] }),
    aSession({ marks: [createMark('mistake', 201, log), createMark('good', 500, log)] }),
  ];
  expect(progressOf(sessions)).toMatchObject({
    good: 2,
    mistakes: 2,
    hazards: [
      { hazard: 'ball', good: 1, mistakes: 1 },
      { hazard: 'tyres', good: 0, mistakes: 1 },
    ],
  });
});

it('shows the note of the latest session that has one', () => {
  const noted = (day: number, note: string) => aSession({ startedAt: `2026-03-0${day}T09:00:00.000Z`, note });
  expect(
    progressOf([noted(1, 'Older'), noted(3, 'Mirrors\n'), noted(4, ' '), noted(2, 'Old')]).lastNote,
  ).toBe('Mirrors');
});

describe('the conditions not yet driven', () => {
  const inRain = aSession({ id: SESSION_ID, planSnapshot: aPlan({ weather: 'rain', traffic: 'none' }) });

  it('are those in which no session began', () => {
    expect(progressOf([inRain, aSession()]).notDriven.join(' ')).toBe(
      'fog snow sunrise sunset evening night moderate intense congested',
    );
  });

  it('lose one that the log shows was switched to, but not one that was passed through', () => {
    const { notDriven } = progressOf(
      [aSession(), inRain],
      [[changed(60, { weather: 'fog' }), changed(60, { weather: 'snow' })], []],
    );
    expect(notDriven).toContain('fog');
    expect(notDriven).not.toContain('snow');
  });

  it('keep those of a session that ended at once', () => {
    expect(progressOf([{ ...inRain, elapsedSec: 0 }]).notDriven).toContain('rain');
  });
});

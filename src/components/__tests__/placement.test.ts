import { toLanes, withRoom } from '../timeline/placement';

const drawnAt = (seconds: number[]) =>
  withRoom(
    seconds.map((atSec) => ({ atSec })),
    1000,
  ).map(({ atSec }) => atSec);

test('among a few moments, a close one steps aside', () => {
  expect(drawnAt([100, 110, 500])).toEqual([100, 155, 500]);
});

test('among hundreds, the icons that stay are at their own time and clear of each other', () => {
  const everySecond = Array.from({ length: 200 }, (_, second) => second);
  expect(drawnAt(everySecond)).toEqual([0, 55, 110, 165]);
});

test('failures that overlap take a lane each, and those that touch share one', () => {
  const [first, overlapping, touching] = [{ atSec: 0, clearAtSec: 60 }, { atSec: 30 }, { atSec: 60 }];
  expect(toLanes([touching, first, overlapping])).toEqual([[first, touching], [overlapping]]);
});

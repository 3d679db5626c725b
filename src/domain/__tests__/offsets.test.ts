import { formatOffset, parseOffset } from '../offsets';

it.each([
  [0, '00:00'],
  [59, '00:59'],
  [90, '01:30'],
  [3600, '60:00'],
  [4500, '75:00'],
  [7200, '120:00'],
])('shows %i s as %s', (seconds, text) => {
  expect(formatOffset(seconds)).toBe(text);
});

it.each(['1:30', '01:30', '1.30', '1,30', '130', '0130', ' 1:30 ', '1 : 30', '90'])(
  'reads "%s" as 90 s',
  (text) => {
    expect(parseOffset(text)).toBe(90);
  },
);

it('reads one or two digits as seconds, and more as minutes and seconds', () => {
  expect(['0', '5', '05', '99', '100', '1100', '11959'].map(parseOffset)).toEqual([
    0, 5, 5, 99, 60, 660, 7199,
  ]);
});

it.each(['', ' ', '1,5', '1:75', '175', '1:', ':30', '1:300', '-1:30', '1:00:00', '1e2', '1 30', 'soon'])(
  'does not guess what "%s" means',
  (text) => {
    expect(parseOffset(text)).toBeNaN();
  },
);

it('reads back every second of the longest lesson, with or without the colon', () => {
  const seconds = Array.from({ length: 7201 }, (_, second) => second);
  const shown = seconds.map(formatOffset);
  expect(shown.map(parseOffset)).toEqual(seconds);
  expect(shown.map((text) => parseOffset(text.replace(':', '')))).toEqual(seconds);
});

import { safeFileName } from '../safeFileName';

test.each([
  ['Niccolò D’Angelo-Weiß 2026-03-02', 'Niccolò D’Angelo-Weiß 2026-03-02'],
  ["<b>O'Neil & Co</b>", "b O'Neil & Co b"],
  ['../../a\\b: 100%?\n\u202E', 'a b 100'],
  [' . ', 'SimRegia'],
  ['🚗'.repeat(99), '🚗'.repeat(60)],
])('%j becomes %j', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});

import { interfaceLanguage } from '../../domain/settings';
import { dayText, spanText } from '../dates';
import { de } from '../de';
import { en } from '../en';
import { i18n } from '../i18n';
import { it } from '../it';

/** Each text's placeholders. A singular may leave its count unsaid. */
const placeholders = (texts: Record<string, string>) =>
  Object.entries(texts).map(([key, text]) => {
    const names = [...(text.match(/{{\w+}}/g) ?? [])];
    return [key, names.filter((name) => !(key.endsWith('_one') && name === '{{count}}')).sort()];
  });

test.each([it, de])('a translation fills in the same values as the English', (texts) => {
  expect(placeholders(texts)).toEqual(placeholders(en));
});

test('the interface takes the chosen language, then the device’s, then English', () => {
  expect(interfaceLanguage('it', ['de'])).toBe('it');
  expect(interfaceLanguage('system', ['lld', 'de', 'it'])).toBe('de');
  expect(interfaceLanguage('system', ['fr', null])).toBe('en');
});

test.each([
  ['en', ['today', 'yesterday', '4 Jan', '21 Dec 2026', '1 h 05', '1 plan', '0 plans']],
  ['it', ['oggi', 'ieri', '4 gen', '21 dic 2026', '1 h 05', '1 piano', '0 piani']],
  ['de', ['heute', 'gestern', '4. Jan.', '21. Dez. 2026', '1:05 Std.', '1 Plan', '0 Pläne']],
])('days, spans and plurals in %s', (language, expected) => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 0, 5) });
  const t = i18n.getFixedT(language);
  const days = [7, 6, 4, -10].map((day) => dayText(t, new Date(2027, 0, day, 0, 1).toISOString()));
  const plans = [1, 0].map((count) => t('candidates.plans', { count }));
  expect([...days, spanText(t, 3900), ...plans]).toEqual(expected);
});

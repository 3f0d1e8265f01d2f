import { createTranslator } from './translator';

const en = { days: { one: '%{count} day', other: '%{count} days' }, hi: 'Hi, %{name} %{mark}' };
const translatorFor = (tag, strings = {}) => createTranslator(tag, { en, [tag]: strings });

test('a count picks the language’s own plural form', () => {
  const forms = ['zero', 'one', 'two', 'few', 'many', 'other'];
  const days = Object.fromEntries(forms.map((form) => [form, form]));
  const formsIn = (tag, counts) =>
    counts.map((count) => translatorFor(tag, { days }).t('days', { count }));

  expect(formsIn('ar', [0, 1, 2, 3, 11, 100])).toEqual(forms);
  expect(formsIn('ru', [21, 22, 25])).toEqual(['one', 'few', 'many']);
  expect(formsIn('pt-BR', [0, 2])).toEqual(['one', 'other']);
  expect(formsIn('ht', [1])).toEqual(['other']);
});

test('a missing string falls back to English, with English plurals', () => {
  expect(translatorFor('ru').t('days', { count: 21 })).toBe('21 days');
  expect(translatorFor('ja').t('days', { count: 1 })).toBe('1 day');
});

test('numbers follow the locale', () => {
  expect(translatorFor('de').formatNumber(1500.5)).toBe('1.500,5');
  expect(translatorFor('fa', { days: '%{count} روز' }).t('days', { count: 12 })).toBe('۱۲ روز');
});

test.each([
  ['th', '2027'],
  ['fa', '۲۰۲۷'],
])('dates in %s are Gregorian', (tag, year) => {
  expect(translatorFor(tag).formatDate(new Date(2027, 5, 1), { year: 'numeric' })).toContain(year);
});

test('a value that looks like a placeholder stays text', () => {
  expect(translatorFor('es').t('hi', { name: '%{mark}', mark: '$&' })).toBe('Hi, %{mark} $&');
});

import { formatTick, regrouped, ticksBetween } from './ticks.js';

test('ticks are printed with no binary noise, a true minus, and no comma in a year', () => {
  const ticks = [...ticksBetween(-0.1, 0.3, 0.1), 2024, -12500];
  const printed = ticks.map((tick) => formatTick(tick));
  expect(printed).toEqual(['−0.1', '0', '0.1', '0.2', '0.3', '2024', '−12,500']);
});

test.each([
  ['12,500', 'en', '12,500'],
  ['−1,012,500.5', 'fr', '−1\u202f012\u202f500.5'],
  ['\\(12{,}500\\)', 'fr', '\\(12\\,500\\)'],
  ['\\((1,200)\\)', 'fr', '\\((1,200)\\)'],
])('%s in %s is shown as %s', (prose, language, shown) => {
  expect(regrouped(prose, language)).toBe(shown);
});

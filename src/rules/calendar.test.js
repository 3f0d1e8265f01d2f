import { monthStart, weeksOfMonth } from './calendar';

test('months are counted from their first day, across years', () => {
  expect(monthStart('2027-01-31', 1)).toBe('2027-02-01');
  expect(monthStart('2027-01-31', -1)).toBe('2026-12-01');
});

test.each([
  ['2027-02-01', 1, ['2027-02-01', '2027-02-28']],
  ['2027-02-01', 0, ['2027-01-31', '2027-03-06']],
  ['2028-02-01', 6, ['2028-01-29', '2028-03-03']],
])('the weeks of %s, starting on weekday %s, span %j', (month, firstWeekday, ends) => {
  const days = weeksOfMonth(month, firstWeekday).flat();
  expect([days[0], days.at(-1)]).toEqual(ends);
});

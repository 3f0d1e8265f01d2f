import { streakOn } from './streak';

const threeDays = ['2027-01-04', '2027-01-05', '2027-01-06'];

test.each([
  ['nothing counted', [], '2027-01-07', 0, 0],
  ['today counted', threeDays, '2027-01-06', 3, 3],
  ['today still open', threeDays, '2027-01-07', 3, 3],
  ['a day skipped', threeDays, '2027-01-08', 0, 3],
  ['counting again after a skip', [...threeDays, '2027-01-08'], '2027-01-08', 1, 3],
  ['the clock set back', threeDays, '2027-01-05', 3, 3],
  ['a stray date far ahead', [...threeDays, '2030-05-01'], '2027-01-07', 3, 3],
  ['dates repeated and unsorted', ['2027-01-05', '2027-01-04', '2027-01-05'], '2027-01-05', 2, 2],
  ['over a leap day', ['2028-02-28', '2028-02-29', '2028-03-01'], '2028-03-01', 3, 3],
  ['over a new year', ['2026-12-31', '2027-01-01'], '2027-01-02', 2, 2],
])('%s', (_case, dates, today, current, best) => {
  expect(streakOn(dates, today)).toEqual({ current, best });
});

import { lightFormat } from 'date-fns/lightFormat';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** The YYYY-MM-DD date of an instant, in the device's time zone. */
export function localDate(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

// Dates are counted in UTC, where every day is the same length.
export function dayNumber(date) {
  return Date.parse(date) / MS_PER_DAY;
}

export function shiftDate(date, days) {
  return new Date((dayNumber(date) + days) * MS_PER_DAY).toISOString().slice(0, 10);
}

/** The first of the date's month, or of a month that many later. */
export function monthStart(date, monthsLater = 0) {
  const first = new Date(date);
  first.setUTCMonth(first.getUTCMonth() + monthsLater, 1);
  return first.toISOString().slice(0, 10);
}

/** The whole weeks that cover the month starting on `first`. Weekdays count from Sunday as 0. */
export function weeksOfMonth(first, firstWeekday) {
  const daysBefore = (new Date(first).getUTCDay() - firstWeekday + 7) % 7;
  const weeks = [];
  let start = shiftDate(first, -daysBefore);
  while (start < monthStart(first, 1)) {
    weeks.push([0, 1, 2, 3, 4, 5, 6].map((day) => shiftDate(start, day)));
    start = shiftDate(start, 7);
  }
  return weeks;
}

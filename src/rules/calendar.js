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

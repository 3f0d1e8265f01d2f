import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { localDate, shiftDate } from './calendar.js';

const IDLE_AFTER_MS = 120_000;
const DAYS_IN_WEEK = 7;

/** The part of `from`..`to` that counts as study, as `{ date, ms }` for each local date. */
export function studiedBetween({ from, to, lastTouch }) {
  const end = Math.min(to, lastTouch + IDLE_AFTER_MS, from + IDLE_AFTER_MS);
  const midnight = startOfDay(addDays(from, 1)).getTime();
  return [
    { date: localDate(from), ms: Math.min(end, midnight) - from },
    { date: localDate(midnight), ms: end - midnight },
  ].filter(({ ms }) => ms > 0);
}

const totalSeconds = (entries) => entries.reduce((sum, { seconds }) => sum + seconds, 0);

/** The total, and the seven days that end today. */
export function summarizeStudy(log, today) {
  const days = Array.from({ length: DAYS_IN_WEEK }, (_, index) => {
    const date = shiftDate(today, index + 1 - DAYS_IN_WEEK);
    return log.find((entry) => entry.date === date) ?? { date, seconds: 0 };
  });
  return { totalSeconds: totalSeconds(log), weekSeconds: totalSeconds(days), days };
}

/** Any study at all shows as a minute. */
export function wholeMinutes(seconds) {
  return seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0;
}

import { dayNumber } from './calendar.js';

export const ANSWERS_FOR_A_DAY = 10;

/** The current and best streaks, from the local dates (YYYY-MM-DD) that have counted. */
export function streakOn(countedDates, today) {
  const days = [...new Set(countedDates)].map(dayNumber).sort((a, b) => a - b);
  const runs = [];
  for (const day of days) {
    const run = runs.at(-1);
    if (run?.lastDay === day - 1) Object.assign(run, { lastDay: day, length: run.length + 1 });
    else runs.push({ lastDay: day, length: 1 });
  }

  // A run may end after today: flying west or setting the clock back must not shorten it.
  const yesterday = dayNumber(today) - 1;
  const living = runs.find((run) => run.lastDay >= yesterday);
  const best = runs.reduce((longest, run) => Math.max(longest, run.length), 0);
  return { current: living?.length ?? 0, best };
}

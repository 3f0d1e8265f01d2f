import { dayNumber, shiftDate } from '../calendar.js';
import { minutesFor } from '../testSession.js';

export const MINUTES_A_DAY_CHOICES = [10, 20, 30, 60];
export const MODULE_MINUTES = minutesFor('module', 1);
const ASSUMED_MINUTES_A_DAY = 20;
// The rest of the time goes to mistakes, reviews and drills.
const SHARE_FOR_LESSONS = 0.6;
const WEEKLY_FROM_DAYS_LEFT = 28;
const QUIET_DAYS = 2;
const FEWEST_DAYS_BETWEEN_MODULES = 4;

const daysFrom = (from, to) => dayNumber(to) - dayNumber(from);

/** The test date, or null when there is none or it has passed. */
export const upcoming = (testDate, today) => (testDate && testDate >= today ? testDate : null);

export const daysToTest = (testDate, today) =>
  upcoming(testDate, today) && daysFrom(today, testDate);

/** Every second week, then weekly, with the last one before the quiet days ahead of the test. */
export function moduleDates({ today, testDate, startedOn, lastModuleOn }) {
  const latest = shiftDate(testDate, -QUIET_DAYS - 1);
  const hasRoomAfter = (date) => !date || daysFrom(date, latest) >= FEWEST_DAYS_BETWEEN_MODULES;
  const dates = [];
  let previous = lastModuleOn;

  while (today <= latest && hasRoomAfter(previous)) {
    const from = previous ?? startedOn;
    const usual = shiftDate(from, daysFrom(from, testDate) > WEEKLY_FROM_DAYS_LEFT ? 14 : 7);
    // The middle of the three is the usual date, held between the other two.
    previous = [today, usual, latest].sort()[1];
    dates.push(previous);
  }
  return dates;
}

/** What fits before the test, or null without one ahead. */
export function forecast({ minutesPerDay, lessonsNeeded, lessonMinutes, ...dates }) {
  const daysLeft = daysToTest(dates.testDate, dates.today);
  if (daysLeft === null) return null;

  const modules = moduleDates(dates);
  const minutes = minutesPerDay ?? ASSUMED_MINUTES_A_DAY;
  const studyDays = Math.max(1, daysLeft - modules.length);
  const minutesEach = lessonMinutes / SHARE_FOR_LESSONS;
  return {
    daysLeft,
    minutes,
    moduleDates: modules,
    lessonsNeeded,
    lessonsThatFit: Math.min(lessonsNeeded, Math.round((studyDays * minutes) / minutesEach)),
    minutesToFitAll: 5 * Math.ceil((lessonsNeeded * minutesEach) / studyDays / 5),
  };
}

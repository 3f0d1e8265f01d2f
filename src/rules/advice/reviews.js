import { localDate, shiftDate } from '../calendar.js';

const DAYS_BETWEEN_REVIEWS = [3, 7, 21];
export const REVIEWS_PER_ROUND = 5;

/** The date of the next review, which is null after the last, and of the one before it. */
function scheduleOf({ clearedAt, rightDates }) {
  let since = localDate(new Date(clearedAt));
  let passedOn = null;
  for (const days of DAYS_BETWEEN_REVIEWS) {
    const dueOn = shiftDate(since, days);
    since = rightDates.find((date) => date >= dueOn);
    if (!since) return { dueOn, passedOn };
    passedOn = since;
  }
  return { dueOn: null, passedOn };
}

/**
 * `cleared` lists the templates whose mistakes are all cleared, as `{ templateId, clearedAt,
 * rightDates }`. A right answer to the template anywhere, once it is due, passes that review.
 */
export function reviewsOn(today, cleared) {
  const schedules = cleared.map((template) => ({ ...template, ...scheduleOf(template) }));
  const due = schedules.filter(({ dueOn }) => dueOn && dueOn <= today);
  return {
    dueTemplateIds: due
      .sort((a, b) => Date.parse(a.dueOn) - Date.parse(b.dueOn))
      .map(({ templateId }) => templateId),
    passedToday: schedules.filter(({ passedOn }) => passedOn === today).length,
  };
}

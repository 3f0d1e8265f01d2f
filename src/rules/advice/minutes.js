import { sumOf } from '../sumOf.js';

const USUAL_SECONDS = 40;
const SECONDS_RANGE = { least: 25, most: 120 };
// The usual pace counts as this many answers, so that the first few do not swing the estimate.
const USUAL_WEIGHT = 20;
const LESSON = { questions: 7, readingMinutes: 2 };

/** How long work takes at this student's own pace, from answers with `secondsSpent`. */
export function minutesAtPaceOf(answers) {
  const timed = answers.filter(({ skipped }) => !skipped);
  const seconds = sumOf(timed, ({ secondsSpent }) =>
    Math.min(Math.max(secondsSpent, SECONDS_RANGE.least), SECONDS_RANGE.most),
  );
  const each = (seconds + USUAL_WEIGHT * USUAL_SECONDS) / (timed.length + USUAL_WEIGHT) / 60;
  const forQuestions = (count) => Math.max(1, Math.round(count * each));
  return { forQuestions, forLesson: LESSON.readingMinutes + forQuestions(LESSON.questions) };
}

import { localDate, shiftDate } from '../calendar.js';
import { DRILL_LENGTH } from '../drill.js';
import { RIGHT_ANSWERS_TO_CLEAR } from '../mistakes.js';
import { doneLessonIdsIn } from '../units.js';
import { createLessonChooser } from './lessonChooser.js';
import { MOST_CHECK_QUESTIONS } from './levelCheck.js';
import { LEAST_ABILITY, assessMastery } from './mastery.js';
import { minutesAtPaceOf } from './minutes.js';
import { FEWEST_MIXED_SKILLS, MIXED_LENGTH } from './mixedPractice.js';
import { MODULE_MINUTES, forecast } from './pace.js';
import { REVIEWS_PER_ROUND } from './reviews.js';
import {
  MOST_SUGGESTIONS,
  TEST_DAY,
  isBeginner,
  suggestLessons,
  suggestStudy,
  withGrounds,
} from './suggestions.js';

const DAYS_BEFORE_A_RETAKE = 3;
const MISTAKES_WORTH_A_ROUND = 3;
const TEST_DAY_LESSONS_FROM_DAYS_LEFT = 14;

const openedOn = (entry) => localDate(new Date(entry.openedAt));

/** What suggestions are chosen from. `history` is lesson progress, most recently opened first. */
export function describeStudent({ catalogue, answers, history, today }) {
  const retakeUpTo = shiftDate(today, -DAYS_BEFORE_A_RETAKE);
  const isResting = (entry) => !entry.paused && openedOn(entry) > retakeUpTo;
  return {
    catalogue,
    mastery: assessMastery(answers, today),
    doneIds: doneLessonIdsIn(history),
    restingIds: history.filter(isResting).map(({ lessonId }) => lessonId),
  };
}

function pausedLesson({ catalogue, history: [last] }, student) {
  const lesson = last?.paused && catalogue.lessons.find(({ id }) => id === last.lessonId);
  if (!lesson) return null;
  const task = { kind: 'lesson', lessonId: lesson.id, skillId: lesson.skillId, paused: true };
  return withGrounds(task, student);
}

/** Work that tells the advice more: first the level check, then a mixed set on each day of study. */
function survey({ answers, today, levelCheckedAt }, { mastery }) {
  if (!levelCheckedAt && !mastery.isLevelKnown) {
    return { kind: 'levelCheck', questions: MOST_CHECK_QUESTIONS };
  }
  const skillIds = answers.filter(({ date }) => date === today).map(({ skillId }) => skillId);
  const isDue = new Set(skillIds).size < FEWEST_MIXED_SKILLS && !isBeginner(mastery);
  return isDue && { kind: 'mixed', questions: MIXED_LENGTH };
}

function review({ reviews: { dueTemplateIds, passedToday } }) {
  const count = dueTemplateIds.length;
  const isDue = count > 0 && passedToday < REVIEWS_PER_ROUND / 2;
  return isDue && { kind: 'review', count, questions: count };
}

function mistakes({ mistakesInRound: count, practisedMistakesToday }) {
  const questions = count * RIGHT_ANSWERS_TO_CLEAR;
  const isDue = count >= MISTAKES_WORTH_A_ROUND && !practisedMistakesToday;
  return isDue && { kind: 'mistakes', count, questions };
}

/** The day opens with something new. Once that is done, the daily chores move ahead of the next. */
function tasksInOrder(facts, student, pace) {
  const { catalogue, history, today, drilledToday } = facts;
  const paused = pausedLesson(facts, student);
  const restingIds = paused ? [...student.restingIds, paused.lessonId] : student.restingIds;
  const [best, ...others] = suggestStudy({ ...student, restingIds });

  const finishedToday = history
    .filter((entry) => !entry.paused && openedOn(entry) === today)
    .map(({ lessonId }) => catalogue.lessons.find(({ id }) => id === lessonId));
  const isTestNear = pace !== null && pace.daysLeft <= TEST_DAY_LESSONS_FROM_DAYS_LEFT;
  const testDayLesson =
    (isTestNear || best.kind === 'drill') &&
    finishedToday.every((lesson) => lesson?.skillId !== TEST_DAY) &&
    createLessonChooser({ ...student, restingIds }).firstNewIn(TEST_DAY);

  const module = pace?.moduleDates[0] === today && { kind: 'module' };
  const chores = [review(facts), testDayLesson, survey(facts, student), mistakes(facts)];
  const hasStudied = paused || drilledToday || finishedToday.length > 0;
  const rest = hasStudied ? [...chores, best, ...others] : [best, ...chores, ...others];
  return [paused, module, ...rest].filter(Boolean);
}

/** The level check is an offer. It never stands between a student and the next lesson. */
function withOfferSecond([first, second, ...rest]) {
  return first.kind === 'levelCheck' ? [second, first, ...rest] : [first, second, ...rest];
}

function countLessonsNeeded({ catalogue, mastery, doneIds }) {
  const isKnown = (skillId) =>
    skillId !== TEST_DAY && mastery.ofSkill(skillId).mean >= LEAST_ABILITY.strong;
  return catalogue.lessons.filter(({ id, skillId }) => !doneIds.includes(id) && !isKnown(skillId))
    .length;
}

/** Up to three things to do, each with its minutes, and the forecast if a test is ahead. */
export function planToday(facts) {
  const student = describeStudent(facts);
  const { forLesson, forQuestions } = minutesAtPaceOf(facts.answers);
  const lessonsNeeded = countLessonsNeeded(student);
  const pace = forecast({ ...facts, lessonsNeeded, lessonMinutes: forLesson });
  const lengths = { lesson: forLesson, drill: forQuestions(DRILL_LENGTH), module: MODULE_MINUTES };

  let minutesLeft = (facts.minutesPerDay ?? Infinity) - facts.minutesToday;
  const chosen = withOfferSecond(tasksInOrder(facts, student, pace)).slice(0, MOST_SUGGESTIONS);
  const tasks = chosen.map(({ questions, ...task }) => {
    const minutes = lengths[task.kind] ?? forQuestions(questions);
    const isExtra = task.kind !== 'module' && minutesLeft < minutes / 2;
    minutesLeft -= minutes;
    return { ...task, minutes, isExtra };
  });
  return { tasks, pace, minutesToday: facts.minutesToday };
}

/** The lessons that the level check ends with. */
export function firstLessons(facts) {
  const minutes = minutesAtPaceOf(facts.answers).forLesson;
  return suggestLessons(describeStudent(facts)).map((lesson) => ({ ...lesson, minutes }));
}

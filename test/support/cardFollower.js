import { templateIdOf } from '../../src/course/format.js';
import { nextCheckQuestion } from '../../src/rules/advice/levelCheck.js';
import { resultOf } from '../../src/rules/advice/mastery.js';
import { nextMixedQuestion } from '../../src/rules/advice/mixedPractice.js';
import { REVIEWS_PER_ROUND, reviewsOn } from '../../src/rules/advice/reviews.js';
import { planToday } from '../../src/rules/advice/today.js';
import { shiftDate } from '../../src/rules/calendar.js';
import { DRILL_LENGTH, nextDrillQuestion } from '../../src/rules/drill.js';
import { CLEARED_PER_ROUND, RIGHT_ANSWERS_TO_CLEAR } from '../../src/rules/mistakes.js';
import { drawLessonQuestions } from '../../src/rules/questionDraw.js';
import { pickOne } from '../../src/rules/random.js';
import { course } from './builtCourse.js';

const { catalogue } = course;
const templates = course.templates();
const templatesById = new Map(templates.map((template) => [template.id, template]));
const bank = { templates, skills: catalogue.skills };

/** What `planToday` is told about a student who has done nothing yet. */
export const newStudentFacts = (today = '2027-01-04') => ({
  catalogue,
  today,
  startedOn: today,
  answers: [],
  history: [],
  reviews: { dueTemplateIds: [], passedToday: 0 },
  mistakesInRound: 0,
  minutesToday: 0,
  minutesPerDay: null,
  testDate: null,
  lastModuleOn: null,
  levelCheckedAt: null,
});

/** Answers whatever `next(results)` names, until it names nothing. */
export function answerAll(next, isRight) {
  const results = [];
  for (let id = next(results); id; id = next(results)) {
    const template = templatesById.get(templateIdOf(id));
    results.push(resultOf({ ...template, id }, isRight(template)));
  }
  return results;
}

/**
 * A student who does the card's three things each day, until `answerCount` answers are given.
 * Mistakes are cleared from memory, and those answers count too. Gives the next morning's facts.
 */
export function followTheCard({ isRight, answerCount, random }) {
  const facts = newStudentFacts();
  const openIds = new Set();
  const cleared = new Map();
  let answersLeft = answerCount;
  const noon = () => new Date(`${facts.today}T12:00`).toISOString();
  const recentIds = () => facts.answers.map(({ questionId }) => questionId);

  function play(next) {
    const withinCount = (results) => results.length < answersLeft && next(results);
    for (const result of answerAll(withinCount, isRight)) {
      const templateId = templateIdOf(result.questionId);
      facts.answers.unshift({ ...result, date: facts.today, secondsSpent: 40 });
      answersLeft -= 1;
      if (result.correct) {
        cleared.get(templateId)?.rightDates.push(facts.today);
      } else {
        openIds.add(result.questionId);
        cleared.delete(templateId);
      }
    }
  }
  const playList = (ids) => play((results) => ids[results.length]);

  const ways = {
    lesson({ lessonId }) {
      const own = templates.filter((template) => template.lessonId === lessonId);
      playList(drawLessonQuestions(own, recentIds(), random));
      const others = facts.history.filter((entry) => entry.lessonId !== lessonId);
      facts.history = [{ lessonId, status: 'done', openedAt: noon() }, ...others];
    },
    drill({ skillId, hardOnly }) {
      const own = templates.filter((template) => template.skillId === skillId);
      const drill = { templates: own, recentIds: recentIds(), hardOnly };
      play(
        (results) =>
          results.length < DRILL_LENGTH && nextDrillQuestion({ ...drill, results }, random),
      );
    },
    levelCheck() {
      play((results) => nextCheckQuestion({ ...bank, results }, random));
      facts.levelCheckedAt = noon();
    },
    mixed: () => play((results) => nextMixedQuestion({ ...bank, ...facts, results }, random)),
    review() {
      const variantOf = (id) => pickOne(templatesById.get(id).questionIds, random);
      playList(facts.reviews.dueTemplateIds.slice(0, REVIEWS_PER_ROUND).map(variantOf));
    },
    mistakes() {
      for (const questionId of [...openIds].slice(0, CLEARED_PER_ROUND)) {
        const templateId = templateIdOf(questionId);
        answersLeft -= RIGHT_ANSWERS_TO_CLEAR;
        openIds.delete(questionId);
        cleared.set(templateId, { templateId, clearedAt: noon(), rightDates: [] });
      }
    },
  };

  while (answersLeft > 0) {
    for (const task of planToday(facts).tasks) {
      if (answersLeft > 0) ways[task.kind](task);
    }
    facts.today = shiftDate(facts.today, 1);
    facts.mistakesInRound = Math.min(openIds.size, CLEARED_PER_ROUND);
    facts.reviews = reviewsOn(facts.today, [...cleared.values()]);
  }
  return facts;
}

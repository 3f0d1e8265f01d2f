import { gradeResponse } from '../../src/rules/questionTypes.js';

function responseFrom(answer, { type }) {
  if (type === 'gridIn') return String([answer].flat()[0]);
  return String(answer).toLowerCase().match(/[a-z]/g) ?? [];
}

function outcomeOf(question, answer) {
  if (!question) return 'unknown';
  return gradeResponse(question, responseFrom(answer, question)).verdict === 'correct'
    ? 'agrees'
    : 'differs';
}

/**
 * Grades a blind solver's `{ [questionId]: answer | { answer, note } }` with the app's grader.
 * Each result's `outcome` is 'agrees', 'differs', or 'unknown' for an id that is not in the course.
 */
export function compareAnswers(course, answers) {
  return Object.entries(answers).map(([id, entry]) => {
    const { answer, note } = entry?.constructor === Object ? entry : { answer: entry };
    const question = course.question(id);
    return { id, question, answer, note, outcome: outcomeOf(question, answer) };
  });
}

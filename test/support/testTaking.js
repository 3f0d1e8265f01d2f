import { rightResponse } from '@/rules/questionTypes';

import { wrongResponse } from '../../e2e/support/answering';
import { course } from './builtCourse';

export const MINUTE = 60_000;

export const activeSession = (phone) => phone.services.tests.store.getState().session;

export const activeQuestions = (phone) =>
  activeSession(phone).questionIds.map((id) => course.question(id));

/** Answers the active test from its start: `right` questions rightly, then `wrong` ones wrongly. */
export async function answerTest(phone, { right = 0, wrong = 0 }) {
  const questions = activeQuestions(phone).slice(0, right + wrong);
  for (const [index, question] of questions.entries()) {
    const responseTo = index < right ? rightResponse : wrongResponse;
    await phone.services.tests.respond(question, responseTo(question));
  }
  return questions;
}

/** Starts, answers and submits. Resolves to the test's id. */
export async function takeTest(phone, kind, counts = {}) {
  const testId = await phone.services.tests.start({ kind });
  await answerTest(phone, counts);
  await phone.services.tests.submit();
  return testId;
}

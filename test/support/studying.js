import { randomUUID } from 'node:crypto';

import { course } from './builtCourse';

export function answerTo(questionId, correct = true) {
  const question = course.question(questionId);
  return { id: randomUUID(), question, response: [], correct, secondsSpent: 20 };
}

/** Takes a whole lesson through the services, missing the first `misses` questions. */
export async function takeLesson({ lessons }, lessonId, { misses = 0 } = {}) {
  const { run } = await lessons.open(lessonId);
  for (const [index, questionId] of run.questionIds.entries()) {
    await lessons.answer(run, answerTo(questionId, index >= misses));
  }
  return { run, ...(await lessons.finish(run)) };
}

export async function answerInDrill({ practice }, count, { correct = true } = {}) {
  const drill = await practice.startDrill({ skillId: 'foundations' });
  const results = [];
  while (results.length < count) {
    const questionId = practice.nextDrillQuestion(drill, results);
    const rewards = await practice.answerDrill(drill, answerTo(questionId, correct));
    results.push({ questionId, correct, rewards });
  }
  return results;
}

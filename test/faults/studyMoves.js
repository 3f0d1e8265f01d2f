import { randomUUID } from 'node:crypto';

import { rightResponse } from '@/rules/questionTypes';
import { pickOne } from '@/rules/random';

import { wrongResponse } from '../../e2e/support/answering';
import { answerTo } from '../support/studying';
import { activeQuestions, activeSession } from '../support/testTaking';

const isRight = (random) => random() < 0.7;

/** Taps a button, and now and then taps it again before the first tap has been saved. */
function tap(random, action) {
  const first = action();
  if (random() < 0.3) action().catch(() => {});
  return first;
}

export async function studyLesson({ phone, random, witness }) {
  const { lessons, packs } = phone.services;
  const { catalogue, hasLesson } = packs.course();
  const lessonIds = catalogue.lessons.map(({ id }) => id).filter(hasLesson);
  const { run, attempts } = await lessons.open(pickOne(lessonIds, random));

  for (const questionId of run.questionIds.slice(attempts.length)) {
    if (random() < 0.1) return;
    const answer = answerTo(questionId, isRight(random));
    await tap(random, () => lessons.answer(run, answer));
    witness.confirmed(phone, { sessionId: run.id, questionId });
  }
  witness.tappedFinish(run);
  await tap(random, () => lessons.finish(run));
}

export async function answerDrill({ phone, random, witness }) {
  const { practice, packs } = phone.services;
  const { skillId } = pickOne(packs.course().templates(), random);
  const drill = await practice.startDrill({ skillId });
  const questionId = practice.nextDrillQuestion(drill, []);
  const answer = answerTo(questionId, isRight(random));
  await tap(random, () => practice.answerDrill(drill, answer));
  witness.confirmed(phone, { sessionId: drill.id, questionId });
}

export async function practiseMistakes({ phone, random, witness }) {
  const { practice } = phone.services;
  for (const { questionId, askedId } of (await practice.openMistakes()).slice(0, 3)) {
    const sitting = { sessionId: randomUUID(), mistakeId: questionId };
    const answer = answerTo(askedId, isRight(random));
    await tap(random, () => practice.answerMistake(sitting, answer));
    witness.confirmed(phone, { ...sitting, questionId: askedId });
  }
}

export async function sitTest({ phone, random, witness }) {
  const { tests, packs } = phone.services;
  if (!packs.store.getState().complete) return;
  const sessionId = await tap(random, () => tests.start({ kind: 'miniTest' }));

  for (const question of activeQuestions(phone).filter(() => random() < 0.4)) {
    await tests.respond(question, (isRight(random) ? rightResponse : wrongResponse)(question));
    if (!activeSession(phone) || tests.store.getState().saveFailed) return;
    witness.confirmed(phone, { sessionId, questionId: question.id });
  }
  if (random() < 0.7) await tap(random, tests.submit);
}

import {
  insertSession,
  listGradedSessions,
  listSeenQuestionIds,
  updateActiveSession,
} from '@/db/testSessions';
import { assembleTest } from '@/rules/testAssembly';
import { MIXES } from '@/rules/testMixes';
import { gradeSession, isAnswered, newSession, testIdOf } from '@/rules/testSession';
import { CodedError } from '@/utils/CodedError';

/** The two ends of a session's life. Each runs inside the caller's transaction. */
export function createTestRecords({ platform, packs, ledger }) {
  async function assemble(tx, { id, mix, timeFactor, sectionId, takenIds }) {
    const course = packs.course();
    const questionIds = assembleTest({
      mix: MIXES[mix],
      templates: course.templates(),
      skills: course.catalogue.skills,
      seen: new Set(await listSeenQuestionIds(tx)),
      taken: new Set(takenIds),
      random: platform.random,
    });
    if (questionIds.length < MIXES[mix].size) throw new CodedError('courseMissing');

    const questions = questionIds.map((questionId) => course.question(questionId));
    const session = newSession({ id, mix, questions, timeFactor, sectionId, now: platform.now() });
    await insertSession(tx, session);
    return session;
  }

  /** Does nothing to a session that is no longer active. */
  async function grade(tx, session) {
    const [firstModule] = await listGradedSessions(tx, testIdOf(session));
    const graded = gradeSession(session, firstModule);
    if (!(await updateActiveSession(tx, graded))) return;

    const answerAt = ({ skillId, type, difficulty, response, correct, answeredAt }, index) => ({
      id: platform.newId(),
      question: { id: session.questionIds[index], skillId, type, difficulty },
      context: session.kind,
      sessionId: session.id,
      response,
      correct,
      secondsSpent: Math.round(session.timesMs[index] / 1000),
      at: answeredAt,
    });
    const answers = graded.items.flatMap((item, index) =>
      isAnswered(item) ? [answerAt(item, index)] : [],
    );
    await ledger.record(tx, { answers, testFinished: true });
  }

  return { assemble, grade };
}

import { lessonIdOf } from '@/course';
import {
  insertSkip,
  listClearedTemplates,
  listEvidence,
  listSpareVariants,
  markLevelChecked,
} from '@/db/advice';
import { MOST_CHECK_QUESTIONS, nextCheckQuestion } from '@/rules/advice/levelCheck';
import { MIXED_LENGTH, nextMixedQuestion } from '@/rules/advice/mixedPractice';
import { REVIEWS_PER_ROUND, reviewsOn } from '@/rules/advice/reviews';
import { localDate } from '@/rules/calendar';
import { pickOne } from '@/rules/random';

import { firstInPack } from './firstInPack';

/**
 * The questions that advice adds, all of which count as drill attempts. Each `start…` gives a set,
 * `{ id, length, turnAfter(results) }`. A turn's `questionId` is null at the end.
 */
export function createExtrasService({ db, platform, packs, ledger }) {
  const today = () => localDate(platform.now());
  const timestamp = () => new Date(platform.now()).toISOString();
  const newSet = (length, next) => ({
    id: platform.newId(),
    length,
    turnAfter: (results) => ({ results, questionId: next(results) }),
  });
  const record = (tx, sessionId, answer) =>
    ledger.record(tx, { answers: [{ ...answer, context: 'drill', sessionId }] });

  function bank() {
    const course = packs.course();
    return { templates: course.templates(), skills: course.catalogue.skills };
  }

  /** The variant met longest ago, or null. It is never an open mistake, whose count it could reset. */
  async function freshVariant(templateId, exceptId) {
    const templates = packs.course().templatesOf(lessonIdOf(templateId));
    const template = templates.find(({ id }) => id === templateId);
    const otherIds = template?.questionIds.filter((id) => id !== exceptId) ?? [];
    const spare = await db.read((sql) => listSpareVariants(sql, otherIds));
    const oldest = spare.filter(({ lastMet }) => lastMet === spare[0].lastMet);
    return pickOne(oldest, platform.random)?.id ?? null;
  }

  async function reviews() {
    const { dueTemplateIds, passedToday } = reviewsOn(today(), await db.read(listClearedTemplates));
    const round = { count: REVIEWS_PER_ROUND, variants: 2 };
    return { dueTemplateIds: firstInPack(packs.course(), dueTemplateIds, round), passedToday };
  }

  function skip(tx, { id, question: { id: questionId, skillId, type, difficulty } }) {
    const when = { at: timestamp(), date: today() };
    return insertSkip(tx, { id, questionId, skillId, type, difficulty, ...when });
  }

  return {
    freshVariant,
    reviews,

    async startReview() {
      const { dueTemplateIds } = await reviews();
      const ids = await Promise.all(dueTemplateIds.map((templateId) => freshVariant(templateId)));
      return newSet(ids.length, (results) => ids[results.length] ?? null);
    },

    async startMixed() {
      const known = { answers: await db.read(listEvidence), today: today() };
      return newSet(MIXED_LENGTH, (results) =>
        nextMixedQuestion({ ...bank(), ...known, results }, platform.random),
      );
    },

    startLevelCheck: () =>
      newSet(MOST_CHECK_QUESTIONS, (results) =>
        nextCheckQuestion({ ...bank(), results }, platform.random),
      ),

    /** "Try one like it" belongs to no set, so it changes no lesson's or drill's count. */
    answer: (answer, set) => db.write((tx) => record(tx, set?.id ?? null, answer)),

    answerLevelCheck: (answer, set, { isLast }) =>
      db.write(async (tx) => {
        if (answer.skipped) await skip(tx, answer);
        else await record(tx, set.id, answer);
        if (isLast) await markLevelChecked(tx, timestamp());
      }),
  };
}

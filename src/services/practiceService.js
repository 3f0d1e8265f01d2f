import { templateIdOf } from '@/course';
import { listRecentQuestionIds, listSessionAttempts } from '@/db/attempts';
import { insertFinishedDrill } from '@/db/drills';
import { listOpenMistakes } from '@/db/mistakes';
import { DRILL_LENGTH, nextDrillQuestion } from '@/rules/drill';
import { pickOne, seededRandom } from '@/rules/random';

export function createPracticeService({ db, platform, packs, ledger }) {
  return {
    /**
     * Each open mistake with `askedId`, the question to practise it on: its own or, if that has
     * left the pack, another variant of its template. One with neither is left out.
     */
    async openMistakes() {
      const mistakes = await db.read(listOpenMistakes);
      const templates = packs.course().templates();
      const variantIds = new Map(templates.map(({ id, questionIds }) => [id, questionIds]));

      return mistakes.flatMap((mistake) => {
        const { questionId } = mistake;
        const ids = variantIds.get(templateIdOf(questionId));
        if (!ids) return [];
        const isStillThere = ids.includes(questionId);
        const askedId = isStillThere ? questionId : pickOne(ids, seededRandom(questionId));
        return { ...mistake, askedId };
      });
    },

    answerMistake: ({ sessionId, mistakeId }, answer) =>
      db.write((tx) =>
        ledger.record(tx, { answers: [{ ...answer, context: 'mistakes', sessionId, mistakeId }] }),
      ),

    async startDrill({ skillId, hardOnly }) {
      const { catalogue, hasLesson, templatesOf } = packs.course();
      const lessons = catalogue.lessons.filter((lesson) => lesson.skillId === skillId);
      return {
        id: platform.newId(),
        skillId,
        hardOnly,
        templates: lessons.flatMap(({ id }) => (hasLesson(id) ? templatesOf(id) : [])),
        recentIds: await db.read((sql) => listRecentQuestionIds(sql, skillId)),
      };
    },

    nextDrillQuestion: (drill, results) =>
      nextDrillQuestion({ ...drill, results }, platform.random),

    /** The last answer also finishes the drill. */
    answerDrill: ({ id, skillId }, answer) =>
      db.write(async (tx) => {
        const earlier = await listSessionAttempts(tx, id);
        const all = [...earlier.filter((attempt) => attempt.id !== answer.id), answer];
        if (all.length === DRILL_LENGTH) {
          const correct = all.filter((attempt) => attempt.correct).length;
          const finishedAt = new Date(platform.now()).toISOString();
          await insertFinishedDrill(tx, { id, skillId, answered: all.length, correct, finishedAt });
        }
        return ledger.record(tx, { answers: [{ ...answer, context: 'drill', sessionId: id }] });
      }),
  };
}

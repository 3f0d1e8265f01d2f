import { listEvidence, listOpenMistakeTemplates, readDayFacts, saveStudyPlan } from '@/db/advice';
import { listLessonProgress } from '@/db/lessons';
import { findProfile } from '@/db/profile';
import { assessMastery } from '@/rules/advice/mastery';
import { firstLessons, planToday } from '@/rules/advice/today';
import { localDate } from '@/rules/calendar';
import { CLEARED_PER_ROUND } from '@/rules/mistakes';
import { wholeMinutes } from '@/rules/studyTime';

import { firstInPack } from './firstInPack';

const dateOf = (instant) => (instant ? localDate(new Date(instant)) : null);

/** What to study next. Nothing here changes what is open, what pays XP or what is a mistake. */
export function createAdviceService({ db, platform, packs, backup, extras }) {
  const today = () => localDate(platform.now());
  const mastery = async () => assessMastery(await db.read(listEvidence), today());

  const readStudy = () =>
    db.read(async (sql) => ({
      today: today(),
      catalogue: packs.course().catalogue,
      answers: await listEvidence(sql),
      history: await listLessonProgress(sql),
    }));

  async function readFacts() {
    const [study, profile, day, reviews, missedIds] = await Promise.all([
      readStudy(),
      db.read(findProfile),
      db.read((sql) => readDayFacts(sql, today())),
      extras.reviews(),
      db.read(listOpenMistakeTemplates),
    ]);
    const round = { count: CLEARED_PER_ROUND, variants: 1 };
    return {
      ...study,
      ...profile,
      reviews,
      startedOn: dateOf(profile?.createdAt),
      lastModuleOn: dateOf(day.lastModuleAt),
      drilledToday: dateOf(day.lastDrillAt) === study.today,
      minutesToday: wholeMinutes(day.seconds),
      mistakesInRound: firstInPack(packs.course(), missedIds, round).length,
      practisedMistakesToday: Boolean(day.practisedMistakes),
    };
  }

  return {
    today: async () => planToday(await readFacts()),
    firstLessons: async () => firstLessons(await readStudy()),
    mastery,

    async skillRatings() {
      const { skillIdsMet, ofSkill } = await mastery();
      return Object.fromEntries(skillIdsMet.map((id) => [id, ofSkill(id).rating]));
    },

    /** The lessons with recent answers, in course order. */
    async lessonRatings() {
      const { ofLesson } = await mastery();
      return packs.course().catalogue.lessons.flatMap((lesson) => {
        const { rating, correct, answered } = ofLesson(lesson);
        return answered > 0 ? { id: lesson.id, rating, correct, answered } : [];
      });
    },

    /** `plan` is `{ testDate, minutesPerDay }`, either of which may be null. */
    savePlan: (plan) =>
      db.write(async (tx) => {
        await saveStudyPlan(tx, plan);
        tx.afterCommit(backup.markDue);
      }),
  };
}

import { countAnswersOn, listSkillTotals } from '@/db/attempts';
import { readBadgeFacts } from '@/db/badges';
import { listCountedDates } from '@/db/countedDays';
import { listStudyLog } from '@/db/studyLog';
import { badgeStandings } from '@/rules/badges';
import { localDate } from '@/rules/calendar';
import { streakOn } from '@/rules/streak';
import { summarizeStudy } from '@/rules/studyTime';

export function createProgressService({ db, platform, packs }) {
  const today = () => localDate(platform.now());

  return {
    streak: () =>
      db.read(async (sql) => {
        const dates = await listCountedDates(sql);
        return {
          ...streakOn(dates, today()),
          todayCounts: dates.includes(today()),
          answersToday: await countAnswersOn(sql, today()),
        };
      }),

    skillTotals: () => db.read(listSkillTotals),

    overview: () =>
      db.read(async (sql) => {
        const facts = await readBadgeFacts(sql);
        return {
          xp: facts.xp,
          doneLessonIds: facts.doneLessonIds,
          streak: streakOn(facts.countedDates, today()),
          badges: badgeStandings(facts, packs.course().catalogue, today()),
          study: summarizeStudy(await listStudyLog(sql), today()),
          skillTotals: await listSkillTotals(sql),
        };
      }),
  };
}

import { weakSkillIds } from '@/rules/advice/mastery';
import { upcoming } from '@/rules/advice/pace';
import { localDate } from '@/rules/calendar';

const MOST_LISTED = 3;
const NO_ANSWERS = { correct: 0, answered: 0 };

/** The facts for "Share my progress". */
export async function readReport({ now, packs, profile, progress, practice, tests, advice }) {
  const today = localDate(now());
  const { lessons, skills } = packs.course().catalogue;
  const [{ username, testDate }, overview, mastery, results, mistakes] = await Promise.all([
    profile.find(),
    progress.overview(),
    advice.mastery(),
    tests.history(),
    practice.openMistakes(),
  ]);
  const describeSkill = (skillId) => ({
    ...(overview.skillTotals.find((total) => total.skillId === skillId) ?? NO_ANSWERS),
    skillId,
    rating: mastery.ofSkill(skillId).rating,
  });

  return {
    username,
    today,
    testDate: upcoming(testDate, today),
    lessonsDone: overview.doneLessonIds.length,
    lessonCount: lessons.length,
    weekSeconds: overview.study.weekSeconds,
    tests: results.filter(({ atBreak }) => !atBreak).slice(0, MOST_LISTED),
    weakest: weakSkillIds(skills, mastery).slice(0, MOST_LISTED).map(describeSkill),
    openMistakes: mistakes.length,
  };
}

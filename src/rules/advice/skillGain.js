import { remember } from '../remember.js';
import { averageOver } from '../abilityModel.js';
import { scoreForAbility } from '../scoreEstimate.js';

/** A skill this far below the student's overall ability is a gap, which study can close. */
export const GAP = 1.2;
// What study adds to any other skill.
const SMALL_LIFT = 0.02;
const QUESTIONS_PER_TEST = 44;

const scoreAt = remember(scoreForAbility);
const isGap = (ability, { overall }) => ability < overall.mean - GAP;

export function chanceOfGap(skillId, mastery) {
  const { posterior } = mastery.ofSkill(skillId);
  return averageOver(posterior, (ability) => Number(isGap(ability, mastery)));
}

function likelyPoints(skill, mastery) {
  const after = (ability) =>
    isGap(ability, mastery) ? mastery.overall.mean : ability + SMALL_LIFT;
  const gainAt = (ability) => scoreAt(after(ability)) - scoreAt(ability);
  const share = skill.perTest / QUESTIONS_PER_TEST;
  return share * averageOver(mastery.ofSkill(skill.id).posterior, gainAt);
}

/** The test's skills, with the most likely points for each lesson's worth of study first. */
export function rankSkills({ skills, lessons }, mastery) {
  const lessonCount = (skill) => lessons.filter(({ skillId }) => skillId === skill.id).length;
  const worth = remember((skill) => likelyPoints(skill, mastery) / lessonCount(skill));
  return skills.filter(({ perTest }) => perTest > 0).sort((a, b) => worth(b) - worth(a));
}

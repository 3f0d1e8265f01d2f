import { fitAbility } from '../abilityModel.js';
import { pickOne } from '../random.js';
import { mainSkills, tellingTemplates } from './probing.js';

export const MOST_CHECK_QUESTIONS = 16;
const MISSES_IN_A_ROW_TO_STOP = 6;
const STRENGTHS_SHOWN = 3;
// The opener is an easy one, whoever is taking it.
const OPENING_ABILITY = -1.2;

/** One skill from each unit in turn, so that the earliest of each come first. */
function inAskingOrder(skills) {
  const placeInUnit = (skill) =>
    skills.filter(({ unitId }) => unitId === skill.unitId).indexOf(skill);
  return [...skills].sort((a, b) => placeInUnit(a) - placeInUnit(b)).slice(0, MOST_CHECK_QUESTIONS);
}

/** The id of the question to ask after these `{ type, difficulty, correct }`, or null at the end. */
export function nextCheckQuestion({ templates, skills, results }, random) {
  const skill = inAskingOrder(mainSkills(skills))[results.length];
  const missesInARow = results.length - 1 - results.findLastIndex(({ correct }) => correct);
  if (!skill || missesInARow === MISSES_IN_A_ROW_TO_STOP) return null;

  const ability = results.length === 0 ? OPENING_ABILITY : fitAbility(results).mean;
  const best = tellingTemplates(templates, { skillId: skill.id, ability, share: 1 });
  return pickOne(pickOne(best, random).questionIds, random);
}

/** The skills of the hardest questions that were answered right. */
export function strengthsIn(results) {
  return results
    .filter(({ correct }) => correct)
    .sort((a, b) => b.difficulty - a.difficulty)
    .slice(0, STRENGTHS_SHOWN)
    .map(({ skillId }) => skillId);
}

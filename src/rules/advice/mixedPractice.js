import { remember } from '../remember.js';
import { freshQuestion, questionIdsIn } from '../questionDraw.js';
import { assessMastery } from './mastery.js';
import { mainSkills, tellingTemplates } from './probing.js';
import { GAP, chanceOfGap } from './skillGain.js';

export const MIXED_LENGTH = 10;
const MOST_PER_SKILL = 2;
export const FEWEST_MIXED_SKILLS = MIXED_LENGTH / MOST_PER_SKILL;
// Accepting less telling questions keeps the same few from coming back.
const TELLING_ENOUGH = 0.5;

function doubtAbout(skillId, mastery) {
  const chance = chanceOfGap(skillId, mastery);
  return chance * (1 - chance) * mastery.ofSkill(skillId).sd ** 2;
}

/**
 * The next question id, or null at the end. It goes to the skill where it is least clear whether
 * there is a gap. `results` are this set's answers in order, and `answers` those before it.
 */
export function nextMixedQuestion({ templates, skills, answers, today, results }, random) {
  if (results.length === MIXED_LENGTH) return null;
  const known = [...results.map((result) => ({ ...result, date: today })).reverse(), ...answers];
  const mastery = assessMastery(known, today);
  const doubt = remember((skillId) => doubtAbout(skillId, mastery));
  const timesAsked = (id) => results.filter((result) => result.skillId === id).length;

  const [skillId] = mainSkills(skills)
    .map(({ id }) => id)
    .filter((id) => timesAsked(id) < MOST_PER_SKILL && id !== results.at(-1)?.skillId)
    .sort((a, b) => doubt(b) - doubt(a));

  const ability = mastery.overall.mean - GAP;
  const candidates = tellingTemplates(templates, { skillId, ability, share: TELLING_ENOUGH });
  const seenIds = known.filter((answer) => answer.skillId === skillId).flatMap(questionIdsIn);
  return freshQuestion(candidates, seenIds, random);
}

import { chanceRight } from '../abilityModel.js';

const LEAST_PER_TEST = 1.5;
const NUDGE = 0.01;

/** The skills that the test asks often enough to be worth a question of their own. */
export const mainSkills = (skills) => skills.filter(({ perTest }) => perTest >= LEAST_PER_TEST);

/** Fisher information: how much an answer to this question would tell about such an ability. */
function information(ability, question) {
  const chance = chanceRight(ability, question);
  const rise = (chanceRight(ability + NUDGE, question) - chance) / NUDGE;
  return rise ** 2 / (chance * (1 - chance));
}

/** A skill's test-style templates that tell at least this `share` of what its best one does. */
export function tellingTemplates(templates, { skillId, ability, share }) {
  const candidates = templates.filter(
    (template) => template.inTests && template.skillId === skillId,
  );
  const most = Math.max(...candidates.map((template) => information(ability, template)));
  return candidates.filter((template) => information(ability, template) >= share * most);
}

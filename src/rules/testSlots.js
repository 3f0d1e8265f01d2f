import { shuffled } from './random.js';
import { sumOf } from './sumOf.js';

/**
 * `total` names in proportion to their `weights`. Each appears its fair share of times, rounded up
 * or down by chance, so a skill worth 0.4 questions is in four tests out of ten.
 */
function apportion(weights, total, random) {
  const entries = shuffled(Object.entries(weights), random);
  const allWeight = sumOf(entries, ([, weight]) => weight);
  const offset = random();
  const names = [];

  let weightSoFar = 0;
  for (const [name, weight] of entries) {
    weightSoFar += weight;
    const dueSoFar = Math.min(total, (weightSoFar * total) / allWeight);
    while (names.length + offset < dueSoFar) names.push(name);
  }
  return names;
}

function skillWeights(skills, domain) {
  const inDomain = skills.filter(({ unitId }) => unitId === domain);
  return Object.fromEntries(inDomain.map(({ id, perTest }) => [id, perTest]));
}

/** What each question of a test should be like, so that together they meet the mix. */
export function planSlots(mix, skills, random) {
  const deal = (weights) => shuffled(apportion(weights, mix.size, random), random);
  const [domains, difficulties, formats] = [mix.domain, mix.difficulty, mix.format].map(deal);

  const skillsLeft = {};
  for (const domain of Object.keys(mix.domain)) {
    const count = domains.filter((dealt) => dealt === domain).length;
    skillsLeft[domain] = apportion(skillWeights(skills, domain), count, random);
  }

  return domains.map((domain, index) => ({
    domain,
    skillId: skillsLeft[domain].pop(),
    difficulty: Number(difficulties[index]),
    format: formats[index],
  }));
}

import { pickOne, shuffled } from './random.js';
import { planSlots } from './testSlots.js';

const FORMATS = { mcq: 'choice', numericChoice: 'choice', gridIn: 'gridIn' };

/** What each compromise costs. A bank too small for the mix gives up the cheapest first. */
const COSTS = {
  story: 0.3,
  sameLesson: 0.4,
  seenTemplate: 1,
  skill: 8,
  seenQuestion: 20,
  format: 40,
  difficultyStep: 60,
  domain: 300,
  sameTemplate: 1000,
};
const TRADES_TRIED = 600;

function candidatesFrom({ templates, skills, seen, taken }) {
  const domains = new Map(skills.map(({ id, unitId }) => [id, unitId]));
  return templates
    .filter(({ inTests, type }) => inTests && type in FORMATS)
    .map(({ lessonId, skillId, difficulty, type, story, questionIds }) => {
      const free = questionIds.filter((id) => !taken.has(id));
      const unseen = free.filter((id) => !seen.has(id));
      const seenShare = 1 - unseen.length / questionIds.length;
      const wear =
        (seenShare > 0 ? COSTS.seenTemplate + seenShare : 0) +
        (seenShare === 1 ? COSTS.seenQuestion : 0) +
        (questionIds.length - free.length) * COSTS.sameTemplate;
      const [domain, format] = [domains.get(skillId), FORMATS[type]];
      return { domain, skillId, lessonId, difficulty, format, story: Boolean(story), free, wear };
    });
}

/**
 * Stock of templates by difficulty, format and `group`. A claim costs the wear of the freshest one
 * left, or `shortageCost` if that is less. A release gives the same cost back.
 */
function stockBy(group, candidates, shortageCost) {
  const shelves = {};
  const shelfFor = (sort) =>
    (shelves[`${sort[group]} ${sort.difficulty} ${sort.format}`] ??= { wears: [], claimed: 0 });
  for (const candidate of [...candidates].sort((a, b) => a.wear - b.wear)) {
    shelfFor(candidate).wears.push(candidate.wear);
  }
  const costOfNext = ({ wears, claimed }) => Math.min(wears[claimed] ?? Infinity, shortageCost);

  return {
    claim(slot) {
      const shelf = shelfFor(slot);
      const cost = costOfNext(shelf);
      shelf.claimed += 1;
      return cost;
    },
    release(slot) {
      const shelf = shelfFor(slot);
      shelf.claimed -= 1;
      return costOfNext(shelf);
    },
  };
}

/**
 * Slots trade difficulties and formats, which leaves the mix as it was, whenever that points them
 * at templates that exist and are no more worn.
 */
function tradeTowardsFreshTemplates(slots, candidates, random) {
  const inSkill = stockBy('skillId', candidates, COSTS.skill);
  const inDomain = stockBy('domain', candidates, COSTS.format);
  const claim = (slot) => inSkill.claim(slot) + inDomain.claim(slot);
  const release = (slot) => inSkill.release(slot) + inDomain.release(slot);

  function trade(one, other, trait) {
    const costBefore = release(one) + release(other);
    [one[trait], other[trait]] = [other[trait], one[trait]];
    return claim(one) + claim(other) - costBefore;
  }

  slots.forEach(claim);
  for (let tried = 0; tried < TRADES_TRIED; tried += 1) {
    const [one, other] = [pickOne(slots, random), pickOne(slots, random)];
    const trait = pickOne(['difficulty', 'format'], random);
    if (one[trait] === other[trait]) continue;
    const addedCost = trade(one, other, trait);
    if (addedCost > 0) trade(one, other, trait);
  }
}

function costOf(candidate, slot, usedLessons) {
  return (
    candidate.wear +
    (usedLessons.has(candidate.lessonId) ? COSTS.sameLesson : 0) +
    (candidate.story === slot.story ? 0 : COSTS.story) +
    (candidate.skillId === slot.skillId ? 0 : COSTS.skill) +
    (candidate.format === slot.format ? 0 : COSTS.format) +
    (candidate.domain === slot.domain ? 0 : COSTS.domain) +
    Math.abs(candidate.difficulty - slot.difficulty) * COSTS.difficultyStep
  );
}

function cheapestFor(slot, candidates, usedLessons) {
  let best = { cost: Infinity };
  for (const candidate of candidates) {
    const cost = costOf(candidate, slot, usedLessons);
    if (cost < best.cost && candidate.free.length > 0) best = { cost, candidate };
  }
  return best.candidate;
}

/**
 * Question ids for one test, from easy to hard. `seen` is the set of questions the student has met,
 * and `taken` the set already in this section. The list is short only if the bank runs out.
 */
export function assembleTest({ mix, templates, skills, seen, taken = new Set(), random }) {
  const candidates = shuffled(candidatesFrom({ templates, skills, seen, taken }), random);
  const slots = planSlots(mix, skills, random);
  tradeTowardsFreshTemplates(slots, candidates, random);

  const usedLessons = new Set();
  const picks = [];
  for (const slot of slots) {
    const stories = picks.filter(({ story }) => story).length;
    const story = stories < Math.round(mix.storyShare * (picks.length + 1));
    const candidate = cheapestFor({ ...slot, story }, candidates, usedLessons);
    if (!candidate) break;
    const unseen = candidate.free.filter((id) => !seen.has(id));
    const id = pickOne(unseen.length > 0 ? unseen : candidate.free, random);

    candidate.free = candidate.free.filter((other) => other !== id);
    candidate.wear += COSTS.sameTemplate;
    usedLessons.add(candidate.lessonId);
    picks.push({ ...candidate, id });
  }

  const mixed = shuffled(picks, random);
  return mixed.sort((a, b) => a.difficulty - b.difficulty).map(({ id }) => id);
}

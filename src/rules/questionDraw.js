import { templateIdOf } from '../course/format.js';
import { shuffled } from './random.js';

const MOST_LESSON_QUESTIONS = 7;

/** The id met longest ago, or never. `recentIds` is newest first; ties are broken at random. */
export function leastRecent(ids, recentIds, random) {
  return byFreshness(ids, recentIds, random)[0];
}

function byFreshness(ids, recentIds, random) {
  const ageOf = (id) => (recentIds.includes(id) ? recentIds.indexOf(id) : recentIds.length);
  return shuffled(ids, random).sort((a, b) => ageOf(b) - ageOf(a));
}

/** A result's question, and any like it that were tried straight after. */
export const questionIdsIn = ({ questionId, extraIds = [] }) => [questionId, ...extraIds];

/** From the template met longest ago, the variant met longest ago. */
export function freshQuestion(templates, recentIds, random) {
  const ids = templates.map(({ id }) => id);
  const templateId = leastRecent(ids, recentIds.map(templateIdOf), random);
  return leastRecent(templates[ids.indexOf(templateId)].questionIds, recentIds, random);
}

/** The question ids for one run of a lesson: easy to hard, in variants not met lately. */
export function drawLessonQuestions(templates, recentIds, random) {
  const ramp = [...templates].sort((a, b) => a.difficulty - b.difficulty);
  const ids = ramp.map(({ id }) => id);
  const fresh = byFreshness(ids, recentIds.map(templateIdOf), random).map(
    (id) => ramp[ids.indexOf(id)],
  );

  // The opener echoes the worked example. Then every type and difficulty gets a place.
  const chosen = new Set([ramp[0]]);
  for (const trait of ['difficulty', 'type', 'id']) {
    for (const template of fresh) {
      const isNew = ![...chosen].some((other) => other[trait] === template[trait]);
      if (isNew && chosen.size < MOST_LESSON_QUESTIONS) chosen.add(template);
    }
  }

  return ramp
    .filter((template) => chosen.has(template))
    .map((template) => leastRecent(template.questionIds, recentIds, random));
}

import { freshQuestion, questionIdsIn } from './questionDraw.js';

export const DRILL_LENGTH = 10;
const EASIEST = 1;
const HARDEST = 3;

/** One step up after each right answer and one down after each wrong one. */
export function drillLevel(results, hardOnly) {
  if (hardOnly) return HARDEST;
  return results.reduce(
    (level, { correct }) => (correct ? Math.min(level + 1, HARDEST) : Math.max(level - 1, EASIEST)),
    EASIEST,
  );
}

/**
 * The next question id. `results` are this drill's `{ questionId, correct }` so far, and
 * `recentIds` the questions met before it, newest first.
 */
export function nextDrillQuestion({ templates, results, recentIds, hardOnly }, random) {
  const askedIds = results.flatMap(questionIdsIn).reverse();
  const seenIds = [...askedIds, ...recentIds];
  const level = drillLevel(results, hardOnly);

  const isSpent = ({ questionIds }) => questionIds.every((id) => askedIds.includes(id));
  const spentCost = hardOnly ? 0.5 : HARDEST;
  const costOf = (template) =>
    Math.abs(template.difficulty - level) + (isSpent(template) ? spentCost : 0);
  const lowestCost = Math.min(...templates.map(costOf));
  const candidates = templates.filter((template) => costOf(template) === lowestCost);
  return freshQuestion(candidates, seenIds, random);
}

import {
  averageOver,
  chanceOfGuessing,
  chanceRight,
  fitAbility,
  quantileOf,
} from './abilityModel.js';
import { sumOf } from './sumOf.js';
import { MIXES } from './testMixes.js';

export const LOWEST_SCORE = 200;
export const HIGHEST_SCORE = 800;

// 1.0, 1.2 and 1.4 as whole numbers, so that a centre on a five rounds the same way every time.
const WEIGHTS = { 1: 5, 2: 6, 3: 7 };
const MARGIN = 40;

// Share right on a balanced form against score: the mean of eight published conversion tables.
const SHARES = [0, 0.11, 0.22, 0.33, 0.44, 0.56, 0.67, 0.78, 0.89, 0.94, 1];
const SCORES = [200, 232, 333, 381, 427, 492, 559, 632, 723, 770, 798];
const CHANCE_BEYOND_EACH_END = 0.1;

const { size, difficulty: levels, format: formats } = MIXES.first;
const BALANCED_FORM = Object.entries(levels).flatMap(([difficulty, atLevel]) =>
  Object.entries(formats).map(([type, inFormat]) => ({
    difficulty,
    type,
    share: (atLevel * inFormat) / size ** 2,
  })),
);

const inTens = (round, score) => round(score / 10) * 10;

/** A module's range from `[{ difficulty, correct }]`. It is always 80 wide. */
export function estimateModuleScore(answers) {
  const possible = sumOf(answers, ({ difficulty }) => WEIGHTS[difficulty]);
  const earned = sumOf(answers, ({ difficulty, correct }) => (correct ? WEIGHTS[difficulty] : 0));
  const exact = LOWEST_SCORE + ((HIGHEST_SCORE - LOWEST_SCORE) * earned) / Math.max(possible, 1);
  const centre = Math.min(
    Math.max(inTens(Math.round, exact), LOWEST_SCORE + MARGIN),
    HIGHEST_SCORE - MARGIN,
  );
  return { low: centre - MARGIN, high: centre + MARGIN };
}

function scoreForShare(share) {
  const above = Math.max(
    1,
    SHARES.findIndex((listed) => listed >= share),
  );
  const along = (share - SHARES[above - 1]) / (SHARES[above] - SHARES[above - 1]);
  return SCORES[above - 1] + along * (SCORES[above] - SCORES[above - 1]);
}

/** The score that this ability would average. `luck` is the share of lucky guesses credited. */
export function scoreForAbility(ability, luck = 1) {
  const shareRight = (sort) =>
    sort.share * chanceRight(ability, sort, luck * chanceOfGuessing(sort));
  return scoreForShare(sumOf(BALANCED_FORM, shareRight));
}

/**
 * One estimate from answers of any mix, `[{ difficulty, type, correct }]`. Under the model, the
 * true score is between `low` and `high` at least eight times in ten.
 */
export function estimateSectionScore(answers) {
  const { posterior } = fitAbility(answers);
  // Without this, a blank section would be credited with guesses and score near 290.
  const rightCount = answers.filter(({ correct }) => correct).length;
  const luck = Math.min(1, rightCount / Math.max(1, sumOf(answers, chanceOfGuessing)));
  const scoreAt = (ability) => scoreForAbility(ability, luck);

  return {
    score: inTens(Math.round, averageOver(posterior, scoreAt)),
    low: inTens(Math.floor, scoreAt(quantileOf(posterior, CHANCE_BEYOND_EACH_END))),
    high: inTens(Math.ceil, scoreAt(quantileOf(posterior, 1 - CHANCE_BEYOND_EACH_END))),
  };
}

/** Above-average work on the first module, about 13 of 22, leads to the harder second one. */
export function secondModuleMix(firstAnswers) {
  return fitAbility(firstAnswers).mean >= 0 ? 'harder' : 'easier';
}

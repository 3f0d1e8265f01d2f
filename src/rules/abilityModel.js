import { sumOf } from './sumOf.js';

/**
 * An item-response model. Ability is in standard deviations from the average student. A question
 * is `{ difficulty, type }`, and an answer is a question with `correct` and an optional `weight`.
 * The constants are assumptions, not fitted to real students.
 */

const LOCATIONS = { 1: -1.2, 2: 0, 3: 1.2 };
const LUCKY_GUESS = 0.2;
// Each question's own slope is 1.5. Not knowing its exact difficulty (±0.4) flattens that to 1.4.
const SLOPE = 1.4;

const ABILITIES = Array.from({ length: 161 }, (_, step) => -4 + step / 20);
const ANY_STUDENT = { mean: 0, sd: 1 };

export function chanceOfGuessing({ type }) {
  return type === 'gridIn' ? 0 : LUCKY_GUESS;
}

export function chanceRight(ability, question, guess = chanceOfGuessing(question)) {
  const knows = 1 / (1 + Math.exp(-SLOPE * (ability - LOCATIONS[question.difficulty])));
  return guess + (1 - guess) * knows;
}

const kindOf = ({ difficulty, type, correct }) =>
  4 * difficulty + (type === 'gridIn' ? 2 : 0) + (correct ? 1 : 0);

const logChancesByKind = new Map();

/** The log chance of this answer at every ability, worked out once for each kind of answer. */
function logChancesOf(answer) {
  if (!logChancesByKind.has(kindOf(answer))) {
    const chances = ABILITIES.map((ability) => chanceRight(ability, answer));
    const logs = chances.map((chance) => Math.log(answer.correct ? chance : 1 - chance));
    logChancesByKind.set(kindOf(answer), logs);
  }
  return logChancesByKind.get(kindOf(answer));
}

/** Merges answers that the model cannot tell apart, so a long history costs no more to fit. */
function tally(answers) {
  const kinds = new Map();
  for (const answer of answers) {
    const kind = kindOf(answer);
    if (!kinds.has(kind)) kinds.set(kind, { logChances: logChancesOf(answer), weight: 0 });
    kinds.get(kind).weight += answer.weight ?? 1;
  }
  return [...kinds.values()];
}

/**
 * What the answers say about ability, starting from a normal `prior`.
 * Gives its `mean` and `sd`, and the whole `posterior` as `[{ ability, share }]` in rising order.
 */
export function fitAbility(answers, prior = ANY_STUDENT) {
  const kinds = tally(answers);
  const logChances = ABILITIES.map((ability, step) => {
    const evidence = sumOf(kinds, (kind) => kind.weight * kind.logChances[step]);
    return evidence - ((ability - prior.mean) / prior.sd) ** 2 / 2;
  });

  const peak = Math.max(...logChances);
  const chances = logChances.map((logChance) => Math.exp(logChance - peak));
  const total = sumOf(chances);
  const posterior = ABILITIES.map((ability, step) => ({ ability, share: chances[step] / total }));

  const mean = averageOver(posterior, (ability) => ability);
  const sd = Math.sqrt(averageOver(posterior, (ability) => (ability - mean) ** 2));
  return { mean, sd, posterior };
}

export function averageOver(posterior, valueAt) {
  return sumOf(posterior, ({ ability, share }) => share * valueAt(ability));
}

/** The ability that this share of the posterior lies at or below. */
export function quantileOf(posterior, wantedShare) {
  let shareSoFar = 0;
  for (const { ability, share } of posterior) {
    shareSoFar += share;
    if (shareSoFar >= wantedShare) return ability;
  }
  return ABILITIES.at(-1);
}

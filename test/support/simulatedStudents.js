// The yardstick for estimates and advice, so it shares no code with the app's own model.

const LOCATIONS = { 1: -1.2, 2: 0, 3: 1.2 };
const HIDDEN_SPREAD = 0.4;
const FIRST_MODULE_LEVELS = { 1: 6, 2: 10, 3: 6 };
const FORMAT_SHARES = { mcq: 0.75, gridIn: 0.25 };
const SCORE_TABLE = {
  0: 200,
  11: 232,
  22: 333,
  33: 381,
  44: 427,
  56: 492,
  67: 559,
  78: 632,
  89: 723,
  94: 770,
  100: 798,
};
// Five-point Gauss–Hermite: averages a smooth function over a standard normal.
const NORMAL_POINTS = [
  [-2.85697, 0.011257],
  [-1.355626, 0.222076],
  [0, 0.533333],
  [1.355626, 0.222076],
  [2.85697, 0.011257],
];

export function standardNormal(random) {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

function chance(ability, { difficulty, type }, deviations) {
  const guess = type === 'gridIn' ? 0 : 0.2;
  const hiddenDifficulty = LOCATIONS[difficulty] + HIDDEN_SPREAD * deviations;
  return guess + (1 - guess) / (1 + Math.exp(-1.5 * (ability - hiddenDifficulty)));
}

/** Whether a student of this ability gets right a `{ difficulty, type }` never met before. */
export function answersRight(ability, question, random) {
  return random() < chance(ability, question, standardNormal(random));
}

export function trueScore(ability) {
  let percent = 0;
  for (const [difficulty, count] of Object.entries(FIRST_MODULE_LEVELS)) {
    for (const [type, share] of Object.entries(FORMAT_SHARES)) {
      for (const [deviations, weight] of NORMAL_POINTS) {
        percent +=
          (100 / 22) * count * share * weight * chance(ability, { difficulty, type }, deviations);
      }
    }
  }
  const listed = Object.keys(SCORE_TABLE).map(Number);
  const below = listed.findLast((entry) => entry <= percent);
  const above = listed.find((entry) => entry > percent);
  const rise = (SCORE_TABLE[above] - SCORE_TABLE[below]) / (above - below);
  return SCORE_TABLE[below] + rise * (percent - below);
}

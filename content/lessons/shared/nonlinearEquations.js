// Sentences, steps and checks that the lessons on nonlinear equations have in common.
import {
  ascending,
  equivalent,
  holds,
  math,
  move,
  near,
  poly,
  range,
  solve,
  t,
} from '../../kit/index.js';

export const say = {
  allSolutions: t`What are all the solutions to the given equation?`,
  whichSolution: t`Which of the following is a solution to the given equation?`,
  productOfSolutions: t`What is the product of the solutions to the given equation?`,
  positiveK: t`In the given equation, \(k\) is a positive constant.`,
  negativeK: t`In the given equation, \(k\) is a negative constant.`,
  twoSolutions: t`The equation has two distinct real solutions.`,
  oneSolution: t`The equation has exactly one real solution.`,
  noSolution: t`The equation has no real solution.`,
  makeZeroOnLeft: t`Move every term from the left to the right, changing its sign. Then swap the sides.`,
  makeZero: t`Move every term to one side, so that the other side is 0.`,
  expand: t`Multiply out the parentheses.`,
  bothRoots: t`${move.squareRoot} Keep both the positive and the negative root.`,
  writeAsSquare: t`Write the left side as a square.`,
  zeroDiscriminant: t`Exactly one solution means that the discriminant is 0.`,
  flipsRoot: (factor, root) => t`That has the wrong sign. \(${factor}\) is zero at \(${root}\).`,
  keepsSign: (moved) => t`That moves \(${moved}\) to the other side without changing its sign.`,
  getAlone: (part) => t`First get \(${part}\) alone on one side.`,
  either: (first, second) => t`So \(${first}\) or \(${second}\).`,
  solveFor: (letter) => t`Solve for \(${letter}\).`,
  takeOut: (factor) => t`Take out the common factor \(${factor}\).`,
  factorPair: (p, q) =>
    t`Factor. The numbers \(${p}\) and \(${q}\) multiply to \(${p * q}\) and add to \(${p + q}\).`,
  dropsFour: t`That leaves out the 4 in \(4ac\).`,
  ignoresA: (a) => t`That uses 1 for \(a\). Here \(a\) is \(${a}\).`,
  greater: (value) => t`The greater value is \(${value}\).`,
  lesserValue: t`That is the lesser of the two possible values.`,
};

/** The factor that is zero at `root`. */
export const factorFor = (root, letter) => poly([1, -root], letter);

/** The coefficients of a(x - r)(x - s). */
export const withRoots = (r, s, a = 1) => [a, -a * (r + s), a * r * s];

export const equalsZero = (coefficients, letter) => math`${poly(coefficients, letter)} = 0`;

export const discriminantOf = ([a, b, c]) => b * b - 4 * a * c;

export const rootsOf = ([a, b, c]) =>
  [-1, 1].map((sign) => (-b + sign * Math.sqrt(discriminantOf([a, b, c]))) / (2 * a));

/** Whether the square root of `number` is irrational and cannot be simplified. */
export const isSquareFree = (number) =>
  number > 1 && range(2, number).every((factor) => number % factor ** 2 !== 0);

export const discriminantLine = ([a, b, c]) =>
  math`${b}^2 - 4(${a})(${c}) = ${discriminantOf([a, b, c])}`;

export const nameCoefficients = ([a, b, c]) =>
  t`Here \(a = ${a}\), \(b = ${b}\) and \(c = ${c}\).`.where({ a, b, c });

export const factoringSteps = (r, s, letter = 'x') => [
  [say.factorPair(-r, -s), math`(${factorFor(r, letter)})(${factorFor(s, letter)}) = 0`],
  t`One of the factors must be zero. ${say.either(math`${letter} = ${r}`, math`${letter} = ${s}`)}`,
];

/** An option that lists one or two solutions. */
export function solutionSet(...values) {
  const [low, high] = ascending(values);
  const text = values.length === 1 ? t`\(${low}\) only` : t`\(${low}\) and \(${high}\)`;
  return text.means(ascending(values).map(Number));
}

/** An option that says how many solutions there are. */
export const solutionCount = (count) =>
  ([t`Zero`, t`Exactly one`, t`Exactly two`][count] ?? t`Infinitely many`).means(count);

export const countRule = (count) =>
  [
    t`A negative discriminant means no real solution.`,
    t`A discriminant of 0 means exactly one real solution.`,
    t`A positive discriminant means two real solutions.`,
  ][count];

/** Every count but the right one, each with the note that `explain(count)` gives. */
export const wrongCounts = (right, explain) => [
  ...[0, 1, 2]
    .filter((count) => count !== right)
    .map((count) => [solutionCount(count), explain(count)]),
  [solutionCount(Infinity), t`A quadratic equation never has more than two solutions.`],
];

/** Steps to put in order. Each means what it does to one side of an equation. */
export const action = {
  undoAdding: (number) => move.undoAdding(number).means((side) => `${side} - (${number})`),
  multiply: (factor) => move.multiply(factor).means((side) => `(${side})(${factor})`),
  divide: (divisor) => move.divide(divisor).means((side) => `\\frac{${side}}{${divisor}}`),
  square: move.square.means((side) => `(${side})^2`),
  squareRoot: move.squareRoot.means((side) => `\\sqrt{${side}}`),
};

export function leavesXAlone(actions, { equations: [equation] }) {
  const start = equation.split('=').find((side) => side.includes('x'));
  const end = actions.reduce((side, act) => act(side), start);
  return equivalent(end, 'x');
}

export const isSolution = (x, { equations: [equation] }) => holds(equation, { x });

export const isPositiveSolution = (x, printed) => x > 0 && isSolution(x, printed);

export const isSolutionSet = (values, { equations: [equation] }) => near(values, solve(equation));

export function isProductOfSolutions(product, { equations: [equation] }) {
  const [r, s] = solve(equation);
  return near(product, r * s);
}

/** Checks a value of the constant `letter`: the two solutions must differ by the printed number. */
export const differsByGap =
  (letter) =>
  (value, { equations, numbers: [gap] }) => {
    const [low, high] = solve(equations, { [letter]: value });
    return near(high - low, gap);
  };

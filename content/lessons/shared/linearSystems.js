// What the lessons on systems of linear equations share. A line `[a, b, c]` is ax + by = c.
import {
  ask,
  lcm,
  math,
  move,
  near,
  solveSystem,
  t,
  term,
  terms,
  valueOf,
} from '../../kit/index.js';
import { undoSteps } from './linearEquationSteps.js';

export const say = {
  solutionIs: (pair = '(x, y)') => t`The solution to the given system of equations is \(${pair}\).`,
  constantK: t`In the given system of equations, \(k\) is a constant.`,
  constantsAB: t`In the given system of equations, \(a\) and \(b\) are constants.`,
  add: t`Add the two equations.`,
  firstMinusSecond: t`Subtract the second equation from the first.`,
  secondMinusFirst: t`Subtract the first equation from the second.`,
  scaleFirst: (factor) => t`Multiply every term of the first equation by \(${factor}\).`,
  scaleSecond: (factor) => t`Multiply every term of the second equation by \(${factor}\).`,
  intoFirst: (value, letter) =>
    t`Put \(${value}\) in place of \(${letter}\) in the first equation.`,
  intoSecond: (value, letter) =>
    t`Put \(${value}\) in place of \(${letter}\) in the second equation.`,
  writeBoth: t`Write one equation for each fact.`,
  setEqual: t`Both right sides equal \(y\), so they equal each other.`,
};

export const mistake = {
  addsRightSides: t`That subtracts the left sides but adds the right sides.`,
  subtractsRightSides: t`That adds the left sides but subtracts the right sides.`,
  scalesLeftOnly: t`That multiplies only the left side of an equation. Multiply the right side too.`,
  swapsCoordinates: t`That swaps the coordinates. The \(x\)-value comes first.`,
};

export const askFor = (expression) => t`${say.solutionIs()} ${ask.valueOf(expression)}`;

export const lineAt = ([a, b], [x, y]) => [a, b, a * x + b * y];

export const scaled = (line, factor) => line.map((number) => number * factor);

/** The first line plus `factor` times the second. */
export const combined = (first, second, factor = 1) =>
  first.map((number, index) => number + factor * second[index]);

export const leftSide = ([a, b]) => terms([a, 'x'], [b, 'y']);

export const equationOf = (line) => math`${leftSide(line)} = ${line[2]}`;

/** The steps that put y = mx + d into a line, and solve for x. */
export function substitutionSteps([m, d], [a, b, c]) {
  const times = (factor) =>
    m < 0 ? terms(factor * d, [factor * m, 'x']) : terms([factor * m, 'x'], factor * d);
  return [
    [say.intoSecond(times(1), 'y'), math`${a}x + ${b}(${times(1)}) = ${c}`],
    [move.distribute(b), math`${a}x + ${times(b)} = ${c}`],
    [move.combine, math`${terms([a + b * m, 'x'], b * d)} = ${c}`],
    ...undoSteps([a + b * m, b * d], c),
  ];
}

/** The steps that make the second letter cancel, and solve for the first. */
export function eliminationSteps(first, second, [kept, gone] = ['x', 'y']) {
  const common = lcm(Math.abs(first[1]), Math.abs(second[1]));
  const factors = [first, second].map(([, b]) => common / Math.abs(b));
  const lines = [scaled(first, factors[0]), scaled(second, factors[1])];
  const scaling = lines
    .map(([a, b, c], index) => [
      [say.scaleFirst, say.scaleSecond][index](factors[index]),
      math`${terms([a, kept], [b, gone])} = ${c}`,
    ])
    .filter((_, index) => factors[index] > 1);

  const adds = first[1] * second[1] < 0;
  const isReversed = !adds && lines[0][0] < lines[1][0];
  const [top, bottom] = isReversed ? [lines[1], lines[0]] : lines;
  const [a, , c] = combined(top, bottom, adds ? 1 : -1);
  const subtract = isReversed ? say.secondMinusFirst : say.firstMinusSecond;
  const sign = adds ? '+' : '-';
  return [
    ...scaling,
    [
      t`${adds ? say.add : subtract} The \(${gone}\)-terms cancel.`,
      math`${term(top[0], kept)} ${sign} ${term(bottom[0], kept)} = ${top[2]} ${sign} ${bottom[2]}`,
      math`${term(a, kept)} = ${c}`,
    ],
    ...undoSteps([a, 0], c, kept),
  ];
}

/** The steps that find the second letter from the first equation, once the first letter is known. */
export const backSubstitutionSteps = ([a, b, c], value, [known, other] = ['x', 'y']) => [
  [say.intoFirst(value, known), math`${a}(${value}) + ${term(b, other)} = ${c}`],
  ...undoSteps([b, a * value], c, other),
];

/** Checks the value of `expression`, or else of the last formula printed, at the system's solution. */
export const isValueAtSolution =
  (expression) =>
  (value, { equations, formulas }) => {
    const { x, y } = solveSystem(equations);
    return near(value, valueOf(expression ?? formulas.at(-1), { x, y }));
  };

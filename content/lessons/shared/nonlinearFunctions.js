import {
  definition,
  list,
  math,
  point,
  row,
  solve,
  state,
  t,
  terms,
  valueOf,
} from '../../kit/index.js';
import { inParentheses } from '../../kit/tidy.js';

/** The factor that is 0 at `zero`: `(x - 3)`, or a bare `x`. */
export const factorFor = (zero, letter = 'x') =>
  zero === 0 ? math`${letter}` : math`(${letter} + ${-zero})`;

export const factoredForm = (a, zeros, letter = 'x') =>
  math`${a}${zeros.map((zero) => factorFor(zero, letter)).join('')}`;

export const vertexForm = (a, h, k, letter = 'x') => terms(math`${a}${factorFor(h, letter)}^2`, k);

export const exponential = (start, factor, exponent = 'x') =>
  math`${start}${inParentheses(math`${factor}`.tex)}^{${exponent}}`;

export const defineF = (body) => state.functionRule('f', math`f(x) = ${body}`);

/** Numbers of either sign, no two of the same size, so that a sign mistake never gives another. */
export const signedSizes = (draw, count, from, to) =>
  draw.distinct(count, from, to).map((size) => size * draw.pick([-1, 1]));

const asRule = (equation) => equation.replace(/^y/, 'f(x)');

/** The output of a printed rule, such as `h(t) = 5t^2` or `y = 2^x`. */
export const outputOf = (rule, input, constants) =>
  valueOf('f(z)', { ...constants, f: asRule(rule), z: input });

/** Every input at which a printed rule gives `output`. */
export const inputsOf = (rule, output, constants) =>
  solve('f(z) = w', { ...constants, f: asRule(rule), w: output });

/** A printed parabola's vertex, found by searching for its mirror line. */
export function vertexOf(rule, constants) {
  const [x] = solve('f(z + 1) = f(z - 1)', { ...constants, f: asRule(rule) });
  return [x, outputOf(rule, x, constants)];
}

/** The rule of the parabola through three points, by Lagrange's formula. */
export function parabolaThrough(points) {
  const addends = points.map(([x, y]) => {
    const others = points.filter(([otherX]) => otherX !== x);
    return `(${y})${others.map(([otherX]) => `((x - (${otherX}))/(${x - otherX}))`).join('')}`;
  });
  return `y = ${addends.join(' + ')}`;
}

export const valueTable = (rows, name = 'f') => ({
  kind: 'table',
  description: t`A table of inputs and outputs.`,
  head: [math`x`, math`${name}(x)`],
  rows,
});

export const tableOf = (inputs, rule, name) =>
  valueTable(
    inputs.map((x) => [x, rule(x)]),
    name,
  );

export const curveThrough = (points) =>
  t`A curve through these points: ${list(points.map((at) => point(...at)))}.`;

/** A grid of unit squares, on which whole coordinates can be read off. */
export const gridGraph = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [-6, 6], step: 1 },
  y: { range: [-6, 6], step: 1 },
  ...parts,
});

/** A parabola on the unit grid, with a dot at each of `markedInputs`. */
export function parabolaGraph({ a, h, k }, markedInputs) {
  const pointAt = (x) => [x, a * (x - h) ** 2 + k];
  return gridGraph(curveThrough([h - 1, h, h + 1].map(pointAt)), {
    curves: [row`y = ${a}(x - ${h})^2 + ${k}`],
    points: markedInputs.map(pointAt),
  });
}

export const askAbout = {
  extremeValue: (a) =>
    a > 0 ? t`What is the minimum value of \(f(x)\)?` : t`What is the maximum value of \(f(x)\)?`,
  extremeInput: (a) =>
    a > 0
      ? t`For what value of \(x\) does \(f(x)\) reach its minimum?`
      : t`For what value of \(x\) does \(f(x)\) reach its maximum?`,
  meaningOf: (what) => t`What is the best interpretation of \(${what}\) in this context?`,
  yIntercept: t`What is the \(y\)-intercept of the graph of \(y = f(x)\) in the \(xy\)-plane?`,
  xIntercept: t`Which point is an \(x\)-intercept of the graph of \(y = f(x)\) in the \(xy\)-plane?`,
};

export const say = {
  graphShown: (equation = 'y = f(x)') => t`The graph of \(${equation}\) is shown.`,
  constant: (letter) => t`Here \(${letter}\) is a constant.`,
  twoConstants: (first, second) => t`Here \(${first}\) and \(${second}\) are constants.`,
  threeConstants: t`Here \(a\), \(b\) and \(c\) are constants.`,
  tableShown: t`The table shows some values of the function \(f\).`,
  tableOfRule: (body) => t`The table shows some values of the function \(f(x) = ${body}\).`,
  vertexIs: (h, k) => t`The vertex is ${point(h, k)}.`,
  zerosAre: (first, second) => t`The zeros are \(${first}\) and \(${second}\).`,
  usePoint: (x, y) => t`Use the point ${point(x, y)}.`,
  setOutput: (value) => t`Set the output equal to \(${value}\).`,
  whatMakesZero: (expression) => t`Which input makes \(${expression}\) equal to 0?`,
  followsSliders: t`A curve that changes with the sliders.`,
  vertexShortcut: t`In standard form, the vertex is at ${definition`x = -\frac{b}{2a}`}.`,
  divideOutputs: t`Divide an output by the one before it to find the factor.`,
  writeRule: t`Put those numbers into the rule.`,
  subtractEquations: t`Subtract the first equation from the second.`,
  writeVertexForm: t`Write the rule in vertex form.`,
  powerFirst: t`Work out the power before you multiply.`,
  halfwayBetweenZeros: t`The vertex is halfway between the zeros.`,
  zeroEachFactor: t`Find the input that makes each factor 0.`,
  yInterceptAtZero: t`The \(y\)-intercept is where the input is 0.`,
  xInterceptAtZero: t`An \(x\)-intercept is where the output is 0.`,
};

export const mistake = {
  inputForValue: t`That is the \(x\)-coordinate of the vertex. The value of a function is a \(y\)-coordinate.`,
  valueForInput: t`That is the \(y\)-coordinate of the vertex. The question asks for \(x\).`,
  signOfZero: (zero, letter = 'x') =>
    t`Check the sign: \(${factorFor(zero, letter)}\) is 0 when \(${letter}\) is \(${zero}\).`,
  assumesA: (assumed, a) =>
    t`That uses \(${assumed}\) as the number in front, instead of \(${a}\).`,
  signOfFactor: (zero) => t`Check the sign: to get 0 at \(${zero}\), you need ${factorFor(zero)}.`,
  multipliesFirst: (start, factor) =>
    t`That multiplies by \(${start}\) too early. The exponent belongs only to \(${factor}\).`,
  exponentAsFactor: t`That multiplies by the exponent instead of raising to a power.`,
  swapsStartAndFactor: t`That swaps the starting amount and the factor.`,
  linear: t`That changes by the same amount each time, instead of by the same factor.`,
  addsPercents: t`That adds up percents. Multiply the factors instead.`,
  includesTheWhole: t`That includes the original 100%. Only the rest is the increase.`,
  yInterceptHeight: t`That is the output at the \(y\)-intercept.`,
};

import {
  ascending,
  ask,
  frac,
  gridIn,
  holds,
  list,
  math,
  mcq,
  move,
  multiSelect,
  near,
  numericChoice,
  point,
  poly,
  row,
  slip,
  solve,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  countRule,
  discriminantLine,
  discriminantOf,
  equalsZero,
  factorFor,
  factoringSteps,
  say,
  solutionCount,
  withRoots,
  wrongCounts,
} from '../shared/nonlinearEquations.js';

export const needs = ['substitution', 'zero-product', 'discriminant'];

export const story = {
  text: t`You race a friend who is on a skateboard. You cross the start line running, and after \(x\)
    seconds you are \(6x\) meters along. Your friend starts 5 meters ahead, from a standstill, but
    keeps speeding up. After \(x\) seconds, your friend is \(x^2 + 5\) meters along. When and where
    are you side by side?`,
  picture: {
    kind: 'scene',
    description: t`A runner chases a skateboarder who starts 5 meters ahead.`,
    backdrop: 'street',
    props: [
      { prop: 'teen', at: 22, look: 4, pose: 'run', size: 0.9, label: math`y = 6x` },
      { prop: 'skateboard', at: 76 },
      {
        prop: 'teen',
        on: 'skateboard',
        look: 5,
        pose: 'ride',
        size: 0.9,
        label: math`y = x^2 + 5`,
      },
    ],
    arrows: [{ from: [34, 4], to: [64, 4], style: 'measure', label: t`${5} m` }],
  },
};

const race = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [0, 6], step: 1, title: t`Seconds` },
  y: { range: [0, 40], step: 5, title: t`Meters` },
  curves: [
    { equation: 'y=6x', label: t`You` },
    { equation: 'y=x^2+5', label: t`Friend` },
  ],
  ...parts,
});

const setEqual = t`Set the two expressions for \(y\) equal to each other.`;
const onBoth = t`A solution of a system is a point that lies on both graphs.`;

export const worked = {
  where: [
    { x: 1, y: 6 },
    { x: 5, y: 30 },
  ],
  steps: [
    {
      math: [math`y = 6x`, math`y = x^2 + 5`],
      caption: t`Your graph is a line. Your friend's is a curve called a parabola. ${onBoth}`,
      figure: race(t`A line crosses a rising curve twice.`),
    },
    {
      math: math`x^2 + 5 = \changed{6x}`,
      caption: t`Side by side means the same \(y\) at the same time. ${setEqual}`,
    },
    { math: math`x^2 \changed{- 6x} + 5 = 0`, caption: say.makeZero },
    {
      math: math`\changed{(x - 1)(x - 5)} = 0`,
      caption: t`${say.factorPair(-1, -5)} ${say.either(math`x = 1`, math`x = 5`)}`,
    },
    {
      math: [math`y = 6(1) = \changed{6}`, math`y = 6(5) = \changed{30}`],
      caption: t`Put each \(x\) into the line's equation. You pass your friend at 6 meters. Your friend passes you at 30 meters.`,
      figure: race(t`The line and the parabola meet at \((1, 6)\) and \((5, 30)\).`, {
        points: [
          { at: [1, 6], coordinates: true },
          { at: [5, 30], coordinates: true },
        ],
      }),
    },
    {
      caption: t`Give your friend a head start of \(c\) meters. The discriminant of \(x^2 - 6x + c\) tells how many times you meet. For which \(c\) do you meet only once?`,
      figure: race(t`The same line, and a parabola that you move up and down.`, {
        curves: ['y=6x', 'y=x^2+c'],
        sliders: [{ name: 'c', range: [1, 15], step: 2, start: 5, label: t`Head start` }],
        readouts: [{ label: math`b^2 - 4ac`, value: '36-4c' }],
        goal: {
          prompt: t`Make the graphs meet exactly once.`,
          when: { c: 9 },
          found: t`The discriminant is 0, and the line just touches the curve. With a bigger head start, you never catch up.`,
        },
      }),
    },
  ],
};

export const review = {
  points: [
    t`${onBoth} A line can meet a parabola twice, once or never.`,
    t`Combine the equations into one, and solve for \(x\). Do not stop at the first solution: each \(x\) has its own \(y\).`,
  ],
  trap: t`To count solutions, use the discriminant of the combined equation, not of the parabola alone.`,
};

const useLine = t`Put each \(x\) into the line's equation.`;

/** A line, and the parabola that lies `gap` (a quadratic's coefficients) above it. */
function systemWith([a, b, c], slope, intercept) {
  const curve = [a, b + slope, c + intercept];
  const [curved, straight] = [poly(curve), poly([slope, intercept])];
  return {
    curve,
    equations: [math`y = ${curved}`, math`y = ${straight}`],
    combined: math`${curved} = ${straight}`,
    combiningSteps: [
      [setEqual, math`${curved} = ${straight}`],
      [say.makeZero, equalsZero([a, b, c])],
    ],
    onLine: (x) => [x, slope * x + intercept],
    onCurve: (x) => [x, a * x * x + curve[1] * x + curve[2]],
  };
}

const lineOnly = (at) => [point(...at), t`That point is on the line, but not on the parabola.`];
const curveOnly = (at) => [point(...at), t`That point is on the parabola, but not on the line.`];
const crossingsOf = ([curve, line], values) => solve(curve, { ...values, y: line });
const grid = { kind: 'graph', x: { range: [-6, 6], step: 1 }, y: { range: [-6, 6], step: 1 } };

export const templates = [
  numericChoice('set-them-equal', {
    difficulty: 1,
    build(draw) {
      const [low, high] = ascending([draw.signed(1, 6), draw.int(2, 8)]);
      const slope = low + high;
      draw.require(low !== high && Math.abs(slope) > 1);
      const { equations, combiningSteps } = systemWith(withRoots(low, high), slope, 0);
      return {
        prompt: [
          ...equations,
          t`The point \((x, y)\) is a solution to the given system of equations. ${ask.greatestValueOf('x')}`,
        ],
        answer: high,
        wrong: [
          [low, say.lesserValue],
          [slope * high, slip.otherValue('y', 'x')],
          ...[low, high].map((root) => [-root, say.flipsRoot(factorFor(root), root)]),
        ],
        hints: [setEqual],
        steps: [...combiningSteps, ...factoringSteps(low, high), say.greater(high)],
        where: { x: [low, high] },
      };
    },
    check: (x, { equations }) => near(x, crossingsOf(equations).at(-1)),
  }),

  mcq('read-a-crossing', {
    difficulty: 1,
    build(draw) {
      const [r, s] = draw.shuffle([draw.int(-3, -1), draw.int(1, 3)]);
      const [slope, intercept] = [draw.pick([-1, 1]), draw.signed(1, 3)];
      const { curve, onLine, onCurve } = systemWith(
        withRoots(r, s, draw.pick([-1, 1])),
        slope,
        intercept,
      );
      const [x, y] = onLine(r);
      const turn = onCurve(-curve[1] / (2 * curve[0]));
      const isClear = ([, height]) => height !== 0 && Math.abs(height) <= 5;
      draw.require([onLine(r), onLine(s), turn].every(isClear) && y !== s);
      const meeting = t`The line and the parabola meet at ${point(x, y)} and ${point(...onLine(s))}.`;
      return {
        prompt: t`The graphs of a linear equation and a quadratic equation are shown. Which point is a solution to the system of these two equations?`,
        figure: {
          ...grid,
          description: t`A line through ${list([0, -slope * intercept].map((at) => point(...onLine(at))))}, and a parabola through ${list(ascending([r, 0, s]).map((at) => point(...onCurve(at))))}.`,
          curves: [
            row`y = ${curve[0]}x^2 + ${curve[1]}x + ${curve[2]}`,
            row`y = ${slope}x + ${intercept}`,
          ],
        },
        answer: point(x, y),
        wrong: [
          lineOnly(onLine(0)),
          curveOnly(onCurve(0)),
          [point(y, x), t`That swaps \(x\) and \(y\). Read across first, then up or down.`],
        ],
        hints: [onBoth],
        steps: [onBoth, t`${meeting} Only ${point(x, y)} is among the choices.`],
      };
    },
    check(option, { figure }) {
      const [x, y] = valueOf(option);
      return holds(figure.curves, { x, y });
    },
  }),

  multiSelect('find-both-points', {
    difficulty: 2,
    build(draw) {
      const [r, s] = [draw.int(-5, -1), draw.int(1, 5)];
      const [slope, intercept] = [draw.signed(2, 3), draw.signed(1, 6)];
      const { equations, combiningSteps, onLine, onCurve } = systemWith(
        withRoots(r, s),
        slope,
        intercept,
      );
      return {
        prompt: [
          ...equations,
          t`Select every solution \((x, y)\) to the given system of equations.`,
        ],
        answer: [r, s].map((x) => point(...onLine(x))),
        wrong: [lineOnly(onLine(-r)), lineOnly(onLine(-s)), curveOnly(onCurve(0))],
        hints: [setEqual],
        steps: [
          ...combiningSteps,
          ...factoringSteps(r, s),
          [
            useLine,
            ...[r, s].map((x) => math`y = ${slope}(${x}) + ${intercept} = ${onLine(x)[1]}`),
          ],
        ],
        where: { x: [r, s], y: equations[1] },
      };
    },
    check(option, { equations }) {
      const [x, y] = valueOf(option);
      return holds(equations, { x, y });
    },
  }),

  mcq('combine-then-count', {
    difficulty: 2,
    build(draw) {
      const [count, half] = [draw.int(0, 2), draw.signed(1, 4)];
      const gap = [1, 2 * half, half ** 2 + (1 - count) * draw.int(1, 4)];
      const { curve, equations, combined, combiningSteps } = systemWith(
        gap,
        draw.signed(2, 5),
        draw.signed(1, 9),
      );
      const countAlone = Math.sign(discriminantOf(curve)) + 1;
      draw.require(countAlone !== count);
      const verdict = t`The combined equation is ${equalsZero(gap)}, and its discriminant is \(${discriminantOf(gap)}\).`;
      return {
        prompt: [
          ...equations,
          t`How many distinct real solutions does the given system of equations have?`,
        ],
        answer: solutionCount(count),
        wrong: wrongCounts(count, (wrong) =>
          wrong === countAlone
            ? t`That uses the discriminant of the parabola alone. ${verdict}`
            : t`${verdict} ${countRule(count)}`,
        ),
        hints: [t`${setEqual} Then use the discriminant.`],
        steps: [
          ...combiningSteps,
          t`The discriminant is ${discriminantLine(gap)}. ${countRule(count)}`,
        ],
        given: combined,
      };
    },
    check: (count, { equations }) => count === crossingsOf(equations).length,
  }),

  numericChoice('water-on-a-slope', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [reach, behind, slope] = [draw.int(6, 12), -draw.int(1, 2), draw.int(2, 4) / 10];
      const [, b, c] = withRoots(reach, behind);
      const [water, ground] = [poly([-0.1, slope - b / 10, -c / 10]), math`${slope}x`];
      const height = slope * reach;
      draw.require(-c <= 18);
      return {
        prompt: t`Water from a hose follows the curve \(y = ${water}\) and lands on a slope modeled by \(y = ${ground}\). Here \(x\) is the distance forward and \(y\) is the height, in meters. At what height, in meters, does the water land?`,
        answer: height,
        wrong: [
          [reach, slip.otherValue('x', 'y')],
          [
            height - c / 10,
            t`That adds the height of the hose. The value of \(y\) is already the full height.`,
          ],
          [-c / 10, t`That is the height at which the water leaves the hose.`],
          [
            -slope * behind,
            t`That uses \(${-behind}\) for \(x\). The factor \(${factorFor(behind)}\) is zero when \(x = ${behind}\).`,
          ],
        ],
        hints: [t`The water lands where the curve meets the line. ${setEqual}`],
        steps: [
          [setEqual, math`${water} = ${ground}`],
          [move.subtract(ground), equalsZero([-0.1, -b / 10, -c / 10])],
          [move.multiply(-10), equalsZero([1, b, c])],
          ...factoringSteps(reach, behind),
          [
            t`The water goes forward, so put the positive \(x\) into the line's equation.`,
            math`y = ${slope}(${reach}) = ${height}`,
          ],
        ],
        where: { x: [reach, behind], y: height },
      };
    },
    check(y, { equations: [water, ground] }) {
      const [x] = solve(ground, { y });
      return x > 0 && holds(water, { x, y });
    },
  }),

  gridIn('where-it-touches', {
    difficulty: 3,
    build(draw) {
      const [a, x, b, intercept] = [
        draw.int(2, 3),
        draw.int(2, 4),
        draw.signed(1, 7),
        draw.signed(1, 9),
      ];
      const [c, limit] = [a * x * x, 2 * a * x];
      const k = b + limit;
      const y = k * x + intercept;
      const [curve, line] = [poly([a, b, c + intercept]), math`kx + ${intercept}`];
      return {
        prompt: [
          math`y = ${curve}`,
          math`y = ${line}`,
          t`In the given system, \(k\) is a positive constant. The graphs of the equations meet at exactly one point, \((x, y)\). ${ask.valueOf('y')}`,
        ],
        answer: y,
        wrong: [
          [k, slip.otherValue('k', 'y')],
          [x, slip.otherValue('x', 'y')],
          [
            (limit - b) * x + intercept,
            t`That uses \(${b - limit}\) for \(k\), which must be positive.`,
          ],
        ],
        hints: [t`${setEqual} ${say.makeZero}`, t`${say.zeroDiscriminant} Use it to find \(k\).`],
        steps: [
          [setEqual, math`${curve} = ${line}`],
          [say.makeZero, math`${a}x^2 + (${b} - k)x + ${c} = 0`],
          [
            say.zeroDiscriminant,
            math`(${b} - k)^2 - 4(${a})(${c}) = 0`,
            math`(${b} - k)^2 = ${limit ** 2}`,
          ],
          [
            say.bothRoots,
            math`${b} - k = \pm ${limit}`,
            say.either(math`k = ${b - limit}`, math`k = ${k}`),
          ],
          [
            t`Put the positive \(k\) into the combined equation, and factor.`,
            equalsZero([a, -limit, c]),
            math`${a}(x - ${x})^2 = 0`,
          ],
          [t`So \(x = ${x}\). The line gives \(y\).`, math`y = ${k}(${x}) + ${intercept} = ${y}`],
        ],
        where: { x, y, k: [k, b - limit] },
      };
    },
    check(y, { equations }) {
      const [curve, line] = equations;
      const slopes = solve(curve, { y }).flatMap((x) => solve(line, { x, y }));
      return slopes.some((k) => k > 0 && crossingsOf(equations, { k }).length === 1);
    },
  }),

  numericChoice('line-touches-a-circle', {
    difficulty: 3,
    build(draw) {
      const [slope, intercept] = [draw.signed(2, 3), draw.signed(2, 5)];
      draw.require(Math.abs(slope + intercept) <= 5);
      const [a, b, square] = [1 + slope ** 2, 2 * slope * intercept, intercept ** 2];
      const [k, line] = [frac(square, a), poly([slope, intercept])];
      const marked = [
        [0, intercept],
        [1, slope + intercept],
      ];
      const x = frac(-b, 2 * a);
      return {
        prompt: t`A system consists of the equation of the line shown and the equation \(x^2 + y^2 = k\), where \(k\) is a constant. The system has exactly one real solution. ${ask.valueOf('k')}`,
        figure: {
          ...grid,
          description: t`A line through the marked points ${point(...marked[0])} and ${point(...marked[1])}.`,
          curves: [row`y = ${slope}x + ${intercept}`],
          points: marked,
        },
        answer: k,
        wrong: [
          [square, t`That squares \(${line}\) term by term, and loses the middle term.`],
          [
            frac(square, slope ** 2),
            t`With that value, the graphs meet on the \(x\)-axis and also at a second point.`,
          ],
          [x.mul(x), slip.otherValue('x^2', 'k')],
          [k.sub(x.mul(x)), slip.otherValue('y^2', 'k')],
        ],
        hints: [
          t`Write the equation of the line. Use it to replace \(y\) in the other equation.`,
          say.zeroDiscriminant,
        ],
        steps: [
          t`The line has a slope of \(${slope}\) and crosses the \(y\)-axis at \(${intercept}\), so \(y = ${line}\).`,
          [move.substitute(line, 'y'), math`x^2 + (${line})^2 = k`],
          [t`${say.expand} ${say.makeZero}`, math`${a}x^2 + ${b}x + (${square} - k) = 0`],
          [say.zeroDiscriminant, math`${b}^2 - 4(${a})(${square} - k) = 0`],
          [say.expand, math`${b * b} - ${4 * a * square} + ${4 * a}k = 0`],
          [say.solveFor('k'), math`${4 * a}k = ${4 * square}`, math`k = ${k}`],
        ],
        where: { k, x, y: line },
      };
    },
    check: (k, { equations: [circle], figure }) =>
      crossingsOf([circle, figure.curves[0]], { k }).length === 1,
  }),
];

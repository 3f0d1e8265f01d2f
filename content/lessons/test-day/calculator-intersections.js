import {
  ask,
  countSolutions,
  gridIn,
  holds,
  list,
  matchPairs,
  math,
  mcq,
  near,
  numericChoice,
  point,
  poly,
  range,
  row,
  slip,
  solve,
  solveSystem,
  sum,
  t,
  valueOf,
} from '../../kit/index.js';
import { onCalculator } from '../shared/calculatorMoves.js';

const { crossAt, crossTwiceAt, graphBoth, graphBothSides, zoomOut } = onCalculator;

export const needs = ['coordinate-plane', 'words-to-math'];

export const story = {
  text: t`Your band needs posters. One print shop charges $30 to start, plus $1.50 for each poster.
    Another charges $4 for each poster and nothing to start. For how many posters do the two shops
    cost the same? You could use algebra. But the SAT has a graphing calculator built in, called
    Desmos, and a graph can solve this for you.`,
  picture: {
    kind: 'scene',
    description: t`A teenager with a guitar stands between two signs: $30 plus $1.50 each, and $4 each.`,
    backdrop: 'street',
    props: [
      { prop: 'sign', at: 21, text: [t`$30 to start`, t`$1.50 each`] },
      { prop: 'teen', at: 50, pose: 'think', look: 8 },
      { prop: 'guitar', at: 65, size: 0.8 },
      { prop: 'easel', at: 85, text: t`$4 each` },
    ],
  },
};

const SHOPS = ['y=1.5x+30', 'y=4x'];
const costGraph = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [0, 24], step: 4, title: t`Posters` },
  y: { range: [0, 80], step: 10, title: t`Dollars` },
  curves: SHOPS,
  ...parts,
});

const offScreen = t`A crossing can be off the screen. Zoom out before you count solutions.`;
const whichCoordinate = t`A point gives \(x\) first and \(y\) second. Check which one the question asks for.`;

export const worked = {
  where: { x: 12, y: 48 },
  steps: [
    {
      math: math`1.5x + 30 = 4x`,
      caption: t`Call the number of posters \(x\), and set the two costs equal. To graph, always use \(x\) for the unknown.`,
    },
    {
      math: [math`y = 1.5x + 30`, math`y = 4x`],
      caption: t`${graphBothSides} At first you see only one line. The other is above the screen.`,
      figure: {
        kind: 'graph',
        description: t`From \(-10\) to 10, only the line \(y = 4x\) is in view.`,
        curves: [{ equation: 'y=4x', color: 'rust' }],
      },
      calculator: { rows: SHOPS, window: [-10, 10, -10, 10] },
    },
    {
      caption: t`${zoomOut} That point is called the intersection. There, both sides have the same value.`,
      figure: costGraph(t`In a wider view, the two lines cross.`),
      calculator: { rows: SHOPS, window: [-4, 24, -10, 80] },
    },
    {
      math: math`x = \changed{12}`,
      caption: t`${crossAt(point(12, 48))} So the answer is 12 posters. The 48 is their cost in dollars.`,
      figure: costGraph(t`The lines cross at \((12, 48)\).`, {
        points: [{ at: [12, 48], coordinates: true, guides: true }],
      }),
      calculator: { rows: SHOPS, window: [-4, 24, -10, 80] },
    },
    {
      caption: t`What if the second shop changes its price to \(m\) dollars? Slide \(m\) until the shops cost the same for 20 posters.`,
      figure: costGraph(t`The two lines, with a slider for the price at the second shop.`, {
        curves: [SHOPS[0], 'y=mx'],
        sliders: [{ name: 'm', range: [2, 6], step: 0.5, start: 4 }],
        goal: {
          prompt: t`Make the shops cost the same for 20 posters.`,
          when: { m: 3 },
          found: t`At $3 they cross at \((20, 60)\). At $2 they still cross, but off the screen.`,
        },
      }),
    },
    {
      caption: t`In Desmos, type the same two rows and zoom out with the minus button. Click a line, then click the gray dot at the crossing to read it.`,
      figure: null,
    },
  ],
};

export const review = {
  points: [t`${graphBothSides} The \(x\)-value of each crossing is a solution.`, whichCoordinate],
  trap: offScreen,
};

const COUNTS = [t`Zero`, t`Exactly one`, t`Exactly two`];
const heightsOf = (curve) => range(-30, 30).map((x) => solve(curve, { x })[0]);

export const templates = [
  gridIn('graph-both-sides', {
    difficulty: 1,
    build(draw) {
      const [x, slow, fast] = [draw.int(12, 24, 2), draw.int(0.5, 2.5), draw.int(3, 5)];
      const [left, right] = [math`${slow}x + ${(fast - slow) * x}`, math`${fast}x`];
      return {
        prompt: [math`${left} = ${right}`, ask.solution],
        answer: x,
        wrong: [[fast * x, slip.otherValue('y', 'x')]],
        hints: [t`${graphBothSides} ${zoomOut}`],
        steps: [
          [graphBothSides, math`y = ${left}`, math`y = ${right}`],
          t`${zoomOut} ${crossAt(point(x, fast * x))}`,
          t`The solution is the first number: \(x = ${x}\).`,
        ],
        where: { x, y: fast * x },
      };
    },
    check: (x, { equations }) => holds(equations, { x }),
  }),

  numericChoice('the-right-coordinate', {
    difficulty: 1,
    build(draw) {
      const [x, y] = [draw.signed(1, 4), draw.signed(1, 4)];
      const [a, b, c, d] = draw.distinct(4, 2, 7);
      const [first, second] = [a * x + b * y, c * x - d * y];
      const wrongSign = t`That has the wrong sign. Is the crossing above or under the \(x\)-axis?`;
      return {
        prompt: [
          math`${a}x + ${b}y = ${first}`,
          math`${c}x - ${d}y = ${second}`,
          t`The graph shows the given system. Its solution is \((x, y)\). ${ask.valueOf('y')}`,
        ],
        figure: {
          kind: 'graph',
          description: t`Two lines that cross at one point.`,
          x: { range: [-6, 6], step: 1 },
          y: { range: [-6, 6], step: 1 },
          curves: [row`${a}x + ${b}y = ${first}`, row`${c}x - ${d}y = ${second}`],
        },
        answer: y,
        wrong: [
          [x, slip.otherValue('x', 'y')],
          [-y, wrongSign],
          [-x, t`That reads \(x\) instead of \(y\), and with the wrong sign.`],
        ],
        hints: [t`${graphBoth} You do not need to get \(y\) alone first.`],
        steps: [t`${graphBoth} ${crossAt(point(x, y))}`, [whichCoordinate, math`y = ${y}`]],
        where: { y },
      };
    },
    check: (y, { equations }) => near(y, solveSystem(equations).y),
  }),

  matchPairs('tap-the-key-points', {
    difficulty: 2,
    build(draw) {
      const [low, high] = [draw.int(-5, -1), draw.int(6, 12)];
      const [h, k] = [(low + high) / 2, -(((high - low) / 2) ** 2)];
      const isLowest = (y, curve) => heightsOf(curve).every((other) => other >= y - 1e-6);
      return {
        prompt: t`Graph \(y = ${poly([1, -low - high, low * high])}\). Match each description to its number.`,
        answer: [
          [t`Least \(y\)`.means((y, curve) => countSolutions(curve, { y }) === 1), k],
          [
            t`\(x\) at the lowest point`.means((x, curve) =>
              isLowest(solve(curve, { x })[0], curve),
            ),
            h,
          ],
          [t`\(y\) when \(x\) is 0`.means((y, curve) => holds(curve, { x: 0, y })), low * high],
          [t`An \(x\) that makes \(y\) zero`.means((x, curve) => holds(curve, { x, y: 0 })), high],
        ],
        hints: [t`Zoom out. Tap the lowest point, and the points where the curve meets the axes.`],
        steps: [
          t`The lowest point is ${point(h, k)}. So the least \(y\) is \(${k}\), when \(x\) is \(${h}\).`,
          t`The curve meets the \(y\)-axis at ${point(0, low * high)}.`,
          t`It meets the \(x\)-axis at ${point(low, 0)} and ${point(high, 0)}.`,
        ],
      };
    },
    check: (describes, number, { equations: [curve] }) => describes(valueOf(number), curve),
  }),

  mcq('count-off-the-screen', {
    difficulty: 2,
    build(draw) {
      const [h, k, spread, count] = [
        draw.signed(6, 14),
        draw.int(22, 40),
        draw.int(2, 3),
        draw.int(0, 2),
      ];
      const level = k + (count - 1) * spread ** 2;
      const finding = [
        t`The line stays under the lowest point, so the graphs never meet.`,
        t`The line touches the curve only at its lowest point.`,
        crossTwiceAt(point(h - spread, level), point(h + spread, level)),
      ][count];
      const options = COUNTS.map((label, index) => label.means(index));
      return {
        prompt: [
          math`y = ${poly([1, -2 * h, h * h + k])}`,
          math`y = ${level}`,
          t`How many solutions does the given system have?`,
        ],
        answer: options[count],
        wrong: [
          ...options
            .map((option, index) => [
              option,
              index === 0 ? t`${offScreen} ${finding}` : t`Zoom in near ${point(h, k)}. ${finding}`,
            ])
            .filter((_, index) => index !== count),
          [
            t`Infinitely many`.means(Infinity),
            t`That needs both equations to have the same graph.`,
          ],
        ],
        hints: [t`${graphBoth} ${offScreen}`],
        steps: [
          t`${graphBoth} The screen looks empty, so zoom out.`,
          t`The lowest point of the curve is ${point(h, k)}. Zoom in there.`,
          finding,
        ],
      };
    },
    check: (count, { equations: [curve, line] }) => count === countSolutions(curve, { y: line }),
  }),

  gridIn('the-hidden-crossing', {
    difficulty: 2,
    build(draw) {
      const [seen, x, m, b] = [draw.int(-3, -1), draw.int(6, 13), draw.int(2, 4), draw.int(3, 9)];
      const [seenY, y] = [m * seen + b, m * x + b];
      draw.require(seenY !== x);
      return {
        prompt: [
          math`y = ${poly([1, m - seen - x, seen * x + b])}`,
          math`y = ${m}x + ${b}`,
          t`The point \((x, y)\) is a solution to the given system, and \(x\) is positive. ${ask.valueOf('y')}`,
        ],
        answer: y,
        wrong: [
          [seen, t`That is the \(x\)-value of the other crossing.`],
          [x, slip.otherValue('x', 'y')],
          [seenY, t`That crossing has a negative \(x\). Zoom out to find the other one.`],
        ],
        hints: [t`${graphBoth} Only one of the two crossings is on the screen at first.`],
        steps: [
          t`${graphBoth} ${zoomOut}`,
          crossTwiceAt(point(seen, seenY), point(x, y)),
          t`Only the second has a positive \(x\). There, \(y = ${y}\).`,
        ],
        where: { y },
      };
    },
    check(y, { equations: [curve, line] }) {
      const [x] = solve(line, { y });
      return x > 0 && holds(curve, { x, y });
    },
  }),

  numericChoice('four-crossings', {
    difficulty: 3,
    build(draw) {
      const [inner, h] = [draw.int(1, 3), draw.int(4, 7)];
      const outer = inner + draw.int(4, 8, 2);
      draw.require(outer > h && h + outer > 10);
      const level = (outer ** 2 - inner ** 2) / 2;
      const left = math`|${poly([1, -2 * h, h * h - inner ** 2 - level])}|`;
      const solutions = [h - outer, h - inner, h + inner, h + outer];
      const answer = 3 * h + outer;
      return {
        prompt: [
          math`${left} = ${level}`,
          t`What is the sum of the positive solutions to the given equation?`,
        ],
        answer,
        wrong: [
          [4 * h, t`That includes the negative solution, \(${h - outer}\).`],
          [2 * h, t`That misses the solution \(${h + outer}\). ${offScreen}`],
          [
            h + outer,
            t`That is only the greatest solution. The middle of the graph crosses the line too.`,
          ],
          [
            3 * level,
            t`That adds the \(y\)-values of the crossings. The solutions are the \(x\)-values.`,
          ],
        ],
        hints: [
          graphBothSides,
          t`Zoom out until both ends of the curve are above the line. Count the crossings.`,
        ],
        steps: [
          [graphBothSides, math`y = ${left}`, math`y = ${level}`],
          t`${zoomOut} There are four crossings, where \(x\) is ${list(solutions)}.`,
          [t`Add the positive ones.`, math`${solutions.slice(1).join(' + ')} = ${answer}`],
        ],
        where: { x: solutions, y: level },
      };
    },
    check: (total, { equations: [equation] }) =>
      near(total, sum(solve(equation).filter((x) => x > 0))),
  }),
];

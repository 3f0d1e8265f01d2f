import {
  ask,
  countSolutions,
  frac,
  gridIn,
  holds,
  math,
  multiSelect,
  near,
  numericChoice,
  point,
  poly,
  range,
  solve,
  solveSystem,
  t,
  terms,
  untrue,
  valueOf,
} from '../../kit/index.js';
import { onCalculator } from '../shared/calculatorMoves.js';

export const needs = ['calculator-intersections', 'circle-equations'];

export const story = {
  text: t`Your school runs a radio station. Its signal reaches \(k\) kilometers in every direction.
    On a map, the school is at \((0, 0)\) and a highway follows the line \(3x + 4y = 60\). How far
    must the signal reach to just touch the highway? A slider lets you try many values of \(k\) in
    seconds.`,
  picture: {
    kind: 'scene',
    description: t`A map with a circle of radius \(k\) around a radio tower. A straight highway passes outside it.`,
    backdrop: 'map',
    props: [
      { prop: 'tower', at: 34, up: 24, size: 0.35 },
      { prop: 'house', at: 10, up: 52, size: 0.3 },
      { prop: 'car', at: 88, up: 18, size: 0.35 },
    ],
    rings: [{ around: 'tower', radius: 22, label: math`k` }],
    arrows: [
      { from: [36, 70], to: [96, 25], style: 'string', label: [t`Highway`, math`3x + 4y = 60`] },
    ],
  },
};

const HIGHWAY = '3x+4y=60';
const SIGNAL = [HIGHWAY, 'x^2+y^2=k^2'];
const map = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [-20, 24], step: 4 },
  y: { range: [-16, 20], step: 4 },
  ...parts,
});

const widen = t`A slider starts with a range of \(-10\) to 10. The answer may be outside it, so widen the range.`;
const zoomIn = t`Graphs that seem to touch may miss, or cross twice. Zoom in to check.`;
const shading = t`An inequality shades its solutions. Points on a solid edge count, and points on a dashed edge do not.`;

export const worked = {
  where: { k: 12 },
  given: [math`x^2 + y^2 = k^2`, math`x^2 + y^2 \le 144`],
  steps: [
    {
      math: math`x^2 + y^2 = k^2`,
      caption: t`The edge of the signal is a circle with radius \(k\). Type it, and the highway in another row. The extra letter gets a slider. Drag it up to 10, and zoom out to see both graphs.`,
      figure: map(t`A circle of radius 10 does not reach the line.`, {
        curves: [HIGHWAY, 'x^2+y^2=100'],
      }),
      calculator: { rows: SIGNAL },
    },
    {
      caption: t`There is still a gap. ${widen} On the calculator, tap the button beside the slider and set its max to 16. Then slide until the circle just touches the line.`,
      figure: map(t`The line, and a circle whose radius you set.`, {
        curves: SIGNAL,
        sliders: [{ name: 'k', range: [1, 16], start: 10 }],
        goal: {
          prompt: t`Make the circle just touch the line.`,
          when: { k: 12 },
          found: t`They meet at exactly one point. Such a line is called a tangent.`,
        },
      }),
      calculator: { rows: SIGNAL, sliders: { k: { value: 10 } } },
    },
    {
      math: math`k = \changed{12}`,
      caption: t`${zoomIn} Up close, 11.9 leaves a gap and 12.1 crosses twice. The signal must reach 12 kilometers.`,
      figure: {
        kind: 'graph',
        description: t`Up close, a circle of radius 11.9 misses the line.`,
        x: { range: [6, 8.5], step: 0.5 },
        y: { range: [8.5, 10.5], step: 0.5 },
        curves: [HIGHWAY, { equation: 'x^2+y^2=11.9^2', label: math`k = 11.9` }],
      },
      calculator: {
        rows: SIGNAL,
        sliders: { k: { value: 11.9, min: 11.5, max: 12.5, step: 0.1 } },
        window: [5, 9.5, 8, 11],
      },
    },
    {
      math: math`x^2 + y^2 \changed{\le} 144`,
      caption: t`Who can listen? ${shading} A home at \((-8, 4)\) is inside.`,
      figure: map(t`The inside of the circle is shaded, and holds the point \((-8, 4)\).`, {
        curves: [HIGHWAY, 'x^2+y^2<=144'],
        points: [{ at: [-8, 4], coordinates: true }],
      }),
      calculator: { rows: [HIGHWAY, 'x^2+y^2≤144', '(-8,4)'] },
    },
    {
      caption: t`In Desmos, type the equation and click the offer to add a slider for \(k\). Click a number at either end of the slider to change its range and step.`,
      figure: null,
    },
  ],
};

export const review = {
  points: [
    t`Type an unknown constant as a letter, and slide until the graph fits the question.`,
    widen,
    shading,
  ],
  trap: zoomIn,
};

const addSlider = t`Let the slider for \(k\) run from \(-40\) to 40.`;
const sliderEnd = t`That is only where the slider stops. ${widen}`;
const notK = t`That is a coordinate of the point, not the value of \(k\).`;

export const templates = [
  gridIn('slide-until-it-touches', {
    difficulty: 1,
    build(draw) {
      const [h, v, k] = [draw.signed(1, 5), draw.int(-9, -5), draw.int(11, 16)];
      const level = v + k;
      draw.require(level !== 10);
      return {
        prompt: [
          math`(x + ${-h})^2 + (y + ${-v})^2 = k^2`,
          t`The given circle touches the line \(y = ${level}\) at exactly one point, and \(k\) is positive. ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [10, sliderEnd],
          [level, notK],
        ],
        hints: [t`${onCalculator.graphBoth} ${addSlider}`],
        steps: [
          t`${onCalculator.graphBoth} ${addSlider}`,
          t`At \(k = ${k}\), the graphs touch only at ${point(h, level)}.`,
          t`Check: from the center ${point(h, v)} up to the line is \(${level} - ${v} = ${k}\).`,
        ],
        where: { k },
      };
    },
    check: (k, { equations: [circle, line] }) =>
      k > 0 && countSolutions(circle, { k, y: line }) === 1,
  }),

  multiSelect('inside-both-shadings', {
    difficulty: 1,
    build(draw) {
      const [m, b, total] = [draw.int(2, 3), draw.int(-5, -2), draw.int(5, 8)];
      const [insideX, solidX, dashedX, highX] = draw.distinct(4, -2, 1);
      const inside = [insideX, draw.int(2, 3)];
      const solid = [solidX, total - solidX];
      const dashed = [dashedX, m * dashedX + b];
      const [high, low] = [
        [highX, total - highX + 1],
        [3, draw.int(-3, 0)],
      ];
      const onlyOne = (claim) => t`That point is in only one shading, because ${claim} is false.`;
      const graphAll = t`Type each inequality in its own row. Then type a point in a third row to see where it lands.`;
      return {
        prompt: [
          math`y > ${m}x + ${b}`,
          math`x + y \le ${total}`,
          t`Select every point that is a solution to the given system.`,
        ],
        answer: [point(...inside), point(...solid)],
        wrong: [
          [point(...dashed), t`That point is on the dashed edge, which does not count.`],
          [point(...high), onlyOne(untrue`${high[0]} + ${high[1]} \le ${total}`)],
          [point(...low), onlyOne(untrue`${low[1]} > ${m}(3) + ${b}`)],
        ],
        hints: [graphAll],
        steps: [
          t`${graphAll} ${shading}`,
          t`The point ${point(...inside)} is where the shadings overlap. The point ${point(...solid)} is on the solid edge of that overlap.`,
        ],
      };
    },
    check(option, { equations }) {
      const [x, y] = valueOf(option);
      return holds(equations, { x, y });
    },
  }),

  numericChoice('measure-a-circle', {
    difficulty: 2,
    build(draw) {
      const [h, v, radius] = [draw.signed(1, 6), draw.signed(1, 5), draw.int(3, 9)];
      const [top, bottom] = [v + radius, v - radius];
      draw.require(top > 0);
      const typeIt = t`Type the equation as it is. Zoom out until you see the whole circle.`;
      return {
        prompt: [
          math`x^2 + y^2 + ${terms([-2 * h, 'x'], [-2 * v, 'y'])} = ${radius ** 2 - h * h - v * v}`,
          t`The graph of the given equation is a circle. What is its radius?`,
        ],
        answer: radius,
        wrong: [
          [2 * radius, t`That is the diameter. The radius is half of it.`],
          [radius ** 2, t`That is the square of the radius.`],
          [top, t`That measures up from the \(x\)-axis. Measure from the center instead.`],
        ],
        hints: [t`${typeIt} Tap its top and its bottom.`],
        steps: [
          typeIt,
          t`Its top is ${point(h, top)} and its bottom is ${point(h, bottom)}. So the diameter is \(${top} - ${bottom} = ${2 * radius}\).`,
          t`The radius is half of that: \(${2 * radius} \div 2 = ${radius}\).`,
        ],
      };
    },
    check(radius, { equations: [circle] }) {
      const heights = range(-7, 7).flatMap((x) => solve(circle, { x }));
      return near(2 * radius, Math.max(...heights) - Math.min(...heights));
    },
  }),

  gridIn('slide-until-parallel', {
    difficulty: 2,
    build(draw) {
      const [m, b, c, d] = [draw.signed(3, 6), draw.int(4, 6), draw.signed(2, 8), draw.int(7, 19)];
      const k = m * b;
      draw.require(Math.abs(c + d / b) > 2);
      const parallel = t`No solution means that the lines are parallel.`;
      return {
        prompt: [
          math`y = ${m}x + ${c}`,
          math`kx - ${b}y = ${d}`,
          t`The given system has no solution, and \(k\) is a constant. ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [10 * Math.sign(m), sliderEnd],
          [
            m,
            t`That is the slope of the first line. The slope of the second is \(\frac{k}{${b}}\).`,
          ],
          ...[k - 1, k + 1].map((close) => [
            close,
            t`Those lines look parallel, but they cross far off the screen.`,
          ]),
        ],
        hints: [t`${parallel} ${addSlider}`],
        steps: [
          t`${onCalculator.graphBoth} ${addSlider}`,
          t`${parallel} They look parallel near \(k = ${k}\).`,
          [
            t`Your eye cannot be sure, so get \(y\) alone in the second equation. Its slope is also \(${m}\).`,
            math`${b}y = ${k}x - ${d}`,
            math`y = ${m}x - ${frac(d, b)}`,
          ],
        ],
        where: { k },
      };
    },
    check: (k, { equations }) => solveSystem(equations, { k }).count === 0,
  }),

  numericChoice('nearly-touching', {
    difficulty: 2,
    build(draw) {
      const [m, gap, c] = [draw.int(2, 4), draw.pick([3, 5, 7]), draw.signed(1, 9)];
      const k = c - gap ** 2 / 4;
      const touch = point(gap / 2, (m * gap) / 2 + k);
      const first = draw.int(-3, 0);
      const nearMisses = range(first, first + 3).filter((notch) => notch !== 0);
      const fineSteps = t`Set the step of the slider to 0.25, and zoom in where the graphs come close.`;
      return {
        prompt: [
          math`y = ${poly([1, m - gap, c])}`,
          math`y = ${m}x + k`,
          t`The graphs of the given equations meet at exactly one point. ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: nearMisses.map((notch) => [
          k + notch / 4,
          notch < 0
            ? t`That line comes close, but zooming in shows a gap.`
            : t`That line seems to touch, but zooming in shows two crossings.`,
        ]),
        hints: [fineSteps],
        steps: [
          t`${onCalculator.graphBoth} ${addSlider}`,
          t`${fineSteps} At \(${k - 0.25}\) there is a gap. At \(${k + 0.25}\) there are two crossings.`,
          t`At \(k = ${k}\), the graphs touch only at ${touch}.`,
        ],
        where: { k },
      };
    },
    check: (k, { equations: [curve, line] }) => countSolutions(curve, { y: line, k }) === 1,
  }),

  gridIn('last-integer-that-crosses', {
    difficulty: 3,
    build(draw) {
      const [m, reach, h, v] = [
        draw.signed(2, 3),
        draw.int(2, 3),
        draw.signed(1, 4),
        draw.signed(1, 5),
      ];
      const middle = v - m * h;
      const [low, high] = [-1, 1].map((side) => middle + side * reach * (1 + m * m));
      draw.require(high > 12 && high < 39 && low > -39);
      const constant = reach ** 2 * (1 + m * m) - h * h - v * v;
      return {
        prompt: [
          math`x^2 + y^2 + ${terms([-2 * h, 'x'], [-2 * v, 'y'])} = ${constant}`,
          math`y = ${m}x + k`,
          t`The given system has two distinct real solutions, and \(k\) is an integer. ${ask.greatestValueOf('k')}`,
        ],
        answer: high - 1,
        wrong: [
          [high, t`That line only touches the circle, which gives one solution.`],
          [10, sliderEnd],
          [low + 1, t`That is the least value, not the greatest.`],
        ],
        hints: [
          t`${onCalculator.graphBoth} ${addSlider}`,
          t`Raise \(k\) until the line is about to leave the circle. ${zoomIn}`,
        ],
        steps: [
          t`${onCalculator.graphBoth} ${addSlider}`,
          t`At \(k = ${high}\), the graphs touch only at ${point(h - m * reach, v + reach)}.`,
          t`A higher line misses the circle. So the greatest integer with two crossings is \(${high} - 1 = ${high - 1}\).`,
        ],
        where: { k: high },
      };
    },
    check(k, { equations: [circle, line] }) {
      const crossings = (value) => countSolutions(circle, { y: line, k: value });
      return Number.isInteger(k) && crossings(k) === 2 && crossings(k + 1) < 2;
    },
  }),
];

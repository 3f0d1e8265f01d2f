import {
  ascending,
  ask,
  frac,
  gridIn,
  holds,
  list,
  matchPairs,
  math,
  mcq,
  move,
  multiSelect,
  near,
  numericChoice,
  point,
  poly,
  range,
  read,
  slip,
  solve,
  sum,
  t,
  valueOf,
  verbatim,
} from '../../kit/index.js';
import { onCalculator } from '../shared/calculatorMoves.js';

export const needs = ['calculator-intersections', 'parabola-vertex', 'exponential-models'];

export const story = {
  text: t`Your science club launches a water rocket and takes three photos. After 1 second it is 25
    meters up. After 2 seconds it is at 40 meters, and after 5 seconds it is back at 25. Nobody
    caught the top. How high did it go? A calculator can find the curve that best fits some points.
    This is called regression.`,
  picture: {
    kind: 'scene',
    description: t`A rocket is 25 meters up at 1 second, 40 meters up at 2 seconds, and 25 meters up at 5 seconds.`,
    backdrop: 'field',
    props: [
      { prop: 'rocket', id: 'first', at: 16, up: 22, size: 0.6, label: t`${1} s: ${25} m` },
      { prop: 'rocket', id: 'second', at: 34, up: 39, size: 0.6, label: t`${2} s: ${40} m` },
      { prop: 'rocket', id: 'third', at: 84, up: 22, size: 0.6, label: t`${5} s: ${25} m` },
      { prop: 'teen', at: 54, size: 0.7, pose: 'phone', look: 3 },
    ],
  },
};

const PHOTOS = [
  [1, 25],
  [2, 40],
  [5, 25],
];
const FLIGHT = 'y=-5x^2+30x';
const fitted = { table: { points: PHOTOS, fit: 'quadratic' }, window: [-1, 7, -10, 60] };

const valueTable = (rows, head = [math`x`, math`y`]) => ({
  kind: 'table',
  description: t`A table of three pairs of values.`,
  head,
  rows,
});
const flightGraph = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [0, 7], step: 1, title: t`Seconds` },
  y: { range: [0, 60], step: 10, title: t`Meters` },
  points: PHOTOS,
  ...parts,
});

const enoughPoints = t`A line needs two points, and so does an exponential like \(a(b)^x\). A quadratic needs three.`;
const onlyOneFit = t`A regression shows only one answer, even when others fit too. To find every solution, graph both sides of an equation.`;
const fitWith = (model) => t`Put the points in the calculator's table, and choose "${model}".`;
const [line, quadratic, exponential] = [t`Line`, t`Quadratic`, t`Exponential`];

export const worked = {
  given: math`y = -5x^2 + 30x`,
  steps: [
    {
      caption: t`On the graph tab, add a table. Put the seconds under \(x\) and the meters under \(y\).`,
      figure: valueTable(PHOTOS),
      calculator: { ...fitted, table: { points: PHOTOS } },
    },
    {
      caption: t`The height rises and falls like a parabola, the graph of a quadratic. Two points are not enough: every parabola here passes through the first two. Slide \(a\) until it hits the third.`,
      figure: flightGraph(
        t`Three points, and a parabola through the first two that you can bend.`,
        {
          curves: ['y=ax^2+(15-3a)x+(10+2a)'],
          sliders: [{ name: 'a', range: [-10, -3], start: -9 }],
          goal: {
            prompt: t`Hit the third point too.`,
            when: { a: -5 },
            found: t`Only one parabola passes through all three.`,
          },
        },
      ),
    },
    {
      math: math`y = -5x^2 + 30x`,
      caption: t`${fitWith(quadratic)} It finds the equation for you.`,
      figure: flightGraph(t`A parabola through all three points.`, { curves: [FLIGHT] }),
      calculator: fitted,
    },
    {
      math: math`-5(3)^2 + 30(3) = \changed{45}`,
      caption: t`Tap the top of the curve. The rocket reached 45 meters after 3 seconds.`,
      figure: flightGraph(t`The top of the parabola is \((3, 45)\).`, {
        curves: [FLIGHT],
        points: [...PHOTOS, { at: [3, 45], coordinates: true, highlight: true }],
      }),
      calculator: fitted,
    },
    {
      caption: t`In Desmos, add a table with the plus button. Then type one of these in a new row. Typing ${verbatim('x1')} gives \(x_1\), the table's column. The sign ${verbatim('~')} asks for the best fit.`,
      figure: {
        kind: 'table',
        description: t`What to type in Desmos for a line, a quadratic and an exponential.`,
        rows: [
          [math`y_1 \sim mx_1 + b`],
          [math`y_1 \sim ax_1^2 + bx_1 + c`],
          [math`y_1 \sim ab^{x_1}`],
        ],
      },
    },
    {
      caption: t`${onlyOneFit} For example, the rocket is at 40 meters twice: after 2 seconds and after 4.`,
      figure: flightGraph(onCalculator.crossTwiceAt(point(2, 40), point(4, 40)), {
        curves: [FLIGHT, 'y=40'],
        points: [2, 4].map((x) => ({ at: [x, 40], coordinates: true })),
      }),
      calculator: { ...fitted, rows: ['y=40'] },
    },
  ],
};

export const review = {
  points: [
    t`Regression turns a table of points into an equation. Choose the kind of curve that the question names.`,
    onlyOneFit,
  ],
  trap: t`With too few points, many curves fit. ${enoughPoints}`,
};

const slopeBetween = ([x1, y1], [x2, y2]) => (y2 - y1) / (x2 - x1);
/** The same for any three points of one parabola. */
const bendOf = (first, second, third) =>
  (slopeBetween(second, third) - slopeBetween(first, second)) / (third[0] - first[0]);

const gapsOf = (values) => values.slice(1).map((value, index) => value - values[index]);
const isSteady = (values) => !near(values[0], 0) && values.every((value) => near(value, values[0]));

export const templates = [
  numericChoice('fit-a-quadratic', {
    difficulty: 1,
    build(draw) {
      const [a, b, c] = [draw.signed(2, 3), draw.signed(2, 9), draw.int(2, 20)];
      const inputs = ascending(draw.distinct(3, 1, 5));
      const x = draw.int(6, 8);
      const f = (input) => a * input ** 2 + b * input + c;
      const rule = math`y = ${poly([a, b, c])}`;
      return {
        prompt: t`The table shows three values of the quadratic function \(f\). ${ask.valueOf(math`f(${x})`)}`,
        figure: valueTable(
          inputs.map((input) => [input, f(input)]),
          [math`x`, math`f(x)`],
        ),
        answer: f(x),
        wrong: [
          [(a * x) ** 2 + b * x + c, t`That squares \(${a}\) as well. Only \(x\) is squared.`],
          [c, slip.otherValue('f(0)', math`f(${x})`)],
          [f(x) - c, t`That leaves out the last term, \(${c}\).`],
        ],
        hints: [fitWith(quadratic)],
        steps: [
          [fitWith(quadratic), rule],
          [move.substitute(x, 'x'), math`${a}(${x})^2 + ${b}(${x}) + ${c} = ${f(x)}`],
        ],
        given: rule,
      };
    },
    check(y, { formulas: [asked], figure: { rows } }) {
      const x = valueOf(asked, { f: (input) => input });
      return near(bendOf(...rows), bendOf(rows[1], rows[2], [x, y]));
    },
  }),

  mcq('fit-a-line', {
    difficulty: 1,
    build(draw) {
      const [m, b, start, run] = [
        draw.signed(1.5, 4.5),
        draw.int(5, 30),
        draw.int(2, 6, 2),
        draw.int(2, 4, 2),
      ];
      const rows = [start, start + run, start + 3 * run].map((x) => [x, m * x + b]);
      const lineOf = (slope, intercept) => math`y = ${poly([slope, intercept])}`;
      return {
        prompt: t`Which equation represents the linear relationship in the table?`,
        figure: valueTable(rows),
        answer: lineOf(m, b),
        wrong: [
          [lineOf(b, m), t`That swaps the slope and the \(y\)-intercept.`],
          [
            lineOf(m, rows[0][1]),
            t`That uses the first \(y\) as the intercept, but \(x\) is not 0 there.`,
          ],
          [lineOf(frac(1, m), frac(-b, m)), t`That comes from swapping the two columns.`],
        ],
        hints: [fitWith(line)],
        steps: [
          [fitWith(line), lineOf(m, b)],
          move.check(math`${m}(${start}) + ${b} = ${rows[0][1]}`),
        ],
      };
    },
    check: (option, { figure }) => figure.rows.every(([x, y]) => holds(option, { x, y })),
  }),

  matchPairs('which-curve-fits', {
    difficulty: 2,
    build(draw) {
      const [start, factor] = [draw.int(2, 7), draw.int(2, 3)];
      const step = start * (factor - 1);
      const models = [
        [line.means(gapsOf), poly([step, start])],
        [quadratic.means((values) => gapsOf(gapsOf(values))), poly([step, 0, start])],
        [exponential.means((values) => gapsOf(values.map(Math.log))), math`${start}(${factor})^x`],
      ];
      const valuesOf = (rule) => list(range(0, 3).map((x) => valueOf(rule.tex, { x })));
      return {
        prompt: t`Each list gives \(y\) when \(x\) is 0, 1, 2 and 3. Match it to the kind of curve that fits it exactly.`,
        answer: models.map(([name, rule]) => [valuesOf(rule), name]),
        hints: [
          t`Put one list in the table. Try each kind of curve until one passes through every point.`,
        ],
        steps: models.map(([, rule]) => t`The exact fit for ${valuesOf(rule)} is \(y = ${rule}\).`),
        given: models.map(([, rule]) => math`y = ${rule}`),
      };
    },
    check: (values, patternOf) => isSteady(patternOf(read(values).numbers)),
  }),

  numericChoice('fit-an-exponential', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [start, factor] = [draw.int(32, 320, 32), draw.pick([1.5, 2.5])];
      const rows = [2, 3, 5].map((day) => [day, start * factor ** day]);
      const rule = math`y = ${start}(${factor})^x`;
      return {
        prompt: t`The number of ants in a nest grows exponentially. The table shows three counts. How many ants were there at month 0?`,
        figure: valueTable(rows, [t`Month`, t`Ants`]),
        answer: start,
        wrong: [
          ...[1, 2].map((month) => [
            start * factor ** month,
            t`That is the number at month ${month}.`,
          ]),
          [rows[1][1] - rows[0][1], t`That is the growth from month 2 to month 3.`],
          [factor, t`That is the number that the count is multiplied by each month.`],
        ],
        hints: [fitWith(exponential)],
        steps: [
          [fitWith(exponential), rule],
          [move.substitute(0, 'x'), math`${start}(${factor})^0 = ${start} \times 1 = ${start}`],
        ],
        given: rule,
      };
    },
    check: (start, { figure }) =>
      isSteady(figure.rows.map(([month, ants]) => (ants / start) ** (1 / month))),
  }),

  multiSelect('two-points-are-too-few', {
    difficulty: 2,
    build(draw) {
      const [x, m, c] = [draw.int(2, 4), draw.int(1, 5), draw.int(1, 7)];
      const [first, second, third, fourth] = draw.sample([-2, -1, 1, 2, 3], 4);
      const y = m * x + c;
      const curve = (a, b, constant) => math`y = ${poly([a, b, constant])}`;
      const answer = [first, second].map((a) => curve(a, m - a * x, c));
      const misses = (input, output) =>
        t`That curve misses a point. It passes through ${point(input, output)} instead.`;
      const graphAll = t`Type the two points in two rows. Then graph each choice in a third row.`;
      return {
        prompt: t`Select every parabola that passes through both ${point(0, c)} and ${point(x, y)}.`,
        answer,
        wrong: [
          [curve(third, m - third * x + 1, c), misses(x, y + x)],
          [curve(fourth, m - fourth * x - 1, c + x), misses(0, c + x)],
        ],
        hints: [graphAll],
        steps: [
          graphAll,
          t`Both ${answer[0]} and ${answer[1]} pass through them. So two points cannot fix a quadratic.`,
        ],
      };
    },
    check: (option, { points }) => points.every(([x, y]) => holds(option, { x, y })),
  }),

  gridIn('a-second-fit', {
    difficulty: 3,
    build(draw) {
      const [times, unit, a, x1] = [draw.int(2, 3), draw.int(1, 3), draw.int(1, 3), draw.int(2, 9)];
      const gap = (times + 1) * unit;
      const [x2, outer, inner] = [x1 + gap, x1 - gap / (times - 1), x1 + unit];
      const y1 = a * (x1 - outer) ** 2;
      const y2 = times ** 2 * y1;
      const oneOfTwo = t`That is only one possible value of \(h\). ${onlyOneFit}`;
      const divide = t`Divide one equation by the other to remove \(a\).`;
      return {
        prompt: t`The graph of \(y = a(x - h)^2\), where \(a\) and \(h\) are constants, passes through ${point(x1, y1)} and ${point(x2, y2)}. What is the sum of all possible values of \(h\)?`,
        answer: outer + inner,
        wrong: [
          [outer, oneOfTwo],
          [inner, oneOfTwo],
        ],
        hints: [t`${t`Write an equation for each point.`} ${divide}`, onlyOneFit],
        steps: [
          [
            t`Write an equation for each point.`,
            math`a(${x1} - h)^2 = ${y1}`,
            math`a(${x2} - h)^2 = ${y2}`,
          ],
          [divide, math`\frac{(${x2} - h)^2}{(${x1} - h)^2} = ${times ** 2}`],
          [
            t`Clear the fraction, and write \(x\) in place of \(h\).`,
            math`(${x2} - x)^2 = ${times ** 2}(${x1} - x)^2`,
          ],
          t`${onCalculator.graphBothSides} ${onCalculator.crossTwiceAt(...[outer, inner].map((h) => point(h, (x2 - h) ** 2)))}`,
          [t`Add the two \(x\)-values.`, math`${outer} + ${inner} = ${outer + inner}`],
        ],
        where: { a, h: outer, x: outer },
      };
    },
    check(total, { points: [[x1, y1], [x2, y2]] }) {
      return near(total, sum(solve(`${y1}(${x2} - h)^2 = ${y2}(${x1} - h)^2`)));
    },
  }),
];

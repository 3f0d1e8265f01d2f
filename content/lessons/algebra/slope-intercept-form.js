import {
  ask,
  asWritten,
  frac,
  gcd,
  gridIn,
  holds,
  list,
  matchPairs,
  math,
  mcq,
  move,
  near,
  numericChoice,
  point,
  poly,
  range,
  row,
  slip,
  solve,
  state,
  t,
  terms,
  valueOf,
} from '../../kit/index.js';
import {
  areWhole,
  openParentheses,
  repeatsAdding,
  undoSteps,
} from '../shared/linearEquationSteps.js';
import {
  dividesRunByRise,
  fillInForm,
  functionOf,
  graphThrough,
  lineOf,
  slopeInterceptForm,
  slopeStep,
  tableOfValues,
} from '../shared/linearFunctions.js';

export const needs = ['slope', 'function-notation'];

export const story = {
  text: t`Fresh snow is falling steadily on top of yesterday's, and you want to go sledding. After 1 hour
    the snow is 7 centimeters deep. After 2 hours it is 9, and after 3 hours it is 11. Can you write
    one rule that gives the depth at any time?`,
  picture: {
    kind: 'scene',
    description: t`A teenager waits with a sled. A sign lists snow depths of 7, 9 and 11 centimeters after 1, 2 and 3 hours.`,
    backdrop: 'winter',
    props: [
      { prop: 'sled', at: 15, size: 1.1 },
      { prop: 'teen', at: 40, look: 5, pose: 'point' },
      { prop: 'sign', at: 76, text: [1, 2, 3].map((hour) => t`${hour} h: ${2 * hour + 5} cm`) },
    ],
  },
};

const measured = [
  [1, 7],
  [2, 9],
  [3, 11],
];

const snowTable = (rows, highlight) => ({
  kind: 'table',
  description: t`The depth of the snow, hour by hour.`,
  head: [t`Hours, \(x\)`, t`Depth, \(y\)`],
  rows,
  highlight,
});

const snowGraph = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [0, 5], step: 1, title: t`Hours` },
  y: { range: [0, 16], step: 2, title: t`Depth (cm)` },
  ...parts,
});

const roles = t`In ${slopeInterceptForm}, the slope \(m\) multiplies \(x\), and \(b\) is the value of \(y\) when \(x\) is 0.`;

export const worked = {
  where: { m: 2, b: 5 },
  given: math`y = 2x + 5`,
  steps: [
    {
      math: math`m = 9 - 7 = \changed{2}`,
      caption: t`Each hour adds 2 centimeters. That rate is the slope, \(m\).`,
      figure: snowTable(measured, [{ column: 1 }]),
    },
    {
      math: math`b = 7 - 2 = \changed{5}`,
      caption: t`Your first measurement was not the start. Step back to hour 0: the snow was 5 centimeters deep. This starting value is called \(b\).`,
      figure: snowTable([[0, 5], ...measured], [{ row: 0 }]),
    },
    {
      math: math`y = \changed{2}x + \changed{5}`,
      caption: t`The depth is 2 for each hour, plus the 5 at the start. The pattern ${slopeInterceptForm} is called slope-intercept form.`,
    },
    {
      caption: t`Each row is a point on one line. The line meets the \(y\)-axis at \((0, b)\). That point is called the \(y\)-intercept.`,
      figure: snowGraph(t`A line through \((0, 5)\) and \((3, 11)\).`, {
        curves: ['y=2x+5'],
        points: [{ at: [0, 5], coordinates: true, highlight: true }, ...measured],
      }),
    },
    {
      caption: t`A different storm gives these two points. Find the \(m\) and \(b\) that put the line through both.`,
      figure: snowGraph(t`A line that you set, and targets at \((0, 2)\) and \((4, 14)\).`, {
        curves: ['y=mx+b'],
        points: [
          [0, 2],
          [4, 14],
        ],
        sliders: [
          { name: 'm', range: [-2, 5], start: 2, label: t`Slope` },
          { name: 'b', range: [0, 10], start: 5, label: t`Start` },
        ],
        goal: {
          prompt: t`Make the line pass through both points.`,
          when: { m: 3, b: 2 },
          found: t`\(b\) slides the line up or down, and \(m\) tilts it.`,
        },
      }),
    },
  ],
};

const atXIntercept = t`The \(x\)-intercept is where the line meets the \(x\)-axis, so \(y\) is 0 there.`;

export const review = {
  points: [
    roles,
    t`The line crosses the \(y\)-axis at \((0, b)\), its \(y\)-intercept.`,
    atXIntercept,
  ],
  trap: t`The first row of a table gives \(b\) only if its \(x\) is 0.`,
};

const swapsRoles = t`That swaps \(m\) and \(b\). The slope is the number that multiplies \(x\).`;
const crossesAt = (b) => t`The line crosses the \(y\)-axis at a height of \(${b}\).`;
const slopeSign = (m) =>
  m > 0
    ? t`The slope is positive, so the line rises.`
    : t`The slope is negative, so the line falls.`;
const interceptSign = (b) =>
  b > 0
    ? t`The line must cross the \(y\)-axis above 0.`
    : t`The line must cross the \(y\)-axis below 0.`;

export const templates = [
  mcq('rule-from-a-table', {
    difficulty: 1,
    build(draw) {
      const [m, b] = draw.distinct(2, 2, 9);
      const rows = [1, 2, 3].map((x) => [x, m * x + b]);
      return {
        prompt: t`The table shows three points on a line. Which equation represents the line?`,
        figure: tableOfValues('y', rows),
        answer: lineOf(m, b),
        wrong: [
          [lineOf(b, m), swapsRoles],
          [lineOf(m, m + b), review.trap],
          [lineOf(m + b, 0), t`That fits only the first row.`],
        ],
        hints: [
          t`How much does \(y\) grow from row to row? Use that to step back to where \(x\) is 0.`,
        ],
        steps: [
          slopeStep(rows[0], rows[1]),
          [t`Step back one row, to where \(x\) is 0.`, math`b = ${m + b} - ${m} = ${b}`],
          [fillInForm, lineOf(m, b)],
        ],
        where: { b },
      };
    },
    check: (option, { figure }) => figure.rows.every(([x, y]) => holds(option, { x, y })),
  }),

  mcq('read-the-intercept', {
    difficulty: 1,
    build(draw) {
      const [m, b] = [draw.signed(2, 9), draw.signed(2, 15)];
      draw.require(Math.abs(m) !== Math.abs(b));
      const rule = m < 0 && b > 0 ? terms(b, [m, 'x']) : poly([m, b]);
      return {
        prompt: t`What is the \(y\)-intercept of the graph of \(y = ${rule}\) in the \(xy\)-plane?`,
        answer: point(0, b),
        wrong: [
          [point(0, m), swapsRoles],
          [point(b, 0), t`That point is on the \(x\)-axis.`],
          [point(0, -b), t`That has the wrong sign.`],
        ],
        hints: [t`On the \(y\)-axis, \(x\) is always 0.`],
        steps: [
          [move.substitute(0, 'x'), math`y = ${m}(0) + ${b} = ${b}`],
          t`${crossesAt(b)} That is the point ${point(0, b)}.`,
        ],
        where: { y: b },
      };
    },
    check(option, { equations }) {
      const [x, y] = valueOf(option);
      return x === 0 && holds(equations, { x, y });
    },
  }),

  matchPairs('hidden-ones-and-zeros', {
    difficulty: 1,
    build(draw) {
      const n = draw.int(2, 12);
      const lines = [
        [math`y = ${n}x`, n, 0],
        [math`y = ${n}`, 0, n],
        [math`y = x + ${n}`, 1, n],
        [math`y = ${n} - x`, -1, n],
      ];
      return {
        prompt: t`Match each equation to its values of \(m\) and \(b\) in ${slopeInterceptForm}.`,
        answer: lines.map(([equation, m, b]) => [equation, list([math`m = ${m}`, math`b = ${b}`])]),
        hints: [t`A lone \(x\) means 1 times \(x\). A missing term is 0.`],
        steps: lines.map(
          ([equation, m, b]) => t`${equation} is the same as ${asWritten`y = ${m}x + ${b}`}.`,
        ),
      };
    },
    check(equation, values) {
      const line = functionOf(equation);
      return holds(values, { m: line(1) - line(0), b: line(0) });
    },
  }),

  mcq('rule-from-a-graph', {
    difficulty: 2,
    build(draw) {
      const [rise, run, b] = [draw.signed(1, 4), draw.int(2, 5), draw.signed(2, 4)];
      draw.require(gcd(rise, run) === 1 && Math.abs(b + rise) < 6);
      const m = frac(rise, run);
      const marked = [
        [0, b],
        [run, b + rise],
      ];
      return {
        prompt: ask.equationOfGraph,
        figure: graphThrough(...marked),
        answer: lineOf(m, b),
        wrong: [
          [lineOf(b, m), swapsRoles],
          [lineOf(m.inverse(), b), dividesRunByRise],
          [lineOf(m.neg(), b), t`That line tilts the other way.`],
          [lineOf(m, -b), t`That has the wrong sign. ${crossesAt(b)}`],
        ],
        hints: [
          t`Find where the line crosses the \(y\)-axis. From there, count the run and the rise to the other dot.`,
        ],
        steps: [
          t`${crossesAt(b)} That is \(b\).`,
          slopeStep(...marked),
          [fillInForm, lineOf(m, b)],
        ],
      };
    },
    check: (option, { figure }) => figure.points.every(([x, y]) => holds(option, { x, y })),
  }),

  gridIn('find-the-x-intercept', {
    difficulty: 2,
    build(draw) {
      const [m, root] = [draw.signed(2, 8), draw.signed(2, 12)];
      const b = -m * root;
      return {
        prompt: t`${state.functionRule('f', math`f(x) = ${m}x + ${b}`)} The graph of \(y = f(x)\) has its \(x\)-intercept at \((a, 0)\). ${ask.valueOf('a')}`,
        answer: root,
        wrong: [
          [b, t`That is where the line crosses the \(y\)-axis.`],
          [-root, repeatsAdding(b)],
          [-b, slip.stopsBeforeDividing(m)],
        ],
        hints: [atXIntercept],
        steps: [[atXIntercept, math`${m}a + ${b} = 0`], ...undoSteps([m, b], 0, 'a')],
        where: { a: root },
      };
    },
    check: (a, { equations: [rule] }) => near(functionOf(rule)(a), 0),
  }),

  gridIn('constants-in-another-form', {
    difficulty: 3,
    build(draw) {
      const [rise, run, b] = [draw.signed(1, 5), draw.int(2, 4), draw.signed(1, 4)];
      const [p, q] = [draw.int(2, 3), draw.int(3, 12)];
      const m = frac(rise, run);
      const a = m.div(p);
      const c = a.mul(q).add(b);
      draw.require(gcd(rise, run) === 1 && Math.abs(b + rise) < 6 && areWhole(c.mul(2)));
      // Otherwise c is just the height of the second marked point.
      draw.require(q !== p * run);
      const marked = [
        [0, b],
        [run, b + rise],
      ];
      const parts = t`The slope is \(${p}a\), and \(b\) is \(c - ${q}a\).`;
      return {
        prompt: t`The graph of \(y = a(${p}x - ${q}) + c\) is shown, where \(a\) and \(c\) are constants. ${ask.valueOf('c')}`,
        figure: graphThrough(...marked),
        answer: c,
        wrong: [
          [b, slip.otherValue(math`c - ${q}a`, 'c')],
          [m.mul(q).add(b), t`That uses \(a\) as the slope. ${parts}`],
          [a, slip.otherValue('a', 'c')],
        ],
        hints: [t`Rewrite the equation in the form ${slopeInterceptForm}.`, parts],
        steps: [
          [openParentheses, math`y = ${p}ax - ${q}a + c`, parts],
          slopeStep(...marked),
          t`So \(${p}a = ${m}\), which gives \(a = ${a}\).`,
          [crossesAt(b), math`c - ${q}a = ${b}`],
          [
            t`${move.add(math`${q}a`)} ${move.substitute(a, 'a')}`,
            math`c = ${b} + ${q} \times ${a} = ${c}`,
          ],
        ],
        where: { a, c },
      };
    },
    check(c, { figure, equations }) {
      const [first, second] = figure.points.map(([x, y]) => ({ x, y, c }));
      return solve(equations, first).some((a) => holds(equations, { ...second, a }));
    },
  }),

  mcq('graph-from-signs', {
    difficulty: 3,
    build(draw) {
      const [order, a, c] = draw.pick([
        [math`a < 0 < c`, -1, 2],
        [math`c < 0 < a`, 1, -2],
        [math`a < c < 0`, -2, -1],
        [math`c < a < 0`, -1, -2],
      ]);
      const [rule, slope, intercept] = draw.pick([
        ['a(x - c) - cx', 'a - c', '-ac'],
        ['c(x + a) - ax', 'c - a', 'ac'],
        ['ax - c(x + 1)', 'a - c', '-c'],
      ]);
      const [m, b] = [slope, intercept].map((part) => valueOf(part, { a, c }));
      const sketch = (tilt, height) => ({
        kind: 'graph',
        description: t`A line through \(${point(0, height)}\) and \(${point(1, tilt + height)}\).`,
        x: [-5, 5],
        y: [-5, 5],
        curves: [row`y = ${tilt}x + ${height}`],
      });
      const signOf = (part, sign) => (sign > 0 ? math`${part} > 0` : math`${part} < 0`);
      const since = (part, sign) => t`Since ${order}, you know that ${signOf(part, sign)}.`;
      return {
        prompt: t`The constants \(a\) and \(c\) satisfy ${order}. Which could be the graph of \(y = ${rule}\)?`,
        answer: sketch(m, b),
        wrong: [
          [sketch(-m, b), t`${since(slope, m)} ${slopeSign(m)}`],
          [sketch(m, -b), t`${since(intercept, b)} ${interceptSign(b)}`],
          [sketch(-m, -b), t`${slopeSign(m)} ${interceptSign(b)}`],
        ],
        hints: [
          t`Rewrite the equation in the form ${slopeInterceptForm}.`,
          t`Try numbers that fit, such as \(a = ${a}\) and \(c = ${c}\).`,
        ],
        steps: [
          [t`${openParentheses} ${move.combine}`, math`y = (${slope})x + ${math`${intercept}`}`],
          t`${since(slope, m)} ${slopeSign(m)}`,
          t`${since(intercept, b)} ${interceptSign(b)}`,
        ],
        where: { a, c },
      };
    },
    check({ curves: [curve] }, { equations: [order, rule] }) {
      const pairs = range(-3, 3).flatMap((a) => range(-3, 3).map((c) => ({ a, c })));
      const drawsIt = (values) =>
        [0, 1].every((x) => near(functionOf(rule, values)(x), functionOf(curve)(x)));
      return pairs.some((values) => holds(order, values) && drawsIt(values));
    },
  }),

  numericChoice('intercepts-from-their-sum', {
    difficulty: 3,
    build(draw) {
      const [rise, run, size] = [draw.signed(2, 7), draw.int(2, 5), draw.signed(2, 8)];
      const [m, a, b] = [frac(rise, run), run * size, -rise * size];
      const total = a + b;
      draw.require(gcd(rise, run) === 1 && areWhole((total * rise) / (rise + run)));
      return {
        prompt: t`In the \(xy\)-plane, a line with slope ${m} has intercepts \((a, 0)\) and \((0, b)\). ${ask.ifThenValueOf(math`a + b = ${total}`, 'b')}`,
        answer: b,
        wrong: [
          [a, slip.otherValue('a', 'b')],
          [(total * rise) / (rise + run), t`That gives a line with slope ${m.neg()}.`],
          [
            m.neg().mul(total),
            t`That uses \(${total}\) for \(a\), but it is the value of \(a + b\).`,
          ],
          [-b, t`That has the wrong sign.`],
        ],
        hints: [
          t`The line is \(y = ${m}x + b\). Put in the point \((a, 0)\).`,
          t`Write \(b\) using \(a\), and put that into the sum.`,
        ],
        steps: [
          [
            t`The line is \(y = ${m}x + b\). Put in the point \((a, 0)\).`,
            math`0 = ${m}a + b`,
            math`b = ${m.neg()}a`,
          ],
          [move.substitute(math`${m.neg()}a`, 'b'), math`a + ${m.neg()}a = ${total}`],
          [t`${move.multiply(run)} ${move.combine}`, math`${run - rise}a = ${total * run}`],
          ...undoSteps([run - rise, 0], total * run, 'a'),
          [move.substitute(a, 'a'), math`b = ${m.neg()} \times ${a} = ${b}`],
        ],
        given: lineOf(m, b),
        where: { a, b },
      };
    },
    check(b, { numbers: [slope], equations }) {
      const [a] = solve(equations, { b });
      return near(slope * a + b, 0);
    },
  }),
];

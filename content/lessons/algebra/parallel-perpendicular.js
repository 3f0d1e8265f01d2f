import {
  ask,
  frac,
  gridIn,
  math,
  mcq,
  move,
  multiSelect,
  near,
  numericChoice,
  orderSteps,
  point,
  range,
  slip,
  solveSystem,
  t,
} from '../../kit/index.js';
import {
  fillInForm,
  graphThrough,
  lineOf,
  lineThrough,
  slopeInterceptForm,
  slopeStep,
  tableOfValues,
} from '../shared/linearFunctions.js';
import {
  coprimePair,
  fits,
  say,
  slopeOf,
  standardForm,
  stepsToYAlone,
} from '../shared/linesAndInequalities.js';

export const needs = ['line-from-points', 'standard-form'];

export const story = {
  text: t`You are building a city in a video game. On the map, the railway follows the line
    \(y = 2x + 1\). Your stadium is at \((4, 3)\). You want two roads through the stadium: one that
    never meets the railway, and one that crosses it at a right angle. What are their equations?`,
  picture: {
    kind: 'scene',
    description: t`A teenager plays a game. The screen shows the railway \(y = 2x + 1\) and the stadium at \((4, 3)\).`,
    backdrop: 'desk',
    props: [
      { prop: 'teen', at: 17, pose: 'hold', look: 7 },
      { prop: 'controller', heldBy: 'teen' },
      {
        prop: 'tv',
        at: 68,
        size: 1.4,
        text: [t`Railway`, math`y = 2x + 1`, t`Stadium \((4, 3)\)`],
      },
    ],
  },
};

const cityMap = (description, roads, parts) => ({
  kind: 'graph',
  description,
  x: { range: [-2, 9], step: 1 },
  y: { range: [-2, 8], step: 1 },
  curves: [{ equation: 'y=2x+1', label: t`Railway` }, ...roads],
  points: [{ at: [4, 3], coordinates: true }],
  ...parts,
});

const sameSlope = t`Parallel lines have the same slope.`;
const flipAndNegate = t`For a perpendicular slope, flip the fraction and change its sign.`;
const findIntercept = (x, y) =>
  t`Put the slope and ${point(x, y)} into ${slopeInterceptForm} to find \(b\).`;

export const worked = {
  given: [math`y = 2x - 5`, math`y = -\frac{1}{2}x + 5`],
  where: { b: [-5, 5] },
  steps: [
    {
      caption: t`Lines that never meet are called parallel. They are equally steep, so the first road also has slope 2.`,
      figure: cityMap(t`The railway, and the stadium to its right.`, []),
    },
    {
      math: [math`\changed{3} = 2(\changed{4}) + b`, math`b = 3 - 8 = -5`],
      caption: findIntercept(4, 3),
    },
    {
      math: math`y = 2x \changed{- 5}`,
      caption: t`That is the first road: the same slope, with a new \(y\)-intercept.`,
      figure: cityMap(t`A road through the stadium runs parallel to the railway.`, ['y=2x-5']),
    },
    {
      caption: t`Lines that cross at a right angle, like the corner of a page, are called perpendicular. Find the slope that makes the road perpendicular to the railway.`,
      figure: cityMap(t`A road through the stadium whose slope you set.`, ['y=m(x-4)+3'], {
        sliders: [{ name: 'm', range: [-3, 3], step: 0.5, start: 2, label: t`Slope` }],
        goal: {
          prompt: t`Turn the road until it crosses the railway at a right angle.`,
          when: { m: -0.5 },
          found: t`The railway goes 1 across and 2 up. This road goes 2 across and 1 down.`,
        },
      }),
    },
    {
      math: math`\frac{2}{1} \times \left(\changed{-\frac{1}{2}}\right) = -1`,
      caption: t`${flipAndNegate} So \(\frac{2}{1}\) becomes \(-\frac{1}{2}\). The two slopes multiply to \(-1\).`,
      figure: cityMap(t`A road through the stadium crosses the railway at a right angle.`, [
        'y=-0.5x+5',
      ]),
    },
    {
      math: [math`\changed{3} = -\frac{1}{2}(\changed{4}) + b`, math`b = 3 + 2 = 5`],
      caption: findIntercept(4, 3),
    },
    { math: math`y = -\frac{1}{2}x + \changed{5}`, caption: t`That is the second road.` },
  ],
};

export const review = {
  points: [
    sameSlope,
    flipAndNegate,
    t`A new line needs its own \(y\)-intercept. Find it from a point on that line.`,
  ],
  trap: t`A perpendicular slope needs both changes. From \(\frac{2}{3}\) you get \(-\frac{3}{2}\), not \(\frac{3}{2}\) or \(-\frac{2}{3}\).`,
};

const onlyFlips = t`That flips the slope but does not change its sign.`;
const onlyNegates = t`That changes the sign of the slope but does not flip it.`;
const makesParallel = t`That keeps the same slope, which makes the lines parallel.`;
const makesPerpendicular = t`That line is perpendicular to the given line. ${sameSlope}`;
const slopeFirst = t`Start with the slope of the given line.`;

const perpendicularTo = (slope) => frac(-1, slope);
const turnStep = (slope) =>
  t`${flipAndNegate} So \(${slope}\) becomes \(${perpendicularTo(slope)}\).`;

function interceptStep(slope, [x, y]) {
  const product = frac(slope).mul(x);
  return [
    findIntercept(x, y),
    math`${y} = ${slope}(${x}) + b`,
    math`b = ${y} + ${product.neg()} = ${frac(y).sub(product)}`,
  ];
}

/** The three wrong ways to turn a slope, each carried through to an answer. */
const wrongTurns = (slope, answerFrom) => [
  [answerFrom(slope.inverse()), onlyFlips],
  [answerFrom(slope.neg()), onlyNegates],
  [answerFrom(slope), makesParallel],
];

function drawSlope(draw, largest) {
  const [size, run] = coprimePair(draw, 1, largest);
  const rise = size * draw.pick([-1, 1]);
  return { rise, run, slope: frac(rise, run) };
}

export const templates = [
  mcq('parallel-through-a-point', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [m, oldB, b, x] = [
        draw.signed(2, 5),
        draw.signed(1, 9),
        draw.signed(1, 9),
        draw.int(1, 4),
      ];
      const y = m * x + b;
      draw.require(y !== 0);
      return {
        prompt: t`On a map in the \(xy\)-plane, a canal follows the line ${lineOf(m, oldB)}. A straight path is parallel to the canal and passes through ${point(x, y)}. Which equation represents the path?`,
        answer: lineOf(m, b),
        wrong: [
          [lineOf(m, oldB), t`That keeps the old \(y\)-intercept, so it misses ${point(x, y)}.`],
          [
            lineOf(m, y),
            t`That uses \(${y}\) as \(b\), but ${point(x, y)} is not on the \(y\)-axis.`,
          ],
          [lineOf(-m, y + m * x), t`That changes the sign of the slope. ${sameSlope}`],
        ],
        hints: [sameSlope],
        steps: [
          t`${sameSlope} ${say.slopeIs(m)}`,
          interceptStep(m, [x, y]),
          [fillInForm, lineOf(m, b)],
        ],
        where: { b },
      };
    },
    check: (option, { equations: [canal], points: [at] }) =>
      fits(option, at) && solveSystem([option, canal]).count === 0,
  }),

  numericChoice('perpendicular-slope', {
    difficulty: 1,
    build(draw) {
      const { slope } = drawSlope(draw, 9);
      return {
        prompt: t`In the \(xy\)-plane, line \(k\) is perpendicular to the graph of ${lineOf(slope, draw.signed(1, 12))}. What is the slope of line \(k\)?`,
        answer: perpendicularTo(slope),
        wrong: wrongTurns(slope, (turned) => turned),
        hints: [flipAndNegate],
        steps: [
          t`${slopeFirst} ${say.slopeIs(slope)}`,
          turnStep(slope),
          move.check(math`${slope} \times ${perpendicularTo(slope)} = -1`),
        ],
      };
    },
    check: (slope, { equations: [line] }) => near(slope * slopeOf(line), -1),
  }),

  multiSelect('spot-the-parallels', {
    difficulty: 2,
    build(draw) {
      const [m, scale] = [draw.int(2, 5), draw.int(2, 3)];
      const [b, first, second, third] = draw.distinct(4, 1, 9);
      const disguised = [
        [standardForm([m, -1, second]), lineOf(m, -second)],
        [math`${scale}y = ${scale * m}x + ${scale * third}`, lineOf(m, third)],
      ].slice(0, draw.int(1, 2));
      const hiddenSlope = (slope) => t`${say.getYAlone} That line has slope \(${slope}\).`;
      return {
        prompt: t`Select every line that is parallel to ${lineOf(m, b)}.`,
        answer: [lineOf(m, -first), ...disguised.map(([printed]) => printed)],
        wrong: [
          [standardForm([m, 1, third]), hiddenSlope(-m)],
          [math`${scale}y = ${m}x + ${scale * first}`, hiddenSlope(frac(m, scale))],
          [lineOf(perpendicularTo(m), b), makesPerpendicular],
        ],
        hints: [t`${say.getYAlone} ${sameSlope}`],
        steps: [
          t`${sameSlope} You need slope ${m}, as in ${lineOf(m, -first)}.`,
          ...disguised.map(
            ([printed, solved]) =>
              t`With \(y\) alone, ${printed} becomes ${solved}. ${say.slopeIs(m)}`,
          ),
        ],
      };
    },
    check: (option, { equations: [line] }) => solveSystem([option, line]).count === 0,
  }),

  orderSteps('plan-a-perpendicular', {
    difficulty: 2,
    build(draw) {
      const [a, b] = coprimePair(draw, 2, 5);
      const [c, intercept] = [b * draw.int(1, 5), draw.signed(1, 6)];
      const at = [a, b + intercept];
      return {
        prompt: t`A line through ${point(...at)} is perpendicular to ${standardForm([a, b, c])}. Put the steps for finding its equation in order.`,
        answer: [
          t`Find the slope of the given line.`.means(({ line }) => ({ oldSlope: slopeOf(line) })),
          t`Flip that slope and change its sign.`.means(({ oldSlope }) => ({ m: -1 / oldSlope })),
          t`Use the new slope and the point to find \(b\).`.means(({ m, x, y }) => ({
            b: y - m * x,
          })),
          fillInForm.means(({ m, b }) => ({ rule: (x) => m * x + b })),
        ],
        hints: [t`Which step needs nothing but the given equation?`],
        steps: [
          ...stepsToYAlone([a, b, c]),
          turnStep(frac(-a, b)),
          interceptStep(frac(b, a), at),
          [fillInForm, lineOf(frac(b, a), intercept)],
        ],
        given: lineOf(frac(b, a), intercept),
        where: { b: intercept },
      };
    },
    check(actions, { equations: [line], points: [[x, y]] }) {
      const { rule } = actions.reduce((known, act) => ({ ...known, ...act(known) }), {
        line,
        x,
        y,
      });
      return near(rule(x), y);
    },
  }),

  mcq('perpendicular-to-a-graph', {
    difficulty: 2,
    build(draw) {
      const { rise, run, slope } = drawSlope(draw, 4);
      const [oldB, b] = [-Math.sign(rise) * draw.int(1, 3), draw.signed(1, 6)];
      const marked = [
        [0, oldB],
        [run, oldB + rise],
      ];
      const [x, y] = [rise, b - run];
      const throughPoint = (m) => lineOf(m, frac(y).sub(m.mul(x)));
      const turned = perpendicularTo(slope);
      return {
        prompt: t`Line \(k\) is perpendicular to the line shown and passes through ${point(x, y)}. Which equation defines line \(k\)?`,
        figure: graphThrough(...marked),
        answer: lineOf(turned, b),
        wrong: [
          [
            lineOf(turned, oldB),
            t`That keeps the old \(y\)-intercept, so it misses ${point(x, y)}.`,
          ],
          ...draw.sample(wrongTurns(slope, throughPoint), 2),
        ],
        hints: [slopeFirst],
        steps: [
          slopeStep(...marked),
          turnStep(slope),
          interceptStep(turned, [x, y]),
          [fillInForm, lineOf(turned, b)],
        ],
        where: { b },
      };
    },
    check(option, { figure, points: [at] }) {
      const shown = lineThrough(figure.points);
      return fits(option, at) && near(slopeOf(option) * (shown(1) - shown(0)), -1);
    },
  }),

  gridIn('constant-for-a-right-angle', {
    difficulty: 3,
    build(draw) {
      const [a, b] = coprimePair(draw, 2, 7);
      const [c, d, e] = [b * draw.int(1, 5), draw.int(2, 12), draw.int(1, 15)];
      const k = frac(-a * d, b);
      draw.require(d !== a && d !== b);
      return {
        prompt: t`In the \(xy\)-plane, the graphs of ${standardForm([a, b, c])} and \(ky + ${d}x = ${e}\) are perpendicular, where \(k\) is a constant. ${ask.valueOf('k')}`,
        answer: k,
        wrong: wrongTurns(frac(-a, b), (slope) => frac(-d, slope)),
        hints: [t`Get \(y\) alone in each equation to see both slopes.`, flipAndNegate],
        steps: [
          ...stepsToYAlone([a, b, c]),
          turnStep(frac(-a, b)),
          [t`Get \(y\) alone in the second equation.`, math`y = -\frac{${d}}{k}x + \frac{${e}}{k}`],
          [t`Its slope must be ${frac(b, a)}.`, math`-\frac{${d}}{k} = ${frac(b, a)}`],
          [move.multiply(math`${a}k`), math`${-a * d} = ${b}k`],
          [move.divide(b), math`k = ${k}`],
        ],
        where: { k },
      };
    },
    check: (k, { equations: [first, second] }) =>
      k !== 0 && near(slopeOf(first) * slopeOf(second, { k }), -1),
  }),

  numericChoice('meet-on-the-x-axis', {
    difficulty: 3,
    build(draw) {
      const { rise, run, slope } = drawSlope(draw, 5);
      const crossing = rise * run * draw.signed(1, 2);
      const start = draw.int(2, 4);
      const rows = range(start, start + 2).map((count) => [crossing + count * run, count * rise]);
      const interceptFor = (m) => m.mul(-crossing);
      const turned = perpendicularTo(slope);
      const [[x, y]] = rows;
      return {
        prompt: t`The table shows three points on line \(h\) in the \(xy\)-plane. Line \(k\) is perpendicular to line \(h\), and the lines meet on the \(x\)-axis. What is the \(y\)-coordinate of the \(y\)-intercept of line \(k\)?`,
        figure: tableOfValues('y', rows),
        answer: interceptFor(turned),
        wrong: wrongTurns(slope, interceptFor),
        hints: [slopeFirst, t`The \(x\)-intercept of line \(h\) is also a point on line \(k\).`],
        steps: [
          slopeStep(rows[0], rows[1]),
          [
            t`From ${point(x, y)} to the \(x\)-axis, the rise is \(${-y}\). Divide by the slope to get the run.`,
            math`${-y} \div ${slope} = ${crossing - x}`,
          ],
          t`Since \(${x} + ${crossing - x} = ${crossing}\), the lines meet at ${point(crossing, 0)}.`,
          turnStep(slope),
          interceptStep(turned, [crossing, 0]),
        ],
        where: { b: interceptFor(turned) },
      };
    },
    check(b, { figure }) {
      const h = lineThrough(figure.rows);
      const crossing = range(-50, 50).find((x) => near(h(x), 0));
      // The two y-intercepts and the crossing must make a right triangle.
      return near(
        Math.hypot(Math.hypot(crossing, b), Math.hypot(crossing, h(0))),
        Math.abs(b - h(0)),
      );
    },
  }),

  numericChoice('constants-in-a-third-line', {
    difficulty: 3,
    build(draw) {
      const [p, size] = coprimePair(draw, 2, 7);
      const [q, multiple] = [size * draw.pick([-1, 1]), draw.int(2, 4)];
      const c = size * draw.int(1, 4);
      const ratio = frac(-p, q);
      const thirdSlope = (secondSlope) => frac(-multiple, secondSlope);
      return {
        prompt: t`In the \(xy\)-plane, the graph of ${standardForm([p, q, c])} is perpendicular to the graph of \(ax + by = 1\), where \(a\) and \(b\) are constants. What is the slope of the graph of \(${multiple}bx - ay = 1\)?`,
        answer: ratio.mul(multiple),
        wrong: [
          ...wrongTurns(ratio, thirdSlope),
          [ratio, slip.otherValue(math`\frac{b}{a}`, math`\frac{${multiple}b}{a}`)],
        ],
        hints: [
          slopeFirst,
          t`You cannot find \(a\) or \(b\) alone, but you can find \(\frac{b}{a}\).`,
        ],
        steps: [
          ...stepsToYAlone([p, q, c]),
          turnStep(ratio),
          [t`Get \(y\) alone in the second equation.`, math`y = -\frac{a}{b}x + \frac{1}{b}`],
          [
            t`Its slope must be ${frac(q, p)}.`,
            math`-\frac{a}{b} = ${frac(q, p)}`,
            math`\frac{b}{a} = ${ratio}`,
          ],
          [
            t`Get \(y\) alone in the third equation.`,
            math`y = ${multiple} \cdot \frac{b}{a}x - \frac{1}{a}`,
          ],
          [
            move.substitute(ratio, math`\frac{b}{a}`),
            math`${multiple} \cdot ${ratio} = ${ratio.mul(multiple)}`,
          ],
        ],
        where: { a: q, b: -p },
      };
    },
    check(slope, { equations: [first, , third] }) {
      // The coefficients of a line point at right angles to it, so (a, b) runs along the first line.
      return near(slope, slopeOf(third, { a: 1, b: slopeOf(first) }));
    },
  }),
];

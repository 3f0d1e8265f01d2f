import {
  ascending,
  ask,
  frac,
  gridIn,
  holds,
  math,
  mcq,
  move,
  near,
  numericChoice,
  orderSteps,
  point,
  poly,
  range,
  slip,
  t,
  terms,
  valueOf,
} from '../../kit/index.js';
import { areWhole, gatherSteps, repeatsAdding, undoSteps } from '../shared/linearEquationSteps.js';
import {
  dividesRunByRise,
  fillInForm,
  graphThrough,
  lineOf,
  lineThrough,
  slopeInterceptForm,
  slopeStep,
  tableOfValues,
} from '../shared/linearFunctions.js';

export const needs = ['slope', 'slope-intercept-form'];

export const story = {
  text: t`Your cousin sends you messages from a hot-air balloon that is rising steadily. After 2 minutes
    it is 260 meters above sea level. After 5 minutes it is at 350 meters. Then the signal drops.
    What rule gives the balloon's height, and how high will it be after 10 minutes?`,
  picture: {
    kind: 'scene',
    description: t`A teenager watches a balloon rise from 260 meters at 2 minutes to 350 meters at 5 minutes.`,
    backdrop: 'mountains',
    props: [
      { prop: 'teen', at: 12, size: 0.8, look: 3, pose: 'phone' },
      {
        prop: 'hotAirBalloon',
        id: 'early',
        at: 41,
        up: 12,
        size: 0.9,
        label: t`${2} min: ${260} m`,
      },
      {
        prop: 'hotAirBalloon',
        id: 'late',
        at: 84,
        up: 30,
        size: 0.9,
        label: t`${5} min: ${350} m`,
      },
    ],
    arrows: [{ from: 'early', to: 'late' }],
  },
};

export const worked = {
  where: { m: 30, b: 200 },
  given: math`y = 30x + 200`,
  steps: [
    {
      math: math`(2, 260), \quad (5, 350)`,
      caption: t`Write each message as a point. Minutes are the input \(x\), so they come first. Height is the output \(y\).`,
    },
    {
      math: math`m = \frac{350 - 260}{5 - 2} = \changed{30}`,
      caption: t`Find the slope first. The balloon rises 90 meters in 3 minutes, or 30 each minute.`,
    },
    {
      math: math`y = \changed{30}x + b`,
      caption: t`Only \(b\) is missing. It is not 260, because that height was not at minute 0.`,
    },
    {
      math: math`\changed{260} = 30(\changed{2}) + b`,
      caption: t`Every point on the line makes its equation true. Put in either point.`,
    },
    {
      math: math`b = 260 - 60 = \changed{200}`,
      caption: t`${move.subtract(60)} The balloon took off 200 meters above sea level.`,
    },
    {
      math: math`y = 30x + \changed{200}`,
      caption: t`That is the rule. Test it with the other point: \(30(5) + 200 = 350\).`,
    },
    {
      math: math`30(\changed{10}) + 200 = 500`,
      caption: t`After 10 minutes, the balloon will be at 500 meters.`,
    },
  ],
};

export const review = {
  points: [
    t`Find the slope. Then put one point into ${slopeInterceptForm} and solve for \(b\).`,
    t`\(f(2) = 7\) gives the point \((2, 7)\). The input comes first.`.where({ f: () => 7 }),
    t`Test your rule with the point that you did not use.`,
  ],
  trap: t`A point's \(y\)-value is \(b\) only if its \(x\)-value is 0.`,
};

const usesAsIntercept = (y) => t`That uses \(${y}\) as \(b\). ${review.trap}`;
const putIn = (x, y) => t`Put the slope and the point ${point(x, y)} into ${slopeInterceptForm}.`;
const slopeFirst = t`Find the slope first. Then use one point to find \(b\).`;
const whichLine = (first, second) =>
  t`Which equation represents the line through ${first} and ${second} in the \(xy\)-plane?`;

function interceptSteps(m, [x, y]) {
  const product = frac(m).mul(x);
  return [
    [putIn(x, y), math`${y} = ${m}(${x}) + b`],
    [move.undoAdding(product), math`b = ${y} + ${product.neg()} = ${product.neg().add(y)}`],
  ];
}

function drawRisingLine(draw) {
  const [m, b] = [draw.int(2, 6), draw.signed(1, 9)];
  const x = draw.int(2, 4);
  const [first, second] = [x, x + draw.int(2, 4)].map((input) => [input, m * input + b]);
  draw.require(first[1] > 0);
  const steps = [slopeStep(first, second), ...interceptSteps(m, first), [fillInForm, lineOf(m, b)]];
  return { m, b, first, second, steps };
}

export const templates = [
  mcq('through-two-points', {
    difficulty: 1,
    build(draw) {
      const { m, b, first, second, steps } = drawRisingLine(draw);
      const [x, y] = first;
      const [run, rise] = [second[0] - x, second[1] - y];
      return {
        prompt: whichLine(point(...first), point(...second)),
        answer: lineOf(m, b),
        wrong: [
          [lineOf(m, y), usesAsIntercept(y)],
          [lineOf(m, y + m * x), slip.addsInstead(m * x)],
          [
            lineOf(rise, y - rise * x),
            t`That uses the rise as the slope. Divide it by the run, \(${run}\).`,
          ],
        ],
        hints: [slopeFirst],
        steps,
        where: { b },
      };
    },
    check: (option, { points }) => points.every(([x, y]) => holds(option, { x, y })),
  }),

  numericChoice('from-a-slope-and-a-point', {
    difficulty: 1,
    build(draw) {
      const [m, x, y] = [draw.signed(2, 6), draw.int(2, 7), draw.int(8, 30)];
      const b = y - m * x;
      return {
        prompt: t`In the \(xy\)-plane, a line with slope \(${m}\) passes through ${point(x, y)} and \((0, b)\). ${ask.valueOf('b')}`,
        answer: b,
        wrong: [
          [y, usesAsIntercept(y)],
          [y + m * x, repeatsAdding(m * x)],
          [x - m * y, t`That swaps \(x\) and \(y\).`],
        ],
        hints: [putIn(x, y)],
        steps: interceptSteps(m, [x, y]),
        where: { b },
      };
    },
    check: (b, { numbers: [slope], points: [[x, y]] }) => near((y - b) / x, slope),
  }),

  orderSteps('build-it-in-order', {
    difficulty: 1,
    build(draw) {
      const { m, b, first, second, steps } = drawRisingLine(draw);
      const [[x1, y1], [x2, y2]] = [first, second];
      return {
        prompt: t`Put the steps for finding the line through ${point(...first)} and ${point(...second)} in order.`,
        answer: [
          t`Find the rise and the run.`.means(() => ({ rise: y2 - y1, run: x2 - x1 })),
          t`Divide to get the slope.`.means(({ rise, run }) => ({ slope: rise / run })),
          putIn(x1, y1).means(({ slope }) => ({ product: slope * x1 })),
          t`Solve for \(b\).`.means(({ product }) => ({ start: y1 - product })),
          t`Write the finished rule.`.means(({ slope, start }) => ({
            rule: (x) => slope * x + start,
          })),
        ],
        hints: [t`Which step needs nothing but the two points?`],
        steps,
        given: lineOf(m, b),
        where: { b },
      };
    },
    check(moves, { points }) {
      const { rule } = moves.reduce((known, find) => ({ ...known, ...find(known) }), {});
      return points.every(([x, y]) => near(rule(x), y));
    },
  }),

  numericChoice('from-two-function-values', {
    difficulty: 2,
    build(draw) {
      const [m, b] = [draw.signed(2, 5), draw.signed(2, 12)];
      const [x1, x2] = ascending(draw.distinct(2, 2, 7));
      const x3 = draw.int(9, 15);
      const [y1, y2, y3] = [x1, x2, x3].map((x) => m * x + b);
      draw.require(x2 - x1 > 1 && y1 !== 0 && areWhole((x3 - b) / m));
      const asPoints = t`The graph of \(f\) passes through ${point(x1, y1)} and ${point(x2, y2)}.`;
      return {
        prompt: t`For the linear function \(f\), \(f(${x1}) = ${y1}\) and \(f(${x2}) = ${y2}\). ${ask.valueOf(math`f(${x3})`)}`,
        answer: y3,
        wrong: [
          [(x3 - b) / m, t`That swaps the inputs and the outputs. ${asPoints}`],
          [m * x3 + y1, usesAsIntercept(y1)],
          [m * x3, t`That leaves out the term \(b\).`],
          [b, slip.otherValue('f(0)', math`f(${x3})`)],
        ],
        hints: [t`${asPoints} ${slopeFirst}`],
        steps: [
          asPoints,
          slopeStep([x1, y1], [x2, y2]),
          ...interceptSteps(m, [x1, y1]),
          [move.substitute(x3, 'x'), math`${m}(${x3}) + ${b} = ${y3}`],
        ],
        where: { b },
      };
    },
    check(output, { formulas: [first, second, asked] }) {
      const pairOf = (fact) => fact.split('=').map((side) => valueOf(side, { f: (x) => x }));
      return near(output, valueOf(asked, { f: lineThrough([first, second].map(pairOf)) }));
    },
  }),

  numericChoice('intercept-off-the-grid', {
    difficulty: 2,
    build(draw) {
      const [rise, run] = [draw.signed(3, 6), draw.int(2, 3)];
      const [x, y] = [run * draw.int(2, 3), draw.int(1, 9)];
      const [m, second] = [frac(rise, run), [x + run, y + rise]];
      const product = (rise * x) / run;
      const b = y - product;
      draw.require(second.every((value) => value > 0 && value < 10) && (b < -1 || b > 11));
      const axis = { range: [0, 10], step: 1 };
      return {
        prompt: t`Part of a line is shown. The line crosses the \(y\)-axis at \((0, b)\). ${ask.valueOf('b')}`,
        figure: graphThrough([x, y], second, { x: axis, y: axis }),
        answer: b,
        wrong: [
          [y, usesAsIntercept(y)],
          [y + product, repeatsAdding(product)],
          [frac(-x, m).add(y), dividesRunByRise],
          [y - rise * x, t`That uses the rise as the slope. Divide it by the run, \(${run}\).`],
        ],
        hints: [slopeFirst],
        steps: [
          t`The marked points are ${point(x, y)} and ${point(...second)}.`,
          slopeStep([x, y], second),
          ...interceptSteps(m, [x, y]),
        ],
        where: { b },
      };
    },
    check: (b, { figure }) => near(b, lineThrough(figure.points)(0)),
  }),

  gridIn('table-with-unknown-inputs', {
    difficulty: 3,
    build(draw) {
      const [m, b, k] = [draw.signed(2, 6), draw.signed(3, 25), draw.int(3, 8)];
      const [run, multiple] = [draw.int(2, 4), draw.int(3, 5)];
      const [y1, y2, y3] = [k, k + run, multiple * k].map((x) => m * x + b);
      const firstRun = t`From the first row to the second, the run is \(${run}\), whatever \(k\) is.`;
      const farRun = t`From the first row to the third, the run is \(${multiple - 1}k\). The slope times the run is the rise.`;
      return {
        prompt: t`The table shows three values of the linear function \(f\), where \(k\) is a constant. ${ask.valueOf('f(0)')}`,
        figure: tableOfValues('f(x)', [
          [math`k`, y1],
          [math`k + ${run}`, y2],
          [math`${multiple}k`, y3],
        ]),
        answer: b,
        wrong: [
          [k, slip.otherValue('k', 'f(0)')],
          [y1, usesAsIntercept(y1)],
          [y1 + m * k, repeatsAdding(m * k)],
        ],
        hints: [firstRun, farRun],
        steps: [
          [firstRun, math`m = \frac{${y2} - ${y1}}{${run}} = ${m}`],
          [
            farRun,
            math`${m}(${multiple - 1}k) = ${y3} - ${y1}`,
            math`${m * (multiple - 1)}k = ${y3 - y1}`,
          ],
          ...undoSteps([m * (multiple - 1), 0], y3 - y1, 'k'),
          ...interceptSteps(m, [k, y1]),
          t`The output at 0 is \(b\), so \(f(0) = ${b}\).`,
        ],
        where: { m, b, k, f: (x) => m * x + b },
      };
    },
    check(start, { figure }) {
      const fits = (k) => {
        const points = figure.rows.map(([x, y]) => [valueOf(x, { k }), y]);
        const line = lineThrough([[0, start], points[0]]);
        return points.every(([x, y]) => near(line(x), y));
      };
      return range(-12, 12).some(fits);
    },
  }),

  gridIn('where-the-reading-is-right', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [rise, run] = draw.pick([
        [5, 4],
        [6, 5],
        [7, 5],
        [4, 3],
      ]);
      const exact = draw.int(35, 70);
      const [close, far] = ascending(draw.distinct(2, 2, 8));
      const [first, second] = [far, close].map((back) => [exact - run * back, exact - rise * back]);
      const [m, b] = [frac(rise, run), exact - (rise * exact) / run];
      draw.require(areWhole(b) && first[1] > 1 && far - close > 1);
      const asPoints = t`Let \(x\) be the true temperature and \(y\) the reading. The line passes through ${point(...first)} and ${point(...second)}.`;
      const agree = t`The reading is correct when \(y\) equals \(x\).`;
      return {
        prompt: t`A faulty thermometer's reading is a linear function of the true temperature. At ${first[0]} degrees it reads ${first[1]}, and at ${second[0]} degrees it reads ${second[1]}. At what temperature, in degrees, is its reading correct?`,
        answer: exact,
        wrong: [
          [b, t`That is the reading when the true temperature is 0.`],
          [-exact, repeatsAdding(run * b)],
          [
            second[0] + close * (rise - run),
            t`That makes the error shrink by 1 with each degree. It takes ${run} degrees to shrink by ${rise - run}.`,
          ],
          [frac(-b, rise - run), t`That does not multiply \(${b}\) by \(${run}\).`],
        ],
        hints: [asPoints, agree],
        steps: [
          asPoints,
          slopeStep(first, second),
          ...interceptSteps(m, first),
          [agree, math`${m}x + ${b} = x`],
          [move.multiply(run), math`${rise}x + ${run * b} = ${run}x`],
          ...gatherSteps([rise, run * b], [run, 0]),
        ],
        where: { b, x: exact },
      };
    },
    check: (degrees, { numbers }) =>
      near(lineThrough([numbers.slice(0, 2), numbers.slice(2)])(degrees), degrees),
  }),

  mcq('points-with-a-constant', {
    difficulty: 3,
    build(draw) {
      const [m, start, run] = [draw.signed(2, 4), draw.int(2, 3), draw.int(2, 3)];
      const [height, extra] = [draw.signed(1, 7), draw.signed(2, 9)];
      const [far, left] = [height + m * run, height - m * start];
      draw.require(far !== 0 && left !== 0);
      const withK = (count) => poly([count, extra], 'k');
      const lineWith = (slope, count) => math`y = ${terms([slope, 'x'], [count, 'k'], extra)}`;
      const [x, y] = [math`${start}k`, withK(height)];
      const cancels = t`Find the slope as usual. The \(k\) cancels.`;
      return {
        prompt: t`The constant \(k\) is positive. ${whichLine(point(x, y), point(math`${start + run}k`, withK(far)))}`,
        answer: lineWith(m, left),
        wrong: [
          [lineWith(m, height), usesAsIntercept(y)],
          [
            lineWith(m, height + m * start),
            t`That moves \(${m * start}k\) to the other side without changing its sign.`,
          ],
          [lineWith(frac(1, m), frac(-start, m).add(height)), dividesRunByRise],
        ],
        hints: [cancels, putIn(x, y)],
        steps: [
          [
            cancels,
            math`\frac{(${withK(far)}) - (${y})}{${start + run}k - ${x}}`,
            math`= \frac{${m * run}k}{${run}k} = ${m}`,
          ],
          [putIn(x, y), math`${y} = ${m}(${x}) + b`],
          [t`Solve for \(b\).`, math`b = ${y} + ${-m * start}k = ${withK(left)}`],
          [fillInForm, lineWith(m, left)],
        ],
        where: { b: withK(left) },
      };
    },
    check: (option, { formulas }) =>
      [2, 7].every((k) =>
        formulas.map((pair) => valueOf(pair, { k })).every(([x, y]) => holds(option, { x, y, k })),
      ),
  }),
];

import {
  ask,
  equivalent,
  frac,
  gridIn,
  math,
  mcq,
  move,
  multiSelect,
  numericChoice,
  point,
  poly,
  range,
  slip,
  solve,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  SIGNS,
  coprimePair,
  divideInequality,
  fits,
  flipped,
  gridPoints,
  isGreater,
  isInRegion,
  isStrict,
  otherEdge,
  pointTest,
  regionFormula,
  regionGraph,
  say,
  shadedBy,
  standardForm,
  stepsToSolve,
  yAlone,
  yAt,
} from '../shared/linesAndInequalities.js';

export const needs = ['slope-intercept-form', 'standard-form', 'solving-inequalities'];

export const story = {
  text: t`You are on stage at the school quiz. Each right answer wins 2 points, and each wrong answer
    loses 1 point. To reach the final, you need more than 6 points. Which mixes of right and wrong
    answers get you there? Are 5 right and 4 wrong enough?`,
  picture: {
    kind: 'scene',
    description: t`A quiz player stands by a board: a right answer wins 2, a wrong answer loses 1, and the goal is more than 6.`,
    backdrop: 'stage',
    props: [
      { prop: 'teen', at: 18, pose: 'think', look: 8 },
      { prop: 'microphone', at: 34 },
      {
        prop: 'board',
        at: 68,
        up: 18,
        text: [t`Right: \(+2\)`, t`Wrong: \(-1\)`, t`Goal: more than 6`],
      },
    ],
  },
};

const quizGraph = (parts) =>
  regionGraph([{ line: [2, -6], sign: '<' }], {
    description: t`A dashed line passes through \((3, 0)\) and \((5, 4)\). The shading is under it.`,
    x: { range: [0, 9], step: 1, title: t`Right answers` },
    y: { range: [0, 8], step: 1, title: t`Wrong answers` },
    ...parts,
  });

const dashedRule = t`With \(<\) or \(>\), the line is dashed: its points are not solutions.`;
const solidRule = t`With \(\le\) or \(\ge\), the line is solid: its points are solutions.`;
const aboveRule = t`When \(y\) is greater, the shading is above the line.`;
const underRule = t`When \(y\) is less, the shading is under the line.`;

export const worked = {
  given: math`2x - y > 6`,
  steps: [
    {
      math: math`2x - y > 6`,
      caption: t`Call the right answers \(x\) and the wrong answers \(y\). A solution is a point \((x, y)\) that makes this true.`,
    },
    { math: math`-y > \changed{-2x} + 6`, caption: t`${say.getYAlone} ${move.subtract('2x')}` },
    { math: math`y \changed{<} 2x - 6`, caption: divideInequality(-1) },
    {
      caption: t`Draw the line where \(y\) equals \(2x - 6\). It is called the boundary. Then shade the solutions. ${underRule}`,
      figure: quizGraph(),
    },
    {
      math: math`2(\changed{5}) - \changed{4} = 6`,
      caption: t`5 right and 4 wrong score exactly 6, which is not enough. ${dashedRule} ${solidRule}`,
      figure: quizGraph({ points: [{ at: [5, 4], coordinates: true, open: true }] }),
    },
    {
      caption: t`Keep the 4 wrong answers. Find the fewest right ones that get you to the final.`,
      figure: quizGraph({
        points: [{ at: ['n', 4], coordinates: true }],
        sliders: [{ name: 'n', range: [1, 8], start: 2, label: t`Right answers` }],
        readouts: [{ label: t`Score`, value: '2n-4' }],
        goal: {
          prompt: t`Reach the final with as few right answers as you can.`,
          when: { n: 6 },
          found: t`6 right answers score 8. The point is now inside the shaded region.`,
        },
      }),
    },
  ],
};

export const review = {
  points: [t`${say.getYAlone} ${aboveRule} ${underRule}`, dashedRule, solidRule],
  trap: t`Do not choose the side before \(y\) is alone. ${say.negativeFlips}`,
};

const edgeRule = (sign) => (isStrict(sign) ? dashedRule : solidRule);
const sideRule = (sign) => (isGreater(sign) ? aboveRule : underRule);
const wrongSide = t`That shades the other side of the line.`;
const wrongEdge = (sign) => t`That has the wrong kind of line. ${edgeRule(sign)}`;
const askInequality = t`The shaded region shows the solutions to which inequality?`;
const startFromGraph = t`Write the inequality of the graph with \(y\) alone.`;

const readRegionSteps = (region) => [
  t`The boundary crosses the \(y\)-axis at \(${region.line[1]}\) and has slope \(${region.line[0]}\).`,
  [t`${sideRule(region.sign)} ${edgeRule(region.sign)}`, regionFormula(region)],
];

const drawRegion = (draw) => ({
  line: [draw.signed(1, 3), draw.signed(1, 3)],
  sign: draw.pick(SIGNS),
});

/** A region whose boundary has a fraction for its slope, with the steps to `rise x - run y`. */
function drawSlantedRegion(draw, signs) {
  const [rise, run] = coprimePair(draw, 2, 5);
  const b = draw.pick([-4, -3, -2, -1, 1, 2]);
  const region = { line: [frac(rise, run), b], sign: draw.pick(signs) };
  const [coefficients, sign] = [[rise, -run, -run * b], flipped[region.sign]];
  draw.require(b + rise < 6);
  return {
    region,
    coefficients,
    sign,
    marked: [
      [0, b],
      [run, b + rise],
    ],
    steps: [
      ...readRegionSteps(region),
      [
        t`Multiply both sides by \(${-run}\) and flip the inequality sign.`,
        math`${-run}y ${sign} ${poly([-rise, -run * b])}`,
      ],
      [move.add(math`${rise}x`), standardForm(coefficients, sign)],
    ],
  };
}

const graphWords = {
  '<': t`A dashed line, shaded under it`.means({ on: false, above: false }),
  '>': t`A dashed line, shaded above it`.means({ on: false, above: true }),
  '\\le': t`A solid line, shaded under it`.means({ on: true, above: false }),
  '\\ge': t`A solid line, shaded above it`.means({ on: true, above: true }),
};

const matchesShading = (option, { figure }) => equivalent(option, shadedBy(figure));

export const templates = [
  mcq('describe-the-graph', {
    difficulty: 1,
    build(draw) {
      const [a, c, sign] = [draw.int(2, 6), draw.int(2, 12), draw.pick(SIGNS)];
      return {
        prompt: t`Which describes the graph of ${standardForm([a, 1, c], sign)} in the \(xy\)-plane?`,
        answer: graphWords[sign],
        wrong: [
          [graphWords[flipped[sign]], t`${wrongSide} ${sideRule(sign)}`],
          [graphWords[otherEdge[sign]], wrongEdge(sign)],
          [graphWords[otherEdge[flipped[sign]]], t`${wrongSide} ${edgeRule(sign)}`],
        ],
        hints: [say.getYAlone],
        steps: [
          [move.subtract(math`${a}x`), yAlone([-a, c], sign)],
          t`${sideRule(sign)} ${edgeRule(sign)}`,
        ],
      };
    },
    check({ on, above }, { equations: [inequality] }) {
      const y = yAt(inequality, 0);
      return fits(inequality, [0, y]) === on && fits(inequality, [0, y + 1]) === above;
    },
  }),

  mcq('read-the-shading', {
    difficulty: 1,
    build(draw) {
      const region = drawRegion(draw);
      const {
        line: [m, b],
        sign,
      } = region;
      const wrongSlope = t`That slope has the wrong sign. ${say.slopeIs(m)}`;
      return {
        prompt: askInequality,
        figure: regionGraph([region]),
        answer: regionFormula(region),
        wrong: [
          [yAlone([m, b], flipped[sign]), t`${wrongSide} ${sideRule(sign)}`],
          [yAlone([-m, b], sign), wrongSlope],
          [yAlone([-m, b], flipped[sign]), t`${wrongSlope} ${sideRule(sign)}`],
        ],
        hints: [t`Does the line rise or fall? Is the shading above it or under it?`],
        steps: readRegionSteps(region),
      };
    },
    check: matchesShading,
  }),

  multiSelect('points-in-the-region', {
    difficulty: 1,
    build(draw) {
      const region = drawRegion(draw);
      const [m, b] = region.line;
      const isOnLine = ([x, y]) => y === m * x + b;
      const offLine = gridPoints(4).filter((at) => !isOnLine(at));
      const onLine = draw.pick(gridPoints(4).filter(isOnLine));
      const inside = draw.sample(
        offLine.filter((at) => isInRegion(at, region)),
        2,
      );
      const outside = draw.sample(
        offLine.filter((at) => !isInRegion(at, region)),
        2,
      );
      const candidates = [...inside, onLine, ...outside];
      const onBoundary = t`${point(...onLine)} is on the boundary. ${edgeRule(region.sign)}`;
      return {
        prompt: t`The graph of ${regionFormula(region)} is shown. Select every point that is a solution.`,
        figure: regionGraph([region]),
        answer: candidates.filter((at) => isInRegion(at, region)).map((at) => point(...at)),
        wrong: candidates
          .filter((at) => !isInRegion(at, region))
          .map((at) => [point(...at), isOnLine(at) ? onBoundary : pointTest(at, region)]),
        hints: [
          t`Find each point on the graph. If it is close to the line, put it into the inequality.`,
        ],
        steps: [...[...inside, ...outside].map((at) => pointTest(at, region)), onBoundary],
      };
    },
    check: (option, { figure }) => fits(shadedBy(figure), valueOf(option)),
  }),

  mcq('shading-in-standard-form', {
    difficulty: 2,
    build(draw) {
      const { region, coefficients, sign, steps } = drawSlantedRegion(draw, SIGNS);
      return {
        prompt: askInequality,
        figure: regionGraph([region]),
        answer: standardForm(coefficients, sign),
        wrong: [
          [standardForm(coefficients, flipped[sign]), t`${wrongSide} ${review.trap}`],
          [standardForm(coefficients, otherEdge[sign]), wrongEdge(sign)],
          [standardForm(coefficients, otherEdge[flipped[sign]]), t`${wrongSide} ${edgeRule(sign)}`],
        ],
        hints: [startFromGraph],
        steps,
      };
    },
    check: matchesShading,
  }),

  numericChoice('most-inside-a-region', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [m, b] = [
        draw.pick([frac(-1, 2), frac(-2, 3), frac(-3, 4), frac(-4, 3), frac(-3, 2), frac(-2)]),
        draw.int(5, 10),
      ];
      const x = draw.int(2, 6);
      const edge = Number(m.mul(x).add(b));
      const mostCakes = Math.ceil(frac(x - b, m)) - 1;
      draw.require(Number.isInteger(edge) && edge > 2 && mostCakes > 0 && mostCakes < 10);
      const onBoundary = t`${point(x, edge)} is on the boundary. ${dashedRule}`;
      return {
        prompt: t`The shaded region shows the numbers of cakes and pies that a baker can finish before a shop opens. If the baker makes ${x} cakes, what is the greatest whole number of pies the baker can finish?`,
        figure: regionGraph([{ line: [m, b], sign: '<' }], {
          x: { range: [0, 10], step: 1, title: t`Cakes` },
          y: { range: [0, 10], step: 1, title: t`Pies` },
        }),
        answer: edge - 1,
        wrong: [
          [edge, onBoundary],
          [mostCakes, t`That swaps the axes. It is the most cakes with ${x} pies.`],
          [b, t`That is the \(y\)-intercept. It ignores the ${x} cakes.`],
          [edge + 1, t`${point(x, edge + 1)} is outside the shaded region.`],
        ],
        hints: [t`Go across to ${x} cakes, then up to the boundary. Is the line solid or dashed?`],
        steps: [
          onBoundary,
          t`The next point down, ${point(x, edge - 1)}, is shaded. ${say.roundDown(edge - 1)}`,
        ],
      };
    },
    check: (pies, { figure, numbers: [cakes] }) =>
      fits(shadedBy(figure), [cakes, pies]) && !fits(shadedBy(figure), [cakes, pies + 1]),
  }),

  numericChoice('constants-from-the-shading', {
    difficulty: 3,
    build(draw) {
      const { region, coefficients, sign, marked, steps } = drawSlantedRegion(draw, [
        '\\le',
        '\\ge',
      ]);
      const scale = draw.int(2, 6);
      const [a, b, c] = coefficients.map((value) => value * scale);
      return {
        prompt: t`The shaded region shows the solutions to \(ax + by ${sign} ${c}\), where \(a\) and \(b\) are constants. ${ask.valueOf('a + b')}`,
        figure: regionGraph([region], { points: marked }),
        answer: a + b,
        wrong: [
          [
            (a + b) / scale,
            t`That fits a right side of \(${c / scale}\), not \(${c}\). ${move.multiply(scale)}`,
          ],
          [a - b, slip.losesMinus(b)],
          [a, slip.otherValue('a', 'a + b')],
          [b, slip.otherValue('b', 'a + b')],
        ],
        hints: [startFromGraph, t`Rewrite it in standard form, with \(${c}\) on the right side.`],
        steps: [
          ...steps,
          [
            t`The right side must be \(${c}\). ${move.multiply(scale)}`,
            standardForm([a, b, c], sign),
            math`a + b = ${a} + ${b} = ${a + b}`,
          ],
        ],
        given: regionFormula(region),
        where: { a, b },
      };
    },
    check(total, { equations: [inequality], figure }) {
      const [[x, y]] = figure.points;
      const [b] = solve(inequality, { x, y, a: 1 });
      return equivalent(inequality, shadedBy(figure), { a: total - b, b });
    },
  }),

  gridIn('one-point-in-one-out', {
    difficulty: 3,
    build(draw) {
      const [b, low] = [draw.int(2, 3), draw.int(-4, 3)];
      const high = low + draw.int(3, 8);
      const [inScale, outScale] = draw.distinct(2, 1, 3);
      const offset = draw.int(1, 6);
      const c = b * offset;
      const [inside, outside] = [
        [b * inScale, low * inScale - offset],
        [b * outScale, high * outScale - offset],
      ];
      const filled = ([x, y], sign) => math`${x}k + ${-b * y} ${sign} ${c}`;
      const solveAt = ([x, y], sign) => stepsToSolve([x, -b * y, c], sign, 'k');
      const opposite = t`A point that is not a solution makes the opposite true. The opposite of \(>\) is \(\le\).`;
      draw.require(inside[1] !== 0 && outside[1] !== 0);
      return {
        prompt: t`The point ${point(...inside)} is a solution to \(kx - ${b}y > ${c}\), and the point ${point(...outside)} is not. If \(k\) is an integer, how many values of \(k\) are possible?`,
        answer: high - low,
        wrong: [
          [
            high - low + 1,
            t`That counts \(${low}\), which puts the first point on the boundary. ${dashedRule}`,
          ],
          [
            high - low - 1,
            t`That leaves out \(${high}\), which puts the second point on the boundary. ${dashedRule}`,
          ],
        ],
        hints: [t`Put each point into the inequality to get a limit on \(k\).`, opposite],
        steps: [
          [t`Put in ${point(...inside)}.`, filled(inside, '>')],
          ...solveAt(inside, '>'),
          [t`${opposite} Put in ${point(...outside)}.`, filled(outside, '\\le')],
          ...solveAt(outside, '\\le'),
          t`The integers from \(${low + 1}\) to \(${high}\) fit both limits. There are ${high - low} of them.`,
        ],
        given: [filled(inside, '>'), filled(outside, '\\le')],
      };
    },
    check: (count, { equations, points: [inside, outside] }) =>
      count ===
      range(-8, 15).filter(
        (k) => fits(equations, inside, { k }) && !fits(equations, outside, { k }),
      ).length,
  }),
];

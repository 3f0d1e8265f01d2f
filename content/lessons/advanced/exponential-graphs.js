import {
  ask,
  definition,
  frac,
  gridIn,
  isIncreasing,
  math,
  mcq,
  move,
  multiSelect,
  near,
  orderSteps,
  point,
  row,
  slip,
  solve,
  t,
  terms,
  valueOf,
} from '../../kit/index.js';
import {
  askAbout,
  curveThrough,
  defineF,
  exponential,
  mistake,
  outputOf,
  say,
  tableOf,
} from '../shared/nonlinearFunctions.js';

export const needs = ['exponential-models', 'exponent-rules'];

export const story = {
  text: t`You make hot cocoa, start a game and forget all about it. The room is 20°C. After \(x\) hours, the cocoa's temperature is \(y = 64(0.5)^x + 20\) degrees.
    It cools fast at first, then more and more slowly. How hot was it at the start? How cold can it get?`,
  picture: {
    kind: 'scene',
    description: t`A mug of cocoa cools in a room at 20°C while a teenager plays a game.`,
    backdrop: 'kitchen',
    props: [
      { prop: 'teen', at: 17, look: 8, pose: 'phone' },
      { prop: 'mug', at: 54, size: 1.6, color: 'red', label: math`64(0.5)^x + 20` },
      { prop: 'thermometer', at: 90, level: 0.4, size: 0.8, label: t`20°C` },
    ],
  },
};

const coolingGraph = (parts) => ({
  kind: 'graph',
  description: curveThrough([
    [0, 84],
    [1, 52],
    [2, 36],
  ]),
  x: { range: [0, 7], step: 1, title: t`Hours` },
  y: { range: [0, 100], step: 20, title: t`Degrees` },
  curves: ['y=64(0.5)^x+20'],
  points: [{ at: [0, 84], coordinates: true }],
  ...parts,
});

const zeroPower = t`A positive number to the power 0 is 1.`;
const levelsOff = t`The graph of ${definition`y = a(b)^x + c`} levels off at the height \(c\).`;

export const worked = {
  steps: [
    {
      math: math`64(0.5)^{\changed{0}} + 20`,
      caption: t`At the start, no time has passed. ${move.substitute(0, 'x')}`,
    },
    {
      math: math`= 64(\changed{1}) + 20 = 84`,
      caption: t`${zeroPower} The cocoa starts at 84°C. That is the \(y\)-intercept of the graph.`,
      figure: coolingGraph(),
    },
    {
      caption: t`Each hour, the first part of the rule is multiplied by 0.5. The 20 never changes.`,
      figure: {
        kind: 'table',
        description: t`A table of inputs and outputs.`,
        head: [math`x`, math`64(0.5)^x`, math`y`],
        rows: [0, 1, 2, 3].map((x) => [x, 64 / 2 ** x, 64 / 2 ** x + 20]),
        highlight: [{ column: 1 }],
      },
    },
    {
      caption: t`Halving gets close to 0 but never reaches it. So the curve levels off just above 20°C.`,
      figure: coolingGraph({ curves: ['y=64(0.5)^x+20', { equation: 'y=20', dashed: true }] }),
    },
    {
      caption: t`${levelsOff} Change \(c\) until the \(y\)-intercept is at 70.`,
      figure: coolingGraph({
        description: say.followsSliders,
        curves: ['y=64(0.5)^x+c'],
        segments: [{ from: [0, 'c'], to: [7, 'c'], dashed: true }],
        points: [{ at: [0, '64+c'], coordinates: true }],
        sliders: [{ name: 'c', range: [0, 30], step: 2, start: 20 }],
        goal: {
          prompt: t`Make the curve start at 70.`,
          when: { c: 6 },
          found: t`It starts at \(64 + 6 = 70\) and levels off at 6.`,
        },
      }),
    },
  ],
};

export const review = {
  points: [
    t`${say.yInterceptAtZero} ${zeroPower}`,
    t`In a table for \(a(b)^x\), the output is multiplied by \(b\) each time \(x\) goes up by 1.`,
    levelsOff,
  ],
  trap: t`The \(y\)-intercept of \(a(b)^x + c\) is at \(a + c\), not at \(a\) or \(c\) alone.`,
};

const shifted = (a, b, c, exponent) => terms(exponential(a, b, exponent), c);
const takesPowerAs = (b, value) => t`That takes \(${b}^0\) to be \(${value}\). ${zeroPower}`;
const leavesOut = (c) => t`That leaves out the constant \(${c}\).`;
const fitsAll = (rule, points) => points.every(([x, y]) => near(outputOf(rule, x), y));

/** A rising curve with dots at the heights a + c and ab + c, and a dashed line where it levels off. */
function shiftedGraph(a, b, c, { first = 0, gap = 1 } = {}) {
  const points = [0, 1].map((jumps) => [first + gap * jumps, a * b ** jumps + c]);
  return {
    kind: 'graph',
    description: t`${curveThrough(points)} On the left it levels off at \(${c}\).`,
    x: { range: [-3 - gap, 3 + gap], step: 1 },
    y: { range: [-1, a * b + c + 2], step: 1 },
    curves: [
      row`y = ${a}(${b})^((x - ${first})/${gap}) + ${c}`,
      { equation: row`y = ${c}`, dashed: true, label: math`y = ${c}` },
    ],
    points: points.map((at) => ({ at, coordinates: true })),
  };
}

const readShiftedGraph = (a, b, c) => [
  [levelsOff, math`c = ${c}`],
  [t`${say.usePoint(0, a + c)} ${zeroPower}`, math`a + ${c} = ${a + c}`, math`a = ${a}`],
  [
    say.usePoint(1, a * b + c),
    math`${a}b + ${c} = ${a * b + c}`,
    math`${a}b = ${a * b}`,
    math`b = ${b}`,
  ],
];

export const templates = [
  mcq('y-intercept', {
    difficulty: 1,
    build(draw) {
      const [a, b, c] = [draw.int(3, 12), draw.int(2, 5), draw.signed(2, 15)];
      return {
        prompt: t`${defineF(shifted(a, b, c))} ${askAbout.yIntercept}`,
        answer: point(0, a + c),
        wrong: [
          [point(0, a), leavesOut(c)],
          [point(0, c), takesPowerAs(b, 0)],
          [point(0, a * b + c), takesPowerAs(b, b)],
          [point(0, 1 + c), mistake.multipliesFirst(a, b)],
        ],
        hints: [say.yInterceptAtZero],
        steps: [
          [say.yInterceptAtZero, math`f(0) = ${shifted(a, b, c, 0)}`],
          [zeroPower, math`= ${a}(1) + ${c} = ${a + c}`],
          t`The \(y\)-intercept is ${point(0, a + c)}.`,
        ],
      };
    },
    check: (option, { equations: [f] }) => fitsAll(f, [valueOf(option)]),
  }),

  mcq('rule-from-a-table', {
    difficulty: 1,
    build(draw) {
      const [a, b] = [draw.int(3, 9), draw.int(2, 5)];
      const rule = (body) => math`f(x) = ${body}`;
      return {
        prompt: t`${say.tableShown} Which equation could define \(f\)?`,
        figure: tableOf([0, 1, 2, 3], (x) => a * b ** x),
        answer: rule(exponential(a, b)),
        wrong: [
          [rule(exponential(b, a)), mistake.swapsStartAndFactor],
          [rule(exponential(a * b, b)), t`The starting amount is \(f(0)\), not \(f(1)\).`],
          [rule(terms([a * b - a, 'x'], a)), mistake.linear],
        ],
        hints: [say.divideOutputs],
        steps: [
          [say.divideOutputs, math`\frac{${a * b}}{${a}} = \frac{${a * b * b}}{${a * b}} = ${b}`],
          [t`The starting amount is \(f(0) = ${a}\).`, rule(exponential(a, b))],
        ],
      };
    },
    check: (rule, { figure }) => fitsAll(rule, figure.rows),
  }),

  orderSteps('order-the-intercepts', {
    difficulty: 1,
    build(draw) {
      const lowest = draw.int(3, 6);
      const bases = draw.distinct(4, 2, 9);
      const rules = draw
        .shuffle([-draw.int(5, 9), -3, 0, 1])
        .map((c, place) => [lowest + place - c, bases[place], c]);
      draw.require(!isIncreasing(rules.map(([a]) => a)));
      return {
        prompt: t`Put these in order from the lowest \(y\)-intercept to the highest.`,
        answer: rules.map((constants) => math`y = ${shifted(...constants)}`),
        hints: [t`${say.yInterceptAtZero} ${zeroPower}`],
        steps: [
          t`${say.yInterceptAtZero} ${zeroPower}`,
          [
            move.substitute(0, 'x'),
            ...rules.map(([a, b, c]) => math`${shifted(a, b, c, 0)} = ${a + c}`),
          ],
        ],
      };
    },
    check: (rules) => isIncreasing(rules.map((rule) => outputOf(rule, 0))),
  }),

  multiSelect('points-on-the-curve', {
    difficulty: 2,
    build(draw) {
      const b = draw.int(2, 4);
      const a = b * draw.int(2, 5);
      const inputs = [-1, 0, 2];
      return {
        prompt: t`Select every point on the graph of \(y = ${exponential(a, b)}\).`,
        answer: draw.sample(inputs, draw.int(2, 3)).map((x) => point(x, a * b ** x)),
        wrong: [
          [point(0, 0), takesPowerAs(b, 0)],
          [
            point(-1, -a * b),
            t`A negative exponent divides. It does not make the output negative.`,
          ],
          [point(2, (a * b) ** 2), mistake.multipliesFirst(a, b)],
        ],
        hints: [t`Put each point's \(x\) into the rule. Do you get its \(y\)?`],
        steps: inputs.map((x) => [
          move.substitute(x, 'x'),
          math`${exponential(a, b, x)} = ${a} \cdot ${frac(b).pow(x)} = ${a * b ** x}`,
        ]),
      };
    },
    check: (option, { equations: [rule] }) => fitsAll(rule, [valueOf(option)]),
  }),

  mcq('equation-from-a-graph', {
    difficulty: 2,
    build(draw) {
      const [a, b, c] = [draw.int(2, 4), draw.int(2, 3), draw.int(2, 5)];
      const equation = (...constants) => math`y = ${shifted(...constants)}`;
      const levelsAt = (height) => t`That curve levels off at \(${height}\), not at \(${c}\).`;
      return {
        prompt: ask.equationOfGraph,
        figure: shiftedGraph(a, b, c),
        answer: equation(a, b, c),
        wrong: [
          [equation(a + c, b, c), review.trap],
          [equation(a + c, b, 0), levelsAt(0)],
          [equation(c, b, a), levelsAt(a)],
          [equation(a, b, a + c), levelsAt(a + c)],
        ],
        hints: [levelsOff],
        steps: [...readShiftedGraph(a, b, c), [say.writeRule, equation(a, b, c)]],
        where: { a, b, c },
      };
    },
    check: (rule, { figure }) =>
      fitsAll(
        rule,
        figure.points.map(({ at }) => at),
      ),
  }),

  gridIn('beyond-the-graph', {
    difficulty: 3,
    build(draw) {
      const [lift, factor, c] = [draw.int(2, 4), draw.int(2, 3), draw.int(2, 4)];
      const jumps = draw.int(4, 5);
      const x = 1 + 2 * jumps;
      const answer = lift * factor ** jumps + c;
      const measure = t`Subtract \(c\) from the height of each marked point. Only the part that is left gets multiplied.`;
      return {
        prompt: t`${defineF(math`a(b)^x + c`)} ${say.threeConstants} ${say.graphShown()} ${ask.valueOf(math`f(${x})`)}`,
        figure: shiftedGraph(lift, factor, c, { first: 1, gap: 2 }),
        answer,
        wrong: [
          [(lift + c) * factor ** jumps, t`That multiplies the constant \(${c}\) too.`],
          [answer - c, leavesOut(c)],
          [lift + c + jumps * lift * (factor - 1), mistake.linear],
          [lift * factor ** (jumps + 1) + c, slip.otherValue(math`f(${x + 2})`, math`f(${x})`)],
        ],
        hints: [levelsOff, measure],
        steps: [
          [levelsOff, math`c = ${c}`],
          [
            measure,
            math`${lift + c} - ${c} = ${lift}`,
            math`${lift * factor + c} - ${c} = ${lift * factor}`,
          ],
          [
            t`That part is multiplied by ${factor} each time \(x\) goes up by 2. Count those jumps from 1 to ${x}.`,
            math`\frac{${x} - 1}{2} = ${jumps}`,
          ],
          [
            t`Multiply once for each jump, then add \(c\) back.`,
            math`${shifted(lift, factor, c, jumps)} = ${answer}`,
          ],
        ],
        where: { c },
      };
    },
    check: (value, { formulas, figure }) =>
      near(value, valueOf(formulas.at(-1), { f: (x) => outputOf(figure.curves[0], x) })),
  }),

  gridIn('level-from-a-table', {
    difficulty: 3,
    build(draw) {
      const [a, b, c] = [draw.int(2, 7), draw.int(3, 5), draw.signed(3, 15)];
      const f = (x) => a * b ** x + c;
      const gaps = [1, 2].map((x) => f(x + 1) - f(x));
      const subtractRows = t`Subtract each output from the next. This removes \(c\).`;
      const gapsGrow = t`The second difference is \(b\) times the first.`;
      return {
        prompt: t`${say.tableOfRule(math`a(b)^x + c`)} ${say.threeConstants} ${ask.valueOf('c')}`,
        figure: tableOf([1, 2, 3], f),
        answer: c,
        wrong: [
          [a + c, slip.otherValue('f(0)', 'c')],
          [a, slip.otherValue('a', 'c')],
        ],
        hints: [subtractRows, gapsGrow],
        steps: [
          [subtractRows, math`ab^2 - ab = ${gaps[0]}`, math`ab^3 - ab^2 = ${gaps[1]}`],
          [gapsGrow, math`b = \frac{${gaps[1]}}{${gaps[0]}} = ${b}`],
          [
            move.substitute(b, 'b'),
            math`${b * b}a - ${b}a = ${gaps[0]}`,
            math`${b * b - b}a = ${gaps[0]}`,
            math`a = ${a}`,
          ],
          [say.usePoint(1, f(1)), math`${a}(${b}) + c = ${f(1)}`, math`c = ${c}`],
        ],
        where: { a, b, c },
      };
    },
    check(c, { figure }) {
      const [first, second, third] = figure.rows.map(([, y]) => y - c);
      return near(second / first, third / second);
    },
  }),

  gridIn('ratio-from-an-intercept', {
    difficulty: 3,
    build(draw) {
      const [b, zero] = [draw.int(2, 4), draw.int(2, 3)];
      const x = zero + draw.int(1, 3);
      const [power, later] = [b ** zero, b ** x];
      draw.require(power < 20 && later < 300);
      const [top, bottom] = [later - power, 1 - power];
      const ratio = math`\frac{f(${x})}{f(0)}`;
      const writeC = t`${say.usePoint(zero, 0)} Write \(c\) in terms of \(a\).`;
      const writeOutputs = t`Write both outputs in terms of \(a\).`;
      return {
        prompt: t`${defineF(math`a(${b})^x + c`)} ${say.twoConstants('a', 'c')} The only \(x\)-intercept of its graph is ${point(zero, 0)}. ${ask.valueOf(ratio)}`,
        answer: frac(top, bottom),
        wrong: [
          [later, leavesOut('c')],
          [frac(top, -power), takesPowerAs(b, 0)],
          [frac(top, b - power), takesPowerAs(b, b)],
          [frac(later + power, 1 + power), slip.losesMinus(math`${-power}a`)],
        ],
        hints: [writeC, writeOutputs],
        steps: [
          [writeC, math`${power}a + c = 0`, math`c = ${-power}a`],
          [
            t`${writeOutputs} ${zeroPower}`,
            math`f(${x}) = ${later}a - ${power}a = ${top}a`,
            math`f(0) = a - ${power}a = ${bottom}a`,
          ],
          [move.reduce('a'), math`\frac{${top}a}{${bottom}a} = ${frac(top, bottom)}`],
        ],
        where: [1, -2].map((a) => ({ a, c: -a * power })),
      };
    },
    check: (value, { formulas, equations: [f], points: [[x, y]] }) =>
      [0.1, -0.25].every((a) => {
        const [c] = solve(`f(${x}) = ${y}`, { f, a });
        return near(value, valueOf(formulas.at(-1), { f, a, c }));
      }),
  }),
];

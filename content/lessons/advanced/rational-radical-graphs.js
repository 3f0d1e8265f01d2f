import {
  ascending,
  ask,
  frac,
  gridIn,
  list,
  math,
  mcq,
  money,
  move,
  multiSelect,
  near,
  numericChoice,
  point,
  poly,
  range,
  row,
  slip,
  solve,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  curveThrough,
  defineF,
  factoredForm,
  gridGraph,
  mistake,
  outputOf,
  parabolaThrough,
  say,
  signedSizes,
} from '../shared/nonlinearFunctions.js';

export const needs = ['polynomial-graphs', 'rational-equations', 'radical-equations'];

export const story = {
  text: t`You book a karaoke room for $60 as a birthday surprise for twins. The twins do not pay. If \(x\) people come, counting the twins, each of the others pays \(f(x) = \frac{60}{x - 2}\) dollars.
    What does each pay if 8 people come? What if only the twins show up?`,
  picture: {
    kind: 'scene',
    description: t`Twins sing for free in a karaoke room that costs $60.`,
    backdrop: 'stage',
    props: [
      { prop: 'teen', at: 15, look: 2, pose: 'wave', color: 'teal' },
      { prop: 'microphone', at: 33 },
      {
        prop: 'teen',
        at: 51,
        look: 2,
        pose: 'cheer',
        color: 'orange',
        flip: true,
        says: t`We both sing for free!`,
      },
      { prop: 'easel', at: 82, text: [t`Room`, money(60)] },
    ],
  },
};

const shareGraph = (parts) => ({
  kind: 'graph',
  description: curveThrough([
    [3, 60],
    [4, 30],
    [8, 10],
  ]),
  x: { range: [0, 14], step: 2, title: t`People` },
  y: { range: [0, 80], step: 20, title: t`Dollars` },
  curves: [{ equation: 'y=60/(x-2)', domain: [2.1, 14] }],
  points: [{ at: [8, 10], coordinates: true }],
  ...parts,
});

const bottomRule = t`A fraction is undefined where its bottom is 0.`;
const topRule = t`A fraction is 0 where its top is 0 and its bottom is not.`;
const rootRule = t`The number under a square root must be 0 or more.`;

export const worked = {
  where: { x: 2, f: 'f(x) = 60/(x - 2)' },
  steps: [
    {
      math: math`f(8) = \frac{60}{\changed{8} - 2} = 10`,
      caption: t`With 8 people, 6 of them pay $10 each. A rule like this, with \(x\) in the bottom of a fraction, is called rational.`,
      figure: shareGraph(),
    },
    {
      math: math`\changed{2} - 2 = 0`,
      caption: t`With only the twins, the bottom is 0. Nobody is left to pay. There is no output, so we say \(f(2)\) is undefined.`,
    },
    {
      caption: t`Near \(x = 2\) the curve shoots up beside the dashed line but never meets it. Such a line is called an asymptote.`,
      figure: shareGraph({
        segments: [{ from: [2, 0], to: [2, 80], dashed: true, color: 'rust' }],
      }),
    },
    {
      math: math`f(\changed{62}) = \frac{60}{60} = 1`,
      caption: t`A crowd makes it cheap, but never free. ${topRule} This top is always 60.`,
    },
    {
      caption: t`Square roots also rule out some inputs. ${rootRule} So this kind of graph has a starting point. Slide it to \(-3\).`,
      figure: {
        kind: 'graph',
        description: say.followsSliders,
        x: { range: [-5, 7], step: 1 },
        y: { range: [-2, 4], step: 1 },
        curves: ['y=sqrt(x-h)'],
        points: [{ at: ['h', 0], coordinates: true }],
        sliders: [{ name: 'h', range: [-4, 4], start: 2 }],
        goal: {
          prompt: t`Make the curve start at \((-3, 0)\).`,
          when: { h: -3 },
          found: t`Now every input from \(-3\) up works. The inputs that work are called the domain.`,
        },
      },
    },
  ],
};

export const review = {
  points: [bottomRule, topRule, t`${rootRule} The graph starts where that number is 0.`],
  trap: t`Undefined is not the same as 0. An input that makes the bottom 0 is never an \(x\)-intercept.`,
};

const linear = (zero) => poly([1, -zero]);
const quadratic = (r, s) => poly([1, -r - s, r * s]);
const isDefinedAt = (rule, x) => Number.isFinite(outputOf(rule, x));
const negativeUnderRoot = (value) => t`That puts \(${value}\) under the square root.`;
const makesBottomZero = t`That makes the bottom 0, so there is no output.`;

export const templates = [
  gridIn('undefined-input', {
    difficulty: 1,
    build(draw) {
      const [zero, gap] = signedSizes(draw, 2, 1, 12);
      return {
        prompt: t`${defineF(math`\dfrac{${linear(zero)}}{${linear(gap)}}`)} For what value of \(x\) is \(f(x)\) undefined?`,
        answer: gap,
        wrong: [
          [zero, t`That makes the top 0. The output there is 0, which is allowed.`],
          [-gap, mistake.signOfZero(gap)],
        ],
        hints: [bottomRule],
        steps: [
          [bottomRule, math`${linear(gap)} = 0`],
          [move.undoAdding(-gap), math`x = ${gap}`],
        ],
        where: { x: gap },
      };
    },
    check: (x, { equations: [f] }) => !isDefinedAt(f, x),
  }),

  numericChoice('where-a-root-starts', {
    difficulty: 1,
    build(draw) {
      const [m, start, k] = [draw.int(2, 4), draw.signed(2, 7), draw.int(1, 9)];
      const inside = poly([m, -m * start]);
      return {
        prompt: t`${defineF(math`\sqrt{${inside}} + ${k}`)} What is the least value of \(x\) for which \(f(x)\) is a real number?`,
        answer: start,
        wrong: [
          [-start, start > 0 ? slip.subtractsInstead(m * start) : slip.addsInstead(-m * start)],
          [m * start, slip.stopsBeforeDividing(m)],
          [k, t`That is the least output, not the least input.`],
          [
            0,
            start > 0 ? negativeUnderRoot(-m * start) : t`The input may be negative. ${rootRule}`,
          ],
        ],
        hints: [rootRule],
        steps: [
          [rootRule, math`${inside} \ge 0`],
          [move.undoAdding(-m * start), math`${m}x \ge ${m * start}`],
          [move.divide(m), math`x \ge ${start}`],
        ],
        given: math`${inside} \ge 0`,
      };
    },
    check: (x, { equations: [f] }) => isDefinedAt(f, x) && !isDefinedAt(f, x - 0.01),
  }),

  multiSelect('inputs-that-work', {
    difficulty: 2,
    build(draw) {
      const [start, toGap, below] = [draw.signed(1, 6), draw.int(2, 3), draw.int(1, 4)];
      const gap = start + toGap;
      draw.require(gap !== 0);
      const allowed = [start, ...draw.sample([start + 1, start + 4, start + 9], draw.int(1, 2))];
      return {
        prompt: t`${defineF(math`\dfrac{\sqrt{${linear(start)}}}{${linear(gap)}}`)} Select every input that gives a real output.`,
        answer: allowed,
        wrong: [
          [gap, makesBottomZero],
          ...[below, below + 5].map((distance) => [start - distance, negativeUnderRoot(-distance)]),
        ],
        hints: [t`${rootRule} ${bottomRule}`],
        steps: [
          [rootRule, math`x \ge ${start}`],
          [bottomRule, math`x \ne ${gap}`],
          t`These inputs pass both tests: ${list(ascending(allowed))}.`,
        ],
        where: { x: allowed },
      };
    },
    check: (x, { equations: [f] }) => isDefinedAt(f, valueOf(x)),
  }),

  mcq('equation-from-a-graph', {
    difficulty: 2,
    build(draw) {
      const [a, gap] = [draw.signed(2, 4), draw.signed(1, 3)];
      const equation = (top, zero) =>
        math`y = ${top < 0 ? '-' : ''}\dfrac{${Math.abs(top)}}{${linear(zero)}}`;
      const marked = [gap + 1, a];
      return {
        prompt: ask.equationOfGraph,
        figure: gridGraph(
          t`${curveThrough([[gap - 1, -a], marked])} It breaks at a dashed line, \(x = ${gap}\).`,
          {
            curves: [row`y = ${a}/(x - ${gap})`, { equation: row`x = ${gap}`, dashed: true }],
            points: [marked],
          },
        ),
        answer: equation(a, gap),
        wrong: [
          [equation(a, -gap), mistake.signOfFactor(gap)],
          [equation(-a, -gap), mistake.signOfFactor(gap)],
          [
            equation(-a, gap),
            t`That curve passes through ${point(gap + 1, -a)} instead of ${point(...marked)}.`,
          ],
        ],
        hints: [t`Which input has no point on the graph? ${bottomRule}`],
        steps: [
          t`The graph has no point where \(x\) is \(${gap}\), so the bottom is ${linear(gap)}.`,
          [t`At ${point(...marked)} the bottom is 1, so the top is \(${a}\).`, equation(a, gap)],
        ],
      };
    },
    check: (rule, { figure }) =>
      [-4.5, 0.5, 4.5].every((x) => near(outputOf(rule, x), outputOf(figure.curves[0], x))),
  }),

  numericChoice('average-cost', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [each, extra, count] = [draw.int(3, 8), draw.int(2, 5), draw.int(20, 120, 10)];
      const [setup, average] = [extra * count, each + extra];
      draw.require(setup % average === 0 && setup % each === 0);
      return {
        prompt: t`The function \(f(x) = \dfrac{${each}x + ${setup}}{x}\) gives the average cost, in dollars per cap, of printing \(x\) caps. For how many caps is the average cost $${average}?`,
        answer: count,
        wrong: [
          [setup / average, t`That leaves out the term \(${each}x\).`],
          [setup / each, t`That divides by ${each} instead of by \(${average} - ${each}\).`],
          [extra, t`That is only \(${average} - ${each}\). Divide ${setup} by it.`],
          [setup, slip.stopsBeforeDividing(extra)],
        ],
        hints: [t`${say.setOutput(average)} ${move.multiply('x')}`],
        steps: [
          [say.setOutput(average), math`\frac{${each}x + ${setup}}{x} = ${average}`],
          [move.multiply('x'), math`${each}x + ${setup} = ${average}x`],
          [move.subtract(math`${each}x`), math`${setup} = ${extra}x`],
          [move.divide(extra), math`x = ${count}`],
        ],
        where: { x: count },
      };
    },
    check: (count, { equations: [f], numbers: [average] }) => near(outputOf(f, count), average),
  }),

  numericChoice('zero-that-is-undefined', {
    difficulty: 3,
    build(draw) {
      const [kept, lost, other] = signedSizes(draw, 3, 1, 8);
      const constant = lost * other;
      const kFor = (zero) => -zero - constant / zero;
      const k = kFor(lost);
      draw.require(Math.abs(lost) > 1 && Number.isInteger(kFor(kept)));
      const mustBeUndefined = t`The top is also 0 at \(${lost}\), but there is no intercept there. So the bottom must be 0 there too.`;
      return {
        prompt: [
          math`f(x) = \frac{${quadratic(kept, lost)}}{x^2 + kx + ${constant}}`,
          t`${say.constant('k')} The only \(x\)-intercept of the graph of \(y = f(x)\) is ${point(kept, 0)}. ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [kFor(kept), t`That makes the bottom 0 at \(${kept}\). ${review.trap}`],
          [-k, mistake.signOfZero(lost)],
          [lost, t`That is the other zero of the top. Use it to find \(k\).`],
        ],
        hints: [t`Factor the top. Why does only one of its zeros give an intercept?`, topRule],
        steps: [
          [t`Factor.`, quadratic(kept, lost), math`= ${factoredForm(1, [kept, lost])}`],
          [mustBeUndefined, math`(${lost})^2 + ${lost}k + ${constant} = 0`],
          [t`${move.combine} ${move.undoAdding(-lost * k)}`, math`${lost}k = ${lost * k}`],
          [move.divide(lost), math`k = ${k}`],
        ],
        where: { k },
      };
    },
    check: (k, { equations: [f], points: [[intercept]] }) =>
      near(
        range(-10, 10).filter((x) => near(outputOf(f, x, { k }), 0)),
        [intercept],
      ),
  }),

  numericChoice('beyond-a-root-graph', {
    difficulty: 3,
    build(draw) {
      const [a, h, root] = [draw.signed(2, 3), -draw.int(1, 5), draw.int(5, 9)];
      const k = -Math.sign(a) * draw.int(1, 3);
      draw.require(h !== -4);
      const [height, answer] = [a * root + k, root ** 2 + h];
      const points = [
        [h, k],
        [h + 4, k + 2 * a],
      ];
      const startGives = t`The curve starts where the number under the root is 0. That point gives \(b\) and \(c\).`;
      const radical = math`\sqrt{p + ${-h}}`;
      return {
        prompt: t`${say.graphShown(math`y = a\sqrt{x + b} + c`)} ${say.threeConstants} The point ${point('p', height)} also lies on the graph. ${ask.valueOf('p')}`,
        figure: gridGraph(
          t`A curve that starts at ${point(...points[0])} and passes through ${point(...points[1])}.`,
          {
            curves: [row`y = ${a}sqrt(x + ${-h}) + ${k}`],
            points: points.map((at) => ({ at, coordinates: true })),
          },
        ),
        answer,
        wrong: [
          [root ** 2 - h, slip.addsInstead(-h)],
          [root ** 2, slip.otherValue(math`p + ${-h}`, 'p')],
          [(a * root) ** 2 + h, mistake.assumesA(Math.sign(a), a)],
          [root + h, t`That drops the square root without squaring the other side.`],
        ],
        hints: [startGives, t`${say.usePoint(...points[1])} ${ask.valueOf('a')}`],
        steps: [
          [startGives, math`y = a\sqrt{x + ${-h}} + ${k}`],
          [
            say.usePoint(...points[1]),
            math`a\sqrt{4} + ${k} = ${k + 2 * a}`,
            math`2a = ${2 * a}`,
            math`a = ${a}`,
          ],
          [say.usePoint('p', height), math`${a}${radical} + ${k} = ${height}`],
          [t`${move.undoAdding(k)} ${move.divide(a)}`, math`${radical} = ${root}`],
          [
            t`${move.square} ${move.subtract(-h)}`,
            math`p + ${-h} = ${root ** 2}`,
            math`p = ${answer}`,
          ],
        ],
        where: { a, b: -h, c: k, p: answer },
      };
    },
    check(p, { formulas, figure }) {
      // Seen sideways, a square root's graph is half a parabola.
      const [[h, k], [x, y]] = figure.points.map(({ at }) => at);
      const sideways = parabolaThrough([
        [k, h],
        [y, x],
        [2 * k - y, x],
      ]);
      return near(p, outputOf(sideways, valueOf(formulas.at(-1), { p })[1]));
    },
  }),

  gridIn('rule-from-its-features', {
    difficulty: 3,
    build(draw) {
      const [zero, gap] = signedSizes(draw, 2, 1, 8);
      const a = draw.signed(2, 6);
      const [b, c] = [-a * zero, -gap];
      const height = b / c;
      draw.require(Number.isInteger(height) && Math.abs(gap) > 1 && Math.abs(zero) > 1);
      return {
        prompt: [
          math`f(x) = \frac{ax + b}{x + c}`,
          t`${say.threeConstants} The graph of \(y = f(x)\) passes through ${point(0, height)} and ${point(zero, 0)}, and \(f\) is undefined at \(${gap}\). ${ask.valueOf('a')}`,
        ],
        answer: a,
        wrong: [
          [-a, mistake.signOfFactor(gap)],
          [
            frac(-height, zero),
            t`That takes \(b\) to be \(${height}\). But \(f(0)\) is \(b\) divided by \(c\).`,
          ],
        ],
        hints: [
          t`${bottomRule} ${ask.valueOf('c')}`,
          t`${say.usePoint(0, height)} ${ask.valueOf('b')}`,
        ],
        steps: [
          [bottomRule, math`${gap} + c = 0`, math`c = ${c}`],
          [say.usePoint(0, height), math`\frac{b}{${c}} = ${height}`, math`b = ${b}`],
          [t`${say.usePoint(zero, 0)} ${topRule}`, math`${zero}a + ${b} = 0`],
          [t`${move.undoAdding(b)} ${move.divide(zero)}`, math`a = ${a}`],
        ],
        where: { a, b, c },
      };
    },
    check(a, { equations: [f], points, numbers: [gap] }) {
      const [[, height], [zero]] = points;
      const [b] = solve(`f(${zero}) = 0`, { f, a, c: -gap });
      return near(outputOf(f, 0, { a, b, c: -gap }), height);
    },
  }),
];

import {
  ask,
  countSolutions,
  frac,
  gridIn,
  matchPairs,
  math,
  mcq,
  move,
  numericChoice,
  poly,
  range,
  slip,
  state,
  t,
  untrue,
} from '../../kit/index.js';
import { gatherSteps, openParentheses, undoSteps } from '../shared/linearEquationSteps.js';

export const needs = ['multi-step-equations', 'coordinate-plane'];

export const story = {
  text: t`You and a friend are jogging on a track. When the coach starts the stopwatch, you are 2 meters
    past the flag and your friend is 8 meters past it. You both jog 3 meters every second. After how
    many seconds will you be side by side?`,
  picture: {
    kind: 'scene',
    description: t`Two joggers are 2 meters and 8 meters past a flag. Both move 3 meters a second.`,
    backdrop: 'field',
    props: [
      { prop: 'flag', at: 10, size: 0.7, behind: true },
      { prop: 'teen', id: 'you', at: 27, size: 0.85, look: 2, pose: 'run', label: t`${2} m` },
      { prop: 'teen', id: 'friend', at: 84, size: 0.85, look: 5, pose: 'run', label: t`${8} m` },
    ],
    arrows: [{ from: [42, 18], to: [69, 18], label: t`3 m a second` }],
  },
};

const trackGraph = (yours, parts) => ({
  kind: 'graph',
  description: t`Two lines show your distance and your friend's distance over time.`,
  x: { range: [0, 5], step: 1, title: t`Seconds` },
  y: { range: [0, 24], step: 4, title: t`Meters` },
  curves: [yours, { equation: 'y=3x+8', label: t`Friend`, dashed: true }],
  ...parts,
});

export const worked = {
  steps: [
    {
      math: untrue`3x + 2 = 3x + 8`,
      caption: t`After \(x\) seconds, you are at \(3x + 2\) meters and your friend is at \(3x + 8\). Side by side means equal.`,
    },
    {
      math: untrue`\changed{2} = \changed{8}`,
      caption: t`${move.subtract('3x')} What is left is false, whatever \(x\) is. The equation has no solution.`,
    },
    {
      caption: t`Draw each side as a line. A solution is where the lines meet. These stay 6 meters apart, so you never catch up.`,
      figure: trackGraph({ equation: 'y=3x+2', label: t`You` }),
    },
    {
      caption: t`Your speed is the number that multiplies \(x\), called its coefficient. Find the speed that catches your friend at 3 seconds.`,
      figure: trackGraph('y=mx+2', {
        points: [[3, 17]],
        sliders: [{ name: 'm', range: [1, 7], start: 3, label: t`Speed` }],
        goal: {
          prompt: t`Catch up at exactly 3 seconds.`,
          when: { m: 5 },
          found: t`With different speeds, the lines meet once: one solution.`,
        },
      }),
    },
    {
      caption: t`Go back to equal speeds. Find the start that keeps you side by side.`,
      figure: trackGraph('y=3x+b', {
        sliders: [{ name: 'b', range: [0, 12], start: 2, label: t`Start` }],
        goal: {
          prompt: t`Stay side by side the whole time.`,
          when: { b: 8 },
          found: t`The same speed and the same start make the same line.`,
        },
      }),
    },
    {
      math: math`3x + \changed{8} = 3x + 8`,
      caption: t`Now the two sides are the same, so every \(x\) works. This equation has infinitely many solutions.`,
      figure: null,
    },
    {
      math: [math`\changed{5x} + 8 = 3x + 8`, math`2x = 0`, math`x = 0`].map((line) =>
        line.where({ x: 0 }),
      ),
      caption: t`Start together but run faster, and you are side by side only at 0 seconds. Zero is a number, so that is one solution.`,
    },
  ],
};

const rule = {
  none: t`Equal \(x\) terms with different plain numbers give no solution.`,
  one: t`Different \(x\) terms on the two sides give exactly one solution.`,
  all: t`Equal \(x\) terms with equal plain numbers give infinitely many solutions.`,
};

const zeroCounts = t`\(x = 0\) is a solution like any other. It does not mean "no solution".`.where(
  { x: 0 },
);

export const review = { points: [rule.one, rule.none, rule.all], trap: zeroCounts };

const count = {
  none: t`No solution`.means(0),
  one: t`Exactly one`.means(1),
  two: t`Exactly two`.means(2),
  all: t`Infinitely many`.means(Infinity),
};

const compareSides = t`Compare the \(x\) terms on the two sides. Then compare the plain numbers.`;
const matchCoefficients = t`For no solution, the coefficients of \(x\) must be equal.`;
const thatOneIsZero = t`Here that solution is 0, which still counts.`;
const noSolution = t`The equation has no solution.`;
const leavesOut = (part) => t`That leaves out the term \(${part}\).`;
const numbersDiffer = (left, right) =>
  t`The plain numbers \(${left}\) and \(${right}\) differ, so no \(x\) works.`;
const tidyLeft = t`Open the parentheses on the left, and combine any like terms.`;

/** The steps from `ax + b = cx + d` to its number of solutions. */
function countingSteps([a, b], [c, d]) {
  if (a !== c) return [...gatherSteps([a, b], [c, d]), zeroCounts];
  const cancel = move.subtract(math`${a}x`);
  return b === d
    ? [[cancel, math`${b} = ${d}`], t`That is always true. ${rule.all}`]
    : [[cancel, untrue`${b} = ${d}`], t`That is never true. ${rule.none}`];
}

const hasNoSolution = (k, { equations }) => countSolutions(equations, { k }) === 0;

export const templates = [
  mcq('count-them', {
    difficulty: 1,
    build(draw) {
      const kind = draw.pick(['none', 'one', 'all']);
      const [first, second] = draw.distinct(2, 2, 7);
      const [b, other] = draw.distinct(2, 2, 12);
      const a = first + second;
      const [c, d] = [kind === 'one' ? a - draw.int(2, 3) : a, kind === 'none' ? other : b];
      const verdict = kind === 'one' ? t`${rule.one} ${thatOneIsZero}` : rule[kind];
      return {
        prompt: [math`${first}x + ${b} + ${second}x = ${c}x + ${d}`, ask.howManySolutions],
        answer: count[kind],
        wrong: Object.keys(count)
          .filter((name) => name !== kind)
          .map((name) => [
            count[name],
            t`The two sides are \(${a}x + ${b}\) and \(${c}x + ${d}\). ${verdict}`,
          ]),
        hints: [t`${move.combine} ${compareSides}`],
        steps: [
          [move.combine, math`${a}x + ${b} = ${c}x + ${d}`],
          ...countingSteps([a, b], [c, d]),
        ],
      };
    },
    check: (solutions, { equations }) => countSolutions(equations) === solutions,
  }),

  numericChoice('make-the-sides-the-same', {
    difficulty: 1,
    build(draw) {
      const [a, c, b] = [draw.int(2, 7), draw.int(2, 4), draw.signed(2, 9)];
      return {
        prompt: [
          math`${a}(${c}x + ${b}) = ${a * c}x + k`,
          t`${state.constant('k')} The equation has infinitely many solutions. ${ask.valueOf('k')}`,
        ],
        answer: a * b,
        wrong: [
          [b, slip.firstTermOnly(a)],
          [a + b, t`That adds \(${a}\) and \(${b}\) instead of multiplying them.`],
          [0, t`That matches only the \(x\) terms. ${rule.none}`],
        ],
        hints: [t`${openParentheses} ${compareSides}`],
        steps: [
          [move.distribute(a), math`${a * c}x + ${a * b} = ${a * c}x + k`],
          [rule.all, math`k = ${a * b}`],
        ],
        where: { k: a * b },
      };
    },
    check: (k, { equations }) => countSolutions(equations, { k }) === Infinity,
  }),

  matchPairs('zero-is-not-none', {
    difficulty: 1,
    build(draw) {
      const [a, b] = draw.distinct(2, 3, 7);
      const left = math`${a}(x + ${b})`;
      const [none, one, all] = [
        [a, b],
        [1, a * b],
        [a, a * b],
      ].map((right) => poly(right));
      const against = (right) => t`Compare that with \(${right}\).`;
      return {
        prompt: t`Match each equation to its number of solutions.`,
        answer: [
          [math`${left} = ${none}`, count.none],
          [math`${left} = ${one}`, count.one],
          [math`${left} = ${all}`, count.all],
        ],
        hints: [t`${openParentheses} ${compareSides}`],
        steps: [
          [openParentheses, math`${left} = ${all}`],
          t`${against(all)} ${rule.all}`,
          t`${against(none)} ${rule.none}`,
          t`${against(one)} ${rule.one} ${thatOneIsZero}`,
        ],
      };
    },
    check: (equation, solutions) => countSolutions(equation) === solutions,
  }),

  mcq('complete-the-equation', {
    difficulty: 2,
    build(draw) {
      const [a, b, start] = [draw.int(2, 6), draw.int(2, 6), draw.int(3, 15)];
      const total = start + a * b;
      const other = draw.pick([start - a * b, start + b, -total]);
      const left = math`${start} - ${a}(x - ${b})`;
      const leftIs = t`The given side equals \(${poly([-a, total])}\).`;
      return {
        prompt: t`One side of an equation is \(${left}\). ${noSolution} Which expression could be the other side?`,
        answer: poly([-a, other]),
        wrong: [
          [poly([-a, total]), t`${leftIs} ${rule.all}`],
          [poly([a, total]), t`${leftIs} ${rule.one} ${thatOneIsZero}`],
          [poly([a, other]), t`${leftIs} ${rule.one}`],
        ],
        hints: [t`${move.distribute(-a)} ${compareSides}`],
        steps: [
          [
            t`${move.distribute(-a)} ${move.combine}`,
            math`${start} - ${a}x + ${a * b} = ${poly([-a, total])}`,
          ],
          t`${rule.none} Only \(${poly([-a, other])}\) fits.`,
        ],
      };
    },
    check: (side, { formulas: [left] }) => countSolutions(`${left} = ${side}`) === 0,
  }),

  numericChoice('make-x-cancel', {
    difficulty: 2,
    build(draw) {
      const [a, c, b] = [draw.int(2, 5), draw.int(2, 5), draw.signed(2, 7)];
      const [extra, d] = [draw.signed(2, 7), draw.int(2, 15)];
      const k = a * c + extra;
      draw.require(d !== a * b && k > 1);
      const left = math`${a}(${c}x + ${b}) + ${extra}x`;
      return {
        prompt: [
          math`${left} = kx + ${d}`,
          t`${state.constant('k')} ${noSolution} ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [a * c, leavesOut(math`${extra}x`)],
          [c + extra, t`That does not multiply \(${c}x\) by \(${a}\).`],
          [-k, t`That makes the \(x\) terms opposites. ${matchCoefficients}`],
        ],
        hints: [tidyLeft],
        steps: [
          [tidyLeft, math`${a * c}x + ${a * b} + ${extra}x = ${k}x + ${a * b}`],
          [matchCoefficients, math`k = ${k}`],
          numbersDiffer(a * b, d),
        ],
        where: { k },
      };
    },
    check: hasNoSolution,
  }),

  gridIn('no-solution-with-fractions', {
    difficulty: 3,
    build(draw) {
      const [p, q] = [draw.pick([3, 5, 7]), draw.pick([2, 4])];
      const [a, b, c] = [draw.pick([3, 5, 7]), draw.int(1, 9), draw.int(1, 9)];
      const [target, plain] = [p * (a + q), q * b + p * c];
      const k = frac(target, q);
      const clear = t`Clear the fractions. ${move.multiply(p * q)}`;
      return {
        prompt: [
          math`\frac{kx + ${b}}{${p}} - \frac{${a}x - ${c}}{${q}} = x`,
          t`${state.constant('k')} ${noSolution} ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [frac(p * a, q), t`That leaves out the \(x\) on the right side.`],
          [target, slip.stopsBeforeDividing(q)],
          [a + 1, t`That ignores the bottoms of the fractions. They divide the \(x\) terms too.`],
        ],
        hints: [clear, matchCoefficients],
        steps: [
          [clear, math`${q}(kx + ${b}) - ${p}(${a}x - ${c}) = ${p * q}x`],
          [tidyLeft, math`${q}kx - ${p * a}x + ${plain} = ${p * q}x`],
          [move.add(math`${p * a}x`), math`${q}kx + ${plain} = ${target}x`],
          [matchCoefficients, math`${q}k = ${target}`, math`k = ${k}`],
          numbersDiffer(plain, 0),
        ],
        where: { k },
      };
    },
    check: hasNoSolution,
  }),

  numericChoice('the-value-it-cannot-be', {
    difficulty: 3,
    build(draw) {
      const [p, q] = draw.distinct(2, 2, 5);
      const [a, extra, d] = [draw.signed(2, 6), draw.int(2, 7), draw.signed(2, 12)];
      const [c, b] = [a * p + extra, d + a * q];
      draw.require(c !== 0);
      return {
        prompt: [
          math`a(${p}x - ${q}) + ${extra}x + b = ${c}x + ${d}`,
          t`${state.constants('a', 'b')} ${noSolution} Which of the following cannot be the value of \(a + b\)?`,
        ],
        answer: a + b,
        wrong: [
          [b, t`That is the value that \(b\) cannot have. The question asks about \(a + b\).`],
          [a + d, leavesOut(math`${-q}a`)],
          [a + d - a * q, slip.losesMinus(math`${-q}a`)],
          [a + d + q, slip.firstTermOnly('a')],
        ],
        hints: [
          t`${matchCoefficients} Use that to find \(a\).`,
          t`Which value of \(b\) would make the two sides exactly the same?`,
        ],
        steps: [
          [openParentheses, math`${p}ax - ${q}a + ${extra}x + b = ${c}x + ${d}`],
          [matchCoefficients, math`${p}a + ${extra} = ${c}`],
          ...undoSteps([p, extra], c, 'a'),
          [
            t`Now find the \(b\) that makes the plain numbers equal too.`,
            math`${-q}(${a}) + b = ${d}`,
            math`b = ${d} + ${a * q} = ${b}`,
          ],
          t`That would give infinitely many solutions. So \(a + b\) cannot be \(${a} + ${b} = ${a + b}\).`,
        ],
        where: { a, b },
      };
    },
    check: (total, { equations }) =>
      !range(-8, 8).some((a) => countSolutions(equations, { a, b: total - a }) === 0),
  }),
];

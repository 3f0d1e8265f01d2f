import {
  ask,
  countSolutions,
  frac,
  gridIn,
  math,
  mcq,
  money,
  move,
  multiSelect,
  near,
  numericChoice,
  poly,
  slip,
  solve,
  sum,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  equalsZero,
  factorFor,
  factoringSteps,
  isSolution,
  isSolutionSet,
  say,
  solutionSet,
  withRoots,
} from '../shared/nonlinearEquations.js';

export const needs = ['multi-step-equations', 'rational-expressions', 'zero-product'];

export const story = {
  text: t`You are planning a trip to the fair with some friends. A minibus costs $120, and everyone who
    goes pays an equal share, including you. Each person also needs a ticket for $8. The more
    friends come, the less each person pays. How many friends must join you to bring the cost down
    to $23 each?`,
  picture: {
    kind: 'scene',
    description: t`A minibus costs $120 and a ticket costs $8. A teenager hopes to pay $23.`,
    backdrop: 'fair',
    props: [
      { prop: 'bus', at: 31, color: 'teal', tag: money(120) },
      { prop: 'ticket', at: 16, up: 42, text: money(8) },
      {
        prop: 'teen',
        at: 80,
        look: 3,
        pose: 'think',
        flip: true,
        size: 0.85,
        says: t`Can we pay $23 each?`,
      },
    ],
  },
};

const noZero = t`You cannot divide by 0.`;
const clear = (denominator) => t`Multiply every term on both sides by \(${denominator}\).`;

export const worked = {
  where: { x: 7 },
  steps: [
    {
      math: math`\frac{120}{x + 1} + 8 = 23`,
      caption: t`You and \(x\) friends share the $120. An equation with the unknown in a denominator, the bottom of a fraction, is called rational.`,
    },
    {
      math: math`x \ne \changed{-1}`,
      caption: t`${noZero} So first rule out any value that makes a denominator 0.`,
    },
    {
      math: math`120 + 8\changed{(x + 1)} = 23\changed{(x + 1)}`,
      caption: t`${clear('x + 1')} That cancels the denominator. The 8 gets multiplied too.`,
    },
    {
      math: math`120 = \changed{15}(x + 1)`,
      caption: t`${move.subtract('8(x + 1)')} Each person pays $15 toward the minibus.`,
    },
    { math: math`\changed{8} = x + 1`, caption: t`${move.divide(15)} The trip needs 8 people.` },
    {
      math: math`x = \changed{7}`,
      caption: t`${move.subtract(1)} The value 7 was not ruled out, so invite 7 friends. ${move.check(math`\frac{120}{8} + 8 = 23`)}`,
    },
  ],
};

export const review = {
  points: [
    t`To clear fractions, multiply every term by a common denominator. Factor the denominators first.`,
    t`Cross-multiplying means multiplying each top by the other bottom. It works only when each side is one fraction, with nothing added.`,
  ],
  trap: t`A value that makes a denominator 0 is never a solution, even if your algebra leads to it.`,
};

const ruledOut = (x) => t`At \(${x}\), a denominator is 0, so that value is not a solution.`;
const factorBottom = t`Factor the denominator that has \(x^2\).`;
const over = (top, root) => math`\frac{${top}}{${factorFor(root)}}`;

export const templates = [
  gridIn('clear-one-denominator', {
    difficulty: 1,
    build(draw) {
      const [share, added, size] = draw.distinct(3, 2, 9);
      const root = draw.signed(1, 5);
      const [top, total, bottom, x] = [share * size, share + added, factorFor(root), size + root];
      return {
        prompt: [math`${over(top, root)} + ${added} = ${total}`, ask.solution],
        answer: x,
        wrong: [
          [
            frac(top + added, total).add(root),
            t`That does not multiply \(${added}\) by \(${bottom}\). Every term must be multiplied.`,
          ],
          [size, slip.otherValue(bottom, 'x')],
          [size - root, say.keepsSign(-root)],
        ],
        hints: [clear(bottom)],
        steps: [
          [clear(bottom), math`${top} + ${added}(${bottom}) = ${total}(${bottom})`],
          [move.subtract(math`${added}(${bottom})`), math`${top} = ${share}(${bottom})`],
          [move.divide(share), math`${size} = ${bottom}`],
          [move.undoAdding(-root), math`x = ${x}`],
        ],
        where: { x },
      };
    },
    check: isSolution,
  }),

  numericChoice('one-fraction-each-side', {
    difficulty: 1,
    build(draw) {
      const [b, gap, scale] = [draw.int(2, 5), draw.int(2, 4), draw.signed(1, 3)];
      const [a, shift] = [b + gap, gap * scale];
      const x = -a * scale;
      return {
        prompt: [math`\frac{${a}}{x} = ${over(b, -shift)}`, ask.solution],
        answer: x,
        wrong: [
          [-scale, slip.firstTermOnly(a)],
          [
            b * scale,
            t`That multiplies each top by its own bottom. Use the other fraction's bottom.`,
          ],
          [-shift, ruledOut(-shift)],
          [-x, say.keepsSign(a * shift)],
        ],
        hints: [t`Each side is one fraction, so multiply each top by the other bottom.`],
        steps: [
          [
            t`Each side is one fraction, so multiply each top by the other bottom.`,
            math`${a}(x + ${shift}) = ${b}x`,
          ],
          [move.distribute(a), math`${a}x + ${a * shift} = ${b}x`],
          [
            t`${move.subtract(math`${b}x`)} ${move.undoAdding(a * shift)}`,
            math`${gap}x = ${-a * shift}`,
          ],
          [move.divide(gap), math`x = ${x}`],
        ],
        where: { x },
      };
    },
    check: isSolution,
  }),

  multiSelect('values-to-rule-out', {
    difficulty: 1,
    build(draw) {
      const [top, first, second] = draw.distinct(3, 1, 9).map((size) => size * draw.pick([-1, 1]));
      const quadratic = poly([1, -second, 0]);
      return {
        prompt: [
          math`${over(factorFor(top), first)} = \frac{${draw.int(2, 9)}}{${quadratic}}`,
          t`Select every value of \(x\) that must be ruled out because it leads to dividing by 0.`,
        ],
        answer: [first, second, 0],
        wrong: [
          [top, t`That makes the top of a fraction 0, which is allowed.`],
          ...[first, second].map((root) => [-root, say.flipsRoot(factorFor(root), root)]),
        ],
        hints: [t`${factorBottom} What makes each denominator zero?`],
        steps: [
          [factorBottom, math`${quadratic} = x(${factorFor(second)})`],
          t`That denominator is zero at 0 and at \(${second}\). The other one is zero at \(${first}\).`,
        ],
      };
    },
    check: (x, { equations: [equation] }) =>
      equation.split('=').some((side) => !Number.isFinite(valueOf(side, { x }))),
  }),

  mcq('one-answer-is-ruled-out', {
    difficulty: 2,
    build(draw) {
      const [kept, lost] = [draw.signed(1, 8), draw.signed(2, 7)];
      draw.require(Math.abs(kept) !== Math.abs(lost));
      const top = poly([kept + lost, -kept * lost]);
      return {
        prompt: [math`${over('x^2', lost)} = ${over(top, lost)}`, say.allSolutions],
        answer: solutionSet(kept),
        wrong: [
          [solutionSet(kept, lost), ruledOut(lost)],
          [solutionSet(lost), ruledOut(lost)],
          [solutionSet(-kept, -lost), say.flipsRoot(factorFor(kept), kept)],
        ],
        hints: [
          t`What makes each denominator zero? Rule that value out, then clear the fractions.`,
        ],
        steps: [
          [move.multiply(factorFor(lost)), math`x^2 = ${top}`],
          [say.makeZero, equalsZero(withRoots(kept, lost))],
          ...factoringSteps(kept, lost),
          t`${ruledOut(lost)} Only \(${kept}\) is left.`,
        ],
        where: { x: [kept, lost] },
      };
    },
    check: isSolutionSet,
  }),

  numericChoice('two-pumps', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [times, unit] = [draw.int(2, 5), draw.int(1, 4)];
      const [together, x] = [times * unit, (times + 1) * unit];
      const shares = t`In one hour, pump A fills \(\frac{1}{x}\) of the pool and pump B fills \(\frac{1}{${times}x}\). Together they fill \(\frac{1}{${together}}\).`;
      return {
        prompt: t`Two pumps each work at a constant rate. The table shows how long they take to fill a pool, alone and together. How many hours does pump B take alone?`,
        figure: {
          kind: 'table',
          description: t`The hours that the pumps take to fill the pool.`,
          head: [t`Pump`, t`Hours`],
          rowHeads: true,
          rows: [
            [t`A alone`, math`x`],
            [t`B alone`, math`${times}x`],
            [t`Together`, together],
          ],
        },
        answer: times * x,
        wrong: [
          [x, t`That is the time for pump A.`],
          [
            frac(times * together, times + 1),
            t`That adds the two times. Add the shares of the pool filled in one hour instead.`,
          ],
          [
            frac(2 * times * together, times + 1),
            t`That adds the fractions by adding their tops and their bottoms.`,
          ],
          [times * together, t`That uses the time together as \(x\).`],
          [(times + 1) * x, t`That is the sum of the two pumps' times.`],
        ],
        hints: [shares],
        steps: [
          [shares, math`\frac{1}{x} + \frac{1}{${times}x} = \frac{1}{${together}}`],
          [clear(math`${together}x`), math`${together} + ${unit} = x`, math`x = ${x}`],
          t`Pump B takes \(${times} \times ${x} = ${times * x}\) hours.`,
        ],
        where: { x },
      };
    },
    check(hours, { figure }) {
      const [, slow, together] = figure.rows.map(([, time]) => valueOf(time, { x: 1 }));
      return near(together / hours + together / (hours / slow), 1);
    },
  }),

  gridIn('three-denominators', {
    difficulty: 3,
    build(draw) {
      const [lost, other, a] = [draw.signed(1, 6), draw.signed(1, 6), draw.int(2, 7)];
      const kept = other + a - lost;
      draw.require(new Set([lost, other, kept, 0]).size === 4 && kept + lost !== 0);
      const top = lost * (lost - other);
      const [bottom, factored] = [
        poly(withRoots(lost, other)),
        math`(${factorFor(lost)})(${factorFor(other)})`,
      ];
      draw.require(top > 0);
      return {
        prompt: [
          math`${over('x', lost)} - ${over(a, other)} = \frac{${top}}{${bottom}}`,
          t`What is the sum of all values of \(x\) that satisfy the given equation?`,
        ],
        answer: kept,
        wrong: [
          [kept + lost, t`That includes a false solution. ${ruledOut(lost)}`],
          [lost, ruledOut(lost)],
        ],
        hints: [t`${factorBottom} What makes each denominator zero?`, clear(factored)],
        steps: [
          [factorBottom, math`${bottom} = ${factored}`],
          [clear(factored), math`x(${factorFor(other)}) - ${a}(${factorFor(lost)}) = ${top}`],
          [say.expand, math`x^2 + ${-other}x - ${a}x + ${a * lost} = ${top}`],
          [t`${say.makeZero} ${move.combine}`, equalsZero(withRoots(kept, lost))],
          ...factoringSteps(kept, lost),
          t`${ruledOut(lost)} Only \(${kept}\) is left.`,
        ],
        where: { x: [kept, lost] },
      };
    },
    check: (total, { equations }) => near(total, sum(solve(equations))),
  }),

  numericChoice('constant-for-no-solution', {
    difficulty: 3,
    build(draw) {
      const [a, b, r] = draw.distinct(3, 2, 7);
      const sign = draw.pick([-1, 1]);
      const left = poly([a + b, (a - b) * r]);
      const kAt = (x) => (a + b) * x + (a - b) * r;
      const k = kAt(sign * r);
      const factored = math`(x - ${r})(x + ${r})`;
      const onlyWay = t`The new equation always has one solution. The given equation has none only if that value is ruled out.`;
      const tryRoot = (x) => [
        move.substitute(x, 'x'),
        math`k = ${a + b}(${x}) + ${(a - b) * r} = ${kAt(x)}`,
      ];
      return {
        prompt: [
          math`${over(a, r)} + ${over(b, -r)} = \frac{k}{x^2 - ${r * r}}`,
          t`${sign > 0 ? say.positiveK : say.negativeK} ${say.noSolution} ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [sign * r, t`That is a value of \(x\) to rule out. Use it to find \(k\).`],
          [sign * (a + b) * r, t`That leaves out the \(${(a - b) * r}\) in \(${left}\).`],
          [
            -kAt(-sign * r),
            t`That multiplies each top by its own bottom. Use the other fraction's bottom.`,
          ],
        ],
        hints: [t`${factorBottom} Then clear the fractions.`, onlyWay],
        steps: [
          [factorBottom, math`x^2 - ${r * r} = ${factored}`],
          [clear(factored), math`${a}(x + ${r}) + ${b}(x - ${r}) = k`],
          [t`${say.expand} ${move.combine}`, math`${left} = k`],
          t`${onlyWay} ${say.either(math`x = ${r}`, math`x = ${-r}`)}`,
          tryRoot(-sign * r),
          tryRoot(sign * r),
          t`Only \(${k}\) has the sign that the question asks for.`,
        ],
        where: [r, -r].map((x) => ({ x, k: kAt(x) })),
      };
    },
    check: (k, { equations, text }) =>
      k > 0 === text.includes('positive') && countSolutions(equations, { k }) === 0,
  }),
];

import {
  ask,
  equivalent,
  frac,
  gridIn,
  holds,
  math,
  mcq,
  move,
  near,
  numericChoice,
  orderSteps,
  percent,
  range,
  slip,
  t,
  untrue,
  valueOf,
} from '../../kit/index.js';
import {
  SIGNS,
  divideInequality,
  flipped,
  isGreater,
  isStrict,
  mistake,
  otherEdge,
  roundingStep,
  say,
  signAfterDividing,
  stepsToSolve,
} from '../shared/linesAndInequalities.js';

export const needs = ['signed-numbers', 'two-step-equations', 'multi-step-equations'];

export const story = {
  text: t`You are filming your friends at the beach with a drone. Its battery is at 80%, and each
    minute of flying uses 5% of a full charge. The camera works only while the battery is above 20%.
    Many flight times are short enough, not just one. Which ones?`,
  picture: {
    kind: 'scene',
    description: t`A teenager flies a drone. Its battery is at 80%, uses 5% a minute and must stay above 20%.`,
    backdrop: 'beach',
    props: [
      { prop: 'teen', at: 18, pose: 'phone', look: 5, says: t`Stay above 20%!` },
      { prop: 'drone', at: 72, up: 38, size: 1.4, label: t`5% a minute` },
      { prop: 'battery', at: 72, up: 14, level: 0.8, label: percent(80) },
    ],
  },
};

const minutesLine = (description, parts) => ({
  kind: 'numberLine',
  description,
  range: [0, 16],
  step: 2,
  title: t`Minutes`,
  ...parts,
});
const underTwelve = { intervals: [{ to: 12, openTo: true }] };

function describeRay(sign, bound) {
  const dot = isStrict(sign)
    ? t`There is an open dot at \(${bound}\).`
    : t`There is a filled dot at \(${bound}\).`;
  return isGreater(sign) ? t`${dot} The shading goes right.` : t`${dot} The shading goes left.`;
}

const dotRule = t`An open dot leaves its number out: \(<\) or \(>\). A filled dot includes it: \(\le\) or \(\ge\).`;

export const worked = {
  given: math`80 - 5x > 20`,
  steps: [
    {
      math: math`80 - 5x > 20`,
      caption: t`Call the minutes \(x\). An inequality compares two sides: \(>\) means greater than, and \(<\) means less than. A bar under the sign, as in \(\ge\), adds "or equal to".`,
    },
    {
      math: math`-5x > \changed{-60}`,
      caption: t`Solve it like an equation. ${move.subtract(80)} Adding or subtracting never changes which way the inequality sign points.`,
    },
    {
      caption: t`Next you will divide by a negative, so watch what that does. Divide \(2 < 4\) by \(-1\), and the order turns around: \(-2 > -4\).`,
      figure: {
        kind: 'numberLine',
        description: t`2 and 4 jump across 0 to \(-2\) and \(-4\), and swap order.`,
        range: [-5, 5],
        points: [2, 4],
        jumps: [
          { from: 2, to: -2 },
          { from: 4, to: -4, color: 'rust', label: math`\div (-1)` },
        ],
      },
    },
    {
      math: math`x \changed{<} 12`,
      caption: t`${divideInequality(-5)} Any flight under 12 minutes works.`,
    },
    {
      caption: t`At exactly 12 minutes, the battery is not above 20%. ${dotRule}`,
      figure: minutesLine(describeRay('<', 12), underTwelve),
    },
    {
      math: math`80 - 5(\changed{10}) = 30 > 20`,
      caption: t`Check the direction with a shaded number. After 10 minutes, the battery is still above 20%.`,
      figure: minutesLine(describeRay('<', 12), {
        ...underTwelve,
        points: [{ at: 10, color: 'green' }],
      }),
    },
  ],
};

export const review = {
  points: [
    t`Solve an inequality like an equation, but flip the inequality sign when you multiply or divide by a negative.`,
    dotRule,
    t`Test one number from your answer in the original inequality.`,
  ],
  trap: t`A minus sign alone is no reason to flip. Look at the number that you multiply or divide by.`,
};

const getTermAlone = (a) => t`First get \(${a}x\) alone.`;

// An action takes and gives `[a, b, c]`, for the sides `ax + b` and `c`.
const subtracting = (amount) =>
  move.subtract(amount).means(([a, b, c]) => [a, b - amount, c - amount]);
const scaling = (caption, factor) => caption.means((parts) => parts.map((part) => part * factor));

export const templates = [
  mcq('flip-or-keep', {
    difficulty: 1,
    build(draw) {
      const [a, b] = [draw.int(2, 6) * draw.pick([-1, -1, 1]), draw.int(3, 20)];
      const [bound, sign] = [draw.signed(2, 9), draw.pick(SIGNS)];
      const c = a * bound + b;
      const solved = signAfterDividing(sign, a);
      const wrongDirection =
        a < 0
          ? mistake.keepsDirection
          : t`That flips the sign, but you divide by a positive number. Subtracting does not flip it.`;
      const wrongQuotient = t`Check the division: \(${c - b} \div ${a} = ${bound}\).`;
      return {
        prompt: t`Which inequality is equivalent to \(${b} + ${a}x ${sign} ${c}\)?`,
        answer: math`x ${solved} ${bound}`,
        wrong: [
          [math`x ${flipped[solved]} ${bound}`, wrongDirection],
          [math`x ${solved} ${-bound}`, wrongQuotient],
          [math`x ${flipped[solved]} ${-bound}`, t`${wrongDirection} ${wrongQuotient}`],
        ],
        hints: [getTermAlone(a)],
        steps: stepsToSolve([a, b, c], sign),
      };
    },
    check: (option, { equations: [inequality] }) => equivalent(option, inequality),
  }),

  numericChoice('pick-a-solution', {
    difficulty: 1,
    build(draw) {
      const [a, b, bound, sign] = [
        draw.signed(2, 6),
        draw.signed(1, 9),
        draw.signed(1, 6),
        draw.pick(['<', '>']),
      ];
      const c = a * bound + b;
      const inward = isGreater(signAfterDividing(sign, a)) ? 1 : -1;
      const x = bound + inward * draw.int(1, 3);
      const wrongSide = (value) => [
        value,
        t`That is on the wrong side of \(${bound}\). It gives ${untrue`${a * value + b} ${sign} ${c}`}, which is false.`,
      ];
      return {
        prompt: t`Which value of \(x\) is a solution to \(${a}x + ${b} ${sign} ${c}\)?`,
        answer: x,
        wrong: [
          [bound, t`That makes the two sides equal, which \(${sign}\) does not allow.`],
          wrongSide(bound - inward),
          wrongSide(bound - inward * draw.int(2, 4)),
        ],
        hints: [getTermAlone(a)],
        steps: [
          ...stepsToSolve([a, b, c], sign),
          t`Of the four values, only \(${x}\) fits. ${move.check(math`${a}(${x}) + ${b} = ${a * x + b} ${sign} ${c}`)}`,
        ],
      };
    },
    check: (x, { equations }) => holds(equations, { x }),
  }),

  orderSteps('order-the-moves', {
    difficulty: 2,
    build(draw) {
      const [a, divisor] = draw.distinct(2, 2, 5);
      const [bound, c, sign] = [draw.int(1, 6), draw.int(2, 6), draw.pick(SIGNS)];
      const b = c * divisor + a * bound;
      return {
        prompt: ask.orderToSolve(math`\frac{${b} - ${a}x}{${divisor}} ${sign} ${c}`),
        answer: [
          scaling(move.multiply(divisor), divisor),
          subtracting(b),
          scaling(t`Divide both sides by \(${-a}\) and flip the inequality sign.`, -1 / a),
        ],
        hints: [t`The whole left side is a fraction. Which move clears it?`],
        steps: [
          [move.multiply(divisor), math`${b} - ${a}x ${sign} ${c * divisor}`],
          ...stepsToSolve([-a, b, c * divisor], sign),
        ],
      };
    },
    check(actions, { equations: [inequality] }) {
      const [left, right] = inequality.split(/[<>]|\\[lg]e/);
      const [atZero, atOne] = [0, 1].map((x) => valueOf(left, { x }));
      const [a, b] = actions.reduce(
        (parts, act) => act(parts),
        [atOne - atZero, atZero, valueOf(right)],
      );
      return near([a, b], [1, 0]);
    },
  }),

  mcq('from-a-number-line', {
    difficulty: 2,
    build(draw) {
      const [a, b, bound, shown] = [
        -draw.int(2, 5),
        draw.int(1, 9),
        draw.signed(1, 4),
        draw.pick(SIGNS),
      ];
      const [c, sign] = [a * bound + b, flipped[shown]];
      const withSign = (relation) => math`${b} + ${a}x ${relation} ${c}`;
      const wrongOption = (relation, rule) => [
        withSign(relation),
        t`Solving that gives \(x ${flipped[relation]} ${bound}\). ${rule}`,
      ];
      const ray = isGreater(shown)
        ? { from: bound, openFrom: isStrict(shown) }
        : { to: bound, openTo: isStrict(shown) };
      return {
        prompt: t`The number line shows all the solutions to which inequality?`,
        figure: {
          kind: 'numberLine',
          description: describeRay(shown, bound),
          range: [-6, 6],
          step: 1,
          intervals: [ray],
        },
        answer: withSign(sign),
        wrong: [
          wrongOption(shown, say.negativeFlips),
          wrongOption(otherEdge[sign], dotRule),
          wrongOption(otherEdge[shown], say.negativeFlips),
        ],
        hints: [t`Write what the number line says about \(x\). ${dotRule}`],
        steps: [
          [describeRay(shown, bound), math`x ${shown} ${bound}`],
          t`Solve ${withSign(sign)} to see that it matches.`,
          ...stepsToSolve([a, b, c], sign),
        ],
      };
    },
    check(option, { figure }) {
      const [{ from = -Infinity, to = Infinity, openFrom, openTo }] = figure.intervals;
      const isShaded = (x) => (openFrom ? x > from : x >= from) && (openTo ? x < to : x <= to);
      return range(-6, 6).every((x) => holds(option, { x }) === isShaded(x));
    },
  }),

  gridIn('greatest-integer', {
    difficulty: 2,
    build(draw) {
      const [a, gap, inside, c] = [
        draw.int(2, 5),
        draw.int(2, 5),
        draw.signed(1, 7),
        draw.signed(1, 15),
      ];
      const bound = frac(a * inside - c, gap);
      draw.require(!Number.isInteger(Number(bound)) && Math.abs(bound) > 1);
      return {
        prompt: t`What is the greatest integer \(x\) that satisfies \(${a}(x + ${inside}) > ${a + gap}x + ${c}\)?`,
        answer: Math.floor(bound),
        wrong: [[Math.ceil(bound), mistake.roundsUp]],
        hints: [t`An integer has no fraction part, like \(-2\), 0 or 7. ${move.distribute(a)}`],
        steps: [
          [move.distribute(a), math`${a}x + ${a * inside} > ${a + gap}x + ${c}`],
          [move.subtract(math`${a + gap}x`), math`${-gap}x + ${a * inside} > ${c}`],
          ...stepsToSolve([-gap, a * inside, c], '>'),
          roundingStep('<', bound),
        ],
      };
    },
    check: (x, { equations }) =>
      Number.isInteger(x) && holds(equations, { x }) && !holds(equations, { x: x + 1 }),
  }),

  numericChoice('constant-from-integer-solutions', {
    difficulty: 3,
    build(draw) {
      const [a, c, count] = [draw.int(3, 7), draw.signed(2, 15), draw.int(3, 8)];
      const k = a * (count + 1) + c;
      const lastAndNext = t`The integers from 1 to ${count} must be solutions, and ${count + 1} must not be.`;
      return {
        prompt: [
          math`k - ${a}x > ${c}`,
          t`In the given inequality, \(k\) is a constant. Exactly ${count} positive integers \(x\) satisfy the inequality. ${ask.greatestValueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [k - a, t`That gives \(x < ${count}\), which leaves out ${count} itself.`],
          [
            k - 1,
            t`That works, but \(k\) can be greater: \(x < ${count + 1}\) still leaves out ${count + 1}.`,
          ],
          [k - a + 1, t`That is the least integer \(k\) that works.`],
          [k - 2 * c, mistake.movesTermWithSign],
        ],
        hints: [t`Solve for \(x\), treating \(k\) as a number.`, lastAndNext],
        steps: [
          [move.subtract('k'), math`${-a}x > ${c} - k`],
          [divideInequality(-a), math`x < \frac{k + ${-c}}{${a}}`],
          [
            t`${lastAndNext} The sign \(<\) leaves out the end value, so that value can be as high as ${count + 1}.`,
            math`\frac{k + ${-c}}{${a}} = ${count + 1}`,
          ],
          [move.multiply(a), math`k + ${-c} = ${k - c}`],
          [move.undoAdding(-c), math`k = ${k}`],
        ],
        where: { k },
      };
    },
    check(greatest, { equations, numbers: [count] }) {
      const solutionsFor = (k) => range(1, 12).filter((x) => holds(equations, { k, x })).length;
      return solutionsFor(greatest) === count && solutionsFor(greatest + 0.01) > count;
    },
  }),

  numericChoice('least-value-of-an-expression', {
    difficulty: 3,
    build(draw) {
      const [low, high] = [-draw.int(1, 6), draw.int(2, 7)];
      const [a, q] = draw.distinct(2, 2, 6);
      const [b, p] = draw.distinct(2, 1, 12);
      const target = math`${p} - ${q}x`;
      const threeParts = t`Get \(x\) alone in the middle. Do each move to all three parts.`;
      const whichEnd = t`As \(x\) gets greater, ${target} gets smaller.`;
      return {
        prompt: t`If \(${b - a * high} \le ${b} - ${a}x \le ${b - a * low}\), what is the least possible value of ${target}?`,
        answer: p - q * high,
        wrong: [
          [p - q * low, t`That uses the least \(x\). ${whichEnd}`],
          [low, t`That is the least value of \(x\), not of ${target}.`],
          [b - a * high, t`That is the least value of \(${b} - ${a}x\), not of ${target}.`],
          [p + q * high, slip.addsInstead(q * high)],
        ],
        hints: [threeParts, whichEnd],
        steps: [
          [t`${threeParts} Subtract ${b}.`, math`${-a * high} \le ${-a}x \le ${-a * low}`],
          [t`Divide by \(${-a}\), and flip both inequality signs.`, math`${high} \ge x \ge ${low}`],
          [
            t`${whichEnd} ${move.substitute(high, 'x')}`,
            math`${p} - ${q}(${high}) = ${p - q * high}`,
          ],
        ],
      };
    },
    check(least, { formulas: [limits, target] }) {
      const allowed = range(-10, 10, 0.5).filter((x) => holds(limits, { x }));
      return near(least, Math.min(...allowed.map((x) => valueOf(target, { x }))));
    },
  }),
];

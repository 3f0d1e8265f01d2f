import {
  ask,
  equivalent,
  frac,
  gcd,
  gridIn,
  holds,
  math,
  mcq,
  money,
  move,
  near,
  numericChoice,
  orderSteps,
  slip,
  solve,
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

export const needs = ['signed-numbers', 'multiplying-fractions', 'variables-and-like-terms'];

export const story = {
  text: t`At the gym you pick up a dumbbell that weighs 18 kilograms. Its handle weighs 4 kilograms,
    and its 2 heavy ends are identical. The numbers on the ends have worn off. You want to build
    the same dumbbell at home. How much does each end weigh?`,
  picture: {
    kind: 'scene',
    description: t`A teenager looks at a dumbbell with 2 identical ends. It weighs 18 kilograms, and its handle weighs 4.`,
    backdrop: 'court',
    props: [
      { prop: 'teen', at: 17, look: 4, pose: 'think' },
      { prop: 'table', at: 65, size: 1.2 },
      { prop: 'dumbbell', on: 'table', size: 1.9 },
      { prop: 'scoreboard', at: 65, up: 42, text: [t`Total: 18 kg`, t`Handle: 4 kg`] },
    ],
  },
};

export const worked = {
  where: { x: 7 },
  steps: [
    {
      math: math`2x + 4 = 18`,
      caption: t`Call the weight of one end \(x\). Two ends and the handle make 18. This is an equation: it says that two sides are equal.`,
    },
    {
      math: math`2x + 4 \changed{- 4} = 18 \changed{- 4}`,
      caption: t`Take the handle away. Subtract 4 from both sides, so that they stay equal.`,
    },
    { math: math`2x = \changed{14}`, caption: t`Without the handle, 14 kilograms are left.` },
    {
      math: math`\frac{2x}{\changed{2}} = \frac{14}{\changed{2}}`,
      caption: t`\(2x\) means 2 times \(x\). To get one end, divide both sides by 2.`,
    },
    {
      math: math`x = \changed{7}`,
      caption: t`Each end weighs 7 kilograms. A value that makes an equation true is called its solution.`,
    },
    {
      math: math`2(\changed{7}) + 4 = 18`,
      caption: t`To check a solution, put it back into the first equation.`,
    },
  ],
};

const lastThingFirst = t`Undo the last thing that was done to \(x\) first.`;

export const review = {
  points: [
    t`Adding and subtracting undo each other. So do multiplying and dividing.`,
    lastThingFirst,
    t`Whatever you do to one side, do to the other.`,
  ],
  trap: t`Undo with the opposite move. To get \(4x\) alone in \(4x - 2\), add 2. Do not subtract it again.`,
};

const getAlone = (part) => t`First get \(${part}\) alone.`;

export const templates = [
  gridIn('undo-two-steps', {
    difficulty: 1,
    build(draw) {
      const [x, a, b] = [draw.int(4, 12), draw.int(3, 8), draw.signed(2, 9)];
      const c = a * x + b;
      return {
        prompt: [math`${a}x + ${b} = ${c}`, ask.solution],
        answer: x,
        wrong: [
          [a * x, slip.stopsBeforeDividing(a)],
          [frac(c + b, a), repeatsAdding(b)],
          [frac(c, a), slip.oneSideOnly],
        ],
        hints: [t`${getAlone(math`${a}x`)} ${move.undoAdding(b)}`],
        steps: [...undoSteps([a, b], c), move.check(math`${a}(${x}) + ${b} = ${c}`)],
      };
    },
    check: (x, { equations }) => holds(equations, { x }),
  }),

  mcq('keep-both-sides-equal', {
    difficulty: 1,
    build(draw) {
      const a = draw.int(3, 7);
      const [b, c] = [a * draw.signed(1, 4), a * draw.int(5, 12)];
      return {
        prompt: [
          math`${a}x + ${b} = ${c}`,
          t`Which equation has the same solution as the given equation?`,
        ],
        answer: math`${a}x = ${c - b}`,
        wrong: [
          [math`${a}x = ${c + b}`, repeatsAdding(b)],
          [math`${a}x = ${c}`, slip.oneSideOnly],
          [
            math`x + ${b} = ${c / a}`,
            t`That divides by \(${a}\) but skips the \(${b}\). Every term must be divided.`,
          ],
        ],
        hints: [getAlone(math`${a}x`)],
        steps: [
          [move.undoAdding(b), math`${a}x + ${b} + ${-b} = ${c} + ${-b}`],
          [move.combine, math`${a}x = ${c - b}`],
        ],
      };
    },
    check: (option, { equations: [equation] }) => equivalent(option, equation),
  }),

  orderSteps('last-thing-first', {
    difficulty: 2,
    build(draw) {
      const [a, divisor] = draw.distinct(2, 2, 7);
      const [x, b] = [draw.int(4, 12), draw.signed(2, 7)];
      const c = (a * x + b) / divisor;
      draw.require(areWhole(c) && ![a, divisor].includes(Math.abs(b)));
      return {
        prompt: ask.orderToSolve(math`\frac{${a}x + ${b}}{${divisor}} = ${c}`),
        answer: [
          move.multiply(divisor).means((side) => side * divisor),
          move.undoAdding(b).means((side) => side - b),
          move.divide(a).means((side) => side / a),
        ],
        hints: [t`The fraction bar divides the whole top. ${lastThingFirst}`],
        steps: [
          [
            t`The division comes last, so undo it first. ${move.multiply(divisor)}`,
            math`${a}x + ${b} = ${c * divisor}`,
          ],
          ...undoSteps([a, b], c * divisor),
        ],
      };
    },
    check(moves, { equations: [equation] }) {
      const rightSide = valueOf(equation.split('=')[1]);
      return holds(equation, { x: moves.reduce((side, apply) => apply(side), rightSide) });
    },
  }),

  numericChoice('undo-a-split-bill', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [friends, tip, share] = [draw.int(3, 6), draw.int(2, 4), draw.int(12, 19)];
      const paid = share + tip;
      return {
        prompt: t`A group of ${friends} friends splits a restaurant bill equally. Each friend then adds a tip of ${money(tip)} and pays ${money(paid)} in all. How much was the bill before tips?`,
        answer: money(friends * share),
        wrong: [
          [money(share), t`That is one friend's share of the bill.`],
          [money(friends * (paid + tip)), slip.addsInstead(tip)],
          [money(friends * paid), t`That still includes the tips.`],
          [money(friends * paid - tip), t`That takes off only one tip. Every friend paid one.`],
        ],
        hints: [t`Work backward. How much did one friend owe before the tip?`],
        steps: [
          [
            t`Call the bill \(x\). Each friend pays one share and one tip.`,
            math`\frac{x}{${friends}} + ${tip} = ${paid}`,
          ],
          [move.subtract(tip), math`\frac{x}{${friends}} = ${share}`],
          [move.multiply(friends), math`x = ${friends * share}`],
        ],
        where: { x: friends * share },
      };
    },
    check: (bill, { numbers: [friends, tip, paid] }) => near(bill / friends + tip, paid),
  }),

  numericChoice('negative-fraction-in-front', {
    difficulty: 2,
    build(draw) {
      const [top, bottom] = draw.distinct(2, 2, 5);
      const [x, b] = [top * bottom * draw.signed(1, 3), top * draw.int(2, 7)];
      const rate = frac(-top, bottom);
      const rest = (-top * x) / bottom;
      const c = b + rest;
      draw.require(gcd(top, bottom) === 1 && c !== 0);
      return {
        prompt: [math`${b} + ${rate}x = ${c}`, ask.solution],
        answer: x,
        wrong: [
          [-x, slip.losesMinus(rate)],
          [rate.mul(rest), slip.multipliesInstead(rate)],
          [frac(c + b, rate), slip.addsInstead(b)],
          [rest, slip.stopsBeforeDividing(rate)],
        ],
        hints: [t`${getAlone(math`${rate}x`)} The minus sign stays with it.`],
        steps: [
          [move.subtract(b), math`${rate}x = ${rest}`],
          [move.multiply(bottom), math`${-top}x = ${rest * bottom}`],
          [move.divide(-top), math`x = ${x}`],
        ],
      };
    },
    check: (x, { equations }) => holds(equations, { x }),
  }),

  numericChoice('undone-in-the-wrong-order', {
    difficulty: 3,
    build(draw) {
      const [a, share, x] = [draw.int(3, 6), draw.int(3, 12), draw.int(4, 30)];
      const [k, gap, quotient] = [a * share, (a - 1) * share, x + share];
      const c = a * quotient;
      draw.require(areWhole(gap / a));
      const divideAll = t`Dividing first works only if every term is divided, including \(k\).`;
      return {
        prompt: t`To solve \(${a}x + k = ${c}\), where \(k\) is a constant, a student divides ${c} by ${a} and then subtracts \(k\). The result is ${gap} less than the correct solution. What is the correct solution?`,
        answer: x,
        wrong: [
          [k, slip.otherValue('k', 'x')],
          [x - gap, t`That is the student's result.`],
          [quotient - gap / a, t`That uses \(${gap}\) as \(k\). It is only the size of the error.`],
          [
            quotient + gap,
            t`That adds \(${gap}\) to \(${quotient}\). The student's result is \(${quotient} - k\).`,
          ],
        ],
        hints: [
          t`A constant is a fixed number. Write the student's result and the correct solution using \(k\).`,
          divideAll,
        ],
        steps: [
          [
            divideAll,
            math`x + \frac{k}{${a}} = ${quotient}`,
            math`x = ${quotient} - \frac{k}{${a}}`,
          ],
          [
            t`The student got \(${quotient} - k\) instead. That takes away \(${gap}\) too much.`,
            math`k - \frac{k}{${a}} = ${gap}`,
          ],
          [t`${move.multiply(a)} ${move.combine}`, math`${a - 1}k = ${a * gap}`],
          [move.divide(a - 1), math`k = ${k}`],
          [move.substitute(k, 'k'), math`x = ${quotient} - \frac{${k}}{${a}} = ${x}`],
        ],
        where: { x, k },
      };
    },
    check(x, { equations, numbers: [total, divisor, gap] }) {
      const [k] = solve(equations, { x });
      return near(total / divisor - k + gap, x);
    },
  }),

  numericChoice('two-solutions-apart', {
    difficulty: 3,
    build(draw) {
      const [a, multiple, gap] = [draw.int(2, 7), draw.int(3, 5), draw.int(2, 6)];
      const [k, second] = [draw.signed(2, 9), draw.signed(1, 6)];
      const [c, d] = [a * (second + gap) + k, a * second + multiple * k];
      const kFor = (difference) => frac(difference - c + d, multiple - 1);
      draw.require(c !== d && areWhole(kFor(gap), kFor(-a * gap)));
      return {
        prompt: t`The solution to \(${a}x + k = ${c}\) is ${gap} greater than the solution to \(${a}x + ${multiple}k = ${d}\), where \(k\) is a constant. ${ask.valueOf('k')}`,
        answer: k,
        wrong: [
          [
            kFor(gap),
            t`That makes the values of \(${a}x\) differ by \(${gap}\). They differ by \(${a * gap}\).`,
          ],
          [kFor(-a * gap), t`That makes the second solution the greater one.`],
          [kFor(0), t`That makes the two solutions equal.`],
          [(multiple - 1) * k, slip.stopsBeforeDividing(multiple - 1)],
        ],
        hints: [
          t`Treat \(k\) like any other number. Get \(${a}x\) alone in each equation.`,
          t`When \(x\) is \(${gap}\) greater, how much greater is \(${a}x\)?`,
        ],
        steps: [
          t`The first equation gives \(${a}x = ${terms(c, [-1, 'k'])}\). The second gives \(${a}x = ${terms(d, [-multiple, 'k'])}\).`,
          [
            t`The first \(x\) is \(${gap}\) greater, so the first \(${a}x\) is \(${a} \times ${gap} = ${a * gap}\) greater.`,
            math`(${terms(c, [-1, 'k'])}) - (${terms(d, [-multiple, 'k'])}) = ${a * gap}`,
          ],
          [t`${openParentheses} ${move.combine}`, math`${multiple - 1}k + ${c - d} = ${a * gap}`],
          ...undoSteps([multiple - 1, c - d], a * gap, 'k'),
        ],
        where: { k },
      };
    },
    check(k, { equations, numbers: [gap] }) {
      const [[first], [second]] = equations.map((equation) => solve(equation, { k }));
      return near(first - second, gap);
    },
  }),
];

import {
  ask,
  equivalent,
  frac,
  gcd,
  gridIn,
  holds,
  list,
  math,
  mcq,
  money,
  move,
  near,
  numericChoice,
  orderSteps,
  range,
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
} from '../shared/linear-equation-steps.js';

export const needs = ['signed-numbers', 'multiplying-fractions', 'variables-and-like-terms'];

export const story = {
  text: t`At the gym you pick up a dumbbell that weighs 15 kilograms. Its handle weighs 3 kilograms,
    and its 2 heavy ends are identical. The numbers on the ends have worn off. You want to build
    the same dumbbell at home. How much does each end weigh?`,
  picture: {
    kind: 'scene',
    description: t`A teenager looks at a dumbbell with 2 identical ends. It weighs 15 kilograms, and its handle weighs 3.`,
    backdrop: 'court',
    props: [
      { prop: 'teen', at: 17, look: 4, pose: 'think' },
      { prop: 'table', at: 65, size: 1.2 },
      { prop: 'dumbbell', on: 'table', size: 1.9 },
      { prop: 'scoreboard', at: 65, up: 42, text: [t`Total: 15 kg`, t`Handle: 3 kg`] },
    ],
  },
};

export const worked = {
  where: { x: 6 },
  steps: [
    {
      math: math`2x + 3 = 15`,
      caption: t`Call the weight of one end \(x\). Two ends and the handle make 15. This is an equation: it says that two sides are equal.`,
    },
    {
      math: math`2x + 3 \changed{- 3} = 15 \changed{- 3}`,
      caption: t`The 3 was added last, so undo it first. Subtract it from both sides to keep them equal.`,
    },
    { math: math`2x = \changed{12}`, caption: t`So the two ends alone weigh 12 kilograms.` },
    {
      math: math`\frac{2x}{\changed{2}} = \frac{12}{\changed{2}}`,
      caption: t`\(2x\) means 2 times \(x\). Dividing undoes multiplying.`,
    },
    {
      math: math`x = \changed{6}`,
      caption: t`Each end weighs 6 kilograms. A value that makes an equation true is called its solution.`,
    },
    {
      math: math`2(\changed{6}) + 3 = 15`,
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
      draw.require(areWhole(c));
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

  numericChoice('count-the-constants', {
    difficulty: 3,
    build(draw) {
      const [product, b] = [draw.pick([12, 16, 18, 20, 28, 30, 45]), draw.signed(3, 11)];
      const factors = range(1, product).filter((factor) => product % factor === 0);
      const positives = draw.int(2, 4);
      const limit = factors[positives];
      const count = factors.length + positives;
      return {
        prompt: [
          math`kx + ${b} = ${product + b}`,
          t`In the given equation, \(k\) is an integer constant. The solution is an integer less than ${limit}. How many values of \(k\) are possible?`,
        ],
        answer: count,
        wrong: [
          [positives, t`That counts only the positive solutions. Integers can be negative too.`],
          [
            factors.length,
            t`That counts each factor of \(${product}\) once. Some work with either sign.`,
          ],
          [count - 2, t`That leaves out the solutions \(1\) and \(-1\).`],
          [count + 1, t`That includes the solution \(${limit}\), which is not less than itself.`],
        ],
        hints: [
          t`A constant is a fixed number. Integers are whole numbers and their negatives. ${getAlone('kx')}`,
          t`Which integers divide \(${product}\) exactly? Try both signs.`,
        ],
        steps: [
          [move.undoAdding(b), math`kx = ${product}`],
          t`Both letters are integers, so \(x\) divides \(${product}\) exactly. The positive choices are ${list(factors)}.`,
          t`Of those, ${positives} are less than ${limit}. So are all ${factors.length} of their negatives.`,
          [
            t`Each solution comes from a different \(k\).`,
            math`${positives} + ${factors.length} = ${count}`,
          ],
        ],
      };
    },
    check(count, { equations: [equation], numbers: [limit] }) {
      const isAllowed = (x) => near(x, Math.round(x)) && Math.round(x) < limit;
      return count === range(-50, 50).filter((k) => solve(equation, { k }).some(isAllowed)).length;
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

import {
  ask,
  frac,
  gcd,
  gridIn,
  holds,
  math,
  mcq,
  move,
  near,
  numericChoice,
  orderSteps,
  point,
  slip,
  solveSystem,
  t,
  terms,
  valueOf,
} from '../../kit/index.js';
import { areWhole } from '../shared/linearEquationSteps.js';
import {
  askFor,
  combined,
  eliminationSteps,
  equationOf,
  backSubstitutionSteps,
  isValueAtSolution,
  leftSide,
  lineAt,
  mistake,
  say,
  scaled,
} from '../shared/linearSystems.js';

export const needs = ['substitution', 'signed-numbers', 'standard-form'];

export const story = {
  text: t`At a fair, you throw balls at a small target and a big one. You hit the small target
    2 times and the big one once, and score 22 points. Your friend hits the small target 7 times and
    the big one 2 times, and scores 71. How many points is each target worth?`,
  picture: {
    kind: 'scene',
    description: t`Two teenagers stand by a small target and a big one. They scored 22 and 71 points.`,
    backdrop: 'fair',
    props: [
      {
        prop: 'teen',
        id: 'you',
        at: 13,
        look: 6,
        pose: 'wave',
        says: [t`${2} small, ${1} big`, t`${22} points`],
      },
      { prop: 'target', id: 'small', at: 38, size: 0.65 },
      { prop: 'target', id: 'big', at: 59 },
      {
        prop: 'teen',
        id: 'friend',
        at: 86,
        look: 3,
        pose: 'cheer',
        flip: true,
        says: [t`${7} small, ${2} big`, t`${71} points`],
      },
      { prop: 'ball', heldBy: 'you' },
    ],
  },
};

const addOrSubtract = t`If two terms are the same, subtract the equations. If they are opposites, like \(2y\) and \(-2y\), add.`;

export const worked = {
  where: { x: 9, y: 4 },
  steps: [
    {
      math: [math`2x + y = 22`, math`7x + 2y = 71`],
      caption: t`The small target is worth \(x\) points and the big one \(y\). ${say.writeBoth}`,
    },
    {
      math: math`\changed{4}x + \changed{2}y = \changed{44}`,
      caption: t`Double your whole round: twice the hits, and twice the score. Now both equations have \(2y\).`,
    },
    {
      math: math`7x \changed{- 4x} + 2y \changed{- 2y} = 71 \changed{- 44}`,
      caption: t`Subtract this from your friend's equation, term by term. Both sides lose the same amount, so they stay equal.`,
    },
    {
      math: math`3x = 27`,
      caption: t`The \(y\)-terms cancel. Removing a letter this way is called elimination.`,
    },
    {
      math: math`x = \changed{9}`,
      caption: t`${move.divide(3)} The small target is worth 9 points.`,
    },
    { math: math`2(\changed{9}) + y = 22`, caption: say.intoFirst(9, 'x') },
    {
      math: math`y = \changed{4}`,
      caption: t`${move.subtract(18)} The big target is worth 4 points. ${move.check(math`7(9) + 2(4) = 71`)}`,
    },
  ],
};

export const review = {
  points: [addOrSubtract, t`If no terms match yet, multiply one or both equations first.`],
  trap: t`When you multiply or subtract an equation, do it to every term, including the right side.`,
};

const compareY = t`Look at the \(y\)-terms. Would adding or subtracting the equations make them cancel?`;
const matchY = t`Multiply to give the \(y\)-terms the same size.`;

export const templates = [
  numericChoice('subtract-matching-terms', {
    difficulty: 1,
    build(draw) {
      const [x, y] = draw.distinct(2, 2, 9);
      const [a, b, gap] = [draw.int(1, 4), draw.int(2, 6), draw.int(2, 4)];
      const [first, second] = [lineAt([a + gap, b], [x, y]), lineAt([a, b], [x, y])];
      const added = (first[2] + second[2]) / gap;
      draw.require(areWhole(added));
      return {
        prompt: [equationOf(first), equationOf(second), askFor('x')],
        answer: x,
        wrong: [
          [y, slip.otherValue('y', 'x')],
          [gap * x, slip.stopsBeforeDividing(gap)],
          [added, mistake.addsRightSides],
        ],
        hints: [compareY],
        where: { x, y },
        steps: eliminationSteps(first, second),
      };
    },
    check: isValueAtSolution('x'),
  }),

  gridIn('add-opposite-terms', {
    difficulty: 1,
    build(draw) {
      const [x, y] = draw.distinct(2, 2, 9);
      const [a, b, c] = draw.distinct(3, 2, 6);
      const [first, second] = [lineAt([a, b], [x, y]), lineAt([c, -b], [x, y])];
      return {
        prompt: [equationOf(first), equationOf(second), askFor('y')],
        answer: y,
        wrong: [
          [x, slip.otherValue('x', 'y')],
          [b * y, slip.stopsBeforeDividing(b)],
        ],
        hints: [t`\(${b}y\) and \(${-b}y\) add up to 0. ${say.add}`],
        where: { x, y },
        steps: [...eliminationSteps(first, second), ...backSubstitutionSteps(first, x)],
      };
    },
    check: isValueAtSolution('y'),
  }),

  orderSteps('plan-the-moves', {
    difficulty: 1,
    build(draw) {
      const [x, y] = draw.distinct(2, 2, 7);
      const [a, c, factor] = draw.distinct(3, 2, 5);
      const [first, second] = [lineAt([a, 1], [x, y]), lineAt([c, -factor], [x, y])];
      const divisor = a * factor + c;
      return {
        prompt: [
          equationOf(first),
          equationOf(second),
          t`Put the steps for solving this system in order.`,
        ],
        answer: [
          say.scaleFirst(factor).means(([top, bottom]) => [scaled(top, factor), bottom]),
          say.add.means(([top, bottom]) => [top, combined(top, bottom)]),
          move.divide(divisor).means(([top, bottom]) => [top, scaled(bottom, 1 / divisor)]),
          t`Use the value of \(x\) to find \(y\).`.means(([top, bottom]) => [
            scaled(combined(top, bottom, -top[0]), 1 / top[1]),
            bottom,
          ]),
        ],
        hints: [t`Would anything cancel if you added the equations as they are?`],
        where: { x, y },
        steps: [...eliminationSteps(first, second), ...backSubstitutionSteps(first, x)],
      };
    },
    check(moves, { equations }) {
      const { x, y } = solveSystem(equations);
      const lines = equations.map((equation) => {
        const [left, right] = equation.split('=');
        return [valueOf(left, { x: 1, y: 0 }), valueOf(left, { x: 0, y: 1 }), valueOf(right)];
      });
      return near(moves.reduce((system, act) => act(system), lines).flat(), [0, 1, y, 1, 0, x]);
    },
  }),

  mcq('scale-then-subtract', {
    difficulty: 2,
    build(draw) {
      const [x, y] = draw.distinct(2, 1, 6);
      const [a, b, d, factor] = [draw.int(1, 3), draw.int(1, 4), draw.int(2, 9), draw.int(2, 4)];
      const [first, second] = [lineAt([a * factor, d], [x, y]), lineAt([a, -b], [x, y])];
      const multiple = scaled(second, factor);
      const [, left, right] = combined(first, multiple, -1);
      draw.require(d !== b * factor && second[2] !== 0 && right !== 0);
      const wrongRight = [first[2] - second[2], first[2] + multiple[2]];
      draw.require(wrongRight.every((value) => value * (d - b * factor) !== right * left));
      return {
        prompt: [
          equationOf(first),
          equationOf(second),
          t`Which equation results from eliminating \(x\) from the given system?`,
        ],
        answer: math`${left}y = ${right}`,
        wrong: [
          [math`${left}y = ${wrongRight[0]}`, mistake.scalesLeftOnly],
          [math`${left}y = ${wrongRight[1]}`, mistake.addsRightSides],
          [
            math`${d - b * factor}y = ${right}`,
            t`That subtracts the \(x\)-terms but adds the \(y\)-terms. Subtract every term.`,
          ],
        ],
        hints: [t`What can you multiply the second equation by to get \(${a * factor}x\)?`],
        where: { x, y },
        steps: [
          [say.scaleSecond(factor), equationOf(multiple)],
          [
            t`${say.firstMinusSecond} The \(x\)-terms cancel.`,
            math`${d}y - (${multiple[1]}y) = ${first[2]} - ${multiple[2]}`,
          ],
          [t`Subtracting a negative is the same as adding.`, math`${left}y = ${right}`],
        ],
      };
    },
    check: (option, { equations }) => holds(option, { y: solveSystem(equations).y }),
  }),

  numericChoice('scale-both', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [x, y] = [draw.int(9, 18), draw.int(3, 7)];
      const [[a, c], [b, d]] = [draw.distinct(2, 2, 7), draw.distinct(2, 2, 5)];
      const left = Math.abs(a * d - b * c);
      draw.require(gcd(a, c) === 1 && gcd(b, d) === 1 && left > 1 && a !== b && c !== d);
      const [first, second] = [lineAt([a, b], [x, y]), lineAt([c, d], [x, y])];
      return {
        prompt: t`A load of ${a} large boxes and ${b} small boxes weighs ${first[2]} pounds. A load of ${c} large boxes and ${d} small boxes weighs ${second[2]} pounds. Boxes of the same size weigh the same. How many pounds does one large box weigh?`,
        answer: x,
        wrong: [
          [y, t`That is the weight of a small box.`],
          [x - y, t`That is how much more a large box weighs.`],
          [left * x, slip.stopsBeforeDividing(left)],
          [x + y, t`That is the weight of one box of each size together.`],
        ],
        hints: [t`${say.writeBoth} ${matchY}`],
        where: { x, y },
        steps: [
          [
            t`A large box weighs \(x\) pounds and a small box weighs \(y\).`,
            equationOf(first),
            equationOf(second),
          ],
          ...eliminationSteps(first, second),
        ],
      };
    },
    check: (x, { numbers: [a, b, first, c, d, second] }) =>
      near((first - a * x) / b, (second - c * x) / d),
  }),

  numericChoice('constants-from-the-solution', {
    difficulty: 3,
    build(draw) {
      const [x, y] = draw.distinct(2, 2, 5);
      const [a, b] = [draw.signed(2, 8), draw.signed(2, 8)];
      draw.require(gcd(x, y) === 1);
      const [first, second] = [lineAt([x, y], [a, b]), lineAt([-y, x], [a, b])];
      const inConstants = ([p, q, total]) => math`${terms([p, 'a'], [q, 'b'])} = ${total}`;
      const useSolution = t`Put the solution into both equations. Write the \(a\)-term first in each.`;
      return {
        prompt: [
          math`ax + by = ${first[2]}`,
          math`bx - ay = ${second[2]}`,
          t`${say.constantsAB} The graphs of the equations intersect at ${point(x, y)}. ${ask.valueOf('a - b')}`,
        ],
        answer: a - b,
        wrong: [
          [a, slip.otherValue('a', 'a - b')],
          [b, slip.otherValue('b', 'a - b')],
          [a + b, slip.otherValue('a + b', 'a - b')],
          [x - y, slip.otherValue('x - y', 'a - b')],
        ],
        hints: [
          useSolution,
          t`You now have a system in \(a\) and \(b\). Make the \(b\)-terms cancel.`,
        ],
        where: { a, b },
        steps: [
          [useSolution, inConstants(first), inConstants(second)],
          ...eliminationSteps(first, second, ['a', 'b']),
          ...backSubstitutionSteps(first, a, ['a', 'b']),
          [t`Now subtract.`, math`a - b = ${a} - ${b} = ${a - b}`],
        ],
      };
    },
    check(difference, { equations, points: [[x, y]] }) {
      const { a, b } = solveSystem(equations, { x, y });
      return near(difference, a - b);
    },
  }),

  numericChoice('eliminate-the-constant', {
    difficulty: 3,
    build(draw) {
      const [a, b, factor] = [draw.int(2, 5), draw.signed(1, 4), draw.int(2, 4)];
      const [p, q] = [draw.int(2, 7), draw.signed(2, 9)];
      const [c, d] = [a * factor - p, b * factor + q];
      draw.require(c > 0 && d !== 0 && gcd(p, q) === 1 && a * d !== b * c);
      const asked = math`\frac{x}{y}`;
      const movesTerm = t`That moves a term to the other side without changing its sign.`;
      const flipped = slip.otherValue(math`\frac{y}{x}`, asked);
      draw.require(a !== c && b !== d);
      return {
        prompt: [
          math`${leftSide([a, b])} = k`,
          math`${leftSide([c, d])} = ${factor}k`,
          t`${say.solutionIs()} If \(k\) is a positive constant, what is the value of ${asked}?`,
        ],
        answer: frac(q, p),
        wrong: [
          [frac(p, q), flipped],
          [frac(-q, p), movesTerm],
          [
            frac(d - b, a - c),
            t`That sets the left sides equal, but the second is ${factor} times the first.`,
          ],
        ],
        hints: [t`You can eliminate any letter. Try \(k\).`, say.scaleFirst(factor)],
        where: { x: q, y: p, k: a * q + b * p },
        steps: [
          [say.scaleFirst(factor), math`${leftSide(scaled([a, b], factor))} = ${factor}k`],
          [t`${say.firstMinusSecond} The \(k\)-terms cancel.`, equationOf([p, -q, 0])],
          [q > 0 ? move.add(math`${q}y`) : move.subtract(math`${-q}y`), math`${p}x = ${q}y`],
          [move.divide(math`${p}y`), math`${asked} = ${frac(q, p)}`],
        ],
      };
    },
    check(ratio, { equations }) {
      const { x, y } = solveSystem(equations, { k: 5 });
      return near(ratio, x / y);
    },
  }),
];

import {
  ask,
  frac,
  gridIn,
  holds,
  math,
  money,
  move,
  multiSelect,
  near,
  numericChoice,
  percent,
  poly,
  slip,
  solveSystem,
  t,
  valueOf,
} from '../../kit/index.js';
import { areWhole, undoSteps } from '../shared/linearEquationSteps.js';
import {
  askFor,
  combined,
  equationOf,
  isValueAtSolution,
  leftSide,
  lineAt,
  mistake,
  say,
} from '../shared/linearSystems.js';

export const needs = ['elimination', 'solve-for-an-expression'];

export const story = {
  text: t`On Saturday, 3 hours of games and 2 hours of video used 61% of your phone's battery. On
    Sunday, 2 hours of games and 3 hours of video used 54%. Today you have 25% left and no charger.
    Is that enough for one hour of games and one hour of video?`,
  picture: {
    kind: 'scene',
    description: t`Two phone screens show each day's battery use. A teenager has 25% left.`,
    backdrop: 'park',
    props: [
      {
        prop: 'phone',
        id: 'saturday',
        at: 18,
        text: [t`Games: ${3} h`, t`Video: ${2} h`, percent(61)],
      },
      {
        prop: 'phone',
        id: 'sunday',
        at: 53,
        text: [t`Games: ${2} h`, t`Video: ${3} h`, percent(54)],
      },
      { prop: 'teen', at: 86, look: 8, pose: 'phone', flip: true, says: t`25% left!` },
    ],
  },
};

const lookFirst = t`Look at what the question asks for before you solve. You may not need \(x\) or \(y\) alone.`;

export const worked = {
  where: { x: 15, y: 8 },
  steps: [
    {
      math: [math`3x + 2y = 61`, math`2x + 3y = 54`],
      caption: t`An hour of games uses \(x\) percent, and an hour of video uses \(y\) percent. ${say.writeBoth}`,
    },
    { math: math`\changed{x + y} = ?`, caption: lookFirst },
    {
      math: math`\changed{5}x + \changed{5}y = \changed{115}`,
      caption: t`${say.add} The whole weekend had 5 hours of each, and used \(61 + 54 = 115\) percent.`,
    },
    {
      math: math`x + y = \changed{23}`,
      caption: t`${move.divide(5)} One hour of each uses 23%, so your battery will last.`,
    },
    {
      math: math`x - y = 61 - 54 = \changed{7}`,
      caption: t`Subtracting the first two equations is useful too. It shows how much more an hour of games uses.`,
    },
  ],
};

const tryBoth = t`Try adding the equations, and try subtracting them. Which result looks like what you need?`;

export const review = {
  points: [
    lookFirst,
    t`Add or subtract the equations. Then multiply or divide to reach the expression that you need.`,
  ],
  trap: t`Treat both sides alike. If you add the left sides, add the right sides too.`,
};

const addStep = (first, second) => {
  const total = combined(first, second);
  return [say.add, math`${leftSide(total)} = ${first[2]} + ${second[2]} = ${total[2]}`];
};
const subtractStep = (first, second) => {
  const gap = combined(first, second, -1);
  return [say.firstMinusSecond, math`${leftSide(gap)} = ${first[2]} - ${second[2]} = ${gap[2]}`];
};

/** Two lines whose coefficients trade places. */
const mirroredLines = ([a, b], solution) => [lineAt([a, b], solution), lineAt([b, a], solution)];

export const templates = [
  gridIn('add-then-divide', {
    difficulty: 1,
    build(draw) {
      const [[x, y], [a, b]] = [draw.distinct(2, 1, 9), draw.distinct(2, 2, 7)];
      const [first, second] = mirroredLines([a, b], [x, y]);
      return {
        prompt: [equationOf(first), equationOf(second), askFor('x + y')],
        answer: x + y,
        wrong: [
          [first[2] + second[2], slip.stopsBeforeDividing(a + b)],
          [frac(first[2] - second[2], a + b), mistake.subtractsRightSides],
          [x, slip.otherValue('x', 'x + y')],
        ],
        hints: [t`${say.add} What do you notice about the numbers in front of \(x\) and \(y\)?`],
        where: { x, y },
        steps: [addStep(first, second), [move.divide(a + b), math`x + y = ${x + y}`]],
      };
    },
    check: isValueAtSolution(),
  }),

  numericChoice('one-subtraction', {
    difficulty: 1,
    build(draw) {
      const [x, y] = [draw.signed(1, 6), draw.signed(1, 6)];
      const [asked, second] = [
        lineAt(draw.distinct(2, 2, 5), [x, y]),
        lineAt(draw.distinct(2, 2, 6), [x, y]),
      ];
      const first = combined(asked, second);
      draw.require(asked[0] * second[1] !== asked[1] * second[0] && second[2] > 0);
      return {
        prompt: [equationOf(first), equationOf(second), askFor(leftSide(asked))],
        answer: asked[2],
        wrong: [
          [first[2] + second[2], mistake.addsRightSides],
          [-asked[2], t`That subtracts the right sides in the opposite order.`],
          [x, slip.otherValue('x', leftSide(asked))],
          [y, slip.otherValue('y', leftSide(asked))],
        ],
        hints: [tryBoth],
        where: { x, y },
        steps: [
          t`Notice that \(${first[0]}x - ${second[0]}x = ${asked[0]}x\) and \(${first[1]}y - ${second[1]}y = ${asked[1]}y\).`,
          subtractStep(first, second),
        ],
      };
    },
    check: isValueAtSolution(),
  }),

  multiSelect('what-follows', {
    difficulty: 2,
    build(draw) {
      const [[x, y], b, gap] = [draw.distinct(2, 1, 9), draw.int(1, 4), draw.int(2, 4)];
      const [first, second] = mirroredLines([b + gap, b], [x, y]);
      const [size, , total] = combined(first, second);
      const difference = first[2] - second[2];
      return {
        prompt: [
          equationOf(first),
          equationOf(second),
          t`Select every equation that is true for the solution of this system.`,
        ],
        answer: draw
          .sample(
            [
              [size, size, total],
              [1, 1, x + y],
              [1, -1, x - y],
            ],
            draw.int(2, 3),
          )
          .map(equationOf),
        wrong: [
          [equationOf([size, size, difference]), mistake.subtractsRightSides],
          [equationOf([gap, -gap, total]), mistake.addsRightSides],
          [equationOf([1, -1, difference]), t`That divides only the left side by \(${gap}\).`],
        ],
        hints: [t`Add the equations, and then subtract them. Can you divide each result?`],
        where: { x, y },
        steps: [
          addStep(first, second),
          [move.divide(size), math`x + y = ${x + y}`],
          subtractStep(first, second),
          [move.divide(gap), math`x - y = ${x - y}`],
        ],
      };
    },
    check(option, { equations }) {
      const { x, y } = solveSystem(equations);
      return holds(option, { x, y });
    },
  }),

  numericChoice('price-difference', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [y, more, gap] = [draw.int(5, 12), draw.int(3, 9), draw.int(2, 4)];
      const x = y + more;
      const [shirts, caps] = draw.distinct(2, 3, 9);
      const [first, second] = [
        lineAt([shirts + gap, caps], [x, y]),
        lineAt([shirts, caps + gap], [x, y]),
      ];
      const nameLetters = t`A shirt costs \(x\) dollars and a cap costs \(y\). You need \(x - y\).`;
      return {
        prompt: t`A team shop sells shirts at one price and caps at another. The table shows two orders. How much more does a shirt cost than a cap?`,
        figure: {
          kind: 'table',
          description: t`The shirts, caps and total cost of two orders.`,
          head: [t`Shirts`, t`Caps`, t`Total cost`],
          rows: [first, second].map(([a, b, cost]) => [a, b, money(cost)]),
        },
        answer: money(more),
        wrong: [
          [money(gap * more), slip.stopsBeforeDividing(gap)],
          [money(x), t`That is the price of a shirt.`],
          [money(y), t`That is the price of a cap.`],
        ],
        hints: [nameLetters],
        where: { x, y },
        steps: [
          [nameLetters, equationOf(first), equationOf(second)],
          subtractStep(first, second),
          [move.divide(gap), math`x - y = ${more}`],
        ],
      };
    },
    check(more, { figure }) {
      const capPrices = figure.rows.map(
        ([shirts, caps, cost]) => (valueOf(cost) - shirts * more) / (shirts + caps),
      );
      return near(...capPrices);
    },
  }),

  numericChoice('keep-the-groups', {
    difficulty: 2,
    build(draw) {
      const [kept, gone] = [draw.signed(2, 9), draw.signed(2, 7)];
      const [a, b, c] = draw.distinct(3, 2, 7);
      const times = draw.int(2, 4);
      const [first, second] = [a * kept + b * gone, c * kept - b * gone];
      const asked = leftSide([times, times]);
      return {
        prompt: [
          math`${a}(x + y) + ${b}(x - y) = ${first}`,
          math`${c}(x + y) - ${b}(x - y) = ${second}`,
          askFor(asked),
        ],
        answer: times * kept,
        wrong: [
          [kept, slip.otherValue('x + y', asked)],
          [times * gone, slip.otherValue(leftSide([times, -times]), asked)],
          [gone, slip.otherValue('x - y', asked)],
          [first + second, slip.otherValue(math`${a + c}(x + y)`, asked)],
        ],
        hints: [t`Leave the parentheses closed. What cancels if you add the equations?`],
        where: { x: (kept + gone) / 2, y: (kept - gone) / 2 },
        steps: [
          [
            t`${say.add} The terms with \((x - y)\) cancel.`,
            math`${a + c}(x + y) = ${first + second}`,
          ],
          [move.divide(a + c), math`x + y = ${kept}`],
          [move.multiply(times), math`${asked} = ${times * kept}`],
        ],
      };
    },
    check: isValueAtSolution(),
  }),

  gridIn('the-constant-cancels', {
    difficulty: 3,
    build(draw) {
      const [factor, b, gap] = [draw.int(2, 3), draw.int(3, 7), draw.int(2, 5)];
      const [first, second] = [draw.int(4, 15), draw.int(20, 60)];
      const rest = second - factor * first;
      const answer = frac(rest, gap);
      draw.require(rest > 0);
      // Any k would do for proving the steps.
      const k = 1;
      const y = (first - k * answer) / (k + b);
      return {
        prompt: [
          math`kx + ${b}y = ${first}`,
          math`(${factor}k + ${gap})x + ${factor * b - gap}y = ${second}`,
          t`${say.solutionIs()} If \(k\) is a positive constant, what is the value of \(x - y\)?`,
        ],
        answer,
        wrong: [
          [rest, slip.stopsBeforeDividing(gap)],
          [frac(second - first, gap), mistake.scalesLeftOnly],
          [answer.neg(), slip.otherValue('y - x', 'x - y')],
        ],
        hints: [t`You cannot find \(k\), so make it cancel.`, say.scaleFirst(factor)],
        where: { k, x: y + Number(answer), y },
        steps: [
          [say.scaleFirst(factor), math`${factor}kx + ${factor * b}y = ${factor * first}`],
          [
            t`Open the parentheses in the second equation.`,
            math`${factor}kx + ${gap}x + ${factor * b - gap}y = ${second}`,
          ],
          [
            t`${say.secondMinusFirst} The \(kx\)-terms cancel.`,
            math`${gap}x - ${gap}y = ${second} - ${factor * first} = ${rest}`,
          ],
          [move.divide(gap), math`x - y = ${answer}`],
        ],
      };
    },
    check: (value, { equations }) =>
      [2, 9].map((k) => solveSystem(equations, { k })).every(({ x, y }) => near(value, x - y)),
  }),

  numericChoice('constant-from-the-sum', {
    difficulty: 3,
    build(draw) {
      const [x, y, k] = [draw.int(1, 7), draw.signed(1, 6), draw.signed(3, 12)];
      const [[a, b], [p, q]] = [draw.distinct(2, 3, 9), draw.distinct(2, 1, 5)];
      const [first, second] = mirroredLines([a, b], [x, y]);
      const [r, s] = [first[2] - p * k, second[2] - q * k];
      const total = (a + b) * (x + y);
      const unscaled = frac(x + y - r - s, p + q);
      draw.require(r * s * (r + s) !== 0 && x + y > 1 && areWhole(unscaled));
      const rightSide = poly([p + q, r + s], 'k');
      const useSum = t`The left side is ${a + b} times \(x + y\).`;
      return {
        prompt: [
          math`${leftSide(first)} = ${poly([p, r], 'k')}`,
          math`${leftSide(second)} = ${poly([q, s], 'k')}`,
          t`${say.constantK} The solution \((x, y)\) satisfies \(x + y = ${x + y}\). ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [
            unscaled,
            t`That uses \(${x + y}\) for \(${leftSide([a + b, a + b])}\). Multiply it by \(${a + b}\) first.`,
          ],
          [(p + q) * k, slip.stopsBeforeDividing(p + q)],
          [total, slip.otherValue(rightSide, 'k')],
          [x, slip.otherValue('x', 'k')],
        ],
        hints: [tryBoth, t`${say.add} ${useSum}`],
        where: { x, y, k },
        steps: [
          [say.add, math`${leftSide([a + b, a + b])} = ${rightSide}`],
          [useSum, math`${rightSide} = ${a + b}(${x + y}) = ${total}`],
          ...undoSteps([p + q, r + s], total, 'k'),
        ],
      };
    },
    check(k, { equations: [first, second, condition] }) {
      const { x, y } = solveSystem([first, second], { k });
      return holds(condition, { x, y });
    },
  }),
];

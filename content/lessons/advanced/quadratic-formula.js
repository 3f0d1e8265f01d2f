import {
  ask,
  definition,
  fixed,
  gridIn,
  holds,
  matchPairs,
  math,
  mcq,
  move,
  near,
  numericChoice,
  poly,
  slip,
  solve,
  sqrt,
  state,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  discriminantLine,
  discriminantOf,
  equalsZero,
  isSolution,
  isSquareFree,
  nameCoefficients,
  rootsOf,
  say,
} from '../shared/nonlinearEquations.js';

export const needs = ['order-of-operations', 'rational-exponents', 'completing-the-square'];

export const story = {
  text: t`In a game of beach volleyball, you hit the ball upward from 2 meters above the sand. After
    \(t\) seconds, its height is \(-5t^2 + 8t + 2\) meters. Your teammate runs to reach it before
    it lands. How much time is there? Whole numbers will not factor this one, but one formula
    solves every quadratic equation.`,
  picture: {
    kind: 'scene',
    description: t`A player hits a ball from 2 meters up. A teammate runs to where it will land.`,
    backdrop: 'beach',
    props: [
      { prop: 'teen', id: 'hitter', at: 24, look: 2, pose: 'wave', size: 0.8 },
      { prop: 'ball', heldBy: 'hitter', color: 'yellow' },
      { prop: 'teen', at: 87, look: 3, pose: 'run', flip: true, size: 0.8 },
    ],
    arrows: [
      { from: 'ball', to: [70, 0], style: 'arc', peak: 52, label: math`-5t^2 + 8t + 2` },
      { from: [9, 0], to: [9, 29], style: 'measure', label: t`${2} m` },
    ],
  },
};

const formula = definition`x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}`;
const standardForm = definition`ax^2 + bx + c = 0`;
const whatItSolves = t`The quadratic formula gives the solutions of ${standardForm}.`;
const putIn = t`Put the numbers into the quadratic formula.`;

export const worked = {
  where: { t: rootsOf([5, -8, -2]) },
  steps: [
    { math: math`-5t^2 + 8t + 2 = 0`, caption: t`The ball lands when its height is 0.` },
    {
      math: math`\changed{5t^2 - 8t - 2} = 0`,
      caption: t`${move.multiply(-1)} A positive first term is easier to work with.`,
    },
    {
      math: formula,
      caption: t`${whatItSolves} It comes from completing the square. ${nameCoefficients([5, -8, -2])}`,
    },
    {
      math: math`(-8)^2 - 4(5)(-2) = \changed{104}`,
      caption: t`Start with \(b^2 - 4ac\), the part under the root. Keep negative numbers in parentheses. This is \(64 + 40\).`,
    },
    {
      math: math`t = \frac{\changed{8} \pm \sqrt{104}}{\changed{10}}`,
      caption: t`Since \(b\) is \(-8\), its opposite \(-b\) is 8. The whole top is divided by \(2a\), which is 10.`,
    },
    {
      math: [
        math`\frac{8 + \sqrt{104}}{10} \approx \changed{1.8}`,
        math`\frac{8 - \sqrt{104}}{10} \approx \changed{-0.2}`,
      ],
      caption: t`Use a calculator, once with plus and once with minus. Only the positive time fits: your teammate has about 1.8 seconds.`,
    },
  ],
};

export const review = {
  points: [
    t`${whatItSolves} It is ${formula}.`,
    t`Get 0 on one side before you read \(a\), \(b\) and \(c\). Each keeps the sign in front of it.`,
  ],
  trap: t`If \(b\) is negative, \(-b\) is positive. And \(2a\) divides the whole top, not only the root.`,
};

const mistake = {
  signOfB: t`That starts with \(b\). The formula starts with its opposite, \(-b\).`,
  rootOnly: t`That divides only the root by \(2a\). Divide the whole top.`,
  overA: t`That divides by \(a\) instead of \(2a\).`,
  addsProduct: t`That uses \(b^2 + 4ac\) under the root. Subtract \(4ac\), and watch its sign.`,
};

const over = (start, sign, radicand, bottom) =>
  math`\frac{${start} ${sign} \sqrt{${radicand}}}{${bottom}}`;

function formulaSteps(coefficients) {
  const [a, b] = coefficients;
  const radicand = discriminantOf(coefficients);
  return [
    [t`${nameCoefficients(coefficients)} Work out \(b^2 - 4ac\).`, discriminantLine(coefficients)],
    [
      t`${putIn} Here \(-b\) is \(${-b}\), and \(2a\) is \(${2 * a}\).`,
      math`x = ${over(-b, '\\pm', radicand, 2 * a)}`,
    ],
  ];
}

/** An equation whose solutions need no simplifying. */
function drawCoefficients(draw) {
  const coefficients = [draw.int(2, 4), draw.signed(3, 9, 2), draw.signed(1, 4)];
  draw.require(isSquareFree(discriminantOf(coefficients)));
  return coefficients;
}

const withEachSign = (tex) => ['+', '-'].map((sign) => tex.replace('\\pm', sign));

export const templates = [
  mcq('use-the-formula', {
    difficulty: 1,
    build(draw) {
      const [a, b, c] = drawCoefficients(draw);
      const [radicand, added] = [discriminantOf([a, b, c]), discriminantOf([a, b, -c])];
      draw.require(isSquareFree(added));
      return {
        prompt: [equalsZero([a, b, c]), say.allSolutions],
        answer: over(-b, '\\pm', radicand, 2 * a),
        wrong: [
          [over(b, '\\pm', radicand, 2 * a), mistake.signOfB],
          [math`${-b} \pm \frac{\sqrt{${radicand}}}{${2 * a}}`, mistake.rootOnly],
          [over(-b, '\\pm', radicand, a), mistake.overA],
          [over(-b, '\\pm', added, 2 * a), mistake.addsProduct],
        ],
        hints: [t`Write down \(a\), \(b\) and \(c\) with their signs. Then use ${formula}.`],
        steps: formulaSteps([a, b, c]),
        where: { x: rootsOf([a, b, c]) },
      };
    },
    check: (option, printed) => withEachSign(option).every((x) => isSolution(x, printed)),
  }),

  gridIn('under-the-root', {
    difficulty: 1,
    build(draw) {
      const [a, b, c] = drawCoefficients(draw);
      return {
        prompt: [
          equalsZero([a, b, c]),
          t`One solution to the given equation is ${over(-b, '+', 'k', 2 * a)}, where \(k\) is a constant. ${ask.valueOf('k')}`,
        ],
        answer: discriminantOf([a, b, c]),
        wrong: [
          [b * b + 4 * a * c, mistake.addsProduct],
          [b * b - a * c, say.dropsFour],
        ],
        hints: [t`Compare the solution with ${formula}. Which part is \(k\)?`],
        steps: [
          ...formulaSteps([a, b, c]),
          t`So \(k\) is the number under the root, \(${discriminantOf([a, b, c])}\).`,
        ],
        where: { x: rootsOf([a, b, c]) },
      };
    },
    check: (k, { formulas: [equation, x] }) => holds(equation, { x, k }),
  }),

  matchPairs('read-the-coefficients', {
    difficulty: 1,
    build(draw) {
      const [a, size] = draw.distinct(2, 2, 9);
      const b = draw.pick([-size, size]);
      // With c opposite to a, the digits alone do not give the pairs away.
      const c = -a;
      return {
        prompt: t`Write \(${a}x^2 = ${poly([-b, -c])}\) in the form ${standardForm}, with \(a\) positive. ${ask.matchValues}`,
        answer: [
          [math`a`, a],
          [math`b`, b],
          [math`-b`, -b],
          [math`c`, c],
        ],
        hints: [say.makeZero],
        steps: [
          [say.makeZero, equalsZero([a, b, c])],
          t`${nameCoefficients([a, b, c])} The opposite of \(b\) is \(${-b}\).`,
        ],
      };
    },
    check(name, value, { equations: [equation] }) {
      const [left, right] = equation.split('=');
      const [before, c, after] = [-1, 0, 1].map((x) => valueOf(`${left} - (${right})`, { x }));
      const coefficients = { a: (before + after) / 2 - c, b: (after - before) / 2, c };
      return near(valueOf(name, coefficients), valueOf(value));
    },
  }),

  mcq('rearrange-and-reduce', {
    difficulty: 2,
    build(draw) {
      const [a, half, c] = [draw.int(2, 5), draw.signed(1, 5), draw.signed(1, 5)];
      const [reduced, unmoved] = [half ** 2 - a * c, half ** 2 + a * c];
      draw.require(isSquareFree(reduced) && isSquareFree(unmoved));
      const coefficients = [a, 2 * half, c];
      const sign = draw.pick(['+', '-']);
      return {
        prompt: [math`${poly([a, 2 * half, 0])} = ${-c}`, say.whichSolution],
        answer: over(-half, sign, reduced, a),
        wrong: [
          [over(half, sign, reduced, a), mistake.signOfB],
          [over(-half, sign, unmoved, a), say.keepsSign(-c)],
          [
            over(-2 * half, sign, reduced, a),
            t`That reduces the fraction without dividing \(${-2 * half}\) by 2.`,
          ],
          [math`${-2 * half} ${sign} \frac{\sqrt{${reduced}}}{${a}}`, mistake.rootOnly],
        ],
        hints: [t`${say.makeZero} Then use ${formula}.`],
        steps: [
          [say.makeZero, equalsZero(coefficients)],
          ...formulaSteps(coefficients),
          [
            t`Take the square factor 4 out of the root.`,
            math`\sqrt{${4 * reduced}} = \sqrt{4} \cdot \sqrt{${reduced}} = ${sqrt(4 * reduced)}`,
          ],
          [move.reduce(2), math`x = ${over(-half, '\\pm', reduced, a)}`],
        ],
        where: { x: rootsOf(coefficients) },
      };
    },
    check: isSolution,
  }),

  numericChoice('width-of-a-pool', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [times, extra, area] = [draw.int(2, 3), draw.int(3, 7), draw.int(150, 400, 10)];
      const coefficients = [times, extra, -area];
      const radicand = discriminantOf(coefficients);
      draw.require(!Number.isInteger(Math.sqrt(radicand)));
      const [negative, width] = rootsOf(coefficients);
      const setUp = t`Call the width \(x\). The length is \(${times}x + ${extra}\), and width times length is the area.`;
      return {
        prompt: t`A rectangular swimming pool has an area of ${area} square meters. Its length is ${extra} meters more than ${times} times its width. To the nearest tenth of a meter, what is its width?`,
        answer: fixed(width, 1),
        wrong: [
          [fixed(-negative, 1), mistake.signOfB],
          [fixed(2 * width, 1), mistake.overA],
          [fixed(Math.sqrt(radicand) / (2 * times) - extra, 1), mistake.rootOnly],
          [fixed(times * width + extra, 1), t`That is the length, not the width.`],
        ],
        hints: [setUp],
        steps: [
          [setUp, math`x(${times}x + ${extra}) = ${area}`],
          [t`${say.expand} ${move.subtract(area)}`, equalsZero(coefficients)],
          ...formulaSteps(coefficients),
          [
            t`A width is positive, so use the plus sign.`,
            math`${over(-extra, '+', radicand, 2 * times)} \approx ${fixed(width, 1)}`,
          ],
        ],
        where: { x: [negative, width] },
      };
    },
    check(width, { numbers: [area, extra, times] }) {
      const areaAt = (side) => side * (times * side + extra);
      return areaAt(width - 0.05) < area && area < areaAt(width + 0.05);
    },
  }),

  numericChoice('back-from-the-solutions', {
    difficulty: 3,
    build(draw) {
      const [start, bottom] = [draw.signed(1, 5), draw.pick([2, 4, 6])];
      const [radicand, scale] = [draw.pick([2, 3, 5, 6, 7, 10, 11, 13]), draw.pick([-3, -2, 2, 3])];
      const plain = [bottom ** 2, -2 * bottom * start, start ** 2 - radicand];
      const [a, b, c] = plain.map((value) => value * scale);
      const solutions = over(start, '\\pm', radicand, bottom);
      const backward = t`Work backward from \(x = ${solutions}\). Get the root alone.`;
      return {
        prompt: [
          math`ax^2 + bx + ${c} = 0`,
          t`${state.constants('a', 'b')} The solutions are ${solutions}. ${ask.valueOf('b')}`,
        ],
        answer: b,
        wrong: [
          [
            -start,
            t`That reads \(-b\) straight from the top. The fraction has been reduced, so its parts have changed.`,
          ],
          [
            plain[1],
            t`That comes from an equation whose last term is \(${plain[2]}\), not \(${c}\).`,
          ],
          [-b, slip.otherValue('-b', 'b')],
          [a, slip.otherValue('a', 'b')],
        ],
        hints: [
          backward,
          t`${move.square} Then scale your equation so that its last term is \(${c}\).`,
        ],
        steps: [
          [backward, math`${poly([bottom, -start])} = \pm \sqrt{${radicand}}`],
          [move.square, math`${poly([plain[0], plain[1], start ** 2])} = ${radicand}`],
          [move.subtract(radicand), equalsZero(plain)],
          [
            t`The last term must be \(${c}\). ${move.multiply(scale)}`,
            equalsZero([a, b, c]),
            math`b = ${b}`,
          ],
        ],
        where: { b, x: rootsOf(plain) },
      };
    },
    check(b, { formulas: [equation, solutions] }) {
      const [first, second] = withEachSign(solutions).map((x) => solve(equation, { x, b })[0]);
      return near(first, second);
    },
  }),

  mcq('solutions-with-a-letter', {
    difficulty: 3,
    build(draw) {
      const [a, b, c] = drawCoefficients(draw);
      const radicand = discriminantOf([a, b, c]);
      const timesK = (start, sign) => math`\left(${over(start, sign, radicand, 2 * a)}\right)k`;
      const [middle, last] = [math`${b}k`, math`${c}k^2`];
      const reverses = t`Multiplying by a negative \(k\) reverses the order, so the lesser fraction gives the greater solution.`;
      return {
        prompt: [
          math`${a}x^2 + ${last} = ${-b}kx`,
          t`${say.negativeK} Which expression represents the greater of the two solutions?`,
        ],
        answer: timesK(-b, '-'),
        wrong: [
          [timesK(-b, '+'), t`${say.lesserValue} ${reverses}`],
          [timesK(b, '-'), mistake.signOfB],
          [timesK(b, '+'), mistake.signOfB],
        ],
        hints: [
          t`${say.makeZero} Treat \(k\) like any other number in the quadratic formula.`,
          t`To see which solution is greater, try \(-1\) for \(k\).`,
        ],
        steps: [
          [say.makeZero, math`${a}x^2 + ${b}kx + ${last} = 0`],
          [
            t`${nameCoefficients([a, middle, last])} Work out \(b^2 - 4ac\).`,
            math`${middle}^2 - 4(${a})(${last}) = ${radicand}k^2`,
          ],
          [
            t`Its square roots are \(\pm k\sqrt{${radicand}}\). ${putIn}`,
            math`x = \frac{${-b}k \pm k\sqrt{${radicand}}}{${2 * a}}`,
          ],
          [say.takeOut('k'), math`x = ${timesK(-b, '\\pm')}`],
          [reverses, timesK(-b, '-')],
        ],
        where: { x: [timesK(-b, '+'), timesK(-b, '-')] },
      };
    },
    check: (option, { equations }) =>
      [-1, -2.5].every((k) => near(valueOf(option, { k }), solve(equations, { k }).at(-1))),
  }),
];

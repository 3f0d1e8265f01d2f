import {
  ask,
  frac,
  gcd,
  gridIn,
  holds,
  math,
  mcq,
  move,
  multiSelect,
  numericChoice,
  orderSteps,
  poly,
  slip,
  solve,
  solveSystem,
  t,
  term,
  terms,
} from '../../kit/index.js';
import {
  binomial,
  divides,
  isEquivalent,
  isFactor,
  mistake,
  rewritesInTurn,
  rewriting,
  say,
} from '../shared/expressions.js';

export const needs = ['distributing', 'exponent-rules', 'multiplying-polynomials'];

export const story = {
  text: t`You make 3 square slabs of chocolate as gifts. Each has \(x\) rows of \(x\) pieces.
    Overnight, someone eats 4 pieces from every slab! That leaves \(3x^2 - 12\) pieces.
    To hide the damage, you want to rearrange each slab into a full rectangle. How long and how wide
    will it be?`,
  picture: {
    kind: 'scene',
    description: t`A teenager shrugs beside three square slabs of chocolate, each \(x\) pieces wide.`,
    backdrop: 'kitchen',
    props: [
      { prop: 'teen', at: 20, look: 8, pose: 'shrug', says: t`Who ate 4 from each?` },
      {
        prop: 'chocolate',
        at: 69,
        size: 0.62,
        columns: 5,
        rows: 5,
        left: 21,
        count: 3,
        label: math`3x^2 - 12`,
      },
    ],
  },
};

const slab = (description, parts) => ({
  kind: 'geometry',
  description,
  points: {
    A: [0, 0],
    B: [6, 0],
    C: [6, 4],
    D: [4, 4],
    E: [4, 6],
    F: [0, 6],
    G: [0, 4],
    H: [8, 0],
    J: [8, 4],
  },
  ...parts,
});

const leavesOne = t`When a whole term is taken out, it leaves a 1.`;
const sumStays = t`A sum of squares, like \(x^2 + 4\), does not factor this way.`;
const commonFirst = t`Look for a common factor first.`;

export const worked = {
  steps: [
    {
      math: math`3x^2 - 12 = \changed{3} \cdot x^2 - \changed{3} \cdot 4`,
      caption: t`To factor is to write something as a product. The parts that are multiplied are its factors. Both terms here have the factor 3, so it is a common factor.`,
    },
    {
      math: math`= \changed{3}(x^2 - 4)`,
      caption: t`${say.takeOut(3)} What stays inside is one slab.`,
    },
    {
      math: math`= 3(x^2 - \changed{2^2})`,
      caption: t`Slide the pieces so that the gap is a square corner. The slab is a big square minus a small square. This is called a difference of squares.`,
      figure: slab(t`A square with side \(x\) is missing a corner with side 2.`, {
        polygons: [
          { of: 'ABCG', fill: true },
          { of: 'GDEF', fill: 'rust' },
        ],
        segments: [
          { of: 'AB', label: math`x` },
          { of: 'BC', label: math`x - 2` },
          { of: 'DE', label: 2 },
          { of: 'FE', label: math`x - 2` },
        ],
      }),
    },
    {
      math: math`= 3\changed{(x + 2)(x - 2)}`,
      caption: t`Move the top strip to the side. Each slab is now a rectangle, \(x + 2\) long and \(x - 2\) wide.`,
      figure: slab(t`The same two parts form a rectangle.`, {
        polygons: [
          { of: 'ABCG', fill: true },
          { of: 'BHJC', fill: 'rust' },
        ],
        segments: [
          { of: 'AB', label: math`x` },
          { of: 'HJ', label: math`x - 2` },
          { of: 'BH', label: 2 },
        ],
      }),
    },
    {
      math: math`x^2 - \changed{2x} + \changed{2x} - 4 = x^2 - 4`,
      caption: t`Multiply out to check: the middle terms cancel. ${sumStays}`,
    },
    {
      math: math`6x^2 + 3x = 3x(2x + \changed{1})`,
      caption: t`A common factor can hold letters too. Divide each term by \(3x\) to see what stays inside. ${leavesOne}`,
      figure: null,
    },
  ],
};

export const review = {
  points: [
    t`${commonFirst} It can be a number, a letter or a whole expression in parentheses.`,
    [say.twoSquares, math`a^2 - b^2 = (a + b)(a - b)`],
    sumStays,
  ],
  trap: [leavesOne, math`5x^2 + 5x = 5x(x + 1)`],
};

export const templates = [
  mcq('common-factor-then-squares', {
    difficulty: 1,
    build(draw) {
      const [a, b] = [draw.pick([2, 3, 5]), draw.int(3, 7)];
      const expression = poly([a, 0, -a * b * b]);
      const answer = math`${a}(x + ${b})(x - ${b})`;
      const sameSigns = t`Multiplied out, that has an \(x\) term. You need one plus and one minus, so that it cancels.`;
      const noRoot = t`That does not take the square root of \(${b * b}\).`;
      return {
        prompt: ask.equivalentTo(expression),
        answer,
        wrong: [
          [math`${a}(x - ${b})^2`, sameSigns],
          [math`${a}(x + ${b * b})(x - ${b * b})`, noRoot],
          [math`${a}(x - ${b * b})^2`, [noRoot, sameSigns]],
        ],
        hints: [t`${say.takeOut(a)} Which two squares are left?`],
        steps: [
          [say.takeOut(a), math`${expression} = ${a}(x^2 - ${b * b})`],
          [say.twoSquares, math`= ${a}(x^2 - ${b}^2)`, math`= ${answer}`],
        ],
      };
    },
    check: isEquivalent,
  }),

  mcq('keep-the-one', {
    difficulty: 1,
    build(draw) {
      const [common, a, b] = draw.distinct(3, 2, 7);
      const n = draw.int(1, 2);
      const factor = term(common, { x: n });
      const parts = [term(common * a, { x: n + 2 }), term(common * b, { x: n + 1 }), factor];
      const quotients = [math`${a}x^2`, math`${b}x`, 1];
      const factored = (inside) => math`${factor}(${poly(inside)})`;
      const dropsOne = t`That loses the last term. ${leavesOne}`;
      const undivided = t`That does not divide \(${common * b}\) by \(${common}\).`;
      return {
        prompt: ask.equivalentTo(terms(...parts)),
        answer: factored([a, b, 1]),
        wrong: [
          [factored([a, b, 0]), dropsOne],
          [factored([a, common * b, 1]), undivided],
          [factored([a, common * b, 0]), [undivided, dropsOne]],
        ],
        hints: [t`Divide each term by the common factor, ${factor}.`],
        steps: [
          [
            t`Divide each term by the common factor, ${factor}.`,
            ...parts.map((part, index) => math`\dfrac{${part}}{${factor}} = ${quotients[index]}`),
          ],
          [t`Write the common factor outside, and the results inside.`, factored([a, b, 1])],
        ],
      };
    },
    check: isEquivalent,
  }),

  multiSelect('who-has-this-factor', {
    difficulty: 2,
    build(draw) {
      const [a, b] = draw.distinct(2, 2, 9);
      const right = draw.sample(
        [
          [poly([1, 0, -b * b]), say.twoSquares, math`(x + ${b})(x - ${b})`],
          [poly([a, a * b]), say.takeOut(a), math`${a}(x + ${b})`],
          [poly([1, b, 0]), say.takeOut('x'), math`x(x + ${b})`],
        ],
        draw.int(2, 3),
      );
      const factorsAs = (product) => t`That one factors as \(${product}\).`;
      return {
        prompt: t`Select every expression that has \(x + ${b}\) as a factor.`,
        answer: right.map(([expression]) => expression),
        wrong: [
          [
            poly([1, 0, b * b]),
            t`That is a sum of squares. The pattern works only for a difference.`,
          ],
          [poly([1, -b, 0]), factorsAs(math`x(x - ${b})`)],
          [poly([b, b]), factorsAs(math`${b}(x + 1)`)],
        ],
        hints: [t`Factor each expression. ${commonFirst}`],
        steps: right.map(([expression, reason, product]) => [
          reason,
          math`${expression} = ${product}`,
        ]),
      };
    },
    check: (option, { formulas: [factor] }) => divides(factor, option),
  }),

  orderSteps('factor-again', {
    difficulty: 2,
    build(draw) {
      const [a, b] = [draw.int(2, 7), draw.int(2, 3)];
      const expression = math`${a}x^5 - ${a * b ** 4}x`;
      const [fourth, second] = [math`(x^4 - ${b ** 4})`, math`(x^2 - ${b * b})`];
      const asSquares = math`(x^2)^2 - ${b * b}^2`;
      const [staying, pair] = [math`(x^2 + ${b * b})`, math`(x + ${b})(x - ${b})`];
      const seeSquares = t`Write what is left as ${asSquares}.`;
      const again = t`Factor the new difference of squares that appears.`;
      return {
        prompt: t`Put the steps for factoring ${expression} in order.`,
        answer: [
          rewriting(say.takeOut(term(a, 'x')), expression, math`${a}x${fourth}`),
          rewriting(seeSquares, fourth, math`(${asSquares})`),
          rewriting(
            t`Factor the difference of squares, so that one factor is ${staying}.`,
            asSquares,
            math`${staying}${second}`,
          ),
          rewriting(again, second, pair),
        ],
        hints: [t`\(${a}x^5\) is not a square. What must happen before you can see two squares?`],
        steps: [
          [say.takeOut(term(a, 'x')), math`${expression} = ${a}x${fourth}`],
          [t`${seeSquares} ${say.twoSquares}`, math`${a}x${staying}${second}`],
          [again, math`= ${a}x${staying}${pair}`],
        ],
      };
    },
    check: rewritesInTurn,
  }),

  numericChoice('other-factor-by-value', {
    difficulty: 2,
    build(draw) {
      const [b, gap, answer] = [draw.int(2, 6), draw.int(2, 5), draw.int(7, 15)];
      const [known, asked] = [math`x - ${b}y`, math`x + ${b}y`];
      const product = gap * answer;
      return {
        prompt: t`If \(x^2 - ${b * b}y^2 = ${product}\) and \(${known} = ${gap}\), what is the value of ${asked}?`,
        answer,
        wrong: [
          [product - gap, t`That subtracts \(${gap}\). The factors are multiplied, so divide.`],
          [product * gap, slip.multipliesInstead(gap)],
          [product, slip.stopsBeforeDividing(gap)],
          [gap, slip.otherValue(known, asked)],
        ],
        hints: [t`You do not need \(x\) or \(y\). Factor the left side of the first equation.`],
        steps: [
          [
            say.twoSquares,
            math`x^2 - (${b}y)^2 = ${product}`,
            math`(${asked})(${known}) = ${product}`,
          ],
          [move.substitute(gap, known), math`(${asked}) \cdot ${gap} = ${product}`],
          [move.divide(gap), math`${asked} = ${answer}`],
        ],
        where: { x: frac(answer + gap, 2), y: frac(answer - gap, 2 * b) },
      };
    },
    check(value, { formulas: [squares, known, asked] }) {
      const { x, y } = solveSystem([known, `${asked} = ${value}`]);
      return holds(squares, { x, y });
    },
  }),

  gridIn('squares-of-roots', {
    difficulty: 3,
    build(draw) {
      const [b, rootY, gap] = [draw.int(2, 3), draw.int(2, 5), draw.int(2, 5)];
      const rootX = b * rootY + gap;
      const total = rootX + b * rootY;
      const [added, subtracted] = [math`\sqrt{x} + ${b}\sqrt{y}`, math`\sqrt{x} - ${b}\sqrt{y}`];
      return {
        prompt: t`If \(x - ${b * b}y = ${total * gap}\) and \(${added} = ${total}\), what is the value of \(x\)?`,
        answer: rootX ** 2,
        wrong: [
          [rootX, slip.otherValue(math`\sqrt{x}`, 'x')],
          [rootY ** 2, slip.otherValue('y', 'x')],
          [gap, slip.otherValue(subtracted, 'x')],
        ],
        hints: [
          t`\(x\) is the square of \(\sqrt{x}\). What is \(${b * b}y\) the square of?`,
          t`Factor the left side of the first equation. One factor is ${added}.`,
        ],
        steps: [
          [
            say.twoSquares,
            math`(\sqrt{x})^2 - (${b}\sqrt{y})^2 = ${total * gap}`,
            math`(${added})(${subtracted}) = ${total * gap}`,
          ],
          [t`${move.substitute(total, added)} ${move.divide(total)}`, math`${subtracted} = ${gap}`],
          [
            t`Add the second equation, so that \(\sqrt{y}\) cancels.`,
            math`2\sqrt{x} = ${2 * rootX}`,
          ],
          [move.divide(2), math`\sqrt{x} = ${rootX}`],
          [move.square, math`x = ${rootX ** 2}`],
        ],
        where: { x: rootX ** 2, y: rootY ** 2 },
      };
    },
    check: (x, { equations: [line, roots] }) => holds(roots, { x, y: solve(line, { x })[0] }),
  }),

  mcq('hidden-common-factor', {
    difficulty: 3,
    build(draw) {
      const [a, b, c] = [draw.int(2, 3), draw.int(1, 7), draw.int(2, 6)];
      const side = draw.pick([1, -1]);
      const chunk = poly([a, b]);
      const expression = math`(${chunk})^3 - ${c * c * a}x - ${c * c * b}`;
      const answer = poly([a, b + side * c]);
      draw.require(gcd(a, b) === 1 && ![c, 2 * c, c * c, c / 2].includes(b));
      return {
        prompt: say.whichFactor(expression),
        answer,
        wrong: [
          [poly([a, b + side * c * c]), t`That does not take the square root of \(${c * c}\).`],
          [poly([a, -b]), mistake.factorSign(chunk)],
          [poly([a, side * c]), t`That loses the \(${b}\). All of ${chunk} is squared.`],
        ],
        hints: [
          t`Do not multiply out. Take \(${-c * c}\) out of the last two terms.`,
          t`${say.takeOut(chunk)} Which two squares are left?`,
        ],
        steps: [
          [
            t`Take \(${-c * c}\) out of the last two terms.`,
            expression,
            math`= (${chunk})^3 - ${c * c}(${chunk})`,
          ],
          [say.takeOut(chunk), math`(${chunk})((${chunk})^2 - ${c * c})`],
          [
            say.twoSquares,
            math`(${chunk})^2 - ${c}^2`,
            math`= (${chunk} + ${c})(${chunk} - ${c})`,
            math`= ${binomial(a, b + c)}${binomial(a, b - c)}`,
          ],
          t`One factor is ${answer}.`,
        ],
      };
    },
    check: isFactor,
  }),
];

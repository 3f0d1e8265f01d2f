import { rectangle } from '../../../src/figures/geometry/index.js';
import {
  ask,
  asWritten,
  equivalent,
  gridIn,
  math,
  mcq,
  move,
  multiSelect,
  near,
  numericChoice,
  slip,
  solve,
  t,
  term,
  valueOf,
} from '../../kit/index.js';
import { isEquivalentToPrompt } from '../shared/foundations.js';

export const needs = ['signed-numbers', 'order-of-operations', 'powers-and-roots'];

export const story = {
  text: t`You walk a neighbor's dog, but you have not agreed on the price of a walk yet. On Saturday you do
    3 walks and get a $2 tip. On Sunday you do 2 walks and get a $4 tip. How can you write your total
    pay before you know the price? And what is the total if a walk pays $8?`,
  picture: {
    kind: 'scene',
    description: t`A teenager walks a dog. Saturday has 3 walks and a $2 tip. Sunday has 2 walks and a $4 tip.`,
    backdrop: 'park',
    props: [
      { prop: 'teen', at: 13, look: 7, pose: 'walk' },
      { prop: 'dog', at: 42, size: 1.1 },
      {
        prop: 'calendar',
        id: 'saturday',
        at: 48,
        up: 28,
        text: [t`Saturday`, t`${3} walks`, t`$2 tip`],
      },
      {
        prop: 'calendar',
        id: 'sunday',
        at: 81,
        up: 28,
        text: [t`Sunday`, t`${2} walks`, t`$4 tip`],
      },
      { prop: 'bench', at: 80 },
    ],
  },
};

const touchingMultiplies = t`A number right next to a letter means multiply.`;
const likeTerms = t`Like terms have the same letters, with the same exponents.`;
const gather = t`Put like terms side by side. Each term keeps the sign in front of it.`;

export const worked = {
  steps: [
    {
      math: math`x + x + x = \changed{3x}`,
      caption: t`Call the price of one walk \(x\). A letter that stands for a number is a variable. Three walks pay 3 times \(x\), written \(3x\).`,
    },
    {
      math: math`3x + 2 + 2x + 4`,
      caption: t`Write Saturday's walks and tip, then Sunday's. Each piece that is added is called a term.`,
    },
    {
      math: math`= \changed{3x + 2x} + 2 + 4`,
      caption: t`\(3x\) and \(2x\) have the same letter part, so they are called like terms. You can add in any order, so put them side by side.`,
    },
    {
      math: math`= \changed{5x} + 2 + 4`,
      caption: t`3 walks and 2 walks make 5 walks. To combine like terms, add the numbers in front. Those numbers are called coefficients.`,
    },
    {
      math: math`= 5x + \changed{6}`,
      caption: t`The tips are plain numbers, or constants, so they combine too. Stop here: 5 walks and 6 dollars do not make 11 walks.`,
    },
    {
      math: math`5 \times \changed{8} + 6`,
      caption: t`Now a walk pays $8. ${move.substitute(8, 'x')} Write the times sign back in: this is 5 times 8, not 58.`,
    },
    { math: math`= 40 + 6 = \changed{46}`, caption: t`Multiply first, then add. You earn $46.` },
  ],
};

const loneLetter = (letter) =>
  t`A letter alone counts once: \(${letter}\) means \(${asWritten`1${letter}`}\).`;

export const review = {
  points: [
    t`${touchingMultiplies} When \(x\) is 4, \(3x\) is 12, not 34.`,
    t`${likeTerms} Combine them by adding or subtracting the numbers in front: \(7x - 2x = 5x\).`,
    loneLetter('x'),
  ],
  trap: t`\(3x + 2\) is not \(5x\). A term with a letter and a plain number cannot be combined.`,
};

const joinsUnlike = t`That combines a plain number with an \(x\) term. They are not like terms.`;
const multiplyFirst = t`Multiply before you add or subtract.`;
const isValueAtX = (value, { formulas: [setting, expression] }) =>
  near(value, valueOf(expression, { x: setting }));

export const templates = [
  mcq('combine-like-terms', {
    difficulty: 1,
    build(draw) {
      const [a, b, c, d] = draw.distinct(4, 2, 8);
      const expression = math`${a}x + ${b} + ${c}x + ${d}`;
      const answer = math`${a + c}x + ${b + d}`;
      return {
        prompt: ask.equivalentTo(expression),
        answer,
        wrong: [
          [math`${a + b + c + d}x`, joinsUnlike],
          [
            math`${a + c}x^2 + ${b + d}`,
            t`Adding changes only the number in front. The \(x\) does not become \(x^2\).`,
          ],
          [
            math`${a * c}x + ${b + d}`,
            t`That multiplies \(${a}\) and \(${c}\). The terms are added.`,
          ],
        ],
        hints: [
          t`Equivalent expressions are equal for every value of \(x\). Start with the two terms that have an \(x\).`,
        ],
        steps: [
          [t`Add the numbers in front of \(x\).`, math`${a}x + ${c}x = ${a + c}x`],
          [t`Add the plain numbers.`, math`${b} + ${d} = ${b + d}`],
          [t`These two results are not like terms, so they stay apart.`, answer],
        ],
      };
    },
    check: isEquivalentToPrompt,
  }),

  numericChoice('put-in-a-number', {
    difficulty: 1,
    build(draw) {
      const [a, b, x] = draw.distinct(3, 2, 9);
      return {
        prompt: ask.ifThenValueOf(math`x = ${x}`, math`${a}x + ${b}`),
        answer: a * x + b,
        wrong: [
          [10 * a + x + b, t`That reads \(${a}x\) as \(${10 * a + x}\). ${touchingMultiplies}`],
          [a + x + b, t`That reads \(${a}x\) as \(${a} + ${x}\). ${touchingMultiplies}`],
          [
            (a + b) * x,
            t`That reads \(${a}x + ${b}\) as \(${a + b}x\). Only the \(${a}\) is multiplied by \(x\).`,
          ],
          [a * (x + b), t`That adds too early. ${multiplyFirst}`],
        ],
        hints: [t`${move.substitute(x, 'x')} ${touchingMultiplies}`],
        steps: [
          [t`${move.substitute(x, 'x')} ${touchingMultiplies}`, math`${a} \times ${x} + ${b}`],
          [multiplyFirst, math`${a * x} + ${b} = ${a * x + b}`],
        ],
      };
    },
    check: isValueAtX,
  }),

  multiSelect('spot-like-terms', {
    difficulty: 1,
    build(draw) {
      const [letter, other] = draw.pick([
        ['x', 'y'],
        ['y', 'x'],
        ['a', 'b'],
        ['n', 'm'],
      ]);
      const [shown, second, third] = draw.distinct(3, 2, 9);
      const counts = draw.sample([1, second, -third], draw.int(2, 3));
      return {
        prompt: t`Select every term that can be added to \(${shown}${letter}\) to make a single term.`,
        answer: counts.map((count) => term(count, letter)),
        wrong: [
          [
            term(shown, other),
            t`That has a different letter, which can stand for a different number.`,
          ],
          [math`${shown}`, t`That is a plain number, with no \(${letter}\).`],
          [math`${second}${letter}^2`, t`That has a different exponent. ${likeTerms}`],
        ],
        hints: [t`Cover the number in front of each term. Is exactly \(${letter}\) left?`],
        steps: [
          counts.includes(1) ? t`${likeTerms} ${loneLetter(letter)}` : likeTerms,
          [
            move.combine,
            ...counts.map(
              (count) =>
                math`${shown}${letter} + ${term(count, letter)} = ${term(shown + count, letter)}`,
            ),
          ],
        ],
      };
    },
    check(option, { formulas: [shown] }) {
      const ratioAt = (first, second) => {
        const values = { x: first, a: first, n: first, y: second, b: second, m: second };
        return valueOf(option, values) / valueOf(shown, values);
      };
      return near(ratioAt(2, 3), ratioAt(5, 11));
    },
  }),

  gridIn('put-in-a-negative', {
    difficulty: 2,
    build(draw) {
      const [size, b] = draw.distinct(2, 2, 7);
      const x = -size;
      const [square, product] = [size ** 2, b * size];
      return {
        prompt: ask.ifThenValueOf(math`x = ${x}`, math`x^2 - ${b}x`),
        answer: square + product,
        wrong: [
          [square - product, slip.losesMinus(x)],
          [
            product - square,
            t`That makes \(x^2\) negative. A negative times a negative is positive.`,
          ],
        ],
        hints: [t`Write \((${x})\), with its parentheses, in place of each \(x\).`],
        steps: [
          [
            t`${move.substitute(x, 'x')} Parentheses keep the minus sign with its number.`,
            math`${x}^2 - ${b} \times ${x}`,
          ],
          [
            t`Work out the exponent, and then the multiplication.`,
            math`${x}^2 = (${x}) \times ${x} = ${square}`,
            math`${b} \times ${x} = ${-product}`,
          ],
          [
            t`Subtracting a negative is the same as adding.`,
            math`${square} - ${-product} = ${square} + ${product} = ${square + product}`,
          ],
        ],
      };
    },
    check: isValueAtX,
  }),

  mcq('distance-around', {
    difficulty: 2,
    build(draw) {
      const a = draw.int(3, 5);
      const b = draw.int(1, a);
      const length = math`${a}x - ${b}`;
      const answer = math`${2 * a + 2}x - ${2 * b}`;
      const x = b / (a - 2);
      const gathered = math`${a}x + x + ${a}x + x - ${b} - ${b}`;
      const addSides = t`Opposite sides of a rectangle are equal. Add all four sides.`;
      return {
        prompt: t`Which expression gives the total distance around the rectangle shown?`,
        figure: {
          kind: 'geometry',
          description: t`A rectangle with a length of ${length} and a width of \(x\).`,
          points: rectangle('ABCD', a * x - b, x),
          polygons: [{ of: 'ABCD', fill: true }],
          segments: [
            { of: 'AB', label: length },
            { of: 'BC', label: math`x` },
          ],
        },
        answer,
        wrong: [
          [math`${a + 1}x - ${b}`, t`That adds only the two labeled sides. A rectangle has four.`],
          [
            math`${2 * a}x - ${2 * b}`,
            t`That leaves out the two sides of length \(x\). ${loneLetter('x')}`,
          ],
          [math`${2 * (a + 1 - b)}x`, joinsUnlike],
          [
            math`${2 * a + 2}x + ${2 * b}`,
            t`Subtracting \(${b}\) twice takes away \(${2 * b}\). The two minus signs do not make a plus.`,
          ],
        ],
        hints: [addSides],
        steps: [
          [addSides, math`${length} + x + ${length} + x`],
          [gather, math`= ${gathered}`],
          [t`${move.combine} ${loneLetter('x')}`, math`${gathered} = ${answer}`],
        ],
      };
    },
    check(option, { figure }) {
      const sides = figure.segments.map(({ label }) => label.replace(/\\[()]/g, ''));
      return equivalent(option, `2(${sides.join(' + ')})`);
    },
  }),

  numericChoice('hidden-pairs', {
    difficulty: 3,
    build(draw) {
      const [pairs, removed, total, extra] = [
        draw.int(3, 6),
        draw.int(2, 5),
        draw.int(5, 12),
        draw.int(2, 9),
      ];
      const expression = math`${pairs + removed}x + y - ${removed}x + ${pairs - 1}y - ${extra}`;
      const answer = pairs * total - extra;
      return {
        prompt: ask.ifThenValueOf(math`x + y = ${total}`, expression),
        answer,
        wrong: [
          [
            2 * pairs * total - extra,
            t`That uses \(${total}\) for each letter. It is the value of both together.`,
          ],
          [pairs * total, t`That stops one step early. You still need to subtract \(${extra}\).`],
          [pairs * total + extra, slip.addsInstead(extra)],
          [total - extra, t`That counts \(x + y\) only once. It is there ${pairs} times.`],
        ],
        hints: [
          t`You do not need \(x\) or \(y\) alone. ${move.combine}`,
          t`How many pairs of one \(x\) and one \(y\) are in \(${pairs}x + ${pairs}y\)?`,
        ],
        steps: [
          [
            move.combine,
            math`${pairs + removed}x - ${removed}x = ${pairs}x`,
            math`y + ${pairs - 1}y = ${pairs}y`,
          ],
          t`That leaves \(${pairs}x + ${pairs}y - ${extra}\). Pair each \(x\) with a \(y\), and you have ${pairs} copies of \(x + y\).`,
          [
            t`Each copy is worth \(${total}\).`,
            math`${pairs} \times ${total} - ${extra} = ${pairs * total} - ${extra} = ${answer}`,
          ],
        ],
      };
    },
    check: (value, { formulas: [condition, expression] }) =>
      [1, 4].every((x) => near(value, valueOf(expression, { x, y: solve(condition, { x })[0] }))),
  }),
];

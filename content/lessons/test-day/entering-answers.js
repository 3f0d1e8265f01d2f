import { gradeGridIn } from '../../../src/rules/gridIn.js';
import {
  ask,
  fixed,
  frac,
  gcd,
  gridIn,
  holds,
  isIncreasing,
  list,
  math,
  mcq,
  money,
  move,
  multiSelect,
  near,
  orderSteps,
  percent,
  round,
  slip,
  solve,
  t,
  verbatim,
} from '../../kit/index.js';

export const needs = ['equivalent-fractions', 'adding-fractions', 'decimals-and-rounding'];

export const story = {
  text: t`Three friends share 2 pizzas and a bill of $10.50. Each gets \(\frac{2}{3}\) of a pizza and
    pays \(3\frac{1}{2}\) dollars. On the SAT, about one question in four has no choices. You type
    your answer into a small box, and a computer marks it. How would you type these two numbers?`,
  picture: {
    kind: 'scene',
    description: t`Two pizzas, each cut in three, and a bill of $10.50 for 3 friends.`,
    backdrop: 'cafe',
    props: [
      { prop: 'pizza', at: 30, count: 2, slices: 3, label: t`\(\frac{2}{3}\) of a pizza each` },
      { prop: 'receipt', at: 79, size: 1.3, text: [money(10.5), t`3 friends`] },
    ],
  },
};

const entryTable = (rows) => ({
  kind: 'table',
  description: t`Ways to type the number, and how each is marked.`,
  head: [t`You type`, t`Result`],
  rows: rows.map(([entry, result]) => [verbatim(entry), result]),
});
const [right, tooShort, notAllowed] = [t`Correct`, t`Wrong: too short`, t`Not allowed`];

const boxSize = t`The box holds 5 characters, or 6 with a minus sign. A point or a slash counts as one.`;
const fillTheBox = t`A decimal that is too long must fill the box. You may round it or cut it off.`;
const noMixedNumbers = t`Type a mixed number as one fraction or as a decimal.`;
const noSymbols = t`Leave out dollar signs, percent signs, commas and units.`;
const onlyOne = t`If more than one answer is right, type just one.`;

export const worked = {
  steps: [
    {
      caption: t`${boxSize} So ${verbatim('2/3')} fits. A fraction is exact, and you do not have to reduce it.`,
      figure: entryTable([
        ['2/3', right],
        ['4/6', right],
      ]),
    },
    {
      math: math`2 \div 3 \approx \changed{0.666667}`,
      caption: t`As a decimal, this number never ends. ${fillTheBox}`,
      figure: entryTable([
        ['.6666', right],
        ['.6667', right],
        ['0.667', right],
        ['0.67', tooShort],
        ['.67', tooShort],
      ]),
    },
    {
      math: math`\frac{31}{2} = 15.5`,
      caption: t`A whole number with a fraction, like \(3\frac{1}{2}\), is a mixed number. The box has no spaces. So it would read your entry as ${verbatim('31/2')}, which is far too big.`,
      figure: null,
    },
    {
      math: math`3\frac{1}{2} = \frac{6}{2} + \frac{1}{2} = \changed{\frac{7}{2}}`,
      caption: t`${noMixedNumbers} Three wholes are 6 halves, and one more makes 7.`,
      figure: entryTable([
        ['7/2', right],
        ['3.5', right],
        ['31/2', t`Wrong: another number`],
      ]),
    },
    {
      caption: t`${noSymbols} Always use a point for a decimal. ${onlyOne}`,
      figure: entryTable([
        ['3.50', right],
        ['$3.50', notAllowed],
        ['3,50', notAllowed],
      ]),
    },
  ],
};

export const review = {
  points: [boxSize, noMixedNumbers, t`${noSymbols} ${onlyOne}`],
  trap: t`${fillTheBox} For \(\frac{2}{3}\), the entry ${verbatim('.67')} is wrong.`,
};

const withoutZero = (decimal) => verbatim(decimal.replace(/^0/, ''));
const rounded = (value, places) => round(value, places).toFixed(places);
const leavesRoom = t`That leaves room for more digits. ${fillTheBox}`;
const mixed = (whole, top, bottom) => math`${whole}\frac{${top}}{${bottom}}`;

/** By the test's rules, without the app's extra tolerance. */
function isAccepted(entry, value) {
  const { verdict, code } = gradeGridIn(entry, [frac(round(value, 8)).simplify(1e-7).toFraction()]);
  return verdict === 'correct' && !code;
}

export const templates = [
  multiSelect('which-entries-count', {
    difficulty: 1,
    build(draw) {
      const bottom = draw.pick([6, 7, 9, 11]);
      const top = draw.int(2, bottom - 1);
      draw.require(gcd(top, bottom) === 1);
      const value = top / bottom;
      const fraction = verbatim(draw.pick([`${top}/${bottom}`, `${2 * top}/${2 * bottom}`]));
      const decimal = draw.pick([withoutZero(rounded(value, 4)), verbatim(rounded(value, 3))]);
      return {
        prompt: t`Your answer is ${frac(top, bottom)}. Select every entry that is marked right.`,
        answer: [fraction, decimal],
        wrong: [
          [withoutZero(rounded(value, 2)), leavesRoom],
          [verbatim(rounded(value, draw.int(1, 2))), leavesRoom],
        ],
        hints: [t`Count the characters in each decimal. Does it fill the box?`],
        steps: [
          t`The entry ${fraction} is exactly equal to your answer, and it fits.`,
          [fillTheBox, math`${top} \div ${bottom} \approx ${fixed(value, 6)}`],
          t`The entry ${decimal} uses all 5 characters.`,
        ],
      };
    },
    check: (entry, { numbers: [value] }) => isAccepted(entry, value),
  }),

  gridIn('type-a-mixed-number', {
    difficulty: 1,
    build(draw) {
      const [whole, bottom] = [draw.int(2, 7), draw.int(3, 8)];
      const top = draw.int(1, bottom - 1);
      draw.require(gcd(top, bottom) === 1);
      const answer = frac(whole * bottom + top, bottom);
      return {
        prompt: t`Your answer is ${mixed(whole, top, bottom)}. Type it as you would on the test.`,
        answer,
        wrong: [
          [
            frac(10 * whole + top, bottom),
            t`The box reads that as \(\frac{${10 * whole + top}}{${bottom}}\). ${noMixedNumbers}`,
          ],
          [
            frac(whole * top, bottom),
            t`That multiplies the whole number by the fraction. A mixed number adds them.`,
          ],
        ],
        hints: [t`Write \(${whole}\) as a fraction with \(${bottom}\) on the bottom.`],
        steps: [
          [
            t`Write \(${whole}\) as a fraction with \(${bottom}\) on the bottom.`,
            math`\frac{${whole} \times ${bottom}}{${bottom}} = \frac{${whole * bottom}}{${bottom}}`,
          ],
          [
            t`Add the fraction.`,
            math`\frac{${whole * bottom}}{${bottom}} + ${frac(top, bottom)} = ${answer}`,
          ],
          t`Type ${verbatim(answer.toFraction())} in the box.`,
        ],
      };
    },
    check: (entry, { numbers: [value] }) => near(entry, value),
  }),

  orderSteps('lookalike-entries', {
    difficulty: 1,
    build(draw) {
      const [whole, bottom] = [draw.int(3, 9), draw.pick([2, 4, 5])];
      const tops = [whole, whole * bottom + 1, 10 * whole + 1];
      const [small, proper, squashed] = tops.map((top) => verbatim(`${top}/${bottom}`));
      const entries = [small, verbatim(`${whole}.1`), proper, squashed];
      const divide = t`For a fraction, divide the top by the bottom.`;
      return {
        prompt: t`Four students try to type ${mixed(whole, 1, bottom)}. Order their entries from the least value to the greatest.`,
        answer: entries,
        hints: [divide],
        steps: [
          [divide, ...tops.map((top) => math`${top} \div ${bottom} = ${top / bottom}`)],
          t`So the order is ${list(entries)}. Only ${proper} equals ${mixed(whole, 1, bottom)}.`,
        ],
      };
    },
    check: (entries) => isIncreasing(entries.map((entry) => Number(frac(entry)))),
  }),

  mcq('only-the-number', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [price, off] = [draw.int(1600, 2800, 200), draw.int(15, 35, 5)];
      const saving = (price * off) / 100;
      const cost = price - saving;
      return {
        prompt: t`A piano costs ${money(price)}. In a sale it is ${percent(off)} off. Which entry gives its sale price, in dollars?`,
        answer: verbatim(cost),
        wrong: [
          [verbatim(`$${cost}`), noSymbols],
          [verbatim(cost.toLocaleString('en-US')), noSymbols],
          [verbatim(saving), t`That is the amount saved, not the sale price.`],
        ],
        hints: [t`First find ${percent(off)} of the price.`],
        steps: [
          [
            t`First find ${percent(off)} of the price.`,
            math`${off / 100} \times ${price} = ${saving}`,
          ],
          [t`Take that off the price.`, math`${price} - ${saving} = ${cost}`],
          t`${noSymbols} Type ${verbatim(cost)} in the box.`,
        ],
      };
    },
    check: (entry, { numbers: [price, off] }) => isAccepted(entry, price * (1 - off / 100)),
  }),

  gridIn('either-solution', {
    difficulty: 2,
    build(draw) {
      const [a, c] = draw.sample([3, 6, 7, 9], 2);
      const [b, d] = draw.distinct(2, 2, 11);
      draw.require(gcd(a, b) === 1 && gcd(c, d) === 1);
      const factors = [
        [a, b],
        [c, d],
      ];
      const solutions = factors.map(([times, plus]) => frac(-plus, times));
      const [first, second] = solutions.map((solution) => verbatim(solution.toFraction()));
      const zeroFactor = t`A product is 0 when one of its factors is 0.`;
      return {
        prompt: [math`(${a}x + ${b})(${c}x + ${d}) = 0`, ask.possibleValueOf('x')],
        answer: solutions,
        wrong: [
          ...solutions.map((solution) => [solution.neg(), slip.losesMinus(solution)]),
          ...factors.map(([times, plus]) => [-plus, slip.stopsBeforeDividing(times)]),
        ],
        hints: [t`${zeroFactor} ${onlyOne}`],
        steps: [
          [zeroFactor, math`${a}x + ${b} = 0`],
          [
            t`${move.subtract(b)} ${move.divide(a)}`,
            math`${a}x = ${-b}`,
            math`x = ${solutions[0]}`,
          ],
          t`In the same way, the other factor gives \(x = ${solutions[1]}\). Type either ${first} or ${second}, with its minus sign.`,
        ],
        where: { x: solutions },
      };
    },
    check: (x, { equations }) => holds(equations, { x }),
  }),

  mcq('fraction-too-long', {
    difficulty: 3,
    build(draw) {
      const [m, n] = draw.distinct(2, 3, 9);
      const top = draw.int(4, 9);
      const side = frac(m + n, m * n);
      const x = frac(top, side);
      const entry = rounded(x, 2);
      const hasty = rounded(top / round(side, 2), 2);
      draw.require(gcd(m, n) === 1 && x.toFraction().length > 5);
      draw.require(Math.abs(hasty - x) > 0.02 && !entry.endsWith('0'));
      // Cut off, 10.909 is 10.90, and then the short entry 10.9 could be defended too.
      draw.require(Math.floor(100 * x) % 10 !== 0);
      return {
        prompt: [
          math`\frac{${top}}{x} - \frac{1}{${m}} = \frac{1}{${n}}`,
          t`You solve the given equation on the test. Which entry is marked right?`,
        ],
        answer: verbatim(entry),
        wrong: [
          [verbatim(x.toFraction()), t`That is the exact value, but it does not fit. ${boxSize}`],
          [verbatim(rounded(x, 1)), leavesRoom],
          [
            verbatim(hasty),
            t`That rounds ${side} to ${fixed(side, 2)} along the way. Round only at the end.`,
          ],
        ],
        hints: [
          t`${move.add(frac(1, m))} Keep the fractions exact.`,
          t`When you have \(x\), count the characters in its fraction.`,
        ],
        steps: [
          [
            move.add(frac(1, m)),
            math`\frac{${top}}{x} = \frac{${m}}{${m * n}} + \frac{${n}}{${m * n}} = ${side}`,
          ],
          [move.multiply(math`${m * n}x`), math`${top * m * n} = ${m + n}x`],
          [move.divide(m + n), math`x = ${x}`],
          [t`That fraction does not fit, so use its decimal.`, math`${x} \approx ${fixed(x, 4)}`],
          t`The entry ${verbatim(entry)} uses all 5 characters.`,
        ],
        where: { x },
      };
    },
    check: (entry, { equations }) => isAccepted(entry, solve(equations[0])[0]),
  }),
];

import {
  ascending,
  ask,
  frac,
  gcd,
  gridIn,
  holds,
  math,
  mcq,
  move,
  numericChoice,
  orderSteps,
  poly,
  range,
  slip,
  solve,
  state,
  t,
  term,
  terms,
} from '../../kit/index.js';
import { isEquivalent, mistake, rewritesInTurn, rewriting, say } from '../shared/expressions.js';

export const needs = [
  'adding-fractions',
  'multiplying-fractions',
  'factoring-trinomials',
  'matching-coefficients',
];

export const story = {
  text: t`You walk 6 kilometers to collect your bike from the repair shop, at \(x\) kilometers an
    hour. You ride home 3 times as fast. Time is distance divided by speed, so the walk takes
    \(\frac{6}{x}\) hours and the ride takes \(\frac{6}{3x}\) hours. What is your total time, as
    one fraction?`,
  picture: {
    kind: 'scene',
    description: t`A teenager walks 6 kilometers at speed \(x\) toward a bike with speed \(3x\).`,
    backdrop: 'road',
    props: [
      { prop: 'teen', at: 16, look: 3, pose: 'walk', label: t`Speed: \(x\)` },
      { prop: 'bike', at: 79, color: 'red', label: t`Speed: \(3x\)` },
    ],
    arrows: [{ from: 'teen', to: 'bike', style: 'measure', label: t`6 km` }],
  },
};

const sameBottom = t`To add or subtract fractions, first give them the same bottom.`;
const addTops = t`Add the tops and keep the bottom.`;
const onlyFactors = t`You can cancel only a factor of the whole top and the whole bottom.`;
const scaleUp = (fraction, factor) =>
  t`Multiply the top and the bottom of \(${fraction}\) by \(${factor}\).`;
const flipSecond = t`To divide by a fraction, flip it and multiply.`;

export const worked = {
  steps: [
    {
      math: math`\frac{6}{x} + \frac{6}{3x}`,
      caption: t`A fraction made of polynomials is called a rational expression. The usual rules apply. ${sameBottom}`,
    },
    {
      math: math`= \changed{\frac{18}{3x}} + \frac{6}{3x}`,
      caption: t`${scaleUp(math`\frac{6}{x}`, 3)} Its value does not change.`,
    },
    { math: math`= \frac{\changed{24}}{3x}`, caption: addTops },
    {
      math: math`= \frac{\changed{3} \cdot 8}{\changed{3} \cdot x} = \frac{8}{x}`,
      caption: t`${move.reduce(3)} This is called canceling. Your trip takes \(\frac{8}{x}\) hours.`,
    },
    {
      math: math`\frac{x^2 + 3x}{x^2 - 9} = \frac{x\changed{(x + 3)}}{(x - 3)\changed{(x + 3)}}`,
      caption: t`What if the top and the bottom have several terms? Factor them first, to see what they share.`,
    },
    {
      math: math`= \frac{x}{x - 3}`,
      caption: t`Cancel \(x + 3\). The \(x\) that is left cannot cancel, because it does not multiply the whole bottom.`,
    },
  ],
};

export const review = {
  points: [
    t`To simplify a fraction, factor the top and the bottom. Then cancel the factors they share.`,
    t`${sameBottom} Never add the bottoms.`,
    t`A question may limit \(x\) only to keep a bottom from being 0. The steps stay the same.`,
  ],
  trap: t`${onlyFactors} In \(\frac{x + 6}{x + 2}\), nothing cancels.`,
};

const over = (top, bottom) => math`\dfrac{${top}}{${bottom}}`;
const askEquivalent = (expression) => t`${state.positive('x')} ${ask.equivalentTo(expression)}`;
const forPositiveX = t`The equation is true for all positive values of \(x\).`;
const factorTop = t`Factor the top.`;
const cancel = (factor) => t`Cancel \(${factor}\).`;

export const templates = [
  mcq('add-two-fractions', {
    difficulty: 1,
    build(draw) {
      const [a, b, n] = [draw.int(2, 7), draw.int(1, 9), draw.int(2, 5)];
      const [bottom, addedBottoms] = [term(n, 'x'), term(n + 1, 'x')];
      const [first, second] = [over(a, 'x'), over(b, bottom)];
      const answer = over(a * n + b, bottom);
      const addsBottoms = t`That adds the bottoms. ${sameBottom}`;
      draw.require(gcd(b, n) === 1 && gcd(a + b, n * (n + 1)) === 1 && gcd(a * n + b, n + 1) === 1);
      return {
        prompt: askEquivalent(math`${first} + ${second}`),
        answer,
        wrong: [
          [over(a + b, addedBottoms), addsBottoms],
          [over(a * n + b, addedBottoms), addsBottoms],
          [over(a + b, bottom), t`That multiplies the first bottom by \(${n}\), but not its top.`],
        ],
        hints: [t`${sameBottom} What turns \(x\) into ${bottom}?`],
        steps: [
          [scaleUp(first, n), math`${first} + ${second} = ${over(a * n, bottom)} + ${second}`],
          [addTops, math`= ${answer}`],
        ],
      };
    },
    check: isEquivalent,
  }),

  mcq('factor-then-cancel', {
    difficulty: 2,
    build(draw) {
      const [p, q] = draw.distinct(2, 2, 8);
      const [top, bottom] = [poly([1, p, 0]), poly([1, p + q, p * q])];
      const answer = over('x', poly([1, q]));
      const cancelsTerm = (part) =>
        t`That cancels \(${part}\), which is only a term. ${onlyFactors}`;
      return {
        prompt: askEquivalent(over(top, bottom)),
        answer,
        wrong: [
          [over(term(p, 'x'), poly([p + q, p * q])), cancelsTerm('x^2')],
          [over(1, q), cancelsTerm('x')],
          [
            over('x', poly([1, p])),
            t`That keeps the wrong factor. It is \(x + ${p}\) that cancels.`,
          ],
        ],
        hints: [t`Factor the top and the bottom. Which factor do they share?`],
        steps: [
          [factorTop, math`${top} = x(x + ${p})`],
          [say.factorPair(p, q), math`${bottom} = (x + ${p})(x + ${q})`],
          [cancel(poly([1, p])), math`\dfrac{x(x + ${p})}{(x + ${p})(x + ${q})} = ${answer}`],
        ],
      };
    },
    check: isEquivalent,
  }),

  orderSteps('add-then-simplify', {
    difficulty: 2,
    build(draw) {
      const [a, p] = draw.distinct(2, 2, 7);
      const shared = poly([1, p]);
      const bottom = math`x(${shared})`;
      const [first, second] = [over(a, shared), over(a * p, bottom)];
      const lines = [
        math`${first} + ${second}`,
        math`${over(term(a, 'x'), bottom)} + ${second}`,
        over(poly([a, a * p]), bottom),
        over(math`${a}(${shared})`, bottom),
        over(a, 'x'),
      ];
      const moves = [scaleUp(first, 'x'), addTops, factorTop, cancel(shared)];
      return {
        prompt: t`Put the steps for simplifying ${lines[0]} in order.`,
        answer: moves.map((words, index) => rewriting(words, lines[index], lines[index + 1])),
        hints: [sameBottom],
        steps: moves.map((words, index) => [words, lines[index], math`= ${lines[index + 1]}`]),
      };
    },
    check: rewritesInTurn,
  }),

  mcq('subtract-unlike-bottoms', {
    difficulty: 2,
    build(draw) {
      const [b, a] = ascending(draw.distinct(2, 2, 7));
      const [q, p] = ascending(draw.distinct(2, 1, 7));
      const [first, second] = [poly([1, p]), poly([1, q])];
      const bottom = math`(${first})(${second})`;
      const top = poly([a - b, a * q - b * p]);
      const crossed = math`${a}(${second}) - ${b}(${first})`;
      return {
        prompt: askEquivalent(math`${over(a, first)} - ${over(b, second)}`),
        answer: over(top, bottom),
        wrong: [
          [over(poly([a - b, a * q + b * p]), bottom), mistake.subtractsFirstOnly],
          [over(a - b, bottom), t`That changes the bottoms without changing the tops.`],
          [
            over(poly([a - b, a * p - b * q]), bottom),
            t`That multiplies each top by its own bottom. Use the other fraction's bottom.`,
          ],
        ],
        hints: [t`${sameBottom} Use ${bottom}.`],
        steps: [
          [
            t`Multiply the top and the bottom of each fraction by the other fraction's bottom.`,
            math`${over(a, first)} - ${over(b, second)}`,
            math`= ${over(crossed, bottom)}`,
          ],
          [
            t`${say.expand} ${say.flipSigns}`,
            math`= ${over(terms([a, 'x'], a * q, [-b, 'x'], -b * p), bottom)}`,
          ],
          [move.combine, math`= ${over(top, bottom)}`],
        ],
      };
    },
    check: isEquivalent,
  }),

  mcq('divide-two-fractions', {
    difficulty: 2,
    build(draw) {
      const [p, n, a] = [draw.int(2, 9), draw.int(2, 5), draw.int(2, 3)];
      const [squares, shared, kept] = [poly([1, 0, -p * p]), poly([1, p]), poly([1, -p])];
      const [small, large] = [term(a, 'x'), term(a * n, 'x')];
      const quotient = math`${over(squares, small)} \div ${over(shared, large)}`;
      const wrongFactor = t`That keeps the wrong factor. It is ${shared} that cancels.`;
      return {
        prompt: askEquivalent(quotient),
        answer: math`${n}(${kept})`,
        wrong: [
          [math`${n}(${shared})`, wrongFactor],
          [over(kept, n), slip.dividesInstead(n)],
          [over(shared, n), [wrongFactor, slip.dividesInstead(n)]],
        ],
        hints: [t`${flipSecond} Factor ${squares}.`],
        steps: [
          [flipSecond, quotient, math`= ${over(squares, small)} \cdot ${over(large, shared)}`],
          [say.twoSquares, math`= \dfrac{${large}(${shared})(${kept})}{${small}(${shared})}`],
          [
            t`${cancel(shared)} ${move.reduce(small)}`,
            math`\dfrac{${large}(${kept})}{${small}} = ${n}(${kept})`,
          ],
        ],
      };
    },
    check: isEquivalent,
  }),

  gridIn('whole-part-and-remainder', {
    difficulty: 3,
    build(draw) {
      const [lead, p, b, rest] = [
        draw.int(2, 5),
        draw.int(2, 6),
        draw.signed(2, 7),
        draw.int(2, 9),
      ];
      const [a, last] = [lead * p + b, b * p - rest];
      const [top, bottom] = [math`${lead}x^2 + ax + ${last}`, poly([1, p])];
      draw.require(last !== 0 && a !== 0);
      return {
        prompt: [
          math`${over(top, bottom)} = ${lead}x + b - ${over(rest, bottom)}`,
          t`${state.constants('a', 'b')} ${forPositiveX} ${ask.valueOf('a')}`,
        ],
        answer: a,
        wrong: [
          [b, slip.otherValue('b', 'a')],
          [lead * p, mistake.oneProduct('x')],
          [frac(last - rest, p).add(lead * p), slip.losesMinus(-rest)],
        ],
        hints: [
          t`Clear the fractions. ${move.multiply(bottom)}`,
          t`${say.matchNumbers} That gives you \(b\).`,
        ],
        steps: [
          [move.multiply(bottom), top, math`= (${lead}x + b)(${bottom}) - ${rest}`],
          [say.expand, math`= ${lead}x^2 + ${lead * p}x + bx + ${p}b - ${rest}`],
          [
            say.matchNumbers,
            math`${p}b - ${rest} = ${last}`,
            math`${p}b = ${p * b}`,
            math`b = ${b}`,
          ],
          [say.match('x'), math`a = ${lead * p} + b = ${a}`],
        ],
        where: { a, b },
      };
    },
    check: (a, { equations }) => holds(equations, { a, b: solve(equations, { a, x: 1 })[0] }),
  }),

  numericChoice('split-one-fraction', {
    difficulty: 3,
    build(draw) {
      const [p, q] = ascending(draw.distinct(2, 1, 7));
      const [a, b] = draw.distinct(2, 2, 9);
      const [slope, constant] = [a - b, a * q - b * p];
      const [top, bottom] = [poly([slope, constant]), poly([1, p + q, p * q])];
      draw.require(p > 1 && q - p > 1 && slope > 0);
      return {
        prompt: [
          math`${over(top, bottom)} = \dfrac{a}{x + ${p}} - \dfrac{b}{x + ${q}}`,
          t`${state.constants('a', 'b')} ${forPositiveX} ${ask.valueOf('a + b')}`,
        ],
        answer: a + b,
        wrong: [
          [slope, slip.otherValue('a - b', 'a + b')],
          [a, slip.otherValue('a', 'a + b')],
          [b, slip.otherValue('b', 'a + b')],
          [constant, slip.otherValue(math`${q}a - ${p}b`, 'a + b')],
        ],
        hints: [
          t`Factor ${bottom}. Multiply both sides by it to clear the fractions.`,
          t`${say.match('x')} ${say.matchNumbers} That gives two equations for \(a\) and \(b\).`,
        ],
        steps: [
          [say.factorPair(p, q), math`${bottom} = (x + ${p})(x + ${q})`],
          [
            t`Multiply both sides by it to clear the fractions.`,
            math`${top} = a(x + ${q}) - b(x + ${p})`,
          ],
          [say.match('x'), math`a - b = ${slope}`, math`a = b + ${slope}`],
          [say.matchNumbers, math`${q}a - ${p}b = ${constant}`],
          [
            move.substitute(math`b + ${slope}`, 'a'),
            math`${q}b + ${q * slope} - ${p}b = ${constant}`,
            math`${q - p}b = ${(q - p) * b}`,
          ],
          [t`So \(b = ${b}\) and \(a = ${a}\).`, math`a + b = ${a + b}`],
        ],
        where: { a, b },
      };
    },
    check: (total, { equations }) =>
      range(1, 12).some((b) => holds(equations, { a: total - b, b })),
  }),
];

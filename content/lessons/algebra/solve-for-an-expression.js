import {
  ask,
  equivalent,
  frac,
  gcd,
  gridIn,
  holds,
  math,
  mcq,
  move,
  multiSelect,
  near,
  numericChoice,
  poly,
  slip,
  solve,
  t,
  terms,
  valueOf,
} from '../../kit/index.js';
import {
  areWhole,
  gatherSteps,
  openParentheses,
  repeatsAdding,
} from '../shared/linearEquationSteps.js';

export const needs = ['multi-step-equations', 'distributing'];

export const story = {
  text: t`You book a movie night for 4 people. Each person gets a ticket and a $3 popcorn. With a $2
    booking fee, the total is $50. You offer to cover the fee yourself. Now your friends want to pay
    you back. How much do one ticket and one popcorn cost together?`,
  picture: {
    kind: 'scene',
    description: t`Four boxes of popcorn at $3 each, and a receipt that shows 4 tickets, a $2 fee and a $50 total.`,
    backdrop: 'shop',
    props: [
      { prop: 'popcorn', at: 15, size: 0.8, count: 4, perRow: 2, label: t`$3 each` },
      { prop: 'teen', at: 45, look: 6, pose: 'phone' },
      { prop: 'receipt', at: 80, text: [t`4 tickets`, t`Fee: $2`, t`Total: $50`] },
    ],
  },
};

export const worked = {
  where: { x: 9 },
  steps: [
    {
      math: math`4(\changed{x + 3}) + 2 = 50`,
      caption: t`Call the ticket price \(x\). Each person owes \(x + 3\). That is what you want, so treat it as one piece: a chunk.`,
    },
    {
      math: math`4(x + 3) = \changed{48}`,
      caption: t`Leave the parentheses closed, and take off the fee. ${move.subtract(2)}`,
    },
    {
      math: math`x + 3 = \changed{12}`,
      caption: t`${move.divide(4)} Each person owes $12. Stop here: you never needed \(x\) alone.`,
    },
    {
      math: math`5x + 15 = \changed{5}(x + 3)`,
      caption: t`What would 5 tickets and 5 popcorns cost? Both terms are 5 times as large, so this is 5 chunks.`,
    },
    { math: math`5(\changed{12}) = 60`, caption: t`Each chunk is 12, so they would cost $60.` },
  ],
};

export const review = {
  points: [
    t`When a question asks for an expression, look for that chunk in the equation and get it alone.`,
    t`Multiplying a chunk multiplies every term in it: \(5(x + 3) = 5x + 15\).`,
    t`Reversing a subtraction flips its sign: \(3 - x = -(x - 3)\).`,
  ],
  trap: t`The value of \(x\) is often one of the wrong options. Read again what the question asks for.`,
};

const keepWhole = (chunk) => t`Treat \(${chunk}\) as one chunk, and get it alone.`;
const compare = (first, second) => t`What do you multiply \(${first}\) by to get \(${second}\)?`;
const asChunks = (expression) => t`Write \(${expression}\) using the chunk.`;
const scalesOneTerm = (skipped) =>
  t`That multiplies the \(x\) term but not the \(${skipped}\). Every term must be multiplied.`;

export const templates = [
  numericChoice('stop-at-the-chunk', {
    difficulty: 1,
    build(draw) {
      const [a, b, value] = [draw.int(2, 7), draw.signed(2, 9), draw.int(5, 14)];
      const c = a * draw.signed(1, 3);
      const [chunk, total] = [math`x + ${b}`, a * value + c];
      return {
        prompt: ask.ifThenValueOf(math`${a}(${chunk}) + ${c} = ${total}`, chunk),
        answer: value,
        wrong: [
          [value - b, slip.otherValue('x', chunk)],
          [a * value, slip.stopsBeforeDividing(a)],
          [(total + c) / a, repeatsAdding(c)],
        ],
        hints: [keepWhole(chunk)],
        steps: [
          [move.undoAdding(c), math`${a}(${chunk}) = ${a * value}`],
          [move.divide(a), math`${chunk} = ${value}`],
          t`That is what the question asks for, so stop here.`,
        ],
      };
    },
    check: isValueAtSolution,
  }),

  gridIn('scale-the-chunk', {
    difficulty: 1,
    build(draw) {
      const [a, b, c, scale] = [draw.int(3, 7), draw.signed(2, 9), draw.int(5, 15), draw.int(2, 5)];
      draw.require((c - b) % a !== 0);
      const [chunk, asked] = [poly([a, b]), poly([scale * a, scale * b])];
      return {
        prompt: ask.ifThenValueOf(math`${chunk} = ${c}`, asked),
        answer: scale * c,
        wrong: [
          [frac(c - b, a), slip.otherValue('x', asked)],
          [scale * (c - b) + b, scalesOneTerm(b)],
          [c, slip.oneSideOnly],
        ],
        hints: [compare(chunk, asked)],
        steps: [
          [t`Both terms were multiplied by \(${scale}\).`, math`${asked} = ${scale}(${chunk})`],
          [move.substitute(c, chunk), math`${scale}(${c}) = ${scale * c}`],
        ],
      };
    },
    check: isValueAtSolution,
  }),

  multiSelect('what-else-is-true', {
    difficulty: 2,
    build(draw) {
      const [a, b, extra] = draw.distinct(3, 2, 7);
      const [c, scale] = [draw.int(8, 15), draw.int(2, 4)];
      const right = draw.sample(
        [
          [move.multiply(scale), math`${scale * a}x - ${scale * b} = ${scale * c}`],
          [move.multiply(-1), math`${b} - ${a}x = ${-c}`],
          [move.subtract(extra), math`${a}x - ${b + extra} = ${c - extra}`],
        ],
        draw.int(2, 3),
      );
      return {
        prompt: t`If \(${a}x - ${b} = ${c}\), which equations must be true? Select all of them.`,
        answer: right.map(([, equation]) => equation),
        wrong: [
          [math`${scale * a}x - ${b} = ${scale * c}`, scalesOneTerm(-b)],
          [math`${b} - ${a}x = ${c}`, t`That flips the sign of the left side only.`],
        ],
        hints: [t`See what was done to the left side. Was the same done to the right?`],
        steps: [t`Start from the given equation each time.`, ...right],
      };
    },
    check: (option, { equations: [equation] }) => holds(option, { x: solve(equation)[0] }),
  }),

  numericChoice('chunk-on-both-sides', {
    difficulty: 2,
    build(draw) {
      const [a, b, x] = [draw.int(2, 4), draw.signed(1, 7), draw.signed(1, 5)];
      const [fewer, gap] = [draw.int(2, 5), draw.int(2, 5)];
      const [chunk, value, more] = [poly([a, b]), a * x + b, fewer + gap];
      const onRight = math`${fewer}(${chunk})`;
      draw.require(areWhole((gap * value) / (more + fewer)));
      return {
        prompt: ask.ifThenValueOf(math`${more}(${chunk}) = ${onRight} + ${gap * value}`, chunk),
        answer: value,
        wrong: [
          [x, slip.otherValue('x', chunk)],
          [a * x, slip.otherValue(math`${a}x`, chunk)],
          [gap * value, slip.stopsBeforeDividing(gap)],
          [(gap * value) / (more + fewer), slip.addsInstead(onRight)],
        ],
        hints: [keepWhole(chunk)],
        steps: [
          [
            t`${move.subtract(onRight)} Taking ${fewer} chunks from ${more} chunks leaves ${gap}.`,
            math`${gap}(${chunk}) = ${gap * value}`,
          ],
          [move.divide(gap), math`${chunk} = ${value}`],
        ],
      };
    },
    check: isValueAtSolution,
  }),

  numericChoice('shrink-then-adjust', {
    difficulty: 2,
    build(draw) {
      const [a, scale] = draw.distinct(2, 2, 7);
      const [b, value, extra] = [draw.int(2, 6), draw.int(7, 14), draw.int(2, 9)];
      const [chunk, asked] = [poly([a, b]), poly([a, b + extra])];
      return {
        prompt: ask.ifThenValueOf(math`${scale * a}x + ${scale * b} = ${scale * value}`, asked),
        answer: value + extra,
        wrong: [
          [value, slip.otherValue(chunk, asked)],
          [value - b, slip.otherValue(math`${a}x`, asked)],
          [
            value - scale * b + b + extra,
            t`That divides by \(${scale}\) but skips the \(${scale * b}\). Every term must be divided.`,
          ],
          [scale * value + extra, t`That divides only the left side by \(${scale}\).`],
          [frac(value - b, a), slip.otherValue('x', asked)],
        ],
        hints: [t`What can you divide both sides by to turn \(${scale * a}x\) into \(${a}x\)?`],
        steps: [
          [move.divide(scale), math`${chunk} = ${value}`],
          [
            t`The expression you want is \(${extra}\) more than that. ${move.add(extra)}`,
            math`${asked} = ${value + extra}`,
          ],
        ],
      };
    },
    check: isValueAtSolution,
  }),

  gridIn('chunk-in-disguise', {
    difficulty: 3,
    build(draw) {
      const [a, b] = draw.distinct(2, 2, 9);
      const [p, q, scale] = [...draw.sample([3, 5, 7], 2), draw.int(3, 5)];
      const size = draw.signed(1, 2);
      const [value, count] = [p * q * size, 2 * q + p];
      const c = count * size;
      draw.require(gcd(a, b) === 1 && (value + b) % a !== 0);
      const [chunk, doubled, reversed] = [poly([a, -b]), poly([2 * a, -2 * b]), math`${b} - ${a}x`];
      const asked = math`${scale * b} - ${scale * a}x`;
      const naming = t`Call the chunk \(u = ${chunk}\). Then \(${doubled} = 2u\) and \(${reversed} = -u\).`;
      return {
        prompt: [
          math`\frac{${doubled}}{${p}} = \frac{${reversed}}{${q}} + ${c}`,
          t`For the solution to the given equation, what is the value of \(${asked}\)?`,
        ],
        answer: -scale * value,
        wrong: [
          [scale * value, slip.otherValue(poly([scale * a, -scale * b]), asked)],
          [value, slip.otherValue(chunk, asked)],
          [frac(value + b, a), slip.otherValue('x', asked)],
        ],
        hints: [t`All three expressions are multiples of \(${chunk}\).`, naming],
        steps: [
          [naming, math`\frac{2u}{${p}} = -\frac{u}{${q}} + ${c}`],
          [
            t`Clear the fractions. ${move.multiply(p * q)}`,
            math`${2 * q}u = ${-p}u + ${c * p * q}`,
          ],
          ...gatherSteps([2 * q, 0], [-p, c * p * q], 'u'),
          [
            asChunks(asked),
            math`${asked} = ${-scale}(${chunk})`,
            math`= ${-scale}(${value}) = ${-scale * value}`,
          ],
        ],
        where: { u: value, x: (value + b) / a },
      };
    },
    check: isValueAtSolution,
  }),

  mcq('answer-with-a-constant', {
    difficulty: 3,
    build(draw) {
      const [given, wanted] = draw.distinct(2, 2, 5);
      const [a, b, start] = [draw.int(2, 5), draw.signed(2, 6), draw.int(2, 15)];
      draw.require(gcd(given, wanted) === 1 && start !== Math.abs(wanted * b));
      const scale = frac(wanted, given);
      const [from, to] = [math`${given * a}x`, math`${wanted * a}x`];
      const option = (number, rate = scale) => terms(number, [rate.neg(), 'k']);
      const scaled = math`${scale}k + ${wanted * b}`;
      return {
        prompt: t`If \(${from} + ${-given * b} = k\), where \(k\) is a constant, which expression is equal to \(${start} - ${to}\)?`,
        answer: option(start - wanted * b),
        wrong: [
          [
            option(start + wanted * b),
            t`That applies the minus sign to the first term only. Both terms must change sign.`,
          ],
          [option(start - given * b), scalesOneTerm(given * b)],
          [
            option(frac(start).sub(frac(given * b, scale)), scale.inverse()),
            slip.dividesInstead(scale),
          ],
          [
            option(start + wanted * b, scale.neg()),
            slip.otherValue(math`${start} + ${to}`, math`${start} - ${to}`),
          ],
        ],
        hints: [t`First get \(${from}\) alone.`, compare(from, to)],
        steps: [
          [move.undoAdding(-given * b), math`${from} = k + ${given * b}`],
          [t`Turn \(${from}\) into \(${to}\). ${move.multiply(scale)}`, math`${to} = ${scaled}`],
          [move.substitute(scaled, to), math`${start} - \left(${scaled}\right)`],
          [
            t`${openParentheses} ${move.combine}`,
            math`= ${start} - ${scale}k + ${-wanted * b}`,
            math`= ${option(start - wanted * b)}`,
          ],
        ],
      };
    },
    check: (option, { formulas: [equation, asked] }) =>
      equivalent(option, asked, { k: equation.split('=')[0] }),
  }),
];

/** The long way round: solve for x, then put it into the expression. */
function isValueAtSolution(value, { formulas: [equation, asked] }) {
  return near(value, valueOf(asked, { x: solve(equation)[0] }));
}

import {
  ask,
  frac,
  gridIn,
  holds,
  isIncreasing,
  math,
  mcq,
  move,
  near,
  numericChoice,
  orderSteps,
  poly,
  slip,
  solve,
  solveSystem,
  sqrt,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  defineF,
  exponential,
  mistake,
  outputOf,
  say,
  tableOf,
  valueTable,
} from '../shared/nonlinearFunctions.js';

export const needs = ['function-notation', 'exponent-rules', 'radical-equations'];

export const story = {
  text: t`In a drone game, landing \(x\) meters past the target costs you \(f(x) = 5x^2\) points. Collecting \(x\) coins earns you \(g(x) = 2(3)^x\) points.
    You collect 4 coins. Then you land 3 meters short, which counts as \(-3\). What is your score for this round?`,
  picture: {
    kind: 'scene',
    description: t`A drone passes 4 coins and lands 3 meters short of a target.`,
    backdrop: 'park',
    props: [
      { prop: 'teen', at: 13, look: 4, pose: 'hold' },
      { prop: 'controller', heldBy: 'teen' },
      { prop: 'coin', at: 54, up: 40, count: 4, label: t`4 coins` },
      { prop: 'drone', at: 44, up: 6, size: 1.2 },
      { prop: 'target', at: 86 },
    ],
    arrows: [{ from: [44, 0], to: [86, 0], style: 'measure', label: t`3 meters short` }],
  },
};

const costTable = tableOf([-3, -1, 0, 1, 3], (x) => 5 * x ** 2);
const coinTable = tableOf([1, 2, 3, 4], (x) => 2 * 3 ** x, 'g');
const wrapTheInput = t`Put the input in parentheses wherever you see \(x\).`;
const squareIsPositive = t`A negative number times itself is positive.`;

export const worked = {
  where: { f: 'f(x) = 5x^2', g: 'g(x) = 2(3)^x' },
  steps: [
    {
      math: math`f(-3) = 5\changed{(-3)}^2`,
      caption: t`Start with the landing. ${wrapTheInput}`,
    },
    {
      math: math`= 5(\changed{9}) = 45`,
      caption: t`${say.powerFirst} Here \((-3)(-3) = 9\), so the landing costs 45 points.`,
    },
    {
      caption: t`Two inputs can share an output. The outputs fall and then rise, so the graph is not a straight line. Such a function is called nonlinear.`,
      figure: { ...costTable, highlight: [{ row: 0 }, { row: 4 }] },
    },
    {
      math: math`g(4) = 2(3)^{\changed{4}}`,
      caption: t`Now the coins. This input is an exponent. It belongs only to the 3, not to the 2.`,
      figure: null,
    },
    {
      math: math`= 2(\changed{81}) = 162`,
      caption: t`The power is \(3 \cdot 3 \cdot 3 \cdot 3 = 81\). Each extra coin triples your points.`,
      figure: { ...coinTable, highlight: [{ row: 3 }] },
    },
    {
      math: math`162 - 45 = \changed{117}`,
      caption: t`Take away the cost of the landing. You score 117 points.`,
      figure: null,
    },
  ],
};

export const review = {
  points: [
    wrapTheInput,
    t`${say.powerFirst} So \(2(3)^2\) is 18, not 36.`,
    t`If you are given the output, set the rule equal to it and solve for the input.`,
  ],
  trap: t`${squareIsPositive} Write \((-3)^2 = 9\). Without parentheses, \(-3^2 = -9\).`,
};

const negativeSquare = t`That makes the square negative. ${squareIsPositive}`;
const isAskedOutput = (value, { formulas: [f, asked] }) => near(value, valueOf(asked, { f }));

export const templates = [
  numericChoice('negative-input', {
    difficulty: 1,
    build(draw) {
      const [a, x, c] = [draw.int(2, 5), -draw.int(3, 6), draw.signed(1, 9)];
      const product = a * x ** 2;
      return {
        prompt: t`${defineF(poly([a, 0, c]))} ${ask.valueOf(math`f(${x})`)}`,
        answer: product + c,
        wrong: [
          [c - product, negativeSquare],
          [(a * x) ** 2 + c, mistake.multipliesFirst(a, x)],
          [2 * a * x + c, mistake.exponentAsFactor],
          [a * x + c, t`That leaves out the square.`],
        ],
        hints: [t`${wrapTheInput} ${ask.valueOf(math`${x}^2`)}`],
        steps: [
          [move.substitute(x, 'x'), math`f(${x}) = ${a}(${x})^2 + ${c}`],
          [
            t`${say.powerFirst} ${squareIsPositive}`,
            math`= ${a}(${x ** 2}) + ${c}`,
            math`= ${product} + ${c} = ${product + c}`,
          ],
        ],
      };
    },
    check: isAskedOutput,
  }),

  gridIn('power-before-product', {
    difficulty: 1,
    build(draw) {
      const [a, b] = draw.distinct(2, 2, 5);
      const x = draw.int(2, 3);
      return {
        prompt: t`${defineF(exponential(a, b))} ${ask.valueOf(math`f(${x})`)}`,
        answer: a * b ** x,
        wrong: [
          [(a * b) ** x, mistake.multipliesFirst(a, b)],
          [a * b * x, mistake.exponentAsFactor],
        ],
        hints: [t`${say.powerFirst} ${ask.valueOf(math`${b}^${x}`)}`],
        steps: [
          [move.substitute(x, 'x'), math`f(${x}) = ${exponential(a, b, x)}`],
          [say.powerFirst, math`= ${a}(${b ** x}) = ${a * b ** x}`],
        ],
      };
    },
    check: isAskedOutput,
  }),

  orderSteps('order-the-outputs', {
    difficulty: 1,
    build(draw) {
      const c = draw.int(8, 20);
      const side = draw.pick([-1, 1]);
      const inputs = [side * draw.int(5, 6), -side * draw.int(3, 4), side * draw.int(1, 2), 0];
      return {
        prompt: t`${defineF(math`${c} - x^2`)} ${ask.orderByValue}`,
        answer: inputs.map((x) => math`f(${x})`),
        hints: [t`Square each input first. Then subtract the square from \(${c}\).`],
        steps: inputs.map((x) => [
          move.substitute(x, 'x'),
          math`f(${x}) = ${c} - (${x})^2`,
          math`= ${c} - ${x ** 2} = ${c - x ** 2}`,
        ]),
      };
    },
    check: (outputs, { equations: [f] }) =>
      isIncreasing(outputs.map((output) => valueOf(output, { f }))),
  }),

  mcq('which-table', {
    difficulty: 2,
    build(draw) {
      const [b, c] = [draw.int(2, 5), draw.signed(1, 6)];
      const inputs = [-draw.int(1, 4), 1, 3];
      const [negative] = inputs;
      const f = (x) => x ** 2 + b * x + c;
      return {
        prompt: t`${defineF(poly([1, b, c]))} Which table shows values of \(f\)?`,
        answer: tableOf(inputs, f),
        wrong: [
          [tableOf(inputs, (x) => x * Math.abs(x) + b * x + c), negativeSquare],
          [tableOf(inputs, (x) => 2 * x + b * x + c), mistake.exponentAsFactor],
          [tableOf(inputs, (x) => f(Math.abs(x))), slip.losesMinus(negative)],
        ],
        hints: [t`${wrapTheInput} ${ask.valueOf(math`f(${negative})`)}`],
        steps: inputs.map((x) => [
          move.substitute(x, 'x'),
          math`(${x})^2 + ${b}(${x}) + ${c}`,
          math`= ${x ** 2} + ${b * x} + ${c} = ${f(x)}`,
        ]),
      };
    },
    check: ({ rows }, { equations: [f] }) => rows.every(([x, y]) => near(outputOf(f, x), y)),
  }),

  numericChoice('input-from-output', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [rate, side, fee] = [draw.int(2, 5), draw.int(4, 10, 2), draw.int(15, 45, 5)];
      const area = side ** 2;
      const total = rate * area + fee;
      return {
        prompt: t`The function \(f(x) = ${rate}x^2 + ${fee}\) gives the cost, in dollars, of a square banner with sides \(x\) feet long. One banner costs $${total}. How long is each of its sides, in feet?`,
        answer: side,
        wrong: [
          [area, slip.otherValue('x^2', 'x')],
          [rate * area, slip.otherValue(math`${rate}x^2`, 'x')],
          [
            sqrt(rate * area, frac(1, rate)),
            t`That takes the square root before dividing by ${rate}.`,
          ],
          [area / 2, t`That halves \(${area}\) instead of taking its square root.`],
        ],
        hints: [say.setOutput(total)],
        steps: [
          [say.setOutput(total), math`${rate}x^2 + ${fee} = ${total}`],
          [move.subtract(fee), math`${rate}x^2 = ${rate * area}`],
          [move.divide(rate), math`x^2 = ${area}`],
          [t`${move.squareRoot} A length cannot be negative.`, math`x = ${side}`],
        ],
        where: { x: side },
      };
    },
    check: (side, { equations: [f], numbers: [total] }) => near(outputOf(f, side), total),
  }),

  numericChoice('expression-as-input', {
    difficulty: 3,
    build(draw) {
      const [m, shift, k] = [draw.int(2, 4), draw.int(3, 15), draw.signed(2, 7)];
      const [known, x] = [draw.int(2, 5), -draw.int(2, 5)];
      const inputAt = (value) => m * value + shift;
      const rightSide = (value) => value ** 2 + k * value;
      const [input, inside] = [inputAt(x), poly([m, shift])];
      const wholeInput = t`The input is all of ${inside}, not just \(x\).`;
      const findX = (value) =>
        t`Solving \(${inside} = ${inputAt(value)}\) gives \(x = ${value}\).`.where({ x: value });
      return {
        prompt: t`For the function \(f\), \(f(${inside}) = x^2 + kx\) for every value of \(x\). ${say.constant('k')} ${ask.ifThenValueOf(math`f(${inputAt(known)}) = ${rightSide(known)}`, math`f(${input})`)}`,
        answer: rightSide(x),
        wrong: [
          [rightSide(input), t`That puts \(${input}\) in place of \(x\). ${wholeInput}`],
          [k, slip.otherValue('k', math`f(${input})`)],
          [k * x - x ** 2, negativeSquare],
          [rightSide(-x), slip.losesMinus(x)],
        ],
        hints: [
          wholeInput,
          t`Solve ${math`${inside} = ${inputAt(known)}`.where({ x: known })} first.`,
        ],
        steps: [
          t`${wholeInput} ${findX(known)}`,
          [
            move.substitute(known, 'x'),
            math`${known ** 2} + ${known}k = ${rightSide(known)}`,
            math`${known}k = ${known * k}`,
            math`k = ${k}`,
          ],
          [
            t`${findX(x)} ${move.substitute(x, 'x')}`,
            math`f(${input}) = (${x})^2 + ${k}(${x})`,
            math`= ${x ** 2} + ${k * x} = ${rightSide(x)}`,
          ],
        ],
        where: { k, f: (value) => rightSide((value - shift) / m) },
      };
    },
    check(value, { formulas: [rule, fact, asked] }) {
      const [call, output] = rule.split('=');
      const [knownCall, knownOutput] = fact.split('=');
      const xFor = (other) => solve(`${call} = ${other}`, { f: 'f(x) = x' })[0];
      const [k] = solve(`${output} = ${knownOutput}`, { x: xFor(knownCall) });
      return near(value, valueOf(output, { x: xFor(asked), k }));
    },
  }),

  gridIn('constants-from-a-table', {
    difficulty: 3,
    build(draw) {
      const [a, b] = [draw.int(2, 6), draw.signed(2, 9)];
      const [first, gap, last] = [draw.int(2, 3), draw.int(2, 3), draw.int(8, 13)];
      const second = first + gap;
      const output = (root) => a * root + b;
      const twoEquations = t`The first two rows give two equations in \(a\) and \(b\).`;
      return {
        prompt: t`${say.tableOfRule(math`a\sqrt{x} + b`)} ${say.twoConstants('a', 'b')} ${ask.valueOf('k')}`,
        figure: valueTable([
          [first ** 2, output(first)],
          [second ** 2, output(second)],
          [math`k`, output(last)],
        ]),
        answer: last ** 2,
        wrong: [
          [last, slip.otherValue(math`\sqrt{k}`, 'k')],
          [2 * last, t`That doubles \(${last}\) instead of squaring it.`],
        ],
        hints: [
          twoEquations,
          t`The first row gives \(a\sqrt{${first ** 2}} + b = ${output(first)}\).`,
        ],
        steps: [
          [
            t`${twoEquations} Take the square root of each input.`,
            math`${first}a + b = ${output(first)}`,
            math`${second}a + b = ${output(second)}`,
          ],
          [say.subtractEquations, math`${gap}a = ${gap * a}`, math`a = ${a}`],
          [move.substitute(a, 'a'), math`${first * a} + b = ${output(first)}`, math`b = ${b}`],
          [say.setOutput(output(last)), math`${a}\sqrt{k} + ${b} = ${output(last)}`],
          [
            t`${move.undoAdding(b)} ${move.divide(a)}`,
            math`${a}\sqrt{k} = ${a * last}`,
            math`\sqrt{k} = ${last}`,
          ],
          [move.square, math`k = ${last ** 2}`],
        ],
        where: { a, b, k: last ** 2 },
      };
    },
    check(k, { equations: [f], figure: { rows } }) {
      const { a, b } = solveSystem(
        rows.slice(0, 2).map(([x, y]) => `f(${x}) = ${y}`),
        { f },
      );
      return holds(`f(k) = ${rows[2][1]}`, { f, a, b, k });
    },
  }),

  numericChoice('opposite-input', {
    difficulty: 3,
    build(draw) {
      const [x, square, c, output] = [
        draw.int(2, 3),
        draw.signed(2, 4),
        draw.signed(2, 9),
        draw.signed(10, 40),
      ];
      const known = square * x ** 2 + c;
      const rest = output - known;
      const unknown = math`${x ** 3}a + ${x}b`;
      draw.require(known !== 0);
      return {
        prompt: t`${defineF(math`ax^3 + ${square}x^2 + bx + ${c}`)} ${say.twoConstants('a', 'b')} ${ask.ifThenValueOf(math`f(${x}) = ${output}`, math`f(${-x})`)}`,
        answer: known - rest,
        wrong: [
          [-output, t`That changes the sign of every term. Only the odd powers change sign.`],
          [output, slip.otherValue(math`f(${x})`, math`f(${-x})`)],
          [-rest, slip.otherValue(math`-(${unknown})`, math`f(${-x})`)],
          [2 * c - output, negativeSquare],
        ],
        hints: [
          t`You cannot find \(a\) and \(b\) separately. Write out \(f(${x})\) and \(f(${-x})\), and compare them.`,
          ask.valueOf(unknown),
        ],
        steps: [
          [
            move.substitute(x, 'x'),
            math`${x ** 3}a + ${square * x ** 2} + ${x}b + ${c} = ${output}`,
          ],
          [t`${move.combine} ${move.undoAdding(known)}`, math`${unknown} = ${rest}`],
          [
            t`${move.substitute(-x, 'x')} Only the odd powers change sign.`,
            math`${-(x ** 3)}a + ${square * x ** 2} - ${x}b + ${c}`,
            math`= -(${unknown}) + ${known}`,
          ],
          [
            move.substitute(rest, unknown),
            math`f(${-x}) = -(${rest}) + ${known} = ${known - rest}`,
          ],
        ],
        where: { b: math`\frac{${rest} - ${x ** 3}a}{${x}}` },
      };
    },
    check: (value, { formulas: [f, fact, asked] }) =>
      [1, 2].every((a) => {
        const [b] = solve(fact, { f, a });
        return near(value, valueOf(asked, { f, a, b }));
      }),
  }),
];

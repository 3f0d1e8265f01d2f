import {
  ask,
  equivalent,
  frac,
  gcd,
  gridIn,
  holds,
  matchPairs,
  math,
  mcq,
  move,
  multiSelect,
  near,
  numericChoice,
  poly,
  slip,
  state,
  t,
  valueOf,
} from '../../kit/index.js';
import { isEquivalent } from '../shared/expressions.js';

export const needs = ['powers-and-roots', 'adding-fractions', 'exponent-rules'];

export const story = {
  text: t`For the science fair, you grow harmless bacteria in a flask. Every hour, their number is
    multiplied by 8. So 2 hours multiply it by \(8^2\). But your class lasts only 40 minutes,
    which is a fraction of an hour. What is their number multiplied by in that time?`,
  picture: {
    kind: 'scene',
    description: t`A student watches a flask for 40 minutes. Its bacteria multiply by 8 each hour.`,
    backdrop: 'desk',
    props: [
      { prop: 'teen', at: 18, look: 6, pose: 'think' },
      { prop: 'flask', at: 53, size: 1.5, color: 'green', label: t`\(\times 8\) each hour` },
      { prop: 'stopwatch', at: 83, level: 0.67, label: t`40 minutes` },
    ],
  },
};

const rule = {
  root: t`The bottom of the exponent is the root, and the top is the power.`,
  split: t`A root can be split over a product, but not over a sum.`,
  product: t`To multiply powers of the same base, add the exponents.`,
  quotient: t`To divide powers of the same base, subtract the exponents.`,
  power: t`For a power of a power, multiply the exponents.`,
  negative: t`A negative exponent means 1 divided by the power.`,
  sameBase: t`The bases match, so the exponents are equal.`,
};

export const worked = {
  steps: [
    {
      math: math`8^{\frac{40}{60}} = 8^{\changed{\frac{2}{3}}}`,
      caption: t`The exponent counts hours, and 40 minutes is \(\frac{2}{3}\) of an hour. An exponent that is a fraction is called a rational exponent.`,
    },
    {
      math: math`8^{\frac{1}{3}} \cdot 8^{\frac{1}{3}} \cdot 8^{\frac{1}{3}} = \changed{8}`,
      caption: t`Start with one third of an hour. Three of those make a full hour, so together they multiply by 8.`,
    },
    {
      math: math`8^{\frac{1}{3}} = \changed{\sqrt[3]{8}} = 2`,
      caption: t`The number that does this is the cube root of 8. It is 2, because \(2 \cdot 2 \cdot 2 = 8\).`,
    },
    {
      math: math`8^{\frac{2}{3}} = (\sqrt[3]{8})^{\changed{2}} = 2^2 = 4`,
      caption: t`Your class lasts two of those thirds. So the number of bacteria is multiplied by 4.`,
    },
    {
      math: [math`x^{\frac{2}{3}} = \sqrt[3]{x^2}`, math`x^{\frac{1}{2}} = \sqrt{x}`],
      caption: t`${rule.root} A root sign with no small number is a square root.`,
    },
    {
      math: [math`\sqrt{9 \cdot 16} = 12 = 3 \cdot 4`, math`\sqrt{9 + 16} = 5 \ne 3 + 4`],
      caption: t`Roots are powers, so they follow the exponent rules. ${rule.split}`,
    },
  ],
};

export const review = {
  points: [
    [rule.root, math`x^{\frac{3}{5}} = \sqrt[5]{x^3}`],
    t`With numbers, take the root first to keep them small: \(27^{\frac{2}{3}} = 3^2 = 9\).`,
    t`To multiply or divide different roots, write them as powers and use the exponent rules.`,
  ],
  trap: t`${rule.split} \(\sqrt{x^2 + 9}\) is not \(x + 3\).`,
};

const rootOf = (index, inside) =>
  index === 2 ? math`\sqrt{${inside}}` : math`\sqrt[${index}]{${inside}}`;

function drawPowerAndRoot(draw) {
  const [power, index] = draw.distinct(2, 2, 9);
  draw.require(gcd(power, index) === 1);
  return [power, index];
}

export const templates = [
  numericChoice('root-then-power', {
    difficulty: 1,
    build(draw) {
      const [root, index, power] = [draw.int(2, 10), draw.int(2, 5), draw.int(2, 4)];
      const [base, exponent, answer] = [root ** index, frac(power, index), root ** power];
      draw.require(gcd(power, index) === 1 && base <= 216 && answer <= 216);
      return {
        prompt: ask.valueOf(math`${base}^${exponent}`),
        answer,
        wrong: [
          [exponent.mul(base), t`That multiplies the base by the exponent. ${rule.root}`],
          [root, t`That is only the root. Now raise it to the power \(${power}\).`],
          [
            root * power,
            t`That multiplies \(${root}\) by \(${power}\). You need the power \(${root}^${power} = ${answer}\).`,
          ],
        ],
        hints: [t`Take the root first. Which number to the power \(${index}\) gives \(${base}\)?`],
        steps: [
          [rule.root, math`${base}^${exponent} = (${rootOf(index, base)})^${power}`],
          t`The root is \(${root}\), because \(${root}^${index} = ${base}\).`,
          [t`Now work out the power.`, math`${root}^${power} = ${answer}`],
        ],
      };
    },
    check: (value, { formulas: [power] }) => near(value, valueOf(power)),
  }),

  mcq('root-as-a-power', {
    difficulty: 1,
    build(draw) {
      const [power, index] = drawPowerAndRoot(draw);
      const radical = rootOf(index, math`x^${power}`);
      return {
        prompt: t`${state.positive('x')} ${ask.equivalentTo(radical)}`,
        answer: math`x^${frac(power, index)}`,
        wrong: [
          [math`x^${frac(index, power)}`, t`That swaps the power and the root. ${rule.root}`],
          [math`x^${power * index}`, slip.multipliesInstead(index)],
          [
            math`x^${power - index}`,
            t`That subtracts \(${index}\) from the exponent. A root divides the exponent.`,
          ],
        ],
        hints: [t`This root is the same as an exponent of ${frac(1, index)}.`],
        steps: [
          [t`Write the root as an exponent.`, math`${radical} = (x^${power})^${frac(1, index)}`],
          [rule.power, math`= x^${frac(power, index)}`],
        ],
      };
    },
    check: isEquivalent,
  }),

  matchPairs('read-the-exponent', {
    difficulty: 1,
    build(draw) {
      const [m, n] = drawPowerAndRoot(draw);
      const [first, second] = [rootOf(n, math`x^${m}`), rootOf(m, math`x^${n}`)];
      const pairs = [
        [math`x^${frac(m, n)}`, first],
        [math`x^${frac(n, m)}`, second],
        [math`x^${frac(-m, n)}`, math`\dfrac{1}{${first}}`],
        [math`x^${frac(-n, m)}`, math`\dfrac{1}{${second}}`],
      ];
      const lines = pairs.map(([power, radical]) => math`${power} = ${radical}`);
      return {
        prompt: t`${state.positive('x')} ${ask.matchEquivalent}`,
        answer: pairs,
        hints: [t`In \(x^${frac(m, n)}\), which number names the root?`],
        steps: [
          [rule.root, ...lines.slice(0, 2)],
          [rule.negative, ...lines.slice(2)],
        ],
      };
    },
    check: (left, right) => equivalent(left, right),
  }),

  multiSelect('root-of-a-sum', {
    difficulty: 2,
    build(draw) {
      const [a, b] = draw.distinct(2, 2, 5);
      const [inside, rest] = [poly([a * a, 0, (a * b) ** 2]), poly([1, 0, b * b])];
      const right = [
        math`${a}\sqrt{${rest}}`,
        math`(${inside})^{\frac{1}{2}}`,
        math`${a}(${rest})^{\frac{1}{2}}`,
      ];
      return {
        prompt: ask.selectEquivalent(math`\sqrt{${inside}}`),
        answer: draw.sample(right, draw.int(2, 3)),
        wrong: [
          [poly([a, a * b]), t`That takes the root of each term. ${rule.split}`],
          [math`${a * a}\sqrt{${rest}}`, t`That does not take the square root of \(${a * a}\).`],
          [math`\frac{1}{2}(${inside})`, t`That multiplies the base by the exponent.`],
        ],
        hints: [t`Write the inside as \(${a * a}(${rest})\). Which part has an exact root?`],
        steps: [
          [rule.split, math`\sqrt{${inside}} = \sqrt{${a * a}(${rest})}`, math`= ${right[0]}`],
          [t`Write the root as an exponent.`, math`${right[1]} = ${right[2]}`],
        ],
      };
    },
    check: isEquivalent,
  }),

  mcq('edge-from-volume', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [edge, power] = [draw.pick([3, 6, 9]), draw.pick([2, 4, 5, 7])];
      const [front, exponent] = [edge ** 3, frac(power, 3)];
      const volume = math`${front}x^${power}`;
      const swaps = t`That swaps the power and the root.`;
      const dividesFront = t`That divides \(${front}\) by 3 instead of taking its cube root.`;
      return {
        prompt: t`A sculptor orders a cube of ice with a volume of ${volume} cubic inches, where \(x\) is positive. Which expression represents the edge length of the cube, in inches?`,
        answer: math`${edge}x^${exponent}`,
        wrong: [
          [math`${edge}x^${exponent.inverse()}`, t`${swaps} ${rule.root}`],
          [math`${front / 3}x^${exponent}`, dividesFront],
          [math`${front / 3}x^${exponent.inverse()}`, [dividesFront, swaps]],
        ],
        hints: [t`The volume is the edge length cubed. What undoes cubing?`],
        steps: [
          [
            t`The edge length is the cube root of the volume.`,
            math`\sqrt[3]{${volume}} = \sqrt[3]{${front}} \cdot \sqrt[3]{x^${power}}`,
          ],
          [rule.root, math`= ${edge}x^${exponent}`],
          move.check(math`(${edge}x^${exponent})^3 = ${volume}`),
        ],
      };
    },
    check: (edge, { formulas: [volume] }) => equivalent(`(${edge})^3`, volume),
  }),

  gridIn('root-inside-a-root', {
    difficulty: 3,
    build(draw) {
      const [outer, other] = draw.distinct(2, 3, 5);
      const power = draw.int(2, 3);
      const right = frac(power).sub(frac(1, other));
      const inside = right.mul(outer);
      const k = inside.sub(frac(1, 2));
      const [nested, quotient] = [
        rootOf(outer, math`x^k \sqrt{x}`),
        math`\frac{x^${power}}{${rootOf(other, 'x')}}`,
      ];
      draw.require(k.toFraction().length <= 5);
      return {
        prompt: [
          math`${nested} = ${quotient}`,
          t`${state.constant('k')} The equation is true for all positive values of \(x\). ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [inside, slip.otherValue(math`k + \frac{1}{2}`, 'k')],
          [right.sub(frac(1, 2)), t`That leaves out the outer root.`],
          [inside.mul(2), t`That multiplies the exponents. ${rule.product}`],
        ],
        hints: [
          t`Write each side as one power of \(x\). Work from the inside out.`,
          t`Under the outer root is \(x^{k + \frac{1}{2}}\). That root divides the exponent by \(${outer}\).`,
        ],
        steps: [
          [rule.product, math`x^k \cdot x^{\frac{1}{2}} = x^{k + \frac{1}{2}}`],
          [rule.quotient, math`${quotient} = x^{${power} - ${frac(1, other)}} = x^${right}`],
          [
            t`The outer root divides the left exponent by \(${outer}\). ${rule.sameBase}`,
            math`\left(k + \frac{1}{2}\right) \div ${outer} = ${right}`,
          ],
          [move.multiply(outer), math`k + \frac{1}{2} = ${inside}`],
          [move.subtract(frac(1, 2)), math`k = ${k}`],
        ],
        where: { k },
      };
    },
    check: (k, { equations }) => holds(equations, { k, x: 2 }),
  }),

  numericChoice('sum-of-like-roots', {
    difficulty: 3,
    build(draw) {
      const [base, index] = [draw.int(2, 3), draw.int(3, 5)];
      const [whole, target] = draw.distinct(2, 2, 4);
      const copies = base ** whole - base;
      const [small, large] = [rootOf(index, base), rootOf(index, base ** (index + 1))];
      const exponent = frac(1, index).add(whole);
      const k = exponent.div(target);
      return {
        prompt: [math`${large} + ${copies}${small} = ${base ** target}^k`, ask.solution],
        answer: k,
        wrong: [
          [exponent, slip.stopsBeforeDividing(target)],
          [exponent.mul(target), slip.multipliesInstead(target)],
          [frac(whole, index * target), t`That multiplies the exponents. ${rule.product}`],
          [
            frac(whole + index, target),
            t`That writes ${small} as \(${base}^${index}\). ${rule.root}`,
          ],
        ],
        hints: [
          t`Roots can be combined only when they are alike. Write ${large} as a multiple of ${small}.`,
          t`The left side is \(${base ** whole}${small}\). Write each side as one power of \(${base}\).`,
        ],
        steps: [
          [
            rule.split,
            math`${large} = ${rootOf(index, base ** index)} \cdot ${small} = ${base}${small}`,
          ],
          [move.combine, math`${base}${small} + ${copies}${small} = ${base ** whole}${small}`],
          [
            t`Write each side as one power of \(${base}\).`,
            math`${base}^${whole} \cdot ${base}^${frac(1, index)} = (${base}^${target})^k`,
            math`${base}^${exponent} = ${base}^{${target}k}`,
          ],
          [rule.sameBase, math`${target}k = ${exponent}`],
          [move.divide(target), math`k = ${k}`],
        ],
        where: { k },
      };
    },
    check: (k, { equations }) => holds(equations, { k }),
  }),
];

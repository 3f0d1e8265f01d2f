import {
  ask,
  gridIn,
  math,
  mcq,
  money,
  move,
  multiSelect,
  near,
  numericChoice,
  percent,
  read,
  round,
  slip,
  t,
  valueOf,
} from '../../kit/index.js';
import { areWhole } from '../shared/linearEquationSteps.js';
import {
  askPercentGreater,
  changeFromFactor,
  changedBy,
  compares,
  factorOf,
  factorStep,
  ofNotGreater,
  stillDecimal,
} from '../shared/percents.js';

export const needs = ['percent-change', 'two-step-equations', 'powers-and-roots'];

export const story = {
  text: t`The sneakers you want are finally on sale for 25% off. At the counter, a coupon takes
    another 20% off the sale price. You pay $48. A friend asks what they cost before the sale, but
    a sticker covers the old price. Can you work backward to find it?`,
  picture: {
    kind: 'scene',
    description: t`A sneaker under a sign for 25% off, a coupon for 20% off, and a teenager who paid $48.`,
    backdrop: 'shop',
    props: [
      { prop: 'sneaker', at: 20, size: 1.4, color: 'teal' },
      { prop: 'poster', at: 20, up: 26, color: 'red', text: t`${percent(25)} off` },
      { prop: 'ticket', at: 52, color: 'yellow', text: t`${percent(20)} off` },
      { prop: 'teen', at: 83, look: 2, pose: 'think', says: t`I paid $48.` },
    ],
  },
};

export const worked = {
  where: { x: 80 },
  steps: [
    {
      math: math`\changed{0.75}x`,
      caption: t`Call the original price \(x\). Taking 25% off leaves 75%, so multiply by the factor 0.75.`,
    },
    {
      math: math`\changed{0.8}(0.75x) = 48`,
      caption: t`The coupon leaves 80% of that sale price. The result is the $48 you paid.`,
    },
    {
      math: math`\changed{0.6}x = 48`,
      caption: t`Multiply the factors. You paid 60%, so you saved 40%. It is not 45%, because the coupon worked on a smaller price.`,
    },
    {
      math: math`x = 48 \changed{\div 0.6} = 80`,
      caption: t`Dividing undoes multiplying. The sneakers cost $80 before the sale.`,
    },
    {
      math: [math`80 \times 0.75 = 60`, math`60 \times 0.8 = 48`],
      caption: t`Check by going forward. The sale gives $60, and the coupon gives $48.`,
    },
    {
      math: math`48 \times 1.2 = \changed{57.6}`,
      caption: t`Why not add the coupon's 20% back on? That misses $60, because 20% of $48 is less than 20% of $60.`,
    },
  ],
};

const multiplyFactors = t`For one change after another, multiply the factors.`;
const divideToUndo = t`To undo a change, divide by its factor.`;

export const review = {
  points: [multiplyFactors, t`${divideToUndo} A 20% decrease does not undo a 20% increase.`],
  trap: t`Do not add percent changes. Up 10% twice is up 21%, because \(1.1 \times 1.1 = 1.21\).`,
};

const addsPercents = t`That combines the percents as if they had the same whole. ${multiplyFactors}`;
const averagesPercents = t`That averages the percents. ${multiplyFactors}`;
const multipliesPercents = t`That multiplies the percents instead of the factors.`;
const oppositePercent = t`That applies the same percent in the other direction. ${divideToUndo}`;
const startWithFactors = t`Write each percent change as a factor.`;

const productOf = (first, second) => round(factorOf(first) * factorOf(second), 6);
const productLine = (first, second) =>
  math`${factorOf(first)} \times ${factorOf(second)} = ${productOf(first, second)}`;
const chainSteps = (first, second) => [
  factorStep(first),
  factorStep(second),
  [multiplyFactors, productLine(first, second)],
];

export const templates = [
  gridIn('undo-one-change', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [price, change] = [draw.pick([40, 60, 80, 120, 140, 160]), draw.signed(10, 30, 5)];
      const factor = factorOf(change);
      const paid = round(price * factor);
      draw.require(areWhole(round(10 * paid * factor, 2)));
      const fact =
        change > 0
          ? t`After a price increase of ${percent(change)}, a train pass costs ${money(paid)}.`
          : t`After a discount of ${percent(-change)}, a backpack costs ${money(paid)}.`;
      return {
        prompt: t`${fact} What was the original price, in dollars?`,
        answer: price,
        wrong: [
          [paid * factorOf(-change), oppositePercent],
          [paid * factor, slip.multipliesInstead(factor)],
        ],
        hints: [t`What factor turned the original price into ${money(paid)}?`],
        steps: [
          factorStep(change),
          [divideToUndo, math`${paid} \div ${factor} = ${price}`],
          move.check(math`${price} \times ${factor} = ${paid}`),
        ],
      };
    },
    check: (price, { text, numbers: [rate, paid] }) =>
      near(changedBy(price, text.includes('increase') ? rate : -rate), paid),
  }),

  numericChoice('two-discounts', {
    difficulty: 1,
    story: true,
    build(draw) {
      const price = draw.int(200, 600, 100);
      const [first, second] = draw.sample([10, 20, 25, 30, 40], 2);
      const [sale, paid] = [price * factorOf(-first), price * productOf(-first, -second)];
      const onlyOne = (rate) => [
        money(price * factorOf(-rate)),
        t`That takes off only the ${percent(rate)}.`,
      ];
      const mixedUp = [
        [money(price * factorOf(-first - second)), addsPercents],
        [money(price - paid), t`That is the amount saved, not the amount paid.`],
        [money((price * first * second) / 10000), multipliesPercents],
      ];
      const tooLittleOff = [
        onlyOne(first),
        onlyOne(second),
        [money(price * factorOf(-(first + second) / 2)), averagesPercents],
      ];
      return {
        prompt: t`A guitar priced at ${money(price)} goes on sale for ${percent(first)} off. A coupon then takes ${percent(second)} off the sale price. What is the final price?`,
        answer: money(paid),
        wrong: draw.pick([mixedUp, tooLittleOff]),
        hints: [t`Find the sale price first. The coupon works on that price.`],
        steps: [
          [factorStep(-first), math`${price} \times ${factorOf(-first)} = ${sale}`],
          [factorStep(-second), math`${sale} \times ${factorOf(-second)} = ${paid}`],
        ],
      };
    },
    check: (paid, { numbers: [price, first, second] }) =>
      near(paid, changedBy(price, -first, -second)),
  }),

  multiSelect('back-to-the-start', {
    difficulty: 2,
    build(draw) {
      const undoing = draw.sample(
        [
          [25, 20],
          [100, 50],
          [150, 60],
          [300, 75],
          [400, 80],
        ],
        2,
      );
      const same = draw.int(10, 50, 10);
      const missing = [
        [same, same],
        draw.pick([
          [20, 25],
          [50, 25],
          [200, 50],
        ]),
      ];
      const option = ([up, down]) => t`Up ${percent(up)}, then down ${percent(down)}`;
      const product = ([up, down]) =>
        t`Up ${percent(up)} and down ${percent(down)} gives ${productLine(up, -down)}.`;
      const needsOne = t`To end where you started, the factors must multiply to 1.`;
      return {
        prompt: t`Select every pair of changes that brings a price back to where it started.`,
        answer: undoing.map(option),
        wrong: missing.map((pair) => [option(pair), t`${product(pair)} ${needsOne}`]),
        hints: [t`Try each pair on a price of $100.`],
        steps: [needsOne, ...[...undoing, ...missing].map(product)],
      };
    },
    check(option) {
      const [up, down] = read(option).numbers;
      return near(changedBy(60, up, -down), 60);
    },
  }),

  numericChoice('overall-change-from-a-table', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [first, second] = draw.distinct(2, 10, 60, 10);
      const product = productOf(first, second);
      return {
        prompt: t`The table shows how the number of visitors to a museum increased in two months. By what percent did the number increase from April to June?`,
        figure: {
          kind: 'table',
          description: t`The percent increases in May and June.`,
          head: [t`Month`, t`Increase from the month before`],
          rows: [
            [t`May`, percent(first)],
            [t`June`, percent(second)],
          ],
        },
        answer: percent(100 * product - 100),
        wrong: [
          [percent(first + second), addsPercents],
          ...draw.sample(
            [
              [percent((first + second) / 2), averagesPercents],
              [percent((first * second) / 100), multipliesPercents],
              [percent(100 * product), ofNotGreater],
            ],
            2,
          ),
        ],
        hints: [startWithFactors],
        steps: [...chainSteps(first, second), changeFromFactor(product)],
      };
    },
    check: (rate, { figure: { rows } }) =>
      near(changedBy(500, rate), changedBy(500, ...rows.map(([, cell]) => read(cell).numbers[0]))),
  }),

  mcq('expression-for-the-original', {
    difficulty: 2,
    build(draw) {
      const [up, down] = draw.distinct(2, 10, 60, 10);
      const product = productOf(up, -down);
      const answer = math`\frac{y}{${product}}`;
      return {
        prompt: t`A number \(x\) is increased by ${percent(up)}. The result is then decreased by ${percent(down)} to give \(y\). Which expression represents \(x\) in terms of \(y\)?`,
        answer,
        wrong: [
          [math`${product}y`, slip.multipliesInstead(product)],
          [math`\frac{y}{${factorOf(up - down)}}`, addsPercents],
          [math`${productOf(-up, down)}y`, oppositePercent],
        ],
        hints: [startWithFactors],
        steps: [
          ...chainSteps(up, -down),
          [divideToUndo, math`${product}x = y`, math`x = ${answer}`],
        ],
        where: { x: answer },
      };
    },
    check: (option, { numbers: [up, down] }) =>
      near(valueOf(option, { y: changedBy(70, up, -down) }), 70),
  }),

  gridIn('chain-of-comparisons', {
    difficulty: 3,
    build(draw) {
      const [up, down] = [draw.int(110, 260, 10), draw.int(20, 75, 5)];
      const [high, low] = [factorOf(up), factorOf(-down)];
      const ratio = round(high / low, 6);
      const answer = round(100 * ratio - 100, 4);
      draw.require(areWhole(answer) && answer < 1000);
      return {
        prompt: t`${compares('a', up, 'b')} ${compares('a', -down, 'c')} ${askPercentGreater('c', 'b')}`,
        answer,
        wrong: [
          [answer + 100, ofNotGreater],
          [up + down, t`That adds percents of different wholes.`],
          [100 * productOf(up, down) - 100, oppositePercent],
        ],
        hints: [startWithFactors, t`Write \(a\) in two ways. Set them equal, and get \(c\) alone.`],
        steps: [
          [factorStep(up), math`a = ${high}b`],
          [factorStep(-down), math`a = ${low}c`],
          [t`Both expressions equal \(a\).`, math`${low}c = ${high}b`],
          [move.divide(low), math`c = ${ratio}b`],
          changeFromFactor(ratio),
        ],
        where: { a: math`${high}b`, c: math`${ratio}b` },
      };
    },
    check: (p, { numbers: [up, down] }) => near(changedBy(30, p, -down), changedBy(30, up)),
  }),

  gridIn('same-percent-up-and-down', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [price, rate] = [draw.int(400, 1600, 100), draw.int(10, 40, 5)];
      const [product, decimal] = [productOf(rate, -rate), rate / 100];
      const final = round(price * product, 2);
      const drop = rate ** 2 / 100;
      const nameFactors = t`Write \(p\%\) as the decimal \(r\). The factors are \(1 + r\) and \(1 - r\).`;
      draw.require(areWhole(final));
      return {
        prompt: t`A laptop was priced at ${money(price)}. The price was increased by \(p\%\), and the new price was later decreased by \(p\%\), to ${money(final)}. ${ask.valueOf('p')}`,
        answer: rate,
        wrong: [
          [drop, t`That is the overall percent decrease, after both changes.`],
          [drop / 2, t`That splits the overall decrease in half. ${multiplyFactors}`],
          [decimal, stillDecimal],
          [100 * product, t`That is the final price as a percent of the original.`],
        ],
        hints: [
          nameFactors,
          t`Together the factors turn ${money(price)} into ${money(final)}. What is their product?`,
        ],
        steps: [
          [nameFactors, math`${price}(1 + r)(1 - r) = ${final}`],
          [move.divide(price), math`(1 + r)(1 - r) = ${product}`],
          [t`Multiply out. The terms \(r\) and \(-r\) cancel.`, math`1 - r^2 = ${product}`],
          [t`Get \(r^2\) alone.`, math`r^2 = 1 - ${product} = ${drop / 100}`],
          [move.squareRoot, math`r = ${decimal} = ${percent(rate)}`],
        ],
        where: { r: decimal },
      };
    },
    check: (p, { numbers: [price, final] }) => p > 0 && near(changedBy(price, p, -p), final),
  }),
];

import {
  ask,
  frac,
  gridIn,
  holds,
  matchPairs,
  math,
  mcq,
  money,
  move,
  near,
  numericChoice,
  slip,
  solve,
  sum,
  t,
  valueOf,
} from '../../kit/index.js';
import { areWhole, gatherSteps, undoSteps } from '../shared/linearEquationSteps.js';

export const needs = ['words-to-math', 'multi-step-equations'];

export const story = {
  text: t`Your band wants T-shirts to sell at its first show. The print shop charges $35 once, to set up
    your design. After that, each shirt costs $8. The band has saved $195 and plans to spend all of
    it. How many shirts can you order?`,
  picture: {
    kind: 'scene',
    description: t`A teenager with $195 stands between a shirt priced at $8 and a sign for a $35 setup fee.`,
    backdrop: 'shop',
    props: [
      { prop: 'shirt', at: 17, size: 1.3, color: 'purple', tag: money(8) },
      { prop: 'teen', at: 50, look: 8, pose: 'stand', says: t`We have $195.` },
      { prop: 'easel', at: 83, text: [t`Setup`, money(35)] },
    ],
  },
};

export const worked = {
  where: { x: 20 },
  steps: [
    {
      math: math`\changed{8x}`,
      caption: t`First name the unknown: \(x\) is the number of shirts. One shirt costs $8, so all of them cost \(8x\) dollars.`,
    },
    {
      math: math`8x + \changed{35}`,
      caption: t`The setup fee is paid only once, so it is not multiplied by \(x\).`,
    },
    {
      math: math`8x + 35 = \changed{195}`,
      caption: t`The shirts and the fee make the total. Every term is an amount in dollars.`,
    },
    {
      math: math`8x = \changed{160}`,
      caption: t`${move.subtract(35)} That leaves $160 for shirts.`,
    },
    {
      math: math`x = \changed{20}`,
      caption: t`${move.divide(8)} Then say what the answer means: 20 shirts, not 20 dollars.`,
    },
  ],
};

export const review = {
  points: [
    t`Start by saying what \(x\) stands for, with its unit.`,
    t`In \(8x\), the 8 is the cost of one item, \(x\) is how many, and \(8x\) is the cost of them all.`,
    t`After solving, read the question again. It may ask for something other than \(x\).`,
  ],
  trap: t`Only an amount that repeats is multiplied by \(x\). A one-time fee stands alone.`,
};

export const templates = [
  mcq('fee-plus-rate', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [fee, rate, classes] = [draw.int(20, 45, 5), draw.int(6, 14), draw.int(4, 12)];
      const total = fee + rate * classes;
      return {
        prompt: t`A dance studio charges a one-time fee of ${money(fee)} plus ${money(rate)} per class. A student takes \(x\) classes and pays ${money(total)} in all. ${ask.equationForStory}`,
        answer: math`${rate}x + ${fee} = ${total}`,
        wrong: [
          [
            math`${fee}x + ${rate} = ${total}`,
            t`That swaps the one-time fee and the price per class.`,
          ],
          [math`${fee + rate}x = ${total}`, t`That charges the fee again for every class.`],
          [math`${rate}x - ${fee} = ${total}`, slip.subtractsInstead(fee)],
        ],
        hints: [t`Which amount is paid again and again? Multiply that one by \(x\).`],
        steps: [
          t`One class costs ${money(rate)}, so \(x\) classes cost \(${rate}x\) dollars.`,
          [t`Add the fee once to get the total.`, math`${rate}x + ${fee} = ${total}`],
        ],
      };
    },
    check: (option, { numbers: [fee, rate, total] }) => holds(option, { x: (total - fee) / rate }),
  }),

  mcq('what-a-term-means', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [price, fee, pizzas] = [draw.int(9, 16), draw.int(3, 7), draw.int(4, 12)];
      const total = price * pizzas + fee;
      const parts = [
        [price, t`The cost of one pizza`.means((bill) => bill(1) - bill(0))],
        [math`${price}x`, t`The cost of all the pizzas`.means((bill, x) => bill(x) - bill(0))],
        [fee, t`The delivery fee`.means((bill) => bill(0))],
        [total, t`The total with delivery`.means((bill, x) => bill(x))],
      ];
      const [asked, answer] = draw.pick(parts.slice(0, 2));
      return {
        prompt: t`A club orders \(x\) pizzas at the same price each and pays one delivery fee. The equation \(${price}x + ${fee} = ${total}\) represents the bill, in dollars. What does \(${asked}\) represent?`,
        answer,
        wrong: parts
          .filter(([part]) => part !== asked)
          .map(([part, meaning]) => [meaning, t`That is what \(${part}\) represents.`]),
        hints: [t`\(x\) counts the pizzas. What would you multiply it by to get their cost?`],
        steps: [
          t`The number \(${price}\) is paid once for each pizza, so it is the cost of one pizza.`,
          t`That makes \(${price}x\) the cost of all the pizzas. The fee, \(${fee}\), is added once.`,
        ],
      };
    },
    check(meaning, { formulas: [equation, asked] }) {
      const bill = (x) => valueOf(equation.split('=')[0], { x });
      const [x] = solve(equation);
      return near(meaning(bill, x), valueOf(asked, { x }));
    },
  }),

  matchPairs('once-or-each', {
    difficulty: 2,
    build(draw) {
      const [caps, amount] = draw.distinct(2, 2, 6);
      const costOf = (each, once) => (price) => sum(Array(caps).fill(price + each)) + once;
      const orders = [
        [t`Add ${money(amount)} per order`.means(costOf(0, amount)), math`${caps}x + ${amount}`],
        [
          t`Take ${money(amount)} off the order`.means(costOf(0, -amount)),
          math`${caps}x - ${amount}`,
        ],
        [t`Add ${money(amount)} per cap`.means(costOf(amount, 0)), math`${caps}(x + ${amount})`],
        [
          t`Take ${money(amount)} off each cap`.means(costOf(-amount, 0)),
          math`${caps}(x - ${amount})`,
        ],
      ];
      const [addOnce, takeOnce, addEach, takeEach] = orders.map(([, cost]) => cost);
      return {
        prompt: t`You order ${caps} caps at \(x\) dollars each. Match each change in price to the new total.`,
        answer: orders,
        hints: [t`Does the change happen once, or ${caps} times?`],
        steps: [
          t`A change to the whole order happens once, after multiplying: ${addOnce} or ${takeOnce}.`,
          t`A change to each cap is multiplied too, so it goes inside the parentheses: ${addEach} or ${takeEach}.`,
        ],
      };
    },
    check: (cost, expression) => [10, 17].every((x) => near(cost(x), valueOf(expression, { x }))),
  }),

  numericChoice('two-parts-of-a-total', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [times, short, less] = [draw.int(3, 5), draw.int(12, 30), draw.int(4, 15)];
      const long = times * short - less;
      const total = short + long;
      return {
        prompt: t`A ribbon ${total} centimeters long is cut into two pieces. The longer piece is ${less} centimeters less than ${times} times the length of the shorter piece. How long, in centimeters, is the longer piece?`,
        answer: long,
        wrong: [
          [short, t`That is the shorter piece.`],
          [times * short, t`That forgets to subtract \(${less}\) at the end.`],
          [times * short + less, slip.addsInstead(less)],
          [long - short, t`That is the difference between the two pieces.`],
        ],
        hints: [t`Call the shorter piece \(x\). Write the longer piece using \(x\).`],
        steps: [
          [
            t`The pieces are \(x\) and \(${times}x - ${less}\). Together they make the whole ribbon.`,
            math`x + ${times}x - ${less} = ${total}`,
          ],
          [move.combine, math`${times + 1}x - ${less} = ${total}`],
          ...undoSteps([times + 1, -less], total),
          t`So the longer piece is \(${times}(${short}) - ${less} = ${long}\).`,
        ],
        where: { x: short },
      };
    },
    check: (long, { numbers: [total, less, times] }) => near(long + less, times * (total - long)),
  }),

  numericChoice('sentence-about-a-number', {
    difficulty: 2,
    build(draw) {
      const [c, gap, d, x] = [draw.int(2, 4), draw.int(2, 4), draw.int(2, 9), draw.int(5, 18)];
      const [a, less] = [c + gap, gap * x - c * d];
      draw.require(less > 1 && less < 30 && areWhole((d + less) / gap, (c * d - less) / gap));
      return {
        prompt: t`When ${less} is subtracted from ${a} times a number, the result is ${c} times the sum of the number and ${d}. What is the number?`,
        answer: x,
        wrong: [
          [(d + less) / gap, slip.firstTermOnly(c)],
          [
            (c * d - less) / gap,
            t`That moves \(${-less}\) to the other side without changing its sign.`,
          ],
          [frac(less - c * d, a + c), t`That subtracts in the wrong order. Start with \(${a}x\).`],
          [gap * x, slip.stopsBeforeDividing(gap)],
        ],
        hints: [t`Call the number \(x\). The whole sum is multiplied, so it needs parentheses.`],
        steps: [
          [t`Write the sentence as an equation.`, math`${a}x - ${less} = ${c}(x + ${d})`],
          [move.distribute(c), math`${a}x - ${less} = ${c}x + ${c * d}`],
          ...gatherSteps([a, -less], [c, c * d]),
        ],
        where: { x },
      };
    },
    check: (x, { numbers: [less, a, c, d] }) => near(a * x - less, c * (x + d)),
  }),

  gridIn('out-and-back', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [slow, up] = [draw.int(8, 16, 2), draw.int(5, 12) / 4];
      const [down, oneWay] = [draw.int(3, 7) / 4, slow * up];
      const [fast, riding] = [oneWay / down, up + down];
      const hours = Math.ceil(riding);
      const rest = hours - riding;
      const minutes = 60 * rest;
      draw.require(areWhole(fast, oneWay) && fast >= slow + 6 && fast <= 32 && rest > 0);
      const sameDistance = t`Distance is speed times time. Both rides cover the same distance.`;
      return {
        prompt: t`A cyclist rides uphill at ${slow} kilometers per hour, stops for ${minutes} minutes, and returns by the same road at ${fast} kilometers per hour. The trip takes ${hours} hours, including the stop. How many kilometers does the cyclist ride in all?`,
        answer: 2 * oneWay,
        wrong: [
          [oneWay, t`That is only the ride up. The ride back is just as far.`],
          [
            ((slow + fast) / 2) * riding,
            t`That gives each ride half of the time. The slower ride takes longer.`,
          ],
          [frac(2 * slow * fast * hours, slow + fast), t`That counts the stop as riding time.`],
        ],
        hints: [
          sameDistance,
          t`Say the ride up takes \(x\) hours. After that ride and the stop, how much time is left for the ride back?`,
        ],
        steps: [
          t`The stop lasts \(${minutes} \div 60 = ${rest}\) hours. That leaves \(${hours} - ${rest} = ${riding}\) hours of riding.`,
          t`If the ride up takes \(x\) hours, the ride back takes \(${riding} - x\).`,
          [sameDistance, math`${slow}x = ${fast}(${riding} - x)`],
          [move.distribute(fast), math`${slow}x = ${fast * riding} - ${fast}x`],
          [move.add(math`${fast}x`), math`${slow + fast}x = ${fast * riding}`],
          [move.divide(slow + fast), math`x = ${up}`],
          [
            t`The ride up is \(${slow} \times ${up} = ${oneWay}\) kilometers, and so is the ride back.`,
            math`2 \times ${oneWay} = ${2 * oneWay}`,
          ],
        ],
        where: { x: up },
      };
    },
    check: (total, { numbers: [slow, minutes, fast, hours] }) =>
      near(total / 2 / slow + minutes / 60 + total / 2 / fast, hours),
  }),

  gridIn('same-total-two-ways', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [students, leaving, extra] = [draw.int(18, 40), draw.int(3, 8), draw.int(2, 6)];
      const share = (extra * (students - leaving)) / leaving;
      const [higher, cost] = [share + extra, share * students];
      draw.require(areWhole(share) && share >= 10 && share <= 30 && extra !== leaving);
      const naming = t`Say there were \(x\) students at first. Write the cost of the bus in two ways.`;
      const after = t`In the end, \(x - ${leaving}\) students pay \(${share} + ${extra} = ${higher}\) dollars each.`;
      return {
        prompt: t`Some students plan to share the fixed cost of a bus equally, at ${money(share)} each. After ${leaving} students cancel, each remaining student must pay ${money(extra)} more. What is the cost of the bus, in dollars?`,
        answer: cost,
        wrong: [
          [students, t`That is the number of students at first, not the cost.`],
          [
            share * (students - leaving),
            t`That pairs the old price with the new number of students.`,
          ],
          [higher * students, t`That pairs the new price with the old number of students.`],
        ],
        hints: [naming, after],
        steps: [
          [t`${naming} ${after}`, math`${higher}(x - ${leaving}) = ${share}x`],
          [move.distribute(higher), math`${higher}x - ${higher * leaving} = ${share}x`],
          ...gatherSteps([higher, -higher * leaving], [share, 0]),
          t`So the bus costs \(${share} \times ${students} = ${cost}\) dollars.`,
        ],
        where: { x: students },
      };
    },
    check: (cost, { numbers: [share, leaving, extra] }) =>
      near(cost / (cost / share - leaving), share + extra),
  }),
];

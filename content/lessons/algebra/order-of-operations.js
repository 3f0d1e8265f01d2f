import {
  ask,
  frac,
  gridIn,
  matchPairs,
  math,
  mcq,
  money,
  near,
  numericChoice,
  orderSteps,
  range,
  t,
  valueOf,
} from '../../kit/index.js';
import { isValueOfPrompt } from '../shared/foundations.js';

export const needs = ['signed-numbers'];

export const story = {
  text: t`You take $30 to a food truck with some friends. The tacos cost $20 and the drinks cost $12.
    The group splits the bill into 4 equal shares. You pay 2 of the shares, because you owe a friend
    lunch. One line of math can hold all of this, if you work it in the right order. How much money do you have left?`,
  picture: {
    kind: 'scene',
    description: t`A teenager with $30 stands by a food truck. Tacos cost $20 and drinks cost $12.`,
    backdrop: 'street',
    props: [
      { prop: 'teen', at: 17, look: 5, pose: 'point', says: t`I have $30.` },
      { prop: 'foodTruck', at: 66, size: 1.15, label: [t`Tacos: $20`, t`Drinks: $12`] },
    ],
  },
};

const parenthesesFirst = t`Work inside the parentheses first.`;
const leftToRight = t`Multiplying and dividing have the same rank, so work from left to right.`;
const addLast = t`Adding and subtracting come last.`;
const squareFirst = t`Without parentheses, square first. The minus sign waits.`;

export const worked = {
  steps: [
    {
      math: math`30 - (20 + 12) \div 4 \times 2`,
      caption: t`This is your $30, minus the bill split in 4 and paid 2 times. A line of math like this is called an expression.`,
    },
    {
      math: math`= 30 - \changed{32} \div 4 \times 2`,
      caption: t`The curved marks are parentheses, and they mean "do this first". The whole bill is \(20 + 12 = 32\).`,
    },
    {
      math: math`= 30 - \changed{8} \times 2`,
      caption: t`Next come \(\times\) and \(\div\). ${leftToRight} One share is \(32 \div 4 = 8\).`,
    },
    {
      math: math`= 30 - \changed{16}`,
      caption: t`Now multiply. Your 2 shares cost \(8 \times 2 = 16\).`,
    },
    { math: math`= \changed{14}`, caption: t`${addLast} You have $14 left.` },
    {
      math: math`3^{\changed{2}} = 3 \times 3 = 9`,
      caption: t`You will also meet a small raised number, called an exponent. A raised 2 says to square: multiply the number by itself. Exponents come right after parentheses.`,
    },
    {
      math: [
        math`\changed{(-3)}^2 = (-3) \times (-3) = 9`,
        math`-\changed{3}^2 = -(3 \times 3) = -9`,
      ],
      caption: t`An exponent acts only on what it touches. ${squareFirst}`,
    },
  ],
};

export const review = {
  points: [
    t`Parentheses come first, then exponents, then multiplying and dividing. ${addLast}`,
    t`${leftToRight} The same goes for adding and subtracting.`,
    t`Do one move on each line, and copy the rest unchanged.`,
  ],
  trap: t`${squareFirst} So \(-3^2 = -9\), but \((-3)^2 = 9\).`,
};

const divideNext = t`Divide before you add or subtract.`;
const multiplyNext = t`Multiply before you add or subtract.`;
const squaring = t`To square a number, multiply it by itself.`;

export const templates = [
  numericChoice('parentheses-then-divide', {
    difficulty: 1,
    build(draw) {
      const divisor = draw.int(2, 5);
      const [first, second] = draw.distinct(2, 1, 5).map((count) => count * divisor);
      const inside = first + second;
      const start = inside + divisor * draw.int(1, 4);
      const share = inside / divisor;
      return {
        prompt: ask.valueOf(math`${start} - (${first} + ${second}) \div ${divisor}`),
        answer: start - share,
        wrong: [
          [(start - inside) / divisor, t`That subtracts too early. ${divideNext}`],
          [start - first + second / divisor, t`That ignores the parentheses. ${parenthesesFirst}`],
          [share, t`That stops one step early. You still need to subtract it from \(${start}\).`],
        ],
        hints: [t`${parenthesesFirst} ${ask.valueOf(math`${first} + ${second}`)}`],
        steps: [
          [parenthesesFirst, math`${first} + ${second} = ${inside}`],
          [divideNext, math`${start} - ${inside} \div ${divisor} = ${start} - ${share}`],
          [addLast, math`${start} - ${share} = ${start - share}`],
        ],
      };
    },
    check: isValueOfPrompt,
  }),

  gridIn('left-to-right', {
    difficulty: 1,
    build(draw) {
      const [divisor, factor] = draw.distinct(2, 2, 5);
      const quotient = factor * draw.int(2, 3);
      const start = quotient * divisor;
      return {
        prompt: ask.valueOf(math`${start} \div ${divisor} \times ${factor}`),
        answer: quotient * factor,
        wrong: [
          [frac(quotient, factor), t`That multiplies first. ${leftToRight}`],
          [quotient, t`That stops one step early. You still need to multiply by \(${factor}\).`],
        ],
        hints: [t`${leftToRight} ${ask.valueOf(math`${start} \div ${divisor}`)}`],
        steps: [
          [
            t`The division is on the left, so it goes first.`,
            math`${start} \div ${divisor} = ${quotient}`,
          ],
          [
            t`Multiply the result by \(${factor}\).`,
            math`${quotient} \times ${factor} = ${quotient * factor}`,
          ],
        ],
      };
    },
    check: isValueOfPrompt,
  }),

  orderSteps('plan-the-moves', {
    difficulty: 1,
    build(draw) {
      const [outer, factor, second] = draw.distinct(3, 2, 5);
      const first = second + draw.int(2, 3);
      const change = draw.pick([second, -second]);
      const inside = first + change;
      const product = factor * inside ** 2;
      const lastChange = change > 0 ? -outer : outer;
      const core = math`${factor} \times (${first} + ${change})^2`;
      const around = (middle) =>
        change > 0 ? math`${middle} - ${outer}` : math`${outer} + ${middle}`;
      const nameOf = (amount) => (amount > 0 ? t`Add.` : t`Subtract.`);
      draw.require(inside <= 10);
      return {
        prompt: t`Put the moves for working out \(${around(core)}\) in order.`,
        answer: [
          nameOf(change).means((value) => value + change),
          t`Square the number.`.means((value) => value * value),
          t`Multiply.`.means((value) => value * factor),
          nameOf(lastChange).means((value) => value + lastChange),
        ],
        hints: [t`Look for parentheses, and then for an exponent.`],
        steps: [
          [parenthesesFirst, math`${first} + ${change} = ${inside}`],
          [
            t`The exponent is next. ${squaring}`,
            math`${inside}^2 = ${inside} \times ${inside} = ${inside ** 2}`,
          ],
          [multiplyNext, math`${factor} \times ${inside ** 2} = ${product}`],
          [addLast, math`${around(product)} = ${product + lastChange}`],
        ],
      };
    },
    check(moves, { formulas: [expression] }) {
      const innermost = Number(expression.match(/\((\d+)/)[1]);
      const result = moves.reduce((value, apply) => apply(value), innermost);
      return near(result, valueOf(expression));
    },
  }),

  matchPairs('what-gets-squared', {
    difficulty: 2,
    build(draw) {
      const base = draw.int(3, 7);
      const gap = draw.int(2, 5);
      const [start, square] = [base + gap, base ** 2];
      return {
        prompt: ask.matchValues,
        answer: [
          [math`-${base}^2`, -square],
          [math`(-${base})^2`, square],
          [math`${start} - ${base}^2`, start - square],
          [math`(${start} - ${base})^2`, gap ** 2],
        ],
        hints: [t`${squaring} Does the exponent touch one number, or a pair of parentheses?`],
        steps: [
          [
            squareFirst,
            math`-${base}^2 = -(${base} \times ${base}) = ${-square}`,
            math`${start} - ${base}^2 = ${start} - ${square} = ${start - square}`,
          ],
          [
            t`Here the minus sign is inside the parentheses. A negative times a negative is positive.`,
            math`(-${base})^2 = (-${base}) \times (-${base}) = ${square}`,
          ],
          [parenthesesFirst, math`(${start} - ${base})^2 = ${gap}^2 = ${gap ** 2}`],
        ],
      };
    },
    check: (expression, value) => near(valueOf(expression), valueOf(value)),
  }),

  mcq('write-one-line', {
    difficulty: 2,
    story: true,
    build(draw) {
      const friends = draw.int(3, 5);
      const coupon = draw.int(6, 10, 2);
      const share = draw.int(5, 9);
      const fare = share * friends + coupon;
      const answer = math`(${fare} - ${coupon}) \div ${friends}`;
      return {
        prompt: t`A taxi ride costs ${money(fare)}. A coupon takes ${money(coupon)} off that price. Then ${friends} friends share the rest equally. Which expression gives each share, in dollars?`,
        answer,
        wrong: [
          [
            math`${fare} - ${coupon} \div ${friends}`,
            t`Without parentheses, only the coupon gets divided.`,
          ],
          [
            math`${fare} \div ${friends} - ${coupon}`,
            t`That takes the whole coupon off each share. There is only one coupon.`,
          ],
          [
            math`${friends} \div (${fare} - ${coupon})`,
            t`That divides the wrong way around. The amount being shared goes first.`,
          ],
        ],
        hints: [
          t`What happens first in the story? Make sure that it also happens first in the expression.`,
        ],
        steps: [
          t`The coupon comes off first. That leaves \(${fare} - ${coupon}\) dollars to share.`,
          [
            t`To make the subtraction happen before the division, put it in parentheses.`,
            math`${answer} = ${fare - coupon} \div ${friends} = ${share}`,
          ],
        ],
      };
    },
    check: (option, { numbers: [fare, coupon, friends] }) =>
      near(valueOf(option) * friends + coupon, fare),
  }),

  gridIn('place-the-parentheses', {
    difficulty: 3,
    build(draw) {
      const [b, c, d] = draw.distinct(3, 2, 6);
      const a = b * c + draw.int(1, 12);
      const [least, aroundThree, aroundFirst] = [a - b * (c + d), a - (b * c + d), (a - b) * c + d];
      const unchanged = a - b * c + d;
      const canGoLower = (expression) =>
        t`That is the value of \(${expression}\). Another place for the parentheses gives less.`;
      const [firstTwo, middleTwo, lastThree] = [
        math`(${a} - ${b}) \times ${c} + ${d}`,
        math`${a} - (${b} \times ${c}) + ${d}`,
        math`${a} - (${b} \times ${c} + ${d})`,
      ];
      return {
        prompt: [
          math`${a} - ${b} \times ${c} + ${d}`,
          t`Add one pair of parentheses to this expression. The minus sign must still mean subtract, and the plus sign must still mean add. What is the least value you can make?`,
        ],
        answer: least,
        wrong: [
          [aroundThree, canGoLower(lastThree)],
          [aroundFirst, canGoLower(firstTwo)],
          [unchanged, canGoLower(middleTwo)],
        ],
        hints: [
          t`To end low, subtract as much as you can from \(${a}\).`,
          t`Can you make the addition happen before the multiplication?`,
        ],
        steps: [
          [
            t`Only three places change the value. Try the first two numbers.`,
            math`${firstTwo} = ${a - b} \times ${c} + ${d} = ${aroundFirst}`,
          ],
          [
            t`Try the last three numbers.`,
            math`${lastThree} = ${a} - ${b * c + d} = ${aroundThree}`,
          ],
          [
            t`Try the last two numbers.`,
            math`${a} - ${b} \times (${c} + ${d}) = ${a} - ${b} \times ${c + d}`,
            math`= ${a} - ${b * (c + d)} = ${least}`,
          ],
          t`Any other place gives \(${unchanged}\). So the least value is \(${least}\).`,
        ],
      };
    },
    check(value, { formulas: [expression] }) {
      const pieces = expression.split(' ');
      const grouped = (from, to) =>
        pieces.with(from, `(${pieces[from]}`).with(to, `${pieces[to]})`).join(' ');
      const results = range(0, 4, 2).flatMap((from) =>
        range(from + 2, 6, 2).map((to) => valueOf(grouped(from, to))),
      );
      return near(value, Math.min(...results));
    },
  }),
];

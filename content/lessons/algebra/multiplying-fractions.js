import {
  ask,
  frac,
  gcd,
  gridIn,
  math,
  money,
  move,
  multiSelect,
  near,
  numericChoice,
  slip,
  t,
  valueOf,
} from '../../kit/index.js';
import { isValueOfPrompt, over, reducingSteps } from '../shared/foundations.js';

export const needs = ['equivalent-fractions', 'adding-fractions'];

export const story = {
  text: t`You work at a juice bar, and a jug holds \(\frac{3}{4}\) of a liter of a new mango drink. Your manager
    asks you to give away \(\frac{2}{3}\) of that as free samples. Each sample cup holds \(\frac{1}{8}\) of a liter.
    How much juice do you give away, and how many cups does it fill?`,
  picture: {
    kind: 'scene',
    description: t`A teenager at a counter, with \(\frac{3}{4}\) of a liter of juice in a jug and a cup that holds \(\frac{1}{8}\) of a liter.`,
    backdrop: 'shop',
    props: [
      { prop: 'teen', at: 20, look: 1, pose: 'wave', says: t`Free samples!` },
      {
        prop: 'jug',
        at: 56,
        size: 1.3,
        level: 0.75,
        marks: 4,
        color: 'orange',
        label: t`${frac(3, 4)} liter`,
      },
      { prop: 'glass', at: 85, size: 0.7, level: 0, label: t`${frac(1, 8)} liter` },
    ],
  },
};

const literLine = (denominator, amount, jumps) => ({
  kind: 'numberLine',
  description: t`One liter cut into ${denominator} equal parts, shaded up to ${amount}.`,
  range: [0, 1],
  denominator,
  title: t`Liters`,
  intervals: [{ from: 0, to: Number(amount) }],
  jumps,
});

const straightAcross = t`Multiply the tops, and multiply the bottoms.`;
const ofMeansTimes = t`To take a fraction of an amount, multiply.`;
const flipSecond = t`To divide by a fraction, flip it and multiply.`;

export const worked = {
  steps: [
    {
      math: math`\frac{2}{3} \changed{\times} \frac{3}{4}`,
      caption: t`You need \(\frac{2}{3}\) of \(\frac{3}{4}\). ${ofMeansTimes}`,
      figure: literLine(4, frac(3, 4)),
    },
    {
      math: math`= \frac{2 \times 3}{3 \times 4} = \changed{\frac{6}{12}}`,
      caption: t`${straightAcross} The bottoms do not need to match.`,
    },
    {
      math: math`= \changed{\frac{1}{2}}`,
      caption: t`${move.reduce(6)} You give away half a liter. That is 2 of the 3 parts that were in the jug.`,
      figure: literLine(4, frac(1, 2)),
    },
    {
      math: math`\frac{1}{2} \changed{\div} \frac{1}{8}`,
      caption: t`Now fill the cups. Dividing asks how many times \(\frac{1}{8}\) fits into \(\frac{1}{2}\).`,
      figure: literLine(8, frac(1, 2)),
    },
    {
      math: math`= \frac{1}{2} \changed{\times \frac{8}{1}}`,
      caption: t`Each liter fills 8 cups, so multiply the liters by 8. ${flipSecond} The flipped fraction is called the reciprocal.`,
    },
    {
      math: math`= \frac{8}{2} = \changed{4}`,
      caption: t`Eight halves make 4 wholes, so you fill 4 cups. Dividing gave a bigger number, because a small cup fits many times.`,
      figure: literLine(
        8,
        frac(1, 2),
        [1, 2, 3, 4].map((cup) => ({ from: (cup - 1) / 8, to: cup / 8, label: math`${cup}` })),
      ),
    },
  ],
};

const timesShrinks = t`Multiplying by a fraction between 0 and 1 takes only part of the amount.`;
const dividingGrows = t`Dividing by a fraction between 0 and 1 makes an amount bigger, because a small part fits many times.`;
const flipOnlySecond = t`Flip only the fraction that you divide by.`;

export const review = {
  points: [t`${ofMeansTimes} ${straightAcross}`, flipSecond, dividingGrows],
  trap: t`${flipOnlySecond} The first one stays as it is: \(\frac{1}{2} \div \frac{3}{5} = \frac{1}{2} \times \frac{5}{3}\).`,
};

const flipsFirst = t`That flips the first number. ${flipOnlySecond}`;
const wholeOverOne = (whole) => t`Write \(${whole}\) as ${over(whole, 1)}. ${straightAcross}`;
const barDivides = t`A fraction bar means divide.`;

function drawFraction(draw, leastTop, largestBottom) {
  const bottom = draw.int(leastTop + 1, largestBottom);
  const top = draw.int(leastTop, bottom - 1);
  draw.require(gcd(top, bottom) === 1);
  return [top, bottom];
}

const productStep = ([a, b], [c, d]) => [
  straightAcross,
  math`\frac{${a} \times ${c}}{${b} \times ${d}} = ${over(a * c, b * d)}`,
];

const wholeTimesSteps = (whole, top, bottom) => [
  [
    wholeOverOne(whole),
    math`${over(whole, 1)} \times ${over(top, bottom)} = ${over(whole * top, bottom)}`,
  ],
  [barDivides, math`${whole * top} \div ${bottom} = ${(whole * top) / bottom}`],
];

const flipped = (first, top, bottom) =>
  math`${first} \div ${over(top, bottom)} = ${first} \times ${over(bottom, top)}`;

export const templates = [
  numericChoice('multiply-across', {
    difficulty: 1,
    build(draw) {
      const [[a, b], [c, d]] = [drawFraction(draw, 1, 5), drawFraction(draw, 2, 8)];
      draw.require(gcd(a * c, b * d) > 1);
      return {
        prompt: ask.valueOf(math`${over(a, b)} \times ${over(c, d)}`),
        answer: frac(a * c, b * d),
        wrong: [
          [frac(a * d, b * c), t`That flips the second fraction. Flipping is only for dividing.`],
          [frac(a + c, b + d), t`That adds the tops and the bottoms instead of multiplying them.`],
          [frac(a * c, d), t`That multiplies only the tops. Multiply the bottoms too.`],
        ],
        hints: [t`Start with the tops. ${ask.valueOf(math`${a} \times ${c}`)}`],
        steps: [productStep([a, b], [c, d]), ...reducingSteps(a * c, b * d)],
      };
    },
    check: isValueOfPrompt,
  }),

  gridIn('fraction-of-an-amount', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [top, bottom] = drawFraction(draw, 2, 6);
      const part = draw.int(4, 10);
      const songs = part * bottom;
      return {
        prompt: t`A playlist has ${songs} songs, and ${frac(top, bottom)} of them are downloaded. How many of the songs are downloaded?`,
        answer: part * top,
        wrong: [
          [part, t`That is only ${frac(1, bottom)} of the songs. You need ${top} of those parts.`],
          [songs - part * top, t`That counts the songs that are not downloaded.`],
          [frac(songs * bottom, top), slip.dividesInstead(frac(top, bottom))],
        ],
        hints: [
          t`Split the ${songs} songs into ${bottom} equal groups. How many are in one group?`,
        ],
        steps: [
          [
            t`The bottom says to make ${bottom} equal groups.`,
            math`${songs} \div ${bottom} = ${part}`,
          ],
          [
            t`The top says to take ${top} of those groups.`,
            math`${top} \times ${part} = ${top * part}`,
          ],
          move.check(
            math`${over(top, bottom)} \times ${over(songs, 1)} = ${over(top * songs, bottom)} = ${top * part}`,
          ),
        ],
      };
    },
    check: (downloaded, { numbers: [songs, share] }) => near(downloaded / songs, share),
  }),

  numericChoice('flip-and-multiply', {
    difficulty: 1,
    build(draw) {
      const [[a, b], [c, d]] = [drawFraction(draw, 1, 5), drawFraction(draw, 2, 7)];
      return {
        prompt: ask.valueOf(math`${over(a, b)} \div ${over(c, d)}`),
        answer: frac(a * d, b * c),
        wrong: [
          [frac(b * c, a * d), flipsFirst],
          [frac(a * c, b * d), slip.multipliesInstead(over(c, d))],
          [frac(b * d, a * c), t`That flips both fractions. ${flipOnlySecond}`],
        ],
        hints: [t`Keep ${over(a, b)} as it is. What is ${over(c, d)} flipped over?`],
        steps: [
          [flipSecond, flipped(over(a, b), c, d)],
          productStep([a, b], [d, c]),
          ...reducingSteps(a * d, b * c),
        ],
      };
    },
    check: isValueOfPrompt,
  }),

  multiSelect('bigger-or-smaller', {
    difficulty: 2,
    build(draw) {
      const [top, bottom] = drawFraction(draw, 2, 5);
      const start = top * bottom * draw.int(1, 3);
      const [part, single] = [frac(top, bottom), frac(1, bottom)];
      const overOne = frac(bottom + 1, bottom);
      const dividedBy = (count) => ({
        option: math`${start} \div ${over(count, bottom)}`,
        step: [flipSecond, math`${flipped(start, count, bottom)} = ${(start * bottom) / count}`],
      });
      const timesMore = {
        option: math`${start} \times ${overOne}`,
        step: [
          t`${overOne} is more than 1, so this is more than the whole amount.`,
          math`${start} \times ${overOne} = ${overOne.mul(start)}`,
        ],
      };
      const greater = draw.sample([dividedBy(top), dividedBy(1), timesMore], draw.int(2, 3));
      const worth = (value) => t`This is \(${value}\).`;
      return {
        prompt: t`Select every expression whose value is greater than \(${start}\).`,
        answer: greater.map(({ option }) => option),
        wrong: [
          [math`${start} \times ${single}`, t`${timesShrinks} ${worth(single.mul(start))}`],
          [
            math`${start} \div ${part.inverse()}`,
            t`Dividing by a number greater than 1 makes an amount smaller. ${worth(part.mul(start))}`,
          ],
        ],
        hints: [
          t`Rewrite each division as a multiplication. Is \(${start}\) then multiplied by more than 1, or by less?`,
        ],
        steps: greater.map(({ step }) => step),
      };
    },
    check: (option, { numbers: [start] }) => valueOf(option) > start,
  }),

  numericChoice('how-many-fit', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [top, bottom] = drawFraction(draw, 2, 5);
      const piece = frac(top, bottom);
      const length = top * bottom * draw.int(1, 3);
      return {
        prompt: t`A strip of lights is ${length} meters long. It is cut into pieces that are each ${piece} of a meter long. How many pieces are there?`,
        answer: (length * bottom) / top,
        wrong: [
          [piece.mul(length), slip.multipliesInstead(piece)],
          [length * bottom, slip.stopsBeforeDividing(top)],
          [length / top, t`That counts pieces that are ${top} meters long.`],
          [length / bottom, t`That counts pieces that are ${bottom} meters long.`],
        ],
        hints: [
          t`Each piece is shorter than a meter. Will there be more than ${length} pieces, or fewer?`,
        ],
        steps: [
          [t`Divide to find how many pieces fit. ${flipSecond}`, flipped(length, top, bottom)],
          ...wholeTimesSteps(length, bottom, top),
        ],
      };
    },
    check: (pieces, { numbers: [length, piece] }) => near(pieces * piece, length),
  }),

  gridIn('back-from-what-is-left', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [shoes, food] = [frac(...drawFraction(draw, 1, 5)), frac(1, draw.int(3, 5))];
      const [afterShoes, afterFood] = [frac(1).sub(shoes), frac(1).sub(food)];
      const kept = afterShoes.mul(afterFood);
      const pay = draw.int(60, 240, 10);
      const left = kept.mul(pay);
      const bothOfWhole = frac(left, afterShoes.sub(food));
      const amounts = [left, bothOfWhole, afterShoes.mul(pay), afterFood.mul(pay)];
      draw.require(amounts.every((amount) => amount > 0 && Number.isInteger(Number(amount))));
      return {
        prompt: t`A student spends ${shoes} of a paycheck on shoes, and then ${food} of the remaining money on food. The student has ${money(left)} left. How much was the paycheck, in dollars?`,
        answer: pay,
        wrong: [
          [
            bothOfWhole,
            t`That takes ${food} of the whole paycheck for food. It is ${food} of what remained.`,
          ],
          [
            afterShoes.mul(pay),
            t`That is the money just after buying the shoes. Go back one more step.`,
          ],
          [afterFood.mul(pay), t`That undoes the shoes but leaves out the food.`],
          [
            pay - left,
            t`That is the money spent. The paycheck also includes the ${money(left)} left.`,
          ],
        ],
        hints: [
          t`Follow what is kept, not what is spent. What fraction remains after the shoes?`,
          t`The student keeps ${afterFood} of ${afterShoes} of the paycheck.`,
        ],
        steps: [
          t`After the shoes, \(1 - ${shoes} = ${afterShoes}\) of the paycheck remains. After the food, \(1 - ${food} = ${afterFood}\) of that remains.`,
          [ofMeansTimes, math`${afterFood} \times ${afterShoes} = ${kept}`],
          [
            t`So the paycheck times ${kept} is ${money(left)}. Divide to undo the multiplying.`,
            math`${left} \div ${kept} = ${left} \times ${kept.inverse()} = ${pay}`,
          ],
        ],
      };
    },
    check(pay, { numbers: [shoes, food, left] }) {
      const remaining = pay - shoes * pay;
      return near(remaining - food * remaining, left);
    },
  }),
];

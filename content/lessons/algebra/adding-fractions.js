import {
  ascending,
  ask,
  asWritten,
  frac,
  gcd,
  gridIn,
  isIncreasing,
  lcm,
  math,
  near,
  numericChoice,
  orderSteps,
  range,
  slip,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  isValueOfPrompt,
  over,
  reducingSteps,
  scaleBoth,
  scalingStep,
} from '../shared/foundations.js';

export const needs = ['equivalent-fractions'];

export const story = {
  text: t`You are about to film a show when your phone warns that it is low on space. Videos fill
    \(\frac{1}{2}\) of the storage, and apps fill another \(\frac{1}{3}\). Halves and thirds are parts of different sizes, so
    you cannot count them together yet. What fraction of the storage is full, and what fraction is still free?`,
  picture: {
    kind: 'scene',
    description: t`A teenager beside a phone. Videos fill \(\frac{1}{2}\) of its storage, and apps fill \(\frac{1}{3}\).`,
    backdrop: 'stage',
    props: [
      { prop: 'teen', at: 20, look: 6, pose: 'shrug', says: t`How much is free?` },
      {
        prop: 'phone',
        at: 60,
        size: 1.5,
        text: [t`Videos: \(\frac{1}{2}\)`, t`Apps: \(\frac{1}{3}\)`],
      },
      { prop: 'speaker', at: 89 },
    ],
  },
};

const storageLine = (denominator, jumps) => ({
  kind: 'numberLine',
  description: t`A number line from 0 to 1, cut into ${denominator} equal parts, with an arrow for each share of the storage.`,
  range: [0, 1],
  denominator,
  jumps,
});
const videos = (label) => ({ from: 0, to: 1 / 2, label });
const apps = (label) => ({ from: 1 / 2, to: 5 / 6, label });
const inSixths = [videos(over(3, 6)), apps(over(2, 6))];

const addTops = t`The parts are the same size now. Add the tops and keep the bottom.`;
const subtractTops = t`The parts are the same size now. Subtract the tops and keep the bottom.`;

export const worked = {
  steps: [
    {
      math: math`\frac{1}{2} + \frac{1}{3}`,
      caption: t`The line from 0 to 1 is all your storage. The second arrow ends between marks, so you need smaller parts to name that spot.`,
      figure: storageLine(2, [videos(over(1, 2)), apps(over(1, 3))]),
    },
    {
      caption: t`Count by each bottom number. Twos go 2, 4, 6. Threes go 3, 6. Both reach 6, so cut the line into 6 parts. A shared bottom number is called a common denominator.`,
      figure: storageLine(6, [videos(over(1, 2)), apps(over(1, 3))]),
    },
    {
      math: math`\frac{1 \changed{\times 3}}{2 \changed{\times 3}} = \frac{3}{6}`,
      caption: t`The videos cover 3 of the 6 parts. ${scaleBoth(3)}`,
      figure: storageLine(6, [videos(over(3, 6)), apps(over(1, 3))]),
    },
    {
      math: math`\frac{1 \changed{\times 2}}{3 \changed{\times 2}} = \frac{2}{6}`,
      caption: t`The apps cover 2 of the 6 parts. ${scaleBoth(2)}`,
      figure: storageLine(6, inSixths),
    },
    {
      math: math`\frac{3}{6} + \frac{2}{6} = \frac{\changed{5}}{6}`,
      caption: t`${addTops} The storage is \(\frac{5}{6}\) full.`,
    },
    {
      math: math`\frac{6}{6} - \frac{5}{6} = \frac{\changed{1}}{6}`,
      caption: t`The whole storage is all 6 parts, or \(\frac{6}{6}\). Take away the 5 full parts, and \(\frac{1}{6}\) is free.`,
      figure: storageLine(6, [
        ...inSixths,
        { from: 5 / 6, to: 1, label: over(1, 6), color: 'green' },
      ]),
    },
  ],
};

const bottomIsSize = t`The bottom only tells you the size of the parts.`;

export const review = {
  points: [
    t`To add or subtract fractions, first give them the same bottom. Then add or subtract only the tops.`,
    t`When you multiply a bottom, multiply its top by the same number.`,
    t`One whole is all of its parts: \(1 = \frac{6}{6}\).`,
  ],
  trap: t`Never add the bottoms. Two halves make one whole, so \(\frac{1}{2} + \frac{1}{2}\) is \(\frac{2}{2}\), not \(\frac{2}{4}\).`,
};

const addsBottoms = t`That adds the bottoms too. ${bottomIsSize}`;
const keepsTops = t`That changes a bottom without changing its top. Multiply both by the same number.`;
const findCommon = (first, second) =>
  t`Count by ${first}, and then count by ${second}. What is the first number in both lists?`;

/** Two fractions under 1 with different bottoms, each with its count of the parts they share. */
function drawPair(draw, bottoms) {
  const common = lcm(...bottoms);
  const [first, second] = bottoms.map((bottom) => {
    const top = draw.int(1, bottom - 1);
    draw.require(gcd(top, bottom) === 1);
    return { top, bottom, value: frac(top, bottom), parts: (top * common) / bottom };
  });
  draw.require(common <= 20);
  const renaming = [
    t`Count by ${first.bottom}, and then count by ${second.bottom}. The first number in both lists is ${common}, so use it as the common denominator.`,
    ...[first, second]
      .filter(({ bottom }) => bottom < common)
      .map(({ top, bottom }) => scalingStep(top, bottom, common / bottom)),
  ];
  return { first, second, common, renaming };
}

const addingStep = (first, second, common) => [
  addTops,
  math`${over(first, common)} + ${over(second, common)} = ${over(first + second, common)}`,
];
const difference = (first, second, common) =>
  math`${over(first, common)} - ${over(second, common)} = ${over(first - second, common)}`;

export const templates = [
  numericChoice('add-unlike-parts', {
    difficulty: 1,
    build(draw) {
      const { first, second, common, renaming } = drawPair(draw, draw.distinct(2, 2, 5));
      const total = first.parts + second.parts;
      draw.require(total < common);
      return {
        prompt: ask.valueOf(math`${first.value} + ${second.value}`),
        answer: frac(total, common),
        wrong: [
          [asWritten`${over(first.top + second.top, first.bottom + second.bottom)}`, addsBottoms],
          [asWritten`${over(first.top + second.top, common)}`, keepsTops],
          [
            asWritten`${over(total, Math.min(first.bottom, second.bottom))}`,
            t`That counts the new, smaller parts but keeps an old bottom. The new bottom is ${common}.`,
          ],
          [first.value.mul(second.value), t`That multiplies instead of adding.`],
        ],
        hints: [findCommon(first.bottom, second.bottom)],
        steps: [...renaming, addingStep(first.parts, second.parts, common)],
      };
    },
    check: isValueOfPrompt,
  }),

  gridIn('subtract-after-one-change', {
    difficulty: 1,
    build(draw) {
      const bottom = draw.int(2, 5);
      const { first, second, common, renaming } = drawPair(draw, [bottom * draw.int(2, 3), bottom]);
      const left = first.parts - second.parts;
      draw.require(left > 0);
      return {
        prompt: ask.valueOf(math`${first.value} - ${second.value}`),
        answer: frac(left, common),
        wrong: [
          [
            frac(first.top - second.top, common - bottom),
            t`That subtracts the bottoms too. ${bottomIsSize}`,
          ],
          [frac(first.top - second.top, common), keepsTops],
          [first.value.add(second.value), slip.addsInstead(second.value)],
        ],
        hints: [t`First rewrite \(${second.value}\) with ${common} on the bottom.`],
        steps: [
          ...renaming,
          [subtractTops, difference(first.parts, second.parts, common)],
          ...reducingSteps(left, common),
        ],
      };
    },
    check: isValueOfPrompt,
  }),

  numericChoice('whole-plus-a-fraction', {
    difficulty: 2,
    build(draw) {
      const [whole, bottom] = [draw.int(2, 3), draw.int(3, 5)];
      const top = draw.int(1, bottom - 1);
      const fraction = frac(top, bottom);
      const parts = whole * bottom;
      draw.require(gcd(top, bottom) === 1);
      return {
        prompt: ask.valueOf(math`${whole} + ${fraction}`),
        figure: {
          kind: 'numberLine',
          description: t`A number line with each whole cut into ${bottom} parts. An arrow starts at ${whole} and moves ${fraction} to the right.`,
          range: [0, whole + 1],
          denominator: bottom,
          numbered: range(0, whole + 1),
          jumps: [{ from: whole, to: whole + top / bottom, label: math`+${fraction}` }],
        },
        answer: fraction.add(whole),
        wrong: [
          [
            asWritten`${over(whole + top, bottom)}`,
            t`That counts the ${whole} wholes as ${whole} small parts. Each whole is ${bottom} parts.`,
          ],
          [asWritten`${over(whole * top, bottom)}`, t`That multiplies instead of adding.`],
          [asWritten`${over(parts + top, 2 * bottom)}`, addsBottoms],
        ],
        hints: [t`One whole is ${bottom} parts. How many parts are in ${whole} wholes?`],
        steps: [
          [
            t`Each whole is ${bottom} parts, so ${whole} wholes are \(${whole} \times ${bottom} = ${parts}\) parts.`,
            math`${whole} = ${over(parts, bottom)}`,
          ],
          addingStep(parts, top, bottom),
        ],
      };
    },
    check: (value, { figure }) => near(value, figure.jumps[0].to),
  }),

  orderSteps('compare-without-working', {
    difficulty: 2,
    build(draw) {
      const start = draw.pick([frac(1, 2), frac(2, 3), frac(3, 4)]);
      const [large, small] = ascending(draw.distinct(2, 5, 10)).map((bottom) => frac(1, bottom));
      const [least, low, high, greatest] = [
        math`${start} - ${large}`,
        math`${start} - ${small}`,
        math`${start} + ${small}`,
        math`${start} + ${large}`,
      ];
      return {
        prompt: ask.orderByValue,
        answer: [least, low, high, greatest],
        hints: [t`All four start at ${start}. Which is the bigger move, ${large} or ${small}?`],
        steps: [
          t`Fewer parts means bigger parts, so ${large} is a bigger move than ${small}.`,
          t`Subtracting moves you left. The bigger move goes farther, so ${least} comes before ${low}.`,
          t`Adding moves you right. Next comes ${high}, and ${greatest} is the greatest.`,
        ],
      };
    },
    check: (expressions) => isIncreasing(expressions.map(valueOf)),
  }),

  numericChoice('what-is-left', {
    difficulty: 2,
    story: true,
    build(draw) {
      const { first, second, common, renaming } = drawPair(draw, draw.distinct(2, 2, 8));
      const used = first.parts + second.parts;
      const straightAcross = frac(first.top + second.top, first.bottom + second.bottom);
      draw.require(used < common);
      return {
        prompt: t`A student reads ${first.value} of a book on Saturday and another ${second.value} of the book on Sunday. What fraction of the book is left to read?`,
        answer: frac(common - used, common),
        wrong: [
          [frac(used, common), t`That is the part already read. Subtract it from the whole book.`],
          [frac(1).sub(straightAcross), addsBottoms],
          [
            frac(1).sub(first.value),
            t`That is what was left after Saturday. Subtract Sunday's part too.`,
          ],
        ],
        hints: [t`First add the two days. ${findCommon(first.bottom, second.bottom)}`],
        steps: [
          ...renaming,
          addingStep(first.parts, second.parts, common),
          [
            t`The whole book is ${over(common, common)}. Take away the part already read.`,
            difference(common, used, common),
          ],
          ...reducingSteps(common - used, common),
        ],
      };
    },
    check: (left, { numbers: [saturday, sunday] }) => near(saturday + sunday + left, 1),
  }),

  numericChoice('whole-from-a-change', {
    difficulty: 3,
    story: true,
    build(draw) {
      const {
        first: before,
        second: after,
        common,
        renaming,
      } = drawPair(draw, draw.distinct(2, 2, 6));
      const gained = after.parts - before.parts;
      const partSize = draw.int(2, 6);
      const [added, capacity] = [gained * partSize, common * partSize];
      draw.require(gained > 1);
      return {
        prompt: t`A water tank is ${before.value} full. After ${added} liters are added, it is ${after.value} full. How many liters does the tank hold when it is completely full?`,
        answer: capacity,
        wrong: [
          [after.parts * partSize, t`That is the amount when the tank is ${after.value} full.`],
          [before.parts * partSize, t`That is the amount when the tank is ${before.value} full.`],
          [partSize, t`That is the amount when the tank is ${frac(1, common)} full.`],
          [
            added * common,
            t`That treats ${added} liters as ${over(1, common)} of the tank. It is ${over(gained, common)} of the tank.`,
          ],
        ],
        hints: [
          t`What fraction of the tank did the new water fill?`,
          t`The ${added} liters fill ${gained} of the tank's ${common} equal parts. How much is one part?`,
        ],
        steps: [
          ...renaming,
          [
            t`Subtract to find the fraction that the new water filled.`,
            difference(after.parts, before.parts, common),
          ],
          t`So ${gained} parts hold ${added} liters, and one part holds \(${added} \div ${gained} = ${partSize}\) liters.`,
          [
            t`The full tank is all ${common} parts.`,
            math`${common} \times ${partSize} = ${capacity}`,
          ],
        ],
      };
    },
    check: (capacity, { numbers: [before, added, after] }) =>
      near(before * capacity + added, after * capacity),
  }),
];

import {
  ascending,
  ask,
  asWritten,
  frac,
  gcd,
  gridIn,
  holds,
  isIncreasing,
  list,
  math,
  move,
  multiSelect,
  near,
  numericChoice,
  orderSteps,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  isEquivalentToPrompt,
  over,
  reducingSteps,
  scaleBoth,
  scalingStep,
} from '../shared/foundations.js';

export const needs = [];

export const story = {
  text: t`Your shift at a pizza shop is over, and you can take one leftover pizza home. Both pizzas were
    the same size. One was cut into 4 equal slices and has 3 left. The other was cut into 8 equal
    slices and has 6 left. Six slices sounds like more than three. Is it really more pizza?`,
  picture: {
    kind: 'scene',
    description: t`A teenager looks at two pizzas of the same size. One has 3 of its 4 slices, and the other has 6 of its 8.`,
    backdrop: 'cafe',
    props: [
      { prop: 'teen', at: 50, look: 2, pose: 'think' },
      {
        prop: 'pizza',
        id: 'fourths',
        at: 18,
        size: 1.1,
        slices: 4,
        left: 3,
        label: t`${3} of ${4}`,
      },
      {
        prop: 'pizza',
        id: 'eighths',
        at: 82,
        size: 1.1,
        slices: 8,
        left: 6,
        label: t`${6} of ${8}`,
      },
    ],
  },
};

const partsLine = (top, bottom, parts) => ({
  kind: 'numberLine',
  description: t`A number line from 0 to 1, cut into ${bottom} equal parts. A dot is at the end of part ${top}.`,
  range: [0, 1],
  denominator: bottom,
  points: [top / bottom],
  ...parts,
});

const shaded = (top, bottom) =>
  partsLine(top, bottom, { intervals: [{ from: 0, to: top / bottom }] });

const morePartsAreSmaller = t`The more parts you cut a whole into, the smaller each part is.`;

export const worked = {
  steps: [
    {
      caption: t`Let the line from 0 to 1 stand for one whole pizza. Cut it into 4 equal parts. Each part is one fourth, written as the fraction \(\frac{1}{4}\).`,
      figure: shaded(1, 4),
    },
    {
      math: math`\frac{\changed{3}}{4}`,
      caption: t`The first pizza has 3 of those parts. The top number, or numerator, counts the parts you have. The bottom number, or denominator, counts the parts in one whole.`,
      figure: shaded(3, 4),
    },
    {
      caption: t`Cut every part in two, and you have 8 parts, like the second pizza. More parts means smaller parts, so \(\frac{1}{8}\) is less than \(\frac{1}{4}\).`,
      figure: shaded(1, 8),
    },
    {
      math: math`= \frac{3 \changed{\times 2}}{4 \changed{\times 2}}`,
      caption: t`The cut doubles the parts you have, and it doubles the parts in the whole. ${scaleBoth(2)}`,
      figure: shaded(6, 8),
    },
    {
      math: math`= \changed{\frac{6}{8}}`,
      caption: t`This is the same spot on the line, so the two pizzas have the same amount left. Fractions with the same value are called equivalent.`,
    },
    {
      math: math`\frac{6 \changed{\div 2}}{8 \changed{\div 2}} = \frac{3}{4}`,
      caption: t`It works backward too. ${move.reduce(2)} This is called reducing. A fraction that cannot be reduced any more is in lowest terms.`,
    },
  ],
};

const sameToBoth = t`Multiplying or dividing the top and the bottom by the same number keeps the value.`;

export const review = {
  points: [
    t`The bottom number counts the equal parts in one whole. The top number counts the parts you have.`,
    t`${morePartsAreSmaller} So \(\frac{1}{8}\) is less than \(\frac{1}{5}\).`,
    sameToBoth,
  ],
  trap: t`Adding the same number to the top and the bottom does not work. It would turn \(\frac{1}{2}\) into \(\frac{2}{3}\), which is more.`,
};

const addsToBoth = (amount) =>
  t`That adds \(${amount}\) to the top and the bottom. Only multiplying or dividing keeps the value.`;
const bottomOnly = t`That changes the bottom but not the top.`;
const upsideDown = t`That is upside down. The whole goes on the bottom.`;
const onlyTheFactor = (top) => t`That is the number to multiply by. Now multiply \(${top}\) by it.`;
const partOverWhole = t`Write the part on top and the whole on the bottom.`;

function drawLowestTerms(draw, largest) {
  const [top, bottom] = ascending(draw.distinct(2, 2, largest));
  draw.require(gcd(top, bottom) === 1);
  return [top, bottom];
}

export const templates = [
  numericChoice('fill-in-the-top', {
    difficulty: 1,
    build(draw) {
      const [top, bottom] = drawLowestTerms(draw, 6);
      const factor = draw.int(2, 5);
      const newBottom = bottom * factor;
      return {
        prompt: [
          math`${over(top, bottom)} = \frac{\square}{${newBottom}}`,
          t`Which number goes in the box?`,
        ],
        answer: top * factor,
        wrong: [
          [top + newBottom - bottom, addsToBoth(newBottom - bottom)],
          [top, bottomOnly],
          [factor, onlyTheFactor(top)],
          [top + factor, t`That adds \(${factor}\) to the top instead of multiplying by it.`],
        ],
        hints: [
          t`Look at the bottoms. What do you multiply \(${bottom}\) by to get \(${newBottom}\)?`,
        ],
        steps: [
          [
            t`Find what the bottom was multiplied by.`,
            math`${newBottom} \div ${bottom} = ${factor}`,
          ],
          scalingStep(top, bottom, factor),
          t`The number in the box is \(${top * factor}\).`,
        ],
      };
    },
    check: (square, { equations }) => holds(equations, { square }),
  }),

  numericChoice('read-the-line', {
    difficulty: 1,
    build(draw) {
      const [top, bottom] = drawLowestTerms(draw, 9);
      return {
        prompt: t`Which number does the dot show?`,
        figure: partsLine(top, bottom, { numbered: [0, 1] }),
        answer: frac(top, bottom),
        wrong: [
          [
            asWritten`${over(top + 1, bottom + 1)}`,
            t`That counts the marks, including the one at 0. Count the spaces between the marks.`,
          ],
          [frac(bottom - top, bottom), t`That counts back from 1. Start counting at 0.`],
          [frac(bottom, top), upsideDown],
          [
            frac(top, bottom - top),
            t`That puts only the parts after the dot on the bottom. The bottom counts all ${bottom} parts.`,
          ],
        ],
        hints: [t`Count the equal spaces from 0 to 1. That is the bottom number.`],
        steps: [
          t`From 0 to 1 there are ${bottom} equal parts. From 0 to the dot there are ${top}.`,
          [partOverWhole, over(top, bottom)],
        ],
      };
    },
    check: (value, { figure }) => near(value, figure.points[0]),
  }),

  gridIn('part-of-a-whole', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [won, played] = draw.pick([
        [6, 14],
        [4, 12],
        [10, 15],
        [4, 16],
        [15, 20],
        [4, 10],
        [9, 15],
        [16, 20],
        [10, 12],
        [6, 16],
      ]);
      return {
        prompt: t`A volleyball team played ${played} games and won ${won} of them. What fraction of its games did the team win?`,
        answer: frac(won, played),
        wrong: [
          [frac(played, won), upsideDown],
          [
            frac(won, played - won),
            t`That compares the wins with the other games. The bottom counts all ${played} games.`,
          ],
        ],
        hints: [t`The whole is all the games played. Which number goes on the bottom?`],
        steps: [[partOverWhole, over(won, played)], ...reducingSteps(won, played)],
      };
    },
    check: (share, { numbers: [played, won] }) => near(share * played, won),
  }),

  orderSteps('size-of-the-parts', {
    difficulty: 2,
    build(draw) {
      const [few, some, many] = ascending(draw.distinct(3, 3, 12));
      const singles = [frac(1, many), frac(1, some), frac(1, few)];
      const greatest = frac(few - 1, few);
      return {
        prompt: ask.orderByValue,
        answer: [...singles, greatest],
        hints: [t`Do you get more when ${few} people share a pizza, or when ${many} people do?`],
        steps: [
          t`${morePartsAreSmaller} From least to greatest, the single parts are ${list(singles)}.`,
          t`${greatest} is ${few - 1} of the largest parts, so it is the greatest.`,
        ],
      };
    },
    check: (fractions) => isIncreasing(fractions.map(valueOf)),
  }),

  multiSelect('same-value', {
    difficulty: 2,
    build(draw) {
      const [top, bottom] = drawLowestTerms(draw, 5);
      const [factor, extra] = [draw.int(2, 4), draw.int(1, 3)];
      const [shownTop, shownBottom] = [top * factor, bottom * factor];
      const growth = draw.pick([2, 3, 10]);
      const option = (...parts) => asWritten`${over(...parts)}`;
      return {
        prompt: t`Select every fraction that is equivalent to ${over(shownTop, shownBottom)}.`,
        answer: [option(top, bottom), option(shownTop * growth, shownBottom * growth)],
        wrong: [
          [option(shownTop + extra, shownBottom + extra), addsToBoth(extra)],
          [option(shownTop, bottom), bottomOnly],
          [option(top, shownBottom), t`That changes the top but not the bottom.`],
        ],
        hints: [sameToBoth],
        steps: [
          ...reducingSteps(shownTop, shownBottom),
          scalingStep(shownTop, shownBottom, growth),
        ],
      };
    },
    check: isEquivalentToPrompt,
  }),

  numericChoice('from-the-gap', {
    difficulty: 3,
    build(draw) {
      const [top, bottom] = drawLowestTerms(draw, 9);
      const factor = draw.int(3, 9);
      const smallGap = bottom - top;
      const gap = smallGap * factor;
      return {
        prompt: t`A fraction is equivalent to ${frac(top, bottom)}. Its denominator is ${gap} more than its numerator. What is its numerator?`,
        answer: top * factor,
        wrong: [
          [bottom * factor, t`That is the denominator. The numerator is the top number.`],
          [factor, onlyTheFactor(top)],
          [
            top + gap,
            t`That adds ${gap} to the top. It is the gap between the new top and the new bottom.`,
          ],
          [
            top * gap,
            t`That multiplies the top and the bottom by ${gap}, which puts them ${gap * smallGap} apart.`,
          ],
        ],
        hints: [
          t`How far apart are the top and the bottom in ${over(top, bottom)}? What about in ${over(2 * top, 2 * bottom)}?`,
          t`The gap is multiplied along with the top and the bottom. What turns ${smallGap} into ${gap}?`,
        ],
        steps: [
          [t`Find the gap between the bottom and the top.`, math`${bottom} - ${top} = ${smallGap}`],
          [
            t`Multiplying the top and the bottom multiplies this gap too. Find how many times as large it must be.`,
            math`${gap} \div ${smallGap} = ${factor}`,
          ],
          scalingStep(top, bottom, factor),
          t`The numerator is \(${top * factor}\). ${move.check(math`${bottom * factor} - ${top * factor} = ${gap}`)}`,
        ],
      };
    },
    check: (top, { numbers: [fraction, gap] }) => near(top / (top + gap), fraction),
  }),
];

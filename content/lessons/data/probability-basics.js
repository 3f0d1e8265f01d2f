import {
  ascending,
  frac,
  gridIn,
  isIncreasing,
  lcm,
  math,
  near,
  numericChoice,
  orderSteps,
  range,
  sum,
  t,
} from '../../kit/index.js';
import { gatherSteps } from '../shared/linearEquationSteps.js';
import {
  chance,
  drawTwoWay,
  itemsIn,
  namedIn,
  shareOf,
  tableWithTotals,
  wantedOverAll,
  wantedOverUnwanted,
} from '../shared/twoWayTables.js';

export const needs = ['equivalent-fractions', 'ratios-and-proportions', 'multi-step-equations'];

export const story = {
  text: t`Your running playlist has 40 songs: 16 are pop and the rest are rock. There are 22 fast
    songs, and 10 of those are pop. You press shuffle, so every song has the same chance to play
    first. How likely is a pop song? How likely is a song that is pop or fast?`,
  picture: {
    kind: 'scene',
    description: t`A teenager runs in a park. A phone shows 40 songs: 16 pop and 22 fast.`,
    backdrop: 'park',
    props: [
      { prop: 'dog', at: 13, size: 0.9 },
      { prop: 'teen', at: 38, look: 6, pose: 'run' },
      { prop: 'phone', at: 76, size: 1.7, text: [t`40 songs`, t`16 pop`, t`22 fast`] },
    ],
  },
};

const playlist = (...highlight) =>
  tableWithTotals(
    { rows: [t`Pop`, t`Rock`], columns: [t`Fast`, t`Slow`] },
    [
      [10, 6],
      [12, 12],
    ],
    { highlight },
  );

export const worked = {
  steps: [
    {
      caption: t`A two-way table sorts the songs by style and by speed. Shuffle picks at random: all 40 songs are equally likely.`,
      figure: playlist({ row: 2, column: 3 }),
    },
    {
      math: math`\frac{\changed{16}}{40} = \frac{2}{5}`,
      caption: t`Pop is 16 of the 40 songs. This fraction is the probability of pop. A probability runs from 0 (impossible) to 1 (certain).`,
      figure: playlist({ row: 0, column: 3 }, { row: 2, column: 3 }),
    },
    {
      math: math`1 - \frac{2}{5} = \changed{\frac{3}{5}}`,
      caption: t`Every song is either pop or not pop, so those two probabilities add up to 1. Subtract to get "not pop".`,
      figure: playlist({ row: 1 }),
    },
    {
      math: math`16 + 22 \changed{- 10} = 28`,
      caption: t`"Pop or fast" means pop, fast or both. Adding 16 and 22 counts the 10 fast pop songs twice, so take them off once.`,
      figure: playlist({ row: 0, column: 1 }, { row: 0, column: 2 }, { row: 1, column: 1 }),
    },
    {
      math: math`\frac{28}{40} = \changed{\frac{7}{10}}`,
      caption: t`Divide by all 40 songs again. You can also write this probability as 0.7 or 70%.`,
    },
  ],
};

const overlapOnce = t`Add the two groups, then subtract the overlap so that it counts only once.`;

export const review = {
  points: [
    t`When all results are equally likely, a probability is a fraction. ${wantedOverAll}`,
    t`For "not", subtract the probability from 1.`,
    t`"Or" includes both. ${overlapOnce}`,
  ],
  trap: t`The bottom counts everything. With 2 red beads and 3 blue beads, the probability of red is \(\frac{2}{5}\), not \(\frac{2}{3}\).`,
};

const randomInteger = (last) => t`An integer from 1 through ${last} is selected at random.`;
const opposite = t`That is the probability that this does not happen.`;
const countsTwice = (overlap) => t`That counts the overlap of \(${overlap}\) twice.`;

const isNamedShare = (value, { text, figure }) =>
  near(value, shareOf(itemsIn(figure), namedIn(text)));

export const templates = [
  numericChoice('one-group-of-a-table', {
    difficulty: 1,
    story: true,
    build(draw) {
      const { setting, row, headings, counts, sizes } = drawTwoWay(draw);
      const { both, inRow, all } = sizes;
      draw.require(2 * inRow < all);
      return {
        prompt: t`${setting.intro} ${setting.askRow}`,
        figure: tableWithTotals(headings, counts),
        answer: frac(inRow, all),
        wrong: [
          [frac(inRow, all - inRow), wantedOverUnwanted],
          [frac(all - inRow, all), opposite],
          [frac(both, all), t`That counts only one cell of the "${row}" row.`],
          [frac(1, all), t`That is the chance of just one of them. Any of the ${inRow} will do.`],
        ],
        hints: [t`Find the total of the "${row}" row, and the total of the whole table.`],
        steps: [
          t`The "${row}" row holds ${inRow} out of ${all} in all.`,
          [wantedOverAll, chance(inRow, all)],
        ],
      };
    },
    check: isNamedShare,
  }),

  gridIn('not-this-kind', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [red, blue, green] = draw.distinct(3, 2, 18);
      const all = red + blue + green;
      draw.require(all % 5 === 0);
      return {
        prompt: t`A bag holds only ${red} red beads, ${blue} blue beads and ${green} green beads. One bead is selected at random. What is the probability that it is not red?`,
        answer: frac(blue + green, all),
        wrong: [
          [frac(red, all), t`That is the probability of red.`],
          [frac(blue + green, red), wantedOverUnwanted],
        ],
        hints: [t`Count all the beads. Then count those that are not red.`],
        steps: [
          t`There are \(${red} + ${blue} + ${green} = ${all}\) beads, and \(${blue} + ${green} = ${blue + green}\) are not red.`,
          [wantedOverAll, chance(blue + green, all)],
        ],
      };
    },
    check: (value, { numbers }) => near((1 - value) * sum(numbers), numbers[0]),
  }),

  orderSteps('least-to-most-likely', {
    difficulty: 1,
    build(draw) {
      const all = draw.pick([10, 12, 20]);
      const [above, under] = draw.distinct(2, 3, all - 2);
      const events = [
        [t`It is even.`, (n) => n % 2 === 0, all / 2],
        [t`It is greater than ${above}.`, (n) => n > above, all - above],
        [t`It is less than ${under}.`, (n) => n < under, under - 1],
        [t`It is not ${under}.`, (n) => n !== under, all - 1],
      ].sort((first, second) => first[2] - second[2]);
      draw.require(isIncreasing(events.map(([, , count]) => count)));
      return {
        prompt: t`${randomInteger(all)} Put these results in order from least likely to most likely.`,
        answer: events.map(([words, happens]) => words.means(happens)),
        hints: [t`Count the integers that fit each result.`],
        steps: events.map(
          ([words, , count]) => t`${words} That fits ${count} of the ${all} integers.`,
        ),
      };
    },
    check: (events, { numbers: [first, last] }) =>
      isIncreasing(events.map((happens) => shareOf(range(first, last), happens))),
  }),

  numericChoice('one-or-the-other', {
    difficulty: 2,
    story: true,
    build(draw) {
      const { setting, row, column, headings, counts, sizes } = drawTwoWay(draw);
      const { both, inRow, inColumn, all } = sizes;
      const either = inRow + inColumn - both;
      draw.require(inRow + inColumn < all);
      return {
        prompt: t`${setting.intro} ${setting.askEither}`,
        figure: tableWithTotals(headings, counts),
        answer: frac(either, all),
        wrong: [
          [frac(either + both, all), countsTwice(both)],
          [frac(both, all), t`That counts only the overlap. Being in one group is enough.`],
          [frac(either - both, all), t`That leaves out the ${both} that are in both groups.`],
          [frac(all - either, all), opposite],
        ],
        hints: [t`The "${row}" row and the "${column}" column share one cell. Count it only once.`],
        steps: [
          [overlapOnce, math`${inRow} + ${inColumn} - ${both} = ${either}`],
          [wantedOverAll, chance(either, all)],
        ],
      };
    },
    check: isNamedShare,
  }),

  numericChoice('share-of-an-area', {
    difficulty: 2,
    build(draw) {
      const [side, width, length] = ascending(draw.distinct(3, 3, 12));
      const [whole, square] = [length * width, side ** 2];
      const outside = whole - square;
      draw.require(outside < square);
      return {
        prompt: t`A rectangle with length ${length} and width ${width} contains a square with side length ${side}. A point in the rectangle is selected at random. What is the probability that it is outside the square?`,
        answer: frac(outside, whole),
        wrong: [
          [frac(square, whole), opposite],
          [frac(outside, square), wantedOverUnwanted],
          [
            frac(whole - side, whole),
            t`That subtracts the side of the square instead of its area.`,
          ],
          [frac(length - side, length), t`That compares lengths instead of areas.`],
        ],
        hints: [t`Use areas in place of counts. What fraction of the area is outside the square?`],
        steps: [
          t`The rectangle has area \(${length} \times ${width} = ${whole}\). The square has area \(${side}^2 = ${square}\).`,
          [
            t`That leaves \(${whole} - ${square} = ${outside}\) outside the square. Divide by the whole area.`,
            chance(outside, whole),
          ],
        ],
      };
    },
    check(value, { numbers: [length, width, side] }) {
      const tiles = range(1, length).flatMap((x) => range(1, width).map((y) => [x, y]));
      return near(
        value,
        shareOf(tiles, ([x, y]) => x > side || y > side),
      );
    },
  }),

  gridIn('add-to-reach-a-chance', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [all, before] = [
        draw.int(20, 120, 4),
        draw.pick([frac(1, 4), frac(1, 5), frac(1, 6), frac(3, 10), frac(3, 8)]),
      ];
      const [top, bottom] = draw.pick([
        [2, 5],
        [3, 5],
        [3, 7],
        [4, 7],
        [4, 9],
        [5, 9],
      ]);
      const [multiple, winning] = [draw.int(2, 4), Number(before.mul(all))];
      const [gain, needed] = [
        bottom * multiple - top * (multiple + 1),
        top * all - bottom * winning,
      ];
      const n = needed / gain;
      draw.require(
        Number.isInteger(winning) && Number.isInteger(n) && n > 1 && n <= 30 && gain > 1,
      );
      const name = t`Call the number of losing tickets added \(n\). Then \(${multiple}n\) winning tickets are added, and the total grows by \(${multiple + 1}n\).`;
      const countFirst = t`First find the number of winning tickets at the start.`;
      return {
        prompt: t`A box holds ${all} tickets. The probability of selecting a winning ticket at random is ${before}. More tickets are added. Among the new tickets, there are ${multiple} winning tickets for each losing one. The probability becomes ${frac(top, bottom)}. How many winning tickets were added?`,
        answer: multiple * n,
        wrong: [
          [
            frac(needed, bottom),
            t`That keeps the total at ${all}. Adding tickets changes the total too.`,
          ],
          [n, t`That is the number of losing tickets added.`],
          [
            winning + multiple * n,
            t`That includes the ${winning} winning tickets that were already there.`,
          ],
        ],
        hints: [countFirst, name],
        steps: [
          [countFirst, math`${before} \times ${all} = ${winning}`],
          [
            name,
            math`\frac{${winning} + ${multiple}n}{${all} + ${multiple + 1}n} = ${frac(top, bottom)}`,
          ],
          [
            t`Cross-multiply.`,
            math`${bottom}(${winning} + ${multiple}n) = ${top}(${all} + ${multiple + 1}n)`,
            math`${bottom * winning} + ${bottom * multiple}n = ${top * all} + ${top * (multiple + 1)}n`,
          ],
          ...gatherSteps(
            [bottom * multiple, bottom * winning],
            [top * (multiple + 1), top * all],
            'n',
          ),
          t`So \(${multiple} \times ${n} = ${multiple * n}\) winning tickets were added.`,
        ],
        where: { n },
      };
    },
    check: (added, { numbers: [all, before, multiple, after] }) =>
      near((all * before + added) / (all + added + added / multiple), after),
  }),

  numericChoice('hidden-overlap', {
    difficulty: 3,
    build(draw) {
      const [a, b] = draw.pick([
        [4, 6],
        [6, 8],
        [4, 10],
        [6, 9],
        [6, 10],
        [8, 12],
        [6, 15],
      ]);
      const [all, shared] = [a * b * draw.int(2, 5), lcm(a, b)];
      const [inFirst, inSecond, both] = [all / a, all / b, all / shared];
      const either = inFirst + inSecond - both;
      const overlap = t`The multiples of both numbers are the multiples of ${shared}.`;
      return {
        prompt: t`${randomInteger(all)} What is the probability that it is a multiple of neither ${a} nor ${b}?`,
        answer: frac(all - either, all),
        wrong: [
          [frac(all - either - both, all), t`${countsTwice(both)} ${overlap}`],
          [
            frac(either, all),
            t`That is the probability that it is a multiple of at least one of them.`,
          ],
          [
            frac((a - 1) * (b - 1), a * b),
            t`That takes only the multiples of ${a * b} as the overlap. ${overlap}`,
          ],
          [frac(all - both, all), t`That removes only the multiples of both numbers.`],
        ],
        hints: [
          t`Count the integers that you do not want. Some are multiples of both numbers.`,
          overlap,
        ],
        steps: [
          t`There are \(${all} \div ${a} = ${inFirst}\) multiples of ${a}, and \(${all} \div ${b} = ${inSecond}\) multiples of ${b}.`,
          [overlap, math`${all} \div ${shared} = ${both}`],
          [overlapOnce, math`${inFirst} + ${inSecond} - ${both} = ${either}`],
          [
            t`You want the other \(${all} - ${either} = ${all - either}\) integers.`,
            chance(all - either, all),
          ],
        ],
      };
    },
    check: (value, { numbers: [first, last, a, b] }) =>
      near(
        value,
        shareOf(range(first, last), (n) => n % a !== 0 && n % b !== 0),
      ),
  }),
];

import {
  asWritten,
  frac,
  gridIn,
  matchPairs,
  math,
  near,
  numericChoice,
  percent,
  round,
  slip,
  sum,
  t,
  valueOf,
} from '../../kit/index.js';
import { gatherSteps } from '../shared/linearEquationSteps.js';
import {
  chance,
  countsTable,
  drawTwoWay,
  itemsIn,
  namedIn,
  shareOf,
  tableWithTotals,
  total,
  wantedOverAll,
  wantedOverUnwanted,
} from '../shared/twoWayTables.js';

export const needs = ['probability-basics'];

export const story = {
  text: t`Your bus seems to be late whenever it rains, so you keep track for 50 school days. It is
    late on 15 of them. It rains on 10 days, and the bus is late on 6 of those. Tomorrow will be
    rainy. Knowing that, how likely is the bus to be late?`,
  picture: {
    kind: 'scene',
    description: t`A teenager waits for a bus that was late on 15 of 50 days, and on 6 of 10 rainy days.`,
    backdrop: 'street',
    props: [
      { prop: 'bus', at: 31, label: t`Late: 15 of 50 days` },
      { prop: 'teen', at: 78, look: 5, pose: 'shrug', flip: true, says: t`In rain: 6 of 10!` },
    ],
  },
};

const busDays = (...highlight) =>
  tableWithTotals(
    { rows: [t`Rain`, t`Dry`], columns: [t`Late`, t`On time`] },
    [
      [6, 4],
      [9, 31],
    ],
    { highlight },
  );

export const worked = {
  steps: [
    {
      math: math`\frac{15}{50} = 0.3`,
      caption: t`If you know nothing about the weather, use all 50 days. The bus was late on 15.`,
      figure: busDays({ row: 2 }),
    },
    {
      caption: t`But you know that it will rain. The test says "given that it rains". This fact is the condition. Keep its row and ignore the rest.`,
      figure: busDays({ row: 0 }),
    },
    {
      math: math`\frac{6}{\changed{10}} = 0.6`,
      caption: t`You now choose from only 10 days, and the bus was late on 6. This is a conditional probability. It is twice the usual chance.`,
      figure: busDays({ row: 0, column: 1 }, { row: 0, column: 3 }),
    },
    {
      caption: t`Now turn it around. Given that the bus is late, how likely is rain? The condition is "late", so keep that column.`,
      figure: busDays({ column: 1 }),
    },
    {
      math: math`\frac{6}{\changed{15}} = 0.4`,
      caption: t`The same 6 days are on top, but now out of 15 late days. The condition decides the bottom number.`,
      figure: busDays({ row: 0, column: 1 }, { row: 2, column: 1 }),
    },
  ],
};

const findCondition = t`The words after "given that" name the group you choose from.`;

export const review = {
  points: [
    t`${findCondition} Its total goes on the bottom.`,
    t`On top, count only the members of that group that you want.`,
    t`Order matters: "late, given rain" is not the same as "rain, given late".`,
  ],
  trap: t`Do not divide by the total of the whole table. The condition has ruled some of it out.`,
};

const usesEverything = t`That divides by the total of everything. ${findCondition}`;
const reverses = t`That reverses the condition. ${findCondition}`;
const ignoresCondition = t`That ignores the condition. ${findCondition}`;
const keepRow = (heading) => t`Keep only the "${heading}" row.`;
const keepColumn = (heading) => t`Keep only the "${heading}" column.`;
const ofThose = (group, wanted, heading) =>
  t`Of those ${group}, you want the ${wanted} marked "${heading}".`;

function conditionalIn(words, items) {
  const [wanted, condition] = words.split('given');
  return shareOf(items.filter(namedIn(condition)), namedIn(wanted));
}

const isConditional = (value, { text, figure }) =>
  near(value, conditionalIn(text, itemsIn(figure)));

export const templates = [
  numericChoice('given-a-row', {
    difficulty: 1,
    story: true,
    build(draw) {
      const { setting, row, column, headings, counts, sizes } = drawTwoWay(draw);
      const { both, inRow, inColumn, all } = sizes;
      return {
        prompt: t`${setting.intro} ${setting.askGivenRow}`,
        figure: tableWithTotals(headings, counts),
        answer: frac(both, inRow),
        wrong: [
          [frac(both, all), usesEverything],
          ...draw.sample(
            [
              [frac(both, inColumn), reverses],
              [frac(inColumn, all), ignoresCondition],
              [frac(inRow - both, inRow), t`That uses the other cell of the row.`],
            ],
            2,
          ),
        ],
        hints: [t`${findCondition} ${keepRow(row)}`],
        steps: [
          t`${keepRow(row)} ${ofThose(inRow, both, column)}`,
          [wantedOverAll, chance(both, inRow)],
        ],
      };
    },
    check: isConditional,
  }),

  gridIn('given-a-column-without-totals', {
    difficulty: 2,
    story: true,
    build(draw) {
      const { setting, row, column, headings, counts, sizes } = drawTwoWay(draw);
      const { both, inRow, inColumn, all } = sizes;
      const addUp = t`${keepColumn(column)} Add it up.`;
      return {
        prompt: t`${setting.intro} ${setting.askGivenColumn}`,
        figure: countsTable(headings, counts),
        answer: frac(both, inColumn),
        wrong: [
          [frac(both, all), usesEverything],
          [frac(both, inRow), reverses],
          [frac(both, inColumn - both), wantedOverUnwanted],
        ],
        hints: [addUp],
        steps: [
          [addUp, math`${both} + ${inColumn - both} = ${inColumn}`],
          ofThose(inColumn, both, row),
          [wantedOverAll, chance(both, inColumn)],
        ],
      };
    },
    check: isConditional,
  }),

  matchPairs('same-cell-three-questions', {
    difficulty: 2,
    story: true,
    build(draw) {
      const { setting, row, column, headings, counts, sizes } = drawTwoWay(draw);
      const { both, inRow, inColumn, all } = sizes;
      const outOf = (group) => asWritten`\frac{${both}}{${group}}`;
      const given = (wanted, condition) => t`"${wanted}", given "${condition}"`;
      return {
        prompt: t`${setting.intro} Match each result to its probability.`,
        figure: tableWithTotals(headings, counts),
        answer: [
          [given(column, row), outOf(inRow)],
          [given(row, column), outOf(inColumn)],
          [t`Both "${row}" and "${column}"`, outOf(all)],
        ],
        hints: [t`The top is the same each time. Which group are you choosing from?`],
        steps: [
          t`Given "${row}", you choose from ${inRow}: ${outOf(inRow)}.`,
          t`Given "${column}", you choose from ${inColumn}: ${outOf(inColumn)}.`,
          t`With no condition, you choose from all ${all}: ${outOf(all)}.`,
        ],
      };
    },
    check(words, fraction, { figure }) {
      const items = itemsIn(figure);
      const isBoth = (item) => item.every((heading) => words.includes(heading));
      return near(
        valueOf(fraction),
        words.includes('given') ? conditionalIn(words, items) : shareOf(items, isBoth),
      );
    },
  }),

  numericChoice('condition-joins-two-rows', {
    difficulty: 2,
    build(draw) {
      const least = draw.int(20, 70, 10);
      const values = [least, least + 10, least + 20];
      const [inA, inB] = [draw.distinct(3, 3, 18), draw.distinct(3, 3, 18)];
      const isAtLeast = draw.pick([true, false]);
      const [first, second] = isAtLeast ? [1, 2] : [0, 1];
      const outer = isAtLeast ? 2 : 0;
      const wanted = inA[first] + inA[second];
      const group = wanted + inB[first] + inB[second];
      const question = isAtLeast
        ? t`What is the probability that it is from set A, given that it is at least ${values[1]}?`
        : t`What is the probability that it is from set A, given that it is at most ${values[1]}?`;
      return {
        prompt: t`The table shows the frequency of each value in two data sets. One of these data values is selected at random. ${question}`,
        figure: {
          kind: 'table',
          description: t`A two-way table of counts.`,
          head: [t`Value`, t`Set A`, t`Set B`],
          rowHeads: true,
          rows: values.map((value, index) => [value, inA[index], inB[index]]),
        },
        answer: frac(wanted, group),
        wrong: [
          [frac(wanted, sum([...inA, ...inB])), usesEverything],
          [frac(wanted, sum(inA)), reverses],
          [
            frac(inA[outer], inA[outer] + inB[outer]),
            t`That leaves out the row for ${values[1]}, which also meets the condition.`,
          ],
          [frac(sum(inA), sum([...inA, ...inB])), ignoresCondition],
        ],
        hints: [t`${findCondition} Here it covers two rows.`],
        steps: [
          [
            t`Keep the rows for ${values[first]} and ${values[second]}. Add their counts.`,
            math`${inA[first]} + ${inB[first]} + ${inA[second]} + ${inB[second]} = ${group}`,
          ],
          t`Of those, \(${inA[first]} + ${inA[second]} = ${wanted}\) are from set A.`,
          [wantedOverAll, chance(wanted, group)],
        ],
      };
    },
    check(probability, { text, figure, numbers: [limit] }) {
      const kept = itemsIn(figure).filter(([value]) =>
        text.includes('at least') ? value >= limit : value <= limit,
      );
      return near(
        probability,
        shareOf(kept, ([, set]) => set === 'Set A'),
      );
    },
  }),

  numericChoice('count-from-a-probability', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [home, away] = draw.distinct(2, 20, 60, 5);
      const probability = draw.pick([0.4, 0.6, 0.8]);
      const [homeWins, awayWins] = [round(probability * home), draw.int(4, away - 8)];
      const [wins, all] = [homeWins + awayWins, home + away];
      const homeOnly = t`The probability is a share of the ${home} home games only.`;
      return {
        prompt: t`The incomplete table shows a team's games. One game is selected at random. The probability that it was won, given that it was at home, is ${probability}. How many away games did the team win?`,
        figure: countsTable(
          { rows: [t`Home game`, t`Away game`, total], columns: [t`Won`, t`Lost`, total] },
          [
            ['', '', home],
            ['', '', away],
            [wins, all - wins, all],
          ],
        ),
        answer: awayWins,
        wrong: [
          [homeWins, t`That is the number of home games won.`],
          [
            round(probability * away),
            t`That applies the probability to the away games. ${homeOnly}`,
          ],
          [away - awayWins, t`That is the number of away games lost.`],
          [wins, t`That counts all the wins, at home too.`],
        ],
        hints: [t`${homeOnly} How many of those were won?`],
        steps: [
          [homeOnly, math`${probability} \times ${home} = ${homeWins}`],
          [
            t`Subtract those home wins from all the wins.`,
            math`${wins} - ${homeWins} = ${awayWins}`,
          ],
        ],
      };
    },
    check(awayWins, { figure, numbers: [probability] }) {
      const [home, , [, wins]] = figure.rows;
      return near((wins - awayWins) / home.at(-1), probability);
    },
  }),

  gridIn('unknown-in-the-table', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [x, multiple] = [draw.int(4, 18), draw.int(2, 4)];
      const [smallTea, smallJuice, largeMilk] = draw.distinct(3, 6, 40);
      const large = (multiple + 1) * x + largeMilk;
      const probability = frac(multiple * x, large);
      const [top, bottom] = [Number(probability.n), Number(probability.d)];
      draw.require(top > 1 && bottom < 12);
      const smallMilk = draw.int(6, 40);
      const group = math`${multiple + 1}x + ${largeMilk}`;
      const teas = smallTea + multiple * x;
      return {
        prompt: t`The table shows the drinks a cafe sold. One drink is selected at random. The probability that it is tea, given that it is large, is ${probability}. How many teas did the cafe sell in all?`,
        figure: countsTable({ rows: [t`Tea`, t`Juice`, t`Milk`], columns: [t`Small`, t`Large`] }, [
          [smallTea, math`${multiple}x`],
          [smallJuice, math`x`],
          [smallMilk, largeMilk],
        ]),
        answer: teas,
        wrong: [
          [x, slip.otherValue('x', math`${smallTea} + ${multiple}x`)],
          [multiple * x, t`That counts only the large teas.`],
        ],
        hints: [
          t`${keepColumn(t`Large`)} Add it up.`,
          t`The large teas are \(${multiple}x\) out of ${group}. Set that fraction equal to ${probability}.`,
        ],
        steps: [
          [t`${keepColumn(t`Large`)} Add it up.`, math`${multiple}x + x + ${largeMilk} = ${group}`],
          [wantedOverAll, math`\frac{${multiple}x}{${group}} = ${probability}`],
          [
            t`Cross-multiply.`,
            math`${bottom}(${multiple}x) = ${top}(${group})`,
            math`${bottom * multiple}x = ${top * (multiple + 1)}x + ${top * largeMilk}`,
          ],
          ...gatherSteps([bottom * multiple, 0], [top * (multiple + 1), top * largeMilk]),
          [
            t`Add the small teas and the large teas.`,
            math`${smallTea} + ${multiple}(${x}) = ${teas}`,
          ],
        ],
        where: { x },
      };
    },
    check(teas, { text, figure, numbers: [probability] }) {
      const [[, small, large]] = figure.rows;
      const x = (teas - small) / valueOf(large, { x: 1 });
      return Number.isInteger(x) && near(probability, conditionalIn(text, itemsIn(figure, { x })));
    },
  }),

  numericChoice('turn-the-condition-around', {
    difficulty: 3,
    story: true,
    build(draw) {
      const share = draw.pick([20, 30, 40, 60, 70, 80]);
      const [rateA, rateB] = draw.distinct(2, 2, 9);
      const [madeA, madeB] = [10 * share, 1000 - 10 * share];
      const [faultyA, faultyB] = [(madeA * rateA) / 100, (madeB * rateB) / 100];
      const faulty = faultyA + faultyB;
      const imagine = t`Imagine 1,000 bulbs. Machine A makes ${madeA} and machine B makes ${madeB}.`;
      const countFaulty = t`Count the faulty bulbs from each machine.`;
      return {
        prompt: t`Machine A makes ${percent(share)} of a factory's bulbs, and machine B makes the rest. Of A’s bulbs, ${percent(rateA)} are faulty. Of B’s bulbs, ${percent(rateB)} are faulty. What is the probability that a randomly selected bulb is from machine A, given that it is faulty?`,
        answer: frac(faultyA, faulty),
        wrong: [
          [frac(rateA, 100), reverses],
          [frac(faultyA, 1000), usesEverything],
          [frac(share, 100), ignoresCondition],
          [frac(rateA, rateA + rateB), t`That assumes the machines make equal numbers of bulbs.`],
          [frac(faultyB, faulty), t`That is the probability for machine B.`],
        ],
        hints: [imagine, countFaulty],
        steps: [
          imagine,
          [
            countFaulty,
            math`${rateA / 100} \times ${madeA} = ${faultyA}`,
            math`${rateB / 100} \times ${madeB} = ${faultyB}`,
          ],
          [
            t`You choose from the \(${faultyA} + ${faultyB} = ${faulty}\) faulty bulbs, and you want the ${faultyA} from machine A.`,
            chance(faultyA, faulty),
          ],
        ],
      };
    },
    check: (value, { numbers: [share, rateA, rateB] }) =>
      near(value / (1 - value), (share / (100 - share)) * (rateA / rateB)),
  }),
];

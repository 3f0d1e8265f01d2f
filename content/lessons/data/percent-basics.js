import {
  ascending,
  ask,
  frac,
  gridIn,
  matchPairs,
  math,
  mcq,
  money,
  move,
  near,
  numericChoice,
  percent,
  round,
  slip,
  sum,
  t,
  valueOf,
} from '../../kit/index.js';
import { areWhole } from '../shared/linearEquationSteps.js';
import { asPercent, stillDecimal, toDecimal } from '../shared/percents.js';

export const needs = ['decimals-and-rounding', 'multi-step-equations', 'ratios-and-proportions'];

export const story = {
  text: t`Your friends are already online, but your new game is still downloading. The whole game
    is 80 gigabytes, and the screen says 35% is done. Percent means "out of 100". If the game came
    in 100 equal pieces, you would have 35 of them. How many gigabytes do you have so far?`,
  picture: {
    kind: 'scene',
    description: t`A teenager with a controller waits by a screen: 80 gigabytes, 35% done.`,
    backdrop: 'room',
    props: [
      { prop: 'teen', at: 18, look: 4, pose: 'hold' },
      { prop: 'controller', heldBy: 'teen' },
      { prop: 'table', at: 67, size: 1.1 },
      { prop: 'tv', on: 'table', size: 1.2, text: [t`80 gigabytes`, t`35% done`] },
    ],
  },
};

const downloadLine = (rate, amount, landmark = 0) => ({
  kind: 'numberLine',
  description: t`Two number lines. ${amount} gigabytes lines up with ${percent(rate)}.`,
  range: [0, 80],
  step: 4,
  numbered: [...new Set([(landmark * 80) / 100, amount, 80])],
  intervals: [{ from: 0, to: amount }],
  title: t`Gigabytes`,
  secondLine: {
    title: t`Percent`,
    ticks: ascending(new Set([landmark, rate, 100])).map((each) => ({
      at: (each * 80) / 100,
      label: percent(each),
    })),
  },
});

const findPart = t`To find the part, multiply the decimal by the whole.`;
const findPercent = t`To find the percent, divide the part by the whole.`;
const findWhole = t`To find the whole, divide the part by the decimal.`;

export const worked = {
  steps: [
    {
      caption: t`The full amount is called the whole, and it is always 100%. Here the whole is 80 gigabytes.`,
      figure: downloadLine(100, 80),
    },
    {
      math: math`35\% = \frac{35}{100} = \changed{0.35}`,
      caption: t`Turn the percent into a decimal. Dividing by 100 moves the point two places left.`,
    },
    {
      math: math`0.35 \times 80 = \changed{28}`,
      caption: t`"Of" means multiply, so 35% of 80 is 28. You have 28 gigabytes. This amount is called the part.`,
      figure: downloadLine(35, 28),
    },
    {
      math: math`28 \div 0.35 = \changed{80}`,
      caption: t`Check by going backward. ${findWhole}`,
    },
    {
      math: math`\frac{60}{80} = 0.75 = \changed{75\%}`,
      caption: t`Later you have 60 gigabytes. ${findPercent}`,
      figure: downloadLine(75, 60),
    },
    {
      math: math`\changed{0.05} \times 80 = 4`,
      caption: t`Take care with small percents. 5% is 0.05, only 4 gigabytes. Using 0.5 would give half the game.`,
      figure: { ...downloadLine(5, 4, 50), intervals: [], points: [4] },
    },
  ],
};

const outOfHundred = t`Percent means "out of 100". Divide by 100 to get a decimal.`;

export const review = {
  points: [
    outOfHundred,
    t`${findPart} ${findWhole}`,
    t`${findPercent} The whole usually follows the word "of".`,
  ],
  trap: t`5% is 0.05, not 0.5. The point always moves two places.`,
};

const movesOnePlace = (rate) => t`That uses ${rate / 10}, but ${percent(rate)} is ${rate / 100}.`;

export const templates = [
  gridIn('part-of-a-whole', {
    difficulty: 1,
    build(draw) {
      const [rate, whole] = [draw.pick([5, 15, 30, 35, 45, 60, 65]), draw.int(40, 240, 20)];
      const part = (rate * whole) / 100;
      draw.require(whole !== 100);
      return {
        prompt: t`What is ${percent(rate)} of ${whole}?`,
        answer: part,
        wrong: [
          [part * 10, movesOnePlace(rate)],
          [frac(100 * whole, rate), slip.dividesInstead(rate / 100)],
        ],
        hints: [t`First write ${percent(rate)} as a decimal.`],
        steps: [toDecimal(rate), [findPart, math`${rate / 100} \times ${whole} = ${part}`]],
      };
    },
    check: (part, { numbers: [rate, whole] }) => near(part / whole, rate / 100),
  }),

  matchPairs('percent-to-decimal', {
    difficulty: 1,
    build(draw) {
      const base = draw.pick([2, 3, 4, 5, 6, 7, 8, 9, 1.5, 2.5]);
      const rates = [base / 10, base, base * 10, base * 100];
      return {
        prompt: t`Match each percent to its decimal.`,
        answer: rates.map((rate) => [math`${percent(rate)}`, rate / 100]),
        hints: [t`Start with ${percent(base * 10)}. Move the point two places left.`],
        steps: [
          outOfHundred,
          ...rates.map((rate) => math`${percent(rate)} = ${rate} \div 100 = ${rate / 100}`),
        ],
      };
    },
    check: (rate, decimal) => near(valueOf(rate), valueOf(decimal)),
  }),

  numericChoice('percent-from-a-table', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [rate, whole] = [
        draw.pick([10, 20, 25, 40, 80]),
        draw.pick([40, 60, 80, 120, 150, 200]),
      ];
      const part = (rate * whole) / 100;
      const bus = draw.int(3, whole - part - 3);
      const bike = whole - part - bus;
      draw.require(areWhole(part));
      return {
        prompt: t`The table shows how each student in a survey gets to school. What percent of these students walk?`,
        figure: {
          kind: 'table',
          description: t`The number of students for each way of travel.`,
          head: [t`Travel`, t`Students`],
          rows: [
            [t`Bus`, bus],
            [t`Walk`, part],
            [t`Bike`, bike],
          ],
        },
        answer: percent(rate),
        wrong: [
          [percent(part), t`That is the number who walk. ${findPercent}`],
          [percent(10000 / rate), t`That swaps the part and the whole. ${findPercent}`],
          [percent(100 - rate), t`That is the percent who do not walk.`],
          [percent(rate / 100), stillDecimal],
        ],
        hints: [t`First find the whole. How many students are there in all?`],
        steps: [
          t`Add the rows to get the whole: \(${bus} + ${part} + ${bike} = ${whole}\).`,
          [findPercent, asPercent(part, whole)],
        ],
      };
    },
    check(rate, { figure: { rows } }) {
      const onePercent = sum(rows.map(([, count]) => count)) / 100;
      return near(rate * onePercent, Object.fromEntries(rows).Walk);
    },
  }),

  numericChoice('whole-from-a-part', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [rate, whole] = [draw.int(3, 8), draw.int(200, 900, 100)];
      const part = (rate * whole) / 100;
      return {
        prompt: draw.pick([
          t`The sales tax on a bicycle is ${money(part)}, which is ${percent(rate)} of its price before tax. What is the price before tax?`,
          t`In one year, a bank pays ${percent(rate)} of a deposit as interest. The interest is ${money(part)}. How much was the deposit?`,
        ]),
        answer: money(whole),
        wrong: [
          [money(whole / 10), movesOnePlace(rate)],
          [
            money((part * rate) / 100),
            t`That treats ${money(part)} as the whole, but it is the part.`,
          ],
          [money(whole + part), t`That adds the part to the whole.`],
          [money(part / rate), t`That divides by ${rate}. ${toDecimal(rate)}`],
        ],
        hints: [t`Is ${money(part)} the part or the whole?`],
        steps: [
          t`The part is ${money(part)}. ${toDecimal(rate)}`,
          [findWhole, math`${part} \div ${rate / 100} = ${whole}`],
        ],
      };
    },
    check(whole, { text, numbers }) {
      const [part, rate] = text.includes('tax') ? numbers : [...numbers].reverse();
      return near((whole / 100) * rate, part);
    },
  }),

  mcq('percent-as-a-letter', {
    difficulty: 2,
    build(draw) {
      const part = draw.pick([3, 7, 9, 13, 17, 19, 21, 23, 27, 29]);
      const answer = math`\frac{${100 * part}}{p}`;
      const asFraction = t`As a fraction, \(p\%\) is \(\frac{p}{100}\).`;
      return {
        prompt: t`The number ${part} is \(p\%\) of the positive number \(w\). Which expression represents \(w\) in terms of \(p\)?`,
        answer,
        wrong: [
          [math`\frac{${part}p}{100}`, t`That treats ${part} as the whole, but it is the part.`],
          [math`\frac{${part}}{p}`, t`That leaves out the 100. ${asFraction}`],
          [math`\frac{p}{${100 * part}}`, t`That divides in the wrong order. ${findWhole}`],
        ],
        hints: [t`${asFraction} Use it to write an equation.`],
        steps: [
          [t`${asFraction} "Of" means multiply.`, math`\frac{p}{100} \cdot w = ${part}`],
          [move.multiply(100), math`pw = ${100 * part}`],
          [move.divide('p'), math`w = ${answer}`],
        ],
        where: { w: answer },
      };
    },
    check: (option, { numbers: [part] }) =>
      [20, 50].every((p) => near((valueOf(option, { p }) / 100) * p, part)),
  }),

  gridIn('part-and-whole-both-grow', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [games, rate, target] = [
        draw.int(20, 80, 5),
        draw.int(35, 65, 5),
        draw.pick([60, 70, 75]),
      ];
      const [wins, losses] = [(games * rate) / 100, draw.int(2, 6)];
      const extra = (games * (target - rate) + 100 * losses) / (100 - target);
      const [share, needed] = [target / 100, (target * games) / 100];
      const bothGrow = t`The wins grow by \(n - ${losses}\), and the games played grow by \(n\).`;
      draw.require(areWhole(wins, extra) && target > rate && extra <= 50);
      return {
        prompt: t`A chess player has won ${percent(rate)} of ${games} games. The player then plays \(n\) more games and wins all but ${losses} of them. The player has now won exactly ${percent(target)} of all games played. ${ask.valueOf('n')}`,
        answer: extra,
        wrong: [
          [needed - wins + losses, t`That keeps the whole at ${games}. ${bothGrow}`],
          [extra - losses, t`That counts only the new wins, not all the new games.`],
        ],
        hints: [t`How many games has the player won so far?`, bothGrow],
        steps: [
          t`So far there are \(${rate / 100} \times ${games} = ${wins}\) wins.`,
          [bothGrow, math`${wins} + n - ${losses} = ${share}(${games} + n)`],
          [
            t`${move.combine} ${move.distribute(share)}`,
            math`${wins - losses} + n = ${needed} + ${share}n`,
          ],
          [
            t`${move.subtract(math`${share}n`)} ${move.subtract(wins - losses)}`,
            math`${1 - share}n = ${needed - wins + losses}`,
          ],
          [move.divide(1 - share), math`n = ${extra}`],
        ],
        where: { n: extra },
      };
    },
    check: (n, { numbers: [rate, games, losses, target] }) =>
      near((rate * games + 100 * (n - losses)) / (games + n), target),
  }),

  gridIn('two-groups-one-percent', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [adults, children] = draw.distinct(2, 40, 240, 20);
      const [low, high] = [draw.int(10, 30, 5), draw.int(45, 80, 5)];
      const total = adults + children;
      const overall = (low * adults + high * children) / total;
      const [adultPart, childShare, share] = [(low * adults) / 100, high / 100, overall / 100];
      draw.require(areWhole(overall));
      const gap = round(childShare - share, 2);
      const partsAddUp = t`The adults and the children in costume add up to ${percent(overall)} of \(${adults} + c\).`;
      return {
        prompt: t`At a festival, ${percent(low)} of the ${adults} adults and ${percent(high)} of the children wear a costume. In all, ${percent(overall)} of the people wear a costume. How many children are at the festival?`,
        answer: children,
        wrong: [
          [total, t`That counts the adults too.`],
          [
            adults,
            t`With equal groups, the overall percent would be ${percent((low + high) / 2)}.`,
          ],
          [childShare * children, t`That counts only the children in costume.`],
          [share * total, t`That counts everyone in costume.`],
        ],
        hints: [
          t`Call the number of children \(c\). Count the people in costume in two ways.`,
          partsAddUp,
        ],
        steps: [
          t`Call the number of children \(c\). Then \(${childShare}c\) children and \(${low / 100} \times ${adults} = ${adultPart}\) adults wear a costume.`,
          [partsAddUp, math`${adultPart} + ${childShare}c = ${share}(${adults} + c)`],
          [
            move.distribute(share),
            math`${adultPart} + ${childShare}c = ${share * adults} + ${share}c`,
          ],
          [
            t`${move.subtract(math`${share}c`)} ${move.subtract(adultPart)}`,
            math`${gap}c = ${gap * children}`,
          ],
          [move.divide(gap), math`c = ${children}`],
        ],
        where: { c: children },
      };
    },
    check: (children, { numbers: [low, adults, high, overall] }) =>
      near(adults * (overall - low), children * (high - overall)),
  }),
];

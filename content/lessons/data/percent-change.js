import {
  ascending,
  ask,
  gridIn,
  holds,
  isIncreasing,
  matchPairs,
  math,
  money,
  near,
  numericChoice,
  orderSteps,
  percent,
  read,
  round,
  t,
  valueOf,
} from '../../kit/index.js';
import { areWhole } from '../shared/linearEquationSteps.js';
import {
  asPercent,
  askPercentGreater,
  changeFromFactor,
  changedBy,
  compares,
  factorOf,
  factorStep,
  ofNotGreater,
  stillDecimal,
} from '../shared/percents.js';

export const needs = ['percent-basics'];

const [lastYear, thisYear] = [t`Last year`, t`This year`];

export const story = {
  text: t`Every summer you go to the same theme park. Last year a day pass cost $40. This year the
    sign at the gate says $50. Ten dollars more would be tiny for a laptop and huge for a snack. A
    percent shows how big a change really is. By what percent did the price go up?`,
  picture: {
    kind: 'scene',
    description: t`At a theme park, a sign says $50. A teenager remembers paying $40.`,
    backdrop: 'fair',
    props: [
      { prop: 'teen', at: 16, look: 5, pose: 'shrug', says: t`It was $40!` },
      { prop: 'sign', at: 45, text: [t`Day pass`, money(50)] },
      { prop: 'ferrisWheel', at: 80, size: 0.8 },
    ],
  },
};

const priceChart = (label, price) => ({
  kind: 'barChart',
  description: t`Two bars, with heights ${40} and ${price}.`,
  y: { range: [0, 100], step: 20, title: t`Dollars` },
  showValues: true,
  bars: [
    { label: lastYear, value: 40 },
    { label, value: price, highlight: true },
  ],
});

export const worked = {
  steps: [
    {
      math: math`50 - 40 = \changed{10}`,
      caption: t`First find the change. The price went up $10.`,
      figure: priceChart(thisYear, 50),
    },
    {
      math: math`\frac{10}{\changed{40}} = 0.25 = 25\%`,
      caption: t`Divide by the original value, the one you started from. The price went up 25%.`,
    },
    {
      math: math`40 \times \changed{1.25} = 50`,
      caption: t`The new price is the original 100% plus 25% more. That is 125%, or 1.25. This multiplier is called the growth factor, or factor for short.`,
    },
    {
      math: math`40 \times \changed{0.75} = 30`,
      caption: t`What if the price fell 25% instead? Then 75% would be left, so the factor is 0.75.`,
      figure: priceChart(t`25% less`, 30),
    },
    {
      math: math`40 \times \changed{1.5} = 60`,
      caption: t`Percents can pass 100. For 150% of $40, multiply by 1.5.`,
      figure: priceChart(t`150% of it`, 60),
    },
    {
      math: math`40 \times \changed{2.5} = 100`,
      caption: t`"150% greater" adds that $60 on top of the $40. The factor is \(1 + 1.5 = 2.5\).`,
      figure: priceChart(t`150% greater`, 100),
    },
  ],
};

const divideByOriginal = t`Divide the change by the original value.`;

export const review = {
  points: [
    t`To increase by 25%, multiply by 1.25. To decrease by 25%, multiply by 0.75.`,
    t`"150% of" has the factor 1.5. "150% greater than" has the factor 2.5.`,
  ],
  trap: t`For a percent change, never divide by the new value. ${divideByOriginal}`,
};

const dividesByNew = t`That divides by the new value. ${divideByOriginal}`;
const changeStep = (from, to) =>
  t`The change is \(${Math.max(from, to)} - ${Math.min(from, to)} = ${Math.abs(to - from)}\).`;

export const templates = [
  numericChoice('change-from-a-chart', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [before, change] = [draw.int(20, 300, 20), draw.pick([25, 60, -20, -60, -75])];
      const after = (before * (100 + change)) / 100;
      const [gap, rate] = [Math.abs(after - before), Math.abs(change)];
      const question =
        change > 0
          ? t`By what percent did the number increase?`
          : t`By what percent did the number decrease?`;
      return {
        prompt: t`The bar graph shows the number of turtle nests on a beach last year and this year. ${question}`,
        figure: {
          kind: 'barChart',
          description: t`Two bars, with heights ${before} and ${after}.`,
          y: { title: t`Nests` },
          showValues: true,
          bars: [
            { label: lastYear, value: before },
            { label: thisYear, value: after },
          ],
        },
        answer: percent(rate),
        wrong: [
          [percent((100 * gap) / after), dividesByNew],
          [percent(gap), t`That is the change itself, not a percent. ${divideByOriginal}`],
          [
            percent(100 + change),
            t`That is the new value as a percent of the original, not the change.`,
          ],
        ],
        hints: [t`First find the change from ${before} to ${after}.`],
        steps: [changeStep(before, after), [divideByOriginal, asPercent(gap, before)]],
      };
    },
    check: (rate, { text, figure: { bars } }) =>
      near(changedBy(bars[0].value, text.includes('increase') ? rate : -rate), bars[1].value),
  }),

  numericChoice('price-after-a-change', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [price, change] = [draw.int(40, 180, 20), draw.pick([10, 15, 20, -15, -30, -35, -60])];
      const rate = Math.abs(change);
      const after = price * factorOf(change);
      draw.require(price > rate);
      return {
        prompt:
          change > 0
            ? t`A family's meal costs ${money(price)}. They add a tip of ${percent(rate)} of this cost. How much do they pay in all?`
            : t`A jacket has a regular price of ${money(price)}. It is on sale for ${percent(rate)} off. What is the sale price?`,
        answer: money(after),
        wrong: [
          [money((price * rate) / 100), t`That is only the change, not the amount paid.`],
          [
            money(price + change),
            t`That changes the price by ${money(rate)} instead of ${percent(rate)}.`,
          ],
          [money(price * factorOf(-change)), t`That moves the price in the wrong direction.`],
        ],
        hints: [t`Start from 100%. What percent of ${money(price)} is paid?`],
        steps: [
          factorStep(change),
          [
            t`Multiply the original value by the factor.`,
            math`${price} \times ${factorOf(change)} = ${after}`,
          ],
        ],
      };
    },
    check: (paid, { text, numbers: [price, rate] }) =>
      near(paid, changedBy(price, text.includes('tip') ? rate : -rate)),
  }),

  matchPairs('words-to-factor', {
    difficulty: 1,
    build(draw) {
      const rate = draw.pick([4, 5, 10, 15, 20, 30, 35, 40, 60, 70]);
      const greater = (by) => [t`${percent(by)} greater than \(x\)`, math`${factorOf(by)}x`];
      return {
        prompt: t`Match each description to its expression.`,
        answer: [
          [t`${percent(rate)} of \(x\)`, math`${rate / 100}x`],
          [t`${percent(rate)} less than \(x\)`, math`${factorOf(-rate)}x`],
          greater(rate),
          greater(100 + rate),
        ],
        hints: [t`"Greater" and "less" start from 100%. "Of" uses the percent as it is.`],
        steps: [
          t`For ${percent(rate)} of a number, multiply by ${rate / 100}.`,
          ...[-rate, rate, 100 + rate].map(factorStep),
        ],
      };
    },
    check(words, expression) {
      const [rate] = read(words).numbers;
      const value = valueOf(expression, { x: 100 });
      if (words.includes(' of ')) return near(value, rate);
      return near(value - 100, words.includes('less') ? -rate : rate);
    },
  }),

  orderSteps('rank-the-increases', {
    difficulty: 2,
    build(draw) {
      const rates = ascending(draw.sample([10, 20, 25, 50, 75, 150], 3));
      const rises = draw
        .distinct(3, 20, 200, 20)
        .map((from, index) => [from, (from * rates[index]) / 100]);
      draw.require(rises[0][1] > rises[2][1]);
      return {
        prompt: t`Order these price changes from the least percent increase to the greatest.`,
        answer: rises.map(([from, gap]) => t`From ${money(from)} to ${money(from + gap)}`),
        hints: [t`More dollars may not be a greater percent. ${divideByOriginal}`],
        steps: rises.map(([from, gap]) => [
          t`${changeStep(from, from + gap)} ${divideByOriginal}`,
          asPercent(gap, from),
        ]),
      };
    },
    check: (items) =>
      isIncreasing(items.map((item) => read(item).numbers).map(([from, to]) => to / from)),
  }),

  numericChoice('percent-from-a-factor', {
    difficulty: 2,
    build(draw) {
      const rate = draw.pick([draw.int(2, 9), draw.int(105, 295, 10)]);
      const factor = factorOf(rate);
      return {
        prompt: t`The positive numbers \(x\) and \(y\) satisfy \(y = ${factor}x\). ${askPercentGreater('y', 'x')}`,
        answer: rate,
        wrong: [
          [100 + rate, ofNotGreater],
          [rate / 100, stillDecimal],
          [factor, t`That is the factor, not the percent change.`],
          [rate / 10, t`That moves the point only one place. Multiply ${rate / 100} by 100.`],
        ],
        hints: [t`A factor of 1 means no change. How far above 1 is ${factor}?`],
        steps: [t`The factor that takes \(x\) to \(y\) is ${factor}.`, changeFromFactor(factor)],
      };
    },
    check: (rate, { equations }) => holds(equations, { x: 40, y: changedBy(40, rate) }),
  }),

  numericChoice('turn-the-comparison-around', {
    difficulty: 3,
    build(draw) {
      const change = draw.pick([-75, -40, 50, 120, 200, 300, 425, 600]);
      const [a, total] = [100 + change, 200 + change];
      const [letter, size] = draw.pick([
        ['a', a],
        ['b', 100],
      ]);
      const answer = (100 * (total - size)) / total;
      return {
        prompt: t`${compares('a', change, 'b')} If \(${letter}\) is \(p\%\) less than \(a + b\), what is the value of \(p\)?`,
        answer,
        wrong: [
          [a, t`That is \(a\) as a percent of \(b\). Here the original value is \(a + b\).`],
          [
            100 - answer,
            t`That is \(${letter}\) as a percent of \(a + b\), not how much less it is.`,
          ],
          [
            Math.abs(change),
            t`That percent compares \(a\) with \(b\). A new original value gives a new percent.`,
          ],
        ],
        hints: [
          t`Any value of \(b\) gives the same percent, so try 100.`,
          t`The original value is the one after the word "than".`,
        ],
        steps: [
          t`Try \(b = 100\). ${factorStep(change)}`,
          t`So \(a = ${a}\) and \(a + b = ${total}\).`,
          t`Now go from \(a + b\) down to \(${letter}\). ${changeStep(total, size)}`,
          [divideByOriginal, asPercent(total - size, total)],
        ],
        where: { a, b: 100 },
      };
    },
    check(p, { text, numbers: [rate] }) {
      const b = 7;
      const a = changedBy(b, text.includes('greater') ? rate : -rate);
      return near(changedBy(a + b, -p), text.includes('If \\(a') ? a : b);
    },
  }),

  gridIn('one-part-of-a-total-change', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [online, rise, fall] = [
        draw.pick([20, 30, 40, 60, 70, 75]),
        draw.int(20, 80, 10),
        draw.int(5, 40, 5),
      ];
      const store = 100 - online;
      const [gain, loss] = [(online * rise) / 100, (store * fall) / 100];
      const overall = gain - loss;
      draw.require(areWhole(gain, loss) && overall > 1);
      return {
        prompt: t`Last year, ${percent(online)} of a shop's sales were online. This year, online sales increased by ${percent(rise)}, all other sales decreased by \(p\%\), and total sales increased by ${percent(overall)}. ${ask.valueOf('p')}`,
        answer: fall,
        wrong: [
          [rise - overall, t`That subtracts percents of different wholes.`],
          [loss, t`That compares the drop with total sales, not with the other sales.`],
          [round((100 * loss) / (store - loss), 1), dividesByNew],
        ],
        hints: [
          t`Suppose that total sales last year were $100. Split them into the two parts.`,
          t`Compare the dollars gained online with the dollars gained in total.`,
        ],
        steps: [
          t`Out of every $100 last year, ${money(online)} was online and ${money(store)} was not.`,
          t`Online sales gained \(${rise / 100} \times ${online} = ${gain}\) dollars, but the total gained only ${money(overall)}.`,
          [t`The other sales lost the difference.`, math`${gain} - ${overall} = ${loss}`],
          [divideByOriginal, asPercent(loss, store)],
        ],
      };
    },
    check: (p, { numbers: [online, rise, overall] }) =>
      near(changedBy(online, rise) + changedBy(100 - online, -p), 100 + overall),
  }),
];

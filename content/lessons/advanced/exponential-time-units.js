import {
  ascending,
  ask,
  frac,
  gridIn,
  isIncreasing,
  math,
  mcq,
  near,
  numericChoice,
  orderSteps,
  round,
  slip,
  t,
  term,
  valueOf,
} from '../../kit/index.js';
import {
  defineF,
  exponential,
  mistake,
  outputOf,
  say,
  tableOf,
} from '../shared/nonlinearFunctions.js';

export const needs = ['exponential-models', 'rational-exponents'];

export const story = {
  text: t`Lily pads are taking over the pond where you swim. Today they cover 5 square meters, and that area doubles every 3 days.
    You are going away for 12 days. How much of the pond will be covered when you come back?`,
  picture: {
    kind: 'scene',
    description: t`Lily pads cover 5 square meters of a pond. They double every 3 days.`,
    backdrop: 'park',
    props: [
      { prop: 'teen', at: 15, look: 3, pose: 'point', says: t`They double every 3 days!` },
      { prop: 'pond', at: 64, size: 1.4, level: 0.2, label: t`5 square meters` },
      { prop: 'bird', at: 84, up: 44, flip: true },
    ],
  },
};

const pondTable = (highlight) => ({
  kind: 'table',
  description: t`A table of inputs and outputs.`,
  head: [t`Days`, t`Doublings`, t`Area`],
  rows: [0, 1, 2, 3, 4].map((count) => [3 * count, count, 5 * 2 ** count]),
  highlight: [highlight],
});

const exponentCounts = t`The exponent counts how many times the factor is used.`;
const halfLife = t`A half-life is the time an amount takes to halve.`;

export const worked = {
  given: math`y = 5(2)^{t/3}`,
  steps: [
    {
      math: math`12 \div 3 = \changed{4}`,
      caption: t`One doubling takes 3 days. That time is called the period. So 12 days hold only 4 doublings.`,
      figure: pondTable({ column: 1 }),
    },
    {
      math: math`5(2)^{\changed{4}} = 80`,
      caption: t`${exponentCounts} The lily pads will cover 80 square meters.`,
      figure: pondTable({ row: 4 }),
    },
    {
      math: math`y = 5(2)^{\changed{t/3}}`,
      caption: t`For any number of days \(t\), divide by 3 to count the doublings.`,
    },
    {
      math: math`5(2)^{\changed{7w}/3}`,
      caption: t`What if the time is in weeks? Change it to days first: \(w\) weeks is \(7w\) days.`,
      figure: null,
    },
    {
      math: math`2^{\changed{1/3}} \approx 1.26`,
      caption: t`One day is a third of a period. Its factor is about 1.26, so the area grows about 26% a day. Dividing 100% by 3 would give too much.`,
    },
    {
      math: math`80\changed{(0.5)}^{t/2}`,
      caption: t`Now ducks arrive, and the 80 square meters halve every 2 days. The rule works the same way. ${halfLife}`,
    },
  ],
};

const countPeriods = t`Divide the time by the length of one period.`;
const splitTheExponent = t`For a shorter time, divide the exponent, not the percent.`;

export const review = {
  points: [
    t`${exponentCounts} ${countPeriods}`,
    t`Put the time and the period in the same unit first.`,
    splitTheExponent,
  ],
  trap: t`Once every 3 years gives the exponent \(t/3\). The exponent \(3t\) means 3 times a year.`,
};

const HALF = frac(1, 2);
const factorToPercent = t`To turn a factor into a percent increase, subtract 1 and multiply by 100.`;
const multipliesByPeriod = (period) => t`That multiplies the time by ${period}. ${countPeriods}`;

/** An exponent such as `3t`, `t/4` or `3t/2`. A slash stays legible where a stacked fraction would not. */
function timesPerUnit(rate, letter = 't') {
  const [top, bottom] = [Number(rate.n), Number(rate.d)];
  return bottom === 1 ? term(top, letter) : math`${term(top, letter)}/${bottom}`;
}

const growthOver = (rule, time) => outputOf(rule, time) / outputOf(rule, 0);

export const templates = [
  gridIn('count-the-doublings', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [start, period, count] = [draw.int(20, 90, 10), draw.int(2, 6), draw.int(3, 5)];
      const answer = start * 2 ** count;
      return {
        prompt: t`A sample starts with ${start} yeast cells. The number of cells doubles every ${period} hours. How many cells are there after ${period * count} hours?`,
        answer,
        wrong: [
          [start * 2 * count, mistake.exponentAsFactor],
          [start * 2 ** period, t`That doubles ${period} times. ${countPeriods}`],
        ],
        hints: [t`How many doublings fit into ${period * count} hours?`],
        steps: [
          [countPeriods, math`${period * count} \div ${period} = ${count}`],
          [
            exponentCounts,
            math`${exponential(start, 2, count)} = ${start}(${2 ** count}) = ${answer}`,
          ],
        ],
      };
    },
    check(answer, { numbers: [start, period, hours] }) {
      let cells = start;
      for (let time = period; time <= hours; time += period) cells += cells;
      return near(answer, cells);
    },
  }),

  mcq('half-life-model', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [start, period] = [draw.int(120, 960, 40), draw.int(3, 15)];
      const model = (factor, exponent) => math`f(t) = ${exponential(start, factor, exponent)}`;
      const periods = math`t/${period}`;
      return {
        prompt: t`A sample holds ${start} grams of a radioactive substance. The amount halves every ${period} days. Which function gives the amount, in grams, after \(t\) days?`,
        answer: model(HALF, periods),
        wrong: [
          [model(HALF, term(period, 't')), multipliesByPeriod(period)],
          [model(HALF, 't'), t`That halves every day.`],
          [model(2, periods), t`That doubles instead of halving.`],
        ],
        hints: [t`${exponentCounts} It should be 1 after ${period} days.`],
        steps: [
          [countPeriods, periods],
          [t`Start with ${start} and multiply by ${HALF} that many times.`, model(HALF, periods)],
        ],
      };
    },
    check: (model, { numbers: [start, period] }) => near(2 * outputOf(model, period), start),
  }),

  orderSteps('order-by-doubling-time', {
    difficulty: 2,
    build(draw) {
      const times = [
        frac(1, draw.int(2, 6)),
        frac(1),
        ...ascending(draw.distinct(2, 2, 9)).map((time) => frac(time)),
      ];
      const starts = draw.distinct(4, 10, 90, 10);
      const rules = times.map(
        (time, place) =>
          math`f(t) = ${exponential(starts[place], 2, timesPerUnit(time.inverse()))}`,
      );
      return {
        prompt: t`Put these in order from the shortest doubling time to the longest.`,
        answer: rules,
        hints: [t`Find the time that makes the exponent 1.`],
        steps: rules.map((rule, place) => [
          rule,
          t`The exponent reaches 1 when \(t\) is \(${times[place]}\).`,
        ]),
      };
    },
    check: (rules) => isIncreasing(rules.map((rule) => -growthOver(rule, 1))),
  }),

  mcq('minutes-into-hours', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [start, minutes] = [draw.int(200, 900, 100), draw.pick([10, 12, 15, 30, 40, 45, 90])];
      const rate = frac(60, minutes);
      const model = (perHour) => math`f(t) = ${exponential(start, 3, timesPerUnit(perHour))}`;
      const inMinutes = t`In \(t\) hours there are \(60t\) minutes.`;
      return {
        prompt: t`A video has ${start} views, and the number triples every ${minutes} minutes. Which function gives the number of views after \(t\) hours?`,
        answer: model(rate),
        wrong: [
          [model(frac(1, minutes)), t`That triples every ${minutes} hours. ${inMinutes}`],
          [model(frac(minutes)), multipliesByPeriod(minutes)],
          [
            model(rate.inverse()),
            t`That divides ${minutes} by 60. To count the periods in an hour, divide 60 by ${minutes}.`,
          ],
        ],
        hints: [inMinutes],
        steps: [
          [t`${inMinutes} ${countPeriods}`, math`\frac{60t}{${minutes}} = ${timesPerUnit(rate)}`],
          [t`Start with ${start} and multiply by \(3\) that many times.`, model(rate)],
        ],
      };
    },
    check: (model, { numbers: [start, minutes] }) => near(outputOf(model, minutes / 60), 3 * start),
  }),

  numericChoice('period-from-a-table', {
    difficulty: 2,
    build(draw) {
      const [start, base, count, period] = [
        draw.int(3, 9),
        draw.int(2, 3),
        draw.int(2, 3),
        draw.int(2, 7),
      ];
      const [gap, growth] = [count * period, base ** count];
      return {
        prompt: t`${say.tableOfRule(exponential(start, base, 'x/k'))} ${say.constant('k')} ${ask.valueOf('k')}`,
        figure: tableOf([0, gap, 2 * gap], (x) => start * base ** (x / period)),
        answer: period,
        wrong: [
          [gap, t`That is the gap between inputs. It holds ${count} periods.`],
          [growth, t`That is the factor from one row to the next.`],
          [gap * count, slip.multipliesInstead(count)],
          [count, t`That is the number of periods from one row to the next.`],
        ],
        hints: [t`${say.divideOutputs} Write it as a power of ${base}.`],
        steps: [
          [
            say.divideOutputs,
            math`\frac{${start * growth}}{${start}} = ${growth} = ${base}^${count}`,
          ],
          [
            t`So the exponent is ${count} when \(x\) is ${gap}.`,
            math`\frac{${gap}}{k} = ${count}`,
            math`k = \frac{${gap}}{${count}} = ${period}`,
          ],
        ],
        where: { k: period },
      };
    },
    check: (k, { equations: [f], figure }) =>
      figure.rows.every(([x, y]) => near(outputOf(f, x, { k }), y)),
  }),

  mcq('monthly-percent', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [start, change, years] = [draw.int(200, 900, 50), draw.int(11, 29, 2), draw.int(2, 5)];
      const [factor, months] = [round(1 + change / 100, 2), 12 * years];
      const percentFor = (exponent) => math`100(${factor}^{${exponent}} - 1)`;
      const onePeriod = t`The value is multiplied by ${factor} every ${years} years, which is ${months} months.`;
      return {
        prompt: t`The function \(f(t) = ${exponential(start, factor, math`t/${years}`)}\) models the value, in dollars, of a guitar after \(t\) years. The value increases by \(p\%\) each month. Which expression gives \(p\)?`,
        answer: percentFor(math`1/${months}`),
        wrong: [
          [math`100\left(\frac{${factor} - 1}{${months}}\right)`, splitTheExponent],
          [percentFor('1/12'), t`That uses a period of one year. ${onePeriod}`],
          [percentFor(math`1/${years}`), t`That is the percent for a year, not a month.`],
          [math`100(${factor}^{1/${months}})`, mistake.includesTheWhole],
        ],
        hints: [t`Find the time that makes the exponent 1.`, splitTheExponent],
        steps: [
          onePeriod,
          t`${splitTheExponent} The factor for one month is \(${factor}^{1/${months}}\).`,
          [factorToPercent, percentFor(math`1/${months}`)],
        ],
      };
    },
    check: (p, { equations: [f] }) => near((1 + valueOf(p) / 100) ** 12, growthOver(f, 1)),
  }),

  numericChoice('percent-over-another-period', {
    difficulty: 3,
    build(draw) {
      const [root, unit] = [draw.int(1.1, 1.4, 0.1), draw.int(2, 6)];
      const [factor, cube] = [round(root ** 2, 2), round(root ** 3, 3)];
      const percentOf = (growth) => round(100 * (growth - 1), 1);
      const exponentGrows = t`When \(x\) increases by ${3 * unit}, the exponent increases by ${frac(3, 2)}.`;
      const rootThenCube = t`That power means: take the square root, then cube it.`;
      const forIncrease = (size) => t`That is the percent when \(x\) increases by ${size}.`;
      return {
        prompt: t`${defineF(exponential(draw.int(20, 90, 5), factor, math`x/${2 * unit}`))} Each time \(x\) increases by ${3 * unit}, \(f(x)\) increases by \(p\%\). ${ask.valueOf('p')}`,
        answer: percentOf(cube),
        wrong: [
          [1.5 * percentOf(factor), mistake.addsPercents],
          [percentOf(factor), forIncrease(2 * unit)],
          [percentOf(root), forIncrease(unit)],
          [100 * cube, mistake.includesTheWhole],
        ],
        hints: [exponentGrows, rootThenCube],
        steps: [
          exponentGrows,
          [rootThenCube, math`${factor}^{3/2} = ${root}^3 = ${cube}`],
          [factorToPercent, math`100(${cube} - 1) = ${percentOf(cube)}`],
        ],
      };
    },
    check: (p, { equations: [f], numbers: [increase] }) =>
      near(1 + p / 100, growthOver(f, increase)),
  }),

  gridIn('hidden-half-life', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [start, halvings, hours] = [draw.int(200, 800, 50), draw.int(2, 5), draw.int(2, 9)];
      draw.require(hours % halvings !== 0);
      const factor = frac(1, 2 ** halvings);
      const minutes = (60 * hours) / halvings;
      const asHalvings = t`Write ${factor} as a power of ${HALF}.`;
      return {
        prompt: t`The function \(f(t) = ${exponential(start, factor, math`t/${hours}`)}\) gives the amount of dye, in grams, in a tank \(t\) hours after a filter is turned on. How many minutes does it take for the amount to halve?`,
        answer: minutes,
        wrong: [
          [frac(hours, halvings), t`That is in hours. The question asks for minutes.`],
          [60 * hours, t`In that time, the amount halves ${halvings} times.`],
        ],
        hints: [t`Find the time that makes the exponent 1.`, asHalvings],
        steps: [
          t`The amount is multiplied by ${factor} every ${hours} hours, which is ${60 * hours} minutes.`,
          [asHalvings, math`${factor} = ${HALF}^${halvings}`],
          [
            t`In that time, the amount halves ${halvings} times.`,
            math`${60 * hours} \div ${halvings} = ${minutes}`,
          ],
        ],
      };
    },
    check: (minutes, { equations: [f] }) => near(growthOver(f, minutes / 60), 0.5),
  }),
];

import {
  ascending,
  ask,
  frac,
  gridIn,
  isIncreasing,
  math,
  mcq,
  money,
  move,
  multiSelect,
  near,
  numericChoice,
  orderSteps,
  poly,
  range,
  read,
  slip,
  sum,
  t,
  terms,
  valueOf,
} from '../../kit/index.js';
import {
  areDistinct,
  areWhole,
  openParentheses,
  undoSteps,
} from '../shared/linearEquationSteps.js';
import { functionOf, graphThrough, lineThrough } from '../shared/linearFunctions.js';

export const needs = ['slope-intercept-form', 'equations-from-stories'];

export const story = {
  text: t`Feeding the family dog is your job. Today you open a new bag with 18 kilograms of food in it.
    The dog eats 3 kilograms every week. You want a rule for how much is left, so that you can order
    more in time. How much will be left after 4 weeks?`,
  picture: {
    kind: 'scene',
    description: t`A teenager stands between a bag with 18 kilograms of food and a dog that eats 3 kilograms a week.`,
    backdrop: 'room',
    props: [
      { prop: 'bag', at: 17, size: 1.6, color: 'orange', text: t`18 kg` },
      { prop: 'teen', at: 45, look: 2, pose: 'wave' },
      { prop: 'dog', at: 79, size: 1.4, flip: true, label: t`3 kg a week` },
    ],
  },
};

const foodGraph = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [0, 10], step: 1, title: t`Weeks` },
  y: { range: [0, 24], step: 3, title: t`Kilograms` },
  ...parts,
});

export const worked = {
  given: math`f(x) = 18 - 3x`,
  steps: [
    {
      math: math`f(0) = \changed{18}`,
      caption: t`Let \(f(x)\) be the food left after \(x\) weeks. Begin with the start value: the amount at week 0.`,
      figure: foodGraph(t`A point at \((0, 18)\).`, {
        points: [{ at: [0, 18], coordinates: true }],
      }),
    },
    {
      math: math`f(x) = 18 \changed{- 3x}`,
      caption: t`The food goes down, so the rate is \(-3\) a week. A start value plus a steady rate times \(x\) is called a linear model.`,
      figure: foodGraph(t`A line through \((0, 18)\) and \((6, 0)\).`, {
        curves: ['y=18-3x'],
        points: [[0, 18]],
      }),
    },
    {
      math: math`f(4) = 18 - 3(4) = \changed{6}`,
      caption: t`In 4 weeks the dog eats 12 kilograms, so 6 are left.`,
      figure: foodGraph(t`A line through \((0, 18)\) and \((4, 6)\).`, {
        curves: ['y=18-3x'],
        points: [[0, 18], { at: [4, 6], coordinates: true, guides: true }],
      }),
    },
    {
      caption: t`A smaller dog would empty the same bag more slowly. Find the rate that makes it last 9 weeks.`,
      figure: foodGraph(
        t`A line from \((0, 18)\) whose slope you set, and a target at \((9, 0)\).`,
        {
          curves: ['y=mx+18'],
          points: [
            [0, 18],
            [9, 0],
          ],
          sliders: [{ name: 'm', range: [-6, 2], step: 0.5, start: -3, label: t`Rate` }],
          goal: {
            prompt: t`Make the bag last exactly 9 weeks.`,
            when: { m: -2 },
            found: t`Eating 2 kilograms a week is a rate of \(-2\).`,
          },
        },
      ),
    },
    {
      math: math`10 + 6(\changed{x - 1})`,
      caption: t`Some rates start late. A dog sitter charges $10 for the first hour and $6 for each extra hour. Of \(x\) hours, only \(x - 1\) are extra.`,
      figure: null,
    },
  ],
};

const startPlusRate = t`A linear model is the start value plus the rate times \(x\).`;
const shrinks = t`An amount that shrinks has a negative rate.`;

export const review = {
  points: [startPlusRate, shrinks, t`Make the units agree before you use a rate.`],
  trap: t`If the first hour has its own price, do not charge for it twice. Multiply the rate by \(x - 1\).`,
};

export const templates = [
  mcq('write-the-model', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [start, rate] = [draw.int(120, 300, 10), draw.int(2, 8)];
      const model = (first, slope) => math`h(x) = ${terms(first, [slope, 'x'])}`;
      return {
        prompt: t`An elevator is ${start} meters above the ground and descends ${rate} meters per second. Which function gives its height, in meters, after \(x\) seconds of descending?`,
        answer: model(start, -rate),
        wrong: [
          [model(start, rate), t`That makes the elevator go up. ${shrinks}`],
          [model(rate, -start), t`That swaps the start value and the rate.`],
          [
            math`h(x) = ${rate}x - ${start}`,
            t`That subtracts in the wrong order. Start with \(${start}\).`,
          ],
        ],
        hints: [t`What is the height at the start? Does it grow or shrink?`],
        steps: [
          t`The start value is \(${start}\). The height shrinks, so the rate is \(${-rate}\).`,
          [startPlusRate, model(start, -rate)],
        ],
      };
    },
    check(option, { numbers: [start, drop] }) {
      const height = functionOf(option);
      return near(height(0), start) && near(height(3) - height(4), drop);
    },
  }),

  numericChoice('predict-an-amount', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [start, rate, weeks] = [draw.int(60, 140, 5), draw.int(3, 8), draw.int(4, 7)];
      const added = rate * weeks;
      return {
        prompt: t`A playlist has ${start} songs. A student adds ${rate} songs to it every week. How many songs will it have after ${weeks} weeks?`,
        answer: start + added,
        wrong: [
          [added, t`That leaves out the start value.`],
          [start + rate, t`That counts only one week.`],
          [start - added, slip.subtractsInstead(added)],
          [start * weeks + rate, t`That swaps the start value and the rate.`],
        ],
        hints: [t`How many songs are added in ${weeks} weeks?`],
        steps: [
          [startPlusRate, math`${start} + ${rate}x`],
          [
            move.substitute(weeks, 'x'),
            math`${start} + ${rate}(${weeks}) = ${start} + ${added} = ${start + added}`,
          ],
        ],
      };
    },
    check: (songs, { numbers: [start, rate, weeks] }) =>
      songs === sum([start, ...Array(weeks).fill(rate)]),
  }),

  orderSteps('compare-three-models', {
    difficulty: 2,
    build(draw) {
      const weeks = draw.int(4, 8);
      const starts = ascending(draw.distinct(3, 20, 90, 5));
      const rates = [draw.int(7, 12), draw.int(2, 5), -draw.int(2, 6)];
      const accounts = starts
        .map((start, index) => ({ start, rate: rates[index], end: start + rates[index] * weeks }))
        .sort((first, second) => first.end - second.end);
      const ends = accounts.map(({ end }) => end);
      draw.require(areDistinct(...ends) && ends[0] > 40);
      const describe = ({ start, rate }) =>
        rate > 0
          ? t`Start with ${money(start)} and save ${money(rate)} a week.`
          : t`Start with ${money(start)} and spend ${money(-rate)} a week.`;
      return {
        prompt: t`Order these plans by the money you have after ${weeks} weeks, from least to greatest.`,
        answer: accounts.map(describe),
        hints: [t`How much does each plan save or spend in ${weeks} weeks?`],
        steps: accounts.map(({ start, rate, end }) => [
          describe({ start, rate }),
          math`${start} + ${rate}(${weeks}) = ${end}`,
        ]),
      };
    },
    check(plans, { numbers: [weeks] }) {
      const moneyAfter = (plan) => {
        const [start, weekly] = read(plan).numbers;
        return sum([start, ...Array(weeks).fill(plan.includes('spend') ? -weekly : weekly)]);
      };
      return isIncreasing(plans.map(moneyAfter));
    },
  }),

  multiSelect('first-hour-has-its-own-price', {
    difficulty: 2,
    build(draw) {
      const [first, rate] = [draw.int(10, 18), draw.int(3, 8)];
      const [direct, opened] = [math`${first} + ${rate}(x - 1)`, poly([rate, first - rate])];
      return {
        prompt: t`An ice rink charges ${money(first)} for the first hour and ${money(rate)} for each extra hour. Select every expression that gives the cost, in dollars, of \(x\) whole hours.`,
        answer: [direct, opened],
        wrong: [
          [poly([rate, first]), t`That charges for the first hour twice.`],
          [math`${rate} + ${first}(x - 1)`, t`That swaps the two prices.`],
          [math`${first} + ${rate}(x + 1)`, slip.addsInstead(1)],
        ],
        hints: [t`The first hour is already paid for. How many of the \(x\) hours are extra?`],
        steps: [
          [t`Pay for the first hour, then for \(x - 1\) extra hours.`, direct],
          [
            t`${openParentheses} ${move.combine}`,
            math`= ${first} + ${rate}x - ${rate}`,
            math`= ${opened}`,
          ],
        ],
      };
    },
    check: (option, { numbers: [first, rate] }) =>
      near(valueOf(option, { x: 1 }), first) &&
      near(valueOf(option, { x: 3 }), first + rate + rate),
  }),

  numericChoice('run-out-beyond-the-graph', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [start, run, drop] = [draw.int(30, 45, 5), draw.int(2, 5), draw.int(5, 20, 5)];
      const [rate, hours] = [frac(drop, run), (start * run) / drop];
      draw.require(areWhole(hours, rate.mul(2)) && hours > 6);
      const marked = [
        [0, start],
        [run, start - drop],
      ];
      return {
        prompt: t`The graph shows the fuel left in a running generator. At this rate, how many hours after the generator starts will the fuel run out?`,
        figure: graphThrough(...marked, {
          x: { range: [0, 6], step: 1, title: t`Hours` },
          y: { range: [0, 50], step: 5, title: t`Liters` },
        }),
        answer: hours,
        wrong: [
          [start, t`That is the start value, not a time.`],
          [hours - run, t`That counts from hour ${run}, not from the start.`],
          [start * rate, slip.multipliesInstead(Number(rate))],
          [start * run, t`That lets the fuel drop by only 1 liter every ${run} hours.`],
        ],
        hints: [t`Use the two marked points to find the start value and the rate.`],
        steps: [
          [
            t`Slope is the rise divided by the run.`,
            math`\frac{${start - drop} - ${start}}{${run} - 0} = ${-rate}`,
          ],
          [
            t`The fuel starts at ${start} liters. Find when it reaches 0.`,
            math`${start} + ${-rate}x = 0`,
          ],
          ...undoSteps([-rate, start], 0),
        ],
        where: { x: hours },
      };
    },
    check: (hours, { figure }) => near(lineThrough(figure.points)(hours), 0),
  }),

  mcq('rate-changes-partway', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [start, fill, delay] = [draw.int(200, 600, 50), draw.int(12, 20), draw.int(10, 30, 5)];
      const drain = draw.int(3, 9);
      const [net, reached] = [fill - drain, start + fill * delay];
      const model = (rate, number) => math`f(x) = ${poly([rate, number])}`;
      const later = t`The rate is then \(${fill} - ${drain} = ${net}\), but only for the last \(x - ${delay}\) minutes.`;
      return {
        prompt: t`A pond holds ${start} liters of water when a hose starts adding ${fill} liters per minute. After ${delay} minutes, a pump also starts removing ${drain} liters per minute. Which function gives the liters in the pond \(x\) minutes after the hose starts, while both are running?`,
        answer: model(net, start + drain * delay),
        wrong: [
          [model(net, reached), t`That counts the first ${delay} minutes twice.`],
          [model(net, start), t`That runs the pump from the very start.`],
          [
            model(-drain, reached + drain * delay),
            t`That turns off the hose when the pump starts.`,
          ],
          [
            model(net, start - drain * delay),
            t`That runs the pump for \(x + ${delay}\) minutes instead of \(x - ${delay}\).`,
          ],
        ],
        hints: [t`How much water is in the pond when the pump starts?`, later],
        steps: [
          t`When the pump starts, the pond holds \(${start} + ${fill}(${delay}) = ${reached}\) liters.`,
          [later, math`f(x) = ${reached} + ${net}(x - ${delay})`],
          [
            t`${openParentheses} ${move.combine}`,
            math`= ${reached} + ${net}x - ${net * delay}`,
            math`= ${poly([net, start + drain * delay])}`,
          ],
        ],
      };
    },
    check(option, { numbers: [start, fill, delay, drain] }) {
      const changeIn = (minute) => (minute > delay ? fill - drain : fill);
      return [delay, delay + 7].every((x) =>
        near(functionOf(option)(x), start + sum(range(1, x).map(changeIn))),
      );
    },
  }),

  gridIn('rate-in-other-units', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [drip, seconds, parts] = [
        draw.int(10, 90, 5),
        draw.pick([12, 15, 18, 20, 36, 45]),
        draw.int(3, 5),
      ];
      const start = parts * draw.int(10, 60, 5);
      const [times, left] = [3600 / seconds, start / parts];
      const rate = (drip * times) / 1000;
      const hours = (start - left) / rate;
      draw.require(areWhole(rate, hours) && rate > 2 && hours > 3);
      return {
        prompt: t`A full barrel holds ${start} liters of water. It leaks at a constant rate of ${drip} milliliters every ${seconds} seconds. After how many hours will the barrel be ${frac(1, parts)} full? (There are 1,000 milliliters in a liter.)`,
        answer: hours,
        wrong: [
          [
            frac(left, rate),
            t`That is when ${frac(1, parts)} of the water is gone, not when that much is left.`,
          ],
          [frac(start, rate), t`That is when the barrel is empty.`],
          [hours * 60, t`That is the time in minutes.`],
        ],
        hints: [
          t`Find the rate in liters per hour. An hour has 3,600 seconds.`,
          t`How many liters must be left? Set your model equal to that.`,
        ],
        steps: [
          t`In an hour, the barrel loses ${drip} milliliters \(3600 \div ${seconds} = ${times}\) times.`,
          t`That is \(${drip} \times ${times} = ${drip * times}\) milliliters, or ${rate} liters, per hour.`,
          [
            t`Find when \(${start} \div ${parts} = ${left}\) liters are left.`,
            math`${start} - ${rate}x = ${left}`,
          ],
          ...undoSteps([-rate, start], left),
        ],
        where: { x: hours },
      };
    },
    check(hours, { numbers: [liters, drip, seconds, share, perLiter] }) {
      const lost = ((hours * 60 * 60) / seconds) * drip;
      return near(1 - lost / (liters * perLiter), share);
    },
  }),

  gridIn('when-the-price-drops', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [k, extra, run] = [draw.int(2, 5), draw.int(2, 6), draw.int(2, 4)];
      const [rate, drop] = [draw.int(15, 40, 5), draw.int(5, 20, 5)];
      const early = rate + drop;
      const [hours, cost] = [k + extra, early * k + rate * extra];
      const findRate = t`Compare the two rows to find the lower rate.`;
      const extraHours = t`In the first row, only \(${hours} - k\) hours are charged at the lower rate.`;
      return {
        prompt: t`A music studio charges ${money(early)} per hour for the first \(k\) hours of a booking, and a lower fixed rate for each extra hour. The table shows two bookings longer than \(k\) hours. ${ask.valueOf('k')}`,
        figure: {
          kind: 'table',
          description: t`The hours and total cost of two bookings.`,
          head: [t`Hours`, t`Total cost`],
          rows: [
            [hours, money(cost)],
            [hours + run, money(cost + rate * run)],
          ],
        },
        answer: k,
        wrong: [
          [extra, t`That is the number of extra hours in the first row.`],
          [rate, t`That is the lower rate, in dollars per hour.`],
          [drop * k, slip.stopsBeforeDividing(drop)],
        ],
        hints: [findRate, extraHours],
        steps: [
          [
            findRate,
            math`\frac{${cost + rate * run} - ${cost}}{${hours + run} - ${hours}} = ${rate}`,
          ],
          [extraHours, math`${early}k + ${rate}(${hours} - k) = ${cost}`],
          [
            t`${move.distribute(rate)} ${move.combine}`,
            math`${early}k + ${rate * hours} - ${rate}k = ${cost}`,
            math`${drop}k + ${rate * hours} = ${cost}`,
          ],
          ...undoSteps([drop, rate * hours], cost, 'k'),
        ],
        where: { k },
      };
    },
    check: (k, { figure, numbers: [early] }) => near(lineThrough(figure.rows)(k), early * k),
  }),
];

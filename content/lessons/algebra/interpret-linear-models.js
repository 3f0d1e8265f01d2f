import {
  ascending,
  frac,
  gridIn,
  list,
  matchPairs,
  math,
  mcq,
  money,
  move,
  multiSelect,
  near,
  numericChoice,
  point,
  poly,
  slip,
  t,
  terms,
  valueOf,
  verbatim,
} from '../../kit/index.js';
import { repeatsAdding } from '../shared/linearEquationSteps.js';
import { functionOf, graphThrough, lineThrough } from '../shared/linearFunctions.js';

export const needs = ['linear-models', 'function-notation'];

export const story = {
  text: t`You are taking a train to visit a friend. A travel app models the trip with \(y = 90 - 2x\). Here
    \(x\) is the minutes since you left, and \(y\) is the kilometers still to go. What do the 90
    and the 2 tell you? When should your friend be at the station?`,
  picture: {
    kind: 'scene',
    description: t`A train labeled \(y = 90 - 2x\) stands beside a teenager who checks a phone.`,
    backdrop: 'mountains',
    props: [
      { prop: 'train', at: 67, label: math`y = 90 - 2x` },
      { prop: 'teen', at: 17, size: 0.8, look: 8, pose: 'phone', says: t`When do I arrive?` },
    ],
  },
};

const tripGraph = (parts) => ({
  kind: 'graph',
  description: t`A line through \((0, 90)\) and \((45, 0)\).`,
  x: { range: [0, 60], step: 10, title: t`Minutes` },
  y: { range: [0, 100], step: 10, title: t`Kilometers to go` },
  curves: ['y=90-2x'],
  ...parts,
});

export const worked = {
  where: { x: 45 },
  steps: [
    {
      math: math`90 - 2(\changed{0}) = 90`,
      caption: t`At 0 minutes, there are 90 kilometers to go. The \(y\)-intercept is the amount at the start.`,
      figure: tripGraph({ points: [{ at: [0, 90], coordinates: true }] }),
    },
    {
      math: math`\frac{-20}{10} = \changed{-2}`,
      caption: t`Every 10 minutes, the distance to go drops by 20 kilometers. That is 2 kilometers per minute. The slope is a rate, not a distance.`,
      figure: tripGraph({ slopeTriangles: [{ from: [10, 70], to: [20, 50] }] }),
    },
    {
      math: math`90 - 2(\changed{20}) = 50`,
      caption: t`Read a point with its units. After 20 minutes, there are 50 kilometers to go.`,
      figure: tripGraph({ points: [{ at: [20, 50], coordinates: true, guides: true }] }),
    },
    {
      math: [math`90 - 2x = \changed{0}`, math`x = 90 \div 2 = 45`],
      caption: t`You arrive when no distance is left. That is the \(x\)-intercept. Your friend should be there 45 minutes after you leave.`,
      figure: tripGraph({ points: [{ at: [45, 0], coordinates: true }] }),
    },
    {
      caption: t`An express train makes the same trip. Find the slope that gets it there in 30 minutes.`,
      figure: tripGraph({
        description: t`A line from \((0, 90)\) whose slope you set, and a target at \((30, 0)\).`,
        curves: ['y=mx+90'],
        points: [[30, 0]],
        sliders: [{ name: 'm', range: [-5, -1], step: 0.5, start: -2, label: t`Slope` }],
        goal: {
          prompt: t`Arrive in exactly 30 minutes.`,
          when: { m: -3 },
          found: t`That is 3 kilometers per minute. The trip is still 90 kilometers long.`,
        },
      }),
    },
  ],
};

const meaningOf = {
  slope: t`The slope is the change in the output each time the input goes up by 1.`,
  start: t`The \(y\)-intercept gives the output when the input is 0.`,
  end: t`The \(x\)-intercept gives the input when the output is 0.`,
};

export const review = {
  points: [meaningOf.slope, meaningOf.start, meaningOf.end],
  trap: t`A slope is never a total. Its meaning needs a word like "per" or "each".`,
};

const askMeaning = (part) => t`What is the best interpretation of \(${part}\) in this context?`;
const reallyIs = (value) => t`In this model, that amount is \(${value}\).`;

/** Each statement means a claim about the model, which is tried on the printed rule. */
const isTrueOfModel = (claim, { equations: [rule] }) => claim(functionOf(rule));

export const templates = [
  mcq('slope-or-start', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [rate, hours] = [draw.int(2, 4), draw.int(6, 12)];
      const start = rate * hours;
      const readings = [
        [rate, t`The height lost each hour`.means((h) => h(0) - h(1)), meaningOf.slope],
        [start, t`The height before burning`.means((h) => h(0)), meaningOf.start],
        [start - rate, t`The height after one hour`.means((h) => h(1))],
        [hours, t`The hours it takes to burn down`.means((h) => h(0) / (h(0) - h(1)))],
      ];
      const [asked, answer, reason] = draw.pick(readings.slice(0, 2));
      return {
        prompt: t`The equation \(y = ${start} - ${rate}x\) gives the height \(y\), in centimeters, of a candle after it burns for \(x\) hours. ${askMeaning(asked)}`,
        answer,
        wrong: readings
          .filter(([value]) => value !== asked)
          .map(([value, reading]) => [reading, t`${reallyIs(value)} ${reason}`]),
        hints: [t`Work out the height at 0, 1 and 2 hours. Where does \(${asked}\) show up?`],
        steps: [
          t`At 0, 1 and 2 hours, the heights are ${list([start, start - rate, start - 2 * rate])}.`,
          t`The candle starts at ${start} centimeters and loses ${rate} each hour. ${reason}`,
        ],
      };
    },
    check: (measure, { equations: [rule], numbers: [asked] }) =>
      near(measure(functionOf(rule)), asked),
  }),

  mcq('what-a-pair-means', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [start, rate, weeks] = [draw.int(3, 6), draw.pick([1.5, 2]), draw.int(4, 12, 2)];
      const mass = start + rate * weeks;
      draw.require(start !== weeks);
      const weighs = (age, amount) =>
        t`At ${age} weeks old, it weighs ${amount} kilograms.`.means((f) => near(f(age), amount));
      return {
        prompt: t`The function \(f(x) = ${rate}x + ${start}\) models the weight, in kilograms, of a lamb that is \(x\) weeks old. ${askMeaning(math`f(${weeks}) = ${mass}`)}`,
        answer: weighs(weeks, mass),
        wrong: [
          [weighs(mass, weeks), t`That swaps the input and the output.`],
          [
            t`It gains ${mass} kilograms every ${weeks} weeks.`.means((f) =>
              near(f(weeks) - f(0), mass),
            ),
            t`The output is the whole weight, not the gain. The gain is only ${rate * weeks} kilograms.`,
          ],
          [
            t`It starts at ${weeks} kilograms and grows to ${mass}.`.means((f) =>
              near(f(0), weeks),
            ),
            t`The input is an age, not a weight.`,
          ],
        ],
        hints: [t`Give each number its unit. Which one is the input?`],
        steps: [
          t`The input, \(${weeks}\), is the age in weeks. The output, \(${mass}\), is the weight in kilograms.`,
          weighs(weeks, mass),
        ],
      };
    },
    check: isTrueOfModel,
  }),

  matchPairs('four-numbers-four-meanings', {
    difficulty: 2,
    build(draw) {
      const [fare, rides, taken] = [draw.int(2, 4), draw.int(10, 20), draw.int(5, 8)];
      const [start, spent] = [fare * rides, fare * taken];
      return {
        prompt: t`After \(x\) rides, a bus card has \(y = ${start} - ${fare}x\) dollars left. Match each meaning to its number.`,
        answer: [
          [t`Dollars at the start`.means((f, value) => near(f(0), value)), start],
          [t`Dollars per ride`.means((f, value) => near(f(0) - f(1), value)), fare],
          [t`Rides until it is empty`.means((f, value) => near(f(value), 0)), rides],
          [
            t`Dollars spent on ${taken} rides`.means((f, value) => near(f(0) - f(taken), value)),
            spent,
          ],
        ],
        hints: [t`Find the start value and the rate first. The other two come from those.`],
        steps: [
          [meaningOf.start, math`${start} - ${fare}(0) = ${start}`],
          t`Each ride takes off ${money(fare)}, so ${taken} rides cost \(${fare} \times ${taken} = ${spent}\) dollars.`,
          t`The card is empty after \(${start} \div ${fare} = ${rides}\) rides.`,
        ],
      };
    },
    check: (claim, number, { equations: [rule] }) => claim(functionOf(rule), valueOf(number)),
  }),

  mcq('which-intercept-says-what', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [depth, minutes] = [draw.int(12, 27, 3), draw.int(3, 9)];
      draw.require(depth !== minutes ** 2);
      const startsAt = (value) =>
        t`The diver starts ${value} meters deep.`.means((f) => near(f(0), value) && 'y');
      const takes = (value) =>
        t`The diver surfaces after ${value} minutes.`.means((f) => near(f(value), 0) && 'x');
      const rises = (value) =>
        t`The diver rises ${value} meters per minute.`.means(
          (f) => near(f(0) - f(1), value) && 'slope',
        );
      const [asked, other] = draw.shuffle([
        { axis: 'x', at: [minutes, 0], value: minutes, says: takes, reason: meaningOf.end },
        { axis: 'y', at: [0, depth], value: depth, says: startsAt, reason: meaningOf.start },
      ]);
      return {
        prompt: t`The graph shows a diver's depth \(y\), in meters, \(x\) minutes after starting to rise. What is the best interpretation of the \(${asked.axis}\)-intercept?`,
        figure: graphThrough([0, depth], [minutes, 0], {
          x: { range: [0, 10], step: 1, title: t`Minutes` },
          y: { range: [0, 30], step: 3, title: t`Depth (m)` },
        }),
        answer: asked.says(asked.value),
        wrong: [
          [
            other.says(other.value),
            t`That is true, but it describes the \(${other.axis}\)-intercept.`,
          ],
          [other.says(asked.value), t`That mixes up minutes and meters.`],
          [rises(asked.value), t`That describes a rate. An intercept is one moment.`],
        ],
        hints: [t`Find where the line meets the \(${asked.axis}\)-axis. Which amount is 0 there?`],
        steps: [
          t`${asked.reason} That is the point ${point(...asked.at)}.`,
          t`At ${asked.at[0]} minutes, the depth is ${asked.at[1]} meters. ${asked.says(asked.value)}`,
        ],
      };
    },
    // A true statement names the feature of the graph that it describes.
    check: (featureOf, { figure, text }) =>
      text.includes(`\\(${featureOf(lineThrough(figure.points))}\\)-intercept`),
  }),

  multiSelect('compare-two-models', {
    difficulty: 2,
    build(draw) {
      const [lowRate, highRate] = ascending(draw.distinct(2, 2, 5));
      const [lowFee, highFee] = ascending(draw.distinct(2, 3, 12));
      const distance = draw.int(2, 8);
      const [steep, flat] = draw.shuffle(['A', 'B']);
      const rules = { [steep]: [highRate, lowFee], [flat]: [lowRate, highFee] };
      const fareOf = (name) => rules[name][0] * distance + rules[name][1];
      draw.require(fareOf('A') !== fareOf('B'));
      const [dearer, cheaper] = fareOf('A') > fareOf('B') ? ['A', 'B'] : ['B', 'A'];
      const perKilometer = (name) =>
        t`Taxi \(${name}\) charges more for each extra kilometer.`.means([
          name,
          (f) => f(1) - f(0),
        ]);
      const toStart = (name) =>
        t`Taxi \(${name}\) has the higher starting fee.`.means([name, (f) => f(0)]);
      const forTrip = (name) =>
        t`Taxi \(${name}\) costs more for ${distance} kilometers.`.means([
          name,
          (f) => f(distance),
        ]);
      const slopes = t`The slopes are the prices per kilometer: ${money(rules.A[0])} for \(A\) and ${money(rules.B[0])} for \(B\).`;
      const fees = t`The starting fees are \(A(0) = ${rules.A[1]}\) and \(B(0) = ${rules.B[1]}\).`;
      const fares = t`The totals are \(A(${distance}) = ${fareOf('A')}\) and \(B(${distance}) = ${fareOf('B')}\).`;
      return {
        prompt: t`Two taxis charge \(A(x) = ${poly(rules.A)}\) and \(B(x) = ${poly(rules.B)}\) dollars for \(x\) kilometers. ${t`Select every true statement.`}`,
        answer: draw.sample([perKilometer(steep), toStart(flat), forTrip(dearer)], draw.int(2, 3)),
        wrong: draw.sample(
          [
            [perKilometer(flat), slopes],
            [toStart(steep), fees],
            [forTrip(cheaper), fares],
          ],
          2,
        ),
        hints: [
          t`A higher rate does not always give a higher total. Test each statement separately.`,
        ],
        steps: [slopes, fees, t`${move.substitute(distance, 'x')} ${fares}`],
      };
    },
    check([name, measure], { equations }) {
      const [first, second] = equations.map((rule) => measure(functionOf(rule)));
      return name === 'A' ? first > second : second > first;
    },
  }),

  mcq('number-that-is-not-the-start', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [year, shift, rate] = [draw.int(2005, 2015), draw.int(3, 8), draw.int(12, 22)];
      const [count, direction] = [draw.int(420, 780, 20), draw.pick([-1, 1])];
      const input = shift * direction;
      const nestsIn = (x) => t`The number of nests in ${verbatim(year + x)}`.means((f) => f(x));
      return {
        prompt: t`The function \(f(x) = ${rate}(x + ${-input}) + ${count}\) models the number of turtle nests on a beach \(x\) years after ${verbatim(year)}, where \(-10 \le x \le 10\). ${askMeaning(count)}`,
        answer: nestsIn(input),
        wrong: [
          [
            nestsIn(0),
            t`${reallyIs(math`f(0) = ${count - rate * input}`)} The parentheses are not 0 when \(x\) is 0.`,
          ],
          [
            nestsIn(-input),
            t`That counts the years in the wrong direction. ${reallyIs(math`f(${-input}) = ${count - 2 * rate * input}`)}`,
          ],
          [
            t`The increase in nests every ${shift} years`.means((f) => f(shift) - f(0)),
            t`A change comes from the slope. ${reallyIs(math`${rate} \times ${shift} = ${rate * shift}`)}`,
          ],
        ],
        hints: [
          t`Which input gives an output of exactly \(${count}\)?`,
          t`Make the parentheses equal 0. Then turn that \(x\) into a year.`,
        ],
        steps: [
          [
            t`The parentheses are 0 when \(x\) is \(${input}\).`,
            math`f(${input}) = ${rate}(0) + ${count} = ${count}`,
          ],
          t`The input 0 stands for ${verbatim(year)}, so the input \(${input}\) stands for ${verbatim(year + input)}.`,
        ],
      };
    },
    check: (measure, { equations: [rule], numbers }) =>
      near(measure(functionOf(rule)), numbers.at(-1)),
  }),

  gridIn('change-in-scaled-units', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [drop, run] = draw.pick([
        [3, 5],
        [2, 3],
        [3, 4],
        [5, 8],
      ]);
      const [base, shift, size] = [draw.int(16, 26), draw.int(2, 9), draw.int(2, 4)];
      const [gap, hundreds, rate] = [drop * size, run * size, frac(drop, run)];
      return {
        prompt: [
          math`T(x) = ${base} - \frac{${drop}(x - ${shift})}{${run}}`,
          t`The given function models the temperature, in degrees Celsius, on a mountain \(x\) hundred meters above sea level. According to the model, the peak is ${gap} degrees colder than a camp. How many meters higher than the camp is the peak?`,
        ],
        answer: 100 * hundreds,
        wrong: [
          [hundreds, t`That is the change in \(x\), which counts hundreds of meters.`],
          [rate.mul(100 * gap), slip.multipliesInstead(rate)],
          [
            100 * (hundreds + shift),
            t`The \(${shift}\) affects both places equally, so it is not part of their difference.`,
          ],
        ],
        hints: [
          t`You do not need either height. ${t`A change comes from the slope.`}`,
          t`How much does the temperature drop when \(x\) goes up by 1? How many meters is that?`,
        ],
        steps: [
          t`The slope is ${rate.neg()}, so the temperature drops by ${rate} each time \(x\) goes up by 1.`,
          [
            t`Divide the whole drop by that rate to get the change in \(x\).`,
            math`${gap} \div ${rate} = ${gap} \times ${rate.inverse()} = ${hundreds}`,
          ],
          [t`Each unit of \(x\) is 100 meters.`, math`${hundreds} \times 100 = ${100 * hundreds}`],
        ],
      };
    },
    check(meters, { equations: [rule], numbers: [colder] }) {
      const temperatureAt = (height) => functionOf(rule)(height / 100);
      return near(temperatureAt(700) - temperatureAt(700 + meters), colder);
    },
  }),

  numericChoice('slope-is-a-difference', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [boxes, light, gap] = [draw.int(20, 60, 5), draw.int(6, 15), draw.int(3, 9)];
      const [counted, other] = draw.shuffle([light, light + gap]);
      const [slope, start] = [counted - other, boxes * other];
      draw.require(other > slope);
      const swap = t`When \(x\) goes up by 1, a crate of apples replaces a crate of pears.`;
      return {
        prompt: t`A van carries ${boxes} crates: \(x\) identical crates of apples, and the rest identical crates of pears. Their total weight, in kilograms, is \(f(x) = ${terms(start, [slope, 'x'])}\). What is the weight, in kilograms, of one crate of apples?`,
        answer: counted,
        wrong: [
          [gap, t`That is the difference between the two weights. ${swap}`],
          [other, t`That is the weight of one crate of pears.`],
          [other - slope, repeatsAdding(-slope)],
          [
            start + slope,
            t`That is \(f(1)\), the weight of the whole load with one crate of apples.`,
          ],
        ],
        hints: [t`What is in the van when \(x\) is 0?`, swap],
        steps: [
          t`When \(x\) is 0, all the crates hold pears. Each weighs \(${start} \div ${boxes} = ${other}\) kilograms.`,
          t`${swap} That changes the total by the slope, \(${slope}\).`,
          t`So a crate of apples weighs \(${other} + ${slope} = ${counted}\) kilograms.`,
        ],
      };
    },
    check: (weight, { equations: [rule], numbers: [crates] }) =>
      near(functionOf(rule)(crates), weight * crates),
  }),
];

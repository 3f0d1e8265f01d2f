import {
  frac,
  gridIn,
  isIncreasing,
  math,
  near,
  numericChoice,
  orderSteps,
  read,
  slip,
  t,
  ask,
} from '../../kit/index.js';
import { areDistinct, areWhole } from '../shared/linearEquationSteps.js';
import { graphThrough } from '../shared/linearFunctions.js';

export const needs = ['ratios-and-proportions', 'rates-and-density', 'powers-and-roots'];

export const story = {
  text: t`Your club is laying new grass on a patch behind the school. The patch is 15 feet long and
    6 feet wide. But the shop sells grass by the square yard. Feet and yards are US units of length,
    and 1 yard is 3 feet. How many square yards should you order?`,
  picture: {
    kind: 'scene',
    description: t`A teenager stands by a patch of ground, 15 feet by 6 feet.`,
    backdrop: 'park',
    props: [
      { prop: 'teen', at: 14, look: 7, pose: 'point', says: t`1 yard is 3 feet.` },
      {
        prop: 'plot',
        at: 52,
        columns: 10,
        rows: 4,
        width: t`${15} feet`,
        height: t`${6} feet`,
      },
    ],
  },
};

const patchInFeet = (...squares) => ({
  kind: 'geometry',
  description: t`A rectangle, 15 feet by 6 feet.`,
  points: { A: [0, 0], B: [15, 0], C: [15, 6], D: [0, 6], E: [3, 0], F: [3, 3], G: [0, 3] },
  polygons: [{ of: 'ABCD', grid: true }, ...squares],
  segments: [
    { of: 'AB', label: t`${15} feet` },
    { of: 'BC', label: t`${6} feet` },
  ],
});

const patchInYards = {
  kind: 'geometry',
  description: t`The same rectangle, 5 yards by 2 yards.`,
  points: { A: [0, 0], B: [5, 0], C: [5, 2], D: [0, 2] },
  polygons: [{ of: 'ABCD', grid: true, fill: 'green' }],
  segments: [
    { of: 'AB', label: t`${5} yards` },
    { of: 'BC', label: t`${2} yards` },
  ],
};

const biggerUnit = t`You need fewer of a bigger unit, so divide.`;
const smallerUnit = t`You need more of a smaller unit, so multiply.`;
const repeatFactor = t`Use the length factor twice for an area, and three times for a volume.`;

export const worked = {
  steps: [
    {
      caption: t`Every 3 feet make 1 yard. The number that links two units is called the conversion factor. Here it is 3.`,
      figure: patchInFeet(),
    },
    {
      math: [math`15 \div 3 = \changed{5}`, math`6 \div 3 = \changed{2}`],
      caption: t`Change each side to yards. ${biggerUnit}`,
      figure: patchInYards,
    },
    {
      math: math`5 \times 2 = \changed{10}`,
      caption: t`Area is length times width. Order 10 square yards.`,
    },
    {
      math: math`15 \times 6 = \changed{90}`,
      caption: t`What if you knew only the area, 90 square feet? Dividing by 3 gives 30, which is far too much grass.`,
      figure: patchInFeet(),
    },
    {
      math: math`3^2 = \changed{9}`,
      caption: t`Look at one square yard. It is 3 feet long and also 3 feet wide, so it holds 9 square feet.`,
      figure: patchInFeet({ of: 'AEFG', fill: 'green', grid: true, highlight: true }),
    },
    {
      math: math`90 \div \changed{9} = 10`,
      caption: t`Now the answers agree. ${repeatFactor}`,
    },
  ],
};

const oneUnitAtATime = t`To convert a rate, change one unit at a time.`;

export const review = {
  points: [t`${biggerUnit} ${smallerUnit}`, oneUnitAtATime],
  trap: t`A square yard is 9 square feet, not 3. ${repeatFactor}`,
};

const yardInFeet = t`1 yard is 3 feet.`;
const footInInches = t`1 foot is 12 inches.`;
const addsFactor = t`A conversion factor is for multiplying or dividing, not for adding or subtracting.`;
const lengthFactor = t`That uses the length factor for an area. Square it first.`;
const volumeFactor = t`That uses the volume factor for an area.`;
const squareFactor = t`For an area, square the length factor.`;

const TO_BIGGER_UNITS = [
  [12, (count) => [t`How many feet are equal to ${count} inches?`, footInInches]],
  [16, (count) => [t`How many pounds are equal to ${count} ounces?`, t`1 pound is 16 ounces.`]],
  [4, (count) => [t`How many gallons are equal to ${count} quarts?`, t`1 gallon is 4 quarts.`]],
];

const AREA_QUESTIONS = [
  [
    3,
    (area) => [
      t`A rectangle has an area of ${area} square yards. What is its area, in square feet?`,
      yardInFeet,
    ],
  ],
  [
    12,
    (area) => [
      t`A rectangle has an area of ${area} square feet. What is its area, in square inches?`,
      footInInches,
    ],
  ],
];

export const templates = [
  numericChoice('to-a-bigger-unit', {
    difficulty: 1,
    build(draw) {
      const [factor, question] = draw.pick(TO_BIGGER_UNITS);
      const answer = draw.int(5, 15);
      const count = answer * factor;
      return {
        prompt: question(count),
        answer,
        wrong: [
          [count * factor, t`${slip.multipliesInstead(factor)} ${biggerUnit}`],
          [count - factor, addsFactor],
          [count + factor, addsFactor],
          [frac(factor, count), t`That divides in the wrong order.`],
        ],
        hints: [t`The new unit is bigger. Will you need more of them, or fewer?`],
        steps: [
          t`The conversion factor is ${factor}.`,
          [biggerUnit, math`${count} \div ${factor} = ${answer}`],
        ],
      };
    },
    check: (answer, { numbers: [count, one, factor] }) => near(answer / count, one / factor),
  }),

  numericChoice('through-a-middle-unit', {
    difficulty: 1,
    story: true,
    build(draw) {
      const gallons = draw.int(2, 12);
      const [quarts, pints] = [4 * gallons, 8 * gallons];
      const first = t`First change the gallons to quarts.`;
      return {
        prompt: [
          t`A team brings ${gallons} gallons of water to a game. How many pints is this?`,
          t`1 gallon is 4 quarts, and 1 quart is 2 pints.`,
        ],
        answer: pints,
        wrong: [
          [quarts, t`That is the number of quarts.`],
          [quarts / 2, t`${slip.dividesInstead(2)} ${smallerUnit}`],
          [6 * gallons, t`That adds the two factors. Multiply by each in turn.`],
          [4 * quarts, t`That multiplies by 4 twice. A quart is only 2 pints.`],
        ],
        hints: [first],
        steps: [
          [t`${first} ${smallerUnit}`, math`${gallons} \times 4 = ${quarts}`],
          [t`Then change the quarts to pints.`, math`${quarts} \times 2 = ${pints}`],
        ],
      };
    },
    check: (pints, { numbers: [gallons, , perGallon, , perQuart] }) =>
      near(pints / perQuart / perGallon, gallons),
  }),

  orderSteps('order-mixed-units', {
    difficulty: 2,
    build(draw) {
      const yards = draw.int(2, 4);
      const feet = 3 * yards + draw.signed(1, 2);
      const inches = draw.distinct(2, 30 * yards - 10, 30 * yards + 50, 10);
      draw.require(areDistinct(36 * yards, 12 * feet, ...inches));
      const lengths = [
        [36 * yards, t`${yards} yards`],
        [12 * feet, t`${feet} feet`],
        ...inches.map((count) => [count, t`${count} inches`]),
      ].sort(([first], [second]) => first - second);
      return {
        prompt: [ask.orderByValue, yardInFeet, footInInches],
        answer: lengths.map(([, label]) => label),
        hints: [t`Write every length in inches.`],
        steps: [
          t`${feet} feet is \(${feet} \times 12 = ${12 * feet}\) inches.`,
          t`${yards} yards is \(${yards} \times 3 \times 12 = ${36 * yards}\) inches.`,
          [t`Now compare.`, math`${lengths.map(([size]) => size).join(' < ')}`],
        ],
      };
    },
    check(options) {
      const inMeters = { inches: 0.0254, feet: 0.3048, yards: 0.9144 };
      return isIncreasing(
        options.map((option) => read(option).numbers[0] * inMeters[option.split(' ')[1]]),
      );
    },
  }),

  numericChoice('square-units', {
    difficulty: 2,
    build(draw) {
      const [factor, question] = draw.pick(AREA_QUESTIONS);
      const area = draw.int(9, 72, 9);
      const answer = area * factor ** 2;
      return {
        prompt: question(area),
        answer,
        wrong: [
          [area * factor, lengthFactor],
          [area / factor ** 2, t`${slip.dividesInstead(factor ** 2)} ${smallerUnit}`],
          draw.pick([
            [area * factor * 2, t`That doubles the factor instead of squaring it.`],
            [area * factor ** 3, volumeFactor],
          ]),
        ],
        hints: [
          t`Picture a square that is ${factor} small units long and ${factor} wide. How many small squares fill it?`,
        ],
        steps: [
          [squareFactor, math`${factor}^2 = ${factor ** 2}`],
          [smallerUnit, math`${area} \times ${factor ** 2} = ${answer}`],
        ],
      };
    },
    check: (answer, { numbers: [area, , factor] }) =>
      near(Math.sqrt(answer) / factor, Math.sqrt(area)),
  }),

  numericChoice('convert-a-graphed-rate', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [seconds, meters] = [draw.pick([2, 4, 6, 8]), draw.int(20, 140, 20)];
      const speed = meters / seconds;
      draw.require(speed % 5 === 0 && speed <= 30);
      const answer = (speed * 3600) / 1000;
      return {
        prompt: [
          t`The graph shows the distance that a drone flies over time. What is the drone's speed, in kilometers per hour?`,
          t`1 kilometer is 1,000 meters.`,
        ],
        figure: graphThrough([0, 0], [seconds, meters], {
          x: { range: [0, 10], step: 2, title: t`Seconds` },
          y: { range: [0, 160], step: 20, title: t`Meters` },
        }),
        answer,
        wrong: [
          [speed, t`That is the speed in meters per second.`],
          [(speed * 60) / 1000, t`That is kilometers per minute, not per hour.`],
          [speed * 60, t`That is the speed in meters per minute.`],
          [speed * 3600, slip.stopsBeforeDividing(1000)],
          [answer * seconds, t`That treats ${meters} meters as the distance for one second.`],
        ],
        hints: [t`Start with meters per second. ${oneUnitAtATime}`],
        steps: [
          [
            t`The drone flies ${meters} meters in ${seconds} seconds. Find the meters per second.`,
            math`${meters} \div ${seconds} = ${speed}`,
          ],
          [
            t`An hour has \(60 \times 60 = 3600\) seconds. Find the meters per hour.`,
            math`${speed} \times 3600 = ${speed * 3600}`,
          ],
          [t`Change the meters to kilometers.`, math`${speed * 3600} \div 1000 = ${answer}`],
        ],
      };
    },
    check(speed, { figure }) {
      const [seconds, meters] = figure.points[1];
      return near(speed * (seconds / 60 / 60), meters / 1000);
    },
  }),

  numericChoice('three-units-in-a-volume', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [area, inches, rate] = [draw.int(20, 120, 4), draw.pick([3, 4, 6, 8]), draw.int(2, 8)];
      const depth = frac(inches, 12);
      const volume = (area * 9 * inches) / 12;
      const minutes = volume / rate;
      draw.require(areWhole(minutes / 3));
      const useFeet = t`The rate is in cubic feet, so write the area and the depth with feet.`;
      const findVolume = t`Volume is area times depth.`;
      return {
        prompt: [
          t`A pump pours ${rate} cubic feet of concrete per minute. How many minutes does it take to cover ${area} square yards of level ground to a depth of ${inches} inches?`,
          yardInFeet,
          footInInches,
        ],
        answer: minutes,
        wrong: [
          [minutes / 3, lengthFactor],
          [minutes * 3, volumeFactor],
          [minutes * 12, t`That leaves the depth in inches.`],
          [volume, slip.stopsBeforeDividing(rate)],
        ],
        hints: [useFeet, t`${squareFactor} ${findVolume}`],
        steps: [
          [t`Change the area to square feet.`, math`${area} \times 3^2 = ${area * 9}`],
          [t`Change the depth to feet.`, math`${inches} \div 12 = ${depth}`],
          [findVolume, math`${area * 9} \times ${depth} = ${volume}`],
          [t`Divide the volume by the rate.`, math`${volume} \div ${rate} = ${minutes}`],
        ],
      };
    },
    check: (minutes, { numbers: [rate, area, inches] }) =>
      near(minutes * rate * 12 ** 3, area * 36 ** 2 * inches),
  }),

  gridIn('area-factor-from-a-volume', {
    difficulty: 3,
    story: true,
    build(draw) {
      const factor = draw.int(3, 6);
      const [volume, area] = [draw.int(2, 7), draw.int(8, 25)];
      const [smallVolume, smallArea] = [volume * factor ** 3, area * factor ** 2];
      const findVolumeFactor = t`Find how many cubic meters make one cubic block.`;
      const cubeRoot = t`That number is the length factor cubed. Take its cube root.`;
      return {
        prompt: t`A video game uses a unit of length called a block. A volume of ${volume} cubic blocks equals ${smallVolume} cubic meters. An area of ${smallArea} square meters equals how many square blocks?`,
        answer: area,
        wrong: [
          [area * factor, lengthFactor],
          [frac(area, factor), volumeFactor],
          [smallArea * factor ** 2, slip.multipliesInstead(factor ** 2)],
        ],
        hints: [findVolumeFactor, cubeRoot],
        steps: [
          [findVolumeFactor, math`${smallVolume} \div ${volume} = ${factor ** 3}`],
          [cubeRoot, math`\sqrt[3]{${factor ** 3}} = ${factor}`],
          [squareFactor, math`${factor}^2 = ${factor ** 2}`],
          [biggerUnit, math`${smallArea} \div ${factor ** 2} = ${area}`],
        ],
      };
    },
    check: (area, { numbers: [volume, smallVolume, smallArea] }) =>
      near(Math.sqrt(smallArea / area), Math.cbrt(smallVolume / volume)),
  }),
];

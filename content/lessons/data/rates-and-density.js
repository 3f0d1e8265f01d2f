import {
  frac,
  gridIn,
  matchPairs,
  math,
  mcq,
  money,
  move,
  near,
  numericChoice,
  slip,
  sum,
  t,
  valueOf,
} from '../../kit/index.js';
import { areDistinct, areWhole } from '../shared/linearEquationSteps.js';

export const needs = ['ratios-and-proportions', 'multiplying-fractions', 'powers-and-roots'];

export const story = {
  text: t`You are cycling to a lake to meet your friends. In the first 20 minutes you ride
    4 kilometers. Then you pass a sign: the lake is still 18 kilometers away. Your friends want to
    know when you will arrive. If you keep the same speed, how much longer will the ride take?`,
  picture: {
    kind: 'scene',
    description: t`A cyclist has ridden 4 kilometers in 20 minutes. A sign shows 18 kilometers to the lake.`,
    backdrop: 'road',
    props: [
      { prop: 'teen', at: 15, look: 5, pose: 'phone', says: t`4 km in 20 minutes!` },
      { prop: 'bike', at: 47 },
      { prop: 'sign', at: 83, text: [t`Lake`, t`18 km`] },
    ],
  },
};

const rideTable = (...laterRows) => ({
  kind: 'table',
  description: t`Times and distances for the ride.`,
  head: [t`Minutes`, t`Hours`, t`Kilometers`],
  rows: [[20, math`\frac{1}{3}`, 4], ...laterRows],
  highlight: [{ row: laterRows.length }],
});

const toHours = t`Change the minutes to hours. An hour has 60 minutes.`;
const speedRule = t`Speed is distance divided by time.`;
const timeRule = t`Time is distance divided by speed.`;
const densityRule = t`Density is mass divided by volume.`;
const perMeansDivide = t`"Per" means "for each". For kilometers per hour, divide the kilometers by the hours.`;

export const worked = {
  steps: [
    {
      math: math`\frac{20}{60} = \changed{\frac{1}{3}}`,
      caption: t`First find your speed in kilometers per hour. ${toHours}`,
      figure: rideTable(),
    },
    {
      math: math`4 \div \frac{1}{3} = 4 \times 3 = \changed{12}`,
      caption: t`${perMeansDivide} You ride 12 kilometers per hour.`,
      figure: rideTable([60, 1, 12]),
    },
    {
      math: math`18 \div 12 = \changed{1.5}`,
      caption: t`Each hour covers 12 kilometers. Divide to see how many hours cover 18.`,
      figure: rideTable([60, 1, 12], [math`?`, 1.5, 18]),
    },
    {
      math: math`1.5 \times 60 = \changed{90}`,
      caption: t`You will arrive in 90 minutes. Careful: 1.5 hours is not 1 hour and 50 minutes.`,
      figure: rideTable([60, 1, 12], [90, 1.5, 18]),
    },
    {
      caption: t`Every rate works this way. Density tells how tightly something is packed. Its unit shows what to divide.`,
      figure: {
        kind: 'table',
        description: t`Three rates and their units.`,
        rowHeads: true,
        rows: [
          [t`Speed`, t`Kilometers per hour`],
          [t`Density`, t`Grams per cubic centimeter`],
          [t`Population density`, t`People per square mile`],
        ],
      },
    },
  ],
};

const useTotals = t`For an overall rate, divide one total by the other. Do not average the rates.`;

export const review = {
  points: [perMeansDivide, t`${speedRule} ${densityRule}`, useTotals],
  trap: t`If the rate is per hour, the time must be in hours. 30 minutes is 0.5 hour, not 0.3.`,
};

const wrongWayRound = t`That divides in the wrong order.`;
const averagesRates = t`That treats the overall rate as halfway between the two rates. Use the totals instead.`;

export const templates = [
  numericChoice('speed-from-minutes', {
    difficulty: 1,
    story: true,
    build(draw) {
      const minutes = draw.pick([10, 12, 15, 20, 30]);
      const speed = draw.int(36, 150, 6);
      const hours = frac(minutes, 60);
      const distance = (speed * minutes) / 60;
      draw.require(areWhole(distance, (100 * distance) / minutes));
      return {
        prompt: t`A train travels ${distance} kilometers in ${minutes} minutes at a constant speed. What is its speed, in kilometers per hour?`,
        answer: speed,
        wrong: [
          [frac(distance, minutes), t`That is kilometers per minute, not per hour.`],
          [hours.div(distance), t`${wrongWayRound} ${speedRule}`],
          [hours.mul(distance), slip.multipliesInstead(hours)],
          [(100 * distance) / minutes, t`That counts 100 minutes in an hour.`],
        ],
        hints: [t`What fraction of an hour is ${minutes} minutes?`],
        steps: [
          [toHours, math`\frac{${minutes}}{60} = ${hours}`],
          [
            speedRule,
            math`${distance} \div ${hours} = ${distance} \times ${hours.inverse()} = ${speed}`,
          ],
        ],
      };
    },
    check: (speed, { numbers: [distance, minutes] }) => near(speed / 60, distance / minutes),
  }),

  numericChoice('volume-from-density', {
    difficulty: 1,
    build(draw) {
      const [density, volume] = [draw.int(2, 9), draw.int(12, 40, 2)];
      const mass = density * volume;
      const eachUnit = t`Each cubic centimeter has a mass of ${density} grams.`;
      const mixesUnits = t`A mass and a density have different units, so they cannot be added or subtracted.`;
      return {
        prompt: t`An object has a mass of ${mass} grams and a density of ${density} grams per cubic centimeter. What is its volume, in cubic centimeters?`,
        answer: volume,
        wrong: [
          [mass * density, slip.multipliesInstead(density)],
          [frac(density, mass), wrongWayRound],
          [mass - density, mixesUnits],
          [mass + density, mixesUnits],
        ],
        hints: [t`${eachUnit} How many times does ${density} fit into ${mass}?`],
        steps: [
          eachUnit,
          [t`Divide the mass by the density.`, math`${mass} \div ${density} = ${volume}`],
        ],
      };
    },
    check: (volume, { numbers: [mass, density] }) => near(mass / volume, density),
  }),

  matchPairs('which-way-to-divide', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [photos, minutes, cost] = [draw.int(20, 60, 10), draw.int(3, 7), draw.int(8, 15)];
      const over = (top, bottom) => math`${top} \div ${bottom}`;
      return {
        prompt: t`A shop prints ${photos} photos in ${minutes} minutes for ${money(cost)}. Match each rate to its calculation.`,
        answer: [
          [t`Photos per minute`.means(['photos', 'minutes']), over(photos, minutes)],
          [t`Minutes per photo`.means(['minutes', 'photos']), over(minutes, photos)],
          [t`Dollars per photo`.means(['cost', 'photos']), over(cost, photos)],
          [t`Photos per dollar`.means(['photos', 'cost']), over(photos, cost)],
        ],
        hints: [perMeansDivide],
        steps: [
          t`Photos per minute is ${over(photos, minutes)}. Minutes per photo is the reverse, ${over(minutes, photos)}.`,
          t`Dollars per photo is ${over(cost, photos)}. Photos per dollar is the reverse, ${over(photos, cost)}.`,
        ],
      };
    },
    check([unit, per], rate, { numbers: [photos, minutes, cost] }) {
      const amounts = { photos, minutes, cost };
      return near(valueOf(rate) * amounts[per], amounts[unit]);
    },
  }),

  numericChoice('combined-density', {
    difficulty: 2,
    story: true,
    build(draw) {
      const areas = draw.distinct(2, 2, 12);
      const densities = draw.distinct(2, 100, 900, 20);
      const people = areas.map((area, index) => area * densities[index]);
      const overall = sum(people) / sum(areas);
      draw.require(areWhole(overall));
      return {
        prompt: t`The table shows the two districts of an island. What is the population density of the whole island, in people per square mile?`,
        figure: {
          kind: 'table',
          description: t`The population and area of two districts.`,
          head: [t`District`, t`Population`, t`Area (square miles)`],
          rows: areas.map((area, index) => [index + 1, people[index], area]),
        },
        answer: overall,
        wrong: [
          [sum(densities) / 2, averagesRates],
          [sum(densities), t`That adds the two densities.`],
          [sum(people) / 2, t`That is people per district, not per square mile.`],
        ],
        hints: [useTotals],
        steps: [
          [
            t`Find the total population and the total area.`,
            math`${people[0]} + ${people[1]} = ${sum(people)}`,
            math`${areas[0]} + ${areas[1]} = ${sum(areas)}`,
          ],
          [
            t`Divide the people by the square miles.`,
            math`${sum(people)} \div ${sum(areas)} = ${overall}`,
          ],
        ],
      };
    },
    check: (density, { figure }) =>
      near(sum(figure.rows.map(([, people, area]) => density * area - people)), 0),
  }),

  mcq('rate-with-a-letter', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [barrels, minutes] = [draw.pick([7, 13, 17, 19, 23, 29]), draw.pick([2, 3, 4, 5, 6])];
      const rate = frac(barrels, minutes);
      const answer = math`${rate.mul(60)}h`;
      return {
        prompt: t`A machine fills ${barrels} barrels every ${minutes} minutes. At this rate, which expression represents the number of barrels it fills in \(h\) hours?`,
        answer,
        wrong: [
          [math`\frac{${barrels}h}{${minutes}}`, t`That treats the hours as minutes.`],
          [
            math`\frac{${60 * minutes}h}{${barrels}}`,
            t`That uses minutes per barrel instead of barrels per minute.`,
          ],
          [math`\frac{${barrels}h}{${60 * minutes}}`, slip.dividesInstead(60)],
          [math`${60 * barrels}h`, slip.stopsBeforeDividing(minutes)],
        ],
        hints: [t`How many minutes are in \(h\) hours?`],
        steps: [
          t`The machine fills ${rate} barrels per minute, and it runs for \(60h\) minutes.`,
          [t`Multiply the rate by the time.`, math`${rate} \times 60h = ${answer}`],
        ],
      };
    },
    check: (option, { numbers: [barrels, minutes] }) =>
      near(valueOf(option, { h: minutes / 60 }), barrels),
  }),

  numericChoice('speed-of-the-return', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [out, back] = draw.distinct(2, 10, 40);
      const distance = draw.int(4, 20);
      const average = (2 * out * back) / (out + back);
      draw.require(areWhole(average, (60 * distance) / out, (60 * distance) / back));
      draw.require(2 * average > out && areDistinct(distance, out, back, average));
      const [outTime, backTime, wholeTime] = [
        frac(distance, out),
        frac(distance, back),
        frac(2 * distance, average),
      ];
      return {
        prompt: t`A ferry travels ${distance} miles to an island at ${out} miles per hour and returns at once by the same route. Its average speed for the whole trip is ${average} miles per hour. What is its average speed, in miles per hour, on the way back?`,
        answer: back,
        wrong: [
          [2 * average - out, averagesRates],
          [average / 2, t`That divides the distance back by the time for the whole trip.`],
          [
            (average + out) / 2,
            t`That averages the two given speeds. Work with the times instead.`,
          ],
        ],
        hints: [
          t`Average speed is total distance divided by total time. How long does the whole trip take?`,
          t`Subtract the time for the trip to the island.`,
        ],
        steps: [
          [
            t`Find the hours for the whole trip, there and back. ${timeRule}`,
            math`${2 * distance} \div ${average} = ${wholeTime}`,
          ],
          [
            t`Subtract the time for the trip to the island.`,
            math`${distance} \div ${out} = ${outTime}`,
            math`${wholeTime} - ${outTime} = ${backTime}`,
          ],
          [speedRule, math`${distance} \div ${backTime} = ${back}`],
        ],
      };
    },
    check: (back, { numbers: [distance, out, average] }) =>
      near(average * (distance / out + distance / back), 2 * distance),
  }),

  gridIn('edge-from-a-density', {
    difficulty: 3,
    build(draw) {
      const [edge, times] = [draw.int(2, 7), draw.int(2, 3)];
      const [density, otherDensity] = draw.distinct(2, 2, 9);
      const [otherEdge, volumeFactor] = [times * edge, times ** 3];
      const massFactor = density + otherDensity * volumeFactor;
      const mass = massFactor * edge ** 3;
      const nameEdges = t`Call the edge lengths \(x\) and \(${times}x\). The volume of a cube is its edge length cubed.`;
      const addMasses = t`Mass is density times volume. Add the two masses.`;
      return {
        prompt: t`Solid cubes A and B have a total mass of ${mass} grams. In grams per cubic centimeter, the density of A is ${density} and the density of B is ${otherDensity}. An edge of B is ${times} times as long as an edge of A. What is the edge length of cube B, in centimeters?`,
        answer: otherEdge,
        wrong: [
          [edge, t`That is the edge length of cube A.`],
          [otherEdge ** 3, t`That is the volume of cube B. Take its cube root.`],
        ],
        hints: [nameEdges, addMasses],
        where: { x: edge },
        steps: [
          [nameEdges, math`(${times}x)^3 = ${volumeFactor}x^3`],
          [addMasses, math`${density}x^3 + ${otherDensity}(${volumeFactor}x^3) = ${mass}`],
          [move.combine, math`${massFactor}x^3 = ${mass}`],
          [move.divide(massFactor), math`x^3 = ${edge ** 3}`],
          [
            t`Take the cube root to get the edge length.`,
            math`x = \sqrt[3]{${edge ** 3}} = ${edge}`,
          ],
          [t`The question asks about cube B.`, math`${times}x = ${times}(${edge}) = ${otherEdge}`],
        ],
      };
    },
    check: (otherEdge, { numbers: [mass, density, otherDensity, times] }) =>
      near(density * (otherEdge / times) ** 3 + otherDensity * otherEdge ** 3, mass),
  }),
];

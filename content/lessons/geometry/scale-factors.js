import {
  areaOf,
  lengthOf,
  perimeterOf,
  rectangle,
  transformed,
} from '../../../src/figures/geometry/index.js';
import {
  ask,
  frac,
  gcd,
  gridIn,
  math,
  move,
  multiSelect,
  near,
  numericChoice,
  percent,
  round,
  t,
} from '../../kit/index.js';
import { labelled, solidFigure, volumeBySlices } from '../shared/solids.js';

export const needs = ['surface-area', 'ratios-and-proportions', 'percent-change'];

export const story = {
  text: t`You make a solid game die on the school's 3D printer. It is a cube with edges of 2 centimeters,
    and it uses 10 grams of plastic. Now you want a giant copy with edges of 6 centimeters. A friend
    says, "Three times as big, so 30 grams." You have only 100 grams of plastic left. Is that enough?`,
  picture: {
    kind: 'scene',
    description: t`A teenager compares a die 2 centimeters wide with a copy 6 centimeters wide.`,
    backdrop: 'desk',
    props: [
      { prop: 'teen', at: 15, look: 7, pose: 'think', says: t`Only 30 grams?` },
      { prop: 'die', id: 'small', at: 44, pips: 5, width: t`${2} cm`, label: t`${10} grams` },
      { prop: 'die', id: 'giant', at: 78, pips: 5, size: 3, width: t`${6} cm` },
    ],
  },
};

/** Measured in small dice, so that the unit cubes of the copy are the dice it could be built from. */
const twoDice = (factor, fields) =>
  solidFigure(
    t`A cube with edge ${2} beside a cube with edge ${2 * factor}.`,
    { shape: 'cube', edge: 1, labels: { edge: 2 }, ...fields },
    { shape: 'cube', edge: factor, labels: { edge: 2 * factor }, ...fields },
  );

const lengthRule = t`Lengths are multiplied by the scale factor.`;
const areaRule = t`Areas are multiplied by the square of the scale factor.`;
const volumeRule = t`Volumes are multiplied by the cube of the scale factor.`;

export const worked = {
  where: { k: 3 },
  steps: [
    {
      math: math`k = 6 \div 2 = \changed{3}`,
      caption: t`Every length is multiplied by 3. That number is the scale factor, \(k\). Scaled copies of one shape are called similar.`,
      figure: twoDice(3, { highlight: ['edge'] }),
    },
    {
      math: math`k^2 = 3 \times 3 = \changed{9}`,
      caption: t`A face grows in two directions, across and up. So 9 small faces fit on one big face.`,
      figure: twoDice(3, { cubes: true, highlight: ['front'] }),
    },
    {
      math: math`k^3 = 3 \times 3 \times 3 = \changed{27}`,
      caption: t`The solid also grows from front to back. So 27 small dice fit in the big one.`,
      figure: twoDice(3, { cubes: true, highlight: ['top', 'side'] }),
    },
    {
      math: math`10 \times 27 = \changed{270}`,
      caption: t`Plastic fills the volume. You need 270 grams, so 100 grams is not enough.`,
    },
    {
      math: math`\sqrt[3]{8} = \changed{2}`,
      caption: t`Work backward. With 80 grams you can make 8 times the volume. Since \(2^3 = 8\), the edges would be only 2 times as long.`,
      figure: twoDice(2, { cubes: true }),
    },
  ],
};

export const review = {
  points: [
    t`${lengthRule} ${areaRule}`,
    volumeRule,
    t`To get back to the scale factor, take the square root of an area ratio or the cube root of a volume ratio.`,
  ],
  trap: t`Doubling every side does not double the area. It gives 4 times the area and 8 times the volume.`,
};

const asLength = t`That scales it like a length.`;
const asArea = t`That scales it like an area.`;
const asVolume = t`That scales it like a volume.`;
const compareVolumes = t`Divide to compare the volumes.`;
const compareAreas = t`Divide to compare the areas.`;
const squareRootOfAreas = t`Take the square root to get the scale factor.`;

const cubeVolume = (edge) => volumeBySlices({ shape: 'cube', edge });
const floorOf = (length, width) => ({ points: rectangle('ABCD', length, width) });

export const templates = [
  numericChoice('scale-a-volume', {
    difficulty: 1,
    build(draw) {
      const [k, height] = [draw.int(2, 3), draw.int(3, 6)];
      const volume = 5 * Math.round((height ** 3 * draw.int(4, 7)) / 50);
      const radius = Math.sqrt(volume / (Math.PI * height));
      const cylinder = (scale) =>
        labelled('cylinder', { height: scale * height }, { radius: scale * radius });
      const findFactor = t`Divide the heights to get the scale factor.`;
      return {
        prompt: t`The two cylinders shown are similar. The smaller has a volume of ${volume} cubic units. What is the volume, in cubic units, of the larger?`,
        figure: solidFigure(
          t`Two cylinders, with heights ${height} and ${k * height}.`,
          cylinder(1),
          cylinder(k),
        ),
        answer: volume * k ** 3,
        wrong: [
          [volume * k, t`${asLength} ${volumeRule}`],
          [volume * k ** 2, t`${asArea} ${volumeRule}`],
          [volume + (k - 1) * height, t`That adds the extra height. ${volumeRule}`],
        ],
        hints: [findFactor],
        steps: [
          [findFactor, math`${k * height} \div ${height} = ${k}`],
          [
            volumeRule,
            math`${k}^3 = ${k ** 3}`,
            math`${volume} \times ${k ** 3} = ${volume * k ** 3}`,
          ],
        ],
      };
    },
    check: (volume, { figure }) => near(volume, volumeBySlices(figure.solids[1])),
  }),

  numericChoice('scale-an-area', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [k, area] = [draw.int(2, 5), draw.pick([12, 15, 20, 24, 35])];
      return {
        prompt: t`A rectangular photo has an area of ${area} square inches. A poster of it is ${k} times as long and ${k} times as wide. What is the poster's area, in square inches?`,
        answer: area * k ** 2,
        wrong: [
          [area * k, t`${asLength} ${areaRule}`],
          [area * k ** 3, t`${asVolume} ${areaRule}`],
          [area + k ** 2, t`That adds ${k ** 2} instead of multiplying by it.`],
        ],
        hints: [t`How many copies of the photo would cover the poster?`],
        steps: [
          [areaRule, math`${k}^2 = ${k ** 2}`],
          t`The poster's area is \(${area} \times ${k ** 2} = ${area * k ** 2}\).`,
        ],
      };
    },
    check: (poster, { numbers: [area, longer, wider] }) =>
      near(poster, areaOf(floorOf((area / 4) * longer, 4 * wider), 'ABCD')),
  }),

  multiSelect('what-grows-how-much', {
    difficulty: 1,
    build(draw) {
      const [k, power] = [draw.int(2, 6), draw.int(1, 2)];
      const rules = [lengthRule, areaRule, volumeRule];
      const kinds = [t`That is a length.`, t`That is an area.`, t`That is a volume.`];
      const measures = [
        [1, t`The height`.means((edge) => edge)],
        [1, t`The perimeter of one face`.means((edge) => perimeterOf(floorOf(edge, edge), 'ABCD'))],
        [2, t`The area of one face`.means((edge) => areaOf(floorOf(edge, edge), 'ABCD'))],
        [2, t`The surface area`.means((edge) => 6 * areaOf(floorOf(edge, edge), 'ABCD'))],
        [3, t`The volume`.means(cubeVolume)],
      ];
      return {
        prompt: t`Every edge of a cube is multiplied by ${k}. Select every measure that is multiplied by exactly ${k ** power}.`,
        answer: measures.filter(([own]) => own === power).map(([, name]) => name),
        wrong: measures
          .filter(([own]) => own !== power)
          .map(([own, name]) => [name, t`${kinds[own - 1]} It is multiplied by ${k ** own}.`]),
        hints: [t`Decide whether each one is a length, an area or a volume.`],
        steps: [
          t`${rules[0]} Height and perimeter are lengths.`,
          [rules[1], math`${k}^2 = ${k ** 2}`],
          [rules[2], math`${k}^3 = ${k ** 3}`],
        ],
      };
    },
    check: (measure, { numbers: [k, growth] }) => near(measure(7 * k), growth * measure(7)),
  }),

  numericChoice('side-from-areas', {
    difficulty: 2,
    build(draw) {
      const [k, length] = [draw.pick([2, 3]), draw.int(4, 9)];
      const width = length + draw.int(1, 3);
      const small = rectangle('ABCD', length, width);
      const area = length * width;
      return {
        prompt: t`The two rectangles shown are similar, and the shorter side of each is labeled. Their areas are ${area} and ${area * k ** 2} square units. ${ask.valueOf('x')}`,
        figure: {
          kind: 'geometry',
          description: t`The short side of the smaller rectangle is ${length}. The short side of the larger is \(x\).`,
          points: {
            ...small,
            ...transformed(small, { names: 'EFGH', scale: k, shift: [1.8 * length, 0] }),
          },
          polygons: ['ABCD', 'EFGH'].map((of) => ({ of, fill: true })),
          segments: [
            { of: 'AB', label: length },
            { of: 'EF', label: math`x` },
          ],
        },
        answer: k * length,
        wrong: [
          [k ** 2 * length, t`${asArea} ${squareRootOfAreas}`],
          [k * width, t`That is the long side of the larger rectangle.`],
          [k ** 2 * width, t`That divides the larger area by a side of the smaller rectangle.`],
        ],
        hints: [t`${compareAreas} ${areaRule}`],
        steps: [
          [compareAreas, math`${area * k ** 2} \div ${area} = ${k ** 2}`],
          [squareRootOfAreas, math`\sqrt{${k ** 2}} = ${k}`],
          [lengthRule, math`${length} \times ${k} = ${k * length}`],
        ],
      };
    },
    check: (x, { figure }) => near(x, lengthOf(figure, 'EF')),
  }),

  gridIn('height-from-volumes', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [k, height, volume] = [draw.int(2, 5), draw.int(6, 12), draw.int(20, 60, 10)];
      const cubeRoot = t`Take the cube root to get the scale factor.`;
      return {
        prompt: t`Two clay statues are similar solids with volumes of ${volume} and ${volume * k ** 3} cubic centimeters. The smaller is ${height} centimeters tall. How many centimeters tall is the larger?`,
        answer: k * height,
        wrong: [
          [k ** 3 * height, t`${asVolume} ${cubeRoot}`],
          [k, t`That is the scale factor. ${lengthRule}`],
        ],
        hints: [t`${compareVolumes} ${volumeRule}`],
        steps: [
          [compareVolumes, math`${volume * k ** 3} \div ${volume} = ${k ** 3}`],
          [cubeRoot, math`\sqrt[3]{${k ** 3}} = ${k}`],
          [lengthRule, math`${height} \times ${k} = ${k * height}`],
        ],
      };
    },
    check: (tall, { numbers: [small, large, height] }) =>
      near(cubeVolume(tall) / large, cubeVolume(height) / small),
  }),

  numericChoice('from-areas-to-volumes', {
    difficulty: 3,
    build(draw) {
      const small = draw.int(2, 4);
      const large = draw.int(small + 1, 5);
      const [length, width, height] = [draw.int(2, 5), draw.int(1, 4), draw.int(1, 3)];
      const [surface, part] = [
        2 * (length * width + (length + width) * height),
        length * width * height,
      ];
      const gapParts = large ** 3 - small ** 3;
      const gap = part * gapParts;
      const smallerIf = (power) => (gap * small ** power) / (large ** power - small ** power);
      draw.require(gcd(small, large) === 1 && [1, 2].map(smallerIf).every(Number.isInteger));
      const k = frac(large, small);
      const nameVolumes = t`Write the volumes as \(${small ** 3}x\) and \(${large ** 3}x\).`;
      return {
        prompt: t`Two similar prisms have surface areas of ${surface * small ** 2} and ${surface * large ** 2} square inches. Their volumes differ by ${gap} cubic inches. What is the volume, in cubic inches, of the smaller prism?`,
        answer: part * small ** 3,
        wrong: [
          [smallerIf(2), t`That uses the ratio of the areas for the volumes. ${volumeRule}`],
          [smallerIf(1), t`That uses the ratio of the lengths for the volumes. ${volumeRule}`],
          [part * large ** 3, t`That is the volume of the larger prism.`],
        ],
        hints: [t`${compareAreas} ${squareRootOfAreas}`, t`${volumeRule} ${nameVolumes}`],
        steps: [
          [
            compareAreas,
            math`\frac{${surface * large ** 2}}{${surface * small ** 2}} = ${k.pow(2)}`,
          ],
          [squareRootOfAreas, math`\sqrt{${k.pow(2)}} = ${k}`],
          [volumeRule, math`${k}^3 = ${k.pow(3)}`],
          [nameVolumes, math`${large ** 3}x - ${small ** 3}x = ${gap}`],
          [t`${move.combine} ${move.divide(gapParts)}`, math`x = ${part}`],
          t`The smaller volume is \(${small ** 3} \times ${part} = ${part * small ** 3}\).`,
        ],
        where: { x: part },
      };
    },
    check(volume, { numbers: [smallArea, largeArea, gap] }) {
      const [smallEdge, largeEdge] = [volume, volume + gap].map(Math.cbrt);
      return near(smallEdge ** 2 / smallArea, largeEdge ** 2 / largeArea);
    },
  }),

  numericChoice('uneven-scaling', {
    difficulty: 3,
    build(draw) {
      const [wider, shorter] = [draw.pick([20, 25, 40, 50, 60, 80]), draw.int(10, 60, 5)];
      const [radius, height] = [1 + wider / 100, 1 - shorter / 100];
      const volume = radius ** 2 * height;
      const greater = round(100 * volume - 100, 6);
      const unsquared = round(100 * radius * height - 100, 6);
      draw.require(greater > 0 && greater < wider && Number.isInteger(round(10 * greater, 6)));
      const asFactors = t`Write each percent change as a multiplier.`;
      const baseGrows = t`The base area is multiplied by the square of the radius's multiplier.`;
      return {
        prompt: t`The radius of a right circular cylinder is increased by ${percent(wider)}, and its height is decreased by \(p\%\). Its volume increases by ${percent(greater)}. ${ask.valueOf('p')}`,
        answer: shorter,
        wrong: [
          [-unsquared, t`That does not square the radius. ${baseGrows}`],
          [wider - greater, t`That subtracts the percents. ${asFactors}`],
          [100 - shorter, t`That is the percent of the height that remains.`],
        ],
        hints: [asFactors, baseGrows],
        steps: [
          t`The radius is multiplied by ${radius}, and the volume by ${volume}.`,
          [baseGrows, math`${radius}^2 = ${radius ** 2}`],
          [
            t`Volume is base area times height, so divide to get the height's multiplier.`,
            math`${volume} \div ${radius ** 2} = ${height}`,
          ],
          t`The height keeps ${percent(100 - shorter)} of its size, so \(p = 100 - ${100 - shorter} = ${shorter}\).`,
        ],
        where: { p: shorter },
      };
    },
    check(p, { numbers: [wider, greater] }) {
      const before = volumeBySlices({ shape: 'cylinder', radius: 100, height: 100 });
      const after = volumeBySlices({ shape: 'cylinder', radius: 100 + wider, height: 100 - p });
      return near((100 * (after - before)) / before, greater);
    },
  }),
];

import { hues, paint } from '../../../theme/index.js';
import {
  band,
  box,
  disc,
  discs,
  flat,
  ink,
  oval,
  partWay,
  placed,
  repeated,
  solid,
  star,
  through,
  times,
  tube,
} from '../parts.js';

import { colorsOf } from './mix.js';
import { nature } from './nature.js';

/** A see-through vessel with straight sides, filled to `level`. Rim and base are [left, right, y]. */
function vessel([rimLeft, rimRight, top], [baseLeft, baseRight, bottom], level, color) {
  const [left, right] = [
    [baseLeft, bottom],
    [baseRight, bottom],
  ];
  const upTo = (share) =>
    `${through(left, partWay(left, [rimLeft, top], share), partWay(right, [rimRight, top], share), right)}Z`;
  return {
    glass: flat(upTo(1), paint.glass),
    liquid: flat(upTo(level), color),
    edge: ink(upTo(1)),
  };
}

function cylinder(width, height, color) {
  const [radius, right] = [width / 2 - 1, width - 1];
  const wall = (top, bottom) =>
    `M1 ${top}A${radius} 5 0 0 0 ${right} ${top}V${bottom}A${radius} 5 0 0 1 1 ${bottom}Z`;
  return {
    wall: solid(wall(6, height - 6), paint.silver),
    wrapper: solid(wall(12, height - 11), color, 1.2),
    lid: [
      solid(oval(width / 2, 6, radius, 5), paint.silver),
      ink(oval(width / 2, 6, radius - 5, 2.4), 1, paint.steel),
    ],
  };
}

const jarOf = (contents) => ({
  glass: solid(
    'M10 8Q10 12 6 14Q1 17 1 24V61Q1 69 9 69H45Q53 69 53 61V24Q53 17 48 14Q44 12 44 8Z',
    paint.glass,
  ),
  contents,
  lid: solid(box(7, 1, 40, 8, 2.5), paint.wood),
});

export const containers = {
  cup: {
    size: [32, 58],
    options: { color: 'pink', level: 0.8 },
    draw: ({ hue, level }) => ({
      straw: tube('M17 16L19 4L27 2', paint.red, 1.6),
      cup: vessel([3, 29, 18], [7, 25, 57], level, hue.main),
      shine: band('M9 26L11 48', paint.paper, 1.8),
      lid: solid(box(1, 15, 30, 5, 2), paint.white),
    }),
  },
  glass: {
    size: [38, 54],
    options: { color: 'orange', level: 0.6, marks: 1 },
    draw: ({ hue, level, marks }) => ({
      glass: vessel([1, 37, 1], [4, 34, 53], level, hue.main),
      marks: ink(
        repeated(marks - 1, (index) => `M22 ${1 + (52 * (index + 1)) / marks}H32`),
        1.1,
      ),
      shine: band('M8 9L10 44', paint.paper, 2),
    }),
  },
  mug: {
    size: [42, 48],
    options: { color: 'teal' },
    draw: ({ hue }) => ({
      steam: ink('M11 13q-4 -4 0 -6t0 -6M22 13q-4 -4 0 -6t0 -6', 1.6, paint.steel),
      handle: tube('M30 24Q40 23 39 32T29 40', hue.main, 2.6),
      body: solid('M1 18H32V39Q32 47 24 47H9Q1 47 1 39Z', hue.main),
      stripe: flat(box(2, 25, 29, 5), paint.paper),
    }),
  },
  jug: {
    size: [62, 70],
    options: { color: 'yellow', level: 0.7, marks: 4 },
    draw: ({ hue, level, marks }) => ({
      handle: tube('M47 14Q60 12 59 30T47 50', paint.glass, 3),
      spout: solid('M8 9L1 1H48V9Z', paint.glass),
      jug: vessel([8, 48, 9], [6, 50, 69], level, hue.main),
      marks: ink(
        repeated(marks - 1, (index) => `M8 ${9 + (60 * (index + 1)) / marks}h12`),
        1.2,
      ),
      shine: band('M42 17L43 58', paint.paper, 2),
    }),
  },
  bottle: {
    size: [26, 66],
    options: { color: 'blue', level: 0.8 },
    draw: ({ hue, level }) => ({
      shoulder: solid('M1 22Q2 14 8 11V7H18V11Q24 14 25 22Z', paint.glass),
      body: vessel([1, 25, 22], [1, 25, 65], level, hue.main),
      shine: band('M6 29V57', paint.paper, 2),
      cap: solid(box(7, 1, 12, 7, 2), hue.shade),
    }),
  },
  can: {
    size: [42, 58],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      can: cylinder(42, 58, hue.main),
      emblem: [
        flat(oval(21, 35, 12, 10), paint.paper),
        flat(disc(21, 36, 5.5), paint.red),
        flat(star(21, 31, 3.5), paint.darkGreen),
      ],
    }),
  },
  paintCan: {
    size: [48, 52],
    options: { color: 'blue' },
    draw: ({ hue }) => ({
      can: cylinder(48, 52, paint.paper),
      drips: solid('M7 9V22q3 5 6 0V19q3 -3 5 0V29q3.5 5 7 0V18q4 -3 6 -8Z', hue.main, 1.2),
      surface: solid(oval(24, 6, 23, 5), hue.main),
      swatch: flat(box(28, 26, 13, 12, 2), hue.main),
    }),
  },
  bucket: {
    size: [48, 58],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      handle: ink('M3 22Q4 1 24 1T45 22', 1.8),
      pail: [
        solid('M2 22L8 54Q24 61 40 54L46 22Z', hue.main),
        ink('M5 34Q24 41 43 34', 1.6, hue.shade),
      ],
      water: solid(oval(24, 22, 22, 5), paint.water),
    }),
  },
  jar: {
    size: [54, 70],
    options: { mix: { red: 5, blue: 4, yellow: 3 } },
    draw: ({ mix }) => {
      const spot = (index) => [11.5 + 10.3 * (index % 4), 62 - 10 * Math.floor(index / 4)];
      return jarOf(colorsOf(mix).map((color, index) => solid(disc(...spot(index), 4.8), color, 1)));
    },
  },
  coinJar: {
    size: [54, 70],
    options: { level: 0.6 },
    draw: ({ level }) =>
      jarOf(
        times(Math.round(level * 27), (index) => {
          const row = Math.floor(index / 3);
          const spot = { x: 12 + 14 * (index % 3) + 2 * (row % 2), y: 63 - 5.2 * row };
          const coin = solid(oval(0, 0, 7.5, 3.6), index % 4 ? paint.yellow : paint.gold, 1);
          return placed(coin, { ...spot, turn: ((index * 17) % 36) - 18 });
        }),
      ),
  },
  box: {
    size: [66, 56],
    seat: [33, 7],
    measured: [1, 14, 50, 41],
    face: [2, 22, 48, 32],
    draw: () => ({
      front: solid(box(1, 14, 50, 41), paint.cardboard),
      side: solid('M51 14L65 1V42L51 55Z', paint.wood),
      top: solid('M1 14L15 1H65L51 14Z', paint.sand),
      tape: flat('M22 22V14L35.5 1.800H43.500L30 14V22Z', paint.darkWood, 0.6),
    }),
  },
  gift: {
    size: [54, 58],
    options: { color: 'teal' },
    draw: ({ hue }) => ({
      bow: solid('M27 15Q8 16 12 4Q20 -3 27 15Q34 -3 42 4Q46 16 27 15Z', paint.yellow),
      box: [solid(box(4, 24, 46, 33, 2), hue.main), solid(box(1, 15, 52, 11, 2), hue.shade)],
      ribbon: solid(box(23, 15, 8, 42), paint.yellow, 1.2),
    }),
  },
  bag: {
    size: [48, 62],
    face: [3, 26, 42, 33],
    options: { color: 'yellow' },
    draw: ({ hue }) => ({
      bag: solid('M4 17H44L47 61H1Z', hue.main),
      handle: [
        ink('M15 24V12Q15 1 24 1T33 12V24', 2),
        flat(discs(2.2, [15, 24], [33, 24]), paint.outline),
      ],
    }),
  },
  fishTank: {
    size: [108, 72],
    options: { level: 0.8 },
    draw: ({ level }) => ({
      tank: vessel([2, 106, 5], [2, 106, 67], level, paint.water),
      weed: band(
        'M18 62q-6 -8 0 -14t-1 -13M26 62q6 -7 1 -17M92 62q-5 -8 1 -16',
        paint.darkGreen,
        3,
      ),
      gravel: flat('M3 66V61Q28 56 54 61T105 59V66Z', paint.sand),
      fish:
        level >= 0.35 &&
        placed(nature.fish.draw({ hue: hues.orange }), { x: 46, y: 57 - 34 * level, scale: 0.62 }),
      rims: solid(box(0, 1, 108, 5, 2) + box(0, 66, 108, 5.5, 2), paint.charcoal),
    }),
  },
  pool: {
    size: [140, 52],
    options: { color: 'blue' },
    draw: ({ hue }) => ({
      wall: [
        solid('M1 15V37A69 14 0 0 0 139 37V15Z', hue.main),
        band('M3 29A69 14 0 0 0 137 29', paint.paper, 2.5),
      ],
      rim: solid(oval(70, 15, 69, 14), paint.paper),
      water: [
        solid(oval(70, 15, 61, 10), paint.water, 1.2),
        ink('M34 15q5 3 10 0t10 0M80 13q5 3 10 0t10 0', 1.4, paint.white),
      ],
    }),
  },
};

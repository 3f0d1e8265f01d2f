import { hues, paint } from '../../../theme/index.js';
import {
  around,
  band,
  box,
  disc,
  discs,
  flat,
  ink,
  repeated,
  solid,
  spokes,
  star,
  through,
  tube,
  wedge,
} from '../parts.js';

import { colorsOf } from './mix.js';

export const sports = {
  basketball: {
    size: [26, 26],
    draw: () => ({
      ball: solid(disc(13, 13, 12.5), paint.orange),
      seams: ink('M13 1V25M1 13H25M4.5 4Q12 13 4.5 22M21.5 4Q14 13 21.5 22', 1.1),
    }),
  },
  soccerBall: {
    size: [26, 26],
    draw: () => {
      const patch = (turn) =>
        through(
          ...[
            [8.5, 0],
            [12.3, -0.055],
            [12.3, 0.055],
          ].map(([radius, aside]) => around(13, 13, radius, turn + aside)),
        );
      return {
        ball: solid(disc(13, 13, 12.5), paint.white),
        patches: flat(
          star(13, 13, 5.2, { waist: 0.81 }) + repeated(5, (index) => patch(index / 5)),
          paint.outline,
        ),
        seams: ink(spokes(13, 13, 4, 10, 5), 1),
      };
    },
  },
  ball: {
    size: [26, 26],
    options: { color: 'yellow' },
    draw: ({ hue }) => ({
      ball: solid(disc(13, 13, 12.5), hue.main),
      seams: band('M5.5 5Q13 13 5.5 21M20.5 5Q13 13 20.5 21', paint.white, 1.7),
    }),
  },
  hoop: {
    size: [62, 166],
    spot: [24, 34],
    measured: [0, 36, 62, 130],
    bulk: [
      [0, 0, 58, 62],
      [42, 62, 18, 104],
    ],
    draw: () => ({
      post: [
        tube('M52 162V52Q52 34 40 30', paint.steel, 4),
        solid(box(45, 126, 14, 39, 3), paint.blue),
      ],
      backboard: [
        solid(box(1, 1, 52, 40, 4), paint.white),
        ink(box(16, 17, 20, 17), 1.8, paint.red),
      ],
      net: ink('M13 37L18 60L29 48L21 37L16 49L30 60L36 37M28 37L19 49L24 60L33 49Z', 1),
      rim: tube('M11 36H38', paint.orange, 2),
    }),
  },
  goal: {
    size: [120, 78],
    draw: () => ({
      backing: flat(box(3, 3, 114, 73), paint.white, 0.45),
      net: ink(
        repeated(10, (index) => `M${13 + 10.4 * index} 3V76`) +
          repeated(7, (index) => `M3 ${13 + 10.4 * index}H117`),
        0.8,
        paint.steel,
      ),
      posts: tube('M3 76V3H117V76', paint.white, 3.5),
    }),
  },
  trafficCone: {
    size: [30, 36],
    draw: () => ({
      cone: [
        solid('M5 32L13 1H17L25 32Z', paint.orange),
        solid('M10 13H20L22 21H8Z', paint.white, 1.1),
      ],
      base: solid(box(1, 31, 28, 4.5, 1.5), hues.orange.shade),
    }),
  },
  trophy: {
    size: [52, 60],
    draw: () => ({
      handles: tube('M13 8H3Q2 25 17 27M39 8H49Q50 25 35 27', paint.gold, 2),
      stem: solid('M23 34L20 49H32L29 34Z', paint.gold),
      cup: [
        solid('M11 1H41V18Q40 35 26 36Q12 35 11 18Z', paint.yellow),
        flat(star(26, 17, 8), paint.paper),
      ],
      base: solid(box(12, 48, 28, 11, 2), paint.darkWood),
    }),
  },
  dumbbell: {
    size: [60, 30],
    options: { color: 'purple' },
    draw: ({ hue }) => ({
      bar: tube('M3 15H57', paint.silver, 4),
      plates: [
        solid(box(5, 6, 7, 18, 2) + box(48, 6, 7, 18, 2), hue.shade),
        solid(box(11, 1, 9, 28, 3) + box(40, 1, 9, 28, 3), hue.main),
      ],
    }),
  },
  target: {
    size: [68, 96],
    spot: [34, 34],
    draw: () => ({
      legs: tube('M24 60L13 94M44 60L55 94', paint.wood, 3),
      rings: [paint.paper, paint.blue, paint.red, paint.yellow].map((color, index) =>
        solid(disc(34, 34, 33 - 8.5 * index), color, 1.4),
      ),
    }),
  },
  kite: {
    size: [46, 66],
    spot: [24, 17],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      tail: [
        ink('M20 46Q18 56 28 57T42 64', 1.2),
        solid('M22 52L30 61L31 53L21 60Z', paint.teal, 1),
      ],
      sail: solid('M26 1L44 20L20 47L5 14Z', paint.yellow),
      panels: solid('M26 1L24 17L44 20ZM5 14L24 17L20 47Z', hue.main, 1.2),
    }),
  },
  sled: {
    size: [70, 22],
    seat: [32, 6],
    draw: () => ({
      runner: tube('M2 20H56Q69 19 67 8Q65 2 60 4M16 10V20M46 10V20', paint.red, 2),
      seat: solid(box(4, 6, 52, 5.5, 2), paint.wood),
    }),
  },
  die: {
    size: [34, 34],
    options: { pips: 5 },
    draw: ({ pips }) => {
      const pairs = [
        discs(2.8, [9.5, 9.5], [24.5, 24.5]),
        discs(2.8, [24.5, 9.5], [9.5, 24.5]),
        discs(2.8, [9.5, 17], [24.5, 17]),
      ];
      const middle = pips % 2 ? disc(17, 17, 2.8) : '';
      return {
        cube: solid(box(1, 1, 32, 32, 7), paint.white),
        pips: flat(pairs.slice(0, Math.floor(pips / 2)).join('') + middle, paint.outline),
      };
    },
  },
  spinner: {
    size: [84, 110],
    spot: [42, 47],
    options: { mix: { red: 3, yellow: 2, teal: 3 } },
    draw: ({ mix }) => ({
      stand: solid('M36 80L26 104H18V109H66V104H58L48 80Z', paint.darkWood),
      rim: solid(disc(42, 47, 41), paint.paper),
      sectors: colorsOf(mix).map((color, index, { length }) =>
        solid(wedge(42, 47, 36, index / length, (index + 1) / length), color, 1.2),
      ),
      hub: solid(disc(42, 47, 5), paint.paper),
      pointer: solid('M39 1H53L45 19Z', paint.charcoal),
    }),
  },
  podium: {
    size: [132, 52],
    draw: () => ({
      second: solid(box(1, 18, 44, 33, 2), paint.silver),
      third: solid(box(87, 28, 44, 23, 2), paint.wood),
      first: solid(box(43, 1, 46, 50, 2), paint.yellow),
      stars: flat(star(66, 26, 13) + star(22, 35, 9) + star(110, 40, 7), paint.white),
    }),
  },
  controller: {
    size: [60, 38],
    options: { color: 'purple' },
    draw: ({ hue }) => ({
      body: solid(
        'M16 1H44Q54 1 57 16Q62 37 52 37Q47 37 41 27H19Q13 37 8 37Q-2 37 3 16Q6 1 16 1Z',
        hue.main,
      ),
      pad: band('M11 14H21M16 9V19', paint.outline, 3.2),
      buttons: solid(discs(2.4, [44, 9], [49, 14], [44, 19], [39, 14]), paint.yellow, 1),
    }),
  },
};

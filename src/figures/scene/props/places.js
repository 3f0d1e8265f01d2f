import { hairColors, hues, paint } from '../../../theme/index.js';
import {
  around,
  band,
  box,
  disc,
  discs,
  flat,
  ink,
  placed,
  repeated,
  solid,
  spokes,
  star,
  times,
  tube,
} from '../parts.js';

const windows = (columns, rows, [left, top], [across, down]) =>
  repeated(columns * rows, (index) =>
    box(left + across * (index % columns), top + down * Math.floor(index / columns), 13, 15, 1.5),
  );

export const places = {
  house: {
    size: [124, 118],
    options: { color: 'red' },
    bulk: [
      [36, 0, 62, 26],
      [8, 26, 108, 92],
    ],
    draw: ({ hue }) => ({
      chimney: solid(box(88, 8, 13, 30), paint.darkWood),
      walls: solid(box(9, 48, 106, 69), paint.paper),
      roof: solid('M1 52L62 1L123 52Z', hue.main),
      attic: solid(disc(62, 32, 8), paint.glass),
      door: [solid(box(24, 70, 26, 47, 2), paint.teal), flat(disc(44, 95, 1.8), paint.outline)],
      window: [solid(box(66, 70, 34, 28, 2), paint.glass), ink('M83 70V98M66 84H100', 1.3)],
    }),
  },
  building: {
    options: { color: 'orange', floors: 5 },
    shape: ({ floors }) => ({ size: [78, 26 * floors + 16] }),
    draw: ({ hue, floors, height }) => ({
      walls: solid(box(1, 5, 76, height - 6), hue.main),
      cornice: solid(box(0, 0, 78, 7, 1.5), hue.shade),
      windows: solid(windows(3, floors - 1, [11, 16], [21.5, 26]), paint.glass, 1.2),
      doors: solid(box(26, height - 25, 13, 24) + box(39, height - 25, 13, 24), paint.paper, 1.3),
    }),
  },
  tower: {
    size: [56, 140],
    spot: [28, 17],
    draw: () => ({
      braces: ink('M24 48L35 68L17 90L44 114L8 138M32 48L21 68L39 90L12 114L48 138', 1.4),
      legs: tube('M8 138L28 22L48 138', paint.red, 2.5),
      beacon: solid(disc(28, 17, 5.5), paint.yellow),
      signal: ink(
        'M17 8Q11 17 17 26M9 2Q-1 17 9 32M39 8Q45 17 39 26M47 2Q57 17 47 32',
        2.2,
        hues.blue.shade,
      ),
    }),
  },
  lampPost: {
    size: [26, 150],
    spot: [13, 16],
    draw: () => ({
      post: [
        tube('M13 30V140', paint.charcoal, 3),
        solid('M5 149L8 130H18L21 149Z', paint.charcoal),
      ],
      lantern: [
        solid('M3 11H23L19 30H7Z', paint.sunlight),
        solid('M1 11L13 1L25 11Z', paint.charcoal),
      ],
    }),
  },
  flag: {
    size: [56, 140],
    foot: [6, 140],
    options: { color: 'red' },
    bulk: [
      [0, 0, 56, 42],
      [1, 42, 10, 98],
    ],
    draw: ({ hue }) => ({
      cloth: [
        solid('M7 9Q20 7 31 16T55 24Q44 35 31 34T7 40Z', hue.main),
        band('M15 13V33', paint.paper, 3),
      ],
      pole: [
        tube('M6 6V136', paint.silver, 2.4),
        solid(disc(6, 4.5, 3.8), paint.yellow),
        solid(box(0, 134, 12, 5.5, 1.5), paint.steel),
      ],
    }),
  },
  fence: {
    options: { columns: 6 },
    shape: ({ columns }) => ({ size: [columns * 16 + 2, 48] }),
    draw: ({ columns, width }) => ({
      rails: solid(box(0, 15, width, 5) + box(0, 34, width, 5), paint.wood, 1.3),
      pickets: solid(
        repeated(columns, (index) => `M${4 + 16 * index} 47V8l5 -7l5 7V47Z`),
        paint.paper,
      ),
    }),
  },
  garden: {
    size: [140, 50],
    draw: () => ({
      soil: solid('M1 36L20 12H120L139 36Z', hairColors.brown),
      sprouts: [
        [30, 20, 20],
        [22, 32, 24],
      ].map(([left, y, step]) =>
        solid(
          repeated(
            5,
            (index) =>
              `M${left + step * index} ${y}q-10 -3 -9 -12q6 1 7 6q-2 -8 2 -12q4 4 2 12q1 -5 7 -6q1 9 -9 12Z`,
          ),
          paint.green,
          1.1,
        ),
      ),
      plank: [
        solid(box(1, 36, 138, 13, 1.5), paint.wood),
        ink('M14 42H50M84 44H124', 1, paint.darkWood),
      ],
    }),
  },
  plot: {
    options: { columns: 8, rows: 5 },
    shape: ({ columns, rows }) => ({ size: [columns * 16, rows * 16] }),
    draw: ({ columns, rows, width, height }) => {
      const plant = (index) => [
        16 + 16 * (index % (columns - 1)),
        16 + 16 * Math.floor(index / (columns - 1)),
      ];
      const plants = times((columns - 1) * (rows - 1), plant);
      return {
        edging: solid(box(0, 0, width, height, 2), paint.wood),
        soil: solid(box(5, 5, width - 10, height - 10), hairColors.brown, 1.2),
        leaves: flat(
          plants.map(([x, y]) => star(x, y, 7, { points: 6, waist: 0.62 })).join(''),
          paint.green,
        ),
        hearts: flat(discs(2, ...plants), paint.sunlight),
      };
    },
  },
  tent: {
    size: [128, 76],
    measured: [1, 2, 82, 73],
    options: { color: 'orange' },
    draw: ({ hue }) => ({
      side: solid('M42 2H92L127 75H80Z', hue.shade),
      front: solid('M1 75L42 2L83 75Z', hue.main),
      doorway: solid('M42 24Q38 56 24 75H60Q46 56 42 24Z', hairColors.brown),
      seam: ink('M42 2V24', 1.2),
    }),
  },
  stall: {
    size: [116, 128],
    seat: [58, 86],
    face: [10, 93, 96, 33],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      posts: tube('M11 26V88M105 26V88', paint.wood, 3.5),
      awning: times(6, (index) =>
        solid(
          `M${10 + 16 * index} 1h16L${20 + 19 * index} 25q-9.5 12 -19 0Z`,
          index % 2 ? paint.paper : hue.main,
          1.4,
        ),
      ),
      counter: [solid(box(7, 90, 102, 37), paint.sand), solid(box(2, 86, 112, 6, 2), paint.wood)],
    }),
  },
  ferrisWheel: {
    size: [150, 168],
    spot: [75, 68],
    draw: () => {
      const colorsInTurn = [paint.red, paint.yellow, paint.teal, paint.purple];
      const cabin = (color) => [
        solid('M-9 8Q-9 0 0 0T9 8Z', paint.glass, 1.2),
        solid('M-10 8H10Q10 18 0 18T-10 8Z', color, 1.4),
      ];
      return {
        spokes: ink(spokes(75, 68, 0, 64, 8) + disc(75, 68, 40), 1.3),
        rim: tube(disc(75, 68, 64), paint.paper, 2.4),
        legs: tube('M46 162L75 68L104 162', paint.orange, 4),
        hub: solid(disc(75, 68, 7), paint.yellow),
        cabins: times(8, (index) => {
          const [x, y] = around(75, 68, 64, index / 8);
          return placed(cabin(colorsInTurn[index % 4]), { x, y: y - 2 });
        }),
        platform: solid(box(32, 160, 86, 7.5, 2), paint.darkWood),
      };
    },
  },
  bridge: {
    size: [200, 92],
    seat: [100, 70],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      hangers: ink(
        repeated(9, (index) => `M${28 + 18 * index} 72V${4 + 3.2 * (index - 4) ** 2}`),
        1.3,
      ),
      span: tube('M8 88Q100 -80 192 88', hue.main, 5),
      deck: solid(box(0, 70, 200, 7, 2), paint.silver),
      piers: solid(box(0, 82, 22, 9.5, 2) + box(178, 82, 22, 9.5, 2), paint.steel),
    }),
  },
  fountain: {
    size: [108, 80],
    draw: () => ({
      jets: band(
        'M54 42Q34 -34 12 58M54 42Q74 -34 96 58M54 42Q42 0 30 58M54 42Q66 0 78 58',
        paint.blue,
        2.6,
      ),
      spout: solid('M49 62V48Q41 46 40 39H68Q67 46 59 48V62Z', paint.silver),
      basin: [
        solid('M5 64H103L98 79H10Z', paint.silver),
        solid(box(1, 59, 106, 7, 3), paint.paper),
      ],
    }),
  },
  dock: {
    size: [84, 44],
    foot: [42, 14],
    draw: () => ({
      posts: solid(box(8, 4, 8, 39, 2) + box(68, 4, 8, 39, 2), paint.darkWood),
      planks: solid(
        repeated(6, (index) => box(14 * index, 0, 14, 7)),
        paint.wood,
        1.3,
      ),
    }),
  },
  bench: {
    size: [92, 50],
    seat: [46, 28],
    draw: () => ({
      frame: tube('M13 4V48M79 4V48', paint.charcoal, 2.6),
      slats: solid(box(4, 1, 84, 8, 2) + box(4, 13, 84, 8, 2) + box(0, 28, 92, 7, 2), paint.wood),
    }),
  },
  table: {
    size: [120, 56],
    draw: () => ({
      legs: solid('M10 7H110V55H104L101 16H19L16 55H10Z', paint.darkWood),
      top: solid(box(0, 0, 120, 8, 3), paint.wood),
    }),
  },
};

import { hues, paint } from '../../../theme/index.js';
import { band, box, disc, faded, flat, ink, oval, repeated, times } from '../parts.js';

import { below, bunting, gridLines, windowPane } from './scenery.js';

const floorboards = () => ({
  skirting: below(178, paint.white),
  boards: [
    below(185, paint.floor),
    ink(
      'M0 200H320M0 219H320M70 186V200M220 186V200M140 200V219M280 200V219M50 219V240M200 219V240',
      1,
      paint.cardboard,
    ),
  ],
});

const shelf = (x, y, width) => flat(box(x, y, width, 5, 2), paint.cardboard);

/** A shelf of faded books or packets, `step` apart. */
const stocked = (x, y, count, step) => [
  [paint.teal, paint.orange, paint.purple].map((color, turn) =>
    flat(
      repeated(count, (index) => {
        const height = 18 + ((index * 5) % 9);
        return index % 3 === turn
          ? box(x + 5 + step * index, y - height, step * 0.8, height, 2)
          : '';
      }),
      color,
      0.35,
    ),
  ),
  shelf(x, y, count * step + 8),
];

const pendant = (x) => [
  ink(`M${x} 0V16`, 1.5, paint.tan),
  flat(disc(x, 31, 5), paint.sunlight),
  flat(`M${x - 15} 30q1 -15 15 -15t15 15Z`, paint.nearWall),
];

/** A close view: things stand on a counter, and people stand behind it, seen from the waist up. */
const closeUp = (topColor, front, draw) => ({
  ground: 198,
  personScale: 1.5,
  counter: {
    top: 186,
    draw: () => [below(186, topColor), front(), ink('M0 186H320M0 208H320')],
  },
  draw,
});

const drawers = (color, handleColor) => () => [
  below(208, color),
  ink('M107 209V240M213 209V240', 1.4, handleColor),
  band('M42 223h22M149 223h22M256 223h22', handleColor, 3.5),
];

const slats = (color, lineColor) => () => [
  below(208, color),
  ink(
    repeated(15, (index) => `M${20 + 20 * index} 209V240`),
    1.4,
    lineColor,
  ),
];

export const indoors = {
  room: {
    draw: () => ({
      wall: below(0, paint.peachWall),
      window: [
        windowPane(34, 34, 64, 72),
        flat('M22 26H44Q44 80 32 120H22ZM110 26H88Q88 80 100 120H110Z', paint.pink, 0.6),
        band('M18 26H114', paint.cardboard, 3),
      ],
      books: stocked(226, 62, 7, 9),
      floor: [floorboards(), flat(oval(160, 210, 128, 17), paint.paper, 0.6)],
    }),
  },
  classroom: {
    draw: () => ({
      wall: [
        below(0, paint.mintWall),
        below(134, paint.farHill),
        bunting(6, [paint.orange, paint.blue, paint.yellow]),
      ],
      window: windowPane(244, 48, 60, 66),
      books: stocked(8, 76, 5, 9),
      floor: floorboards(),
      desks: [18, 128, 238].map((x) => [
        band(`M${x + 7} 156V188M${x + 57} 156V188`, paint.tan, 3),
        shelf(x, 152, 64),
      ]),
    }),
  },
  court: {
    draw: () => ({
      wall: [
        below(0, paint.peachWall),
        flat(
          repeated(4, (index) => box(16 + 76 * index, 18, 60, 30, 3)),
          paint.white,
          0.8,
        ),
      ],
      bleachers: times(3, (row) => flat(box(0, 132 + 16 * row, 320, 11), paint.farWall)),
      floor: [below(178, paint.floor), flat('M320 192H236L216 226H320Z', paint.orange, 0.35)],
      markings: ink(
        `M0 183H320M320 192H236L216 226H320M236 192Q170 206 216 226M62 183L30 240${oval(48, 208, 38, 12)}`,
        2,
        paint.white,
      ),
    }),
  },
  stage: {
    draw: () => ({
      wall: below(0, paint.moonlit),
      beams: ['M60 0H76L230 190H70Z', 'M244 0H260L250 190H90Z'].map((beam) =>
        flat(beam, paint.paper, 0.4),
      ),
      boards: [
        below(182, paint.floor),
        flat(oval(160, 202, 110, 14), paint.paper, 0.55),
        below(224, paint.darkWood),
      ],
      curtains: [
        flat(
          'M0 0H40Q40 80 14 128Q24 160 22 190H0ZM320 0H280Q280 80 306 128Q296 160 298 190H320Z',
          paint.red,
        ),
        ink(
          'M14 10Q16 80 6 126M27 10Q28 70 11 124M306 10Q304 80 314 126M293 10Q292 70 309 124',
          1.5,
          hues.red.shade,
        ),
      ],
      valance: flat(`M0 0V10${repeated(8, () => 'q20 16 40 0')}V0Z`, hues.red.shade),
    }),
  },
  kitchen: closeUp(paint.paper, drawers(paint.frostedPine, hues.teal.shade), () => ({
    wall: [
      below(0, paint.peachWall),
      below(126, paint.mintWall),
      ink(gridLines(126, 186, 20), 1.4, paint.white),
    ],
    cupboards: [
      flat(box(-4, -4, 54, 62, 4) + box(53, -4, 54, 62, 4), paint.farWall),
      band('M42 38V48M61 38V48', paint.paper, 3),
    ],
    window: windowPane(226, 26, 70, 68),
    utensils: [
      band('M130 30H196M144 30V56M163 30V54M182 30V56', paint.tan, 2.4),
      flat(oval(144, 61, 5, 7) + box(157, 52, 12, 15, 2) + disc(182, 61, 7), paint.tan),
    ],
  })),
  shop: closeUp(paint.sand, slats(paint.wood, paint.darkWood), () => ({
    wall: below(0, paint.cream),
    shelves: [
      stocked(6, 78, 4, 20),
      stocked(226, 78, 4, 20),
      stocked(6, 128, 4, 20),
      stocked(226, 128, 4, 20),
    ].map((parts) => faded(parts, 0.55)),
    awning: [paint.red, paint.white].map((color, turn) =>
      flat(
        repeated(5, (index) => `M${64 * index + 32 * turn} 0h32v12q-16 16 -32 0Z`),
        color,
        0.8,
      ),
    ),
  })),
  cafe: closeUp(paint.floor, slats(paint.teal, hues.teal.shade), () => ({
    wall: [below(0, paint.warmSky), below(140, paint.farWall)],
    bricks: flat(
      [
        [14, 70],
        [30, 82],
        [150, 56],
        [166, 68],
        [134, 68],
        [280, 116],
      ]
        .map(([x, y]) => box(x, y, 28, 9, 2))
        .join(''),
      paint.farWall,
      0.7,
    ),
    lamps: [pendant(56), pendant(160), pendant(264)],
    cups: [
      flat(
        repeated(4, (index) => `M${238 + 18 * index} 70h14l-2 16h-10Z`),
        paint.white,
      ),
      shelf(230, 86, 84),
    ],
  })),
  desk: closeUp(paint.floor, drawers(paint.wood, paint.darkWood), () => ({
    wall: below(0, paint.lilacWall),
    window: windowPane(24, 26, 66, 76),
    books: stocked(232, 54, 7, 10),
    notes: [
      flat(box(140, 26, 22, 22, 2), paint.sunlight, 0.8),
      flat(box(170, 36, 22, 22, 2), paint.pink, 0.45),
    ],
  })),
};

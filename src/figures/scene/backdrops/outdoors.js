import { paint } from '../../../theme/index.js';
import { band, box, disc, discs, flat, ink, placed, repeated, sparkle } from '../parts.js';

import {
  below,
  bunting,
  bush,
  cloud,
  farPines,
  gridLines,
  hills,
  skyline,
  sun,
} from './scenery.js';

const FAR_BLOCKS = [
  [34, 52, 78],
  [128, 44, 104],
  [214, 54, 70],
];
const NEAR_BLOCKS = [
  [-6, 54, 112],
  [78, 56, 126],
  [166, 56, 118],
  [262, 62, 104],
];

const daySky = () => [below(0, paint.sky), cloud(52, 30), cloud(196, 46, 0.7), sun(282, 34)];
const scattered = (index, depth) => [(index * 79 + 18) % 320, 8 + depth * ((index * 0.57) % 1)];
const waves = (y) => `M0 ${y}${repeated(10, () => 'q8 -4 16 0t16 0')}`;

export const outdoors = {
  street: {
    draw: () => ({
      sky: [below(0, paint.warmSky), cloud(64, 30), cloud(262, 36, 0.8)],
      far: skyline(FAR_BLOCKS, 186, paint.farWall, paint.paper),
      near: skyline(NEAR_BLOCKS, 186, paint.nearWall, paint.paper),
      hedges: [bush(62, 186, paint.grass), bush(242, 186, paint.grass)],
      pavement: [
        below(184, paint.pavement),
        ink(
          repeated(7, (index) => `M${20 + 52 * index} 185l-14 32`),
          1,
          paint.tan,
        ),
      ],
      road: [below(216, paint.paper), below(221, paint.asphalt)],
    }),
  },
  road: {
    draw: () => ({
      sky: daySky(),
      land: [
        hills(128, paint.farHill),
        farPines(paint.deepGrass, [40, 140], [64, 146], [270, 136]),
        hills(160, paint.grass),
      ],
      road: [
        below(184, paint.paper),
        below(187, paint.asphalt),
        below(230, paint.paper),
        below(233, paint.grass),
      ],
      dashes: band(
        repeated(7, (index) => `M${8 + 48 * index} 212h24`),
        paint.paper,
        3,
      ),
    }),
  },
  park: {
    draw: () => ({
      sky: daySky(),
      hills: hills(138, paint.farHill),
      trees: [
        band('M30 160V130M292 160V126', paint.tan, 5),
        bush(29, 126, paint.grass),
        bush(291, 122, paint.grass),
      ],
      hedges: [bush(84, 178, paint.deepGrass), bush(236, 178, paint.deepGrass)],
      lawn: [
        below(176, paint.grass),
        ink(
          'M22 222l2 -6l3 6l3 -5M140 230l2 -6l3 6l3 -5M280 224l2 -6l3 6l3 -5',
          1.6,
          paint.deepGrass,
        ),
      ],
    }),
  },
  mountains: {
    draw: () => ({
      sky: [below(0, paint.warmSky), sun(160, 66), cloud(270, 30, 0.8)],
      peaks: flat('M0 140L66 62L132 136L168 104L196 126L252 70L320 142V200H0Z', paint.winterSky),
      snow: flat(
        'M66 62L88 87L74 83L65 93L57 82L45 87ZM252 70L274 93L260 90L251 99L244 89L229 93Z',
        paint.white,
      ),
      forest: [
        hills(152, paint.farHill),
        farPines(paint.deepGrass, [18, 178], [44, 172], [276, 174], [302, 180]),
      ],
      meadow: below(180, paint.grass),
    }),
  },
  field: {
    draw: () => ({
      sky: daySky(),
      floodlights: [
        band('M24 120V70M296 120V70', paint.silver, 3),
        flat(box(11, 60, 26, 13, 3) + box(283, 60, 26, 13, 3), paint.white),
      ],
      stands: [
        below(116, paint.lilacWall),
        band(
          repeated(
            48,
            (index) => `M${6 + 20 * (index % 16)} ${126 + 11 * Math.floor(index / 16)}h8`,
          ),
          paint.white,
          5,
        ),
      ],
      pitch: below(158, paint.grass),
      track: [
        below(184, paint.nearWall),
        ink('M0 185H320M0 199H320M0 215H320M0 233H320', 2, paint.paper),
      ],
    }),
  },
  fair: {
    draw: () => ({
      sky: [
        below(0, paint.warmSky),
        bunting(16, [paint.red, paint.teal, paint.yellow]),
        hills(150, paint.farHill),
      ],
      tents: [
        [58, 1],
        [258, 0.8],
      ].map(([x, scale]) =>
        placed(
          [
            flat('M-42 0V-36L0 -72L42 -36V0Z', paint.paper),
            flat(
              'M0 -72L-48 -34H-28ZM0 -72L-10 -34H10ZM0 -72L28 -34H48ZM-12 0L0 -28L12 0ZM0 -72V-86L14 -81L2 -77Z',
              paint.pink,
              0.7,
            ),
          ],
          { x, y: 180, scale },
        ),
      ),
      ground: [below(178, paint.grass), below(190, paint.sand)],
    }),
  },
  beach: {
    draw: () => ({
      sky: daySky(),
      sea: [
        below(128, paint.water),
        ink('M30 142h26M130 150h34M240 140h28M200 162h20M60 162h22', 2, paint.shallows),
      ],
      surf: flat('M0 176Q60 164 130 174T320 168V240H0Z', paint.white),
      sand: [
        flat('M0 182Q70 172 140 181T320 175V240H0Z', paint.sand),
        flat(discs(1.4, [30, 220], [38, 226], [170, 228], [280, 218], [290, 225]), paint.wood),
      ],
    }),
  },
  sea: {
    ground: 96,
    personScale: 0.6,
    draw: () => ({
      sky: daySky(),
      water: [
        flat(`${waves(96)}V240H0Z`, paint.shallows),
        hills(140, paint.water),
        hills(186, paint.deepWater),
        ink(waves(96), 2.4, paint.white),
      ],
      weed: band(
        'M20 234q-7 -10 0 -18t0 -18M31 234q6 -9 0 -20M296 234q-7 -10 0 -18t0 -14',
        paint.teal,
        4,
      ),
      seabed: flat('M0 228Q70 220 150 231T320 226V240H0Z', paint.sand),
    }),
  },
  winter: {
    draw: () => ({
      sky: below(0, paint.winterSky),
      flakes: flat(
        repeated(26, (index) => disc(...scattered(index, 140), 1.5 + (index % 3) / 2)),
        paint.white,
      ),
      drifts: [
        hills(142, paint.glass),
        farPines(paint.frostedPine, [24, 158], [50, 150], [262, 150], [292, 158]),
        hills(172, paint.white),
      ],
      tracks: ink('M20 222q20 -5 40 0M230 226q26 -6 52 0', 2, paint.winterSky),
    }),
  },
  night: {
    draw: () => ({
      sky: below(0, paint.nightGlow),
      stars: flat(
        repeated(14, (index) => sparkle(...scattered(index, 76), 2.5 + (index % 3))),
        paint.paper,
      ),
      moon: flat('M280 16A18 18 0 1 0 298 42A15 15 0 0 1 280 16Z', paint.sunlight),
      city: [
        skyline(FAR_BLOCKS, 186, paint.dusk, paint.nightGlow),
        skyline(NEAR_BLOCKS, 186, paint.night, paint.sunlight),
      ],
      ground: below(184, paint.moonlit),
    }),
  },
  map: {
    ground: 240,
    personScale: 0.5,
    draw: () => ({
      blocks: below(0, paint.pavement),
      parks: flat(
        box(32, 48, 64, 32) + box(224, 144, 64, 64) + box(128, 176, 32, 32),
        paint.farHill,
      ),
      landmarks: flat(
        box(160, 80, 32, 32) + box(32, 144, 32, 32) + box(192, 16, 32, 32),
        paint.farWall,
      ),
      streets: band(gridLines(-16, 240, 32), paint.white, 3.5),
      lake: flat('M250 0Q252 34 282 40T320 66V0Z', paint.shallows),
    }),
  },
};

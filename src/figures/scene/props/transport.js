import { paint } from '../../../theme/index.js';
import {
  band,
  box,
  disc,
  discs,
  flat,
  ink,
  oval,
  placed,
  repeated,
  solid,
  spokes,
  times,
  tube,
} from '../parts.js';

const wheels = (radius, y, ...xs) => {
  const centers = xs.map((x) => [x, y]);
  return [
    solid(discs(radius, ...centers), paint.charcoal),
    solid(discs(radius * 0.45, ...centers), paint.silver, 1.2),
  ];
};

export const transport = {
  scooter: {
    size: [84, 78],
    seat: [36, 65],
    options: { color: 'teal' },
    draw: ({ hue }) => ({
      wheels: wheels(9, 69, 10, 74),
      mudguard: tube('M3 59Q16 52 22 67', hue.shade, 2),
      deck: tube('M22 68H56L70 52', hue.main, 4.5),
      stem: tube('M74 69L64 4', hue.main, 3.5),
      handlebar: tube('M56 4H69', paint.charcoal, 3.5),
      lamp: solid(box(67, 14, 7, 7, 2.5), paint.yellow, 1.2),
    }),
  },
  bike: {
    size: [112, 70],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      spokes: ink(spokes(23, 47, 0, 20, 12) + spokes(89, 47, 0, 20, 12), 0.7, paint.charcoal),
      tyres: tube(discs(20.5, [23, 47], [89, 47]), paint.charcoal, 2),
      posts: tube('M41 20L38 10M80 17L77 4H86Q92 6 87 12', paint.steel, 2),
      frame: tube('M23 47L41 19H80L52 49ZM41 19L52 49M79 14L89 47', hue.main, 3),
      saddle: solid('M29 6Q38 6 48 8Q46 12 33 12Q28 11 29 6Z', paint.darkWood),
      crank: [solid(disc(52, 49, 5.5), paint.silver), ink('M52 49L57 59M53 59H62', 2.4)],
    }),
  },
  skateboard: {
    size: [62, 16],
    seat: [31, 4],
    options: { color: 'orange' },
    draw: ({ hue }) => ({
      wheels: [
        solid(discs(4.2, [15, 12], [47, 12]), paint.cream),
        flat(discs(1.2, [15, 12], [47, 12]), paint.outline),
      ],
      deck: tube('M2 1Q6 5 12 5H50Q56 5 60 1', hue.main, 2.6),
    }),
  },
  car: {
    size: [132, 60],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      body: solid(
        'M2 44V32Q3 25 12 23L25 5Q28 1 35 1H72Q79 1 83 6L98 22L120 26Q131 28 131 39V44Q131 49 126 49H7Q2 49 2 44Z',
        hue.main,
      ),
      windows: solid('M21 23L32 7H52V23ZM58 7H74Q77 7 79 10L90 23H58Z', paint.glass, 1.3),
      door: ink('M55 27V45M61 30H68M27 30H34', 1.5, hue.shade),
      lamps: [
        solid(box(121, 30, 9, 6, 3), paint.yellow, 1.2),
        solid(box(2, 30, 6, 7, 2), paint.orange, 1.2),
      ],
      wheels: wheels(12, 48, 29, 103),
    }),
  },
  bus: {
    size: [172, 84],
    options: { color: 'yellow' },
    draw: ({ hue }) => ({
      body: solid('M1 12Q1 1 12 1H152Q164 1 166 13L171 42V66Q171 72 165 72H7Q1 72 1 66Z', hue.main),
      stripe: flat(box(2, 46, 168, 6), hue.shade),
      windows: solid(
        repeated(4, (index) => box(9 + 28 * index, 13, 23, 25, 4)) + 'M152 13H166L170.5 41H152Z',
        paint.glass,
        1.3,
      ),
      door: solid(box(123, 13, 11, 55, 2) + box(134, 13, 11, 55, 2), paint.glass, 1.3),
      lamp: solid(box(163, 55, 8, 7, 2), paint.paper, 1.2),
      wheels: wheels(13, 71, 32, 104),
    }),
  },
  foodTruck: {
    size: [164, 104],
    options: { color: 'teal' },
    draw: ({ hue }) => ({
      body: solid(
        'M1 12Q1 2 11 2H118Q128 2 132 12L146 50Q163 53 163 66V86Q163 91 158 91H6Q1 91 1 86Z',
        hue.main,
      ),
      stripe: flat(box(2, 70, 160, 7), paint.paper),
      hatch: solid(box(17, 24, 82, 36), paint.cream),
      bottles: [
        solid('M28 60V48L31 42L34 48V60Z', paint.red, 1.2),
        solid('M39 60V48L42 42L45 48V60Z', paint.yellow, 1.2),
      ],
      cups: solid('M72 60L70 47H80L78 60ZM86 60L84 47H94L92 60Z', paint.white, 1.2),
      awning: times(6, (index) =>
        solid(
          `M${13 + 15 * index} 14h15v13q-7.5 9 -15 0Z`,
          index % 2 ? paint.paper : paint.red,
          1.3,
        ),
      ),
      shelf: solid(box(12, 59, 92, 5, 2), paint.wood),
      windscreen: solid('M112 18H127L138 50H112Z', paint.glass, 1.3),
      lamp: solid(box(154, 60, 8, 7, 3), paint.yellow, 1.2),
      wheels: wheels(13, 91, 34, 130),
    }),
  },
  lawnMower: {
    size: [88, 66],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      grassBag: solid('M36 40L17 31Q10 42 14 52H36Z', paint.tan),
      handle: tube('M3 3H10L40 46', paint.steel, 2.5),
      engine: [
        solid(box(46, 28, 24, 16, 5), paint.charcoal),
        ink('M52 34H64M52 38H64', 1.2, paint.silver),
      ],
      deck: solid('M28 57V47Q28 42 34 42H72Q86 44 87 57Z', hue.main),
      wheels: wheels(8.5, 57, 38, 75),
    }),
  },
  train: {
    size: [190, 66],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      wheels: wheels(7, 57, 22, 40, 132, 150),
      body: solid('M1 9Q1 2 8 2H130Q160 2 186 38Q192 54 174 54H1Z', paint.paper),
      stripe: solid('M1 36H184.500Q187.5 40 187 44H1Z', hue.main, 1.2),
      windows: solid(
        repeated(4, (index) => box(10 + 25 * index, 12, 19, 16, 4)) +
          'M142 12H156Q166 18 176 28H142Z',
        paint.water,
        1.3,
      ),
      door: [
        solid(box(113, 11, 19, 43, 2), hue.main, 1.3),
        solid(box(117, 15, 11, 14, 3), paint.water, 1.2),
      ],
      rail: ink('M0 65H190', 2.4),
    }),
  },
  plane: {
    size: [124, 52],
    options: { color: 'blue' },
    draw: ({ hue }) => ({
      farWing: solid('M56 20L46 5H55L78 20Z', hue.shade),
      fin: solid('M7 22L1 1H11L30 20Z', hue.main),
      body: solid('M5 20H98Q112 20 122 31Q124 39 104 39H42Q18 38 5 24Z', paint.white),
      windows: flat(
        repeated(7, (index) => disc(38 + 9 * index, 27, 2)) + 'M104 24H111L116 29H104Z',
        paint.navy,
      ),
      nearWing: solid('M54 33L38 51H49L80 33Z', hue.main),
    }),
  },
  boat: {
    size: [92, 88],
    foot: [46, 82],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      mainsail: solid('M44 4Q22 28 12 62H44Z', paint.white),
      jib: solid('M50 12Q72 34 80 62H50Z', paint.yellow),
      mast: tube('M46 2V70', paint.darkWood, 1.6),
      hull: solid('M2 69H91Q84 87 68 87H18Q6 84 2 69Z', hue.main),
      stripe: band('M9 75H82', paint.paper, 2.5),
    }),
  },
  kayak: {
    size: [112, 42],
    foot: [56, 32],
    options: { color: 'orange' },
    draw: ({ hue }) => ({
      hull: solid('M1 17Q56 12 111 17Q96 36 56 36T1 17Z', hue.main),
      seam: ink('M10 22Q56 32 102 22', 1.6, hue.shade),
      cockpit: solid(oval(54, 18, 17, 4.5), paint.charcoal),
      shaft: tube('M42 9L74 32', paint.wood, 1.6),
      blades: [
        [37, 6],
        [79, 35],
      ].map(([x, y]) => placed(solid(oval(0, 0, 9, 4), paint.yellow), { x, y, turn: 35 })),
    }),
  },
  submarine: {
    size: [96, 56],
    options: { color: 'yellow' },
    draw: ({ hue }) => ({
      periscope: tube('M56 14V3H63', paint.steel, 2.5),
      propeller: solid(oval(5, 30, 3.5, 8) + oval(5, 45, 3.5, 8), paint.steel),
      tower: solid(box(40, 11, 26, 16, 4), hue.shade),
      hull: solid('M6 37Q22 20 58 20Q95 20 95 38T58 55Q22 55 6 37Z', hue.main),
      portholes: solid(discs(5.5, [38, 37], [56, 37], [74, 37]), paint.glass),
    }),
  },
  drone: {
    size: [72, 32],
    options: { color: 'orange' },
    draw: ({ hue }) => ({
      legs: ink('M27 19L21 31H16M45 19L51 31H56', 2),
      arms: tube('M13 6V14H59V6', paint.charcoal, 2),
      rotors: solid(oval(13, 3.5, 12.5, 2.5) + oval(59, 3.5, 12.5, 2.5), paint.silver, 1.2),
      body: solid(box(23, 8, 26, 13, 6), hue.main),
      camera: [solid(disc(36, 24, 5), paint.charcoal), flat(disc(36, 24, 2), paint.water)],
    }),
  },
  rocket: {
    size: [38, 76],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      flame: [
        solid('M13 57Q10 67 19 76Q28 67 25 57Z', paint.orange),
        flat('M16 58Q15 65 19 69Q23 65 22 58Z', paint.yellow),
      ],
      fins: solid('M10 36Q0 46 1 63L12 55ZM28 36Q38 46 37 63L26 55Z', hue.main),
      body: solid('M19 1Q36 20 27 57H11Q2 20 19 1Z', paint.white),
      nose: solid('M19 1Q25 8 27.5 17H10.500Q13 8 19 1Z', hue.main),
      porthole: solid(disc(19, 29, 5), paint.water),
    }),
  },
  hotAirBalloon: {
    size: [64, 92],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      ropes: ink('M23 66L26 79M41 66L38 79', 1.2),
      envelope: solid('M23 67Q1 48 1 30Q3 1 32 1T63 30Q63 48 41 67Z', hue.main),
      stripe: solid('M27 67Q-2 12 32 1Q66 12 37 67Z', paint.paper, 1.2),
      middle: solid('M30 67Q19 14 32 1Q45 14 34 67Z', hue.main, 1.2),
      basket: solid('M23 78H41L39 91H25Z', paint.wood),
    }),
  },
};

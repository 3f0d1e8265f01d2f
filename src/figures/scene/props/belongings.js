import { hairColors, hues, paint } from '../../../theme/index.js';
import {
  band,
  box,
  disc,
  discs,
  flat,
  ink,
  merged,
  oval,
  repeated,
  solid,
  star,
  times,
  tube,
} from '../parts.js';

export const belongings = {
  shirt: {
    size: [68, 62],
    face: [15, 16, 38, 40],
    options: { color: 'teal' },
    draw: ({ hue }) => ({
      shirt: solid('M23 1Q34 7 45 1L56 6L67 22L57 29L53 23V61H15V23L11 29L1 22L12 6Z', hue.main),
      collar: solid('M23 1Q34 7 45 1Q43 12 34 12T23 1Z', hue.shade, 1.2),
      hem: ink('M18 57H50', 1.2, hue.shade),
    }),
  },
  sneaker: {
    size: [70, 38],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      upper: solid('M3 30Q1 14 5 4Q15 12 24 1Q36 15 54 18Q68 20 68 30Z', hue.main),
      toe: solid('M54 18Q68 20 68 30H50Q50 22 54 18Z', paint.paper, 1.2),
      laces: band('M29 9L25 14M36 13L32 18M43 16L40 21', paint.white, 2),
      patch: flat(disc(14, 20, 4), paint.paper),
      sole: solid(box(1, 29, 68, 8, 3.5), paint.white),
    }),
  },
  cap: {
    size: [56, 32],
    options: { color: 'blue' },
    draw: ({ hue }) => ({
      crown: [
        solid(disc(21, 3, 2.4), hue.shade),
        solid('M1 27Q0 4 21 4Q40 4 40 25Z', hue.main),
        ink('M21 5Q13 12 14 25', 1.2, hue.shade),
      ],
      peak: solid('M16 27Q30 19 41 22Q52 24 55 31Q44 28 36 31Q26 31 16 27Z', hue.shade),
    }),
  },
  backpack: {
    size: [50, 60],
    options: { color: 'orange' },
    draw: ({ hue }) => ({
      loop: ink('M19 8Q19 1 25 1T31 8', 2),
      sidePockets: solid(box(1, 34, 48, 21, 4), hue.shade),
      pack: solid('M6 26Q6 7 25 7T44 26V54Q44 59 39 59H11Q6 59 6 54Z', hue.main),
      pocket: [solid(box(12, 35, 26, 19, 4), hue.shade), ink('M12 42H38M32 42V47', 1.2)],
      patch: solid('M25 16L30 21L25 26L20 21Z', paint.paper, 1.1),
    }),
  },
  headphones: {
    size: [56, 56],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      headband: tube('M7 36Q3 3 28 3T49 36', paint.charcoal, 3.5),
      cups: solid(box(1, 32, 12, 21, 5) + box(43, 32, 12, 21, 5), hue.main),
      cushions: solid(box(10, 29, 8, 26, 4) + box(38, 29, 8, 26, 4), paint.cream),
    }),
  },
  guitar: {
    size: [42, 104],
    draw: () => ({
      body: solid(
        'M21 46Q37 46 36 60Q33 69 38 77Q47 103 21 103T4 77Q9 69 6 60Q5 46 21 46Z',
        paint.orange,
      ),
      neck: [
        solid(box(18, 14, 6, 48), hairColors.brown, 1.2),
        ink('M13 5H29M13 11H29', 2),
        solid(box(16, 1, 10, 15, 2), paint.wood),
      ],
      hole: flat(disc(21, 68, 6.5) + box(13, 86, 16, 4, 1.5), paint.outline),
      strings: ink('M19.7 14V87M22.3 14V87', 0.6, paint.paper),
    }),
  },
  speaker: {
    size: [44, 70],
    draw: () => ({
      cabinet: solid(box(1, 1, 42, 68, 5), paint.charcoal),
      cones: [
        solid(disc(22, 18, 8) + disc(22, 47, 15), paint.silver),
        solid(disc(22, 18, 3) + disc(22, 47, 6), paint.orange, 1.2),
      ],
    }),
  },
  microphone: {
    size: [32, 104],
    draw: () => ({
      stand: tube('M18 20V92M5 102L18 92L30 102', paint.steel, 1.6),
      handle: tube('M10 9L25 22', paint.charcoal, 4),
      grille: [solid(disc(8, 7.5, 6.5), paint.silver), ink('M5 12L12 3', 1)],
    }),
  },
  camera: {
    size: [56, 42],
    draw: () => ({
      top: [solid('M17 9L21 1H35L39 9Z', paint.silver), solid(box(6, 4, 8, 5, 1), paint.red, 1.2)],
      body: [solid(box(1, 8, 54, 33, 5), paint.silver), solid(box(1, 17, 54, 17), paint.teal, 1.2)],
      lens: [
        solid(disc(28, 25, 12), paint.charcoal),
        solid(disc(28, 25, 7), paint.water, 1.1),
        flat(disc(26, 23, 2), paint.white),
      ],
    }),
  },
  books: {
    options: { stack: 3 },
    shape: ({ stack }) => ({ size: [58, 12 * stack] }),
    draw: ({ stack, height }) =>
      times(stack, (index) => {
        const [x, y] = [[1, 6, 3][index % 3], height - 12 * (index + 1)];
        return {
          cover: solid(
            box(x, y, 51, 12, 3),
            [paint.teal, paint.red, paint.yellow, paint.blue][index % 4],
          ),
          pages: solid(`M${x + 51} ${y + 3}h-38q-3 3 0 6h38`, paint.paper, 1.1),
        };
      }),
  },
  pencil: {
    size: [12, 64],
    options: { color: 'yellow' },
    draw: ({ hue }) => ({
      eraser: solid(box(1, 52, 10, 11, 3), paint.pink),
      barrel: [
        solid(box(1, 14, 10, 38), hue.main),
        ink('M6 16V50', 1.2, hue.shade),
        solid(box(1, 51, 10, 5), paint.silver, 1.2),
      ],
      point: [solid('M1 14L6 1L11 14Z', paint.cream), flat('M4 6L6 1L8 6Z', paint.outline)],
    }),
  },
  balloon: {
    size: [34, 72],
    grip: [17, 70],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      string: ink('M17 42Q12 52 17 58T17 71', 1.1),
      skin: solid('M17 39Q1 32 1 17Q2 1 17 1T33 17Q33 32 17 39L20 43H14Z', hue.main),
      shine: band('M7 16Q8 9 13 7', paint.paper, 2),
    }),
  },
  candle: {
    options: { color: 'purple', level: 1 },
    shape: ({ level }) => ({ size: [36, 28 + 60 * level] }),
    draw: ({ hue, height }) => ({
      flame: [solid('M18 1Q28 14 18 17Q8 14 18 1Z', paint.yellow, 1.2), ink('M18 14V21', 1.3)],
      wax: solid(box(9, 20, 18, height - 24, 2), hue.main),
      dish: solid(`M1 ${height - 6}H35l-4 5.500H5Z`, paint.gold),
    }),
  },
  piggyBank: {
    size: [74, 66],
    face: [12, 26, 42, 28],
    draw: () => ({
      coin: solid(disc(33, 8, 7), paint.yellow),
      tail: ink('M7 36Q-1 35 2 29Q6 28 4 33', 1.5),
      body: merged(
        oval(36, 38, 29, 21) + box(17, 50, 10, 14.5, 3) + box(44, 50, 10, 14.5, 3),
        paint.pink,
      ),
      ear: solid('M47 21L57 12L59 27Z', hues.pink.shade),
      snout: solid(box(63, 32, 10, 14, 4), hues.pink.shade),
      eyeAndSlot: [flat(disc(57, 33, 1.8), paint.outline), ink('M26 22H40', 2.4)],
    }),
  },
  coin: {
    size: [26, 26],
    draw: () => ({
      coin: solid(disc(13, 13, 12.5), paint.yellow),
      stamp: [ink(disc(13, 13, 9), 1.1, paint.gold), flat(star(13, 13.5, 6), paint.gold)],
    }),
  },
  coins: {
    options: { stack: 5 },
    shape: ({ stack }) => ({ size: [32, 6 * stack + 10] }),
    draw: ({ stack }) => ({
      edges: solid(
        repeated(stack, (index) => `M1 ${5 + 6 * index}a15 4.5 0 0 0 30 0v6a15 4.5 0 0 1 -30 0Z`),
        paint.gold,
        1.2,
      ),
      top: [solid(oval(16, 5, 15, 4.5), paint.yellow, 1.2), ink(oval(16, 5, 8, 2), 1, paint.gold)],
    }),
  },
  cash: {
    size: [62, 38],
    draw: () => ({
      notes: [solid(box(6, 1, 55, 30, 2), paint.green), solid(box(1, 7, 55, 30, 2), paint.grass)],
      seal: flat(oval(28.5, 22, 10, 11.5) + discs(2.5, [9, 22], [48, 22]), paint.darkGreen),
      dollar: band(
        'M32 18Q25 15 25 19.500Q25 21.5 28.5 22T32 25Q32 29 25 26M28.5 14.500V29.5',
        paint.paper,
        1.5,
      ),
    }),
  },
};

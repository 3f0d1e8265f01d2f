import {
  band,
  box,
  disc,
  discs,
  flat,
  ink,
  placed,
  solid,
  sparkle,
  star,
  tube,
  wedge,
} from '@/figures/scene/parts';
import { hues, paint } from '@/theme';

const UNIT_COLORS = [paint.orange, paint.blue, paint.green, paint.purple, paint.yellow];

const flame = (color) => ({
  outer: solid(
    'M1 -40Q3 -31 10 -25Q15 -20 15 -13Q14 0 0 0T-15 -13Q-15 -21 -9 -27L-6 -22Q-7 -34 1 -40Z',
    color,
  ),
  core: flat('M0 -21Q8 -13 7 -8Q6 -3 0 -3T-7 -8Q-7 -14 0 -21Z', paint.yellow),
});

const pennant = (x, y, color) => ({
  cloth: solid(`M${x} ${y}l13 4.5l-13 4.5Z`, color),
  pole: ink(`M${x} ${y}v16`, 2),
});

export const learningBadges = {
  'first-lesson': () => ({
    stem: tube('M24 38V22', paint.darkGreen, 1.5),
    leftLeaf: solid('M23 27Q7 28 6 12Q22 11 23 27Z', paint.green),
    rightLeaf: solid('M24 22Q24 4 42 5Q42 23 24 22Z', paint.green),
    veins: ink('M23 27L14 19M24 22L34 13', 1.2),
    soil: solid('M8 44Q11 34 24 34T40 44Z', paint.darkWood),
  }),
  'ten-lessons': () => ({
    cover: solid(box(2, 13, 44, 28, 3), paint.blue),
    pages: solid('M24 12Q16 6 6 9V35Q16 33 24 38Q32 33 42 35V9Q32 6 24 12V38', paint.paper),
    print: ink('M10 16Q15 15 20 18M10 22Q15 21 20 24M10 28Q15 27 20 30', 1.4, paint.steel),
    ribbon: solid('M31 9L37 8V25L34 22L31 25Z', paint.red, 1.2),
  }),
  'thirty-lessons': () => ({
    books: [paint.teal, paint.red, paint.yellow].map((color, index) => {
      const [x, y] = [[4, 9, 5][index], 32 - 12 * index];
      return {
        cover: solid(box(x, y, 36, 12, 3), color),
        pages: solid(`M${x + 36} ${y + 3}h-25q-3 3 0 6h25`, paint.paper, 1.2),
      };
    }),
  }),
  'whole-course': () => ({
    cap: solid('M11 22V34Q24 43 37 34V22Z', paint.navy),
    board: solid('M24 7L46 18L24 29L2 18Z', hues.blue.shade),
    cord: band('M24 18L41 22V32', paint.yellow, 2),
    tassel: solid('M41 30L44.5 40H37.5Z', paint.yellow, 1.2),
    button: solid(disc(24, 18, 2.2), paint.yellow, 1.2),
  }),
  'perfect-lesson': () => ({
    star: solid(star(24, 26, 21), paint.yellow),
    heart: flat(star(24, 26, 10), paint.paper, 0.7),
    sparkles: flat(sparkle(8, 8, 6) + sparkle(40, 9, 5), paint.orange),
  }),
  'every-unit': () => ({
    units: UNIT_COLORS.map((color, index) =>
      solid(wedge(24, 24, 21, index / 5, (index + 1) / 5), color),
    ),
    dial: solid(disc(24, 24, 12.5), paint.paper),
    north: solid('M31 17L27 27L21 21Z', paint.red, 1.2),
    south: solid('M17 31L27 27L21 21Z', paint.silver, 1.2),
  }),
  'unit-complete': () => ({
    mountain: solid('M3 44L23 17L33 31L36 28L46 44Z', paint.teal),
    snow: solid('M23 17L30 27L26 30L23 27L19 30L15.5 27Z', paint.white),
    flag: pennant(23, 2, paint.red),
  }),
  'streak-3': () => ({
    flame: placed(flame(paint.orange), { x: 27, y: 31, scale: 0.72 }),
    match: tube('M13 44L26 28', paint.wood, 3),
    head: solid(disc(26.5, 27, 4), paint.red),
  }),
  'streak-7': () => ({
    logs: [tube('M8 43L40 35', paint.darkWood, 4), tube('M8 35L40 43', paint.wood, 4)],
    flame: placed(flame(paint.red), { x: 24, y: 37, scale: 0.88 }),
  }),
  'streak-30': () => ({
    page: solid(box(5, 7, 38, 38, 5), paint.paper),
    header: solid('M5 17V12Q5 7 10 7H38Q43 7 43 12V17Z', paint.red),
    rings: tube('M15 4V10M33 4V10', paint.silver, 1.5),
    flame: placed(flame(paint.orange), { x: 24, y: 42, scale: 0.56 }),
  }),
  'level-5': () => ({
    shield: solid('M24 3Q32 8 42 8V24Q41 38 24 45Q7 38 6 24V8Q16 8 24 3Z', paint.blue),
    chevrons: tube('M15 22L24 15L33 22M15 33L24 26L33 33', paint.yellow, 3),
  }),
  'level-10': () => ({
    crown: solid('M9 36L5 15L16 24L24 9L32 24L43 15L39 36Z', paint.yellow),
    rim: solid(box(8, 35, 32, 7, 2), paint.gold),
    pearls: solid(discs(3, [5, 13], [24, 7], [43, 13]), paint.paper),
    jewel: solid('M24 22L28 27L24 32L20 27Z', paint.red, 1.2),
  }),
  'hours-5': () => ({
    glass: solid('M12 7Q11 19 21 24Q11 29 12 41H36Q37 29 27 24Q37 19 36 7Z', paint.glass),
    sand: flat('M15 14H33Q31 20 24 23Q17 20 15 14ZM14 40Q18 33 24 31Q30 33 34 40Z', paint.orange),
    trickle: ink('M24 22V32', 1.4, paint.orange),
    ends: solid(box(8, 3, 32, 5, 2) + box(8, 40, 32, 5, 2), paint.darkWood),
  }),
};

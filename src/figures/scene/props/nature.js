import { hairColors, hues, paint, skinTones } from '../../../theme/index.js';
import { STEP } from '../canvas.js';
import {
  band,
  box,
  disc,
  discs,
  flat,
  ink,
  merged,
  oval,
  placed,
  solid,
  star,
  times,
  tube,
} from '../parts.js';

const leaf = (x, y, turn, scale = 1) =>
  placed(
    [solid('M0 0Q-11 -14 0 -28Q11 -14 0 0Z', paint.green), ink('M0 -2V-19', 1, paint.darkGreen)],
    { x, y, turn, scale },
  );

export const nature = {
  tree: {
    size: [92, 140],
    bulk: [
      [2, 0, 88, 86],
      [37, 86, 18, 54],
    ],
    draw: () => ({
      crown: merged(
        discs(21, [23, 44], [46, 23], [69, 44], [28, 64], [64, 64], [46, 52]),
        paint.green,
      ),
      leaves: ink('M22 42q4 5 9 1M50 22q4 5 9 1M64 50q4 5 9 1M40 40q3 4 7 1', 1.8, paint.darkGreen),
      trunk: solid(
        'M36 139Q42 116 40 90Q36 78 26 68Q38 72 45 81Q50 68 63 60Q54 74 52 90Q50 116 56 139Z',
        paint.darkWood,
      ),
    }),
  },
  pine: {
    size: [68, 124],
    bulk: [
      [18, 0, 32, 44],
      [4, 44, 60, 80],
    ],
    draw: () => ({
      trunk: solid(box(28, 102, 12, 21), paint.darkWood),
      boughs: [
        'M34 44L67 104Q34 113 1 104Z',
        'M34 20L60 73Q34 81 8 73Z',
        'M34 1L52 42Q34 48 16 42Z',
      ].map((tier) => solid(tier, paint.darkGreen)),
    }),
  },
  plant: {
    size: [50, 66],
    draw: () => ({
      stems: ink('M25 44V26', 2),
      leaves: [
        leaf(24, 42, -58),
        leaf(26, 42, 58),
        leaf(24, 34, -30, 0.9),
        leaf(26, 34, 30, 0.9),
        leaf(25, 29, 0),
      ],
      pot: [
        solid('M12 48H38L35 65H15Z', hues.orange.shade),
        solid(box(10, 42, 30, 7, 2), paint.orange),
      ],
    }),
  },
  sunflower: {
    size: [44, 104],
    draw: () => ({
      stem: tube('M22 100V34', paint.darkGreen, 1.8),
      leaves: [leaf(21, 82, -55, 0.85), leaf(23, 68, 55, 0.85)],
      petals: solid(star(22, 21, 20, { points: 12, waist: 0.66 }), paint.yellow, 1.3),
      seeds: solid(disc(22, 21, 9), hairColors.brown),
      soil: solid('M8 103Q22 90 36 103Z', paint.darkWood),
    }),
  },
  pond: {
    size: [150, 44],
    foot: [75, 26],
    options: { level: 0.3 },
    draw: ({ level }) => ({
      water: solid('M2 24Q2 4 56 2Q146 -2 148 20Q150 42 84 43Q2 44 2 24Z', paint.water),
      ripples: ink('M96 18q5 3 10 0t10 0M76 31q5 3 10 0t10 0', 1.4, paint.white),
      reeds: [
        ink('M139 28L137 6M143 28L146 8M141 28V14', 1.6, paint.darkGreen),
        band('M137 2V9M146 4L145.5 11', hairColors.brown, 4),
      ],
      lilyPads: times(Math.round(level * 16), (index) => {
        const [x, y] = [20 + 7.3 * index, [22, 32, 12][index % 3]];
        return solid(`M${x} ${y}l7 -2.500a8.5 4.5 0 1 0 0 5Z`, paint.green, 1);
      }),
    }),
  },
  mountain: {
    size: [170, 140],
    seat: [76, 3],
    bulk: [
      [58, 0, 36, 45],
      [32, 45, 104, 48],
      [6, 93, 158, 47],
    ],
    draw: () => ({
      rock: solid('M1 139L76 1L112 66L124 52L169 139Z', paint.steel),
      farSide: flat('M77 5L112 68L124 54L167 138H96L104 100L82 72Z', paint.charcoal, 0.25),
      snow: solid('M76 1L99 42L87 37L78 50L68 37L53 43Z', paint.white),
    }),
  },
  shadow: {
    foot: [0, 5],
    options: { length: 20 },
    shape: ({ length }) => ({ size: [length * STEP, 8], bulk: [[0.7 * length * STEP, 0, 1, 8]] }),
    draw: ({ width }) => flat(`M0 2L${width - 12} 0q12 0 12 4t-12 4L0 6Z`, paint.outline, 0.45),
  },
  dog: {
    size: [68, 54],
    draw: () => ({
      tail: tube('M12 27Q3 22 4 12', paint.wood, 3.5),
      farLegs: tube('M21 36V51h3M39 36V51h3', paint.darkWood, 4),
      nearLegs: tube('M14 34L12 51h4M46 34V51h4', paint.wood, 4.5),
      body: merged(
        box(9, 22, 42, 18, 9) + box(40, 3, 19, 26, 9) + box(50, 10, 16, 10, 5),
        paint.wood,
      ),
      collar: band('M41 22L55 26', paint.red, 3),
      ear: solid('M46 3Q36 3 37 18Q46 21 47 8Z', paint.darkWood),
      face: [
        flat(disc(53, 10, 1.5) + disc(65.5, 12, 2.5), paint.outline),
        ink('M57 17Q60 18.5 63 17', 1),
      ],
    }),
  },
  cat: {
    size: [42, 48],
    draw: () => ({
      tail: tube('M16 44Q1 45 4 28', paint.orange, 3.5),
      body: [
        solid('M12 47Q9 30 21 21H33Q40 34 37 47Z', paint.orange),
        ink('M25 37V46M31 37V46', 1.2),
      ],
      head: solid('M15 13V1L23 6H31L39 1V13Q41 25 27 25T15 13Z', paint.orange),
      face: flat(discs(1.4, [22, 14], [32, 14]) + 'M25 17H29L27 20Z', paint.outline),
      whiskers: ink('M19 18H12M19 20L13 23M35 18H42M35 20L41 23', 0.8),
    }),
  },
  fish: {
    size: [40, 24],
    options: { color: 'orange' },
    draw: ({ hue }) => ({
      fins: solid('M13 12L1 3Q4 12 1 21ZM17 6Q20 -2 28 4Z', hue.shade),
      body: solid('M9 12Q17 2 27 3Q35 4 39 13Q34 22 25 22Q16 21 9 12Z', hue.main),
      stripe: band('M23 6Q20 12 23 19', paint.paper, 2.6),
      eye: flat(disc(32, 11, 1.6), paint.outline),
    }),
  },
  bird: {
    size: [44, 30],
    draw: () => ({
      beak: solid('M37 14L44 17L37 19Z', paint.orange, 1.1),
      body: solid('M1 17L14 19L28 15Q32 9 37 13Q40 18 35 22Q24 33 10 25Z', paint.white),
      wing: solid('M27 20Q27 4 8 1Q11 16 19 22Z', paint.silver),
      eye: flat(disc(34, 15.5, 1.1), paint.outline),
    }),
  },
  diver: {
    size: [96, 38],
    draw: () => ({
      flippers: solid('M17 15L2 6L1 17ZM18 30L2 27L5 37Z', paint.yellow),
      legs: tube('M46 23L31 21L17 15M46 25L32 30H18', paint.navy, 6),
      airTank: solid(box(44, 9, 27, 10, 5), paint.yellow),
      torso: tube('M47 24H68', paint.navy, 11),
      arm: [solid(disc(90, 33, 3), skinTones[2], 1.2), tube('M66 26L75 33H85', paint.navy, 4.5)],
      head: [
        solid(disc(81, 19, 8.5), skinTones[2]),
        solid('M74 24Q69 10 82 10L86 12Q77 15 78 23Z', hairColors.black),
      ],
      mask: solid(box(81, 14, 10, 7, 3), paint.glass, 1.3),
      bubbles: ink(disc(92, 8, 2) + disc(88, 2.5, 1.5), 1.1, paint.white),
    }),
  },
  snowman: {
    size: [68, 92],
    draw: () => ({
      arms: ink('M20 50L3 38M8 42L7 34M48 50L65 38M60 42L61 34', 2.2, hairColors.brown),
      snow: [
        solid(oval(34, 73, 22, 18), paint.white),
        solid(disc(34, 50, 15), paint.white),
        solid(disc(34, 27, 12), paint.white),
      ],
      scarf: tube('M24 38Q34 42 44 38M27 40L25 51', paint.red, 3.5),
      hat: solid('M25 15V1H43V15H48V19H20V15Z', paint.charcoal),
      coal: flat(discs(1.5, [31, 25], [39, 25], [36, 50], [36, 57], [36, 73]), paint.outline),
      carrot: solid('M35 28L48 31L35 33Z', paint.orange, 1),
    }),
  },
};

import { hairColors, hues, paint, skinTones } from '../../../theme/index.js';
import { discs, flat, merged, oval, solid } from '../parts.js';

/* The head is centred on (0, 18) and faces right. `behind` is painted before the body. */

const FRINGE = 'M-12.5 21Q-15 3 0 3Q13 3 12.5 15Q7 14 3 9Q-2 15 -8 15Q-8 20 -12.5 21Z';
const SWEPT_BACK = 'M-12 17Q-14 3 0 3Q11 3 12 13Q5 8 -3 10Q-6 16 -12 17Z';

export const hairStyles = {
  short: (color) => ({
    over: solid('M-12 17Q-16 4 -4 2Q4 0 14 2Q15 10 9 11Q2 12 -5 10Q-6 16 -9 18Z', color),
  }),
  curly: (color) => ({
    behind: merged(discs(6, [-11, 18], [-11, 11], [-5, 6], [3, 5.5], [10, 10]), color),
    over: flat(discs(4.4, [-9, 12], [-4, 8], [2, 7], [8, 8]), color),
  }),
  long: (color) => ({
    behind: solid('M-14 16Q-14 3 0 3T14 16Q14 28 17 40H-18Q-14 28 -14 16Z', color),
    over: solid(FRINGE, color),
  }),
  ponytail: (color) => ({
    behind: solid('M-9 7Q-20 0 -22 13Q-22 22 -25 29Q-13 28 -12 14Z', color),
    over: solid(FRINGE, color),
  }),
  puffs: (color) => ({
    behind: solid(discs(6.5, [-11, 5], [10, 5]), color),
    over: solid(SWEPT_BACK, color),
  }),
  cap: (color) => ({
    over: [
      solid('M-12 11H-4Q-6 17 -9 18L-12 17Z', color),
      solid('M-12.5 12Q-12 1 0 1Q10 1 12 9Q19 9 21 12.5Z', paint.red),
    ],
  }),
  hijab: (color) => ({
    collar: solid(
      'M-14 17Q-14 2 0 2T14 17Q14 28 11 33Q14 42 1 47Q-15 43 -12 33Q-14 26 -14 17Z',
      color,
    ),
    opening: oval(2, 19, 9.5, 10.5),
  }),
};

const [fair, light, tan, brown, deep] = skinTones;

export const looks = [
  { skin: brown, hair: ['curly', hairColors.black], top: 'yellow', legs: paint.navy, hoodie: true },
  { skin: light, hair: ['ponytail', hairColors.brown], top: 'teal', legs: paint.charcoal },
  { skin: tan, hair: ['short', hairColors.black], top: 'red', legs: hues.blue.shade },
  { skin: deep, hair: ['puffs', hairColors.black], top: 'orange', legs: hues.teal.shade },
  { skin: fair, hair: ['cap', hairColors.fair], top: 'blue', legs: paint.darkWood, hoodie: true },
  { skin: tan, hair: ['hijab', paint.purple], top: 'pink', legs: paint.navy, sleeves: true },
  { skin: light, hair: ['short', hairColors.black], top: 'green', legs: paint.navy, glasses: true },
  { skin: fair, hair: ['long', hairColors.ginger], top: 'purple', legs: paint.blue, sleeves: true },
];

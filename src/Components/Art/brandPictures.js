import {
  band,
  box,
  disc,
  discs,
  flat,
  ink,
  placed,
  repeated,
  solid,
  sparkle,
  star,
  tube,
} from '@/figures/scene/parts';
import { colors, paint } from '@/theme';

/** Steps that climb to the right from wherever the path has got to, with rounded noses. */
const stairs = (count, run, rise, nose) =>
  repeated(count, () => `v${nose - rise}q0 ${-nose} ${nose} ${-nose}h${run - nose}`);

const pine = (x, y, scale, color) =>
  placed(flat('M0 -30L8 -16H5L11 -4H2V2H-2V-4H-11L-5 -16H-8Z', color), { x, y, scale });

export const brandMark = () => ({
  lip: flat(box(0, 0, 64, 64, 17), colors.rustDark),
  face: flat(box(2, 2, 60, 57, 15), colors.rustBright),
  flag: flat('M42 10L55 15L42 20Z', paint.yellow),
  pole: band('M42 10.5V29', colors.cream1, 2.6),
  steps: flat(
    `M13 49q-3 0 -3 -3v-1q0 -3 3 -3h10.5${stairs(2, 13.5, 7, 3)}q3 0 3 3V46q0 3 -3 3Z`,
    colors.cream1,
  ),
});

export const slopeBanner = () => ({
  sun: flat(disc(262, 52, 26), paint.yellow),
  farHills: flat('M0 74Q50 44 112 66T230 62T390 52V140H0Z', colors.rustBright, 0.55),
  farPines: [pine(34, 64, 0.8, colors.rustBright), pine(54, 61, 0.6, colors.rustBright)],
  nearHills: flat('M0 92Q70 72 140 82T280 62T390 66V140H0Z', colors.rustBright),
  nearPine: pine(104, 82, 1, paint.orange),
  slope: flat(`M-4 140V112H30${stairs(8, 38, 8, 4)}H394V140Z`, paint.orange),
  path: band(`M-4 112H30${stairs(8, 38, 8, 4)}H394`, colors.cream1, 4),
  foothill: flat('M0 140V132Q150 132 250 104T390 88V140Z', colors.rustTint, 0.35),
  pole: band('M336 46V8', colors.cream1, 3),
  flag: flat('M336 7L364 16L336 26Z', colors.cream1),
});

export const celebration = () => ({
  sky: flat(disc(60, 62, 52), colors.rustTint),
  hill: solid('M6 108Q30 100 42 80Q60 56 80 80Q92 100 114 108Q60 120 6 108Z', paint.green, 2),
  hillShade: flat(
    'M70 72Q75 75 80 82Q91 100 110 107.5Q96 111 80 112Q84 88 70 72Z',
    paint.darkGreen,
  ),
  steps: band('M32 105H48M41 97H55M48 89H60M54 81H63', paint.paper, 3.5),
  flag: solid('M61 17Q71 12 81 17T101 18L95 30L101 43Q91 47 81 42T61 42Z', colors.rustBright, 2),
  emblem: flat(star(77, 29, 7.5), paint.paper),
  pole: tube('M60 70V14', paint.paper, 3),
  knob: solid(disc(60, 11, 4), paint.yellow, 2),
  sparkles: solid(sparkle(28, 36, 11) + sparkle(100, 68, 8), paint.yellow),
  blueConfetti: ink('M15 62L20 66M42 14L44 20M108 46L113 43', 3.5, paint.blue),
  redConfetti: flat(discs(2.5, [36, 60], [14, 22], [84, 56], [20, 84]), paint.red),
});

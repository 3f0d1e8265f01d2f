import { hues, paint } from '../../../theme/index.js';
import { box, discs, flat, ink, merged, oval, repeated, solid } from '../parts.js';

/** A low heap of popcorn, from the centers of its kernels. */
const heap = (...centers) => [
  merged(discs(4.2, ...centers), paint.paper),
  flat(discs(1.5, ...centers.filter((_, index) => index % 2)), paint.yellow),
];

const TUB_WALL = 'M2 12A16 4 0 0 0 34 12V84A16 4 0 0 1 2 84Z';

/** Straight-sided packs at one scale: a prism 10 by 8 by 12, and a cylinder 8 across and 18 tall. */
export const popcornPacks = {
  popcornBox: {
    size: [56, 66],
    draw: () => ({
      opening: solid('M1 17L15 7H55L41 17Z', hues.red.shade),
      popcorn: heap(
        [9, 15],
        [14, 10],
        [20, 7],
        [27, 5.5],
        [34, 6],
        [41, 5.5],
        [47, 8],
        [42, 13],
        [35, 13],
        [29, 13],
        [23, 13],
        [17, 15],
      ),
      side: solid('M41 17L55 7V55L41 65Z', hues.red.shade),
      front: flat(box(1, 17, 40, 48), paint.white),
      stripes: flat(
        repeated(3, (index) => box(1 + 16 * index, 17, 8, 48)),
        paint.red,
      ),
      edge: ink(box(1, 17, 40, 48)),
    }),
  },
  popcornTub: {
    size: [36, 89],
    draw: () => ({
      opening: solid(oval(18, 12, 16, 4), hues.red.shade),
      popcorn: heap([7, 12], [11, 7.5], [18, 5.5], [25, 7.5], [29, 12], [22, 13], [15, 13]),
      wall: flat(TUB_WALL, paint.white),
      stripes: flat(
        'M2 12Q2 14 7 15V87Q2 86 2 84ZM14 16H22V88H14ZM34 12Q34 14 29 15V87Q34 86 34 84Z',
        paint.red,
      ),
      edge: ink(TUB_WALL),
    }),
  },
};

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
  spokes,
  star,
  tube,
  wedge,
} from '@/figures/scene/parts';
import { hues, paint } from '@/theme';

const tilted = (parts, turn) => placed(parts, { x: 24, y: 23, turn });

export const practiceBadges = {
  'first-mistake-cleared': () => ({
    eraser: tilted(
      {
        rubber: solid(box(-19, -9, 38, 18, 4), paint.pink),
        sleeve: solid(box(-4, -9.5, 24, 19, 2), paint.blue),
      },
      -42,
    ),
    cleanLine: ink('M20 43H42', 2),
    crumbs: flat(discs(1.5, [5, 41], [10, 44], [3, 35]), hues.pink.shade),
  }),
  'mistakes-10': () => ({
    broom: tilted(
      {
        handle: tube('M0 -24V2', paint.darkWood, 3),
        bristles: solid('M-6 5Q-11 13 -11 20H11Q11 13 6 5Z', paint.yellow),
        strands: ink('M-5 20L-4 14M0 20V12M5 20L4 14', 1.2),
        binding: solid(box(-7, 1, 14, 6, 2), paint.red),
      },
      36,
    ),
    sparkles: flat(sparkle(39, 33, 7) + sparkle(12, 10, 6), paint.teal),
  }),
  'mistakes-50': () => ({
    handle: tube('M16 16V11Q16 8 19 8H29Q32 8 32 11V16', paint.steel, 2.5),
    toolbox: solid(box(3, 15, 42, 27, 4), paint.red),
    lid: solid('M3 26V19Q3 15 7 15H41Q45 15 45 19V26Z', hues.red.shade),
    latches: solid(box(11, 22, 6, 9, 1.5) + box(31, 22, 6, 9, 1.5), paint.yellow, 1.2),
  }),
  'right-100': () => ({
    ribbons: solid('M15 28L9 43L16 41L20 46L25 31ZM33 28L39 43L32 41L28 46L23 31Z', paint.blue),
    rosette: solid(star(24, 20, 18, { points: 12, waist: 0.84 }), paint.green),
    tick: band('M16 20L22 26L32 14', paint.white, 4),
  }),
  'right-1000': () => ({
    handles: tube('M13 10H5Q4 22 16 24M35 10H43Q44 22 32 24', paint.gold, 1.8),
    stem: solid('M21 28L19 38H29L27 28Z', paint.gold),
    cup: solid('M11 4H37V15Q36 29 24 30Q12 29 11 15Z', paint.yellow),
    tick: ink('M18 16L22.5 20.5L30 12', 2.6),
    base: solid(box(13, 38, 22, 7, 2), paint.darkWood),
  }),
  'hard-25': () => ({
    gem: solid('M13 8H35L45 20L24 44L3 20Z', paint.water),
    glint: flat('M24 8L32 20L24 43L16 20Z', paint.glass),
    facets: ink('M3 20H45M13 8L16 20L24 44L32 20L35 8M16 20L24 8L32 20', 1.3),
  }),
  'grid-in-25': () => ({
    field: solid(box(3, 19, 38, 25, 5), paint.white),
    writing: ink('M9 37Q12 28 14 34T21 36', 2, paint.blue),
    pencil: placed(
      {
        rubber: solid(box(-4.5, -37, 9, 9, 2.5), paint.pink),
        barrel: solid(box(-4.5, -31, 9, 22), paint.yellow),
        point: solid('M-4.5 -9L0 0L4.5 -9Z', paint.cream),
        lead: flat('M-2 -4L0 0L2 -4Z', paint.outline),
      },
      { x: 22, y: 35, turn: 34 },
    ),
  }),
  'first-drill': () =>
    tilted(
      {
        bar: tube('M-21 0H21', paint.silver, 3.5),
        outerPlates: solid(box(-20, -8, 6, 16, 2) + box(14, -8, 6, 16, 2), hues.purple.shade),
        innerPlates: solid(box(-15, -13, 7, 26, 2.5) + box(8, -13, 7, 26, 2.5), paint.purple),
      },
      -28,
    ),
  'perfect-drill': () => ({
    rings: [solid(disc(22, 26, 19), paint.red), solid(disc(22, 26, 12.5), paint.paper, 1.2)],
    bull: solid(disc(22, 26, 6), paint.red, 1.2),
    feathers: solid('M34 14L35 7L40 2L41 7L46 8L41 13Z', paint.yellow, 1.3),
    shaft: ink('M22 26L40 8', 2.2),
  }),
  'first-mini-test': () => ({
    buttons: tube('M24 10V5M20 4H28M36 14L39 11', paint.steel, 2),
    body: solid(disc(24, 28, 18), paint.teal),
    face: solid(disc(24, 28, 13), paint.paper, 1.2),
    elapsed: flat(wedge(24, 28, 12, 0, 0.33), paint.yellow),
    marks: ink(spokes(24, 28, 10, 12, 4), 1.2),
    hand: ink('M24 28L32 32.5', 2.2),
  }),
  'first-module': () => ({
    board: solid(box(7, 5, 34, 41, 4), paint.darkWood),
    sheet: solid(box(11, 10, 26, 32, 1.5), paint.paper, 1.2),
    clip: solid(box(17, 2, 14, 9, 3), paint.silver),
    ticks: ink('M15 18l2 2l4 -4M15 27l2 2l4 -4M15 36l2 2l4 -4', 2, paint.darkGreen),
    lines: ink('M25 18H33M25 27H33M25 36H33', 1.8),
  }),
};

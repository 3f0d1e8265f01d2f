import { paint } from '../../../theme/index.js';
import {
  around,
  box,
  disc,
  discs,
  flat,
  ink,
  merged,
  repeated,
  solid,
  spokes,
  through,
  tube,
  wedge,
  xy,
} from '../parts.js';

const GRID_CELL = 16;

export const instruments = {
  thermometer: {
    size: [36, 130],
    options: { level: 0.5, color: 'red' },
    shape: ({ level }) => ({
      bulk: [
        [0, 99 - 86 * level, 36, 2],
        [0, 0, 36, 130],
      ],
    }),
    draw: ({ level, hue }) => ({
      board: solid(box(1, 1, 34, 128, 10), paint.paper),
      marks: ink(
        repeated(9, (index) => `M25 ${14 + 10.75 * index}h${index % 4 ? 3 : 6}`),
        1.1,
      ),
      glass: merged(box(13.5, 10, 7, 100, 3.5) + disc(17, 113, 8), paint.white),
      liquid: flat(box(14.5, 100 - 86 * level, 5, 10 + 86 * level) + disc(17, 113, 7), hue.main),
    }),
  },
  clock: {
    size: [56, 56],
    options: { hour: 10, minute: 10, color: 'red' },
    draw: ({ hour, minute, hue }) => ({
      rim: [solid(disc(28, 28, 27), hue.main), solid(disc(28, 28, 22.5), paint.white, 1.2)],
      marks: ink(spokes(28, 28, 18, 20.5, 12), 1.1),
      hourHand: ink(through([28, 28], around(28, 28, 11, (hour + minute / 60) / 12)), 2.8),
      minuteHand: ink(through([28, 28], around(28, 28, 17, minute / 60)), 1.8),
    }),
  },
  stopwatch: {
    size: [52, 62],
    options: { level: 0.3, color: 'teal' },
    draw: ({ level, hue }) => ({
      buttons: tube('M26 11V4M21 3H31M42 18L46 14', paint.steel, 3),
      body: [solid(disc(26, 36, 25), hue.main), solid(disc(26, 36, 20), paint.white, 1.2)],
      elapsed: flat(wedge(26, 36, 19, 0, level), paint.yellow),
      marks: ink(spokes(26, 36, 16, 18.5, 12), 1),
      hand: ink(through([26, 36], around(26, 36, 15, level)) + disc(26, 36, 1), 2),
    }),
  },
  battery: {
    size: [72, 36],
    options: { level: 0.6, color: 'green' },
    draw: ({ level, hue }) => ({
      shell: [solid(box(63, 11, 8, 14, 2), paint.steel), solid(box(1, 1, 65, 34, 7), paint.white)],
      charge: flat(box(5, 5, 57 * level, 26, Math.min(3, 28 * level)), hue.main),
      bolt: solid('M37 7L26 20H33L30 29L41 16H34Z', paint.yellow, 1.2),
    }),
  },
  balance: {
    size: [190, 50],
    draw: () => ({
      beam: tube('M40 8V24H150V8', paint.steel, 3.5),
      pans: solid(
        'M1 1H79Q74 10 62 10H18Q6 10 1 1ZM111 1H189Q184 10 172 10H128Q116 10 111 1Z',
        paint.yellow,
      ),
      pivot: [solid('M95 18L114 49H76Z', paint.teal), solid(disc(95, 24, 5), paint.paper)],
    }),
  },
  ruler: {
    size: [112, 20],
    draw: () => ({
      strip: solid(box(1, 1, 110, 18, 2), paint.yellow),
      marks: ink(
        repeated(21, (index) => `M${6 + 5 * index} 1v${index % 5 ? 5 : 10}`),
        1,
      ),
    }),
  },
  flask: {
    size: [48, 62],
    options: { color: 'green' },
    draw: ({ hue }) => {
      const glass = 'M18 4V22L2 54Q0 61 7 61H41Q48 61 46 54L30 22V4Z';
      return {
        glass: flat(glass, paint.glass),
        liquid: [
          flat('M11 36L2 54Q0 61 7 61H41Q48 61 46 54L37 36Z', hue.main),
          flat(discs(2.4, [18, 51], [29, 44], [32, 54]), paint.paper, 0.8),
        ],
        edge: [ink(glass), solid(box(15, 1, 18, 5, 2), paint.white)],
      };
    },
  },
  tiles: {
    options: { columns: 4, rows: 4, left: undefined, color: 'teal' },
    shape: ({ columns, rows }) => ({ size: [columns * GRID_CELL, rows * GRID_CELL] }),
    draw: ({ columns, rows, left = columns * rows, hue }) => {
      const corner = (index) => [
        GRID_CELL * (index % columns),
        GRID_CELL * Math.floor(index / columns),
      ];
      const squares = (count) =>
        repeated(count, (index) => box(...corner(index), GRID_CELL, GRID_CELL));
      return {
        gaps: solid(squares(columns * rows), paint.paper, 1.2),
        tiles: solid(squares(left), hue.main, 1.2),
        pattern: flat(
          repeated(left, (index) => `M${xy(corner(index))}m8 4l4 4l-4 4l-4 -4Z`),
          paint.paper,
          0.55,
        ),
      };
    },
  },
  photo: {
    size: [80, 60],
    draw: () => ({
      frame: [solid(box(0, 0, 80, 60, 2), paint.darkWood), flat(box(7, 7, 66, 46), paint.water)],
      view: [
        flat(disc(58, 19, 6), paint.sunlight),
        flat('M7 53V44L27 20L45 42L55 32L73 50V53Z', paint.darkGreen),
        flat('M27 20L34 29L27 27L20 29Z', paint.white),
      ],
      edge: ink(box(7, 7, 66, 46), 1.2),
    }),
  },
  seat: {
    size: [30, 36],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      back: solid(box(4, 1, 22, 24, 6), hue.main),
      cushion: solid(box(4, 21, 22, 8, 2), hue.shade),
      arms: solid(box(1, 16, 4, 19.5, 2) + box(25, 16, 4, 19.5, 2), paint.charcoal, 1.2),
    }),
  },
  pin: {
    size: [24, 34],
    spot: [12, 34],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      marker: solid('M12 33Q1 20 1 12Q2 1 12 1T23 12Q23 20 12 33Z', hue.main),
      hole: solid(disc(12, 12, 4), paint.white, 1.2),
    }),
  },
};

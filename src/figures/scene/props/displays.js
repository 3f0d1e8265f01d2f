import { hairColors, paint } from '../../../theme/index.js';
import { band, box, disc, discs, flat, ink, repeated, solid, star, tube } from '../parts.js';

/*
 * Props that grow to hold their text. `margins` are the [top, side, bottom] round the text,
 * `least` is the smallest [width, height] of the writing area, and `wrap` its greatest width.
 * Without text they show `scribble`.
 */

const scribble = ({ text, face: [x, y, width, height] }, color = paint.tan) =>
  !text &&
  band(
    repeated(
      3,
      (index) =>
        `M${x + 4} ${y + (height * (index + 1)) / 4}h${(width - 8) * [1, 0.6, 0.8][index]}`,
    ),
    color,
    2.5,
  );

const display = (holds, draw, more) => ({
  holds,
  draw: (options) => [draw(options), scribble(options)],
  ...more,
});

export const displays = {
  sign: display(
    { margins: [8, 9, 62], least: [40, 22], wrap: 116 },
    ({ width, height, hue }) => ({
      post: tube(`M${width / 2} ${height - 56}V${height - 2}`, paint.steel, 4),
      panel: [
        solid(box(0, 0, width, height - 54, 7), hue.main),
        flat(box(4, 4, width - 8, height - 62, 4), paint.white),
      ],
    }),
    { options: { color: 'teal' }, legs: 54 },
  ),
  easel: display(
    { margins: [10, 11, 36], least: [48, 46], wrap: 116 },
    ({ width, height }) => ({
      legs: tube(`M16 ${height - 28}l-6 26M${width - 16} ${height - 28}l6 26`, paint.darkWood, 3.5),
      slate: [
        solid(box(0, 0, width, height - 26, 4), paint.wood),
        solid(box(5, 5, width - 10, height - 36, 2), paint.slate, 1.2),
      ],
    }),
    { textColor: paint.white },
  ),
  board: display(
    { margins: [11, 13, 14], least: [110, 56], wrap: 176 },
    ({ width, height }) => ({
      slate: [
        solid(box(1, 0, width - 2, height - 3, 4), paint.wood),
        solid(box(6, 5, width - 12, height - 13, 2), paint.slate, 1.2),
      ],
      chalk: solid(box(width - 34, height - 9, 13, 4, 1), paint.white, 1),
      ledge: solid(box(0, height - 5, width, 5, 2), paint.darkWood),
    }),
    { textColor: paint.white },
  ),
  poster: display(
    { margins: [17, 8, 9], least: [44, 44], wrap: 124 },
    ({ width, height, hue }) => ({
      paper: solid(box(0, 0, width, height, 2), paint.white),
      header: [
        solid(box(0, 0, width, 12, 2), hue.main),
        flat(discs(1.8, [7, 6], [width - 7, 6]), paint.paper),
      ],
    }),
    { options: { color: 'orange' } },
  ),
  scoreboard: display(
    { margins: [16, 11, 10], least: [64, 26], wrap: 150 },
    ({ width, height }) => ({
      housing: [
        solid(box(0, 0, width, height, 6), paint.red),
        solid(box(5, 11, width - 10, height - 16, 3), hairColors.black),
      ],
      bulbs: flat(
        repeated(5, (index) => disc((width * (index + 1)) / 6, 5.8, 2.2)),
        paint.sunlight,
      ),
    }),
    { textColor: paint.sunlight },
  ),
  phone: display(
    { margins: [16, 8, 14], least: [34, 56], wrap: 96, tallness: 1.25 },
    ({ width, height }) => ({
      body: [
        solid(box(0, 0, width, height, 10), paint.navy),
        flat(box(4, 4, width - 8, height - 8, 7), paint.white),
      ],
      notch: band(`M${width / 2 - 6} 9h12`, paint.navy, 4),
      homeBar: band(`M${width / 2 - 9} ${height - 9}h18`, paint.steel, 2),
    }),
  ),
  laptop: display(
    { margins: [10, 19, 19], least: [66, 42], wrap: 140, tallness: 0.5 },
    ({ width, height }) => ({
      lid: [
        solid(box(9, 0, width - 18, height - 8, 6), paint.charcoal),
        flat(box(14, 5, width - 28, height - 19, 2), paint.white),
      ],
      base: [
        solid(`M0 ${height - 9}H${width}q0 9 -9 9H9q-9 0 -9 -9Z`, paint.silver),
        band(`M${width / 2 - 9} ${height - 6}h18`, paint.steel, 2.4),
      ],
    }),
  ),
  tv: display(
    { margins: [9, 9, 21], least: [96, 50], wrap: 150, tallness: 0.52 },
    ({ width, height }) => ({
      feet: tube(`M24 ${height - 14}l-7 12M${width - 24} ${height - 14}l7 12`, paint.steel, 2),
      screen: [
        solid(box(0, 0, width, height - 12, 4), paint.charcoal),
        flat(box(4, 4, width - 8, height - 20, 2), paint.glass),
      ],
    }),
  ),
  calculator: display(
    { margins: [9, 10, 62], least: [42, 18], wrap: 116 },
    ({ width, height, hue }) => {
      const step = (width - 9) / 4;
      const keys = (columns) =>
        repeated(4, (row) =>
          columns
            .map((column) => box(6 + column * step, height - 53 + row * 12, step - 3, 9, 2.5))
            .join(''),
        );
      return {
        body: solid(box(0, 0, width, height, 8), hue.shade),
        screen: solid(box(6, 6, width - 12, height - 65, 3), paint.mintWall, 1.2),
        keys: [solid(keys([0, 1, 2]), paint.paper, 1), solid(keys([3]), paint.yellow, 1)],
      };
    },
    { options: { color: 'blue' } },
  ),
  receipt: display({ margins: [9, 8, 26], least: [40, 40], wrap: 124 }, ({ width, height }) => ({
    paper: solid(
      `M0 0H${width}V${height}${repeated(7, () => `l${-width / 14} -4l${-width / 14} 4`)}Z`,
      paint.white,
    ),
    barcode: flat(
      repeated(9, (index) =>
        box(width / 2 - 17 + 4 * index, height - 20, [2.6, 1, 1.8, 1][index % 4], 10),
      ),
      paint.charcoal,
    ),
  })),
  ticket: display(
    { margins: [7, 17, 7], least: [30, 22], wrap: 96 },
    ({ width, height, hue }) => {
      const edge = height / 2 - 5;
      return {
        card: solid(
          `M0 0H${width}v${edge}a5 5 0 0 0 0 10V${height}H0v${-edge}a5 5 0 0 0 0 -10Z`,
          hue.main,
        ),
        panel: flat(box(13, 4, width - 26, height - 8, 3), paint.paper),
        stars: flat(
          [7, width - 7].map((x) => star(x, 7, 3.2) + star(x, height - 7, 3.2)).join(''),
          paint.paper,
        ),
      };
    },
    { options: { color: 'red' } },
  ),
  notebook: display({ margins: [17, 9, 10], least: [44, 48], wrap: 136 }, ({ width, height }) => {
    const rings = Math.floor(width / 12);
    return {
      pages: [
        solid(box(0, 7, width, height - 7, 4), paint.yellow),
        solid(box(0, 4, width, height - 8, 4), paint.white),
      ],
      spiral: ink(
        repeated(rings, (index) => `M${(width * (index + 0.5)) / rings} 1v9`),
        2,
      ),
    };
  }),
  calendar: display(
    { margins: [23, 8, 7], least: [40, 30], wrap: 100 },
    ({ width, height, hue }) => ({
      page: solid(box(0, 5, width, height - 5, 5), paint.white),
      header: solid(`M0 19V10q0 -5 5 -5H${width - 5}q5 0 5 5V19Z`, hue.main),
      rings: tube(`M13 2v8M${width - 13} 2v8`, paint.silver, 2),
    }),
    { options: { color: 'red' } },
  ),
  card: display(
    { margins: [22, 8, 7], least: [54, 18], wrap: 104 },
    ({ width, height, hue }) => ({
      plastic: [
        solid(box(0, 0, width, height, 6), hue.main),
        flat(box(4, 20, width - 8, height - 24, 3), paint.paper),
      ],
      chip: solid(box(8, 6, 13, 10, 2), paint.yellow, 1.1),
      waves: ink(`M${width - 15} 8q2 3 0 6m4 -8q4 5 0 10`, 1.4, paint.paper),
    }),
    { options: { color: 'purple' } },
  ),
};

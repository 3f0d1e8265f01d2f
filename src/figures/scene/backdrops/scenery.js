import { paint } from '../../../theme/index.js';
import { CANVAS } from '../canvas.js';
import { band, box, disc, flat, placed, repeated, through } from '../parts.js';

/* Pieces that several backdrops share. Scenery has no outlines, so that props stand out from it. */

/** Fills the picture from `top` down. */
export const below = (top, color) => flat(box(0, top, CANVAS.width, CANVAS.height - top), color);

export const cloud = (x, y, scale = 1) =>
  placed(flat(box(-26, 0, 54, 13, 6.5) + disc(-7, 1, 10) + disc(9, 3, 8), paint.white, 0.85), {
    x,
    y,
    scale,
  });

export const sun = (x, y) => [
  flat(disc(x, y, 23), paint.sunlight, 0.35),
  flat(disc(x, y, 16), paint.sunlight),
];

export const hills = (top, color) =>
  flat(`M0 ${top + 14}q50 -30 110 -4t110 -4t100 2V${CANVAS.height}H0Z`, color);

export const bush = (x, y, color) =>
  flat(disc(x - 13, y - 4, 10) + disc(x, y - 9, 14) + disc(x + 15, y - 3, 9), color);

export const farPines = (color, ...spots) =>
  flat(
    spots.map(([x, y]) => `M${x} ${y - 36}l9 17h-4l8 15h-11v5h-4v-5h-11l8 -15h-4Z`).join(''),
    color,
  );

export const windowPane = (x, y, width, height) => ({
  frame: flat(box(x - 4, y - 4, width + 8, height + 8, 4), paint.white),
  view: [
    flat(box(x, y, width, height), paint.sky),
    flat(`M${x} ${y + height}v-12q${width / 3} -14 ${width} 0v12Z`, paint.farHill),
  ],
  bars: band(`M${x + width / 2} ${y}v${height}M${x} ${y + height / 2}h${width}`, paint.white, 3),
});

export function bunting(sag, colorsInTurn) {
  const drop = (x) => 4 + sag * (1 - (x / 160 - 1) ** 2);
  const pennant = (left) =>
    `${through([left, drop(left)], [left + 18, drop(left + 18)], [left + 9, drop(left + 9) + 15])}Z`;
  return colorsInTurn.map((color, turn) =>
    flat(
      repeated(4, (index) => pennant(5 + 26.5 * (3 * index + turn))),
      color,
      0.55,
    ),
  );
}

export const gridLines = (top, bottom, step) =>
  repeated(Math.ceil(CANVAS.width / step), (index) => `M${step * index} ${top}V${bottom}`) +
  repeated(Math.ceil((bottom - top) / step), (index) => `M0 ${top + step * index}H${CANVAS.width}`);

/** A row of buildings, each [left, width, top], standing on `base`. */
export function skyline(blocks, base, wallColor, windowColor) {
  const windowsOf = ([left, width, top]) => {
    const columns = Math.floor((width - 6) / 15);
    const inset = (width - columns * 15 + 7) / 2;
    return repeated(columns * Math.floor((base - top - 14) / 20), (index) =>
      box(
        left + inset + 15 * (index % columns),
        top + 10 + 20 * Math.floor(index / columns),
        8,
        11,
      ),
    );
  };
  return {
    walls: flat(
      blocks.map(([left, width, top]) => box(left, top, width, base - top)).join(''),
      wallColor,
    ),
    windows: flat(blocks.map(windowsOf).join(''), windowColor, 0.55),
  };
}

import { UNITS_PER_EM } from './outlines.js';

/** TeX's strokes are thin beside the text font's medium weight, so each outline is also stroked. */
const EXTRA_WEIGHT = { regular: 19, bold: 46 };

/** Symbols as one path, in thousandths of an em, with the origin at the start of the baseline. */
export function outlineOf(symbols) {
  let path = '';
  for (const { x, y, glyphs } of symbols) {
    for (const { dx, dy, steps } of glyphs) {
      path += `M${Math.round(x * UNITS_PER_EM + dx)} ${Math.round(y * UNITS_PER_EM + dy)}${steps}`;
    }
  }
  return path;
}

/**
 * The props of the one SVG Path that draws a formula beside text of font size `size`,
 * with its baseline starting at (`x`, `y`). It is `formula.width * size` wide.
 */
export function paintFormula({ symbols }, { x = 0, y = 0, size, color, bold = false }) {
  return {
    d: outlineOf(symbols),
    transform: `translate(${x} ${y}) scale(${size / UNITS_PER_EM})`,
    fill: color,
    stroke: color,
    strokeWidth: bold ? EXTRA_WEIGHT.bold : EXTRA_WEIGHT.regular,
    strokeLinejoin: 'round',
  };
}

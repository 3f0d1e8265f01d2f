import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { paintFormula } from '@/typeset/paint';

/** Italic letters and the added weight reach a little outside a formula's box. */
const BLEED = 2;

/** No column is narrower than this, so shorter formulas need no measuring. */
export const ALWAYS_FITS = 48;

/** A formula's box in whole points, so that its baseline falls on a pixel as the text's does. */
export function boxOf(formula, size) {
  return {
    width: Math.ceil(formula.width * size),
    above: Math.max(0, Math.ceil(formula.height * size)),
    below: Math.max(0, Math.ceil(formula.depth * size)),
  };
}

/** Paints a formula as one path, `headroom` points under the top of a parent as wide as its box. */
export const Glyphs = memo(function Glyphs({ formula, size, color, bold, headroom = 0 }) {
  const { width, above, below } = boxOf(formula, size);
  return (
    <Svg
      width={width + 2 * BLEED}
      height={headroom + above + below + 2 * BLEED}
      style={styles.canvas}
    >
      <Path
        {...paintFormula(formula, { x: BLEED, y: BLEED + headroom + above, size, color, bold })}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -BLEED, start: -BLEED, pointerEvents: 'none' },
});

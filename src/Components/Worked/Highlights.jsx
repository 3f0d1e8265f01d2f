import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { boxOf } from '@/Components/Math';
import { colors } from '@/theme';
import { findChanges } from '@/typeset/planMove';

const PADDING_EMS = { x: 0.1, y: 0.16 };
// No tile is shorter than a digit. Close under a minus sign, the lip would make it an equals sign.
const DIGIT_EMS = 0.75;
const RADIUS_EMS = 0.22;
const LIP = 2.5;
const BLEED = 16;

/** A tinted tile behind each change. Its lip underlines the change for those who miss the colour. */
export function Highlights({ formula, size }) {
  const { width, above, below } = boxOf(formula, size);
  return (
    <Svg width={width + 2 * BLEED} height={above + below + 2 * BLEED} style={styles.canvas}>
      {findChanges(formula).map(({ left, right, top, bottom }, index) => {
        const height = Math.max(bottom - top, DIGIT_EMS) + 2 * PADDING_EMS.y;
        const y = BLEED + above + ((top + bottom - height) / 2) * size;
        const tile = {
          x: BLEED + (left - PADDING_EMS.x) * size,
          width: (right - left + 2 * PADDING_EMS.x) * size,
          height: height * size,
          rx: RADIUS_EMS * size,
        };
        return (
          <Fragment key={index}>
            <Rect {...tile} y={y + LIP} fill={colors.rust} />
            <Rect {...tile} y={y} fill={colors.rustTint} />
          </Fragment>
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -BLEED, start: -BLEED },
});

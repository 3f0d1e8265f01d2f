import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { boxOf } from '@/Components/Math';
import { colors } from '@/theme';
import { findChanges } from '@/typeset/planMove';

const PADDING_EMS = { x: 0.1, y: 0.16 };
const DIGIT_EMS = 0.75;
const RADIUS_EMS = 0.22;
const BLEED = 16;

/**
 * A tile behind each change, outlined for those who miss the colour. An underline would turn
 * − into = and < into ≤.
 */
export function Highlights({ formula, size }) {
  const { width, above, below } = boxOf(formula, size);
  return (
    <Svg width={width + 2 * BLEED} height={above + below + 2 * BLEED} style={styles.canvas}>
      {findChanges(formula).map(({ left, right, top, bottom }, index) => {
        const height = Math.max(bottom - top, DIGIT_EMS) + 2 * PADDING_EMS.y;
        return (
          <Rect
            key={index}
            x={BLEED + (left - PADDING_EMS.x) * size}
            y={BLEED + above + ((top + bottom - height) / 2) * size}
            width={(right - left + 2 * PADDING_EMS.x) * size}
            height={height * size}
            rx={RADIUS_EMS * size}
            fill={colors.rustTint}
            stroke={colors.rust}
          />
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -BLEED, start: -BLEED },
});

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { OUTLINE, colors, gradients, radii } from '@/theme';

const GROW = { transitionProperty: 'width', transitionDuration: 280 };

/** `share` runs from 0 to 1. */
export function ProgressBar({ share, label, gradient = 'rust', height = 18, style }) {
  const reducedMotion = useReducedMotion();
  const percent = Math.round(share * 100);
  const size = { width: `${percent}%`, minWidth: share > 0 ? height - 2 * OUTLINE : 0 };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }, style]}
    >
      <Animated.View style={[styles.fill, size, !reducedMotion && GROW]}>
        <LinearGradient colors={gradients[gradient]} style={StyleSheet.absoluteFill} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: OUTLINE,
    borderColor: colors.tan,
    backgroundColor: colors.cream4,
  },
  fill: { borderRadius: radii.pill, overflow: 'hidden' },
});

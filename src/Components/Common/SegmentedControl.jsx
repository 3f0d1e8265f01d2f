import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/hooks/useRoom';
import { lips, radii, space, tones } from '@/theme';

import { AppText } from './AppText';
import { Key } from './Key';

/** One choice among a few `options`, each `{ value, title }`. */
export function SegmentedControl({ label, options, value, onChange, style, ...textProps }) {
  const isLarge = useLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, isLarge && styles.wrapping, style]}
    >
      {options.map((option) => {
        const tone = option.value === value ? 'picked' : 'plain';
        return (
          <Key
            key={option.value}
            role="radio"
            label={option.title}
            aria-checked={option.value === value}
            tone={tone}
            lip={lips.small}
            radius={radii.small}
            onPress={() => onChange(option.value)}
            style={styles.segment}
            faceStyle={styles.face}
          >
            <AppText variant="supportBold" color={tones[tone].ink} centered {...textProps}>
              {option.title}
            </AppText>
          </Key>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  segment: { flexGrow: 1, flexShrink: 1 },
  face: { paddingHorizontal: space.sm },
});

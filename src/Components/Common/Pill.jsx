import { StyleSheet, View } from 'react-native';

import { radii, space, tones } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function Pill({ text, icon, tone = 'cream', style }) {
  const { face, edge, ink } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: face, borderColor: edge }, style]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <AppText variant="eyebrow" color={ink} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
  text: { flexShrink: 1 },
});

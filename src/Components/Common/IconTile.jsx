import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/hooks/useRoom';
import { tones } from '@/theme';

import { Icon } from './Icon';

/** An `optional` tile gives its room to the words beside it when text is large. */
export function IconTile({ icon, tone = 'accent', size = 52, round, optional }) {
  const isLarge = useLargeText();
  if (optional && isLarge) return null;

  const { face, ink } = tones[tone];
  const shape = { width: size, height: size, borderRadius: round ? size / 2 : size * 0.28 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: face }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

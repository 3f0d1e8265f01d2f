import { StyleSheet, View } from 'react-native';

import { radii, space, tones } from '@/theme';

/** A passive slab. What can be tapped is a Key. */
export function Card({ tone = 'plain', style, ...props }) {
  const { face, edge } = tones[tone];
  return (
    <View style={[styles.card, { backgroundColor: face, borderColor: edge }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1.5, padding: space.lg, gap: space.md },
});

import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '@/theme';

export function Inset({ children }) {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  inset: { padding: space.md, borderRadius: radii.control, backgroundColor: colors.white },
});

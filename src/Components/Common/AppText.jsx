import { StyleSheet, Text } from 'react-native';

import { colors, textStyles } from '@/theme';

export function AppText({ variant = 'body', color = colors.ink, centered, style, ...props }) {
  return (
    <Text style={[variants[variant], { color }, centered && styles.centered, style]} {...props} />
  );
}

const variants = StyleSheet.create(textStyles);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

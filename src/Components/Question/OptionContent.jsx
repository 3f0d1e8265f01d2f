import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/Components/Figure';
import { Prose } from '@/Components/Math';
import { space } from '@/theme';

/** It is `silent` inside a key, whose own label already speaks it. */
export const OptionContent = memo(function OptionContent({ option, silent, ...textProps }) {
  return (
    <View aria-hidden={silent} style={styles.content}>
      {option.text ? <Prose text={option.text} {...textProps} /> : null}
      {option.figure && <Figure compact figure={option.figure} />}
    </View>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, gap: space.xs },
});

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common';
import { Prose } from '@/Components/Math';
import { colors, space } from '@/theme';

/** A small heading over some prose, or over its children. */
export function Note({ title, color = colors.softInk, text, variant, children }) {
  return (
    <View style={styles.note}>
      <AppText variant="eyebrow" color={color}>
        {title}
      </AppText>
      {text ? <Prose text={text} variant={variant} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.xs },
});

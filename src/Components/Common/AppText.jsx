import { Platform, StyleSheet, Text } from 'react-native';

import { withRunsInOrder } from '@/i18n/bidi';
import { colors, mostTextScale, textStyles } from '@/theme';

import { useWriting } from './Direction';
import { variantStyle } from './textStyle';

function prepared(text, variant, { tag, direction }) {
  if (direction === 'rtl') return withRunsInOrder(text);
  // `textTransform` follows the phone's language, and would lose the dot of a Turkish İ.
  return tag === 'tr' && textStyles[variant].textTransform ? text.toLocaleUpperCase(tag) : text;
}

/** The font follows the letters of the text, so English keeps ours in any interface. */
export function AppText({
  variant = 'body',
  color = colors.ink,
  centered,
  atEnd,
  style,
  ...props
}) {
  const { direction, language } = useWriting();
  const text = typeof props.children === 'string' ? props.children : '';
  const alignment = centered ? styles.centered : styles[atEnd ? `${direction}End` : direction];

  return (
    <Text
      maxFontSizeMultiplier={mostTextScale[variant]}
      style={[variantStyle(variant, text), { color }, alignment, style]}
      {...props}
    >
      {text ? prepared(text, variant, language) : props.children}
    </Text>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  ltr: { textAlign: 'left' },
  ltrEnd: { textAlign: 'right' },
  // Phones swap left and right in a right-to-left layout, and have no 'start'.
  rtl: { textAlign: Platform.OS === 'web' ? 'right' : 'left' },
  rtlEnd: { textAlign: Platform.OS === 'web' ? 'left' : 'right' },
});

import { StyleSheet, TextInput, View } from 'react-native';

import { OUTLINE, colors, fonts, radii, space } from '@/theme';

import { AppText } from './AppText';
import { Notice } from './Notice';

export function TextField({ label, help, error, style, ...props }) {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="supportBold">{label}</AppText>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={colors.fieldOutline}
        style={[styles.input, error && styles.invalid]}
        {...props}
      />
      {error ? <Notice text={error} /> : null}
      {help && !error ? (
        <AppText variant="support" color={colors.softInk}>
          {help}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    minHeight: 56,
    paddingHorizontal: space.lg,
    borderRadius: radii.control,
    borderWidth: OUTLINE,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.white,
    color: colors.ink,
    fontFamily: fonts.body,
    fontSize: 18,
  },
  invalid: { borderColor: colors.red },
});

import { StyleSheet } from 'react-native';

import { fontSizeFor, scriptGroupOf, textStyleFor } from '@/theme';

const made = {};

/** `textStyleFor` as a style sheet entry, made once for each variant, script and size. */
export function variantStyle(variant, text) {
  const key = `${variant} ${scriptGroupOf(text)?.name} ${fontSizeFor(variant, text)}`;
  made[key] ??= StyleSheet.create({ text: textStyleFor(variant, text) }).text;
  return made[key];
}

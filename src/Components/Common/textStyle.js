import { StyleSheet } from 'react-native';

import { scriptGroupOf, textStyleFor } from '@/theme';

const made = {};

/** `textStyleFor` as a style sheet entry, made once for each variant and script. */
export function variantStyle(variant, text) {
  const key = `${variant} ${scriptGroupOf(text)?.name}`;
  made[key] ??= StyleSheet.create({ text: textStyleFor(variant, text) }).text;
  return made[key];
}

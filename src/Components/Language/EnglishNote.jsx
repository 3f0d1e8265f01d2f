import { StyleSheet } from 'react-native';

import { LeftToRight } from '@/Components/Common';
import { ENGLISH } from '@/i18n/languages';
import { colors, space } from '@/theme';

/** Sets English apart from the translation above it. */
export function EnglishNote({ children }) {
  return (
    <LeftToRight testID="english" lang={ENGLISH} style={styles.note}>
      {children}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  note: {
    alignSelf: 'stretch',
    marginTop: 6,
    paddingStart: space.sm,
    borderStartWidth: 3,
    borderColor: colors.blue,
  },
});

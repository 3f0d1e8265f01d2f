import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common';
import { Formula } from '@/Components/Math';
import { useTranslation } from '@/i18n';
import { entryTex, readEntry } from '@/rules/gridInEntry';
import { BAR_TEXT_SCALE, colors, space } from '@/theme';

/** The entry as it will be graded, so that 31/2 is not taken for three and a half. */
export function EntryPreview({ entry }) {
  const { t } = useTranslation();
  const { text } = readEntry(entry);
  return (
    <View style={styles.preview}>
      {text && (
        <>
          <AppText
            variant="caption"
            color={colors.softInk}
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={styles.label}
          >
            {t('question.gridIn.readsAs')}
          </AppText>
          <View testID="entry-preview">
            <Formula display tex={entryTex(text)} size={18} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1, lineHeight: 14 },
});

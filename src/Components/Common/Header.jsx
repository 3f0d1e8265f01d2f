import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { BAR_TEXT_SCALE, colors, column, space } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Children are the actions at the end of the row. */
export function Header({ title, onBack, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
        <AppText
          role="heading"
          variant="header"
          numberOfLines={3}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderColor: colors.cream4 },
  row: {
    ...column,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  title: { flex: 1, marginHorizontal: space.xs },
});

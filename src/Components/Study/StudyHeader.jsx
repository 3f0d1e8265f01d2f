import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CalculatorButton } from '@/Components/Calculator';
import { AppText, IconButton, ProgressBar } from '@/Components/Common';
import { GlobeButton } from '@/Components/Language/GlobeButton';
import { ReferenceButton } from '@/Components/Reference';
import { useTranslation } from '@/i18n';
import { BAR_TEXT_SCALE, colors, column, space } from '@/theme';

/** Closing asks nothing, because every step and answer is already saved. */
export function StudyHeader({ title, share, withTools }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <IconButton icon="close" tone="cream" label={t('common.close')} onPress={navigation.goBack} />
      <View style={styles.place}>
        <AppText
          role="heading"
          variant="captionBold"
          color={colors.softInk}
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {title}
        </AppText>
        <ProgressBar label={title} share={share} height={16} />
      </View>
      {withTools && <ReferenceButton />}
      {withTools && <CalculatorButton />}
      <GlobeButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  place: { flex: 1, gap: 2, marginHorizontal: space.xs },
});

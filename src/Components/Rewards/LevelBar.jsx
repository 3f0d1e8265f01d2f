import { StyleSheet, View } from 'react-native';

import { AppText, ProgressBar } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { levelProgress } from '@/rules/xp';
import { colors, space } from '@/theme';

export function LevelBar({ xp }) {
  const { t } = useTranslation();
  const { level, xpToNext, share } = levelProgress(xp);
  const toNext = t('rewards.toNextLevel', { xp: xpToNext, level: level + 1 });

  return (
    <View style={styles.level}>
      <View style={styles.row}>
        <AppText variant="title">{t('rewards.level', { count: level })}</AppText>
        <AppText variant="label" color={colors.rust}>
          {t('rewards.xp', { xp })}
        </AppText>
      </View>
      <ProgressBar label={toNext} share={share} gradient="green" height={24} />
      <AppText variant="support" color={colors.softInk}>
        {toNext}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  level: { gap: space.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});

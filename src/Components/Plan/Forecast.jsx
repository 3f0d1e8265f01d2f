import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { colors, space } from '@/theme';

import { PaceLine } from './PaceLine';
import { useDateWords } from './useDateWords';

// Past this, "all of them" is no advice at all.
const MOST_MINUTES_TO_SUGGEST = 180;

export function Forecast({ pace, onLayout }) {
  const { t, formatDuration } = useTranslation();
  const { nameDay } = useDateWords();
  const { daysLeft, lessonsThatFit, lessonsNeeded, minutesToFitAll, moduleDates } = pace;
  const couldFitAll = lessonsThatFit < lessonsNeeded && minutesToFitAll <= MOST_MINUTES_TO_SUGGEST;

  return (
    <Card tone="cream" aria-live="polite" onLayout={onLayout} style={styles.card}>
      {daysLeft > 0 && (
        <AppText variant="title" color={colors.rust}>
          {t('plan.pace.daysLeft', { count: daysLeft })}
        </AppText>
      )}
      <PaceLine pace={pace} variant="bodyBold" />
      {daysLeft > 0 && couldFitAll && (
        <AppText variant="support" color={colors.softInk}>
          {t('plan.pace.toFitAll', { time: formatDuration(60 * minutesToFitAll) })}
        </AppText>
      )}
      {moduleDates.length > 0 && (
        <View style={styles.module}>
          <Icon name="timer" size={18} color={colors.rust} />
          <AppText variant="support" style={styles.words}>
            {t('plan.pace.nextModule', { date: nameDay(moduleDates[0]) })}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  module: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});

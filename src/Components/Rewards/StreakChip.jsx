import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Dialog, Icon, Key, ProgressBar } from '@/Components/Common';
import { useStored } from '@/hooks/useStored';
import { useTranslation } from '@/i18n';
import { ANSWERS_FOR_A_DAY } from '@/rules/streak';
import { BAR_TEXT_SCALE, colors, lips, radii, space } from '@/theme';

/** The streak, and how far today is from counting. A tap explains it. */
export function StreakChip() {
  const { t, formatNumber } = useTranslation();
  const streak = useStored('streak', ({ progress }) => progress.streak());
  const [explaining, setExplaining] = useState(false);
  if (!streak) return null;

  const { current, todayCounts, answersToday } = streak;
  const title = current ? t('rewards.streak', { count: current }) : t('rewards.noStreak');
  const today = todayCounts
    ? t('rewards.todayCounts')
    : t('rewards.todayNeeds', { count: ANSWERS_FOR_A_DAY - answersToday });
  const close = () => setExplaining(false);

  return (
    <>
      <Key
        label={t('rewards.streakLabel', { title, today })}
        tone={todayCounts ? 'accent' : 'plain'}
        lip={lips.small}
        radius={radii.small}
        onPress={() => setExplaining(true)}
        faceStyle={styles.face}
      >
        <Icon name={todayCounts ? 'flame' : 'flame-outline'} size={20} color={colors.rust} />
        <AppText
          variant="label"
          color={colors.rustDark}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.count}
        >
          {formatNumber(current)}
        </AppText>
        {todayCounts ? (
          <Icon name="checkmark-circle" size={18} color={colors.green} />
        ) : (
          <AppText
            variant="captionBold"
            color={colors.softInk}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={styles.today}
          >
            {t('common.fraction', { part: answersToday, whole: ANSWERS_FOR_A_DAY })}
          </AppText>
        )}
      </Key>
      {explaining && (
        <Dialog icon="flame" title={title} message={today} onClose={close}>
          <ProgressBar label={today} share={todayCounts ? 1 : answersToday / ANSWERS_FOR_A_DAY} />
          <Button title={t('common.done')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', gap: 2, paddingHorizontal: space.sm },
  count: { marginEnd: 6 },
  today: { paddingStart: space.sm, borderStartWidth: 1, borderColor: colors.tan },
});

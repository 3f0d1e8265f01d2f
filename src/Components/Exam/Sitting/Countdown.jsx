import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Key } from '@/Components/Common';
import { useActiveTest } from '@/hooks/useActiveTest';
import { WARNING_SECONDS, secondsLeft } from '@/rules/testSession';
import { BAR_TEXT_SCALE, colors, radii, space } from '@/theme';

import { useTestWords } from '../useTestWords';

function Digits({ time, color }) {
  return (
    <AppText
      testID="countdown"
      variant="title"
      color={color}
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
      style={styles.digits}
    >
      {time}
    </AppText>
  );
}

/** It can be hidden until the last five minutes. */
export function Countdown() {
  const { t, formatClock } = useTestWords();
  const [isHidden, setHidden] = useState(false);
  const seconds = useActiveTest(secondsLeft);
  const time = formatClock(seconds);

  if (seconds <= WARNING_SECONDS) {
    return (
      <View
        accessible
        role="timer"
        aria-label={t('exam.sitting.timeLeft', { time })}
        style={styles.urgent}
      >
        <Icon name="alarm" size={18} color={colors.red} />
        <Digits time={time} color={colors.redDark} />
      </View>
    );
  }

  return (
    <Key
      tone={null}
      label={isHidden ? t('exam.sitting.showTimer') : t('exam.sitting.hideTimer', { time })}
      onPress={() => setHidden(!isHidden)}
    >
      {isHidden ? <Icon name="timer-outline" /> : <Digits time={time} />}
      <AppText
        variant="captionBold"
        color={colors.rust}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {t(isHidden ? 'exam.sitting.show' : 'exam.sitting.hide')}
      </AppText>
    </Key>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  urgent: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radii.small,
    backgroundColor: colors.redTint,
  },
});

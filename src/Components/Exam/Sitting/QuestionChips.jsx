import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Key } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { isAnswered } from '@/rules/testSession';
import { MIN_TARGET, OUTLINE, colors, lips, radii, tones } from '@/theme';

const RING_GAP = 2;
export const CHIP_SIZE = MIN_TARGET + 2 * (RING_GAP + OUTLINE);

const Chip = memo(function Chip({ index, answered, flagged, current, onPress }) {
  const { t, formatNumber } = useTranslation();
  const tone = answered ? 'blue' : 'plain';
  const question = t(`exam.sitting.chip.${answered ? 'answered' : 'blank'}`, { number: index + 1 });

  return (
    <View style={[styles.ring, current && styles.currentRing]}>
      <Key
        label={flagged ? t('exam.sitting.chip.flagged', { question }) : question}
        aria-current={current}
        // Phones have no aria-current.
        accessibilityState={{ selected: current }}
        tone={tone}
        lip={lips.small}
        radius={radii.small}
        onPress={() => onPress(index)}
      >
        <AppText variant="label" color={tones[tone].ink} maxFontSizeMultiplier={1.4}>
          {formatNumber(index + 1)}
        </AppText>
      </Key>
      {flagged && (
        <View style={styles.flag}>
          <Icon name="flag" size={11} color={colors.white} />
        </View>
      )}
    </View>
  );
});

/** A chip for each question: filled once answered, with its flag, and ringed when current. */
export function QuestionChips({ session, onPress }) {
  const { questionIds, items, flagged, position } = session;
  return questionIds.map((id, index) => (
    <Chip
      key={id}
      index={index}
      answered={isAnswered(items[index])}
      flagged={flagged.includes(id)}
      current={index === position}
      onPress={onPress}
    />
  ));
}

const styles = StyleSheet.create({
  ring: {
    padding: RING_GAP,
    borderRadius: radii.control,
    borderWidth: OUTLINE,
    borderColor: 'transparent',
  },
  currentRing: { borderColor: colors.rust },
  flag: {
    position: 'absolute',
    top: -4,
    end: -4,
    width: 21,
    height: 21,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.white,
    backgroundColor: colors.rust,
    pointerEvents: 'none',
  },
});

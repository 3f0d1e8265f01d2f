import { StyleSheet, View } from 'react-native';

import { AppText, Card, Pill, StatRow } from '@/Components/Common';
import { Inset } from '@/Components/Progress/Inset';
import { useReaderFocus } from '@/hooks/useReaderFocus';
import { XP } from '@/rules/xp';
import { colors, space } from '@/theme';

import { useTestWords } from '../useTestWords';

export function ScoreBand({ result }) {
  const { t, formatScore } = useTestWords();
  const score = useReaderFocus();
  const { kind, range, sectionScore, correct, total, timeFactor, secondMix } = result;
  const remarks = [
    timeFactor > 1 && t('exam.result.extendedTime', { factor: timeFactor }),
    result.ranOutOfTime && t('exam.result.ranOut'),
    secondMix && t(`exam.result.${secondMix}`),
  ].filter(Boolean);
  const stats = [
    { label: t('common.correct'), value: t('common.fraction', { part: correct, whole: total }) },
    { label: t('exam.result.xp'), value: t('exam.result.gain', { xp: correct * XP.testAnswer }) },
  ];

  return (
    <Card tone="cream">
      <View ref={score} accessible>
        <AppText variant="eyebrow" color={colors.softInk} centered>
          {t(range ? 'exam.result.estimate' : 'exam.result.yourScore')}
        </AppText>
        <AppText testID="test-score" variant="score" centered>
          {formatScore(result)}
        </AppText>
        {sectionScore && (
          <AppText variant="header" color={colors.rust} centered>
            {t('exam.result.likely', { score: sectionScore })}
          </AppText>
        )}
      </View>
      {remarks.length > 0 && (
        <View style={styles.remarks}>
          {remarks.map((text) => (
            <Pill key={text} tone="plain" text={text} />
          ))}
        </View>
      )}
      <Inset>
        <StatRow stats={stats} variant="section" />
      </Inset>
      {range && (
        <AppText variant="support" color={colors.softInk} centered>
          {t(`exam.result.caveat.${kind}`)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  remarks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});

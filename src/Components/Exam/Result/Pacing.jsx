import { StyleSheet, View } from 'react-native';

import { AppText, Card, LeftToRight, Section, StatRow } from '@/Components/Common';
import { OUTLINE, colors, space } from '@/theme';

import { useTestWords } from '../useTestWords';

const CHART_HEIGHT = 88;
const HABITS = ['slow', 'rushed', 'skipped'];

function TimeChart({ answers, evenSeconds }) {
  const { t, formatClock, nameQuestion } = useTestWords();
  const [slowest] = [...answers].sort((a, b) => b.seconds - a.seconds);
  const heightOf = (seconds) =>
    (CHART_HEIGHT * seconds) / Math.max(slowest.seconds, 1.2 * evenSeconds);
  const label = t('exam.pacing.chart', {
    time: formatClock(slowest.seconds),
    question: nameQuestion(slowest),
  });
  const endName = ({ module, number }) =>
    module ? t('exam.moduleOfTwo', { module }) : nameQuestion({ number });

  return (
    <LeftToRight accessible role="img" aria-label={label}>
      <View style={styles.bars}>
        {answers.map(({ questionId, seconds }) => (
          <View
            key={questionId}
            style={[
              styles.bar,
              seconds > evenSeconds && styles.longBar,
              { height: heightOf(seconds) },
            ]}
          />
        ))}
        <View style={[styles.evenLine, { bottom: heightOf(evenSeconds) }]} />
      </View>
      <View style={styles.axis}>
        {[answers[0], answers.at(-1)].map((answer) => (
          <AppText key={answer.questionId} variant="caption" color={colors.softInk}>
            {endName(answer)}
          </AppText>
        ))}
      </View>
    </LeftToRight>
  );
}

export function Pacing({ result: { pacing, answers } }) {
  const { t, formatClock } = useTestWords();
  const advice = HABITS.filter((habit) => pacing[habit] > 0).map((habit) =>
    t(`exam.pacing.${habit}`, { count: pacing[habit] }),
  );
  const stats = [
    {
      label: t('exam.pacing.used', { time: formatClock(pacing.allowedSeconds) }),
      value: formatClock(pacing.usedSeconds),
    },
    { label: t('exam.pacing.average'), value: formatClock(pacing.averageSeconds) },
  ];

  return (
    <Section title={t('exam.pacing.title')}>
      <Card>
        <StatRow stats={stats} />
        <TimeChart answers={answers} evenSeconds={pacing.evenSeconds} />
        <AppText variant="support" color={colors.softInk}>
          {t('exam.pacing.even', { time: formatClock(pacing.evenSeconds) })}
        </AppText>
        {(advice.length > 0 ? advice : [t('exam.pacing.steady')]).map((sentence) => (
          <AppText key={sentence} variant="supportBold">
            {sentence}
          </AppText>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: {
    flex: 1,
    minHeight: OUTLINE,
    borderTopStartRadius: 3,
    borderTopEndRadius: 3,
    backgroundColor: colors.tan,
  },
  longBar: { backgroundColor: colors.rustBright },
  evenLine: {
    position: 'absolute',
    start: 0,
    end: 0,
    height: 1.5,
    backgroundColor: colors.softInk,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: space.xs },
});

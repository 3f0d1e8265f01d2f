import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Key } from '@/Components/Common';
import { useLargeText } from '@/hooks/useRoom';
import { colors, lips, space } from '@/theme';

import { useTestWords } from '../useTestWords';
import { OutcomePill } from './OutcomePill';

export const AnswerCard = memo(function AnswerCard({ answer, testId, filter, index }) {
  const { t, formatClock, nameQuestion } = useTestWords();
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const words = {
    question: nameQuestion(answer),
    outcome: t(`exam.result.outcome.${answer.outcome}`),
    skill: t(`course.skills.${answer.skillId}`),
    time: formatClock(answer.seconds),
  };

  return (
    <Key
      label={t('exam.result.answerLabel', words)}
      lip={lips.small}
      onPress={() => navigation.navigate('TestReview', { testId, filter, index })}
      faceStyle={styles.face}
    >
      <View style={styles.row}>
        <AppText variant="label" style={styles.grow}>
          {t('exam.question', { number: answer.number })}
        </AppText>
        {answer.flagged && <Icon name="flag" size={16} color={colors.rust} />}
        <OutcomePill outcome={answer.outcome} />
      </View>
      <View style={styles.row}>
        <AppText
          variant="support"
          color={colors.softInk}
          style={isLarge ? styles.line : styles.fill}
        >
          {words.skill}
        </AppText>
        <Icon name="time-outline" size={16} color={colors.softInk} />
        <AppText variant="supportBold" color={colors.softInk}>
          {words.time}
        </AppText>
      </View>
    </Key>
  );
});

const styles = StyleSheet.create({
  face: { alignItems: 'stretch', gap: space.xs, padding: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  line: { width: '100%' },
});

import { StyleSheet, View } from 'react-native';

import { LinkCard, Pill } from '@/Components/Common';
import { EnglishHelp } from '@/Components/Language/EnglishHelp';
import { Explanation, QuestionView } from '@/Components/Question';
import { useQuestion } from '@/hooks/useCourse';
import { useOpenLesson } from '@/hooks/useWithCourse';

import { MissingQuestion } from '../MissingQuestion';
import { useTestWords } from '../useTestWords';
import { OutcomePill } from './OutcomePill';

export function AnswerReview({ answer }) {
  const { t, formatClock } = useTestWords();
  const question = useQuestion(answer.questionId);
  const openLesson = useOpenLesson();

  const facts = (
    <View style={styles.facts}>
      <OutcomePill outcome={answer.outcome} />
      <Pill tone="plain" text={t('exam.result.timeSpent', { time: formatClock(answer.seconds) })} />
      <Pill tone="plain" text={t(`exam.result.difficulty.${answer.difficulty}`)} />
    </View>
  );

  if (!question) return <MissingQuestion above={facts} />;

  return (
    <EnglishHelp question={question}>
      <QuestionView revealed above={facts} question={question} response={answer.response}>
        <Explanation question={question} response={answer.response} />
        <LinkCard
          icon="book"
          title={t('exam.result.lesson')}
          detail={t(`course.lessons.${question.lessonId}`)}
          onPress={() => openLesson(question.lessonId)}
        />
      </QuestionView>
    </EnglishHelp>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});

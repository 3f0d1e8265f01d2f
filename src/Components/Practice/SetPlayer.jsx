import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/Components/Common';
import { ResultScreen } from '@/Components/Study/ResultScreen';
import { StudyHeader } from '@/Components/Study/StudyHeader';
import { StudyQuestion } from '@/Components/Study/StudyQuestion';
import { StudyScreen } from '@/Components/Study/StudyScreen';
import { useQuestion } from '@/hooks/useCourse';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { resultOf } from '@/rules/advice/mastery';

import { LessonLink } from './LessonLink';
import { MissedLessons } from './MissedLessons';

/** Plays a review or a mixed set. `message` is shown at its end. */
export function SetPlayer({ set, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ results, questionId }, setTurn] = useState(() => set.turnAfter([]));
  const right = { part: results.filter(({ correct }) => correct).length, whole: set.length };

  return questionId ? (
    <StudyScreen>
      <StudyHeader
        withTools
        title={t('common.outOf', { part: results.length + 1, whole: set.length })}
        share={results.length / set.length}
      />
      <SetQuestion
        key={results.length}
        set={set}
        questionId={questionId}
        onDone={(result) => setTurn(set.turnAfter([...results, result]))}
      />
    </StudyScreen>
  ) : (
    <ResultScreen
      title={t('practice.mistakes.roundDone')}
      message={message}
      stats={[{ value: t('common.fraction', right), label: t('common.correct') }]}
      actions={<Button title={t('common.done')} onPress={navigation.goBack} />}
    >
      <MissedLessons results={results} />
    </ResultScreen>
  );
}

function SetQuestion({ set, questionId, onDone }) {
  const { extras } = useServices();
  const question = useQuestion(questionId);

  return (
    <StudyQuestion
      question={question}
      save={(answer) => extras.answer(answer, set)}
      wrongExtras={<LessonLink lessonId={question.lessonId} />}
      onDone={(correct, extraIds) => onDone({ ...resultOf(question, correct), extraIds })}
    />
  );
}

import { useMemo } from 'react';

import { StudyQuestion } from '@/Components/Study/StudyQuestion';
import { useQuestion } from '@/hooks/useCourse';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { RIGHT_ANSWERS_TO_CLEAR, withNewOrder } from '@/rules/mistakes';
import { XP } from '@/rules/xp';

import { LessonLink } from './LessonLink';

export function MistakeQuestion({ mistake, sessionId, onDone }) {
  const { t } = useTranslation();
  const { practice } = useServices();
  const { questionId: mistakeId, resolvedCorrectCount: count, timesPractised } = mistake;
  const original = useQuestion(mistake.askedId);
  const question = useMemo(
    () => withNewOrder(original, timesPractised),
    [original, timesPractised],
  );
  const tally = (part) => t('practice.mistakes.tally', { part, whole: RIGHT_ANSWERS_TO_CLEAR });
  const wouldClear = count + 1 === RIGHT_ANSWERS_TO_CLEAR;

  return (
    <StudyQuestion
      question={question}
      pill={count > 0 && { icon: 'checkmark', tone: 'right', text: tally(count) }}
      save={(answer) => practice.answerMistake({ sessionId, mistakeId }, answer)}
      rightReward={
        wouldClear ? t('practice.mistakes.reward', { xp: XP.mistakeCleared }) : tally(count + 1)
      }
      wrongExtras={<LessonLink lessonId={question.lessonId} />}
      onDone={onDone}
    />
  );
}

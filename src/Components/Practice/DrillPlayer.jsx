import { useState } from 'react';

import { StudyHeader } from '@/Components/Study/StudyHeader';
import { StudyQuestion } from '@/Components/Study/StudyQuestion';
import { StudyScreen } from '@/Components/Study/StudyScreen';
import { useQuestion } from '@/hooks/useCourse';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { DRILL_LENGTH } from '@/rules/drill';

import { DrillSummary } from './DrillSummary';
import { LessonLink } from './LessonLink';

export function DrillPlayer({ drill, onAgain }) {
  const { t } = useTranslation();
  const { practice } = useServices();
  const turnAfter = (results) => ({
    results,
    questionId: practice.nextDrillQuestion(drill, results),
  });
  const [{ results, questionId }, setTurn] = useState(() => turnAfter([]));
  const question = useQuestion(questionId);
  const { lessonId, difficulty } = question;

  if (results.length === DRILL_LENGTH) {
    return <DrillSummary skillId={drill.skillId} results={results} onAgain={onAgain} />;
  }
  return (
    <StudyScreen>
      <StudyHeader
        withTools
        title={t('practice.drill.place', {
          number: results.length + 1,
          total: DRILL_LENGTH,
          difficulty: t(`practice.difficulty.${difficulty}`),
        })}
        share={results.length / DRILL_LENGTH}
      />
      <StudyQuestion
        key={results.length}
        question={question}
        save={(answer) => practice.answerDrill(drill, answer)}
        wrongExtras={<LessonLink lessonId={lessonId} />}
        onDone={(correct, extraIds) =>
          setTurn(turnAfter([...results, { questionId, difficulty, correct, extraIds }]))
        }
      />
    </StudyScreen>
  );
}

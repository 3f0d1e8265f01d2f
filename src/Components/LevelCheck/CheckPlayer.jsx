import { useState } from 'react';

import { StudyHeader } from '@/Components/Study/StudyHeader';
import { StudyScreen } from '@/Components/Study/StudyScreen';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { resultOf } from '@/rules/advice/mastery';

import { CheckQuestion } from './CheckQuestion';
import { CheckResult } from './CheckResult';

export function CheckPlayer({ check }) {
  const { t } = useTranslation();
  const { extras } = useServices();
  const [{ results, questionId }, setTurn] = useState(() => check.turnAfter([]));

  async function save(answer) {
    const turn = check.turnAfter([
      ...results,
      { ...resultOf(answer.question, answer.correct), skipped: answer.skipped },
    ]);
    await extras.answerLevelCheck(answer, check, { isLast: !turn.questionId });
    return turn;
  }

  if (!questionId) return <CheckResult results={results} />;
  return (
    <StudyScreen>
      <StudyHeader
        withTools
        title={t('common.outOf', { part: results.length + 1, whole: check.length })}
        share={results.length / check.length}
      />
      <CheckQuestion key={questionId} questionId={questionId} save={save} onSaved={setTurn} />
    </StudyScreen>
  );
}

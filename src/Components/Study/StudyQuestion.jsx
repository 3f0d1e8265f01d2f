import { useRef, useState } from 'react';

import { EnglishHelp } from '@/Components/Language/EnglishHelp';
import { PracticeQuestion } from '@/Components/Question';
import { useServices } from '@/hooks/useServices';
import { gradeResponse } from '@/rules/questionTypes';

import { SaveFailure } from './SaveFailure';

/**
 * One question of a lesson, drill or sitting of mistakes; give it a `key`. Feedback shows at once,
 * while `save(answer)` runs, and Continue goes on only when that has succeeded.
 */
export function StudyQuestion({ question, savedAnswer, save, rightReward, wrongExtras, onDone }) {
  const { newId, studyClock } = useServices();
  const [start] = useState(() => ({ id: newId(), seconds: studyClock.seconds() }));
  const [answer, setAnswer] = useState(savedAnswer);
  const [failed, setFailed] = useState(false);
  const saved = useRef(Boolean(savedAnswer));

  async function store(newAnswer) {
    const succeeded = await save(newAnswer).then(
      () => true,
      () => false,
    );
    setFailed(!succeeded);
    return succeeded;
  }

  function check(response) {
    const correct = gradeResponse(question, response).verdict === 'correct';
    const secondsSpent = studyClock.seconds() - start.seconds;
    const newAnswer = { id: start.id, question, response, correct, secondsSpent };
    setAnswer(newAnswer);
    saved.current = store(newAnswer);
  }

  function retry() {
    saved.current = store(answer);
  }

  async function goOn() {
    if (failed) retry();
    if (await saved.current) onDone(answer.correct);
  }

  return (
    <EnglishHelp question={question}>
      <PracticeQuestion
        question={question}
        checkedResponse={answer?.response}
        onCheck={check}
        onContinue={goOn}
        reward={answer?.correct ? rightReward : undefined}
        extras={answer?.correct === false ? wrongExtras : undefined}
        notice={failed && <SaveFailure onRetry={retry} />}
      />
    </EnglishHelp>
  );
}

import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { gradeResponse } from '@/rules/questionTypes';

/** Gives `answerWith(response)`: graded, timed from when the question appeared, under one id. */
export function useAnswerMaker(question) {
  const { newId, studyClock } = useServices();
  const [start] = useState(() => ({ id: newId(), seconds: studyClock.seconds() }));

  return (response) => ({
    id: start.id,
    question,
    response,
    correct: gradeResponse(question, response).verdict === 'correct',
    secondsSpent: studyClock.seconds() - start.seconds,
  });
}

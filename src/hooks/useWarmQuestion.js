import { useEffect } from 'react';

import { warmProse } from '@/Components/Math';
import { useCourse } from '@/hooks/useCourse';

/** Typesets the question that comes next, if there is one, while this one is being read. */
export function useWarmQuestion(questionId) {
  const course = useCourse();
  useEffect(() => {
    const question = questionId && course.question(questionId);
    if (question) warmProse([question.prompt, ...question.options.map(({ text }) => text)]);
  }, [course, questionId]);
}

import { useMemo } from 'react';

import { englishPairs } from '@/course/englishPairs';
import { useCourse } from '@/hooks/useCourse';
import { useEnglishBeside } from '@/stores/useEnglishBeside';

import { EnglishHelpContext, NO_ENGLISH } from './useEnglishHelp';

/** Gives the prose and figures inside it the English and the glossary of a question or a lesson. */
export function EnglishHelp({ question, lesson, children }) {
  const course = useCourse();
  const isOn = useEnglishBeside((state) => state.isOn);

  const help = useMemo(() => {
    const pairs = question
      ? englishPairs(question, course.english.question(question.id))
      : englishPairs(lesson, course.english.lesson(lesson.id));
    return {
      isTranslated: pairs.length > 0,
      shownEnglish: isOn ? new Map(pairs) : NO_ENGLISH,
      glossary: question ? course.glossaryFor(question.id) : [],
    };
  }, [course, question, lesson, isOn]);

  return <EnglishHelpContext value={help}>{children}</EnglishHelpContext>;
}

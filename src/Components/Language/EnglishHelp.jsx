import { useMemo } from 'react';

import { englishPairs } from '@/course/englishPairs';
import { useCourse } from '@/hooks/useCourse';
import { useVoice } from '@/hooks/useReadAloud';
import { useTranslation } from '@/i18n';
import { ENGLISH } from '@/i18n/languages';
import { useEnglishBeside } from '@/stores/useEnglishBeside';

import { EnglishHelpContext, NO_ENGLISH } from './useEnglishHelp';

/** Gives the prose and figures inside it the English, glossary and voice of a question or a lesson. */
export function EnglishHelp({ question, lesson, children }) {
  const { language } = useTranslation();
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

  const textLanguage = help.isTranslated ? course.language : ENGLISH;
  const phoneVoice = useVoice(textLanguage);
  // The words for math come with the interface, so only its language and English can be read out.
  const voice = [ENGLISH, language].includes(textLanguage) ? phoneVoice : undefined;
  const value = useMemo(() => ({ ...help, voice }), [help, voice]);

  return <EnglishHelpContext value={value}>{children}</EnglishHelpContext>;
}

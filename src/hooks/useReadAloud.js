import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { voiceFor } from '@/i18n/voiceFor';

import { useInForeground } from './useInForeground';
import { useServices } from './useServices';

/** The phone's voice for a language, or undefined. */
export function useVoice(language) {
  const { speech } = useServices();
  const { data: voices } = useQuery({ queryKey: ['voices'], queryFn: () => speech.voices() });
  return useMemo(() => voices && voiceFor(language, voices), [language, voices]);
}

/** Reading stops when the words change, or when the student leaves the screen or the app. */
export function useReadAloud(words, voice) {
  const { speech } = useServices();
  const focused = useIsFocused();
  const inForeground = useInForeground();
  const [askedWords, setAskedWords] = useState(null);
  const isReading = askedWords === words && focused && inForeground;
  if (askedWords !== null && !isReading) setAskedWords(null);

  useEffect(() => {
    if (!isReading) return undefined;
    let isCurrent = true;
    speech.say(words, voice, () => isCurrent && setAskedWords(null));
    return () => {
      isCurrent = false;
      speech.stop();
    };
  }, [isReading, words, voice, speech]);

  return { isReading, toggle: () => setAskedWords(isReading ? null : words) };
}

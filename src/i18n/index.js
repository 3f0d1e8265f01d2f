import { create } from 'zustand';

import { ENGLISH } from './languages';
import { englishStrings } from './loadStrings';
import { createTranslator } from './translator';

export const englishTranslator = createTranslator(ENGLISH, { en: englishStrings });

/** `const { t, formatNumber } = useTranslation()`; components redraw when the language changes. */
export const useTranslation = create(() => englishTranslator);

export function showLanguage(language, strings) {
  if (language === useTranslation.getState().language) return;
  useTranslation.setState(createTranslator(language, { en: englishStrings, [language]: strings }));
}

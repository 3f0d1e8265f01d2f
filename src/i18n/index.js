import { create } from 'zustand';

import { createTranslator } from './translator';

/** `const { t, formatNumber } = useTranslation()`; components redraw when the language changes. */
export const useTranslation = create(() => createTranslator('en'));

export function showLanguage(language) {
  if (language !== useTranslation.getState().language) {
    useTranslation.setState(createTranslator(language));
  }
}

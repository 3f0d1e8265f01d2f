import { createContext, useContext } from 'react';

export const NO_ENGLISH = new Map();

export const EnglishHelpContext = createContext({
  isTranslated: false,
  shownEnglish: NO_ENGLISH,
  glossary: [],
});

/** What the question or step around a component offers. `shownEnglish` maps a text to its English. */
export const useEnglishHelp = () => useContext(EnglishHelpContext);

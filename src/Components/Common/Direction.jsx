import { createContext, useContext, useMemo } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { ENGLISH, languageOf } from '@/i18n/languages';

const WritingContext = createContext({ direction: 'ltr', language: languageOf(ENGLISH) });

/** The `direction` of the layout here, and the interface's `language` entry. */
export const useWriting = () => useContext(WritingContext);

/** A view laid out in `direction`, which is the interface's unless one is given. */
export function Direction({ direction: given, style, ...props }) {
  const language = useTranslation((translation) => languageOf(translation.language));
  const direction = given ?? language.direction;
  const writing = useMemo(() => ({ direction, language }), [direction, language]);

  // Phones read the style and browsers read `dir`.
  return (
    <WritingContext value={writing}>
      <View dir={direction} style={[{ direction }, style]} {...props} />
    </WritingContext>
  );
}

/** For math, graphs and keypads, which run left to right in every language. */
export function LeftToRight(props) {
  return <Direction direction="ltr" {...props} />;
}

/** Fills a window (the app's, or a Modal's) and gives it the interface's language and direction. */
export function WritingRoot({ children }) {
  const language = useTranslation((translation) => translation.language);
  return (
    <Direction lang={language} style={FILL}>
      {children}
    </Direction>
  );
}

/** A style that flips a drawing where the layout runs right to left. */
export const useMirror = () => (useWriting().direction === 'rtl' ? MIRRORED : undefined);

const FILL = { flex: 1 };
const MIRRORED = { transform: [{ scaleX: -1 }] };

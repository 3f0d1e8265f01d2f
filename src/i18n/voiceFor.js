import { closestTo } from './matchLanguage.js';

// Hong Kong's voices speak Cantonese, so Taiwan's comes first.
const USUAL_ACCENTS = ['en-US', 'es-US', 'es-MX', 'fr-FR', 'pt-BR', 'zh-CN', 'zh-TW'];

/** The phone's best voice for one of the app's languages, if it has one that works offline. */
export function voiceFor(tag, voices) {
  const fitting = voices.filter(
    ({ language, identifier }) => closestTo(language) === tag && !identifier.endsWith('-network'),
  );
  return fitting.find(({ language }) => USUAL_ACCENTS.includes(language)) ?? fitting[0];
}

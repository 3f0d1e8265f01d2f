import { useCallback } from 'react';

import { englishTranslator, useTranslation } from '@/i18n';
import { speakMath } from '@/typeset/speech';
import { splitProse } from '@/typeset/splitProse';

import { useTypesetter } from './typesetter';

// Entries last as long as the typesetter's cache keeps their formula.
const readings = new WeakMap();

export function speakRun({ text, tex, display }, typesetter, t) {
  const formula = tex && typesetter?.tryTypeset(tex, { display });
  if (!formula) return text ?? tex;

  if (readings.get(formula)?.t !== t) {
    const say = (phrase, values) => t(`math.${phrase}`, values);
    readings.set(formula, { t, words: speakMath(formula.meaning, say) });
  }
  return readings.get(formula).words;
}

/** Gives `(prose) => words`, for accessibility labels and reading aloud. */
export function useSpoken({ inEnglish } = {}) {
  const typesetter = useTypesetter();
  const { t } = useTranslation((translator) => (inEnglish ? englishTranslator : translator));
  return useCallback(
    (prose) =>
      splitProse(prose)
        .map((runs) => runs.map((run) => speakRun(run, typesetter, t)).join(''))
        .join('\n'),
    [typesetter, t],
  );
}

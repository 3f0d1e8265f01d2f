import { useTranslation } from '@/i18n';
import { splitProse } from '@/typeset/splitProse';

import { speakRun } from './spoken';
import { loadTypesetter } from './typesetter';

const whenIdle = () => new Promise((resolve) => requestIdleCallback(resolve));

/**
 * Typesets prose that is about to be shown, and its spoken form, so that showing it is instant.
 * It takes one formula in each idle moment, so a tap never waits long. Missing texts are skipped.
 */
export async function warmProse(texts) {
  const typesetter = await loadTypesetter();
  const runs = texts.filter(Boolean).flatMap(splitProse).flat();
  for (const run of runs.filter(({ tex }) => tex)) {
    await whenIdle();
    speakRun(run, typesetter, useTranslation.getState().t);
  }
}

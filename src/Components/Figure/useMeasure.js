import { useMemo } from 'react';

import { useTypesetter } from '@/Components/Math';
import { createMeasure } from '@/figures/measure';
import { regrouped } from '@/figures/ticks';
import { useTranslation } from '@/i18n';

export function useMeasure() {
  const typesetter = useTypesetter();
  const { language } = useTranslation();
  return useMemo(() => {
    const measure = createMeasure((tex, options) => typesetter?.tryTypeset(tex, options));
    // A label is painted as it was measured, so this sets the grouping in every drawing.
    return (prose, size, options) => measure(regrouped(prose, language), size, options);
  }, [typesetter, language]);
}

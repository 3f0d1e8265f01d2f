import { useMemo } from 'react';

import { useTypesetter } from '@/Components/Math';
import { createMeasure } from '@/figures/measure';

export function useMeasure() {
  const typesetter = useTypesetter();
  return useMemo(
    () => createMeasure((tex, options) => typesetter?.tryTypeset(tex, options)),
    [typesetter],
  );
}

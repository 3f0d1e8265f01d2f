import { useEffect } from 'react';

import { loadCalculator } from '@/Components/Calculator';
import { loadTypesetter } from '@/Components/Math';
import { warmUpSolids } from '@/Components/Solid';

// In the order a student is likely to need them.
const LOADERS = [loadTypesetter, loadCalculator, warmUpSolids];
const AFTER_FIRST_PAINT_MS = 300;

const nextIdle = () => new Promise((resolve) => requestIdleCallback(resolve));

async function warmUp() {
  for (const load of LOADERS) {
    await nextIdle();
    // Whatever fails here is loaded again by the screen that needs it.
    await load().catch(() => {});
  }
}

/** Loads the heavy libraries after start-up, so that neither it nor a tap waits for them. */
export function useWarmUp() {
  useEffect(() => {
    const timer = setTimeout(warmUp, AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
}

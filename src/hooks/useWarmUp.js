import { useEffect } from 'react';

import { loadCalculator } from '@/Components/Calculator';
import { loadTypesetter } from '@/Components/Math';
import { warmUpSolids } from '@/Components/Solid';

import { useServices } from './useServices';

const AFTER_FIRST_PAINT_MS = 300;

const nextIdle = () => new Promise((resolve) => requestIdleCallback(resolve));

async function warmUp(packs) {
  const listTemplates = async () => packs.course().templates();
  // In the order a student is likely to need them.
  for (const load of [loadTypesetter, listTemplates, loadCalculator, warmUpSolids]) {
    await nextIdle();
    // Whatever fails here is loaded again by the screen that needs it.
    await load().catch(() => {});
  }
}

/** Loads the heavy libraries after start-up, so that neither it nor a tap waits for them. */
export function useWarmUp() {
  const { packs } = useServices();
  useEffect(() => {
    const timer = setTimeout(() => warmUp(packs), AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [packs]);
}

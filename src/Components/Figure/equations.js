import { useEffect } from 'react';
import { create } from 'zustand';

const useLoaded = create(() => ({ equations: null }));

/** Curves need mathjs, which is large, so it loads after start-up. */
export async function loadGraphs() {
  if (!useLoaded.getState().equations) {
    useLoaded.setState({ equations: await import('@/figures/graph/equations') });
  }
}

/** The module src/figures/graph/equations.js, or null until it has loaded. */
export function useEquations() {
  const { equations } = useLoaded();
  useEffect(() => {
    loadGraphs();
  }, []);
  return equations;
}

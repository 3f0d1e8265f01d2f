import { useEffect } from 'react';
import { create } from 'zustand';

const useLoaded = create(() => ({ tabs: null }));

/** The tabs bring mathjs with them, so they load after start-up. */
export async function loadCalculator() {
  if (!useLoaded.getState().tabs) useLoaded.setState({ tabs: await import('./CalculatorTabs') });
}

/** The module CalculatorTabs.jsx, or null until it has loaded. */
export function useCalculatorTabs() {
  useEffect(() => {
    loadCalculator();
  }, []);
  return useLoaded((state) => state.tabs);
}

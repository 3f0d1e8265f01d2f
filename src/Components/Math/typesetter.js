import { useEffect } from 'react';
import { create } from 'zustand';

const useLoaded = create(() => ({ typesetter: null }));

/** MathJax is large, so it loads after start-up. */
export async function loadTypesetter() {
  if (!useLoaded.getState().typesetter) {
    useLoaded.setState({ typesetter: await import('@/typeset/typeset') });
  }
  return useLoaded.getState().typesetter;
}

/** The module src/typeset/typeset.js, or null until it has loaded. */
export function useTypesetter() {
  const { typesetter } = useLoaded();
  useEffect(() => {
    if (!typesetter) loadTypesetter();
  }, [typesetter]);
  return typesetter;
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useInForeground } from './useInForeground';
import { useServices } from './useServices';

// Several times a second, so that the countdown never seems to skip one.
const TICK_MS = 250;

/** Part of the session under way, or undefined when there is none. */
export function useActiveTest(select) {
  return useStore(useServices().tests.store, ({ session }) =>
    session ? select(session) : undefined,
  );
}

/** Runs the active test's clock on every screen, so that it submits itself at zero. */
export function useTestClock() {
  const { tests } = useServices();
  const isActive = useActiveTest(Boolean);
  const inForeground = useInForeground();

  useEffect(() => {
    if (!isActive || !inForeground) return undefined;
    tests.tick();
    const timer = setInterval(tests.tick, TICK_MS);
    return () => clearInterval(timer);
  }, [isActive, inForeground, tests]);
}

/** Counts time toward the current question while the student can see it. */
export function useQuestionTimer() {
  const { tests } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useInForeground() && isFocused;
  useEffect(() => (isVisible ? tests.startReading() : undefined), [isVisible, tests]);
}

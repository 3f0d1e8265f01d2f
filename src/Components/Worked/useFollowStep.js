import { useCallback, useEffect, useRef } from 'react';

/**
 * Keeps the end of a scroll view, where the current step is, in sight while a step settles.
 * `letGo` stops that until the next step, so the page never moves under a finger on the figure.
 */
export function useFollowStep(stepKey, animated) {
  const scrollRef = useRef(null);
  const isFollowing = useRef(true);

  const follow = useCallback(() => {
    if (isFollowing.current) scrollRef.current?.scrollToEnd({ animated });
  }, [animated]);

  useEffect(() => {
    isFollowing.current = true;
    follow();
  }, [stepKey, follow]);

  const letGo = () => {
    isFollowing.current = false;
  };
  return { scrollRef, follow, letGo };
}

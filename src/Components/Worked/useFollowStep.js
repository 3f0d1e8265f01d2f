import { useCallback, useEffect, useRef } from 'react';

import { space } from '@/theme';

/**
 * Scrolls as far as it can without losing the top of the step's card, while a step settles.
 * `letGo` stops that until the next step, so the page never moves under a finger on the figure.
 */
export function useFollowStep(stepKey, animated) {
  const scrollRef = useRef(null);
  const cardRef = useRef(null);
  const isFollowing = useRef(true);

  const follow = useCallback(() => {
    if (!isFollowing.current || !cardRef.current) return;
    scrollRef.current.scrollTo({ y: cardRef.current.offsetTop - space.sm, animated });
  }, [animated]);

  useEffect(() => {
    isFollowing.current = true;
    follow();
  }, [stepKey, follow]);

  const letGo = () => {
    isFollowing.current = false;
  };
  return { scrollRef, cardRef, follow, letGo };
}

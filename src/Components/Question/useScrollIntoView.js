import { useCallback, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { space } from '@/theme';

/** Spread `scrollProps` on a scroll view, and give `scrollIntoView` to a child as its onLayout. */
export function useScrollIntoView() {
  const scroll = useRef(null);
  const visibleHeight = useRef(0);
  const reducedMotion = useReducedMotion();

  function onLayout({ nativeEvent }) {
    visibleHeight.current = nativeEvent.layout.height;
  }

  const scrollTo = useCallback(
    (y) => scroll.current?.scrollTo({ y: Math.max(0, y), animated: !reducedMotion }),
    [reducedMotion],
  );

  function scrollIntoView({ nativeEvent: { layout } }) {
    const showingItsFoot = layout.y + layout.height + space.lg - visibleHeight.current;
    scrollTo(Math.min(layout.y, showingItsFoot));
  }

  return { scrollProps: { ref: scroll, onLayout }, scrollTo, scrollIntoView };
}

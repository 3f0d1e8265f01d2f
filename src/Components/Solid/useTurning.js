import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { RESTING_VIEW, isSameView, turnedView, viewToward } from '@/figures/solid/view';

const RADIANS_PER_POINT = 0.011;
// Less than a ScrollView needs to start scrolling, so the solid gets the drag first.
const DRAG_SLOP = 2;

const settledAt = (view) => ({ view, target: view });

/** The view of a solid. It follows a drag exactly, and glides to where a button sends it. */
export function useTurning(onTouch) {
  const [{ view, target }, setTurning] = useState(settledAt(RESTING_VIEW));
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (view === target) return undefined;
    const glide = () => setTurning((now) => ({ ...now, view: viewToward(now.view, now.target) }));
    const frame = requestAnimationFrame(glide);
    return () => cancelAnimationFrame(frame);
  }, [view, target]);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(DRAG_SLOP)
        .onBegin(onTouch)
        .onChange(({ changeX, changeY }) => {
          const turn = [changeX * RADIANS_PER_POINT, changeY * RADIANS_PER_POINT];
          setTurning((now) => settledAt(turnedView(now.view, turn)));
        }),
    [onTouch],
  );

  const buttons = useMemo(() => {
    function aim(targetAfter) {
      onTouch();
      setTurning((now) => {
        const next = targetAfter(now.target);
        return reducedMotion ? settledAt(next) : { ...now, target: next };
      });
    }
    return {
      turn: (step) => aim((from) => turnedView(from, step)),
      reset: () => aim(() => RESTING_VIEW),
    };
  }, [onTouch, reducedMotion]);

  return { view, drag, isResting: isSameView(target, RESTING_VIEW), ...buttons };
}

import { useEffect, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';

import { blendDrawings } from '@/figures/blend';

const DURATION = 360;
const ease = Easing.inOut(Easing.quad);

/** The Drawing to show now. It eases into a new one when `step` changes, and otherwise follows. */
export function useDrawingTransition(drawing, step) {
  const reducedMotion = useReducedMotion();
  const [last, setLast] = useState({ drawing, step, from: null });
  const [played, setPlayed] = useState({ from: null, progress: 1 });

  if (step !== undefined && drawing !== last.drawing) {
    const moves = step !== last.step && !reducedMotion;
    setLast({ drawing, step, from: moves ? last.drawing : null });
  }

  const { from } = last;
  useEffect(() => {
    if (!from) return undefined;
    let start;
    let frame = requestAnimationFrame(function advance(time) {
      start ??= time;
      const progress = Math.min(1, (time - start) / DURATION);
      setPlayed({ from, progress });
      if (progress < 1) frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [from]);

  const progress = played.from === from ? played.progress : 0;
  return from && progress < 1 ? blendDrawings(from, drawing, ease(progress)) : drawing;
}

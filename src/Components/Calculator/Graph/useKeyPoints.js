import { useEffect, useState } from 'react';

import { keyPointsOf, withoutRepeats } from '@/calculator/keyPoints';

const SETTLE_MS = 150;

let last = {};

/** Remembers its last answer, which the plot's dots, a tap and the list of points all ask for. */
export function keyPointsIn(scene, shown) {
  if (last.scene !== scene || last.edges !== shown.join()) {
    const found = keyPointsOf(scene.rows, { window: shown, ...scene.settings });
    last = { scene, edges: shown.join(), points: withoutRepeats(found, shown) };
  }
  return last.points;
}

/** The key points in view. The search waits for a drag to pause, so that it never costs a frame. */
export function useKeyPoints(scene, shown) {
  const [found, setFound] = useState({});
  useEffect(() => {
    const timer = setTimeout(
      () => setFound({ scene, shown, points: keyPointsIn(scene, shown) }),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [scene, shown]);
  return { points: found.scene === scene ? found.points : [], isSettled: found.shown === shown };
}

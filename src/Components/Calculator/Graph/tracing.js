import {
  nearest,
  nearestOnCurves,
  screenDistance,
  traceAcross,
  traceNear,
} from '@/calculator/trace';
import { planePoint } from '@/calculator/viewport';

import { keyPointsIn } from './useKeyPoints';

// Distances on the screen.
const TAP_REACH = 22;
const GRAB_REACH = 16;
const DRAG_SNAP = 6;

/** Turns touches on a plot into traced points, each `{ kind, at, row }` or null. */
export function createTracer({ scene, curves, shown, size }) {
  const units = [(shown[1] - shown[0]) / size.width, (shown[3] - shown[2]) / size.height];
  const options = { units, window: shown, ...scene.settings };
  const targetOf = (touch) => planePoint(shown, size, touch);
  const curveOf = (row) => curves.filter((curve) => curve.row === row);

  function pointOnCurve(place) {
    const at = place && traceNear(scene.rows[place.row], place.at, options);
    return at && { kind: 'point', row: place.row, at };
  }

  function keyPointAt({ row, at }) {
    const keyPoints = keyPointsIn(scene, shown);
    if (!Number.isNaN(at[1])) return nearest(keyPoints, at, units, DRAG_SNAP);
    return keyPoints.find(
      (point) => point.kind === 'hole' && point.row === row && point.at[0] === at[0],
    );
  }

  return {
    tap(touch) {
      const target = targetOf(touch);
      return (
        nearest(keyPointsIn(scene, shown), target, units, TAP_REACH) ??
        pointOnCurve(nearestOnCurves(curves, target, units, TAP_REACH))
      );
    },

    /** A drag traces when it starts on the curve that was tapped. Anywhere else it pans. */
    grabs(trace, touch) {
      if (!trace || !scene.rows[trace.row].field) return false;
      const target = targetOf(touch);
      return (
        screenDistance(trace.at, target, units) < TAP_REACH ||
        Boolean(nearestOnCurves(curveOf(trace.row), target, units, GRAB_REACH))
      );
    },

    drag({ row }, touch) {
      const target = targetOf(touch);
      const point =
        scene.rows[row].kind === 'function'
          ? { kind: 'point', row, at: traceAcross(scene.rows[row], target, options) }
          : pointOnCurve(nearestOnCurves(curveOf(row), target, units));
      const keyPoint = point && keyPointAt(point);
      return keyPoint ? { ...keyPoint, row } : point;
    },
  };
}

import { INKS } from '../palette.js';
import { CURVE_STYLES, curveShapes } from '../plot/curves.js';
import { DASHED } from '../shapes.js';

// Shares of the way along a curve at which its label may sit, the best first.
const LABEL_STOPS = [0.88, 0.8, 0.7, 0.12, 0.2, 0.3, 0.6, 0.4, 0.5, 0.95, 0.05];

export const curvesOf = ({ curves = [] }) =>
  curves.map((curve, index) => ({
    ...(typeof curve === 'string' ? { equation: curve } : curve),
    key: `curve-${index}`,
    color: INKS[curve.color] ?? CURVE_STYLES[index].color,
  }));

export function traceCurve({ equation, domain }, [left, right, bottom, top], values, equations) {
  const [from, to] = domain ?? [left, right];
  return equations.sample(
    equation,
    [Math.max(left, from), Math.min(right, to), bottom, top],
    values,
  );
}

/** Places on both sides of some polylines, at the given shares of their length. */
export function placesAlong(polylines, stops) {
  const pieces = polylines.flatMap((points) =>
    points.slice(1).map(([x, y], index) => {
      const start = points[index];
      const [across, down] = [x - start[0], y - start[1]];
      return { start, across, down, length: Math.hypot(across, down) };
    }),
  );
  const total = pieces.reduce((sum, piece) => sum + piece.length, 0);
  if (total === 0) return [];

  return stops.flatMap((stop) => {
    let remaining = stop * total;
    let index = 0;
    while (remaining > pieces[index].length) remaining -= pieces[index++].length;
    const { start, across, down, length } = pieces[index];
    const anchor = [
      start[0] + (across * remaining) / length,
      start[1] + (down * remaining) / length,
    ];
    const upperFirst = across >= 0 ? [1, -1] : [-1, 1];
    return upperFirst.map((side) => ({ anchor, toward: [side * down, -side * across] }));
  });
}

export function curveParts(figure, { frame, values, equations }) {
  if (!equations) return { shapes: [], requests: [] };
  const curves = curvesOf(figure).map((curve) => {
    const { polylines, regions, dashed } = traceCurve(curve, frame.window, values, equations);
    return {
      ...curve,
      polylines,
      regions,
      strict: dashed,
      dash: curve.dashed ? DASHED : undefined,
    };
  });
  const shapes = curveShapes(curves, frame);
  const requests = curves
    .filter((curve) => curve.label)
    .map(({ key, label, color }) => {
      const { outline } = shapes.find((shape) => shape.key === key);
      return { key, text: label, color, anchors: placesAlong(outline, LABEL_STOPS), maxTurn: 0 };
    });
  return { shapes, requests };
}

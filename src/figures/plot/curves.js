import { clipPolylines } from '../boxes.js';
import { INKS } from '../palette.js';
import { DASHED, polygons, strokes } from '../shapes.js';

/** How the first to fourth curves are told apart. No dash here looks like a strict edge's. */
export const CURVE_STYLES = [
  { color: INKS.blue },
  { color: INKS.rust, dash: [16, 6] },
  { color: INKS.green, dash: [12, 5, 1, 5] },
  { color: INKS.ink, dash: [1, 5] },
];
export const CURVE_WIDTH = 2.5;

const SHADE_OPACITY = 0.16;

/** On the edge of a shaded region a dash has a meaning, so it is never a decoration there. */
export function dashOf({ regions, strict, dash }) {
  if (strict) return DASHED;
  return regions?.length > 0 ? undefined : dash;
}

/** A curve is `{ key, polylines, regions, strict, color, dash }`, in the plane's own units. */
export function curveShapes(curves, frame) {
  const onScreen = (lines) => lines.map((points) => points.map(frame.toScreen));
  const shades = curves
    .filter(({ regions }) => regions?.length > 0)
    .map(({ key, regions, color }) =>
      polygons(`${key}-shade`, onScreen(regions), {
        fill: color,
        stroke: 'none',
        opacity: SHADE_OPACITY,
        faint: true,
      }),
    );
  const edges = curves.map((curve) =>
    strokes(curve.key, clipPolylines(onScreen(curve.polylines), frame.box), {
      stroke: curve.color,
      strokeWidth: CURVE_WIDTH,
      dash: dashOf(curve),
    }),
  );
  return [...shades, ...edges];
}

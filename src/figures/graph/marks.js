import { colors } from '../../theme/index.js';
import { clipPolylines, containsPoint, padded } from '../boxes.js';
import { INKS } from '../palette.js';
import { DOT_RADIUS, arrowHead, circle, dot, strokes } from '../shapes.js';
import { formatTick } from '../ticks.js';

import { placesAlong } from './curves.js';

const GUIDE_DASH = [4, 5];
const SEGMENT_STOPS = [0.5, 0.35, 0.65];

// No thousands comma, which inside a pair would read as a third number.
const short = (value) => formatTick(Math.round(value * 1000) / 1000, 0);
const isInside = (frame, at) => containsPoint(padded(frame.box, 0.5), at);
const clipped = (key, points, frame, style) =>
  strokes(key, clipPolylines([points], padded(frame.box, 0.5)), { strokeWidth: 2, ...style });

/** The direction out of whatever the lines enclose, or else up and to the right. */
function awayFrom(lines, at) {
  const ends = lines.flatMap((shape) => shape.outline.flat());
  const away = at.map((part, axis) => ends.reduce((sum, end) => sum + part - end[axis], 0));
  return Math.hypot(...away) > 1 ? away : [1, -1];
}

export const pointsOf = ({ points = [] }) =>
  points.map((point) => (Array.isArray(point) ? { at: point } : point));

/*
 * Each of these gives `{ shapes, requests }` for one mark, whose places are already numbers.
 * A request is for a label that has yet to find its place.
 */

export function pointMark(point, key, { frame, crossing, lines }) {
  const at = frame.toScreen(point.at);
  if (!isInside(frame, at)) return { shapes: [], requests: [] };
  const { open, radius = DOT_RADIUS, highlight } = point;
  const color = INKS[point.color ?? (highlight ? 'rust' : 'ink')];

  const shapes = [dot(key, at, { color, open, radius })];
  if (highlight) shapes.push(circle(`${key}-ring`, at, radius + 4, { stroke: color }));
  if (point.guides) {
    const elbow = [[at[0], crossing[1]], at, [crossing[0], at[1]]];
    shapes.unshift(strokes(`${key}-guides`, [elbow], { stroke: colors.softInk, dash: GUIDE_DASH }));
  }

  const coordinates = point.coordinates && `(${point.at.map(short).join(',\u00a0')})`;
  const text = [point.label, coordinates].filter(Boolean).join(' ');
  const gap = radius + (highlight ? 7 : 3);
  return { shapes, requests: [{ key, text, color, anchor: at, toward: awayFrom(lines, at), gap }] };
}

export function segmentMark(segment, key, { frame }) {
  const color = INKS[segment.color ?? 'rust'];
  const ends = [segment.from, segment.to].map(frame.toScreen);
  const dash = segment.dashed ? GUIDE_DASH : undefined;
  const stroke = clipped(key, ends, frame, { stroke: color, dash });
  const anchors = placesAlong(stroke.outline, SEGMENT_STOPS);
  const hasArrow = segment.arrow && isInside(frame, ends[1]);
  return {
    shapes: hasArrow
      ? [stroke, arrowHead(`${key}-arrow`, ...ends, { color, length: 10 })]
      : [stroke],
    requests: [{ key, text: segment.label, color, anchors, maxTurn: 0 }],
  };
}

/** Across by the run, then up or down by the rise, with each leg's label outside the triangle. */
export function slopeTriangleMark({ from, to, run, rise, hideValues }, key, { frame }) {
  const corner = [to[0], from[1]];
  const [across, up] = [to[0] - from[0], to[1] - from[1]];
  const legs = [
    { id: 'run', name: run, change: across, ends: [from, corner], outward: [0, up < 0 ? -1 : 1] },
    { id: 'rise', name: rise, change: up, ends: [corner, to], outward: [across < 0 ? -1 : 1, 0] },
  ].map(({ id, name, change, ends, outward }) => {
    const text = [name, !hideValues && short(change)].filter(Boolean).join('\u00a0=\u00a0');
    const color = id === 'run' ? INKS.green : INKS.rust;
    const leg = clipped(`${key}-${id}`, ends.map(frame.toScreen), frame, { stroke: color });
    const middles = leg.outline.flatMap(([start, end]) =>
      SEGMENT_STOPS.map((stop) => start.map((part, axis) => part + stop * (end[axis] - part))),
    );
    const anchors = [outward, outward.map((part) => -part)].flatMap((toward) =>
      middles.map((anchor) => ({ anchor, toward })),
    );
    return {
      shapes: [leg],
      requests: [{ key: leg.key, text, color, anchors, maxTurn: Math.PI / 4 }],
    };
  });
  return joinParts(legs);
}

/** Several marks as one. A label with no text, or whose mark is out of the window, is left out. */
export const joinParts = (parts) => ({
  shapes: parts.flatMap((part) => part.shapes),
  requests: parts
    .flatMap((part) => part.requests)
    .filter(({ text, anchors }) => text && anchors?.length !== 0),
});

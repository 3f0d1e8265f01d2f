import { scaled, toRadians } from '../sketch/vectors.js';

/* A view is a `yaw` about the upright axis, then a `pitch` that tips the top toward the viewer. */

export const RESTING_VIEW = { yaw: toRadians(-28), pitch: toRadians(22) };
export const MOST_PITCH = toRadians(42);

const UNNOTICED_TURN = toRadians(0.4);
const GLIDE_SHARE = 0.3;

export const turnedView = ({ yaw, pitch }, [across, down]) => ({
  yaw: yaw + across,
  pitch: Math.max(-MOST_PITCH, Math.min(MOST_PITCH, pitch + down)),
});

/** The screen's right and up, and the way to the viewer, in a body's own coordinates. */
export function axesOf({ yaw, pitch }) {
  const [sinYaw, cosYaw] = [Math.sin(yaw), Math.cos(yaw)];
  const [sinPitch, cosPitch] = [Math.sin(pitch), Math.cos(pitch)];
  return {
    right: [cosYaw, 0, sinYaw],
    up: [sinYaw * sinPitch, cosPitch, -cosYaw * sinPitch],
    toViewer: [-sinYaw * cosPitch, sinPitch, cosYaw * cosPitch],
  };
}

export const amountAlong = (axis, point) =>
  axis[0] * point[0] + axis[1] * point[1] + axis[2] * point[2];

/** From a body's points to the sketch's, with no perspective, so parallel edges stay parallel. */
export const projector =
  ({ right, up }, origin, scale) =>
  (point) => [
    origin[0] + scale * amountAlong(right, point),
    origin[1] - scale * amountAlong(up, point),
  ];

export const isSameView = (first, second) =>
  Math.hypot(first.yaw - second.yaw, first.pitch - second.pitch) < UNNOTICED_TURN;

/** One frame of a glide that slows as it arrives. */
export function viewToward(view, target) {
  if (isSameView(view, target)) return target;
  return turnedView(view, scaled([target.yaw - view.yaw, target.pitch - view.pitch], GLIDE_SHARE));
}

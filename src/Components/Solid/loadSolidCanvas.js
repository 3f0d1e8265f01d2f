import { Platform } from 'react-native';
import { create } from 'zustand';

// Fiber sets off these two in three, and neither is ours to act on: it still makes a THREE.Clock,
// and on unmounting it asks for a browser extension that phones have no need of.
const CAUSED_BY_FIBER = /Clock: This module has been deprecated|WEBGL_lose_context/;

/** The component that paints lit solids, or null until it has loaded. */
export const useSolidCanvas = create(() => ({ SolidCanvas: null }));

// three ships two builds. Fiber imports one in a browser and requires the other on a phone, and
// taking a different one would load all of three twice.
const loadThree = () => (Platform.OS === 'web' ? import('three') : require('three'));

/** Loads three and fiber. Call it when the app is idle, so that the first solid is lit at once. */
export async function warmUpSolids() {
  const { setConsoleFunction } = await loadThree();
  setConsoleFunction((level, message, ...details) => {
    if (!CAUSED_BY_FIBER.test(message)) console[level](message, ...details);
  });
  const { SolidCanvas } = await import('./SolidCanvas');
  useSolidCanvas.setState({ SolidCanvas });
}

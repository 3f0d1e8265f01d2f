import { create } from 'zustand';

/** The component that paints lit solids, or null until it has loaded. */
export const useSolidCanvas = create(() => ({ SolidCanvas: null }));

/** Loads three and fiber. Call it when the app is idle, so that the first solid is lit at once. */
export async function warmUpSolids() {
  const { SolidCanvas } = await import('./SolidCanvas');
  useSolidCanvas.setState({ SolidCanvas });
}

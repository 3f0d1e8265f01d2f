import { t } from '../../kit/index.js';

/** Sentences that the calculator lessons share. */
export const onCalculator = {
  graphBothSides: t`Graph each side of the equation in its own row.`,
  graphBoth: t`Type each equation in its own row.`,
  zoomOut: t`Zoom out until you see where the graphs cross.`,
  crossAt: (place) => t`Tap the crossing. It is at ${place}.`,
  crossTwiceAt: (first, second) => t`The graphs cross at ${first} and ${second}.`,
};

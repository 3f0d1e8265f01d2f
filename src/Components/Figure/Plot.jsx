import { layoutPlot } from '@/figures/plot/layoutPlot';

import { Drawing } from './Drawing';
import { useMeasure } from './useMeasure';

/** A plane that fills `width` by `height`. Its `window`, `curves` and `points` are layoutPlot's. */
export function Plot({ width, height, description, ...contents }) {
  const measure = useMeasure();
  const drawing = layoutPlot(contents, { width, height, measure });
  return <Drawing drawing={drawing} description={description} />;
}

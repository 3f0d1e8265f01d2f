import { drawnBy } from '@/Components/Figure/drawnBy';
import { layoutGeometry } from '@/figures/geometry/layout';

import { ScaleNote } from './ScaleNote';

const DrawnGeometry = drawnBy(layoutGeometry);

export function PlaneFigure(props) {
  return (
    <>
      <DrawnGeometry {...props} />
      <ScaleNote figure={props.figure} />
    </>
  );
}

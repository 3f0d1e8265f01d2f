import { drawnBy } from '@/Components/Figure/drawnBy';
import { ScaleNote } from '@/Components/Geometry/ScaleNote';
import { layoutSolid } from '@/figures/solid/layout';

import { TurningSolid } from './TurningSolid';

const StillSolid = drawnBy(layoutSolid);

export function Solid(props) {
  const { figure, compact } = props;
  // The student's view carries over from step to step, but not to a different solid.
  const shapes = figure.solids.map(({ shape }) => shape).join();
  return (
    <>
      {figure.still || compact ? (
        <StillSolid {...props} />
      ) : (
        <TurningSolid key={shapes} {...props} />
      )}
      <ScaleNote figure={figure} />
    </>
  );
}

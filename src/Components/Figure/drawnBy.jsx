import { useMemo } from 'react';

import { Drawing } from './Drawing';

/** The view of a kind that needs nothing but its pure layout. */
export const drawnBy = (layout) =>
  function DrawnFigure({ figure, width, compact, measure }) {
    const drawing = useMemo(
      () => layout(figure, { width, compact, measure }),
      [figure, width, compact, measure],
    );
    return <Drawing drawing={drawing} description={figure.description} step={figure} />;
  };

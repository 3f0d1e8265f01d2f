import { axisFields, defaultStep } from '../scale.js';

const USUAL_RANGE = [-10, 10];
const TALLEST = { full: 270, withSliders: 210, compact: 158 };
// Between these shapes of window, a unit is as long across as up, so circles and right angles are true.
const SQUARE_SHAPES = [0.4, 1.6];
const OBLONG_SHAPE = 0.78;

const spanOf = ({ range }) => range[1] - range[0];

/** An author's `x` and `y` as the axes and grid size that layoutAxes takes. */
export function graphAxes(figure, compact) {
  const [x, y] = [figure.x, figure.y].map((axis) => ({ range: USUAL_RANGE, ...axisFields(axis) }));
  const shape = spanOf(y) / spanOf(x);
  const isSquare = !x.title && !y.title && shape >= SQUARE_SHAPES[0] && shape <= SQUARE_SHAPES[1];
  const tallest = TALLEST[(compact && 'compact') || (figure.sliders && 'withSliders') || 'full'];

  const completed = (axis, letter) => ({
    step: defaultStep(axis.range, isSquare && !compact ? 20 : undefined),
    name: axis.title ? undefined : letter,
    ...axis,
    hasArrow: true,
  });
  const gridSize = (width) => {
    const height = Math.min(tallest, width * (isSquare ? shape : OBLONG_SHAPE));
    return { width: isSquare ? height / shape : width, height };
  };
  return { x: completed(x, 'x'), y: completed(y, 'y'), isSquare, gridSize };
}

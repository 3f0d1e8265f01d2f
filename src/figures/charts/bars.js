import { colors } from '../../theme/index.js';
import { SIDES, SMALL_LABEL_SIZE, fixedLabel } from '../labels.js';
import { dataStyle } from '../palette.js';
import { axisCovering } from '../scale.js';
import { rectangle } from '../shapes.js';
import { formatTick } from '../ticks.js';

const GRID_HEIGHT = { full: 190, compact: 110 };

export const chartGrid = (compact) => (width) => ({
  width,
  height: Math.min(0.72 * width, GRID_HEIGHT[compact ? 'compact' : 'full']),
});

/** The axis that bars are measured on, which always holds zero. */
export const amountAxis = (axis, amounts) => axisCovering(axis, [0, ...amounts], { beyond: true });

/**
 * The Drawing of some bars on laid-out axes. A bar is `{ from, to, amount, highlight }`, where
 * `from` and `to` are its sides. With `isLevel` the bars run across instead of up.
 */
export function drawBars(bars, plot, { isLevel, showValues }, { width, measure }) {
  const place = (side, amount) => plot.frame.toScreen(isLevel ? [amount, side] : [side, amount]);
  const shapes = bars.map(({ from, to, amount, highlight }, index) => {
    const [[x, y], [farX, farY]] = [place(from, 0), place(to, amount)];
    const box = { x, y, width: farX - x, height: farY - y };
    return rectangle(`bar-${index}`, box, dataStyle(highlight));
  });
  // A highlighted bar goes on top, so that a neighbour does not cover its outline.
  shapes.sort((first, second) => first.strokeWidth - second.strokeWidth);

  const values = bars.map(({ from, to, amount }, index) => ({
    key: `bar-${index}`,
    text: formatTick(amount),
    anchor: place((from + to) / 2, amount),
    toward: isLevel ? SIDES.right : SIDES.above,
    gap: isLevel ? 4 : 2,
    size: SMALL_LABEL_SIZE,
    bold: true,
    color: colors.ink,
  }));
  const valueLabels = showValues ? values.map((request) => fixedLabel(request, measure)) : [];
  return {
    width,
    height: plot.height,
    shapes: [...plot.gridAround(valueLabels), ...shapes, ...plot.axes],
    labels: [...plot.labels, ...valueLabels],
  };
}

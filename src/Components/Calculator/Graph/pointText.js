import { coordinateText } from '@/calculator/numberText';

/** A point's coordinates, as precise as the window calls for. */
export function pointText({ kind, at: [x, y] }, [x0, x1, y0, y1], t) {
  const hasHeight = kind !== 'hole' && Number.isFinite(y);
  const height = hasHeight ? coordinateText(y, y1 - y0) : t('calculator.undefined');
  return `(${coordinateText(x, x1 - x0)}, ${height})`;
}

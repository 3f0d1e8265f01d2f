import { bottomOf } from '../boxes.js';
import { SIDES, fixedLabel } from '../labels.js';
import * as scale from '../scale.js';
import { line } from '../shapes.js';

const LEAST_INSET = 14;

/** A figure with one series may give that series' fields as its own. */
export const seriesOf = (figure) => figure.series ?? [figure];

/**
 * Builds a Drawing from the top down, in rows that share one level `axis`.
 * `bottom` is how far down it has got, and `add` moves it past the labels it is given.
 */
export function createRows(axis, { width, measure }) {
  const marks = scale.marksOf(axis);
  const inset = Math.max(LEAST_INSET, scale.widestNumber(marks, measure) / 2);
  const { screenX, length } = scale.scaleAcross(axis.range, width, inset);
  const rows = { screenX, length, marks, bottom: 0, shapes: [], labels: [] };
  const under = (x, request) =>
    fixedLabel({ anchor: [x, rows.bottom], toward: SIDES.below, gap: 2, ...request }, measure);

  rows.add = (labels) => {
    rows.labels.push(...labels);
    rows.bottom = Math.max(rows.bottom, bottomOf(labels));
  };

  rows.addTitle = (key, text) => {
    if (text) rows.add([under(width / 2, { key, text, maxWidth: width, ...scale.TITLE_STYLE })]);
  };

  rows.addAxis = (key) => {
    const y = rows.bottom;
    rows.bottom += scale.TICK_REACH;
    const numbers = scale
      .thinned(marks, axis, length, scale.roomAcross(marks, measure))
      .map(({ value, text }) =>
        under(screenX(value), { key: `${key}-number${value}`, text, ...scale.NUMBER_STYLE }),
      );
    rows.add(numbers);
    rows.shapes.push(
      line(`${key}-axis`, [1, y], [width - 1, y]),
      scale.tickShape(`${key}-ticks`, marks, numbers, { screenX, y }),
    );
  };

  rows.finish = (faults) => {
    rows.addTitle('title', axis.title);
    return { width, height: rows.bottom, shapes: rows.shapes, labels: rows.labels, faults };
  };

  return rows;
}

import { SIDES, SMALL_LABEL_SIZE, fixedLabel, spreadAcross } from '../labels.js';
import { INKS } from '../palette.js';
import { line } from '../shapes.js';

const USUAL_COLORS = ['rust', 'green', 'ink'];

const inkOf = ({ color }, index) => INKS[color ?? USUAL_COLORS[index % USUAL_COLORS.length]];

/** The names of markers such as the mean, as a row of labels that starts at height `top`. */
export function markerLabels(key, markers, screenX, top, { width, measure }) {
  const labels = markers.map((marker, index) =>
    fixedLabel(
      {
        key: `${key}-marker-${index}`,
        text: marker.label,
        color: inkOf(marker, index),
        size: SMALL_LABEL_SIZE,
        bold: true,
        maxWidth: width / markers.length - 6,
        anchor: [screenX(marker.at), top],
        toward: SIDES.below,
        gap: 0,
      },
      measure,
    ),
  );
  return spreadAcross(labels, width);
}

export const markerLines = (key, markers, screenX, top, bottom) =>
  markers.map((marker, index) =>
    line(`${key}-marker-${index}`, [screenX(marker.at), top + 2], [screenX(marker.at), bottom], {
      stroke: inkOf(marker, index),
      strokeWidth: 2,
      dash: [4, 5],
    }),
  );

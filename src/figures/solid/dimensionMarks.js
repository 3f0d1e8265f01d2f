import { colors } from '../../theme/index.js';
import { LABEL_SIZE } from '../labels.js';
import { SKETCH_LABEL_SIZE, besideLine } from '../sketch/createSketch.js';
import {
  SHORT_DASHES,
  bracketLines,
  dotMark,
  labelText,
  mark,
  squareCorner,
} from '../sketch/marks.js';
import {
  between,
  directionTo,
  dotProduct,
  moved,
  normalAwayFrom,
  scaled,
} from '../sketch/vectors.js';

import { DIMENSIONS } from './dimensions.js';
import { isWithin } from './visibility.js';

const BRACKET_OFFSET = 10;
const CORNER_SIZE = 8;
const SHARES = [0.5, 0.58, 0.42, 0.66, 0.34, 0.74, 0.26];
const FITS = [
  { size: SKETCH_LABEL_SIZE, gap: 4 },
  { size: LABEL_SIZE, gap: 1.5 },
];

/** Of several equal edges, one on the outline, as far to the wanted side as there is. */
function outerMarks({ edges, side }, { body, project, outlines }) {
  const middle = project([0, body.height / 2, 0]);
  const [best] = edges
    .map((edge) => {
      const ends = edge.map(project);
      const normal = normalAwayFrom(ends, middle);
      const isInside = outlines.some((outline) =>
        isWithin(outline, moved(between(...ends), normal, 1)),
      );
      return { ends, normal, isInside, reach: dotProduct(between(...ends), side) };
    })
    .sort((first, second) => first.isInside - second.isInside || second.reach - first.reach);
  const lines = bracketLines(best.ends, best.normal, BRACKET_OFFSET);
  return { lines, normals: [best.normal] };
}

function innerMarks({ line, squareTo, floor, center }, { project, scale }) {
  const ends = line.map(project);
  const normal = normalAwayFrom(ends, moved(ends[0], [-1, 1], 1));
  const armTo = (end) => scaled(directionTo(line[1], end), CORNER_SIZE / scale);
  return {
    lines: floor ? [ends, [ends[1], project(squareTo)]] : [ends],
    normals: [normal, scaled(normal, -1)],
    corner: squareTo && squareCorner(line[1], armTo(line[0]), armTo(squareTo)).map(project),
    center: center && project(center),
  };
}

/** Draws a solid's dimension lines, and gives what `labelDimension` needs for each. */
export function drawDimensions(sketch, placed) {
  const { solid } = placed;
  const labelled = Object.entries(solid.labels ?? {}).filter(([, label]) => label !== undefined);
  return labelled.map(([name, label]) => {
    const key = `${placed.key} ${name}`;
    const dimension = DIMENSIONS[solid.shape][name](solid, placed);
    const { lines, normals, corner, center } = (dimension.edges ? outerMarks : innerMarks)(
      dimension,
      placed,
    );
    // In a highlight, 'base' means the face and not a triangle's edge.
    const isHighlighted = name !== 'base' && solid.highlight?.includes(name);
    const color = isHighlighted ? colors.blueDark : colors.ink;
    const pen = { stroke: color, strokeWidth: isHighlighted ? 2.5 : 1.25 };

    sketch.draw(mark(key, lines, { ...pen, dash: corner && SHORT_DASHES }));
    if (corner) sketch.draw(mark(`${key} corner`, [corner], { stroke: color, strokeWidth: 1 }));
    if (center) sketch.draw(dotMark(`${key} center`, center, { color, radius: 2 }));
    return { request: { key, text: labelText(label), color }, ends: lines[0], normals };
  });
}

export function labelDimension(sketch, { request, ends, normals }) {
  const fits = ({ size, gap }) =>
    sketch.tryLabel({ ...request, size }, (box) =>
      SHARES.flatMap((share) =>
        normals.map((normal) => besideLine(box, between(...ends, share), normal, gap)),
      ),
    );
  if (!FITS.some(fits)) sketch.labelWithLeader(request, between(...ends), normals[0]);
}

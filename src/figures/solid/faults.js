import { scaleFaults } from '../sketch/scaleFaults.js';
import { distance } from '../sketch/vectors.js';

import { DIMENSIONS } from './dimensions.js';
import { fitSolids } from './layout.js';

// The least that can be read, in points.
const THINNEST = 12;
const SMALLEST_CUBE = 7;
const SLACK = 1e-6;

const extentsOf = ({ length, width, height, base, edge, radius }) =>
  [length, width, height, base, edge, radius && 2 * radius].filter(Boolean);

function claimsOf(placed) {
  const { shape, labels = {} } = placed.solid;
  return Object.entries(labels).map(([name, label]) => {
    const { line, edges } = DIMENSIONS[shape][name](placed.solid, placed);
    return {
      name: `the ${shape}'s ${name}`,
      label,
      kind: 'length',
      drawn: distance(...(line ?? edges[0])),
    };
  });
}

function ownFaults({ solid, body, scale }) {
  const extents = extentsOf(solid);
  const faults = [
    Math.min(...extents) * scale < THINNEST && 'is too thin to read',
    solid.labels?.radius && solid.labels.diameter && 'can label its radius or diameter, not both',
    solid.level > body.height && 'is filled past its top',
    solid.cubes && !extents.every(Number.isInteger) && 'needs whole-number sizes for unit cubes',
    solid.cubes && scale < SMALLEST_CUBE && 'has cubes too small to read',
  ];
  return faults.filter(Boolean).map((fault) => `the ${solid.shape} ${fault}`);
}

function nestingFaults([outer, ...inner]) {
  const sticksOut = ({ body, lift }) =>
    body.levels
      .flatMap(body.sliceAt)
      .some(([x, y, z]) => outer.body.depthOf([x, y + lift - outer.lift, z]) < -SLACK);
  return inner
    .filter(sticksOut)
    .map(({ solid }) => `the ${solid.shape} does not fit in the ${outer.solid.shape}`);
}

export function solidFaults(figure, options) {
  if (figure.solids.some(({ labels, level }) => labels?.level !== undefined && !level)) {
    return ['a label for the level needs a level'];
  }
  const { solids } = fitSolids(figure, options).sketch;
  return [
    ...solids.flatMap(ownFaults),
    ...(figure.arrangement === 'nested' ? nestingFaults(solids) : []),
    ...(figure.notToScale ? [] : scaleFaults(solids.flatMap(claimsOf))),
  ];
}

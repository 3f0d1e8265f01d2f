import { t } from '../../kit/index.js';

export const solidFigure = (description, ...solids) => ({ kind: 'solid', description, solids });

/** A solid with each of its sizes written on it. */
export const labelled = (shape, sizes, fields) => ({ shape, ...sizes, labels: sizes, ...fields });

export const baseTimesHeight = t`Multiply the area of the base by the height.`;
export const findBaseArea = t`Find the area of the base.`;
export const halveDiameter = t`The radius is half of the diameter.`;
export const diameterAsRadius = t`That uses the diameter as the radius. Halve it first.`;
export const radiusNotSquared = t`That does not square the radius.`;

export const boxFigure = (sizes, fields) =>
  solidFigure(
    t`A box, ${sizes.length} by ${sizes.width} by ${sizes.height}.`,
    labelled('box', sizes, fields),
  );

const disc = (radius) => Math.PI * radius ** 2;

/** The area of a level slice, a `share` of the way up each solid. */
const sliceAreas = {
  box: ({ length, width }) => length * width,
  cube: ({ edge }) => edge ** 2,
  prism: ({ baseArea }) => baseArea,
  pyramid: ({ length }, share) => (length * (1 - share)) ** 2,
  cylinder: ({ radius }) => disc(radius),
  cone: ({ radius }, share) => disc(radius * (1 - share)),
  hemisphere: ({ radius }, share) => disc(radius) - disc(radius * share),
  sphere: ({ radius }, share) => disc(radius) - disc(radius * (2 * share - 1)),
};

const heightOf = ({ shape, height, edge, radius }) =>
  height ?? edge ?? (shape === 'sphere' ? 2 * radius : radius);

/** A second route to a volume: Simpson's rule over slices, which is exact for these solids. */
export function volumeBySlices(solid) {
  const [bottom, middle, top] = [0, 0.5, 1].map((share) => sliceAreas[solid.shape](solid, share));
  return (heightOf(solid) * (bottom + 4 * middle + top)) / 6;
}

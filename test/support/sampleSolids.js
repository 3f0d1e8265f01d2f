const cm = (size) => `\\(${size}\\) cm`;
const one = (shape, fields) => ({ solids: [{ shape, ...fields }] });

/** The fields of the solid figures that lessons typically need. */
export const sampleSolids = {
  box: one('box', {
    length: 8,
    width: 5,
    height: 4,
    labels: { length: cm(8), width: cm(5), height: cm(4) },
  }),
  unitCubes: one('box', {
    length: 4,
    width: 3,
    height: 2,
    cubes: true,
    highlight: ['top'],
    labels: { length: 4, width: 3, height: 2 },
  }),
  can: one('cylinder', {
    radius: 3,
    height: 8,
    layers: 8,
    highlight: ['base', 'radius'],
    labels: { radius: cm(3), height: cm(8) },
  }),
  tank: one('cylinder', {
    radius: 5,
    height: 12,
    level: 7,
    labels: { diameter: 10, height: 12, level: 7 },
  }),
  cone: one('cone', {
    radius: 5,
    height: 12,
    labels: { radius: cm(5), height: cm(12), slant: cm(13) },
  }),
  pyramid: one('pyramid', {
    length: 12,
    height: 8,
    labels: { length: 12, height: '\\(h\\)', slant: 10 },
  }),
  tent: one('triangularPrism', {
    base: 6,
    height: 4,
    length: 9,
    highlight: ['base'],
    labels: { base: 6, height: 4, length: 9, slant: 5 },
  }),
  ramp: one('triangularPrism', {
    base: 12,
    height: 5,
    length: 8,
    right: true,
    labels: { base: 12, height: 5, length: 8, slant: 13 },
  }),
  sphere: one('sphere', { radius: 6, labels: { radius: cm(6) } }),
  bowl: one('hemisphere', { radius: 6, flipped: true, labels: { diameter: 12 } }),
  coneBesideCylinder: {
    solids: [
      { shape: 'cone', radius: 3, height: 7, caption: 'Cone', labels: { radius: 3, height: 7 } },
      {
        shape: 'cylinder',
        radius: 3,
        height: 7,
        level: 7 / 3,
        caption: 'Cylinder',
        labels: { radius: 3, height: 7 },
      },
    ],
  },
  scaledCubes: {
    solids: [
      { shape: 'cube', edge: 1, labels: { edge: 1 } },
      { shape: 'cube', edge: 3, cubes: true, labels: { edge: 3 } },
    ],
  },
  silo: {
    arrangement: 'stacked',
    solids: [
      { shape: 'cylinder', radius: 4, height: 9, labels: { radius: 4, height: 9 } },
      { shape: 'hemisphere', radius: 4 },
    ],
  },
  gluedBlocks: {
    arrangement: 'stacked',
    solids: [
      { shape: 'box', length: 6, width: 5, height: 2, labels: { length: 6, width: 5, height: 2 } },
      { shape: 'cube', edge: 3, labels: { edge: 3 } },
    ],
  },
  ballInBox: {
    arrangement: 'nested',
    solids: [
      { shape: 'cube', edge: 10, labels: { edge: 10 } },
      { shape: 'sphere', radius: 5, labels: { radius: '\\(r\\)' } },
    ],
  },
};

import { z } from 'zod';

import { flag, prose } from '../fields.js';
import { label } from '../sketch/fields.js';

import { DIMENSIONS } from './dimensions.js';
import { solidFaults } from './faults.js';
import { layoutSolid } from './layout.js';

const BOX_FACES = ['base', 'side', 'top', 'bottom', 'front', 'back', 'left', 'right'];
const POINTED_FACES = BOX_FACES.filter((face) => face !== 'top');

const size = z.number().positive();

function shape(name, faces, fields) {
  const dimensions = Object.keys(DIMENSIONS[name]);
  const labels = Object.fromEntries(dimensions.map((dimension) => [dimension, label.optional()]));
  return z.strictObject({
    shape: z.literal(name),
    labels: z.strictObject(labels).optional(),
    highlight: z.array(z.enum([...faces, ...dimensions])).optional(),
    layers: z.int().min(1).max(20).optional(),
    level: size.optional(),
    caption: prose.optional(),
    ...fields,
  });
}

const oneSolid = z.discriminatedUnion('shape', [
  shape('box', BOX_FACES, { length: size, width: size, height: size, cubes: flag }),
  shape('cube', BOX_FACES, { edge: size, cubes: flag }),
  shape('triangularPrism', POINTED_FACES, { base: size, height: size, length: size, right: flag }),
  shape('pyramid', POINTED_FACES, { length: size, width: size.optional(), height: size }),
  shape('cylinder', ['base', 'side', 'top', 'bottom'], { radius: size, height: size }),
  shape('cone', ['base', 'side'], { radius: size, height: size, flipped: flag }),
  shape('sphere', ['side'], { radius: size }),
  shape('hemisphere', ['base', 'side'], { radius: size, flipped: flag }),
]);

const fields = {
  solids: z.array(oneSolid).min(1).max(3),
  arrangement: z.enum(['beside', 'stacked', 'nested']).optional(),
  still: flag,
  notToScale: flag,
};

export const solid = { fields, faults: solidFaults, layout: layoutSolid };

import { z } from 'zod';

import { eitherForm, flag, listOf, prose } from '../fields.js';
import { label, paint } from '../sketch/fields.js';

import { POINT_NAME } from './parts.js';
import { geometryFaults } from './faults.js';
import { layoutGeometry } from './layout.js';

const names = (count, example) =>
  z.string().regex(new RegExp(`^(${POINT_NAME})${count}$`), `write point names, like "${example}"`);

const pair = names('{2}', 'AB');
const triple = names('{3}', 'ABC');
const corners = names('{3,}', 'ABCD');
const point = z.tuple([z.number(), z.number()]);
const upToThree = z.int().min(0).max(3).optional();
const boundary = z.union([
  corners,
  z.strictObject({ circle: pair }),
  z.strictObject({ sector: triple }),
]);

function parts(of, fields) {
  const part = z.strictObject({ of, label: label.optional(), highlight: paint, ...fields });
  return listOf(eitherForm(of, part));
}

const fields = {
  points: z.record(names('', 'A'), point),
  names: names('*', 'ABC').optional(),
  dots: names('*', 'OP').optional(),
  polygons: parts(corners, { dashed: flag, fill: paint, grid: flag }),
  circles: parts(pair, { dashed: flag, fill: paint }),
  sectors: parts(triple, { dashed: flag, fill: paint }),
  arcs: parts(triple, { dashed: flag }),
  segments: parts(pair, { dashed: flag, ticks: upToThree, arrows: upToThree, bracket: flag }),
  lines: parts(pair, { dashed: flag, arrows: upToThree }),
  rays: parts(pair, { dashed: flag }),
  heights: parts(triple, { dashed: flag }),
  angles: parts(triple, { right: flag, reflex: flag, marks: z.int().min(1).max(3).optional() }),
  regions: listOf(
    z.strictObject({ of: boundary, holes: z.array(boundary).optional(), fill: paint }),
  ),
  notes: listOf(z.strictObject({ at: point, text: prose, highlight: paint })),
  notToScale: flag,
};

export const geometry = { fields, faults: geometryFaults, layout: layoutGeometry };

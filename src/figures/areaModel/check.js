import { z } from 'zod';

import { flag } from '../fields.js';
import { label, paint } from '../sketch/fields.js';

import { areaModelFaults } from './faults.js';
import { layoutAreaModel } from './layout.js';

const terms = z.array(label).min(1).max(4);
const cell = z.union([
  label,
  z.null(),
  z.strictObject({ label: label.optional(), highlight: paint, missing: flag }),
]);

const fields = {
  columns: terms,
  rows: terms,
  cells: z.array(z.array(cell)).optional(),
};

export const areaModel = { fields, faults: areaModelFaults, layout: layoutAreaModel };

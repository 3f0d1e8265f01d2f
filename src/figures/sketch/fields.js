import { z } from 'zod';

import { color, prose } from '../fields.js';

export const label = z.union([prose, z.number()]);
export const paint = z.union([z.boolean(), color]).optional();

import { areaModel } from './areaModel/check.js';
import { barChart, boxPlot, dotPlot, histogram } from './charts/check.js';
import { geometry } from './geometry/check.js';
import { graph, scatter } from './graph/check.js';
import { numberLine } from './numberLine/check.js';
import { scene } from './scene/check.js';
import { solid } from './solid/check.js';
import { table } from './table/check.js';
import { unitCircle } from './unitCircle/check.js';

/**
 * What `figureFaults` knows about each kind. The app never imports this file.
 *
 * - `fields`: the kind's own fields, as an object of zod schemas.
 * - `faults(figure, { measure, width, compact })`, optional: messages about its mathematics.
 * - `layout(figure, { measure, width, compact })`, optional: its Drawing, which is then checked.
 *   A Drawing may list what did not fit in its own `faults`.
 */
export const checkedKinds = {
  graph,
  scatter,
  numberLine,
  table,
  barChart,
  histogram,
  dotPlot,
  boxPlot,
  geometry,
  solid,
  unitCircle,
  areaModel,
  scene,
};

import { PlaneFigure } from '@/Components/Geometry/PlaneFigure';
import { UnitCircle } from '@/Components/Geometry/UnitCircle';
import { Solid } from '@/Components/Solid';
import { layoutAreaModel } from '@/figures/areaModel/layout';
import { layoutBarChart } from '@/figures/charts/barChart';
import { layoutBoxPlot } from '@/figures/charts/boxPlot';
import { layoutDotPlot } from '@/figures/charts/dotPlot';
import { layoutHistogram } from '@/figures/charts/histogram';
import { layoutNumberLine } from '@/figures/numberLine/layout';

import { drawnBy } from './drawnBy';
import { SceneFigure } from './SceneFigure';
import { Graph } from './Graph';
import { Table } from './Table';

/** The component for each kind. It is given `{ figure, width, compact, measure }`. */
export const figureViews = {
  graph: Graph,
  scatter: Graph,
  numberLine: drawnBy(layoutNumberLine),
  table: Table,
  scene: SceneFigure,
  barChart: drawnBy(layoutBarChart),
  histogram: drawnBy(layoutHistogram),
  dotPlot: drawnBy(layoutDotPlot),
  boxPlot: drawnBy(layoutBoxPlot),
  geometry: PlaneFigure,
  solid: Solid,
  unitCircle: UnitCircle,
  areaModel: drawnBy(layoutAreaModel),
};

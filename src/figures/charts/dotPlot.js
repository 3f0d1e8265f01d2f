import { INKS } from '../palette.js';
import { TICK_REACH, axisCovering } from '../scale.js';
import { circle, dot } from '../shapes.js';

import { markerLabels, markerLines } from './markers.js';
import { createRows, seriesOf } from './rows.js';

const PITCH = { most: 14, least: 6 };
const STACK_ROOM = { full: 150, compact: 80 };
const SERIES_GAP = 12;

const ascending = (values) => [...values].sort((first, second) => first - second);

export const dotPlotValues = (figure) => seriesOf(figure).flatMap((series) => series.values);

export const dotPlotAxis = (figure) => axisCovering(figure.x, dotPlotValues(figure));

/** Each value with its level in its stack and its place, from 1, in the sorted list. */
function stacked(values) {
  const sorted = ascending(values);
  return values.map((value, index) => {
    const level = values.slice(0, index).filter((earlier) => earlier === value).length;
    return { value, level, place: sorted.indexOf(value) + level + 1 };
  });
}

/** The distance between dots at which neighbours do not touch and the tallest stack fits. */
function pitchFor(figure, stacks, screenX, compact) {
  const columns = ascending(new Set(dotPlotValues(figure))).map(screenX);
  const gaps = columns.slice(1).map((x, index) => x - columns[index]);
  const levels = stacks.reduce((total, dots) => total + tallest(dots), 0);
  const room = STACK_ROOM[compact ? 'compact' : 'full'];
  return Math.min(PITCH.most, Math.max(PITCH.least + 2, room / levels), ...gaps);
}

const tallest = (dots) => Math.max(...dots.map(({ level }) => level)) + 1;

export function layoutDotPlot(figure, options) {
  const rows = createRows(dotPlotAxis(figure), options);
  const stacks = seriesOf(figure).map((series) => stacked(series.values));
  const pitch = pitchFor(figure, stacks, rows.screenX, options.compact);

  seriesOf(figure).forEach((series, index) => {
    const { label, markers = [], highlight = [], highlightPlaces = [] } = series;
    const key = `series-${index}`;
    if (index > 0) rows.bottom += SERIES_GAP;
    rows.addTitle(key, label);
    rows.add(markerLabels(key, markers, rows.screenX, rows.bottom, options));
    const top = rows.bottom;
    const floor = top + 6 + tallest(stacks[index]) * pitch;
    rows.bottom = floor + TICK_REACH + 1;
    rows.shapes.push(...markerLines(key, markers, rows.screenX, top, rows.bottom));

    stacks[index].forEach(({ value, level, place }, order) => {
      const at = [rows.screenX(value), floor - (level + 0.5) * pitch];
      const isPicked = highlight.includes(value) || highlightPlaces.includes(place);
      const color = isPicked ? INKS.rust : INKS.blue;
      const radius = pitch * (isPicked ? 0.25 : 0.34);
      rows.shapes.push(dot(`${key}-dot-${order}`, at, { color, radius }));
      if (isPicked)
        rows.shapes.push(circle(`${key}-ring-${order}`, at, pitch / 2, { stroke: color }));
    });
    rows.addAxis(key);
  });

  const tooClose = 'the values are too close together for dots; round them or narrow the range';
  return rows.finish(pitch < PITCH.least ? [tooClose] : []);
}

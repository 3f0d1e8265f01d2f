// Every text that the keypad can type into has a name, so that one keypad serves them all.
import { MAX_TABLE_POINTS } from './limits.js';

export const ENTRY = 'entry';
export const WINDOW_FIELDS = ['window.xMin', 'window.xMax', 'window.yMin', 'window.yMax'];
export const TABLE_LINES = Array.from({ length: MAX_TABLE_POINTS }, (_, line) => [
  `table.${line}.x`,
  `table.${line}.y`,
]);
export const TABLE_FIELDS = TABLE_LINES.flat();
export const SLIDER_PARTS = ['value', 'min', 'max', 'step'];

export const rowField = (slot) => `row.${slot}`;
export const sliderField = (name, part) => `slider.${name}.${part}`;
export const isRowField = (field) => field.startsWith('row.');

/** Enter leads on through the window's edges, and through the table until a cell is left blank. */
export function fieldAfter(field, text) {
  const groups = text ? [WINDOW_FIELDS, TABLE_FIELDS] : [WINDOW_FIELDS];
  const group = groups.find((fields) => fields.includes(field));
  return group?.[group.indexOf(field) + 1];
}

import { ENTRY, TABLE_FIELDS, rowField, sliderField } from './fields.js';
import { numberText } from './numberText.js';
import { HOME_VIEW } from './viewport.js';

const asText = (value) => (typeof value === 'number' ? numberText(value) : value);

function graphContents({ rows = [], sliders = {}, table, window }) {
  const texts = [
    ...rows.map((text, slot) => [rowField(slot), text]),
    ...(table?.points.flat() ?? []).map((value, index) => [TABLE_FIELDS[index], value]),
    ...Object.entries(sliders).flatMap(([name, slider]) =>
      Object.entries(slider).map(([part, value]) => [sliderField(name, part), value]),
    ),
  ];
  return {
    texts: Object.fromEntries(texts.map(([field, value]) => [field, asText(value)])),
    slots: rows.map((_, slot) => slot),
    fit: table ? (table.fit ?? 'linear') : null,
    view: window ? { window, isSquare: false } : HOME_VIEW,
  };
}

/**
 * What the calculator holds after a lesson's `{ tab, rows, sliders, table, window, entry, angle }`.
 * Rows, a table or a window replace the whole graph, and whatever is not named stays as it is.
 */
export function contentsFor(setup, current) {
  const graph = (setup.rows || setup.table || setup.window) && graphContents(setup);
  const impliedTab = (graph && 'graph') || (setup.entry ? 'scientific' : current.tab);
  return {
    ...graph,
    texts: { ...(graph ?? current).texts, [ENTRY]: setup.entry ?? current.texts[ENTRY] },
    graphsLoaded: current.graphsLoaded + (graph ? 1 : 0),
    tab: setup.tab ?? impliedTab,
    angle: setup.angle ?? current.angle,
  };
}

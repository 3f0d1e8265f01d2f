import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { SLIDER_PARTS, TABLE_FIELDS, rowField, sliderField } from '@/calculator/fields';
import { readRows } from '@/calculator/readRows';
import { readSlider } from '@/calculator/sliders';
import { readTable } from '@/calculator/table';
import { shownWindow } from '@/calculator/viewport';
import { CURVE_STYLES } from '@/figures/plot/curves';
import { textOf, useCalculatorStore } from '@/stores/useCalculatorStore';
import { colors } from '@/theme';

export const TABLE_STYLE = { color: colors.softInk };

export const useTexts = (fields) =>
  useCalculatorStore(useShallow((state) => fields.map((field) => textOf(state, field))));

export function useShownWindow(size) {
  const view = useCalculatorStore((state) => state.view);
  return useMemo(() => shownWindow(view, size), [view, size]);
}

const inGroupsOf = (size, items) =>
  Array.from({ length: items.length / size }, (_, at) => items.slice(at * size, (at + 1) * size));

/**
 * Everything typed on the graph tab, read. Its `scene` is what the plot draws: `rows` (the table's
 * among them), their `styles`, and the `settings` to evaluate them with.
 */
export function useGraph() {
  const slots = useCalculatorStore((state) => state.slots);
  const angle = useCalculatorStore((state) => state.angle);
  const fit = useCalculatorStore((state) => state.fit);

  const rowTexts = useTexts(slots.map(rowField));
  const rows = useMemo(() => readRows(rowTexts), [rowTexts]);

  const letters = useMemo(() => [...new Set(rows.flatMap((row) => row.parameters))], [rows]);
  const sliderTexts = useTexts(
    letters.flatMap((name) => SLIDER_PARTS.map((part) => sliderField(name, part))),
  );
  const sliders = useMemo(
    () =>
      inGroupsOf(SLIDER_PARTS.length, sliderTexts).map(([value, min, max, step], index) => ({
        name: letters[index],
        ...readSlider({ value, min, max, step }, angle),
      })),
    [letters, sliderTexts, angle],
  );

  const cells = useTexts(TABLE_FIELDS);
  const table = useMemo(
    () => fit && readTable(inGroupsOf(2, cells), fit, angle),
    [cells, fit, angle],
  );

  const scene = useMemo(() => {
    const tableRows = table?.rows ?? [];
    const values = Object.fromEntries(sliders.map(({ name, value }) => [name, value]));
    return {
      rows: [...rows, ...tableRows],
      styles: [...slots.map((slot) => CURVE_STYLES[slot]), ...tableRows.map(() => TABLE_STYLE)],
      settings: { values, angle },
    };
  }, [rows, slots, table, sliders, angle]);

  return { slots, rows, sliders, table, scene };
}

import { sampleRow } from '@/calculator/sampleRow';

const lastSampled = new WeakMap();

/** A slider resamples only the rows that use its letter. */
function sampleIfChanged(row, shown, { values, angle }) {
  const inputs = [angle, ...shown, row.parameters?.map((name) => values[name])].join();
  if (lastSampled.get(row)?.inputs !== inputs) {
    lastSampled.set(row, { inputs, sampled: sampleRow(row, { window: shown, values, angle }) });
  }
  return lastSampled.get(row).sampled;
}

/** Each row of a scene as a curve for the Plot. */
export function sampleScene({ rows, styles, settings }, shown) {
  return rows.map((each, row) => {
    const { dashed, ...sampled } = sampleIfChanged(each, shown, settings);
    return { key: `row${row}`, row, strict: dashed, ...sampled, ...styles[row] };
  });
}

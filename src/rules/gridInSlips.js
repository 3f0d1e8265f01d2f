import { acceptedForms, gradeGridIn, testDayForm } from './gridIn.js';
import { exactValue, readEntry } from './gridInEntry.js';

function stopsShortOf(key, { text, value }) {
  const places = text.split('.')[1]?.length;
  if (!places) return false;
  const exact = exactValue(key);
  const shortened = [exact.abs().floor(places), exact.abs().round(places)];
  return exact.s === value.s && shortened.some((size) => size.equals(value.abs()));
}

/** Whether the entry is the key's mixed number with the space left out, as 31/2 is for 7/2. */
function runsMixedNumberTogether(key, { text }) {
  const mixed = exactValue(key).toFraction(true);
  return mixed.includes(' ') && mixed.replace(' ', '') === text;
}

/**
 * Why a wrong entry is wrong, when we can tell: `{ whyWrong }` from the question's own traps, or
 * `{ code, form }` when the mathematics was right and `form` is how to enter it.
 */
export function findSlip({ answer, traps = [] }, input) {
  const trap = traps.find(({ value }) => gradeGridIn(input, [value]).verdict === 'correct');
  if (trap) return { whyWrong: trap.whyWrong };

  const entry = readEntry(input);
  for (const key of answer) {
    if (runsMixedNumberTogether(key, entry)) return { code: 'mixedNumber', form: testDayForm(key) };
    if (stopsShortOf(key, entry)) {
      const decimal = exactValue(key).toString();
      return { code: 'stopsShort', form: readEntry(decimal).text ?? acceptedForms(key)[0] };
    }
  }
  return undefined;
}

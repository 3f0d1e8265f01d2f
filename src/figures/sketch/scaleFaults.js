import { labelText } from './marks.js';
import { readLabel } from './readLabel.js';
import { toDegrees } from './vectors.js';

/*
 * A claim is a label beside what was really drawn: `{ name, label, drawn, kind }`, where the kind
 * is 'length', 'area' or 'angle' (drawn in degrees).
 */

export const DEGREES_OFF = 1;
const SHARE_OFF = 0.02;
const POWERS = { length: 1, area: 2 };

export const isNear = (first, second) => Math.abs(first - second) <= SHARE_OFF * Math.abs(second);
export const brief = (value) => Number(value.toPrecision(3));

function readingsOf(claims) {
  const readings = claims.flatMap((claim) => {
    if (claim.label === undefined) return [];
    const reading = readLabel(labelText(claim.label, claim.kind === 'angle' ? '^\\circ' : ''));
    // An angle's label with neither a degree sign nor π is its name, as in "angle 1".
    const isName = claim.kind === 'angle' && !reading?.inDegrees && !/\\pi/.test(claim.label);
    return reading && !isName ? { ...claim, ...reading } : [];
  });
  const commonUnit = readings.find(({ meters }) => meters)?.meters;
  const factorOf = ({ kind, inDegrees, meters }) => {
    if (kind === 'angle') return inDegrees ? 1 : toDegrees(1);
    return meters ? (meters / commonUnit) ** POWERS[kind] : 1;
  };
  return readings.map((reading) => ({ ...reading, factor: factorOf(reading) }));
}

/** Adds `shown`, what each label would say if it were true. The first plain length sets the scale. */
function withShownValues(readings) {
  const ruler = readings.find(({ kind, letters }) => kind !== 'angle' && letters.length === 0);
  const scale =
    ruler && ((ruler.valueAt() * ruler.factor) / ruler.drawn) ** (1 / POWERS[ruler.kind]);
  return readings.flatMap((reading) => {
    const { kind, drawn, factor } = reading;
    if (kind === 'angle') return { ...reading, shown: drawn / factor };
    return ruler ? { ...reading, shown: (drawn * scale ** POWERS[kind]) / factor, ruler } : [];
  });
}

/** Each letter's value, taken from the first label that is linear in it alone. */
function solveLetters(readings) {
  const values = new Map();
  for (const { letters, valueAt, shown } of readings) {
    if (letters.length !== 1 || values.has(letters[0])) continue;
    const [atOne, atTwo, atThree] = [1, 2, 3].map((value) => valueAt(() => value));
    const slope = atTwo - atOne;
    const isLinear = slope !== 0 && Math.abs(atThree - atTwo - slope) < 1e-9;
    if (isLinear) values.set(letters[0], 1 + (shown - atOne) / slope);
  }
  return values;
}

/** Labels that disagree with the drawing. Those that share a letter must agree on its value. */
export function scaleFaults(claims) {
  const readings = withShownValues(readingsOf(claims));
  const values = solveLetters(readings);
  return readings.flatMap(({ name, text, kind, letters, valueAt, shown, factor, ruler }) => {
    if (!letters.every((letter) => values.has(letter))) return [];
    const claimed = valueAt((letter) => values.get(letter));
    const agrees =
      kind === 'angle' ? Math.abs(claimed - shown) * factor <= DEGREES_OFF : isNear(claimed, shown);
    if (agrees) return [];
    const given = [
      ...(ruler ? [`${ruler.name} is "${ruler.text}"`] : []),
      ...letters.map((letter) => `${letter} = ${brief(values.get(letter))}`),
    ];
    const reason = given.length > 0 ? `, given that ${given.join(' and ')}` : '';
    return `${name} is labelled "${text}" but drawn as ${brief(shown)}${reason}`;
  });
}

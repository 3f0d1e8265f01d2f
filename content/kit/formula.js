import { groupThousands, isNumeric, numberTex, typedText } from './numbers.js';
import { fillTidily } from './tidy.js';
import { Formula, Literal } from './values.js';

const GROUP = String.raw`\{(?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})*\}`;
const FRACTION = new RegExp(String.raw`\\frac(${GROUP}${GROUP})`, 'g');

/** Inside a sentence a fraction is set small, and its exponents would be too small for a phone. */
const withLegibleFractions = (tex) =>
  tex.replace(FRACTION, (fraction, parts) =>
    /[\^_]|frac/.test(parts) ? `\\dfrac${parts}` : fraction,
  );

export function texOf(value) {
  if (isNumeric(value)) return numberTex(value);
  if (typeof value === 'string') return value;
  if (value instanceof Formula || value instanceof Literal) return value.tex;
  throw new Error(`a formula takes numbers, fractions and formulas, not ${JSON.stringify(value)}`);
}

const fillTex = (strings, values) =>
  fillTidily(strings, values, { print: texOf, script: (tex) => `{${tex}}` });

function fillUntouched(strings, values) {
  const spelled = values.map((value, index) =>
    /[\^_]$/.test(strings[index]) ? `{${texOf(value)}}` : texOf(value),
  );
  return String.raw({ raw: strings }, ...spelled);
}

function formulaTag(fill, ...ownMarks) {
  return (strings, ...values) => {
    if (!strings?.raw) throw new Error('write a formula as a tagged template: math`2x + 1`');
    const tex = fill(strings.raw, values)
      .replaceAll('\\changed{', '\\class{changed}{')
      .replace(/[ \n]+/g, ' ')
      .trim();
    const marks = new Set([...ownMarks, ...values.flatMap((value) => value.marks ?? [])]);
    // A definition is exempt from proof, but a longer formula built on it is not.
    if (values.length > 0 && values[0].tex !== tex) marks.delete('definition');
    return new Formula(groupThousands(withLegibleFractions(tex), '{,}'), [...marks]);
  };
}

/** TeX with single backslashes, whose values print as in a textbook. */
export const math = formulaTag(fillTex);

/** A statement that is shown because it is false. It is proved false. */
export const untrue = formulaTag(fillTex, 'untrue');

/** A general formula in letters, like `y = mx + b`, which has nothing to prove. It takes no values. */
export const definition = formulaTag(fillTex, 'definition');

/** Left untidy on purpose, like `1x`, `x^1` or an unreduced option. */
export const asWritten = formulaTag(fillUntouched, 'asWritten');

/** A row of calculator text, for a graph's curves and the calculator: row`y = ${m}x + ${b}`. */
export function row(strings, ...values) {
  return fillTidily(strings.raw, values, {
    print: (value) =>
      isNumeric(value) ? typedText(value).replace(/\d+\/\d+/, '($&)') : String(value),
    script: (text) => (text.startsWith('-') ? `(${text})` : text),
  });
}

import { evaluate } from '../../calculator/evaluate.js';

const UNITS = [
  [/^(mm|millimeters?)$/, 0.001],
  [/^(cm|centimeters?)$/, 0.01],
  [/^(m|meters?)$/, 1],
  [/^(km|kilometers?)$/, 1000],
  [/^(in|inch|inches)$/, 0.0254],
  [/^(ft|foot|feet)$/, 0.3048],
  [/^(yd|yards?)$/, 0.9144],
  [/^(mi|miles?)$/, 1609.344],
];
const DEGREE_SIGN = /\^\{\\circ\s*\}|\^\\circ|°/;
const FORMULA_THEN_WORDS = /^.*?\\\((.*?)\\\)(.*)$/s;
const NUMBER_THEN_WORDS = /^([\d.,]+°?)(.*)$/s;
const LETTER = /[a-z]/gi;

/** TeX as the calculator reads it. Braces are opened from the inside out. */
function calculatorText(tex) {
  const opened = tex
    .replace(/\\sqrt\s*\{([^{}]*)\}/g, '(√($1))')
    .replace(/\^\{([^{}]*)\}/g, '^($1)')
    .replace(/\\[dt]?frac\s*\{([^{}]*)\}\s*\{([^{}]*)\}/g, '(($1)/($2))');
  if (opened !== tex) return calculatorText(opened);
  return tex
    .replace(/\\pi/g, 'π')
    .replace(/\\cdot|\\times/g, '*')
    .replace(/\\left|\\right|\\[,;! ]|[,\s]/g, '');
}

/**
 * What a label such as `\(4\sqrt{3}\) cm`, `\(r = 5\)` or `\((3x + 15)^\circ\)` claims: its
 * `letters`, `valueAt(valueOfLetter)`, whether it is `inDegrees`, and its unit in `meters`.
 * Gives null for a label that claims no size.
 */
export function readLabel(text) {
  const [, formula, words] = text.match(NUMBER_THEN_WORDS) ?? text.match(FORMULA_THEN_WORDS) ?? [];
  if (!formula) return null;
  const claim = formula.split(/=|\\approx/).at(-1);
  const expression = calculatorText(claim.replace(DEGREE_SIGN, '').replaceAll('{,}', ''));
  if (/[\\{}?_]/.test(expression)) return null;

  const firstWord = words.match(/[a-z]+/)?.[0] ?? '';
  return {
    text,
    letters: [...new Set(expression.match(LETTER))],
    inDegrees: DEGREE_SIGN.test(text),
    meters: UNITS.find(([names]) => names.test(firstWord))?.[1],
    valueAt(valueOfLetter) {
      const filled = expression.replace(
        LETTER,
        (letter) => `(${valueOfLetter(letter).toFixed(12)})`,
      );
      return evaluate(filled, { angle: 'rad' }).value ?? NaN;
    },
  };
}

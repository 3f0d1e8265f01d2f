const RESULT_DIGITS = 10;
const PLAIN_RANGE = [1e-6, 1e15];
const COORDINATE_DECIMALS = 4;

function written(value, digits, withPower) {
  const size = Math.abs(value);
  const isPlain = size === 0 || (size >= PLAIN_RANGE[0] && size < PLAIN_RANGE[1]);
  if (isPlain) {
    const wholeDigits = String(Math.trunc(size)).length;
    return String(Number(value.toPrecision(Math.min(15, Math.max(digits, wholeDigits + 2)))));
  }
  const [mantissa, exponent] = value.toExponential(digits - 1).split('e');
  return withPower(Number(mantissa), Number(exponent));
}

/** A number as text that the calculator can read back. */
export const numberText = (value, digits = RESULT_DIGITS) =>
  written(value, digits, (mantissa, exponent) => `${mantissa}×10^${exponent}`).replace(/-/g, '−');

export const numberTex = (value, digits = RESULT_DIGITS) =>
  written(value, digits, (mantissa, exponent) => `${mantissa}\\times10^{${exponent}}`);

export const fractionTex = ([top, bottom]) =>
  `${top < 0 ? '-' : ''}\\frac{${Math.abs(top)}}{${bottom}}`;

/** Four decimals, or more in a window of small `span`. A near miss is never rounded to a hit. */
export function coordinateText(value, span = 1) {
  if (Number(value.toPrecision(RESULT_DIGITS)) === value) return numberText(value);
  const decimals = COORDINATE_DECIMALS + Math.max(0, Math.ceil(-Math.log10(span)));
  const digits = Math.ceil(Math.log10(Math.abs(value))) + decimals;
  const text = numberText(value, Math.min(14, Math.max(COORDINATE_DECIMALS, digits)));
  return text.includes('.') ? text : numberText(value, 7);
}

const NICE_STEPS = [1, 2, 5, 10];
const LABEL_STRIDES = [1, 2, 4, 5, 10, 20, 50, 100];
const SLACK = 1e-9;
// Four digits go without a comma, so that years read as years.
const GROUPED_FROM = 10_000;
const GROUPED_NUMBER = /^(\\\()?[−-]?\d{1,3}(\{?,\}?\d{3})+(\.\d+)?(\\\))?$/;
const PLAIN_RANGE = [1e-5, 1e9];

/** The smallest of 1, 2 or 5 times a power of ten that is at least `rough`. */
export function niceStep(rough) {
  const power = 10 ** Math.floor(Math.log10(rough));
  return withoutNoise(power * NICE_STEPS.find((step) => step * power >= rough * (1 - SLACK)));
}

export const withoutNoise = (value) => Number(value.toPrecision(14));

export const isMultiple = (value, step) => Math.abs(value / step - Math.round(value / step)) < 1e-6;

/** The multiples of `step` from `min` to `max`. */
export function ticksBetween(min, max, step) {
  const first = Math.ceil(min / step - SLACK);
  const count = Math.floor(max / step + SLACK) - first + 1;
  return Array.from({ length: count }, (_, index) => withoutNoise((first + index) * step));
}

/** How many ticks apart to number, at `least`. Fours suit only a step they make round, as 5 to 20. */
export function labelStride(step, least) {
  const suits = (stride) => stride !== 4 || niceStep(4 * step) === withoutNoise(4 * step);
  return LABEL_STRIDES.find((stride) => stride >= least && suits(stride)) ?? LABEL_STRIDES.at(-1);
}

/** A number as label prose. `largest` is the biggest on its axis, so that they all group alike. */
export function formatTick(value, largest = Math.abs(value)) {
  const size = withoutNoise(Math.abs(value));
  if (size !== 0 && (size < PLAIN_RANGE[0] || size >= PLAIN_RANGE[1])) {
    const [digits, exponent] = withoutNoise(value).toExponential().split('e');
    return `\\(${digits}{\\times}10^{${Number(exponent)}}\\)`;
  }
  const [whole, decimals] = String(size).split('.');
  const grouped = largest >= GROUPED_FROM ? whole.replace(/\B(?=(\d{3})+$)/g, ',') : whole;
  return `${value < 0 ? '−' : ''}${grouped}${decimals ? `.${decimals}` : ''}`;
}

/** Many languages read a comma as a decimal point, so there a lone number is grouped by spaces. */
export function regrouped(prose, language) {
  if (language === 'en' || !GROUPED_NUMBER.test(prose)) return prose;
  return prose.replace(/\{,\}|,/g, (comma) => (comma === ',' ? '\u202f' : '\\,'));
}

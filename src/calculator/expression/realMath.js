// School arithmetic on doubles: NaN stands for "no real value", and rounding error is not a value.

const CANCELLED = 4 * Number.EPSILON;
const LARGEST_FACTORIAL = 170;
const LARGEST_ROOT_INDEX = 9999;

/** Turns 2.0000000000000004 into 2, and leaves a number that needs all its digits alone. */
export function withoutNoise(value) {
  const short = Number(value.toPrecision(12));
  return Math.abs(short - value) <= 5e-15 * Math.abs(value) ? short + 0 : value;
}

function nearWhole(value) {
  const whole = Math.round(value);
  return Math.abs(whole - value) <= CANCELLED * Math.abs(value) ? whole : value;
}

/** `[numerator, denominator]` when the value is such a fraction up to rounding, or else null. */
export function asRatio(value, largestDenominator) {
  let [previous, denominator] = [0, 1];
  let rest = Math.abs(value);
  while (denominator <= largestDenominator) {
    const numerator = nearWhole(value * denominator);
    if (Number.isInteger(numerator)) return [numerator, denominator];
    rest = 1 / (rest % 1);
    [previous, denominator] = [denominator, Math.floor(rest) * denominator + previous];
  }
  return null;
}

export function add(a, b) {
  const sum = a + b;
  const share = sum / a;
  return share < CANCELLED && share > -CANCELLED ? 0 : sum;
}

export const divide = (a, b) => (b === 0 ? NaN : a / b);

/** A power that gives a negative base only whole exponents. */
export function simplePower(base, exponent) {
  return Number.isNaN(base) || (base === 0 && exponent <= 0) ? NaN : base ** exponent;
}

/** Raises to a fixed power. A negative base has a real odd root, so (−8)^(1/3) is −2. */
export function powerOf(exponent) {
  const ratio = Number.isInteger(exponent) ? null : asRatio(exponent, LARGEST_ROOT_INDEX);
  if (!ratio || ratio[1] % 2 === 0) return (base) => simplePower(base, exponent);
  const sign = ratio[0] % 2 === 0 ? 1 : -1;
  return (base) => (base < 0 ? sign * (-base) ** exponent : simplePower(base, exponent));
}

const zeroWithin = (value, angle) =>
  Math.abs(value) < Math.min(CANCELLED * Math.abs(angle), 1e-8) ? 0 : value;

export const sin = (angle) => zeroWithin(Math.sin(angle), angle);
export const cos = (angle) => zeroWithin(Math.cos(angle), angle);
export const asin = (ratio) => Math.asin(nearWhole(ratio));
export const acos = (ratio) => Math.acos(nearWhole(ratio));
export const ln = (value) => (value > 0 ? Math.log(nearWhole(value)) : NaN);
export const log = (value) => (value > 0 ? Math.log10(nearWhole(value)) : NaN);
export const floor = (value) => Math.floor(nearWhole(value));

export function factorial(value) {
  const count = nearWhole(value);
  if (count < 0 || Math.floor(count) !== count) return NaN;
  if (count > LARGEST_FACTORIAL) return Infinity;
  let product = 1;
  for (let factor = 2; factor <= count; factor += 1) product *= factor;
  return product;
}

export const total = (...values) => values.reduce(add);
export const mean = (...values) => total(...values) / values.length;

export function median(...values) {
  if (values.some(Number.isNaN)) return NaN;
  const sorted = values.sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return mean(sorted[Math.floor(middle)], sorted[Math.ceil(middle)]);
}

function deviation(values, divisor) {
  const centre = mean(...values);
  return Math.sqrt(divide(total(...values.map((value) => add(value, -centre) ** 2)), divisor));
}

export const stdev = (...values) => deviation(values, values.length - 1);
export const stdevp = (...values) => deviation(values, values.length);

import { niceStep } from '../figures/ticks.js';
import { readNumbers } from './numberFields.js';

export const SLIDER_DEFAULTS = { value: 1, min: -10, max: 10 };

const NOTCHES = 200;

/**
 * A slider from the texts of its `value`, `min`, `max` and `step`. A blank or unusable one takes its
 * default, so the graph keeps drawing, and the range grows to hold a value typed outside it.
 */
export function readSlider(texts, angle) {
  const parts = Object.keys(texts).filter((part) => texts[part].trim());
  const read = readNumbers(
    parts.map((part) => texts[part]),
    angle,
  );
  const given = (part) => read.values[parts.indexOf(part)] ?? SLIDER_DEFAULTS[part];

  const isOrdered = given('min') < given('max');
  const [from, to] = ['min', 'max'].map((end) => (isOrdered ? given(end) : SLIDER_DEFAULTS[end]));
  const value = parts.includes('value')
    ? given('value')
    : Math.max(from, Math.min(to, given('value')));
  const [min, max] = [Math.min(value, from), Math.max(value, to)];
  const step = given('step') > 0 ? given('step') : niceStep((max - min) / NOTCHES);

  const problem = (!isOrdered && 'rangeOrder') || (given('step') <= 0 && 'stepNotPositive');
  return { value, min, max, step, error: read.error ?? (problem ? { code: problem } : undefined) };
}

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

  const value = given('value');
  const isOrdered = given('min') < given('max');
  const min = Math.min(value, isOrdered ? given('min') : SLIDER_DEFAULTS.min);
  const max = Math.max(value, isOrdered ? given('max') : SLIDER_DEFAULTS.max);
  const step = given('step') > 0 ? given('step') : niceStep((max - min) / NOTCHES);

  const problem = (!isOrdered && 'rangeOrder') || (given('step') <= 0 && 'stepNotPositive');
  return { value, min, max, step, error: read.error ?? (problem ? { code: problem } : undefined) };
}

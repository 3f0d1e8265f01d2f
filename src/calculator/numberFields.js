import { evaluate } from './evaluate.js';

/** Reads small fields that each hold a number: `values` (undefined where unreadable) and the first `error`. */
export function readNumbers(texts, angle) {
  const results = texts.map((text) => evaluate(text, { angle }));
  const failed = results.find(({ kind }) => kind !== 'number');
  return {
    values: results.map(({ value }) => value),
    error: failed && { code: 'noValue', ...failed },
  };
}

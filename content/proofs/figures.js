import { figureFaults } from '../../src/figures/checkFigure.js';
import { createMeasure } from '../../src/figures/measure.js';
import { typeset } from '../../src/typeset/typeset.js';
import { inEnglish } from '../builder/encode.js';
import { MATH_MARKS } from '../evaluator/bind.js';

const SHOWN_FIELDS =
  /^(description|title|labels?|text|prompt|found|head|rows|rise|run|tag|says|height|width|radius)$/;

const measure = createMeasure(typeset);

/** Names of colours and props are plain strings too, so words are known by their field or a space. */
function isWording(text, field) {
  const outsideMath = text.replace(MATH_MARKS, '');
  if (/[=<>(]/.test(outsideMath)) return false;
  return (SHOWN_FIELDS.test(field) ? /[A-Za-z][a-z]/ : /[a-z]{2} [a-z]{2}|^[A-Z][a-z]{2}/).test(
    outsideMath,
  );
}

function untranslatable(node, field) {
  if (typeof node === 'string') return isWording(node, field) ? [node] : [];
  if (Array.isArray(node)) return node.flatMap((item) => untranslatable(item, field));
  if (node?.constructor !== Object) return [];
  return Object.entries(node).flatMap(([key, value]) => untranslatable(value, key));
}

/** `compact` is for a figure inside an option. */
export function drawingFaults(figure, { compact = false } = {}) {
  if (!figure) return [];
  return [
    ...untranslatable(figure).map(
      (text) => `"${text}" in a figure must be written t\`…\`, to be translated`,
    ),
    ...figureFaults(inEnglish(figure), { measure, compact }),
  ];
}

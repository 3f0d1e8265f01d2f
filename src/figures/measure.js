import { scriptGroupOf } from '../theme/index.js';
import { splitParagraphs, splitProse, splitWords } from '../typeset/splitProse.js';

import { textWidth } from './textWidth.js';

// A line of words, in ems above and below its baseline.
const TEXT_ASCENT = 1.04;
const TEXT_DESCENT = 0.24;
const TALL_SCRIPT_MARKS = 0.16;
const FORMULA_AIR = 1;

const sum = (values) => values.reduce((total, value) => total + value, 0);

const proseOf = ({ before, tex, after }) => `${before}${tex && `\\(${tex}\\)`}${after}`;

/**
 * Gives `measure(prose, size, { bold, maxWidth })`, which gives `{ width, height, lines }` in
 * points. A line is `{ width, ascent, height, runs }`, and a run has a `text` or a `formula`.
 * A word wider than `maxWidth` is left whole, so the result can still be wider.
 * A formula for which `typeset` gives nothing keeps the room of one letter.
 */
export function createMeasure(typeset) {
  function measureRun({ text = '\u2003', tex }, size, bold) {
    const formula = tex && typeset(tex, { display: false });
    if (!formula) {
      const width = textWidth(text, bold) * size;
      const marks = scriptGroupOf(text)?.name === 'tall' ? TALL_SCRIPT_MARKS : 0;
      const [ascent, descent] = [TEXT_ASCENT, TEXT_DESCENT].map((ems) => (ems + marks) * size);
      return { text, width, ascent, descent };
    }
    return {
      formula,
      width: formula.width * size,
      ascent: formula.height * size + FORMULA_AIR,
      descent: formula.depth * size + FORMULA_AIR,
    };
  }

  return function measure(prose, size, { bold = false, maxWidth = Infinity } = {}) {
    function measureLine(text) {
      const runs = splitProse(text)
        .flat()
        .map((run) => measureRun(run, size, bold));
      const ascent = Math.max(...runs.map((run) => run.ascent));
      const descent = Math.max(...runs.map((run) => run.descent));
      return { runs, ascent, height: ascent + descent, width: sum(runs.map((run) => run.width)) };
    }

    function wrap(paragraph) {
      const whole = measureLine(paragraph);
      if (whole.width <= maxWidth) return whole;
      const rows = [];
      for (const word of splitWords(paragraph).map(proseOf)) {
        const fits = rows.length > 0 && measureLine(rows.at(-1) + word).width <= maxWidth;
        rows.push(fits ? rows.pop() + word : word);
      }
      return rows.map(measureLine);
    }

    const lines = splitParagraphs(prose).flatMap(wrap);
    return {
      lines,
      width: Math.max(0, ...lines.map((line) => line.width)),
      height: sum(lines.map((line) => line.height)),
    };
  };
}

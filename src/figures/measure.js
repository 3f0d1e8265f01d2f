import { textWidth } from './textWidth.js';

/** Formulas are set a little larger than words, which makes their letters look the same size. */
export const MATH_SCALE = 1.1;
/** A line of words, in ems above and below its baseline. */
export const TEXT_ASCENT = 1.04;
export const TEXT_DESCENT = 0.24;

const FORMULA = /\\\((.*?)\\\)/;
const FORMULA_AIR = 1;
// A line may break at a space, or between characters of the scripts that are written without any.
const WORD = /\s*(?:[\u3000-\u9fff]|(?:\\\(.*?\\\)|[^\s\u3000-\u9fff])+)/g;

const sum = (values) => values.reduce((total, value) => total + value, 0);

/**
 * Gives `measure(prose, size, { bold, maxWidth })`, which gives `{ width, height, lines }` in
 * points. A line is `{ width, ascent, height, runs }` and a run is `{ text | tex, width, ascent }`.
 * A word wider than `maxWidth` is left whole, so the result can still be wider.
 */
export function createMeasure(typeset) {
  function formulaRun(tex, size) {
    const { width, height, depth } = typeset(tex, { display: false });
    const em = size * MATH_SCALE;
    return { tex, width: width * em, ascent: height * em, descent: depth * em, air: FORMULA_AIR };
  }

  const textRun = (text, size, bold) => ({
    text,
    width: textWidth(text, bold) * size,
    ascent: TEXT_ASCENT * size,
    descent: TEXT_DESCENT * size,
    air: 0,
  });

  function measureLine(prose, size, bold) {
    const runs = prose.split(FORMULA).flatMap((piece, index) => {
      if (piece === '') return [];
      return index % 2 === 1 ? formulaRun(piece, size) : textRun(piece, size, bold);
    });
    const ascent = Math.max(0, ...runs.map((run) => run.ascent + run.air));
    const descent = Math.max(0, ...runs.map((run) => run.descent + run.air));
    return { runs, ascent, height: ascent + descent, width: sum(runs.map((run) => run.width)) };
  }

  function wrap(paragraph, fits) {
    if (fits(paragraph)) return [paragraph];
    const lines = [];
    for (const word of paragraph.match(WORD)) {
      if (lines.length > 0 && fits(lines.at(-1) + word)) lines.push(lines.pop() + word);
      else lines.push(word.trimStart());
    }
    return lines;
  }

  return function measure(prose, size, { bold = false, maxWidth = Infinity } = {}) {
    const fits = (line) => maxWidth === Infinity || measureLine(line, size, bold).width <= maxWidth;
    const lines = prose
      .split('\n')
      .flatMap((paragraph) => wrap(paragraph, fits))
      .map((line) => measureLine(line, size, bold));
    return {
      lines,
      width: Math.max(...lines.map((line) => line.width)),
      height: sum(lines.map((line) => line.height)),
    };
  };
}

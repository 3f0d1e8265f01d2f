const MATH = /\\\((.+?)\\\)/;
// Text up to a break point or a formula. A no-break space is deliberately not a break point.
const TEXT = String.raw`(?:(?!\\\(.+?\\\))[^ \u200b])*`;
const WORD = new RegExp(String.raw`(${TEXT})(?:${MATH.source})?(${TEXT})([ \u200b]*)`, 'g');

export const hasMath = (prose) => MATH.test(prose);

export function splitParagraphs(prose) {
  return prose
    .split('\n')
    .map((paragraph) => paragraph.trim())
    .filter(Boolean);
}

function splitRuns(paragraph) {
  const runs = paragraph
    .split(MATH)
    .map((run, index) => (index % 2 === 1 ? { tex: run } : { text: run }))
    .filter((run) => run.tex || run.text);
  return runs.map((run) => (run.tex ? { ...run, display: runs.length === 1 } : run));
}

/** Prose as paragraphs, each a list of runs: `{ text }` or `{ tex, display }`. */
export const splitProse = (prose) => splitParagraphs(prose).map(splitRuns);

/** The TeX of a paragraph that is only one formula, or undefined. */
export const displayedTex = (paragraph) => splitRuns(paragraph).find((run) => run.display)?.tex;

/**
 * A paragraph as the words between which a line may break, each `{ before, tex, after }`.
 * A formula keeps the bracket before it and the punctuation after it; a plain word's `tex` is empty.
 * `after` ends with the space that follows the word, unless the break is a zero-width one.
 */
export function splitWords(paragraph) {
  return Array.from(paragraph.matchAll(WORD), ([, before, tex = '', after, gap]) => ({
    before,
    tex,
    after: gap.includes(' ') ? `${after} ` : after,
  })).filter((word) => word.before || word.tex);
}

import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration.js';
import 'mathjax-full/js/input/tex/html/HtmlConfiguration.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';

import { remember } from '../rules/remember.js';
import { readMeaning } from './readMeaning.js';
import { readSymbols } from './readSymbols.js';

const CACHED_FORMULAS = 120;

RegisterHTMLHandler(liteAdaptor());

const input = new TeX({
  packages: ['base', 'ams', 'cancel', 'html'],
  formatError: (_input, error) => {
    throw new Error(error.message);
  },
});
const output = new SVG({ fontCache: 'none' });
const converter = mathjax.document('', { InputJax: input, OutputJax: output });

// Keeping the MathML of each drawing saves parsing the TeX a second time for speech.
const mathMLOf = new WeakMap();
output.postFilters.add(({ math, data }) => {
  mathMLOf.set(data, math.root);
});

function convert(tex, display) {
  const container = converter.convert(tex, { display });
  return { ...readSymbols(container.children[0]), meaning: readMeaning(mathMLOf.get(container)) };
}

const inline = remember((tex) => convert(tex, false), CACHED_FORMULAS);
const displayed = remember((tex) => convert(tex, true), CACHED_FORMULAS);

/**
 * Gives a formula, `{ width, height, depth, symbols, meaning }`, and throws on bad TeX.
 * Lengths are in ems of the surrounding text: `height` above the baseline and `depth` below it.
 */
export function typeset(tex, { display = false } = {}) {
  return display ? displayed(tex) : inline(tex);
}

/** For screens, which must outlive bad TeX: gives null instead of throwing. */
export function tryTypeset(tex, options) {
  try {
    return typeset(tex, options);
  } catch {
    return null;
  }
}

import { SOURCE_LANGUAGE } from './format.js';

const THIN_SPACE = '\u202f';

const asInEnglish = { tex: (tex) => tex, number: (text) => text };

// Many languages read 1,500 as one and a half.
const withThinSpaces = {
  tex: (tex) => tex.replace(/\{,\}/g, '\\,'),
  number: (text) => text.replace(/(\d),(?=\d{3})/g, `$1${THIN_SPACE}`),
};

/**
 * Copies packed data with its prose turned into strings. Packed prose is `{ $prose: parts }`, where
 * a part is a formula, a number, punctuation, or `[messageId, values]`.
 */
export function resolve(data, { strings, language }) {
  const grouped = language === SOURCE_LANGUAGE ? asInEnglish : withThinSpaces;

  function partText(part) {
    if (typeof part === 'string') {
      return part.startsWith('\\(') ? grouped.tex(part) : grouped.number(part);
    }
    if (part.$prose) return part.$prose.map(partText).join('');
    const [messageId, values] = part;
    return strings[messageId].replace(/\{(\w+)\}/g, (_match, name) => partText(values[name]));
  }

  function walk(node) {
    if (typeof node === 'string') return grouped.tex(node);
    if (node === null || typeof node !== 'object') return node;
    if (Array.isArray(node)) return node.map(walk);
    if (node.$prose) return partText(node);
    return Object.fromEntries(Object.entries(node).map(([key, value]) => [key, walk(value)]));
  }

  return walk(data);
}

const SYNONYMS = {
  '\\times': '*',
  '\\cdot': '*',
  '\\div': '/',
  '\\dfrac': '\\frac',
  '\\tfrac': '\\frac',
  '\\lt': '<',
  '\\gt': '>',
  '\\leq': '\\le',
  '\\geq': '\\ge',
  '\\neq': '\\ne',
  '\\lvert': '|',
  '\\rvert': '|',
  '[': '(',
  ']': ')',
  '\\\\': ',',
  ';': ',',
  '\\quad': ',',
  '\\qquad': ',',
  '\\to': ',',
  '\\rightarrow': ',',
  '\\Rightarrow': ',',
  '\\implies': ',',
};

const DECORATION =
  /\\(?:class\{[^}]*\}|cancel|boxed|mathbf|boldsymbol|underline|underbrace|overbrace)\{/;
const BRACE_LABEL = /^[\^_](\{[^{}]*\}|\w)/;
const LAYOUT =
  /\\\\|\\(?:left|right)\.|\\(?:left|right|[bB]igg?[lr]?|displaystyle)(?![a-zA-Z])|\\(?:begin|end)\{\w+\}|\\[,;:! $]|[&~]/g;
const TOKEN =
  /@\w+@|\d*\.\d*\\overline\{\d+\}|(?:\d+(?:\.\d+)?|\.\d+)(?:\\[lc]?dots)?|\\[a-zA-Z]+|\\.|[A-Z]+|\S/g;

// Symbols that stand for one quantity are rewritten as @name@.
const NAMES = [
  [/(?:m\s*)?\\(?:overset\{\\frown\}|widehat)\s*\{([A-Z]+)\}/g, '@arc$1@'],
  [/(?:m\s*)?\\angle\s*(\d)/g, '@angle$1@'],
  [/(?:m\s*)?\\angle\s*([A-Z]+|[a-z])/g, '@$1@'],
  [/\\overline\{([A-Z]+)\}/g, '@$1@'],
  [/\\(bar|hat)\s*\{([a-z])\}/g, '@$2$1@'],
  [/\\Delta\s*([a-z])/g, '@d$1@'],
  [/\\(theta|alpha|beta|ell|mu|sigma|square)(?![a-zA-Z])/g, '@$1@'],
  [/([a-zA-Z])_(?:\{(\w+)\}|(\w))/g, '@$1$2$3@'],
];

function closingBrace(tex, from) {
  let depth = 1;
  for (let index = from; index < tex.length; index += 1) {
    if (tex[index] === '{') depth += 1;
    if (tex[index] === '}') depth -= 1;
    if (depth === 0) return index;
  }
  throw new Error(`a brace is never closed in ${tex}`);
}

/** Highlights and boxes do not group: a reader takes `3 \class{changed}{- 3}` as `3 - 3`. */
export function undecorated(tex) {
  const match = DECORATION.exec(tex);
  if (!match) return tex;
  const start = match.index + match[0].length;
  const end = closingBrace(tex, start);
  const before = tex.slice(0, match.index).replace(/\\[a-zA-Z]+$/, '$& ');
  const inside = /[\^_]$/.test(before) ? `{${tex.slice(start, end)}}` : tex.slice(start, end);
  const after = tex.slice(end + 1);
  return undecorated(
    before + inside + (match[0].includes('brace') ? after.replace(BRACE_LABEL, '') : after),
  );
}

/** Capitals side by side are one name (the segment AB) when it is known, and otherwise a product. */
function knownName(letters, knownNames) {
  const reversed = [...letters].reverse().join('');
  return [letters, reversed].find((name) => knownNames.includes(name));
}

/** Symbols and numbers as strings, and each quantity's name as `{ name }`. */
export function tokenize(tex, knownNames = []) {
  const plain = undecorated(tex)
    .replaceAll('{,}', '')
    .replace(LAYOUT, (match) => (match === '\\\\' ? match : ' '))
    .replace(/\^\s*(\\circ|\{\\circ\})/g, '°')
    .replaceAll('{}', '');
  const named = NAMES.reduce((text, [pattern, name]) => text.replace(pattern, name), plain);

  return (named.match(TOKEN) ?? []).flatMap((token) => {
    if (!/^[@a-zA-Z]/.test(token)) return SYNONYMS[token] ?? token;
    const letters = token.replaceAll('@', '');
    const name = knownName(letters, knownNames) ?? (token.startsWith('@') ? letters : undefined);
    return name ? { name } : [...letters].map((letter) => ({ name: letter }));
  });
}

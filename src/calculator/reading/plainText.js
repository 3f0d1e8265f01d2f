// The code point of zero in the Arabic, Persian, Indic, Thai, Lao, Burmese and Khmer scripts.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040,
  0x17e0,
];

const SPELLINGS = [
  [/[\u200b-\u200f\u061c\u2066-\u2069$]/g, ''],
  [/[−–—‐]/g, '-'],
  [/\*\*/g, '^'],
  [/[×·⋅∙∗]/g, '*'],
  [/[÷⁄∕]/g, '/'],
  [/<=|=<|⩽/g, '≤'],
  [/>=|=>|⩾/g, '≥'],
  [/٫/g, '.'],
  [/[،٬、]/g, ','],
  [/٪/g, '%'],
  [/%\s*of/g, '%*'],
  [/π/g, ' pi'],
  [/theta/g, 'θ'],
  [/√/g, ' sqrt'],
  [/∛/g, ' cbrt'],
  [/arc(?=sin|cos|tan)/g, 'a'],
  [/\(\s*\[([^[\]]*)\]\s*\)/g, '($1)'],
  [/\[/g, '('],
  [/\]/g, ')'],
];

function westernDigit(character) {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero ? String(code - zero) : character;
}

/** Spells each symbol one way, whatever keyboard or page it came from. */
export function plainText(text) {
  const flattened = text
    .replace(/[⁰¹²³⁴-⁹⁺⁻ˣⁿ]+/g, '^($&)')
    .replace(/[₀-₉]+/g, '_$& ')
    .replace(/[¼-¾⅐-⅞]/g, (fraction, at, all) =>
      // After a whole number it stays bare, so that it is refused as a mixed number.
      /\d\s*$/.test(all.slice(0, at)) ? ` ${fraction}` : `(${fraction})`,
    )
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u0660-\u17e9]/g, westernDigit);
  return SPELLINGS.reduce((result, [from, to]) => result.replace(from, to), flattened).trim();
}

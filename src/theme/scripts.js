import { fonts, textStyles } from './typography.js';

const WEIGHTS = {
  [fonts.headingMedium]: '500',
  [fonts.heading]: '700',
  [fonts.headingBlack]: '800',
  [fonts.body]: '400',
  [fonts.bodyBold]: '700',
};

/** Scripts that our fonts lack, each with the least line height it needs, in ems. */
const SCRIPT_GROUPS = [
  // Arabic, the scripts of India, and Thai stack marks above and below the line.
  { name: 'tall', letters: /[\u0600-\u0e7f]/, leading: 1.6 },
  { name: 'square', letters: /[\u3000-\ud7af]/, leading: 1.4 },
  { name: 'cyrillic', letters: /[\u0400-\u052f]/, leading: 1.2 },
];

/** The longest word that each heading has room for on a small phone, in letters. */
const LETTERS_THAT_FIT = { hero: 12, section: 15, title: 15, header: 14, label: 19 };
const SMALLEST_SCALE = 0.7;
const LONG_WORD = /[a-z\u00c0-\u024f\u0400-\u052f]{13,}/gi;

/** The group that a text's letters belong to, or undefined when our own fonts can set it. */
export const scriptGroupOf = (text) => SCRIPT_GROUPS.find(({ letters }) => letters.test(text));

/** A heading gets smaller rather than break a word such as "Wahrscheinlichkeit". */
export function fontSizeFor(variant, text) {
  const { fontSize } = textStyles[variant];
  const room = LETTERS_THAT_FIT[variant];
  const longWords = room && text.match(LONG_WORD);
  if (!longWords) return fontSize;
  const scale = Math.min(1, ...longWords.map((word) => room / word.length));
  return Math.floor(fontSize * Math.max(SMALLEST_SCALE, scale));
}

// No font family means the system's. Tracking would part joined letters, so it goes with the capitals.
const inSystemFont = ({ fontFamily, fontSize, lineHeight }, leading) => ({
  fontSize,
  fontWeight: WEIGHTS[fontFamily],
  lineHeight: Math.max(lineHeight, Math.round(leading * fontSize)),
});

/** A variant of `textStyles`, adapted to the text that it sets. */
export function textStyleFor(variant, text) {
  const style = { ...textStyles[variant], fontSize: fontSizeFor(variant, text) };
  const group = scriptGroupOf(text);
  return group ? inSystemFont(style, group.leading) : style;
}

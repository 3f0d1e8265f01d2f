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

/** The group that a text's letters belong to, or undefined when our own fonts can set it. */
export const scriptGroupOf = (text) => SCRIPT_GROUPS.find(({ letters }) => letters.test(text));

// No font family means the system's. Tracking would part joined letters, so it goes with the capitals.
const inSystemFont = ({ fontFamily, fontSize, lineHeight }, leading) => ({
  fontSize,
  fontWeight: WEIGHTS[fontFamily],
  lineHeight: Math.max(lineHeight, Math.round(leading * fontSize)),
});

/** A variant of `textStyles`, adapted to the script of the text that it sets. */
export function textStyleFor(variant, text) {
  const group = scriptGroupOf(text);
  return group ? inSystemFont(textStyles[variant], group.leading) : textStyles[variant];
}

// The widest advance in each group of characters, in ems: Plus Jakarta Sans medium, then bold.
const GROUPS = [
  [' \u00a0\u202f', 0.18, 0.18],
  ["ijlI'", 0.27, 0.32],
  [',!.:();[]r', 0.35, 0.42],
  ['1Jtf', 0.4, 0.42],
  ['"/z°sxT?-vL7yk', 0.56, 0.6],
  ['aZhnuF–269cE3e5X', 0.62, 0.67],
  ['+<=>−8Y4P$SRogKVbdpqA', 0.68, 0.72],
  ['BU0HND', 0.75, 0.75],
  ['&CGwMOQ', 0.88, 0.9],
];
const WIDTHS = new Map(
  GROUPS.flatMap(([characters, ...widths]) => [...characters].map((each) => [each, widths])),
);
const OTHER_LETTER = [0.7, 0.74];
const WIDEST = [1, 1.05];
const TAKES_NO_ROOM = /[\p{Mn}\p{Cf}]/gu;

// Alphabets from accented Latin to Arabic; the scripts after them, and m, W and %, are wider.
const isOtherLetter = (character) => character >= '\u00c0' && character < '\u0900';

/** A width in ems that the words will not exceed. */
export function textWidth(text, bold) {
  let total = 0;
  for (const character of text.replace(TAKES_NO_ROOM, '')) {
    const widths = WIDTHS.get(character) ?? (isOtherLetter(character) ? OTHER_LETTER : WIDEST);
    total += widths[bold ? 1 : 0];
  }
  return total;
}

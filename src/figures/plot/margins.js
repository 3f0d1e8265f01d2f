import { NUMBER_STYLE, TITLE_STYLE, widthOfNumber } from '../scale.js';

export const ARROW_REACH = 12;
export const NUMBER_OFFSET = 5;
export const TITLE_GAP = 4;

const BREAK_LENGTH = 16;
const NAME_ROOM = 17;

/** An axis that does not reach zero starts with a zigzag this long. */
export const breakLength = ({ range, isBins }) => (range[0] > 0 && !isBins ? BREAK_LENGTH : 0);

/** The value on this axis at which the other one stands. */
export const crossingOn = ({ range, isBins }) => (isBins ? range[0] : Math.max(0, range[0]));

function titleHeight(title, width, measure) {
  if (!title) return 0;
  return measure(title, TITLE_STYLE.size, { bold: true, maxWidth: width }).height + TITLE_GAP;
}

/** Room at the sides and top of the grid. `headroom` and `endRoom` are for the caller's labels. */
export function marginsFor({ x, y, headroom = 0, endRoom = 0 }, { width, measure }) {
  const overhang = (mark) => (x.isCategories ? 0 : widthOfNumber(mark.text, measure) / 2) + 1;
  const sizes = y.marks.map(({ text }) => measure(text, NUMBER_STYLE.size, y));
  const beside = Math.max(...sizes.map((size) => size.width)) + NUMBER_OFFSET + breakLength(x);
  const [min, max] = x.range;
  // When the y-axis is inside the grid, so are its numbers. A grid is never under a third as wide.
  const insideGrid = ((crossingOn(x) - min) / (max - min)) * (width / 3);
  return {
    left: Math.max(overhang(x.marks[0]), beside - insideGrid),
    right: Math.max(endRoom, overhang(x.marks.at(-1)), x.hasArrow ? NAME_ROOM : 2),
    top: titleHeight(y.title, width, measure) + Math.max(headroom, y.hasArrow ? NAME_ROOM : 8),
  };
}

export const MAX_LENGTH = 200;
export const MAX_NESTING = 20;
/** Parts in a row once the functions that it uses are written out. */
export const MAX_PARTS = 400;
export const MAX_ROWS = 4;
export const MAX_SLIDERS_PER_ROW = 6;
export const MAX_TABLE_POINTS = 12;
export const MAX_HISTORY = 30;

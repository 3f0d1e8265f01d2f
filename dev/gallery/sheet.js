/** The narrowest phone that the app supports. */
export const COLUMN_WIDTH = 320;

/** As large as a picture can be and still be read without zooming. */
export const SHEET = { width: 5 * COLUMN_WIDTH, height: 1500 };

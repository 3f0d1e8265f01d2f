import { colors } from '../theme/index.js';

/** The colours an author can name. Red is left out: in this app it means a wrong answer. */
export const INKS = { blue: colors.blue, rust: colors.rust, green: colors.green, ink: colors.ink };

/** Data is blue, and what a worked step points at is rust with a heavier line. */
export const dataStyle = (highlighted) =>
  highlighted
    ? { fill: colors.rustTint, stroke: colors.rust, strokeWidth: 3 }
    : { fill: colors.blueTint, stroke: colors.blue, strokeWidth: 1.5 };

export const GRID_STYLE = { stroke: colors.tan, strokeWidth: 0.75, faint: true };

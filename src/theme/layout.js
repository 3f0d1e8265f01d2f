export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, section: 32 };

export const radii = { small: 12, control: 16, prompt: 20, card: 24, dialog: 32, pill: 999 };

export const lips = { small: 4, standard: 6, feature: 8 };

export const OUTLINE = 2;
export const MIN_TARGET = 44;
export const MAX_COLUMN_WIDTH = 560;

/** Keeps content in a centred column on tablets. */
export const column = { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' };

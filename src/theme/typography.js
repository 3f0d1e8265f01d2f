export const fonts = {
  headingMedium: 'Lexend_500Medium',
  heading: 'Lexend_700Bold',
  headingBlack: 'Lexend_900Black',
  body: 'PlusJakartaSans_500Medium',
  bodyBold: 'PlusJakartaSans_700Bold',
};

const set = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const textStyles = {
  score: set(fonts.headingBlack, 52, 60),
  display: set(fonts.headingBlack, 36, 44),
  hero: set(fonts.headingBlack, 28, 34),
  section: set(fonts.heading, 24, 32),
  title: set(fonts.heading, 20, 26),
  choice: set(fonts.headingMedium, 20, 28),
  header: set(fonts.heading, 18, 24),
  label: set(fonts.heading, 16, 22),
  button: { ...set(fonts.heading, 16, 22), letterSpacing: 1.2, textTransform: 'uppercase' },
  prompt: set(fonts.body, 18, 27),
  body: set(fonts.body, 16, 24),
  bodyBold: set(fonts.bodyBold, 16, 24),
  support: set(fonts.body, 14, 20),
  supportBold: set(fonts.bodyBold, 14, 20),
  caption: set(fonts.body, 12, 18),
  captionBold: set(fonts.bodyBold, 12, 18),
  eyebrow: { ...set(fonts.bodyBold, 12, 18), letterSpacing: 0.8, textTransform: 'uppercase' },
};

/** Sentences follow the phone's text size all the way. Headings start larger, so they stop sooner. */
export const mostTextScale = {
  score: 1,
  display: 1.2,
  hero: 1.3,
  section: 1.4,
  title: 1.6,
  header: 1.7,
  button: 1.4,
};

/** Text on a bar or a keypad stops here, so that large text leaves room for the lesson. */
export const BAR_TEXT_SCALE = 1.2;

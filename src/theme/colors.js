export const colors = {
  page: '#fff8f3',
  white: '#ffffff',
  cream1: '#fff2e2',
  cream2: '#fdebd5',
  cream3: '#f7e6d0',
  cream4: '#f1e0ca',
  tan: '#dbc3a1',
  fieldOutline: '#8a7455',
  softInk: '#55442a',
  ink: '#231a0d',
  veil: 'rgba(255, 255, 255, 0.8)',
  scrim: 'rgba(35, 26, 13, 0.55)',

  rust: '#9f4200',
  rustBright: '#c85a0c',
  rustTint: '#ffdbcb',
  rustDark: '#7a3000',
  blue: '#0058ca',
  blueBright: '#3b7fe6',
  blueTint: '#d9e2ff',
  blueDark: '#00429b',
  green: '#006e2a',
  greenBright: '#1f9347',
  greenTint: '#e8f5e9',
  greenDark: '#00531e',
  red: '#ba1a1a',
  redTint: '#ffebee',
  redDark: '#93000a',
};

export const gradients = {
  rust: [colors.rustBright, colors.rust],
  blue: [colors.blueBright, colors.blue],
  green: [colors.greenBright, colors.green],
  brand: [colors.rust, colors.rustDark],
  paper: [colors.page, colors.cream1],
};

/**
 * A slab's face, its outline and lip, and the ink that reads on it.
 * Rust is brand and progress, blue is "you picked this", green is right, red is wrong.
 */
export const tones = {
  plain: { face: colors.white, edge: colors.tan, ink: colors.ink },
  cream: { face: colors.cream1, edge: colors.tan, ink: colors.ink },
  well: { face: colors.cream2, edge: colors.cream2, ink: colors.ink },
  muted: { face: colors.cream4, edge: colors.tan, ink: colors.softInk },
  feature: { face: colors.white, edge: colors.rust, ink: colors.ink },
  rust: { face: colors.rust, edge: colors.rustDark, ink: colors.white },
  blue: { face: colors.blue, edge: colors.blueDark, ink: colors.white },
  green: { face: colors.green, edge: colors.greenDark, ink: colors.white },
  red: { face: colors.red, edge: colors.redDark, ink: colors.white },
  accent: { face: colors.rustTint, edge: colors.rust, ink: colors.rustDark },
  picked: { face: colors.blueTint, edge: colors.blue, ink: colors.blueDark },
  right: { face: colors.greenTint, edge: colors.green, ink: colors.greenDark },
  wrong: { face: colors.redTint, edge: colors.red, ink: colors.redDark },
};

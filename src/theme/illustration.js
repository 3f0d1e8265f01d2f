import { colors } from './colors.js';

/** The colours a lesson author may give a prop, each with the shade for its far side. */
export const hues = {
  red: { main: '#dd5a46', shade: '#b5402f' },
  orange: { main: '#ee8a3c', shade: colors.rustBright },
  yellow: { main: '#f6c552', shade: '#dc9f2b' },
  green: { main: '#6fab68', shade: '#4a8a52' },
  teal: { main: '#4aa8a0', shade: '#2f837f' },
  blue: { main: '#5b8fd6', shade: '#3e6cb3' },
  purple: { main: '#9a7bc4', shade: '#775aa3' },
  pink: { main: '#f2a0a6', shade: '#d97b88' },
};

export const skinTones = ['#fbd9bf', '#f0bf96', '#d99c6c', '#b4744a', '#8d5636'];
export const hairColors = {
  black: '#2e211b',
  brown: '#6d4226',
  ginger: '#c4622d',
  fair: '#e3b65c',
};

/** The palette of every picture. Backdrops keep to the pale colours, so that props stand out. */
export const paint = {
  outline: '#3f2a18',
  white: colors.white,
  paper: '#fffaf2',
  cream: colors.cream2,
  tan: colors.tan,
  wood: '#d9a066',
  darkWood: '#a4693a',
  cardboard: '#e6b980',
  silver: '#dcdfe0',
  steel: '#a3adb3',
  charcoal: '#54504f',
  navy: '#3b4d75',
  slate: '#35594f',
  glass: '#dff1f5',
  water: '#8ccbe0',
  rust: colors.rust,
  red: hues.red.main,
  orange: hues.orange.main,
  yellow: hues.yellow.main,
  gold: hues.yellow.shade,
  green: hues.green.main,
  darkGreen: hues.green.shade,
  teal: hues.teal.main,
  blue: hues.blue.main,
  purple: hues.purple.main,
  pink: hues.pink.main,

  sky: '#dceef2',
  warmSky: '#ffe7cf',
  winterSky: '#d3e2f0',
  sunlight: '#ffe29a',
  farHill: '#cfe3bd',
  grass: '#b4d495',
  deepGrass: '#98c27e',
  sand: '#f6dfae',
  pavement: '#ebdfce',
  asphalt: '#b5aca4',
  farWall: '#f5d5b8',
  nearWall: '#edc3a1',
  peachWall: '#fde6d2',
  mintWall: '#e2efe2',
  lilacWall: '#e9e5f3',
  floor: '#ebc99c',
  shallows: '#b5e0ea',
  deepWater: '#72b8d6',
  night: '#5a5c94',
  nightShade: '#484a7e',
  nightGlow: '#8c89bb',
};

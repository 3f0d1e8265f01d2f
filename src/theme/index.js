export * from './colors.js';
export * from './illustration.js';
export * from './layout.js';
export * from './typography.js';

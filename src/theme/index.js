export * from './colors.js';
export * from './illustration.js';
export * from './layout.js';
export * from './scripts.js';
export * from './typography.js';

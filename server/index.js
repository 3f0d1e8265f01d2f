import './register.js';

// Loaded with import() so that the hook above is in place first.
export const { createApp } = await import('./src/createApp.js');

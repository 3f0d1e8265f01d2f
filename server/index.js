import './register.js';

// Loaded with import() so that the hook above is in place first.
export const { createApp } = await import('./src/createApp.js');
export const { VIEWS_DIRECTORY } = await import('./src/pages/setUpPages.js');
export const { DEFAULT_RATES } = await import('./src/settings.js');
export const { PostgresModule } = await import('./src/storage/postgres/postgres.module.js');
export const { ACCOUNT_STORE, SNAPSHOT_STORE } = await import('./src/storage/stores.js');

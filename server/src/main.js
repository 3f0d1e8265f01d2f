import { google } from './auth/google.js';
import { createApp } from './createApp.js';
import { readSettings } from './settings.js';
import { PostgresModule } from './storage/postgres/postgres.module.js';

try {
  const settings = readSettings(process.env);
  const storage = PostgresModule.register(settings.databaseUrl);
  const app = await createApp({ settings, storage, identityProvider: google });
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.listen(settings.port, settings.host);
  console.log(`Gentle Slope is listening on ${await app.getUrl()}`);
} catch (error) {
  console.error(`The server cannot start.\n${error.message}`);
  process.exit(1);
}

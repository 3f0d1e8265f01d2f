import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express from 'express';
import { createApp, DEFAULT_RATES, PostgresModule, VIEWS_DIRECTORY } from '../../server/index.js';
import { createLocalSignIn } from './localSignIn.js';
import { createMemoryStorage } from './memoryStorage.js';
import { clientIds, SIGN_IN_PATH } from './signInClients.js';
import { createSwitches } from './switches.js';

const BUILT_PACKS = fileURLToPath(new URL('../../content/build/packs', import.meta.url));
const DEV_VIEWS = fileURLToPath(new URL('views', import.meta.url));
const APP_ROUTES = ['/auth', '/snapshot', '/account', '/packs', '/health'];

/**
 * Runs the server's own routes with a local sign-in provider and the switches page (/dev) beside
 * them. Backups go to PostgreSQL when there is a `databaseUrl`, and to memory otherwise.
 */
export async function startApi({
  port = 0,
  host = '127.0.0.1',
  databaseUrl,
  packsDirectory = BUILT_PACKS,
  rates = DEFAULT_RATES,
} = {}) {
  const front = express();
  const server = front.listen(port, host);
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const switches = createSwitches();
  const signIn = await createLocalSignIn(url);
  const api = await createApp({
    settings: {
      clientIds,
      packsDirectory,
      rates,
      trustedProxies: 0,
      contactEmail: 'help@example.com',
    },
    storage: databaseUrl ? PostgresModule.register(databaseUrl) : createMemoryStorage(),
    identityProvider: signIn.identityProvider,
  }).catch((error) => {
    server.close();
    throw error;
  });
  await api.init();

  front.set('view engine', 'hbs').set('views', [DEV_VIEWS, VIEWS_DIRECTORY]);
  // Only the browser build calls from another origin; phones know no CORS.
  front.use(APP_ROUTES.concat('/dev'), cors({ exposedHeaders: '*', maxAge: 600 }));
  front.use('/dev', switches.routes);
  front.use(SIGN_IN_PATH, signIn.routes);
  front.use(APP_ROUTES, switches.interfere);
  front.use(api.getHttpAdapter().getInstance());

  async function close() {
    server.close();
    server.closeAllConnections();
    await api.close();
  }
  return { url, close, setSwitches: switches.set, idTokenFor: signIn.idTokenFor };
}

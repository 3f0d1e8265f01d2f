import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { env } from 'node:process';

import { startApi } from './api/startApi.js';
import { startExpo } from './expoCli.js';
import { DEFAULT_API_PORT, DEFAULT_APP_PORT } from './ports.js';

const { DATABASE_URL, API_PORT = DEFAULT_API_PORT, APP_PORT = DEFAULT_APP_PORT } = env;

function addressOnNetwork() {
  const addresses = Object.values(networkInterfaces()).flat();
  const outward = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return outward?.address ?? '<this computer>';
}

const api = await startApi({ port: Number(API_PORT), host: '0.0.0.0', databaseUrl: DATABASE_URL });
const expo = startExpo(['start', 'dev', '--port', String(APP_PORT)], {
  EXPO_PUBLIC_API_PORT: API_PORT,
});

const backups = DATABASE_URL ? 'kept in PostgreSQL' : 'kept in memory, as DATABASE_URL is not set';
console.log(`
Gentle Slope is starting. Ctrl-C stops it.

  In a browser   http://localhost:${APP_PORT}
  On a phone     join this computer's network and open exp://${addressOnNetwork()}:${APP_PORT} in Expo Go
  Dev switches   http://localhost:${API_PORT}/dev
  Backups        ${backups}
`);

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
const [code] = await once(expo, 'exit');
await api.close();
process.exitCode = code ?? 0;

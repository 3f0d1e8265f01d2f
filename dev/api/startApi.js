import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express from 'express';
import { createApp } from '../../server/index.js';

const builtPacks = fileURLToPath(new URL('../../content/build/packs', import.meta.url));

export async function startApi({ port = 0, host = '127.0.0.1', packsDirectory = builtPacks } = {}) {
  const api = await createApp({ settings: { packsDirectory } });
  await api.init();
  const server = express()
    .use(cors({ exposedHeaders: '*', maxAge: 600 }))
    .use(api.getHttpAdapter().getInstance())
    .listen(port, host);
  await once(server, 'listening');

  async function close() {
    server.close();
    server.closeAllConnections();
    await api.close();
  }
  return { url: `http://127.0.0.1:${server.address().port}`, close };
}

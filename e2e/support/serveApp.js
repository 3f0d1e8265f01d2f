import { once } from 'node:events';
import path from 'node:path';

import express from 'express';

const webExport = path.join(import.meta.dirname, '../../dev/dist');

/** Serves the production web export. APP_URL points at a running `npm run dev` instead. */
export async function serveApp(directory = webExport) {
  if (process.env.APP_URL) return { url: process.env.APP_URL, close() {} };

  const server = express().use(express.static(directory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

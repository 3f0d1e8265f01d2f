import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { createSignal } from '@/utils/signal';

/** Enough of `fetch` for axios, over a real socket, which Jest's presets take away. */
export async function fetchOverHttp(url, { method, headers, body, signal }) {
  const options = {
    method,
    headers: Object.fromEntries(new Headers(headers)),
    signal,
    agent: false,
  };
  const request = http.request(url, options).end(body && Buffer.from(body));
  const [response] = await once(request, 'response');
  const isGzip = response.headers['content-encoding'] === 'gzip';
  const reply = await text(isGzip ? response.pipe(createGunzip()) : response);
  return replyWith(response.statusCode, reply, response.headers);
}

/** Gives `{ token, accountId }`. */
export async function openSession(apiUrl, idToken) {
  const headers = { 'Content-Type': 'application/json' };
  const body = JSON.stringify({ idToken });
  const reply = await fetchOverHttp(`${apiUrl}/auth/google`, { method: 'POST', headers, body });
  return JSON.parse(await reply.text());
}

/** Enough of a ReadableStream to read any iterable of chunks. */
export function streamOf(chunks) {
  const iterator = chunks[Symbol.iterator]();
  return { getReader: () => ({ read: async () => iterator.next() }) };
}

export const replyWith = (status, body = '', headers = {}) => ({
  status,
  headers: new Headers({ ...headers }),
  text: async () => body,
  body: streamOf([Buffer.from(body)]),
});

/**
 * One phone's connection to a running API. `calls` lists what it sent, like 'PUT /snapshot'.
 * Tests replace `tamper(call, send, options)` to lose, hold or forge a reply.
 */
export function createApiLine(apiUrl) {
  let reconnects = createSignal();

  const line = {
    calls: [],
    inFlight: 0,
    offline: false,
    tamper: (_call, send) => send(),
    network: {
      isOffline: async () => line.offline,
      onReconnect: (listener) => reconnects.subscribe(listener),
    },

    reconnect() {
      line.offline = false;
      line.tamper = (_call, send) => send();
      reconnects.emit();
    },

    dropListeners() {
      reconnects = createSignal();
    },

    async fetch(url, options) {
      if (line.offline) throw new TypeError('Network request failed');
      const { pathname, search } = new URL(url);
      const call = `${options.method} ${pathname}`;
      line.calls.push(call);
      async function send() {
        line.inFlight += 1;
        return fetchOverHttp(apiUrl + pathname + search, options).finally(
          () => (line.inFlight -= 1),
        );
      }
      return line.tamper(call, send, options);
    },
  };
  return line;
}

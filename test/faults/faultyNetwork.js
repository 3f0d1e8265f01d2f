import { pickOne } from '@/rules/random';

import { fetchOverHttp, replyWith } from '../support/apiLine';

const lost = () => Promise.reject(new TypeError('Network request failed'));

/**
 * The way between the phones and the real API. A request waits until `deliverNext()`, so a seed
 * always gives the same order. `faultRate` of them meet one of the faults below.
 */
export function createFaultyNetwork({ apiUrl, random, witness }) {
  const waiting = [];
  const strays = [];
  const network = {
    faultRate: 0,
    call,
    deliverNext,
    releaseStrays,
    isQuiet: () => !waiting.length,
  };

  async function send({ phone, path, options }) {
    const reply = await fetchOverHttp(apiUrl + path, options);
    await witness.sawExchange({ phone, path, options, reply });
    return reply;
  }

  const FAULTS = {
    'request lost': lost,
    'reply lost': (request) => send(request).then(lost),
    'delivered twice': (request) => send(request).then(() => send(request)),
    'delivered late': (request) => lost().finally(() => strays.push(request)),
    'delivered now and again later': (request) => send(request).finally(() => strays.push(request)),
    500: async () => replyWith(500),
    '500 after it took effect': (request) => send(request).then(() => replyWith(500)),
    async 401(request) {
      const headers = { Authorization: request.options.headers.Authorization ?? '' };
      await fetchOverHttp(`${apiUrl}/auth/session`, { method: 'DELETE', headers });
      return send(request);
    },
  };

  async function call(phone, url, { signal, ...options }) {
    if (phone.host.offline || signal.aborted) return lost();
    const { pathname, search } = new URL(url);
    const reply = await new Promise((resolve, reject) => {
      // Giving up does not call a request back: it may still arrive.
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
      waiting.push({ phone, path: pathname + search, options, resolve, reject });
    });
    await witness.sawReply({ phone, options, reply });
    return reply;
  }

  async function deliverNext() {
    const request = waiting.shift();
    const fault = random() < network.faultRate && pickOne(Object.keys(FAULTS), random);
    witness.note(request.phone, `${request.options.method} ${request.path} ${fault || ''}`);
    await (fault ? FAULTS[fault] : send)(request).then(request.resolve, request.reject);
  }

  function releaseStrays(count) {
    const unheard = { resolve() {}, reject() {} };
    waiting.push(...strays.splice(0, count).map((request) => ({ ...request, ...unheard })));
  }

  return network;
}

import { builtPack } from './builtCourse';

export const API_URL = 'https://api.test';
const CHUNKS = 10;

/**
 * A `fetch` that serves `host.pack` as the API does. Tests make it misbehave by setting
 * `offline`, `untranslated`, `ignoresRange`, `cutAfterBytes`, `stallAfterBytes` or `fileResponse`.
 */
export function createPackHost() {
  const host = { pack: builtPack(), requests: [], fetch };

  async function fetch(url, options) {
    const headers = new Headers(options.headers);
    host.requests.push({ url, headers });
    if (host.offline) throw new TypeError('Network request failed');

    if (host.untranslated?.some((tag) => url.endsWith(`/${tag}/latest`))) {
      return { status: 404, headers: new Headers(), text: async () => '{"code":"noPack"}' };
    }
    const { bytes, file, ...latest } = host.pack;
    if (url.endsWith('/latest')) {
      const text = async () => JSON.stringify({ url: `${API_URL}/${file}`, ...latest });
      return { status: 200, headers: new Headers(), text };
    }
    const start = host.ignoresRange ? 0 : Number(headers.get('Range')?.match(/\d+/) ?? 0);
    const { status = start ? 206 : 200, body = bytes.subarray(start) } = host.fileResponse ?? {};
    return { status, body: { getReader: () => readerOf(body) } };
  }

  function readerOf(bytes) {
    let sent = 0;
    return {
      async read() {
        if (sent >= host.cutAfterBytes) throw new TypeError('The connection was lost');
        if (sent >= host.stallAfterBytes) await new Promise(() => {});
        const value = bytes.subarray(sent, sent + Math.ceil(bytes.length / CHUNKS));
        sent += value.length;
        return { done: value.length === 0, value };
      },
    };
  }

  return host;
}

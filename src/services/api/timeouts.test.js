import { createApiClient } from './apiClient';
import { createAuthApi } from './authApi';
import { createSnapshotApi } from './snapshotApi';

const SECOND = 1000;
const link = { token: 'token', revision: 4, uploadId: 'upload' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const silence = (signal) => new Promise((_, reject) => signal.addEventListener('abort', reject));
const client = createApiClient({
  apiUrl: 'https://api.test',
  fetch: (_url, { signal }) => silence(signal),
});

const aSecond = () => new Promise((resolve) => setTimeout(resolve, SECOND));

/** A platform whose transfers move each second for a while, then end or fall silent. */
const slowLink = ({ seconds, thenAnswers }) => ({
  outbox: {
    async put({ signal, onProgress }) {
      for (let second = 0; second < seconds; second += 1) await aSecond().then(onProgress);
      if (!thenAnswers) await silence(signal);
      return { status: 200, data: '{"revision":5}' };
    },
  },
  async fetch(_url, { signal }) {
    const unread = [...'{}'.padEnd(seconds)].slice(0, seconds);
    async function read() {
      if (unread.length > 0) return aSecond().then(() => ({ value: Buffer.from(unread.shift()) }));
      return thenAnswers ? { done: true } : silence(signal);
    }
    const headers = new Headers({ 'X-Snapshot-Revision': '5' });
    return { status: 200, headers, body: { getReader: () => ({ read }) } };
  },
});

/** Gives a function that says how the call stands after that many more seconds. */
function watch(call) {
  let outcome = 'waiting';
  call.then(
    () => (outcome = 'done'),
    (error) => (outcome = error.code),
  );
  return (seconds) => jest.advanceTimersByTimeAsync(seconds * SECOND).then(() => outcome);
}

describe.each([
  ['an upload', (api, signal) => api.upload(link, signal)],
  ['a download', (api, signal) => api.download(link, signal)],
])('%s', (_name, transfer) => {
  const start = (pace) =>
    watch(transfer(createSnapshotApi(client, slowLink(pace)), new AbortController().signal));

  test('that moves steadily for 70 s completes', async () => {
    const after = start({ seconds: 70, thenAnswers: true });
    expect([await after(69), await after(2)]).toEqual(['waiting', 'done']);
  });

  test.each([0, 20])('that falls silent at %i s is cancelled 15 s later', async (seconds) => {
    const after = start({ seconds });
    expect([await after(seconds + 14.9), await after(0.2)]).toEqual(['waiting', 'offline']);
  });
});

test('any other call is cancelled after 15 s', async () => {
  const after = watch(createAuthApi(client).signIn('id-token'));
  expect([await after(14.9), await after(0.2)]).toEqual(['waiting', 'offline']);
});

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

/** An axios adapter that reports progress each second for a while, then answers or falls silent. */
const slowLink =
  ({ seconds, thenAnswers }) =>
  async (config) => {
    for (let second = 0; second < seconds; second += 1) {
      await new Promise((resolve) => setTimeout(resolve, SECOND));
      (config.method === 'put' ? config.onUploadProgress : config.onDownloadProgress)();
    }
    if (!thenAnswers) await silence(config.signal);
    return { status: 200, data: { revision: 5 }, headers: { 'x-snapshot-revision': '5' } };
  };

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
  ['an upload', (api, signal) => api.upload(link, new Uint8Array(1), signal)],
  ['a download', (api, signal) => api.download(link, signal)],
])('%s', (_name, transfer) => {
  const start = (pace) =>
    watch(
      transfer(
        createSnapshotApi(client, { transferAdapter: slowLink(pace) }),
        new AbortController().signal,
      ),
    );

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

import { DeviceEventEmitter, NativeModules } from 'react-native';

import { replyWith } from '../../test/support/apiLine';
import { createMemoryTokens } from '../../test/support/memoryStores';
import { createTestPhone } from '../../test/support/testPhone';
import { createNetwork } from './network';

let connection;
let network;

// NetInfo's own JavaScript runs, over the preset's mock of its native half.
NativeModules.RNCNetInfo.getCurrentState.mockImplementation(async () => connection);

async function changeConnection(isConnected) {
  connection = { type: isConnected ? 'wifi' : 'none', isConnected };
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => ({ status: 200 }));
  connection = { type: 'wifi', isConnected: true };
  network = createNetwork('https://api.test');
});
afterEach(() => jest.useRealTimers());

test('a reconnect is reported once our own API answers', async () => {
  const listener = jest.fn();
  await changeConnection(false);
  expect(await network.isOffline()).toBe(true);
  network.onReconnect(listener);

  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  await changeConnection(true);
  expect(listener).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://api.test/health']),
  );
});

test('a queued delete is tried at launch while reachability is unknown', async () => {
  fetch.mockReturnValue(new Promise(() => {}));
  await changeConnection(false);
  connection = { type: 'wifi', isConnected: true, isInternetReachable: null };
  const tokens = createMemoryTokens();
  await tokens.set('pendingDelete', JSON.stringify({ accounts: [{ accountId: 'a', token: 't' }] }));

  const callApi = jest.fn(async () => replyWith(204));
  await createTestPhone({ network, tokens, fetch: callApi });
  await jest.advanceTimersByTimeAsync(0);
  expect(callApi).toHaveBeenCalledWith(
    'https://api.test/account',
    expect.objectContaining({ method: 'DELETE' }),
  );
});

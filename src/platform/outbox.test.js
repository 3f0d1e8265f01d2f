import { File, Paths } from 'expo-file-system';

import { createPhoneOutbox } from './outbox';

test('the system is handed the whole file, and none of it is left afterwards', async () => {
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 409, body: '{}' });
  const outbox = createPhoneOutbox();
  await outbox.append(Uint8Array.of(1, 2));
  await outbox.append(Uint8Array.of(3));

  const options = { headers: { A: 'b' }, signal: new AbortController().signal, onProgress() {} };
  const reply = await outbox.put({ url: 'https://api.test/snapshot', ...options });
  expect(reply).toEqual({ status: 409, data: '{}' });
  expect(upload.mock.lastCall).toMatchObject([
    'https://api.test/snapshot',
    { ...options, httpMethod: 'PUT' },
  ]);
  expect([...(await upload.mock.contexts[0].bytes())]).toEqual([1, 2, 3]);

  await outbox.clear();
  expect(Paths.cache.list()).toEqual([]);
});

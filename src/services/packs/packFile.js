import { openPack } from '@/course';
import { CodedError } from '@/utils/CodedError';

import { CALL_TIMEOUT_MS } from '../api/apiClient';

// Leaves the database room to keep saving answers.
const SPARE_BYTES = 5_000_000;
const WHOLE = 200;
const PARTIAL = 206;

/** Named by its hash, so a partial file can only ever be continued with the same pack. */
export const fileNameOf = (pack) => `${pack.sha256}.zip`;

/** Fetches what the device does not have yet, then verifies and opens the whole file. */
export async function obtainPack(platform, pack, onProgress) {
  const { files } = platform;
  const name = fileNameOf(pack);
  const storedBytes = await files.size(name);
  onProgress(storedBytes);

  if (storedBytes < pack.sizeBytes) {
    const neededBytes = pack.sizeBytes - storedBytes + SPARE_BYTES;
    if ((await files.freeBytes()) < neededBytes)
      throw new CodedError('lowStorage', { neededBytes });
    await fetchRest(platform, pack, { storedBytes, neededBytes, onProgress });
  }

  const bytes = await files.read(name);
  if ((await platform.sha256(bytes)) !== pack.sha256) {
    await files.remove(name);
    throw new CodedError('damaged');
  }
  return openPack(bytes);
}

async function fetchRest({ fetch, files, appVersion }, pack, options) {
  const { storedBytes, neededBytes, onProgress } = options;
  const name = fileNameOf(pack);
  const request = new AbortController();
  const headers = {
    'X-App-Version': appVersion,
    ...(storedBytes > 0 && { Range: `bytes=${storedBytes}-` }),
  };

  try {
    const response = await unlessStalled(fetch(pack.url, { headers, signal: request.signal }));
    if (![WHOLE, PARTIAL].includes(response.status)) throw new CodedError('server');
    if (response.status === WHOLE) await files.remove(name);

    let receivedBytes = response.status === PARTIAL ? storedBytes : 0;
    const reader = response.body.getReader();
    for (;;) {
      const { done, value: chunk } = await unlessStalled(reader.read());
      if (done) return;
      receivedBytes += chunk.length;
      if (receivedBytes > pack.sizeBytes) {
        await files.remove(name);
        throw new CodedError('damaged');
      }
      await files.append(name, chunk).catch((cause) => {
        throw new CodedError('lowStorage', { neededBytes, cause });
      });
      onProgress(receivedBytes);
    }
  } catch (error) {
    request.abort();
    throw error;
  }
}

function unlessStalled(networkStep) {
  return new Promise((resolve, reject) => {
    const fail = (cause) => reject(new CodedError('offline', { cause }));
    const timer = setTimeout(fail, CALL_TIMEOUT_MS);
    networkStep.then(resolve, fail).finally(() => clearTimeout(timer));
  });
}

import { CodedError } from '@/utils/CodedError';

import { bearer, throwExplained } from './accountCalls';
import { CALL_TIMEOUT_MS } from './apiClient';

function receiptOf(revision, updatedAt) {
  if (!Number.isInteger(revision)) throw new CodedError('server');
  return { revision, updatedAt };
}

export function createSnapshotApi(client, { transferAdapter }) {
  /** A long history on a slow link may take minutes, so only silence cancels a transfer. */
  async function transfer(options, signal) {
    const request = new AbortController();
    const cancel = () => request.abort();
    let silence;
    function noteProgress() {
      clearTimeout(silence);
      silence = setTimeout(cancel, CALL_TIMEOUT_MS);
    }

    noteProgress();
    signal.addEventListener('abort', cancel);
    if (signal.aborted) cancel();
    try {
      return await client
        .request({
          ...options,
          url: '/snapshot',
          adapter: transferAdapter,
          timeout: 0,
          signal: request.signal,
          onUploadProgress: noteProgress,
          onDownloadProgress: noteProgress,
        })
        .catch(throwExplained);
    } finally {
      clearTimeout(silence);
      signal.removeEventListener('abort', cancel);
    }
  }

  return {
    async download({ token }, signal) {
      const { data, headers } = await transfer({ method: 'get', headers: bearer(token) }, signal);
      const revision = Number(headers['x-snapshot-revision']);
      return { ...receiptOf(revision, headers['x-snapshot-updated-at']), snapshot: data };
    },

    async upload({ token, revision, uploadId }, gzip, signal) {
      const headers = { ...bearer(token), 'Content-Type': 'application/gzip' };
      const params = { baseRevision: revision, uploadId };
      const { data } = await transfer(
        { method: 'put', headers, params, data: gzip.buffer },
        signal,
      );
      return receiptOf(data?.revision, data?.updatedAt);
    },
  };
}

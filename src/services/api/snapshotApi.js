import { CodedError } from '@/utils/CodedError';

import { bearer, throwExplained } from './accountCalls';
import { CALL_TIMEOUT_MS } from './apiClient';
import { limitedAdapter, outboxAdapter } from './transferAdapters';

function receiptOf(revision, updatedAt) {
  if (!Number.isInteger(revision)) throw new CodedError('server');
  return { revision, updatedAt };
}

export function createSnapshotApi(client, { fetch, outbox }) {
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
          timeout: 0,
          signal: request.signal,
          onUploadProgress: noteProgress,
          onDownloadProgress: noteProgress,
        })
        .catch(throwExplained);
    } finally {
      // Stops a body that was too large to read to its end.
      cancel();
      clearTimeout(silence);
      signal.removeEventListener('abort', cancel);
    }
  }

  return {
    /** `snapshot` is null if it is too large to be one. */
    async download({ token }, signal) {
      const request = { method: 'get', headers: bearer(token), adapter: limitedAdapter(fetch) };
      const { data, headers } = await transfer(request, signal);
      // The server stores only whole JSON, and Android can end a cut body as if it were complete.
      if (typeof data === 'string') throw new CodedError('server');
      const revision = Number(headers['x-snapshot-revision']);
      return { ...receiptOf(revision, headers['x-snapshot-updated-at']), snapshot: data };
    },

    /** Sends the gzip that is in the platform's outbox. */
    async upload({ token, revision, uploadId, progress }, signal) {
      const headers = { ...bearer(token), 'Content-Type': 'application/gzip' };
      const params = { baseRevision: revision, uploadId, progress };
      const request = { method: 'put', headers, params, adapter: outboxAdapter(outbox) };
      const { data } = await transfer(request, signal);
      return receiptOf(data?.revision, data?.updatedAt);
    },
  };
}

import axios, { AxiosError } from 'axios';

import { readWithinLimits } from '@/rules/snapshotLimits';

/** Makes an axios adapter of `send(request, config)`, which gives `{ status, headers, data }`. */
const adapterOf = (send) => async (config) => {
  const { headers, signal, validateStatus } = config;
  const request = { url: axios.getUri(config), headers: headers.toJSON(), signal };
  const response = await send(request, config);
  if (validateStatus(response.status)) return response;
  const message = `Request failed with status code ${response.status}`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, request, response);
};

/** The platform sends the outbox itself, so megabytes never cross the thread that handles taps. */
export const outboxAdapter = (outbox) =>
  adapterOf((request, config) => outbox.put({ ...request, onProgress: config.onUploadProgress }));

/** On phones axios's own adapters hold a whole body before its size can be checked. */
export const limitedAdapter = (fetch) =>
  adapterOf(async ({ url, ...options }, config) => {
    const { status, headers, body } = await fetch(url, { ...options, method: 'GET' });
    const data = await readWithinLimits(body, config.onDownloadProgress);
    return { status, headers: Object.fromEntries(headers), data };
  });

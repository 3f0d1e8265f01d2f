import { create } from 'axios';

export const CALL_TIMEOUT_MS = 15_000;

export function createApiClient({ apiUrl, appVersion, fetch }) {
  return create({
    baseURL: apiUrl,
    timeout: CALL_TIMEOUT_MS,
    headers: { 'X-App-Version': appVersion },
    adapter: 'fetch',
    // Without a Request class, axios passes the address and options, as expo/fetch expects.
    env: { fetch, Request: null, Response: null },
  });
}

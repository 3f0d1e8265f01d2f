import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import request from 'supertest';

export const snapshotWith = (xp, schemaVersion = 1) => ({
  schemaVersion,
  tables: { profile: [{ xp }] },
});

export const gzipOf = (value) => gzipSync(JSON.stringify(value));

/** The calls a phone makes, with its token. */
export function clientFor(url, token) {
  const call = (method, path) => request(url)[method](path).auth(token, { type: 'bearer' });
  const send = (bytes, query) =>
    call('put', '/snapshot')
      .query({ baseRevision: 0, uploadId: randomUUID(), ...query })
      .type('application/gzip')
      .send(bytes);
  return {
    send,
    upload: (snapshot, query) => send(gzipOf(snapshot), query),
    download: () => call('get', '/snapshot'),
    signOut: () => call('delete', '/auth/session'),
    deleteAccount: () => call('delete', '/account'),
  };
}

export const offerIdToken = (url, idToken) => request(url).post('/auth/google').send({ idToken });

export async function signIn(api, subject = randomUUID()) {
  const { body } = await offerIdToken(api.url, await api.idTokenFor(subject)).expect(200);
  return { ...body, subject, ...clientFor(api.url, body.token) };
}

/** For supertest's `expect`: the reply is the refusal with this status and code. */
export const refusal = (status, code) => (response) => {
  if (response.status === status && response.body.code === code) return;
  throw new Error(`Expected ${status} ${code}, got ${response.status} ${response.text}`);
};

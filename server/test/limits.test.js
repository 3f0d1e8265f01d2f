import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import request from 'supertest';
import { gzipOf, refusal, signIn, snapshotWith } from './support/client.js';
import { apiForSuite } from './support/suites.js';

const MEGABYTE = 2 ** 20;

describe('limits on a snapshot', () => {
  const api = apiForSuite('memory');

  /** Announces a body and sends none of it, so any reply was made without reading it. */
  async function statusForAnnounced(bytes, token) {
    const upload = http.request(`${api.url}/snapshot?baseRevision=0&uploadId=${randomUUID()}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${token}`, 'Content-Length': bytes },
    });
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();
    return response.statusCode;
  }

  it('refuses an unknown sender and an oversized body before reading them', async () => {
    const { token } = await signIn(api);
    assert.equal(await statusForAnnounced(MEGABYTE, 'unknown'), 401);
    assert.equal(await statusForAnnounced(10 * MEGABYTE + 1, token), 413);
  });

  it('states the limits when a body is too large, gzipped or inflated', async () => {
    const phone = await signIn(api);
    for (const bytes of [Buffer.alloc(11 * MEGABYTE), gzipSync(Buffer.alloc(40 * MEGABYTE + 1))]) {
      await phone
        .send(bytes)
        .set('Connection', 'keep-alive')
        .expect(refusal(413, 'tooLarge'))
        .expect(/10 MB gzipped and 40 MB/);
    }
  });

  it('refuses a small body that would parse into millions of objects', async () => {
    const phone = await signIn(api);
    const json = `{"schemaVersion":1,"tables":{"rows":[${'{},'.repeat(1_000_000)}{}]}}`;
    await phone.send(gzipSync(json)).expect(refusal(413, 'tooLarge'));
  });

  const damagedBodies = {
    nothing: Buffer.alloc(0),
    'plain JSON': Buffer.from(JSON.stringify(snapshotWith(1))),
    'gzip that is cut short': gzipOf(snapshotWith(1)).subarray(0, -4),
    'gzip of something else': gzipSync('<html>'),
    'JSON with no schemaVersion': gzipOf({ tables: {} }),
    'JSON with no tables': gzipOf({ schemaVersion: 1 }),
    'an impossible schemaVersion': gzipOf(snapshotWith(1, 2 ** 31)),
  };
  for (const [name, bytes] of Object.entries(damagedBodies)) {
    it(`keeps the backup when it is sent ${name}`, async () => {
      const phone = await signIn(api);
      await phone.upload(snapshotWith(900)).expect(200);
      await phone.send(bytes, { baseRevision: 1 }).expect(refusal(400, 'badSnapshot'));
      await phone.download().expect(200, snapshotWith(900));
    });
  }

  it('names a bad revision or upload id', async () => {
    const phone = await signIn(api);
    for (const baseRevision of [undefined, -1, 1.5, 'latest', 2 ** 31]) {
      await phone.upload(snapshotWith(1), { baseRevision }).expect(400, /baseRevision/);
    }
    await phone.upload(snapshotWith(1), { uploadId: 'first' }).expect(400, /uploadId/);
  });

  it('serves a hundred students behind one address at once', async () => {
    const student = async () => {
      const phone = await signIn(api);
      await phone.download().expect(404);
      await phone.upload(snapshotWith(10)).expect(200);
    };
    await Promise.all(Array.from({ length: 100 }, student));
  });
});

describe('limits on rate', () => {
  const api = apiForSuite('memory', { rates: { perAddress: 5, perToken: 2 } });
  const tooManyRequests = refusal(429, 'tooManyRequests');

  it('stops a runaway phone without stopping its neighbour', async () => {
    const [runaway, neighbour] = [await signIn(api), await signIn(api)];
    await runaway.download().expect(404);
    await runaway.download().expect(404);
    for (let count = 0; count < 10; count += 1) {
      await runaway.download().expect(tooManyRequests).expect('Retry-After', /^\d+$/);
    }
    await neighbour.download().expect(404);
  });

  it('limits an address, whatever it claims to be forwarding', async () => {
    const ask = (count) =>
      request(api.url).get('/health').set('X-Forwarded-For', `192.0.2.${count}`);
    for (let count = 0; count < 5; count += 1) await ask(count).expect(200);
    await ask(5)
      .expect(tooManyRequests)
      .expect(/5 requests a minute/);
  });
});

import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { tmpdir } from 'node:os';
import { describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import request from 'supertest';
import { readSettings } from '../src/settings.js';
import { clientFor, gzipOf, refusal, snapshotWith } from './support/client.js';
import { createTestDatabase } from './support/testDatabase.js';

const REQUIRED = {
  DATABASE_URL: 'postgres://database.example/backups',
  GOOGLE_WEB_CLIENT_ID: 'web-client',
  GOOGLE_IOS_CLIENT_ID: 'ios-client',
  GOOGLE_ANDROID_CLIENT_ID: 'android-client',
  PACKS_DIRECTORY: tmpdir(),
  CONTACT_EMAIL: 'help@example.com',
};
const TOKEN = 'a-token-for-this-test';

function runMain(env) {
  const cwd = new URL('..', import.meta.url);
  const child = spawn(process.execPath, ['--import', './register.js', 'src/main.js'], { cwd, env });
  const server = { child, log: '', exited: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (server.log += text));
  }
  return server;
}

/** Signing in here would call Google, so the session is written straight to the database. */
async function startSignedIn(test) {
  const database = await createTestDatabase();
  const server = runMain({ ...REQUIRED, DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: '0' });
  test.after(async () => {
    server.child.kill();
    await server.exited;
    await database.drop();
  });
  await Promise.race([once(server.child.stdout, 'data'), server.exited]);
  const url = server.log.match(/listening on (\S+)/)?.[1];
  assert.ok(url, server.log);

  const accountId = randomUUID();
  await database.query("INSERT INTO accounts VALUES ($1, 'google', '1234')", [accountId]);
  await database.query('INSERT INTO sessions VALUES ($1, $2)', [hash('sha256', TOKEN), accountId]);
  return { server, database, url };
}

describe('settings', () => {
  for (const name of Object.keys(REQUIRED)) {
    it(`names ${name} when it is missing or blank`, () => {
      for (const value of [undefined, '', ' ']) {
        const message = `The setting ${name} is missing.`;
        assert.throws(() => readSettings({ ...REQUIRED, [name]: value }), { message });
      }
    });
  }

  it('names a value that cannot work', () => {
    assert.throws(() => readSettings({ ...REQUIRED, PORT: 'http' }), /PORT must be a whole number/);
    assert.throws(() => readSettings({ ...REQUIRED, DATABASE_URL: 'db:5432' }), /postgres:\/\//);
  });
});

describe('the production entry', () => {
  it('stops at boot and names the missing setting', async () => {
    const server = runMain({ ...REQUIRED, DATABASE_URL: '' });
    assert.deepEqual(await server.exited, [1, null]);
    assert.match(server.log, /The setting DATABASE_URL is missing/);
  });

  it('serves its pages and OpenAPI, and none of the dev routes', async (test) => {
    const { url } = await startSignedIn(test);
    await request(url)
      .get('/privacy')
      .expect(200, /never sell/)
      .expect(/help@example.com/);
    await request(url)
      .get('/delete-account')
      .expect(200, /accounts\.google\.com.*web-client/);
    for (const path of ['/dev', '/dev/switches', '/sign-in/auth']) {
      await request(url).get(path).expect(refusal(404, 'noRoute'));
    }

    const { paths } = (await request(url).get('/openapi.json').expect(200)).body;
    const signInBody = paths['/auth/google'].post.requestBody.content['application/json'];
    assert.deepEqual(signInBody.schema.required, ['idToken']);
    const namesOf = ({ parameters }) => parameters.map(({ name }) => name);
    assert.deepEqual(namesOf(paths['/snapshot'].put), ['baseRevision', 'uploadId', 'progress']);
    assert.deepEqual(namesOf(paths['/packs/{language}/latest'].get), ['language']);
  });

  it('reports a database fault without logging the token or the progress', async (test) => {
    const { server, database, url } = await startSignedIn(test);
    await request(url).get('/health').expect(200, { status: 'ok' });
    await database.query('ALTER TABLE snapshots ADD CONSTRAINT broken CHECK (false)');
    await clientFor(url, TOKEN)
      .upload(snapshotWith(987_654_321))
      .expect(refusal(500, 'serverFault'));
    await database.drop();
    await request(url).get('/health').expect(refusal(503, 'noDatabase'));
    await clientFor(url, TOKEN).download().expect(refusal(500, 'serverFault'));

    assert.match(server.log, /violates check constraint "broken"/);
    const gzipMagic = '1f ?8b ?08';
    for (const secret of [TOKEN, hash('sha256', TOKEN), '987654321', gzipMagic]) {
      assert.doesNotMatch(server.log, new RegExp(secret));
    }
  });

  it('finishes an upload that is under way when it is told to stop', async (test) => {
    const { server, database, url } = await startSignedIn(test);
    const upload = http.request(`${url}/snapshot?baseRevision=0&uploadId=${randomUUID()}`, {
      method: 'PUT',
      agent: false,
      headers: { Authorization: `Bearer ${TOKEN}`, Expect: '100-continue' },
    });
    await once(upload, 'continue');
    server.child.kill('SIGTERM');
    const isServing = () =>
      request(url)
        .get('/health')
        .then(
          ({ ok }) => ok,
          () => false,
        );
    while (await isServing()) await sleep(10);

    const [response] = await once(upload.end(gzipOf(snapshotWith(10))), 'response');
    assert.equal(response.resume().statusCode, 200);
    assert.deepEqual(await server.exited, [0, null]);
    assert.equal((await database.query('SELECT 1 FROM snapshots')).length, 1);
  });
});

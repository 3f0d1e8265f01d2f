import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import request from 'supertest';
import { startApi } from '../../dev/api/startApi.js';
import { publishPacks } from '../src/packs/publishPacks.js';
import { refusal } from './support/client.js';
import { directoryForTest } from './support/suites.js';

async function buildPack(test, language, version) {
  const directory = await directoryForTest(test);
  const contents = `The ${language} course, version ${version}`;
  const file = `${language}-${version}.zip`;
  const entry = { version, sizeBytes: contents.length, sha256: hash('sha256', contents), file };
  await writeFile(join(directory, file), contents);
  await writeFile(join(directory, 'index.json'), JSON.stringify({ [language]: entry }));
  return { directory, contents, ...entry };
}

async function serveEnglish(test) {
  const packsDirectory = await directoryForTest(test);
  const api = await startApi({ packsDirectory });
  test.after(api.close);
  const publish = ({ directory }) => publishPacks({ from: directory, to: packsDirectory });
  const pack = await buildPack(test, 'en', 'a1');
  await publish(pack);
  const get = (path) => request(api.url).get(path);
  const latest = async (language) => (await get(`/packs/${language}/latest`).expect(200)).body;
  return { pack, publish, get, latest };
}

describe('course packs', () => {
  it('describes the latest pack and serves it at that address', async (test) => {
    const { pack, latest } = await serveEnglish(test);
    const { url, ...described } = await latest('en');
    assert.deepEqual(described, { version: 'a1', sizeBytes: pack.sizeBytes, sha256: pack.sha256 });
    assert.equal(await (await fetch(url)).text(), pack.contents);
  });

  it('lets a download of the previous version resume after a publish', async (test) => {
    const { pack, publish, latest } = await serveEnglish(test);
    const { url } = await latest('en');
    const changed = await publish(await buildPack(test, 'en', 'b2'));
    assert.deepEqual(changed, [{ language: 'en', version: 'b2' }]);
    assert.equal((await latest('en')).version, 'b2');

    const rest = await fetch(url, { headers: { Range: 'bytes=10-' } });
    assert.equal(rest.status, 206);
    assert.equal(await rest.text(), pack.contents.slice(10));
  });

  it('keeps the languages that a publish leaves out', async (test) => {
    const { pack, publish, latest } = await serveEnglish(test);
    await publish(await buildPack(test, 'pt-BR', 'c3'));
    assert.deepEqual(await publish(pack), []);
    assert.equal((await latest('pt-BR')).version, 'c3');
  });

  it('publishes nothing from an empty or damaged build', async (test) => {
    const { publish, latest } = await serveEnglish(test);
    const damaged = await buildPack(test, 'en', 'b2');
    await writeFile(join(damaged.directory, damaged.file), 'cut short');
    await assert.rejects(publish(damaged), /en-b2.zip does not match its hash/);
    await assert.rejects(publish({ directory: await directoryForTest(test) }), /no built packs/);
    assert.equal((await latest('en')).version, 'a1');
  });

  it('serves packs and nothing else', async (test) => {
    const { get } = await serveEnglish(test);
    const paths = [
      'xx/latest',
      'constructor/latest',
      'files/en-zz.zip',
      'files/index.json',
      'files/..%2Fen-a1.zip',
    ];
    for (const path of paths) {
      await get(`/packs/${path}`)
        .expect(refusal(404, 'noPack'))
        .expect('Cache-Control', 'no-store');
    }
    await get('/packs/files/en-a1.zip').set('Range', 'bytes=999-').expect(416);
  });
});

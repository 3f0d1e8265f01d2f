import { createHash } from 'node:crypto';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { entryNames, lessonIdOf, sectionNames } from '@/course/format';
import { useTranslation } from '@/i18n';

import { builtPack } from '../../test/support/builtCourse';
import { createStudentPhone, createTestPhone } from '../../test/support/testPhone';

let phone;

const shown = () => [useTranslation.getState().language, phone.services.packs.course().language];
const packState = () => phone.services.packs.store.getState();
const activeTest = () => phone.services.tests.store.getState().session;

/** Serves the English pack under another language's name, perhaps without one lesson. */
function publish(language, { without } = {}) {
  const sections = unzipSync(builtPack().bytes);
  const entries = unzipSync(sections[sectionNames.course]);
  const manifest = JSON.parse(strFromU8(entries[entryNames.manifest]));
  entries[entryNames.manifest] = strToU8(JSON.stringify({ ...manifest, language }));
  sections[sectionNames.course] = zipSync(entries);
  delete sections[sectionNames.lesson(without)];

  const bytes = zipSync(sections, { level: 0 });
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  phone.host.pack = { version: '2', file: 'pack.zip', sizeBytes: bytes.length, sha256, bytes };
}

async function install(language, options) {
  publish(language, options);
  await phone.services.packs.download(language);
}

test('the first launch follows the phone, and a choice made before Welcome is kept', async () => {
  phone = await createTestPhone({ languages: () => ['es-MX'] });
  expect(shown()).toEqual(['es', 'en']);

  await phone.services.language.choose('ur');
  await createTestPhone();
  await phone.relaunch();
  expect(shown()).toEqual(['ur', 'en']);
});

test('the course follows the language when its pack is here, and is otherwise English', async () => {
  phone = await createStudentPhone();
  const { language, packs } = phone.services;
  await language.choose('es');
  expect(shown()).toEqual(['es', 'en']);

  await install('es');
  expect(shown()).toEqual(['es', 'es']);
  await packs.remove('en');
  await Promise.all([language.choose('de'), language.choose('fr')]);
  await phone.relaunch();

  expect(shown()).toEqual(['fr', 'en']);
  expect(packState().complete).toBe(true);
  expect(await phone.rows('SELECT language FROM profile')).toEqual([{ language: 'fr' }]);
});

test('a language with no pack of its own downloads the English one', async () => {
  phone = await createTestPhone({ languages: () => ['kk-KZ'] });
  phone.host.untranslated = ['kk'];

  await phone.services.packs.download('kk');

  expect(packState()).toMatchObject({ complete: true, packs: [{ language: 'en' }] });
});

describe('during a test', () => {
  let lessonInTest;
  beforeEach(async () => {
    phone = await createStudentPhone();
    await phone.services.tests.start({ kind: 'miniTest' });
    lessonInTest = lessonIdOf(activeTest().questionIds[0]);
  });

  test('a new language can be installed, and the test is untouched', async () => {
    const before = activeTest();
    await phone.services.language.choose('es');
    await install('es');

    expect(shown()).toEqual(['es', 'es']);
    expect(activeTest()).toEqual(before);
  });

  test('a pack that lacks one of its questions is not installed', async () => {
    await phone.services.language.choose('es');

    await expect(install('es', { without: lessonInTest })).rejects.toMatchObject({
      code: 'testActive',
    });
    expect(shown()).toEqual(['es', 'en']);
  });

  test('an installed pack that lacks one of its questions waits for the end', async () => {
    await phone.rows("UPDATE testSessions SET status = 'submitted'");
    await install('es', { without: lessonInTest });
    await phone.rows("UPDATE testSessions SET status = 'active'");

    await phone.services.language.choose('es');
    await phone.relaunch();
    expect(shown()).toEqual(['es', 'en']);
    expect(packState().isHeldByTest).toBe(true);

    const switched = new Promise((resolve) => phone.services.packs.store.subscribe(resolve));
    await phone.services.tests.submit();
    await switched;
    expect(shown()).toEqual(['es', 'es']);
  });
});

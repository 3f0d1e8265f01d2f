import { mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';

import { gradeResponse, rightResponse } from '@/rules/questionTypes';

import { version } from '../../package.json';
import { setUpBackupTests } from '../support/backupPhones';
import { asPack } from '../support/smallPack';
import { openSqlite } from '../support/sqlite';
import { createTestPhone } from '../support/testPhone';
import { PAUSED_LESSON, SAMPLE_LESSONS, studyForSamples } from './studyForSamples';

const FOLDER = 'test/samples';
const newAccount = setUpBackupTests();
const releases = readdirSync(FOLDER).filter((name) => /^\d/.test(name));

test('this release has left its samples (WRITE_SAMPLES=1 writes them)', async () => {
  const folder = `${FOLDER}/${version}`;
  if (process.env.WRITE_SAMPLES) {
    const { database, snapshot, pack } = await studyForSamples(newAccount());
    mkdirSync(folder);
    writeFileSync(`${folder}/database.sqlite.gz`, gzipSync(database));
    writeFileSync(`${folder}/snapshot.json.gz`, gzipSync(JSON.stringify(snapshot)));
    writeFileSync(`${folder}/pack.zip`, pack);
  }
  expect(readdirSync(folder)).toHaveLength(3);
});

describe.each(releases)('what release %s left', (release) => {
  const read = (name) => readFileSync(`${FOLDER}/${release}/${name}`);
  const snapshot = JSON.parse(gunzipSync(read('snapshot.json.gz')));
  const pack = asPack(new Uint8Array(read('pack.zip')));

  async function expectWhole(sqlite, { lessons, practice, progress, tests }) {
    for (const [table, rows] of Object.entries(snapshot.tables)) {
      expect([table, rows.length]).not.toEqual([table, 0]);
      expect(await sqlite.getAllAsync(`SELECT * FROM ${table}`)).toEqual(
        expect.arrayContaining(rows.map((row) => expect.objectContaining(row))),
      );
    }
    const { xp, skillTotals } = await progress.overview();
    const answered = skillTotals.reduce((sum, totals) => sum + totals.answered, 0);
    expect([xp, answered]).toEqual([
      snapshot.tables.profile[0].xp,
      snapshot.tables.attempts.length,
    ]);
    expect((await lessons.open(PAUSED_LESSON)).attempts).toHaveLength(1);
    expect(await practice.openMistakes()).toHaveLength(snapshot.tables.mistakes.length);
    const [{ id }] = await tests.history();
    expect(await tests.result(id)).toMatchObject({ correct: 3, total: 10 });
  }

  test('its database opens with every row, and its unfinished test can be submitted', async () => {
    const sqlite = await openSqlite(gunzipSync(read('database.sqlite.gz')));
    const phone = await createTestPhone();
    await phone.platform.files.append(`${pack.sha256}.zip`, pack.bytes);
    phone.platform.openDatabase = async () => sqlite;
    const services = await phone.relaunch();

    await expectWhole(sqlite, services);
    await services.tests.submit();
    expect(await services.tests.history()).toMatchObject([{ correct: 2 }, { correct: 3 }]);
  });

  test('its backup restores with every row', async () => {
    const account = newAccount();
    await account.linkedPhone();
    await account.rewriteBackup((stored) => Object.assign(stored, snapshot));
    const phone = await account.restoredPhone();
    phone.host.pack = pack;
    await phone.services.packs.download('en');
    await expectWhole(phone.sqlite, phone.services);
  });

  test('its pack installs, and every question in it can be read and graded', async () => {
    const phone = await createTestPhone();
    phone.host.pack = pack;
    await phone.services.packs.download('en');
    const course = phone.services.packs.course();

    const templateIds = SAMPLE_LESSONS.flatMap((id) => course.lesson(id).templateIds);
    const questions = templateIds.flatMap(course.variants);
    const listed = course.templates().flatMap(({ questionIds }) => questionIds);
    expect(new Set(questions.map(({ id }) => id))).toEqual(new Set(listed));
    const verdictOf = (question) => gradeResponse(question, rightResponse(question)).verdict;
    expect(new Set(questions.map(verdictOf))).toEqual(new Set(['correct']));
    expect(listed.flatMap(course.glossaryFor)).not.toContain(undefined);
  });
});

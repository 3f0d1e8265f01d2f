import { smallPack } from '../support/smallPack';
import { answerInDrill, answerTo } from '../support/studying';
import { MINUTE, answerTest, takeTest } from '../support/testTaking';

export const PAUSED_LESSON = 'slope';
export const SAMPLE_LESSONS = ['signed-numbers', PAUSED_LESSON, 'prisms-and-cylinders'];

/** Puts rows in every table, and gives the database, the backup and the pack that result. */
export async function studyForSamples(account) {
  const phone = await account.newPhone();
  const { advice, extras, lessons, packs, profile, studyClock, tests } = phone.services;
  phone.host.pack = smallPack(SAMPLE_LESSONS);
  await profile.create({ username: 'ana_22', language: 'en' });
  await packs.download('en');
  await advice.savePlan({ testDate: '2027-05-01', minutesPerDay: 20 });

  const stopClock = studyClock.start();
  await phone.study('signed-numbers', { misses: 2 });
  await answerInDrill(phone.services, 10);
  await takeTest(phone, 'miniTest', { right: 3, wrong: 2 });
  const { run } = await lessons.open(PAUSED_LESSON);
  await lessons.answer(run, answerTo(run.questionIds[0]));
  const skip = { ...answerTo(run.questionIds[1]), skipped: true };
  await extras.answerLevelCheck(skip, extras.startLevelCheck(), { isLast: true });
  phone.time += MINUTE;
  await stopClock();

  await tests.start({ kind: 'miniTest' });
  await answerTest(phone, { right: 2 });
  await phone.connect();
  const { schemaVersion, tables } = await account.backup();
  const database = await phone.sqlite.serializeAsync();
  return { database, snapshot: { schemaVersion, tables }, pack: phone.host.pack.bytes };
}

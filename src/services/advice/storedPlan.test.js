import { setUpBackupTests } from '../../../test/support/backupPhones';
import { answerTo } from '../../../test/support/studying';

const newAccount = setUpBackupTests();
const plan = { testDate: '2027-03-13', minutesPerDay: 30 };

test('the plan and the level check travel in the backup, and Delete wipes them', async () => {
  const account = newAccount();
  const first = await account.studentPhone();
  const { advice, extras } = first.services;
  const check = extras.startLevelCheck();
  const skip = { ...answerTo(check.turnAfter([]).questionId, false), skipped: true };
  await extras.answerLevelCheck(skip, check, { isLast: true });
  await advice.savePlan(plan);
  await first.connect();

  const second = await account.restoredPhone();
  expect(await second.tables()).toMatchObject({
    profile: [{ ...plan, levelCheckedAt: expect.any(String) }],
    skippedQuestions: [{ id: skip.id }],
  });
  expect(await second.services.advice.today()).toEqual(await advice.today());

  await second.deleteEverything();
  expect(await second.tables()).toMatchObject({ profile: [], skippedQuestions: [] });
});

import { course } from '../../test/support/builtCourse';
import { answerInDrill, answerTo } from '../../test/support/studying';
import { createStudentPhone } from '../../test/support/testPhone';

let phone;
let practice;

beforeEach(async () => {
  phone = await createStudentPhone();
  ({ practice } = phone.services);
});

const missOne = async () => (await answerInDrill(phone.services, 1, { correct: false }))[0];

async function practise(...outcomes) {
  let rewards;
  for (const correct of outcomes) {
    const [{ questionId: mistakeId, askedId }] = await practice.openMistakes();
    const sitting = { sessionId: 'sitting', mistakeId };
    rewards = await practice.answerMistake(sitting, answerTo(askedId, correct));
  }
  return rewards;
}

test('a wrong answer resets the count, and two right ones in a row clear it for 15 XP', async () => {
  await missOne();

  await practise(true, false, true);
  expect(await practice.openMistakes()).toMatchObject([{ resolvedCorrectCount: 1 }]);

  expect(await practise(true)).toMatchObject({ xp: 15, badgeIds: ['first-mistake-cleared'] });
  expect(await practice.openMistakes()).toEqual([]);
});

test('a reopened mistake keeps its first date and pays again, but counts once for badges', async () => {
  const { questionId } = await missOne();
  const [{ firstMissedAt }] = await phone.rows('SELECT * FROM mistakes');
  await practise(true, true);

  phone.time += 60_000;
  await practice.answerDrill({ id: 'later' }, answerTo(questionId, false));
  expect(await phone.rows('SELECT * FROM mistakes')).toMatchObject([
    { firstMissedAt, status: 'open', resolvedCorrectCount: 0 },
  ]);

  await practise(true, true);
  const { xp, badges } = await phone.services.progress.overview();
  expect(xp).toBe(30);
  expect(badges.find(({ id }) => id === 'mistakes-50').progress).toBe(1);
});

test('a mistake whose question has left the pack is cleared on another variant', async () => {
  const { templateId } = course.question((await missOne()).questionId);
  await phone.rows('UPDATE mistakes SET questionId = ?', [`${templateId}#retired`]);

  const [{ askedId }] = await practice.openMistakes();
  expect(course.question(askedId).templateId).toBe(templateId);

  await practise(false, true, true);
  expect(await phone.rows('SELECT status FROM mistakes')).toEqual([{ status: 'cleared' }]);
});

test('a mistake whose template has left the pack is kept but not counted', async () => {
  await missOne();
  await phone.rows("UPDATE mistakes SET questionId = 'signed-numbers/retired#0'");

  expect(await practice.openMistakes()).toEqual([]);
  expect(await phone.rows('SELECT status FROM mistakes')).toEqual([{ status: 'open' }]);
});

test('a drill pays no XP, and its tenth answer counts the day and finishes it', async () => {
  const results = await answerInDrill(phone.services, 10);

  expect(results[8].rewards).toMatchObject({ newStreak: null, badgeIds: [] });
  expect(results[9].rewards).toMatchObject({
    totalXp: 0,
    newStreak: 1,
    badgeIds: ['first-drill', 'perfect-drill'],
  });
});

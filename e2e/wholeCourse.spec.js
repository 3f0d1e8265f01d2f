import { course } from '../test/support/builtCourse.js';
import { SMALL_PHONE } from './support/chromium.js';
import { expect, test } from './support/fixtures.js';

test.use({ ...SMALL_PHONE, reducedMotion: 'reduce' });

for (const skill of course.catalogue.skills) {
  const lessons = course.catalogue.lessons.filter(({ skillId }) => skillId === skill.id);

  test(`every ${skill.id} lesson can be finished with the API unreachable`, async ({
    student,
    page,
    api,
  }) => {
    test.setTimeout(60_000 * (1 + lessons.length));
    await student.install();
    await page.route(`${api.url}/packs/**`, (route) => route.abort());
    await student.launch();

    let xp = 0;
    for (const { id } of lessons) {
      const questions = await test.step(id, () => student.takeLesson(id));
      xp += 30 + 10 * questions.length;
    }

    expect(await student.sql('SELECT questionId FROM mistakes')).toEqual([]);
    expect(await student.sql('SELECT xp FROM profile')).toEqual([{ xp }]);
  });
}

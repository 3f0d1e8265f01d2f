import { readLocale } from '../dev/interface/readLocale.js';
import { course } from '../test/support/builtCourse.js';
import { titles } from './support/Student.js';
import { SMALL_PHONE } from './support/chromium.js';
import { FAILED_REQUEST, expect, test } from './support/fixtures.js';
import { sprintThroughLesson } from './support/sprint.js';

test.use({ ...SMALL_PHONE, reducedMotion: 'reduce' });

for (const unit of course.catalogue.units) {
  const lessons = course.catalogue.lessons.filter(({ unitId }) => unitId === unit.id);

  test(`acceptance 1: every ${unit.id} lesson can be finished, with the API unreachable`, async ({
    student,
    page,
    api,
    consoleErrors,
  }) => {
    test.setTimeout(30_000 * lessons.length);
    await student.install();
    consoleErrors.expects(FAILED_REQUEST);
    await page.route(`${api.url}/**`, (route) => route.abort());
    await student.launch();
    await student.card(`${titles.units[unit.id]},`).click();

    let xp = 0;
    for (const { id } of lessons) {
      const questions = await test.step(id, () => sprintThroughLesson(page, id, readLocale('en')));
      xp += 30 + 10 * questions.length;
    }

    await expect(student.button(/\. Done$/)).toHaveCount(lessons.length);
    expect(await student.sql('SELECT questionId FROM mistakes')).toEqual([]);
    expect(await student.sql('SELECT xp FROM profile')).toEqual([{ xp }]);
  });
}

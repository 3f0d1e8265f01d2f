import { readLocale } from '../dev/interface/readLocale.js';
import { openPack } from '../src/course/index.js';
import { builtLanguages, builtPack } from '../test/support/builtCourse.js';
import { expect, test } from './support/fixtures.js';
import { installLanguage, wordsOf } from './support/languages.js';
import { sprintThroughLesson } from './support/sprint.js';

const LESSON = 'slope';

test.use({ reducedMotion: 'reduce' });

for (const tag of builtLanguages().filter((language) => language !== 'en')) {
  test(`the ${tag} pack downloads, and a lesson is finished in it`, async ({ student, page }) => {
    const strings = readLocale(tag);
    await student.install({ download: false });
    await installLanguage(student, tag);
    await student.card(strings.course.units.algebra).click();

    const questions = await sprintThroughLesson(page, LESSON, strings);
    expect(await student.sql('SELECT xp FROM profile')).toEqual([
      { xp: 30 + 10 * questions.length },
    ]);

    await student.card(strings.course.lessons[LESSON]).first().click();
    const { story } = openPack(builtPack(tag).bytes).lesson(LESSON);
    await expect(page.locator('#root')).toContainText(wordsOf(story.text));
  });
}

import { dismiss } from './dismiss.js';
import { pickLanguage, wordsIn } from './languages.js';
import { answerQuestions, startTest, submitTest } from './testTaking.js';

const LESSON = 'slope';

/** In English, gives a new student a test result, and a lesson paused on a wrong answer. */
export async function prepareTour(student) {
  await student.install();
  await student.openLesson(LESSON);
  await student.readUpToPractice(LESSON);
  await student.check({ right: false });
  await student.tap('Close');
  await student.tap('Back');
  await startTest(student, 'Mini-test');
  await answerQuestions(student, { right: 1, wrong: 1 });
  await submitTest(student);
  await student.tap('Done');
}

/** Switches language and walks through the main screens, calling `look(name)` on each. */
export async function tourIn(student, tag, look) {
  const { page } = student;
  const t = wordsIn(tag);
  const button = (key) => student.button(t(key)).last();
  const cards = (key) => page.getByRole('button', { name: t(key) });
  const tab = (name) => page.getByRole('tab', { name: t(`tabs.${name}`), exact: true });

  async function visit(name, control) {
    await control.click();
    await look(name);
  }

  await pickLanguage(page, tag);
  await look('languages');
  await dismiss(page);

  await visit('Learn', tab('Learn'));
  await visit('unit', cards('course.units.data').last());
  await button('common.back').click();
  await cards(`course.lessons.${LESSON}`).first().click();
  await page.getByTestId('feedback:wrong').waitFor();
  await look('lesson');
  await button('common.close').click();

  await visit('Practice', tab('Practice'));
  await visit('Progress', tab('Progress'));
  await visit('Profile', tab('Profile'));
  await visit('delete', button('profile.delete.open'));
  await button('common.cancel').click();

  await visit('Tests', tab('Tests'));
  await cards('exam.kinds.miniTest.title').nth(1).click();
  await button('common.done').waitFor();
  await look('result');
  await button('common.done').click();
  await visit('test intro', cards('exam.kinds.miniTest.title').first());
  await button('exam.start.begin').click();
  await page.getByTestId('countdown').waitFor();
  await look('test');
  await visit('leave', button('exam.sitting.leave'));
  await button('exam.leave.discard').click();
  await tab('Tests').waitFor();
}

import { course } from '../test/support/builtCourse.js';
import { SMALL_PHONE } from './support/chromium.js';
import { expect, test } from './support/fixtures.js';

test.use(SMALL_PHONE);

test('on a small phone, each worked step scrolls into view under its figure', async ({
  page,
  student,
}) => {
  const { worked } = course.lesson('slope');
  await student.install();
  await student.openLesson('slope');

  for (let step = 1; step <= worked.length; step += 1) {
    await student.tap(step === 1 ? 'Show me how' : 'Next');
    const card = page.getByTestId('worked-step');
    await expect(card).toContainText(`Step ${step} of ${worked.length}`);
    await expect(card).toBeInViewport({ ratio: 0.99 });
  }
});

test('the gallery shows every variant, with each formula inside its column', async ({
  page,
  student,
}) => {
  const [templateId] = course.lesson('exponent-rules').templateIds.slice(-1);
  await page.goto(`${student.address}&gallery=${templateId}`);
  await expect(page.getByTestId(/^question:/)).toHaveCount(course.variants(templateId).length);

  const drawings = page.getByTestId('gallery-part').locator('svg');
  const farthestEdge = (all) => Math.max(...all.map((svg) => svg.getBoundingClientRect().right));
  await expect(drawings.first()).toBeVisible();
  await expect
    .poll(() => drawings.evaluateAll(farthestEdge))
    .toBeLessThan(SMALL_PHONE.viewport.width - 10);
});

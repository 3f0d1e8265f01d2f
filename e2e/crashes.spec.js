import { expect, test } from './support/fixtures.js';
import { sabotage } from './support/sabotage.js';

test('a solid that cannot be lit stays drawn and turning', async ({
  student,
  page,
  consoleErrors,
}) => {
  consoleErrors.expects(/WebGL/);
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await student.install();
  await student.openLesson('prisms-and-cylinders');
  const refusal = page.waitForEvent('console', (line) => /WebGL/.test(line.text()));
  await student.tap('Show me how');
  await refusal;

  const edges = page.getByRole('img').locator('path').first();
  const resting = await edges.getAttribute('d');
  await student.tap('Turn left');
  await expect(edges).not.toHaveAttribute('d', resting);
});

test.describe('a crash', () => {
  test.beforeEach(async ({ student, consoleErrors }) => {
    consoleErrors.expects(/Sabotaged/);
    await student.install();
    await student.openLesson('slope');
  });

  test('in a figure puts it into words, and the lesson goes on', async ({ student, page }) => {
    await expect(student.button('Show me how')).toBeVisible();
    const mend = await sabotage(page, 'Math', 'hypot');
    await student.tap('Show me how');
    await expect(student.text('This figure could not be drawn.')).toBeVisible();

    await mend();
    await student.tap('Next');
    await expect(student.text('Step 2 of')).toBeVisible();
    await expect(page.getByRole('img', { name: /line/ })).toBeVisible();
  });

  test('in a screen offers Retry, which returns to the same step', async ({ student, page }) => {
    await student.tap('Show me how');
    await student.tap('Next');
    const mend = await sabotage(page, 'Array.prototype', 'findLast');
    await student.tap('Next');
    await expect(student.text('Something went wrong here')).toBeVisible();
    await expect(student.button('Back')).toBeVisible();

    await mend();
    await student.tap('Retry');
    await expect(student.text('Step 3 of')).toBeVisible();
  });
});

import { CURVE_STYLES } from '../src/figures/plot/curves.js';
import { SMALL_PHONE } from './support/chromium.js';
import { expect, test } from './support/fixtures.js';

/** `from` and `to` are shares of the way across. It leaves the finger down. */
async function dragAcross(page, target, from, to) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + from * width, y + 0.7 * height);
  await page.mouse.down();
  await page.mouse.move(x + to * width, y + 0.7 * height, { steps: 12 });
}

async function openSlopeChallenge(student) {
  await student.openLesson('slope');
  for (const name of ['Show me how', 'Next', 'Next', 'Next', 'Next']) await student.tap(name);
}

test.beforeEach(({ student }) => student.install());

for (const reducedMotion of ['no-preference', 'reduce']) {
  test.describe(`reduced motion: ${reducedMotion}`, () => {
    test.use({ reducedMotion });

    test('dragging a slider redraws the line and its equation', async ({ student, page }) => {
      await openSlopeChallenge(student);
      const graph = page.getByRole('img', { name: /whose slope you set/ });
      const equation = (slope) => page.getByRole('math', { name: `y equals ${slope} x plus 5` });
      const line = graph.locator(`path[stroke="${CURVE_STYLES[0].color}"]`);
      const shareOfWidth = async () =>
        (await line.boundingBox()).width / (await graph.boundingBox()).width;
      await expect(equation(10)).toBeVisible();
      await expect.poll(shareOfWidth).toBeGreaterThan(0.6);

      await dragAcross(page, page.getByRole('slider', { name: 'Slope' }), 0.72, 0.84);

      await expect(equation(15)).toBeVisible();
      expect(await shareOfWidth()).toBeLessThan(0.5);
      await expect(page.getByRole('status', { name: /^Found it/ })).toBeVisible();
    });

    test('dragging turns a lit solid', async ({ student, page }) => {
      await student.openLesson('prisms-and-cylinders');
      await student.tap('Show me how');
      const solid = page.getByRole('img', { name: /^A box/ });
      const canvas = page.locator('canvas');
      const picture = () => canvas.screenshot({ style: '[role=img] { visibility: hidden }' });
      const looksLike = (before) => async () => before.equals(await picture());
      // The flat drawing's faces and edges go once the lit one has been painted.
      await expect(canvas).toBeVisible();
      await expect(solid.locator('svg').first().locator('path')).toHaveCount(0);
      await expect.poll(async () => looksLike(await picture())()).toBe(true);
      const resting = await picture();

      await dragAcross(page, solid, 0.3, 0.6);
      await page.mouse.up();
      await expect.poll(looksLike(resting)).toBe(false);

      await student.tap('Reset the view');
      await expect.poll(looksLike(resting)).toBe(true);
    });
  });
}

test.describe('on a small phone', () => {
  test.use(SMALL_PHONE);

  test('a challenge opens on its words and goal, and the goal shows beside the slider', async ({
    student,
    page,
  }) => {
    await openSlopeChallenge(student);
    const goal = page.getByRole('status', { name: /^Try it/ });
    await expect(page.getByTestId('worked-step')).toBeInViewport({ ratio: 0.99 });
    await expect(goal).toBeInViewport({ ratio: 0.99 });

    await page.getByRole('slider').scrollIntoViewIfNeeded();
    await expect(goal).toBeInViewport({ ratio: 0.6 });
  });
});

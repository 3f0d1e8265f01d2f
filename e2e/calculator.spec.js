import { Grapher, openCalculator } from './support/Grapher.js';
import { SMALL_PHONE } from './support/chromium.js';
import { FAILED_REQUEST, test as base, expect } from './support/fixtures.js';

const test = base.extend({
  grapher: async ({ student }, provide) => {
    await student.install();
    await openCalculator(student);
    await expect(student.button('Enter')).toBeVisible();
    await provide(new Grapher(student));
  },
});

test('acceptance 8: two curves are drawn, and a tap shows where they meet', async ({ grapher }) => {
  await grapher.graph('sin(x)', '2x+1');
  await expect(grapher.curve(1)).toBeVisible();
  await expect(grapher.curve(2)).toHaveAttribute('stroke-dasharray');

  await grapher.tap([-0.8, -0.8]);

  await expect(grapher.readout).toHaveText('Intersection(−0.8879, −0.7757)');
});

test('acceptance 7: y=x^2 is plotted in airplane mode', async ({
  grapher,
  page,
  context,
  consoleErrors,
}) => {
  consoleErrors.expects(FAILED_REQUEST);
  // On the web the typesetter is a file of its own, which a phone would already hold.
  await page.keyboard.type('1');
  await expect(page.getByRole('math')).toBeVisible();
  await context.setOffline(true);

  await grapher.graph('y=x^2');
  await grapher.tap([0.2, 0.3]);

  await expect(grapher.curve(1)).toBeVisible();
  await expect(grapher.readout).toHaveText('Turning point(0, 0)');
});

test('the keypad and a keyboard share one cursor', async ({ grapher: { student, page } }) => {
  const entry = page.getByRole('textbox', { name: 'Calculation' });
  await page.keyboard.type('SIN(3)');
  await student.tap('Move left');
  await student.tap('0');
  await student.card('Angles are in radians').click();
  await page.keyboard.type('+120');
  await expect(entry).toHaveValue('SIN(30+120)');

  await page.keyboard.press('Enter');
  await expect(page.getByRole('log')).toContainText('= 0.5');
  await page.keyboard.type('/4');
  await expect(entry).toHaveValue('Ans/4');
  await student.tap('Enter');
  await expect(page.getByRole('log')).toContainText('= 0.125');
});

test('a drag traces the tapped curve, and elsewhere it pans', async ({ grapher, student }) => {
  await grapher.graph('(x^2-4)/(x-2)');
  await grapher.tap([5, 7]);
  await expect(grapher.readout).toHaveText('Point(5, 7)');
  await grapher.drag([5, 7], [2, 1]);
  await expect(grapher.readout).toHaveText('Hole(2, undefined)');

  await grapher.drag([8, -5], [-8, -5]);
  await expect(grapher.plot).toContainText('20');
  await student.tap('Reset the view');
  await expect(grapher.plot).not.toContainText('20');
});

test('the buttons, the wheel and the window reach a point off the screen', async ({
  grapher,
  student,
  page,
}) => {
  const meeting = student.button('Intersection (15, 16)');
  await grapher.graph('x+1', '2x-14');
  await student.tap('Key points');
  await expect(student.button('x-intercept (7, 0)')).toBeVisible();
  await expect(meeting).toBeHidden();

  await student.tap('Zoom out');
  await expect(meeting).toBeVisible();
  await grapher.plot.hover();
  await page.mouse.wheel(0, -400);
  await expect(meeting).toBeHidden();

  await student.tap('Set the window');
  await page.getByLabel('x max').fill('-20');
  await expect(student.text('The min must be less than the max.')).toBeVisible();
  await page.getByLabel('x max').fill('20');
  await page.getByLabel('y max').fill('1,000');
  await student.tap('Done');
  await student.tap('Key points');
  await meeting.click();
  await expect(grapher.readout).toHaveText('Intersection(15, 16)');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms', async ({ grapher, page, context }) => {
    await grapher.graph('x');
    const [x, y] = await grapher.placeOf([0, 0]);
    const session = await context.newCDPSession(page);
    const touch = (type, offsets) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
      });
    await expect(grapher.plot).not.toContainText('20');

    await touch('touchStart', [-140, 140]);
    for (let apart = 135; apart >= 30; apart -= 5) await touch('touchMove', [-apart, apart]);
    await touch('touchEnd', []);

    await expect(grapher.plot).toContainText('20');
  });
});

test('a slider changes the solutions, and a bad row stops nothing', async ({
  grapher,
  student,
  page,
}) => {
  await grapher.graph('x^2=k', 'y=2+', 'y>x');
  await expect(page.getByRole('alert')).toContainText('Something must come after');
  await expect(grapher.curve(3)).toHaveAttribute('stroke-dasharray', '6,6');
  await expect(student.text('x = −1, x = 1')).toBeVisible();

  await student.tap('Set the value and range of k');
  await page.getByLabel('k max').fill('400');
  await student.tap('Hide the keys');
  const slider = page.getByRole('slider', { name: 'k' });
  await slider.click({ position: { x: (await slider.boundingBox()).width - 2, y: 30 } });

  await expect(student.text('x = −20, x = 20')).toBeVisible();
});

test('a table of points is fitted and drawn', async ({ grapher, student, page }) => {
  await grapher.graph('');
  await student.tap('Add a table');
  await page.keyboard.type('0\n3\n1\n0\n4\n3\n\n');
  await expect(student.text(/^Best fit/)).toBeVisible();

  await page.getByRole('radio', { name: 'Quadratic' }).click();
  await grapher.tap([2, -1.2]);

  await expect(page.getByRole('math')).toHaveAccessibleName('y equals x squared minus 4 x plus 3');
  await expect(grapher.readout).toHaveText('Turning point(2, −1)');
});

test.describe('on a small phone', () => {
  test.use(SMALL_PHONE);

  test('the sheet leaves the question in view, and keeps its rows for the next', async ({
    student,
  }) => {
    const grapher = new Grapher(student);
    await student.install();
    await student.openLesson('slope');
    await student.readUpToPractice('slope');
    await student.tap('Calculator');
    await grapher.graph('3x+2y=12');
    await expect(grapher.plot).toBeInViewport({ ratio: 1 });
    await expect(student.button('Set the window')).toBeInViewport({ ratio: 1 });
    await expect(student.questionView()).toBeInViewport();

    await student.tap('Close the calculator');
    await student.answer();
    await student.tap('Calculator');

    await expect(grapher.row(1)).toHaveValue('3x+2y=12');
    await expect(grapher.curve(1)).toBeVisible();
  });
});

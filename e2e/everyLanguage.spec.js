import { LANGUAGES } from '../src/i18n/languages.js';
import { SMALL_PHONE } from './support/chromium.js';
import { FAILED_REQUEST, expect, test } from './support/fixtures.js';
import { switchLanguage } from './support/languages.js';
import { prepareTour, tourIn } from './support/screenTour.js';
import { textFaultsOn } from './support/textFaults.js';

const TAGS = LANGUAGES.map(({ tag }) => tag);
const PER_TEST = 5;

test.use({ ...SMALL_PHONE, reducedMotion: 'reduce' });

async function expectTextToFit(page, where) {
  expect.soft(await textFaultsOn(page), where).toEqual([]);
}

test('Welcome fits a small phone in every language', async ({ student, page }) => {
  await student.launch();
  for (const tag of TAGS) {
    await switchLanguage(page, tag);
    await expectTextToFit(page, tag);
  }
});

for (let first = 0; first < TAGS.length; first += PER_TEST) {
  const tags = TAGS.slice(first, first + PER_TEST);

  test(`the main screens fit in ${tags.join(', ')}`, async ({ student, page, consoleErrors }) => {
    // The server answers 404 for a language that the course is not in.
    consoleErrors.expects(FAILED_REQUEST);
    await prepareTour(student);
    for (const tag of tags) {
      await tourIn(student, tag, (screen) => expectTextToFit(page, `${tag}, ${screen}`));
    }
  });
}

import { readLocale } from '../../dev/interface/readLocale.js';
import { LEFT_TO_RIGHT_RUN, directionOfText } from '../../src/i18n/bidi.js';
import { createTranslator } from '../../src/i18n/translator.js';
import { dismiss } from './dismiss.js';

/** The app's own `t` for a language, to find controls by their translated names. */
export const wordsIn = (tag) =>
  createTranslator(tag, { en: readLocale('en'), [tag]: readLocale(tag) }).t;

export const openLanguages = (page) =>
  page.getByTestId('globe').and(page.getByRole('button')).click();

const sheetClosed = (page) => page.getByTestId('language-search').waitFor({ state: 'hidden' });

/** Leaves the sheet open if it has something to say about the language's pack. */
export async function pickLanguage(page, tag) {
  await openLanguages(page);
  await page.getByTestId(`language:${tag}`).click();
  await page.locator(`#root [lang="${tag}"]`).first().waitFor();
}

export async function switchLanguage(page, tag) {
  await pickLanguage(page, tag);
  await dismiss(page);
}

/** Switches, and takes the offer of the language's pack. */
export async function installLanguage(student, tag) {
  await pickLanguage(student.page, tag);
  await student.tap(wordsIn(tag)('download.now'));
  await sheetClosed(student.page);
}

/** Some prose's longest stretch of words. Formulas are drawn, so a page's text lacks them. */
export const wordsOf = (prose) =>
  prose
    .split(directionOfText(prose) === 'rtl' ? LEFT_TO_RIGHT_RUN : /\\\(.+?\\\)/)
    .flatMap((run) => run.split('\n'))
    .reduce((longest, run) => (run.length > longest.length ? run : longest))
    .trim();

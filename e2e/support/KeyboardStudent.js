import { readLocale } from '../../dev/interface/readLocale.js';
import { createTranslator } from '../../src/i18n/translator.js';
import { optionsOnSide, rightResponse } from '../../src/rules/questionTypes.js';
import { speakMath } from '../../src/typeset/speech.js';
import { splitProse } from '../../src/typeset/splitProse.js';
import { typeset } from '../../src/typeset/typeset.js';
import { course } from '../../test/support/builtCourse.js';
import { Student, titles } from './Student.js';

const MOST_TABS = 120;

const phrases = readLocale('en').math;
const { t } = createTranslator('en', { en: phrases });

const spoken = (prose) =>
  splitProse(prose)
    .flat()
    .map(({ text, tex }) => text ?? speakMath(typeset(tex).meaning, t))
    .join('');

/** Has no pointer. Finds each control by its role and spoken name, and reaches it with Tab. */
export class KeyboardStudent extends Student {
  async tabTo(control) {
    const element = await control.elementHandle();
    for (let tabs = 0; tabs < MOST_TABS; tabs += 1) {
      if (await element.evaluate((node) => node === document.activeElement)) return;
      await this.page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${control}.`);
  }

  async press(control) {
    await this.tabTo(control);
    await this.page.keyboard.press('Enter');
  }

  tap(name) {
    return this.press(this.button(name));
  }

  openTab(name) {
    return this.press(this.page.getByRole('tab', { name }));
  }

  async openLesson(lessonId) {
    await this.press(this.card(`${titles.units[course.lesson(lessonId).unitId]},`));
    await this.press(this.card(`${titles.lessons[lessonId]}.`));
  }

  async respond() {
    const question = await this.currentQuestion();
    if (question.type === 'gridIn') {
      await this.tabTo(this.page.getByRole('textbox', { name: 'Your answer' }));
      await this.page.keyboard.type(rightResponse(question));
    } else {
      for (const [role, name] of controlsThatAnswer(question)) {
        await this.press(this.page.getByRole(role, { name, exact: true }));
      }
    }
    return question;
  }
}

/** The role and name of each control to press, in order. */
function controlsThatAnswer(question) {
  const { type, answer, options } = question;
  const nameOf = ({ text, figure }) => spoken(text || figure.description);

  return answer.flatMap((id, row) => {
    const index = options.findIndex((option) => option.id === id);
    const name = nameOf(options[index]);
    if (type === 'orderSteps') return [['button', name]];
    if (type === 'matchPairs') {
      return [
        ['radio', nameOf(optionsOnSide(question, 'left')[row])],
        ['button', name],
      ];
    }
    return [[type === 'multiSelect' ? 'checkbox' : 'radio', `${'ABCDEFGH'[index]}: ${name}`]];
  });
}

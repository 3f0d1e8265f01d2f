import { expect } from '@playwright/test';

import { readLocale } from '../../dev/interface/readLocale.js';
import { course } from '../../test/support/builtCourse.js';
import { enterResponse, rightResponse, shownQuestionId, wrongResponse } from './answering.js';

export const titles = readLocale('en').course;

/** Drives the app in one browser page, by the taps a student would make. */
export class Student {
  constructor(page, { appUrl, apiUrl }) {
    this.page = page;
    this.address = `${appUrl}/?api=${encodeURIComponent(apiUrl)}`;
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A button whose label starts with these words. */
  card(words) {
    return this.button(new RegExp(`^${words.replace(/[^\w\s]/g, '\\$&')}`));
  }

  text(words) {
    return this.page.getByText(words).filter({ visible: true });
  }

  tap(name) {
    return this.button(name).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  /** Also a relaunch: only what is stored survives it. */
  launch() {
    return this.page.goto(this.address);
  }

  async signUp(username = 'ana_22') {
    await this.page.getByRole('radio', { name: '13 or older' }).click();
    await this.page.getByLabel('Username').fill(username);
    await this.tap('Get started');
  }

  /** From a fresh install to the Learn tab. */
  async install({ download = true } = {}) {
    await this.launch();
    await this.signUp();
    await this.tap(download ? 'Download now' : 'Later');
    await expect(this.text('Hi, ana_22')).toBeVisible();
  }

  async openLesson(lessonId) {
    await this.card(`${titles.units[course.lesson(lessonId).unitId]},`).click();
    await this.card(`${titles.lessons[lessonId]}.`).click();
  }

  async readUpToPractice(lessonId) {
    await this.tap('Show me how');
    for (let step = 1; step < course.lesson(lessonId).worked.length; step += 1) {
      await this.tap('Next');
    }
    await this.tap('Start practice');
  }

  questionView() {
    return this.page.getByTestId(/^question:/).filter({ visible: true });
  }

  async currentQuestion() {
    return course.question(await shownQuestionId(this.page));
  }

  /** Enters an answer to the question on screen, and resolves to that question. */
  async respond({ right = true } = {}) {
    const question = await this.currentQuestion();
    await enterResponse(this.page, question, (right ? rightResponse : wrongResponse)(question));
    return question;
  }

  async check(options) {
    const question = await this.respond(options);
    await this.tap('Check');
    return question;
  }

  async moveOn() {
    const view = await this.questionView().elementHandle();
    await this.tap('Continue');
    await view.waitForElementState('hidden');
    await view.dispose();
  }

  async answer(options) {
    const question = await this.check(options);
    await this.moveOn();
    return question;
  }

  /** From the first question to the lesson's result. Resolves to the questions asked. */
  async finishPractice({ misses = 0 } = {}) {
    const questions = [];
    do questions.push(await this.answer({ right: questions.length >= misses }));
    while (!(await this.button('Finish lesson').isVisible()));
    await this.tap('Finish lesson');
    await expect(this.text('Lesson complete')).toBeVisible();
    return questions;
  }

  /** From Learn, through a whole lesson, and back to Learn. */
  async takeLesson(lessonId, options) {
    await this.openLesson(lessonId);
    await this.readUpToPractice(lessonId);
    const questions = await this.finishPractice(options);
    await this.tap('Continue');
    await this.tap('Back');
    return questions;
  }

  /** Runs one statement on the app's database, and resolves to its rows. */
  sql(statement, values = []) {
    return this.page.evaluate(
      async (query) => (await globalThis.devPlatform.openDatabase()).getAllAsync(...query),
      [statement, values],
    );
  }
}

/** @jest-environment ./test/support/zoneEnvironment.cjs */
import * as fc from 'fast-check';

import { answerInDrill, answerTo } from './support/studying';
import { createStudentPhone } from './support/testPhone';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

/** The specification's rules again, in the plainest form and with none of the app's code. */
class Notebook {
  xp = 0;
  zone = 'UTC';
  answersByDay = new Map();
  countedDays = new Set();
  rightCountByMistake = new Map();

  dayAt(time) {
    return Date.parse(new Date(time).toLocaleDateString('sv', { timeZone: this.zone })) / DAY;
  }

  noteAnswer(time, questionId, correct) {
    const day = this.dayAt(time);
    this.answersByDay.set(day, (this.answersByDay.get(day) ?? 0) + 1);
    if (this.answersByDay.get(day) >= 10) this.countedDays.add(day);
    if (!correct) this.rightCountByMistake.set(questionId, 0);
  }

  runThrough(day) {
    let [first, last] = [day, day];
    while (this.countedDays.has(first - 1)) first -= 1;
    while (this.countedDays.has(last + 1)) last += 1;
    return last - first + 1;
  }

  streakAt(time) {
    const days = [...this.countedDays];
    const sinceYesterday = days.filter((day) => day >= this.dayAt(time) - 1);
    return {
      current: sinceYesterday.length ? this.runThrough(Math.min(...sinceYesterday)) : 0,
      best: Math.max(0, ...days.map((day) => this.runThrough(day))),
    };
  }
}

const moves = {
  async lessonAnswers(phone, notebook, { lessonId, count, correct }) {
    const { lessons } = phone.services;
    const { run, attempts } = await lessons.open(lessonId);
    for (const questionId of run.questionIds.slice(attempts.length, attempts.length + count)) {
      const answer = answerTo(questionId, correct);
      await Promise.all([lessons.answer(run, answer), lessons.answer(run, answer)]);
      notebook.noteAnswer(phone.time, questionId, correct);
      if (correct) notebook.xp += 10;
    }
    if (attempts.length + count <= run.questionIds.length) return;
    await lessons.finish(run);
    notebook.xp += 30;
    notebook.countedDays.add(notebook.dayAt(phone.time));
  },

  async drillAnswers(phone, notebook, { count, correct }) {
    for (const { questionId } of await answerInDrill(phone.services, count, { correct })) {
      notebook.noteAnswer(phone.time, questionId, correct);
    }
  },

  async mistakeAnswers(phone, notebook, { count, correct }) {
    const open = notebook.rightCountByMistake;
    for (let turn = 0; turn < count && open.size > 0; turn += 1) {
      const [[mistakeId, rightCount]] = open;
      const sitting = { sessionId: 'sitting', mistakeId };
      await phone.services.practice.answerMistake(sitting, answerTo(mistakeId, correct));
      notebook.noteAnswer(phone.time, mistakeId, correct);
      if (correct && rightCount === 0) open.set(mistakeId, 1);
      if (correct && rightCount === 1) {
        open.delete(mistakeId);
        notebook.xp += 15;
      }
    }
  },

  relaunch: (phone) => phone.relaunch(),

  moveClock(phone, _notebook, { hours }) {
    phone.time += hours * HOUR;
  },

  travel(_phone, notebook, { zone }) {
    global.setTimeZone(zone);
    notebook.zone = zone;
  },
};

const anyMove = fc.record({
  name: fc.constantFrom(...Object.keys(moves), 'moveClock', 'lessonAnswers'),
  lessonId: fc.constantFrom('signed-numbers', 'slope'),
  count: fc.integer({ min: 1, max: 10 }),
  correct: fc.boolean(),
  hours: fc.constantFrom(-30, -2, 1, 9, 20, 24, 24, 26, 50),
  zone: fc.constantFrom('America/New_York', 'Pacific/Honolulu', 'Asia/Kolkata', 'Pacific/Auckland'),
});

test('random histories give the XP, streak and mistakes of a simple model', async () => {
  const history = fc.array(anyMove, { minLength: 15, maxLength: 40 });
  const agrees = fc.asyncProperty(history, async (steps) => {
    const phone = await createStudentPhone();
    const notebook = new Notebook();
    global.setTimeZone(notebook.zone);
    phone.time = Date.parse('2027-11-05T18:00Z');

    for (const step of steps) {
      await moves[step.name](phone, notebook, step);

      const { profile, progress, practice } = phone.services;
      const open = await practice.openMistakes();
      expect((await profile.find()).xp).toBe(notebook.xp);
      expect(await progress.streak()).toMatchObject(notebook.streakAt(phone.time));
      expect(new Map(open.map((row) => [row.questionId, row.resolvedCorrectCount]))).toEqual(
        notebook.rightCountByMistake,
      );
    }
    await phone.sqlite.closeAsync();
  });

  await fc.assert(agrees, { seed: 2027, numRuns: 60 });
});

import { listRecentQuestionIds, listSessionAttempts } from '@/db/attempts';
import { completeRun, findRun, listLessonProgress, saveRun } from '@/db/lessons';
import { STEP } from '@/rules/lessonSteps';
import { drawLessonQuestions } from '@/rules/questionDraw';
import { CodedError } from '@/utils/CodedError';

export function createLessonService({ db, platform, packs, ledger }) {
  const timestamp = () => new Date(platform.now()).toISOString();

  async function drawRun(sql, lesson, pausedRun) {
    const templates = packs.course().templatesOf(lesson.id);
    const recentIds = await listRecentQuestionIds(sql, lesson.skillId);
    return {
      id: platform.newId(),
      lessonId: lesson.id,
      questionIds: drawLessonQuestions(templates, recentIds, platform.random),
      stepIndex: Math.min(pausedRun?.stepIndex ?? STEP.story, STEP.practice),
      workedIndex: 0,
      questionIndex: 0,
    };
  }

  /** Refuses to act on a run that has since been finished or replaced. */
  const changeRun = (run, change) =>
    db.write(async (tx) => {
      const stored = await findRun(tx, run.lessonId);
      if (stored?.id !== run.id) throw new CodedError('staleRun');
      return change(tx);
    });

  return {
    history: () => db.read(listLessonProgress),

    /** Resumes the lesson's run with the answers given so far, or starts one. */
    open: (lessonId) =>
      db.write(async (tx) => {
        const course = packs.course();
        const paused = await findRun(tx, lessonId);
        const resumable = paused?.questionIds.every((id) => course.question(id));
        const run = resumable ? paused : await drawRun(tx, course.lesson(lessonId), paused);
        await saveRun(tx, run, timestamp());
        return { run, attempts: resumable ? await listSessionAttempts(tx, run.id) : [] };
      }),

    savePlace: (run) => changeRun(run, (tx) => saveRun(tx, run, timestamp())),

    /** Only the first check of a question in a run is recorded. */
    answer: (run, answer) =>
      changeRun(run, async (tx) => {
        const earlier = await listSessionAttempts(tx, run.id);
        const isFirst = earlier.every(({ questionId }) => questionId !== answer.question.id);
        const answers = isFirst ? [{ ...answer, context: 'lesson', sessionId: run.id }] : [];
        return ledger.record(tx, { answers });
      }),

    finish: (run) =>
      changeRun(run, async (tx) => {
        const attempts = await listSessionAttempts(tx, run.id);
        const correct = attempts.filter((attempt) => attempt.correct).length;
        const total = run.questionIds.length;
        await completeRun(tx, { ...run, perfect: correct === total, completedAt: timestamp() });
        return { correct, total, rewards: await ledger.record(tx, { lessonFinished: true }) };
      }),
  };
}

export const LESSON_STEPS = ['story', 'worked', 'practice', 'review'];

export const STEP = Object.fromEntries(LESSON_STEPS.map((name, index) => [name, index]));

/** How far a run has come, counting the story, each worked step, each question and the review. */
export function runShare({ stepIndex, workedIndex, questionIndex, questionIds }, workedCount) {
  const practiceStart = 1 + workedCount;
  const reviewStart = practiceStart + questionIds.length;
  const position = [0, 1 + workedIndex, practiceStart + questionIndex, reviewStart][stepIndex];
  return (position + 1) / (reviewStart + 1);
}

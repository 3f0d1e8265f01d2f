/** Each unit with its lessons, and how many of them are done. */
export function unitProgress(catalogue, doneLessonIds) {
  const doneIds = new Set(doneLessonIds);
  return catalogue.units.map((unit) => {
    const lessons = catalogue.lessons.filter((lesson) => lesson.unitId === unit.id);
    const done = lessons.filter((lesson) => doneIds.has(lesson.id)).length;
    return { ...unit, lessons, done, share: lessons.length ? done / lessons.length : 0 };
  });
}

/**
 * Where to carry on: the lesson last left unfinished, or else the first one not done after the
 * last one opened. `history` is lesson progress, most recently opened first.
 */
export function lessonToContinue(lessons, history) {
  const last = history.find(({ lessonId }) => lessons.some((lesson) => lesson.id === lessonId));
  if (!last) return lessons[0];

  const lastIndex = lessons.findIndex((lesson) => lesson.id === last.lessonId);
  if (last.paused) return lessons[lastIndex];

  const doneIds = new Set(doneLessonIdsIn(history));
  const onward = [...lessons.slice(lastIndex), ...lessons.slice(0, lastIndex)];
  return onward.find((lesson) => !doneIds.has(lesson.id));
}

export function doneLessonIdsIn(history) {
  return history.filter(({ status }) => status === 'done').map(({ lessonId }) => lessonId);
}

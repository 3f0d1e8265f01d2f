import { LEAST_ABILITY } from './mastery.js';

const REPEATED_MISSES = 3;

/**
 * Chooses lessons for one student, never the same one twice. `doneIds` are finished lessons, and
 * `restingIds` are those taken too lately to take again.
 */
export function createLessonChooser({ catalogue, mastery, doneIds, restingIds }) {
  const byId = new Map(catalogue.lessons.map((lesson) => [lesson.id, lesson]));
  const takenIds = new Set(restingIds);
  const lessonsOf = (id) => catalogue.lessons.filter(({ skillId }) => skillId === id);

  const isFree = (lesson) => !takenIds.has(lesson.id);
  const isNew = (lesson) => isFree(lesson) && !doneIds.includes(lesson.id);
  const isBelow = (rating, lesson) => mastery.ofLesson(lesson).mean < LEAST_ABILITY[rating];
  const isUnknown = (lesson) =>
    !mastery.isLevelKnown && !mastery.skillIdsMet.includes(lesson.skillId);

  function isStruggle(lesson) {
    const { missed, correct } = mastery.ofLesson(lesson);
    return missed >= REPEATED_MISSES && missed > correct && isBelow('solid', lesson);
  }

  /** A lesson that keeps going wrong asks more of what it builds on than one not yet tried. */
  function holdsBack(need, lesson) {
    if (isStruggle(need)) return isStruggle(lesson);
    if (isUnknown(need)) return isNew(need) && isBelow('strong', need);
    return isNew(need) && isBelow(isStruggle(lesson) ? 'solid' : 'growing', need);
  }

  /** The earliest lesson to take on the way to this one, or undefined if all are resting. */
  function rootOf(lesson) {
    for (const need of lesson.needs.map((id) => byId.get(id))) {
      const root = holdsBack(need, lesson) && rootOf(need);
      if (root) return root;
    }
    return isFree(lesson) ? lesson : undefined;
  }

  function isWorthTaking(lesson) {
    const { missed, correct } = mastery.ofLesson(lesson);
    return isNew(lesson) && (missed > correct || isBelow('strong', lesson));
  }

  function take(lesson, goal = lesson) {
    if (!lesson) return undefined;
    takenIds.add(lesson.id);
    const leadsTo = goal === lesson ? undefined : goal.id;
    return { kind: 'lesson', lessonId: lesson.id, skillId: goal.skillId, leadsTo };
  }

  return {
    /** Repairs a lesson that keeps going wrong, or else heads for the next one not yet known. */
    neededIn(skillId) {
      const lessons = lessonsOf(skillId);
      const goal = lessons.filter(isStruggle).find(rootOf) ?? lessons.find(isWorthTaking);
      return goal && take(rootOf(goal), goal);
    },
    firstNewIn: (skillId) => take(lessonsOf(skillId).find(isNew)),
    lastNewIn: (skillId) => take(lessonsOf(skillId).findLast(isNew)),
  };
}

import { createLessonChooser } from './lessonChooser.js';
import { LEAST_ABILITY } from './mastery.js';
import { rankSkills } from './skillGain.js';

export const MOST_SUGGESTIONS = 3;
export const FOUNDATIONS = 'foundations';
export const TEST_DAY = 'test-day';
// Below this, even easy questions go wrong about as often as right.
const BEGINNER = -1.5;

export const isBeginner = (mastery) =>
  Math.max(mastery.overall.mean, mastery.ofSkill(FOUNDATIONS).mean) < BEGINNER;

/** Adds the figures that a suggestion's reason quotes. */
export function withGrounds(suggestion, { catalogue, mastery }) {
  const { perTest } = catalogue.skills.find(({ id }) => id === suggestion.skillId);
  const { answered, correct } = mastery.ofSkill(suggestion.skillId);
  return { ...suggestion, perTest, answered, correct };
}

/** One suggestion for each of the most promising skills. `otherwise` is for a skill already known. */
function suggest(student, otherwise) {
  const { catalogue, mastery } = student;
  const choose = createLessonChooser(student);
  const isUnplaced = mastery.skillIdsMet.every((id) => id === FOUNDATIONS || id === TEST_DAY);
  const groundwork = isUnplaced || isBeginner(mastery) ? MOST_SUGGESTIONS : 0;
  const suggestions = Array(groundwork).fill(FOUNDATIONS).map(choose.neededIn).filter(Boolean);

  for (const { id } of rankSkills(catalogue, mastery)) {
    if (suggestions.length === MOST_SUGGESTIONS) break;
    const suggestion = choose.neededIn(id) ?? otherwise(id, choose);
    if (suggestion) suggestions.push(suggestion);
  }
  return suggestions.map((suggestion) => withGrounds(suggestion, student));
}

/** Lessons and drills, best first, for `{ catalogue, mastery, doneIds, restingIds }`. */
export function suggestStudy(student) {
  return suggest(student, (skillId) => {
    const hardOnly = student.mastery.ofSkill(skillId).mean >= LEAST_ABILITY.strong;
    return { kind: 'drill', skillId, hardOnly };
  });
}

/** The same with lessons only: a skill that is already known offers its most advanced one. */
export function suggestLessons(student) {
  return suggest(student, (skillId, choose) => choose.lastNewIn(skillId));
}

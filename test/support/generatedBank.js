import { skills } from '../../content/outline.js';
import { pickOne, seededRandom } from '../../src/rules/random.js';

const TEMPLATES_PER_LESSON = 6;
const TEST_TYPES = ['mcq', 'mcq', 'numericChoice', 'gridIn'];

/** Templates shaped like a whole course: six for each lesson of the outline, five in test formats. */
export function generatedBank(seed) {
  const random = seededRandom(seed);

  function template(skill, lessonId, index) {
    const id = `${lessonId}/design-${index}`;
    const type = index === 0 ? 'orderSteps' : pickOne(TEST_TYPES, random);
    const variants = pickOne([2, 6, 10, 10, 10], random);
    return {
      id,
      lessonId,
      skillId: skill.id,
      type,
      difficulty: 1 + Math.floor(index / 2),
      inTests: skill.perTest > 0 && index > 0,
      story: random() < 0.3,
      questionIds: Array.from({ length: variants }, (_, variant) => `${id}#${variant}`),
    };
  }

  return skills.flatMap((skill) =>
    skill.lessonIds.flatMap((lessonId) =>
      Array.from({ length: TEMPLATES_PER_LESSON }, (_, index) => template(skill, lessonId, index)),
    ),
  );
}

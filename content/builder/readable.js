import { seededRandom, shuffled } from '../../src/rules/random.js';

const blindOption = ({ whyWrong, ...shown }) => shown;

function blindQuestion({ answer, traps, hints, solutionSteps, options, ...shown }) {
  return { ...shown, options: options.map(blindOption) };
}

/** The ids of `count` word-problem templates, the same ones for the same seed. */
export function sampleWordProblems(course, count, seed) {
  const stories = course.templates().filter(({ story }) => story);
  return shuffled(stories, seededRandom(seed))
    .slice(0, count)
    .map(({ id }) => id);
}

/**
 * A course as a proofreader reads it. `variantsOf(templateId)` says how many variants to keep.
 * `blind` keeps only what a student sees before answering. Lessons with no question kept are left out.
 */
export function readableCourse(
  course,
  { titles, variantsOf = () => Infinity, blind = false, seed = '' },
) {
  function sampleOf(templateId) {
    const variants = shuffled(course.variants(templateId), seededRandom(templateId + seed));
    return variants.slice(0, variantsOf(templateId));
  }

  const everyLesson = course.catalogue.lessons.map(({ id }) => {
    const { unitId, skillId, needs, story, worked, review, templateIds } = course.lesson(id);
    const questionIds = templateIds.flatMap(sampleOf).map((question) => question.id);
    const teaching = blind ? {} : { story, worked, review };
    return { id, unitId, skillId, needs, title: titles[id], ...teaching, questionIds };
  });
  const lessons = everyLesson.filter(({ questionIds }) => questionIds.length > 0);
  const questions = lessons.flatMap((lesson) => lesson.questionIds).map(course.question);
  return { lessons, questions: blind ? questions.map(blindQuestion) : questions };
}

import { course } from '../../test/support/builtCourse';
import { drawLessonQuestions } from './questionDraw';
import { seededRandom } from './random';

test.each(course.catalogue.lessons.map(({ id }) => id))(
  'a run of %s has 5 to 8 questions of three types or more, easy to hard',
  (id) => {
    const templates = course.templates().filter(({ lessonId }) => lessonId === id);
    const drawn = drawLessonQuestions(templates, [], seededRandom(id)).map((questionId) =>
      templates.find(({ questionIds }) => questionIds.includes(questionId)),
    );
    const difficulties = drawn.map(({ difficulty }) => difficulty);

    expect(new Set(drawn).size).toBeGreaterThanOrEqual(5);
    expect(drawn.length).toBeLessThanOrEqual(8);
    expect(new Set(drawn.map(({ type }) => type)).size).toBeGreaterThanOrEqual(3);
    expect(difficulties).toEqual([...difficulties].sort());
  },
);

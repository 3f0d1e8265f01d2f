import { lessonToContinue } from './units';

const lessons = [...'abcd'].map((id) => ({ id }));
const done = (lessonId) => ({ lessonId, status: 'done' });
const paused = (lessonId) => ({ lessonId, status: 'inProgress', paused: 1 });

test.each([
  ['the first lesson for a new student', [], 'a'],
  ['the lesson left unfinished', [paused('c'), done('a')], 'c'],
  ['the next one not done', [done('b'), done('c')], 'd'],
  ['an earlier one after the last', [done('d'), done('a')], 'b'],
  ['past a lesson that has left the course', [paused('gone'), done('a')], 'b'],
  ['nothing when all are done', [...'abcd'].map(done), undefined],
])('the way on is %s', (_case, history, id) => {
  expect(lessonToContinue(lessons, history)?.id).toBe(id);
});

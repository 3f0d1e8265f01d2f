import { DRILL_LENGTH, nextDrillQuestion } from './drill';
import { seededRandom } from './random';

const template = (difficulty, name, variants = 6) => ({
  id: `l/${difficulty}${name}`,
  difficulty,
  questionIds: Array.from({ length: variants }, (_, index) => `l/${difficulty}${name}#${index}`),
});
const bank = [1, 2, 3].flatMap((level) => [...'abc'].map((name) => template(level, name)));
const levelOf = (questionId) => questionId[2];

function play(outcomes, drill) {
  const random = seededRandom(outcomes);
  const results = [];
  for (const outcome of outcomes) {
    const state = { templates: bank, recentIds: [], results, ...drill };
    results.push({ questionId: nextDrillQuestion(state, random), correct: outcome === '+' });
  }
  return results.map(({ questionId }) => questionId);
}

test('a drill steps up after right answers and down after wrong ones', () => {
  expect(play('+++--+---+').map(levelOf).join('')).toBe('1233212111');
});

test('a hard-only drill stays hard after wrong answers', () => {
  expect(play('--+-------', { hardOnly: true }).map(levelOf).join('')).toBe('3333333333');
});

test('templates take turns and no question repeats', () => {
  const ids = play('-'.repeat(DRILL_LENGTH));
  const templateIds = ids.map((id) => id.split('#')[0]);

  expect(new Set(ids).size).toBe(DRILL_LENGTH);
  expect(new Set(templateIds.slice(0, 3)).size).toBe(3);
  expect(templateIds.slice(3, 6)).toEqual(templateIds.slice(0, 3));
});

test('what was met in earlier sittings comes last', () => {
  const recentIds = ['l/1a#0', 'l/1b#0', ...template(1, 'c').questionIds.slice(1)];
  expect(play('-', { recentIds })).toEqual(['l/1c#0']);
});

test('a level with no questions left borrows from the next one', () => {
  const templates = [template(1, 'a', 2), template(2, 'a')];
  expect(play('----', { templates }).map(levelOf).join('')).toBe('1122');
});

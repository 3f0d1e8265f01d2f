import { outline, testSkills } from '../outline.js';
import { faultIf } from './walk.js';
import { countWords } from './wording.js';

function countFaults(what, count, least, most = Infinity) {
  const wanted = most === Infinity ? `at least ${least}` : [...new Set([least, most])].join(' to ');
  return faultIf(count < least || count > most, `${what}: ${count}, but it needs ${wanted}`);
}

function needsFaults({ id, skillId, order, needs }) {
  const entries = outline.filter((entry) => needs.includes(entry.id) && entry.id !== id);
  const unknown = needs.filter((need) => !entries.some((entry) => entry.id === need));
  // If each lesson needs an earlier one, every path back ends in the foundations, which come first.
  const mayStandAlone = skillId === 'foundations' || skillId === 'test-day';
  const leadsBack = mayStandAlone || entries.some((entry) => entry.order < order);
  return [
    ...unknown.map((need) => `needs "${need}", which is not another lesson of the outline`),
    ...faultIf(!leadsBack, 'needs must name an earlier lesson, to lead back to the foundations'),
  ];
}

export function lessonShapeFaults(lesson) {
  const { skillId, story, worked, review, templates } = lesson;
  const countOf = (isCounted) => templates.filter(isCounted).length;
  const distinct = (field) => new Set(templates.map((template) => template[field])).size;
  const leastHard = testSkills.some(({ id }) => id === skillId) ? 1 : 0;
  return [
    ...needsFaults(lesson),
    ...countFaults('words in the story', countWords(story.text), 40, 70),
    ...faultIf(story.picture.kind !== 'scene', 'the picture must be a scene'),
    ...countFaults('worked steps', worked.steps.length, 4, 8),
    ...countFaults('review points, with the trap', review.length, 3, 4),
    ...countFaults('templates', templates.length, 5),
    ...countFaults('question types', distinct('type'), 3),
    ...countFaults(
      'templates at difficulty 1',
      countOf(({ difficulty }) => difficulty === 1),
      1,
    ),
    ...countFaults(
      'hard templates in a test format',
      countOf(({ difficulty, inTests }) => difficulty === 3 && inTests),
      leastHard,
    ),
    ...faultIf(distinct('name') < templates.length, 'two templates have the same name'),
  ];
}

export function templateShapeFaults({ check, conceptual = false }) {
  return faultIf(
    Boolean(check) === conceptual,
    'give it a check, or else conceptual: true if there is nothing to compute',
  );
}

export function questionShapeFaults({ type, difficulty, hints, solutionSteps, options, traps }) {
  return [
    ...countFaults('hints', hints.length, difficulty === 3 ? 2 : 1, 2),
    ...countFaults('solution steps', solutionSteps.length, 2),
    ...(type === 'multiSelect' ? countFaults('options', options.length, 4, 6) : []),
    ...(type === 'gridIn' ? countFaults('wrong answers that fit the field', traps.length, 1) : []),
  ];
}

/** A message for each lesson whose `needs` lead back to itself. */
export function cycleFaults(lessons) {
  const needsOf = new Map(lessons.map(({ id, needs }) => [id, needs]));
  return lessons.flatMap(({ id, needs }) => {
    const reached = new Set(needs);
    for (const need of reached) needsOf.get(need)?.forEach((next) => reached.add(next));
    return faultIf(reached.has(id), `${id}: its needs lead back to itself`);
  });
}

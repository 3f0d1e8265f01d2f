import { existsSync } from 'node:fs';

import { toProse } from '../kit/prose.js';
import { outline, testSkills } from '../outline.js';
import { lessonSchema, requireShape } from './schemas.js';
import { drawVariants } from './variants.js';

const TEST_TYPES = ['mcq', 'numericChoice', 'gridIn'];

const fileOf = ({ unitId, id }) => new URL(`../lessons/${unitId}/${id}.js`, import.meta.url);

/** An error's message, with the line of the lesson file that it came from. */
export function explain(error) {
  const place = /lessons\/[\w-]+\/([\w-]+\.js:\d+)/.exec(error.stack)?.[1];
  return place ? `${error.message} (${place})` : error.message;
}

function draftTemplate(design, { id: lessonId, skillId }) {
  const template = {
    ...design,
    id: `${lessonId}/${design.name}`,
    lessonId,
    skillId,
    story: design.story ?? false,
    inTests: TEST_TYPES.includes(design.type) && testSkills.some(({ id }) => id === skillId),
  };
  try {
    return { ...template, variants: drawVariants(template) };
  } catch (cause) {
    throw new Error(`${template.id}: ${explain(cause)}`, { cause });
  }
}

/** A lesson's source joined to its place in the outline, with its templates drawn, easy to hard. */
export function draftLesson(entry, source) {
  const { templates, ...teaching } = requireShape(lessonSchema, source);
  return {
    ...entry,
    ...teaching,
    story: { ...teaching.story, text: toProse(teaching.story.text) },
    review: [
      ...teaching.review.points.map((point) => ({ text: toProse(point) })),
      { text: toProse(teaching.review.trap), trap: true },
    ],
    templates: templates
      .map((design) => draftTemplate(design, entry))
      .sort((a, b) => a.difficulty - b.difficulty),
  };
}

/** The outline's entries with these ids or, given none, all that have a source file. */
export function findLessons(ids = []) {
  if (ids.length === 0) return outline.filter((entry) => existsSync(fileOf(entry)));
  const unknown = ids.filter((id) => !outline.some((entry) => entry.id === id));
  if (unknown.length > 0) throw new Error(`content/outline.js has no lesson ${unknown.join(', ')}`);
  return outline.filter((entry) => ids.includes(entry.id));
}

export async function loadLesson(entry) {
  const source = await import(fileOf(entry));
  return draftLesson(entry, { ...source });
}

export const loadLessons = (ids) => Promise.all(findLessons(ids).map(loadLesson));

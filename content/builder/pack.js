import { strToU8, zipSync } from 'fflate';

import { PACK_FORMAT, SOURCE_LANGUAGE, entryNames, sectionNames } from '../../src/course/format.js';
import { openPack } from '../../src/course/openPack.js';
import { toProse } from '../kit/prose.js';
import { skills, unitIds } from '../outline.js';
import { encode, mapValues, sha256 } from './encode.js';

// Zip dates are local time, so a local date gives the same bytes in every time zone.
const FIXED_DATE = new Date(2020, 0, 1);

function catalogueOf(lessons) {
  const isWritten = (id) => lessons.some((lesson) => lesson.id === id);
  return {
    units: unitIds.map((id, index) => ({
      id,
      order: index + 1,
      titleKey: `course.units.${id}`,
      skillIds: skills.filter((skill) => skill.unitId === id).map((skill) => skill.id),
    })),
    skills: skills.map(({ id, unitId, perTest }) => ({
      id,
      unitId,
      nameKey: `course.skills.${id}`,
      perTest,
    })),
    lessons: lessons.map(({ id, unitId, skillId, order, needs }) => ({
      id,
      unitId,
      skillId,
      order,
      titleKey: `course.lessons.${id}`,
      needs: needs.filter(isWritten),
    })),
  };
}

export const questionsOf = (template) => template.variants.map((variant) => variant.question);

export const hasFigure = (question) =>
  [question, ...question.options].some(({ figure }) => Boolean(figure));

function summaryOf(template) {
  const { id, lessonId, skillId, type, difficulty, inTests, story } = template;
  const questions = questionsOf(template);
  return {
    ...{ id, lessonId, skillId, type, difficulty, inTests, story },
    hasFigure: questions.some(hasFigure),
    questionIds: questions.map((question) => question.id),
  };
}

function workedStep({ caption, math, figure, calculator }) {
  const tex = Array.isArray(math) ? math.map(String) : math?.tex;
  return { caption: toProse(caption), math: tex, figure, calculator };
}

function lessonSection(lesson, { language, translations }) {
  const { id, unitId, skillId, needs, story, review, templates } = lesson;
  const worked = lesson.worked.steps.map(workedStep);
  const templateIds = templates.map((template) => template.id);
  const english = {};

  const entries = {
    [entryNames.lesson]: encode(
      { id, unitId, skillId, needs, templateIds, story, worked, review },
      english,
    ),
  };
  for (const template of templates) {
    entries[entryNames.variants(template.id)] = encode(questionsOf(template), english);
  }
  entries[entryNames.strings(language)] = mapValues(english, (text) => translations.get(text));
  entries[entryNames.strings(SOURCE_LANGUAGE)] = english;
  return entries;
}

/**
 * A pack's sections as plain data. `translations` maps a message's English to its translation, and
 * `onlyIds` leaves the other lessons in the catalogue alone.
 */
export function packSections(
  lessons,
  { language = SOURCE_LANGUAGE, translations = new Map(), onlyIds } = {},
) {
  const held = lessons.filter(({ id }) => onlyIds?.includes(id) ?? true);
  const course = {
    [entryNames.catalogue]: catalogueOf(lessons),
    [entryNames.templates]: held.flatMap((lesson) => lesson.templates.map(summaryOf)),
  };
  const sections = { [sectionNames.course]: course };
  for (const lesson of held) {
    sections[sectionNames.lesson(lesson.id)] = lessonSection(lesson, { language, translations });
  }
  const version = sha256(JSON.stringify([PACK_FORMAT, language, sections])).slice(0, 12);
  course[entryNames.manifest] = { format: PACK_FORMAT, language, version };
  return { sections, version };
}

export function zipSections(sections) {
  const zipSection = (entries) =>
    zipSync(
      mapValues(entries, (data) => strToU8(JSON.stringify(data))),
      { mtime: FIXED_DATE },
    );
  return zipSync(mapValues(sections, zipSection), { level: 0, mtime: FIXED_DATE });
}

/** The lessons as the app would read them from a pack. */
export const courseOf = (lessons, options) =>
  openPack(zipSections(packSections(lessons, options).sections));

import { SOURCE_LANGUAGE, entryNames, sectionNames } from '../../src/course/format.js';
import { openPack } from '../../src/course/openPack.js';
import { toProse } from '../kit/prose.js';
import { skills, unitIds } from '../outline.js';
import { encode } from './encode.js';
import { glossaryEntries, termsOf } from './glossary.js';
import { manifestOf, zipSections } from './sections.js';
import { packTranslator } from './translatedPack.js';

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

function lessonSection(lesson) {
  const { id, unitId, skillId, needs, story, review, templates } = lesson;
  const worked = lesson.worked.steps.map(workedStep);
  const templateIds = templates.map((template) => template.id);
  const english = {};

  const entries = {
    [entryNames.lesson]: encode(
      { id, unitId, skillId, needs, templateIds, story, worked, review },
      english,
    ),
    [entryNames.templates]: templates.map(summaryOf),
  };
  for (const template of templates) {
    entries[entryNames.variants(template.id)] = encode(questionsOf(template), english);
  }
  entries[entryNames.terms] = Object.fromEntries(
    templates.flatMap(questionsOf).map((question) => [question.id, termsOf(question)]),
  );
  entries[entryNames.strings] = english;
  return entries;
}

function glossarySection() {
  const english = {};
  return { [entryNames.glossary]: encode(glossaryEntries, english), [entryNames.strings]: english };
}

/** The English pack's sections as plain data. `onlyIds` leaves other lessons in the catalogue alone. */
export function packSections(lessons, { onlyIds } = {}) {
  const held = lessons.filter(({ id }) => onlyIds?.includes(id) ?? true);
  const templates = held.flatMap((lesson) => lesson.templates.map(summaryOf));
  const course = { [entryNames.catalogue]: catalogueOf(lessons) };
  const sections = {
    [sectionNames.course]: course,
    [sectionNames.templates]: { [entryNames.templates]: templates },
    [sectionNames.glossary]: glossarySection(),
  };
  for (const lesson of held) sections[sectionNames.lesson(lesson.id)] = lessonSection(lesson);

  const manifest = manifestOf(SOURCE_LANGUAGE, sections);
  course[entryNames.manifest] = manifest;
  return { sections, version: manifest.version };
}

/** The lessons as the app would read them from a pack, but with no break points marked. */
export function courseOf(lessons, { language = SOURCE_LANGUAGE, translations } = {}) {
  const english = zipSections(packSections(lessons).sections);
  if (language === SOURCE_LANGUAGE) return openPack(english);
  return openPack(packTranslator(english)(language, translations).bytes);
}

import { remember } from '../rules/remember.js';
import {
  PACK_FORMAT,
  PackError,
  SOURCE_LANGUAGE,
  entryNames,
  lessonIdOf,
  sectionNames,
  templateIdOf,
} from './format.js';
import { resolve } from './resolve.js';

// Enough for a full test section, and bounded so that a long sitting does not fill memory.
const CACHED_QUESTIONS = 64;
const CACHED_ENTRIES = 12;

function lessonsIn(language, { has, hasLesson, read }) {
  const readOf = (lessonId, entry) => read(sectionNames.lesson(lessonId), entry);

  const stringsOf = remember((section) => {
    const english = read(section, entryNames.strings);
    const translated = sectionNames.translated(section);
    if (language === SOURCE_LANGUAGE || !has(translated)) return english;
    return { ...english, ...read(translated, entryNames.strings) };
  }, CACHED_ENTRIES);
  const resolved = (section, data) => resolve(data, { strings: stringsOf(section), language });
  const resolvedIn = (lessonId, data) => resolved(sectionNames.lesson(lessonId), data);

  const lesson = remember(
    (id) => (hasLesson(id) ? resolvedIn(id, readOf(id, entryNames.lesson)) : undefined),
    CACHED_ENTRIES,
  );

  const packedVariants = remember((templateId) => {
    const lessonId = lessonIdOf(templateId);
    const isInPack = lesson(lessonId)?.templateIds.includes(templateId);
    return isInPack ? readOf(lessonId, entryNames.variants(templateId)) : [];
  }, CACHED_ENTRIES);

  const question = remember((id) => {
    const packed = packedVariants(templateIdOf(id)).find((variant) => variant.id === id);
    return packed && resolvedIn(lessonIdOf(id), packed);
  }, CACHED_QUESTIONS);

  const variants = remember(
    (templateId) => packedVariants(templateId).map(({ id }) => question(id)),
    CACHED_ENTRIES,
  );

  const glossary = remember(() =>
    resolved(sectionNames.glossary, read(sectionNames.glossary, entryNames.glossary)),
  );
  const termsByQuestion = remember(
    (lessonId) => (hasLesson(lessonId) ? readOf(lessonId, entryNames.terms) : {}),
    CACHED_ENTRIES,
  );
  const glossaryFor = remember((questionId) => {
    const terms = termsByQuestion(lessonIdOf(questionId))[questionId] ?? [];
    return terms.map((term) => glossary().find((entry) => entry.term === term));
  }, CACHED_QUESTIONS);

  return { lesson, variants, question, glossaryFor };
}

/** The course over `has(section)` and `read(section, entry)`. Entries are read on first use. */
export function createCourse({ has, read }) {
  const manifest = read(sectionNames.course, entryNames.manifest);
  if (manifest?.format > PACK_FORMAT) throw new PackError('newerFormat');
  if (manifest?.format !== PACK_FORMAT) throw new PackError('damaged');

  const hasLesson = (id) => has(sectionNames.lesson(id));
  const inLanguage = remember((language) => lessonsIn(language, { has, hasLesson, read }));

  return {
    version: manifest.version,
    language: manifest.language,
    catalogue: read(sectionNames.course, entryNames.catalogue),
    templates: remember(() => read(sectionNames.templates, entryNames.templates)),
    templatesOf: remember((lessonId) => read(sectionNames.lesson(lessonId), entryNames.templates)),
    hasLesson,
    ...inLanguage(manifest.language),
    english: inLanguage(SOURCE_LANGUAGE),
  };
}

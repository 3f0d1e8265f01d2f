import {
  PACK_FORMAT,
  PackError,
  SOURCE_LANGUAGE,
  entryNames,
  lessonIdOf,
  sectionNames,
  templateIdOf,
} from './format.js';
import { remembered } from './remembered.js';
import { resolve } from './resolve.js';

function lessonsIn(language, { has, hasLesson, read }) {
  const readOf = (lessonId, entry) => read(sectionNames.lesson(lessonId), entry);

  const stringsOf = remembered((section) => {
    const english = read(section, entryNames.strings);
    const translated = sectionNames.translated(section);
    if (language === SOURCE_LANGUAGE || !has(translated)) return english;
    return { ...english, ...read(translated, entryNames.strings) };
  });
  const resolved = (section, data) => resolve(data, { strings: stringsOf(section), language });
  const resolvedIn = (lessonId, data) => resolved(sectionNames.lesson(lessonId), data);

  const lesson = remembered((id) =>
    hasLesson(id) ? resolvedIn(id, readOf(id, entryNames.lesson)) : undefined,
  );

  const packedVariants = remembered((templateId) => {
    const lessonId = lessonIdOf(templateId);
    const isInPack = lesson(lessonId)?.templateIds.includes(templateId);
    return isInPack ? readOf(lessonId, entryNames.variants(templateId)) : [];
  });

  const question = remembered((id) => {
    const packed = packedVariants(templateIdOf(id)).find((variant) => variant.id === id);
    return packed && resolvedIn(lessonIdOf(id), packed);
  });

  const variants = remembered((templateId) =>
    packedVariants(templateId).map(({ id }) => question(id)),
  );

  const glossary = remembered(() =>
    resolved(sectionNames.glossary, read(sectionNames.glossary, entryNames.glossary)),
  );
  const termsByQuestion = remembered((lessonId) =>
    hasLesson(lessonId) ? readOf(lessonId, entryNames.terms) : {},
  );
  const glossaryFor = remembered((questionId) => {
    const terms = termsByQuestion(lessonIdOf(questionId))[questionId] ?? [];
    return terms.map((term) => glossary().find((entry) => entry.term === term));
  });

  return { lesson, variants, question, glossaryFor };
}

/** The course over `has(section)` and `read(section, entry)`. Entries are read on first use. */
export function createCourse({ has, read }) {
  const manifest = read(sectionNames.course, entryNames.manifest);
  if (manifest?.format > PACK_FORMAT) throw new PackError('newerFormat');
  if (manifest?.format !== PACK_FORMAT) throw new PackError('damaged');

  const hasLesson = (id) => has(sectionNames.lesson(id));
  const inLanguage = remembered((language) => lessonsIn(language, { has, hasLesson, read }));

  return {
    version: manifest.version,
    language: manifest.language,
    catalogue: read(sectionNames.course, entryNames.catalogue),
    templates: remembered(() => read(sectionNames.templates, entryNames.templates)),
    templatesOf: remembered((lessonId) =>
      read(sectionNames.lesson(lessonId), entryNames.templates),
    ),
    hasLesson,
    ...inLanguage(manifest.language),
    english: inLanguage(SOURCE_LANGUAGE),
  };
}

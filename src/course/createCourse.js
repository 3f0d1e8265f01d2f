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

function lessonsIn(language, { hasLesson, read }) {
  const readOf = (lessonId, entry) => read(sectionNames.lesson(lessonId), entry);

  const stringsOf = remembered((lessonId) => {
    const fallbackFirst = [...new Set([SOURCE_LANGUAGE, language])];
    const tables = fallbackFirst.map((tag) => readOf(lessonId, entryNames.strings(tag)));
    return Object.assign({}, ...tables);
  });
  const resolvedIn = (lessonId, data) => resolve(data, { strings: stringsOf(lessonId), language });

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

  return { lesson, variants, question };
}

/** The course over `has(section)` and `read(section, entry)`. Entries are read on first use. */
export function createCourse({ has, read }) {
  const manifest = read(sectionNames.course, entryNames.manifest);
  if (manifest?.format > PACK_FORMAT) throw new PackError('newerFormat');
  if (manifest?.format !== PACK_FORMAT) throw new PackError('damaged');

  const hasLesson = (id) => has(sectionNames.lesson(id));
  const inLanguage = remembered((language) => lessonsIn(language, { hasLesson, read }));

  return {
    version: manifest.version,
    language: manifest.language,
    catalogue: read(sectionNames.course, entryNames.catalogue),
    templates: remembered(() => read(sectionNames.course, entryNames.templates)),
    hasLesson,
    ...inLanguage(manifest.language),
    english: inLanguage(SOURCE_LANGUAGE),
  };
}

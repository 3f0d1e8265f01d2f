/**
 * A pack is a zip of sections, and each section is a small zip of JSON entries. So reading a lesson
 * walks that lesson's own directory, however many lessons the pack holds.
 *
 *   course.zip            manifest.json, catalogue.json
 *   templates.zip         templates.json
 *   glossary.zip          glossary.json, strings.json
 *   lessons/<id>.zip      lesson.json, templates.json, templates/<name>.json, terms.json, strings.json
 *   translated/<section>  strings.json
 *
 * A section's own strings are English. Only the manifest and translated/ differ between languages.
 */
export const PACK_FORMAT = 1;
export const SOURCE_LANGUAGE = 'en';

export const sectionNames = {
  course: 'course.zip',
  templates: 'templates.zip',
  glossary: 'glossary.zip',
  lesson: (lessonId) => `lessons/${lessonId}.zip`,
  translated: (section) => `translated/${section}`,
};

export const entryNames = {
  manifest: 'manifest.json',
  catalogue: 'catalogue.json',
  templates: 'templates.json',
  lesson: 'lesson.json',
  variants: (templateId) => `templates/${templateId.split('/')[1]}.json`,
  terms: 'terms.json',
  glossary: 'glossary.json',
  strings: 'strings.json',
};

/** A question id is `<lessonId>/<template name>#<hash>`. */
export const templateIdOf = (questionId) => questionId.split('#')[0];
export const lessonIdOf = (templateOrQuestionId) => templateOrQuestionId.split('/')[0];

export class PackError extends Error {
  /** `code` is 'damaged', 'newerFormat' or 'tooLarge'. */
  constructor(code, options) {
    super(`The course pack cannot be read: ${code}`, options);
    this.name = 'PackError';
    this.code = code;
  }
}

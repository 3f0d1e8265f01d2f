/**
 * A pack is a zip of sections, and each section is a small zip of JSON entries. So reading a lesson
 * walks that lesson's own directory, however many lessons the pack holds.
 *
 *   course.zip        manifest.json, catalogue.json, templates.json
 *   lessons/<id>.zip  lesson.json, templates/<name>.json, strings/en.json, strings/<language>.json
 *
 * Only the manifest and the string tables differ between languages.
 */
export const PACK_FORMAT = 1;
export const SOURCE_LANGUAGE = 'en';

export const sectionNames = {
  course: 'course.zip',
  lesson: (lessonId) => `lessons/${lessonId}.zip`,
};

export const entryNames = {
  manifest: 'manifest.json',
  catalogue: 'catalogue.json',
  templates: 'templates.json',
  lesson: 'lesson.json',
  variants: (templateId) => `templates/${templateId.split('/')[1]}.json`,
  strings: (language) => `strings/${language}.json`,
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

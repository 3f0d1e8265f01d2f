import { lessonIdOf } from '@/course';

/**
 * The first `count` of these template ids that the pack still holds with `variants` or more. It
 * reads only their lessons, because reading the whole bank would hold up the Today card.
 */
export function firstInPack(course, templateIds, { count, variants }) {
  const found = [];
  for (const templateId of templateIds) {
    if (found.length === count) break;
    const lessonId = lessonIdOf(templateId);
    const templates = course.hasLesson(lessonId) ? course.templatesOf(lessonId) : [];
    const template = templates.find(({ id }) => id === templateId);
    if (template?.questionIds.length >= variants) found.push(templateId);
  }
  return found;
}

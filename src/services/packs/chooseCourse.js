import { findActiveSession } from '@/db/testSessions';
import { ENGLISH } from '@/i18n/languages';

/** Packs in the order they suit a language: its own, then the English one, then any other. */
export function bestFirst(packs, language) {
  const rankOf = (pack) => [ENGLISH, language].lastIndexOf(pack.language);
  return [...packs].sort((a, b) => rankOf(b) - rankOf(a));
}

/** Every pack also holds the English, which is what another language's pack is read in. */
export const readIn = (language, course) =>
  [language, ENGLISH].includes(course.language)
    ? course
    : { ...course, ...course.english, language: ENGLISH };

/** Packs of different versions may hold different questions. True when no test is under way. */
export async function holdsActiveTest(sql, course) {
  const session = await findActiveSession(sql);
  return (session?.questionIds ?? []).every((id) => course.question(id));
}

import { createHash } from 'node:crypto';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { entryNames, sectionNames } from '../../src/course/format.js';
import { builtPack, course } from './builtCourse';

/** Any bytes, described as the API describes a pack. */
export function asPack(bytes) {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const version = sha256.slice(0, 12);
  return { version, sizeBytes: bytes.length, sha256, file: `en-${version}.zip`, bytes };
}

/** The built English pack, cut down to a few lessons. */
export function smallPack(lessonIds) {
  const kept = [sectionNames.course, sectionNames.glossary, ...lessonIds.map(sectionNames.lesson)];
  const sections = unzipSync(builtPack().bytes, { filter: ({ name }) => kept.includes(name) });
  const templates = course.templates().filter(({ lessonId }) => lessonIds.includes(lessonId));
  const listing = zipSync({ [entryNames.templates]: strToU8(JSON.stringify(templates)) });
  return asPack(zipSync({ ...sections, [sectionNames.templates]: listing }, { level: 0 }));
}

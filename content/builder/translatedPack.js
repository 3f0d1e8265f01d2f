import { unzipSync } from 'fflate';

import { entryNames, sectionNames } from '../../src/course/format.js';
import { contextOf, keyOf } from '../translating/keys.js';
import { mapValues } from './encode.js';
import { manifestOf, unzipSection, zipSections } from './sections.js';

/**
 * Gives `(language, translations) => { bytes, version }`. Each pack reuses the English pack's zipped
 * sections, so nothing is drawn or compressed twice, and ids and keys cannot differ.
 */
export function packTranslator(englishPack) {
  const zipped = unzipSync(englishPack);
  const course = unzipSection(zipped[sectionNames.course]);
  const stringsIn = (bytes) => unzipSection(bytes, entryNames.strings)[entryNames.strings];
  const englishTables = Object.entries(mapValues(zipped, stringsIn)).filter(([, table]) => table);

  return (language, translations) => {
    const sections = {};
    for (const [section, table] of englishTables) {
      const translate = (english) =>
        translations.get(keyOf({ english, context: contextOf(english, section) }));
      sections[sectionNames.translated(section)] = {
        [entryNames.strings]: mapValues(table, translate),
      };
    }
    const manifest = manifestOf(language, [course[entryNames.manifest].version, sections]);
    sections[sectionNames.course] = { ...course, [entryNames.manifest]: manifest };
    return { bytes: zipSections(sections, zipped), version: manifest.version };
  };
}

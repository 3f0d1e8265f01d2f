import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { PACK_FORMAT } from '../../src/course/format.js';
import { mapValues, sha256 } from './encode.js';

// Zip dates are local time, so a local date gives the same bytes in every time zone.
const FIXED_DATE = new Date(2020, 0, 1);

export function manifestOf(language, content) {
  const version = sha256(JSON.stringify([PACK_FORMAT, language, content])).slice(0, 12);
  return { format: PACK_FORMAT, language, version };
}

function zipSection(entries) {
  const files = mapValues(entries, (data) => strToU8(JSON.stringify(data)));
  return zipSync(files, { mtime: FIXED_DATE });
}

/** A pack of `sections`, added to any that are already zipped. */
export const zipSections = (sections, zipped = {}) =>
  zipSync({ ...zipped, ...mapValues(sections, zipSection) }, { level: 0, mtime: FIXED_DATE });

/** A zipped section's entries as plain data: all of them, or only the one named. */
export function unzipSection(bytes, onlyEntry) {
  const files = unzipSync(bytes, { filter: ({ name }) => !onlyEntry || name === onlyEntry });
  return mapValues(files, (file) => JSON.parse(strFromU8(file)));
}

export const unzipSections = (pack) => mapValues(unzipSync(pack), (bytes) => unzipSection(bytes));

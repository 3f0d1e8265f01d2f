import { strFromU8, unzipSync } from 'fflate';

import { createCourse } from './createCourse.js';
import { PackError } from './format.js';

export const MAX_PACK_BYTES = 16_000_000;
export const MAX_ENTRY_BYTES = 2_000_000;
const MAX_ENTRIES = 1000;

/** Sizes are judged from the zip's directory, before anything is inflated. */
function unzipWithinLimits(bytes, isWanted) {
  let entries = 0;
  let totalBytes = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      const entryBytes = Math.max(size, originalSize);
      entries += 1;
      totalBytes += entryBytes;
      if (entries > MAX_ENTRIES || entryBytes > MAX_ENTRY_BYTES || totalBytes > MAX_PACK_BYTES) {
        throw new PackError('tooLarge');
      }
      return isWanted(name);
    },
  });
}

function orDamaged(read) {
  try {
    return read();
  } catch (cause) {
    throw cause instanceof PackError ? cause : new PackError('damaged', { cause });
  }
}

/** The course in a downloaded pack. Throws a PackError. */
export function openPack(bytes) {
  if (bytes.length > MAX_PACK_BYTES) throw new PackError('tooLarge');
  const sections = orDamaged(() => unzipWithinLimits(bytes, () => true));

  return createCourse({
    has: (section) => section in sections,
    read: (section, entry) =>
      orDamaged(() => {
        const entries = unzipWithinLimits(sections[section], (name) => name === entry);
        return JSON.parse(strFromU8(entries[entry]));
      }),
  });
}

/** The course that ships inside the app: the same sections, as plain JSON. */
export function openStarter(sections) {
  return createCourse({
    has: (section) => section in sections,
    read: (section, entry) => sections[section][entry],
  });
}

import { File, Paths } from 'expo-file-system';

import { createPhoneFiles } from './files';

const NAME = 'backup.gz';

/** A backup on its way out: written to a file piece by piece, then sent by the system. */
export function createPhoneOutbox() {
  const files = createPhoneFiles(Paths.cache);

  return {
    append: (bytes) => files.append(NAME, bytes),
    clear: () => files.remove(NAME),

    async put({ url, ...options }) {
      const { status, body } = await new File(Paths.cache, NAME).upload(url, {
        ...options,
        httpMethod: 'PUT',
        // An iOS background session would wait out a lost connection, and outlive the app.
        sessionType: 'foreground',
      });
      return { status, data: body };
    },
  };
}

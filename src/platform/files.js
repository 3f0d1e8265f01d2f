import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** One folder on the phone's disk: by default, the course packs'. */
export function createPhoneFiles(directory = new Directory(Paths.document, 'packs')) {
  const fileAt = (name) => new File(directory, name);

  return {
    list: async () => (directory.exists ? directory.list().map((file) => file.name) : []),
    read: async (name) => fileAt(name).bytes(),
    freeBytes: async () => Paths.availableDiskSpace,

    async size(name) {
      const file = fileAt(name);
      return file.exists ? file.size : 0;
    },

    async append(name, bytes) {
      const file = fileAt(name);
      if (!file.exists) file.create({ intermediates: true });
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },

    async remove(name) {
      const file = fileAt(name);
      if (file.exists) file.delete();
    },
  };
}

import { findProfile, insertProfile } from '@/db/profile';

export function createProfileService({ db, platform }) {
  return {
    /** Resolves to null until a username has been chosen. */
    find: () => db.read(findProfile),

    create: ({ username, language }) =>
      db.write(async (tx) => {
        if (await findProfile(tx)) return;
        const createdAt = new Date(platform.now()).toISOString();
        await insertProfile(tx, { id: platform.newId(), username, language, createdAt });
      }),
  };
}

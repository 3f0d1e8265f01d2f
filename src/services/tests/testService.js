import {
  deleteActiveSession,
  detachFirstModule,
  findActiveSession,
  listGradedSessions,
  listSessionHeadlines,
} from '@/db/testSessions';
import { secondModuleMix } from '@/rules/scoreEstimate';
import { resultOf, summariesOf } from '@/rules/testResult';
import { testIdOf } from '@/rules/testSession';

import { createActiveTest } from './activeTest';
import { createTestRecords } from './testRecords';

export function createTestService({ db, platform, packs, ledger }) {
  const { assemble, grade } = createTestRecords({ platform, packs, ledger });
  const { hold, ...active } = createActiveTest({ db, platform, grade });

  /** One test runs at a time: if one is under way, that is the one that opens. */
  async function open(create) {
    const session = await db.write(async (tx) => (await findActiveSession(tx)) ?? create(tx));
    // After a double tap, the session in memory may already be ahead of this copy.
    if (session?.id !== active.store.getState().session?.id) hold(session);
    return session && testIdOf(session);
  }

  return {
    ...active,

    /** Picks up the stored active test: at launch, and after the tables are replaced or wiped. */
    reload: async () => hold(await db.read(findActiveSession)),

    /** `kind` is 'miniTest', 'module' or 'section'. Resolves to the test's id. */
    start: ({ kind, timeFactor = 1 }) =>
      open((tx) => {
        const id = platform.newId();
        const mix = kind === 'miniTest' ? 'mini' : 'first';
        return assemble(tx, { id, mix, timeFactor, sectionId: kind === 'section' ? id : null });
      }),

    beginSecondModule: (testId) =>
      open(async (tx) => {
        const [first, second] = await listGradedSessions(tx, testId);
        if (!first.sectionId || second) return null;
        return assemble(tx, {
          id: platform.newId(),
          mix: secondModuleMix(first.items),
          timeFactor: first.timeFactor,
          sectionId: testId,
          takenIds: first.questionIds,
        });
      }),

    /** The first module then stands as a module simulation. */
    stopAtBreak: (testId) => db.write((tx) => detachFirstModule(tx, testId)),

    async discard() {
      await db.write(deleteActiveSession);
      hold(null);
    },

    history: async () => summariesOf(await db.read(listSessionHeadlines)),

    /** Resolves to null for a test that was discarded. */
    async result(testId) {
      const sessions = await db.read((sql) => listGradedSessions(sql, testId));
      return sessions.length > 0 ? resultOf(sessions) : null;
    },
  };
}

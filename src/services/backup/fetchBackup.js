import { SCHEMA_VERSION } from '@/db/snapshotTables';
import { CodedError } from '@/utils/CodedError';

import { checkedTables } from './checkSnapshot';

function summarize({ profile, attempts = [], lessonProgress = [], testSessions = [] }) {
  const [{ username, xp, lastActiveDate }] = profile;
  return {
    username,
    xp,
    lastActiveDate,
    lessonsDone: lessonProgress.filter(({ status }) => status === 'done').length,
    hasProgress: [attempts, lessonProgress, testSessions].some((rows) => rows.length > 0),
  };
}

/** The account's backup, or null if it has none. A damaged one has no `tables` or `summary`. */
export async function fetchBackup(snapshotApi, session, signal) {
  try {
    const { snapshot, ...receipt } = await snapshotApi.download(session, signal);
    if (snapshot?.schemaVersion > SCHEMA_VERSION) throw new CodedError('newerBackup');
    const tables = checkedTables(snapshot);
    return { ...receipt, tables, summary: tables && summarize(tables) };
  } catch (error) {
    if (error.code === 'noBackup') return null;
    throw error;
  }
}

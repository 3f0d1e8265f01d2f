import { migrations } from './migrations';

/** Each migration makes a newer snapshot, which older apps neither restore nor overwrite. */
export const SCHEMA_VERSION = migrations.length;

/**
 * What a backup holds. Every table and column must be listed here or in one of the lists below.
 * A column's kind is checked on restore (services/backup/checkSnapshot.js), and `?` allows null.
 * `list` and `json` are JSON held as text. A column added later needs a default, for older backups.
 */
export const SNAPSHOT_TABLES = {
  profile: {
    columns: {
      id: 'text',
      username: 'text',
      createdAt: 'instant',
      language: 'text',
      xp: 'number',
      lastActiveDate: 'date?',
      testDate: 'date?',
      minutesPerDay: 'number?',
      levelCheckedAt: 'instant?',
    },
    deviceOnly: ['remoteUserId', 'lastBackupAt', 'backupRevision', 'nextUploadId', 'signedOut'],
  },
  attempts: {
    appendOnly: true,
    columns: {
      id: 'text',
      questionId: 'text',
      skillId: 'text',
      type: 'text',
      difficulty: 'number',
      context: 'text',
      sessionId: 'text?',
      response: 'json',
      correct: 'number',
      secondsSpent: 'number',
      at: 'instant',
      date: 'date',
    },
  },
  skippedQuestions: {
    columns: {
      id: 'text',
      questionId: 'text',
      skillId: 'text',
      type: 'text',
      difficulty: 'number',
      at: 'instant',
      date: 'date',
    },
  },
  mistakes: {
    columns: {
      questionId: 'text',
      firstMissedAt: 'instant',
      resolvedCorrectCount: 'number',
      status: 'text',
      timesPractised: 'number',
      lastClearedAt: 'instant?',
    },
  },
  lessonProgress: {
    columns: {
      lessonId: 'text',
      status: 'text',
      stepIndex: 'number',
      openedAt: 'instant',
      completedAt: 'instant?',
      everPerfect: 'number',
    },
  },
  lessonRuns: {
    columns: {
      lessonId: 'text',
      id: 'text',
      questionIds: 'list',
      workedIndex: 'number',
      questionIndex: 'number',
    },
  },
  finishedDrills: {
    columns: {
      id: 'text',
      skillId: 'text',
      answered: 'number',
      correct: 'number',
      finishedAt: 'instant',
    },
  },
  testSessions: {
    where: "status != 'active'",
    columns: {
      id: 'text',
      kind: 'text',
      questionIds: 'list',
      flagged: 'list',
      startedAt: 'instant',
      durationSec: 'number',
      status: 'text',
      rawCorrect: 'number?',
      rangeLow: 'number?',
      rangeHigh: 'number?',
      sectionId: 'text?',
      sectionScore: 'number?',
      mix: 'text',
      timeFactor: 'number',
      items: 'list',
      timesMs: 'list',
      position: 'number',
      elapsedMs: 'number',
      clockShiftMs: 'number',
    },
  },
  studyLog: { columns: { date: 'date', seconds: 'number' } },
  countedDays: { columns: { date: 'date' } },
  badgeAwards: { columns: { badgeId: 'text', awardedAt: 'instant' } },
};

/** Emptied by a restore, and filled again by triggers as its rows go in. */
export const DERIVED_TABLES = ['answerTotals'];

/** Left alone by a restore. */
export const DEVICE_ONLY_TABLES = ['contentPacks'];

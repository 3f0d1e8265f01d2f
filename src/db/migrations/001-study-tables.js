// Instants are ISO 8601 in UTC. Dates are YYYY-MM-DD on the device's calendar.
export const studyTables = `
  CREATE TABLE profile (
    id TEXT PRIMARY KEY,
    username TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    language TEXT NOT NULL,
    xp INTEGER NOT NULL DEFAULT 0 CHECK (xp >= 0),
    lastActiveDate TEXT,
    remoteUserId TEXT,
    lastBackupAt TEXT,
    backupRevision INTEGER,
    nextUploadId TEXT,
    signedOut INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE attempts (
    id TEXT PRIMARY KEY,
    questionId TEXT NOT NULL,
    skillId TEXT NOT NULL,
    type TEXT NOT NULL,
    difficulty INTEGER NOT NULL CHECK (difficulty BETWEEN 1 AND 3),
    context TEXT NOT NULL CHECK (context IN ('lesson', 'drill', 'mistakes', 'miniTest', 'module')),
    sessionId TEXT,
    response TEXT NOT NULL,
    correct INTEGER NOT NULL CHECK (correct IN (0, 1)),
    secondsSpent INTEGER NOT NULL,
    at TEXT NOT NULL,
    date TEXT NOT NULL
  );
  CREATE INDEX attemptsBySkill ON attempts (skillId, at);
  CREATE INDEX attemptsBySession ON attempts (sessionId);
  CREATE INDEX attemptsByQuestion ON attempts (questionId);
  CREATE INDEX attemptsByDate ON attempts (date);

  -- Running totals, so that no screen has to add up a long history.
  CREATE TABLE answerTotals (
    skillId TEXT NOT NULL,
    type TEXT NOT NULL,
    difficulty INTEGER NOT NULL,
    answered INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    PRIMARY KEY (skillId, type, difficulty)
  );
  CREATE TRIGGER addToAnswerTotals AFTER INSERT ON attempts BEGIN
    INSERT INTO answerTotals VALUES (NEW.skillId, NEW.type, NEW.difficulty, 1, NEW.correct)
    ON CONFLICT DO UPDATE SET answered = answered + 1, correct = correct + NEW.correct;
  END;

  CREATE TABLE mistakes (
    questionId TEXT PRIMARY KEY,
    firstMissedAt TEXT NOT NULL,
    resolvedCorrectCount INTEGER NOT NULL CHECK (resolvedCorrectCount BETWEEN 0 AND 2),
    status TEXT NOT NULL CHECK (status IN ('open', 'cleared')),
    timesPractised INTEGER NOT NULL,
    lastClearedAt TEXT
  );
  CREATE INDEX mistakesEverCleared ON mistakes (lastClearedAt) WHERE lastClearedAt IS NOT NULL;

  CREATE TABLE lessonProgress (
    lessonId TEXT PRIMARY KEY,
    status TEXT NOT NULL CHECK (status IN ('notStarted', 'inProgress', 'done')),
    stepIndex INTEGER NOT NULL CHECK (stepIndex BETWEEN 0 AND 3),
    openedAt TEXT NOT NULL,
    completedAt TEXT,
    everPerfect INTEGER NOT NULL DEFAULT 0 CHECK (everPerfect IN (0, 1))
  );

  -- One row for each lesson that has been opened and not yet finished.
  CREATE TABLE lessonRuns (
    lessonId TEXT PRIMARY KEY,
    id TEXT NOT NULL,
    questionIds TEXT NOT NULL,
    workedIndex INTEGER NOT NULL,
    questionIndex INTEGER NOT NULL
  );

  CREATE TABLE finishedDrills (
    id TEXT PRIMARY KEY,
    skillId TEXT NOT NULL,
    answered INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    finishedAt TEXT NOT NULL
  );

  CREATE TABLE testSessions (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('miniTest', 'module')),
    questionIds TEXT NOT NULL,
    flagged TEXT NOT NULL DEFAULT '[]',
    startedAt TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('active', 'submitted', 'expired')),
    rawCorrect INTEGER,
    rangeLow INTEGER,
    rangeHigh INTEGER,
    -- Both modules of a full section hold the first one's id. The second holds the section's score.
    sectionId TEXT,
    sectionScore INTEGER,
    mix TEXT NOT NULL DEFAULT 'first' CHECK (mix IN ('mini', 'first', 'easier', 'harder')),
    timeFactor REAL NOT NULL DEFAULT 1,
    -- Each is a JSON list in the order of questionIds.
    items TEXT NOT NULL DEFAULT '[]',
    timesMs TEXT NOT NULL DEFAULT '[]',
    position INTEGER NOT NULL DEFAULT 0,
    elapsedMs INTEGER NOT NULL DEFAULT 0,
    clockShiftMs INTEGER NOT NULL DEFAULT 0
  );
  CREATE UNIQUE INDEX oneActiveTest ON testSessions (status) WHERE status = 'active';

  CREATE TABLE studyLog (date TEXT PRIMARY KEY, seconds INTEGER NOT NULL CHECK (seconds >= 0));

  CREATE TABLE countedDays (date TEXT PRIMARY KEY);

  CREATE TABLE badgeAwards (badgeId TEXT PRIMARY KEY, awardedAt TEXT NOT NULL);

  CREATE TABLE contentPacks (
    sha256 TEXT PRIMARY KEY,
    language TEXT NOT NULL,
    version TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('downloading', 'ready', 'failed')),
    downloadedBytes INTEGER NOT NULL
  );
`;

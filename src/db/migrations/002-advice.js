export const advice = `
  ALTER TABLE profile ADD COLUMN testDate TEXT;
  ALTER TABLE profile ADD COLUMN minutesPerDay INTEGER CHECK (minutesPerDay > 0);
  ALTER TABLE profile ADD COLUMN levelCheckedAt TEXT;

  -- "I haven't learned this yet" is not an answer, so it opens no mistake and counts toward nothing.
  CREATE TABLE skippedQuestions (
    id TEXT PRIMARY KEY,
    questionId TEXT NOT NULL,
    skillId TEXT NOT NULL,
    type TEXT NOT NULL,
    difficulty INTEGER NOT NULL CHECK (difficulty BETWEEN 1 AND 3),
    at TEXT NOT NULL,
    date TEXT NOT NULL
  );

  CREATE INDEX rightAnswersByTemplate
    ON attempts (substr(questionId, 1, instr(questionId, '#') - 1), date)
    WHERE correct AND context != 'mistakes';
`;

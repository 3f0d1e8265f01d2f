export const addStudySeconds = (tx, date, seconds) =>
  // Selecting from profile keeps a late write from leaving a row behind a deleted account.
  tx.run(
    `INSERT INTO studyLog SELECT ?, ? FROM profile WHERE true
     ON CONFLICT DO UPDATE SET seconds = seconds + excluded.seconds`,
    [date, seconds],
  );

export const listStudyLog = (sql) => sql.all('SELECT * FROM studyLog');

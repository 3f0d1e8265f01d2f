import { openSqlite } from '../../test/support/sqlite';
import { openDatabase } from './database';

const addDay = (tx, date) => tx.run('INSERT INTO countedDays VALUES (?)', [date]);
const days = (db) => db.read((sql) => sql.all('SELECT date FROM countedDays'));

test('overlapping writes neither mix nor share a failure', async () => {
  const db = await openDatabase(await openSqlite());
  const followUp = jest.fn();

  const outcomes = await Promise.allSettled([
    db.write(async (tx) => {
      await addDay(tx, 'lost');
      tx.afterCommit(followUp);
      throw new Error('interrupted');
    }),
    db.write((tx) => addDay(tx, 'kept')),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await days(db)).toEqual([{ date: 'kept' }]);
  expect(followUp).not.toHaveBeenCalled();
});

test('an interrupted migration runs again whole at the next launch', async () => {
  const sqlite = await openSqlite();
  sqlite.failWhen = (sql) => sql.startsWith('PRAGMA user_version =');
  await expect(openDatabase(sqlite)).rejects.toThrow('disk is full');

  sqlite.failWhen = () => false;
  expect(await days(await openDatabase(sqlite))).toEqual([]);
});

test('a database from a newer release is refused', async () => {
  const sqlite = await openSqlite();
  await sqlite.execAsync('PRAGMA user_version = 999');

  await expect(openDatabase(sqlite)).rejects.toMatchObject({ code: 'newerDatabase' });
});

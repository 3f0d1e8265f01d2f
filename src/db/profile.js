import { insertRow } from './insertRow';

export const findProfile = (sql) => sql.first('SELECT * FROM profile');

export const insertProfile = (tx, profile) => insertRow(tx, 'profile', profile);

export const saveLanguage = (tx, language) =>
  tx.run('UPDATE profile SET language = ? WHERE language != ?', [language, language]);

export const addXp = (tx, xp, activeDate) =>
  tx.run("UPDATE profile SET xp = xp + ?, lastActiveDate = max(?, coalesce(lastActiveDate, ''))", [
    xp,
    activeDate,
  ]);

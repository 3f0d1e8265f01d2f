import { studyTables } from './001-study-tables';

/** Append only: a database remembers how many of these it has run. */
export const migrations = [studyTables];

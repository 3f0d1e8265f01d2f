import { studyTables } from './001-study-tables';
import { advice } from './002-advice';

/** Append only: a database remembers how many of these it has run. */
export const migrations = [studyTables, advice];

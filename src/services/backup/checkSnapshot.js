import { SCHEMA_VERSION, SNAPSHOT_TABLES } from '@/db/snapshotTables';

// Plain checks, because zod would be half a megabyte to ship and load for this file alone.
const isText = (value) => typeof value === 'string';
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/;

/** The calendar rolls 30 February over into March, so a real date is one that reads back the same. */
const dateOf = (text) => new Date(text).toJSON()?.slice(0, 10);

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

// Ranges, choices and keys are held by the tables' own constraints.
const KINDS = {
  text: isText,
  number: Number.isFinite,
  date: (value) => isText(value) && dateOf(value) === value,
  instant: (value) => isText(value) && INSTANT.test(value) && value.startsWith(dateOf(value)),
  json: (value) => isText(value) && parsed(value) !== undefined,
  list: (value) => isText(value) && Array.isArray(parsed(value)),
};

function valueCheck(kind) {
  const accepts = KINDS[kind.replace('?', '')];
  return kind.endsWith('?') ? (value) => value === null || accepts(value) : accepts;
}

/** An older app's snapshot may lack the tables and columns that came later. */
function tablesCheck({ isOlder }) {
  function objectCheck(parts, checkOf) {
    const checks = Object.entries(parts).map(([name, part]) => {
      const accepts = checkOf(part);
      return (object) => (name in object ? accepts(object[name]) : isOlder);
    });
    return (object) => Object(object) === object && checks.every((check) => check(object));
  }

  return objectCheck(SNAPSHOT_TABLES, ({ columns }) => {
    const isRow = objectCheck(columns, valueCheck);
    return (rows) => Array.isArray(rows) && rows.every(isRow);
  });
}

/** Gives the snapshot's tables, or null if it is damaged. */
export function checkedTables(snapshot) {
  const { schemaVersion: version, tables } = snapshot ?? {};
  if (!Number.isInteger(version) || version < 1 || version > SCHEMA_VERSION) return null;
  const areWhole = tablesCheck({ isOlder: version < SCHEMA_VERSION });
  return areWhole(tables) && tables.profile?.length === 1 ? tables : null;
}

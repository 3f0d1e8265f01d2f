import { z } from 'zod';

import { SCHEMA_VERSION, SNAPSHOT_TABLES } from '@/db/snapshotTables';

const jsonText = (accepts) =>
  z.string().refine((text) => {
    try {
      return accepts(JSON.parse(text));
    } catch {
      return false;
    }
  });

// Ranges, choices and keys are held by the tables' own constraints.
const KINDS = {
  text: z.string(),
  number: z.number(),
  date: z.iso.date(),
  instant: z.iso.datetime(),
  json: jsonText(() => true),
  list: jsonText(Array.isArray),
};

const valueOf = (kind) => (kind.endsWith('?') ? KINDS[kind.slice(0, -1)].nullable() : KINDS[kind]);

/** An older app's snapshot may lack the tables and columns that came later. */
function tablesSchema({ isOlder }) {
  function objectOf(parts, schemaOf) {
    const shape = Object.entries(parts).map(([name, part]) => [name, schemaOf(part)]);
    const schema = z.object(Object.fromEntries(shape));
    return isOlder ? schema.partial() : schema;
  }
  const tables = objectOf(SNAPSHOT_TABLES, ({ columns }) => z.array(objectOf(columns, valueOf)));
  return tables.refine(({ profile }) => profile?.length === 1);
}

/** Gives the snapshot's tables, or null if it is damaged. */
export function checkedTables(snapshot) {
  const schema = z.object({
    schemaVersion: z.int().min(1).max(SCHEMA_VERSION),
    tables: tablesSchema({ isOlder: snapshot?.schemaVersion < SCHEMA_VERSION }),
  });
  return schema.safeParse(snapshot).data?.tables ?? null;
}

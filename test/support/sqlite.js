import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

const engine = initSqlJs({
  wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
});

/** Real SQLite behind expo-sqlite's async API. Set `failWhen(sql)` to make statements fail. */
export async function openSqlite(bytes) {
  const database = new (await engine).Database(bytes);

  function failIfAsked(sql) {
    if (connection.failWhen(sql)) throw new Error('database or disk is full');
  }

  function query(sql, values = []) {
    failIfAsked(sql);
    const statement = database.prepare(sql, values);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  const connection = {
    failWhen: () => false,
    serializeAsync: async () => database.export(),
    closeAsync: async () => database.close(),
    getAllAsync: async (sql, values) => query(sql, values),
    getFirstAsync: async (sql, values) => query(sql, values)[0] ?? null,
    async execAsync(sql) {
      failIfAsked(sql);
      database.exec(sql);
    },
    async runAsync(sql, values) {
      query(sql, values);
      return { changes: database.getRowsModified() };
    },
  };
  return connection;
}

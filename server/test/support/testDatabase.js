import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const user = process.env.PGUSER ?? userInfo().username;
const serverUrl = process.env.TEST_DATABASE_URL ?? `postgres://${user}@127.0.0.1:5432/postgres`;

async function runOnce(connectionString, sql, values) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Makes an empty database of its own on a real PostgreSQL. */
export async function createTestDatabase() {
  const name = `gentle_slope_test_${randomUUID().replaceAll('-', '')}`;
  try {
    await runOnce(serverUrl, `CREATE DATABASE ${name}`);
  } catch (error) {
    throw new Error(
      `These tests need PostgreSQL at ${new URL(serverUrl).host} (${error.message || error.code}). ` +
        'Start it, or set TEST_DATABASE_URL to a server and a user that may create databases.',
    );
  }
  const address = new URL(serverUrl);
  address.pathname = name;
  return {
    url: address.href,
    query: (sql, values) => runOnce(address.href, sql, values),
    drop: () => runOnce(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

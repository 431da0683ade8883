import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { openDatabase } from '../db/open-database.js';
import { createTempDir } from './temp-dir.js';

/** A PostgreSQL server on which tests may create databases. Without one, they run on SQLite. */
export const postgresServerUrl = process.env.TEST_DATABASE_URL;

export const needsPostgres = { skip: !postgresServerUrl && 'needs TEST_DATABASE_URL' };

export const newSqliteUrl = () => `sqlite:${path.join(createTempDir(), 'test.db')}`;

async function administer(serverUrl, statement) {
  const pool = (await import('../db/postgres.js')).createPool(serverUrl);
  await pool.query(statement).finally(() => pool.end());
}

/** An empty database of its own: `{ url, drop() }`. */
export async function reserveDatabase(serverUrl = postgresServerUrl) {
  if (!serverUrl) return { url: newSqliteUrl(), drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}

/** A migrated, empty database that lasts as long as the test `t`. */
export async function createTestDatabase(t) {
  const { url, drop } = await reserveDatabase();
  const db = await openDatabase(url);
  t.after(() => db.destroy().then(drop));
  return db;
}

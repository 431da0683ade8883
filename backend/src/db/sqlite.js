import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

const OWNER_ONLY = 0o600;

/** Takes the write lock at once, so that a writer in another process means waiting, not failing midway. */
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite can roll back schema changes; told so, Kysely runs the migrations in one transaction. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/** Creates a file, and its folder, that other users of the machine cannot read. */
function createPrivateFile(file) {
  mkdirSync(path.dirname(file), { recursive: true });
  closeSync(openSync(file, 'a', OWNER_ONLY));
}

export function sqliteDialect(file) {
  createPrivateFile(file);
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  // In WAL mode only FULL syncs every commit; macOS also needs fullfsync to reach the disk.
  connection.pragma('synchronous = FULL');
  connection.pragma('fullfsync = ON');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  // The system caches the file anyway; the driver's own 16 MB would hold it twice.
  connection.pragma('cache_size = -6000');

  const statements = new LRUCache({ max: 500, memoMethod: (sql) => connection.prepare(sql) });
  const config = {
    database: { prepare: (sql) => statements.memo(sql), close: () => connection.close() },
  };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}

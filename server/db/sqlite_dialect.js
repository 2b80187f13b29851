import {setImmediate} from 'node:timers/promises';
import Database from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

function connect(file) {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // An acknowledged row has left the device's queue, so it must be on disk.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  // Ids are random, so in a large table one push rewrites hundreds of pages.
  // A longer log, here 32 MB, copies each of them back less often.
  database.pragma('wal_autocheckpoint = 8000');
  return database;
}

// SQLite can roll a failed migration back, but Kysely's adapter does not say so.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

// SQLite's calls are synchronous. Without a pause after each, busy clients would
// keep the event loop from accepting new ones.
class PausingDriver extends SqliteDriver {
  async releaseConnection(connection) {
    await setImmediate();
    await super.releaseConnection(connection);
  }
}

// Implements Kysely's `Dialect`, its interface for adding a database.
export const sqliteDialect = file => ({
  createAdapter: () => new TransactionalAdapter(),
  createDriver: () => new PausingDriver({database: async () => connect(file)}),
  createIntrospector: db => new SqliteIntrospector(db),
  createQueryCompiler: () => new SqliteQueryCompiler(),
});

import {setImmediate} from 'node:timers/promises';
import Database from 'better-sqlite3';
import {Kysely, Migrator, PostgresDialect, SqliteDialect} from 'kysely';
import pg from 'pg';
import {OperatorError} from '../errors.js';
import {SECOND} from '../time.js';
import {MIGRATIONS} from './migrations.js';

function sqliteDialect(file) {
  const dialect = new SqliteDialect({
    async database() {
      const database = new Database(file);
      database.pragma('journal_mode = WAL');
      // An acknowledged row has left the device's queue, so it must be on disk.
      database.pragma('synchronous = FULL');
      database.pragma('secure_delete = ON');
      // Ids are random, so in a large table one push rewrites hundreds of pages.
      // A longer log, here 32 MB, copies each of them back less often.
      database.pragma('wal_autocheckpoint = 8000');
      return database;
    },
  });
  // SQLite can roll a migration back, but Kysely does not ask it to.
  const adapter = Object.create(dialect.createAdapter(), {
    supportsTransactionalDdl: {value: true},
  });
  // Its calls are synchronous. Without a pause after each, connections that are
  // open would keep the event loop from accepting new ones.
  const driver = dialect.createDriver();
  const release = driver.releaseConnection.bind(driver);
  driver.releaseConnection = connection =>
    setImmediate().then(() => release(connection));
  return Object.assign(dialect, {
    createAdapter: () => adapter,
    createDriver: () => driver,
  });
}

function postgresDialect(connectionString) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 30 * SECOND,
  });
  // A lost connection fails its own query. Unheard, it would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return new PostgresDialect({pool});
}

export async function openDatabase({databaseUrl, databaseFile}) {
  const db = new Kysely({
    dialect: databaseUrl
      ? postgresDialect(databaseUrl)
      : sqliteDialect(databaseFile),
  });
  const provider = {getMigrations: async () => MIGRATIONS};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    await db.destroy();
    const cause = error.message.startsWith('corrupted migrations')
      ? 'a newer release has upgraded it'
      : error.message || error.code;
    throw new OperatorError(
      `Cannot open the database at ${databaseUrl ? 'DATABASE_URL' : databaseFile}: ${cause}`,
    );
  }
  return db;
}

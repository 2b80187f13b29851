import {
  DEFAULT_MIGRATION_TABLE,
  Kysely,
  Migrator,
  PostgresDialect,
} from 'kysely';
import pg from 'pg';
import {OperatorError} from '../errors.js';
import {SECOND} from '../time.js';
import {MIGRATIONS} from './migrations.js';
import {sqliteDialect} from './sqlite_dialect.js';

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

// False if the list cannot be read, since that failure is then the one to tell.
const hasUnknownMigration = db =>
  db
    .selectFrom(DEFAULT_MIGRATION_TABLE)
    .select('name')
    .where('name', 'not in', Object.keys(MIGRATIONS))
    .executeTakeFirst()
    .then(Boolean, () => false);

export async function openDatabase({databaseUrl, databaseFile}) {
  const db = new Kysely({
    dialect: databaseUrl
      ? postgresDialect(databaseUrl)
      : sqliteDialect(databaseFile),
  });
  const provider = {getMigrations: async () => MIGRATIONS};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    const cause = (await hasUnknownMigration(db))
      ? 'a newer release has upgraded it'
      : error.message || error.code;
    await db.destroy();
    throw new OperatorError(
      `Cannot open the database at ${databaseUrl ? 'DATABASE_URL' : databaseFile}: ${cause}`,
    );
  }
  return db;
}

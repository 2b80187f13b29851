import {sql} from 'kysely';

// SQLite blanks what is deleted, but its log still has the pages as they were.
export async function emptyLog({db, config}) {
  if (!config.databaseUrl) {
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
  }
}

import {codedError} from '../../utils/errors';
import firstSchema from '../migrations/first_schema';
import hebrewPoints from '../migrations/hebrew_points';

// Append only. The database's `user_version` counts those that have run.
const MIGRATIONS = [firstSchema, hebrewPoints];

export async function pendingMigrations(execute) {
  const [{user_version: version}] = await execute('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw codedError('newer_database');
  }
  return MIGRATIONS.slice(version);
}

export async function migrate(tx, migrations) {
  for (const statement of migrations.flat()) {
    await tx.all(statement);
  }
  await tx.all(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

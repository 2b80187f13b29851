import {codedError} from '../../utils/errors';
import addedSections from '../migrations/added_sections';
import firstSchema from '../migrations/first_schema';
import hebrewPoints from '../migrations/hebrew_points';
import noteSearch from '../migrations/note_search';
import outlinesAndAliases from '../migrations/outlines_and_aliases';
import praiseAndMerges from '../migrations/praise_and_merges';
import stances from '../migrations/stances';
import syncQueue from '../migrations/sync_queue';
import tagKeys from '../migrations/tag_keys';

// Append only. The database's `user_version` counts those that have run.
const MIGRATIONS = [
  firstSchema,
  hebrewPoints,
  praiseAndMerges,
  noteSearch,
  tagKeys,
  syncQueue,
  outlinesAndAliases,
  addedSections,
  stances,
];

export async function pendingMigrations(execute) {
  const [{user_version: version}] = await execute('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw codedError('newer_database');
  }
  return MIGRATIONS.slice(version);
}

// A step is a statement, or a function of `tx` for what SQL cannot compute.
export async function migrate(tx, migrations) {
  for (const step of migrations.flat()) {
    await (typeof step === 'function' ? step(tx) : tx.all(step));
  }
  await tx.all(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

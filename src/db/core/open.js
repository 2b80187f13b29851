import {MERGED_TABLES} from '../../rules/tables';
import {createQueue} from '../../utils/queue';
import {changesCatalog} from '../catalog';
import {deriveAliases} from './aliases';
import {migrate, pendingMigrations} from './migrate';
import {prepareDeriving, deriveNotes} from './derived';
import {reverseChange} from './write';

const PRAGMAS = [
  'busy_timeout = 5000',
  'journal_mode = WAL',
  // The device may hold the only copy.
  'synchronous = FULL',
  // Otherwise erased text stays in the file's free pages.
  'secure_delete = ON',
  // A search reads every note, and 20,000 of them take 9 MB.
  'cache_size = -10000',
  'temp_store = MEMORY',
];

// `driver.execute(sql, params)` resolves to rows. Every other file in db/ takes
// the `tx` that `read`, `transaction` or `change` hands to its callback.
export async function openDatabase(driver, {now = Date.now} = {}) {
  const all = (sql, params = []) => driver.execute(sql, params);
  const listeners = new Set();
  // Those that `readCatalog` has read since their tables last changed.
  const catalogs = new Map();
  const reading = {all, now, catalogs};

  // One connection serves everyone, so a statement sent while a transaction is
  // open would become part of it.
  const inTurn = createQueue();

  const commit = (job, {byUser = false, onProgress} = {}) =>
    inTurn(async () => {
      const tx = {...reading, onProgress, touched: new Set(), reversals: []};
      let result;
      await all('BEGIN IMMEDIATE');
      try {
        result = await job(tx);
        if (MERGED_TABLES.some(table => tx.touched.has(table))) {
          await deriveAliases(tx);
        }
        await deriveNotes(tx);
        await all('COMMIT');
      } catch (error) {
        // After a full disk SQLite has already rolled back, and refuses this.
        await all('ROLLBACK').catch(() => {});
        throw error;
      }
      if (changesCatalog(tx)) {
        catalogs.clear();
      }
      listeners.forEach(listener => listener({byUser, touched: tx.touched}));
      return {result, reversals: tx.reversals, isEmpty: tx.touched.size === 0};
    });

  const db = {
    read: job => inTurn(() => job(reading)),

    // For a write that no list depends on, or that SQLite refuses to make in a
    // transaction. Nobody is told of it.
    writeQuietly: job => inTurn(() => job(reading)),

    // For sync and housekeeping.
    transaction: async job => (await commit(job)).result,

    // For what the user does. Resolves to the job's result and a way back. A
    // large change calls `onProgress(fraction)` as it goes.
    async change(job, onProgress) {
      const {reversals, ...done} = await commit(job, {
        byUser: true,
        onProgress,
      });
      return {
        ...done,
        undo: () => db.change(tx => reverseChange(tx, reversals), onProgress),
      };
    },

    // Calls `listener({byUser, touched})` after each commit.
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  // Asked before any pragma, so that a newer database is left untouched.
  const migrations = await pendingMigrations(all);
  for (const pragma of PRAGMAS) {
    await all(`PRAGMA ${pragma}`);
  }
  await db.transaction(async tx => {
    if (migrations.length > 0) {
      await migrate(tx, migrations);
      await deriveAliases(tx);
    }
    await prepareDeriving(tx);
  });
  return db;
}

import path from 'node:path';
import Database from 'better-sqlite3';
import {nativeError, phone, phoneFolder} from './phone';

const RESULT_CODES = {
  BUSY: 5,
  CORRUPT: 11,
  FULL: 13,
  CONSTRAINT: 19,
  NOTADB: 26,
};

// op-sqlite binds 32-bit integers as integers, and other numbers as reals.
const toBound = value =>
  Number.isInteger(value) && Math.abs(value) < 2 ** 31 ? BigInt(value) : value;

function run(database, sql, params) {
  const statement = database.prepare(sql);
  if (phone.isDiskFull && /\b(INSERT|UPDATE|DELETE)\b/i.test(sql)) {
    // A full disk can end the transaction, so a later ROLLBACK may fail too.
    if (database.inTransaction) {
      database.exec('ROLLBACK');
    }
    throw nativeError('SQLITE_FULL', 'database or disk is full');
  }
  const values = params.map(toBound);
  // better-sqlite3 takes `?1` for a name.
  const bound = /\?\d/.test(sql) ? {...[null, ...values]} : values;
  if (!statement.reader) {
    statement.run(bound);
    return [];
  }
  // Copied, since a native module's objects come from outside Jest's sandbox.
  return Array.from(statement.all(bound), row => ({...row}));
}

export function open({name}) {
  if (phone.openError) {
    throw phone.openError;
  }
  const database = new Database(path.join(phoneFolder('Library'), name));
  phone.databases.push(database);
  return {
    async execute(sql, params = []) {
      try {
        return {rows: run(database, sql, params)};
      } catch ({code, message}) {
        throw nativeError(
          RESULT_CODES[code?.split('_')[1]] ?? 1,
          `[op-sqlite] statement execution error: ${message}`,
        );
      }
    },
  };
}

import Sqlite from 'better-sqlite3';
import memoize from 'lodash/memoize';
import {openDatabase} from '../../src/db/core/open';

// The app's own drivers prepare each statement anew, so timings must too.
export function nodeDriver(file = ':memory:', {reusesStatements} = {}) {
  const sqlite = new Sqlite(file);
  const compile = sql => sqlite.prepare(sql);
  const prepare = reusesStatements ? memoize(compile) : compile;
  return {
    async execute(sql, params) {
      const statement = prepare(sql);
      if (statement.reader) {
        return statement.all(params);
      }
      statement.run(params);
      return [];
    },
    close: () => sqlite.close(),
  };
}

export const openTestDatabase = options =>
  openDatabase(nodeDriver(':memory:', {reusesStatements: true}), options);

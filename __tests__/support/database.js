import Sqlite from 'better-sqlite3';
import {openDatabase} from '../../src/db/core/open';

export function nodeDriver(file = ':memory:') {
  const sqlite = new Sqlite(file);
  return {
    async execute(sql, params) {
      const statement = sqlite.prepare(sql);
      if (statement.reader) {
        return statement.all(params);
      }
      statement.run(params);
      return [];
    },
    close: () => sqlite.close(),
  };
}

export const openTestDatabase = options => openDatabase(nodeDriver(), options);

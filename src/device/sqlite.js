import {open} from '@op-engineering/op-sqlite';
import {codedError} from '../utils/errors';

const SQLITE_FULL = 13;

// op-sqlite's default folder is Library on iOS and databases on Android: both
// are backed up, and the system empties neither.
export async function openSqlite(name) {
  const database = open({name});
  return {
    async execute(sql, params) {
      try {
        return (await database.execute(sql, params)).rows;
      } catch (cause) {
        throw cause.code === SQLITE_FULL
          ? codedError('storage_full', {cause})
          : cause;
      }
    },
  };
}

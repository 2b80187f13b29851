import {openDatabase} from '../db/core/open';
import {openSqlite} from '../device/sqlite';
import Notices from './Notices';
import {queryClient} from './query_client';

const FILE_NAME = 'feedback.sqlite';

function afterCommit({byUser, touched}) {
  if (touched.size > 0) {
    if (byUser) {
      Notices.clear();
    }
    queryClient.invalidateQueries({
      queryKey: ['db'],
      predicate: ({state: {data, fetchStatus}}) =>
        fetchStatus === 'fetching' ||
        !data ||
        data.tables.some(table => touched.has(table)),
    });
  }
}

const Database = {
  db: null,
  driver: null,

  // A retry keeps the connection, since in a browser it holds the only lock.
  async open(onWaiting) {
    Database.driver ??= await openSqlite(FILE_NAME, {onWaiting});
    Database.db = await openDatabase(Database.driver);
    Database.db.subscribe(afterCommit);
  },
};

export default Database;

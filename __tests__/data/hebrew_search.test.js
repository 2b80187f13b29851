import {openDatabase} from '../../src/db/core/open';
import hebrewPoints from '../../src/db/migrations/hebrew_points';
import {nodeDriver} from '../support/database';
import {openNovel} from '../support/novel';

const POINTED = 'שָׁלוֹם';

test('pointed Hebrew is found by its letters, as the first schema stored it too', async () => {
  const driver = nodeDriver();
  const novel = await openNovel({db: await openDatabase(driver)});
  const found = () => novel.summaries({search: 'שלום'});
  await novel.add(null, [{summary: POINTED}]);
  expect(await found()).toEqual([POINTED]);

  await novel.db.transaction(tx =>
    tx.all('UPDATE notes SET searchText = ?', ['ש\u05c1לום']),
  );
  expect(await found()).toEqual([]);
  await novel.db.transaction(tx =>
    Promise.all(hebrewPoints.map(statement => tx.all(statement))),
  );
  expect(await found()).toEqual([POINTED]);
});

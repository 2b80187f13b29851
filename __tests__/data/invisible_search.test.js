import noteSearch from '../../src/db/migrations/note_search';
import {openNovel} from '../support/novel';

test.each([
  ['a soft hyphen', 'light\u00adhouse'],
  ['a zero-width space', 'light\u200bhouse'],
  ['a direction mark', 'light\u200ehouse'],
])('a word with %s is found, as 0.1.0 stored it too', async (name, word) => {
  const novel = await openNovel();
  const found = search => novel.summaries({search});
  await novel.add(null, [{summary: word}]);
  expect(await found('lighthouse')).toEqual([word]);
  expect(await found(word)).toEqual([word]);

  await novel.db.transaction(tx =>
    tx.all('UPDATE notes SET searchText = ?', [word]),
  );
  expect(await found('lighthouse')).toEqual([]);
  await novel.db.transaction(tx => tx.all(noteSearch.at(-1)));
  expect(await found('lighthouse')).toEqual([word]);
});

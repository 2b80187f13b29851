import {readCatalog} from '../../src/db/catalog';
import {deleteFeedback, saveFeedback} from '../../src/db/feedback';
import {readWordFeedback} from '../../src/db/word_imports';
import {sortByAuthor} from '../../src/intake/word/authors';
import {readWord} from '../../src/intake/word/read_word';
import {
  addProject,
  openDevices,
  serverForTests,
  syncInTurn,
} from '../sync/device';
import {manuscript, sourceOf} from './docx';

const server = serverForTests();

async function importOn(device, projectId, texts) {
  const {comments} = await readWord(
    sourceOf(manuscript(texts.map(text => ({text})))),
  );
  const earlier = await device.db.read(async tx =>
    readWordFeedback(tx, await readCatalog(tx, {projectId})),
  );
  return sortByAuthor({comments, chapters: [], earlier, draftId: null})[0];
}

test('another device knows what was imported, until that feedback is deleted', async () => {
  const [a, b] = await openDevices(server, 2);
  const {projectId} = await addProject(a);
  const {importedComments} = await importOn(a, projectId, ['Slow.', 'Who?']);
  const id = await a.change(tx =>
    saveFeedback(tx, {
      projectId,
      receivedOn: '2027-01-06',
      importedComments,
      lines: [{summary: 'Reworded'}],
    }),
  );
  await syncInTurn(a, b);
  const later = () => importOn(b, projectId, ['New.', 'Slow.', 'Who?']);
  expect((await later()).lines).toMatchObject([{summary: 'New.'}]);

  await a.change(tx => deleteFeedback(tx, id));
  await syncInTurn(a, b);
  expect((await later()).lines).toHaveLength(3);
});

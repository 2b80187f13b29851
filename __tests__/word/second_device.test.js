import {deleteFeedback} from '../../src/db/feedback';
import {readAuthors, saveRemarks} from '../../src/db/imports';
import {readWord} from '../../src/intake/word/read_word';
import {wordRemarks} from '../../src/intake/word/remarks';
import {
  addProject,
  openDevices,
  serverForTests,
  syncInTurn,
} from '../sync/device';
import {manuscript, sourceOf} from './docx';

const server = serverForTests();

const remarksOf = async comments =>
  wordRemarks(await readWord(sourceOf(manuscript(comments))), []).remarks;

test('another device knows what was imported, until it is reopened or its feedback deleted', async () => {
  const [a, b] = await openDevices(server, 2);
  const {projectId} = await addProject(a);
  const remarks = await remarksOf([
    {text: 'Slow.'},
    {text: 'Who?', done: true},
  ]);
  await a.change(tx => saveRemarks(tx, {projectId, remarks}));
  await syncInTurn(a, b);
  async function freshIn(later) {
    const [author] = await b.db.read(tx =>
      readAuthors(tx, {projectId, remarks: later}),
    );
    return author.remarks.map(remark => remark.summary);
  }
  expect(await freshIn(remarks)).toEqual([]);
  expect(
    await freshIn(await remarksOf([{text: 'Slow.'}, {text: 'Who?'}])),
  ).toEqual(['Who?']);

  await a.change(async tx => {
    const [{id}] = await tx.all(
      "SELECT id FROM sessions WHERE importedComments <> ''",
    );
    await deleteFeedback(tx, id);
  });
  await syncInTurn(a, b);
  expect(await freshIn(remarks)).toHaveLength(2);
});

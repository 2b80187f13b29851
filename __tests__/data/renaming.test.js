import {v7 as newId} from 'uuid';
import {draftsOf, sectionsOf} from '../../src/db/catalog';
import {deleteDraft, renameDraft} from '../../src/db/drafts';
import {addFile, readFiles, renameFile} from '../../src/db/files';
import {renameSection} from '../../src/db/sections';
import {readConflicts} from '../../src/db/sync/conflicts';
import {openNovel} from '../support/novel';

const ofProject =
  read =>
  (tx, {projectId}) =>
    read(tx, projectId);

test.each([
  ['section', ofProject(sectionsOf), renameSection],
  ['draft', ofProject(draftsOf), renameDraft],
  ['file', readFiles, renameFile],
])(
  'renaming a %s keeps a name that came in meanwhile',
  async (_, list, rename) => {
    const novel = await openNovel({sections: ['Old'], drafts: ['Old']});
    await novel.run(tx =>
      addFile(tx, {
        id: newId(),
        projectId: novel.projectId,
        kind: 'original',
        name: 'Old',
        mimeType: 'text/plain',
        sizeBytes: 1,
        localPath: 'old.txt',
      }),
    );
    const [seen] = await novel.read(list);
    await novel.run(tx => rename(tx, seen, 'Theirs'));

    await novel.run(tx => rename(tx, seen, 'Old'));
    expect(await novel.read(list)).toMatchObject([{name: 'Theirs'}]);
    await novel.run(tx => rename(tx, seen, ' Mine '));
    expect(await novel.read(readConflicts)).toMatchObject([
      {rowId: seen.id, text: 'Theirs', current: 'Mine'},
    ]);
  },
);

test('a draft that was deleted meanwhile comes back renamed, and not as current', async () => {
  const novel = await openNovel({drafts: ['One', 'Two']});
  const [first] = await novel.read(ofProject(draftsOf));
  expect(first.isCurrent).toBe(true);
  await novel.run(tx => deleteDraft(tx, novel.projectId, first.id));
  await novel.run(tx => renameDraft(tx, first, 'Rough'));
  expect(await novel.read(ofProject(draftsOf))).toMatchObject([
    {name: 'Rough', isCurrent: false},
    {name: 'Two', isCurrent: true},
  ]);
});

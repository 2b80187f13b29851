import {v7 as newId} from 'uuid';
import {readCatalog} from '../../src/db/catalog';
import {deleteDraft, moveDraft, renameDraft} from '../../src/db/drafts';
import {addFile, readFiles, renameFile} from '../../src/db/files';
import {renameSection} from '../../src/db/sections';
import {readConflicts} from '../../src/db/sync/conflicts';
import {keptName, UNKNOWN_TYPE} from '../../src/device/file_names';
import {openNovel} from '../support/novel';

const listOf = facet => async (tx, scope) =>
  (await readCatalog(tx, scope))[facet];

test.each([
  ['section', listOf('section'), renameSection],
  ['draft', listOf('draft'), renameDraft],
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
  const [first] = await novel.read(listOf('draft'));
  expect(first.isCurrent).toBe(true);
  await novel.run(tx => deleteDraft(tx, novel.projectId, first.id));
  await novel.run(tx => renameDraft(tx, first, 'Rough'));
  expect(await novel.read(listOf('draft'))).toMatchObject([
    {name: 'Rough', isCurrent: false},
    {name: 'Two', isCurrent: true},
  ]);
});

test.each([
  ['rename', (tx, draft) => renameDraft(tx, draft, 'Rough')],
  ['move', (tx, {projectId, id}) => moveDraft(tx, projectId, id, 2)],
])('neither a %s nor its Undo makes a stale flag current', async (_, edit) => {
  const novel = await openNovel({drafts: ['One', 'Two', 'Three']});
  const current = async () =>
    (await novel.read(listOf('draft'))).find(draft => draft.isCurrent).name;
  // As two devices leave it: both are flagged, and Two was written later.
  await novel.run(tx =>
    tx.all(
      "UPDATE drafts SET isCurrent = label <> 'Three', updatedAt = '2020-01-0' || number || 'T00:00:00.000Z'",
    ),
  );
  const [first] = await novel.read(listOf('draft'));
  const {undo} = await novel.db.change(tx => edit(tx, first));
  expect(await current()).toBe('Two');
  await undo();
  expect(await current()).toBe('Two');
});

const DOCX =
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

test.each([
  ['script.fdx', UNKNOWN_TYPE, 'Pilot script', 'Pilot script.fdx'],
  ['script.fdx', UNKNOWN_TYPE, 'Pilot.FDX', 'Pilot.FDX'],
  ['script.fdx', UNKNOWN_TYPE, 'Pilot 1.2', 'Pilot 1.2.fdx'],
  ['a.docx', DOCX, 'Draft for writers.org', 'Draft for writers.org.docx'],
  ['a.docx', DOCX, 'Draft.pdf', 'Draft.pdf.docx'],
  ['a.docx', DOCX, 'Draft', 'Draft'],
])('%s of type %s renamed %s is %s', async (name, mimeType, typed, stored) => {
  const novel = await openNovel();
  const {projectId} = novel;
  const file = {id: newId(), projectId, kind: 'original', name, mimeType};
  await novel.run(tx =>
    addFile(tx, {...file, sizeBytes: 1, localPath: keptName(file.id, file)}),
  );
  const [before] = await novel.read(readFiles);
  await novel.run(tx => renameFile(tx, before, typed));
  const [after] = await novel.read(readFiles);
  expect(after.name).toBe(stored);
  // What another device calls its download.
  expect(keptName(file.id, after)).toBe(before.localPath);
});

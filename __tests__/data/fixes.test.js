import {readCatalog} from '../../src/db/catalog';
import {saveRows} from '../../src/db/core/write';
import {addFixes, readFix, readFixFields, saveFix} from '../../src/db/fixes';
import {readConflicts} from '../../src/db/sync/conflicts';
import {renameTag} from '../../src/db/tags';
import {openFix, readFixesOf, writeFix} from '../support/fixes';
import {openNovel} from '../support/novel';

// Pacing and slow are raised in Draft 1.
async function openTagged(options) {
  const novel = await openNovel({drafts: ['One', 'Two'], ...options});
  const {projectId, run, read} = novel;
  await novel.add('A', [{tags: ['pacing', 'slow']}], {draft: 'One'});
  return {
    ...novel,
    merge: () =>
      novel.db.change(tx => renameTag(tx, {projectId}, 'slow', 'pacing')),
    write: (tag, text) => run(writeFix(novel, tag, text)),
    readDraftTwo: () => novel.add('A', [], {draft: 'Two', readAll: true}),
    texts: async (tag, scope) =>
      (await read(readFixesOf, {tag, ...scope})).map(
        ({earlier, owner, text}) =>
          `${earlier?.name ?? owner ?? 'Mine'}: ${text}`,
      ),
    async storeInTag(tag, fix) {
      const {tagId: id} = await read(openFix, {tag});
      await run(tx => saveRows(tx, 'tags', [{id, fix}]));
    },
  };
}

test('a merged tag’s fix shows on its home, parts again on Undo, and is edited as one', async () => {
  const {write, merge, texts} = await openTagged();
  const [first, second] = ['あ'.repeat(1000), 'b'.repeat(1000)];
  await write('pacing', first);
  await write('slow', second);
  const {undo} = await merge();
  expect(await texts('pacing')).toEqual([`Mine: ${first}\n\n${second}`]);
  await undo();
  expect(await texts('slow')).toEqual([`Mine: ${second}`]);
  await merge();
  await write('pacing', `${second} and ${first}`);
  expect(await texts('pacing')).toEqual([`Mine: ${second} and ${first}`]);
});

test('an earlier fix leaves My fix free, and can still be edited', async () => {
  const {write, readDraftTwo, texts, read, run} = await openTagged();
  await write('pacing', 'Cut');
  await readDraftTwo();
  const fields = await read(async (tx, scope) =>
    readFixFields(tx, await readCatalog(tx, scope), 'pacing'),
  );
  expect(fields).toMatchObject([
    {earlier: null, text: ''},
    {earlier: {name: 'One'}, text: 'Cut'},
  ]);
  await write('pacing', 'Add');
  const {rowId, earlier} = fields[1];
  const original = await read(readFix, {rowId, draftId: earlier.id});
  await run(tx => saveFix(tx, original, 'Cut it'));
  expect(await texts('pacing')).toEqual(['One: Cut it', 'Mine: Add']);
});

test('a fix stored in pieces on tag rows stays My fix, whole, until it is edited', async () => {
  const {storeInTag, merge, readDraftTwo, write, texts} = await openTagged();
  await storeInTag('pacing', 'Cut the fer\u2060');
  await storeInTag('slow', 'ry');
  await merge();
  await readDraftTwo();
  expect(await texts('pacing')).toEqual(['Mine: Cut the ferry']);
  await write('pacing', 'Keep it');
  expect(await texts('pacing')).toEqual(['Mine: Keep it']);
});

test('a fix stays with its subproject', async () => {
  const parent = await openTagged();
  const {db, projectId: parentId} = parent;
  const child = await openTagged({db, parentId, title: 'Sequel'});
  await parent.write('pacing', 'Cut the ferry');
  await child.write('pacing', 'Start later');
  expect(await parent.texts('pacing', {withSubprojects: true})).toEqual([
    'Mine: Cut the ferry',
    'Sequel: Start later',
  ]);
});

test('a fix that was being typed loses no text that came in meanwhile', async () => {
  const {write, merge, texts, read, run} = await openTagged();
  await write('pacing', 'First');
  const original = await read(openFix, {tag: 'pacing'});
  await write('pacing', 'Theirs');
  await write('slow', 'Merged in');
  await merge();
  await run(tx => saveFix(tx, original, 'Typed'));
  expect(await texts('pacing')).toEqual(['Mine: Typed\n\nMerged in']);
  expect(await read(readConflicts)).toMatchObject([{text: 'Theirs'}]);
});

test('imported fixes are added once, each for its draft', async () => {
  const {projectId, ids, readDraftTwo, texts, run} = await openTagged();
  await readDraftTwo();
  const wanted = [
    {tag: 'Pacing', text: 'Cut', draftId: ids.One},
    {tag: 'pacing', text: 'Add'},
  ];
  await run(tx => addFixes(tx, projectId, [...wanted, ...wanted]));
  await run(tx => addFixes(tx, projectId, wanted));
  expect(await texts('pacing')).toEqual(['One: Cut', 'Mine: Add']);
});

import fc from 'fast-check';
import {readCatalog} from '../../src/db/catalog';
import {addDraft, makeDraftCurrent} from '../../src/db/drafts';
import {addFixes} from '../../src/db/fixes';
import {removeInto} from '../../src/db/merges';
import {readFilterCounts} from '../../src/db/note_counts';
import {readNoteIds} from '../../src/db/note_list';
import {setNotesStatus} from '../../src/db/notes';
import {addSections, cutSection, renameSection} from '../../src/db/sections';
import {inSections} from '../../src/rules/note_fields';
import {rowsOf} from '../../src/components/notes/list_rows';
import {openNovel} from '../support/novel';

const chapter = number => `Chapter ${number}`;

const about = (novel, ...numbers) =>
  inSections(numbers.map(number => novel.ids[chapter(number)]));

const TEXT_OF = {
  group: ({group, fixes = []}) =>
    [
      `${group.entry?.name} ${group.done}/${group.total}`,
      ...fixes.map(fix => fix.text),
    ].join(', '),
  empty: ({groups}) =>
    `${groups.map(group => group.entry.name)} ${groups[0].isRead ? 'read' : 'unread'}`,
  note: ({note: {summary, place}}) =>
    [summary, place.name, place.former].filter(Boolean).join(', '),
  pointer: ({note}) => `see ${note.summary}`,
};

const planOf = async (novel, filters) =>
  rowsOf(await novel.list({filters, isPlan: true})).map(row =>
    TEXT_OF[row.type](row),
  );

async function openWithSpan() {
  const novel = await openNovel({sections: [8, 9, 10, 11].map(chapter)});
  await novel.add('Reader A', [
    {summary: 'Drags', tags: ['pacing'], ...about(novel, 8, 9, 10)},
    {summary: 'Flat', ...about(novel, 9)},
  ]);
  return novel;
}

test('a note over several sections is listed under the first, and the others point to it', async () => {
  const novel = await openWithSpan();
  expect(await planOf(novel)).toEqual([
    'Chapter 8 0/1',
    'Drags, Chapters 8–10',
    'Chapter 9 0/2',
    'see Drags',
    'Flat, Chapter 9',
    'Chapter 10 0/1',
    'see Drags',
    'Chapter 11 unread',
  ]);
  const filters = {section: [9, 10].map(n => novel.ids[chapter(n)])};
  expect(await planOf(novel, filters)).toEqual([
    'Chapter 9 0/2',
    'Drags, Chapters 8–10',
    'Flat, Chapter 9',
    'Chapter 10 0/1',
    'see Drags',
  ]);
  expect(await novel.read(readNoteIds, {filters})).toHaveLength(2);
  expect(await novel.summaries({filters, groupBy: 'reader'})).toEqual([
    'Drags',
    'Flat',
  ]);
  const counts = await novel.read(readFilterCounts, {facet: 'section'});
  expect(counts.map(({notes}) => notes)).toEqual([1, 2, 1, 0, 0]);
});

test('a filter and a span follow a merge of sections', async () => {
  const novel = await openWithSpan();
  const [nine, ten] = [9, 10].map(n => novel.ids[chapter(n)]);
  await novel.run(tx => removeInto(tx, 'sections', ten, nine));
  expect(await planOf(novel, {section: [ten]})).toEqual([
    'Chapter 9 0/2',
    'Drags, Chapters 8–9',
    'Flat, Chapter 9',
  ]);
});

test('a section starts with the fixes of its open notes’ tags', async () => {
  const novel = await openWithSpan();
  await novel.run(tx =>
    addFixes(tx, novel.projectId, [{tag: 'pacing', text: 'Cut the ferry'}]),
  );
  const fixed = async () =>
    (await planOf(novel)).filter(row => row.includes('Cut the ferry'));
  expect(await fixed()).toHaveLength(3);
  const [drags] = await novel.noteIds();
  await novel.run(tx => setNotesStatus(tx, [drags], 'complete'));
  expect(await fixed()).toEqual([]);
});

test('a partial reading shows in the plan and the reader filter', async () => {
  const novel = await openNovel({sections: [1, 2, 3].map(chapter)});
  const [one, two, three] = [1, 2, 3].map(n => novel.ids[chapter(n)]);
  await novel.add('Reader A', [], {readSections: [one, two]});
  expect(await planOf(novel)).toEqual([
    'Chapter 1,Chapter 2 read',
    'Chapter 3 unread',
  ]);
  const readerOf = async id =>
    (
      await novel.read(readFilterCounts, {
        facet: 'reader',
        filters: {section: [id]},
      })
    )[0];
  expect(await readerOf(two)).toMatchObject({hasRead: true, readAll: false});
  expect(await readerOf(three)).toMatchObject({hasRead: false});
});

test('each draft’s plan has its own sections and names, and ends with older open notes', async () => {
  const novel = await openNovel({
    sections: ['Prologue', chapter(15)],
    drafts: ['Draft 1'],
  });
  const {ids, projectId, run} = novel;
  await novel.add(
    'Reader A',
    [
      {summary: 'Dull', section: 'Prologue'},
      {summary: 'Slow', section: chapter(15)},
    ],
    {draft: 'Draft 1', readAll: true},
  );
  const second = await run(tx => addDraft(tx, projectId, 'Draft 2'));
  await run(tx => makeDraftCurrent(tx, projectId, second));
  await run(tx => cutSection(tx, projectId, ids.Prologue, second));
  await run(tx => addSections(tx, projectId, ['Coda']));
  const [, renamed] = (await novel.read(readCatalog)).section;
  await run(tx => renameSection(tx, renamed, chapter(14)));

  expect(await planOf(novel)).toEqual([
    'Prologue 0/1',
    'Dull, Prologue',
    'Chapter 14 0/1',
    'Slow, Chapter 14, was Chapter 15',
    'Coda unread',
  ]);
  expect(await planOf(novel, {draft: [ids['Draft 1']]})).toEqual([
    'Prologue 0/1',
    'Dull, Prologue',
    'Chapter 15 0/1',
    'Slow, Chapter 15',
  ]);
  const filters = {draft: [second]};
  expect(await planOf(novel, filters)).toEqual([
    'Chapter 14 unread',
    'Coda unread',
  ]);
  expect((await novel.list({filters, isPlan: true})).older).toEqual({
    open: 2,
    draftIds: [ids['Draft 1']],
  });
});

test('any window of a list holds what the whole list has there', async () => {
  const numbers = [1, 2, 3, 4, 5];
  const novel = await openNovel({sections: numbers.map(chapter)});
  const spans = fc.sample(fc.subarray(numbers), {seed: 3, numRuns: 30});
  for (const [at, span] of spans.entries()) {
    await novel.add(`Reader ${at % 7}`, [
      {summary: `Point ${at}`, ...about(novel, ...span)},
    ]);
  }
  const view = fc.record({
    groupBy: fc.constantFrom('section', 'reader', 'draft'),
    search: fc.constantFrom('', '1'),
  });
  await fc.assert(
    fc.asyncProperty(
      view,
      fc.nat(80),
      fc.nat(20),
      async (own, start, count) => {
        const whole = await novel.list(own);
        const part = await novel.list({...own, start, count});
        expect(part.notes).toEqual(
          whole.notes.slice(part.start, part.start + count),
        );
        expect(whole.notes.filter(note => !note.isPointer)).toHaveLength(
          (await novel.read(readNoteIds, own)).length,
        );
      },
    ),
    {seed: 5, numRuns: 60},
  );
});

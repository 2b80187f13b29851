import fc from 'fast-check';
import {v7 as newId} from 'uuid';
import {readCatalog} from '../../src/db/catalog';
import {feedbackOf, readFeedback} from '../../src/db/feedback';
import {addFile, readFile} from '../../src/db/files';
import {
  countNotesOnlyInSubprojects,
  readFilterCounts,
} from '../../src/db/note_counts';
import {
  readNote,
  reassignNotes,
  setNotesStatus,
  updateNotes,
} from '../../src/db/notes';
import {createReader} from '../../src/db/readers';
import {
  byName,
  foldForSearch,
  searchTextOf,
  searchWords,
} from '../../src/utils/search_text';
import {openNovel} from '../support/novel';

// One section that has a note in each state, named after it.
async function openInEveryState() {
  const novel = await openNovel({sections: ['One']});
  const states = ['praise', 'declined', 'complete', 'open'];
  await novel.add(
    'Reader A',
    states.map(summary => ({summary, section: 'One'})),
  );
  const ids = await novel.noteIds();
  await novel.run(async tx => {
    await updateNotes(tx, [ids[0]], {praise: true, priority: 'high'});
    await setNotesStatus(tx, [ids[1]], 'declined');
    await setNotesStatus(tx, [ids[2]], 'complete');
  });
  const statesNow = async () =>
    Object.fromEntries(
      (await novel.list()).notes.map(note => [note.summary, note.state]),
    );
  return {novel, ids, statesNow};
}

const countsOf = async (novel, facet, view) =>
  Object.fromEntries(
    (await novel.read(readFilterCounts, {facet, ...view})).map(value => [
      value.name ?? value.id,
      value.notes,
    ]),
  );

test('praise ends its section, and neither it nor a decision counts as done or to do', async () => {
  const {novel} = await openInEveryState();
  expect(await novel.summaries()).toEqual([
    'open',
    'complete',
    'declined',
    'praise',
  ]);
  expect((await novel.list()).groups).toMatchObject([
    {total: 2, done: 1, declined: 1, praise: 1, shown: 4},
  ]);
  for (const status of ['open', 'complete', 'declined', 'praise']) {
    expect(await novel.summaries({filters: {status}})).toEqual([status]);
  }
  expect(await novel.summaries({filters: {priority: 'high'}})).toEqual([
    'praise',
  ]);
});

test.each([
  [
    'complete',
    {open: 'complete', complete: 'complete', declined: 'declined'},
    1,
  ],
  [
    'declined',
    {open: 'declined', complete: 'complete', declined: 'declined'},
    1,
  ],
  ['open', {open: 'open', complete: 'open', declined: 'open'}, 2],
])(
  'setting all to %s spares praise and earlier decisions',
  async (status, expected, count) => {
    const {novel, ids, statesNow} = await openInEveryState();
    const before = await statesNow();
    const done = await novel.db.change(tx => setNotesStatus(tx, ids, status));
    expect(done.result).toBe(count);
    expect(await statesNow()).toEqual({...expected, praise: 'praise'});
    await done.undo();
    expect(await statesNow()).toEqual(before);
  },
);

test('completing a selection with no open note leaves Won’t change alone', async () => {
  const {novel, ids, statesNow} = await openInEveryState();
  const complete = options =>
    novel.run(tx => setNotesStatus(tx, ids.slice(0, 3), 'complete', options));
  expect(await complete()).toBe(0);
  expect(await complete({overrules: true})).toBe(1);
  expect(await statesNow()).toMatchObject({
    declined: 'complete',
    praise: 'praise',
  });
});

test('a note that was declined, reopened and completed is complete', async () => {
  const {novel, ids, statesNow} = await openInEveryState();
  expect(await novel.read(readNote, {noteId: ids[1]})).toMatchObject({
    status: 'complete',
    state: 'declined',
  });
  await novel.run(tx => setNotesStatus(tx, [ids[1]], 'open'));
  await novel.run(tx => setNotesStatus(tx, [ids[1]], 'complete'));
  expect(await statesNow()).toMatchObject({declined: 'complete'});
});

test('a status that nothing in a section has leaves out its heading', async () => {
  const novel = await openNovel({sections: ['One', 'Two']});
  await novel.add('Reader A', [{section: 'One'}], {readAll: true});
  expect((await novel.list({filters: {status: 'complete'}})).groups).toEqual(
    [],
  );
});

test('the filter sheets count what the search and the other filters leave', async () => {
  const novel = await openNovel({sections: ['One', 'Two']});
  await novel.add('Reader A', [
    {summary: 'Slow start', section: 'One', tags: ['pacing'], priority: 'low'},
    {summary: 'Too fast', section: 'Two', tags: ['pacing'], priority: 'low'},
    {summary: 'Slow end', section: 'Two'},
  ]);
  const view = {search: 'slow'};
  expect(await countsOf(novel, 'section', view)).toEqual({
    One: 1,
    Two: 1,
    NONE: 0,
  });
  expect(await countsOf(novel, 'tag', view)).toEqual({pacing: 1, NONE: 1});
  const low = {...view, filters: {priority: 'low'}};
  expect(await countsOf(novel, 'status', low)).toEqual({
    open: 1,
    complete: 0,
    declined: 0,
    praise: 0,
  });
  expect(await countsOf(novel, 'priority', low)).toEqual({
    high: 0,
    medium: 0,
    low: 1,
    none: 1,
  });
});

test('the reader filter knows who read a whole draft in silence', async () => {
  const novel = await openNovel({drafts: ['First', 'Second']});
  await novel.add('Reader A', [{}], {draft: 'First'});
  await novel.add('Reader B', [], {draft: 'First', readAll: true});
  const wholeReaders = async filters =>
    (await novel.read(readFilterCounts, {facet: 'reader', filters}))
      .filter(reader => reader.readAll)
      .map(reader => reader.name);
  expect(await wholeReaders({reader: [novel.ids['Reader A']]})).toEqual([
    'Reader B',
  ]);
  expect(await wholeReaders({draft: [novel.ids.Second]})).toEqual([]);
});

test('a feedback’s only note takes its original text and file to the new reader', async () => {
  const novel = await openNovel();
  const fileId = newId();
  const sessionId = await novel.add('Reader A', [{}], {
    sourceText: 'It drags.',
    fileId,
  });
  await novel.run(tx =>
    addFile(tx, {
      id: fileId,
      projectId: novel.projectId,
      kind: 'feedback',
      name: 'a.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 1,
      localPath: 'a',
      readerId: novel.ids['Reader A'],
    }),
  );
  const readerId = await novel.run(tx => createReader(tx, {name: 'Reader B'}));
  const [noteId] = await novel.noteIds();
  await novel.run(tx => reassignNotes(tx, [noteId], {readerId}));
  expect(
    await novel.read(feedbackOf, await novel.read(readCatalog)),
  ).toHaveLength(1);
  expect(await novel.read(readFeedback, {sessionId})).toMatchObject({
    readerId,
    sourceText: 'It drags.',
    lines: [{noteId}],
  });
  expect((await novel.read(readFile, {fileId})).reader.id).toBe(readerId);
});

test('a note names its subproject, and an empty parent knows where the notes are', async () => {
  const novel = await openNovel();
  const part = await openNovel({
    db: novel.db,
    parentId: novel.projectId,
    title: 'Part',
  });
  await part.add('Reader A', [{}, {}]);
  expect(await novel.read(countNotesOnlyInSubprojects)).toBe(2);
  await novel.add('Reader A', [{}]);
  expect(await novel.read(countNotesOnlyInSubprojects)).toBe(0);
  const subprojectsOf = list => list.notes.map(note => note.subproject);
  expect(subprojectsOf(await novel.list({withSubprojects: true}))).toEqual([
    'Part',
    'Part',
    null,
  ]);
  expect(subprojectsOf(await part.list())).toEqual([null, null]);
});

test('names sort by the value of their numbers', () => {
  const names = [
    'ch2 v9.pdf',
    'ch2 v10.pdf',
    'ch10.pdf',
    'Reader 2',
    'reader 10',
    'Zoë',
  ];
  const entries = names.map(name => ({name})).reverse();
  expect(byName(entries).map(entry => entry.name)).toEqual(names);
});

test('the stored search text holds a word exactly when the note does', () => {
  const text = fc.string({unit: fc.constantFrom(...'abÁΣß \n\u00ad')});
  fc.assert(
    fc.property(text, text, text, (summary, comment, query) => {
      const whole = foldForSearch(`${summary}\n${comment}`);
      const stored = searchTextOf(summary, comment);
      for (const word of searchWords(query)) {
        expect(stored.includes(word)).toBe(whole.includes(word));
      }
    }),
    {seed: 7},
  );
});

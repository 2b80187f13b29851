import {readCatalog} from '../../src/db/catalog';
import {saveFormEdits} from '../../src/db/core/form_edits';
import {
  deleteFeedback,
  feedbackOf,
  readFeedback,
  saveFeedback,
} from '../../src/db/feedback';
import {countHiddenNotes, readFilterCounts} from '../../src/db/note_list';
import {
  addTagToNotes,
  deleteNotes,
  readNote,
  reassignNote,
  setNotesStatus,
  updateNotes,
} from '../../src/db/notes';
import {
  deleteProject,
  isAtFreeLimit,
  readProjects,
  updateProject,
} from '../../src/db/projects';
import {deleteSection} from '../../src/db/sections';
import {readConflicts} from '../../src/db/sync/conflicts';
import {purgeDeletedRows} from '../../src/db/sync/purge';
import {dropPurgedForms, readUnsaved, writeUnsaved} from '../../src/db/unsaved';
import {openNovel} from '../support/novel';

describe('search', () => {
  const SUMMARIES = [
    'Zoë is flat',
    'I don’t buy it',
    'Cut 50% of it',
    'Cut 500 words',
    'a_b',
    'axb',
    'الحَبْكة بطيئة',
    '节奏太慢了',
    'Loved it ❤️',
    'ΟΔΟΣ Straße',
  ];
  let novel;
  beforeAll(async () => {
    novel = await openNovel();
    await novel.add('Reader A', [
      ...SUMMARIES.map(summary => ({summary})),
      {summary: 'Other', comment: 'the “harbor”', location: 'p. 212'},
    ]);
  });

  test.each([
    ['zoe', 'Zoë is flat'],
    ['FLAT zoë', 'Zoë is flat'],
    ["don't", 'I don’t buy it'],
    ['50%', 'Cut 50% of it'],
    ['a_b', 'a_b'],
    ['الحبكة', 'الحَبْكة بطيئة'],
    ['太慢', '节奏太慢了'],
    ['❤', 'Loved it ❤️'],
    ['οδοσ strasse', 'ΟΔΟΣ Straße'],
    ['"harbor"', 'Other'],
    ['212', 'Other'],
  ])('%s finds only %s', async (search, found) => {
    expect(await novel.summaries({search})).toEqual([found]);
  });
});

test('completing sets the time once, and reopening clears it', async () => {
  const novel = await openNovel();
  await novel.add('Reader A', [{}]);
  const [noteId] = await novel.noteIds();
  const timeAfter = async status => {
    await novel.run(tx => setNotesStatus(tx, [noteId], status));
    return (await novel.read(readNote, {noteId})).completedAt;
  };
  const first = await timeAfter('complete');
  expect(Date.parse(first)).not.toBeNaN();
  expect(await timeAfter('complete')).toBe(first);
  expect(await timeAfter('open')).toBeNull();
});

test('a new reader or draft moves one note and leaves no bare feedback behind', async () => {
  const novel = await openNovel({drafts: ['One', 'Two']});
  await novel.add('Reader A', [{summary: 'Moves'}, {summary: 'Stays'}], {
    draft: 'One',
  });
  await novel.add('Reader B', [], {draft: 'Two'});
  const [id] = await novel.noteIds();
  await novel.run(tx =>
    reassignNote(tx, id, {readerId: novel.ids['Reader B']}),
  );
  await novel.run(tx => reassignNote(tx, id, {draftId: novel.ids.Two}));

  const describe = ({reader, draft}) => `${reader.name} ${draft.name}`;
  const catalog = await novel.read(readCatalog);
  expect((await novel.list()).notes.map(describe)).toEqual([
    'Reader B Two',
    'Reader A One',
  ]);
  expect((await novel.read(feedbackOf, catalog)).map(describe)).toEqual([
    'Reader A One',
    'Reader B Two',
  ]);
});

test('editing feedback leaves alone what changed elsewhere since it opened', async () => {
  const novel = await openNovel();
  const sessionId = await novel.add('Reader A', [
    {summary: 'Old', tags: ['slow']},
  ]);
  const original = await novel.read(readFeedback, {sessionId});
  const [line] = original.lines;
  await novel.run(tx => updateNotes(tx, [line.noteId], {priority: 'high'}));
  await novel.run(tx => addTagToNotes(tx, [line.noteId], 'voice'));

  await novel.run(tx =>
    saveFeedback(
      tx,
      {...original, lines: [{...line, summary: 'New', tags: ['pacing']}]},
      original,
    ),
  );
  expect(await novel.read(readNote, line)).toMatchObject({
    summary: 'New',
    priority: 'high',
    tags: ['pacing', 'voice'],
  });
});

test('text that arrived under an open feedback form is offered back', async () => {
  const novel = await openNovel();
  const sessionId = await novel.add('Reader A', [{summary: 'Old'}]);
  const original = await novel.read(readFeedback, {sessionId});
  const [line] = original.lines;
  await novel.run(tx => updateNotes(tx, [line.noteId], {summary: 'Theirs'}));
  await novel.run(tx =>
    saveFeedback(
      tx,
      {...original, lines: [{...line, summary: 'Mine'}]},
      original,
    ),
  );
  expect(await novel.read(readConflicts)).toMatchObject([
    {text: 'Theirs', current: 'Mine'},
  ]);
});

test('a line added to feedback that was deleted meanwhile keeps its reader', async () => {
  const novel = await openNovel();
  const sessionId = await novel.add('Reader A', []);
  const original = await novel.read(readFeedback, {sessionId});
  await novel.run(tx => deleteFeedback(tx, sessionId));
  await novel.run(tx =>
    saveFeedback(tx, {...original, lines: [{summary: 'Late'}]}, original),
  );
  expect((await novel.list()).notes).toMatchObject([
    {reader: {name: 'Reader A'}},
  ]);
});

test('unsaved text goes only when its project is purged', async () => {
  const novel = await openNovel();
  const route = {name: 'FeedbackForm', params: {projectId: novel.projectId}};
  await novel.run(tx => writeUnsaved(tx, 'feedback', {route}));
  await novel.run(tx => deleteProject(tx, novel.projectId));
  const routeAfter = days =>
    novel.db.transaction(async tx => {
      await purgeDeletedRows({
        ...tx,
        now: () => Date.now() + days * 86_400_000,
      });
      await dropPurgedForms(tx);
      return (await readUnsaved(tx, 'feedback'))?.route;
    });
  expect(await routeAfter(29)).toEqual(route);
  expect(await routeAfter(31)).toBeUndefined();
});

test('text saved to a note that was deleted meanwhile brings it back', async () => {
  const novel = await openNovel();
  await novel.add('Reader A', [{}]);
  const ids = await novel.noteIds();
  await novel.run(tx => deleteNotes(tx, ids));
  await novel.run(tx =>
    saveFormEdits(tx, 'notes', [
      {
        id: ids[0],
        seen: {summary: 'A point'},
        changes: {summary: 'Still wanted'},
      },
    ]),
  );
  expect(await novel.summaries()).toEqual(['Still wanted']);
});

test('the plan tells unread from read without comments, and keeps progress under Open', async () => {
  const novel = await openNovel({sections: ['A', 'B', 'C']});
  await novel.add('Reader A', [{section: 'A'}, {section: 'A'}], {section: 'B'});
  const [first] = await novel.noteIds();
  await novel.run(tx => setNotesStatus(tx, [first], 'complete'));
  expect((await novel.list({filters: {status: 'open'}})).groups).toMatchObject([
    {done: 1, total: 2, shown: 1},
    {total: 0, isRead: true},
    {total: 0, isRead: false},
  ]);
});

test('by reader, feedback without notes is listed too', async () => {
  const novel = await openNovel();
  const id = await novel.add('Reader A', []);
  expect((await novel.list({groupBy: 'reader'})).groups).toMatchObject([
    {entry: {name: 'Reader A'}, total: 0, feedback: [{id}]},
  ]);
});

test('filter values are counted under the other filters, and deleted ones drop out', async () => {
  const novel = await openNovel({sections: ['A', 'B']});
  await novel.add('Reader A', [{section: 'A'}, {section: 'B'}, {}]);
  const sessionId = await novel.add('Reader B', [
    {section: 'A'},
    {section: 'B'},
  ]);
  const filters = {section: [novel.ids.A], reader: [novel.ids['Reader B']]};
  const counts = await novel.read(readFilterCounts, {
    filters,
    facet: 'section',
  });
  expect(counts.map(value => value.notes)).toEqual([1, 1, 0]);
  expect(await novel.read(countHiddenNotes, {filters, sessionId})).toBe(1);

  await novel.run(tx => deleteSection(tx, novel.projectId, novel.ids.A));
  expect(await novel.summaries({filters})).toHaveLength(2);
});

test('a project’s counts take in its subprojects, which nest only once', async () => {
  const novel = await openNovel();
  const {db} = novel;
  const part = await openNovel({db, parentId: novel.projectId});
  await novel.add('Reader A', [{}]);
  await part.add('Reader B', [{}, {}]);
  expect(await novel.read(readProjects)).toMatchObject([
    {notes: 3, open: 3, complete: 0, subprojects: 1},
  ]);
  await expect(openNovel({db, parentId: part.projectId})).rejects.toMatchObject(
    {code: 'cannot_nest'},
  );

  await novel.run(tx => deleteProject(tx, novel.projectId));
  expect(await part.summaries()).toEqual([]);
});

test('archived projects count toward the free three, and deleted ones do not', async () => {
  const novel = await openNovel();
  await openNovel({db: novel.db});
  await openNovel({db: novel.db});
  await novel.run(tx => updateProject(tx, novel.projectId, {archived: true}));
  expect(await novel.read(isAtFreeLimit)).toBe(true);
  await novel.run(tx => deleteProject(tx, novel.projectId));
  expect(await novel.read(isAtFreeLimit)).toBe(false);
});

import {readCatalog} from '../../src/db/catalog';
import {saveFormEdits} from '../../src/db/core/form_edits';
import {
  deleteFeedback,
  feedbackOf,
  readFeedback,
  saveFeedback,
} from '../../src/db/feedback';
import {countHiddenNotes, readFilterCounts} from '../../src/db/note_counts';
import {
  addTagToNotes,
  deleteNotes,
  readNote,
  reassignNotes,
  removeTagFromNotes,
  setNotesStatus,
  updateNotes,
} from '../../src/db/notes';
import {
  deleteProject,
  isAtFreeLimit,
  readProjects,
  updateProject,
} from '../../src/db/projects';
import {readRecentlyDeleted} from '../../src/db/recently_deleted';
import {deleteSection} from '../../src/db/sections';
import {readConflicts} from '../../src/db/sync/conflicts';
import {purgeDeletedRows} from '../../src/db/sync/purge';
import {dropPurgedForms, readUnsaved, writeUnsaved} from '../../src/db/unsaved';
import {BLANK_NOTE, inSections, joinNotes} from '../../src/rules/note_fields';
import {openNovel} from '../support/novel';

describe('search', () => {
  const SUMMARIES = [
    'Zoë is flat',
    'I don’t buy it',
    'Cut 50% of it',
    'Cut 500 words',
    'a_b',
    'axb',
    'Why? [sic] *really*',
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
    ['? [sic] *', 'Why? [sic] *really*'],
    ['*', 'Why? [sic] *really*'],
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
    reassignNotes(tx, [id], {readerId: novel.ids['Reader B']}),
  );
  await novel.run(tx => reassignNotes(tx, [id], {draftId: novel.ids.Two}));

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

test('a selection goes to another reader, each note on its own draft', async () => {
  const novel = await openNovel({drafts: ['One', 'Two']});
  await novel.add('Reader A', [{summary: 'a'}, {summary: 'Stays'}], {
    draft: 'One',
  });
  await novel.add('Reader A', [{summary: 'b'}], {draft: 'Two'});
  await novel.add('Reader B', [{summary: 'c'}], {draft: 'Two'});
  const [a, , b, c] = await novel.noteIds();
  const described = async () =>
    (await novel.list()).notes.map(
      note => `${note.reader.name} ${note.draft.name}`,
    );
  const before = await described();
  const done = await novel.db.change(tx =>
    reassignNotes(tx, [a, b, c], {readerId: novel.ids['Reader B']}),
  );
  expect(done.result).toBe(2);
  expect(await described()).toEqual([
    'Reader B One',
    'Reader A One',
    'Reader B Two',
    'Reader B Two',
  ]);
  const deleted = await novel.read(readRecentlyDeleted);
  expect(deleted.flatMap(group => group.entries)).toEqual([]);
  await done.undo();
  expect(await described()).toEqual(before);
});

test('a bulk change counts only the notes that it changes', async () => {
  const novel = await openNovel({sections: ['One']});
  await novel.add('Reader A', [
    {tags: ['slow', 'voice'], section: 'One'},
    {tags: ['slow']},
    {},
  ]);
  const ids = await novel.noteIds();
  const counts = [];
  for (const job of [
    tx => updateNotes(tx, ids.slice(2), {flagged: true}),
    tx => updateNotes(tx, ids, {flagged: false}),
    tx => updateNotes(tx, ids, {praise: false}),
    tx => updateNotes(tx, ids, inSections([novel.ids.One])),
    tx => removeTagFromNotes(tx, ids, 'Slow'),
    tx => addTagToNotes(tx, ids, 'voice'),
  ]) {
    counts.push(await novel.run(job));
  }
  expect(counts).toEqual([1, 1, 0, 2, 2, 2]);
  expect((await novel.list()).notes).toMatchObject(
    ids.map(() => ({tags: [{name: 'voice'}]})),
  );
});

test('a joined note is open if either was, and keeps the marks and sections of both', () => {
  const done = {
    summary: 'Slow',
    status: 'complete',
    completedAt: '2027-01-06T00:00:00.000Z',
    declined: true,
    priority: 'low',
    sectionId: 'one',
    tags: ['pacing'],
  };
  const open = {
    summary: 'start',
    flagged: true,
    priority: 'high',
    sectionId: 'two',
    alsoIn: ['one'],
    tags: ['Pacing', 'voice'],
  };
  expect(joinNotes(done, open)).toEqual({
    ...BLANK_NOTE,
    summary: 'Slow start',
    flagged: true,
    priority: 'high',
    sectionId: 'one',
    alsoIn: ['two'],
    tags: ['pacing', 'voice'],
  });
});

test('a line added in the middle of a feedback is listed there', async () => {
  const novel = await openNovel();
  const sessionId = await novel.add('Reader A', [
    {summary: 'a'},
    {summary: 'c'},
  ]);
  await novel.add('Reader B', [{summary: 'd'}]);
  const original = await novel.read(readFeedback, {sessionId});
  const [a, c] = original.lines;
  const lines = [a, {summary: 'b'}, c];
  await novel.run(tx => saveFeedback(tx, {...original, lines}, original));
  expect(await novel.summaries()).toEqual(['a', 'b', 'c', 'd']);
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
  const {groups, feedback} = await novel.list({groupBy: 'reader'});
  expect(groups).toMatchObject([{entry: {name: 'Reader A'}, total: 0}]);
  expect(feedback[groups[0].entry.num]).toMatchObject([{id}]);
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

test('projects of one title are told apart', async () => {
  const novel = await openNovel();
  await openNovel({db: novel.db});
  const projects = await novel.read(readProjects);
  expect(projects.map(({name}) => name).sort()).toEqual(['Novel', 'Novel (2)']);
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

import {saveFormEdits} from '../../src/db/core/form_edits';
import {restoreRows} from '../../src/db/core/revival';
import {saveRows} from '../../src/db/core/write';
import {readCatalog} from '../../src/db/catalog';
import {feedbackOf} from '../../src/db/feedback';
import {deleteProject} from '../../src/db/projects';
import {
  countNotesOfReader,
  createReader,
  deleteReader,
  mergeReaders,
  readFeedbackOfReader,
  readReader,
  readReaders,
  saveReader,
} from '../../src/db/readers';
import {readConflicts} from '../../src/db/sync/conflicts';
import {ownName} from '../../src/wording/entry_name';
import {openNovel} from '../support/novel';

// Reader B has notes in a novel, its subproject and a second project.
async function openShelf() {
  const novel = await openNovel();
  const {db, projectId: parentId} = novel;
  const part = await openNovel({db, parentId, title: 'Part'});
  const story = await openNovel({db, title: 'Story'});
  await novel.add('Reader B', [{}, {}]);
  await novel.add('Reader C', []);
  await story.add('Reader A', [{}]);
  const readerId = novel.ids['Reader B'];
  await part.add(null, [{}], {readerId});
  await story.add(null, [{}], {readerId});
  return {novel, story, readerId};
}

const readersOfNotes = async project =>
  (await project.list({withSubprojects: true})).notes.map(
    note => note.reader?.name ?? null,
  );

test('a project’s readers are those it has feedback from', async () => {
  const {novel} = await openShelf();
  expect(await novel.read(readReaders)).toMatchObject([
    {name: 'Reader A', isInProject: false, notes: 0},
    {name: 'Reader B', isInProject: true, notes: 3},
    {name: 'Reader C', isInProject: true, notes: 0},
  ]);
});

test('a reader’s notes are counted in every project that shows', async () => {
  const {novel, readerId} = await openShelf();
  const count = () => novel.read(countNotesOfReader, {readerId});
  expect(await count()).toEqual({notes: 4, projects: 3});
  await novel.run(tx => deleteProject(tx, novel.projectId));
  expect(await count()).toEqual({notes: 1, projects: 1});
});

test('kept notes lose their reader in every project', async () => {
  const {novel, story, readerId} = await openShelf();
  await novel.run(tx => deleteReader(tx, readerId));
  expect(await readersOfNotes(novel)).toEqual([null, null, null]);
  expect(await readersOfNotes(story)).toEqual(['Reader A', null]);
});

test('a reader who read it all and had no comments leaves every count', async () => {
  const novel = await openNovel();
  await novel.add('Reader A', [{tags: ['pacing']}]);
  await novel.add('Reader B', [], {readAll: true});
  const {undo} = await novel.db.change(tx =>
    deleteReader(tx, novel.ids['Reader B']),
  );
  expect(await novel.cards()).toEqual(['pacing 1/1 100% 1 notes 1 open']);
  await undo();
  expect(await novel.cards()).toEqual(['pacing 1/2 50% 1 notes 1 open']);
});

test('notes and feedback deleted with a reader come back by one Undo', async () => {
  const {novel, story, readerId} = await openShelf();
  const {undo} = await novel.db.change(tx =>
    deleteReader(tx, readerId, {withNotes: true}),
  );
  expect(await readersOfNotes(novel)).toEqual([]);
  expect(await readersOfNotes(story)).toEqual(['Reader A']);
  const catalog = await novel.read(readCatalog);
  expect(await novel.read(tx => feedbackOf(tx, catalog))).toMatchObject([
    {reader: {name: 'Reader C'}},
  ]);
  await undo();
  expect(await readersOfNotes(novel)).toEqual(Array(3).fill('Reader B'));
  expect(await readersOfNotes(story)).toEqual(['Reader A', 'Reader B']);
});

test('saving a profile that was deleted meanwhile keeps what was typed', async () => {
  const {novel, readerId} = await openShelf();
  await novel.run(tx => deleteReader(tx, readerId));
  await novel.run(tx =>
    saveFormEdits(tx, 'readers', [
      {id: readerId, seen: {}, changes: {phone: '+1 (555) 0100'}},
    ]),
  );
  expect(await novel.read(readReaders)).toContainEqual(
    expect.objectContaining({phone: '+1 (555) 0100', notes: 3}),
  );
});

describe('two readers of one name', () => {
  async function openWithNamesake(details) {
    const {novel, story, readerId} = await openShelf();
    const twinId = await novel.run(async tx => {
      await saveRows(tx, 'readers', [
        {id: readerId, email: 'b@example.com', info: 'Quick'},
      ]);
      return createReader(tx, {name: 'reader  b', ...details});
    });
    await novel.add(null, [{}], {readerId: twinId, sourceText: 'Too slow.'});
    return {novel, story, readerId, twinId};
  }

  test('merge into one, losing no detail, and Undo parts them', async () => {
    const {novel, readerId, twinId} = await openWithNamesake({
      email: 'work@example.com',
      phone: '555',
      info: 'Blunt',
    });
    const before = await novel.read(readReaders);
    expect(before.map(ownName)).toEqual(
      expect.arrayContaining(['Reader B', 'reader  b (2)']),
    );
    const {undo} = await novel.db.change(tx =>
      mergeReaders(tx, twinId, readerId),
    );
    expect(await readersOfNotes(novel)).toEqual(Array(4).fill('Reader B'));
    expect(await novel.read(readReader, {readerId})).toMatchObject({
      email: 'b@example.com',
      phone: '555',
      info: 'Quick\nBlunt\nwork@example.com',
    });
    expect(
      await novel.read(readFeedbackOfReader, {readerId, limit: 2}),
    ).toMatchObject([{sourceText: 'Too slow.'}, {sourceText: ''}]);
    await undo();
    expect(await novel.read(readReaders)).toEqual(before);
  });

  test('are edited as one, and what is cleared does not show again', async () => {
    const {novel, readerId, twinId} = await openWithNamesake({
      email: 'work@example.com',
      phone: '555',
      info: 'Blunt',
    });
    await novel.run(tx => mergeReaders(tx, twinId, readerId));
    async function save(changes) {
      await novel.run(async tx =>
        saveReader(tx, await readReader(tx, {readerId}), changes),
      );
      return novel.read(readReader, {readerId});
    }
    expect(await save({phone: null})).toMatchObject({
      phone: null,
      info: 'Quick\nBlunt\nwork@example.com',
    });
    expect(await save({info: 'Kind'})).toMatchObject({
      email: 'b@example.com',
      info: 'Kind',
    });
    expect(await novel.read(readConflicts)).toEqual([]);
  });

  test('are deleted as one, with the notes of both', async () => {
    const {novel, readerId, twinId} = await openWithNamesake();
    await novel.run(tx => mergeReaders(tx, twinId, readerId));
    await novel.run(tx => deleteReader(tx, readerId, {withNotes: true}));
    expect(await readersOfNotes(novel)).toEqual([]);
    expect(await novel.read(readReaders)).toHaveLength(2);
    await novel.run(tx => restoreRows(tx, 'readers', [readerId]));
    expect(await readersOfNotes(novel)).toEqual(Array(4).fill('Reader B'));
  });
});

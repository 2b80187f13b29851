import {randomUUID} from 'node:crypto';
import {addDraft, deleteDraft} from '../../src/db/drafts';
import {deleteFeedback, saveFeedback} from '../../src/db/feedback';
import {reassignNotes} from '../../src/db/notes';
import {createReader, deleteReader, mergeReaders} from '../../src/db/readers';
import {readRecentlyDeleted, restoreEntry} from '../../src/db/recently_deleted';
import {addSections, deleteSection} from '../../src/db/sections';
import {
  readNamesakeMerges,
  readRevivals,
  separateNamesakes,
} from '../../src/db/sync/conflicts';
import {deleteTag, renameTag} from '../../src/db/tags';
import {backUp} from './backup';
import {eitherOrder, serverForTests, syncInTurn} from './device';
import {cardsSeen, notesSeen} from './seen';
import {shareNovel} from './two_devices';

let clock = Date.now();
const now = () => ++clock;
const server = serverForTests({now});
const share = () => shareNovel(server, {now});

const giveTo = (note, readerId) => tx =>
  reassignNotes(tx, [note.id], {readerId});
const edit = (table, id, fields) => device => device.edit(table, id, fields);
const change = job => device => device.change(job);

describe.each(eitherOrder)('when %s syncs first', (_, sync) => {
  test('a note given to a reader keeps the feedback that the other deleted', async () => {
    const {a, b, ids, projectId, noteA, noteB} = await share();
    await a.change(giveTo(noteA, ids['Reader B']));
    await b.change(tx => deleteFeedback(tx, noteB.sessionId));
    await sync(a, b);
    expect(await notesSeen(a)).toEqual([
      'A | Reader B | First | 1 | pacing',
      'B | Reader B | First | 2 | pacing',
    ]);
    expect(await cardsSeen(b, projectId)).toEqual(['pacing 1/1']);
    expect(await b.db.read(readRevivals)).toMatchObject([
      {tableName: 'sessions', name: 'Reader B', project: 'Novel'},
    ]);
  });

  test('notes that are swapped between two readers each have one', async () => {
    const {a, b, ids, projectId, noteA, noteB} = await share();
    await a.change(giveTo(noteA, ids['Reader B']));
    await b.change(giveTo(noteB, ids['Reader A']));
    await sync(a, b);
    expect(await notesSeen(a)).toEqual([
      'A | Reader B | First | 1 | pacing',
      'B | Reader A | First | 2 | pacing',
    ]);
    expect(await cardsSeen(b, projectId)).toEqual(['pacing 2/2']);
  });

  test.each([
    [
      'moved to a section',
      ({noteA, ids}) => edit('notes', noteA.id, {sectionId: ids[3]}),
      'Reader A | First | 3',
    ],
    [
      'spread over a section',
      ({noteA, ids}) => edit('notes', noteA.id, {alsoIn: [ids[3]]}),
      'Reader A | First | 1,3',
    ],
    [
      'merged into a section',
      ({projectId, ids}) =>
        change(tx => deleteSection(tx, projectId, ids[1], ids[3])),
      'Reader A | First | 3',
    ],
    [
      'moved to a reader',
      ({noteA, ids}) => change(giveTo(noteA, ids['Reader B'])),
      'Reader B | First | 1',
    ],
    [
      'merged into a reader',
      ({ids}) =>
        change(tx => mergeReaders(tx, ids['Reader A'], ids['Reader B'])),
      'Reader B | First | 1',
    ],
    [
      'merged into a draft',
      ({projectId, ids}) =>
        change(tx => deleteDraft(tx, projectId, ids.First, ids.Second)),
      'Reader A | Second | 1',
    ],
  ])(
    'a note that is %s which the other deleted brings back that alone',
    async (_name, workOf, place) => {
      const shared = await share();
      const {a, b, ids, projectId} = shared;
      await workOf(shared)(a);
      await b.change(async tx => {
        await deleteSection(tx, projectId, ids[3]);
        await deleteDraft(tx, projectId, ids.Second);
        await deleteReader(tx, ids['Reader B']);
      });
      await sync(a, b);
      expect((await notesSeen(b))[0]).toBe(`A | ${place} | pacing`);
      expect(await b.db.read(readRevivals)).toHaveLength(1);
    },
  );

  test('a note brings back a home that its device never saw', async () => {
    const {a, b, ids, projectId, noteA} = await share();
    await a.edit('notes', noteA.id, {sectionId: ids[3]});
    const [home] = await b.change(tx => addSections(tx, projectId, ['4']));
    await b.change(tx => deleteSection(tx, projectId, ids[3], home));
    await b.change(tx => deleteSection(tx, projectId, home));
    await sync(a, b);
    expect((await notesSeen(b))[0]).toBe('A | Reader A | First | 4 | pacing');
  });

  test('a reading brings back its section, and a fix its tag', async () => {
    const {a, b, ids, projectId, noteA} = await share();
    const [{id: tagId}] = await a.rows('tags');
    await a.edit('sessions', noteA.sessionId, {readSections: [ids[3]]});
    await a.edit('fixes', randomUUID(), {
      projectId,
      tagId,
      draftId: null,
      text: 'Cut',
    });
    await b.change(tx => deleteSection(tx, projectId, ids[3]));
    await b.change(tx => deleteTag(tx, {projectId}, 'pacing'));
    await sync(a, b);
    expect(await b.db.read(readRevivals)).toMatchObject([
      {name: '3'},
      {name: 'pacing'},
    ]);
  });

  test('a restored note brings back the feedback that the other deleted', async () => {
    const {a, b, noteA} = await share();
    await a.edit('notes', noteA.id, {deletedAt: new Date(now()).toISOString()});
    await syncInTurn(a, b);
    const {entries} = (await a.db.read(readRecentlyDeleted)).find(
      kind => kind.table === 'notes',
    );
    await a.change(tx => restoreEntry(tx, entries[0]));
    await b.change(tx => deleteFeedback(tx, noteA.sessionId));
    await sync(a, b);
    expect((await notesSeen(b))[0]).toBe('A | Reader A | First | 1 | pacing');
  });

  test('a tag that is merged into one which the other deleted brings it back', async () => {
    const {a, b, novel, projectId} = await share();
    await novel.add('Reader C', [{summary: 'C', tags: ['slow']}]);
    await syncInTurn(a, b);
    await a.change(tx => renameTag(tx, {projectId}, 'slow', 'pacing'));
    await b.change(tx => deleteTag(tx, {projectId}, 'pacing'));
    await sync(a, b);
    expect(await cardsSeen(b, projectId)).toEqual(['pacing 3/3']);
  });

  const addAll = (device, projectId, reader) =>
    device.change(async tx =>
      saveFeedback(tx, {
        projectId,
        receivedOn: '2027-01-06',
        readerId: await createReader(tx, {name: 'Reader C', ...reader}),
        draftId: await addDraft(tx, projectId, 'Third'),
        lines: [
          {
            summary: 'C',
            sectionId: (await addSections(tx, projectId, ['Epilogue']))[0],
          },
        ],
      }),
    );

  const merged = async device =>
    (await device.db.read(readNamesakeMerges)).map(one => one.name);

  test('a reader, section and draft that both add become one, until they are kept apart', async () => {
    const {a, b, account, projectId} = await share();
    const restore = await backUp(server, account);
    await addAll(a, projectId);
    await addAll(b, projectId, {name: 'reader c', email: 'c@example.com'});
    await sync(a, b);
    expect(await cardsSeen(a, projectId)).toEqual(['pacing 2/3']);
    expect(await merged(a)).toEqual([
      'Epilogue',
      'Third',
      expect.stringMatching(/reader c/i),
    ]);

    await a.change(async tx =>
      separateNamesakes(tx, await readNamesakeMerges(tx)),
    );
    await sync(a, b);
    await restore();
    await sync(a, b);
    expect(await cardsSeen(b, projectId)).toEqual(['pacing 2/4']);
    expect(await merged(b)).toEqual([]);
  });

  test.each([
    [
      'have different e-mails',
      {email: 'c@example.com'},
      {email: 'd@example.com'},
    ],
    ['are anonymous', {anonymous: true}, {anonymous: true}],
    ['have a third namesake', {name: 'Reader A'}, {name: 'Reader A'}],
  ])('two new readers stay two if they %s', async (_name, first, second) => {
    const {a, b, projectId} = await share();
    await addAll(a, projectId, first);
    await addAll(b, projectId, second);
    await sync(a, b);
    expect(await merged(a)).toEqual(['Epilogue', 'Third']);
  });

  test('a namesake that was added in sight of the first stays', async () => {
    const {a, b, projectId} = await share();
    await addAll(a, projectId);
    await syncInTurn(a, b);
    await addAll(b, projectId);
    await sync(a, b);
    expect(await merged(a)).toEqual([]);
  });
});

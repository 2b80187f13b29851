import {saveFormEdits} from '../../src/db/core/form_edits';
import {
  deleteFeedback,
  readFeedback,
  saveFeedback,
} from '../../src/db/feedback';
import {addTagToNotes, deleteNotes, setNotesStatus} from '../../src/db/notes';
import {deleteProject} from '../../src/db/projects';
import {createReader, deleteReader} from '../../src/db/readers';
import {addSections, deleteSection} from '../../src/db/sections';
import {
  dismissConflicts,
  readConflicts,
  readRevivals,
} from '../../src/db/sync/conflicts';
import {deleteTag} from '../../src/db/tags';
import {writeUnsaved} from '../../src/db/unsaved';
import {tidyAtLaunch} from '../../src/sync/housekeeping';
import {codedError} from '../../src/utils/errors';
import {serverWithCalendar} from './calendar';
import {
  addFile,
  addNotes,
  addProject,
  eitherOrder,
  failToSync,
  loseReply,
  openDevice,
  openDevices,
  shownNotes,
  syncInTurn,
} from './device';
import {notesSeen} from './seen';

const {server, now, passDays} = serverWithCalendar();

const addFeedback = (device, fields, summaries) =>
  device.change(tx =>
    saveFeedback(tx, {
      ...fields,
      receivedOn: '2027-01-06',
      lines: summaries.map(summary => ({summary, sectionId: fields.sectionId})),
    }),
  );

// Two devices that hold one reader's two notes on a chapter of a subproject.
async function share() {
  const devices = await openDevices(server, 2, {now});
  const [a, b] = devices;
  const {projectId: parentId} = await addProject(a);
  const {projectId} = await addProject(a, [], {title: 'Part', parentId});
  const [sectionId] = await a.change(tx => addSections(tx, projectId, ['1']));
  const readerId = await a.change(tx => createReader(tx, {name: 'Reader A'}));
  const place = {projectId, sectionId, readerId};
  const sessionId = await addFeedback(a, place, ['One', 'Two']);
  await syncInTurn(a, b);
  const ids = (await a.rows('notes')).map(note => note.id);
  return {
    a,
    b,
    account: devices.account,
    parentId,
    place,
    sessionId,
    ids,
    ...place,
  };
}

const news = async device =>
  (await device.db.read(readRevivals)).map(one => one.name ?? one.tableName);

describe.each(eitherOrder)('when %s syncs first', (_, sync) => {
  test('a deleted project comes back whole for new notes and a file, and both are told', async () => {
    const {a, b, parentId, projectId} = await share();
    await a.change(tx => deleteProject(tx, parentId));
    await addNotes(b, projectId, Array(50).fill('New'));
    const fileId = await addFile(b, projectId, 'Dear writer');
    await sync(a, b);

    expect(await shownNotes(a)).toHaveLength(52);
    expect(await a.fetchFile(fileId)).toBe(fileId);
    expect([await news(a), await news(b)]).toEqual([['Novel'], ['Novel']]);
    await a.change(async tx => dismissConflicts(tx, await readRevivals(tx)));
    await syncInTurn(a, b);
    expect(await news(b)).toEqual([]);
  });

  test('a flag, a tick or emptied text brings nothing back', async () => {
    const {a, b, parentId, ids} = await share();
    await a.edit('notes', ids[0], {comment: 'Cut it'});
    await syncInTurn(a, b);
    await a.change(tx => deleteProject(tx, parentId));
    await b.edit('notes', ids[0], {flagged: true, comment: ''});
    await b.change(tx => setNotesStatus(tx, ids, 'complete'));
    await sync(a, b);
    expect(await shownNotes(b)).toEqual([]);
  });

  test('tagging brings back the tag, and no deleted note', async () => {
    const {a, b, projectId, ids} = await share();
    await a.change(tx => addTagToNotes(tx, [ids[0]], 'pacing'));
    await syncInTurn(a, b);
    await a.change(tx => deleteNotes(tx, [ids[0]]));
    await a.change(tx => deleteTag(tx, {projectId}, 'pacing'));
    await b.change(tx => addTagToNotes(tx, ids, 'voice'));
    await b.change(tx => addTagToNotes(tx, ids, 'pacing'));
    await sync(a, b);
    expect(await shownNotes(a)).toEqual(['Two']);
    expect(await news(a)).toEqual(['pacing']);
  });

  test('a comment brings back its note with the feedback and reader that went with it', async () => {
    const {a, b, readerId, ids} = await share();
    await a.change(tx => deleteReader(tx, readerId, {withNotes: true}));
    await b.edit('notes', ids[0], {comment: 'Cut it'});
    await sync(a, b);
    expect(await shownNotes(a)).toEqual(['One', 'Two']);
    expect(await a.rows('readers')).toMatchObject([{deletedAt: null}]);
  });

  test('a section and a reader come back for new feedback, and not for a comment', async () => {
    const {a, b, place, projectId, sectionId, readerId, ids} = await share();
    const deleteBoth = () =>
      a.change(async tx => {
        await deleteSection(tx, projectId, sectionId);
        await deleteReader(tx, readerId);
      });
    await deleteBoth();
    await addFeedback(b, place, ['Three']);
    await sync(a, b);
    expect(await news(a)).toEqual(['1', 'Reader A']);

    await deleteBoth();
    await b.edit('notes', ids[0], {comment: 'Cut it'});
    await sync(a, b);
    expect(await news(a)).toEqual([]);
  });
});

test('a project stays deleted if its deleter had seen the work', async () => {
  const {a, b, parentId, projectId} = await share();
  await addNotes(b, projectId, ['Its reply is lost']);
  await failToSync(b, loseReply);
  await a.sync();
  await addNotes(a, projectId, ['Never sent']);
  await a.change(tx => deleteProject(tx, parentId));
  await syncInTurn(a, b, a);
  expect(await shownNotes(a)).toEqual([]);
});

test('of a purged project, only what unsent work needs comes back', async () => {
  const {a, b, account, parentId, projectId, ids} = await share();
  await a.change(tx => deleteProject(tx, parentId));
  await a.sync();
  passDays(31);
  await server.purge();
  await a.sync();

  await addNotes(b, projectId, ['New']);
  await b.edit('notes', ids[0], {comment: 'Cut it'});
  const fileId = await addFile(b, projectId, 'Dear writer');
  // One row a page, and cut short on the way.
  let pages = 0;
  await failToSync(b, (request, deliver) =>
    ++pages > 4
      ? Promise.reject(codedError('timeout'))
      : deliver({...request, params: {...request.params, limit: 1}}),
  );
  await tidyAtLaunch(b, {isSyncOn: true});
  await b.sync();
  await server.purge();

  const fresh = await openDevice(server, account, {now});
  await syncInTurn(a, fresh);
  expect(await notesSeen(fresh)).toEqual([
    'One | Reader A | - | 1 | -',
    'New | - | - | - | -',
  ]);
  expect(await news(fresh)).toEqual(['Novel']);
  expect(await a.dump()).toEqual(await fresh.dump());
  expect(String(fresh.files.bytes.get(await fresh.fetchFile(fileId)))).toBe(
    'Dear writer',
  );
});

test('an unsaved form keeps its feedback through a purge that its device never saw coming', async () => {
  const {a, b, parentId, projectId, sessionId} = await share();
  const route = {name: 'FeedbackForm', params: {projectId, sessionId}};
  await b.db.transaction(async tx =>
    writeUnsaved(tx, 'feedback', {
      route,
      snapshot: await readFeedback(tx, {sessionId}),
    }),
  );
  await a.change(tx => deleteProject(tx, parentId));
  await a.sync();
  passDays(31);
  await server.purge();
  await syncInTurn(b, a);
  expect(await shownNotes(a)).toEqual(['One', 'Two']);
});

test('a form saves although a line’s note was purged, and that line’s text is kept', async () => {
  const {a, b, sessionId, ids} = await share();
  const original = await b.db.read(tx => readFeedback(tx, {sessionId}));
  await a.change(tx => deleteNotes(tx, [ids[0]]));
  await a.sync();
  passDays(31);
  await server.purge();
  await b.sync();

  const lines = original.lines.map(line => ({
    ...line,
    summary: `${line.summary} again`,
  }));
  await b.change(tx => saveFeedback(tx, {...original, lines}, original));
  await b.sync();
  await server.purge();
  await a.sync();
  expect(await shownNotes(a)).toEqual(['Two again']);
  expect(await a.db.read(readConflicts)).toMatchObject([
    {text: 'One again', canRestore: false},
  ]);
});

describe('a form that was left until after the purge', () => {
  async function purgedWithForms() {
    const shared = await share();
    const {a, b, readerId, sessionId} = shared;
    const [reader] = await b.rows('readers');
    const original = await b.db.read(tx => readFeedback(tx, {sessionId}));
    const purge = async job => {
      await a.change(job);
      await syncInTurn(a, b);
      passDays(31);
      await server.purge();
      await b.sync();
    };
    return {a, b, readerId, sessionId, reader, original, purge};
  }

  test('brings back its reader', async () => {
    const {a, b, readerId: id, reader: seen, purge} = await purgedWithForms();
    await purge(tx => deleteReader(tx, id));
    await b.change(tx =>
      saveFormEdits(tx, 'readers', [{id, seen, changes: {info: 'Poet'}}]),
    );
    await syncInTurn(b, a);
    expect(await a.rows('readers')).toMatchObject([
      {name: 'Reader A', info: 'Poet', deletedAt: null},
    ]);
  });

  test('saves its feedback anew, under its reader', async () => {
    const {a, b, readerId, sessionId, original, purge} =
      await purgedWithForms();
    await purge(tx => deleteFeedback(tx, sessionId));
    const lines = [...original.lines, {summary: 'Three'}];
    const id = await b.change(tx =>
      saveFeedback(tx, {...original, lines}, original),
    );
    await syncInTurn(b, a);
    expect(
      await a.db.read(tx => readFeedback(tx, {sessionId: id})),
    ).toMatchObject({
      readerId,
      lines: [{summary: 'One'}, {summary: 'Two'}, {summary: 'Three'}],
    });
  });
});

test('a deletion that was purged before it was sent still yields to new work', async () => {
  const {a, b, parentId, projectId} = await share();
  await a.change(tx => deleteProject(tx, parentId));
  await addNotes(b, projectId, ['New']);
  await b.sync();
  passDays(31);
  await tidyAtLaunch(a, {isSyncOn: false});
  await syncInTurn(a, b);
  expect(await shownNotes(a)).toEqual(['One', 'Two', 'New']);
  expect(await b.dump()).toEqual(await a.dump());
});

describe('a form that was open while a pull deleted its project', () => {
  async function deletedByPull() {
    const shared = await share();
    await shared.a.change(tx => deleteProject(tx, shared.parentId));
    await syncInTurn(shared.a, shared.b);
    return shared;
  }

  test.each([
    ['new feedback', ({b, place}) => addFeedback(b, place, ['Three'])],
    [
      'a comment',
      ({b, ids: [id]}) =>
        b.change(tx =>
          saveFormEdits(tx, 'notes', [
            {id, seen: {}, changes: {comment: 'Cut'}},
          ]),
        ),
    ],
  ])('brings it back by saving %s', async (_, save) => {
    const shared = await deletedByPull();
    await save(shared);
    await syncInTurn(shared.b, shared.a);
    expect(await shownNotes(shared.a)).toContain('Two');
    expect(await news(shared.a)).toEqual(['Novel']);
  });

  test('is refused once the project is purged', async () => {
    const {b, place} = await deletedByPull();
    passDays(31);
    await server.purge();
    await b.sync();
    await expect(addFeedback(b, place, ['Three'])).rejects.toMatchObject({
      code: 'project_gone',
    });
  });
});

test('a form brings back the reader and section that it chose, if a pull deleted them', async () => {
  const {a, b, place, projectId, sectionId, readerId} = await share();
  await a.change(tx => deleteSection(tx, projectId, sectionId));
  await a.change(tx => deleteReader(tx, readerId));
  await syncInTurn(a, b);
  await addFeedback(b, place, ['Three']);
  expect((await notesSeen(b))[2]).toBe('Three | Reader A | - | 1 | -');
  expect(await news(b)).toEqual(['1', 'Reader A']);
});

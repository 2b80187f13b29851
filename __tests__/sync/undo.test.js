import {deleteNotes, setNotesStatus} from '../../src/db/notes';
import {addSections, deleteSection} from '../../src/db/sections';
import {deleteRows, saveRows} from '../../src/db/core/write';
import {rowState} from '../../src/rules/row_states';
import {serverWithCalendar} from './calendar';
import {
  addProject,
  openDevice,
  openDevices,
  shownNotes,
  syncInTurn,
} from './device';

const {server, now, passDays} = serverWithCalendar();

async function share() {
  const devices = await openDevices(server, 2, {now});
  const [a, b] = devices;
  const {projectId, noteIds: ids} = await addProject(a, ['One', 'Two']);
  await syncInTurn(a, b);

  // The first device takes `job` back after it has heard of the second's `later`.
  async function undoAfter(job, later) {
    const {undo} = await a.db.change(job);
    passDays(0.001);
    await b.change(later);
    await syncInTurn(a, b, a);
    await undo();
    await syncInTurn(a, b);
    expect(await a.dump()).toEqual(await b.dump());
  }
  return {a, b, projectId, ids, undoAfter, account: devices.account};
}

describe('Undo after a sync', () => {
  test('leaves the text that another device has typed since, and takes back the rest', async () => {
    const {
      b,
      ids: [id],
      undoAfter,
    } = await share();
    await undoAfter(
      tx => saveRows(tx, 'notes', [{id, summary: 'Mine', flagged: true}]),
      tx => saveRows(tx, 'notes', [{id, summary: 'Theirs'}]),
    );
    expect((await b.rows('notes'))[0]).toMatchObject({
      summary: 'Theirs',
      flagged: false,
    });
  });

  test('leaves a note that another device reopened, and takes back the others', async () => {
    const {a, b, ids, undoAfter} = await share();
    await a.change(tx => setNotesStatus(tx, ids, 'complete'));
    await syncInTurn(a, b);
    await undoAfter(
      tx => setNotesStatus(tx, ids, 'declined'),
      tx => setNotesStatus(tx, [ids[0]], 'open'),
    );
    expect(await b.rows('notes')).toMatchObject([
      {status: 'open', completedAt: null},
      {status: 'complete'},
    ]);
  });

  test('does not bring back a section that another device merged', async () => {
    const {a, b, projectId, undoAfter} = await share();
    const [home, id] = await a.change(tx =>
      addSections(tx, projectId, ['1', '2']),
    );
    await syncInTurn(a, b);
    await undoAfter(
      tx => deleteSection(tx, projectId, id),
      tx => deleteSection(tx, projectId, id, home),
    );
    expect((await b.rows('sections')).map(rowState)).toEqual([
      'live',
      'merged',
    ]);
  });

  test('brings back a note’s feedback, which another device has deleted since', async () => {
    const {b, ids, undoAfter} = await share();
    const [{id}] = await b.rows('sessions');
    await undoAfter(
      tx => deleteNotes(tx, ids),
      tx => deleteRows(tx, 'sessions', [id]),
    );
    expect(await b.rows('sessions')).toMatchObject([{deletedAt: null}]);
  });

  test('passes over a note that was purged since', async () => {
    const {a, b, ids} = await share();
    const {undo} = await a.db.change(tx => setNotesStatus(tx, ids, 'complete'));
    await b.change(tx => deleteNotes(tx, [ids[0]]));
    await b.sync();
    passDays(31);
    await server.purge();
    await a.sync();
    await undo();
    expect((await a.rows('notes')).map(note => note.status)).toEqual([
      undefined,
      'open',
    ]);
  });

  test('brings back a note whose time of deletion the backend lowered', async () => {
    const {b, ids, account} = await share();
    const ahead = await openDevice(server, account, {now: () => now() * 1.1});
    await ahead.sync();
    const {undo} = await ahead.db.change(tx => deleteNotes(tx, ids));
    await ahead.sync();
    await undo();
    await syncInTurn(ahead, b);
    expect(await shownNotes(b)).toEqual(['One', 'Two']);
  });
});

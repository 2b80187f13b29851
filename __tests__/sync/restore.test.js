import {deleteNotes} from '../../src/db/notes';
import {deleteProject} from '../../src/db/projects';
import {addSections, deleteSection} from '../../src/db/sections';
import {rowState} from '../../src/rules/row_states';
import {tidyAtLaunch} from '../../src/sync/housekeeping';
import {backUp} from './backup';
import {
  addFile,
  addNotes,
  addProject,
  openDevice,
  openDevices,
  serverForTests,
  shownNotes,
  syncInTurn,
} from './device';

const DAY_MS = 86_400_000;
// It stands still, so cursors run ahead of it and a new history repeats them.
let clock = Date.now();
const now = () => clock;
const server = serverForTests({now});

async function share(summaries = ['One', 'Two']) {
  const devices = await openDevices(server, 2, {now});
  const [a, b] = devices;
  const project = await addProject(a, summaries);
  await syncInTurn(a, b);
  const {account} = devices;
  async function onBackend() {
    const fresh = await openDevice(server, account, {now});
    await fresh.sync();
    return fresh;
  }
  return {a, b, account, onBackend, ...project};
}

test('is noticed although the new history has come as far as the lost one', async () => {
  const {a, b, account, onBackend, projectId} = await share();
  const restore = await backUp(server, account);
  await addNotes(a, projectId, ['Lost']);
  await a.sync();
  await restore();
  await addNotes(b, projectId, ['After']);
  await syncInTurn(b, a, b);
  expect(await shownNotes(await onBackend())).toEqual([
    'One',
    'Two',
    'Lost',
    'After',
  ]);
  expect(await b.dump()).toEqual(await a.dump());
});

test('merges the two histories, and lists only text that was truly overwritten', async () => {
  const {a, b, account, onBackend, noteIds} = await share([
    'One',
    'Two',
    'Three',
  ]);
  const restore = await backUp(server, account);
  for (const summary of ['First try', 'Second try']) {
    await a.edit('notes', noteIds[0], {summary});
    await a.sync();
  }
  await a.edit('notes', noteIds[1], {comment: 'Before'});
  await a.change(tx => deleteNotes(tx, [noteIds[2]]));
  await a.sync();
  await restore();

  clock += 1000;
  await b.edit('notes', noteIds[0], {flagged: true});
  await b.edit('notes', noteIds[1], {comment: 'After'});
  await syncInTurn(b, a);
  const fresh = await onBackend();
  expect(await fresh.rows('notes')).toMatchObject([
    {summary: 'Second try', flagged: true},
    {comment: 'After'},
    {deletedAt: expect.any(String)},
  ]);
  expect(await fresh.rows('conflicts')).toMatchObject([{text: 'Before'}]);
});

test('does not let the purge empty a project that was brought back since', async () => {
  const {a, account, onBackend, projectId} = await share(
    Array(100).fill('Slow'),
  );
  const fileId = await addFile(a, projectId, 'Dear writer');
  const {undo} = await a.db.change(tx => deleteProject(tx, projectId));
  await a.sync();
  const restore = await backUp(server, account);
  await undo();
  await a.sync();

  clock += 31 * DAY_MS;
  await restore();
  await server.purge();
  await a.sync();
  await server.purge();
  const fresh = await onBackend();
  expect(await shownNotes(fresh)).toHaveLength(100);
  expect(await fresh.fetchFile(fileId)).toBe(fileId);
  expect(await fresh.rows('conflicts')).toEqual([]);
});

test('is noticed by a device that has purged meanwhile', async () => {
  const {a, account, onBackend, projectId, noteIds} = await share();
  const restore = await backUp(server, account);
  await addNotes(a, projectId, ['Lost']);
  await a.change(tx => deleteNotes(tx, [noteIds[0]]));
  await a.sync();
  await restore();
  clock += 31 * DAY_MS;
  await tidyAtLaunch(a, {isSyncOn: false});
  await a.sync();
  expect(await shownNotes(await onBackend())).toEqual(['Two', 'Lost']);
});

test('keeps text that was typed before a deletion which has since been purged', async () => {
  const {a, b, account, onBackend, noteIds} = await share();
  const restore = await backUp(server, account);
  await b.edit('notes', noteIds[0], {summary: 'Typed offline'});
  clock += 1000;
  await a.change(tx => deleteNotes(tx, [noteIds[0]]));
  await a.sync();
  clock += 31 * DAY_MS;
  await server.purge();
  await a.sync();
  await restore();
  await syncInTurn(b, a);
  expect(await shownNotes(await onBackend())).toEqual(['Typed offline', 'Two']);
});

test('does not redo a merge that was undone', async () => {
  const {a, b, account, projectId} = await share();
  const [home, id] = await a.change(tx =>
    addSections(tx, projectId, ['1', '2']),
  );
  await a.sync();
  const restore = await backUp(server, account);
  const {undo} = await a.db.change(tx =>
    deleteSection(tx, projectId, id, home),
  );
  await syncInTurn(a, b);
  await undo();
  await a.sync();
  await restore();
  await syncInTurn(a, b, a);
  expect((await a.rows('sections')).map(rowState)).toEqual(['live', 'live']);
});

test('an edit from a clock years ahead still beats the lost version that it replaced', async () => {
  const {account, onBackend} = await share(['One']);
  const aheadBy = days =>
    openDevice(server, account, {now: () => clock + days * DAY_MS});
  const [fast, wrong] = [await aheadBy(0.25), await aheadBy(5 * 365)];
  const restore = await backUp(server, account);
  await fast.sync();
  const [{id}] = await fast.rows('notes');
  await fast.edit('notes', id, {priority: 'low'});
  await syncInTurn(fast, wrong);
  await wrong.edit('notes', id, {priority: 'high'});
  await restore();
  await syncInTurn(wrong, fast, wrong);
  expect(await (await onBackend()).rows('notes')).toMatchObject([
    {priority: 'high'},
  ]);
});

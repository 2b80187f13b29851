import keyBy from 'lodash/keyBy';
import {readAgreement} from '../../src/db/agreement';
import {readCatalog} from '../../src/db/catalog';
import {addDraft, makeDraftCurrent} from '../../src/db/drafts';
import {deleteNotes, setNotesStatus} from '../../src/db/notes';
import {addSections, moveSection} from '../../src/db/sections';
import {
  dismissConflicts,
  readConflicts,
  restoreConflict,
} from '../../src/db/sync/conflicts';
import {eraseData} from '../../src/db/sync/ownership';
import {retryFailures} from '../../src/sync/cycle';
import {saveFormEdits} from '../../src/db/core/form_edits';
import {codedError} from '../../src/utils/errors';
import {
  addNotes,
  addProject,
  loseReply,
  onPush,
  openDevice,
  openDevices,
  plainNetwork,
  serverForTests,
  syncInTurn,
} from './device';

const server = serverForTests();

const summaries = async device =>
  (await device.rows('notes')).map(note => note.summary);
const conflictsOn = device => device.db.read(readConflicts);

// Two devices that hold the same note. The second one's clock is an hour ahead.
async function sharedNote() {
  const account = await server.registerPremium();
  const early = await openDevice(server, account);
  const late = await openDevice(server, account, {
    now: () => Date.now() + 3_600_000,
  });
  const {noteIds} = await addProject(early, ['Too slow']);
  await syncInTurn(early, late);
  return {early, late, id: noteIds[0]};
}

test('a new device gets every row, across pages and batches', async () => {
  const [a, b] = await openDevices(server, 2);
  const {projectId} = await addProject(a);
  await addNotes(
    a,
    projectId,
    Array.from({length: 1200}, (_, n) => ({summary: `😀 ${n}`, tags: ['POV']})),
  );
  await syncInTurn(a, b);

  expect(await b.dump()).toEqual(await a.dump());
  expect(await a.status()).toMatchObject({
    pending: 0,
    syncedAt: expect.any(String),
  });
});

test('a row that changes during a long pull ends current', async () => {
  const [a, b] = await openDevices(server, 2);
  const {noteIds} = await addProject(a, Array(120).fill('Too slow'));
  await a.sync();
  let pages = 0;
  b.network = async (request, deliver) => {
    if (++pages > 115 && pages < 130) {
      await a.edit('notes', noteIds[0], {location: `p. ${pages}`});
      await a.edit('notes', noteIds[1], {location: `p. ${pages}`});
      await a.sync();
    }
    return deliver({...request, params: {...request.params, limit: 1}});
  };
  await b.sync();
  expect(await b.dump()).toEqual(await a.dump());
});

test('two offline devices end with one card, one current draft and one order', async () => {
  const [a, b] = await openDevices(server, 2);
  const {projectId} = await addProject(a);
  const sections = await a.change(tx =>
    addSections(tx, projectId, ['A', 'B', 'C']),
  );
  const drafts = [];
  for (const label of ['First', 'Second', 'Third']) {
    drafts.push(await a.change(tx => addDraft(tx, projectId, label)));
  }
  await syncInTurn(a, b);

  for (const [index, device] of [a, b].entries()) {
    await addNotes(device, projectId, [{summary: 'Drags', tags: ['pacing']}]);
    await device.change(async tx => {
      await makeDraftCurrent(tx, projectId, drafts[index + 1]);
      await moveSection(tx, projectId, sections[index + 1], 0);
    });
  }
  await syncInTurn(a, b, a);

  const views = [];
  for (const device of [a, b]) {
    const {cards} = await device.db.read(tx => readAgreement(tx, {projectId}));
    const {draft, section} = await device.db.read(tx =>
      readCatalog(tx, {projectId}),
    );
    expect(cards).toMatchObject([{tag: {name: 'pacing'}, notes: 2}]);
    expect(await device.status()).toMatchObject({
      pending: 0,
      failed: 0,
    });
    expect(await conflictsOn(device)).toEqual([]);
    views.push({
      current: draft.filter(one => one.isCurrent).map(one => one.name),
      order: section.map(one => one.name),
    });
  }
  expect(views[0]).toEqual({
    current: [expect.any(String)],
    order: ['B', 'C', 'A'],
  });
  expect(views[1]).toEqual(views[0]);
});

test('a pull leaves an unsent edit in view', async () => {
  const {early, late, id} = await sharedNote();
  await late.edit('notes', id, {summary: 'Mine'});
  await early.edit('notes', id, {flagged: true});
  await early.sync();
  late.network = onPush(() => Promise.reject(codedError('timeout')));
  await expect(late.sync()).rejects.toMatchObject({code: 'timeout'});
  expect(await summaries(late)).toEqual(['Mine']);
});

test('the echo of a device’s own changes refreshes no screen', async () => {
  const {early, id} = await sharedNote();
  await early.edit('notes', id, {flagged: true});
  const touched = [];
  early.db.subscribe(commit => touched.push(...commit.touched));
  await early.sync();
  expect(touched).toEqual([]);
});

describe('overwritten text', () => {
  test('is offered on both devices, and Restore keeps the other edit', async () => {
    const {early, late, id} = await sharedNote();
    await early.edit('notes', id, {comment: 'Cut the ferry scene'});
    await late.edit('notes', id, {comment: 'Keep it'});
    await late.change(tx => setNotesStatus(tx, [id], 'complete'));
    await syncInTurn(early, late, early);

    const [conflict] = await conflictsOn(late);
    expect(await conflictsOn(early)).toMatchObject([
      {text: 'Cut the ferry scene', current: 'Keep it', canRestore: true},
    ]);
    await late.change(tx => restoreConflict(tx, conflict));
    await syncInTurn(late, early);

    expect(await early.rows('notes')).toMatchObject([
      {comment: 'Cut the ferry scene', status: 'complete'},
    ]);
    expect(await conflictsOn(early)).toEqual([]);
  });

  test('brings back a note that was deleted since', async () => {
    const {early, late, id} = await sharedNote();
    await early.edit('notes', id, {summary: 'Far too slow'});
    await late.edit('notes', id, {summary: 'A bit slow'});
    await syncInTurn(early, late);
    await late.change(tx => deleteNotes(tx, [id]));
    await syncInTurn(late, early);

    const [conflict] = await conflictsOn(early);
    expect(conflict).toMatchObject({current: null, canRestore: true});
    await early.change(tx => restoreConflict(tx, conflict));
    await syncInTurn(early, late);
    expect(await late.rows('notes')).toMatchObject([
      {summary: 'Far too slow', deletedAt: null},
    ]);
  });

  test('includes what arrived while a form was open', async () => {
    const {early, late, id} = await sharedNote();
    const [seen] = await early.rows('notes');
    await late.edit('notes', id, {comment: 'Theirs'});
    await syncInTurn(late, early);

    const changes = {summary: 'Far too slow', comment: 'Mine'};
    await early.change(tx => saveFormEdits(tx, 'notes', [{id, seen, changes}]));
    await syncInTurn(early, late);
    expect(await conflictsOn(late)).toMatchObject([
      {text: 'Theirs', current: 'Mine', context: 'Far too slow'},
    ]);
  });

  test('can be kept together with the text that won, where both fit', async () => {
    const {early, late, id} = await sharedNote();
    await early.edit('notes', id, {comment: 'One', location: 'a'.repeat(40)});
    await late.edit('notes', id, {comment: 'Two', location: 'b'.repeat(40)});
    await syncInTurn(early, late);
    const {comment, location} = keyBy(await conflictsOn(late), 'field');
    expect(location.both).toBeNull();
    await late.change(tx => restoreConflict(tx, comment, comment.both));
    await syncInTurn(late, early);
    expect(await early.rows('notes')).toMatchObject([{comment: 'Two\n\nOne'}]);
    expect(await conflictsOn(early)).toMatchObject([{field: 'location'}]);
  });

  test('goes from every device once dismissed', async () => {
    const {early, late, id} = await sharedNote();
    await early.edit('notes', id, {summary: 'One'});
    await late.edit('notes', id, {summary: 'Two'});
    await syncInTurn(early, late);
    const [conflict] = await conflictsOn(late);
    await late.change(tx => dismissConflicts(tx, [conflict]));
    await syncInTurn(late, early);
    expect(await conflictsOn(early)).toEqual([]);
    expect(await summaries(early)).toEqual(['Two']);
  });
});

describe('a device never conflicts with itself', () => {
  test('after a lost reply', async () => {
    const {early, id} = await sharedNote();
    await early.edit('notes', id, {summary: 'One'});
    early.network = loseReply;
    await expect(early.sync()).rejects.toMatchObject({code: 'timeout'});
    expect(
      await early.all('SELECT attempts, lastError FROM syncQueue'),
    ).toEqual([{attempts: 1, lastError: 'timeout'}]);

    await early.edit('notes', id, {summary: 'Two'});
    early.network = plainNetwork;
    await early.sync();
    expect(await summaries(early)).toEqual(['Two']);
    expect(await early.rows('conflicts')).toEqual([]);
  });

  test('after an edit during a push', async () => {
    const {early, late, id} = await sharedNote();
    await early.edit('notes', id, {summary: 'One'});
    early.network = onPush(async (request, deliver) => {
      early.network = plainNetwork;
      await early.edit('notes', id, {summary: 'Two'});
      return deliver(request);
    });
    await syncInTurn(early, late);
    expect(await summaries(late)).toEqual(['Two']);
    expect(await late.rows('conflicts')).toEqual([]);
  });
});

test('a refused item is listed, holds up no other, and goes on a retry', async () => {
  const [a, b] = await openDevices(server, 2);
  const {noteIds} = await addProject(a, ['One', 'Two', 'Three']);
  a.network = onPush((request, deliver) => {
    const item = request.data.items.find(({rowId}) => rowId === noteIds[1]);
    item.payload.fromNewerApp = true;
    return deliver(request);
  });
  await syncInTurn(a, a, b);
  expect(await summaries(b)).toEqual(['One', 'Three']);
  expect(await a.status()).toMatchObject({
    pending: 1,
    failures: [{table: 'notes', name: 'Two', code: 'unknown_field'}],
  });

  a.network = plainNetwork;
  await retryFailures(a.db);
  await syncInTurn(a, b);
  expect(await summaries(b)).toEqual(['One', 'Two', 'Three']);
  expect(await a.status()).toMatchObject({pending: 0, failed: 0});
});

test('a 413 halves the batch, and fails only an item that is too large alone', async () => {
  const [a, b] = await openDevices(server, 2);
  await addProject(a, [
    'One',
    {summary: 'Two', comment: 'x'.repeat(2000)},
    '3',
  ]);
  a.network = onPush((request, deliver) =>
    JSON.stringify(request.data).length > 2000
      ? Promise.reject(codedError('too_large', {status: 413}))
      : deliver(request),
  );
  await syncInTurn(a, b);
  expect(await summaries(b)).toEqual(['One', '3']);
  expect((await a.status()).failures).toMatchObject([{name: 'Two'}]);
});

test('the longest pasted texts go in pushes that the backend accepts', async () => {
  const [a, b] = await openDevices(server, 2);
  const {projectId} = await addProject(a);
  for (let count = 0; count < 6; count++) {
    const id = await addNotes(a, projectId, []);
    await a.edit('sessions', id, {sourceText: '😀'.repeat(200_000)});
  }
  const sizes = [];
  a.network = onPush((request, deliver) => {
    sizes.push(Buffer.byteLength(JSON.stringify(request.data)));
    return deliver(request);
  });
  await syncInTurn(a, b);
  expect(Math.max(...sizes)).toBeLessThan(2 ** 21);
  expect(await b.rows('sessions')).toEqual(await a.rows('sessions'));
});

test('a new epoch sends a restored backend all that it lacks', async () => {
  const [a] = await openDevices(server, 1);
  await addProject(a, ['One', 'Two']);
  await a.sync();

  // An empty account under another epoch is what an old backup looks like.
  const restored = await server.registerPremium();
  await a.signIn(restored);
  a.network = async (request, deliver) => ({
    ...(await deliver(request)),
    epoch: 'after the restore',
  });
  await a.sync();

  const b = await openDevice(server, restored);
  await b.sync();
  expect(await summaries(b)).toEqual(['One', 'Two']);
});

test('a cursor made by an app with fewer fields is not used', async () => {
  const {late} = await sharedNote();
  await late.all(
    `UPDATE deviceValues SET json = json_remove(json, '$.fields.conflicts')
    WHERE key = 'cursor'`,
  );
  let received = 0;
  late.network = async (request, deliver) => {
    const page = await deliver(request);
    received += page.rows.length;
    return page;
  };
  await late.sync();
  expect(received).toBe(3);
});

test('a table that this app does not know is ignored', async () => {
  const [a, b] = await openDevices(server, 2);
  await addProject(a, ['One']);
  await a.sync();
  b.network = async (request, deliver) => {
    const page = await deliver(request);
    const row = {id: 'x', updatedAt: page.next};
    return {...page, rows: [{table: 'constructor', row}, ...page.rows]};
  };
  await b.sync();
  expect(await summaries(b)).toEqual(['One']);
});

test('a reply that arrives after an erase is dropped', async () => {
  const {early, late, id} = await sharedNote();
  await early.edit('notes', id, {flagged: true});
  await early.sync();
  const stop = new AbortController();
  late.network = async (request, deliver) => {
    const reply = await deliver(request);
    stop.abort();
    await late.db.transaction(tx => eraseData(tx, null));
    return reply;
  };
  await expect(late.sync({signal: stop.signal})).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(await late.rows('notes')).toEqual([]);
  expect(await late.all('SELECT * FROM deviceValues')).toEqual([]);
});

test('lapsed premium keeps the data and the queue', async () => {
  const devices = await openDevices(server, 1);
  const [a] = devices;
  await addProject(a, ['One']);
  await devices.account.buy('refunded');
  await expect(a.sync()).rejects.toMatchObject({code: 'premium_required'});
  expect(await a.status()).toMatchObject({pending: 3, failed: 0});
  expect(await summaries(a)).toEqual(['One']);
});

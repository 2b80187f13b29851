import fc from 'fast-check';
import {readAgreement} from '../../src/db/agreement';
import {readCatalog} from '../../src/db/catalog';
import {addDraft, makeDraftCurrent} from '../../src/db/drafts';
import {addTagToNotes, deleteNotes, setNotesStatus} from '../../src/db/notes';
import {deleteProject} from '../../src/db/projects';
import {addSections, moveSection} from '../../src/db/sections';
import {readConflicts, restoreConflict} from '../../src/db/sync/conflicts';
import {deleteTag, untagNotes} from '../../src/db/tags';
import {codedError} from '../../src/utils/errors';
import {
  addNotes,
  addProject,
  openDevice,
  plainNetwork,
  serverForTests,
  syncInTurn,
} from './device';

// For a long run: SYNC_HISTORIES=2000 npx jest __tests__/sync/histories
const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 25);
const HOUR_MS = 3_600_000;
const TAGS = ['pacing', 'Pacing', 'ending'];

const server = serverForTests();

const choose = (list, pick) => list[pick % list.length];
const liveRows = async (device, table) =>
  (await device.rows(table)).filter(row => !row.deletedAt);

// Text may go only when a user replaces or deletes it with it before their eyes.
function createLedger() {
  const typed = new Map();
  const givenUp = new Set();
  return {
    typed,
    givenUp,
    deletedNotes: new Set(),
    notes: new Map(),
    type(projectId) {
      const text = `text ${typed.size}`;
      typed.set(text, projectId);
      return text;
    },
    giveUp: (...texts) => texts.forEach(text => givenUp.add(text)),
  };
}

const retype = (table, field) => [
  table,
  ({device, row, ledger}) => {
    ledger.giveUp(row[field]);
    const text = ledger.type(row.projectId ?? row.id);
    return device.edit(table, row.id, {[field]: text});
  },
];

const changing = (table, job) => [
  table,
  ({device, row, pick}) => device.change(tx => job(tx, row, pick)),
];

// Each acts on one live row of its table.
const EDITS = {
  summary: retype('notes', 'summary'),
  comment: retype('notes', 'comment'),
  title: retype('projects', 'title'),
  sectionName: retype('sections', 'name'),
  tick: changing('notes', (tx, {id, status}) =>
    setNotesStatus(tx, [id], status === 'open' ? 'complete' : 'open'),
  ),
  tag: changing('notes', (tx, {id}, pick) =>
    addTagToNotes(tx, [id], choose(TAGS, pick)),
  ),
  untag: changing('notes', (tx, {id}) => untagNotes(tx, [id], 'pacing')),
  deleteTag: changing('tags', (tx, tag) =>
    deleteTag(tx, tag, tag.name.toLowerCase()),
  ),
  addSection: changing('projects', (tx, {id}, pick) =>
    addSections(tx, id, ['Chapter'], pick % 3),
  ),
  moveSection: changing('sections', (tx, {projectId, id}, pick) =>
    moveSection(tx, projectId, id, pick % 3),
  ),
  addDraft: changing('projects', async (tx, {id}) =>
    makeDraftCurrent(tx, id, await addDraft(tx, id, 'Draft')),
  ),
  chooseDraft: changing('drafts', (tx, {projectId, id}) =>
    makeDraftCurrent(tx, projectId, id),
  ),
  addNote: [
    'projects',
    async ({device, row, ledger}) => {
      await addNotes(device, row.id, [ledger.type(row.id)]);
      for (const note of await liveRows(device, 'notes')) {
        ledger.notes.set(note.id, note.projectId);
      }
    },
  ],
  deleteNote: [
    'notes',
    async ({device, row, ledger, pick}) => {
      ledger.giveUp(row.summary, row.comment);
      ledger.deletedNotes.add(row.id);
      const {undo} = await device.db.change(tx => deleteNotes(tx, [row.id]));
      return pick % 3 === 0 && undo();
    },
  ],
  deleteProject: [
    'projects',
    ({device, row, ledger, pick}) => {
      if (pick % 4 === 1) {
        ledger.giveUp(row.title);
        return device.change(tx => deleteProject(tx, row.id));
      }
    },
  ],
  restore: [
    'conflicts',
    async ({device, ledger, pick}) => {
      const conflict = choose(await device.db.read(readConflicts), pick);
      if (conflict?.canRestore) {
        ledger.giveUp(conflict.current);
        await device.change(tx => restoreConflict(tx, conflict));
      }
    },
  ],
};

async function edit(device, ledger, {kind, pick}) {
  const [table, act] = EDITS[kind];
  const row = choose(await liveRows(device, table), pick);
  return row && act({device, row, ledger, pick});
}

const lost = () => Promise.reject(codedError('unreachable'));

// What happens to one call of a cycle.
const FATES = {
  fine: ({send}) => send(),
  offline: lost,
  lostReply: ({send}) => send().then(lost),
  repeated: ({send}) => send().then(send),
  editDuring: ({send, meddle}) => send().finally(meddle),
  editAndLostReply: ({send, meddle}) => send().finally(meddle).then(lost),
  otherSyncsFirst: ({send, other}) => other.sync().then(send),
  arrivesLate: ({send, late}) => late.push(send) && lost(),
};

const anEdit = fc.record({
  kind: fc.constantFrom(...Object.keys(EDITS), 'summary', 'comment', 'tick'),
  pick: fc.nat(11),
});
const aFate = fc.constantFrom(...Object.keys(FATES), 'fine', 'fine', 'fine');
const aStep = fc.record({
  who: fc.nat(2),
  edits: fc.array(anEdit, {maxLength: 3}),
  fates: fc.option(fc.array(aFate, {minLength: 3, maxLength: 3}), {freq: 3}),
  during: anEdit,
});
const aHistory = fc.record({
  skews: fc.array(fc.integer({min: -9, max: 9}), {minLength: 3, maxLength: 3}),
  steps: fc.array(aStep, {minLength: 5, maxLength: 30, size: 'max'}),
});

async function play({skews, steps}) {
  const account = await server.registerPremium();
  const ledger = createLedger();
  const late = [];
  const devices = [];
  // It stands still within a step, so that equal times happen too.
  let clock = Date.parse('2027-01-06T12:00:00Z');
  for (const skew of skews) {
    const now = () => clock + skew * HOUR_MS;
    devices.push(await openDevice(server, account, {now}));
  }
  for (const device of devices.slice(0, 2)) {
    await addProject(device);
    for (const kind of ['addNote', 'addNote', 'addSection', 'addDraft']) {
      await edit(device, ledger, {kind, pick: 0});
    }
  }
  await syncInTurn(devices[0], devices[2]);

  for (const {who, edits, fates, during} of steps) {
    const device = devices[who];
    clock += (during.pick % 3) * 1000;
    for (const one of edits) {
      await edit(device, ledger, one);
    }
    if (fates) {
      const coming = [...fates];
      device.network = (request, deliver) =>
        FATES[coming.shift() ?? 'fine']({
          send: () => deliver(request),
          meddle: () => edit(device, ledger, during),
          other: devices[(who + 1) % 3],
          late,
        });
      await device
        .sync()
        .catch(error => expect(error.code).toBe('unreachable'));
      device.network = plainNetwork;
    } else {
      await late.shift()?.();
    }
  }
  await syncInTurn(...devices, ...devices);
  return {account, devices, ledger};
}

async function whatShows(device) {
  const shown = [];
  for (const {id: projectId} of await liveRows(device, 'projects')) {
    shown.push(
      await device.db.read(tx => readCatalog(tx, {projectId})),
      await device.db.read(tx => readAgreement(tx, {projectId})),
    );
  }
  // `num` is each device's own.
  return JSON.stringify(shown, (key, value) => (key === 'num' ? 0 : value));
}

async function check({account, devices, ledger}) {
  const [first] = devices;
  const tables = await first.dump();
  for (const device of devices) {
    expect(await device.dump()).toEqual(tables);
    expect(await whatShows(device)).toBe(await whatShows(first));
    expect(await device.status()).toMatchObject({pending: 0, failed: 0});
  }
  const {rows} = await account.pullAll();
  expect(rows).toHaveLength(Object.values(tables).flat().length);

  const projects = (await liveRows(first, 'projects')).map(row => row.id);
  const shownNotes = (await first.all('SELECT id FROM placements')).map(
    note => note.id,
  );
  const vanished = [...ledger.notes].filter(
    ([id, projectId]) =>
      projects.includes(projectId) &&
      !ledger.deletedNotes.has(id) &&
      !shownNotes.includes(id),
  );
  expect(vanished).toEqual([]);

  const withinReach = [
    ...(await first.db.read(readConflicts)),
    ...[...tables.notes, ...tables.projects, ...tables.sections].filter(
      row => !row.deletedAt,
    ),
  ].flatMap(Object.values);
  const lostText = [...ledger.typed].filter(
    ([text, projectId]) =>
      projects.includes(projectId) &&
      !ledger.givenUp.has(text) &&
      !withinReach.includes(text),
  );
  expect(lostText).toEqual([]);
}

test(
  'three devices end equal, and lose no note and no typed text',
  () =>
    fc.assert(
      fc.asyncProperty(aHistory, async history => check(await play(history))),
      {seed: 20270106, numRuns: HISTORIES, endOnFailure: true},
    ),
  HISTORIES * 5000,
);

import fc from 'fast-check';
import cloneDeepWith from 'lodash/cloneDeepWith';
import {readAgreement} from '../../src/db/agreement';
import {readCatalog} from '../../src/db/catalog';
import {readConflicts} from '../../src/db/sync/conflicts';
import {codedError} from '../../src/utils/errors';
import {backUp} from './backup';
import {
  addProject,
  openDevice,
  plainNetwork,
  serverForTests,
  syncInTurn,
} from './device';
import {choose, EDITS} from './history_edits';
import {createLedger} from './history_ledger';
import {recountCards, recountNotes, shownRows} from './history_recount';
import {notesSeen} from './seen';

// For a long run, give each of several shards a seed of its own:
//   SYNC_HISTORIES=500 SYNC_SEED=1 npx jest __tests__/sync/histories
// A failure prints its path. As SYNC_PATH, that plays it first.
const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 10);
const SEED = Number(process.env.SYNC_SEED ?? 20270106);
const HOUR_MS = 3_600_000;
const FIVE_YEARS = 5 * 365 * 24;

// It moves only when told to, so that equal times happen too.
let clock = Date.now();
const server = serverForTests({now: () => clock});

async function edit({devices, ledger, undos}, who, {kind, pick, undone}) {
  const device = devices[who];
  const before = await device.dump();
  const shown = shownRows(before);
  const [table, job] = EDITS[kind];
  const row = choose(shown[table], pick);
  const another = (name, {id, projectId}) =>
    choose(
      shown[name].filter(one => one.id !== id && one.projectId === projectId),
      pick,
    );
  if (row) {
    const {undo} = await device.db.change(tx =>
      job(tx, row, {pick, another, type: ledger.type}),
    );
    ledger.noteAction(who, before, await device.dump());
    const takeBack = async () => {
      const changed = await device.dump();
      // Undo cannot bring back what was purged, and is refused whole.
      await undo().catch(error =>
        expect([error.code, ledger.hasPurged()]).toEqual([
          'invalid_field',
          true,
        ]),
      );
      ledger.noteAction(who, changed, await device.dump());
    };
    undos[who] = undone === 'after the sync' ? takeBack : null;
    if (undone === 'at once') {
      await takeBack();
    }
  }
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
  arrivesLate: ({send, world}) => world.late.push(send) && lost(),
  restoredFirst: ({send, world}) => world.restore().then(send),
};

async function storedRows({user}) {
  const records = await server.db
    .selectFrom('synced_rows')
    .select(['state', 'body'])
    .where('owner_id', '=', user.id)
    .execute();
  return records.map(({state, body}) => ({state, ...JSON.parse(body)}));
}

// What happens to the backend between steps.
const EVENTS = {
  async backUp(world) {
    world.restore = await backUp(server, world.account);
  },
  restore: world => world.restore(),
  async purge({account, ledger}) {
    clock += 31 * 24 * HOUR_MS;
    const before = await storedRows(account);
    await server.purge();
    ledger.notePurge(before, await storedRows(account));
  },
};

const rarely = (arbitrary, oneIn) =>
  fc.oneof(
    {arbitrary, weight: 1},
    {arbitrary: fc.constant(null), weight: oneIn - 1},
  );
const three = arbitrary => fc.array(arbitrary, {minLength: 3, maxLength: 3});

const anEdit = fc.record({
  kind: fc.constantFrom(
    ...Object.keys(EDITS),
    ...[
      'summary',
      'comment',
      'comment',
      'tag',
      'addFeedback',
      'addNamesakes',
      'giveTo',
      'earlierName',
      'file',
      'restoreDeleted',
    ],
  ),
  pick: fc.nat(11),
  undone: rarely(fc.constantFrom('at once', 'after the sync'), 3),
});
const aFate = fc.constantFrom(...Object.keys(FATES), ...Array(6).fill('fine'));
const aStep = fc.record({
  who: fc.nat(2),
  event: rarely(fc.constantFrom(...Object.keys(EVENTS), 'backUp'), 6),
  edits: fc.array(anEdit, {maxLength: 3}),
  fates: fc.option(three(aFate), {freq: 3}),
  during: anEdit,
});
const aHistory = fc.record({
  skews: three(
    fc.oneof(
      {arbitrary: fc.integer({min: -9, max: 9}), weight: 9},
      {arbitrary: fc.constant(FIVE_YEARS), weight: 1},
    ),
  ),
  steps: fc.array(aStep, {minLength: 5, maxLength: 30, size: 'max'}),
});

async function begin(skews) {
  const account = await server.registerPremium();
  const world = {
    account,
    ledger: createLedger(skews.map(skew => skew === FIVE_YEARS)),
    devices: [],
    late: [],
    undos: [],
  };
  for (const skew of skews) {
    const now = () => clock + skew * HOUR_MS;
    const device = await openDevice(server, account, {now});
    device.db.subscribe(async ({touched}) => {
      if (touched.has('conflicts')) {
        world.ledger.noteNews(
          await device.all(
            "SELECT rowId FROM conflicts WHERE field = 'deletedAt'",
          ),
        );
      }
    });
    world.devices.push(device);
  }
  for (const who of [0, 1]) {
    await addProject(world.devices[who]);
    for (const kind of [
      'addSection',
      'addSection',
      'addDraft',
      'addFeedback',
    ]) {
      await edit(world, who, {kind, pick: 0});
    }
  }
  await syncInTurn(world.devices[0], world.devices[2]);
  await EVENTS.backUp(world);
  return world;
}

async function play({skews, steps}) {
  const world = await begin(skews);
  const {devices} = world;
  for (const {who, event, edits, fates, during} of steps) {
    const device = devices[who];
    clock += (during.pick % 3) * 1000;
    await EVENTS[event]?.(world);
    for (const one of edits) {
      await edit(world, who, one);
    }
    if (fates) {
      const coming = [...fates];
      device.network = (request, deliver) =>
        request.url.startsWith('/sync')
          ? FATES[coming.shift() ?? 'fine']({
              world,
              send: () => deliver(request),
              meddle: () => edit(world, who, during),
              other: devices[(who + 1) % 3],
            })
          : deliver(request);
      await device
        .sync()
        .catch(error => expect(error.code).toBe('unreachable'));
      device.network = plainNetwork;
      await world.undos[who]?.();
      world.undos[who] = null;
    } else {
      await world.late
        .shift()?.()
        .catch(error => expect(error.code).toMatch(/behind|unauthorized/));
    }
  }
  await syncInTurn(...devices, ...devices, ...devices);
  return world;
}

async function whatShows(device) {
  const shown = [await notesSeen(device)];
  for (const {id: projectId} of shownRows(await device.dump()).projects) {
    shown.push(
      await device.db.read(tx => readCatalog(tx, {projectId})),
      await device.db.read(tx => readAgreement(tx, {projectId})),
    );
  }
  // `num` is each device's own.
  return cloneDeepWith(shown, (_, key) => (key === 'num' ? 0 : undefined));
}

async function check({account, devices, ledger}) {
  const newcomer = await openDevice(server, account);
  await newcomer.sync();
  const tables = await newcomer.dump();
  const shown = await whatShows(newcomer);
  for (const device of devices) {
    expect(await device.dump()).toEqual(tables);
    expect(await whatShows(device)).toEqual(shown);
    expect(await device.status()).toMatchObject({pending: 0, failed: 0});
  }
  expect(shown[0]).toEqual(recountNotes(tables));
  for (const {id: projectId} of shownRows(tables).projects) {
    const {cards} = await newcomer.db.read(tx =>
      readAgreement(tx, {projectId}),
    );
    expect(
      Object.fromEntries(cards.map(card => [card.tag.id, card.readers])),
    ).toEqual(recountCards(tables, projectId));
  }
  const conflicts = await newcomer.db.read(readConflicts);
  expect(ledger.lostTexts(tables, conflicts)).toEqual([]);
  expect(ledger.lostPlaces(tables)).toEqual([]);
  expect(ledger.lostChanges(tables)).toEqual([]);
}

test(
  'three devices end equal, and lose no typed text, no note’s place and no uncontested change',
  () =>
    fc.assert(
      fc.asyncProperty(aHistory, async history => {
        const world = await play(history);
        await check(world);
        // Or every later purge would go through it again.
        await server.db
          .deleteFrom('users')
          .where('id', '=', world.account.user.id)
          .execute();
      }),
      {
        seed: SEED,
        path: process.env.SYNC_PATH ?? '',
        numRuns: HISTORIES,
        endOnFailure: !process.env.SYNC_SHRINK,
      },
    ),
  Math.max(HISTORIES * 5000, 600_000),
);

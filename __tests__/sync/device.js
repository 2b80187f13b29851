import {randomUUID} from 'node:crypto';
import {createAccountApi} from '../../src/api/AccountApi';
import {createSender} from '../../src/api/http';
import {createPublicApi} from '../../src/api/PublicApi';
import {keepTokens} from '../../src/api/token_pair';
import {PROJECT_SHOWS} from '../../src/db/catalog';
import {selectRows} from '../../src/db/core/rows';
import {saveRows} from '../../src/db/core/write';
import {saveFeedback} from '../../src/db/feedback';
import {addFile as recordFile} from '../../src/db/files';
import {createProject} from '../../src/db/projects';
import {readSyncStatus} from '../../src/db/sync/status';
import {TABLES} from '../../src/rules/tables';
import {runCycle} from '../../src/sync/cycle';
import {createDownloads} from '../../src/sync/downloads';
import {codedError} from '../../src/utils/errors';
import {openTestDatabase} from '../support/database';
import {startServer} from '../support/server';

// Keeps bytes in memory, behind the interface of src/device/files.js.
function fileStore() {
  const bytes = new Map();
  return {
    bytes,
    hasFile: async localPath => bytes.has(localPath),
    removeFile: async localPath => bytes.delete(localPath),
    listKeptFiles: async () => [...bytes.keys()],
    async uploadBody(localPath) {
      if (!bytes.has(localPath)) {
        throw codedError('missing_file');
      }
      return bytes.get(localPath);
    },
    async downloadFile({id, url, headers}) {
      const response = await fetch(url, {headers});
      const body = Buffer.from(await response.arrayBuffer());
      if (!response.ok) {
        throw codedError('download_failed', {status: response.status});
      }
      bytes.set(id, body);
      return {localPath: id};
    },
  };
}

// The app's own data and sync code, signed in as `account`. Set `network` to
// come between it and the server: it gets each request and the way to send it.
export async function openDevice(server, account, options = {}) {
  const db = options.db ?? (await openTestDatabase(options));
  const files = fileStore();
  const deliver = createSender(server.url);
  const send = request => device.network(request, deliver);
  const ensureLocalFile = createDownloads({db, files});

  const device = {
    db,
    files,
    network: plainNetwork,
    change: async job => (await db.change(job)).result,
    edit: (table, id, fields) =>
      device.change(tx => saveRows(tx, table, [{id, ...fields}])),
    sync: parts => runCycle({db, api: device.api, ...parts}),
    fetchFile: id => ensureLocalFile(id, device.api),
    status: () => db.read(readSyncStatus),
    all: (sql, params) => db.read(tx => tx.all(sql, params)),
    rows: table => db.read(tx => selectRows(tx, table, 'true ORDER BY id')),

    async dump() {
      const tables = {};
      for (const table of Object.keys(TABLES)) {
        tables[table] = await device.rows(table);
      }
      return tables;
    },

    async signIn({email, password}) {
      const publicApi = createPublicApi(send);
      const tokens = keepTokens({
        publicApi,
        signIn: await publicApi.login({email, password}),
        save() {},
        onRefused() {},
      });
      device.api = createAccountApi({
        send,
        tokens,
        files,
        baseURL: server.url,
      });
    },
  };
  if (account) {
    await device.signIn(account);
  }
  return device;
}

export async function openDevices(server, count, options) {
  const account = await server.registerPremium();
  const devices = [];
  while (devices.length < count) {
    devices.push(await openDevice(server, account, options));
  }
  return Object.assign(devices, {account});
}

export async function syncInTurn(...devices) {
  for (const device of devices) {
    await device.sync();
  }
}

// A network that treats pushes in its own way, and passes the rest on.
export const onPush = handle => (request, deliver) =>
  request.url === '/sync/push' ? handle(request, deliver) : deliver(request);

export const plainNetwork = (request, deliver) => deliver(request);

export const loseReply = onPush(async (request, deliver) => {
  await deliver(request);
  throw codedError('timeout');
});

export async function failToSync(device, network) {
  device.network = network;
  await expect(device.sync()).rejects.toMatchObject({code: 'timeout'});
  device.network = plainNetwork;
}

async function syncUntilEqual(first, second) {
  await syncInTurn(first, second, first);
  expect(await first.dump()).toEqual(await second.dump());
}

// For `describe.each`: the two ways in which two devices can come online.
export const eitherOrder = [
  ['the first device', (a, b) => syncUntilEqual(a, b)],
  ['the second device', (a, b) => syncUntilEqual(b, a)],
];

export const shownNotes = async device =>
  (
    await device.all(
      `SELECT summary FROM notes n JOIN projects p ON p.id = n.projectId
      WHERE n.deletedAt IS NULL AND ${PROJECT_SHOWS} ORDER BY n.id`,
    )
  ).map(note => note.summary);

export const addNotes = (device, projectId, lines) =>
  device.change(tx =>
    saveFeedback(tx, {
      projectId,
      receivedOn: '2027-01-06',
      lines: lines.map(line =>
        typeof line === 'string' ? {summary: line} : line,
      ),
    }),
  );

export async function addProject(device, summaries = [], fields = {}) {
  const projectId = await device.change(tx =>
    createProject(tx, {title: 'Novel', ...fields}),
  );
  await addNotes(device, projectId, summaries);
  const notes = await device.all(
    'SELECT id FROM notes WHERE projectId = ? ORDER BY id',
    [projectId],
  );
  return {projectId, noteIds: notes.map(note => note.id)};
}

export async function addFile(device, projectId, content) {
  const id = randomUUID();
  const bytes = Buffer.from(content);
  device.files.bytes.set(id, bytes);
  await device.change(tx =>
    recordFile(tx, {
      id,
      projectId,
      kind: 'feedback',
      name: 'Letter.txt',
      mimeType: 'text/plain',
      sizeBytes: bytes.length,
      localPath: id,
    }),
  );
  return id;
}

export function serverForTests(options) {
  const server = {};
  beforeAll(async () => Object.assign(server, await startServer(options)));
  afterAll(() => server.stop());
  return server;
}

import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {makeTempDir, removeDir, startServer} from './server.js';
import {clientOf} from './server_client.js';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const DATABASES = ['SQLite', ...(POSTGRES_URL ? ['PostgreSQL'] : [])];

export async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

// An empty database and data folder, and the settings that point at them.
export async function createStorage(database) {
  const dataDir = makeTempDir();
  if (database === 'SQLite') {
    return {env: {DATA_DIR: dataDir}, remove: () => removeDir(dataDir)};
  }
  const name = `feedback_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(POSTGRES_URL), {pathname: name});
  return {
    name,
    env: {
      DATA_DIR: dataDir,
      DATABASE_URL: url.href,
      TOKEN_SECRET: randomUUID(),
    },
    async remove() {
      await administer(`drop database ${name} with (force)`);
      removeDir(dataDir);
    },
  };
}

// A backend for the tests of one `describe`: one instance on SQLite, or two
// on PostgreSQL that answer in turn. Its clock moves with `advance`.
export function backendFor(database, makeEnv = () => ({})) {
  let instances = [];
  let turn = 0;
  let offset = 0;
  const now = () => Date.now() + offset;
  const nextUrl = () => instances[turn++ % instances.length].url;
  const stop = () => Promise.all(instances.map(instance => instance.stop()));

  const backend = {
    ...clientOf(nextUrl),
    nextUrl,
    now,
    stop,
    logs: [],
    advance(milliseconds) {
      offset += milliseconds;
    },
    purge: () => Promise.all(instances.map(instance => instance.purge())),
    // On the same data, with `changes` to the settings.
    async restart(changes) {
      await stop();
      const env = {...backend.storage.env, ...(await makeEnv()), ...changes};
      const start = () =>
        startServer({env, now, log: entry => backend.logs.push(entry)});
      instances = await Promise.all(
        database === 'SQLite' ? [start()] : [start(), start()],
      );
      backend.db = instances[0].db;
      backend.dataDir = instances[0].dataDir;
    },
    async logIn({email, password}) {
      const {body} = await backend.post('/auth/login', {email, password});
      return backend.signedIn({...body, email, password});
    },
  };

  beforeAll(async () => {
    backend.storage = await createStorage(database);
    await backend.restart();
  });
  afterEach(() => {
    offset = 0;
  });
  afterAll(async () => {
    await stop();
    await backend.storage.remove();
  });
  return backend;
}

// A refusal as "404 not_found", once it is seen to have the documented body.
export function refusal({status, body}) {
  expect(body).toEqual({
    error: expect.objectContaining({
      code: expect.any(String),
      message: expect.any(String),
    }),
  });
  return `${status} ${body.error.code}`;
}

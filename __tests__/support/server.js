import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {readConfig} from '../../server/config.js';
import {startBackend} from '../../server/start.js';
import {clientOf} from './server_client.js';

export const makeTempDir = () =>
  mkdtempSync(join(tmpdir(), 'feedback-backend-'));

export const removeDir = dir => rmSync(dir, {recursive: true, force: true});

export const TEST_ENV = {
  PORT: '0',
  BILLING_LOCAL: '1',
  LOGIN_LIMIT: '1000000',
  HOURLY_LIMIT: '1000000',
};

// The real backend, in this process, on a free loopback port.
//   env      settings on top of TEST_ENV; a given DATA_DIR is kept at `stop`
//   now      the server's clock, in milliseconds
//   log      receives each log entry
//   webDir   a built browser app to serve
// Resolves to {url, dataDir, db, purge, stop} and all that `clientOf` gives.
export async function startServer({env, now, log = () => {}, webDir} = {}) {
  const scratch = makeTempDir();
  const config = readConfig({DATA_DIR: scratch, ...TEST_ENV, ...env});
  const backend = await startBackend({
    config,
    now,
    log,
    webDir: webDir ?? join(scratch, 'web'),
    // The real cost would slow tests that register thousands of users.
    scryptCost: 16,
  });
  const url = backend.url.replace('localhost', config.host);
  return {
    ...backend,
    ...clientOf(() => url),
    url,
    dataDir: config.dataDir,
    async stop() {
      await backend.stop();
      removeDir(scratch);
    },
  };
}

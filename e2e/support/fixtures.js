const {spawn} = require('node:child_process');
const {once} = require('node:events');
const {mkdtempSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const {join} = require('node:path');
const {test: base, expect} = require('@playwright/test');

const ROOT = join(__dirname, '..', '..');

// The real command, as `npm run web` starts it, on a free port.
async function startApp(env = {}, root = ROOT) {
  const dataDir = mkdtempSync(join(tmpdir(), 'feedback-e2e-'));
  const server = spawn(
    process.execPath,
    [join(root, 'server', 'bin.js'), '--billing-local'],
    {
      env: {
        ...process.env,
        DATABASE_URL: '',
        PORT: '0',
        DATA_DIR: dataDir,
        HOURLY_LIMIT: '10000',
        ...env,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  process.once('exit', () => server.kill());
  const url = await new Promise((resolve, reject) => {
    server.stdout.on('data', chunk => {
      const [address] = String(chunk).match(/http:\/\/localhost:\d+/) ?? [];
      return address && resolve(address);
    });
    server.on('exit', () => reject(new Error('The server did not start')));
  });
  async function stop() {
    server.kill();
    await once(server, 'exit');
    rmSync(dataDir, {recursive: true, force: true});
  }
  return {url, stop};
}

const test = base.extend({
  app: [
    async ({}, provide) => {
      const app = await startApp();
      await provide(app);
      await app.stop();
    },
    {scope: 'worker'},
  ],
  baseURL: ({app}, provide) => provide(app.url),

  // An uncaught error fails the test, whatever else it saw.
  async page({page}, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

module.exports = {test, expect, startApp};

import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {brotliCompressSync, gzipSync} from 'node:zlib';
import {ROUTES} from '../../src/rules/routes.js';
import {makeTempDir, removeDir, startServer} from '../support/server.js';
import {refusal} from '../support/server_cluster.js';

const folder = makeTempDir();
const webDir = join(folder, 'web');
let server;

beforeAll(async () => {
  mkdirSync(join(webDir, 'assets'), {recursive: true});
  writeFileSync(join(webDir, 'index.html'), '<head></head><body></body>');
  writeFileSync(join(webDir, 'assets/sqlite.wasm'), 'wasm');
  writeFileSync(join(webDir, 'assets/app.js'), 'script');
  writeFileSync(join(webDir, 'assets/app.js.gz'), gzipSync('script'));
  writeFileSync(join(webDir, 'assets/app.js.br'), brotliCompressSync('script'));
  writeFileSync(join(folder, 'outside.txt'), 'outside');
  server = await startServer({webDir, env: {GOOGLE_CLIENT_IDS: 'a'}});
});

afterAll(async () => {
  await server.stop();
  removeDir(folder);
});

test.each([
  '/index.html',
  ...Object.values(ROUTES).map(({path}) => `/${path}?tag=c`),
])('%s is the app, with the settings in it', async path => {
  const {body, headers} = await server.call('GET', path);
  const settings = '{"signInProviders":["google"],"localBilling":true}';
  expect(String(body)).toBe(
    `<head><meta name="app-settings" content="${settings.replaceAll('"', '&quot;')}"></head><body></body>`,
  );
  expect(headers.get('cache-control')).toBe('no-cache');
});

test.each(['/nowhere', '/assets/old.js', '/assets/', '/..%2Foutside.txt'])(
  '%s is not found',
  async path =>
    expect(refusal(await server.call('GET', path))).toBe('404 not_found'),
);

test('serves WebAssembly, under a policy that allows it and no foreign script', async () => {
  const {headers} = await server.call('GET', '/assets/sqlite.wasm');
  expect(headers.get('content-type')).toBe('application/wasm');
  const policy = headers.get('content-security-policy').split(';');
  expect(policy).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      'object-src blob:',
    ]),
  );
  expect(policy).not.toContain('upgrade-insecure-requests');
});

test.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('a client that accepts %s gets a script as %s', async (accepted, sent) => {
  const response = await fetch(`${server.url}/assets/app.js`, {
    headers: {'accept-encoding': accepted},
  });
  expect(response.headers.get('content-encoding')).toBe(sent);
  expect(response.headers.get('content-type')).toMatch(/javascript/);
  expect(await response.text()).toBe('script');
});

test('serves the API when the app is not built', async () => {
  const bare = await startServer();
  const [page, health] = [
    await bare.call('GET', '/'),
    await bare.call('GET', '/health'),
  ];
  await bare.stop();
  expect([refusal(page), health.status]).toEqual(['404 not_found', 200]);
});

const {once} = require('node:events');
const http = require('node:http');
const {test: base, expect} = require('./support/fixtures');
const {button, field, startInProject, tap, text} = require('./support/steps');

const SCRIPT = /\b(index|\w+\.worker)-(?=[\w-]{8}\.js)/g;

// Stands before the app as a proxy does. Set `isDown` for a 502, `hangs` for no
// answer, or `isNewBuild` to give each script a new name and take the old away.
// The page that the service worker keeps comes as it was built, with no settings.
async function startProxy(appUrl) {
  const proxy = {};
  const server = http.createServer(async ({url}, reply) => {
    if (proxy.hangs) {
      return;
    }
    if (proxy.isDown || (proxy.isNewBuild && url.match(SCRIPT))) {
      reply.writeHead(proxy.isDown ? 502 : 404).end('Not here');
      return;
    }
    const response = await fetch(appUrl + url.replace('-next-', '-'));
    const type = response.headers.get('content-type');
    let body = Buffer.from(await response.arrayBuffer());
    if (url === '/index.html') {
      body = String(body).replace(/<meta name="app-settings".*?>/, '');
    }
    if (proxy.isNewBuild && /html|javascript/.test(type)) {
      body = String(body)
        .replace(SCRIPT, '$1-next-')
        .replaceAll('revision:"', 'revision:"next');
    }
    reply.writeHead(response.status, {'content-type': type}).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  });
}

const test = base.extend({
  serviceWorkers: 'allow',
  async gateway({app}, provide) {
    const proxy = await startProxy(app.url);
    await provide(proxy);
    proxy.stop();
  },
  baseURL: ({gateway}, provide) => provide(gateway.url),
});

const untilCached = page =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

const isNewBuild = page =>
  page.evaluate(() => document.scripts[0].src.includes('-next-'));

async function importLetter(page) {
  await page.getByRole('tab', {name: 'Files'}).click();
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Import file');
  await (
    await choosing
  ).setFiles({
    name: 'Letter.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Words'),
  });
  await expect(button(page, 'Open file')).toBeVisible();
}

test('the app is installable, and opens past a 502, silence and a stopped server', async ({
  page,
  context,
  gateway: proxy,
}) => {
  await startInProject(page);
  await untilCached(page);
  const devTools = await context.newCDPSession(page);
  const {installabilityErrors} = await devTools.send(
    'Page.getInstallabilityErrors',
  );
  // Each test's profile is a private one.
  expect(
    installabilityErrors.filter(({errorId}) => errorId !== 'in-incognito'),
  ).toEqual([]);

  for (const fault of ['isDown', 'hangs']) {
    proxy[fault] = true;
    await page.reload();
    await expect(button(page, 'Add feedback')).toBeVisible();
  }
  proxy.stop();
  await page.reload();
  await importLetter(page);
  await page.goto('/sign-in');
  await expect(field(page, 'E-mail')).toBeVisible();
  // The service worker has no answer for these.
  for (const path of ['/health', '/auth/platform/return?state=/settings']) {
    await expect(page.goto(path)).rejects.toThrow(/CONNECTION_REFUSED/);
  }
});

test('a new build takes over without losing text or stranding a waiting tab', async ({
  page,
  context,
  gateway: proxy,
}) => {
  await startInProject(page);
  await untilCached(page);
  const waiting = await context.newPage();
  await waiting.goto('/');
  await expect(text(waiting, /^Open in another tab/)).toBeVisible();
  await tap(page, 'Add feedback');
  await field(page, 'Note 1').fill('Half a thou');

  proxy.isNewBuild = true;
  await page.evaluate(async () => {
    const {serviceWorker} = navigator;
    const changed = new Promise(
      done => (serviceWorker.oncontrollerchange = done),
    );
    await (await serviceWorker.ready).update();
    await changed;
  });
  await untilCached(page);
  await field(page, 'Note 1').pressSequentially('ght');
  await tap(page, 'Close');
  // The old page still has all that it needs.
  await importLetter(page);
  expect(await isNewBuild(page)).toBe(false);

  proxy.isDown = true;
  await page.close();
  await tap(waiting, 'Novel');
  expect(await isNewBuild(waiting)).toBe(true);
  await tap(waiting, 'Add feedback');
  await expect(field(waiting, 'Note 1')).toHaveValue('Half a thought');
});

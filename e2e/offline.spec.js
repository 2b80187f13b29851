const {once} = require('node:events');
const http = require('node:http');
const {test: base, expect, startApp} = require('./support/fixtures');
const {
  addFeedback,
  button,
  field,
  startInProject,
  tap,
  text,
} = require('./support/steps');

const SCRIPT = /\b(index|\w+\.worker)-(?=[\w-]{8}\.js)/g;

// Stands before the app as a proxy does. Set `isDown` for a 502, `hangs` for no
// answer, or `isNewBuild` to give each script a new name and take the old away.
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

const test = base.extend({serviceWorkers: 'allow'});

const proxied = test.extend({
  async gateway({app}, provide) {
    const proxy = await startProxy(app.url);
    await provide(proxy);
    proxy.stop();
  },
  baseURL: ({gateway}, provide) => provide(gateway.url),
});

const stoppable = test.extend({
  async ownApp({}, provide) {
    const app = await startApp();
    let stopping;
    const stop = () => (stopping ??= app.stop());
    await provide({...app, stop});
    await stop();
  },
  baseURL: ({ownApp}, provide) => provide(ownApp.url),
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

stoppable(
  'with the server stopped, a reload opens the app and work goes on',
  async ({page, ownApp}) => {
    await startInProject(page);
    await addFeedback(page, {reader: 'Reader A', notes: ['Too slow']});
    await untilCached(page);
    await ownApp.stop();

    await page.reload();
    await expect(text(page, 'Too slow')).toBeVisible();
    await addFeedback(page, {reader: 'Reader B', notes: ['Too fast']});
    await importLetter(page);
    await page.goto('/');
    await expect(button(page, /^Novel, 2 notes/)).toBeVisible();
    // The service worker has no answer for these.
    for (const path of ['/health', '/auth/platform/return?state=/settings']) {
      await expect(page.goto(path)).rejects.toThrow(/CONNECTION_REFUSED/);
    }
  },
);

test('the browser finds the app installable, and gets it compressed', async ({
  page,
  context,
}) => {
  const loading = page.waitForResponse(/assets\/index-.*\.js/);
  await page.goto('/');
  expect((await loading).headers()['content-encoding']).toBe('br');
  await untilCached(page);
  const devTools = await context.newCDPSession(page);
  const {installabilityErrors} = await devTools.send(
    'Page.getInstallabilityErrors',
  );
  // Each test's profile is a private one.
  expect(
    installabilityErrors.filter(({errorId}) => errorId !== 'in-incognito'),
  ).toEqual([]);
});

proxied(
  'the app opens past a 502, and past silence',
  async ({page, gateway: proxy}) => {
    await startInProject(page);
    await untilCached(page);
    for (const fault of ['isDown', 'hangs']) {
      proxy[fault] = true;
      await page.reload();
      await expect(button(page, 'Add feedback')).toBeVisible();
    }
  },
);

proxied(
  'a new build takes over without losing text or stranding a waiting tab',
  async ({page, context, gateway: proxy}) => {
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
  },
);

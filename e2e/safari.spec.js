// Chromium stands in for Safari, with doubles that behave as WebKit's source says.
const {test, expect} = require('./support/fixtures');
const {
  button,
  createProject,
  field,
  sheet,
  startInProject,
  startWithoutAccount,
  tap,
  text,
} = require('./support/steps');

// Runs in the database's worker. See FileSystemSyncAccessHandle.cpp and
// FileSystemStorageHandle.cpp.
function actAsWebKit(isBusy) {
  const refuse = message => {
    throw new DOMException(message, 'InvalidStateError');
  };
  const handles = [];
  let isFull = false;
  const {prototype: file} = globalThis.FileSystemFileHandle;
  const {createSyncAccessHandle} = file;
  file.createSyncAccessHandle = async function () {
    if (isBusy) {
      refuse('The object is in an invalid state.');
    }
    const handle = await createSyncAccessHandle.call(this);
    const write = handle.write.bind(handle);
    handle.write = (...args) =>
      isFull ? refuse('Failed to write to file') : write(...args);
    handles.push(handle);
    return handle;
  };
  globalThis.webKit = {
    invalidate: () => handles.splice(0).forEach(handle => handle.close()),
    setFull: value => (isFull = value),
  };
}

async function useWebKitFiles(page, {busyStarts = 0} = {}) {
  await page.context().route('**/sqlite.worker-*.js', async route => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: `(${actAsWebKit})(${busyStarts-- > 0});${script}`,
    });
  });
  return job =>
    page
      .workers()
      .findLast(worker => worker.url().includes('sqlite.worker'))
      .evaluate(job);
}

test('saving goes on after busy files, lost handles and a full disk', async ({
  page,
}) => {
  const inWorker = await useWebKitFiles(page, {busyStarts: 1});
  await startWithoutAccount(page);
  await createProject(page, 'Before');
  await inWorker(() => globalThis.webKit.invalidate());
  await createProject(page, 'After');

  await tap(page, 'Create project');
  await inWorker(() => globalThis.webKit.setFull(true));
  await field(page, 'Title').fill('Squeezed');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await inWorker(() => globalThis.webKit.setFull(false));
  await inWorker(() => globalThis.webKit.invalidate());
  await tap(page, 'Save');
  await expect(button(page, 'Squeezed')).toBeVisible();

  await page.reload();
  await expect(button(page, /^(Before|After|Squeezed),/)).toHaveCount(3);
});

test('a page in the back-forward cache lets another open, and starts again when it returns', async ({
  page,
  context,
}) => {
  const send = type =>
    page.evaluate(
      name =>
        window.dispatchEvent(
          new window.PageTransitionEvent(name, {persisted: true}),
        ),
      type,
    );
  await startWithoutAccount(page);
  await send('pagehide');
  const second = await context.newPage();
  await second.goto('/');
  await createProject(second, 'Novel');
  await second.close();
  await send('pageshow');
  await expect(button(page, 'Novel')).toBeVisible();
});

test('a line grows, Japanese input keeps its Return, and a sheet stays above the keyboard', async ({
  page,
}) => {
  await page.addInitScript(() => (window.CSS.supports = () => false));
  await startInProject(page);
  await page.addStyleTag({content: 'textarea {field-sizing: fixed}'});
  await tap(page, 'Add feedback');
  const line = field(page, 'Note 1');
  await line.fill('The middle drags, and '.repeat(10).trim());
  expect(
    await line.evaluate(node => node.scrollHeight - node.clientHeight),
  ).toBe(0);

  await line.dispatchEvent('keydown', {key: 'Enter', keyCode: 229});
  await tap(page, 'Choose reader');
  await expect(page.getByLabel('Note 2', {exact: true})).toHaveCount(0);

  await field(page, 'Find or add reader').fill('Reader A');
  await page.evaluate(() => {
    Object.defineProperty(window.visualViewport, 'height', {value: 400});
    window.visualViewport.dispatchEvent(new Event('resize'));
  });
  await expect
    .poll(async () => {
      const {y, height} = await button(sheet(page), /^Add /).boundingBox();
      return y + height;
    })
    .toBeLessThan(400);
  await expect(text(page, 'Cancel')).toBeInViewport();
});

test('a toast shows below the notch', async ({page, context}) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {top: 59},
  });
  await page.goto('/');
  const top = await page.evaluate(() => {
    const toast = document.createElement('div');
    toast.className = 'toast';
    return document.body.appendChild(toast).getBoundingClientRect().top;
  });
  expect(top).toBeGreaterThan(59);
});

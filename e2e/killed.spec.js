const {mkdtempSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const {join} = require('node:path');
const {
  createAccount,
  expect,
  startSignedIn,
  test,
} = require('./support/account_steps');
const {launchOptions} = require('./support/browser');
const {
  button,
  chooseReader,
  createProject,
  field,
  paste,
  tab,
  tap,
  text,
} = require('./support/steps');

const KILLS = Number(process.env.KILLS ?? 3);
const LINES = 40;

// When, after the tap on Save, the browser dies.
const MOMENTS = [
  (page, round) => page.waitForTimeout((round * 7) % 60),
  page => tab(page, 'Notes').waitFor(),
  page => page.waitForRequest('**/sync/push'),
  page => page.waitForResponse('**/sync/push'),
];

async function launch(playwright, profile, baseURL) {
  const context = await playwright.chromium.launchPersistentContext(profile, {
    ...launchOptions,
    baseURL,
  });
  const devTools = await context.browser().newBrowserCDPSession();
  const {processInfo} = await devTools.send('SystemInfo.getProcessInfo');
  const {id} = processInfo.find(({type}) => type === 'browser');
  async function kill() {
    const closed = context.waitForEvent('close');
    // Its whole process group, where the system has those.
    process.kill(process.platform === 'win32' ? id : -id, 'SIGKILL');
    await closed;
  }
  return {page: context.pages()[0], kill, close: () => context.close()};
}

async function countNotes(page) {
  await page.goto('/');
  const name = await button(page, 'Novel').getAttribute('aria-label');
  return Number(name.match(/([\d,]+) notes/)[1].replace(/,/g, ''));
}

test('a browser killed during saves and syncs loses no confirmed note, and halves no feedback', async ({
  playwright,
  baseURL,
  request,
}) => {
  test.setTimeout(60_000 + KILLS * 30_000);
  const profile = mkdtempSync(join(tmpdir(), 'feedback-profile-'));
  const account = await createAccount(request, 'premium');
  let browser = await launch(playwright, profile, baseURL);
  await startSignedIn(browser.page, account);
  await createProject(browser.page, 'Novel');
  await browser.close();

  let saved = 0;
  browser = await launch(playwright, profile, baseURL);
  await countNotes(browser.page);
  for (let round = 0; round < KILLS; round++) {
    const {page} = browser;
    await tap(page, 'Novel');
    await tap(page, 'Add feedback');
    // A save that the kill undid has left its lines in the form.
    if ((await field(page, 'Note 1').inputValue()) === '') {
      await chooseReader(page, `Reader ${round}`);
      await paste(
        page,
        'Note 1',
        Array.from(
          {length: LINES},
          (_, line) => `Round ${round}, point ${line}`,
        ).join('\n'),
      );
    }
    await expect(text(page, 'Your text is kept')).toBeVisible();
    const moment = round % MOMENTS.length;
    await Promise.all([
      MOMENTS[moment](page, round),
      button(page, 'Save').dispatchEvent('click'),
    ]);
    const isConfirmed = moment === 1;
    await browser.kill();

    browser = await launch(playwright, profile, baseURL);
    const count = await countNotes(browser.page);
    expect(isConfirmed ? [saved + LINES] : [saved, saved + LINES]).toContain(
      count,
    );
    saved = count;
  }

  await expect
    .poll(
      async () =>
        new Set((await account.rows('notes')).map(note => note.summary)).size,
    )
    .toBe(saved);
  expect(await account.rows('notes')).toHaveLength(saved);
  expect(await account.rows('conflicts')).toEqual([]);
  await browser.close();
  rmSync(profile, {recursive: true, force: true});
});

const {randomBytes} = require('node:crypto');
const {readFileSync} = require('node:fs');
const {test, expect} = require('./support/fixtures');
const {
  addFeedback,
  button,
  createProject,
  startInProject,
  startWithoutAccount,
  tab,
  tap,
  text,
} = require('./support/steps');

async function chooseFile(page, opener, name, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, opener);
  await (await choosing).setFiles({name, mimeType: '', buffer});
}

async function download(page, opener) {
  const downloading = page.waitForEvent('download');
  await tap(page, opener);
  return readFileSync(await (await downloading).path());
}

const answerPersist = (page, isKept) =>
  page.addInitScript(answer => {
    navigator.storage.persist = navigator.storage.persisted = async () =>
      answer;
  }, isKept);

test('a backup moves notes and files to another browser, with no createWritable', async ({
  page,
  browser,
  baseURL,
}) => {
  const other = await (await browser.newContext({baseURL})).newPage();
  for (const one of [page, other]) {
    await one.addInitScript(() => {
      delete FileSystemFileHandle.prototype.createWritable;
    });
  }
  const draft = randomBytes(1_200_000);
  await startInProject(page);
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [{summary: 'Too slow', tags: ['pacing']}, 'Too long'],
  });
  await tab(page, 'Files').click();
  await chooseFile(page, 'Import file', 'Draft.bin', draft);
  await expect(button(page, 'Open file')).toBeVisible();
  await page.goto('/settings');
  const zip = await download(page, 'Back up to file, No backup yet');
  await expect(text(page, 'The backup’s download has started.')).toBeVisible();
  await expect(
    button(page, /^Back up to file, Last download started: /),
  ).toBeVisible();

  await other.goto('/');
  const restore = bytes =>
    chooseFile(other, 'Restore from file', 'b.zip', bytes);
  await restore(zip.subarray(0, -100));
  await expect(text(other, /^This backup is damaged/)).toBeVisible();
  await restore(zip);
  await expect(
    text(other, 'Restored 1 project, 2 notes, 1 reader, 1 file'),
  ).toBeVisible();
  await tap(other, 'Novel');
  await tab(other, 'Agreement').click();
  await expect(button(other, 'pacing, 1 of 1 reader')).toBeVisible();
  await tab(other, 'Files').click();
  await tap(other, /^Draft.bin/);
  expect((await download(other, 'Open file')).equals(draft)).toBe(true);
  await other.context().close();
});

test('a browser that refuses to keep storage is said to, with what to do', async ({
  page,
}) => {
  await answerPersist(page, false);
  await startWithoutAccount(page);
  await createProject(page, 'Novel');
  await page.evaluate(() => {
    const prompt = () => (window.wasPrompted = true);
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), {prompt}));
  });
  await tap(page, 'Protect it');
  await tap(page, 'Install the app');
  await expect.poll(() => page.evaluate('window.wasPrompted')).toBe(true);
  await tap(page, 'Protect it');
  await tap(page, 'Don’t remind me');
  await expect(button(page, 'Protect it')).toBeHidden();

  await page.reload();
  await expect(button(page, 'Novel')).toBeVisible();
  await expect(button(page, 'Protect it')).toBeHidden();
  await tap(page, 'Settings');
  await expect(button(page, 'Protect your work')).toBeVisible();
  await answerPersist(page, true);
  await page.reload();
  await expect(button(page, /^Back up to file, No/)).toBeVisible();
  await expect(button(page, 'Protect your work')).toBeHidden();
});

const {randomBytes} = require('node:crypto');
const {readFileSync} = require('node:fs');
const {
  createAccount,
  expect,
  pending,
  returnToApp,
  startSignedIn,
  test,
} = require('./support/account_steps');
const {
  addFeedback,
  button,
  createProject,
  field,
  tab,
  tap,
  text,
} = require('./support/steps');

const OFFLINE = 'Offline — changes will sync later';

// Whether the bytes of any file in the browser's storage have `words`.
const isOnDisk = (page, words) =>
  page.evaluate(async wanted => {
    async function holds(entry) {
      if (entry.kind === 'file') {
        return (await (await entry.getFile()).text()).includes(wanted);
      }
      const found = await Array.fromAsync(entry.values(), holds);
      return found.includes(true);
    }
    return holds(await navigator.storage.getDirectory());
  }, words);

test('two browsers share their work, and one erases its copy', async ({
  page,
  other,
  request,
}) => {
  const account = await createAccount(request, 'premium');
  const expectOnServer = (table, row) =>
    expect.poll(() => account.rows(table)).toMatchObject([row]);
  const buffer = randomBytes(1_000_000);

  await test.step('a note and a file go to the account', async () => {
    await startSignedIn(page, account);
    await createProject(page, 'Novel');
    await tap(page, 'Novel');
    await addFeedback(page, {reader: 'Reader A', notes: ['Too slow']});
    await tab(page, 'Files').click();
    const picking = page.waitForEvent('filechooser');
    await tap(page, 'Import file');
    await (
      await picking
    ).setFiles({name: 'Zoë’s notes.zip', mimeType: 'application/zip', buffer});
    await expectOnServer('files', {remotePath: expect.any(String)});
    await tap(page, 'Back');
    await tab(page, 'Notes').click();
  });

  await test.step('an edit made offline leaves the other’s open form alone', async () => {
    await startSignedIn(other, account);
    await tap(other, 'Novel');
    await tap(other, 'Too slow');
    await field(other, 'Comment').fill('Cut the ferry');

    await page.context().setOffline(true);
    await tap(page, 'Too slow');
    await field(page, 'Summary').fill('The middle drags');
    await tap(page, 'Save');
    await expect(text(page, OFFLINE)).toBeVisible();
    await tap(page, 'Back');
    await tap(page, 'Settings');
    await expect(pending(page)).toHaveText('Pending changes1');
    await page.context().setOffline(false);
    await expect(pending(page)).toHaveText('Pending changes0');

    const pulled = other.waitForResponse('**/sync/pull*');
    await returnToApp(other);
    await pulled;
    await other.keyboard.type(' scene');
    await tap(other, 'Save');
    await expect(button(other, 'The middle drags')).toBeVisible();
    await expectOnServer('notes', {
      summary: 'The middle drags',
      comment: 'Cut the ferry scene',
    });
  });

  await test.step('the file opens on the other, or says why not', async () => {
    await tab(other, 'Files').click();
    await tap(other, 'Zoë’s notes.zip');
    await other.route('**/files/*', route => route.fulfill({status: 502}));
    await tap(other, 'Open file');
    await expect(
      text(other, /^File not available offline\s+The server/),
    ).toBeVisible();
    await other.unrouteAll();
    const saving = other.waitForEvent('download');
    await tap(other, 'Open file');
    expect(readFileSync(await (await saving).path()).equals(buffer)).toBe(true);
  });

  await test.step('work that is erased at sign-out leaves the disk', async () => {
    expect(await isOnDisk(page, 'Novel')).toBe(true);
    await tap(page, 'Sign out');
    await tap(page, 'Sign out and erase data');
    await tap(page, 'Erase everything');
    await expect(text(page, 'Everything erased')).toBeVisible();
    expect(await isOnDisk(page, 'Novel')).toBe(false);
  });
});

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

const expectOnServer = (account, table, row) =>
  expect.poll(() => account.rows(table)).toMatchObject([row]);

// Leaves both profiles in a project that holds one note.
async function shareNote({page, other, request}) {
  const account = await createAccount(request, 'premium');
  await startSignedIn(page, account);
  await createProject(page, 'Novel');
  await tap(page, 'Novel');
  await addFeedback(page, {reader: 'Reader A', notes: ['Too slow']});
  await expectOnServer(account, 'notes', {summary: 'Too slow'});
  await startSignedIn(other, account);
  await tap(other, 'Novel');
  await expect(button(other, 'Too slow')).toBeVisible();
  return account;
}

async function editNote(page, label, words) {
  await tap(page, 'Too slow');
  await field(page, label).fill(words);
  await tap(page, 'Save');
  await expect(tab(page, 'Notes')).toBeVisible();
}

async function openSettings(page) {
  await tap(page, 'Back');
  await tap(page, 'Settings');
}

test('an edit made offline reaches the second device', async ({
  page,
  other,
  request,
}) => {
  await shareNote({page, other, request});
  await page.context().setOffline(true);
  await editNote(page, 'Summary', 'The middle drags');
  await expect(text(page, OFFLINE)).toBeVisible();
  await openSettings(page);
  await expect(pending(page)).toHaveText('Pending changes1');

  await page.context().setOffline(false);
  await expect(pending(page)).toHaveText('Pending changes0');
  await expect(text(page, OFFLINE)).toBeHidden();
  await returnToApp(other);
  await expect(button(other, 'The middle drags')).toBeVisible();
});

test('a file imported on one device opens on the other', async ({
  page,
  other,
  request,
}) => {
  const account = await shareNote({page, other, request});
  const buffer = randomBytes(10 * 1024 * 1024);
  await tab(page, 'Files').click();
  const picking = page.waitForEvent('filechooser');
  await tap(page, 'Import file');
  await (
    await picking
  ).setFiles({name: 'Zoë’s notes.zip', mimeType: 'application/zip', buffer});
  await expectOnServer(account, 'files', {remotePath: expect.any(String)});

  await returnToApp(other);
  await tab(other, 'Files').click();
  await tap(other, 'Zoë’s notes.zip');
  await other.context().setOffline(true);
  await tap(other, 'Open file');
  await expect(text(other, 'File not available offline')).toBeVisible();

  await other.context().setOffline(false);
  await other.route('**/files/*', async route => {
    await expect(button(other, 'Downloading…')).toBeVisible();
    await route.continue();
  });
  const saving = other.waitForEvent('download');
  await tap(other, 'Open file');
  expect(readFileSync(await (await saving).path()).equals(buffer)).toBe(true);
});

test('a sync leaves a form alone, and its save keeps the other edit', async ({
  page,
  other,
  request,
}) => {
  const account = await shareNote({page, other, request});
  await tap(other, 'Too slow');
  await field(other, 'Comment').pressSequentially('Cut the ferry');

  await tap(page, 'Too slow');
  await field(page, 'Summary').fill('The middle drags');
  await field(page, 'Find or add tag').fill('pacing');
  await tap(page, 'Save');
  await expectOnServer(account, 'noteTags', {deletedAt: null});
  await returnToApp(other);
  await expect(text(other, 'pacing')).toBeVisible();

  await other.keyboard.type(' scene');
  await expect(field(other, 'Comment')).toHaveValue('Cut the ferry scene');
  await tap(other, 'Save');
  await expectOnServer(account, 'notes', {
    summary: 'The middle drags',
    comment: 'Cut the ferry scene',
  });
  expect(await account.rows('conflicts')).toEqual([]);
});

test('overwritten text can be kept too, restored, or all dismissed', async ({
  page,
  other,
  request,
}) => {
  const account = await shareNote({page, other, request});
  async function typeEverywhere(device, words) {
    await tap(device, 'Too slow');
    for (const label of ['Summary', 'Comment', 'Location']) {
      await field(device, label).fill(`${words} ${label}`);
    }
    await tap(device, 'Save');
    await expect(tab(device, 'Notes')).toBeVisible();
  }
  await page.context().setOffline(true);
  await typeEverywhere(page, 'First');
  await typeEverywhere(other, 'Second');
  await expectOnServer(account, 'notes', {location: 'Second Location'});

  await page.context().setOffline(false);
  await tap(page, 'Review');
  const card = name => page.getByRole('group', {name});
  await expect(card('Note comment')).toContainText('First Comment');
  await tap(page, 'Dismiss all');
  await expect(card('Note comment')).toBeHidden();
  await tap(page, 'Undo');
  await tap(card('Note comment'), 'Keep both');
  await tap(card('Note summary'), 'Restore');
  await expect(card('Note summary')).toBeHidden();
  await expectOnServer(account, 'notes', {
    summary: 'First Summary',
    comment: 'Second Comment\n\nFirst Comment',
    location: 'Second Location',
  });
});

test('a refund stops sync and keeps the work; premium resumes it', async ({
  page,
  other,
  request,
}) => {
  const account = await shareNote({page, other, request});
  await account.buy('refunded');
  await editNote(page, 'Summary', 'The middle drags');
  await openSettings(page);
  await expect(text(page, 'Sync is off')).toBeVisible();

  await tap(page, 'Premium');
  await tap(page, 'Restore purchase');
  await expect(text(page, 'You have premium.')).toBeVisible();
  await expectOnServer(account, 'notes', {summary: 'The middle drags'});
});

test('a server that fails is reported, and "Sync now" tries at once', async ({
  page,
  request,
}) => {
  await startSignedIn(page, await createAccount(request, 'premium'));
  await page.route('**/sync/push', route => route.fulfill({status: 503}));
  await createProject(page, 'Novel');
  await tap(page, 'Settings');
  await expect(text(page, /Sync will try again/)).toBeVisible();
  await expect(pending(page)).toHaveText('Pending changes1');

  await page.unroute('**/sync/push');
  await tap(page, 'Sync now');
  await expect(pending(page)).toHaveText('Pending changes0');
  await expect(text(page, /Sync will try again/)).toBeHidden();
});

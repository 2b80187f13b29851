const {expect} = require('@playwright/test');
const {
  createAccount,
  returnToApp,
  startSignedIn,
  submitSignIn,
} = require('../account_steps');
const {
  act,
  addFeedback,
  button,
  field,
  sheet,
  tab,
  tap,
  text,
} = require('../steps');
const {SUMMARY, TITLE} = require('./names');

async function visitSignIn(page, see, account) {
  await page.goto('/premium');
  await see('Premium', button(page, 'Buy premium'));
  await page.goto('/sign-in');
  await see('Sign in', field(page, 'E-mail'));
  await submitSignIn(page, account.email);
  await see('Whose data', button(page, 'Upload'));
  await tap(page, 'Upload');
  await tap(page, 'Settings');
  await see('Settings with sync', button(page, 'Sync now'));
  await tap(page, 'Change password');
  await see('Change password', page.getByLabel('Current password'));
  await tap(page, 'Back');
  await tap(page, 'Back');
}

async function writeFix(device, fix) {
  await tap(device, TITLE);
  await tab(device, 'Agreement').click();
  await tab(device, 'By tag').click();
  await tap(device, /^tagw/);
  await field(device, 'My fix').fill(fix);
  await tap(device, 'Back');
  await expect(text(device, 'Fix saved').first()).toBeVisible();
}

// Another device overwrites a text, and deletes the project that new work needs.
async function visitSyncNews(page, see, account) {
  const context = await page
    .context()
    .browser()
    .newContext({baseURL: new URL(page.url()).origin});
  const other = await context.newPage();
  await startSignedIn(other, account);
  await page.context().setOffline(true);
  await writeFix(page, SUMMARY);
  await addFeedback(page, {reader: 'Reader B', notes: ['One more point']});
  await see('Offline', text(page, 'Offline — changes will sync later'));
  await tap(page, 'Back');
  await writeFix(other, 'Cut it');
  await tap(other, 'Back');
  await act(other, TITLE, 'Delete');
  await tap(sheet(other), 'Delete');
  await expect
    .poll(() => account.rows('projects'))
    .toMatchObject([{deletedAt: expect.any(String)}]);
  await context.close();

  await page.context().setOffline(false);
  await see('Sync news', text(page, 'but new work needed'));
  await tap(page, 'Dismiss');
  await tap(page, 'Review');
  await see('Overwritten text', button(page, 'Keep both'));
  await tap(page, 'Dismiss');
  await tap(page, 'Back');
}

async function visitSyncTrouble(page, see, account) {
  await page.route('**/sync/pull*', route => route.fulfill({status: 502}));
  await returnToApp(page);
  await see('Sync failed', button(page, 'Try again'));
  await page.unrouteAll();
  await account.buy('expired');
  await tap(page, 'Try again');
  await see('Premium has ended', button(page, 'Renew'));
  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await see('Sign out', button(page, 'Sign out and keep data'));
  await tap(page, 'Sign out and keep data');
  await tap(page, 'Sign in');
  await submitSignIn(page, (await createAccount(page.request)).email);
  await see('Another account’s work', button(page, 'Cancel sign-in'));
}

async function visitAccount(page, see) {
  const account = await createAccount(page.request, 'premium');
  for (const visit of [visitSignIn, visitSyncNews, visitSyncTrouble]) {
    await visit(page, see, account);
  }
}

module.exports = [visitAccount];

const {expect} = require('@playwright/test');
const {createAccount, returnToApp, submitSignIn} = require('../account_steps');
const {act, button, field, tap, text} = require('../steps');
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

// Another client overwrites a text, and deletes the project that it belongs to.
async function visitSyncNews(page, see, account) {
  await expect.poll(() => account.rows('projects')).not.toEqual([]);
  await page.context().setOffline(true);
  await act(page, TITLE, 'Rename or describe');
  await field(page, 'Description').fill(SUMMARY);
  await tap(page, 'Save');
  await see('Offline', text(page, 'Offline — changes will sync later'));
  const project = (await account.rows('projects')).find(
    row => row.title === TITLE,
  );
  const now = new Date().toISOString();
  await account.push('projects', {
    ...project,
    description: 'Cut it',
    updatedAt: now,
    deletedAt: now,
  });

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
  await account.buy('expired');
  await page.unrouteAll();
  // Sync's own retry may get there first, and take the button away.
  await button(page, 'Try again').evaluateAll(([again]) => again?.click());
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

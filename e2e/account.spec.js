const {startTokenIssuer} = require('../__tests__/support/token_issuer');
const {
  createAccount,
  expect,
  newEmail,
  PASSWORD,
  pending,
  returnToApp,
  startSignedIn,
  submitSignIn,
  test,
} = require('./support/account_steps');
const {startApp} = require('./support/fixtures');
const {
  addFeedback,
  button,
  createProject,
  field,
  sheet,
  startInProject,
  startWithoutAccount,
  tap,
  text,
  toggle,
} = require('./support/steps');

const crash = (page, message) =>
  page.evaluate(
    words =>
      dispatchEvent(new ErrorEvent('error', {error: new TypeError(words)})),
    message,
  );

async function startWithSyncedProject(page, request) {
  const account = await createAccount(request, 'premium');
  await startSignedIn(page, account);
  await createProject(page, 'Novel');
  await expect.poll(() => account.rows('projects')).toHaveLength(1);
  return account;
}

async function signInFromSettings(page, {email}) {
  await tap(page, 'Sign in');
  await submitSignIn(page, email);
}

test('"Use without account" makes no calls', async ({page, baseURL}) => {
  const requests = [];
  page.context().on('request', request => requests.push(request.url()));
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A', notes: ['Too slow']});
  await tap(page, 'Back');
  await tap(page, 'Settings');
  await toggle(page, 'Send crash reports').click();
  await crash(page, 'Too slow');
  await returnToApp(page);
  await page.reload();
  await expect(toggle(page, 'Send crash reports')).toBeChecked();

  const paths = requests.map(url => url.replace(baseURL, ''));
  const APP_ITSELF =
    /^\/(assets\/.*|icon.*|manifest\.webmanifest|sw\.js|settings|)$/;
  expect(paths.filter(path => !APP_ITSELF.test(path))).toEqual([]);
});

test('a fourth project asks for premium, which asks for an account', async ({
  page,
  other,
}) => {
  await startWithoutAccount(page);
  for (const title of ['One', 'Two', 'Three']) {
    await createProject(page, title);
  }
  await tap(page, 'Create project');
  await expect(text(page, /Free use has room for 3 projects/)).toBeVisible();
  await expect(text(page, /Archived projects count/)).toBeVisible();

  const email = newEmail();
  await tap(page, 'Buy premium');
  await submitSignIn(page, email, 'Create account');
  await expect(sheet(page)).toContainText(
    'sending starts once you have premium',
  );
  await tap(page, 'Upload');
  await field(page, 'Title').fill('Four');
  await tap(page, 'Save');
  await tap(page, 'Settings');
  await expect(pending(page)).toHaveText('Pending changes0');

  await startSignedIn(other, {email});
  for (const title of ['One', 'Four']) {
    await expect(button(other, title)).toBeVisible();
  }
});

test('an account that has premium is not asked to pay on its way to a new project', async ({
  page,
  request,
}) => {
  const account = await createAccount(request, 'premium');
  const purchases = [];
  page.on(
    'request',
    call => call.url().endsWith('/billing/verify') && purchases.push(call),
  );
  await startWithoutAccount(page);
  for (const title of ['One', 'Two', 'Three']) {
    await createProject(page, title);
  }
  await tap(page, 'Create project');
  await tap(page, 'Buy premium');
  await submitSignIn(page, account.email);
  await tap(page, 'Upload');
  await expect(field(page, 'Title')).toBeVisible();
  expect(purchases).toEqual([]);
});

test('signing in says what is wrong, and keeps what was typed', async ({
  page,
  request,
}) => {
  const {email} = await createAccount(request);
  await page.goto('/');
  await field(page, 'E-mail').fill('writer');
  await tap(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter an address like name@example.com.',
    'Use at least 8 characters.',
  ]);
  await submitSignIn(page, newEmail());
  await expect(page.getByRole('alert')).toHaveText(/don’t match an account/);
  await submitSignIn(page, ` ${email.toUpperCase()}`, 'Create account');
  await expect(page.getByRole('alert')).toHaveText(/already has an account/);

  await page.getByLabel('Password').press('Enter');
  await tap(page, 'Settings');
  await page.reload();
  await expect(text(page, email)).toBeVisible();
});

test('platform sign-in leads from its button to Projects', async ({page}) => {
  const issuer = await startTokenIssuer();
  const app = await startApp(issuer.env);
  try {
    await page.goto(app.url);
    for (const answer of ['Cancel', 'Continue']) {
      const opened = page.waitForEvent('popup');
      await tap(page, 'Continue with Apple');
      await tap(await opened, answer);
    }
    await expect(text(page, 'No projects yet')).toBeVisible();
    await tap(page, 'Settings');
    await expect(text(page, issuer.person.email)).toBeVisible();
  } finally {
    await app.stop();
    await issuer.stop();
  }
});

async function signOutKeeping(page) {
  await tap(page, 'Sign out');
  await tap(page, 'Sign out and keep data');
}

test('on a shared device, a second user who doesn’t choose is not signed in', async ({
  page,
  request,
}) => {
  const first = await createAccount(request, 'premium');
  const second = await createAccount(request, 'premium');
  await startSignedIn(page, first);
  await createProject(page, 'Novel');
  await tap(page, 'Settings');
  await expect(pending(page)).toHaveText('Pending changes0');
  await signOutKeeping(page);

  await signInFromSettings(page, second);
  await expect(sheet(page)).toContainText('belong to another account');
  await expect(button(page, 'Not now')).toBeHidden();
  await tap(page, 'Erase');
  await tap(sheet(page), 'Cancel');
  await tap(page, 'Cancel sign-in');
  await expect(page.getByLabel('Password')).toHaveValue('');
  await tap(page, 'Back');
  await expect(text(page, /an account that signed out/)).toBeVisible();

  await signInFromSettings(page, second);
  await expect(sheet(page)).toContainText('belong to another account');
  await page.goto('/settings');
  await expect(text(page, /an account that signed out/)).toBeVisible();
  await expect(text(page, second.email)).toBeHidden();
  expect(await second.rows('projects')).toEqual([]);

  await signInFromSettings(page, second);
  await tap(page, 'Erase');
  await tap(page, 'Erase everything');
  await expect(text(page, second.email)).toBeVisible();
  await tap(page, 'Back');
  await expect(text(page, 'No projects yet')).toBeVisible();
  await createProject(page, 'Poems');
  await expect
    .poll(() => second.rows('projects'))
    .toMatchObject([{title: 'Poems'}]);
  expect(await first.rows('projects')).toMatchObject([
    {title: 'Novel', deletedAt: null},
  ]);
});

test('work that is in no account is sent nowhere after "Not now", and Erase names it', async ({
  page,
  request,
}) => {
  const account = await createAccount(request, 'premium');
  await startWithoutAccount(page);
  await createProject(page, 'Novel');
  await tap(page, 'Settings');

  const syncCalls = [];
  page.on(
    'request',
    call => /\/sync\//.test(call.url()) && syncCalls.push(call),
  );
  await signInFromSettings(page, account);
  await tap(page, 'Not now');
  await expect(text(page, account.email)).toBeVisible();
  await page.reload();
  await tap(page, 'Upload or erase this device’s work');
  await tap(page, 'Erase');
  await expect(sheet(page)).toContainText('Never sent: 1 project.');
  expect(syncCalls).toEqual([]);

  await tap(page, 'Erase everything');
  await expect(pending(page)).toHaveText('Pending changes0');
  await tap(page, 'Back');
  await expect(text(page, 'No projects yet')).toBeVisible();
  expect(await account.rows('projects')).toEqual([]);
});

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

test('work erased at sign-out leaves the disk, and comes back from the account', async ({
  page,
  request,
}) => {
  const account = await createAccount(request, 'premium');
  await startSignedIn(page, account);
  await createProject(page, 'Novel');
  await tap(page, 'Settings');
  await expect(pending(page)).toHaveText('Pending changes0');
  expect(await isOnDisk(page, 'Novel')).toBe(true);
  await tap(page, 'Sign out');
  await tap(page, 'Sign out and erase data');
  await tap(page, 'Erase everything');
  await tap(page, 'Back');
  await expect(text(page, 'No projects yet')).toBeVisible();
  await expect.poll(() => isOnDisk(page, 'Novel')).toBe(false);

  await tap(page, 'Settings');
  await signInFromSettings(page, account);
  await expect(text(page, account.email)).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'Novel')).toBeVisible();
});

test('deleting the account keeps the work, and the other device asks for sign-in', async ({
  page,
  other,
  request,
}) => {
  const account = await startWithSyncedProject(page, request);
  await startSignedIn(other, account);
  await expect(button(other, 'Novel')).toBeVisible();

  await tap(page, 'Settings');
  await tap(page, 'Delete account');
  await tap(sheet(page), 'Delete account');
  await expect(button(page, 'Sign in')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'Novel')).toBeVisible();

  await returnToApp(other);
  await expect(text(other, /Your sign-in has ended/)).toBeVisible();
  await other.reload();
  await expect(button(other, 'Novel')).toBeVisible();
  await tap(other, 'Sign in');
  await expect(field(other, 'E-mail')).toHaveValue(account.email);
});

test('a crash is reported only with the toggle on, and without its message', async ({
  page,
  request,
}) => {
  const reports = [];
  page.on('response', response => {
    if (response.url().endsWith('/crash')) {
      reports.push([response.status(), response.request().postDataJSON()]);
    }
  });
  await startSignedIn(page, await createAccount(request));
  await tap(page, 'Settings');
  await expect(toggle(page, 'Send crash reports')).not.toBeChecked();
  await page.evaluate(() =>
    dispatchEvent(new ErrorEvent('error', {error: new RangeError()})),
  );
  await toggle(page, 'Send crash reports').click();
  await crash(page, 'Too slow\n    at Letter.js:1:2\nreader@example.com');

  await expect
    .poll(() => reports)
    .toEqual([[204, {stack: 'TypeError', appVersion: expect.any(String)}]]);
});

test('a changed password works, and the other device must sign in again', async ({
  page,
  other,
  request,
}) => {
  const account = await createAccount(request);
  await startSignedIn(other, account);
  await startSignedIn(page, account);
  await tap(page, 'Settings');
  await tap(page, 'Change password');
  async function change(...passwords) {
    const labels = ['Current password', 'New password', 'Repeat new password'];
    for (const [index, label] of labels.entries()) {
      await page.getByLabel(label, {exact: true}).fill(passwords[index]);
    }
    await tap(page, 'Change password');
  }
  await change(PASSWORD, 'a newer password', 'a newer passwort');
  await expect(page.getByRole('alert')).toHaveText(/doesn’t match/);
  await change('not the password', 'a newer password', 'a newer password');
  await expect(page.getByRole('alert')).toHaveText(/isn’t your current/);
  await change(PASSWORD, 'a newer password', 'a newer password');
  await expect(text(page, account.email)).toBeVisible();

  await returnToApp(other);
  await tap(other, 'Sign in');
  await expect(text(other, /Forgot your password\?/)).toBeVisible();
  await other.getByLabel('Password').fill('a newer password');
  await tap(other, 'Sign in');
  await expect(button(other, 'Settings')).toBeVisible();
  await expect(text(other, /Your sign-in has ended/)).toBeHidden();
});

test('the end of premium is told, also by Erase and on a new device', async ({
  page,
  other,
  request,
}) => {
  const account = await startWithSyncedProject(page, request);
  await account.buy('expired');
  await returnToApp(page);
  const news = text(page, 'Premium has ended, so sync has stopped.');
  await expect(news).toBeVisible();
  await tap(page, 'Dismiss');
  await expect(news).toBeHidden();
  await page.reload();
  await expect(button(page, 'Novel')).toBeVisible();
  await expect(news).toBeHidden();

  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await tap(page, 'Sign out and erase data');
  await expect(sheet(page)).toContainText('nothing can be fetched again');
  await expect(button(sheet(page), 'Back up to file')).toBeVisible();

  await startSignedIn(other, account);
  await expect(text(other, /Fetching it needs premium/)).toBeVisible();
});

test('a first pull that fails, or is cut short, says so and why', async ({
  page,
  other,
  request,
}) => {
  const account = await createAccount(request, 'premium');
  await startSignedIn(other, account);
  await createProject(other, 'Novel');
  await createProject(other, 'Poems');
  await expect.poll(() => account.rows('projects')).toHaveLength(2);

  let answer = route => route.fulfill({status: 502, body: 'Bad Gateway'});
  await page.route('**/sync/pull*', route => answer(route));
  await startSignedIn(page, account);
  await expect(text(page, /The server is having trouble/)).toBeVisible();
  await expect(text(page, 'Your projects haven’t arrived')).toBeVisible();

  // One row gets through, and then a Wi-Fi page answers.
  answer = route => {
    const url = new URL(route.request().url());
    url.searchParams.set('limit', '1');
    return url.searchParams.has('since')
      ? route.fulfill({contentType: 'text/html', body: '<h1>Welcome</h1>'})
      : route.continue({url: url.href});
  };
  await tap(page, 'Try again');
  await expect(text(page, /If this Wi-Fi has a sign-in page/)).toBeVisible();
  await page.reload();
  await expect(button(page, 'Novel')).toBeVisible();
  await expect(text(page, /Only part of your work/)).toBeVisible();
  await expect(text(page, /Sync failed/)).toBeVisible();

  answer = route => route.continue();
  await tap(page, 'Try again');
  await expect(button(page, 'Poems')).toBeVisible();
  await expect(text(page, /Only part of your work|Sync failed/)).toHaveCount(0);
});

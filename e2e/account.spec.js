const {startTokenIssuer} = require('../__tests__/support/token_issuer');
const {expect, returnToApp, test} = require('./support/account_steps');
const {startApp} = require('./support/fixtures');
const {
  createProject,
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

test('"Use without account" makes no calls', async ({page, baseURL}) => {
  const requests = [];
  page.context().on('request', request => requests.push(request.url()));
  await startWithoutAccount(page);
  await createProject(page, 'Novel');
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

test('platform sign-in works, and a crash is then reported without its message', async ({
  page,
}) => {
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

    await toggle(page, 'Send crash reports').click();
    const reporting = page.waitForRequest('**/crash');
    await crash(page, 'Too slow\n    at Letter.js:1:2\nreader@example.com');
    expect((await reporting).postDataJSON().stack).toBe('TypeError');
  } finally {
    await app.stop();
    await issuer.stop();
  }
});

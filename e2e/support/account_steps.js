const {randomUUID} = require('node:crypto');
const {test: base, expect} = require('./fixtures');
const {button, field, tap, text} = require('./steps');

const PASSWORD = 'a long enough password';

const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

// `other` is a second browser profile, with storage of its own.
const test = base.extend({
  async other({browser, baseURL, viewport}, provide) {
    const context = await browser.newContext({baseURL, viewport});
    await provide(await context.newPage());
    await context.close();
  },
});

// Makes an account behind the app's back. `buy` takes a fixed-answer receipt.
async function createAccount(request, receipt) {
  const email = newEmail();
  const reply = await request.post('/auth/register', {
    data: {email, password: PASSWORD},
  });
  const headers = {authorization: `Bearer ${(await reply.json()).accessToken}`};
  const account = {
    email,
    headers,
    buy: answer =>
      request.post('/billing/verify', {
        headers,
        data: {store: 'local', receipt: answer},
      }),
    push: (table, {history, ...payload}) =>
      request.post('/sync/push', {
        headers,
        data: {
          items: [
            {
              table,
              rowId: payload.id,
              op: payload.deletedAt ? 'delete' : 'upsert',
              payload,
            },
          ],
        },
      }),
    async rows(table) {
      const rows = [];
      let page = {hasMore: true, next: new Date(0).toISOString()};
      while (page.hasMore) {
        page = await (
          await request.get('/sync/pull', {headers, params: {since: page.next}})
        ).json();
        rows.push(...page.rows);
      }
      return rows.filter(row => row.table === table).map(({row}) => row);
    },
  };
  if (receipt) {
    await account.buy(receipt);
  }
  return account;
}

async function submitSignIn(page, email, action = 'Sign in') {
  await field(page, 'E-mail').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await tap(page, action);
}

async function startSignedIn(page, {email}) {
  await page.goto('/');
  await submitSignIn(page, email);
  await expect(button(page, 'Settings')).toBeVisible();
}

const pending = page => text(page, 'Pending changes').locator('..');

// As a browser reports it when its tab comes back into view.
const returnToApp = page =>
  page.evaluate(() => {
    for (const state of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value: state,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

module.exports = {
  createAccount,
  expect,
  newEmail,
  PASSWORD,
  pending,
  returnToApp,
  startSignedIn,
  submitSignIn,
  test,
};

import {randomUUID} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {APPLE_ROOT} from '../../server/billing/apple_root.js';
import {DAY, MINUTE} from '../../server/time.js';
import {DATABASES, backendFor, refusal} from '../support/server_cluster.js';
import {
  STORE_ENV,
  appleReceipt,
  makeChain,
  makeRoot,
  playReceipt,
} from '../support/server_receipts.js';

const ACTIVE = {isPremium: true, premiumUntil: null, state: 'active'};
const inactive = state => ({isPremium: false, premiumUntil: null, state});

let root;
let chain;
beforeAll(async () => {
  root = await makeRoot();
  chain = await makeChain(root);
});

test('the bundled root is Apple Root CA - G3', () => {
  expect(APPLE_ROOT.fingerprint256.replaceAll(':', '')).toBe(
    '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
  );
});

describe.each(DATABASES)('billing on %s', database => {
  const backend = backendFor(database, () => {
    const rootFile = join(backend.storage.env.DATA_DIR, 'root.pem');
    writeFileSync(rootFile, root.certificate.toString('pem'));
    return {...STORE_ENV, APP_STORE_TEST_ROOT: rootFile};
  });
  let account;
  beforeEach(async () => {
    account = await backend.register();
  });
  const verified = async receipt => (await account.verify(receipt)).body;

  async function expectInvalid(receipt) {
    expect(refusal(await account.verify(receipt))).toBe('422 invalid_receipt');
    expect(refusal(await account.pull())).toBe('402 premium_required');
  }

  describe.each([
    ['App Store', () => appleReceipt(chain)],
    ['Play', playReceipt],
  ])('a purchase from %s', (_, makeReceipt) => {
    test('unlocks its first account, until that account is deleted', async () => {
      const receipt = makeReceipt();
      const other = await backend.register();
      expect([await verified(receipt), await verified(receipt)]).toEqual([
        ACTIVE,
        ACTIVE,
      ]);
      expect((await account.pull()).status).toBe(200);
      expect(refusal(await other.verify(receipt))).toBe('409 receipt_in_use');
      expect(refusal(await other.pull())).toBe('402 premium_required');
      await account.call('DELETE', '/account');
      expect((await other.verify(receipt)).body).toEqual(ACTIVE);
    });

    test('goes to one of two accounts that present it at once', async () => {
      const receipt = makeReceipt();
      const other = await backend.register();
      const replies = await Promise.all([
        account.verify(receipt),
        other.verify(receipt),
      ]);
      expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
    });
  });

  test('an App Store subscription ends by itself, and renews', async () => {
    const id = randomUUID();
    const end = Date.now() + 5 * MINUTE;
    const first = appleReceipt(chain, {id, expiresDate: end});
    expect(await verified(first)).toEqual({
      ...ACTIVE,
      premiumUntil: new Date(end).toISOString(),
    });
    backend.advance(6 * MINUTE);
    expect(refusal(await account.pull())).toBe('402 premium_required');
    expect(await verified(first)).toEqual(inactive('expired'));
    await verified(
      appleReceipt(chain, {id, transactionId: '2', expiresDate: end + DAY}),
    );
    expect(await verified(first)).toEqual({
      isPremium: true,
      premiumUntil: new Date(end + DAY).toISOString(),
      state: 'expired',
    });
  });

  test('an old receipt undoes no refund, not even in a new account', async () => {
    const id = randomUUID();
    const bought = appleReceipt(chain, {id, signedDate: Date.now() - DAY});
    await verified(bought);
    expect(
      await verified(appleReceipt(chain, {id, revocationDate: Date.now()})),
    ).toEqual(inactive('refunded'));
    expect(await verified(bought)).toEqual(inactive('refunded'));
    await account.call('DELETE', '/account');
    account = await backend.register();
    expect(await verified(bought)).toEqual(inactive('refunded'));
  });

  test.each([
    {bundleId: 'com.example.other'},
    {productId: 'other'},
    {environment: 'Sandbox'},
    {signedDate: undefined},
    {signedDate: Date.parse('2019-01-01')},
  ])('refuses an App Store transaction with %o', fields =>
    expectInvalid(appleReceipt(chain, fields)),
  );

  test.each([
    {leaf: {mark: null}},
    {leaf: {notAfter: new Date('2021-01-01')}},
    {intermediate: {mark: null}},
    {intermediate: {isCa: false}},
    {intermediate: {notAfter: new Date('2021-01-01')}},
  ])('refuses a chain with %j', async changes =>
    expectInvalid(appleReceipt(await makeChain(root, changes))),
  );

  test('refuses another root, leaf or signer of the same name, and a short chain', async () => {
    const foreign = await makeChain(await makeRoot());
    await expectInvalid(appleReceipt(foreign));
    await expectInvalid(appleReceipt([foreign[0], chain[1], root]));
    await expectInvalid(appleReceipt(chain, {}, foreign[0]));
    await expectInvalid(appleReceipt(chain.slice(0, 2)));
    await expectInvalid({store: 'apple', signedTransaction: 'a.b.c'});
  });

  test('takes a receipt signed while a since expired leaf was valid', async () => {
    const old = await makeChain(root, {
      leaf: {notAfter: new Date('2021-01-01')},
    });
    expect(
      await verified(appleReceipt(old, {signedDate: Date.parse('2020-06-01')})),
    ).toEqual(ACTIVE);
  });

  test('a Play purchase goes from pending to paid, and never back', async () => {
    const purchaseToken = randomUUID();
    const pending = playReceipt({purchaseToken, purchaseState: 4});
    expect(await verified(pending)).toEqual(inactive('pending'));
    expect(await verified(playReceipt({purchaseToken}))).toEqual(ACTIVE);
    expect(await verified(pending)).toEqual(ACTIVE);
  });

  test('refuses a Play purchase that is altered, cancelled or of something else', async () => {
    await expectInvalid({...playReceipt(), signature: playReceipt().signature});
    await expectInvalid(playReceipt({purchaseState: 1}));
    await expectInvalid(playReceipt({packageName: 'com.example.other'}));
    await expectInvalid(playReceipt({productId: 'other'}));
  });

  test('a sign-in tells premium that has ended from none at all', async () => {
    const signIn = async () => (await backend.logIn(account)).user;
    await verified(playReceipt({purchaseState: 4}));
    expect(await signIn()).toMatchObject({isPremium: false, hadPremium: false});
    for (const receipt of ['premium', 'expired', 'refunded']) {
      await account.buy(receipt);
      expect(await signIn()).toMatchObject({
        isPremium: receipt === 'premium',
        hadPremium: true,
      });
    }
  });

  test('each local receipt replaces the last', async () => {
    await expectInvalid({store: 'local', receipt: 'gold'});
    expect((await account.buy('premium')).body).toEqual(ACTIVE);
    expect((await account.buy('expired')).body).toEqual(inactive('expired'));
    expect((await account.buy('refunded')).body).toEqual(inactive('refunded'));
    expect((await account.buy('premium')).body).toEqual(ACTIVE);
  });

  test.each([
    'forwarded',
    'x-forwarded-for',
    'x-forwarded-proto',
    'x-real-ip',
    'via',
  ])('the local store is closed to a request with %s', async header => {
    const reply = await account.verify(
      {store: 'local', receipt: 'premium'},
      {headers: {[header]: '127.0.0.1'}},
    );
    expect(refusal(reply)).toBe('501 not_configured');
  });

  test('takes the sandbox when told to, but never a local testing environment', async () => {
    await backend.restart({APP_STORE_SANDBOX: '1'});
    await expectInvalid(appleReceipt(chain, {environment: 'Xcode'}));
    await expectInvalid(appleReceipt(chain, {environment: 'LocalTesting'}));
    expect(
      await verified(appleReceipt(chain, {environment: 'Sandbox'})),
    ).toEqual(ACTIVE);
  });

  test('with the flag off, local purchases and the test root unlock nothing', async () => {
    await account.buy('premium');
    await backend.restart({BILLING_LOCAL: '', APP_STORE_TEST_ROOT: ''});
    expect(refusal(await account.buy('premium'))).toBe('501 not_configured');
    await expectInvalid(appleReceipt(chain));
  });

  test('a store that is not set up says so', async () => {
    const unset = Object.keys(STORE_ENV).map(name => [name, '']);
    await backend.restart(Object.fromEntries(unset));
    expect(refusal(await account.verify(appleReceipt(chain)))).toBe(
      '501 not_configured',
    );
    expect(refusal(await account.verify(playReceipt()))).toBe(
      '501 not_configured',
    );
    expect(refusal(await account.verify({store: 'other'}))).toBe(
      '400 bad_request',
    );
  });
});

import {network} from '../account/phone_network';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import times from 'lodash/times';
import fs from 'node:fs';
import RNFS from 'react-native-fs';
import {grantPremium} from '../../server/operator';
import {readCatalog} from '../../src/db/catalog';
import {patchRows} from '../../src/db/core/write';
import {createProject, deleteProject} from '../../src/db/projects';
import {createReader} from '../../src/db/readers';
import {sharedFolder} from '../../src/device/caches';
import {listKeptFiles, removeFile} from '../../src/device/files';
import {settings} from '../../src/device/settings';
import {shareTextFile} from '../../src/device/share';
import {change as changeFromScreen} from '../../src/stores/changes';
import {reportCrash} from '../../src/stores/CrashReports';
import Database from '../../src/stores/Database';
import FileImports from '../../src/stores/FileImports';
import {stopServices} from '../../src/stores/services';
import Sync from '../../src/stores/Sync';
import {POLL_MS} from '../../src/sync/schedule';
import {phone, phoneFolder, setConnected} from '../doubles/phone';
import {
  answer,
  change,
  control,
  launch,
  launchWithoutAccount,
  press,
  queryControl,
  type,
} from '../support/app';
import {filesHolding} from '../support/raw_files';
import {startServer} from '../support/server';
import {newItem} from '../support/server_rows';
import {openDevice} from '../sync/device';

jest.mock('../../app.json', () => ({
  ...jest.requireActual('../../app.json'),
  serverUrl: 'https://backend.example',
}));

let server;

beforeAll(async () => {
  server = await startServer();
  network.resolve = url => url.replace(settings.serverUrl, server.url);
  const {downloadFile} = RNFS;
  RNFS.downloadFile = options =>
    downloadFile({...options, fromUrl: network.resolve(options.fromUrl)});
});
afterAll(() => server.stop());
beforeEach(() => {
  Object.assign(network, {calls: [], intercept: null});
});
afterEach(() => {
  stopServices();
  jest.restoreAllMocks();
});

const addProject = title => change(tx => createProject(tx, {title}));

const databaseFilesWith = words => filesHolding(phoneFolder('Library'), words);

// A real restart would end the running sync, and its hold on the database.
const restart = async () => {
  await waitFor(() => expect(Sync.is_running).toBe(false));
  screen.unmount();
  launch();
};

async function signIn({email, password}) {
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
}

async function launchSignedIn(account) {
  launch();
  await signIn(account);
  await control('Create project');
}

const expectOnServer = (account, table, row) =>
  waitFor(async () =>
    expect((await account.pullAll()).rows).toContainEqual({
      table,
      row: expect.objectContaining(row),
    }),
  );

function importFile(projectId, content) {
  phone.pick = {name: 'Letter.txt', content};
  return act(() => FileImports.pickAndKeep({projectId, kind: 'feedback'}));
}

test('a sign-in lives in the keychain, and an offline change syncs on reconnecting', async () => {
  const account = await server.registerPremium();
  await launchSignedIn(account);
  expect([...phone.keychain.values()].join()).toMatch(/refreshToken/);
  expect([...phone.storage.values()].join()).not.toMatch(/Token/);

  phone.isConnected = false;
  await restart();
  await screen.findByText('Offline — changes will sync later');
  await addProject('Novel');
  await act(async () => setConnected(true));
  await expectOnServer(account, 'projects', {title: 'Novel'});
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('a file is uploaded from the disk, erased at sign-out, and downloaded again', async () => {
  const account = await server.registerPremium();
  await launchSignedIn(account);
  const id = await importFile(await addProject('Novel'), 'Dear writer');
  await expectOnServer(account, 'files', {remotePath: `/files/${id}`});
  expect(String((await account.download(id)).body)).toBe('Dear writer');
  expect(databaseFilesWith('Novel')).not.toEqual([]);

  await press('Settings');
  await press('Sign out');
  await answer('Sign out and erase data');
  await screen.findByText(/can’t tell whether the server still has/);
  await answer('Erase everything');
  await waitFor(async () => expect(await listKeptFiles()).toEqual([]));
  await waitFor(() => expect(databaseFilesWith('Novel')).toEqual([]));
  expect(phone.keychain.size).toBe(0);

  await press('Sign in');
  await signIn(account);
  await control('Sync now');
  await waitFor(() => Sync.fetchFile(id));
  expect(await listKeptFiles()).toEqual([`${id}.txt`]);
});

test('a deleted project’s file is purged at a launch 31 days later, with no call', async () => {
  await launchWithoutAccount();
  const projectId = await addProject('Novel');
  await importFile(projectId, 'Dear writer');
  await change(tx => deleteProject(tx, projectId));

  const {now} = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 31 * 86_400_000);
  await restart();
  await control('Create project');
  expect(await listKeptFiles()).toEqual([]);
  expect(databaseFilesWith('Novel')).toEqual([]);
  expect(network.calls).toEqual([]);
});

test('a purchase that the backend does not confirm leaves free use', async () => {
  await launchSignedIn(await server.register());
  await press('Settings');
  await press('Premium');
  network.intercept = () => 'down';
  await press('Buy premium');
  await screen.findByText(/can’t be reached/);
  expect(screen.queryByText('You have premium.')).toBeNull();
});

test('a build with no store says that purchases are unavailable', async () => {
  jest.replaceProperty(settings, 'localBilling', false);
  await launchWithoutAccount();
  await press('Settings');
  await press('Premium');
  await screen.findByText(/Purchases are unavailable/);
  expect(queryControl('Buy premium')).toBeNull();
});

test('a crash report that could not go out is sent at the next launch', async () => {
  await launchSignedIn(await server.register());
  await press('Settings');
  await press('Send crash reports', 'switch');
  network.intercept = () => 'down';
  await reportCrash(new TypeError('Too slow'));
  network.intercept = null;

  await restart();
  await control('Create project');
  await waitFor(async () =>
    expect(await server.db.selectFrom('crashes').selectAll().execute()).toEqual(
      [expect.objectContaining({stack: expect.stringMatching(/^TypeError\n/)})],
    ),
  );
  expect(JSON.stringify(network.calls)).not.toMatch(/Too slow/);
});

const crashCalls = () => network.calls.filter(({path}) => path === '/crash');

test('an error with no code is reported, and only with the toggle on', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fail = error =>
    act(() => changeFromScreen(() => Promise.reject(error)));
  await launchSignedIn(await server.register());
  await press('Settings');
  await fail(new RangeError('Too slow'));
  await press('Send crash reports', 'switch');
  await fail(Object.assign(new EvalError(), {code: 'storage_full'}));
  await fail(new SyntaxError('Too slow'));
  await waitFor(() => expect(crashCalls()).not.toEqual([]));
  expect(crashCalls().map(({body}) => JSON.parse(body).stack)).toEqual([
    expect.stringMatching(/^SyntaxError\n/),
  ]);

  // A start that fails has loaded neither the toggle nor the sign-in.
  stopServices();
  jest.spyOn(Database, 'open').mockRejectedValue(new URIError('Too slow'));
  await restart();
  await screen.findByText('Your notes can’t be opened');
  await waitFor(() => expect(crashCalls().at(-1).body).toMatch(/URIError/));
  expect(JSON.stringify(crashCalls())).not.toMatch(/Too slow/);
});

test('work kept at sign-out can be backed up and erased, exports too', async () => {
  await launchSignedIn(await server.register());
  await addProject('Novel');
  const deletedId = await addProject('Poems');
  await change(tx => deleteProject(tx, deletedId));
  await shareTextFile({
    name: 'Novel.csv',
    mimeType: 'text/csv',
    produce: write => write('Too slow'),
  });
  expect(fs.readdirSync(sharedFolder())).toHaveLength(1);
  await press('Settings');
  await press('Sign out');
  await answer('Sign out and keep data');
  await screen.findByText(/belongs to an account that signed out/);

  await press('Erase this device’s work');
  await screen.findByText(/Never sent: 1 project.*a backup leaves it out/s);
  const inSheet = screen
    .getAllByRole('button', {name: /^Back up to file$/})
    .at(-1);
  await act(async () => fireEvent.press(inSheet));
  await screen.findByText(/A backup was made/);
  expect(phone.toasts).toEqual([
    'Backup saved. It leaves out Recently deleted.',
  ]);

  await answer('Erase everything');
  await waitFor(() => expect(databaseFilesWith('Novel')).toEqual([]));
  expect(fs.existsSync(sharedFolder())).toBe(false);
  await waitFor(() =>
    expect(queryControl('Erase this device’s work')).toBeNull(),
  );
});

test('Upload names a file without bytes, and sync says why it is not sent', async () => {
  const account = await server.registerPremium();
  await launchWithoutAccount();
  const id = await importFile(await addProject('Novel'), 'Dear writer');
  await removeFile(`${id}.txt`);
  await press('Settings');
  await press('Sign in');
  await signIn(account);
  await screen.findByText(/Upload can’t carry “Letter\.txt”/);
  await answer('Upload');
  await screen.findByText(/contents are no longer on this device/);
  await press('Back');
  expect(
    await screen.findByText('One change couldn’t be sent.'),
  ).toBeOnTheScreen();
});

async function launchSynced() {
  const account = await server.registerPremium();
  await launchSignedIn(account);
  await addProject('Novel');
  await syncNow();
  await expectOnServer(account, 'projects', {title: 'Novel'});
  return account;
}

const syncNow = () => act(() => Sync.syncNow());

const syncCalls = () => network.calls.filter(({path}) => /^\/sync/.test(path));

test('signing in says what is wrong, and keeps what was typed', async () => {
  const {email, password} = await server.register();
  launch();
  await signIn({email: 'writer', password: ''});
  await screen.findByText('Enter an address like name@example.com.');
  await screen.findByText('Use at least 8 characters.');
  await signIn({email: ` ${email.toUpperCase()}`, password: 'not the one'});
  await screen.findByText(/don’t match an account/);
  await type('Password', password);
  await press('Create account');
  await screen.findByText(/already has an account/);
  await press('Sign in');
  expect(await control('Create project')).toBeOnTheScreen();
});

test.each([
  ['buys it', 'register', 1],
  ['has it, and pays nothing', 'registerPremium', 0],
])(
  'a fourth project asks for premium, and an account %s',
  async (_, register, purchases) => {
    const account = await server[register]();
    await launchWithoutAccount();
    for (const title of ['One', 'Two', 'Three']) {
      await addProject(title);
    }
    await press('Create project');
    await screen.findByText(/Free use has room for 3 projects/);
    await press('Buy premium');
    await signIn(account);
    await answer('Upload');
    await screen.findByLabelText('Title');
    await expectOnServer(account, 'projects', {title: 'One'});
    expect(
      network.calls.filter(({path}) => path === '/billing/verify'),
    ).toHaveLength(purchases);
  },
);

test('work that is in no account is sent nowhere after "Not now"', async () => {
  await launchWithoutAccount();
  await addProject('Novel');
  await press('Settings');
  await press('Sign in');
  await signIn(await server.registerPremium());
  await answer('Not now');
  await restart();
  await press('Settings');
  await control('Upload or erase this device’s work');
  expect(syncCalls()).toEqual([]);
});

test('an ended sign-in is told, also after a second user has cancelled theirs or left', async () => {
  const first = await launchSynced();
  const second = await server.registerPremium();
  await first.call('POST', '/account/password', {
    json: {password: first.password, newPassword: 'a newer password'},
  });
  await syncNow();
  await screen.findByText(/Your sign-in has ended/);
  await press('Settings');
  await control(/^Premium, Sign in again/);
  await press('Sign in');
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(
    first.email,
  );

  await signIn(second);
  await answer('Cancel sign-in');
  await waitFor(() =>
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(''),
  );
  await signIn(second);
  await screen.findByText(/belong to another account/);
  await restart();
  await screen.findByText('You are signed out, so sync has stopped.');
  expect((await second.pullAll()).rows).toEqual([]);
});

test('a backend that has forgotten a grant stops sync with a banner, and a new grant is noticed', async () => {
  const {user} = await launchSynced();
  jest.replaceProperty(settings, 'localBilling', false);
  const timers = jest.spyOn(global, 'setInterval');
  await server.db
    .deleteFrom('purchases')
    .where('user_id', '=', user.id)
    .execute();
  await syncNow();
  const NEWS = 'Premium has ended, so sync has stopped.';
  await screen.findByText(NEWS);
  await restart();
  await screen.findByText(NEWS);
  await press('Dismiss');
  await restart();
  await control('Novel');
  expect(screen.queryByText(NEWS)).toBeNull();

  await press('Settings');
  await screen.findByText(NEWS);
  await grantPremium(server.db, user.id);
  await act(async () =>
    timers.mock.calls.findLast(([, ms]) => ms === POLL_MS)[0](),
  );
  await control('Sync now');
});

test('a first sync that fails says why, and Try again tries at once', async () => {
  const account = await server.registerPremium();
  await account.push(newItem('projects', {title: 'Novel'}));
  const failSync = reply => {
    network.intercept = path => /^\/sync/.test(path) && reply;
  };
  failSync({status: 502, text: 'Bad Gateway'});
  launch();
  await signIn(account);
  await screen.findByText(/The server is having trouble/);
  await screen.findByText('Your projects haven’t arrived');
  for (const [reply, words] of [
    [{status: 200, text: '<h1>Welcome</h1>'}, /If this Wi-Fi has a sign-in/],
    ['down', /^Offline/],
    [null, 'Novel'],
  ]) {
    failSync(reply);
    await press('Try again');
    await screen.findByText(words);
  }
  await waitFor(() => expect(queryControl('Try again')).toBeNull());
});

test('a password is changed, and the account deleted with the work kept', async () => {
  const {email, password} = await launchSynced();
  const logIn = () =>
    server.post('/auth/login', {email, password: 'a newer password'});
  await press('Settings');
  await press('Change password');
  await type('Current password', password);
  await type('New password', 'a newer password');
  await type('Repeat new password', 'a newer passwort');
  await press('Change password');
  await screen.findByText(/doesn’t match/);
  await type('Repeat new password', 'a newer password');
  await press('Change password');
  await control('Delete account');
  expect((await logIn()).status).toBe(200);

  await press('Delete account');
  await screen.findByText('Delete your account?');
  await act(async () =>
    fireEvent.press(
      screen.getAllByRole('button', {name: 'Delete account'}).at(-1),
    ),
  );
  await control('Sign in');
  expect((await logIn()).status).toBe(401);
  await press('Back');
  await control('Novel');
});

test('sync tells of joined namesakes and overwritten text', async () => {
  const account = await server.registerPremium();
  const other = await openDevice(server, account);
  const projectId = await other.change(tx =>
    createProject(tx, {title: 'Novel'}),
  );
  await other.sync();
  await launchSignedIn(account);
  await control('Novel');
  await act(async () => setConnected(false));
  for (const [description, device] of [
    ['Mine', {change}],
    ['Theirs', other],
  ]) {
    await device.change(async tx => {
      await createReader(tx, {name: 'Reader A'});
      await patchRows(tx, 'projects', [projectId], {description});
    });
  }
  await other.sync();
  await act(async () => setConnected(true));

  await screen.findByText(/^The reader “Reader A” was added on two devices/);
  await press('Keep apart');
  await waitFor(() => expect(queryControl('Keep apart')).toBeNull());
  await press('Review');
  await press('Keep both');
  await expectOnServer(account, 'projects', {description: 'Theirs\n\nMine'});
  await syncNow();
  await other.sync();
  const {reader} = await other.db.read(tx => readCatalog(tx, {projectId}));
  expect(reader).toHaveLength(2);
});

test('an overwritten text can be restored, and the rest dismissed', async () => {
  const account = await launchSynced();
  const other = await openDevice(server, account);
  const readerId = await change(tx => createReader(tx, {name: 'Reader A'}));
  await syncNow();
  await expectOnServer(account, 'readers', {id: readerId});
  await other.sync();
  await act(async () => setConnected(false));
  const mine = {name: 'Mine', info: 'My words', email: 'mine@example.com'};
  await change(tx => patchRows(tx, 'readers', [readerId], mine));
  const theirs = {name: 'Theirs', info: 'Their words', email: 'a@example.com'};
  await other.edit('readers', readerId, theirs);
  await other.sync();
  await act(async () => setConnected(true));

  await press('Review');
  const card = await screen.findByLabelText('Reader’s name');
  await act(async () =>
    fireEvent.press(within(card).getByLabelText('Restore')),
  );
  await expectOnServer(account, 'readers', {...theirs, name: 'Mine'});
  await press('Dismiss all');
  await screen.findByText('2 texts dismissed');
  expect(screen.queryByText('My words')).toBeNull();
});

test('Erase gives a second account an empty device, and none of the first one’s work', async () => {
  const first = await launchSynced();
  const second = await server.registerPremium();
  await press('Settings');
  await press('Sign out');
  await answer('Sign out and keep data');
  await press('Sign in');
  await signIn(second);
  await screen.findByText(/belong to another account/);
  await answer('Erase');
  await answer('Erase everything');
  await control('Sync now');
  await addProject('Poems');
  await expectOnServer(second, 'projects', {title: 'Poems'});
  expect((await second.pullAll()).rows).toHaveLength(1);
  expect(databaseFilesWith('Novel')).toEqual([]);
  await expectOnServer(first, 'projects', {title: 'Novel', deletedAt: null});
});

test('a pull that is cut short says that the work is only partly here', async () => {
  const account = await server.registerPremium();
  for (const count of [500, 500, 1]) {
    await account.push(...times(count, () => newItem('readers')));
  }
  // The first call learns the epoch, and the second brings a page.
  network.intercept = () => syncCalls().length > 2 && 'down';
  await launchSignedIn(account);
  await screen.findByText(/^Only part of your work has arrived/);
  await waitFor(() => expect(Sync.is_running).toBe(false));
  network.intercept = null;
  await syncNow();
  await waitFor(() => expect(screen.queryByText(/^Only part/)).toBeNull());
});

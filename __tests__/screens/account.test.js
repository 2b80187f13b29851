import {network} from '../account/phone_network';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import fs from 'node:fs';
import RNFS from 'react-native-fs';
import {createProject, deleteProject} from '../../src/db/projects';
import {sharedFolder} from '../../src/device/caches';
import {listKeptFiles, removeFile} from '../../src/device/files';
import {settings} from '../../src/device/settings';
import {shareTextFile} from '../../src/device/share';
import {change as changeFromScreen} from '../../src/stores/changes';
import Database from '../../src/stores/Database';
import FileImports from '../../src/stores/FileImports';
import {reportCrash, stopServices} from '../../src/stores/services';
import Sync from '../../src/stores/Sync';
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
  network.calls = [];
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
  jest.spyOn(network, 'resolve').mockReturnValue(`${server.url}/missing`);
  await press('Buy premium');
  await screen.findByText('That didn’t work. Your notes are safe.');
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
  jest.spyOn(network, 'resolve').mockReturnValueOnce(`${server.url}/missing`);
  await reportCrash(new TypeError('Too slow'));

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
  await screen.findByText(/Never sent: 1 project\./);
  const inSheet = screen
    .getAllByRole('button', {name: /^Back up to file$/})
    .at(-1);
  await act(async () => fireEvent.press(inSheet));
  await screen.findByText(/A backup was made/);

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
  expect(
    await screen.findByText(/contents are no longer on this device/),
  ).toBeOnTheScreen();
});

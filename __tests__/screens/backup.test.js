import fs from 'node:fs';
import {screen, waitFor} from '@testing-library/react-native';
import {readFiles} from '../../src/db/files';
import {createProject, deleteProject} from '../../src/db/projects';
import {clearCachedFiles} from '../../src/device/caches';
import {keptBytes} from '../../src/device/file_bytes';
import FileImports from '../../src/stores/FileImports';
import {exportCsv} from '../../src/stores/use_cases/export';
import {phone, phoneFolder, resetPhone} from '../doubles/phone';
import {
  change,
  control,
  launch,
  launchWithoutAccount,
  press,
  read,
} from '../support/app';

const EVERY_BYTE = Buffer.from(Array.from({length: 700_000}, (_, at) => at));

const cached = () => fs.readdirSync(phoneFolder('Caches'));

async function openSettingsWithNovel() {
  await launchWithoutAccount();
  const projectId = await change(tx => createProject(tx, {title: 'Novel'}));
  phone.pick = {name: 'Draft.pdf', content: EVERY_BYTE};
  await FileImports.pickAndKeep({projectId, kind: 'original'});
  await press('Settings');
  await control('Back up to file, No backup yet');
  return projectId;
}

test('a backup moves the work to a new phone, from Welcome', async () => {
  const projectId = await openSettingsWithNovel();
  await press('Back up to file');
  await control(/^Back up to file, Last backup: /);
  const [saved] = phone.shared;
  expect(saved.name).toMatch(/^Feedback backup \d{4}-\d\d-\d\d\.zip$/);
  expect(cached()).toEqual([]);

  screen.unmount();
  resetPhone();
  launch();
  phone.pick = {name: 'Letter.txt', content: 'Dear writer'};
  await press('Restore from file');
  await screen.findByText(/^This file isn’t a backup/);
  phone.pick = saved;
  await press('Restore from file');
  await control('Novel');
  expect(phone.toasts).toEqual(['Restored 1 project, 1 file']);
  const [file] = await read(readFiles, {projectId});
  const source = await keptBytes(file.localPath);
  expect(EVERY_BYTE.equals(await source.read(0, source.size))).toBe(true);
  expect(cached()).toEqual([]);
});

test('a backup that is not saved is not counted, and one that lacks a file says so', async () => {
  await openSettingsWithNovel();
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.failsCopy = true;
  await press('Back up to file');
  await screen.findByText(/^No backup was made\./);
  logError.mockRestore();
  Object.assign(phone, {failsCopy: false, isDiskFull: true});
  await press('Back up to file');
  await screen.findByText(/^No backup was made, because .* storage is full/);
  Object.assign(phone, {isDiskFull: false, cancelsShare: true});
  await press('Back up to file');
  await waitFor(() => expect(screen.queryByText(/^Backing up/)).toBeNull());
  await control('Back up to file, No backup yet');
  expect([phone.toasts, cached()]).toEqual([[], []]);

  phone.cancelsShare = false;
  fs.rmSync(phoneFolder('Documents', 'files'), {recursive: true});
  await press('Back up to file');
  await screen.findByText(/but lacks 1 file that isn’t on this device/);
  await control(/^Back up to file, Last backup: .*, without 1 file$/);
});

test('Recently deleted restores a project', async () => {
  const projectId = await openSettingsWithNovel();
  await change(tx => deleteProject(tx, projectId));
  await press('Recently deleted');
  await press('Restore Novel');
  await screen.findByText('Nothing was deleted lately');
  expect(await read(readFiles, {projectId})).toHaveLength(1);
});

test('clearing the cache removes exports and leftovers, and nothing of the system’s', async () => {
  await exportCsv({id: await openSettingsWithNovel(), name: 'Novel'});
  phoneFolder('Caches', 'killed.part');
  phoneFolder('Caches', '6F9619FF-8B86-4011-B42D-00C04FC964FF');
  phoneFolder('Caches', 'com.apple.metal');
  expect(cached()).toHaveLength(4);
  await clearCachedFiles();
  expect(cached()).toEqual(['com.apple.metal']);
});

import fs from 'node:fs';
import path from 'node:path';
import {act, screen, waitFor} from '@testing-library/react-native';
import {readFiles} from '../../src/db/files';
import {deleteProject} from '../../src/db/projects';
import {setLocalPath} from '../../src/db/sync/transfers';
import {listKeptFiles} from '../../src/device/files';
import {LIMITS} from '../../src/rules/limits';
import FileImports from '../../src/stores/FileImports';
import Notices from '../../src/stores/Notices';
import {backUp} from '../../src/stores/use_cases/backup';
import {phone, phoneFolder} from '../doubles/phone';
import {launchWithNote} from '../library/steps';
import {answer, change, control, press, read, type} from '../support/app';

const LETTER = {name: 'Letter.pdf', type: 'application/pdf', content: '%PDF'};

let projectId;
const files = () => read(readFiles, {projectId});

// All that an import could leave behind, partial copies included.
const storedBytes = () =>
  [phoneFolder('Documents', 'files'), phoneFolder('Caches')]
    .flatMap(folder =>
      fs.readdirSync(folder, {recursive: true, withFileTypes: true}),
    )
    .filter(entry => entry.isFile());

async function expectNothingStored() {
  expect(await files()).toEqual([]);
  expect(storedBytes()).toEqual([]);
  expect(screen.queryByText(/^Copying/)).toBeNull();
}

async function importFromTab(pick) {
  phone.pick = pick;
  await press('Files', 'tab');
  await press('Import file');
}

async function openAndView(button) {
  await press(button);
  await waitFor(() => expect(phone.viewed).toHaveLength(1));
  return phone.viewed.pop();
}

beforeEach(async () => {
  projectId = await launchWithNote();
  await press('Novel');
});

test('a file is imported as a reader’s feedback, linked and opened', async () => {
  await importFromTab(LETTER);
  await press('Feedback', 'radio');
  await press('Reader, None');
  await answer('Reader A', 'radio');
  await control('Reader, Reader A');
  await press('Back');
  await control('Letter.pdf, Reader A · 4 B');
  await screen.findByText('Feedback');

  await press('Notes', 'tab');
  await press('Slow start');
  await press('Source file, No file');
  await answer('Letter.pdf', 'radio');
  const viewed = await openAndView('Open source file');
  expect(viewed.displayName).toBe('Letter.pdf');
  expect(fs.readFileSync(viewed.path, 'utf8')).toBe('%PDF');
});

test('a file imported from a note is that reader’s, and survives Undo', async () => {
  phone.pick = LETTER;
  await press('Slow start');
  await press('Source file, Import file');
  await control('Source file, Letter.pdf');
  expect(await files()).toMatchObject([
    {kind: 'feedback', reader: {name: 'Reader A'}},
  ]);
  await press('Back');
  await press('Files', 'tab');
  await press('More for Letter.pdf');
  await answer('Delete');
  await screen.findByText('File deleted. Its note stays.');
  await press('Undo');
  await press('Letter.pdf');
  await control('Slow start');
  expect(await openAndView('Open file')).toMatchObject({
    displayName: 'Letter.pdf',
  });
});

test('any name is kept as the name, and is never the path', async () => {
  const name = '../../100% 😀/notes';
  await importFromTab({name, content: 'text'});
  await press(`More for ${name}`);
  await answer('Rename');
  await type('File name', '../b.txt');
  await answer('Save');
  await screen.findByText('../b.txt');
  const [{id}] = await files();
  expect((await openAndView('Open file')).path).toBe(
    path.join(phoneFolder('Documents', 'files'), id),
  );
});

test.each([
  ['with its size', {content: 'x', size: 60 * 2 ** 20}, 60],
  [
    'with no size',
    {content: Buffer.alloc(LIMITS.fileBytes + 1), size: null},
    50.1,
  ],
])('a large file picked %s is refused', async (_, pick, size) => {
  await importFromTab({name: 'Big.pdf', ...pick});
  await screen.findByText(
    `That file is ${size} MB, and the limit is 50 MB. Nothing was imported.`,
  );
  await expectNothingStored();
});

test.each([
  ['failsCopy', /couldn’t be copied/],
  ['isDiskFull', /[Nn]othing was imported/],
])('%s leaves no row and no part of the file', async (fault, message) => {
  phone[fault] = true;
  await importFromTab(LETTER);
  await screen.findByText(message);
  await expectNothingStored();
});

test('a cancelled picker is no error', async () => {
  await importFromTab(null);
  await expectNothingStored();
  expect(Notices.message).toBeNull();
});

test('the bytes go again if their row cannot be saved', async () => {
  phone.pick = LETTER;
  await change(tx => deleteProject(tx, projectId));
  expect(
    await act(() => FileImports.pickAndKeep({projectId, kind: 'original'})),
  ).toBeNull();
  expect(Notices.message).toMatch(/this project has been deleted/);
  await expectNothingStored();
});

test('a file that cannot be opened says why', async () => {
  await importFromTab(LETTER);
  phone.hasViewer = false;
  await press('Open file');
  await screen.findByText('No app on this device opens this kind of file.');

  const [{id, localPath}] = await files();
  fs.rmSync(path.join(phoneFolder('Documents', 'files'), localPath));
  await press('Open file');
  await screen.findByText(/An Android cloud backup/);
  await answer('Cancel');

  await change(tx => setLocalPath(tx, id, null));
  await press('Open file');
  await screen.findByText(/Only the file’s name came to this device/);
  expect(await control('Restore from file')).toBeOnTheScreen();
});

test('a file that a cloud restore left out comes back through Restore from file', async () => {
  await importFromTab(LETTER);
  await control('Open file');
  await act(backUp);
  phone.pick = phone.shared.pop();
  fs.rmSync(phoneFolder('Documents', 'files'), {recursive: true});

  await press('Open file');
  await answer('Restore from file');
  await waitFor(async () => expect(await listKeptFiles()).toHaveLength(1));
  await openAndView('Open file');
});

import {screen} from '@testing-library/react-native';
import {readProjects} from '../../src/db/projects';
import {readReaders} from '../../src/db/readers';
import {launchWithNote} from '../library/steps';
import {answer, control, press, read, type} from '../support/app';

let projectId;

beforeEach(async () => {
  projectId = await launchWithNote();
  await press('Novel');
  await press('Readers', 'tab');
});

test('a profile is saved only with a name and valid contact details', async () => {
  await press('Add reader');
  await type('E-mail', 'b@example');
  await type('Phone', 'call me');
  await press('Save');
  await screen.findByText('This can’t be empty.');
  await screen.findByText('Enter an address like name@example.com.');
  await screen.findByText('Use only digits, spaces and + - ( ).');

  await type('Name', 'Reader B');
  await type('E-mail', ' b@example.com ');
  await type('Phone', '+1 (555) 010-0');
  await press('Save');
  await press('Reader B, b@example.com');
  await type('E-mail', '');
  await press('Save');
  await control('Reader B, +1 (555) 010-0');
  expect(await read(readReaders, {projectId})).toMatchObject([
    {},
    {email: null},
  ]);
});

test('acceptance 12: a profile shows its notes, which can be kept as “Unknown reader”', async () => {
  await press('Reader A, 1 note');
  await control('Slow start');
  await press('Delete reader');
  await screen.findByText(/^Reader A has 1 note in 1 project/);
  await answer('Keep note');
  await screen.findByText('No readers yet');
  await press('Notes', 'tab');
  expect(await control('Slow start, Unknown reader')).toBeOnTheScreen();
});

test('a reader deleted with their notes comes back by Undo', async () => {
  await press('More for Reader A');
  await answer('Delete');
  await answer('Delete note too');
  await screen.findByText('No readers yet');
  expect(await read(readProjects)).toMatchObject([{notes: 0}]);
  await press('Undo');
  expect(await control('Reader A, 1 note')).toBeOnTheScreen();
});

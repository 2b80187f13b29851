import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {readCatalog} from '../../src/db/catalog';
import {feedbackOf} from '../../src/db/feedback';
import {readProjects} from '../../src/db/projects';
import {phone} from '../doubles/phone';
import {
  answer,
  control,
  launch,
  launchWithoutAccount,
  press,
  pressReturn,
  queryControl,
  read,
  type,
} from '../support/app';

async function openNewProject() {
  await launchWithoutAccount();
  await press('Create project');
  await type('Title', 'Novel');
  await press('Save');
  await press('Novel, 0 notes');
}

async function startFeedback(reader) {
  await press('Add feedback');
  await press('Choose reader');
  await type('Find or add reader', reader);
  await answer(`Add “${reader}”`);
  await control(`Choose reader, ${reader}`);
}

async function addFeedback(reader, summary, tag) {
  await startFeedback(reader);
  await type('Note 1', summary);
  if (tag) {
    await press('Tags for note 1');
    await type('Find or add tag', tag);
  }
  await press('Save');
  await control(summary);
}

test('three readers’ notes become a card that opens them', async () => {
  await openNewProject();
  await addFeedback('Reader A', 'Slow start', 'pacing');
  await addFeedback('Reader B', 'It drags', 'Pacing');
  await addFeedback('Reader C', 'Loved it');
  await press('Agreement', 'tab');
  await control('Untagged, 1 of 3 readers, 33%, 1 note, 1 open');
  await press('pacing, 2 of 3 readers, 66%, 2 notes, 2 open');
  await press('Complete It drags', 'checkbox');
  await screen.findByText('All done');
  await press('Back');
  expect(
    await control('pacing, 2 of 3 readers, 66%, 2 notes, 1 open'),
  ).toBeOnTheScreen();
  expect(phone.toasts).toContain('Feedback saved');
});

test('Return starts a line, and a restart brings the lines back', async () => {
  await openNewProject();
  await startFeedback('Reader A');
  await type('Note 1', 'First');
  await pressReturn('Note 1');
  await type('Note 2', 'Second');
  await read(() => {});
  screen.unmount();

  launch();
  await press('Novel');
  await press('Continue');
  await control('Choose reader, Reader A');
  expect(screen.getByLabelText('Note 1')).toHaveDisplayValue('First');
  expect(screen.getByLabelText('Note 2')).toHaveDisplayValue('Second');
});

test('a keyboard’s correction is not taken for a paste, and a second tap opens no second sheet', async () => {
  await openNewProject();
  await startFeedback('Reader A');
  await type('Note 1', 'alot');
  await type('Note 1', 'a lot ');
  expect(screen.getByLabelText('Note 1')).toHaveDisplayValue('a lot ');
  expect(queryControl('Show pasted text')).toBeNull();

  await press('Priority for note 1');
  await press('Priority for note 1');
  await answer('High', 'radio');
  expect(await control('Priority for note 1, High')).toBeOnTheScreen();
  expect(queryControl('High', 'radio')).toBeNull();
});

test('a screen reader hears once that a line is too long', async () => {
  await openNewProject();
  await startFeedback('Reader A');
  await type('Note 1', 'a'.repeat(280));
  AccessibilityInfo.announceForAccessibility.mockClear();
  await type('Note 1', 'a'.repeat(281));
  await type('Note 1', 'a'.repeat(282));
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Too long: 281 characters, and the limit is 280.'],
  ]);
});

test('a full disk saves nothing, says so and keeps the text', async () => {
  await openNewProject();
  await startFeedback('Reader A');
  phone.isDiskFull = true;
  await type('Note 1', 'Keep me');
  await press('Save');
  await screen.findByText(/storage is full/);
  expect(screen.getByLabelText('Note 1')).toHaveDisplayValue('Keep me');

  phone.isDiskFull = false;
  await press('Save');
  await control('Keep me');
  expect(await read(readProjects)).toMatchObject([{notes: 1}]);
});

test('the date picked is stored as the local day', async () => {
  await openNewProject();
  await startFeedback('Reader A');
  await press('Date received');
  fireEvent(
    screen.getByTestId('date-picker'),
    'confirm',
    new Date(2026, 11, 31, 23, 59),
  );
  await press('Save');
  await answer('Read the whole draft');
  await control('Add feedback');
  const [{id: projectId}] = await read(readProjects);
  expect(
    await read(feedbackOf, await read(readCatalog, {projectId})),
  ).toMatchObject([{receivedOn: '2026-12-31', readAll: 1}]);
});

test('a screen reader hears a notice once, however many screens are open', async () => {
  await openNewProject();
  await addFeedback('Reader A', 'Slow start');
  AccessibilityInfo.announceForAccessibility.mockClear();
  await press('Complete Slow start', 'checkbox');
  await control('Undo');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Note completed'],
  ]);
});

test('a database that will not open is explained, and opens on a retry', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  phone.openError = new Error('disk I/O error');
  launch();
  await screen.findByText('Your notes can’t be opened');
  phone.openError = null;
  await press('Try again');
  expect(await control('Use without account')).toBeOnTheScreen();
});

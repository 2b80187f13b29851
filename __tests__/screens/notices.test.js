import {act, screen} from '@testing-library/react-native';
import {createProject} from '../../src/db/projects';
import {createReader} from '../../src/db/readers';
import {change as changeFromScreen} from '../../src/stores/changes';
import {rootNavigator} from '../../src/stores/root_navigator';
import {
  change,
  control,
  launchWithoutAccount,
  press,
  queryControl,
} from '../support/app';

const addProject = title => change(tx => createProject(tx, {title}));

test('Undo follows the writer within the project, until their next change', async () => {
  const addReader = (name, undo) =>
    act(() => changeFromScreen(tx => createReader(tx, {name}), {undo}));
  await launchWithoutAccount();
  await addProject('Novel');
  await addProject('Poems');
  await press('Novel');
  await press('Sections & drafts');
  await addReader('Reader A', 'Reader added');
  await control('Undo');
  await press('Back');
  await press('Readers', 'tab');
  await control('Undo');

  await press('Back');
  await press('Poems');
  await control('Add feedback');
  expect(queryControl('Undo')).toBeNull();
  await press('Back');
  await press('Novel');
  await control('Undo');
  await addReader('Reader B');
  expect(queryControl('Undo')).toBeNull();
});

test('a screen that throws shows a way back', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchWithoutAccount();
  await act(async () => rootNavigator.navigate('NoteDetail'));
  await screen.findByText('Something went wrong');
  await press('Back to Projects');
  expect(await control('Create project')).toBeOnTheScreen();
  logError.mockRestore();
});

import {screen, waitFor} from '@testing-library/react-native';
import {createProject} from '../../src/db/projects';
import {phone} from '../doubles/phone';
import {launchWithNote} from '../library/steps';
import {
  answer,
  change,
  control,
  launchWithoutAccount,
  press,
} from '../support/app';

const expectShared = file =>
  waitFor(() => expect(phone.shared).toMatchObject([file]));

test('with no project there is nothing to export', async () => {
  await launchWithoutAccount();
  await press('Settings');
  await screen.findByText('There is no project to export yet.');
  expect(await control('Export CSV')).toBeDisabled();
});

test('the only project is shared at once, also after a full disk', async () => {
  await launchWithNote();
  await press('Settings');
  await waitFor(async () => expect(await control('Export CSV')).toBeEnabled());
  phone.isDiskFull = true;
  await press('Export CSV');
  await screen.findByText(/no room for the export/);
  phone.isDiskFull = false;
  await press('Export CSV');
  await expectShared({
    name: 'Novel.csv',
    type: 'text/csv',
    text: expect.stringMatching(
      /^\ufeffProject,.*\r\nNovel,,,Reader A,Slow start,.*\r\n$/,
    ),
  });
  expect(screen.queryByText(/no room for the export/)).toBeNull();
});

test('of several projects, one is picked', async () => {
  await launchWithNote();
  await change(tx => createProject(tx, {title: 'Who? 1/2'}));
  await press('Settings');
  await waitFor(async () => expect(await control('Export CSV')).toBeEnabled());
  await press('Export CSV');
  await answer('Who? 1/2', 'radio');
  await expectShared({name: 'Who 1 2.csv'});
});

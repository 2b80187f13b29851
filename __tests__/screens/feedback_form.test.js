import {fireEvent, screen} from '@testing-library/react-native';
import {readFiles} from '../../src/db/files';
import {readProjects} from '../../src/db/projects';
import {phone} from '../doubles/phone';
import {
  answer,
  control,
  launchWithoutAccount,
  press,
  pressReturn,
  read,
  type,
} from '../support/app';

const picker = jest.requireMock('@react-native-documents/picker');

const MAIL = 'The wake drags.\n\nThe aunt is flat.\n\nThe map is wrong.';

const lines = () =>
  screen.getAllByLabelText(/^Note \d+$/).map(input => input.props.value);

async function chooseReader(name) {
  await press('Choose reader');
  await type('Find or add reader', name);
  await answer(`Add “${name}”`);
  await control(`Choose reader, ${name}`);
}

beforeEach(async () => {
  await launchWithoutAccount();
  await press('Create project');
  await type('Title', 'Novel');
  await press('Save');
  await press('Novel, 0 notes');
  await press('Add feedback');
});

test('a paste that arrives twice is taken once, then split, joined, tagged and saved', async () => {
  await type('Note 1', MAIL);
  await type('Note 1', `${MAIL} `);
  expect(lines()).toEqual(MAIL.split('\n\n'));

  fireEvent(screen.getByLabelText('Note 2'), 'selectionChange', {
    nativeEvent: {selection: {start: 8, end: 8}},
  });
  await pressReturn('Note 2');
  expect(lines().slice(1, 3)).toEqual(['The aunt', 'is flat.']);
  await press('Join note 3 with above');
  await press('Note 2 is praise', 'checkbox');
  await press('pacing', 'checkbox');
  await press('Remove untagged lines');
  expect(lines()).toEqual(['The wake drags.', 'The aunt is flat.']);
  await press('Show pasted text');
  await screen.findByText(MAIL);
  await press('Save');
  expect(
    await control('The wake drags., Unknown reader, pacing'),
  ).toBeOnTheScreen();
});

test('Save waits for a source file, which takes the reader as corrected', async () => {
  await chooseReader('Reader A');
  await type('Note 1', 'Slow');
  phone.pick = {name: 'Letter.pdf', content: '%PDF'};
  const keepLocalCopy = picker.keepLocalCopy;
  const gate = {};
  jest.spyOn(picker, 'keepLocalCopy').mockImplementationOnce(async options => {
    await new Promise(resolve => (gate.open = resolve));
    return keepLocalCopy(options);
  });
  await press('Source file');
  await screen.findByText(/Save waits/);
  await chooseReader('Reader B');
  await press('Save');
  gate.open();
  await control('Slow, Reader B');
  const [{id: projectId}] = await read(readProjects);
  expect(await read(readFiles, {projectId})).toMatchObject([
    {name: 'Letter.pdf', notes: 1, reader: {name: 'Reader B'}},
  ]);
});

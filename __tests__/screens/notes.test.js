import {screen} from '@testing-library/react-native';
import {addDraft} from '../../src/db/drafts';
import {saveFeedback} from '../../src/db/feedback';
import {launchWithNote} from '../library/steps';
import {answer, change, control, press} from '../support/app';

let projectId;

const addNote = (tx, draftId, line) =>
  saveFeedback(tx, {
    projectId,
    draftId,
    receivedOn: '2027-01-06',
    lines: [line],
  });

beforeEach(async () => {
  projectId = await launchWithNote();
  await press('Novel');
});

test('a draft’s notes end with the way to older open ones', async () => {
  await change(async tx => {
    for (const label of ['Draft 1', 'Draft 2']) {
      await addNote(tx, await addDraft(tx, projectId, label), {
        summary: `On ${label}`,
      });
    }
  });
  await press('Filter by draft');
  await press('Draft 2', 'checkbox');
  await answer('Done');
  await press('1 older note is still open');
  await control('On Draft 1');
  expect(screen.queryByText('On Draft 2')).toBeNull();
});

test('an untagged short answer shows its question', async () => {
  await change(tx =>
    addNote(tx, null, {summary: 'Not really', comment: 'Were you surprised?'}),
  );
  await control('Not really');
  expect(screen.queryByText('Were you surprised?')).toBeNull();
  await press('Agreement', 'tab');
  await press('Untagged');
  expect(await screen.findByText('Were you surprised?')).toBeOnTheScreen();
});

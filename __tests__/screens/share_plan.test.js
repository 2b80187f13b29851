import {screen, waitFor} from '@testing-library/react-native';
import range from 'lodash/range';
import {saveFeedback} from '../../src/db/feedback';
import {phone} from '../doubles/phone';
import {launchWithNote} from '../library/steps';
import {answer, change, control, press} from '../support/app';

async function openPlan() {
  await press('Novel');
  await press('More for Novel');
  await answer('Share plan');
  await press('Include the notes', 'switch');
}

const expectLastShared = shared =>
  waitFor(() => expect(phone.shared.at(-1)).toMatchObject(shared));

test('the plan goes to the share sheet as text, with names only if asked', async () => {
  await launchWithNote();
  await openPlan();
  await press('Share');
  await expectLastShared({
    subject: 'Novel: revision plan',
    text: expect.stringContaining('- Slow start (Reader 1)'),
  });
  await press(/^Show readers’ names/, 'switch');
  await waitFor(async () => expect(await control('Share')).toBeEnabled());
  await press('Share');
  await expectLastShared({
    text: expect.stringContaining('- Slow start (Reader A)'),
  });
});

test('a plan too long for a message goes whole, as a file', async () => {
  const projectId = await launchWithNote();
  const lines = range(400).map(n => ({summary: `${'long '.repeat(50)}${n}`}));
  await change(tx =>
    saveFeedback(tx, {projectId, receivedOn: '2027-01-06', lines}),
  );
  await openPlan();
  await screen.findByText(/preview leaves some notes out/);
  await press('Share');
  await expectLastShared({
    type: 'text/plain',
    text: expect.stringMatching(/long 399 \(Unknown reader\)$/),
  });
});

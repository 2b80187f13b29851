import {screen, waitFor} from '@testing-library/react-native';
import {saveRows} from '../../src/db/core/write';
import {saveFeedback} from '../../src/db/feedback';
import {createProject} from '../../src/db/projects';
import {deleteTag} from '../../src/db/tags';
import {writeUnsaved} from '../../src/db/unsaved';
import {change, launchWithoutAccount, press, read, type} from '../support/app';
import {openFix, readFixesOf} from '../support/fixes';

async function launchWithTag() {
  await launchWithoutAccount();
  return change(async tx => {
    const projectId = await createProject(tx, {title: 'Novel'});
    const lines = [{summary: 'Slow start', tags: ['pacing']}];
    await saveFeedback(tx, {projectId, receivedOn: '2027-01-06', lines});
    return {projectId, tag: 'pacing'};
  });
}

const expectFix = (pacing, text) =>
  waitFor(async () =>
    expect(await read(readFixesOf, pacing)).toMatchObject([{text}]),
  );

test('a fix too long to save stays kept, and brings back its deleted tag', async () => {
  const pacing = await launchWithTag();
  await press('Novel');
  await press('Agreement');
  await press(/^pacing, /);
  await waitFor(() => expect(screen.getByLabelText('My fix')).toBeEnabled());
  await type('My fix', 'x'.repeat(1001));
  await screen.findByText(/the limit is 1,000/);
  await press('Back');
  await change(tx => deleteTag(tx, pacing, 'pacing'));
  await press('Continue');
  await screen.findByText(/This tag has been deleted/);
  await type('My fix', 'Cut the ferry');
  await press('Save');
  await expectFix(pacing, 'Cut the ferry');
});

test('a fix that 0.2.0 left unsaved opens, and replaces the stored one', async () => {
  const pacing = await launchWithTag();
  const {projectId} = pacing;
  const {tagId: id} = await read(openFix, pacing);
  const rows = [{id, projectId, key: 'pacing', name: 'pacing', fix: 'Cut'}];
  await change(async tx => {
    await saveRows(tx, 'tags', [{id, fix: 'Cut'}]);
    await writeUnsaved(tx, `fix:${id}`, {
      route: {
        name: 'NoteGroup',
        params: {...pacing, from: 'agreement', fixRowId: id},
      },
      snapshot: {
        original: {rows, fix: 'Cut'},
        was_deleted: false,
        text: 'Cut it all',
      },
    });
  });
  await press('Novel');
  await press('Continue');
  await press('Save');
  await expectFix(pacing, 'Cut it all');
});

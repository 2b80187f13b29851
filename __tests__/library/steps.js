import {saveFeedback} from '../../src/db/feedback';
import {createProject} from '../../src/db/projects';
import {createReader} from '../../src/db/readers';
import {change, launchWithoutAccount} from '../support/app';

// Starts the app with "Novel", which holds one note from Reader A.
export async function launchWithNote() {
  await launchWithoutAccount();
  return change(async tx => {
    const projectId = await createProject(tx, {title: 'Novel'});
    await saveFeedback(tx, {
      projectId,
      readerId: await createReader(tx, {name: 'Reader A'}),
      receivedOn: '2027-01-06',
      lines: [{summary: 'Slow start'}],
    });
    return projectId;
  });
}

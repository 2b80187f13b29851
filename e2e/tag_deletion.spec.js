const {test, expect} = require('./support/fixtures');
const {
  act,
  addFeedback,
  button,
  field,
  sheet,
  startInProject,
  tab,
  tap,
  text,
} = require('./support/steps');

test('deleting a tag asks first if it has a fix, and quotes it', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [{summary: 'The ferry drags', tags: ['pacing']}],
  });
  await tab(page, 'Agreement').click();
  await tap(page, 'pacing');
  await field(page, 'My fix').fill('Cut the ferry.');
  await tap(page, 'Back');
  await expect(text(page, 'Cut the ferry.')).toBeVisible();
  await act(page, 'Novel', 'Manage tags');
  await act(page, 'pacing', 'Delete');
  await expect(sheet(page)).toContainText('“Cut the ferry.”');
  await expect(text(page, 'No tags yet')).toBeHidden();
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'No tags yet')).toBeVisible();
});

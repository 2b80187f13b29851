const {test, expect} = require('./support/fixtures');
const {
  act,
  button,
  createProject,
  field,
  sheet,
  startInProject,
  startWithoutAccount,
  tap,
} = require('./support/steps');

test('nothing covers Undo after a project is deleted', async ({page}) => {
  await startWithoutAccount(page);
  await createProject(page, 'Novel');
  await createProject(page, 'Story');
  await act(page, 'Story', 'Delete');
  await button(sheet(page), 'Delete').click();
  const undo = await button(page, 'Undo').boundingBox();
  const create = await button(page, 'Create project').boundingBox();
  expect(create.y + create.height).toBeLessThanOrEqual(undo.y);
  await tap(page, 'Undo');
  await expect(button(page, 'Story')).toBeVisible();
});

test('a project shows that it has unsaved feedback', async ({page}) => {
  await startInProject(page);
  await tap(page, 'Add feedback');
  await field(page, 'Note 1').fill('Slow start');
  await tap(page, 'Close');
  await tap(page, 'Back');
  await expect(button(page, 'Novel')).toHaveAccessibleName(/Unsaved feedback/);
});

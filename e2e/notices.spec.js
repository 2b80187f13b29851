const {test, expect} = require('./support/fixtures');
const {
  act,
  addFeedback,
  button,
  checkbox,
  createProject,
  field,
  sheet,
  startInProject,
  startWithoutAccount,
  tab,
  tap,
} = require('./support/steps');

const tick = page => checkbox(page, /Slow start/);

async function startWithNote(page) {
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A', notes: ['Slow start']});
}

test('a double tap on a tick completes the note once, and Undo reopens it', async ({
  page,
}) => {
  await startWithNote(page);
  await tick(page).dblclick();
  await expect(tick(page)).toBeChecked();
  await tap(page, 'Undo');
  await expect(tick(page)).not.toBeChecked();
});

test('Undo stays on its own screen, and outlasts an export', async ({page}) => {
  await startWithNote(page);
  await tick(page).click();
  await expect(button(page, 'Undo')).toBeVisible();
  await tab(page, 'Readers').click();
  await expect(button(page, 'Undo')).toBeHidden();
  await tab(page, 'Notes').click();
  await expect(button(page, 'Undo')).toBeVisible();

  await tap(page, 'Back');
  await expect(button(page, 'Undo')).toBeHidden();
  await act(page, 'Novel', 'Archive');
  await expect(button(page, 'Undo')).toBeVisible();
  await tap(page, 'Settings');
  const download = page.waitForEvent('download');
  await tap(page, 'Export CSV');
  await download;
  await tap(page, 'Back');
  await expect(button(page, 'Undo')).toBeVisible();
});

test('after a project is deleted, Create project leaves Undo uncovered', async ({
  page,
}) => {
  await startWithoutAccount(page);
  await createProject(page, 'Novel');
  await createProject(page, 'Stories');
  await act(page, 'Novel', 'Delete');
  await button(sheet(page), 'Delete').click();
  const undo = await button(page, 'Undo').boundingBox();
  const create = await button(page, 'Create project').boundingBox();
  expect(create.y + create.height).toBeLessThanOrEqual(undo.y);
});

test('the browser’s Back closes a sheet, unless it holds typed text', async ({
  page,
}) => {
  await startInProject(page);
  await tap(page, 'Sections & drafts');
  await tap(page, 'Add sections');
  await expect(field(page, 'Section name')).toBeFocused();
  await page.goBack();
  await expect(sheet(page)).toBeHidden();

  await tap(page, 'Sections & drafts');
  await tap(page, 'Add sections');
  await field(page, 'Section name').fill('Prologue');
  await page.mouse.click(200, 200);
  await page.goBack();
  await expect(page).not.toHaveURL(/outline/);
  await expect(field(page, 'Section name')).toHaveValue('Prologue');
  await field(page, 'Section name').press('Enter');
  await expect(sheet(page)).toBeHidden();
  await tap(page, 'Sections & drafts');
  await expect(button(page, /Prologue/).first()).toBeVisible();
});

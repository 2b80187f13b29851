const {test, expect} = require('./support/fixtures');
const {
  act,
  addFeedback,
  button,
  createProject,
  expectNames,
  field,
  sheet,
  startInProject,
  tab,
  tap,
  text,
} = require('./support/steps');

test('acceptance 12: a deleted reader’s notes show “Unknown reader”', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {
    reader: 'Reader A',
    notes: ['Slow start', 'Flat end'],
  });
  await tab(page, 'Readers').click();
  await act(page, 'Reader A', 'Delete');
  await expect(sheet(page)).toContainText('Reader A has 2 notes in 1 project');
  await tap(page, 'Keep notes');
  await expect(text(page, 'No readers yet')).toBeVisible();
  await tab(page, 'Notes').click();
  await expect(button(page, 'Slow start, Unknown reader')).toBeVisible();
  await expect(button(page, 'Flat end, Unknown reader')).toBeVisible();
});

test('this project’s readers come first, and a profile shows only their notes', async ({
  page,
}) => {
  await startInProject(page, 'Story');
  await addFeedback(page, {reader: 'Reader A', notes: ['Too short']});
  await tap(page, 'Back');
  await createProject(page, 'Novel');
  await tap(page, 'Novel');
  await addFeedback(page, {reader: 'Reader B', notes: ['Slow start']});
  await addFeedback(page, {reader: 'Reader C', notes: ['Flat end']});
  await tab(page, 'Readers').click();
  await expectNames(button(page, /^Reader /), [
    'Reader B, 1 note',
    'Reader C, 1 note',
    'Reader A',
  ]);

  await tap(page, 'Reader B');
  await expect(button(page, 'Slow start')).toBeVisible();
  await expect(button(page, 'Flat end')).toBeHidden();
  await field(page, 'E-mail').pressSequentially('b@example');
  await tap(page, 'Save');
  await expect(text(page, 'Enter an address like')).toBeVisible();
  await field(page, 'E-mail').fill('b@example.com');
  await tap(page, 'Save');
  await expect(button(page, 'Reader B, 1 note, b@example.com')).toBeVisible();
});

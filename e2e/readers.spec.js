const {test, expect} = require('./support/fixtures');
const {
  act,
  addFeedback,
  button,
  chooseReader,
  createProject,
  expectNames,
  field,
  paste,
  pick,
  radio,
  saveFeedback,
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
  await expect(sheet(page)).toContainText('count as one');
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

test('a second reader of one name is warned about, told apart, and can be merged', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A', notes: ['Slow start']});
  await tab(page, 'Readers').click();
  await tap(page, 'Add reader');
  await field(page, 'Name').fill('Reader A');
  await field(page, 'E-mail').fill('a@example.com');
  await expect(text(page, 'Another reader has this name')).toBeVisible();
  await tap(page, 'Save');
  await expect(button(sheet(page), 'Merge with Reader A')).toBeVisible();
  await tap(page, 'Keep both');

  await tab(page, 'Notes').click();
  await tap(page, 'Add feedback');
  await pick(
    page,
    'Choose reader',
    'Reader A (2), a@example.com · No notes in this project',
  );
  await field(page, 'Note 1').fill('Flat end');
  await saveFeedback(page);

  await tab(page, 'Readers').click();
  await tap(page, 'Reader A (2)');
  await tap(page, 'Merge with Reader A');
  await expectNames(button(page, /^Reader /), [
    'Reader A, 2 notes, a@example.com',
  ]);
  await tap(page, 'Undo');
  await expect(button(page, 'Reader A (2)')).toBeVisible();
  await act(page, 'Reader A', 'Merge into');
  await radio(page, 'Reader A (2)').click();
  await expectNames(button(page, /^Reader /), [
    'Reader A, 2 notes, a@example.com',
  ]);
});

test('a reader’s page leads with what they wrote', async ({page}) => {
  await startInProject(page);
  await tap(page, 'Add feedback');
  await chooseReader(page, 'Reader A');
  await paste(page, 'Note 1', '- The start is slow\n- The end is flat');
  await saveFeedback(page);
  await tab(page, 'Readers').click();
  await tap(page, 'Reader A');
  const original = await text(page, '- The start is slow').boundingBox();
  expect(original.y).toBeLessThan((await field(page, 'Name').boundingBox()).y);
});

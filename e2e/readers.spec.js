const {test, expect} = require('./support/fixtures');
const {
  act,
  addFeedback,
  button,
  expectNames,
  field,
  pick,
  radio,
  saveFeedback,
  sheet,
  startInProject,
  tab,
  tap,
} = require('./support/steps');

test('a second reader of one name is asked about, told apart, and can be merged', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A', notes: ['Slow start']});
  await tab(page, 'Readers').click();
  await tap(page, 'Add reader');
  await field(page, 'Name').fill('Reader A');
  await field(page, 'E-mail').fill('a@example.com');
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
  await act(page, 'Reader A (2)', 'Merge into');
  await radio(page, 'Reader A').click();
  await expectNames(button(page, /^Reader /), [
    'Reader A, 2 notes, a@example.com',
  ]);
  await tap(page, 'Undo');
  await expect(button(page, 'Reader A (2)')).toBeVisible();
});

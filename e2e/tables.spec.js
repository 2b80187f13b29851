const {test, expect} = require('./support/fixtures');
const {
  button,
  paste,
  radio,
  sheet,
  startInProject,
  startWithoutAccount,
  tab,
  tap,
} = require('./support/steps');

test('a pasted table’s roles can be changed, and a doubtful date is asked about', async ({
  page,
}) => {
  await startInProject(page);
  await tap(page, 'Add feedback');
  await paste(
    page,
    'Note 1',
    'Who\tFeedback\tMood\tDate\nReader A\tToo slow\tpacing\t3/2/2027',
  );
  await tap(page, 'Who, Reader');
  await tap(page, 'All columns');
  await tap(page, 'Mood, Comment');
  await radio(sheet(page), 'Tags').click();
  await tap(page, 'Continue');
  await tap(page, 'Feb 3, 2027');
  await tap(page, 'Add as notes');
  await expect(button(page, 'Choose reader, Reader A')).toBeVisible();
  await expect(page.getByLabel(/received/i).first()).toHaveValue('2027-02-03');
  await tap(page, 'Save');
  await tab(page, 'Agreement').click();
  await expect(button(page, 'pacing, 1 of 1 reader')).toBeVisible();
});

test('the example is an ordinary project with two drafts', async ({page}) => {
  await startWithoutAccount(page);
  await button(page, 'Open an example').dblclick();
  await expect(button(page, 'pacing, 4 of 5 readers, 80%')).toBeVisible();
  await tab(page, 'By draft').click();
  await expect(
    button(page, /^motivation, 2 of 4 to 3 of 4, Still raised/),
  ).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, /^Example novel/)).toHaveCount(1);
});

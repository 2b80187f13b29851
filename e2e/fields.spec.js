const {test, expect} = require('./support/fixtures');
const {
  button,
  field,
  paste,
  sheet,
  startInProject,
  startWithoutAccount,
  tap,
} = require('./support/steps');

async function expectRefusal(page, name, content) {
  await field(page, name).fill('Mine');
  await paste(page, name, content);
  await expect(page.getByRole('alert').last()).toContainText('far too long');
  await expect(field(page, name)).toHaveValue('Mine');
}

test('a paste far past a field’s limit is refused, and the field keeps its text', async ({
  page,
}) => {
  await startWithoutAccount(page);
  await tap(page, 'Create project');
  await field(page, 'Title').fill('Novel');
  await expectRefusal(page, 'Description', 'a\n'.repeat(100_000));
  await tap(page, 'Save');
  await tap(page, 'Novel');
  await tap(page, 'Add feedback');
  await expectRefusal(page, 'Note 1', 'ภาษาไทยดี'.repeat(22_000));
  await tap(page, 'Tags for note 1');
  const names = Array.from({length: 10_000}, (_, index) => `tag ${index}`);
  await expectRefusal(page, 'Find or add tag', names.join(', '));
});

test('the browser’s Back leaves a sheet that holds text, and the form under it', async ({
  page,
}) => {
  await startInProject(page);
  await tap(page, 'Add feedback');
  await tap(page, 'Choose reader');
  await field(page, 'Find or add reader').fill('Reader A');
  const form = page.url();
  await page.goBack();
  await expect(page).toHaveURL(form);
  await field(page, 'Find or add reader').press('Enter');
  await tap(page, 'Choose reader, Reader A');

  await expect(sheet(page)).toBeVisible();
  await page.goBack();
  await expect(sheet(page)).toBeHidden();
  await expect(button(page, 'Add feedback')).toBeVisible();
});

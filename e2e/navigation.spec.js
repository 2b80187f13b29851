const {test, expect} = require('./support/fixtures');
const {
  addFeedback,
  button,
  checkbox,
  field,
  startInProject,
  tab,
  tap,
  text,
} = require('./support/steps');

test('after a reload in a form, either Back reaches Projects', async ({
  page,
}) => {
  await startInProject(page);
  await tap(page, 'Add feedback');
  await page.reload();
  await expect(field(page, 'Note 1')).toBeVisible();
  await page.goBack();
  await expect(tab(page, 'Notes')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Settings')).toBeVisible();

  await tap(page, 'Novel');
  await tap(page, 'Add feedback');
  await page.reload();
  await tap(page, 'Close');
  await tap(page, 'Back');
  await expect(button(page, 'Settings')).toBeVisible();
});

test('the history gets no typed name, and a group outlasts a reload with or without its origin', async ({
  page,
}) => {
  const expectNoName = async () =>
    expect(`${await page.title()} ${page.url()}`).not.toMatch(/zebra/i);
  await startInProject(page, 'Zebra days');
  await addFeedback(page, {
    reader: 'Zebra reader',
    notes: [{summary: 'Slow start', tags: ['zebra']}, 'Untagged point'],
  });
  await expectNoName();
  await tab(page, 'Readers').click();
  await tap(page, 'Zebra reader');
  await expect(field(page, 'Name')).toHaveValue('Zebra reader');
  await expectNoName();
  await tap(page, 'Back');
  await tab(page, 'Agreement').click();
  await tap(page, 'zebra');
  await expect(text(page, 'Slow start')).toBeVisible();
  await expectNoName();

  await page.goto(page.url().replace('from=agreement', ''));
  await expect(text(page, 'Slow start')).toBeVisible();
  await expect(text(page, 'Untagged point')).toBeHidden();

  // A double tap is one tap, and its Undo follows the writer.
  await checkbox(page, /Slow start/).dblclick();
  await expect(checkbox(page, /Slow start/)).toBeChecked();
  await tap(page, 'Back');
  await tap(page, 'Undo');
  await expect(checkbox(page, /Slow start/)).not.toBeChecked();
});

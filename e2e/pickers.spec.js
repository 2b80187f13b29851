const {test, expect} = require('./support/fixtures');
const {
  addFeedback,
  button,
  chooseReader,
  expectNames,
  field,
  radio,
  sheet,
  startInProject,
  tap,
  text,
} = require('./support/steps');

async function addSection(page, opener, name) {
  await tap(page, opener);
  await field(page, 'Find or add section').fill(name);
  await page.keyboard.press('Enter');
  await expect(text(page, `Added “${name}”`).last()).toBeVisible();
}

async function expectOnly(page, opener, option) {
  await tap(page, opener);
  await expectNames(sheet(page).getByRole('radio'), [option]);
  await expect(radio(sheet(page), option)).toBeChecked();
  await tap(page, 'Cancel');
}

test('Undo takes back what a form’s picker added, until a line is typed', async ({
  page,
}) => {
  await startInProject(page);
  await tap(page, 'Add feedback');
  await chooseReader(page, 'Raeder A');
  await tap(page, 'Undo');
  await expectOnly(page, 'Choose reader', 'Unknown reader');
  await addSection(page, 'Choose section', 'Prolog');
  await tap(page, 'Undo');
  await expectOnly(page, 'Choose section', 'No section');

  await addSection(page, 'Choose section', 'Prologue');
  await field(page, 'Note 1').fill('Slow start');
  await expect(button(page, 'Undo')).toBeHidden();
});

test('a close name comes first, and one Undo takes back a move and the reader made for it', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A', notes: ['Slow start']});
  await tap(page, 'Slow start');
  await tap(page, 'Reader');
  await field(page, 'Find or add reader').fill('Reader A Senior');
  await expectNames(
    sheet(page)
      .getByRole('radio')
      .or(button(page, /^Add “/)),
    ['Reader A', 'Add “Reader A Senior”'],
  );
  await page.keyboard.press('Enter');
  await expect(button(page, 'Reader, Reader A Senior')).toBeVisible();
  await tap(page, 'Undo');
  await tap(page, 'Reader, Reader A');
  await expectNames(sheet(page).getByRole('radio'), [
    'Reader A',
    'Unknown reader',
  ]);
});

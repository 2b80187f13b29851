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

test('one Undo takes back a note’s move and the section made for it', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A', notes: ['Slow start']});
  await tap(page, 'Slow start');
  await addSection(page, 'Section', 'Prolog');
  await expect(button(page, 'Section, Prolog')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, 'Section, No section')).toBeVisible();
  await expectOnly(page, 'Section', 'No section');
});

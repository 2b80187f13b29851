const {test, expect} = require('./support/fixtures');
const {
  addChapters,
  addDrafts,
  addFeedback,
  button,
  checkbox,
  chooseReader,
  expectLines,
  expectNames,
  field,
  paste,
  pick,
  saveFeedback,
  sheet,
  startInProject,
  tagLine,
  tap,
  text,
} = require('./support/steps');

const numbered = count =>
  Array.from({length: count}, (_, index) => `Point ${index + 1}`);

async function expectNoteCount(page, count) {
  await expect(text(page, `0 of ${count} done`)).toBeVisible();
}

test.beforeEach(({page}) => startInProject(page));

test('notes take only their text and Return, and two taps on Save save them once', async ({
  page,
}) => {
  await tap(page, 'Add feedback');
  await field(page, 'Note 1').focus();
  await page.keyboard.type(numbered(25).join('\n'));
  await expectLines(page, numbered(25));
  await button(page, 'Save').evaluate(save => [save.click(), save.click()]);
  await expectNoteCount(page, 25);
  await field(page, 'Search notes').fill('Point 25');
  await expect(button(page, 'Point 25')).toBeVisible();
});

test('a line over 280 blocks Save, and its overflow moves to the comment', async ({
  page,
}) => {
  await tap(page, 'Add feedback');
  await field(page, 'Note 1').fill(`${'a'.repeat(279)}😀`);
  await page.keyboard.press('Enter');
  await field(page, 'Note 2').fill(`${'b'.repeat(280)}😀`);
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(
    'Too long: 281 characters, and the limit is 280.',
  );
  await expect(text(page, 'note 2 needs fixing')).toBeVisible();
  await expect(field(page, 'Note 2')).toBeFocused();

  await tap(page, 'Move the rest to its comment');
  await saveFeedback(page);
  await expect(button(page, `${'a'.repeat(279)}😀`)).toBeVisible();
  await tap(page, 'b'.repeat(280));
  await expect(field(page, 'Comment')).toHaveValue('😀');
  await field(page, 'Summary').fill('c'.repeat(281));
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('281 characters');
  await expect(field(page, 'Summary')).toHaveValue('c'.repeat(281));
});

test('a pasted e-mail becomes lines under its chapter headings, and is kept whole', async ({
  page,
}) => {
  await tap(page, 'Sections & drafts');
  await addChapters(page, 8);
  await tap(page, 'Back');
  await tap(page, 'Add feedback');
  await pick(page, 'Choose section', 'Chapter 2');
  const mail =
    '> 1. Good start.\n>\n> ch. 7:\n> - Too slow.\n> - Who speaks?\n> Ch 8: abrupt';
  await paste(page, 'Note 1', mail);
  await expectLines(page, [
    'Good start.',
    'Too slow.',
    'Who speaks?',
    'Ch 8: abrupt',
  ]);
  await field(page, 'Note 4').press('Enter');
  await expectNames(button(page, /^Section for note/), [
    'Section for note 1, Chapter 2',
    'Section for note 2, Chapter 7',
    'Section for note 4, Chapter 8',
    'Section for note 5, Chapter 8',
  ]);
  await field(page, 'Note 2').focus();
  await tap(page, 'Remove note 2');
  await expectLines(page, ['Good start.', 'Who speaks?', 'Ch 8: abrupt', '']);
  await tap(page, 'Undo');
  await field(page, 'Note 2').focus();
  await field(page, 'Location for note 2').fill('p. 88');
  await pick(page, 'Priority for note 2', 'High');
  await saveFeedback(page);

  await tap(page, 'Too slow., Unknown reader, p. 88, High priority');
  await tap(page, 'Edit feedback');
  await tap(page, 'Show pasted text');
  expect(
    await page.getByRole('region', {name: 'Pasted text'}).textContent(),
  ).toBe(mail);
});

test('a paste past a limit is refused, and the form is as it was', async ({
  page,
}) => {
  await tap(page, 'Add feedback');
  await field(page, 'Note 1').fill('Mine');
  await paste(page, 'Note 1', 'word '.repeat(40_001));
  await expect(page.getByRole('alert')).toContainText(
    '200,000 pasted characters',
  );
  await paste(page, 'Note 1', numbered(2001).join('\n'));
  await expect(page.getByRole('alert')).toContainText('2,000 notes');
  await expectLines(page, ['Mine']);

  await field(page, 'Note 1').clear();
  await paste(page, 'Note 1', 'One\nTwo');
  await expect(page.getByRole('alert')).toBeHidden();
  await tap(page, 'Undo');
  await paste(page, 'Note 1', [...numbered(1999), 'x'.repeat(281)].join('\n'));
  await tap(page, 'Save');
  await expect(field(page, 'Note 2000')).toBeFocused();
  await tap(page, 'Move the rest to its comment');
  await saveFeedback(page);
  await expectNoteCount(page, '2,000');
});

test('twelve lines survive Close and a closed tab, until Discard', async ({
  page,
  context,
}) => {
  await tap(page, 'Sections & drafts');
  await addDrafts(page, 2);
  await tap(page, 'Back');
  await tap(page, 'Add feedback');
  await expect(button(page, 'Choose draft, Draft 2')).toBeVisible();
  await chooseReader(page, 'Reader A');
  await pick(page, 'Choose draft', 'Draft 1');
  await tagLine(page, 1, ['pacing']);
  await field(page, 'Note 1').focus();
  await page.keyboard.type(numbered(12).join('\n'));
  await tap(page, 'Close');
  await expect(text(page, 'You have unsaved feedback.')).toBeVisible();
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await tap(reopened, 'Novel');
  await tap(reopened, 'Continue');
  await expectLines(reopened, numbered(12));
  await expect(checkbox(reopened, 'pacing').first()).toBeChecked();
  await expect(button(reopened, 'Choose reader, Reader A')).toBeVisible();
  await expect(button(reopened, 'Choose draft, Draft 1')).toBeVisible();

  await tap(reopened, 'Discard');
  await button(sheet(reopened), 'Discard').click();
  await tap(reopened, 'Add feedback');
  await expectLines(reopened, ['']);
});

test('a note’s unsaved text survives Back and a reload', async ({page}) => {
  await addFeedback(page, {reader: 'Reader A', notes: ['Slow']});
  await tap(page, 'Slow');
  await field(page, 'Comment').fill('Cut the dream');
  await field(page, 'Find or add tag').fill('pacing');
  await page.goBack();
  await expect(text(page, 'A note has unsaved text.')).toBeVisible();
  await page.reload();
  await tap(page, 'Continue');
  await expect(field(page, 'Comment')).toHaveValue('Cut the dream');
  await tap(page, 'Save');
  await expect(
    button(page, 'Slow, Reader A, pacing, Has a comment'),
  ).toBeVisible();
  await expect(text(page, 'A note has unsaved text.')).toBeHidden();
});

test('a new draft is made without leaving the form, and offers to become current', async ({
  page,
}) => {
  await tap(page, 'Add feedback');
  await field(page, 'Note 1').fill('Kept');
  for (const name of ['First', 'Second']) {
    await tap(page, 'Choose draft');
    await field(page, 'Find or add draft').fill(name);
    await page.keyboard.press('Enter');
    if (name === 'Second') {
      await tap(page, 'Not now');
    }
    await expect(button(page, `Choose draft, ${name}`)).toBeVisible();
  }
  await saveFeedback(page);
  await tap(page, 'Kept, Unknown reader, Second');
  await pick(page, 'Draft', 'First, Current');
  await tap(page, 'Back');
  await expect(button(page, 'Kept, Unknown reader, First')).toBeVisible();
});

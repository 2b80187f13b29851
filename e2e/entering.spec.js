const {test, expect} = require('./support/fixtures');
const {
  addChapters,
  button,
  checkbox,
  chooseReader,
  expectLines,
  expectNames,
  field,
  paste,
  pick,
  radio,
  saveFeedback,
  sheet,
  startInProject,
  tap,
  text,
} = require('./support/steps');

const MAIL = `Hi there,

Sorry for the long wait, we have been moving house.

The harbor scenes drag badly.

I could not follow who was speaking at the wake.

Best,
Reader A`;

const numbered = count =>
  Array.from({length: count}, (_, index) => `Point ${index + 1}`);

test.beforeEach(({page}) => startInProject(page));

test('typed lines and a half-typed tag survive a closed tab, and are saved once', async ({
  page,
  context,
}) => {
  await tap(page, 'Add feedback');
  await tap(page, 'Tags for note 1');
  await field(page, 'Find or add tag').fill('dial');
  await field(page, 'Note 1').focus();
  await field(page, 'Note 1').fill('Point 1');
  await page.keyboard.type(['', ...numbered(12).slice(1)].join('\n'));
  await tap(page, 'Close');
  await expect(text(page, 'You have unsaved feedback.')).toBeVisible();
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await tap(reopened, 'Novel');
  await tap(reopened, 'Continue');
  await expectLines(reopened, numbered(12));
  await tap(reopened, 'Save');
  await expect(text(reopened, 'Add this tag, or clear it.')).toBeVisible();
  await field(reopened, 'Find or add tag').clear();
  await button(reopened, 'Save').evaluate(save => [save.click(), save.click()]);
  await expect(text(reopened, '0 of 12 done')).toBeVisible();
  await expect(button(reopened, /^Point 1, Unknown reader$/)).toBeVisible();
});

test('a line over 280 blocks Save, even the last of 2,000', async ({page}) => {
  await tap(page, 'Add feedback');
  const long = `${'b'.repeat(280)}😀`;
  await paste(page, 'Note 1', [...numbered(1999), long].join('\n'));
  await tap(page, 'Save');
  await expect(field(page, 'Note 2000')).toBeFocused();
  await expect(page.getByRole('alert')).toHaveText(
    'Too long: 281 characters, and the limit is 280.',
  );
  await tap(page, 'Move the rest to its comment');
  await expect(field(page, 'Comment for note 2000')).toHaveValue('😀');
  await saveFeedback(page);
  await expect(text(page, '0 of 2,000 done')).toBeVisible();
});

test('an e-mail is condensed by chips, and nothing that is left out is lost', async ({
  page,
}) => {
  await tap(page, 'Add feedback');
  await paste(page, 'Note 1', `a${'\u0301'.repeat(190_000)}`);
  await expect(page.getByRole('alert')).toContainText('Nothing was pasted');
  await paste(page, 'Note 1', MAIL);
  await tap(page, 'From Reader A?');
  await checkbox(
    page.getByRole('group', {name: 'Suggested tags for note 2'}),
    'pacing',
  ).click();
  await tap(page, 'Remove untagged lines');
  await expectLines(page, ['The harbor scenes drag badly.']);
  await page.reload();
  await tap(page, 'Set aside');
  await expect(button(page, /^Bring back Hi there/)).toBeVisible();
  await tap(page, /^Bring back I could not follow/);
  await checkbox(page, 'Note 2 is praise').click();

  await tap(page, 'Show pasted text');
  await tap(page, 'Clear pasted text');
  await tap(page, 'Undo');
  await saveFeedback(page);
  await expect(text(page, '0 of 1 done')).toBeVisible();
  await tap(page, 'The harbor scenes drag badly., Reader A, pacing');
  await tap(page, 'Edit feedback');
  await expect(checkbox(page, 'Note 2 is praise')).toBeChecked();
  await tap(page, 'Show pasted text');
  expect(
    await page.getByRole('region', {name: 'Pasted text'}).textContent(),
  ).toBe(MAIL);
});

test('lines are split, joined and filed, and one goes to another reader', async ({
  page,
}) => {
  await tap(page, 'Sections & drafts');
  await addChapters(page, 4);
  await tap(page, 'Back');
  await tap(page, 'Add feedback');
  await chooseReader(page, 'Reader A');
  await paste(
    page,
    'Note 1',
    'Chapter 1\n- Slow and flat\n- Odd name\nChapters 3-4\n- Good pace',
  );
  await field(page, 'Note 1').click();
  await field(page, 'Note 1').evaluate(input => input.setSelectionRange(4, 4));
  await page.keyboard.press('Enter');
  await expectLines(page, ['Slow', 'and flat', 'Odd name', 'Good pace']);
  await tap(page, 'Join note 2 with above');
  await pick(page, 'Section for note 1', 'Chapter 2');
  await expectNames(button(page, /^Section for note/), [
    'Section for note 1, Chapter 2',
    'Section for note 3, Chapters 3–4',
  ]);
  await tap(page, 'Reader for note 1');
  await field(page, 'Find or add reader').fill('Reader B');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Reader for note 1, Reader B')).toBeVisible();
  await saveFeedback(page);
  await expect(button(page, 'Slow and flat, Reader B')).toBeVisible();
  await expect(button(page, 'Odd name, Reader A')).toBeVisible();
});

test('Save asks who a second nameless feedback is from, and what a silent reader read', async ({
  page,
}) => {
  await tap(page, 'Sections & drafts');
  await addChapters(page, 3);
  await tap(page, 'Back');
  await tap(page, 'Add feedback');
  await field(page, 'Note 1').fill('One');
  await saveFeedback(page);
  await tap(page, 'Add feedback');
  await field(page, 'Note 1').fill('Two');
  await tap(page, 'Save');
  await tap(sheet(page), 'Choose reader');
  await field(page, 'Find or add reader').fill('Reader A');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Two, Reader A')).toBeVisible();

  await tap(page, 'Add feedback');
  await chooseReader(page, 'Reader B');
  await tap(page, 'Save');
  await tap(sheet(page), 'Read part of it…');
  await radio(sheet(page), 'Chapter 2').click();
  await pick(page, 'Group notes', 'By reader');
  await tap(page, /^Feedback of .*, from Reader B/);
  await expect(button(page, 'Read part of it: Chapters 1–2')).toBeVisible();
});

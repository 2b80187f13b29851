const {test, expect} = require('./support/fixtures');
const {
  addChapters,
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
  toggle,
} = require('./support/steps');

const MAIL = `Hi there,

Sorry for the long wait, we have been moving house.

The harbor scenes drag badly.

I could not follow who was speaking at the wake.

Best,
Reader A`;

const CHAT = `[02/01/2027, 10:00:00] Reader A: the wake goes on too long
[02/01/2027, 10:01:00] The Writer: noted with thanks
[02/01/2027, 10:02:00] Bee: I lost track of the cousins
[02/01/2027, 10:03:00] Reader A: and the map is upside down`;

const suggested = (page, number) =>
  page.getByRole('group', {name: `Suggested tags for note ${number}`});
const boxesOf = locator =>
  locator.evaluateAll(nodes =>
    nodes.map(
      node =>
        `${node.ariaLabel} ${Math.round(node.getBoundingClientRect().top)}`,
    ),
  );

test.beforeEach(({page}) => startInProject(page));

test('an e-mail is condensed by chips, and nothing that is left out is lost', async ({
  page,
}) => {
  await tap(page, 'Add feedback');
  await chooseReader(page, 'Reader A');
  await paste(page, 'Note 1', MAIL);
  await tap(page, 'Undo');
  await expectLines(page, ['']);
  await expect(button(page, 'Show pasted text')).toBeHidden();

  await paste(page, 'Note 1', MAIL);
  await checkbox(suggested(page, 2), 'pacing').click();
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
  await tap(page, 'Edit pasted text');
  await expect(field(page, 'Pasted text')).toHaveValue(MAIL);
  await field(page, 'Pasted text').fill('Only this');
  await saveFeedback(page);
  await expect(text(page, '0 of 1 done')).toBeVisible();
  await tap(page, 'The harbor scenes drag badly., Reader A, pacing');
  await tap(page, 'Edit feedback');
  await expect(checkbox(page, 'Note 2 is praise')).toBeChecked();
  await tap(page, 'Show pasted text');
  await expect(page.getByRole('region', {name: 'Pasted text'})).toHaveText(
    'Only this',
  );
});

test('five lines at rest fit, and a tapped chip moves neither its row nor the next', async ({
  page,
}) => {
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [{summary: 'Slow start', tags: ['pacing, voice, dialogue, ending']}],
  });
  await tap(page, 'Add feedback');
  await paste(
    page,
    'Note 1',
    'Too slow\nOdd name\nFlat voice\nWho speaks\nThin ending',
  );
  await expect(button(page, 'Tags for note 5')).toBeInViewport({ratio: 1});
  await expect(button(page, 'Choose reader')).toBeInViewport({ratio: 1});
  await expect(button(page, /^(Priority for|Remove|Join) note/)).toHaveCount(0);

  const chips = page
    .getByRole('group', {name: /^Suggested tags for note [12]$/})
    .getByRole('checkbox');
  await expect(chips).toHaveCount(6);
  const before = await boxesOf(chips);
  await chips.nth(2).click();
  await expect(chips.nth(2)).toBeChecked();
  expect(await boxesOf(chips)).toEqual(before);

  await tagLine(page, 2, ['#names']);
  await field(page, 'Note 4').fill('Another odd name');
  await expect(checkbox(suggested(page, 4), 'names')).toBeVisible();
  await tap(page, 'Tags for note 1');
  await field(page, 'Find or add tag').fill('pac');
  await checkbox(suggested(page, 1), 'pacing').click();
  await expect(field(page, 'Find or add tag')).toHaveValue('');
});

test('Return splits, Join joins, and a section moves its run', async ({
  page,
}) => {
  await tap(page, 'Sections & drafts');
  await addChapters(page, 3);
  await tap(page, 'Back');
  await tap(page, 'Add feedback');
  await paste(
    page,
    'Note 1',
    'Chapter 1\n- Slow and flat\n- Odd name\n- Good title',
  );
  await field(page, 'Note 1').click();
  await field(page, 'Note 1').evaluate(input => input.setSelectionRange(4, 4));
  await page.keyboard.press('Enter');
  await expectLines(page, ['Slow', 'and flat', 'Odd name', 'Good title']);
  await expect(field(page, 'Note 2')).toBeFocused();
  await tap(page, 'Join note 2 with above');
  await expectLines(page, ['Slow and flat', 'Odd name', 'Good title']);

  await pick(page, 'Section for note 1', 'Chapter 2');
  await field(page, 'Note 2').focus();
  await pick(page, 'Section for note 2', 'Chapter 3');
  await expectNames(button(page, /^Section for note/), [
    'Section for note 1, Chapter 2',
    'Section for note 2, Chapter 3',
    'Section for note 3, Chapter 2',
  ]);
});

test('a chat gives one feedback for each sender that is taken, and leaving loses none', async ({
  page,
}) => {
  await tap(page, 'Add feedback');
  await paste(page, 'Note 1', CHAT);
  await checkbox(sheet(page), 'The Writer').click();
  await tap(page, 'Rename Bee');
  await field(page, 'Reader’s name for Bee').fill('Reader B');
  await tap(page, 'Add as notes');
  await expectLines(page, [
    'the wake goes on too long',
    'and the map is upside down',
  ]);
  await expect(button(page, 'Choose reader, Reader A')).toBeVisible();
  await tap(page, 'Save');
  await expect(button(page, 'Choose reader, Reader B')).toBeVisible();
  await tap(page, 'Close');
  await page.reload();
  await tap(page, 'Continue');
  await saveFeedback(page);
  await expectNames(button(page, /, Reader \w$/), [
    'the wake goes on too long, Reader A',
    'and the map is upside down, Reader A',
    'I lost track of the cousins, Reader B',
  ]);
  await expect(button(page, 'Continue')).toBeHidden();
});

test('reader, date and switch are kept with no text, and an empty form saves nothing', async ({
  page,
}) => {
  await tap(page, 'Add feedback');
  await toggle(page, 'Read the whole draft').click();
  await saveFeedback(page);
  await expect(text(page, /no comments/)).toBeHidden();

  await tap(page, 'Add feedback');
  await chooseReader(page, 'Reader A');
  await page.getByLabel('Date received').fill('2026-03-01');
  await toggle(page, 'Read the whole draft').click();
  await tap(page, 'Close');
  await expect(button(page, 'Continue')).toBeVisible();
  await page.reload();
  await tap(page, 'Continue');
  await expect(button(page, 'Choose reader, Reader A')).toBeVisible();
  await expect(page.getByLabel('Date received')).toHaveValue('2026-03-01');
  await expect(toggle(page, 'Read the whole draft')).toBeChecked();
});

test('a line that mentions a section’s title is a tap from it', async ({
  page,
}) => {
  await tap(page, 'Add feedback');
  await tap(page, 'Choose section');
  await field(page, 'Find or add section').fill('The Auction');
  await page.keyboard.press('Enter');
  await pick(page, 'Choose section, The Auction', 'No section');
  await paste(
    page,
    'Note 1',
    '- Good title\n- The auction drags\n- Who bids at the auction?',
  );
  await tap(page, 'Move 2 lines to The Auction, from note 2');
  await expectNames(button(page, /^(Section for note|Move)/), [
    'Section for note 1, No section',
    'Section for note 2, The Auction',
  ]);
});

test('whoever signed a message is a tap from being its reader', async ({
  page,
}) => {
  await tap(page, 'Add feedback');
  await paste(page, 'Note 1', MAIL);
  await tap(page, 'From Reader A?');
  await expect(button(page, 'Choose reader, Reader A')).toBeVisible();
  await tap(page, 'Undo');
  await tap(page, 'From Reader A?');
  await expect(button(page, 'From Reader A?')).toBeHidden();
  await saveFeedback(page);
  await expect(button(page, /^The harbor scenes.*Reader A/)).toBeVisible();
});

test('an answer is offered the topic of its question', async ({page}) => {
  await tap(page, 'Add feedback');
  await paste(page, 'Note 1', '> Is the dialogue natural?\nNot really.');
  await expect(checkbox(suggested(page, 1), 'dialogue')).toBeVisible();
});

test('piled accents are refused, and a flood of line breaks is read', async ({
  page,
}) => {
  await tap(page, 'Add feedback');
  await paste(page, 'Note 1', `a${'\u0301'.repeat(190_000)}`);
  await expect(page.getByRole('alert')).toContainText('Nothing was pasted');
  await paste(page, 'Note 1', `One${'\n'.repeat(40_000)}Two`);
  await expectLines(page, ['One', 'Two']);
  await expect(page.getByRole('alert')).toBeHidden();
});

const {test, expect} = require('./support/fixtures');
const {
  button,
  expectNames,
  field,
  filterBy,
  sheet,
  startWithoutAccount,
  tab,
  tap,
  text,
  toggle,
} = require('./support/steps');

const card = (page, tag) =>
  button(page, new RegExp(`^${tag}, \\d of \\d reader`)).locator('..');
const headings = page => page.getByRole('heading', {level: 2});

// The example has five readers over two drafts.
test.beforeEach(async ({page}) => {
  await startWithoutAccount(page);
  await tap(page, 'Open an example');
  await tab(page, 'Agreement').click();
});

test('four cards fit, and a new fix leaves the earlier one in the comparison', async ({
  page,
}) => {
  const fourth = card(page, '\\w+').nth(3);
  const {y, height} = await fourth.boundingBox();
  expect(y + height).toBeLessThan((await tab(page, 'Notes').boundingBox()).y);
  await expect(card(page, 'pacing')).toContainText('Draft 2: 1 of 4');
  await expect(card(page, 'pacing')).toContainText('Your fix for Draft 1');

  await tap(page, 'pacing');
  await field(page, 'My fix').fill('Give the last year two chapters');
  expect(page.url()).not.toContain('pacing');
  // Nothing on screen says when the last keystroke has reached the disk.
  await page.waitForTimeout(1500);
  await page.goto(page.url().replace(/from=\w+&?/, ''));
  await expect(field(page, 'Your fix for Draft 1')).toHaveValue(/^Open on/);
  await expect(field(page, 'My fix')).toHaveValue(/^Give the last/);
  // Leaving saves it.
  await tap(page, 'Back');
  await tab(page, 'Agreement').click();
  await expect(card(page, 'pacing')).toContainText('My fix: Give the last');

  await tab(page, 'By draft').click();
  const row = button(page, 'pacing, 4 of 4 to 1 of 4, Raised elsewhere');
  await expect(row.locator('../..')).toContainText('Draft 1: Open on the');
  await row.click();
  await expectNames(headings(page), ['Draft 1', 'Draft 2']);
});

test('under Open, praise stays in view and one tap away', async ({page}) => {
  await filterBy(page, 'status', 'Open');
  await tap(page, 'pacing, 1 of 5 readers, 20%, 1 note, 1 open, 1 liked it');
  await expectNames(headings(page), ['Example Reader B']);
  await tap(page, 'Show the praise');
  await expect(text(page, 'It grips from the first line now.')).toBeVisible();
  await tap(page, 'Back');
  await tab(page, 'By section').click();
  await tap(page, /^setting in Chapter 3, 0 of \d readers, 2 liked it$/);
  await expectNames(headings(page), ['Example Reader A', 'Example Reader E']);
});

test('Won’t change spares a note that another tag shares, and the plan follows', async ({
  page,
  context,
}) => {
  await tap(page, 'continuity');
  await tap(page, 'Change all');
  await tap(page, 'Tag');
  await field(page, 'Find or add tag').fill('motivation');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Undo')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'motivation');
  await tap(page, "Won't change");
  await expect(sheet(page)).toContainText('also close it under “continuity”');
  await tap(page, 'Close only the other 5');
  await expect(text(page, 'Closes the 1 open note here.')).toBeVisible();
  await tap(page, 'Back');

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  await tap(page, /^More for /);
  await button(sheet(page), 'Share plan').click();
  await tap(page, 'Copy');
  await expect.poll(copied).toContain('Notes: 1 open, 5 won’t change');
  expect(await copied()).not.toMatch(/OPEN NOTES|Example Reader/);
  await toggle(page, 'Include the notes').click();
  await tap(page, 'Copy');
  await expect
    .poll(copied)
    .toContain('- The flood is in March and then in May.');
});

test('a card far down the list gets its quote when it is reached', async ({
  page,
}) => {
  await tap(page, 'continuity');
  await tap(page, 'Change all');
  await tap(page, 'Tag');
  await field(page, 'Find or add tag').fill(
    [...'abcdefghijklmnop'].map(letter => `z${letter}`).join(', '),
  );
  await page.keyboard.press('Enter');
  await expect(button(page, 'Undo')).toBeVisible();
  await tap(page, 'Back');
  await page.setViewportSize({width: 390, height: 4000});
  await expect(card(page, 'zp')).toContainText('The flood is in March');
});

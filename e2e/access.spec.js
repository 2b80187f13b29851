const {
  axeFaults,
  clippedText,
  coveredText,
  doubleText,
} = require('./support/audits');
const {visitEveryScreen} = require('./support/every_screen');
const {test, expect} = require('./support/fixtures');
const {button, checkbox, field, tab} = require('./support/steps');

test('every screen passes axe in light and dark, and shows all its text at 320 points, doubled too', async ({
  page,
}) => {
  test.slow();
  // A control is dimmed for a moment after it is pressed.
  const expectNone = (message, audit) =>
    expect.soft.poll(audit, {message, timeout: 3000}).toEqual([]);
  let colorScheme = 'light';
  await visitEveryScreen(page, async name => {
    await expectNone(`${name}, ${colorScheme}`, () => axeFaults(page));
    colorScheme = colorScheme === 'light' ? 'dark' : 'light';
    await page.emulateMedia({colorScheme});
    await expectNone(`${name}, clipped`, () => clippedText(page));
    await expectNone(`${name}, covered`, () => coveredText(page));
    await expectNone(`${name}, ${colorScheme}`, () =>
      axeFaults(page, 'color-contrast'),
    );
    const restore = await doubleText(page);
    await expectNone(`${name}, doubled`, () => clippedText(page));
    await restore();
  });
});

test('the core job can be done by keyboard alone', async ({page}) => {
  const {keyboard} = page;
  async function reach(control, key = 'Tab') {
    await expect(control).toBeVisible();
    for (let presses = 0; presses < 60; presses++) {
      if (await control.evaluate(node => node === document.activeElement)) {
        return;
      }
      await keyboard.press(key);
      expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
    }
    throw new Error(`Tab never reached ${control}`);
  }
  async function activate(control, key = 'Enter') {
    await reach(control);
    await keyboard.press(key);
  }
  async function typeInto(name, words) {
    await reach(field(page, name));
    await keyboard.type(words);
  }

  await page.goto('/');
  await activate(button(page, 'Use without account'));
  await activate(button(page, 'Create project'));
  await typeInto('Title', 'Novel\n');
  await activate(button(page, 'Novel'));
  for (const reader of ['Reader A', 'Reader B']) {
    await activate(button(page, 'Add feedback'));
    await activate(button(page, 'Choose reader'));
    await typeInto('Find or add reader', `${reader}\n`);
    await expect(button(page, `Choose reader, ${reader}`)).toBeFocused();
    await typeInto('Note 1', 'Too slow');
    if (reader === 'Reader A') {
      await activate(button(page, 'Tags for note 1'));
      await keyboard.type('pacing\n\n\nAnother point');
      await expect(field(page, 'Note 2')).toHaveValue('Another point');
    } else {
      await activate(checkbox(page, 'pacing'), 'Space');
    }
    await activate(button(page, 'Save'));
    await expect(button(page, 'Add feedback')).toBeFocused();
  }
  await activate(tab(page, 'Agreement'));
  await activate(button(page, 'Filter by reader'));
  await reach(checkbox(page, 'Reader A'));
  await keyboard.press('Escape');
  await activate(button(page, 'pacing, 2 of 2 readers, 100%'));
  await activate(checkbox(page, 'Complete Too slow').first(), 'Space');
  await activate(button(page, 'Back'));
  await expect(
    button(page, 'pacing, 2 of 2 readers, 100%, 2 notes, 1 open'),
  ).toBeFocused();
});

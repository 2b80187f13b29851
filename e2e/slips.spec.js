const {test, expect} = require('./support/fixtures');
const {
  addFeedback,
  button,
  checkbox,
  field,
  paste,
  startInProject,
  tap,
  text,
  typeNotes,
} = require('./support/steps');

// Slow enough for the screen to change between the two.
async function doubleTap(page, control) {
  await control.hover();
  for (const clickCount of [1, 2]) {
    await page.mouse.down({clickCount});
    await page.mouse.up({clickCount});
    await page.waitForTimeout(250);
  }
}

test.use({hasTouch: true});
test.beforeEach(({page}) => startInProject(page));

test('a double tap does not act on what moves under the finger', async ({
  page,
}) => {
  await tap(page, 'Add feedback');
  await typeNotes(page, ['One', 'Two', 'Three', 'Four']);
  await field(page, 'Note 1').focus();
  await doubleTap(page, button(page, 'Remove note 1'));
  await expect(field(page, 'Note 1')).toHaveValue('Two');
  await expect(button(page, 'Set aside, 1')).toBeVisible();
  await tap(page, 'Undo');
  await doubleTap(page, button(page, 'Save'));
  await doubleTap(page, checkbox(page, 'Complete One'));
  await expect(text(page, '1 of 4 done')).toBeVisible();
});

test('an edited feedback goes back to its note, whose unsaved text it outranks', async ({
  page,
}) => {
  await addFeedback(page, {reader: 'Reader A', notes: ['One']});
  await tap(page, 'One');
  await field(page, 'Summary').fill('Earlier');
  await tap(page, 'Edit feedback');
  await field(page, 'Note 1').fill('Later');
  await tap(page, 'Save');
  await expect(field(page, 'Summary')).toHaveValue('Later');
  await tap(page, 'Use that instead');
  await expect(field(page, 'Summary')).toHaveValue('Earlier');
});

test('a blocked Save scrolls to the fault, also one that has the focus', async ({
  page,
}) => {
  await page.setViewportSize({width: 390, height: 420});
  await addFeedback(page, {reader: 'Reader A', notes: ['One']});
  const save = () => button(page, 'Save').dispatchEvent('click');
  await tap(page, 'One');
  await field(page, 'Summary').clear();
  await button(page, 'Edit feedback').scrollIntoViewIfNeeded();
  await expect(field(page, 'Summary')).not.toBeInViewport();
  await save();
  await expect(page.getByRole('alert')).toBeInViewport();

  await tap(page, 'Edit feedback');
  await paste(page, 'Note 1', '\nTwo\nThree\nFour\nFive\nSix\nSeven');
  await field(page, 'Note 7').focus();
  await field(page, 'Location for note 7').fill('p'.repeat(61));
  await field(page, 'Note 1').click();
  await save();
  await expect(field(page, 'Location for note 7')).toBeFocused();
  await expect(page.getByRole('alert')).toBeInViewport();
});

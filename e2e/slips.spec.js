const {test, expect} = require('./support/fixtures');
const {
  act,
  addChapters,
  addFeedback,
  button,
  checkbox,
  expectNames,
  field,
  paste,
  radio,
  saveFeedback,
  sheet,
  startInProject,
  tab,
  tap,
  text,
  typeNotes,
} = require('./support/steps');

const notes = page => button(page, /, (Reader A|Unknown reader)/);

// Slow enough for the screen to change between the two.
async function doubleTap(page, control) {
  await control.hover();
  for (const clickCount of [1, 2]) {
    await page.mouse.down({clickCount});
    await page.mouse.up({clickCount});
    await page.waitForTimeout(250);
  }
}

async function editFeedback(page, summary) {
  await tap(page, summary);
  await tap(page, 'Edit feedback');
}

async function leaveFeedback(page) {
  await tap(page, 'Back');
  await expect(field(page, 'Summary')).toBeVisible();
  await tap(page, 'Back');
}

test.use({hasTouch: true});
test.beforeEach(({page}) => startInProject(page));

test('a double tap does not act on what moves under the finger', async ({
  page,
}) => {
  await tap(page, 'Add feedback');
  await typeNotes(page, ['One', 'Two', 'Three', 'Four']);
  await doubleTap(page, button(page, 'Remove note 1'));
  await expect(field(page, 'Note 1')).toHaveValue('Two');
  await tap(page, 'Remove note 1');
  await expect(text(page, '2 lines removed')).toBeVisible();
  await tap(page, 'Undo');
  await doubleTap(page, button(page, 'Save'));
  await doubleTap(page, checkbox(page, 'Complete One'));
  await expect(text(page, '1 of 4 done')).toBeVisible();
});

test('lifting the finger after a long press leaves the menu open', async ({
  page,
  context,
}) => {
  await addFeedback(page, {reader: 'Reader A', notes: ['One']});
  const {x, y} = await button(page, 'One').boundingBox();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{x: x + 40, y: y + 20}],
  });
  await expect(sheet(page)).toBeVisible();
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await button(sheet(page), 'Flag').tap();
  await expect(button(page, 'One, Reader A, Flagged')).toBeVisible();
});

test('the browser’s Back closes a sheet, and a tap outside spares one with text', async ({
  page,
}) => {
  await tap(page, 'Sections & drafts');
  await tap(page, 'Add sections');
  await field(page, 'Section name').fill('Prologue');
  await page.mouse.click(200, 200);
  await expect(field(page, 'Section name')).toHaveValue('Prologue');
  await page.goBack();
  await expect(sheet(page)).toBeHidden();
  await expect(tab(page, 'Notes')).toBeVisible();
});

test('Undo after an edit brings back the removed note and keeps what was typed', async ({
  page,
}) => {
  await addFeedback(page, {reader: 'Reader A', notes: ['One', 'Two']});
  await editFeedback(page, 'One');
  await tap(page, 'Remove note 2');
  await typeNotes(page, ['One again', 'Three']);
  await saveFeedback(page);
  await tap(page, 'Undo');
  await expectNames(notes(page), [
    'One again, Reader A',
    'Two, Reader A',
    'Three, Reader A',
  ]);
});

test('an unsaved edit is laid over the feedback as it now stands', async ({
  page,
}) => {
  await addFeedback(page, {reader: 'Reader A', notes: ['One', 'Two', 'Three']});
  await editFeedback(page, 'One');
  await field(page, 'Note 1').fill('One again');
  await leaveFeedback(page);
  await act(page, 'Three', 'Delete');
  await tap(page, 'Two');
  await field(page, 'Summary').fill('Two again');
  await tap(page, 'Save');

  await tap(page, 'Continue');
  await expect(field(page, 'Note 2')).toHaveValue('Two again');
  await expect(field(page, /^Note \d/)).toHaveCount(2);
  await saveFeedback(page);
  await expectNames(notes(page), [
    'One again, Reader A',
    'Two again, Reader A',
  ]);
});

test('an unsaved edit of feedback that was then deleted is saved whole', async ({
  page,
}) => {
  await addFeedback(page, {reader: 'Reader A', notes: ['One', 'Two']});
  await editFeedback(page, 'One');
  await field(page, 'Note 2').fill('Two again');
  await tap(page, 'Back');
  await tap(page, 'Delete feedback');
  await button(sheet(page), 'Delete').click();
  await tap(page, 'Continue');
  await saveFeedback(page);
  await expectNames(notes(page), ['One, Reader A', 'Two again, Reader A']);
});

test('unsaved lines follow a merged section and a renamed tag', async ({
  page,
}) => {
  await tap(page, 'Sections & drafts');
  await addChapters(page, 2);
  await tap(page, 'Back');
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [{summary: 'Saved', tags: ['pace']}],
  });
  await tap(page, 'Add feedback');
  await typeNotes(page, [
    {summary: 'Unsaved', tags: ['pace'], section: 'Chapter 1'},
  ]);
  await tap(page, 'Close');
  await tap(page, 'Sections & drafts');
  await act(page, 'Chapter 1', 'Merge into');
  await radio(page, 'Chapter 2').click();
  await tap(page, 'Back');
  await act(page, 'Novel', 'Manage tags');
  await act(page, 'pace', 'Rename');
  await field(page, 'Tag name').fill('pacing');
  await tap(page, 'Save');
  await tap(page, 'Back');

  await tap(page, 'Continue');
  await expect(button(page, 'Section for note 1, Chapter 2')).toBeVisible();
  await saveFeedback(page);
  await expect(button(page, 'Unsaved, Unknown reader, pacing')).toBeVisible();
});

test('what was just added to a long list comes into view', async ({page}) => {
  await tap(page, 'Sections & drafts');
  await addChapters(page, 120);
  await tap(page, 'Add sections');
  await field(page, 'Section name').fill('Epilogue');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Epilogue')).toBeInViewport();
  await tap(page, 'Back');

  await tap(page, 'Add feedback');
  await paste(page, 'Note 1', 'One\nTwo');
  await saveFeedback(page);
  await expect(button(page, 'Two')).toBeInViewport();
});

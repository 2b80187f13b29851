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
  await field(page, 'Note 1').focus();
  await doubleTap(page, button(page, 'Remove note 1'));
  await expect(field(page, 'Note 1')).toHaveValue('Two');
  await expect(button(page, 'Set aside, 1')).toBeVisible();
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

test('Undo after an edit brings back the removed note and keeps what was typed', async ({
  page,
}) => {
  await addFeedback(page, {reader: 'Reader A', notes: ['One', 'Two']});
  await editFeedback(page, 'One');
  await field(page, 'Note 2').focus();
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

test('unsaved lines leave a merge that was undone', async ({page}) => {
  await tap(page, 'Sections & drafts');
  await addChapters(page, 2);
  await tap(page, 'Back');
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [{summary: 'Saved', tags: ['pace', 'plot']}],
  });
  await tap(page, 'Add feedback');
  await typeNotes(page, [
    {summary: 'Unsaved', tags: ['pace'], section: 'Chapter 1'},
  ]);
  await tap(page, 'Close');
  await tap(page, 'Sections & drafts');
  await act(page, 'Chapter 1', 'Merge into');
  await radio(page, 'Chapter 2').click();
  await tap(page, 'Undo');
  await tap(page, 'Back');
  await act(page, 'Novel', 'Manage tags');
  await act(page, 'pace', 'Merge into');
  await radio(page, 'plot').click();
  await tap(page, 'Merge');
  await tap(page, 'Undo');
  await tap(page, 'Back');

  await tap(page, 'Continue');
  await expect(button(page, 'Section for note 1, Chapter 1')).toBeVisible();
  await saveFeedback(page);
  await expect(button(page, 'Unsaved, Unknown reader, pace')).toBeVisible();
});

test('a later edit outranks a note’s unsaved text, which is still offered', async ({
  page,
}) => {
  await addFeedback(page, {reader: 'Reader A', notes: ['One']});
  await tap(page, 'One');
  await field(page, 'Summary').fill('Earlier');
  await tap(page, 'Edit feedback');
  await field(page, 'Note 1').fill('Later');
  await saveFeedback(page);
  await tap(page, 'Continue');
  await expect(field(page, 'Summary')).toHaveValue('Later');
  await tap(page, 'Use that instead');
  await expect(field(page, 'Summary')).toHaveValue('Earlier');
});

test('the unsaved form of a deleted note says that Save brings it back', async ({
  page,
}) => {
  await addFeedback(page, {reader: 'Reader A', notes: ['One', 'Two']});
  await tap(page, 'One');
  await field(page, 'Summary').fill('One again');
  await tap(page, 'Back');
  await act(page, 'One', 'Delete');
  await tap(page, 'Continue');
  await expect(text(page, 'Save brings it back')).toBeVisible();
  await saveFeedback(page);
  await expectNames(notes(page), ['One again, Reader A', 'Two, Reader A']);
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

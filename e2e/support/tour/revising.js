const {
  act,
  button,
  checkbox,
  field,
  filterBy,
  pick,
  saveFeedback,
  sheet,
  tab,
  tap,
  text,
  toggle,
} = require('../steps');
const {FIX, READER, SECTION, SUMMARY, TAG, TITLE} = require('./names');

async function visitNote(page, see) {
  await tap(page, SUMMARY);
  await toggle(page, 'Flag').click();
  await pick(page, 'Draft', 'Draft 1');
  await see('Note detail', button(page, 'Draft, Draft 1'));
  await field(page, 'Location').fill('page 1');
  await tap(page, 'Edit feedback');
  await field(page, 'Note 1').focus();
  await field(page, 'Location for note 1').fill('page 2');
  await tap(page, 'Save');
  await see('Earlier text', button(page, 'Use that instead'));
  await saveFeedback(page);
}

async function visitPlan(page, see) {
  await page.setViewportSize({width: 320, height: 2000});
  await checkbox(page, 'Complete الحبكة بطيئة').click();
  await act(page, 'A brisk start.', "Won't change");
  await see('Notes', button(page, 'Undo'));
  await page.setViewportSize({width: 320, height: 640});
  await tap(page, 'Select notes');
  await checkbox(page, SUMMARY).click();
  await see('Selection', text(page, '1 selected'));
  await tap(page, 'Cancel');
  await tap(page, 'Filter by reader');
  await checkbox(sheet(page), READER).click();
  await see('Filter', button(page, 'Done'));
  await tap(page, 'Done');
  await pick(page, 'Group notes', 'By reader');
  await see('Notes by reader', button(page, /^Feedback of/).first());
  await filterBy(page, 'priority', 'Low');
  await see('No match', text(page, 'No notes match'));
  await tap(page, 'Clear filters');
}

async function visitAgreement(page, see) {
  await tab(page, 'Agreement').click();
  await tap(page, TAG);
  await field(page, 'My fix').fill(FIX);
  await see('My fix', button(page, 'Save'));
  await tap(page, 'Back');
  await page.setViewportSize({width: 320, height: 1400});
  await see('Cards', button(page, /Readers disagree$/));
  await tap(page, 'Untagged');
  await see('Untagged', button(page, 'Add a tag').first());
  await page.setViewportSize({width: 320, height: 640});
  await tap(page, 'Back');
  await tab(page, 'By section').click();
  await see('Map', button(page, `${TAG} in ${SECTION}`));
  await tab(page, 'By draft').click();
  await see('Comparison', button(page, 'Earlier draft'));
  await act(page, TITLE, 'Share plan');
  await see('Share plan', toggle(page, /^Show readers’ names/));
  await tap(page, 'Back');
  await act(page, TITLE, 'Manage tags');
  await see('Tags', button(page, TAG));
  await tap(page, 'Back');
}

module.exports = [visitNote, visitPlan, visitAgreement];

const {expect} = require('@playwright/test');
const {newEmail, submitSignIn} = require('./account_steps');
const {
  act,
  addDrafts,
  addFeedback,
  button,
  checkbox,
  chooseReader,
  field,
  paste,
  pick,
  sheet,
  tab,
  tagLine,
  tap,
  text,
  toggle,
} = require('./steps');

// The longest names allowed, with no space to break at.
const longest = (word, length) => word.padEnd(length, 'w');
const TITLE = longest('Title', 100);
const SECTION = longest('Section', 80);
const DRAFT = longest('Draft', 40);
const READER = longest('Reader', 80);
const TAG = longest('tag', 40);
const SUMMARY = longest('Summary', 280);

async function visitSetUp(page, see) {
  await page.goto('/');
  await see('Welcome', button(page, 'Use without account'));
  await tap(page, 'Use without account');
  await see('No projects', text(page, 'No projects yet'));
  await tap(page, 'Create project');
  await field(page, 'Title').fill(TITLE);
  await field(page, 'Description').fill('A long description. '.repeat(50));
  await see('Project form', button(page, 'Discard'));
  await tap(page, 'Save');
  await tap(page, TITLE);
  await see('No notes', text(page, 'No notes yet'));

  await tap(page, 'Sections & drafts');
  await tap(page, 'Add sections');
  await tab(page, 'Numbered run').click();
  await see('Add sections', field(page, 'To'));
  await tab(page, 'Paste a list').click();
  await paste(page, 'Table of contents', `${SECTION}\nChapter 2`);
  await tap(page, 'Add 2 sections');
  await see('Sections', button(page, SECTION));
  await tap(page, `More for ${SECTION}`);
  await see('Actions', button(page, 'Move down'));
  await tap(page, 'Cancel');
  await addDrafts(page, 2);
  await act(page, 'Draft 2', 'Rename');
  await field(page, 'Draft name').fill(DRAFT);
  await tap(page, 'Save');
  await see('Drafts', button(page, DRAFT));
  await tap(page, 'Back');
}

async function visitNotes(page, see) {
  await addFeedback(page, {
    reader: 'Reader B',
    draft: 'Draft 1',
    notes: [
      {summary: 'الحبكة بطيئة', tags: [TAG, 'voice'], section: 'Chapter 2'},
    ],
  });
  await tap(page, 'Add feedback');
  await chooseReader(page, READER);
  await tap(page, 'Choose reader');
  await see('Reader picker', field(page, 'Find or add reader'));
  await tap(page, 'Cancel');
  await paste(page, 'Note 1', `${SUMMARY}w\n节奏太慢了 😀`);
  await pick(page, 'Section for note 1', SECTION);
  await tagLine(page, 1, [TAG]);
  await tap(page, 'Show pasted text');
  await see('Feedback form', button(page, 'Move the rest to its comment'));
  await tap(page, 'Move the rest to its comment');
  await tap(page, 'Save');

  await tap(page, SUMMARY);
  await toggle(page, 'Flag').click();
  await see('Note detail', field(page, 'Summary'));
  await tap(page, 'Back');
  await page.setViewportSize({width: 320, height: 1400});
  await checkbox(page, 'Complete الحبكة بطيئة').click();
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
  await see('Notes by reader', button(page, /^Feedback of/));
  await tap(page, 'Clear filters');
}

async function visitAgreement(page, see) {
  await tab(page, 'Agreement').click();
  await see('Cards', button(page, TAG));
  await tap(page, 'Untagged');
  await see('Untagged', button(page, 'Add a tag'));
  await tap(page, 'Back');
  await tab(page, 'By section').click();
  await see('Map', button(page, `${TAG} in ${SECTION}`));
  await tab(page, 'By draft').click();
  await see('Comparison', button(page, 'Earlier draft'));
  await act(page, TITLE, 'Manage tags');
  await see('Tags', button(page, TAG));
  await tap(page, 'Back');
}

async function visitTheRest(page, see) {
  const name = `${longest('File', 251)}.txt`;
  await tab(page, 'Files').click();
  const picking = page.waitForEvent('filechooser');
  await tap(page, 'Import file');
  await (
    await picking
  ).setFiles({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from('Dear writer'),
  });
  await see('File detail', button(page, 'Open file'));
  await tap(page, 'Back');
  await see('Files', button(page, /^Filew/));
  await tab(page, 'Readers').click();
  await see('Readers', button(page, READER));
  await tap(page, READER);
  await see(
    'Reader profile',
    page.getByRole('heading', {name: /^Reader profile|^Readerw/}).first(),
  );
  await tap(page, 'Back');
  await tab(page, 'Subprojects').click();
  await see('Subprojects', button(page, 'Create subproject'));
  await tap(page, 'Back');
  await see('Projects', button(page, TITLE));
  await act(page, TITLE, 'Delete');
  await see('Question', button(sheet(page), 'Delete'));
  await tap(page, 'Cancel');
  await tap(page, 'Settings');
  await see('Settings', button(page, 'Export CSV'));
  await page.goto('/premium');
  await see('Premium', button(page, 'Buy premium'));
  await page.goto('/sign-in');
  await see('Sign in', field(page, 'E-mail'));
  await submitSignIn(page, newEmail(), 'Create account');
  await see('Whose data', button(page, 'Upload'));
  await tap(page, 'Upload');
  await expect(button(page, 'Settings')).toBeVisible();
  await page.goto('/premium');
  await tap(page, 'Buy premium');
  await expect(text(page, 'You have premium.')).toBeVisible();
  await page.goto('/settings');
  await see('Settings with sync', button(page, 'Sync now'));
}

// Calls `check(name)` on every screen and kind of sheet, at 320 points wide.
async function visitEveryScreen(page, check) {
  await page.setViewportSize({width: 320, height: 640});
  async function see(name, landmark) {
    await expect(landmark).toBeVisible();
    await check(name);
  }
  for (const visit of [visitSetUp, visitNotes, visitAgreement, visitTheRest]) {
    await visit(page, see);
  }
}

module.exports = {visitEveryScreen};

const {test, expect} = require('./support/fixtures');
const {
  act,
  addFeedback,
  button,
  checkbox,
  chooseReader,
  createProject,
  expectNames,
  field,
  filterBy,
  paste,
  pick,
  radio,
  saveFeedback,
  sheet,
  startInProject,
  startWithoutAccount,
  tab,
  tap,
  text,
  toggle,
} = require('./support/steps');

const cards = page => button(page, /readers?, \d+%/);

test('a fresh install is empty, and a new project lists with 0 notes', async ({
  page,
}) => {
  await startWithoutAccount(page);
  await expect(text(page, 'No projects yet')).toBeVisible();
  await createProject(page, 'Novel');
  await page.reload();
  await expect(
    button(page, 'Novel, 0 notes, 0 open, 0 complete'),
  ).toBeVisible();
});

test('a project is renamed, archived, and deleted with its counts named', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A', notes: ['One', 'Two']});
  await tap(page, 'Back');
  await act(page, 'Novel', 'Rename or describe');
  await field(page, 'Title').fill('x'.repeat(101));
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(
    'Too long: 101 characters, and the limit is 100.',
  );
  await field(page, 'Title').fill('<b>Saga</b> {{title}}');
  await field(page, 'Description').fill('In three parts');
  await tap(page, 'Save');

  const title = '<b>Saga</b> {{title}}';
  await act(page, title, 'Archive');
  await expect(page.getByRole('heading', {name: 'Archived'})).toBeVisible();
  await act(page, title, 'Unarchive');
  await expect(page.getByRole('heading', {name: 'Archived'})).toBeHidden();
  await act(page, title, 'Delete');
  await expect(sheet(page)).toContainText(`Delete “${title}”?`);
  await expect(sheet(page)).toContainText('This removes 2 notes and 0 files.');
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'No projects yet')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, `${title}, In three parts, 2 notes`)).toBeVisible();
});

test('the form of a project that is gone makes no fourth project', async ({
  page,
}) => {
  await startWithoutAccount(page);
  for (const title of ['One', 'Two', 'Three']) {
    await createProject(page, title);
  }
  await page.goto('/projects/form?editedId=gone');
  await field(page, 'Title').fill('Four');
  await tap(page, 'Save');
  await expect(button(page, 'Buy premium')).toBeVisible();
});

test('three lines become three open notes of their reader', async ({page}) => {
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A', notes: ['One', 'Two', 'Three']});
  await expectNames(button(page, /, Reader A$/), [
    'One, Reader A',
    'Two, Reader A',
    'Three, Reader A',
  ]);
  await expect(text(page, '0 of 3 done')).toBeVisible();
});

test('two of three readers on pacing is 66%, and Untagged leads to tagging', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [{summary: 'Slow', tags: ['pacing']}],
  });
  await tap(page, 'Add feedback');
  await chooseReader(page, 'Reader B');
  await field(page, 'Note 1').fill('Drags');
  // A common tag takes one tap.
  await checkbox(page, 'pacing').click();
  await saveFeedback(page);
  await addFeedback(page, {reader: 'Reader C', notes: ['Loved it']});
  await tab(page, 'Agreement').click();
  await expectNames(cards(page), [
    'pacing, 2 of 3 readers, 66%, 2 notes, 2 open',
    'Untagged, 1 of 3 readers, 33%, 1 note, 1 open',
  ]);

  await tap(page, 'Untagged');
  await checkbox(page, 'pacing').click();
  await expect(text(page, 'Every note has a tag')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'pacing, 3 of 3 readers, 100%');
  await expectNames(page.getByRole('heading', {level: 2}), [
    'Reader A',
    'Reader B',
    'Reader C',
  ]);
  await tap(page, 'Change all');
  await tap(page, 'Complete');
  await expect(text(page, 'All done')).toHaveCount(3);
  await tap(page, 'Back');
  await expectNames(cards(page), [
    'pacing, 3 of 3 readers, 100%, 3 notes, 0 open',
  ]);
});

test('a flagged, high, complete note is hidden by Open and shown by Flagged', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A', notes: ['Fix me', 'Leave me']});
  await tap(page, 'Fix me');
  await toggle(page, 'Flag').click();
  await radio(page, 'High').click();
  await toggle(page, 'Complete').click();
  await expect(text(page, /^Completed \d/)).toBeVisible();
  await tap(page, 'Save');

  const notes = button(page, /^\w+ me, /);
  await filterBy(page, 'status', 'Open');
  await expectNames(notes, ['Leave me, Reader A']);
  await tap(page, 'Clear filters');
  await toggle(page, 'Flagged').click();
  await page.reload();
  await expectNames(notes, ['Fix me, Reader A, High priority, Flagged']);

  await addFeedback(page, {reader: 'Reader A', notes: ['Hide me']});
  await expect(
    text(page, 'Filters hide 1 note that you just saved.'),
  ).toBeVisible();
  await tap(page, 'Show all');
  await expect(notes).toHaveCount(3);
});

test('search is blind to accents and curly quotes, in any script', async ({
  page,
}) => {
  const found = {
    zoe: 'Zoë is flat',
    "don't": 'I don’t buy it',
    '50%': 'Cut 50% of it',
    الحبكة: 'الحَبْكة بطيئة',
    太慢: '节奏太慢了',
    '😀': 'Loved it 😀',
  };
  await startInProject(page);
  await tap(page, 'Add feedback');
  await paste(
    page,
    'Note 1',
    [...Object.values(found), 'Cut 500 words'].join('\n'),
  );
  await saveFeedback(page);
  for (const [query, summary] of Object.entries(found)) {
    await field(page, 'Search notes').fill(query);
    await expectNames(button(page, /Unknown reader$/), [
      `${summary}, Unknown reader`,
    ]);
  }
  await expect(text(page, found['😀'])).toBeVisible();
  await field(page, 'Search notes').fill('الحبكة');
  await expect(text(page, found.الحبكة)).toHaveCSS('direction', 'rtl');
});

test('several notes change at once, and Undo lasts until the next change', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A', notes: ['One', 'Two', 'Three']});
  const notes = button(page, /^\w+, Reader A/);
  async function withTwo(action) {
    await tap(page, 'Select notes');
    await checkbox(page, 'One').click();
    await checkbox(page, 'Three').click();
    await tap(page, action);
  }
  await withTwo('Tag');
  await field(page, 'Find or add tag').fill('voice');
  await page.keyboard.press('Enter');
  await expectNames(notes, [
    'One, Reader A, voice',
    'Two, Reader A',
    'Three, Reader A, voice',
  ]);
  await withTwo('Priority');
  await radio(page, 'Low').click();
  await expect(text(page, 'Priority set on 2 notes')).toBeVisible();
  await withTwo('Delete');
  await expectNames(notes, ['Two, Reader A']);
  await tap(page, 'Undo');
  await expectNames(notes, [
    'One, Reader A, voice, Low priority',
    'Three, Reader A, voice, Low priority',
    'Two, Reader A',
  ]);

  await act(page, 'Two', 'Delete');
  await expect(button(page, 'Undo')).toBeVisible();
  await addFeedback(page, {reader: 'Reader B'});
  await expect(button(page, 'Undo')).toBeHidden();
});

test('a swipe uncovers Delete without opening the note, and a long press opens its menu', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A', notes: ['One', 'Two']});
  await button(page, 'Two').click({delay: 800});
  await button(sheet(page), 'Flag').click();
  await expect(button(page, 'Two, Reader A, Flagged')).toBeVisible();

  const {x, y, width} = await button(page, 'One').boundingBox();
  await page.mouse.move(x + width - 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 20, {steps: 8});
  await page.mouse.up();
  await tap(page, 'Delete');
  await expectNames(button(page, /^\w+, Reader A/), ['Two, Reader A, Flagged']);
  await expect(button(page, 'Delete')).toBeHidden();
});

test('tags are renamed, recolored, merged and deleted', async ({page}) => {
  await startInProject(page);
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [{summary: 'One', tags: ['POV', 'view']}],
  });
  await addFeedback(page, {
    reader: 'Reader B',
    notes: [{summary: 'Two', tags: ['pov']}],
  });
  await filterBy(page, 'tag', 'view');
  await act(page, 'Novel', 'Manage tags');
  const rows = button(page, /^\w+, \d notes?$/);
  await expectNames(rows, ['POV, 2 notes', 'view, 1 note']);
  async function rename(from, to) {
    await act(page, from, 'Rename');
    await field(page, 'Tag name').fill(to);
    await tap(page, 'Save');
  }
  await rename('POV', 'Pov');
  await act(page, 'Pov', 'Change color');
  await radio(page, 'Teal').click();
  await rename('view', 'POV');
  await tap(page, 'Merge');
  await expectNames(rows, ['Pov, 2 notes']);
  await act(page, 'Pov', 'Delete');
  await expect(text(page, 'No tags yet')).toBeVisible();
  await tap(page, 'Undo');
  await act(page, 'Pov', 'Change color');
  await expect(radio(page, 'Teal')).toBeChecked();
  await tap(page, 'Cancel');
  await tap(page, 'Back');

  await expect(button(page, 'Filter by tag, Pov')).toBeVisible();
  await tap(page, 'Clear filters');
  await tap(page, 'Two');
  await checkbox(page, 'Pov').click();
  await expect(checkbox(page, 'Pov')).not.toBeChecked();
  await tap(page, 'Back');
  await tab(page, 'Agreement').click();
  await expectNames(cards(page), [
    'Pov, 1 of 2 readers, 50%, 1 note, 1 open',
    'Untagged, 1 of 2 readers, 50%, 1 note, 1 open',
  ]);
});

test('feedback, even with no notes, is edited and deleted from under its reader', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A'});
  await pick(page, 'Group notes', 'By reader');
  await expect(text(page, 'Read, no comments')).toBeVisible();
  await tap(page, /^Feedback of .*, from Reader A/);
  await field(page, 'Note 1').fill('An afterthought');
  await page.getByLabel('Date received').fill('2026-03-01');
  await saveFeedback(page);
  await expect(button(page, 'An afterthought')).toBeVisible();
  await act(page, 'Feedback of Mar 1, 2026, from Reader A', 'Delete feedback');
  await expect(sheet(page)).toContainText('This removes 1 note');
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'No notes yet')).toBeVisible();
});

test('Include subprojects adds the child’s notes to the counts', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [{summary: 'Slow', tags: ['pacing']}],
  });
  await tab(page, 'Subprojects').click();
  await tap(page, 'Create subproject');
  await field(page, 'Title').fill('Book two');
  await tap(page, 'Save');
  await tap(page, 'Book two');
  await tap(page, 'Add feedback');
  await chooseReader(page, 'Reader B');
  await tap(page, 'Choose section');
  await field(page, 'Find or add section').fill('Prologue');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Section for note 1, Prologue')).toBeVisible();
  await field(page, 'Note 1').fill('Drags');
  await tap(page, 'Tags for note 1');
  await field(page, 'Find or add tag').fill('Pacing');
  await saveFeedback(page);
  await tab(page, 'Subprojects').click();
  await expect(text(page, 'This is a subproject')).toBeVisible();
  await tap(page, 'Back');

  await tab(page, 'Agreement').click();
  await expectNames(cards(page), [
    'pacing, 1 of 1 reader, 100%, 1 note, 1 open',
  ]);
  await toggle(page, 'Include subprojects').click();
  await expectNames(cards(page), [
    'pacing, 2 of 2 readers, 100%, 2 notes, 2 open',
  ]);
  await tab(page, 'By section').click();
  await expect(
    button(page, 'pacing in Book two · Prologue, 1 of 1 reader'),
  ).toBeVisible();
  await tab(page, 'Notes').click();
  await expectNames(page.getByRole('heading', {level: 2}), [
    'Book two · Prologue',
    'No section',
  ]);
  await tap(page, 'Filter by section');
  await expect(
    sheet(page).getByRole('heading', {name: 'Book two'}),
  ).toBeVisible();
});

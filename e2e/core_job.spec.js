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

test('a project is made, renamed, archived, and deleted with its counts named', async ({
  page,
}) => {
  await startWithoutAccount(page);
  await expect(text(page, 'No projects yet')).toBeVisible();
  await createProject(page, 'Novel');
  await tap(page, 'Novel, 0 notes, 0 open, 0 complete');
  await addFeedback(page, {reader: 'Reader A', notes: ['One', 'Two']});
  await expectNames(button(page, /, Reader A$/), [
    'One, Reader A',
    'Two, Reader A',
  ]);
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
  await addFeedback(page, {reader: 'Reader C', notes: ['Too slow']});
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

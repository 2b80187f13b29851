const {test, expect} = require('./support/fixtures');
const {
  act,
  addChapters,
  addFeedback,
  button,
  checkbox,
  expectNames,
  field,
  filterBy,
  pick,
  sheet,
  startInProject,
  tab,
  tap,
  text,
  toggle,
} = require('./support/steps');

const notes = page => button(page, /^[\w ]+, Reader \w/);
const headings = page => page.getByRole('heading', {level: 2});

test('praise has no tick and ends its section, and Won’t change is never done', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {
    reader: 'Reader A',
    notes: ['Lovely', 'Cut it', 'Slow', 'Flat'],
  });
  await act(page, 'Lovely', 'Praise');
  await act(page, 'Cut it', "Won't change");
  await checkbox(page, 'Complete Slow').click();
  await expectNames(notes(page), [
    'Flat, Reader A',
    'Slow, Reader A',
    "Cut it, Reader A, Won't change",
    'Lovely, Reader A, Praise',
  ]);
  await expect(page.getByRole('heading', {name: 'Keep'})).toBeVisible();
  await expect(checkbox(page, 'Complete Lovely')).toBeHidden();
  await expect(text(page, '1 of 2 done · 1 won’t change')).toBeVisible();

  await tap(page, 'Select notes');
  await tap(page, 'Select all');
  await expect(text(page, '4 selected')).toBeVisible();
  await tap(page, 'Complete');
  await expect(text(page, 'Note completed')).toBeVisible();
  await expect(text(page, '2 of 2 done · 1 won’t change')).toBeVisible();

  await filterBy(page, 'status', 'Praise');
  await tap(page, 'Lovely');
  await expect(toggle(page, 'Complete')).toBeHidden();
  await toggle(page, 'Praise').click();
  await toggle(page, "Won't change").click();
  await expect(text(page, /^Decided \d/)).toBeVisible();
  await expect(toggle(page, 'Complete')).not.toBeChecked();
  await tap(page, 'Back');
  await expect(text(page, 'No notes match')).toBeVisible();
  await filterBy(page, 'status', "Won't change");
  await button(page, 'Reopen Cut it').dblclick();
  await expectNames(notes(page), ["Lovely, Reader A, Won't change"]);
  await filterBy(page, 'status', 'Open');
  await expectNames(notes(page), ['Cut it, Reader A']);
});

test('a tag’s open notes are closed at once, and its completed ones stay so', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {
    reader: 'Reader A',
    notes: ['Slow', 'Drags', 'Long'].map(summary => ({
      summary,
      tags: ['pacing'],
    })),
  });
  await checkbox(page, 'Complete Slow').click();
  await tab(page, 'Agreement').click();
  await tap(page, 'pacing');
  await expect(field(page, 'My fix')).toBeVisible();
  await tap(page, "Won't change");
  await expect(text(page, '1 of 1 done · 2 won’t change')).toBeVisible();
  await tap(page, 'Undo');
  await expect(text(page, '1 of 3 done')).toBeVisible();
});

test('a run of sections with no notes is one row, read or unread', async ({
  page,
}) => {
  await startInProject(page);
  await tap(page, 'Sections & drafts');
  await addChapters(page, 6);
  await tap(page, 'Back');
  await addFeedback(page, {reader: 'Reader A', notes: ['Slow']});
  await act(page, 'Slow', 'Move to section');
  await sheet(page).getByRole('radio', {name: 'Chapter 4'}).click();
  await expectNames(headings(page), [
    'Chapter 1 – Chapter 3',
    'Chapter 4',
    'Chapter 5 – Chapter 6',
  ]);
  await expect(text(page, 'No feedback yet')).toHaveCount(2);

  await addFeedback(page, {reader: 'Reader B', readAll: true});
  await expect(text(page, 'Read, no comments')).toHaveCount(2);
  await tap(page, 'Filter by reader');
  await expectNames(checkbox(sheet(page), /Reader/), [
    'Reader A, 1 note',
    'Reader B, 0 notes, Read the whole draft',
  ]);
});

test('a sheet counts with the search, and a selection drops deleted notes', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A', notes: ['Slow', 'Flat']});
  await addFeedback(page, {reader: 'Reader B', notes: ['Too slow']});
  await field(page, 'Search notes').fill('flat');
  await tap(page, 'Filter by priority');
  await expect(checkbox(sheet(page), 'None, 1 note')).toBeVisible();
  await tap(page, 'Done');
  await tap(page, 'Clear search');

  await pick(page, 'Group notes', 'By reader');
  await tap(page, 'Select notes');
  await tap(page, 'Select all');
  await expect(text(page, '3 selected')).toBeVisible();
  await tap(page, /^More for Feedback of .*, from Reader A/);
  await button(sheet(page), 'Delete feedback').click();
  await button(sheet(page), 'Delete').click();
  await expect(text(page, '1 selected')).toBeVisible();
});

test('Note detail undoes a change of reader, and scrolls to what blocks Save', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A', notes: ['Slow']});
  await tap(page, 'Slow');
  await pick(page, 'Reader, Reader A', 'Unknown reader');
  await expect(button(page, 'Reader, Unknown reader')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, 'Reader, Reader A')).toBeVisible();

  await field(page, 'Summary').fill('x'.repeat(281));
  await button(page, 'Delete note').scrollIntoViewIfNeeded();
  await expect(field(page, 'Summary')).not.toBeInViewport();
  await tap(page, 'Save');
  await expect(field(page, 'Summary')).toBeInViewport();
});

test('an empty parent leads to its subprojects’ notes, which say whose they are', async ({
  page,
}) => {
  await startInProject(page);
  await tab(page, 'Subprojects').click();
  await tap(page, 'Create subproject');
  await field(page, 'Title').fill('Book two');
  await tap(page, 'Save');
  await tap(page, 'Book two');
  await addFeedback(page, {reader: 'Reader A', notes: ['Slow']});
  await tap(page, 'Back');
  await tab(page, 'Notes').click();
  await tap(page, 'Include subprojects');
  await expect(button(page, 'Slow, Book two, Reader A')).toBeVisible();
});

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
  radio,
  sheet,
  startInProject,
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

test('a note takes several sections, and a selection another reader', async ({
  page,
}) => {
  await startInProject(page);
  await tap(page, 'Sections & drafts');
  await addChapters(page, 6);
  await tap(page, 'Back');
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [{summary: 'Slow', tags: ['pacing']}],
  });
  await act(page, 'Slow', 'Move to section');
  await sheet(page).getByText('Several sections').click();
  await checkbox(sheet(page), 'Chapter 3').click();
  await checkbox(sheet(page), 'Chapter 4').click();
  await tap(page, 'Done');
  await expectNames(headings(page), [
    'Chapter 1 – Chapter 2',
    'Chapter 3',
    'Chapter 4',
    'Chapter 5 – Chapter 6',
  ]);
  await tap(page, 'Chapters 3–4: Slow');
  await expect(button(page, 'Section, Chapters 3–4')).toBeVisible();
  await tap(page, 'Back');

  async function changeAll(action) {
    await tap(page, 'Select notes');
    await tap(page, 'Select all');
    await tap(page, /^More$/);
    await tap(sheet(page), action);
  }
  await changeAll('Remove a tag');
  await radio(sheet(page), 'pacing, 1 note').click();
  await expect(button(page, 'Select all')).toBeHidden();
  await changeAll('Change reader');
  await field(page, 'Find or add reader').fill('Reader B');
  await page.keyboard.press('Enter');
  await filterBy(page, 'section', 'Chapter 4');
  await expectNames(notes(page), ['Slow, Reader B, Chapters 3–4']);

  await filterBy(page, 'status', 'Open');
  await expect(button(page, 'Filter by section')).toBeInViewport({ratio: 1});
  await expect(button(page, 'Filter by status')).toBeInViewport({ratio: 1});
});

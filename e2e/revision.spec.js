const {test, expect} = require('./support/fixtures');
const {
  act,
  addChapters,
  addDrafts,
  addFeedback,
  button,
  checkbox,
  expectNames,
  field,
  filterBy,
  namesOf,
  paste,
  pick,
  radio,
  sheet,
  startInProject,
  tab,
  tap,
  text,
} = require('./support/steps');

const note = (tag, chapter) => ({
  summary: `About ${tag}`,
  tags: [tag],
  section: `Chapter ${chapter}`,
});

// Reader, draft, and what they raised in which chapter.
const FEEDBACK = [
  ['A', 1, note('pacing', 1), note('names', 2)],
  ['B', 1, note('pacing', 1)],
  ['C', 2, note('pacing', 1), note('voice', 2)],
  ['D', 2, note('pacing', 3), note('ending', 30)],
  ['E', 2, note('pacing', 4), note('voice', 5)],
  ['F', 3, note('pacing', 3), note('setting', 2)],
  ['G', 3, note('setting', 5)],
  ['H', 3, note('setting', 2)],
];

const outlineRows = page =>
  button(page, /^[\w ]+, (No notes|\d+ notes?, \d+ open)/);
const firstNames = async (page, count) =>
  (await namesOf(outlineRows(page)))
    .slice(0, count)
    .map(name => name.split(',')[0]);

async function drag(page, name, toY, hasArrived) {
  const handle = page.getByTestId(`drag ${name}`);
  // The list takes no drag until it has measured its rows.
  await expect(async () => {
    await page.mouse.up();
    await handle.hover();
    const {x, y} = await handle.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 20, toY, {steps: 20});
    await expect
      .poll(async () => (await handle.boundingBox()).y, {timeout: 2000})
      .not.toBe(y);
  }).toPass();
  await expect.poll(hasArrived).toBe(true);
  await page.mouse.up();
}

test('a whole revision: 30 chapters, 8 readers and 3 drafts', async ({
  page,
}) => {
  test.slow();
  await startInProject(page);
  // Four taps set up 30 chapters.
  await tap(page, 'Sections & drafts');
  await tap(page, 'Add sections');
  await tab(page, 'Numbered run').click();
  await tap(page, 'Add 30 sections');
  await addDrafts(page, 3);
  await tap(page, 'Back');
  for (const [reader, draft, ...notes] of FEEDBACK) {
    await addFeedback(page, {
      reader: `Reader ${reader}`,
      draft: draft < 3 && `Draft ${draft}`,
      notes,
    });
  }

  // Four taps move chapter 30 to second place.
  await tap(page, 'Sections & drafts');
  await act(page, 'Chapter 30', 'Move to');
  await radio(page, '2. After Chapter 1').click();
  await button(page, 'Chapter 1').scrollIntoViewIfNeeded();
  await expect
    .poll(() => firstNames(page, 3))
    .toEqual(['Chapter 1', 'Chapter 30', 'Chapter 2']);

  const top = await button(page, 'Chapter 1').boundingBox();
  await drag(
    page,
    'Chapter 2',
    top.y + 10,
    async () => (await firstNames(page, 2)).join() === 'Chapter 2,Chapter 1',
  );
  await expect
    .poll(() => firstNames(page, 3))
    .toEqual(['Chapter 2', 'Chapter 1', 'Chapter 30']);

  await act(page, 'Chapter 1', 'Insert after');
  await field(page, 'Section name').fill('Interlude');
  await page.keyboard.press('Enter');
  await act(page, 'Chapter 4', 'Merge into');
  await radio(page, 'Chapter 3').click();
  await act(page, 'Chapter 5', 'Delete');
  await expect(sheet(page)).toContainText('Its 2 notes are kept');
  await radio(page, 'No section').click();
  await expect(text(page, 'Deleted “Chapter 5”')).toBeVisible();
  await tap(page, 'Undo');
  await expect(
    button(page, 'Chapter 5, 2 notes, 2 open, 2 readers'),
  ).toBeVisible();
  await act(page, 'Chapter 5', 'Delete');
  await radio(page, 'Chapter 6').click();
  await tap(page, 'Back');

  await addFeedback(page, {
    reader: 'Reader H',
    draft: 'Draft 1',
    notes: [note('pacing', 3)],
  });
  await expect(button(page, 'About pacing, Reader H')).toBeAttached();
  await page.setViewportSize({width: 800, height: 3000});
  await checkbox(page, 'Complete About names').click();
  await expect(text(page, '1 of 4 done')).toBeVisible();
  await page.reload();

  const plan = page.getByRole('heading', {level: 2}).locator('..');
  await expect
    .poll(async () => (await namesOf(plan)).slice(0, 7))
    .toEqual([
      'Chapter 21 of 4 done',
      'Chapter 10 of 3 done',
      'InterludeNo feedback yet',
      'Chapter 300 of 1 done',
      'Chapter 30 of 4 done',
      'Chapter 60 of 2 done',
      'Chapter 7 – Chapter 29No feedback yet',
    ]);
  expect((await namesOf(button(page, /^About /))).slice(0, 4)).toEqual([
    'About voice, Reader C, Draft 2, voice',
    'About setting, Reader F, Draft 3, setting',
    'About setting, Reader H, Draft 3, setting',
    'About names, Reader A, Draft 1, names',
  ]);

  await tab(page, 'Agreement').click();
  await expect(
    button(page, 'pacing, 7 of 8 readers, 87%, 7 notes, 7 open').locator('..'),
  ).toContainText('Most in “Chapter 3”');
  await tab(page, 'By section').click();
  const cells = button(page, /^\w+ in /);
  await expectNames(cells, [
    'setting in Chapter 2, 2 of 4 readers',
    'voice in Chapter 2, 1 of 4 readers',
    'names in Chapter 2, 1 of 4 readers',
    'pacing in Chapter 1, 3 of 3 readers',
    'ending in Chapter 30, 1 of 1 reader',
    'pacing in Chapter 3, 4 of 4 readers',
    'setting in Chapter 6, 1 of 2 readers',
    'voice in Chapter 6, 1 of 2 readers',
  ]);
  await tap(page, 'pacing in Chapter 3');
  await expectNames(page.getByRole('heading', {level: 2}), [
    'Reader D',
    'Reader E',
    'Reader F',
    'Reader H',
  ]);
  await tap(page, 'Back');

  await tab(page, 'By draft').click();
  const verdicts = button(page, /^\w+, \d of \d to /);
  await expectNames(verdicts, [
    'pacing, 3 of 3 to 1 of 3, Still raised',
    'setting, 0 of 3 to 3 of 3, New',
    'ending, 1 of 3 to 0 of 3, Not re-read',
    'voice, 2 of 3 to 0 of 3, Not raised again',
  ]);
  await expect(button(page, 'ending').locator('../..')).toContainText(
    'No feedback in Draft 3 on Chapter 30',
  );
  await pick(page, 'Earlier draft', 'Draft 1');
  await expectNames(verdicts, [
    'pacing, 3 of 3 to 1 of 3, Still raised',
    'setting, 0 of 3 to 3 of 3, New',
    'names, 1 of 3 to 0 of 3, Not raised again',
  ]);
  await tap(page, 'pacing');
  await expectNames(page.getByRole('heading', {level: 2}), [
    'Draft 1',
    'Draft 3',
  ]);
  await tap(page, 'Back');

  await filterBy(page, 'draft', 'Draft 1', 'Draft 2');
  await filterBy(page, 'section', 'Chapter 3');
  await tab(page, 'By section').click();
  await expectNames(cells, ['pacing in Chapter 3, 3 of 3 readers']);
  await tab(page, 'Notes').click();
  await expect(button(page, /^About /)).toHaveCount(3);
});

test('a drag to the edge scrolls the list', async ({page}) => {
  await startInProject(page);
  await tap(page, 'Sections & drafts');
  await addChapters(page, 20);
  const isLast = async () =>
    (await button(page, 'Chapter 20').boundingBox()).y < 750 &&
    (await firstNames(page, 20)).at(-1) === 'Chapter 1';
  await drag(page, 'Chapter 1', 835, isLast);
  await tap(page, 'Back');
  await tap(page, 'Sections & drafts');
  await expect
    .poll(async () => (await firstNames(page, 20)).at(-1))
    .toBe('Chapter 1');
});

test('a pasted list, Move up and a restart keep every section’s notes', async ({
  page,
}) => {
  await startInProject(page);
  await tab(page, 'Agreement').click();
  await tab(page, 'By draft').click();
  await expect(button(page, 'Add drafts')).toBeVisible();
  await tab(page, 'By section').click();
  await tap(page, 'Add sections');
  await tap(page, 'Add sections');
  await tab(page, 'Paste a list').click();
  await paste(page, 'Table of contents', `A\n${'x'.repeat(81)}`);
  await button(sheet(page), 'Add').click();
  await expect(page.getByRole('alert')).toContainText(
    'too long: 81 characters',
  );
  await field(page, 'Table of contents').fill('• A\r\n\r\n- B\r\n  C\r\n');
  await tap(page, 'Add 3 sections');
  await tap(page, 'Back');
  await tab(page, 'Notes').click();
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [...'ABBCCC'].map(section => ({summary: `In ${section}`, section})),
  });
  await tap(page, 'Sections & drafts');
  await act(page, 'C', 'Move up');
  const moved = [
    'A, 1 note, 1 open, 1 reader',
    'C, 3 notes, 3 open, 1 reader',
    'B, 2 notes, 2 open, 1 reader',
  ];
  await expectNames(outlineRows(page), moved);
  await page.reload();
  await expectNames(outlineRows(page), moved);

  await tap(page, 'C');
  await tap(page, 'Change all');
  await tap(page, 'Move');
  await radio(page, 'A').click();
  await tap(page, 'Back');
  await act(page, 'A', 'Rename');
  await field(page, 'Section name').fill('Opening');
  await tap(page, 'Save');
  await expectNames(outlineRows(page), [
    'Opening, 4 notes, 4 open, 1 reader',
    'C, No notes',
    moved[2],
  ]);
});

test('a section inserted after the 7th of 30 is 8th', async ({page}) => {
  await startInProject(page);
  await tap(page, 'Sections & drafts');
  await addChapters(page, 30);
  await act(page, 'Chapter 7', 'Insert after');
  await field(page, 'Section name').fill('Interlude');
  await page.keyboard.press('Enter');
  await expect
    .poll(async () => (await firstNames(page, 9)).slice(6))
    .toEqual(['Chapter 7', 'Interlude', 'Chapter 8']);
});

const {test, expect} = require('./support/fixtures');
const {
  act,
  addChapters,
  button,
  checkbox,
  expectNames,
  field,
  paste,
  radio,
  sheet,
  startInProject,
  tab,
  tap,
  text,
} = require('./support/steps');

const expectOutline = (page, names) =>
  expectNames(
    button(page, /^More for /),
    names.map(name => `More for ${name}`),
  );

async function openOutline(page) {
  await startInProject(page);
  await tap(page, 'Sections & drafts');
}

async function pasteList(page, names) {
  await tap(page, 'Add sections');
  await tab(page, 'Paste a list').click();
  await paste(page, 'Table of contents', names.join('\n'));
}

async function startWith(page, names) {
  await openOutline(page);
  await pasteList(page, names);
  await tap(page, `Add ${names.length} sections`);
}

async function typeAndReturn(page, name, typed) {
  await field(page, name).fill(typed);
  await page.keyboard.press('Enter');
}

test('Renumber shows what it would change, spares what is unticked, and can be undone', async ({
  page,
}) => {
  await startWith(page, ['1. Sun', '1987', '2. Rain', '13. Steps', '3. Snow']);
  await act(page, '1. Sun', 'Insert after');
  await typeAndReturn(page, 'Section name', '2. Hail');
  await expect(text(page, 'Numbers are out of order')).toBeVisible();
  await tap(page, 'Renumber');
  await checkbox(page, '4. Steps, Was 13. Steps').click();
  await expectNames(sheet(page).getByRole('checkbox'), [
    '3. Rain, Was 2. Rain',
    '13. Steps, Stays as it is',
    '4. Snow, Was 3. Snow',
  ]);
  await tap(page, 'Renumber 2 sections');
  const start = ['1. Sun', '2. Hail', '1987'];
  await expectOutline(page, [...start, '3. Rain', '13. Steps', '4. Snow']);
  await tap(page, 'Undo');
  await expectOutline(page, [...start, '2. Rain', '13. Steps', '3. Snow']);
});

test('a drag, a move, a rename and an insert each say so, and can be undone', async ({
  page,
}) => {
  const names = ['A', 'B', 'C'];
  await startWith(page, names);
  async function undo(message) {
    await expect(text(page, message)).toBeVisible();
    await tap(page, 'Undo');
    await expectOutline(page, names);
  }
  await act(page, 'C', 'Move up');
  await undo('Moved “C” up 1 place');
  await act(page, 'A', 'Rename');
  await typeAndReturn(page, 'Section name', 'Opening');
  await undo('Renamed “A”');
  await act(page, 'B', 'Insert before');
  await typeAndReturn(page, 'Section name', 'Aside');
  await undo('Added “Aside”');

  const handle = page.getByTestId('drag A');
  await handle.hover();
  const {x, y} = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 170, {steps: 20});
  await expectOutline(page, ['B', 'C', 'A']);
  await page.mouse.up();
  await undo('Moved “A” down 2 places');
});

test('a list pasted over its own sections adds only the new one', async ({
  page,
}) => {
  await openOutline(page);
  await addChapters(page, 30);
  await pasteList(
    page,
    Array.from({length: 31}, (_, at) => `Chapter ${at + 1}`),
  );
  await expect(sheet(page)).toContainText('30 of these exist already.');
  await expect(button(page, 'Add all 31 anyway')).toBeVisible();
  await tap(page, 'Add 1 section');
  await expect(text(page, '31 sections')).toBeVisible();
  await tap(page, 'Undo');
  await expect(text(page, '30 sections')).toBeVisible();
});

test('in Move to, Return takes a name as the one to go after', async ({
  page,
}) => {
  await openOutline(page);
  await addChapters(page, 10);
  await act(page, 'Chapter 9', 'Move to');
  await typeAndReturn(page, 'Find', 'Chapter 6');
  await expectOutline(
    page,
    [1, 2, 3, 4, 5, 6, 9, 7, 8, 10].map(number => `Chapter ${number}`),
  );
});

test('a picker’s Return finds a chapter by its number, and asks which of two', async ({
  page,
}) => {
  await startWith(page, [
    'Part One',
    'Chapter 1',
    'Chapter 5: Low Sun',
    'Part Two',
    'Chapter 1',
  ]);
  await tap(page, 'Back');
  await tap(page, 'Add feedback');
  await tap(page, 'Choose section');
  await typeAndReturn(page, 'Find or add section', 'Chapter 5');
  await tap(page, 'Choose section, Chapter 5: Low Sun');
  await typeAndReturn(page, 'Find or add section', 'Chapter 1');
  await expectNames(sheet(page).getByRole('radio'), [
    'Chapter 1 (Part One)',
    'Chapter 1 (Part Two)',
  ]);
  await radio(page, 'Chapter 1 (Part Two)').click();
  await expect(
    button(page, 'Choose section, Chapter 1 (Part Two)'),
  ).toBeVisible();
});

test('the draft after “Draft 2” is “Draft 3”, with no other number beside either', async ({
  page,
}) => {
  await openOutline(page);
  await tab(page, 'Drafts').click();
  await tap(page, 'Add draft');
  await typeAndReturn(page, 'Draft name', 'Draft 2');
  await expectOutline(page, ['Draft 2']);
  await tap(page, 'Add draft');
  await expect(field(page, 'Draft name')).toHaveValue('Draft 3');
  await page.keyboard.press('Enter');
  await tap(page, 'Not now');
  await expect(text(page, '2 drafts')).toBeVisible();
  await expect(text(page, /^[12]$/)).toHaveCount(0);
  await tap(page, 'Undo');
  await expectOutline(page, ['Draft 2']);
});

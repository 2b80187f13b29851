const {test, expect} = require('./support/fixtures');
const {
  act,
  addChapters,
  button,
  checkbox,
  expectNames,
  field,
  namesOf,
  paste,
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

async function startWith(page, names) {
  await openOutline(page);
  await tap(page, 'Add sections');
  await tab(page, 'Paste a list').click();
  await paste(page, 'Table of contents', names.join('\n'));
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

test('a row can be dragged past those that were mounted, and put back by Undo', async ({
  page,
}) => {
  await openOutline(page);
  await addChapters(page, 30);
  const rows = button(page, /^More for /);
  await expect(rows).toHaveCount(13);
  const handle = page.getByTestId('drag Chapter 1');
  const {x, y} = await handle.boundingBox();
  // The rows ignore a press until they have been measured.
  await expect(async () => {
    await page.mouse.up();
    await handle.hover();
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 90, {steps: 5});
    await expect
      .poll(async () => (await handle.boundingBox()).y, {timeout: 2000})
      .toBeGreaterThan(y + 20);
  }).toPass();
  await page.mouse.move(x + 20, 840, {steps: 20});
  await expect(button(page, 'Chapter 30')).toBeInViewport();
  await expect
    .poll(async () => (await namesOf(rows)).at(-1))
    .toBe('More for Chapter 1');
  await page.mouse.up();
  await expect(text(page, 'Moved “Chapter 1” down 29 places')).toBeVisible();
  await tap(page, 'Undo');
  await expect
    .poll(async () => (await namesOf(rows))[0])
    .toBe('More for Chapter 1');
});

test('Return finds a chapter by its number, and leaves two of one name for a tap', async ({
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
  await typeAndReturn(page, 'Find or add section', '5');
  await tap(page, 'Choose section, Chapter 5: Low Sun');
  await typeAndReturn(page, 'Find or add section', 'Chapter 1');
  await expectNames(sheet(page).getByRole('radio'), [
    'Chapter 1 (Part One)',
    'Chapter 1 (Part Two)',
  ]);
});

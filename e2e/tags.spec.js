const {test, expect} = require('./support/fixtures');
const {
  act,
  addFeedback,
  button,
  checkbox,
  field,
  filterBy,
  radio,
  sheet,
  startInProject,
  tab,
  tap,
  text,
} = require('./support/steps');

test.beforeEach(async ({page}) => {
  await startInProject(page);
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [
      {summary: 'The ferry goes on and on', tags: ['slow']},
      {summary: 'The trial is rushed', tags: ['pacing']},
      'The banter is stilted',
    ],
  });
});

async function mergeSlowIntoPacing(page) {
  await act(page, 'Novel', 'Manage tags');
  await act(page, 'slow', 'Merge into');
  await radio(sheet(page), 'pacing').click();
  await button(sheet(page), 'Merge').click();
  await expect(button(page, 'slow')).toBeHidden();
}

test('My fix survives a restart, is saved by leaving, and keeps both texts in a merge', async ({
  page,
}) => {
  const fix = field(page, 'My fix');
  const [long, short] = [
    'Cut the ferry. '.repeat(66).trim(),
    'Add a day in court.',
  ];
  await tab(page, 'Agreement').click();
  await tap(page, 'slow');
  await fix.fill(`${long} Every bit of it.`);
  await tap(page, 'Save');
  await expect(text(page, 'the limit is 1,000')).toBeVisible();
  await page.reload();
  await expect(fix).toHaveValue(`${long} Every bit of it.`);
  await tap(page, 'Back');
  await tap(page, 'Continue');
  await fix.fill(long);
  await tap(page, 'Save');
  await expect(button(page, 'Save')).toBeHidden();
  await tap(page, 'Back');

  await tab(page, 'Agreement').click();
  await tap(page, 'pacing');
  await fix.fill(short);
  await tap(page, 'Back');
  await expect(text(page, short)).toBeVisible();
  await expect(button(page, 'Continue')).toBeHidden();

  await mergeSlowIntoPacing(page);
  await tap(page, 'Back');
  await tap(page, 'pacing');
  await expect(fix).toHaveValue(`${short}\n\n${long}`);
  await fix.fill(`${short}\n\n${long} Soon.`);
  await tap(page, 'Save');
  await expect(button(page, 'Undo')).toBeVisible();
  await page.reload();
  await expect(fix).toHaveValue(`${short}\n\n${long} Soon.`);
  await expect(button(page, 'Save')).toBeHidden();
});

test('Note detail suggests tags, and takes names as they are typed', async ({
  page,
}) => {
  const finder = field(page, 'Find or add tag');
  const group = page.getByRole('group', {name: 'Suggested tags'});
  await tap(page, 'The banter is stilted');
  const chips = group.getByRole('checkbox');
  await expect(chips).toHaveText(['dialogue', 'pacing', 'slow']);
  const place = await checkbox(group, 'slow').boundingBox();
  await checkbox(group, 'dialogue').dblclick();
  await expect(checkbox(group, 'dialogue')).toBeChecked();
  expect(await checkbox(group, 'slow').boundingBox()).toEqual(place);

  await finder.fill('pac');
  await checkbox(group, 'pacing').click();
  await expect(finder).toHaveValue('');
  await finder.fill('#voice, aunt’s arc');
  await finder.press('Enter');
  await finder.fill("aunt's  arc");
  await tap(page, 'Save');
  await act(page, 'Novel', 'Manage tags');
  await expect(button(page, /^More for/)).toHaveCount(5);
  for (const name of [
    'pacing, 2 notes',
    'dialogue, 1 note',
    'voice, 1 note',
    'aunt’s arc, 1 note',
  ]) {
    await expect(button(page, name)).toBeVisible();
  }
});

test('a filter follows a merge, and the Undo of a rename', async ({page}) => {
  await filterBy(page, 'tag', 'slow');
  await expect(button(page, 'The trial is rushed')).toBeHidden();
  await mergeSlowIntoPacing(page);
  await act(page, 'pacing', 'Rename');
  await field(page, 'Tag name').fill('#tempo');
  await page.keyboard.press('Enter');
  await expect(button(page, 'tempo')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, 'pacing, 2 notes')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'Filter by tag')).toContainText('pacing');
  await expect(button(page, 'The trial is rushed')).toBeVisible();
  await expect(button(page, 'The banter is stilted')).toBeHidden();
});

test('a tag filter that 0.1.0 remembered by name still applies', async ({
  page,
}) => {
  await page.evaluate(() => {
    const [, projectId] = location.pathname.match(/projects\/([^/]+)/);
    const filters = {
      section: [],
      draft: [],
      reader: [],
      tag: ['#slow', 'gone'],
      status: null,
      flagged: false,
    };
    localStorage.setItem(
      'project-views',
      JSON.stringify({[projectId]: {filters}}),
    );
  });
  await page.reload();
  await expect(button(page, 'The ferry goes on and on')).toBeVisible();
  await expect(button(page, 'The trial is rushed')).toBeHidden();
  await mergeSlowIntoPacing(page);
  await page.reload();
  await tap(page, 'Back');
  await expect(button(page, 'Filter by tag')).toContainText('pacing');
});

test('the unsaved fix of a deleted tag says so, and is discarded only when sure', async ({
  page,
}) => {
  await tab(page, 'Agreement').click();
  await tap(page, 'slow');
  await field(page, 'My fix').fill('x'.repeat(1001));
  await tap(page, 'Back');
  await act(page, 'Novel', 'Manage tags');
  await act(page, 'slow', 'Delete');
  await tap(page, 'Back');
  await tap(page, 'Continue');
  await expect(text(page, 'This tag has been deleted')).toBeVisible();
  await tap(page, 'Discard');
  await button(sheet(page), 'Discard').click();
  await expect(field(page, 'My fix')).toHaveValue('');
  await tap(page, 'Back');
  await expect(button(page, 'pacing')).toBeVisible();
  await expect(button(page, 'Continue')).toBeHidden();
  await expect(button(page, 'slow')).toBeHidden();
});

const {test, expect} = require('./support/fixtures');
const {
  act,
  addFeedback,
  button,
  checkbox,
  field,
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

test('Note detail offers close tags, and makes none unasked', async ({
  page,
}) => {
  const finder = field(page, 'Find or add tag');
  await tap(page, 'The banter is stilted');
  await finder.fill('#voice, aunt’s arc');
  await finder.press('Enter');
  await checkbox(page, 'voice').click();
  await expect(text(page, 'Removed the tag voice')).toBeVisible();
  await tap(page, 'Undo');
  await expect(checkbox(page, 'voice')).toBeChecked();

  await finder.fill('pace');
  await expect(button(page, /^Add .pace.$/)).toBeVisible();
  await expect(button(page, 'Discard')).toBeVisible();
  await tap(page, 'Save');
  await tap(sheet(page), 'Use “pacing”');
  await expect(button(page, /^The banter/)).toHaveAccessibleName(
    /, aunt’s arc, pacing, voice$/,
  );
});

test('a tag filter that 0.1.0 remembered by name applies, and follows a merge', async ({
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
  await act(page, 'Novel', 'Manage tags');
  await act(page, 'slow', 'Merge into');
  await radio(sheet(page), 'pacing').click();
  await button(sheet(page), 'Merge').click();
  await expect(button(page, 'slow')).toBeHidden();
  await tap(page, 'Back');
  await expect(button(page, 'Filter by tag')).toContainText('pacing');
  await expect(button(page, 'The trial is rushed')).toBeVisible();
});

test('deleting a tag asks first if it has a fix, and quotes it', async ({
  page,
}) => {
  await tab(page, 'Agreement').click();
  await tap(page, 'pacing');
  await field(page, 'My fix').fill('Cut the ferry.');
  await tap(page, 'Back');
  await expect(text(page, 'Cut the ferry.')).toBeVisible();
  await act(page, 'Novel', 'Manage tags');
  await act(page, 'pacing', 'Delete');
  await expect(sheet(page)).toContainText('“Cut the ferry.”');
  await button(sheet(page), 'Delete').click();
  await expect(button(page, 'pacing')).toBeHidden();
});

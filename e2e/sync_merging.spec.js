const {
  createAccount,
  expect,
  returnToApp,
  startSignedIn,
  test,
} = require('./support/account_steps');
const {
  act,
  addChapters,
  addFeedback,
  button,
  checkbox,
  chooseReader,
  createProject,
  expectNames,
  field,
  radio,
  saveFeedback,
  sheet,
  tab,
  tap,
  text,
  typeNotes,
} = require('./support/steps');

const NOTES = ['Too slow', 'Flat ending', 'Stiff dialogue'];

const expectOnServer = (account, table, rows) =>
  expect
    .poll(() => account.rows(table))
    .toEqual(expect.arrayContaining(rows.map(expect.objectContaining)));

const setOnline = (page, isOnline) => page.context().setOffline(!isOnline);

async function expectBoth(pages, check) {
  for (const page of pages) {
    await expect(async () => {
      await returnToApp(page);
      await check(page);
    }).toPass();
  }
}

// Leaves both profiles in a project whose third chapter has three notes.
async function shareNovel({page, other, request}) {
  const account = await createAccount(request, 'premium');
  await startSignedIn(page, account);
  await createProject(page, 'Novel');
  await tap(page, 'Novel');
  await tap(page, 'Sections & drafts');
  await addChapters(page, 3);
  await tap(page, 'Back');
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [
      {summary: NOTES[0], section: 'Chapter 3', tags: ['pacing']},
      ...NOTES.slice(1),
    ],
  });
  await expectOnServer(account, 'noteTags', [{deletedAt: null}]);
  await startSignedIn(other, account);
  await tap(other, 'Novel');
  await expect(button(other, NOTES[2])).toBeVisible();
  return account;
}

async function changeAll(page, ...taps) {
  await tap(page, 'Select notes');
  await tap(page, 'Select all');
  for (const name of taps) {
    await tap(page, name);
  }
}

async function deleteNovel(page, account) {
  await tap(page, 'Back');
  await act(page, 'Novel', 'Delete');
  await button(sheet(page), 'Delete').click();
  await expectOnServer(account, 'projects', [{deletedAt: expect.any(String)}]);
}

test('flagging all keeps the other device’s ticks, comment and deletion', async ({
  page,
  other,
  request,
}) => {
  const account = await shareNovel({page, other, request});
  await setOnline(other, false);
  await tap(page, NOTES[0]);
  await field(page, 'Comment').fill('Cut the ferry');
  await tap(page, 'Save');
  await tap(page, NOTES[2]);
  await tap(page, 'Delete note');
  await changeAll(page, 'Complete');
  await expectOnServer(account, 'notes', [
    {summary: NOTES[1], status: 'complete'},
  ]);

  await changeAll(other, 'More', 'Flag');
  await setOnline(other, true);
  await expectOnServer(account, 'notes', [
    {
      flagged: true,
      status: 'complete',
      comment: 'Cut the ferry',
      deletedAt: null,
    },
    {flagged: true, status: 'complete', comment: '', deletedAt: null},
    {flagged: true, deletedAt: expect.any(String)},
  ]);
  await expect(text(other, 'All done')).toBeVisible();
  await expect(button(other, NOTES[2])).toBeHidden();
  expect(await account.rows('conflicts')).toEqual([]);
});

test('a ticked note and a new one follow their chapter’s merge', async ({
  page,
  other,
  request,
}) => {
  const account = await shareNovel({page, other, request});
  await setOnline(other, false);
  await tap(page, 'Sections & drafts');
  await act(page, 'Chapter 3', 'Merge into');
  await radio(page, 'Chapter 2').click();
  await expectOnServer(account, 'sections', [{mergedInto: expect.any(String)}]);

  await checkbox(other, `Complete ${NOTES[0]}`).click();
  await addFeedback(other, {
    reader: 'Reader B',
    notes: [{summary: 'Too short', section: 'Chapter 3'}],
  });
  await setOnline(other, true);
  await tap(other, 'Sections & drafts');
  await expectBoth([other, page], device =>
    expectNames(button(device, /^Chapter \d,/), [
      'Chapter 1, No notes',
      'Chapter 2, 4 notes, 3 open, 2 readers',
    ]),
  );
});

test('a tag’s new name and color both stay, as do a chapter’s place and name', async ({
  page,
  other,
  request,
}) => {
  const account = await shareNovel({page, other, request});
  await setOnline(other, false);
  await act(page, 'Novel', 'Manage tags');
  await act(page, 'pacing', 'Rename');
  await field(page, 'Tag name').fill('tempo');
  await tap(page, 'Save');
  await tap(page, 'Back');
  await tap(page, 'Sections & drafts');
  await act(page, 'Chapter 2', 'Move up');

  await tap(other, 'Sections & drafts');
  await act(other, 'Chapter 2', 'Rename');
  await field(other, 'Section name').fill('Prologue');
  await tap(other, 'Save');
  await tap(other, 'Back');
  await act(other, 'Novel', 'Manage tags');
  await act(other, 'pacing', 'Change color');
  await radio(other, 'Teal').click();
  await expectOnServer(account, 'tags', [{name: 'tempo'}]);
  await setOnline(other, true);

  await act(other, 'tempo', 'Change color');
  await expect(radio(other, 'Teal')).toBeChecked();
  // Nothing prompts this profile: it asks by itself.
  await expect(button(page, 'Prologue')).toBeVisible({timeout: 60_000});
  await expectNames(button(page, /^(Prologue|Chapter [12]),/), [
    'Prologue, No notes',
    'Chapter 1, No notes',
  ]);
});

const IS_BACK =
  'The project “Novel” had been deleted, but new work needed it, so it is back.';

test('a deleted project comes back whole for notes and a file added offline', async ({
  page,
  other,
  request,
}) => {
  const account = await shareNovel({page, other, request});
  await setOnline(other, false);
  await deleteNovel(page, account);

  await addFeedback(other, {reader: 'Reader B', notes: ['Too short']});
  await tab(other, 'Files').click();
  const picking = other.waitForEvent('filechooser');
  await tap(other, 'Import file');
  await (
    await picking
  ).setFiles({
    name: 'Letter.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Dear writer'),
  });
  await expect(button(other, 'Open file')).toBeVisible();
  await tap(other, 'Back');
  await setOnline(other, true);
  await expectOnServer(account, 'files', [{remotePath: expect.any(String)}]);

  await expectBoth([other, page], device =>
    expect(text(device, IS_BACK)).toBeVisible(),
  );
  await tap(page, 'Novel, 4 notes');
  await tap(page, 'Dismiss');
  await expect(text(page, IS_BACK)).toBeHidden();
  await tab(page, 'Files').click();
  await expect(button(page, 'Letter.txt')).toBeVisible();
});

test('a form that was open while its project was deleted brings it back', async ({
  page,
  other,
  request,
}) => {
  const account = await shareNovel({page, other, request});
  await tap(other, 'Add feedback');
  await chooseReader(other, 'Reader A');
  await typeNotes(other, ['Too short']);
  await deleteNovel(page, account);
  const pulled = other.waitForResponse(
    async reply =>
      reply.url().includes('/sync/pull') &&
      (await reply.json()).rows.some(({row}) => row.deletedAt),
  );
  await returnToApp(other);
  await pulled;

  await saveFeedback(other);
  await expect(text(other, IS_BACK)).toBeVisible();
  await expectOnServer(account, 'projects', [{deletedAt: null}]);
  await expectBoth([page], device =>
    expect(button(device, 'Novel, 4 notes')).toBeVisible(),
  );
});

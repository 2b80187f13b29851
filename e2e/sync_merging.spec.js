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
  chooseReader,
  createProject,
  expectNames,
  radio,
  saveFeedback,
  sheet,
  tap,
  text,
  typeNotes,
} = require('./support/steps');

const expectOnServer = (account, table, rows) =>
  expect
    .poll(() => account.rows(table))
    .toEqual(expect.arrayContaining(rows.map(expect.objectContaining)));

const setOnline = (page, isOnline) => page.context().setOffline(!isOnline);

// Leaves both profiles in a project whose third chapter has a note.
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
    notes: [{summary: 'Too slow', section: 'Chapter 3'}],
  });
  await expectOnServer(account, 'notes', [{deletedAt: null}]);
  await startSignedIn(other, account);
  await tap(other, 'Novel');
  await expect(button(other, 'Too slow')).toBeVisible();
  return account;
}

test('offline notes follow a chapter’s merge, and a reader that both added is one', async ({
  page,
  other,
  request,
}) => {
  const account = await shareNovel({page, other, request});
  await setOnline(other, false);
  for (const device of [page, other]) {
    await addFeedback(device, {
      reader: 'Reader B',
      notes: [{summary: 'Too short', section: 'Chapter 3'}],
    });
  }
  await tap(page, 'Sections & drafts');
  await act(page, 'Chapter 3', 'Merge into');
  await radio(page, 'Chapter 2').click();
  await expectOnServer(account, 'sections', [{mergedInto: expect.any(String)}]);

  await setOnline(other, true);
  async function expectReaders(count, mergedInto) {
    await expectOnServer(account, 'readers', [{mergedInto}]);
    await returnToApp(page);
    await expectNames(button(page, /^Chapter \d,/), [
      'Chapter 1, No notes',
      `Chapter 2, 3 notes, 3 open, ${count} readers`,
    ]);
  }
  await expectReaders(2, expect.any(String));
  await tap(other, 'Keep apart');
  await expectReaders(3, '');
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
  await tap(page, 'Back');
  await act(page, 'Novel', 'Delete');
  await button(sheet(page), 'Delete').click();
  await expectOnServer(account, 'projects', [{deletedAt: expect.any(String)}]);
  const pulled = other.waitForResponse(
    async reply =>
      reply.url().includes('/sync/pull') &&
      (await reply.json()).rows.some(({row}) => row.deletedAt),
  );
  await returnToApp(other);
  await pulled;

  await saveFeedback(other);
  await expect(
    text(
      other,
      'The project “Novel” had been deleted, but new work needed it, so it is back.',
    ),
  ).toBeVisible();
  await expectOnServer(account, 'projects', [{deletedAt: null}]);
  await returnToApp(page);
  await expect(button(page, 'Novel, 2 notes')).toBeVisible();
});

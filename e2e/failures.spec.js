const {test, expect} = require('./support/fixtures');
const {
  field,
  paste,
  saveFeedback,
  startInProject,
  tap,
  text,
} = require('./support/steps');

test('with the storage full, the form keeps its text and says why', async ({
  page,
  context,
  baseURL,
}) => {
  await startInProject(page);
  await tap(page, 'Add feedback');
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', {
    origin: baseURL,
    quotaSize: 1,
  });
  const lines = Array.from(
    {length: 700},
    (_, index) => `Point ${index}: ${'word '.repeat(50)}end.`,
  );
  await paste(page, 'Note 1', lines.join('\n'));
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await expect(field(page, 'Note 1')).toHaveValue(lines[0]);

  await devTools.send('Storage.overrideQuotaForOrigin', {origin: baseURL});
  await saveFeedback(page);
  await page.reload();
  await expect(text(page, '0 of 700 done')).toBeVisible();
});

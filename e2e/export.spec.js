const {readFileSync} = require('node:fs');
const Papa = require('papaparse');
const {test, expect} = require('./support/fixtures');
const {
  addFeedback,
  createProject,
  field,
  pick,
  startInProject,
  tap,
} = require('./support/steps');

test('the chosen project downloads as a CSV that reads back', async ({
  page,
}) => {
  await startInProject(page);
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [{summary: 'It’s “flat”, Zoë', tags: ['voice']}, '=1+1'],
  });
  await tap(page, /^It’s/);
  await field(page, 'Comment').fill('=A1\n"Quoted", too');
  await tap(page, 'Save');
  await expect(field(page, 'Comment')).toBeHidden();
  await tap(page, 'Back');
  await createProject(page, 'Story');
  await tap(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pick(page, 'Export CSV', 'Novel'),
  ]);

  const bytes = readFileSync(await download.path());
  expect(download.suggestedFilename()).toBe('Novel.csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const {data} = Papa.parse(String(bytes), {
    header: true,
    skipEmptyLines: true,
  });
  expect(data).toMatchObject([
    {
      Reader: 'Reader A',
      Summary: 'It’s “flat”, Zoë',
      Comment: '\'=A1\n"Quoted", too',
      Tags: 'voice',
    },
    {Summary: "'=1+1"},
  ]);
});

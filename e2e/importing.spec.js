const {DOCX_TYPE, manuscript} = require('../__tests__/word/docx');
const {chooseFile} = require('./support/choose_file');
const {test, expect} = require('./support/fixtures');
const {
  button,
  checkbox,
  expectLines,
  field,
  paste,
  saveFeedback,
  sheet,
  startInProject,
  tap,
  text,
} = require('./support/steps');

const importFile = (page, name, buffer, mimeType = 'text/plain') =>
  chooseFile(page, 'Import a file', {name, mimeType, buffer});

const importComments = (page, rows) =>
  importFile(page, 'Draft.docx', manuscript(rows), DOCX_TYPE);

const keptFiles = page =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync(
      (await root.getDirectoryHandle('files', {create: true})).keys(),
    );
  });

test.beforeEach(async ({page}) => {
  await startInProject(page);
  await tap(page, 'Add feedback');
});

test('Word’s authors are renamed, left out and reviewed in turn, and a later copy adds what is new', async ({
  page,
}) => {
  const firstCopy = [
    'Chapter 1',
    {author: 'Author', text: 'Too long.'},
    {author: 'Me', text: 'I know.', parent: 1},
    'Chapter 2',
    {author: 'Reader C', text: 'Lovely.'},
  ];
  await importComments(page, firstCopy);
  await checkbox(sheet(page), 'Me, 1 comment').click();
  await tap(page, 'Rename Author');
  await field(page, 'Reader’s name for Author').fill('Reader B');
  await tap(page, 'Add as notes');
  await tap(page, 'Add chapters');
  await expect(text(page, '2 sections added')).toBeVisible();
  await field(page, 'Note 1').fill('Drags');
  await button(page, 'Save').dblclick({delay: 80});
  await expectLines(page, ['Lovely.']);
  await expect(button(page, 'Section for note 1, Chapter 2')).toBeVisible();
  await saveFeedback(page);
  await expect(button(page, 'Drags, Reader B')).toBeVisible();

  await tap(page, 'Add feedback');
  await importComments(page, [...firstCopy, {author: 'Author', text: 'New.'}]);
  await expect(checkbox(page, 'Me')).not.toBeChecked();
  await expect(
    checkbox(page, 'Author, 1 new comment, 1 imported before, as Reader B'),
  ).toBeChecked();
  await tap(page, 'Cancel');
  await expect.poll(() => keptFiles(page)).toHaveLength(1);
});

test('a questionnaire of 40 readers is saved in four taps, with one Undo', async ({
  page,
}) => {
  const rows = Array.from(
    {length: 40},
    (_, at) => `${at % 2 ? `Reader ${at}` : ''},The middle drags.,The aunt.`,
  );
  const header = 'Name,Where did it lose you?,Who did you like best?';
  await importFile(page, 'Form.csv', Buffer.from([header, ...rows].join('\n')));
  await tap(page, 'Continue');
  await tap(page, 'Add as notes');
  await tap(page, 'Save all');
  await expect(text(page, 'Saved 80 notes from 40 readers.')).toBeVisible();
  await expect(button(page, 'The middle drags., Anonymous 2')).toBeVisible();
  await tap(page, 'Undo');
  await expect(text(page, 'No notes yet')).toBeVisible();
  await tap(page, 'Continue');
  await tap(page, 'Discard');
  await tap(page, 'Discard all 40');
  await expect(button(page, 'Add feedback')).toBeVisible();
  await expect(button(page, 'Continue')).toBeHidden();
});

test('a paste with speakers outlasts a reload, and they may be no readers', async ({
  page,
}) => {
  const lines = [
    'Mara: too cold at first',
    'Ives: a delight',
    'Mara: why leave',
  ];
  await paste(page, 'Note 1', lines.join('\n'));
  await expect(checkbox(sheet(page), 'Mara, 2 lines')).toBeChecked();
  await page.reload();
  await tap(page, "These aren't readers");
  await expectLines(page, lines);
});

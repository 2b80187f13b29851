const {DOCX_TYPE, docx, manuscript, p, run} = require('../__tests__/word/docx');
const {test, expect} = require('./support/fixtures');
const {
  addChapters,
  button,
  checkbox,
  expectNames,
  field,
  saveFeedback,
  sheet,
  startInProject,
  tab,
  tap,
  text,
} = require('./support/steps');

const FIRST_COPY = [
  'Chapter 1',
  {text: 'A slow start.', passage: 'The rain kept on.'},
  'Interlude',
  {text: 'Who is speaking?'},
  {text: 'Mended already.', done: true},
  'Chapter 2',
];

async function chooseFile(
  page,
  buffer,
  {name = 'Draft.docx', opener = 'Import a file'} = {},
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, opener),
  ]);
  await chooser.setFiles({name, mimeType: DOCX_TYPE, buffer});
}

async function importComments(page, rows) {
  await tap(page, 'Add feedback');
  await chooseFile(page, manuscript(rows));
}

const expectLines = (page, summaries) =>
  expect
    .poll(() =>
      field(page, /^Note \d+$/).evaluateAll(nodes =>
        nodes.map(node => node.value),
      ),
    )
    .toEqual(summaries);

const keptFiles = page =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync(
      (await root.getDirectoryHandle('files', {create: true})).keys(),
    );
  });

test('comments become filed notes, and a missing chapter takes its place', async ({
  page,
}) => {
  await startInProject(page);
  await tap(page, 'Sections & drafts');
  await addChapters(page, 2);
  await tap(page, 'Back');
  await importComments(page, FIRST_COPY);
  await expect(checkbox(sheet(page), 'Reader A, 3 comments')).toBeChecked();
  await tap(page, 'Add as notes');
  await expectLines(page, ['A slow start.', 'Who is speaking?']);
  await expect(button(page, 'Set aside, 1')).toBeVisible();

  await tap(page, 'Add chapter');
  await expect(text(page, '1 section added')).toBeVisible();
  await tap(page, 'Undo');
  await tap(page, 'Add chapter');
  await expect(button(page, 'Add chapter')).toBeHidden();
  await saveFeedback(page);
  await expect(text(page, 'Interlude')).toBeVisible();
  await tap(page, /^A slow start\./);
  await expect(field(page, 'Comment')).toHaveValue('On: “The rain kept on.”');
  await expect(button(page, 'Open source file')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Sections & drafts');
  await expectNames(button(page, /^More for /), [
    'More for Chapter 1',
    'More for Interlude',
    'More for Chapter 2',
  ]);
});

test('authors are renamed, left out and reviewed in turn, over a reload', async ({
  page,
}) => {
  await startInProject(page);
  await importComments(page, [
    'Chapter 1',
    {author: 'Author', text: 'Too long.'},
    {author: 'Me', text: 'I know.', parent: 1},
    'Chapter 2',
    {author: 'Reader C', text: 'Lovely.'},
  ]);
  await checkbox(sheet(page), 'Me').click();
  await tap(page, 'Rename Author');
  await field(page, 'Reader’s name for Author').fill('Reader B');
  await tap(page, 'Add as notes');
  await expectLines(page, ['Too long.']);
  await tap(page, 'Add chapters');
  await expect(text(page, '2 sections added')).toBeVisible();
  await page.reload();
  await expectLines(page, ['Too long.']);
  await tap(page, 'Save');

  await expectLines(page, ['Lovely.']);
  await expect(button(page, 'Choose reader, Reader C')).toBeVisible();
  await expect(button(page, /^Add chapter/)).toBeHidden();
  await saveFeedback(page);
  await expect(button(page, /^Lovely\..*Reader C/)).toBeVisible();
  await expect(text(page, 'Chapter 2')).toBeVisible();
  await expect(button(page, /^Too long\..*Reader B/)).toBeVisible();
  await expect(text(page, 'I know.')).toBeHidden();
});

test('Save and Discard each go on to the next author, even if tapped twice', async ({
  page,
}) => {
  await startInProject(page);
  await importComments(page, [
    {author: 'Reader A', text: 'Too long.'},
    {author: 'Reader B', text: 'Too short.'},
    {author: 'Reader C', text: 'Just right.'},
  ]);
  await tap(page, 'Add as notes');
  await expectLines(page, ['Too long.']);
  await button(page, 'Save').dblclick({delay: 80});
  await expectLines(page, ['Too short.']);
  await tap(page, 'Discard');
  await button(sheet(page), 'Discard').click();
  await expectLines(page, ['Just right.']);
  await saveFeedback(page);
  await expect(button(page, /^Too long\..*Reader A/)).toBeVisible();
  await expect(button(page, /^Just right\..*Reader C/)).toBeVisible();
  await expect(text(page, 'Too short.')).toBeHidden();
  await expect(button(page, 'Continue')).toBeHidden();
});

test('a later copy adds only new comments, though lines were reworded and removed', async ({
  page,
}) => {
  await startInProject(page);
  await importComments(page, FIRST_COPY);
  await tap(page, 'Add as notes');
  await field(page, 'Note 1').fill('Opening drags');
  await field(page, 'Note 2').focus();
  await tap(page, 'Remove note 2');
  await saveFeedback(page);

  await importComments(page, FIRST_COPY);
  await expect(
    text(page, 'All 3 comments in this file were imported before.'),
  ).toBeVisible();
  await tap(page, 'Done');
  await expect.poll(() => keptFiles(page)).toHaveLength(1);
  await chooseFile(page, manuscript([{text: 'A good title.'}, ...FIRST_COPY]));
  await expect(
    checkbox(sheet(page), 'Reader A, 1 new comment, 3 imported before'),
  ).toBeVisible();
  await tap(page, 'Add as notes');
  await expectLines(page, ['A good title.']);
});

test('a letter in Files is taken as pasted text, and its tracked changes are mentioned', async ({
  page,
}) => {
  await startInProject(page);
  await tab(page, 'Files').click();
  const body = [
    p('The middle sags badly for me.'),
    p(`<w:ins>${run('The ending is worth the wait.')}</w:ins>`),
  ];
  await chooseFile(page, docx({body}), {
    name: 'Letter.docx',
    opener: 'Import file',
  });
  await tap(page, 'Import a file');
  await expect(text(page, 'This file has tracked changes.')).toBeVisible();
  await tap(page, 'Take as pasted text');
  await expectLines(page, [
    'The middle sags badly for me.',
    'The ending is worth the wait.',
  ]);
  await saveFeedback(page);
  await tab(page, 'Files').click();
  await expect(button(page, /^Letter\.docx.*2 notes/)).toBeVisible();
  expect(await keptFiles(page)).toHaveLength(1);
});

test('a wrong file says what to do, and is not kept', async ({page}) => {
  await startInProject(page);
  await tap(page, 'Add feedback');
  await field(page, 'Note 1').fill('Typed before');
  await chooseFile(page, Buffer.from('%PDF-1.7'));
  await expect(text(page, 'That is a PDF')).toBeVisible();
  await chooseFile(page, manuscript(FIRST_COPY).subarray(0, 500));
  await expect(text(page, 'That file is damaged.')).toBeVisible();
  await expectLines(page, ['Typed before']);
  await expect.poll(() => keptFiles(page)).toEqual([]);
});

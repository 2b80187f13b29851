const {DOCX_TYPE, manuscript} = require('../../../__tests__/word/docx');
const {chooseFile} = require('../choose_file');
const {
  addFeedback,
  button,
  checkbox,
  chooseReader,
  field,
  paste,
  pick,
  saveFeedback,
  sheet,
  tagLine,
  tap,
  text,
} = require('../steps');
const {READER, SECTION, SUMMARY, TAG} = require('./names');

const CHAT = `[02/01/2027, 10:00:00] Reader B: the wake goes on too long
[02/01/2027, 10:01:00] The Writer: noted with thanks
[02/01/2027, 10:02:00] Reader B: and the map is upside down`;

const wordFile = rows => ({
  name: 'Draft.docx',
  mimeType: DOCX_TYPE,
  buffer: manuscript(rows),
});

async function visitForm(page, see) {
  await addFeedback(page, {
    reader: 'Reader B',
    draft: 'Draft 1',
    readAll: true,
    notes: [
      {summary: 'الحبكة بطيئة', tags: [TAG, 'voice'], section: 'Chapter 2'},
      {
        summary: 'A fine start',
        tags: [TAG, 'prose'],
        section: SECTION,
        praise: true,
      },
    ],
  });
  await tap(page, 'Add feedback');
  await chooseReader(page, READER);
  await tap(page, 'Choose reader');
  await see('Reader picker', field(page, 'Find or add reader'));
  await tap(page, 'Cancel');
  await paste(page, 'Note 1', `Hi there,\n\n${SUMMARY}w\n节奏太慢了 😀`);
  await pick(page, 'Section for note 1', SECTION);
  await tagLine(page, 1, [TAG]);
  await tap(page, 'Show pasted text');
  await see('Feedback form', button(page, 'Move the rest to its comment'));
  await tap(page, 'Edit pasted text');
  await see('Pasted text', field(page, 'Pasted text'));
  await tap(page, 'Hide pasted text');
  await tap(page, 'Move the rest to its comment');
  await tap(page, 'Set aside');
  await see('Set aside', button(page, /^Bring back/));
  await saveFeedback(page);
}

async function visitChat(page, see) {
  await tap(page, 'Add feedback');
  await paste(page, 'Note 1', CHAT);
  await checkbox(sheet(page), 'The Writer').click();
  await tap(page, 'Rename Reader B');
  await see('Whose messages', field(page, /^Reader’s name for/));
  await tap(page, 'Add as notes');
  await see('Pasted lines', button(page, 'Undo'));
  await tap(page, 'Close');
  await see('Unsaved feedback', button(page, 'Continue'));
  await tap(page, 'Continue');
  await tap(page, 'Discard');
  await tap(sheet(page), 'Discard');
}

async function visitWord(page, see) {
  const importWord = rows => chooseFile(page, 'Import a file', wordFile(rows));
  const comments = [
    SECTION,
    {author: READER, text: 'A brisk start.', passage: SUMMARY},
    'Chapter 9',
    {author: READER, text: 'Who is speaking?'},
  ];
  await tap(page, 'Add feedback');
  await chooseFile(page, 'Import a file', {
    ...wordFile([]),
    buffer: Buffer.from('%PDF-1.7'),
  });
  await see('A refused file', text(page, 'That is a PDF').first());
  await importWord(['Dear writer, I liked it.']);
  await see('A letter', button(page, 'Take as pasted text'));
  await tap(page, 'Cancel');
  await importWord(comments);
  await see('Whose comments', button(page, 'Add as notes'));
  await tap(page, 'Add as notes');
  await see('Missing chapters', button(page, 'Add chapter'));
  await saveFeedback(page);
  await tap(page, 'Add feedback');
  await importWord(comments);
  await see('No new comments', button(page, 'Done'));
  await tap(page, 'Done');
  await tap(page, 'Close');
}

module.exports = [visitForm, visitChat, visitWord];

import {screen, waitFor} from '@testing-library/react-native';
import {readFiles} from '../../src/db/files';
import {phone} from '../doubles/phone';
import {launchWithNote} from '../library/steps';
import {answer, control, launch, press, read} from '../support/app';
import {docx, DOCX_TYPE, manuscript, p, run} from '../word/docx';

const DRAFT = {
  name: 'Draft.docx',
  type: DOCX_TYPE,
  content: manuscript([
    'Chapter 1',
    {author: 'reader a', text: 'Très long 😀'},
    'Chapter 2',
    {author: 'Reader B', text: 'Not for me.', parent: 1},
    {author: 'Reader B', text: 'Lovely.'},
  ]),
};

let projectId;

const importedNotes = () =>
  read(tx =>
    tx.all(`SELECT n.summary, r.name AS reader, c.name AS section, f.name AS file
      FROM notes n JOIN sessions s ON s.id = n.sessionId JOIN readers r ON r.id = s.readerId
      JOIN sections c ON c.id = n.sectionId JOIN files f ON f.id = n.fileId ORDER BY n.id`),
  );

beforeEach(async () => {
  projectId = await launchWithNote();
  await press('Novel');
});

test('two authors give a feedback each, and a restart loses neither', async () => {
  phone.pick = DRAFT;
  await press('Add feedback');
  await press('Import a file');
  await answer('Add as notes');
  await screen.findByDisplayValue('Très long 😀');
  await press('Add chapters');
  await screen.findByText('2 sections added');
  await press('Save');
  await screen.findByDisplayValue('Lovely.');

  screen.unmount();
  launch();
  await press('Novel');
  await press('Continue');
  await screen.findByDisplayValue('Lovely.');
  await press('Save');
  await waitFor(async () =>
    expect((await importedNotes()).map(Object.values)).toEqual([
      ['Très long 😀', 'Reader A', 'Chapter 1', 'Draft.docx'],
      ['Not for me.', 'Reader B', 'Chapter 1', 'Draft.docx'],
      ['Lovely.', 'Reader B', 'Chapter 2', 'Draft.docx'],
    ]),
  );
});

test('Save waits for comments that are still being taken', async () => {
  phone.pick = {...DRAFT, content: manuscript([{text: 'Lovely.'}])};
  await press('Add feedback');
  await press('Import a file');
  await control('Add as notes');
  const gate = {};
  read(() => new Promise(resolve => (gate.open = resolve)));
  await answer('Add as notes');
  await press('Save');
  gate.open();
  expect(await control('Lovely., Reader A')).toBeOnTheScreen();
});

test('a stored file offers the import, and becomes that reader’s feedback', async () => {
  phone.pick = {...DRAFT, content: manuscript([{text: 'Lovely.'}])};
  await press('Files', 'tab');
  await press('Import file');
  await press('Import a file');
  await answer('Add as notes');
  await screen.findByDisplayValue('Lovely.');
  await press('Save');
  await waitFor(async () =>
    expect(await read(readFiles, {projectId})).toMatchObject([
      {kind: 'feedback', reader: {name: 'Reader A'}, notes: 1},
    ]),
  );
});

test('a file that is refused or backed out of is not stored', async () => {
  await press('Add feedback');
  phone.pick = {name: 'Draft.pdf', content: '%PDF-1.7'};
  await press('Import a file');
  await screen.findByText(/^That is a PDF/);
  phone.pick = DRAFT;
  await press('Import a file');
  await control('Reader B, 2 comments', 'checkbox');
  await answer('Cancel');
  expect(await read(readFiles, {projectId})).toEqual([]);
});

test('a letter with no comments is taken as pasted text', async () => {
  const body = ['The middle drags.', 'The ending is rushed.'];
  phone.pick = {
    ...DRAFT,
    content: docx({body: body.map(text => p(run(text)))}),
  };
  await press('Add feedback');
  await press('Import a file');
  await answer('Take as pasted text');
  for (const text of body) {
    expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
  }
});

import fc from 'fast-check';
import {readCatalog} from '../../src/db/catalog';
import {readFeedback} from '../../src/db/feedback';
import {addFile, readFiles} from '../../src/db/files';
import {deleteNotes} from '../../src/db/notes';
import {deleteSection, renameSection} from '../../src/db/sections';
import {makeDraftCurrent} from '../../src/db/drafts';
import {renameTag} from '../../src/db/tags';
import {readUnsaved} from '../../src/db/unsaved';
import {feedbackFormKey, readWaitingForms} from '../../src/db/unsaved_feedback';
import Database from '../../src/stores/Database';
import {FeedbackEditor} from '../../src/stores/models/FeedbackEditor';
import Notices from '../../src/stores/Notices';
import {
  discardAllForms,
  isReadyToSave,
  loadForm,
  saveAllForms,
  saveFeedbackForm,
} from '../../src/stores/use_cases/feedback_form';
import {
  bringBackLine,
  continueAfter,
  giveLine,
  joinWithAbove,
  moveLines,
  removeLine,
  removeUnmarked,
  setDraft,
  setReader,
  setSection,
  setTag,
} from '../../src/stores/use_cases/feedback_lines';
import {loadAuthors, takeIn} from '../../src/stores/use_cases/intake';
import {typeSummary} from '../../src/stores/use_cases/pasting';
import {readMessage} from '../../src/stores/use_cases/sources';
import {openNovel} from '../support/novel';

const MAIL = 'The wake drags.\n\nThe aunt is flat.\n\nThe map is wrong.';
const POINTS = MAIL.split('\n\n');

let novel;
let catalog;

beforeEach(async () => {
  novel = await openNovel({
    sections: ['Chapter 1', 'Chapter 2', 'Chapter 3'],
    drafts: ['Draft 1', 'Draft 2'],
  });
  await novel.run(tx =>
    makeDraftCurrent(tx, novel.projectId, novel.ids['Draft 2']),
  );
  catalog = await novel.read(readCatalog);
  Database.db = novel.db;
  Notices.clear();
});

// Opens a form as its screen does, with the text that was left in it.
function open(more, stored) {
  const params = {projectId: novel.projectId, ...more};
  const key = feedbackFormKey(params);
  return novel.db.read(async tx => {
    const kept = stored ?? (await readUnsaved(tx, key))?.snapshot;
    return FeedbackEditor.create(await loadForm(tx, params, kept), {
      key,
      route: {name: 'FeedbackForm', params},
    });
  });
}

const edit = async (...feedback) =>
  open({sessionId: await novel.add('Reader A', ...feedback)});
const linesOf = async ({original}) =>
  (await novel.read(readFeedback, {sessionId: original.id})).lines;
const summaries = lines => lines.map(line => line.summary);
const keyAt = (form, index) => form.shown[index].key;
const typeIn = (form, index, text) =>
  typeSummary(form, catalog, keyAt(form, index), text);
const notes = async () => (await novel.list({groupBy: 'reader'})).notes;
const whoSaid = async () =>
  (await notes()).map(note => `${note.reader?.name}: ${note.summary}`);

async function undo() {
  while (!Notices.offer) {
    await new Promise(resolve => setTimeout(resolve));
  }
  await Notices.offer.undo();
}

describe('a paste', () => {
  test('that a phone failed to replace takes what was typed after it', async () => {
    const form = await open();
    [MAIL, `${MAIL} `, `${MAIL}  Fix`].forEach(text => typeIn(form, 0, text));
    expect(summaries(form.shown)).toEqual([
      POINTS[0],
      POINTS[1],
      `${POINTS[2]} Fix`,
    ]);
    expect(form.sourceText).toBe(MAIL);
    typeIn(form, 0, 'The wake drags!');
    expect(form.shown[0].summary).toBe('The wake drags!');
  });

  test('at the start of a saved line leaves its note the old text, and stays above it', async () => {
    const form = await edit([{summary: 'Old', tags: ['plot']}]);
    typeIn(form, 0, `${MAIL}\nOld`);
    await saveFeedbackForm(form);
    expect(await linesOf(form)).toMatchObject([
      ...POINTS.map(summary => ({summary, tags: []})),
      {summary: 'Old', noteId: form.original.lines[0].noteId},
    ]);
  });

  test('of text from another line does not lengthen the original', async () => {
    const typed = 'My own long thought. '.repeat(5).trim();
    const form = await open();
    typeIn(form, 0, MAIL);
    form.editLine(keyAt(form, 1), {summary: typed});
    for (const moved of [typed, `${POINTS[0]}\n${POINTS[1]}`]) {
      typeIn(form, 1, '');
      continueAfter(form, form.shown.at(-1).key);
      typeIn(form, form.shown.length - 1, moved);
    }
    expect(summaries(form.written)).toContain(typed);
    expect(form.sourceText).toBe(MAIL);
  });

  test.each([
    ['word '.repeat(40_001), /200,000 pasted/],
    [Array.from({length: 2001}, (_, at) => `Point ${at}`).join('\n'), /2,000/],
    ['\n'.repeat(40_000), /^$/],
  ])('past a limit adds nothing (%#)', async (text, failure) => {
    const form = await open();
    typeIn(form, 0, text);
    expect(form.has_words).toBe(false);
    expect(Notices.failure ?? '').toMatch(failure);
  });

  test('goes by the names of the draft, also one chosen afterwards', async () => {
    await novel.run(async tx => {
      await renameSection(tx, catalog.section[0], 'Prologue');
      await renameSection(tx, catalog.section[1], 'Chapter 1');
    });
    catalog = await novel.read(readCatalog);
    const [first, second, third] = catalog.section.map(({id}) => id);
    const form = await open();
    typeIn(form, 0, 'Chapter 1\n- So slow\n- Odd name');
    moveLines(form, keyAt(form, 1), 1, [second, third]);
    expect(form.shown[0].sectionId).toBe(second);
    setDraft(form, catalog, novel.ids['Draft 1']);
    await saveFeedbackForm(form);
    expect(
      await linesOf({original: {id: await onlyFeedbackId()}}),
    ).toMatchObject([
      {sectionId: first, alsoIn: []},
      {sectionId: second, alsoIn: [third]},
    ]);
  });
});

const onlyFeedbackId = async () =>
  (await novel.db.read(tx => tx.all('SELECT id FROM sessions')))[0].id;

test('Undo never takes back what was done after its edit', async () => {
  const form = await open();
  typeIn(form, 0, MAIL);
  setTag(form, keyAt(form, 2), 'maps', true);
  expect(Notices.offer).toBeNull();
  removeLine(form, keyAt(form, 0));
  removeLine(form, keyAt(form, 0));
  await undo();
  expect(summaries(form.shown)).toEqual(POINTS.slice(1));
});

test('Save takes the tag being typed, but not one that was left for another line', async () => {
  const form = await open();
  typeIn(form, 0, MAIL);
  form.activate(keyAt(form, 0), true);
  form.editLine(keyAt(form, 0), {typed_tag: 'dial'});
  setTag(form, keyAt(form, 2), 'maps', true);
  expect(await isReadyToSave(form)).toBe(false);
  form.activate(keyAt(form, 0), true);
  expect(await isReadyToSave(form)).toBe(true);
  expect(form.shown[0].tags).toEqual(['dial']);
});

test('no splitting, joining, removing or Undo loses or repeats a word', async () => {
  const steps = [
    (form, {key, summary}, at) =>
      continueAfter(form, key, summary.indexOf(' ', at) + 1),
    (form, {key}) => key !== keyAt(form, 0) && joinWithAbove(form, key),
    (form, {key}) => removeLine(form, key),
    (form, {key}) => setTag(form, key, 'plot', true),
    removeUnmarked,
    (form, _, at) =>
      form.set_aside[at] && bringBackLine(form, form.set_aside[at].key),
    () => Notices.offer?.undo(),
  ];
  const step = fc.tuple(fc.constantFrom(...steps), fc.nat(9), fc.nat(3));
  await fc.assert(
    fc.asyncProperty(fc.array(step, {maxLength: 25}), async chosen => {
      const form = await open({formId: crypto.randomUUID()});
      form.setLeft(true);
      typeIn(form, 0, MAIL);
      form.withdrawUndo();
      for (const [take, index, at] of chosen) {
        take(form, form.shown[index % form.shown.length], at);
      }
      expect(summaries(form.lines).join(' ').match(/\S+/g).sort()).toEqual(
        MAIL.match(/\S+/g).sort(),
      );
    }),
    {seed: 12, numRuns: 100},
  );
});

describe('a saved feedback', () => {
  const DONE = {status: 'complete', completedAt: '2027-01-06T10:00:00.000Z'};

  test('joins two notes into an open one, and Undo gives each point once', async () => {
    const form = await edit([
      {summary: 'Done', ...DONE},
      {summary: 'Open', flagged: true, priority: 'high', tags: ['plot']},
    ]);
    const before = await linesOf(form);
    joinWithAbove(form, keyAt(form, 1));
    form.withdrawUndo();
    await saveFeedbackForm(form);
    expect(await linesOf(form)).toMatchObject([
      {summary: 'Done Open', status: 'open', flagged: true, priority: 'high'},
    ]);
    await undo();
    expect(await linesOf(form)).toEqual(before);
  });

  test('loses only its chatter, and Undo brings back that and its original', async () => {
    const form = await edit(
      [{flagged: true}, DONE, {comment: 'Mine'}, {summary: 'Chatter'}],
      {sourceText: MAIL},
    );
    removeUnmarked(form);
    form.update({sourceText: '', readAll: true});
    typeIn(form, 0, 'Typed');
    await saveFeedbackForm(form);
    expect(await linesOf(form)).toHaveLength(3);
    await undo();
    const saved = await novel.read(readFeedback, {sessionId: form.original.id});
    expect(saved).toMatchObject({
      sourceText: MAIL,
      readAll: true,
      lines: [{summary: 'Typed'}, {}, {}, {summary: 'Chatter'}],
    });
  });

  test('takes its notes along with its section, and goes with them', async () => {
    const [one, two, three] = catalog.section.map(({id}) => id);
    const form = await edit([{section: 'Chapter 3'}, {section: 'Chapter 1'}], {
      section: 'Chapter 1',
    });
    setSection(form, two);
    expect(form.shown).toMatchObject([{sectionId: three}, {sectionId: two}]);
    moveLines(form, keyAt(form, 1), 1, [one]);
    expect(form.sectionId).toBe(one);
  });

  test('gives a saved and a new line to another reader', async () => {
    await novel.add('Reader B', []);
    const form = await edit([{summary: 'One'}, {summary: 'Two'}]);
    continueAfter(form, keyAt(form, 1));
    typeIn(form, 2, 'Three');
    [1, 2].forEach(at =>
      giveLine(form, keyAt(form, at), novel.ids['Reader B']),
    );
    await saveFeedbackForm(form);
    expect(await whoSaid()).toEqual([
      'Reader A: One',
      'Reader B: Two',
      'Reader B: Three',
    ]);
  });
});

describe('an unsaved form', () => {
  test('is laid over later edits, which outrank its text', async () => {
    const left = await edit(
      ['One', 'Two', 'Three'].map(summary => ({summary})),
    );
    const params = {sessionId: left.original.id};
    const later = await open(params);
    typeIn(left, 0, 'Earlier');
    typeIn(left, 1, 'Mine');
    later.editLine(keyAt(later, 0), {summary: 'Later', praise: true});
    await saveFeedbackForm(later);
    await novel.run(tx => deleteNotes(tx, [left.shown[2].noteId]));

    const resumed = await open(params, left.values);
    expect(resumed.shown).toMatchObject([
      {summary: 'Later', praise: true},
      {summary: 'Mine'},
    ]);
    expect(summaries(resumed.set_aside)).toEqual(['Earlier']);
  });

  test('follows a merged section and a renamed tag, unless that is undone', async () => {
    const [one, two] = catalog.section.map(({id}) => id);
    await novel.add('Reader A', [{tags: ['pace']}]);
    const left = await open();
    left.editLine(keyAt(left, 0), {
      summary: 'A',
      sectionId: one,
      tags: ['pace'],
    });
    const done = await novel.db.change(async tx => {
      await deleteSection(tx, novel.projectId, one, two);
      await renameTag(tx, novel, 'pace', 'pacing');
    });
    expect((await open()).shown).toMatchObject([
      {sectionId: two, tags: ['pacing']},
    ]);
    await done.undo();
    expect((await open()).shown).toMatchObject([
      {sectionId: one, tags: ['pace']},
    ]);
  });

  test('of 0.2.0 keeps a note’s flag, a chapter to add and a half-typed tag', async () => {
    const {original} = await edit([{summary: 'Old', flagged: true}]);
    const {id, projectId, readerId, receivedOn} = original;
    const {noteId} = original.lines[0];
    const line = {noteId, summary: 'Old', sectionId: null, tags: []};
    const details = {id, projectId, readerId, receivedOn};
    const form = await open(
      {sessionId: id},
      {
        ...details,
        original: {...details, lines: [line]},
        lines: [
          {...line, summary: 'Edited'},
          {summary: 'New', heading: 'Coda', hinted_id: null, typed_tag: 'dial'},
        ],
      },
    );
    expect(form.wanted.get().section).toEqual(['Coda']);
    expect(await isReadyToSave(form)).toBe(false);
    form.editLine(keyAt(form, 1), {typed_tag: ''});
    await saveFeedbackForm(form);
    expect(await linesOf(form)).toMatchObject([
      {summary: 'Edited', flagged: true},
      {summary: 'New', location: 'Coda', tags: []},
    ]);
  });
});

describe('several authors', () => {
  const said = (author, summary, more) => ({author, summary, ...more});
  const waiting = async () =>
    (await novel.read(readWaitingForms)).map(form => summaries(form.lines));

  async function take(form, remarks, file) {
    const {authors} = await loadAuthors(form, {remarks});
    await takeIn(form, {authors}, file);
  }

  test('the chosen reader’s go into the form, and Undo takes back all', async () => {
    await novel.add('Reader B', []);
    const form = await open();
    setReader(form, novel.ids['Reader B']);
    await take(form, [
      said('Reader A', 'a'),
      said('reader b', 'b'),
      said('Reader A', 'c'),
    ]);
    expect(summaries(form.shown)).toEqual(['b']);
    expect(await waiting()).toEqual([['a', 'c']]);
    await undo();
    expect(form.has_words).toBe(false);
    expect(await waiting()).toEqual([]);
  });

  test('never join lines that are in the form, nor a form that was left', async () => {
    const form = await open();
    typeIn(form, 0, 'Mine');
    await take(form, [said('Reader B', 'b')]);
    form.setLeft(true);
    await take(form, [said('', 'a')]);
    expect(form).toMatchObject({new_reader: null, shown: [{summary: 'Mine'}]});
    expect(await waiting()).toEqual([['b'], ['a']]);
  });

  test('are saved at once under the draft and date chosen, and one Undo has them wait again', async () => {
    const form = await open();
    await take(form, [
      said('Reader A', 'a'),
      said('Reader B', `${'b'.repeat(280)}c`),
      said('Reader C', 'c', {draft: 'Draft 2', receivedOn: '2026-01-01'}),
    ]);
    setDraft(form, catalog, novel.ids['Draft 1']);
    form.setDetails({receivedOn: '2026-12-24'});
    const {result} = await saveAllForms(form);
    expect(result).toMatchObject({feedbacks: 3, notes: 3, shortened: 1});
    expect(await notes()).toMatchObject([
      {draft: {name: 'Draft 1'}},
      {draft: {name: 'Draft 1'}, comment: 'c'},
      {draft: {name: 'Draft 2'}},
    ]);
    expect(
      await novel.db.read(tx => tx.all('SELECT receivedOn FROM sessions')),
    ).toEqual(
      ['2026-12-24', '2026-12-24', '2026-01-01'].map(receivedOn => ({
        receivedOn,
      })),
    );
    await undo();
    expect(await notes()).toEqual([]);
    expect(await waiting()).toHaveLength(3);
  });

  test('leave no reader or file when they are discarded', async () => {
    const fileId = crypto.randomUUID();
    await novel.run(tx =>
      addFile(tx, {
        id: fileId,
        projectId: novel.projectId,
        kind: 'feedback',
        name: 'Form.csv',
        mimeType: 'text/csv',
        sizeBytes: 1,
        localPath: fileId,
      }),
    );
    const form = await open();
    await take(form, [said('A', 'a'), said('B', 'b')], {fileId, isAdded: true});
    await discardAllForms(form);
    expect((await novel.read(readCatalog)).reader).toEqual([]);
    expect(await novel.read(readFiles)).toEqual([]);
    expect(await waiting()).toEqual([]);
  });

  test('whoever was left out of a chat stays left out of a longer copy', async () => {
    const chat = (...messages) =>
      messages.map(text => `[02/01/2027, 10:00:00] ${text}`).join('\n');
    const named = async (...args) =>
      (await loadAuthors(...args)).authors.filter(author => author.label);
    const first = ['Reader A: too slow', 'The Writer: noted with thanks'];
    const form = await open();
    const source = await readMessage(form, chat(...first));
    const [reader, writer] = await named(form, source);
    await takeIn(form, {authors: [reader], leftOut: [writer]});
    await saveFeedbackForm(form);

    const next = await open();
    const longer = chat(...first, 'Reader A: and flat', 'The Writer: so it is');
    expect(await named(next, await readMessage(next, longer))).toMatchObject([
      {fresh: 1, known: 1, wasLeftOut: false},
      {fresh: 2, wasLeftOut: true},
    ]);
  });
});

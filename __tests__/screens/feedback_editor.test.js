import fc from 'fast-check';
import {getSnapshot} from 'mobx-state-tree';
import {readFeedback, saveFeedback} from '../../src/db/feedback';
import {readReaders} from '../../src/db/readers';
import {readKeptFeedback} from '../../src/db/unsaved_feedback';
import Database from '../../src/stores/Database';
import {FeedbackEditor} from '../../src/stores/models/FeedbackEditor';
import Notices from '../../src/stores/Notices';
import {takeFromAuthors} from '../../src/stores/use_cases/feedback_intake';
import {openNovel} from '../support/novel';

const MAIL = 'The wake drags.\n\nThe aunt is flat.\n\nThe map is wrong.';
const POINTS = MAIL.split('\n\n');

let novel;

beforeEach(async () => {
  novel = await openNovel({sections: ['One', 'Two', 'Three']});
  Database.db = novel.db;
  Notices.clear();
});

const open = start =>
  FeedbackEditor.create(
    {blank: {projectId: novel.projectId, receivedOn: '2027-01-06'}, ...start},
    {key: 'form', route: {name: 'FeedbackForm', params: {}}},
  );
const stored = sessionId => novel.read(readFeedback, {sessionId});
const summaries = lines => lines.map(line => line.summary);
const typeIn = (form, index, text) =>
  form.typeSummary(form.shown[index], text, []);
const save = form =>
  novel.run(tx => saveFeedback(tx, form.values, form.original));

test('what a phone types after a paste that it failed to replace joins the last point', () => {
  const form = open();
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

test('a paste at the start of a saved line leaves its note with the old text', async () => {
  const original = await stored(
    await novel.add('Reader A', [{summary: 'Old', tags: ['plot']}]),
  );
  const form = open({original});
  typeIn(form, 0, `${MAIL}\nOld`);
  expect(form.values.lines).toMatchObject([
    ...POINTS.map(summary => ({summary, noteId: null, tags: []})),
    original.lines[0],
  ]);
});

test('text that moves between lines does not lengthen the original', () => {
  const typed = 'My own long thought. '.repeat(5).trim();
  const form = open();
  typeIn(form, 0, MAIL);
  form.shown[1].update({summary: typed});
  for (const moved of [typed, `${POINTS[0]}\n${POINTS[1]}`]) {
    typeIn(form, 1, '');
    form.continueAfter(form.shown.at(-1));
    typeIn(form, form.shown.length - 1, moved);
  }
  expect(summaries(form.written)).toContain(typed);
  expect(form.sourceText).toBe(MAIL);
});

test('Undo brings back the last removal, and never undoes what was done after a paste', () => {
  const form = open();
  typeIn(form, 0, MAIL);
  form.tapTag(form.shown[2], 'maps', true);
  expect(Notices.undo).toBeNull();
  form.remove(form.shown[0]);
  form.remove(form.shown[0]);
  Notices.undo();
  expect(summaries(form.shown)).toEqual(POINTS.slice(1));
  expect(summaries(form.set_aside)).toEqual([POINTS[0]]);
});

test('a flood of line breaks does not get into a line', () => {
  const form = open();
  typeIn(form, 0, '\n'.repeat(40_000));
  expect(summaries(form.lines)).toEqual([' ']);
});

test('no splitting, joining, removing or Undo loses or repeats a word', () => {
  const STEPS = {
    split: (form, line, at) =>
      form.continueAfter(line, line.summary.indexOf(' ', at) + 1),
    join: (form, line) => line !== form.shown[0] && form.joinWithAbove(line),
    remove: (form, line) => form.remove(line),
    tag: (form, line) => form.tapTag(line, 'plot', true),
    removeUnmarked: form => form.removeUnmarked(),
    bringBack: (form, _line, at) =>
      form.bringBack(form.set_aside.slice(at, at + 1)),
    undo: () => Notices.undo?.(),
  };
  const wordsOf = lines => summaries(lines).join(' ').match(/\S+/g).sort();
  fc.assert(
    fc.property(
      fc.array(
        fc.tuple(
          fc.constantFrom(...Object.values(STEPS)),
          fc.nat(9),
          fc.nat(3),
        ),
        {maxLength: 25},
      ),
      steps => {
        const form = open();
        form.setLeft(true);
        typeIn(form, 0, MAIL);
        form.withdrawUndo();
        for (const [step, index, at] of steps) {
          step(form, form.shown[index % form.shown.length], at);
        }
        expect(wordsOf(form.lines)).toEqual(MAIL.match(/\S+/g).sort());
        form.withdrawUndo();
      },
    ),
    {seed: 12, numRuns: 150},
  );
});

test('a saved feedback’s notes go along with its section, and it with them', async () => {
  const {One, Two, Three} = novel.ids;
  const id = await novel.add(
    'Reader A',
    [{section: 'Three'}, {section: 'One'}],
    {section: 'One'},
  );
  const form = open({original: await stored(id)});
  form.setDetails({sectionId: Two});
  await save(form);
  expect(await stored(id)).toMatchObject({
    sectionId: Two,
    lines: [{sectionId: Three}, {sectionId: Two}],
  });
  form.moveLines(form.shown[1], 1, One);
  expect(form.sectionId).toBe(One);
});

test('a line left unsaved yields to a later edit, and one kept without praise keeps the note’s', async () => {
  const id = await novel.add('Reader A', [{summary: 'First'}]);
  const left = open({original: await stored(id)});
  typeIn(left, 0, 'Earlier');
  const kept = JSON.parse(JSON.stringify(getSnapshot(left)), (field, value) =>
    field === 'praise' ? undefined : value,
  );
  const later = open({original: await stored(id)});
  later.shown[0].update({summary: 'Later', praise: true});
  await save(later);

  const resumed = open({kept, original: await stored(id)});
  expect(resumed.values.lines).toMatchObject([
    {summary: 'Later', praise: true},
  ]);
  expect(summaries(resumed.set_aside)).toEqual(['Earlier']);
});

describe('several authors', () => {
  const author = (name, summary) => ({name, lines: [{summary}]});
  const waiting = async () =>
    (await novel.read(readKeptFeedback)).map(form => summaries(form.lines));
  const readers = async () =>
    (await novel.read(readReaders)).map(reader => reader.name);

  test('the chosen reader’s go into the form, and Undo takes back all of them', async () => {
    await novel.add('Reader B', [{}]);
    const form = open();
    form.setDetails({readerId: novel.ids['Reader B']});
    await takeFromAuthors(form, [
      author('Reader A', 'a'),
      author('reader b', 'b'),
      author('Reader A', 'c'),
    ]);
    expect(summaries(form.shown)).toEqual(['b']);
    expect(await waiting()).toEqual([['a', 'c']]);
    expect(await readers()).toEqual(['Reader A', 'Reader B']);
    Notices.undo();
    expect(form.has_words).toBe(false);
    expect(await waiting()).toEqual([]);
    expect(await readers()).toEqual(['Reader B']);
  });

  test('another reader’s never join a form in use, nor one that was left', async () => {
    await novel.add('Reader B', [{}]);
    const form = open({
      original: await stored(await novel.add('Reader A', [{summary: 'Mine'}])),
    });
    await takeFromAuthors(form, [author('Reader B', 'b')]);
    form.setLeft(true);
    await takeFromAuthors(form, [author('Reader A', 'a')]);
    expect(summaries(form.shown)).toEqual(['Mine']);
    expect(await waiting()).toEqual([['b'], ['a']]);
  });
});

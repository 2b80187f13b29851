import fc from 'fast-check';
import {readCatalog} from '../../src/db/catalog';
import {readAuthors, saveRemarks} from '../../src/db/imports';
import {readFixes} from '../../src/db/fixes';
import {fitLine, newLine} from '../../src/intake/lines';
import {placeNames} from '../../src/intake/missing_names';
import {markOf} from '../../src/intake/word/marks';
import {fieldProblem} from '../../src/wording/field_problem';
import {openNovel} from '../support/novel';

const DATE = '2026-03-01T10:00:00Z';

function remark(text, {author = 'Reader A', date = DATE, ...more} = {}) {
  const {passage = 'The rain kept on.', ...rest} = more;
  return {
    author,
    summary: text,
    comment: passage,
    mark: markOf({author, text, date, passage}),
    ...rest,
  };
}

let novel;

beforeEach(async () => {
  novel = await openNovel({sections: ['Chapter 1', 'Chapter 3']});
});

const save = (remarks, details) =>
  novel.run(tx =>
    saveRemarks(tx, {projectId: novel.projectId, remarks, ...details}),
  );
const names = async facet =>
  (await novel.read(readCatalog))[facet].map(entry => entry.name);
const notes = async () => (await novel.list({groupBy: 'reader'})).notes;
const whoSaid = async () =>
  (await notes()).map(note => `${note.reader?.name}: ${note.summary}`);
const freshIn = async (remarks, options) =>
  (await novel.read(readAuthors, {remarks, ...options})).map(author => [
    author.reader?.name,
    ...author.remarks.map(({summary}) => summary),
  ]);

test('a tracker gives one feedback for each reader and draft, with all that its rows say', async () => {
  const fixes = [{tag: 'pacing', text: 'Cut it'}];
  const saved = await save([
    remark('Slow', {
      draft: 'Draft 2',
      sectionNames: ['Chapter 2'],
      flagged: true,
    }),
    remark('Drags', {
      draft: 'Draft 1',
      tags: ['pacing'],
      fixes,
      state: 'declined',
    }),
    remark('Lovely', {author: 'reader a', draft: 'draft 2', state: 'praise'}),
    remark('Who?', {author: '', priority: 'high', receivedOn: '2026-05-01'}),
  ]);
  expect(saved).toEqual({feedbacks: 3, readers: 2, notes: 4, shortened: 0});
  expect(await names('reader')).toEqual(['Reader A']);
  expect(await names('section')).toEqual([
    'Chapter 1',
    'Chapter 2',
    'Chapter 3',
  ]);
  const catalog = await novel.read(readCatalog);
  expect(catalog.draft).toMatchObject([
    {name: 'Draft 1'},
    {name: 'Draft 2', isCurrent: true},
  ]);
  expect(catalog.section[1].addedIn.name).toBe('Draft 2');
  expect(await notes()).toMatchObject([
    {summary: 'Slow', flagged: true, section: {name: 'Chapter 2'}},
    {summary: 'Drags', state: 'declined', draft: {name: 'Draft 1'}},
    {summary: 'Lovely', state: 'praise', draft: {name: 'Draft 2'}},
    {summary: 'Who?', priority: 'high', reader: null, draft: null},
  ]);
  expect(
    (await novel.db.read(tx => readFixes(tx, catalog))).get('pacing'),
  ).toMatchObject([{text: 'Cut it'}]);
});

test('anonymous readers are never those of another file, but are known in a later copy', async () => {
  const row = (text, number) => ({
    ...remark(text, {author: text}),
    author: `Anonymous ${number}`,
    isAnonymous: true,
  });
  await save([row('One', 1), row('Two', 2)]);
  await save([row('Other', 1)]);
  await save([row('New', 1), row('One', 2), row('Two', 3)]);
  expect(await whoSaid()).toEqual([
    'Anonymous 1: One',
    'Anonymous 2: Two',
    'Anonymous 3: Other',
    'Anonymous 4: New',
  ]);
});

test('a note with no mark is known by its reader and text, once', async () => {
  await novel.add('Reader A', [{summary: 'Slow'}]);
  const slow = author => remark('Slow', {author, passage: ''});
  expect(
    await freshIn([slow('Reader A'), slow('Reader A'), slow('Reader B')]),
  ).toEqual([
    ['Reader A', 'Slow'],
    ['Reader B', 'Slow'],
  ]);
});

test('a row with no draft takes the chosen one, unless it is known to have none', async () => {
  await save([remark('First', {draft: 'Draft 1'})]);
  const [{id: draftId}] = (await novel.read(readCatalog)).draft;
  await save([remark('Blank'), remark('None', {draft: null})], {draftId});
  expect((await notes()).map(note => note.draft?.id)).toEqual([
    draftId,
    draftId,
    undefined,
  ]);
});

test('many readers are saved in as many statements as a few', async () => {
  async function statementsFor(count) {
    const {projectId, db} = await openNovel();
    const remarks = Array.from({length: count}, (_, at) =>
      remark(`Point ${at}`, {author: `Reader ${at}`, tags: ['plot']}),
    );
    const {result} = await db.change(async tx => {
      const all = jest.spyOn(tx, 'all');
      await saveRemarks(tx, {projectId, remarks});
      return all.mock.calls.length;
    });
    return result;
  }
  expect(await statementsFor(200)).toBe(await statementsFor(2));
});

describe('a later copy', () => {
  const first = [remark('Slow.'), remark('typo', {passage: 'teh'})];

  test('adds only what is new, even a remark that was made before', async () => {
    await save(first);
    const again = remark('typo', {passage: 'adn'});
    const rest = {author: 'Reader A', summary: 'Its end', isRest: true};
    expect(await freshIn([again, ...first, rest, remark('New.')])).toEqual([
      ['Reader A', 'typo', 'New.'],
    ]);
  });

  test.each([
    ['an edited passage', remark('Slow.', {passage: 'Rain.'})],
    ['a changed date', remark('Slow.', {date: '2026-03-01T11:00:00Z'})],
    ['no date', remark('Slow.', {date: ''})],
    ['a former mark', remark('Slow', {formerMarks: [first[0].mark]})],
  ])('knows a comment with %s', async (_, later) => {
    await save(first.map(one => ({...one, summary: 'Reworded'})));
    expect(await freshIn([later])).toEqual([['Reader A']]);
  });

  test('of another draft keeps a remark that is made again', async () => {
    await save(first.map(one => ({...one, draft: 'Older'})));
    const later = [first[1], remark('Slow.', {date: '2026-09-01T10:00:00Z'})];
    expect(await freshIn(later)).toEqual([['Reader A', 'Slow.']]);
  });

  test('is not a second questionnaire that repeats an answer', async () => {
    const answers = (...texts) => texts.map(text => remark(text, {date: ''}));
    await save(
      answers('Yes', 'The aunt', 'Slow').map(one => ({...one, draft: 'Older'})),
    );
    expect(await freshIn(answers('Yes', 'The cook', 'Fast'))).toEqual([
      ['Reader A', 'Yes', 'The cook', 'Fast'],
    ]);
  });

  test('gives a new author’s comment to them, and not to the chosen reader', async () => {
    await save(first);
    const [chosen] = (await novel.read(readCatalog)).reader;
    const later = [...first, remark('New.', {author: 'Reader C'})];
    expect(await freshIn(later, {chosen, mayBeAliases: true})).toEqual([
      ['Reader A'],
      ['Reader C', 'New.'],
    ]);
  });

  test('without personal details goes to last time’s reader, unless it is another’s file', async () => {
    const unnamed = text => remark(text, {author: 'Author', date: ''});
    const own = ['Slow.', 'Who?', 'typo'].map(unnamed);
    await save(own, {
      chosen: {id: crypto.randomUUID(), name: 'Reader B', anonymous: false},
      mayBeAliases: true,
    });
    expect(await freshIn([...own, unnamed('New.')])).toEqual([
      ['Reader B', 'New.'],
    ]);
    expect(await freshIn(['typo', 'Nice.'].map(unnamed))).toEqual([
      ['Author', 'typo', 'Nice.'],
    ]);
  });
});

test('marks stay as they were stored', () => {
  expect(remark('Slow.').mark).toBe('1w4y20u.19quws9.17uk1ua');
});

test('a line of any length becomes notes that can be saved, and loses no character', () => {
  const text = fc
    .array(fc.constantFrom('word ', 'End. ', '\n', '😀', 'x'.repeat(900)), {
      maxLength: 12,
    })
    .map(pieces => pieces.join(''));
  const letters = lines =>
    [...lines.map(line => line.summary + line.comment).join('')]
      .filter(letter => letter.trim())
      .sort();
  fc.assert(
    fc.property(text, text, (summary, comment) => {
      const line = newLine({summary, comment: `${comment}.`});
      const fitted = fitLine(line);
      for (const field of ['summary', 'comment']) {
        expect(
          fitted.filter(one => fieldProblem('notes', field, one[field])),
        ).toEqual([]);
      }
      expect(letters(fitted).join('')).toBe(letters([line]).join(''));
    }),
    {seed: 1, numRuns: 60},
  );
});

test.each([
  [['Chapter 9', 'Chapter 2'], [], 'Chapter 2@1 Chapter 9@2'],
  [['Afterword', 'Map', 'Prologue'], [], 'Prologue@0 Map@3 Afterword@3'],
  [['Map'], [{sectionId: 'a'}, {name: 'Map'}, {sectionId: 'b'}], 'Map@1'],
  [['Map'], [{name: 'Map'}, {sectionId: 'b'}], 'Map@1'],
])('missing sections %j take their places', (missing, chapters, expected) => {
  const entries = [
    {id: 'a', name: 'Chapter 1'},
    {id: 'b', name: 'Chapter 3'},
    {id: 'c', name: 'Epilogue'},
  ];
  expect(
    placeNames(missing, entries, chapters)
      .map(({name, index}) => `${name}@${index}`)
      .join(' '),
  ).toBe(expected);
});

import fc from 'fast-check';
import {readAgreement} from '../../src/db/agreement';
import {readCatalog} from '../../src/db/catalog';
import {readComparison} from '../../src/db/comparison';
import {FIELDS, selectRows, storeRows} from '../../src/db/core/rows';
import {traceRead} from '../../src/db/core/tracing';
import {readFiles} from '../../src/db/files';
import {readNoteList} from '../../src/db/note_list';
import {readOutline} from '../../src/db/outline';
import {readProjects} from '../../src/db/projects';
import {readReaders} from '../../src/db/readers';
import {readRecentlyDeleted} from '../../src/db/recently_deleted';
import {NONE} from '../../src/rules/filters';
import {STATES} from '../../src/rules/note_states';
import {cardsOf, comparisonOf, mapOf} from '../support/answers';
import {openTestDatabase} from '../support/database';
import {blankBook, EDITS, PRIORITIES, SUMMARIES} from '../support/edits';
import {openNovel} from '../support/novel';
import {
  recountCards,
  recountComparison,
  recountList,
  recountMap,
} from '../support/recount';

const OPENING = [
  'addReader',
  'addReader',
  'addReader',
  'insertSections',
  'insertSections',
  'addDraft',
  'addDraft',
  'addDraft',
];

const steps = fc.array(
  fc.oneof(
    {arbitrary: fc.constantFrom(...Object.keys(EDITS)), weight: 6},
    {arbitrary: fc.constant('addFeedback'), weight: 4},
    {
      arbitrary: fc.constantFrom(
        'decideNotes',
        'insertSections',
        'cutSection',
        'makeCurrent',
        'writeFix',
      ),
      weight: 3,
    },
    {arbitrary: fc.constant('undo'), weight: 1},
  ),
  {minLength: 10, maxLength: 40, size: 'max'},
);

// Choices that depend on what the book holds by then, from fast-check's seed.
const dices = fc.infiniteStream(fc.noBias(fc.nat(9999))).map(numbers => {
  const below = count => numbers.next().value % count;
  const one = list => list[below(list.length)];
  return {
    below,
    one,
    maybe: list => one([...list, null]),
    some: list => list.filter(() => below(4) === 0),
  };
});

function randomFilters(book, catalog, dice) {
  const values = list =>
    dice.below(3) === 0 ? dice.some([...list, NONE]) : [];
  return {
    section: values(book.sections),
    draft: values(book.drafts),
    reader: values(book.readers),
    tag: values(catalog.tag.map(tag => tag.id)),
    status: dice.below(2) ? null : dice.one(STATES),
    priority: dice.below(4) ? null : dice.one(PRIORITIES),
    flagged: dice.below(6) === 0,
  };
}

async function expectSameAsBook(db, book, dice) {
  const read = (reader, args) =>
    db.read(tx => reader(tx, {projectId: book.projectId, ...args}));
  const idsOf = list => list.map(item => item.id);
  const catalog = await read(readCatalog);
  expect(idsOf(catalog.section)).toEqual(book.sections);
  expect(idsOf(catalog.draft)).toEqual(book.drafts);
  expect(catalog.section.map(one => [one.addedIn?.id, one.cutIn?.id])).toEqual(
    book.sections.map(id => [book.bounds[id]?.addedIn, book.bounds[id]?.cutIn]),
  );
  expect(idsOf(catalog.draft.filter(draft => draft.isCurrent))).toEqual(
    book.drafts.length > 0 ? [book.current] : [],
  );

  for (const filters of [{}, randomFilters(book, catalog, dice)]) {
    const groupBy = dice.one(['section', 'draft', 'reader']);
    const search = dice.one(['', '', ...SUMMARIES]);
    const notes = book.notes.filter(note => note.summary.includes(search));
    const expected = recountList(
      {notes},
      filters,
      groupBy,
      book[`${groupBy}s`],
    );
    const whole = await read(readNoteList, {
      filters,
      search,
      groupBy,
      count: 1000,
    });
    expect(idsOf(whole.notes)).toEqual(expected);
    const part = await read(readNoteList, {
      filters,
      search,
      groupBy,
      start: dice.below(20),
      count: 4,
    });
    expect(idsOf(part.notes)).toEqual(
      expected.slice(part.start, part.start + 4),
    );

    const tag = [dice.one([...idsOf(catalog.tag), NONE])];
    const pinned = {filters: {...filters, tag: []}, within: {tag}};
    const ofTag = await read(readNoteList, {...pinned, groupBy, count: 1000});
    const tagged = recountList(
      book,
      {...filters, tag},
      groupBy,
      book[`${groupBy}s`],
    );
    expect([ofTag.shown, idsOf(ofTag.notes)]).toEqual([tagged.length, tagged]);

    const agreement = await read(readAgreement, {filters});
    expect(cardsOf(agreement)).toEqual(recountCards(book, filters));
    expect(mapOf(agreement)).toEqual(recountMap(book, filters));
    expect(comparisonOf(await read(readComparison, {filters}))).toEqual(
      recountComparison(book, filters),
    );
  }
}

// What these do to the drafts that have a section is tested with the outline.
const MOVING_BOUNDS = ['moveDraft', 'deleteDraft', 'mergeOrDeleteSection'];

const readBounds = async (tx, book) =>
  Object.fromEntries(
    (await readCatalog(tx, book)).section.map(({id, addedIn, cutIn}) => [
      id,
      {addedIn: addedIn?.id, cutIn: cutIn?.id},
    ]),
  );

async function play(names, dice, afterEach = () => {}) {
  const {db, projectId} = await openNovel();
  let book = blankBook(projectId);
  let last = null;
  for (const name of [...OPENING, ...names]) {
    const {needs, apply} = EDITS[name] ?? {};
    if (name === 'undo' && last) {
      await last.undo();
      [book, last] = [last.before, null];
    } else if (apply && (!needs || book[needs].length > 0)) {
      const before = JSON.parse(JSON.stringify(book));
      last = {before, ...(await db.change(tx => apply(tx, book, dice)))};
      if (MOVING_BOUNDS.includes(name)) {
        book.bounds = await db.read(tx => readBounds(tx, book));
      }
    }
    await afterEach(db, book, dice);
  }
  return {db, book};
}

test('after any edits and Undo, the list, cards, map and comparison equal a recount', () =>
  fc.assert(
    fc.asyncProperty(steps, dices, async (names, dice) => {
      const {db, book} = await play(names, dice, async (...args) => {
        if (dice.below(4) === 0) {
          await expectSameAsBook(...args);
        }
      });
      await expectSameAsBook(db, book, dice);
    }),
    {seed: 3, numRuns: 35, endOnFailure: true},
  ));

test('rows that arrive one by one, in any order, give the same answers', () =>
  fc.assert(
    fc.asyncProperty(steps, dices, async (names, dice) => {
      const {db, book} = await play(names, dice);
      const rows = [];
      for (const table of Object.keys(FIELDS)) {
        const stored = await db.read(tx => selectRows(tx, table, 'true'));
        rows.push(...stored.map(row => ({table, row})));
      }
      const copy = await openTestDatabase();
      while (rows.length > 0) {
        const [{table, row}] = rows.splice(dice.below(rows.length), 1);
        await copy.transaction(tx => storeRows(tx, table, [row]));
      }
      await expectSameAsBook(copy, book, dice);
    }),
    {seed: 4, numRuns: 10, endOnFailure: true},
  ));

const SHOWN = [
  readAgreement,
  readCatalog,
  readComparison,
  readFiles,
  readNoteList,
  readOutline,
  readProjects,
  readReaders,
  readRecentlyDeleted,
];

test('a change that touches none of a read’s tables leaves its result as it was', async () => {
  const spared = new Set();
  await fc.assert(
    fc.asyncProperty(steps, dices, async (names, dice) => {
      let last;
      const touched = new Set();
      await play(names, dice, async (db, {projectId}) => {
        const view = {projectId, groupBy: 'section', facet: 'section'};
        const now = await db.read(tx =>
          Promise.all(SHOWN.map(read => traceRead(tx, own => read(own, view)))),
        );
        last?.forEach(({value, tables}, at) => {
          if (touched.size > 0 && !tables.some(name => touched.has(name))) {
            spared.add(SHOWN[at]);
            expect(now[at].value).toEqual(value);
          }
        });
        if (!last) {
          db.subscribe(commit => commit.touched.forEach(touched.add, touched));
        }
        last = now;
        touched.clear();
      });
    }),
    {seed: 5, numRuns: 8, endOnFailure: true},
  );
  expect([...spared]).toEqual(
    expect.arrayContaining([readCatalog, readFiles, readNoteList, readReaders]),
  );
});

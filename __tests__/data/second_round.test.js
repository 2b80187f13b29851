import range from 'lodash/range';
import {readAgreement} from '../../src/db/agreement';
import {giveDraft, readComparison} from '../../src/db/comparison';
import {addDraft, makeDraftCurrent} from '../../src/db/drafts';
import {deleteReader} from '../../src/db/readers';
import {addSections, cutSection, renameSection} from '../../src/db/sections';
import {fixLine, latestText, whereText} from '../../src/wording/agreement_text';
import {writeFix} from '../support/fixes';
import {openNovel} from '../support/novel';

const chapter = number => `Chapter ${number}`;
const chapters = (from, to) => range(from, to + 1).map(chapter);
const fault = (tag, section, summary) => ({
  tags: [tag],
  section,
  summary: summary ?? 'A point',
});
const like = (...args) => ({...fault(...args), praise: true});
const [ONE, TWO] = [{draft: 'Draft 1'}, {draft: 'Draft 2'}];
const ALL = {readAll: true};

// A prologue and 20 chapters, in two drafts of which the second is current.
async function openBook() {
  const novel = await openNovel({
    sections: ['Prologue', ...chapters(1, 20)],
    drafts: ['Draft 1', 'Draft 2'],
  });
  const {projectId, ids, run, read} = novel;
  await run(tx => makeDraftCurrent(tx, projectId, ids['Draft 2']));
  const only = draft => ({filters: {draft: [ids[draft]]}});
  return {
    ...novel,
    only,
    cut: name =>
      run(tx => cutSection(tx, projectId, ids[name], ids['Draft 2'])),
    row: async view => (await read(readComparison, view)).rows[0],

    // The first card's lines under its figure.
    async lines(view) {
      const {cards, drafts, latest} = await read(readAgreement, view);
      const [card] = cards;
      return [
        whereText(card, drafts),
        latest && latestText(card, latest),
        ...card.fixes.map(fix => fixLine(fix)),
      ].filter(Boolean);
    },
  };
}

// The first card's cells, as `{section: "2 of 3"}`.
async function cellsOf(novel, view) {
  const {cards, rows} = await novel.read(readAgreement, view);
  return Object.fromEntries(
    cards[0].cells.map(({section, readers}) => [
      section?.name,
      `${readers} of ${rows.find(row => row.section === section).readers}`,
    ]),
  );
}

describe('a note over several sections', () => {
  test('counts in each cell and filter, and once on its card', async () => {
    const book = await openBook();
    await book.add('A', [fault('pacing', chapters(8, 10))]);
    await book.add('B', [fault('pacing', chapters(7, 9))]);
    await book.add('C', [fault('pacing', chapter(9))]);
    expect(await book.cards()).toEqual(['pacing 3/3 100% 3 notes 3 open']);
    expect(await cellsOf(book)).toEqual({
      'Chapter 7': '1 of 1',
      'Chapter 8': '2 of 2',
      'Chapter 9': '3 of 3',
      'Chapter 10': '1 of 1',
    });
    expect(await book.lines()).toEqual(['Most in “Chapter 9”']);
    const filters = {section: [book.ids[chapter(10)]]};
    expect(await book.cards({filters})).toEqual([
      'pacing 1/1 100% 1 notes 1 open',
    ]);
    expect(await cellsOf(book, {filters})).toEqual({'Chapter 10': '1 of 1'});
  });

  test('is counted over 1,000 of them', async () => {
    const novel = await openNovel({sections: chapters(1, 1000)});
    await novel.add('A', [fault('pacing', chapters(1, 1000))]);
    const [card] = (await novel.read(readAgreement)).cards;
    expect([card.notes, card.cells.length]).toEqual([1, 1000]);
    expect(whereText(card)).toBe('In “Chapters 1–1000”');
  });
});

describe('who read what', () => {
  test('the silence of a reader who stopped at chapter 12 counts up to there', async () => {
    const book = await openBook();
    await book.add('A', [fault('pacing', [chapter(12), chapter(13)])]);
    await book.add('B', [], {read: chapters(1, 12)});
    expect(await book.cards()).toEqual(['pacing 1/2 50% 1 notes 1 open']);
    expect(await cellsOf(book)).toEqual({
      'Chapter 12': '1 of 2',
      'Chapter 13': '1 of 1',
    });
  });

  test('whole readings cover first sections set up after a later draft, but no insert', async () => {
    const novel = await openNovel({drafts: ['Draft 1']});
    const {projectId, ids, run} = novel;
    for (const reader of 'ABC') {
      await novel.add(reader, [], {...ONE, ...ALL});
    }
    const two = await run(tx => addDraft(tx, projectId, 'Draft 2'));
    await run(tx => makeDraftCurrent(tx, projectId, two));
    for (const name of ['Chapter 1', 'Interlude']) {
      [ids[name]] = await run(tx => addSections(tx, projectId, [name]));
    }
    await novel.add('A', [fault('pacing', ['Chapter 1', 'Interlude'])]);
    expect(await cellsOf(novel)).toEqual({
      'Chapter 1': '1 of 3',
      Interlude: '1 of 1',
    });
  });

  test('a share and its evidence count the same silent readers', async () => {
    const book = await openBook();
    for (const reader of 'ABC') {
      await book.add(reader, [fault('pacing', chapter(15))], ONE);
    }
    await book.add('A', [fault('pacing', chapter(15))], TWO);
    await book.add('B', [], TWO);
    expect(await book.row()).toMatchObject({
      later: {readers: 1, of: 1},
      evidence: {raisers: 3, readBoth: 1},
    });
    await book.add('B', [], {...TWO, read: chapters(1, 12)});
    expect(await book.row()).toMatchObject({
      later: {readers: 1, of: 2},
      evidence: {raisers: 3, readBoth: 2, readThere: 1},
    });
  });

  test('a deleted reader with no comments leaves every "of N"', async () => {
    const book = await openBook();
    await book.add('A', [fault('pacing', 'Prologue')], ONE);
    await book.add('A', [fault('pacing', 'Prologue')], TWO);
    await book.add('B', [], {...TWO, ...ALL});
    await book.run(tx => deleteReader(tx, book.ids.B));
    expect(await book.cards()).toEqual(['pacing 1/1 100% 2 notes 2 open']);
    expect(await cellsOf(book)).toEqual({Prologue: '1 of 1'});
    expect((await book.row()).later.of).toBe(1);
  });
});

describe('a changed outline', () => {
  test('a cut section keeps its notes, and is absent from the later map', async () => {
    const book = await openBook();
    await book.add('A', [fault('opening', 'Prologue')], {...ONE, ...ALL});
    await book.cut('Prologue');
    await book.add('B', [fault('voice', chapter(1))], {...TWO, ...ALL});
    expect(await book.lines()).toEqual([
      'In “Prologue” (Cut in Draft 2)',
      'Draft 2: 0 of 1, section cut',
    ]);
    expect(await cellsOf(book)).toEqual({Prologue: '1 of 1'});
    const {rows} = await book.read(readAgreement, book.only('Draft 2'));
    expect(rows.map(row => row.section.name)).toEqual(chapters(1, 20));
  });

  test('older notes say what a renumbered chapter was', async () => {
    const book = await openBook();
    await book.add('A', [fault('pacing', chapter(20))], ONE);
    const {projectId, ids} = book;
    const entry = {id: ids[chapter(20)], projectId, name: chapter(20)};
    await book.run(tx => renameSection(tx, entry, chapter(21)));
    expect(await book.lines()).toEqual(['In “Chapter 21” (was Chapter 20)']);
    expect(await book.lines(book.only('Draft 1'))).toEqual([
      'In “Chapter 20” (now Chapter 21)',
    ]);
  });
});

describe('a pooled card', () => {
  test('has the latest draft’s figure and words, and dates the earlier fix', async () => {
    const book = await openBook();
    await book.add('A', [fault('opening', 'Prologue', 'Old')], ONE);
    await book.run(writeFix(book, 'opening', 'Cut the prologue'));
    expect((await book.lines()).at(-1)).toBe('My fix: Cut the prologue');

    await book.add('B', [fault('opening', chapter(1), 'New')], TWO);
    await book.add('C', [], {...TWO, ...ALL});
    expect((await book.lines()).slice(1)).toEqual([
      'Draft 2: 1 of 2',
      'Your fix for Draft 1: Cut the prologue',
    ]);
    expect((await book.read(readAgreement)).cards[0].quote).toBe('New');

    await book.run(writeFix(book, 'opening', 'Start later'));
    expect((await book.lines()).at(-1)).toBe('My fix: Start later');
    expect(await book.row()).toMatchObject({
      earlier: {quote: 'Old'},
      later: {quote: 'New'},
      fix: {text: 'Cut the prologue', earlier: {name: 'Draft 1'}},
    });
  });

  test('says when its nought is only because nobody got that far', async () => {
    const book = await openBook();
    await book.add('A', [fault('ending', chapter(20))], ONE);
    await book.add('A', [], {...TWO, read: chapters(1, 12)});
    expect((await book.lines())[1]).toBe('Draft 2: 0 of 1, not re-read');
  });
});

describe('pacing, raised by A in chapters 9 and 10 and liked by B', () => {
  const middle = chapters(9, 10);
  const [nine, last] = [chapter(9), chapter(20)];
  test.each([
    [
      'still_raised',
      'a span that reaches it',
      [fault('pacing', chapters(10, 12))],
      ALL,
    ],
    ['raised_elsewhere', 'a fault in the ending', [fault('pacing', last)], ALL],
    [
      'still_raised',
      'that fault and no re-reading',
      [fault('pacing', last)],
      {},
    ],
    ['still_raised', 'a fault in no section', [fault('pacing')], ALL],
    ['not_reread', 'praise in one of the two', [like('pacing', nine)], {}],
    [
      'not_raised_again',
      'both read',
      [{section: nine}],
      {section: chapter(10)},
    ],
    ['now_praised', 'praise there', [like('pacing', nine)], ALL],
    ['not_raised_again', 'praise elsewhere', [like('pacing', last)], ALL],
    [
      'not_raised_again',
      'B’s praise again',
      [like('pacing', nine)],
      {...ALL, by: 'B'},
    ],
    ['section_cut', 'both cut', [], {...ALL, cut: middle}],
    ['not_reread', 'one cut and one unread', [{section: last}], {cut: [nine]}],
    [
      'raised_elsewhere',
      'both cut and a new fault',
      [fault('pacing', last)],
      {cut: middle},
    ],
  ])(
    'is %s after %s',
    async (verdict, _, lines, {by = 'C', cut = [], ...reading}) => {
      const book = await openBook();
      await book.add('A', [fault('pacing', middle)], ONE);
      await book.add('B', [like('pacing', nine)], ONE);
      for (const name of cut) {
        await book.cut(name);
      }
      await book.add(by, lines, {...TWO, ...reading});
      expect((await book.row()).verdict).toBe(verdict);
    },
  );
});

test('a comparison can give feedback a draft, and points to a newer one', async () => {
  const book = await openBook();
  const {projectId, ids, run, read} = book;
  await book.add('A', [fault('pacing')]);
  await book.add('B', [fault('pacing')], TWO);
  expect(await read(readComparison)).toEqual({
    drafts: expect.any(Array),
    undrafted: 1,
  });
  await run(tx => giveDraft(tx, projectId, ids['Draft 1']));
  ids.Three = await run(tx => addDraft(tx, projectId, 'Three'));
  await book.add('C', [], {draft: 'Three', ...ALL});
  const draftIds = [ids['Draft 1'], ids['Draft 2']];
  expect(await read(readComparison, {draftIds})).toMatchObject({
    undrafted: 0,
    newer: {name: 'Three'},
    rows: [{verdict: 'still_raised'}],
  });
});

import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import fc from 'fast-check';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import {readAgreement} from '../../src/db/agreement';
import {writeProjectCsv} from '../../src/db/export';
import {addFixes} from '../../src/db/fixes';
import {saveRemarks} from '../../src/db/imports';
import {describeTable} from '../../src/intake/table/columns';
import {pastedSheets, readTableFile} from '../../src/intake/table/read_table';
import {tableRemarks} from '../../src/intake/table/remarks';
import {nameKey} from '../../src/rules/text';
import {openNovel} from '../support/novel';
import {CHAPTERS, sourceOf} from './tables';

const GROUPS = join(__dirname, '../../../shared/groups');

async function take(novel, [sheet]) {
  const names = {readers: [], sections: [], tags: []};
  const remarks = await tableRemarks(describeTable(sheet, names), {
    names,
    dayOrder: 'dayFirst',
  });
  const {projectId} = novel;
  return novel.run(tx => saveRemarks(tx, {projectId, remarks}));
}

const importInto = async (novel, content, name = 'a.csv') =>
  take(novel, await readTableFile(sourceOf(content), name));

const namesOf = entries => entries.map(entry => entry?.name).sort();

async function notesOf(novel) {
  const {notes} = await novel.list({groupBy: 'draft'});
  const described = notes.map(note => ({
    ...pick(
      note,
      'summary',
      'comment',
      'location',
      'priority',
      'flagged',
      'state',
    ),
    reader: note.reader?.name,
    draft: note.draft?.name,
    sections: namesOf(note.sections),
    tags: namesOf(note.tags),
  }));
  return sortBy(described, JSON.stringify);
}

async function cardsOf(novel) {
  const {readers, cards, works} = await novel.read(readAgreement);
  return [...cards, ...works].map(card => ({
    ...pick(card, 'tag.name', 'readers', 'percent', 'liked', 'notes', 'open'),
    of: readers,
    disputed: namesOf(card.disputed),
    cells: card.cells
      .map(({section, ...cell}) =>
        [section?.name, cell.readers, cell.liked].join(),
      )
      .sort(),
    fixes: card.fixes.map(({earlier, text}) => [earlier?.name, text]),
  }));
}

test('the app’s own CSV gives the same notes and cards, and adds nothing twice', async () => {
  const SECTIONS = ['Chapter 2', 'Chapter 2-4', 'General', '=Salt; "Ash"', '7'];
  const DRAFTS = ['Draft 1', '2'];
  const TAGS = ['pacing', 'plot, main', '-x; y', 'émotion'];
  const READERS = ['Reader A & Co, Ltd', '@b', 'Anonymous 1', 'N/A', null];
  const text = fc.constantFrom(
    '=1+1',
    '- a\n- b',
    'a;=b',
    '"Why?" she said',
    'N/A',
    '12',
    'See chapter 2.',
  );
  const line = fc
    .record({
      summary: text,
      comment: fc.oneof(text, fc.constant('')),
      location: fc.constantFrom('', '12', '+3'),
      section: fc.subarray(SECTIONS, {maxLength: 3}),
      tags: fc.subarray(TAGS),
      priority: fc.constantFrom('none', 'high'),
      flagged: fc.boolean(),
      praise: fc.constantFrom(false, false, true),
      closed: fc.constantFrom(null, 'complete', 'declined'),
    })
    .map(({closed, ...fields}) => ({
      ...fields,
      ...(closed && {
        status: 'complete',
        completedAt: '2027-01-06T09:30:00.000Z',
        declined: closed === 'declined',
      }),
    }));
  const feedback = fc.tuple(
    fc.constantFrom(...READERS),
    fc.array(line, {minLength: 1, maxLength: 4}),
    fc.record({draft: fc.constantFrom(...DRAFTS, undefined)}),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(feedback, {minLength: 1, maxLength: 5}),
      text,
      async (all, fix) => {
        const novel = await openNovel({sections: SECTIONS, drafts: DRAFTS});
        for (const one of all) {
          await novel.add(...one);
        }
        await novel.run(tx =>
          addFixes(tx, novel.projectId, [{tag: 'pacing', text: fix}]),
        );
        let csv = '';
        await novel.read(writeProjectCsv, {write: part => (csv += part)});
        const [notes, copy] = [await notesOf(novel), await openNovel()];
        await importInto(copy, csv);
        expect(await cardsOf(copy)).toEqual(await cardsOf(novel));
        for (const target of [copy, novel]) {
          await importInto(target, csv);
          expect(await notesOf(target)).toEqual(notes);
        }
      },
    ),
    {seed: 3, numRuns: 25},
  );
});

test('a later copy of a form adds only its new rows, and another form’s anonymous readers are other people', async () => {
  const novel = await openNovel();
  const first = 'Name,What dragged?\n,The ferry.\nReader A,The will.';
  await importInto(novel, first);
  await importInto(novel, first.replace('\n', '\n,The ball.\n'));
  await importInto(novel, 'Name,What worked?\n,The ferry.');
  expect(
    (await notesOf(novel)).map(note => `${note.summary} ${note.reader}`).sort(),
  ).toEqual([
    'The ball. Anonymous 2',
    'The ferry. Anonymous 1',
    'The ferry. Anonymous 3',
    'The will. Reader A',
  ]);
});

(existsSync(GROUPS) ? describe : describe.skip)('the shared tables', () => {
  test.each([
    ['questionnaire.csv', 'imported'],
    ['questionnaire.csv', 'pasted'],
    ['tracker.csv', 'imported'],
    ['tracker.csv', 'pasted'],
    ['tracker.xlsx', 'imported'],
    ['grid.tsv', 'imported'],
    ['grid.tsv', 'pasted'],
  ])('%s, %s', async (name, how) => {
    const bytes = readFileSync(join(GROUPS, name));
    const expected = JSON.parse(
      readFileSync(join(GROUPS, name.replace(/\w+$/, 'json'))),
    );
    const novel = await openNovel({sections: CHAPTERS});
    await (how === 'pasted'
      ? take(novel, pastedSheets(`${bytes}`))
      : importInto(novel, bytes, name));
    const notes = await notesOf(novel);
    expect(notes).toHaveLength(expected.notes.length);
    for (const {has, sections, status, ...fields} of expected.notes) {
      const note = notes.find(
        one => one.reader === fields.reader && one.summary.includes(has),
      );
      expect({...note, tags: note.tags.map(nameKey)}).toMatchObject({
        ...fields,
        sections: sections.sort(),
        state: status ?? 'open',
      });
    }
  });
});

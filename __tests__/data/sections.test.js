import range from 'lodash/range';
import {saveRows} from '../../src/db/core/write';
import {readOutline} from '../../src/db/outline';
import {readProjects} from '../../src/db/projects';
import {addSections, insertSections, moveSection} from '../../src/db/sections';
import {SECTION_NAMES} from '../../src/intake/section_names';
import {entryName} from '../../src/wording/entry_name';
import {openNovel} from '../support/novel';

const outlineOf = async novel =>
  (await novel.read(readOutline, {facet: 'section'})).map(
    ({name, notes}) => `${name} ${notes}`,
  );

test('a move writes one row and takes no note along', async () => {
  const novel = await openNovel({sections: ['A', 'B', 'C']});
  await novel.add(
    'Reader A',
    [...'ABBCCC'].map(section => ({section})),
  );
  await novel.db.read(tx => tx.all('DELETE FROM syncQueue'));
  await novel.run(tx => moveSection(tx, novel.projectId, novel.ids.C, 1));
  expect(await outlineOf(novel)).toEqual(['A 1', 'C 3', 'B 2']);
  expect(
    await novel.db.read(tx => tx.all('SELECT rowId FROM syncQueue')),
  ).toEqual([{rowId: novel.ids.C}]);
});

test('inserting at one place again and again keeps the order when the gap runs out', async () => {
  const novel = await openNovel({sections: ['First', 'Last']});
  for (const number of range(25)) {
    await novel.run(tx => addSections(tx, novel.projectId, [`${number}`], 1));
  }
  expect(await outlineOf(novel)).toEqual(
    ['First', ...range(24, -1), 'Last'].map(name => `${name} 0`),
  );
});

test.each([
  ['1,001 sections', range(1001).map(String), 'too_many_sections'],
  ['an overlong name', ['Fine', 'x'.repeat(81)], 'invalid_field'],
  ['an empty name', ['Fine', ' '], 'invalid_field'],
])('%s adds nothing', async (_, names, code) => {
  const novel = await openNovel();
  await expect(
    novel.run(tx => addSections(tx, novel.projectId, names)),
  ).rejects.toMatchObject({code});
  expect(await outlineOf(novel)).toEqual([]);
});

test.each([
  ['run', {prefix: ' Scene ', from: '9', to: ' 10'}, ['Scene 9', 'Scene 10']],
  ['run', {prefix: '', from: '1', to: '1'}, ['1']],
  ['run', {prefix: 'A', from: '3', to: '2'}, 'bad_range'],
  ['run', {prefix: 'A', from: '1.5', to: '3'}, 'bad_range'],
  ['run', {prefix: 'A', from: '1', to: '999999999'}, 'too_many'],
  ['one', {name: '  '}, 'empty'],
  ['list', {contents: '- 1. Storm\r\n\r\n• Calm\r\n'}, ['1. Storm', 'Calm']],
  ['list', {contents: '\n\n'}, 'empty'],
  ['list', {contents: `Fine\n${'x'.repeat(81)}`}, 'too_long'],
  [
    'list',
    {
      contents: range(1001)
        .map(number => `Scene ${number}`)
        .join('\n'),
    },
    'too_many',
  ],
])('adding by %s, case %#', (way, typed, expected) => {
  const {names, problem} = SECTION_NAMES[way](typed);
  expect(problem?.reason ?? names).toEqual(expected);
});

test('sections go into several gaps at once, and one Undo removes them', async () => {
  const novel = await openNovel({sections: ['B', 'D']});
  const {undo} = await novel.db.change(tx =>
    insertSections(tx, novel.projectId, [
      {name: 'A', index: 0},
      {name: 'C', index: 1},
      {name: 'E', index: 9},
      {name: 'F'},
    ]),
  );
  expect(await outlineOf(novel)).toEqual(
    [...'ABCDEF'].map(name => `${name} 0`),
  );
  await undo();
  expect(await outlineOf(novel)).toEqual(['B 0', 'D 0']);
});

test('a move to the same place changes nothing', async () => {
  const novel = await openNovel({sections: ['A', 'B', 'C']});
  await novel.run(tx => addSections(tx, novel.projectId, ['D', 'E'], 1));
  expect(
    await novel.db.change(tx =>
      moveSection(tx, novel.projectId, novel.ids.A, 0),
    ),
  ).toMatchObject({isEmpty: true});
});

test.each([
  [
    ['Part One', 'Chapter 1', 'Storm', 'Chapter 2', 'Part Two', 'chapter 2'],
    [
      'Part One',
      'Chapter 1',
      'Storm',
      'Chapter 2 (Part One)',
      'Part Two',
      'chapter 2 (Part Two)',
    ],
  ],
  [
    ['Aside', 'Storm', 'Aside', 'Calm', 'Aside'],
    ['Aside', 'Storm', 'Aside (after Storm)', 'Calm', 'Aside (after Calm)'],
  ],
  [
    ['Storm', 'Aside', 'Aside'],
    ['Storm', 'Aside', 'Aside (2)'],
  ],
])('sections of one name are told apart in %j', async (sections, names) => {
  const novel = await openNovel({sections});
  const entries = await novel.read(readOutline, {facet: 'section'});
  expect(entries.map(entry => entryName('section', entry))).toEqual(names);
});

test('praise is not open, and what won’t change is not complete', async () => {
  const novel = await openNovel({sections: ['A']});
  await novel.add('Reader A', Array(4).fill({section: 'A'}));
  const [liked, declined, complete] = await novel.noteIds();
  const closed = {status: 'complete', completedAt: '2027-01-06T00:00:00.000Z'};
  await novel.run(tx =>
    saveRows(tx, 'notes', [
      {id: liked, praise: true},
      {id: declined, ...closed, declined: true},
      {id: complete, ...closed},
    ]),
  );
  const counts = {notes: 4, open: 1, praise: 1};
  expect(await novel.read(readOutline, {facet: 'section'})).toMatchObject([
    counts,
  ]);
  expect(await novel.read(readProjects)).toMatchObject([
    {...counts, complete: 1, declined: 1},
  ]);
});

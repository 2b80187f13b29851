import range from 'lodash/range';
import {readAgreement} from '../../src/db/agreement';
import {readComparison} from '../../src/db/comparison';
import {deleteRows} from '../../src/db/core/write';
import {setNotesStatus} from '../../src/db/notes';
import {deleteProject} from '../../src/db/projects';
import {readOpenNotesOfTag, readTagSummary} from '../../src/db/tag_summary';
import {whereText} from '../../src/wording/agreement_text';
import {openNovel} from '../support/novel';

const tagged = (tag, section) => ({tags: [tag], section});
const liked = (tag, section) => ({...tagged(tag, section), praise: true});

test('readers rank a tag, not notes', async () => {
  const novel = await openNovel();
  await novel.add(
    'Reader A',
    range(5).map(() => tagged('pacing')),
  );
  await novel.add('Reader B', [tagged('ending')]);
  await novel.add('Reader C', [tagged('ending')]);
  expect(await novel.cards()).toEqual([
    'ending 2/3 66% 2 notes 2 open',
    'pacing 1/3 33% 5 notes 5 open',
  ]);
});

test('29 of 50 is 58%', async () => {
  const novel = await openNovel();
  for (const number of range(50)) {
    await novel.add(`Reader ${number}`, [number < 29 ? tagged('pacing') : {}]);
  }
  expect((await novel.cards())[0]).toBe('pacing 29/50 58% 29 notes 29 open');
});

test('tag and status filters never change who is in scope', async () => {
  const novel = await openNovel();
  await novel.add('Reader A', [tagged('pacing')]);
  await novel.add('Reader B', [tagged('voice')]);
  const voice = await novel.noteIds({filters: {tag: ['voice']}});
  await novel.run(tx => setNotesStatus(tx, voice, 'complete'));
  const half = ['pacing 1/2 50% 1 notes 1 open'];
  expect(await novel.cards({filters: {tag: ['pacing']}})).toEqual(half);
  expect(await novel.cards({filters: {status: 'open'}})).toEqual(half);
  expect(
    await novel.cards({filters: {reader: [novel.ids['Reader A']]}}),
  ).toEqual(['pacing 1/1 100% 1 notes 1 open']);
});

test('no reader, a deleted reader and lost feedback are one unknown reader', async () => {
  const novel = await openNovel();
  await novel.add(null, [tagged('pacing')]);
  await novel.add('Reader A', [tagged('pacing')]);
  const lost = await novel.add('Reader B', [tagged('pacing')]);
  await novel.add('Reader C', [tagged('pacing')]);
  await novel.run(tx => deleteRows(tx, 'readers', [novel.ids['Reader A']]));
  await novel.run(tx => deleteRows(tx, 'sessions', [lost]));
  expect(await novel.cards()).toEqual(['pacing 2/2 100% 4 notes 4 open']);
});

test.each([
  ['A', 'In “A”'],
  ['A A ', '2 of them in “A”'],
  ['A B', 'In “A” and “B”'],
  ['A B ', '2 of them in “A” and “B”'],
  ['A B C', 'In “A to C”'],
  ['A B D', 'Across 3 sections'],
  ['A A B D  ', '4 of them across 3 sections'],
  ['A A B D', 'Across 3 sections'],
  ['AAAB B', 'Most in “B”'],
  ['ABCD C', 'Most in “C”'],
  ['ABC AB A A', 'Most in “A”'],
  ['ABCD CD', 'Most in “C” and “D”'],
])('a tag that readers raise in %s is "%s"', async (raised, expected) => {
  const novel = await openNovel({sections: ['A', 'B', 'C', 'D']});
  for (const [index, sections] of raised.split(' ').entries()) {
    await novel.add(
      `Reader ${index}`,
      [...sections, null].map(section => tagged('pacing', section)),
    );
  }
  const {cards} = await novel.read(readAgreement);
  expect(whereText(cards[0])).toBe(expected);
});

test('the status filter neither moves a tag to What works nor finishes it', async () => {
  const novel = await openNovel();
  await novel.add('Reader A', [tagged('pacing'), liked('prose')]);
  await novel.add('Reader B', [liked('pacing')]);
  expect(
    await novel.read(readAgreement, {filters: {status: 'praise'}}),
  ).toMatchObject({
    readers: 2,
    cards: [{tag: {name: 'pacing'}, readers: 0, liked: 1, isFinished: false}],
    works: [{tag: {name: 'prose'}, liked: 1}],
  });
});

test('a reader who both likes and faults fills one part of the bar, and disagrees with no one', async () => {
  const novel = await openNovel({sections: ['A', 'B']});
  await novel.add('Reader A', [tagged('pacing', 'A'), liked('pacing', 'A')]);
  await novel.add('Reader B', [liked('pacing', 'B')]);
  expect((await novel.read(readAgreement)).cards).toMatchObject([
    {percent: 50, likedPercent: 50, liked: 2, disputed: []},
  ]);
});

test('a whole reading of a project covers none of its subproject’s sections', async () => {
  const novel = await openNovel({sections: ['A']});
  await openNovel({db: novel.db, parentId: novel.projectId, sections: ['B']});
  await novel.add('Reader A', [], {readAll: true});
  const {rows} = await novel.read(readAgreement, {withSubprojects: true});
  expect(rows.map(row => row.readers)).toEqual([1, 0]);
});

test('a comparison that filters have emptied says so', async () => {
  const novel = await openNovel({sections: ['A', 'B'], drafts: ['One', 'Two']});
  await novel.add('Reader A', [tagged('pacing', 'A')], {draft: 'One'});
  await novel.add('Reader A', [tagged('pacing', 'A')], {draft: 'Two'});
  expect(
    await novel.read(readComparison, {filters: {section: [novel.ids.B]}}),
  ).toMatchObject({rows: [], isFiltered: true});
});

test('with subprojects, tags of one name are one card', async () => {
  const novel = await openNovel();
  const part = await openNovel({
    db: novel.db,
    parentId: novel.projectId,
    title: 'Part',
  });
  await novel.add('Reader A', [tagged('Pacing')]);
  await part.add('Reader B', [tagged('pacing'), {}]);
  const own = ['Pacing 1/1 100% 1 notes 1 open'];
  expect(await novel.cards()).toEqual(own);
  expect(await novel.cards({withSubprojects: true})).toEqual([
    'Pacing 2/2 100% 2 notes 2 open',
    'Untagged 1/2 50% 1 notes 1 open',
  ]);
  await novel.run(tx => deleteProject(tx, part.projectId));
  expect(await novel.cards({withSubprojects: true})).toEqual(own);
});

test('in a series, readers disagree only within one book', async () => {
  const series = await openNovel();
  const {db, projectId: parentId} = series;
  const [first, second] = [
    await openNovel({db, parentId}),
    await openNovel({db, parentId}),
  ];
  const disputed = async () =>
    (await series.read(readAgreement, {withSubprojects: true})).cards[0]
      .disputed;
  await first.add('Reader A', [liked('ending')]);
  await second.add('Reader B', [tagged('ending')]);
  expect(await disputed()).toEqual([]);
  await second.add('Reader C', [liked('ending')]);
  expect(await disputed()).toEqual([null]);
});

test('the Open filter hides no praise and no disagreement', async () => {
  const novel = await openNovel({sections: ['A']});
  await novel.add('Reader A', [tagged('pacing', 'A')]);
  await novel.add('Reader B', [liked('pacing', 'A'), liked('prose', 'A')]);
  const filters = {status: 'open'};
  const card = {readers: 1, notes: 1, liked: 1, disputed: [{name: 'A'}]};
  expect(await novel.read(readAgreement, {filters})).toMatchObject({
    cards: [{...card, cells: [{readers: 1, liked: 1}]}],
    works: [{tag: {name: 'prose'}, liked: 1}],
  });
  const within = {tag: ['pacing'], section: [], draft: []};
  expect(await novel.read(readTagSummary, {filters, within})).toMatchObject({
    ...card,
    likers: [{name: 'Reader B'}],
    hidesPraise: true,
  });
});

test('a cell’s screen counts as the cell does, and knows which notes are shared', async () => {
  const novel = await openNovel({sections: ['A', 'B']});
  await novel.add('Reader A', [
    tagged('pacing', 'A'),
    {tags: ['pacing', 'voice'], section: ['B', 'A']},
    tagged('pacing', 'B'),
  ]);
  await novel.add('Reader B', [], {read: ['A']});
  await novel.add('Reader C', [{section: 'A'}]);
  await novel.add('Reader D', [tagged('pacing', 'B')]);
  const within = {tag: ['pacing'], section: [novel.ids.A], draft: []};
  expect(await novel.read(readTagSummary, {within})).toMatchObject({
    readers: 1,
    of: 3,
    silent: 1,
    open: 2,
  });
  expect(await novel.read(readOpenNotesOfTag, {within})).toMatchObject({
    own: [expect.any(String)],
    shared: [expect.any(String)],
    others: [{name: 'voice'}],
  });
});

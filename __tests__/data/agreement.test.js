import range from 'lodash/range';
import {readAgreement} from '../../src/db/agreement';
import {readComparison} from '../../src/db/comparison';
import {deleteRows} from '../../src/db/core/write';
import {setNotesStatus} from '../../src/db/notes';
import {deleteProject} from '../../src/db/projects';
import {openNovel} from '../support/novel';

const tagged = (tag, section) => ({tags: [tag], section});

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

test('a card names the sections where most readers raised it', async () => {
  const novel = await openNovel({sections: ['A', 'B', 'C', 'D']});
  await novel.add(
    'Reader A',
    [...'AAABCD'].map(section => tagged('pacing', section)),
  );
  await novel.add('Reader B', [tagged('pacing', 'C'), tagged('pacing')]);
  const [{topSections}] = (await novel.read(readAgreement)).cards;
  expect(
    topSections.map(place => `${place.section.name} ${place.readers}`),
  ).toEqual(['C 2', 'A 1', 'B 1']);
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

describe('a tag raised only in the earlier draft, in A and B', () => {
  async function verdictAfter(lines, fields) {
    const novel = await openNovel({
      sections: ['A', 'B'],
      drafts: ['One', 'Two'],
    });
    await novel.add(
      'Reader A',
      [tagged('pacing', 'A'), tagged('pacing', 'B')],
      {draft: 'One'},
    );
    expect(await novel.read(readComparison)).toBeNull();
    await novel.add('Reader B', lines, {draft: 'Two', ...fields});
    const [{verdict, unread}] = (await novel.read(readComparison)).rows;
    return [verdict, ...unread.map(section => section.name)];
  }

  test.each([
    ['empty feedback', [], {}, ['not_reread', 'A', 'B']],
    ['a note in A', [{section: 'A'}], {}, ['not_reread', 'B']],
    [
      'a note in A and feedback set to B',
      [{section: 'A'}],
      {section: 'B'},
      ['not_raised_again'],
    ],
    ['the whole draft read', [], {readAll: true}, ['not_raised_again']],
  ])('with %s on the later', async (_, lines, fields, expected) => {
    expect(await verdictAfter(lines, fields)).toEqual(expected);
  });
});

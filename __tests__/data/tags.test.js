import range from 'lodash/range';
import {
  deleteTag,
  readTags,
  recolorTag,
  renameTag,
  untagNotes,
} from '../../src/db/tags';
import {openNovel} from '../support/novel';

const namesIn = async novel =>
  (await novel.read(readTags)).map(tag => `${tag.name} ${tag.notes}`);

test('case, outer spaces and Unicode form make no new tag, but an accent does', async () => {
  const novel = await openNovel();
  const names = [
    'Émotion',
    ' émotion ',
    'e\u0301motion',
    'emotion',
    'ТЕМП',
    'темп',
  ];
  await novel.add(
    'Reader A',
    names.map(name => ({tags: [name]})),
  );
  expect(await namesIn(novel)).toEqual(['Émotion 3', 'ТЕМП 2', 'emotion 1']);
});

test('the first spelling shows until the tag is renamed', async () => {
  const novel = await openNovel();
  await novel.add('Reader A', [{tags: ['POV']}]);
  await novel.add('Reader B', [{tags: ['pov']}]);
  expect(await namesIn(novel)).toEqual(['POV 2']);
  await novel.run(tx => renameTag(tx, novel, 'pov', 'Pov'));
  expect(await namesIn(novel)).toEqual(['Pov 2']);
});

test('a merge keeps the other tag’s spelling and color, and counts a note once', async () => {
  const novel = await openNovel();
  await novel.add('Reader A', [{tags: ['slow', 'Pacing']}, {tags: ['slow']}]);
  await novel.run(tx => recolorTag(tx, novel, 'pacing', '#123456'));
  await novel.run(tx => renameTag(tx, novel, 'slow', 'PACING'));
  expect(await novel.read(readTags)).toEqual([
    {
      id: 'pacing',
      name: 'Pacing',
      color: '#123456',
      rowIds: [expect.any(String), expect.any(String)],
      notes: 2,
    },
  ]);

  const [both] = await novel.noteIds();
  await novel.run(tx => untagNotes(tx, [both], 'pacing'));
  expect(await novel.cards()).toEqual([
    'Pacing 1/1 100% 1 notes 1 open',
    'Untagged 1/1 100% 1 notes 1 open',
  ]);
});

test('Undo brings back a deleted tag’s 40 links, color and percentage', async () => {
  const novel = await openNovel();
  await novel.add(
    'Reader A',
    range(40).map(() => ({tags: ['pacing']})),
  );
  await novel.add('Reader B', [{tags: ['voice']}]);
  const before = [await novel.read(readTags), await novel.cards()];
  const {undo} = await novel.db.change(tx => deleteTag(tx, novel, 'pacing'));
  expect(await novel.cards()).toEqual([
    'voice 1/2 50% 1 notes 1 open',
    'Untagged 1/2 50% 40 notes 40 open',
  ]);
  await undo();
  expect([await novel.read(readTags), await novel.cards()]).toEqual(before);
});

test('names that mean something to JavaScript or SQL are only names', async () => {
  const novel = await openNovel();
  const names = ['__proto__', 'constructor', 'NONE', "'); --", '"[%s]\\'];
  await novel.add(
    'Reader A',
    names.map(name => ({summary: name, tags: [name]})),
  );
  expect(await novel.cards()).toHaveLength(names.length);
  for (const name of names) {
    expect(
      await novel.summaries({filters: {tag: [name.toLowerCase()]}}),
    ).toEqual([name]);
  }
});

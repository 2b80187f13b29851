import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import {v7 as newId} from 'uuid';
import {openDatabase} from '../../src/db/core/open';
import {followTags, readTags, renameTag} from '../../src/db/tags';
import {readUnsaved} from '../../src/db/unsaved';
import {nameKey} from '../../src/rules/text';
import {
  tagNamesIn,
  typedTagsProblem,
  withoutLastName,
} from '../../src/intake/tag_names';
import {closeMatches} from '../../src/utils/close_names';
import {nodeDriver} from '../support/database';
import {openNovel} from '../support/novel';

test.each([
  ['pacing', '#pacing', '# Pacing', '##pacing', '\u200b#pa\u00adcing\ufeff'],
  ["aunt's arc", 'aunt’s arc', 'Aunt‘s  arc', 'auntʼs\u00a0arc'],
  ['slow start', 'slow \u200b start', 'slow\u200d\tstart', 'slow\u3000start'],
])('%s is one tag however it is typed', async (...names) => {
  const novel = await openNovel();
  await novel.add(
    'Reader A',
    names.map(name => ({tags: [name]})),
  );
  expect(await novel.read(readTags)).toMatchObject([
    {name: names[0], notes: names.length},
  ]);
});

test('a key is its own key, so one that was remembered still finds its tag', () => {
  const letter = fc.constantFrom(...'#＃ aÉ1’\t\u200b\u200d\u0301\u00a0');
  fc.assert(
    fc.property(fc.string({unit: letter}), name => {
      expect(nameKey(nameKey(name))).toBe(nameKey(name));
    }),
    {seed: 1, numRuns: 500},
  );
});

test.each([
  ['pacing, dialogue', ['pacing', 'dialogue']],
  ['#pacing #voice,, Pacing ,', ['pacing', 'voice']],
  ['节奏，对话、结尾', ['节奏', '对话', '结尾']],
  ['cut 1,000 words, C#, draft #2', ['cut 1,000 words', 'C#', 'draft #2']],
  ['voice, slow,but good, ending', ['voice', 'Slow, but good', 'ending']],
  [' # , \u200b', []],
])('“%s” names %j', (text, names) => {
  expect(tagNamesIn(text, [{name: 'Slow, but good'}])).toEqual(names);
});

test('the limit is on each name, and picking a tag drops only the unfinished one', () => {
  const longest = 'x'.repeat(40);
  expect(typedTagsProblem(`#${longest}, voice`)).toBeNull();
  expect(typedTagsProblem(`voice, ${longest}y`)).toMatchObject({
    reason: 'too_long',
    length: 41,
  });
  expect(withoutLastName('pac')).toBe('');
  expect(tagNamesIn(withoutLastName('voice, pac'))).toEqual(['voice']);
});

test('a list of 10,000 names is refused as a whole', () => {
  const names = count =>
    Array.from({length: count}, (_, n) => `t${n}`).join(', ');
  expect(typedTagsProblem(names(50))).toBeNull();
  expect(typedTagsProblem(names(10_000))).toMatchObject({
    reason: 'too_many_tags',
  });
});

test.each([
  ['dial', ['dialogue']],
  ['pace', ['pacing']],
  ['characters', ['character', 'character arc']],
  ['Reader Á', ['Reader A']],
  ['Reader A Smith', ['Reader A']],
  ['Reader 1', ['Reader 1']],
  ['plot', []],
  [' ', []],
])('“%s” is close to %j', (typed, close) => {
  const names = [
    'character arc',
    'character',
    'dialogue',
    'pacing',
    'Reader A',
    'Reader B',
    'Reader 1',
    'Reader 12',
  ];
  expect(closeMatches(names, typed, name => name)).toEqual(close);
});

test('tags of 0.1.0 that now match become one, and its unsaved form follows them', async () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'tags-'));
  const file = path.join(folder, 'feedback.sqlite');
  fs.copyFileSync(
    path.join(__dirname, '../fixtures/device_0.1.0/feedback.sqlite'),
    file,
  );
  const driver = nodeDriver(file);
  const [scope] = await driver.execute(
    "SELECT projectId FROM tags WHERE key = 'voice'",
    [],
  );
  await driver.execute(
    "UPDATE tags SET name = '#Pacing', key = '#pacing' WHERE key = 'pacing'",
    [],
  );
  await driver.execute(
    "UPDATE tags SET name = 'pacing', key = 'pacing' WHERE key = 'voice'",
    [],
  );
  await driver.execute(
    `INSERT INTO tags (id, updatedAt, projectId, name, key, color)
    VALUES (?, '2027-01-06T00:00:00.000Z', ?, 'a,  b', 'a,  b', '#000000')`,
    [newId(), scope.projectId],
  );
  const [{key}] = await driver.execute(
    "SELECT key FROM deviceValues WHERE json -> '$.snapshot.lines' IS NOT NULL",
    [],
  );

  const db = await openDatabase(driver);
  expect(await db.read(tx => readTags(tx, scope))).toMatchObject([
    {id: 'pacing', name: 'pacing', notes: 2},
    {id: 'a, b', name: 'a,  b'},
  ]);
  await db.change(tx => renameTag(tx, scope, 'pacing', 'tempo'));
  const follow = await db.read(async tx => {
    const {snapshot} = await readUnsaved(tx, key.replace('unsaved:', ''));
    return followTags(tx, snapshot.tag_ids);
  });
  expect(['#Pacing', 'pacing', 'new'].map(follow)).toEqual([
    'tempo',
    'tempo',
    'new',
  ]);
  driver.close();
  fs.rmSync(folder, {recursive: true});
});

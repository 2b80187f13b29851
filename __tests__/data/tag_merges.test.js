import fc from 'fast-check';
import {readCatalog} from '../../src/db/catalog';
import {removeInto} from '../../src/db/merges';
import {addTagToNotes} from '../../src/db/notes';
import {readConflicts} from '../../src/db/sync/conflicts';
import {readFix, readFixes, saveFix} from '../../src/db/tag_fixes';
import {
  deleteTag,
  followTags,
  readTagIds,
  readTags,
  recolorTag,
  renameTag,
} from '../../src/db/tags';
import {liveFilters} from '../../src/rules/filters';
import {textLength} from '../../src/rules/text';
import {ProjectView} from '../../src/stores/models/ProjectView';
import {fixLimit, joinFix, splitFix} from '../../src/utils/fix_pieces';
import {openNovel} from '../support/novel';
import {
  addNotes,
  addProject,
  openDevices,
  serverForTests,
  syncInTurn,
} from '../sync/device';

const LINES = [
  {summary: 'One', tags: ['slow'], section: 'First'},
  {summary: 'Two', tags: ['pacing'], section: 'Second'},
  {summary: 'Three', tags: ['voice']},
];

async function openTagged(options) {
  const novel = await openNovel({sections: ['First', 'Second'], ...options});
  await novel.add('Reader A', LINES);
  return novel;
}

const rename =
  ({projectId}, key, name) =>
  tx =>
    renameTag(tx, {projectId}, key, name);

async function openFix(tx, {projectId, tag}) {
  const [{rowId}] = await readFixes(tx, {projectId, tag});
  return readFix(tx, {rowId});
}

const writeFix =
  ({projectId}, tag, text) =>
  async tx =>
    saveFix(tx, (await openFix(tx, {projectId, tag})).rows, text);

const fixOf = async (novel, key, scope) =>
  (await novel.read(readCatalog, scope)).tag.find(tag => tag.id === key).fix;

describe('a fix', () => {
  test('of merged tags keeps both texts, can be edited, and parts again on Undo', async () => {
    const novel = await openTagged();
    const [first, second] = ['あ'.repeat(1000), 'b'.repeat(1000)];
    await novel.run(writeFix(novel, 'pacing', first));
    await novel.run(writeFix(novel, 'slow', second));
    const {undo} = await novel.db.change(rename(novel, 'slow', 'pacing'));
    expect(await fixOf(novel, 'pacing')).toBe(`${first}\n\n${second}`);
    await undo();
    expect(await fixOf(novel, 'slow')).toBe(second);

    await novel.run(rename(novel, 'slow', 'pacing'));
    const longer = `Also ${first}\n\n${second} too`;
    expect(fixLimit(await fixOf(novel, 'pacing'))).toBe(3000);
    await novel.run(writeFix(novel, 'pacing', longer));
    expect(await fixOf(novel, 'pacing')).toBe(longer);
    await novel.run(writeFix(novel, 'pacing', 'Cut it'));
    expect(await fixOf(novel, 'pacing')).toBe('Cut it');
  });

  test('of any length goes into pieces that the backend takes, and comes back', () => {
    const run = fc
      .tuple(fc.constantFrom('a', '😀', 'a b', '\n', '\n\n'), fc.nat(700))
      .map(([unit, count]) => unit.repeat(unit.includes('\n') ? 1 : count));
    fc.assert(
      fc.property(fc.array(run, {maxLength: 9}), runs => {
        const text = runs
          .map((part, index) => index + part)
          .join('')
          .trim();
        const pieces = splitFix(text);
        expect(Math.max(...pieces.map(textLength))).toBeLessThanOrEqual(1000);
        expect(joinFix(pieces)).toBe(text);
      }),
      {seed: 1},
    );
  });

  test('stays with its subproject', async () => {
    const parent = await openTagged();
    const {db, projectId} = parent;
    const child = await openTagged({db, parentId: projectId, title: 'Sequel'});
    const both = {withSubprojects: true};
    await parent.run(writeFix(parent, 'pacing', 'Cut the ferry'));
    await child.run(writeFix(child, 'slow', 'Start later'));
    await parent.run(tx =>
      renameTag(tx, {projectId, ...both}, 'slow', 'pacing'),
    );
    expect(await fixOf(parent, 'pacing', both)).toBe(
      'Cut the ferry\n\nStart later',
    );
    expect(
      await parent.read(readFixes, {tag: 'pacing', ...both}),
    ).toMatchObject([
      {fix: 'Cut the ferry', owner: null},
      {fix: 'Start later', owner: 'Sequel'},
    ]);
    await parent.run(rename(parent, 'pacing', 'tempo'));
    expect(await fixOf(child, 'pacing')).toBe('Start later');
  });

  test('that was being typed loses no text that came in meanwhile', async () => {
    const novel = await openTagged();
    const {rows} = await novel.read(openFix, {tag: 'pacing'});
    await novel.run(writeFix(novel, 'pacing', 'Theirs'));
    await novel.run(writeFix(novel, 'slow', 'Merged in'));
    await novel.run(rename(novel, 'slow', 'pacing'));
    await novel.run(tx => saveFix(tx, rows, 'Mine'));
    expect(await fixOf(novel, 'pacing')).toBe('Mine\n\nMerged in');
    expect(await novel.read(readConflicts)).toMatchObject([{text: 'Theirs'}]);
  });
});

describe('a filter', () => {
  async function filterBy(novel, facet, id) {
    const view = ProjectView.create({project_id: novel.projectId});
    const toggle = async value =>
      view.toggleValue(facet, value, await novel.read(readCatalog));
    await toggle(id);
    const chosen = async () =>
      liveFilters(await novel.read(readCatalog), view.filters)[facet];
    return {view, toggle, chosen};
  }

  test('follows a tag’s rename, merge and Undo, and not its old name', async () => {
    const novel = await openTagged();
    const {view, chosen} = await filterBy(novel, 'tag', 'slow');
    await novel.run(rename(novel, 'slow', 'drags'));
    await novel.add('Reader B', [{summary: 'Four', tags: ['slow']}]);
    expect(await novel.summaries(view.filtered)).toEqual(['One']);
    const {undo} = await novel.db.change(rename(novel, 'drags', 'pacing'));
    expect(await novel.summaries(view.filtered)).toEqual(['One', 'Two']);
    await undo();
    expect(await chosen()).toEqual(['drags']);
  });

  test('on a deleted tag comes back with Undo, but not with the name', async () => {
    const novel = await openTagged();
    const {chosen} = await filterBy(novel, 'tag', 'slow');
    const remove = () => novel.db.change(tx => deleteTag(tx, novel, 'slow'));
    await (await remove()).undo();
    expect(await chosen()).toEqual(['slow']);
    await remove();
    await novel.add('Reader B', [{tags: ['slow']}]);
    expect(await chosen()).toEqual([]);
  });

  test.each([
    ['section', 'First', 'Second'],
    ['draft', 'Rough', 'Clean'],
    ['reader', 'Reader A', 'Reader B'],
  ])(
    'follows a merged %s, and can be turned off there',
    async (facet, ...names) => {
      const novel = await openTagged({drafts: ['Rough', 'Clean']});
      await novel.add('Reader B', [{}]);
      const [from, into] = names.map(name => novel.ids[name]);
      const {chosen, toggle} = await filterBy(novel, facet, from);
      const merge = () =>
        novel.db.change(tx => removeInto(tx, `${facet}s`, from, into));
      const {undo} = await merge();
      expect(await chosen()).toEqual([into]);
      await undo();
      expect(await chosen()).toEqual([from]);
      await merge();
      await toggle(into);
      expect(await chosen()).toEqual([]);
    },
  );
});

test('a form’s tag names follow a merge and its Undo, and a deleted one stays', async () => {
  const novel = await openTagged();
  const tagIds = await novel.db.read(tx => readTagIds(tx, novel.projectId));
  const namesNow = async () =>
    ['Slow', 'voice', 'new'].map(
      await novel.db.read(tx => followTags(tx, tagIds)),
    );
  await novel.run(tx => deleteTag(tx, novel, 'voice'));
  const {undo} = await novel.db.change(rename(novel, 'slow', 'pacing'));
  expect(await namesNow()).toEqual(['pacing', 'voice', 'new']);
  await undo();
  expect(await namesNow()).toEqual(['slow', 'voice', 'new']);
});

describe('A merges “slow” into “pacing” while B', () => {
  const server = serverForTests();

  test.each([
    [
      'renames slow',
      scope => rename(scope, 'slow', 'drags'),
      ['pacing 2', 'voice 1'],
    ],
    [
      'renames pacing',
      scope => rename(scope, 'pacing', 'tempo'),
      ['tempo 2', 'voice 1'],
    ],
    [
      'recolors slow',
      scope => tx => recolorTag(tx, scope, 'slow', '#123456'),
      ['pacing 2', 'voice 1'],
    ],
    [
      'tags a note slow',
      scope => tx => addTagToNotes(tx, scope.noteIds, 'slow'),
      ['pacing 3', 'voice 1'],
    ],
    [
      'merges pacing onward',
      scope => rename(scope, 'pacing', 'voice'),
      ['voice 3'],
    ],
    [
      'merges the other way',
      scope => rename(scope, 'pacing', 'slow'),
      [expect.stringMatching(/^(pacing|slow) 2$/), 'voice 1'],
    ],
  ])('%s', async (_, editOf, expected) => {
    const [a, b] = await openDevices(server, 2);
    const scope = await addProject(a, ['Untagged']);
    await addNotes(
      a,
      scope.projectId,
      LINES.map(({summary, tags}) => ({summary, tags})),
    );
    await syncInTurn(a, b);
    await a.change(rename(scope, 'slow', 'pacing'));
    await b.change(editOf(scope));
    await b.change(async tx => {
      const [{id: rowId}] = await tx.all('SELECT id FROM tags ORDER BY id', []);
      await saveFix(tx, (await readFix(tx, {rowId})).rows, 'Cut it');
    });
    await syncInTurn(a, b, a);
    for (const device of [a, b]) {
      const tags = await device.db.read(tx => readTags(tx, scope));
      expect(tags.map(tag => `${tag.name} ${tag.notes}`)).toEqual(expected);
      expect(tags[0].fix).toBe('Cut it');
    }
  });
});

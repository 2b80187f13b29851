import {readCatalog} from '../../src/db/catalog';
import {removeInto} from '../../src/db/merges';
import {addTagToNotes} from '../../src/db/notes';
import {
  deleteTag,
  followTags,
  readTags,
  recolorTag,
  renameTag,
} from '../../src/db/tags';
import {liveFilters} from '../../src/rules/filters';
import {ProjectView} from '../../src/stores/models/ProjectView';
import {readFixesOf, writeFix} from '../support/fixes';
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
  const tagIds = (await novel.read(readTags)).map(tag => [
    tag.id,
    tag.rowIds[0],
  ]);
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
    await b.change(writeFix(scope, 'slow', 'Cut it'));
    await b.change(editOf(scope));
    await syncInTurn(a, b, a);
    for (const device of [a, b]) {
      const tags = await device.db.read(tx => readTags(tx, scope));
      expect(tags.map(tag => `${tag.name} ${tag.notes}`)).toEqual(expected);
      expect(
        await device.db.read(tx =>
          readFixesOf(tx, {...scope, tag: tags[0].id}),
        ),
      ).toMatchObject([{text: 'Cut it'}]);
    }
  });
});

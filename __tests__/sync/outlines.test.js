import {readCatalog} from '../../src/db/catalog';
import {addDraft, deleteDraft, makeDraftCurrent} from '../../src/db/drafts';
import {
  addSections,
  cutSection,
  deleteSection,
  renameSection,
} from '../../src/db/sections';
import {readConflicts} from '../../src/db/sync/conflicts';
import {outlineOf} from '../../src/wording/outline';
import {eitherOrder, serverForTests, syncInTurn} from './device';
import {shareNovel} from './two_devices';

let clock = Date.now();
const now = () => ++clock;
const server = serverForTests({now});

async function outlinesOn(device, projectId) {
  const catalog = await device.db.read(tx => readCatalog(tx, {projectId}));
  return catalog.draft.map(
    draft =>
      `${draft.name}: ${outlineOf(catalog, draft.id).map(({name}) => name)}`,
  );
}

describe.each(eitherOrder)('when %s syncs first', (_, sync) => {
  test('two devices that each start the next draft keep both revisions', async () => {
    const {a, b, ids, projectId} = await shareNovel(server, {now});
    const revise = (device, cut, edit) =>
      device.change(async tx => {
        const draftId = await addDraft(tx, projectId, 'Third');
        await makeDraftCurrent(tx, projectId, draftId);
        await cutSection(tx, projectId, ids[cut], draftId);
        await edit(tx);
      });
    await revise(a, '1', tx => addSections(tx, projectId, ['New']));
    await revise(b, '3', tx =>
      renameSection(tx, {id: ids[2], projectId, name: '2'}, 'Two'),
    );
    await sync(a, b);
    expect(await outlinesOn(a, projectId)).toEqual([
      'First: 1,2,3',
      'Second: 1,2,3',
      'Third: Two,New',
    ]);
  });

  describe('a name typed for an earlier draft', () => {
    async function threeDrafts() {
      const {a, b, ids, projectId} = await shareNovel(server, {now});
      ids.Third = await a.change(tx => addDraft(tx, projectId, 'Third'));
      await syncInTurn(a, b);
      const rename = (device, draft, name) =>
        device.change(async tx => {
          await makeDraftCurrent(tx, projectId, ids[draft]);
          await renameSection(tx, {id: ids[2], projectId, name: '2'}, name);
        });
      const outcome = async () => ({
        outlines: await outlinesOn(a, projectId),
        overwritten: (await a.db.read(readConflicts)).map(({text}) => text),
      });
      return {a, b, ids, projectId, rename, outcome};
    }

    test.each([
      ['Second', ['First: 1,Tide,3', 'Second: 1,Storm,3', 'Third: 1,2,3'], []],
      ['Third', ['First: 1,Tide,3', 'Second: 1,2,3', 'Third: 1,Storm,3'], []],
      [
        'First',
        ['First: 1,Storm,3', 'Second: 1,2,3', 'Third: 1,2,3'],
        ['Tide'],
      ],
    ])(
      'is kept when the other device types one for %s',
      async (draft, outlines, overwritten) => {
        const {a, b, rename, outcome} = await threeDrafts();
        await rename(a, 'First', 'Tide');
        await rename(b, draft, 'Storm');
        await sync(a, b);
        expect(await outcome()).toEqual({outlines, overwritten});
      },
    );

    test('brings back a section that the other deleted', async () => {
      const {a, b, ids, projectId, rename, outcome} = await threeDrafts();
      await rename(a, 'First', 'Tide');
      await b.change(tx => deleteSection(tx, projectId, ids[2]));
      await sync(a, b);
      expect((await outcome()).outlines[0]).toBe('First: 1,Tide,3');
    });
  });

  test('a cut in a draft that the other deleted moves to the next', async () => {
    const {a, b, ids, projectId} = await shareNovel(server, {now});
    await a.change(tx => cutSection(tx, projectId, ids[3], ids.Second));
    await b.change(tx => addDraft(tx, projectId, 'Third'));
    await b.change(tx => deleteDraft(tx, projectId, ids.Second));
    await sync(a, b);
    expect(await outlinesOn(b, projectId)).toEqual([
      'First: 1,2,3',
      'Third: 1,2',
    ]);
  });
});

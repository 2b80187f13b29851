import {readCatalog} from '../../src/db/catalog';
import {addDraft, deleteDraft, makeDraftCurrent} from '../../src/db/drafts';
import {addSections, cutSection, renameSection} from '../../src/db/sections';
import {outlineOf} from '../../src/wording/outline';
import {eitherOrder, serverForTests} from './device';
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

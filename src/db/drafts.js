import {v7 as newId} from 'uuid';
import {cleanText} from '../rules/text';
import {saveName} from './core/form_edits';
import {saveRows} from './core/write';
import {readDraftOrder} from './draft_order';
import {removeInto} from './merges';
import {carryOutlineOn} from './sections';

const currentOf = drafts => drafts.find(draft => draft.isCurrent)?.id;

// Of several flagged drafts the latest written is current, so writing one whose
// flag two devices left stale would make it current. This clears such flags
// first, and keeps Undo from setting them again.
const clearStaleFlags = (tx, drafts) =>
  saveRows(
    {...tx, reversals: []},
    'drafts',
    drafts
      .filter(draft => !draft.isCurrent)
      .map(({id}) => ({id, isCurrent: false})),
  );

// Saves a patch for each draft, with the flag on `currentId` alone.
async function saveDrafts(tx, drafts, patches, currentId = currentOf(drafts)) {
  await clearStaleFlags(tx, drafts);
  const current = patches.find(({id}) => id === currentId) ?? patches.at(-1);
  await saveRows(
    tx,
    'drafts',
    patches.map(patch => ({...patch, isCurrent: patch === current})),
  );
}

const unchanged = drafts => drafts.map(({id}) => ({id}));

export async function addDraft(tx, projectId, label) {
  const order = await readDraftOrder(tx, projectId);
  const {drafts, lastNumber} = order;
  const id = newId();
  await carryOutlineOn(tx, projectId, order);
  await saveDrafts(tx, drafts, [
    ...unchanged(drafts),
    {id, projectId, label: cleanText(label), number: lastNumber + 1},
  ]);
  return id;
}

export async function makeDraftCurrent(tx, projectId, id) {
  const {drafts} = await readDraftOrder(tx, projectId);
  await saveDrafts(tx, drafts, unchanged(drafts), id);
}

// Each is `{entry, name}`: a draft as it was seen, and its new label. One that
// was deleted meanwhile comes back, but not as the current one.
export async function renameDrafts(tx, renames) {
  const {drafts} = await readDraftOrder(tx, renames[0].entry.projectId);
  const currentId = currentOf(drafts);
  await clearStaleFlags(
    tx,
    renames.map(({entry: {id}}) => ({id, isCurrent: id === currentId})),
  );
  for (const {entry, name} of renames) {
    await saveName(tx, 'draft', entry, name);
  }
}

export const renameDraft = (tx, entry, name) =>
  renameDrafts(tx, [{entry, name}]);

// The live drafts trade numbers, so that merged and deleted ones keep their places.
export async function moveDraft(tx, projectId, id, index) {
  const {drafts, numbers} = await readDraftOrder(tx, projectId);
  const list = drafts.filter(draft => draft.id !== id);
  list.splice(index, 0, ...drafts.filter(draft => draft.id === id));
  let number = 0;
  const patches = list.map((draft, at) => {
    number = Math.max(number + 1, numbers[at]);
    return {id: draft.id, number};
  });
  await saveDrafts(tx, drafts, patches);
}

// Its feedback and files go to `homeId`, or else read as having no draft.
export const deleteDraft = (tx, projectId, id, homeId = null) =>
  removeInto(tx, 'drafts', id, homeId);

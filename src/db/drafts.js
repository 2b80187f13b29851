import {v7 as newId} from 'uuid';
import {cleanText} from '../rules/text';
import {draftsOf} from './catalog';
import {saveName} from './core/form_edits';
import {saveRows} from './core/write';
import {removeInto} from './merges';

const currentOf = drafts => drafts.find(draft => draft.isCurrent)?.id;

// Of several flagged drafts the latest written is current, so writing one whose
// flag two devices left stale would make it current. This clears such flags
// first, and keeps Undo from setting them again.
async function clearStaleFlags(tx, drafts) {
  await saveRows(
    {...tx, reversals: []},
    'drafts',
    drafts
      .filter(draft => !draft.isCurrent)
      .map(({id}) => ({id, isCurrent: false})),
  );
}

// Gives each draft the number and flag that it should show. Only those that
// differ are written.
async function rewriteDrafts(tx, projectId, edit) {
  const drafts = await draftsOf(tx, projectId);
  await clearStaleFlags(tx, drafts);
  const {list, currentId = currentOf(drafts)} = edit(
    drafts.map(({id}) => ({id})),
  );
  const current = list.find(draft => draft.id === currentId) ?? list.at(-1);
  await saveRows(
    tx,
    'drafts',
    list.map((draft, index) => ({
      ...draft,
      number: index + 1,
      isCurrent: draft === current,
    })),
  );
}

export async function addDraft(tx, projectId, label) {
  const id = newId();
  await rewriteDrafts(tx, projectId, drafts => ({
    list: [...drafts, {id, projectId, label: cleanText(label)}],
  }));
  return id;
}

export const makeDraftCurrent = (tx, projectId, id) =>
  rewriteDrafts(tx, projectId, list => ({list, currentId: id}));

// Each is `{entry, name}`: a draft as it was seen, and its new label. One that
// was deleted meanwhile comes back, but not as the current one.
export async function renameDrafts(tx, renames) {
  const currentId = currentOf(await draftsOf(tx, renames[0].entry.projectId));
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

export const moveDraft = (tx, projectId, id, index) =>
  rewriteDrafts(tx, projectId, drafts => {
    const list = drafts.filter(draft => draft.id !== id);
    list.splice(index, 0, ...drafts.filter(draft => draft.id === id));
    return {list};
  });

// Its feedback and files go to `homeId`, or else read as having no draft.
export async function deleteDraft(tx, projectId, id, homeId = null) {
  await rewriteDrafts(tx, projectId, drafts => ({
    list: drafts.filter(draft => draft.id !== id),
  }));
  await removeInto(tx, 'drafts', id, homeId);
}

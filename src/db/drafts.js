import {v7 as newId} from 'uuid';
import {cleanText} from '../rules/text';
import {draftsOf} from './catalog';
import {saveName} from './core/form_edits';
import {saveRows} from './core/write';
import {removeInto} from './merges';

const currentOf = drafts => drafts.find(draft => draft.isCurrent)?.id;

// Every action writes numbers and flags as they should now show, which also
// ends any disagreement that two devices left behind.
async function rewriteDrafts(tx, projectId, edit) {
  const drafts = await draftsOf(tx, projectId);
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

// The new stamp must not make it current, should it have a stale flag.
export async function renameDraft(tx, draft, label) {
  const currentId = currentOf(await draftsOf(tx, draft.projectId));
  await saveName(tx, 'draft', draft, label);
  await makeDraftCurrent(tx, draft.projectId, currentId);
}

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

import minBy from 'lodash/minBy';
import {sortByAuthor} from '../intake/authors';
import {draftReader, formsOf, settlerOf} from '../intake/forms';
import {missingNames, namesWanted, placeNames} from '../intake/missing_names';
import {cleanText} from '../rules/text';
import {dayOf} from '../utils/dates';
import {readCatalog, withReaderAndDraft} from './catalog';
import {LIST} from './core/rows';
import {addDraft, makeDraftCurrent, moveDraft} from './drafts';
import {saveUnread} from './saving_forms';
import {insertSections} from './sections';
import {readKeptFeedback} from './unsaved_feedback';

const withDraftId = ({draft, ...row}) => ({...row, draftId: draft?.id ?? null});

// The project's feedback that has marks, saved or not, oldest first.
async function readImported(tx, catalog, projectId) {
  const saved = await tx.all(
    `SELECT id, readerId, draftId, importedComments FROM sessions
    WHERE projectId = ? AND deletedAt IS NULL AND importedComments <> ''
    ORDER BY id`,
    [projectId],
  );
  const kept = (await readKeptFeedback(tx, {projectId})).filter(
    form => form.importedComments,
  );
  const editedIds = kept.map(form => form.original?.id);
  const all = [...saved.filter(({id}) => !editedIds.includes(id)), ...kept];
  return withReaderAndDraft(catalog, all).map(feedback => ({
    ...withDraftId(feedback),
    reader: feedback.reader ?? feedback.new_reader,
  }));
}

async function readNotesLike(tx, catalog, projectId, remarks) {
  const notes = await tx.all(
    `SELECT n.summary, n.comment, s.readerId, s.draftId
    FROM sessions s CROSS JOIN notes n ON n.sessionId = s.id
    WHERE s.projectId = ? AND n.deletedAt IS NULL AND n.summary IN ${LIST}`,
    [projectId, JSON.stringify(remarks.map(one => cleanText(one.summary)))],
  );
  return withReaderAndDraft(catalog, notes).map(withDraftId);
}

// Who has something new to say in these remarks. See `sortByAuthor`.
export async function readAuthors(
  tx,
  {projectId, remarks, draftId = null, ...options},
) {
  const catalog = await readCatalog(tx, {projectId});
  return sortByAuthor(remarks, {
    ...options,
    readers: catalog.reader,
    earlier: await readImported(tx, catalog, projectId),
    notes: await readNotesLike(tx, catalog, projectId, remarks),
    draftOf: draftReader(catalog, draftId),
  });
}

async function addDrafts(tx, catalog, names) {
  const {id: projectId} = catalog.project;
  let id;
  for (const [at, draft] of placeNames(names, catalog.draft).entries()) {
    id = await addDraft(tx, projectId, draft.name);
    if (draft.index < catalog.draft.length) {
      await moveDraft(tx, projectId, id, draft.index + at);
    }
  }
  if (id && catalog.draft.length === 0) {
    await makeDraftCurrent(tx, projectId, id);
  }
}

// Adds the drafts and sections that these forms wait for, and resolves to the
// forms, filed under them. The sections start in the earliest of their drafts.
export async function addMissing(tx, forms) {
  const [{projectId}] = forms;
  const load = () => readCatalog(tx, {projectId});
  const before = await load();
  await addDrafts(tx, before, missingNames(before, namesWanted(forms)).draft);

  const catalog = await load();
  const dated = forms.map(settlerOf(catalog));
  const waiting = dated.filter(form => namesWanted([form]).section.length > 0);
  const names = missingNames(catalog, namesWanted(waiting)).section;
  if (names.length === 0) {
    return dated;
  }
  const drafts = catalog.draft.filter(draft =>
    waiting.some(form => form.draftId === draft.id),
  );
  await insertSections(
    tx,
    projectId,
    placeNames(names, catalog.section, waiting[0].chapters),
    minBy(drafts, 'number')?.id,
  );
  return dated.map(settlerOf(await load()));
}

// Takes all that is new in these remarks, with no form and no question. Resolves
// as `saveUnread` does.
export async function saveRemarks(tx, {remarks, ...details}) {
  const chosen = {
    draftId: null,
    receivedOn: dayOf(new Date(tx.now())),
    ...details,
  };
  const forms = formsOf(
    await readAuthors(tx, {...chosen, remarks}),
    await readCatalog(tx, chosen),
    chosen,
  );
  return saveUnread(tx, forms.length > 0 ? await addMissing(tx, forms) : []);
}

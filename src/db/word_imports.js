import {sectionsOf, withReaderAndDraft} from './catalog';
import {addSections} from './sections';
import {readKeptFeedback} from './unsaved_feedback';

// The project's feedback that came from Word files, saved or not, oldest first.
// Each is `{readerName, draftId, importedComments}`.
export async function readWordFeedback(tx, catalog) {
  const projectId = catalog.project?.id ?? null;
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
    readerName: feedback.reader?.name ?? '',
    draftId: feedback.draft?.id ?? null,
    importedComments: feedback.importedComments,
  }));
}

// Adds each run of `{names, afterId, beforeId}` where it belongs, and gives the
// new ids by name.
export async function addChapterRuns(tx, projectId, runs) {
  const added = [];
  for (const {names, afterId, beforeId} of runs) {
    const ids = (await sectionsOf(tx, projectId)).map(section => section.id);
    const after = ids.indexOf(afterId);
    const index = after >= 0 ? after + 1 : ids.indexOf(beforeId);
    const newIds = await addSections(
      tx,
      projectId,
      names,
      index >= 0 ? index : ids.length,
    );
    added.push(...names.map((name, at) => [name, newIds[at]]));
  }
  return Object.fromEntries(added);
}

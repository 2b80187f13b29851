import {
  addDraft,
  deleteDraft,
  makeDraftCurrent,
  moveDraft,
  renameDraft,
  renameDrafts,
} from '../../db/drafts';
import {
  readCurrentDraft,
  readDraftOutline,
  readOutline,
} from '../../db/outline';
import {createReader} from '../../db/readers';
import {
  addSections,
  cutSection,
  deleteSection,
  insertSections,
  moveSection,
  renameSection,
  renameSections,
  setSectionDrafts,
} from '../../db/sections';
import {t} from '../../locales/i18n';
import {entryName} from '../../wording/entry_name';
import {change, readOnce} from '../changes';
import {useRead} from '../use_read';

// A `facet` is 'section' or 'draft', and an `entry` is a row of `useOutline`.
const WRITES = {
  section: {
    move: moveSection,
    rename: renameSection,
    renameAll: renameSections,
    remove: deleteSection,
  },
  draft: {
    move: moveDraft,
    rename: renameDraft,
    renameAll: renameDrafts,
    remove: deleteDraft,
  },
};

const ADD = {
  section: async (tx, projectId, name, draftId) =>
    (await addSections(tx, projectId, [name], undefined, draftId))[0],
  draft: addDraft,
  reader: (tx, projectId, name) => createReader(tx, {name}),
};

export const useOutline = (projectId, facet) =>
  useRead(readOutline, {projectId, facet});

export const loadDraftOutline = request => readOnce(readDraftOutline, request);

export const loadCurrentDraft = projectId =>
  readOnce(readCurrentDraft, {projectId});

// Adds a section, draft or reader. The result is its id. Undo is left to the
// picker, which also takes back what the entry was picked for.
export const addEntry = (facet, projectId, name, draftId) =>
  change(tx => ADD[facet](tx, projectId, name, draftId));

// Runs `job(tx, draftId)` in a `draft`, if one is given, which becomes current
// in the same change. One without an id is added first.
const changeIn = (draft, job, undo) =>
  change(
    async tx => {
      if (!draft || draft.isCurrent) {
        return job(tx, draft?.id);
      }
      const id = draft.id ?? (await addDraft(tx, draft.projectId, draft.name));
      await makeDraftCurrent(tx, draft.projectId, id);
      return job(tx, id);
    },
    {undo: draft ? t('outline.inDraft', {undo, name: draft.name}) : undo},
  );

// Each addition is `{name, index}`, and goes before the section now at `index`.
// They are in the drafts from `fromId` on, or else from the current one.
export const placeSections = (projectId, additions, {next, fromId}) =>
  changeIn(
    next,
    tx => insertSections(tx, projectId, additions, fromId),
    t('outline.added', {count: additions.length, name: additions[0].name}),
  );

export const cutEntry = (section, draft) =>
  changeIn(
    draft,
    (tx, draftId) => cutSection(tx, section.projectId, section.id, draftId),
    t('outline.cutDone', {name: section.name}),
  );

export const setDraftsOf = (section, bounds) =>
  change(tx => setSectionDrafts(tx, section.projectId, section.id, bounds), {
    undo: t('outline.draftsSet', {name: entryName('section', section)}),
  });

export const appendDraft = (projectId, name) =>
  change(tx => addDraft(tx, projectId, name), {
    undo: t('outline.added', {count: 1, name}),
  });

export const setCurrentDraft = draft =>
  change(tx => makeDraftCurrent(tx, draft.projectId, draft.id), {
    undo: t('outline.madeCurrent', {name: entryName('draft', draft)}),
  });

export const moveEntry = (facet, entry, index) =>
  change(tx => WRITES[facet].move(tx, entry.projectId, entry.id, index), {
    undo: t(index < entry.index ? 'outline.movedUp' : 'outline.movedDown', {
      name: entryName(facet, entry),
      count: Math.abs(index - entry.index),
    }),
  });

export const renameEntry = (facet, entry, name) =>
  change(tx => WRITES[facet].rename(tx, entry, name), {
    undo: t('outline.renamed', {name: entryName(facet, entry)}),
  });

// Each is `{entry, name}`.
export const renameEntries = (facet, renames, next) =>
  changeIn(
    next,
    tx => WRITES[facet].renameAll(tx, renames),
    t(`outline.${facet}.renumbered`, {count: renames.length}),
  );

// Its notes go to `home`, if there is one. `verb` is 'merge' or 'delete'.
export const removeEntry = (facet, entry, home, verb) =>
  change(tx => WRITES[facet].remove(tx, entry.projectId, entry.id, home?.id), {
    undo: t(`outline.${verb}d`, {
      name: entryName(facet, entry),
      home: entryName(facet, home),
    }),
  });

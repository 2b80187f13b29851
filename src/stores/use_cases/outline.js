import {
  addDraft,
  deleteDraft,
  makeDraftCurrent,
  moveDraft,
  renameDraft,
  renameDrafts,
} from '../../db/drafts';
import {readOutline} from '../../db/outline';
import {createReader} from '../../db/readers';
import {
  addSections,
  deleteSection,
  insertSections,
  moveSection,
  renameSection,
  renameSections,
} from '../../db/sections';
import {t} from '../../locales/i18n';
import {entryName} from '../../wording/entry_name';
import {change} from '../changes';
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
  section: async (tx, projectId, name) =>
    (await addSections(tx, projectId, [name]))[0],
  draft: addDraft,
  reader: (tx, projectId, name) => createReader(tx, {name}),
};

export const useOutline = (projectId, facet) =>
  useRead(readOutline, {projectId, facet});

// Adds a section, draft or reader. The result is its id. Undo is left to the
// picker, which also takes back what the entry was picked for.
export const addEntry = (facet, projectId, name) =>
  change(tx => ADD[facet](tx, projectId, name));

// Each addition is `{name, index}`, and goes before the section now at `index`.
export const placeSections = (projectId, additions) =>
  change(tx => insertSections(tx, projectId, additions), {
    undo: t('outline.added', {
      count: additions.length,
      name: additions[0].name,
    }),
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
export const renameEntries = (facet, renames) =>
  change(tx => WRITES[facet].renameAll(tx, renames), {
    undo: t(`outline.${facet}.renumbered`, {count: renames.length}),
  });

// Its notes go to `home`, if there is one. `verb` is 'merge' or 'delete'.
export const removeEntry = (facet, entry, home, verb) =>
  change(tx => WRITES[facet].remove(tx, entry.projectId, entry.id, home?.id), {
    undo: t(`outline.${verb}d`, {
      name: entryName(facet, entry),
      home: entryName(facet, home),
    }),
  });

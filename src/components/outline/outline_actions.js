import {t} from 'i18next';
import {
  addDraft,
  deleteDraft,
  makeDraftCurrent,
  moveDraft,
  renameDraft,
} from '../../db/drafts';
import {deleteSection, moveSection, renameSection} from '../../db/sections';
import {NONE} from '../../rules/filters';
import {change} from '../../stores/changes';
import {askForText, choose, openSheet} from '../sheets/open_sheet';
import {optionFor} from '../sheets/pickers';
import {offerAsCurrent} from './offer_as_current';

const KINDS = {
  section: {
    table: 'sections',
    field: 'name',
    move: moveSection,
    rename: renameSection,
    remove: deleteSection,
  },
  draft: {
    table: 'drafts',
    field: 'label',
    move: moveDraft,
    rename: renameDraft,
    remove: deleteDraft,
  },
};

// An outline is `{projectId, facet, entries}`: a project's sections or its drafts.
function askForName({facet}, props) {
  const {table, field} = KINDS[facet];
  return askForText({
    label: t(`outline.${facet}.name`),
    table,
    field,
    ...props,
  });
}

export async function addEntries(outline, index = outline.entries.length) {
  const {projectId, facet, entries} = outline;
  if (facet === 'section') {
    return openSheet('addSections', {projectId, index, count: entries.length});
  }
  const id = await askForName(outline, {
    title: t('outline.draft.add'),
    action: t('action.add'),
    initial: t('outline.draft.suggested', {number: entries.length + 1}),
    onSave: label => change(tx => addDraft(tx, projectId, label)),
  });
  return id && offerAsCurrent(projectId, id);
}

export const moveEntry = ({projectId, facet}, id, index) =>
  change(tx => KINDS[facet].move(tx, projectId, id, index));

const othersOf = (outline, entry) =>
  outline.entries.filter(other => other.id !== entry.id);

async function askForPlace(outline, entry, index) {
  const afterOthers = othersOf(outline, entry).map(({name}, at) => ({
    id: at + 1,
    title: t('outline.after', {place: at + 2, name}),
  }));
  const place = await choose({
    title: t('outline.moveTitle', entry),
    options: [{id: 0, title: t('outline.first')}, ...afterOthers],
    chosen: index,
  });
  return place !== undefined && moveEntry(outline, entry.id, place);
}

const rename = (outline, entry) =>
  askForName(outline, {
    title: t(`outline.${outline.facet}.rename`),
    initial: entry.name,
    onSave: name =>
      change(tx =>
        KINDS[outline.facet].rename(tx, outline.projectId, entry.id, name),
      ),
  });

// A merge is a delete whose notes must go to another section.
async function removeInto(outline, entry, verb, extraOptions) {
  const {projectId, facet} = outline;
  const others = othersOf(outline, entry);
  const homeId = await choose({
    title: t(`outline.${verb}Title`, {name: entry.name}),
    message: t(`outline.${verb}Message`, {count: entry.notes}),
    options: [...extraOptions, ...others.map(optionFor)],
  });
  if (homeId) {
    const home = others.find(other => other.id === homeId);
    await change(tx => KINDS[facet].remove(tx, projectId, entry.id, home?.id), {
      undo: t(`outline.${verb}d`, {name: entry.name, home: home?.name}),
    });
  }
}

export function entryActions(outline, entry) {
  const {projectId, facet, entries} = outline;
  const index = entries.findIndex(other => other.id === entry.id);
  const isSection = facet === 'section';
  const hasOthers = entries.length > 1;
  const action = (isOffered, title, icon, onPress) =>
    isOffered && {title: t(title), icon, onPress};
  return [
    action(!isSection && !entry.isCurrent, 'outline.makeCurrent', 'star', () =>
      change(tx => makeDraftCurrent(tx, projectId, entry.id)),
    ),
    action(true, 'action.rename', 'edit', () => rename(outline, entry)),
    action(index > 0, 'outline.moveUp', 'moveUp', () =>
      moveEntry(outline, entry.id, index - 1),
    ),
    action(index < entries.length - 1, 'outline.moveDown', 'moveDown', () =>
      moveEntry(outline, entry.id, index + 1),
    ),
    action(hasOthers, 'outline.moveTo', 'moveTo', () =>
      askForPlace(outline, entry, index),
    ),
    action(isSection, 'outline.insertBefore', 'insert', () =>
      addEntries(outline, index),
    ),
    action(isSection, 'outline.insertAfter', 'insert', () =>
      addEntries(outline, index + 1),
    ),
    action(isSection && hasOthers, 'outline.merge', 'merge', () =>
      removeInto(outline, entry, 'merge', []),
    ),
    {
      ...action(true, 'action.delete', 'delete', () =>
        removeInto(outline, entry, 'delete', [
          {id: NONE, title: t(`none.${facet}`)},
        ]),
      ),
      isDestructive: true,
    },
  ].filter(Boolean);
}

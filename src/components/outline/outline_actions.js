import {readCatalog} from '../../db/catalog';
import {
  addDraft,
  deleteDraft,
  makeDraftCurrent,
  moveDraft,
  renameDraft,
} from '../../db/drafts';
import {deleteSection, moveSection, renameSection} from '../../db/sections';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {NAME_FIELDS} from '../../rules/tables';
import {change, readOnce} from '../../stores/changes';
import {menuAction} from '../cells/menu_action';
import {askForText, choose, presentSheet} from '../sheets/prompts';
import {optionFor} from '../sheets/pickers';
import {offerAsCurrent} from './offer_as_current';

// `facet` is one of these, and `entry` a row of `readOutline`.
const KINDS = {
  section: {
    move: moveSection,
    rename: renameSection,
    remove: deleteSection,
  },
  draft: {
    move: moveDraft,
    rename: renameDraft,
    remove: deleteDraft,
  },
};

const othersOf = async (facet, {projectId, id}) =>
  (await readOnce(readCatalog, {projectId}))[facet].filter(
    other => other.id !== id,
  );

const askForName = (facet, props) =>
  askForText({
    label: t(`outline.${facet}.name`),
    ...NAME_FIELDS[facet],
    ...props,
  });

// New sections go at `index`, or else last, as a new draft always does.
export async function addEntries(facet, projectId, index) {
  const {length: count} = await othersOf(facet, {projectId});
  if (facet === 'section') {
    return presentSheet('addSections', {projectId, index, count});
  }
  const id = await askForName(facet, {
    title: t('outline.draft.add'),
    action: t('action.add'),
    initial: t('outline.draft.suggested', {number: count + 1}),
    onSave: label => change(tx => addDraft(tx, projectId, label)),
  });
  return id && offerAsCurrent(projectId, id);
}

export const moveEntry = (facet, {projectId, id}, index) =>
  change(tx => KINDS[facet].move(tx, projectId, id, index));

async function askForPlace(facet, entry) {
  const afterOthers = (await othersOf(facet, entry)).map(({name}, at) => ({
    id: at + 1,
    title: t('outline.after', {place: at + 2, name}),
  }));
  const place = await choose({
    title: t('outline.moveTitle', {name: entry.name}),
    options: [{id: 0, title: t('outline.first')}, ...afterOthers],
    chosen: entry.index,
  });
  return place !== undefined && moveEntry(facet, entry, place);
}

const rename = (facet, entry) =>
  askForName(facet, {
    title: t(`outline.${facet}.rename`),
    initial: entry.name,
    onSave: name => change(tx => KINDS[facet].rename(tx, entry, name)),
  });

// A merge is a delete whose notes must go to another section.
async function removeInto(facet, entry, verb) {
  const others = await othersOf(facet, entry);
  const nowhere =
    verb === 'delete' ? [{id: NONE, title: t(`none.${facet}`)}] : [];
  const homeId = await choose({
    title: t(`outline.${verb}Title`, {name: entry.name}),
    message: t(`outline.${verb}Message`, {count: entry.notes}),
    options: [...nowhere, ...others.map(optionFor)],
  });
  if (homeId) {
    const home = others.find(other => other.id === homeId);
    await change(
      tx => KINDS[facet].remove(tx, entry.projectId, entry.id, home?.id),
      {
        undo: t(`outline.${verb}d`, {name: entry.name, home: home?.name}),
      },
    );
  }
}

export function entryActions(facet, entry) {
  const {projectId, id, index, isLast} = entry;
  const isSection = facet === 'section';
  const hasOthers = index > 0 || !isLast;
  return [
    !isSection &&
      !entry.isCurrent &&
      menuAction('outline.makeCurrent', 'star', () =>
        change(tx => makeDraftCurrent(tx, projectId, id)),
      ),
    menuAction('action.rename', 'edit', () => rename(facet, entry)),
    index > 0 &&
      menuAction('outline.moveUp', 'moveUp', () =>
        moveEntry(facet, entry, index - 1),
      ),
    !isLast &&
      menuAction('outline.moveDown', 'moveDown', () =>
        moveEntry(facet, entry, index + 1),
      ),
    hasOthers &&
      menuAction('outline.moveTo', 'moveTo', () => askForPlace(facet, entry)),
    isSection &&
      menuAction('outline.insertBefore', 'insert', () =>
        addEntries(facet, projectId, index),
      ),
    isSection &&
      menuAction('outline.insertAfter', 'insert', () =>
        addEntries(facet, projectId, index + 1),
      ),
    isSection &&
      hasOthers &&
      menuAction('outline.merge', 'merge', () =>
        removeInto(facet, entry, 'merge'),
      ),
    {
      ...menuAction('action.delete', 'delete', () =>
        removeInto(facet, entry, 'delete'),
      ),
      isDestructive: true,
    },
  ].filter(Boolean);
}

import isEqual from 'lodash/isEqual';
import {renumber} from '../../intake/renumber';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {NAME_FIELDS} from '../../rules/tables';
import {loadCatalog} from '../../stores/use_cases/catalog';
import {
  appendDraft,
  moveEntry,
  removeEntry,
  renameEntry,
  setCurrentDraft,
} from '../../stores/use_cases/outline';
import {entryName} from '../../wording/entry_name';
import {menuAction} from '../cells/menu_action';
import {finderOf, optionFor} from '../sheets/pickers';
import {askForText, choose, presentSheet} from '../sheets/prompts';
import {
  askToCut,
  askWhichDraft,
  offerAsCurrent,
  suggestDraftName,
} from './which_draft';

// `facet` is 'section' or 'draft', and `entry` a row of `useOutline`.
// `visit` holds what the writer has settled since they opened the list.
// Each action reads the order afresh, since the list can be a change behind.
const loadEntries = async (facet, projectId) =>
  (await loadCatalog({projectId}))[facet];

const othersOf = ({id}, entries) => entries.filter(other => other.id !== id);

const askForName = (facet, props) =>
  askForText({
    label: t(`outline.${facet}.name`),
    ...NAME_FIELDS[facet],
    ...props,
  });

// They go at `index`, or else last.
async function askForSections(projectId, visit, index) {
  const catalog = await loadCatalog({projectId});
  visit.isSettingUp =
    catalog.section.length === 0 || (visit.isSettingUp && index === undefined);
  const {next, outline} = visit.isSettingUp
    ? {outline: catalog.section}
    : await askWhichDraft(projectId, visit);
  const fromId = visit.isSettingUp ? catalog.draft[0]?.id : undefined;
  return (
    outline &&
    presentSheet('addSections', {
      projectId,
      index,
      outline,
      drafts: {next, fromId},
    })
  );
}

export async function addEntries(facet, projectId, visit) {
  if (facet === 'section') {
    return askForSections(projectId, visit);
  }
  const id = await askForName(facet, {
    title: t('outline.draft.add'),
    action: t('action.add'),
    initial: suggestDraftName(await loadEntries(facet, projectId)),
    onSave: label => appendDraft(projectId, label),
  });
  return id && offerAsCurrent(projectId, id);
}

// Renumber skips the sections that today's outline lacks.
export const countedOf = entries =>
  entries.filter(({isToday = true}) => isToday);

export async function offerRenumbering(facet, projectId, visit) {
  const entries = countedOf(await loadEntries(facet, projectId));
  const names = entries.map(({name}) => name);
  const {next, outline} =
    facet === 'section' && !isEqual(names, renumber(names, true))
      ? await askWhichDraft(projectId, visit)
      : {outline: entries};
  return outline && presentSheet('renumber', {facet, entries: outline, next});
}

async function askForPlace(facet, entry, entries) {
  const others = othersOf(entry, entries);
  const find = finderOf(others);
  const afterOthers = others.map((other, at) => ({
    id: at + 1,
    title: t('outline.after', {place: at + 2, name: entryName(facet, other)}),
  }));
  const index = await choose({
    title: t('outline.moveTitle', {name: entryName(facet, entry)}),
    options: [{id: 0, title: t('outline.first')}, ...afterOthers],
    chosen: entry.index,
    // A number alone is a place, and a name is the one to go after.
    findIds: typed =>
      /^\d{1,3}\.?$/.test(typed)
        ? [parseInt(typed, 10) - 1]
        : find(typed).map(id => 1 + others.findIndex(other => other.id === id)),
    searchedText: ({id, title}) =>
      id ? entryName(facet, others[id - 1]) : title,
  });
  return index !== undefined && moveEntry(facet, entry, index);
}

const rename = (facet, entry) =>
  askForName(facet, {
    title: t(`outline.${facet}.rename`),
    initial: entry.name,
    onSave: name => renameEntry(facet, entry, name),
  });

const canCut = entry => entry.isToday && entry.draftCount > 0;

// A merge is a delete whose notes must go to another section.
async function askForHome(facet, entry, verb) {
  const others = othersOf(entry, await loadEntries(facet, entry.projectId));
  const instead = [
    canCut(entry) &&
      entry.fromDrafts > 0 && {
        id: 'cut',
        title: t('outline.cutInstead'),
        detail: t('outline.cutInsteadDetail'),
      },
    {id: NONE, title: t(`none.${facet}`)},
  ].filter(Boolean);
  const homeId = await choose({
    title: t(`outline.${verb}Title`, {name: entryName(facet, entry)}),
    message: t(`outline.${verb}Message`, {count: entry.notes}),
    options: [...(verb === 'delete' ? instead : []), ...others.map(optionFor)],
    findIds: finderOf(others),
  });
  if (homeId === 'cut') {
    await askToCut(entry);
  } else if (homeId) {
    const home = others.find(other => other.id === homeId);
    await removeEntry(facet, entry, home, verb);
  }
}

export function entryActions(facet, entry, visit) {
  const {projectId, index, isLast} = entry;
  const isSection = facet === 'section';
  const hasOthers = index > 0 || !isLast;
  const fromItsPlace = action => async () => {
    const entries = await loadEntries(facet, projectId);
    const at = entries.findIndex(({id}) => id === entry.id);
    return at >= 0 && action({...entry, index: at}, entries);
  };
  const moveBy = step =>
    fromItsPlace(
      (placed, entries) =>
        entries[placed.index + step] &&
        moveEntry(facet, placed, placed.index + step),
    );
  const insertAt = step =>
    fromItsPlace(placed =>
      askForSections(projectId, visit, placed.index + step),
    );
  return [
    !isSection &&
      !entry.isCurrent &&
      menuAction('outline.makeCurrent', 'star', () => setCurrentDraft(entry)),
    menuAction('action.rename', 'edit', () => rename(facet, entry)),
    index > 0 && menuAction('outline.moveUp', 'moveUp', moveBy(-1)),
    !isLast && menuAction('outline.moveDown', 'moveDown', moveBy(1)),
    hasOthers &&
      menuAction(
        'outline.moveTo',
        'moveTo',
        fromItsPlace((placed, entries) => askForPlace(facet, placed, entries)),
      ),
    isSection && menuAction('outline.insertBefore', 'insert', insertAt(0)),
    isSection && menuAction('outline.insertAfter', 'insert', insertAt(1)),
    isSection &&
      hasOthers &&
      menuAction('outline.merge', 'merge', () =>
        askForHome(facet, entry, 'merge'),
      ),
    canCut(entry) && menuAction('outline.cut', 'cut', () => askToCut(entry)),
    isSection &&
      entry.draftCount > 1 &&
      menuAction('outline.whichDrafts', 'draft', async () =>
        presentSheet('sectionDrafts', {
          section: entry,
          drafts: await loadEntries('draft', projectId),
        }),
      ),
    menuAction('action.delete', 'delete', () =>
      askForHome(facet, entry, 'delete'),
    ),
  ].filter(Boolean);
}

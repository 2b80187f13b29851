import {readCatalog} from '../../db/catalog';
import {addDraft} from '../../db/drafts';
import {createReader} from '../../db/readers';
import {addSections} from '../../db/sections';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {NAME_FIELDS, PRIORITIES} from '../../rules/tables';
import {change, readOnce} from '../../stores/changes';
import {entryName} from '../../utils/entry_name';
import {offerAsCurrent} from '../outline/offer_as_current';
import {choose} from './prompts';

const ADD = {
  section: async (tx, projectId, name) =>
    (await addSections(tx, projectId, [name]))[0],
  draft: addDraft,
  reader: (tx, projectId, name) => createReader(tx, {name}),
};

export const optionFor = entry => ({
  id: entry.id,
  title: entry.name,
  value: entry.isCurrent ? t('picker.current') : undefined,
});

export const nameIn = (catalog, facet, id) =>
  entryName(
    facet,
    catalog[facet].find(entry => entry.id === id),
  );

// Picks a section, draft or reader, or adds one on the spot. Resolves to its id,
// to null for none, and to undefined if the user backs out.
export async function pickEntry(facet, projectId, chosenId) {
  const entries = (await readOnce(readCatalog, {projectId}))[facet];
  const id = await choose({
    title: t(`picker.choose.${facet}`),
    options: [...entries.map(optionFor), {id: NONE, title: t(`none.${facet}`)}],
    chosen: chosenId === null ? NONE : chosenId,
    adding: {
      ...NAME_FIELDS[facet],
      label: t(`picker.find.${facet}`),
      onAdd: name => change(tx => ADD[facet](tx, projectId, name)),
    },
  });
  if (id === NONE) {
    return null;
  }
  if (facet === 'draft' && id && !entries.some(entry => entry.id === id)) {
    await offerAsCurrent(projectId, id);
  }
  return id;
}

export const priorityOptions = () =>
  PRIORITIES.map(id => ({id, title: t(`priority.${id}`)}));

export const pickPriority = chosen =>
  choose({title: t('priority.title'), options: priorityOptions(), chosen});

import {v7 as newId} from 'uuid';
import {LIMITS} from '../rules/limits';
import {cleanText} from '../rules/text';
import {codedError} from '../utils/errors';
import {sectionsOf} from './catalog';
import {saveName} from './core/form_edits';
import {saveRows} from './core/write';
import {removeInto} from './merges';

const SPACING = 1024;
const LARGEST_ORDER = 2 ** 31 - 1;

// Spreads `placed` over the gap before `others[index]`. Only when it is too
// narrow does every section get a new number.
function withOrders(others, index, placed) {
  const room = SPACING * (placed.length + 1);
  const after = others[index]?.order;
  const low = others[index - 1]?.order ?? (after ?? room) - room;
  const high = after ?? low + room;
  const step = Math.floor((high - low) / (placed.length + 1));
  if (step >= 1 && low >= -LARGEST_ORDER && high <= LARGEST_ORDER) {
    return placed.map((row, at) => ({...row, order: low + step * (at + 1)}));
  }
  const kept = others.map(({id}) => ({id}));
  return [...kept.slice(0, index), ...placed, ...kept.slice(index)].map(
    (row, at) => ({...row, order: SPACING * (at + 1)}),
  );
}

// `index` is the place of the first new section; by default they go last.
export async function addSections(tx, projectId, names, index = Infinity) {
  if (names.length > LIMITS.sectionsAtOnce) {
    throw codedError('too_many_sections', {limit: LIMITS.sectionsAtOnce});
  }
  const others = await sectionsOf(tx, projectId);
  const added = names.map(name => ({
    id: newId(),
    projectId,
    name: cleanText(name),
  }));
  await saveRows(
    tx,
    'sections',
    withOrders(others, Math.min(index, others.length), added),
  );
  return added.map(section => section.id);
}

export async function moveSection(tx, projectId, id, index) {
  const others = (await sectionsOf(tx, projectId)).filter(
    section => section.id !== id,
  );
  await saveRows(
    tx,
    'sections',
    withOrders(others, Math.min(index, others.length), [{id}]),
  );
}

export const renameSection = (tx, section, name) =>
  saveName(tx, 'section', section, name);

// With a `homeId` this is a merge. Without, the notes read as having no section.
export const deleteSection = (tx, projectId, id, homeId = null) =>
  removeInto(tx, 'sections', id, homeId);

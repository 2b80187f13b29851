import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import {v7 as newId} from 'uuid';
import {LIMITS} from '../rules/limits';
import {cleanText} from '../rules/text';
import {codedError} from '../utils/errors';
import {sectionsOf} from './catalog';
import {saveFormEdits, saveName} from './core/form_edits';
import {saveRows} from './core/write';
import {removeInto} from './merges';

const SPACING = 1024;
const LARGEST_ORDER = 2 ** 31 - 1;

// Spreads `rows` over the gap before `others[index]`. Null if it is too narrow.
function spreadOverGap(others, index, rows) {
  const room = SPACING * (rows.length + 1);
  const after = others[index]?.order;
  const low = others[index - 1]?.order ?? (after ?? room) - room;
  const high = after ?? low + room;
  const step = Math.floor((high - low) / (rows.length + 1));
  return step >= 1 && low >= -LARGEST_ORDER && high <= LARGEST_ORDER
    ? rows.map((row, at) => ({...row, order: low + step * (at + 1)}))
    : null;
}

// Puts each `{row, index}` before `others[index]`. The others are written only
// when a gap has run out.
function saveInPlace(tx, others, placed) {
  const gaps = mapValues(
    groupBy(placed, ({index}) => Math.min(index, others.length)),
    group => group.map(({row}) => row),
  );
  const spread = Object.entries(gaps).map(([index, rows]) =>
    spreadOverGap(others, Number(index), rows),
  );
  const respaced = () =>
    [
      ...others.flatMap(({id}, index) => [...(gaps[index] ?? []), {id}]),
      ...(gaps[others.length] ?? []),
    ].map((row, at) => ({...row, order: SPACING * (at + 1)}));
  return saveRows(
    tx,
    'sections',
    spread.every(Boolean) ? spread.flat() : respaced(),
  );
}

// Each addition is `{name, index}`, and goes before the section now at `index`.
export async function insertSections(tx, projectId, additions) {
  if (additions.length > LIMITS.sectionsAtOnce) {
    throw codedError('too_many_sections', {limit: LIMITS.sectionsAtOnce});
  }
  const placed = additions.map(({name, index = Infinity}) => ({
    row: {id: newId(), projectId, name: cleanText(name)},
    index,
  }));
  await saveInPlace(tx, await sectionsOf(tx, projectId), placed);
  return placed.map(({row}) => row.id);
}

// `index` is the place of the first new section; by default they go last.
export const addSections = (tx, projectId, names, index) =>
  insertSections(
    tx,
    projectId,
    names.map(name => ({name, index})),
  );

export async function moveSection(tx, projectId, id, index) {
  const sections = await sectionsOf(tx, projectId);
  if (sections[index]?.id !== id) {
    const others = sections.filter(section => section.id !== id);
    await saveInPlace(tx, others, [{row: {id}, index}]);
  }
}

// Each is `{entry, name}`: a section as it was seen, and its new name.
export const renameSections = (tx, renames) =>
  saveFormEdits(
    tx,
    'sections',
    renames.map(({entry, name}) => ({
      id: entry.id,
      seen: {name: entry.name},
      changes: {name},
    })),
  );

export const renameSection = (tx, section, name) =>
  saveName(tx, 'section', section, name);

// With a `homeId` this is a merge. Without, the notes read as having no section.
export const deleteSection = (tx, projectId, id, homeId = null) =>
  removeInto(tx, 'sections', id, homeId);

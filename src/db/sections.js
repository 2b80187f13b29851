import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import {v7 as newId} from 'uuid';
import {LIMITS} from '../rules/limits';
import {cleanText} from '../rules/text';
import {codedError} from '../utils/errors';
import {saveFormEdits} from './core/form_edits';
import {rowsById} from './core/rows';
import {saveRows} from './core/write';
import {readDraftOrder} from './draft_order';
import {removeInto} from './merges';
import {readSectionRows} from './outline_entries';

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
    ? rows.map(({row}, at) => ({...row, order: low + step * (at + 1)}))
    : null;
}

// Puts each `{row, index}` before `others[index]`. The others are written only
// when a gap has run out.
function saveInPlace(tx, others, placed) {
  const gaps = groupBy(placed, ({index}) => Math.min(index, others.length));
  const spread = Object.entries(gaps).map(([index, rows]) =>
    spreadOverGap(others, Number(index), rows),
  );
  const staying = others.map(({id}, index) => ({row: {id}, index}));
  const patches = spread.every(Boolean)
    ? spread.flat()
    : spreadOverGap([], 0, sortBy([...placed, ...staying], 'index'));
  return saveRows(tx, 'sections', patches);
}

const draftOf = ({drafts}, id) => drafts.find(draft => draft.id === id);

const currentOf = ({drafts}) => drafts.find(draft => draft.isCurrent);

// Each addition is `{name, index}`, and goes before the section now at `index`.
// They are in the given draft, or else the current one, and in those after it.
// A project's first sections are in every draft.
export async function insertSections(tx, projectId, additions, draftId) {
  if (additions.length > LIMITS.sectionsAtOnce) {
    throw codedError('too_many_sections', {limit: LIMITS.sectionsAtOnce});
  }
  const others = await readSectionRows(tx, projectId);
  const order = await readDraftOrder(tx, projectId);
  const addedIn = draftOf(order, draftId) ?? currentOf(order);
  const bounds = others.length > 0 && pickBy(order.storedBounds({addedIn}));
  const placed = additions.map(({name, index = Infinity}) => ({
    row: {id: newId(), projectId, name: cleanText(name), ...bounds},
    index,
  }));
  await saveInPlace(tx, others, placed);
  return placed.map(({row}) => row.id);
}

// `index` is the place of the first new section; by default they go last.
export const addSections = (tx, projectId, names, index, draftId) =>
  insertSections(
    tx,
    projectId,
    names.map(name => ({name, index})),
    draftId,
  );

export async function moveSection(tx, projectId, id, index) {
  const sections = await readSectionRows(tx, projectId);
  if (sections[index]?.id !== id) {
    const others = sections.filter(section => section.id !== id);
    await saveInPlace(tx, others, [{row: {id}, index}]);
  }
}

// `bounds` has the id, or null, of `addedIn`, `cutIn` or both.
export async function setSectionDrafts(tx, projectId, id, bounds) {
  const order = await readDraftOrder(tx, projectId);
  const rows = await readSectionRows(tx, projectId);
  const {addedIn, cutIn} = order.storedBounds(
    mapValues(bounds, draftId => draftOf(order, draftId)),
  );
  // A merged row that starts earlier would keep the section in those drafts.
  const merged = rows.find(row => row.id === id)?.merged ?? [];
  await saveRows(tx, 'sections', [
    {id, ...pick({addedIn, cutIn}, Object.keys(bounds))},
    ...(addedIn ? merged.map(row => ({id: row.id, addedIn})) : []),
  ]);
}

export const cutSection = (tx, projectId, id, draftId) =>
  setSectionDrafts(tx, projectId, id, {cutIn: draftId});

// What a row stores to have these `names`, which are by draft id: `name` is the
// last draft's. Merged and deleted drafts keep theirs, in case they come back.
function storedNames(row, names) {
  const name = Object.values(names).at(-1);
  const before = row.earlierNames ?? {};
  const earlierNames = {
    ...omit(before, Object.keys(names)),
    ...pickBy(names, other => other !== name),
  };
  return {
    ...(name !== row.name && {name}),
    ...(!isEqual(earlierNames, before) && {earlierNames}),
  };
}

// Each is `{entry, name}`: a section as it was seen, and its new name in the
// current draft. The other drafts keep the names that they have.
export async function renameSections(tx, renames) {
  const order = await readDraftOrder(tx, renames[0].entry.projectId);
  const current = currentOf(order);
  const ids = renames.map(({entry}) => entry.id);
  const rows = keyBy(await rowsById(tx, 'sections', ids), 'id');
  const edits = renames
    .map(({entry, name}) => ({entry, name: cleanText(name)}))
    .filter(({entry, name}) => name !== entry.name)
    .map(({entry, name}) => {
      const row = {name: entry.name, ...rows[entry.id]};
      const names = order.namesOf(row);
      return {
        id: entry.id,
        seen: {name: names[current?.id] === entry.name ? row.name : entry.name},
        changes: current
          ? storedNames(row, {...names, [current.id]: name})
          : {name},
      };
    });
  await saveFormEdits(tx, 'sections', edits);
}

export const renameSection = (tx, entry, name) =>
  renameSections(tx, [{entry, name}]);

// Makes a draft that is about to be added start as a copy of the last one, and
// not take over what a deleted or merged draft after that one had changed.
export async function carryOutlineOn(tx, projectId, order) {
  const rows = await readSectionRows(tx, projectId);
  const patches = rows.map(row => {
    const bounds = order.boundsOf(row);
    return {
      ...(bounds.isPastEnd && order.storedBounds(bounds)),
      ...(order.drafts.length > 0 && storedNames(row, order.namesOf(row))),
    };
  });
  await saveRows(
    tx,
    'sections',
    patches.flatMap((patch, at) =>
      isEmpty(patch) ? [] : {id: rows[at].id, ...patch},
    ),
  );
}

// With a `homeId` this is a merge. Without, the notes read as having no section.
export const deleteSection = (tx, projectId, id, homeId = null) =>
  removeInto(tx, 'sections', id, homeId);

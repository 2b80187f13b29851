import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import {hasSection} from '../rules/outline';
import {nameKey} from '../rules/text';
import {tellSectionsApart} from '../wording/namesakes';
import {readDraftOrder} from './draft_order';

// The live sections in order, each with the rows that were `merged` into it.
export async function readSectionRows(tx, projectId) {
  const rows = await tx.all(
    `SELECT id, num, name, "order", addedIn, cutIn, earlierNames, home
    FROM sections LEFT JOIN aliases USING (id)
    WHERE projectId = ? AND deletedAt IS NULL ORDER BY "order", id`,
    [projectId],
  );
  const [merged, live] = partition(rows, 'home');
  const mergedInto = groupBy(merged, 'home');
  return live.map(row => ({
    ...row,
    earlierNames: row.earlierNames ? JSON.parse(row.earlierNames) : undefined,
    merged: mergedInto[row.id] ?? [],
  }));
}

function namesFor(row, order, current) {
  if (!row.earlierNames || !current) {
    return {name: row.name};
  }
  const names = order.namesOf(row);
  const name = names[current.id];
  return {name, otherNames: pickBy(names, other => other !== name)};
}

// After Renumber, a cut "Chapter 9" stands beside today's.
function tellAllApart(sections) {
  const [cut, kept] = partition(sections, 'isCut');
  const keyOf = ({name}) => ` ${nameKey(name)}`;
  const counts = cut.length > 0 && countBy(sections, keyOf);
  const marked = cut.map(section =>
    counts[keyOf(section)] > 1
      ? {...section, apart: {by: 'cut', text: section.cutIn.name}}
      : section,
  );
  return sortBy([...tellSectionsApart(kept), ...marked], 'index');
}

// A project's sections and drafts, as its catalog lists them.
export async function readOutlineEntries(tx, projectId) {
  const [rows, order] = await Promise.all([
    readSectionRows(tx, projectId),
    readDraftOrder(tx, projectId),
  ]);
  const current = order.drafts.find(draft => draft.isCurrent);
  const sections = rows.map((row, index) => {
    const {addedIn, cutIn} = order.boundsOf(row);
    const bounds = {projectId, addedIn, cutIn};
    return {
      id: row.id,
      num: row.num,
      index,
      ...bounds,
      ...namesFor(row, order, current),
      isCut: cutIn !== null && cutIn.number <= current.number,
      isToday: !current || hasSection(bounds, current),
    };
  });
  return {section: tellAllApart(sections), draft: order.drafts};
}

import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import {STATE} from '../rules/note_states';
import {hasSection} from '../rules/outline';
import {outlineOf} from '../wording/outline';
import {numOf, readCatalog} from './catalog';
import {forEachValue} from './note_view';
import {readDraftsWithFeedback} from './readings';

// A project's sections or drafts, each with its counts of notes and readers.
export async function readOutline(tx, {projectId, facet}) {
  const catalog = await readCatalog(tx, {projectId});
  const rows = await tx.all(
    ...forEachValue(
      facet,
      [numOf(catalog.project)],
      table => `SELECT ${facet} AS num, count(*) AS notes,
        sum(state = ${STATE.open}) AS open, sum(state = ${STATE.praise}) AS praise,
        sum(draft > 0) AS fromDrafts, json_group_array(DISTINCT reader) AS readers
      FROM ${table} WHERE project = ? GROUP BY ${facet}`,
    ),
  );
  const rowsOf = groupBy(rows, 'num');
  return catalog[facet].map((entry, index, entries) => {
    const own = rowsOf[entry.num] ?? [];
    return {
      ...entry,
      notes: sumBy(own, 'notes'),
      open: sumBy(own, 'open'),
      praise: sumBy(own, 'praise'),
      fromDrafts: sumBy(own, 'fromDrafts'),
      readers: new Set(own.flatMap(row => JSON.parse(row.readers))).size,
      index,
      isLast: index === entries.length - 1,
      draftCount: catalog.draft.length,
    };
  });
}

// What a picker lists for a draft: its sections, those where it has notes, and
// those that are chosen already.
export async function readDraftOutline(tx, {projectId, draftId, chosenIds}) {
  const catalog = await readCatalog(tx, {projectId});
  const draft = catalog.draft.find(({id}) => id === draftId);
  const absent = catalog.section.filter(entry => !hasSection(entry, draft));
  const where = `project = ? AND draft = ? AND section IN (${absent.map(numOf)})`;
  const noted = await tx.all(
    ...forEachValue(
      'section',
      [numOf(catalog.project), draft?.num ?? null],
      table => `SELECT DISTINCT section FROM ${table} WHERE ${where}`,
    ),
  );
  const notedIds = absent
    .filter(({num}) => noted.some(({section}) => section === num))
    .map(({id}) => id);
  return outlineOf(catalog, draftId, new Set(notedIds.concat(chosenIds)));
}

// The catalog, its current draft if any, and whether that has feedback.
export async function readCurrentDraft(tx, {projectId}) {
  const catalog = await readCatalog(tx, {projectId});
  const current = catalog.draft.find(draft => draft.isCurrent);
  const read = await readDraftsWithFeedback(tx, catalog);
  return {catalog, current, hasFeedback: read.includes(current)};
}

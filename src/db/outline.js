import {STATE} from '../rules/note_states';
import {hasSection} from '../rules/outline';
import {outlineOf} from '../wording/outline';
import {readCatalog} from './catalog';
import {LIST} from './core/rows';
import {readDraftsWithFeedback} from './readings';

// A row for each note of a project; by section, one for each of its sections.
const notesBy = (facet, {project}) =>
  (facet === 'section' ? ['placements', 'spans'] : ['placements'])
    .map(
      table => `SELECT section, draft, reader, state FROM ${table}
      WHERE project = ${project?.num ?? 0}`,
    )
    .join(' UNION ALL ');

// A project's sections or drafts, each with its counts of notes and readers.
export async function readOutline(tx, {projectId, facet}) {
  const catalog = await readCatalog(tx, {projectId});
  const rows = await tx.all(
    `SELECT ${facet} AS num, count(*) AS notes, sum(state = ${STATE.open}) AS open,
      sum(state = ${STATE.praise}) AS praise, count(DISTINCT reader) AS readers,
      sum(draft > 0) AS fromDrafts
    FROM (${notesBy(facet, catalog)}) GROUP BY ${facet}`,
  );
  const counts = new Map(rows.map(row => [row.num, row]));
  return catalog[facet].map((entry, index, entries) => ({
    notes: 0,
    open: 0,
    praise: 0,
    readers: 0,
    ...entry,
    ...counts.get(entry.num),
    index,
    isLast: index === entries.length - 1,
    draftCount: catalog.draft.length,
  }));
}

// What a picker lists for a draft: its sections, those where it has notes, and
// those that are chosen already.
export async function readDraftOutline(tx, {projectId, draftId, chosenIds}) {
  const catalog = await readCatalog(tx, {projectId});
  const draft = catalog.draft.find(({id}) => id === draftId);
  const absent = catalog.section.filter(entry => !hasSection(entry, draft));
  const noted =
    draft && absent.length > 0
      ? await tx.all(
          `SELECT DISTINCT section FROM (${notesBy('section', catalog)})
          WHERE draft = ? AND section IN ${LIST}`,
          [draft.num, JSON.stringify(absent.map(({num}) => num))],
        )
      : [];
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

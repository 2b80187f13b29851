import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import min from 'lodash/min';
import sortedIndex from 'lodash/sortedIndex';
import {allows, NONE} from '../rules/filters';
import {withReaderAndDraft} from './catalog';
import {LIST} from './core/rows';

// Sorts after every id.
const NO_END = '~';

// For each draft that has later ones, the id of the first of them to be made.
function successorsOf(drafts) {
  const successors = new Map();
  for (const own of Object.values(groupBy(drafts, 'projectId'))) {
    for (let index = own.length - 2; index >= 0; index--) {
      const next = own[index + 1];
      successors.set(own[index], min([next.id, successors.get(next)]));
    }
  }
  return successors;
}

// A reading of a whole draft covers every section but those made after both the
// feedback and a later draft. Ids sort by time, so it reaches up to one id.
// For each project, this maps a reader to their furthest reach.
function reachesOf(catalog, readings) {
  const successors = successorsOf(catalog.draft);
  return mapValues(groupBy(readings, 'projectId'), own => {
    const reaches = new Map();
    for (const {id, draft, reader} of own) {
      const ends = [id, successors.get(draft) ?? NO_END, reaches.get(reader)];
      reaches.set(reader, ends.filter(Boolean).sort().at(-1));
    }
    return reaches;
  });
}

// The feedback that passes the draft and reader filters and meets `condition`.
// Of several that say the same, it gives the latest.
async function readFeedback(tx, catalog, filters, condition = 'true') {
  const {draft, reader} = filters;
  const byDraft = draft.length > 0 && !draft.includes(NONE);
  const rows = await tx.all(
    `SELECT projectId, readerId, draftId, sectionId, readAll, max(id) AS id
    FROM sessions WHERE projectId IN ${LIST} AND deletedAt IS NULL
      AND ${condition} ${byDraft ? `AND draftId IN ${LIST}` : ''}
    GROUP BY projectId, readerId, draftId, sectionId, readAll`,
    [
      catalog.projects.map(project => project.id),
      ...(byDraft ? [draft] : []),
    ].map(list => JSON.stringify(list)),
  );
  return withReaderAndDraft(catalog, rows)
    .filter(
      item => allows(draft, item.draft?.id) && allows(reader, item.reader?.id),
    )
    .map(item => ({...item, reader: item.reader?.num ?? 0}));
}

// The readers of any feedback that passes the section, draft and reader filters,
// whether or not it has notes.
export async function readRespondents(tx, catalog, filters) {
  const live = new Set(catalog.section.map(section => section.id));
  const feedback = await readFeedback(tx, catalog, filters);
  return feedback
    .filter(({sectionId}) =>
      allows(filters.section, live.has(sectionId) ? sectionId : null),
    )
    .map(item => item.reader);
}

// Who read what, as the feedback itself records it, notes aside. It heeds the
// draft and reader filters. A section is a catalog's entry, or null for "No
// section", and a reader is a `num`, or 0 for the unknown one.
export async function readCoverage(tx, catalog, filters) {
  const feedback = await readFeedback(
    tx,
    catalog,
    filters,
    '(readAll OR sectionId IS NOT NULL)',
  );
  const readings = feedback.filter(item => item.readAll);
  const everyone = new Set(readings.map(item => item.reader));
  const wholeDrafts = new Set(readings.map(item => item.draft));
  const reaches = reachesOf(catalog, readings);
  const ends = mapValues(reaches, own => [...own.values()].sort());
  const chosen = new Set(feedback.map(item => item.sectionId));

  const covers = (reader, section) =>
    section
      ? reaches[section.projectId]?.get(reader) >= section.id
      : everyone.has(reader);

  function countWholeReaders(section) {
    const own = ends[section?.projectId] ?? [];
    return section ? own.length - sortedIndex(own, section.id) : everyone.size;
  }

  function wholeReaders(sectionIds = []) {
    const sections = catalog.section.filter(({id}) => sectionIds.includes(id));
    return allows(sectionIds, NONE)
      ? [...everyone]
      : [...everyone].filter(reader => sections.some(s => covers(reader, s)));
  }

  return {
    // Whether this reader's reading of a whole draft covers a section.
    covers,
    countWholeReaders,
    isReadWhole: draft => wholeDrafts.has(draft),
    // Those whose reading of a whole draft passes a section filter.
    wholeReaders,
    // Whether a feedback is set to this section, or a whole reading covers it.
    isRead: section =>
      countWholeReaders(section) > 0 || chosen.has(section?.id),
  };
}

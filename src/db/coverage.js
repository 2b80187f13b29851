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

// Who read what, as the feedback itself records it, notes aside. It heeds the
// draft and reader filters. A section is a catalog's entry, or null for "No
// section", and a reader is a `num`, or 0 for the unknown one.
export async function readCoverage(tx, catalog, filters) {
  const rows = await tx.all(
    `SELECT projectId, readerId, draftId, sectionId, readAll, max(id) AS id
    FROM sessions WHERE projectId IN ${LIST} AND deletedAt IS NULL
    GROUP BY projectId, readerId, draftId, sectionId, readAll`,
    [JSON.stringify(catalog.projects.map(project => project.id))],
  );
  const feedback = withReaderAndDraft(catalog, rows)
    .filter(({draft}) => allows(filters.draft, draft?.id))
    .filter(({reader}) => allows(filters.reader, reader?.id))
    .map(item => ({...item, reader: item.reader?.num ?? 0}));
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
    // They, and those with any other feedback that passes it.
    readers: (sectionIds = []) => [
      ...wholeReaders(sectionIds),
      ...feedback
        .filter(item => allows(sectionIds, item.sectionId))
        .map(item => item.reader),
    ],
    // Whether a feedback is set to this section, or a whole reading covers it.
    // In a work with no sections, any feedback reads the whole.
    isRead: section =>
      countWholeReaders(section) > 0 ||
      chosen.has(section?.id) ||
      (catalog.section.length === 0 && feedback.length > 0),
  };
}

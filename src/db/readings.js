// Who read what. Someone read a section of a draft if they have a note there,
// their feedback is set to it or lists it, or they read all of a draft that had
// it. Every "of N" comes from here.
//
// A section is a catalog's entry, or null for "No section". A reader is a `num`,
// or 0 for the unknown one.
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import memoize from 'lodash/memoize';
import {allows} from '../rules/filters';
import {hasSection} from '../rules/outline';
import {homeId, withReaderAndDraft} from './catalog';
import {LIST} from './core/rows';

const HAS_NOTES =
  'EXISTS (SELECT 1 FROM notes WHERE sessionId = s.id AND deletedAt IS NULL)';

const projectsOf = catalog => JSON.stringify(catalog.projects.map(p => p.id));

const wholeCovers = ({projectId, draft}, section) =>
  !section || (projectId === section.projectId && hasSection(section, draft));

// Whether a reading takes in anything that a section filter lets through.
function coversChosen(catalog, sectionIds) {
  const chosen = new Set(
    [...catalog.section, null].filter(one => allows(sectionIds, one?.id)),
  );
  const wholes = sectionIds.length > 0 ? [...chosen] : [null];
  return reading =>
    reading.sections.some(section => chosen.has(section)) ||
    (reading.readAll && wholes.some(section => wholeCovers(reading, section)));
}

// What the feedback that passes the section, draft and reader filters records
// beside its notes, as `{projectId, reader, draft, readAll, sections}`. A deleted
// reader is the unknown one only where they left notes.
export async function readReadings(tx, catalog, filters = {}) {
  const {section = [], draft = [], reader = []} = filters;
  const rows = await tx.all(
    `SELECT DISTINCT projectId, readerId, draftId, sectionId, readAll,
      readSections, readerId IS NULL OR ${HAS_NOTES} AS needsNoReader
    FROM sessions s WHERE projectId IN ${LIST} AND deletedAt IS NULL
      AND (readAll OR sectionId IS NOT NULL OR readSections <> '[]')`,
    [projectsOf(catalog)],
  );
  const sections = keyBy(catalog.section, 'id');
  return withReaderAndDraft(catalog, rows)
    .filter(row => row.reader || row.needsNoReader)
    .filter(
      row => allows(draft, row.draft?.id) && allows(reader, row.reader?.id),
    )
    .map(row => ({
      projectId: row.projectId,
      reader: row.reader?.num ?? 0,
      draft: row.draft,
      readAll: row.readAll === 1,
      sections: [row.sectionId, ...JSON.parse(row.readSections ?? '[]')]
        .map(id => sections[homeId(catalog, id)])
        .filter(Boolean),
    }))
    .filter(coversChosen(catalog, section));
}

// Returns a function from a section to those who read all of a draft that had
// it. Sections that are in the same drafts share one set.
function wholeReadersBy(readings) {
  const whole = readings.filter(reading => reading.readAll);
  const rounds = Object.values(groupBy(whole, r => r.draft?.id ?? r.projectId));
  const readersIn = memoize(
    places => new Set(places.flatMap(at => rounds[at].map(r => r.reader))),
    String,
  );
  return section =>
    readersIn(
      [...rounds.keys()].filter(at => wholeCovers(rounds[at][0], section)),
    );
}

// Each of `notes` is `{reader, sections}`, with sections by `num`. In the
// result, `readers` is the set of all who read anything.
export function whoRead(catalog, readings, notes = []) {
  const wholeReadersOf = wholeReadersBy(readings);
  const readers = new Set(readings.map(reading => reading.reader));
  const inPart = new Map([[0, new Set()]]);
  catalog.section.forEach(({num}) => inPart.set(num, new Set()));
  for (const {reader, sections} of readings) {
    sections.forEach(({num}) => inPart.get(num).add(reader));
  }
  for (const {reader, sections} of notes) {
    readers.add(reader);
    sections.forEach(num => inPart.get(num)?.add(reader));
  }
  const partReadersOf = section => inPart.get(section?.num ?? 0);

  function countOf(section) {
    const whole = wholeReadersOf(section);
    const others = [...partReadersOf(section)].filter(one => !whole.has(one));
    return whole.size + others.length;
  }

  // Whether what was once said of a section could have been said again: `read`,
  // `unread`, or `cut` if `draft` lacks it. A remark on none of a work's
  // sections is re-read only with the whole.
  function fateOf(section, draft) {
    if (!section && catalog.section.length > 0) {
      return wholeReadersOf(null).size > 0 ? 'read' : 'unread';
    }
    if (countOf(section) > 0) {
      return 'read';
    }
    return section && !hasSection(section, draft) ? 'cut' : 'unread';
  }

  const hasRead = (reader, section) =>
    wholeReadersOf(section).has(reader) || partReadersOf(section).has(reader);

  return {readers, readersOf: () => readers, countOf, fateOf, hasRead};
}

// The drafts that anyone has read, in order.
export async function readDraftsWithFeedback(tx, catalog) {
  const [noted, readings] = await Promise.all([
    tx.all(
      `SELECT id FROM drafts d WHERE projectId IN ${LIST} AND EXISTS (
        SELECT 1 FROM sessions s
        WHERE draftId = d.id AND deletedAt IS NULL AND ${HAS_NOTES})`,
      [projectsOf(catalog)],
    ),
    readReadings(tx, catalog),
  ]);
  const ids = new Set([
    ...noted.map(({id}) => homeId(catalog, id)),
    ...readings.map(({draft}) => draft?.id),
  ]);
  return catalog.draft.filter(({id}) => ids.has(id));
}

// Who read what. Someone read a section of a draft if they have a note there,
// their feedback is set to it or lists it, or they read all of a draft that had
// it. Every "of N" comes from here.
//
// A section is a catalog's entry, or null for "No section". A reader is a `num`,
// or 0 for the unknown one.
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import memoize from 'lodash/memoize';
import stubTrue from 'lodash/stubTrue';
import {allows} from '../rules/filters';
import {hasSection} from '../rules/outline';
import {homeId, numOf, withReaderAndDraft} from './catalog';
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
// beside its notes, as `{projectId, reader, draft, readAll, sections}`. One whose
// reader is unknown or deleted counts only while it has notes.
export async function readReadings(tx, catalog, filters = {}) {
  const {section = [], draft = [], reader = []} = filters;
  const rows = await tx.all(
    `SELECT DISTINCT projectId, readerId, draftId, sectionId, readAll,
      readSections, ${HAS_NOTES} AS hasNotes
    FROM sessions s WHERE projectId IN ${LIST} AND deletedAt IS NULL
      AND (readAll OR sectionId IS NOT NULL OR readSections <> '[]')`,
    [projectsOf(catalog)],
  );
  const sections = keyBy(catalog.section, 'id');
  return withReaderAndDraft(catalog, rows)
    .filter(row => row.reader || row.hasNotes)
    .filter(
      row => allows(draft, row.draft?.id) && allows(reader, row.reader?.id),
    )
    .map(row => ({
      projectId: row.projectId,
      reader: numOf(row.reader),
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
  const rounds = Object.values(
    groupBy(whole, ({projectId, draft}) => draft?.id ?? projectId),
  );
  const roundsOf = groupBy(rounds, '0.projectId');
  const readersIn = memoize(
    some => new Set(some.flat().map(reading => reading.reader)),
    some => some.map(([first]) => first.draft?.id ?? first.projectId).join(),
  );
  return memoize(section =>
    readersIn(
      (section ? (roundsOf[section.projectId] ?? []) : rounds).filter(
        ([first]) => wholeCovers(first, section),
      ),
    ),
  );
}

const NO_NOTES = {places: [], distinct: []};

// A note of a `tally` (db/tally.js) shows that its reader read its sections, if
// `keep` takes it. In the result, `readers` is the set of all who read anything.
export function whoRead(catalog, readings, tally = NO_NOTES, keep = stubTrue) {
  const wholeReadersOf = wholeReadersBy(readings);
  const readers = new Set(
    [...readings, ...tally.distinct.filter(keep)].map(({reader}) => reader),
  );
  const places = keyBy(tally.places, 'num');
  const listed = memoize(() => new Set());
  for (const {reader, sections} of readings) {
    sections.forEach(({num}) => listed(num).add(reader));
  }
  const readersOfPart = memoize(num => {
    const found = listed(num);
    // Once everyone is found, the other notes can add nobody.
    places[num]?.groups.some(({notes}) => {
      notes.forEach(note => keep(note) && found.add(note.reader));
      return found.size === readers.size;
    });
    return found;
  });
  const inPart = section => readersOfPart(numOf(section));

  function countOf(section) {
    const whole = wholeReadersOf(section);
    let count = whole.size;
    inPart(section).forEach(reader => (count += whole.has(reader) ? 0 : 1));
    return count;
  }

  // Whether what was once said of a section could have been said again: `read`,
  // `unread`, or `cut` if `draft` lacks it. A remark on none of a work's
  // sections is re-read only with the whole.
  function fateOf(section, draft) {
    if (!section && catalog.section.length > 0) {
      return wholeReadersOf(null).size > 0 ? 'read' : 'unread';
    }
    if (wholeReadersOf(section).size + inPart(section).size > 0) {
      return 'read';
    }
    return section && !hasSection(section, draft) ? 'cut' : 'unread';
  }

  const hasRead = (reader, section) =>
    wholeReadersOf(section).has(reader) || inPart(section).has(reader);

  return {readers, countOf, fateOf, hasRead};
}

// The drafts that anyone has read, in order.
export async function readDraftsWithFeedback(tx, catalog) {
  const hasFeedback = condition => `EXISTS (SELECT 1 FROM sessions s
    WHERE draftId = d.id AND deletedAt IS NULL AND ${condition})`;
  const rows = await tx.all(
    `SELECT id, ${hasFeedback(HAS_NOTES)} AS hasNotes FROM drafts d
    WHERE projectId IN ${LIST} AND ${hasFeedback('true')}`,
    [projectsOf(catalog)],
  );
  const noted = rows.filter(row => row.hasNotes);
  const readings =
    noted.length < rows.length ? await readReadings(tx, catalog) : [];
  const ids = new Set([
    ...noted.map(({id}) => homeId(catalog, id)),
    ...readings.map(({draft}) => draft?.id),
  ]);
  return catalog.draft.filter(({id}) => ids.has(id));
}

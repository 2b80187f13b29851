import sortBy from 'lodash/sortBy';
import {FACETS} from '../rules/filters';
import {STATE} from '../rules/note_states';
import {countAgreement} from './agreement';
import {withReaderAndDraft} from './catalog';
import {LIST} from './core/rows';
import {describeNotes} from './note_details';

// Those who gave the work feedback, as they were added, so that a reader has one
// number under any filter.
async function readRespondents(tx, catalog, filters) {
  const rows = await tx.all(
    `SELECT DISTINCT readerId FROM sessions
    WHERE projectId IN ${LIST} AND deletedAt IS NULL`,
    [JSON.stringify(catalog.projects.map(project => project.id))],
  );
  const ids = new Set([
    ...withReaderAndDraft(catalog, rows).map(row => row.reader?.id),
    ...filters.reader,
  ]);
  return sortBy(
    catalog.reader.filter(reader => ids.has(reader.id)),
    'id',
  );
}

// The first `limit` of these notes in the order of the work, as cards show them.
// `shownIn` are the sections of each that pass the filters, in order.
async function readList(tx, catalog, places, notes, limit) {
  const placed = notes.map(({num, rank, sections}) => ({
    num,
    rank,
    at: sortBy(
      sections.map(section => places.get(section)),
      'place',
    ),
  }));
  const first = new Map(
    sortBy(placed, ({at}) => at[0].place, 'rank')
      .slice(0, limit)
      .map(({num, at}) => [num, at.map(({section}) => section)]),
  );
  const described =
    first.size === 0
      ? []
      : await describeNotes(
          tx,
          catalog,
          `SELECT * FROM placements WHERE note IN ${LIST}`,
          [JSON.stringify([...first.keys()])],
          {orderBy: 'p.rank, p.id', extras: {num: 'p.note'}},
        );
  return {
    isShortened: first.size < notes.length,
    notes: described.map(note => ({...note, shownIn: first.get(note.num)})),
  };
}

// Everything that a shared plan says, with at most `limit` notes in each list.
// Without `withNotes`, the only notes are those that won't change while the rest
// of their tag will. `filters` holds entries, with null for "none".
export async function readPlan(tx, {limit, withNotes = false, ...view}) {
  const {agreement, catalog, filters, tally, passing} = await countAgreement(
    tx,
    view,
  );
  const underDeclinedTag = new Set(
    agreement.cards
      .filter(card => card.isDeclined)
      .flatMap(card => tally.byTag.get(card.tag.id)),
  );
  const isListed = note =>
    (withNotes ||
      (note.state === STATE.declined && !underDeclinedTag.has(note))) &&
    (!passing || passing.has(note.num));
  const listed = tally.notes.filter(isListed);
  const listOf = state =>
    readList(
      tx,
      catalog,
      tally.places,
      listed.filter(note => note.state === STATE[state]),
      limit,
    );
  const [readers, open, declined, praise] = await Promise.all([
    readRespondents(tx, catalog, filters),
    ...['open', 'declined', 'praise'].map(listOf),
  ]);
  const entriesOf = facet =>
    filters[facet].map(
      id => catalog[facet].find(entry => entry.id === id) ?? null,
    );
  return {
    title: catalog.project?.title ?? '',
    withSubprojects: catalog.projects.length > 1,
    filters: {
      ...filters,
      ...Object.fromEntries(FACETS.map(facet => [facet, entriesOf(facet)])),
    },
    readers,
    outline: catalog.section,
    agreement,
    open,
    declined,
    praise,
  };
}

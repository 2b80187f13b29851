import flatMap from 'lodash/flatMap';
import sortBy from 'lodash/sortBy';
import {FACETS} from '../rules/filters';
import {STATE} from '../rules/note_states';
import {namerFor} from '../wording/agreement_text';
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

// The first `limit` notes that `isListed(note, num)` takes, in the order of the
// work and as cards show them. `shownIn` are the sections of each among `groups`.
async function readList(tx, catalog, groups, isListed, limit) {
  const shownIn = new Map();
  for (const {section, notes, nums} of groups) {
    nums.forEach((num, at) => {
      if (isListed(notes[at], num)) {
        shownIn.set(num, (shownIn.get(num) ?? new Set()).add(section));
      }
    });
  }
  const first = [...shownIn.keys()].slice(0, limit);
  const described =
    first.length === 0
      ? []
      : await describeNotes(
          tx,
          catalog,
          `SELECT * FROM placements WHERE note IN ${LIST}`,
          [JSON.stringify(first)],
          {orderBy: 'p.rank, p.id', extras: {num: 'p.note'}},
        );
  return {
    isShortened: first.length < shownIn.size,
    notes: described.map(note => ({
      ...note,
      shownIn: [...shownIn.get(note.num)],
    })),
  };
}

// Everything that a shared plan says, with at most `limit` notes in each list.
// Without `withNotes`, the only notes are those that won't change while the rest
// of their tag will. `filters` holds entries, with null for "none".
export async function readPlan(tx, {limit, withNotes = false, ...view}) {
  const {agreement, catalog, filters, tags, places} = await countAgreement(
    tx,
    view,
  );
  const groups = flatMap(places, 'groups');
  const underDeclinedTag = new Set(
    agreement.cards
      .filter(card => card.isDeclined && !withNotes)
      .flatMap(card => tags.get(card.tag.id).groups)
      .flatMap(group => group.nums),
  );
  const listOf = state =>
    readList(
      tx,
      catalog,
      withNotes || state === 'declined' ? groups : [],
      (note, num) =>
        note.state === STATE[state] &&
        note.isShown &&
        !underDeclinedTag.has(num),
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
    named: namerFor(catalog, filters),
    agreement,
    open,
    declined,
    praise,
  };
}

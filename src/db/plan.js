import sortBy from 'lodash/sortBy';
import {FACETS} from '../rules/filters';
import {namerFor} from '../wording/agreement_text';
import {countAgreement} from './agreement';
import {withReaderAndDraft} from './catalog';
import {LIST} from './core/rows';
import {readNoteList} from './note_list';

const EVERY_NOTE = 2 ** 31;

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

// Everything that a shared plan says, with at most `limit` notes in each list.
// Without `withNotes`, the only notes are those that won't change while the rest
// of their tag will. `filters` holds entries, with null for "none".
export async function readPlan(tx, {limit = EVERY_NOTE, withNotes, ...view}) {
  const {agreement, catalog, filters} = await countAgreement(tx, {
    ...view,
    isWhole: true,
  });
  const declinedTags = agreement.cards.filter(card => card.isDeclined);
  const isListed = note =>
    withNotes || !declinedTags.some(card => note.tags.includes(card.tag));
  async function notesThatAre(status) {
    const {shown = 0, notes = []} =
      withNotes || status === 'declined'
        ? await readNoteList(tx, {
            ...view,
            groupBy: 'section',
            within: {status},
            count: limit,
          })
        : {};
    return {isShortened: shown > limit, notes: notes.filter(isListed)};
  }
  const [readers, open, declined, praise] = await Promise.all([
    readRespondents(tx, catalog, filters),
    ...['open', 'declined', 'praise'].map(notesThatAre),
  ]);
  const named = namerFor(catalog, filters);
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
    named,
    agreement,
    open,
    declined,
    praise,
  };
}

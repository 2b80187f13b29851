// What a tag's own screen says of it. A view is as db/note_list.js takes it,
// pinned `within` one tag.
import partition from 'lodash/partition';
import {liveFilters, scopeOf} from '../rules/filters';
import {namerFor} from '../wording/agreement_text';
import {cardOf, detailsOf} from './agreement_cards';
import {numOf, readCatalog} from './catalog';
import {noteConditions} from './conditions';
import {readFixFields} from './fixes';
import {readReadings, whoRead} from './readings';
import {isPraise, readTally} from './tally';

async function resolveView(tx, {within, ...view}) {
  const catalog = await readCatalog(tx, view);
  const filters = liveFilters(catalog, view.filters);
  for (const facet of ['section', 'draft']) {
    filters[facet] = within[facet].length > 0 ? within[facet] : filters[facet];
  }
  return {catalog, filters, key: within.tag[0]};
}

// The tag's card, with its fixes' `fields`, its `likers` as entries, the readers
// that it is counted `of`, and how many of those are `silent` on the sections chosen.
export async function readTagSummary(tx, view) {
  const {catalog, filters, key} = await resolveView(tx, view);
  const {where, params} = noteConditions(catalog, scopeOf(filters));
  const [{tags}, writers, readings, fields] = await Promise.all([
    readTally(tx, catalog, filters, {
      keys: [key],
      named: namerFor(catalog, filters),
    }),
    tx.all(`SELECT DISTINCT reader FROM placements WHERE ${where}`, params),
    readReadings(tx, catalog, filters),
    readFixFields(tx, catalog, key),
  ]);
  const {readers} = whoRead(catalog, readings);
  writers.forEach(({reader}) => readers.add(reader));
  const tag = tags.get(key);
  const praise = tag.notes.filter(isPraise);
  const likers = new Set(praise.map(note => note.reader));
  const card = cardOf(tag, readers.size);
  return {
    ...card,
    ...detailsOf(tag, card),
    of: readers.size,
    silent: filters.section.length > 0 ? readers.size - writers.length : 0,
    likers: [...catalog.reader, null].filter(one => likers.has(numOf(one))),
    hidesPraise: praise.some(note => !note.isShown),
    fields,
  };
}

// The ids of the tag's open notes: its `own`, and those `shared` with `others`.
export async function readOpenNotesOfTag(tx, view) {
  const {catalog, filters, key} = await resolveView(tx, view);
  const {where, params} = noteConditions(catalog, filters, {
    tag: [key],
    status: 'open',
  });
  const rows = await tx.all(
    `SELECT id, (SELECT json_group_array(tag) FROM taggings
      WHERE note = p.note AND tag <> ?) AS tags
    FROM placements p WHERE ${where}`,
    [key, ...params],
  );
  const [own, shared] = partition(rows, row => row.tags === '[]');
  const keys = new Set(shared.flatMap(row => JSON.parse(row.tags)));
  return {
    own: own.map(row => row.id),
    shared: shared.map(row => row.id),
    others: catalog.tag.filter(({id}) => keys.has(id)),
  };
}

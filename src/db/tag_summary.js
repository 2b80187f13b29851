// What a tag's own screen says of it. A view is as db/note_list.js takes it,
// pinned `within` one tag.
import partition from 'lodash/partition';
import {liveFilters, scopeOf} from '../rules/filters';
import {countTag} from './agreement_cards';
import {readCatalog} from './catalog';
import {noteConditions} from './conditions';
import {readFixFields} from './fixes';
import {readReadings, whoRead} from './readings';
import {readersOf, readPassing, readTally} from './tally';

async function resolveView(tx, {within, ...view}) {
  const catalog = await readCatalog(tx, view);
  const filters = liveFilters(catalog, view.filters);
  for (const facet of ['section', 'draft']) {
    filters[facet] = within[facet].length > 0 ? within[facet] : filters[facet];
  }
  return {catalog, filters, tag: within.tag[0]};
}

// The tag's card, with its fixes' `fields`, its `likers` as entries, the readers
// that it is counted `of`, and how many of those are `silent` on the sections chosen.
export async function readTagSummary(tx, view) {
  const {catalog, filters, tag} = await resolveView(tx, view);
  const scope = scopeOf(filters);
  const {where, params} = noteConditions(catalog, scope);
  const [{byTag, places}, passing, writers, readings, fields] =
    await Promise.all([
      readTally(tx, catalog, {...scope, tag: [tag]}),
      readPassing(tx, catalog, filters, {tag: [tag]}),
      tx.all(`SELECT DISTINCT reader FROM placements WHERE ${where}`, params),
      readReadings(tx, catalog, scope),
      readFixFields(tx, catalog, tag),
    ]);
  const {readers} = whoRead(
    catalog,
    readings,
    writers.map(({reader}) => ({reader, sections: []})),
  );
  const {card, praise} = countTag(byTag.get(tag) ?? [], {
    passing,
    places,
    readers: readers.size,
  });
  const likers = readersOf(praise);
  return {
    ...card,
    of: readers.size,
    silent: scope.section.length > 0 ? readers.size - writers.length : 0,
    likers: [...catalog.reader, null].filter(one => likers.has(one?.num ?? 0)),
    hidesPraise: praise.some(note => !passing.has(note.num)),
    fields,
  };
}

// The ids of the tag's open notes: its `own`, and those `shared` with `others`.
export async function readOpenNotesOfTag(tx, view) {
  const {catalog, filters, tag} = await resolveView(tx, view);
  const {where, params} = noteConditions(catalog, filters, {
    tag: [tag],
    status: 'open',
  });
  const rows = await tx.all(
    `SELECT id, (SELECT json_group_array(tag) FROM taggings
      WHERE note = p.note AND tag <> ?) AS tags
    FROM placements p WHERE ${where}`,
    [tag, ...params],
  );
  const [own, shared] = partition(rows, row => row.tags === '[]');
  const keys = new Set(shared.flatMap(row => JSON.parse(row.tags)));
  return {
    own: own.map(row => row.id),
    shared: shared.map(row => row.id),
    others: catalog.tag.filter(({id}) => keys.has(id)),
  };
}

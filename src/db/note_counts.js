import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import {NONE} from '../rules/filters';
import {RANKS, STATES} from '../rules/note_states';
import {readCatalog} from './catalog';
import {noteConditions} from './conditions';
import {sectionsToList} from './note_groups';
import {countBy, countNotes, resolveView} from './note_view';
import {readReadings} from './readings';

// The filters that take one value, with the column that stores its place.
const CHOICES = {
  status: {column: 'state', values: STATES},
  priority: {column: 'rank', values: RANKS},
};

// What each value of one filter would show, given the other filters and the
// search. A reader `hasRead` something that passes, perhaps as they `readAll`.
export async function readFilterCounts(tx, {facet, ...view}) {
  const resolved = await resolveView(tx, view);
  const {catalog, filters, draft, conditions} = resolved;
  const {column = facet, values} = CHOICES[facet] ?? {};
  const countsOf = await countBy(tx, column, conditions({[facet]: null}));
  if (values) {
    return values.map((id, place) => ({id, notes: countsOf(place).all}));
  }
  const readings =
    facet === 'reader'
      ? await readReadings(tx, catalog, {...filters, reader: []})
      : [];
  const readingsOf = groupBy(readings, 'reader');
  const entries =
    facet === 'section' && draft
      ? sectionsToList(resolved, countsOf)
      : catalog[facet];
  // "None" goes before the subprojects' lists, so that it is under no title.
  const [owned, own] = partition(entries, 'owner');
  return [...own, {id: NONE, num: 0}, ...owned].map(entry => ({
    ...entry,
    notes: countsOf(facet === 'tag' ? entry.id : entry.num).all,
    hasRead: entry.num in readingsOf,
    readAll: readingsOf[entry.num]?.some(reading => reading.readAll) ?? false,
  }));
}

// How many of one feedback's notes the view leaves out.
export async function countHiddenNotes(tx, {sessionId, ...view}) {
  const {where, params} = (await resolveView(tx, view)).conditions();
  return countNotes(tx, {
    where: `note IN (SELECT num FROM notes WHERE sessionId = ? AND deletedAt IS NULL)
      AND NOT (${where})`,
    params: [sessionId, ...params],
  });
}

// How many notes a project's subprojects hold, or 0 if it has any of its own.
export async function countNotesOnlyInSubprojects(tx, {projectId}) {
  const countIn = async withSubprojects =>
    countNotes(
      tx,
      noteConditions(await readCatalog(tx, {projectId, withSubprojects})),
    );
  return (await countIn(false)) > 0 ? 0 : countIn(true);
}

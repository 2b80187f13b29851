import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';

// What a writer should see, worked out from a device's rows alone.

export const indexOf = tables => keyBy(Object.values(tables).flat(), 'id');

// Until a pull ends, two merges can form a circle.
function homeOf(rows, id, passed = []) {
  const row = rows[id];
  const home =
    row?.mergedInto &&
    !passed.includes(id) &&
    homeOf(rows, row.mergedInto, [...passed, id]);
  return home && (row.deletedAt || !home.deletedAt) ? home : row;
}

// The rows that are live, in a project that is.
export function shownRows(tables, {withMerged} = {}) {
  const rows = indexOf(tables);
  const shows = row =>
    !row.deletedAt &&
    ![row.projectId, row.text && row.tagId].some(id => rows[id]?.deletedAt) &&
    (withMerged || homeOf(rows, row.id) === row);
  return mapValues(tables, own => own.filter(shows));
}

// The rows that a note names, dead ones too, after any merges.
export function placesOf(rows, tables, note) {
  const homesOf = ids => uniq(ids.map(id => homeOf(rows, id)).filter(Boolean));
  const feedback = rows[note.sessionId];
  const links = tables.noteTags.filter(
    link => link.noteId === note.id && !link.deletedAt,
  );
  return {
    feedback: homesOf([note.sessionId]),
    reader: homesOf([feedback?.readerId]),
    draft: homesOf([feedback?.draftId]),
    sections: homesOf([note.sectionId, ...(note.alsoIn ?? [])]),
    tags: homesOf(links.map(link => link.tagId)),
  };
}

function livePlaces(tables) {
  const rows = indexOf(tables);
  return shownRows(tables).notes.map(note => {
    const places = mapValues(placesOf(rows, tables, note), own =>
      own.filter(row => !row.deletedAt),
    );
    const keys = uniq(places.tags.map(tag => tag.name.toLowerCase()));
    return {note, ...places, keys};
  });
}

// As `notesSeen` gives them.
export const recountNotes = tables =>
  livePlaces(tables).map(({note, reader, draft, sections, keys}) =>
    [
      [note.summary],
      reader.map(row => row.name),
      draft.map(row => row.label),
      sections.map(row => row.name),
      keys,
    ]
      .map(names => names.sort().join() || '-')
      .join(' | '),
  );

// For each tag of a project, how many readers raised it.
export function recountCards(tables, projectId) {
  const raised = livePlaces(tables)
    .filter(({note}) => note.projectId === projectId && !note.praise)
    .flatMap(({keys, reader}) => keys.map(key => ({key, id: reader[0]?.id})));
  return mapValues(
    groupBy(raised, 'key'),
    own => uniq(own.map(({id}) => id)).length,
  );
}

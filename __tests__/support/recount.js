// The app's counts worked out again in the simplest way, from plain objects and
// with none of the app's code. A book is:
//   {sections: [id], drafts: [id], feedback: [{reader, draft, section, readAll}],
//    notes: [{id, reader, draft, section, tags: [key], done, flagged, priority}]}
// where null is "none", and notes are in the order entered.
const NONE = 'NONE';
const RANKS = ['high', 'medium', 'low', 'none'];

const distinct = values => [...new Set(values)];
const readersOf = notes => distinct(notes.map(note => note.reader)).length;
const allows = (chosen = [], value) =>
  chosen.length === 0 || chosen.includes(value ?? NONE);
const tagsOf = note => (note.tags.length > 0 ? note.tags : [NONE]);
const withTag = (notes, tag) =>
  notes.filter(note => tagsOf(note).includes(tag));
const inSection = (notes, section) =>
  notes.filter(note => note.section === section);

const inScope = (book, filters) =>
  book.notes.filter(note =>
    ['section', 'draft', 'reader'].every(facet =>
      allows(filters[facet], note[facet]),
    ),
  );

const passing = (book, filters) =>
  inScope(book, filters).filter(
    note =>
      tagsOf(note).some(tag => allows(filters.tag, tag)) &&
      (!filters.status || note.done === (filters.status === 'complete')) &&
      (!filters.flagged || note.flagged),
  );

// Note ids, group by group in the order given, with null for "none" last.
export const recountList = (book, filters, facet, order) =>
  [...order, null].flatMap(group =>
    passing(book, filters)
      .filter(note => note[facet] === group)
      .sort(
        (a, b) =>
          a.done - b.done ||
          RANKS.indexOf(a.priority) - RANKS.indexOf(b.priority),
      )
      .map(note => note.id),
  );

export function recountCards(book, filters = {}) {
  const notes = passing(book, filters);
  const of = readersOf(inScope(book, filters));
  return distinct(notes.flatMap(tagsOf))
    .map(tag => {
      const own = withTag(notes, tag);
      const readers = readersOf(own);
      const open = own.filter(note => !note.done).length;
      return {
        tag,
        readers,
        of,
        percent: Math.floor((100 * readers) / of),
        notes: own.length,
        open,
      };
    })
    .sort(
      (a, b) =>
        (a.tag === NONE) - (b.tag === NONE) ||
        b.readers - a.readers ||
        b.open - a.open ||
        (a.tag < b.tag ? -1 : 1),
    );
}

// `{"tag section": "2 of 3"}` for each cell that is not empty.
export function recountMap(book, filters = {}) {
  const cells = {};
  for (const section of [...book.sections, null]) {
    const notes = inSection(passing(book, filters), section);
    const of = readersOf(inSection(inScope(book, filters), section));
    for (const tag of distinct(notes.flatMap(note => note.tags))) {
      cells[`${tag} ${section}`] = `${readersOf(withTag(notes, tag))} of ${of}`;
    }
  }
  return cells;
}

export function recountComparison(book, {section, reader, tag}) {
  const pair = book.drafts
    .filter(draft => book.feedback.some(item => item.draft === draft))
    .slice(-2);
  if (pair.length < 2) {
    return null;
  }
  const [before, after] = pair.map(draft =>
    inScope(book, {section, reader, draft: [draft]}),
  );
  const feedback = book.feedback.filter(
    item => item.draft === pair[1] && allows(reader, item.reader),
  );
  const isRead = place =>
    place === null
      ? feedback.length > 0
      : inSection(after, place).length > 0 ||
        feedback.some(item => item.readAll || item.section === place);

  const rows = {};
  for (const key of distinct(
    [...before, ...after].flatMap(note => note.tags),
  ).filter(name => allows(tag, name))) {
    const [was, is] = [withTag(before, key), withTag(after, key)];
    const unread =
      is.length > 0
        ? []
        : [...book.sections, null].filter(
            place => inSection(was, place).length > 0 && !isRead(place),
          );
    const ifRaised = was.length > 0 ? 'still_raised' : 'new';
    const ifNot = unread.length > 0 ? 'not_reread' : 'not_raised_again';
    rows[key] = {
      shares: [
        readersOf(was),
        readersOf(before),
        readersOf(is),
        readersOf(after),
      ],
      verdict: is.length > 0 ? ifRaised : ifNot,
      unread,
    };
  }
  return {pair, rows, untagged: withTag(after, NONE).length};
}

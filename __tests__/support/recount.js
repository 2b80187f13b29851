// The app's counts worked out again in the simplest way, from plain objects and
// with none of the app's code. A book is:
//   {sections: [id], drafts: [id], fixes: {key: [text]},
//    feedback: [{id, reader, draft, section, readAll}],
//    notes: [{id, summary, reader, draft, section, tags: [key], praise, status,
//      flagged, priority}]}
// where null is "none", `status` is open, complete or declined, and notes are in
// the order entered.
const NONE = 'NONE';
const RANKS = ['high', 'medium', 'low', 'none'];
const STATES = ['open', 'complete', 'declined', 'praise'];

export const stateOf = note => (note.praise ? 'praise' : note.status);

const distinct = values => [...new Set(values)];
const readersOf = items => distinct(items.map(item => item.reader));
const allows = (chosen = [], value) =>
  chosen.length === 0 || chosen.includes(value ?? NONE);
const tagsOf = note => (note.tags.length > 0 ? note.tags : [NONE]);
const withTag = (notes, tag) =>
  notes.filter(note => tagsOf(note).includes(tag));
const inSection = (notes, section) =>
  notes.filter(note => note.section === section);
const thatAre = (notes, state) => notes.filter(note => stateOf(note) === state);
const problems = notes => notes.filter(note => !note.praise);
const praise = notes => notes.filter(note => note.praise);
const percent = (part, whole) => Math.floor((100 * part) / whole);
const placesIn = book => [...book.sections, null];

const inPlanOrder = (a, b) =>
  STATES.indexOf(stateOf(a)) - STATES.indexOf(stateOf(b)) ||
  RANKS.indexOf(a.priority) - RANKS.indexOf(b.priority);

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
      (!filters.status || stateOf(note) === filters.status) &&
      (!filters.priority || note.priority === filters.priority) &&
      (!filters.flagged || note.flagged),
  );

const feedbackIn = (book, filters) =>
  book.feedback.filter(
    item =>
      allows(filters.draft, item.draft) && allows(filters.reader, item.reader),
  );

// Ids sort by the time that they were made.
function covers(book, item, section) {
  const laterDrafts = item.draft
    ? book.drafts.slice(book.drafts.indexOf(item.draft) + 1)
    : [];
  const isNewer =
    section !== null &&
    section > item.id &&
    laterDrafts.some(draft => section > draft);
  return item.readAll && !isNewer;
}

const wholeReadings = (book, filters) =>
  feedbackIn(book, filters).filter(item =>
    placesIn(book).some(
      place => allows(filters.section, place) && covers(book, item, place),
    ),
  );

const countReaders = (book, filters) =>
  readersOf([...inScope(book, filters), ...wholeReadings(book, filters)])
    .length;

function isRead(book, filters, place) {
  const feedback = feedbackIn(book, filters);
  if (book.sections.length === 0) {
    return feedback.length > 0;
  }
  return (
    feedback.some(item => covers(book, item, place)) ||
    (place !== null &&
      inSection([...feedback, ...inScope(book, filters)], place).length > 0)
  );
}

// Note ids, group by group in the order given, with null for "none" last.
export const recountList = (book, filters, facet, order) =>
  [...order, null].flatMap(group =>
    passing(book, filters)
      .filter(note => note[facet] === group)
      .sort(inPlanOrder)
      .map(note => note.id),
  );

function quoteOf(book, notes) {
  const heatOf = (pick, note) =>
    readersOf(pick(inSection(notes, note.section))).length;
  const placeOf = note => placesIn(book).indexOf(note.section);
  return notes.toSorted(
    (a, b) =>
      inPlanOrder(a, b) ||
      heatOf(problems, b) - heatOf(problems, a) ||
      heatOf(praise, b) - heatOf(praise, a) ||
      placeOf(a) - placeOf(b),
  )[0].summary;
}

function recountCard(book, filters, tag) {
  const notes = withTag(passing(book, filters), tag);
  const tasks = problems(withTag(inScope(book, filters), tag));
  const of = countReaders(book, filters);
  const raisers = readersOf(problems(notes));
  const likers = readersOf(praise(notes));
  const open = thatAre(notes, 'open');
  const kind = tasks.length > 0 ? 'problem' : 'works';
  return {
    tag,
    kind: tag === NONE ? 'untagged' : kind,
    raisers: raisers.sort(),
    likers: likers.sort(),
    of,
    percent: percent(raisers.length, of),
    likedPercent: percent(likers.filter(r => !raisers.includes(r)).length, of),
    notes: notes.length,
    open: open.length,
    complete: thatAre(notes, 'complete').length,
    declined: thatAre(notes, 'declined').length,
    disputed: placesIn(book).filter(place =>
      inSection(praise(notes), place).some(liked =>
        inSection(problems(notes), place).some(
          fault => fault.draft === liked.draft && fault.reader !== liked.reader,
        ),
      ),
    ),
    isHigh: open.some(note => note.priority === 'high'),
    isFinished: tasks.length > 0 && thatAre(tasks, 'open').length === 0,
    quote: quoteOf(book, notes),
    fixes: distinct(book.fixes[tag] ?? []).sort(),
  };
}

export function recountCards(book, filters = {}) {
  const kinds = ['problem', 'untagged', 'works'];
  return distinct(passing(book, filters).flatMap(tagsOf))
    .map(tag => recountCard(book, filters, tag))
    .sort(
      (a, b) =>
        kinds.indexOf(a.kind) - kinds.indexOf(b.kind) ||
        b.raisers.length - a.raisers.length ||
        b.open - a.open ||
        (a.kind === 'works' && b.likers.length - a.likers.length) ||
        (a.tag < b.tag ? -1 : 1),
    );
}

// What Agreement says of the readers and drafts that it counts.
export function recountScope(book, filters) {
  const notes = inScope(book, filters);
  const read = feedbackIn(book, filters).filter(item => item.readAll);
  const drafts = book.drafts.filter(draft =>
    [...notes, ...read].some(item => item.draft === draft),
  );
  return {
    silent: countReaders(book, filters) - readersOf(notes).length,
    pool: drafts.length > 1 ? [drafts.length, drafts.at(-1)] : null,
  };
}

// `{"tag section": "2 of 3, 1 liked"}` for each cell that is not empty, and
// `{section: "read"}` or "unread" for each section with no notes.
export function recountMap(book, filters = {}) {
  const map = {};
  for (const place of placesIn(book).filter(id =>
    allows(filters.section, id),
  )) {
    const here = {...filters, section: [place ?? NONE]};
    const notes = passing(book, here);
    for (const tag of distinct(notes.flatMap(note => note.tags))) {
      const [raised, liked] = [problems, praise].map(
        pick => readersOf(pick(withTag(notes, tag))).length,
      );
      map[`${tag} ${place}`] =
        `${raised} of ${countReaders(book, here)}, ${liked} liked`;
    }
    if (place && inScope(book, here).length === 0) {
      map[place] = isRead(book, here, place) ? 'read' : 'unread';
    }
  }
  return map;
}

function recountRow(book, [earlier, later], tag) {
  const [was, is] = [earlier, later].map(filters =>
    problems(withTag(inScope(book, filters), tag)),
  );
  const liked = praise(withTag(inScope(book, later), tag));
  const raisedIn = placesIn(book).filter(id => inSection(was, id).length > 0);
  const unread =
    is.length > 0 ? [] : raisedIn.filter(id => !isRead(book, later, id));
  const [verdict] = [
    ['new', was.length === 0],
    ['still_raised', is.length > 0],
    ['not_reread', unread.length > 0],
    ['now_praised', liked.some(n => [...raisedIn, null].includes(n.section))],
    ['not_raised_again', true],
  ].find(([, isSo]) => isSo);

  const [first, other] = verdict === 'new' ? [is, earlier] : [was, later];
  const readOther = readersOf([
    ...inScope(book, other),
    ...wholeReadings(book, other),
    ...feedbackIn(book, other).filter(item =>
      allows(other.section, item.section),
    ),
  ]);
  const complete = thatAre(first, 'complete').length;
  return {
    shares: [
      readersOf(was).length,
      countReaders(book, earlier),
      readersOf(is).length,
      countReaders(book, later),
    ],
    verdict,
    unread,
    liked: readersOf(liked).length,
    evidence: {
      raisers: readersOf(first).length,
      readBoth: readersOf(first).filter(id => readOther.includes(id)).length,
      notes: first.length,
      complete,
      declined: thatAre(first, 'declined').length,
    },
    isProgress:
      verdict === 'now_praised' ||
      (verdict === 'not_raised_again' && complete > 0),
  };
}

export function recountComparison(book, {section, reader, tag}) {
  const pair = book.drafts
    .filter(draft => book.feedback.some(item => item.draft === draft))
    .slice(-2);
  if (pair.length < 2) {
    return null;
  }
  const rounds = pair.map(draft => ({section, reader, draft: [draft]}));
  const raised = problems(inScope(book, {section, reader, draft: pair}));
  return {
    pair,
    untagged: withTag(inScope(book, rounds[1]), NONE).length,
    rows: Object.fromEntries(
      distinct(raised.flatMap(note => note.tags))
        .filter(key => allows(tag, key))
        .map(key => [key, recountRow(book, rounds, key)]),
    ),
  };
}

// The app's counts worked out again in the simplest way, from plain objects and
// with none of the app's code. A book is:
//   {sections: [id], drafts: [id], current: id, bounds: {id: {addedIn, cutIn}},
//    fixes: {key: [{draft, text}]},
//    feedback: [{id, reader, draft, sections: [id], readAll}],
//    notes: [{id, feedback, summary, reader, draft, sections: [id], tags: [key],
//      praise, status, flagged, priority}]}
// where null is "none", `status` is open, complete or declined, and notes are in
// the order entered. A feedback's `sections` are those it is set to or lists.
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
const placesOf = note => (note.sections.length > 0 ? note.sections : [null]);
const inSection = (notes, place) =>
  notes.filter(note => placesOf(note).includes(place));
const thatAre = (notes, state) => notes.filter(note => stateOf(note) === state);
const problems = notes => notes.filter(note => !note.praise);
const praise = notes => notes.filter(note => note.praise);
const percent = (part, whole) => (whole ? Math.floor((100 * part) / whole) : 0);
const placesIn = (book, filters = {}) =>
  [...book.sections, null].filter(id => allows(filters.section, id));

const inPlanOrder = (a, b) =>
  STATES.indexOf(stateOf(a)) - STATES.indexOf(stateOf(b)) ||
  RANKS.indexOf(a.priority) - RANKS.indexOf(b.priority);

const isOfChosen = (item, filters) =>
  allows(filters.draft, item.draft) && allows(filters.reader, item.reader);

const inScope = (book, filters) =>
  book.notes.filter(
    note =>
      isOfChosen(note, filters) &&
      placesOf(note).some(place => allows(filters.section, place)),
  );

const passing = (book, filters) =>
  inScope(book, filters).filter(
    note =>
      tagsOf(note).some(tag => allows(filters.tag, tag)) &&
      (!filters.status || stateOf(note) === filters.status) &&
      (!filters.priority || note.priority === filters.priority) &&
      (!filters.flagged || note.flagged),
  );

function draftHas(book, draft, section) {
  const {addedIn, cutIn} = book.bounds[section] ?? {};
  const at = id => book.drafts.indexOf(id);
  const place = at(draft ?? book.current);
  return (!addedIn || at(addedIn) <= place) && (!cutIn || place < at(cutIn));
}

const feedbackIn = (book, filters) =>
  book.feedback.filter(
    item =>
      isOfChosen(item, filters) &&
      (item.reader || book.notes.some(note => note.feedback === item.id)),
  );

const covers = (book, item, place) =>
  item.sections.includes(place) ||
  (item.readAll && (place === null || draftHas(book, item.draft, place)));

// The notes and feedback which show that someone read what passes the filters.
const signsOfReading = (book, filters) => [
  ...inScope(book, filters),
  ...feedbackIn(book, filters).filter(item =>
    placesIn(book, filters).some(place => covers(book, item, place)),
  ),
];

const whoRead = (book, filters) => readersOf(signsOfReading(book, filters));

const at = (filters, place) => ({...filters, section: [place ?? NONE]});

function draftsRead(book, filters = {}) {
  const signs = signsOfReading(book, filters);
  return book.drafts.filter(id => signs.some(item => item.draft === id));
}

// `round` is filters with one draft.
function fateOf(book, round, place) {
  const isRead =
    place === null && book.sections.length > 0
      ? feedbackIn(book, round).some(item => item.readAll)
      : whoRead(book, at(round, place)).length > 0;
  if (isRead) {
    return 'read';
  }
  return place && !draftHas(book, round.draft[0], place) ? 'cut' : 'unread';
}

// The draft that a fix answered, if a later one has feedback, and otherwise null.
export function earlierDraftOf(book, {draft}) {
  const latest = book.drafts.indexOf(latestDraftOf(book));
  return draft && book.drafts.indexOf(draft) < latest ? draft : null;
}

export const latestDraftOf = book => draftsRead(book).at(-1) ?? null;

// The texts of the last of a tag's fixes, after the draft that they answered.
function recountFix(book, tag) {
  const fixes = book.fixes[tag] ?? [];
  const answering = draft =>
    fixes.filter(fix => earlierDraftOf(book, fix) === draft);
  const last = [...book.drafts, null].findLast(id => answering(id).length > 0);
  return fixes.length > 0
    ? [
        last,
        ...answering(last)
          .map(fix => fix.text)
          .sort(),
      ]
    : [];
}

// Note ids, group by group in the order given, with null for "none" last.
export const recountList = (book, filters, facet, order) =>
  [...order, null]
    .filter(group => allows(filters[facet], group))
    .flatMap(group =>
      passing(book, filters)
        .filter(note =>
          facet === 'section'
            ? placesOf(note).includes(group)
            : note[facet] === group,
        )
        .sort(inPlanOrder)
        .map(note => note.id),
    );

const placesWith = (book, filters, notes) =>
  placesIn(book, filters).filter(place => inSection(notes, place).length > 0);

// The first of the most urgent notes on their latest draft, and if there is one,
// in the section where most readers of the `counted` notes are.
function quoteOf(book, filters, notes, counted = notes) {
  const age = note => -book.drafts.indexOf(note.draft);
  const compare = (a, b) => inPlanOrder(a, b) || age(a) - age(b);
  const [lead] = notes.toSorted(compare);
  const alike = notes.filter(note => compare(note, lead) === 0);
  const heatOf = place => readersOf(inSection(counted, place)).length;
  const [place] = placesWith(book, filters, counted).sort(
    (a, b) => heatOf(b) - heatOf(a),
  );
  return (inSection(alike, place)[0] ?? alike[0]).summary;
}

function recountLatest(book, filters, draft, raised, liked) {
  const round = {...filters, draft: [draft]};
  const own = notes => notes.filter(note => note.draft === draft);
  const fates = placesWith(book, filters, own(raised).length ? [] : raised).map(
    place => fateOf(book, round, place),
  );
  const isCut = fates.length > 0 && fates.every(fate => fate === 'cut');
  const ifRead = isCut ? 'cut' : 'read';
  return {
    readers: readersOf(own(raised)).length,
    liked: readersOf(own(liked)).length,
    of: whoRead(book, round).length,
    fate: fates.includes('unread') ? 'unread' : ifRead,
  };
}

function recountCard(book, filters, tag) {
  const shown = withTag(passing(book, filters), tag);
  const all = withTag(inScope(book, filters), tag);
  const [raised, tasks, liked] = [problems(shown), problems(all), praise(all)];
  const [raisers, likers] = [raised, liked].map(readersOf);
  const of = whoRead(book, filters).length;
  const drafts = draftsRead(book, filters);
  const latest = drafts.length > 1 && drafts.at(-1);
  const isLatest = note => note.draft === latest;
  const quoted = [
    raised.filter(isLatest),
    liked.filter(isLatest),
    raised,
    liked,
  ].find(notes => notes.length > 0);
  const kind = tasks.length > 0 ? 'problem' : 'works';
  return {
    tag,
    kind: tag === NONE ? 'untagged' : kind,
    readers: raisers.length,
    liked: likers.length,
    of,
    percent: percent(raisers.length, of),
    likedPercent: percent(likers.filter(r => !raisers.includes(r)).length, of),
    notes: raised.length > 0 ? shown.length : liked.length,
    open: thatAre(shown, 'open').length,
    complete: thatAre(shown, 'complete').length,
    declined: thatAre(shown, 'declined').length,
    isFinished: tasks.length > 0 && thatAre(tasks, 'open').length === 0,
    ...(tag !== NONE && {
      disputed: placesIn(book, filters).filter(place =>
        inSection(liked, place).some(like =>
          inSection(tasks, place).some(
            fault => fault.draft === like.draft && fault.reader !== like.reader,
          ),
        ),
      ),
      latest: latest
        ? recountLatest(book, filters, latest, raised, liked)
        : null,
      quote: quoteOf(book, filters, quoted, quoted[0].praise ? liked : raised),
    }),
    fix: recountFix(book, tag),
  };
}

// Under Open alone, the tags with only praise show too.
function tagsShown(book, filters) {
  const {status, tag = [], priority, flagged} = filters;
  const notes = inScope(book, filters);
  const works = distinct(notes.flatMap(note => note.tags)).filter(
    key => problems(withTag(notes, key)).length === 0,
  );
  const isOnlyOpen = status === 'open' && !tag[0] && !priority && !flagged;
  return distinct([
    ...passing(book, filters).flatMap(tagsOf),
    ...(isOnlyOpen ? works : []),
  ]);
}

export function recountCards(book, filters = {}) {
  const kinds = ['problem', 'untagged', 'works'];
  return tagsShown(book, filters)
    .map(tag => recountCard(book, filters, tag))
    .sort(
      (a, b) =>
        kinds.indexOf(a.kind) - kinds.indexOf(b.kind) ||
        b.readers - a.readers ||
        b.open - a.open ||
        (a.kind === 'works' && b.liked - a.liked) ||
        (a.tag < b.tag ? -1 : 1),
    );
}

// `{"tag section": "2 of 3, 1 liked"}` for each cell that is not empty, and
// `{section: readers}` for each row with no notes.
export function recountMap(book, filters = {}) {
  const tags = tagsShown(book, filters).filter(tag => tag !== NONE);
  const drafts = filters.draft?.length
    ? filters.draft.map(id => (id === NONE ? null : id))
    : [null, ...draftsRead(book, filters)];
  const map = {};
  for (const place of placesIn(book, filters)) {
    const here = at(filters, place);
    const [all, shown] = [inScope(book, here), passing(book, here)];
    const of = whoRead(book, here).length;
    for (const tag of tags) {
      const [raised, liked] = [problems(shown), praise(all)].map(
        notes => readersOf(withTag(notes, tag)).length,
      );
      if (raised + liked > 0) {
        map[`${tag} ${place}`] = `${raised} of ${of}, ${liked} liked`;
      }
    }
    if (place && !all[0] && drafts.some(id => draftHas(book, id, place))) {
      map[place] = of;
    }
  }
  return map;
}

function recountVerdict(book, later, tag, was, is) {
  const [before, after] = [was, is].map(notes =>
    placesWith(book, later, notes),
  );
  const fates = before.map(place => fateOf(book, later, place));
  const older = book.drafts.slice(0, book.drafts.indexOf(later.draft[0]));
  const hadLiked = readersOf(
    praise(withTag(inScope(book, {draft: older}), tag)),
  );
  const isNewlyPraised = praise(withTag(inScope(book, later), tag)).some(
    note =>
      !hadLiked.includes(note.reader) &&
      placesOf(note).some(place => [...before, null].includes(place)),
  );
  const isElsewhere =
    ![...before, ...after].includes(null) &&
    !before.some(place => after.includes(place)) &&
    !fates.includes('unread');
  const [verdict] = [
    ['new', was.length === 0],
    ['raised_elsewhere', is.length > 0 && isElsewhere],
    ['still_raised', is.length > 0],
    ['not_reread', fates.includes('unread')],
    ['section_cut', fates.every(fate => fate === 'cut')],
    ['now_praised', isNewlyPraised],
    ['not_raised_again', true],
  ].find(([, isSo]) => isSo);
  const unread = before.filter((_, index) => fates[index] === 'unread');
  return {verdict, unread: verdict === 'not_reread' ? unread : []};
}

function recountRow(book, [earlier, later], tag) {
  const [was, is] = [earlier, later].map(round =>
    problems(withTag(inScope(book, round), tag)),
  );
  const {verdict, unread} = recountVerdict(book, later, tag, was, is);
  const [first, other] = verdict === 'new' ? [is, earlier] : [was, later];
  const readOther = whoRead(book, other);
  const readThere = first.filter(note =>
    placesWith(book, other, [note]).some(place =>
      whoRead(book, place ? at(other, place) : other).includes(note.reader),
    ),
  );
  const sideOf = (round, notes) => ({
    readers: readersOf(notes).length,
    of: whoRead(book, round).length,
    sections: placesWith(book, round, notes),
    quote: notes.length > 0 ? quoteOf(book, round, notes) : null,
  });
  return {
    earlier: sideOf(earlier, was),
    later: sideOf(later, is),
    verdict,
    unread,
    liked: readersOf(praise(withTag(inScope(book, later), tag))).length,
    evidence: {
      raisers: readersOf(first).length,
      readBoth: readersOf(first).filter(id => readOther.includes(id)).length,
      readThere: readersOf(readThere).length,
      notes: first.length,
      complete: thatAre(first, 'complete').length,
      declined: thatAre(first, 'declined').length,
    },
  };
}

export function recountComparison(book, {section, reader, tag} = {}) {
  const pair = draftsRead(book).slice(-2);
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

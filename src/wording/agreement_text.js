import last from 'lodash/last';
import max from 'lodash/max';
import orderBy from 'lodash/orderBy';
import {t} from '../locales/i18n';
import {soleDraft} from '../rules/filters';
import {entryName, ownName} from './entry_name';
import {draftMark, formerName, sectionIn, sectionsText} from './outline';

const MOST_LISTED = 5;

export const quoted = text => t('agreement.quote', {text});

// The first few of `items`, each as `textOf` words it, and how many follow.
export function someOf(items, textOf, most = MOST_LISTED) {
  const names = items.slice(0, most).map(textOf).join(', ');
  const count = items.length - most;
  return count > 0 ? t('agreement.andMore', {names, count}) : names;
}

// Returns a function that gives a section under the name that it has in the one
// draft that `filters` choose, if they do, with its name today as `now`.
export function namerFor(catalog, filters) {
  const draft = soleDraft(catalog, filters);
  return section => {
    const named = section && draft && sectionIn(section, draft);
    return named && named !== section ? {...named, now: section.name} : section;
  };
}

// What became of a section since the notes on `drafts` were written, if anything.
export function sectionMark(section, drafts = []) {
  if (!section || section.cutIn) {
    return section && draftMark(section);
  }
  return section.now
    ? t('agreement.now', {name: section.now})
    : last(drafts.map(draft => formerName(section, draft)).filter(Boolean));
}

export function withMarks(name, ...marks) {
  const shown = marks.filter(Boolean).join(', ');
  return shown ? t('agreement.marked', {name, marks: shown}) : name;
}

const quotedName = (section, drafts, ...marks) =>
  withMarks(
    quoted(entryName('section', section)),
    ...marks,
    sectionMark(section, drafts),
  );

// One section, two, or a run of them. Null for any others.
function namesOf(places, drafts) {
  const sections = places.map(place => place.section);
  const [first, second] = sections;
  if (sections.length < 3) {
    return second
      ? t('agreement.both', {
          first: quotedName(first),
          second: quotedName(second),
        })
      : quotedName(first, drafts);
  }
  const isRun = sections.every(
    ({projectId, index, cutIn}, at) =>
      projectId === first.projectId && index === first.index + at && !cutIn,
  );
  return isRun ? quoted(sectionsText(sections, sections)) : null;
}

// The sections where a tag is raised, or with no problem shown, where it is liked.
const placesOf = ({cells, readers}) =>
  cells
    .map(cell => ({...cell, count: readers > 0 ? cell.readers : cell.liked}))
    .filter(({section, count}) => section && count > 0);

// Where a card's readers are, in a few words, or null if nowhere. It says "most"
// only of more than half of them, and says so if some are in no section.
export function whereText(card, drafts) {
  const places = placesOf(card);
  if (places.length === 0) {
    return null;
  }
  const readers = card.readers || card.liked;
  const most = max(places.map(place => place.count));
  const top = places.filter(place => place.count === most);
  const topNames =
    2 * most > readers && top.length < places.length && namesOf(top, drafts);
  if (topNames) {
    return t('agreement.where.most', {names: topNames});
  }
  const names = namesOf(places, drafts);
  const who = card.placed < readers ? 'some' : 'all';
  return t(`agreement.where.${who}${names ? 'In' : 'Across'}`, {
    names,
    placed: card.placed,
    sections: places.length,
  });
}

// The sections with the most readers, each with its number, or null.
export function sectionsLine(card, drafts) {
  const names = someOf(
    orderBy(placesOf(card), 'count', 'desc'),
    ({section, count}) =>
      quotedName(section, drafts, count > 1 && t('count.readers', {count})),
  );
  const key = card.readers > 0 ? 'sections' : 'likedIn';
  return names ? t(`agreement.${key}`, {names}) : null;
}

// Says where, since that is often not where the tag is raised most.
export function disputeText({disputed}) {
  const where = someOf(disputed.filter(Boolean), one => quotedName(one), 3);
  return (
    disputed.length > 0 &&
    t(where ? 'agreement.disagreeOn' : 'agreement.disagree', {where})
  );
}

export const likedShare = ({liked}, readers) =>
  t('agreement.likedShare', {liked, readers});

export const raisedShare = ({readers}, count) =>
  t('agreement.share', {readers, count});

// What became of a card's notes. Won't change is never called complete.
export const outcomesOf = ({complete, declined}) =>
  [
    complete > 0 && t('count.complete', {count: complete}),
    declined > 0 && t('notes.declinedCount', {count: declined}),
  ].filter(Boolean);

// "Draft 2: 1 of 6". A nought says so if it is only because nobody looked.
export function latestText({latest, onlyPraise}, drafts) {
  return t(`agreement.latest.${onlyPraise ? 'liked' : latest.fate}`, {
    ...latest,
    name: drafts.length > 1 ? t('agreement.latest.all') : ownName(drafts[0]),
  });
}

// "My fix" or "Your fix for Draft 1", with its subproject if it is in one.
export function fixTitle({earlier, owner}) {
  const title = earlier
    ? t('fix.earlier', {draft: ownName(earlier)})
    : t('fix.mine');
  return owner ? t('fix.inProject', {title, owner}) : title;
}

export const fixLine = (fix, text = fix.text.replace(/\s+/g, ' ')) =>
  t('fix.line', {title: fixTitle(fix), text});

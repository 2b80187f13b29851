import {t} from '../locales/i18n';
import {entryName, ownName} from './entry_name';

export const quoted = text => t('agreement.quote', {text});

export const andMore = (names, count) =>
  count > 0 ? t('agreement.andMore', {names, count}) : names;

// The first `most` names, and how many follow.
export function someNames(facet, entries, most) {
  const names = entries
    .slice(0, most)
    .map(entry => entryName(facet, entry))
    .join(', ');
  return andMore(names, entries.length - most);
}

// The sections where a tag is raised, or with no problem shown, where it is
// liked. Those with the most readers come first.
export const placesOf = (card, rows) =>
  card.cells
    .map(cell => ({
      section: rows[cell.row].section,
      readers: card.readers > 0 ? cell.readers : cell.liked,
    }))
    .filter(({section, readers}) => section && readers > 0);

function whereKey([most, next, third], readers) {
  if (!next) {
    // The other readers' notes are in no section.
    return most < readers ? 'some' : 'only';
  }
  // The second is named only if it is also near the first.
  if (next > third && 2 * next > most) {
    return 'mostBoth';
  }
  if (most > next) {
    return 'most';
  }
  return third ? 'spread' : 'both';
}

// Names the one or two sections that stand out, if any do.
export function whereText(places, readers) {
  const [first, second] = places
    .slice(0, 2)
    .map(({section}) => quoted(entryName('section', section)));
  const counts = places.map(place => place.readers);
  return t(`agreement.where.${whereKey(counts, readers)}`, {
    first,
    second,
    readers: counts[0],
    sections: places.length,
  });
}

// Says where, since that is often not where the tag is raised most.
export function disputeText({disputed}, rows) {
  const {section} = rows[disputed[0]];
  const others = disputed.length - 1;
  if (!section) {
    return t('agreement.disagree');
  }
  const names = quoted(entryName('section', section));
  return t('agreement.disagreeOn', {where: andMore(names, others)});
}

export const likedShare = ({liked}, readers) =>
  t('agreement.likedShare', {liked, readers});

export const raisedShare = ({readers}, count) =>
  t('agreement.share', {readers, count});

// "My fix" or "Your fix for Draft 1", with its subproject if it is in one.
export function fixTitle({earlier, owner}) {
  const title = earlier
    ? t('fix.earlier', {draft: ownName(earlier)})
    : t('fix.mine');
  return owner ? t('fix.inProject', {title, owner}) : title;
}

import {t} from '../locales/i18n';
import {entryName} from './entry_name';

export const quoted = text => t('agreement.quote', {text});

// The first `most` names, and how many follow.
export function someNames(facet, entries, most) {
  const names = entries
    .slice(0, most)
    .map(entry => entryName(facet, entry))
    .join(', ');
  return entries.length > most
    ? t('agreement.andMore', {names, count: entries.length - most})
    : names;
}

// The sections where a tag is raised, or with no problem shown, where it is
// liked. Those with the most readers come first.
export const placesOf = (card, rows) =>
  card.cells
    .map(cell => ({
      row: cell.row,
      section: rows[cell.row].section,
      readers: card.readers > 0 ? cell.readers : cell.liked,
    }))
    .filter(({section, readers}) => section && readers > 0);

function whereKey([most, next, third]) {
  if (!next) {
    return 'only';
  }
  if (next > third) {
    return 'mostBoth';
  }
  if (most > next) {
    return 'most';
  }
  return third ? 'spread' : 'both';
}

// Names the one or two sections that stand out, if any do.
export function whereText(places) {
  const [first, second] = places
    .slice(0, 2)
    .map(({section}) => quoted(entryName('section', section)));
  const key = whereKey(places.map(place => place.readers));
  return t(`agreement.where.${key}`, {first, second, sections: places.length});
}

// What praise adds to a card or a cell.
export const praiseTexts = ({liked, isDisputed}) =>
  [
    liked > 0 && t('agreement.liked', {count: liked}),
    isDisputed && t('agreement.disagree'),
  ].filter(Boolean);

export const likedShare = ({liked}, readers) =>
  t('agreement.likedShare', {liked, readers});

export const raisedShare = ({readers}, count) =>
  t('agreement.share', {readers, count});

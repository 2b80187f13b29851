import memoize from 'lodash/memoize';
import {t} from '../locales/i18n';
import {FACETS} from '../rules/filters';
import {
  likedShare,
  placesOf,
  andMore,
  disputeText,
  quoted,
  raisedShare,
} from './agreement_text';
import {entryName} from './entry_name';
import {foldRuns} from '../utils/fold_runs';

const MOST_SECTIONS = 5;

const linesOf = lines => lines.filter(Boolean).join('\n');

// Keeps typed text under its bullet, whatever line breaks it has.
const indented = (text, indent) => text.replace(/\s*\n\s*/g, `\n${indent}`);

// Returns a function like `entryName`, which numbers the readers unless asked not to.
function namer(readers, withNames) {
  const numbers = new Map(readers.map(({id}, index) => [id, index + 1]));
  const nameFor = (facet, entry) =>
    facet === 'reader' && entry && !withNames
      ? t('sharedPlan.reader', {number: numbers.get(entry.id)})
      : entryName(facet, entry);
  // Looking text up for each of thousands of notes would take seconds.
  return memoize(nameFor, (facet, entry) => `${facet} ${entry?.id}`);
}

const priorityName = memoize(priority =>
  t('priority.named', {name: t(`priority.${priority}`)}),
);

function filtersLine(filters, nameOf) {
  const named = (name, values) => t(`sharedPlan.filter.${name}`, {values});
  const {status, priority, flagged} = filters;
  const parts = [
    ...FACETS.filter(facet => filters[facet].length > 0).map(facet =>
      named(
        facet,
        filters[facet].map(entry => nameOf(facet, entry)).join(', '),
      ),
    ),
    status && named('status', t(`status.${status}`)),
    priority && named('priority', t(`priority.${priority}`)),
    flagged && named('flagged'),
  ].filter(Boolean);
  return parts.length > 0
    ? t('sharedPlan.filters', {filters: parts.join('; ')})
    : t('sharedPlan.noFilters');
}

function opening({title, withSubprojects, filters, agreement}, nameOf) {
  const {readers, pool} = agreement;
  return linesOf([
    t('sharedPlan.heading', {title}),
    t(pool ? 'sharedPlan.pooled' : 'sharedPlan.from', {
      readers: t('count.readers', {count: readers}),
      count: pool?.drafts,
    }),
    withSubprojects && t('sharedPlan.withSubprojects'),
    filtersLine(filters, nameOf),
  ]);
}

const withDetails = (heading, details) =>
  indented(linesOf([heading, ...details]), '   ');

const fixLine = ({fix}) => fix && t('agreement.fix', {text: fix});

function sectionsLine(card, rows) {
  const places = placesOf(card, rows);
  const names = places
    .slice(0, MOST_SECTIONS)
    .map(({section, readers}) =>
      t('sharedPlan.place', {
        name: quoted(entryName('section', section)),
        count: readers,
      }),
    )
    .join(', ');
  return (
    names &&
    t('sharedPlan.sections', {
      names: andMore(names, places.length - MOST_SECTIONS),
    })
  );
}

function tagBlock(card, index, {readers, rows}) {
  const {tag, percent, liked, open, complete, declined} = card;
  const share = t('sharedPlan.tag', {
    number: index + 1,
    name: entryName('tag', tag),
    share: raisedShare(card, readers),
    percent,
  });
  const counts = [
    t('count.open', {count: open}),
    complete > 0 && t('count.complete', {count: complete}),
    declined > 0 && t('notes.declinedCount', {count: declined}),
  ];
  return withDetails(
    liked > 0 ? `${share}, ${t('agreement.liked', {count: liked})}` : share,
    [
      card.disputed.length > 0 && disputeText(card, rows),
      sectionsLine(card, rows),
      t('sharedPlan.notes', {counts: counts.filter(Boolean).join(', ')}),
      fixLine(tag),
    ],
  );
}

const likedBlock = (card, {readers}) =>
  withDetails(
    t('sharedPlan.likedTag', {
      name: entryName('tag', card.tag),
      share: likedShare(card, readers),
    }),
    [fixLine(card.tag)],
  );

function noteLine(note, {pool}, nameOf) {
  const {summary, reader, draft, location, priority, state, tags} = note;
  const details = [
    nameOf('reader', reader),
    // A subproject's section says whose it is.
    !note.section && note.subproject,
    pool && draft && nameOf('draft', draft),
    location,
    tags.map(tag => nameOf('tag', tag)).join(', '),
    state === 'open' && priority !== 'none' && priorityName(priority),
  ];
  return `- ${indented(summary, '  ')} (${details.filter(Boolean).join('; ')})`;
}

const noteBlocks = (notes, agreement, nameOf) =>
  foldRuns(notes, note => note.section?.id ?? '').map(
    ({items}) =>
      () =>
        linesOf([
          agreement.hasSections && entryName('section', items[0].section),
          ...items.map(note => noteLine(note, agreement, nameOf)),
        ]),
  );

// What `readPlan` gives, as the paragraphs of an e-mail. Each is a function that
// words it, so that a preview pays only for those in view.
export function planParagraphs(plan, {withNames}) {
  const {agreement} = plan;
  const nameOf = namer(plan.readers, withNames);
  const notesOf = list => noteBlocks(list.notes, agreement, nameOf);
  const part = (heading, blocks) =>
    blocks.length > 0 ? [() => t(`sharedPlan.${heading}`), ...blocks] : [];
  const likedTags = () =>
    linesOf(agreement.works.map(card => likedBlock(card, agreement)));
  return [
    () => opening(plan, nameOf),
    ...part(
      'agreement',
      agreement.cards.map(
        (card, index) => () => tagBlock(card, index, agreement),
      ),
    ),
    ...part('open', notesOf(plan.open)),
    ...part('declined', notesOf(plan.declined)),
    ...part('works', [
      ...(agreement.works.length > 0 ? [likedTags] : []),
      ...notesOf(plan.praise),
    ]),
  ];
}

export const planText = (plan, options) =>
  planParagraphs(plan, options)
    .map(word => word())
    .join('\n\n');

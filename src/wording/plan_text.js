import countBy from 'lodash/countBy';
import identity from 'lodash/identity';
import keyBy from 'lodash/keyBy';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import reject from 'lodash/reject';
import {t} from '../locales/i18n';
import {FACETS} from '../rules/filters';
import {foldRuns} from '../utils/fold_runs';
import {
  disputeText,
  fixLine,
  latestText,
  likedShare,
  outcomesOf,
  raisedShare,
  sectionMark,
  sectionsLine,
  withMarks,
} from './agreement_text';
import {entryName} from './entry_name';
import {numberReaders} from './reader_numbers';

const linesOf = lines => lines.filter(Boolean).join('\n');

// Keeps typed text under its bullet, whatever line breaks it has.
const indented = (text, indent) => text.replace(/\s*\n\s*/g, `\n${indent}`);

// `nameOf` is like `entryName`, and `typed` passes on a user's text. Unless asked
// not to, both put a number for a reader.
function wordingFor(readers, withNames) {
  const numbers = withNames ? null : numberReaders(readers);
  const nameFor = (facet, entry) =>
    facet === 'reader' && entry && numbers
      ? numbers.numberOf(entry)
      : entryName(facet, entry);
  return {
    // Looking text up for each of thousands of notes would take seconds.
    nameOf: memoize(nameFor, (facet, entry) => `${facet} ${entry?.id}`),
    typed: numbers?.hideNames ?? identity,
  };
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

function opening({title, withSubprojects, filters, agreement}, {nameOf}) {
  const {readers, drafts, latest} = agreement;
  return linesOf([
    t('sharedPlan.heading', {title}),
    t(latest ? 'sharedPlan.pooled' : 'sharedPlan.from', {
      readers: t('count.readers', {count: readers}),
      count: drafts.length,
    }),
    withSubprojects && t('sharedPlan.withSubprojects'),
    filtersLine(filters, nameOf),
  ]);
}

// A tag's figure, and under it where, what is left, and the writer's fixes.
function tagBlock(bullet, card, {readers, drafts, latest}, {typed}) {
  const {tag, percent, liked, open, onlyPraise} = card;
  const share = onlyPraise
    ? likedShare(card, readers)
    : t('sharedPlan.share', {share: raisedShare(card, readers), percent});
  const praise =
    !onlyPraise && liked > 0 && t('agreement.liked', {count: liked});
  const counts = [t('count.open', {count: open}), ...outcomesOf(card)];
  const lines = [
    `${bullet} ${entryName('tag', tag)}: ${share}${praise ? `, ${praise}` : ''}`,
    latest && latestText(card, latest),
    disputeText(card),
    sectionsLine(card, drafts),
    !onlyPraise && t('sharedPlan.notes', {counts: counts.join(', ')}),
    ...card.fixes.map(fix => fixLine(fix, typed(fix.text))),
  ];
  return indented(linesOf(lines), '   ');
}

function noteLine(note, {latest}, {nameOf, typed}) {
  const {summary, reader, draft, location, priority, state, tags} = note;
  const details = [
    nameOf('reader', reader),
    note.sections.length > 1 && note.place.name,
    // A subproject's section says whose it is.
    !note.section && note.subproject,
    latest && draft && nameOf('draft', draft),
    typed(location),
    tags.map(tag => nameOf('tag', tag)).join(', '),
    state === 'open' && priority !== 'none' && priorityName(priority),
  ];
  return `- ${indented(typed(summary), '  ')} (${details.filter(Boolean).join('; ')})`;
}

// A note is listed under its first section, and each of its others points there.
function noteBlocks(notes, {agreement, named}, wording) {
  const firstOf = keyBy(reject(notes, 'isPointer'), 'id');
  const pointerOf = ({id, place}) =>
    t('sharedPlan.pointer', {
      sections: place.name,
      first: wording.nameOf('section', named(firstOf[id].section)),
    });
  function blockOf(items) {
    const section = named(items[0].section);
    const [pointers, listed] = partition(items, 'isPointer');
    return linesOf([
      agreement.hasSections &&
        withMarks(
          entryName('section', section),
          sectionMark(section, agreement.drafts),
        ),
      ...listed.map(note => noteLine(note, agreement, wording)),
      ...Object.entries(countBy(pointers, pointerOf)).map(([where, count]) =>
        t('sharedPlan.alsoHere', {where, count}),
      ),
    ]);
  }
  return foldRuns(notes, note => note.section?.id ?? '').map(
    run => () => blockOf(run.items),
  );
}

// What `readPlan` gives, as the paragraphs of an e-mail. Each is a function that
// words it, so that a preview pays only for those in view.
export function planParagraphs(plan, {withNames}) {
  const {agreement} = plan;
  const wording = wordingFor(plan.readers, withNames);
  const tagsOf = (cards, bulletOf = () => '-') =>
    cards.map(
      (card, place) => () =>
        tagBlock(bulletOf(place), card, agreement, wording),
    );
  const notesOf = list => noteBlocks(list.notes, plan, wording);
  const part = (heading, blocks) =>
    blocks.map((block, place) =>
      place > 0 ? block : () => `${t(`sharedPlan.${heading}`)}\n\n${block()}`,
    );
  const [declined, ranked] = partition(agreement.cards, 'isDeclined');
  return [
    () => opening(plan, wording),
    ...part(
      'agreement',
      tagsOf(ranked, place => `${place + 1}.`),
    ),
    ...part('open', notesOf(plan.open)),
    ...part('declined', [...tagsOf(declined), ...notesOf(plan.declined)]),
    ...part('works', [...tagsOf(agreement.works), ...notesOf(plan.praise)]),
  ];
}

export const planText = (plan, options) =>
  planParagraphs(plan, options)
    .map(word => word())
    .join('\n\n');

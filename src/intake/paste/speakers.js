import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import {nameKey} from '../../rules/text';
import {isItemOf, readMarkers} from './blocks';
import {isHeading, readPlace} from './headings';
import {findMentions} from './mentions';
import {isNameShaped, readMessage, readOpenings} from './openings';
import {findLocation} from './pages';
import {sectionFinder} from './section_finder';
import {namesNoPerson, wordsOf} from './vocabulary';

const isNoTopic = (label, finder, tagKeys) =>
  !namesNoPerson(wordsOf(label)) &&
  !findLocation(label) &&
  !tagKeys.has(nameKey(label)) &&
  finder.all(label).length === 0 &&
  findMentions(label, finder).length === 0;

// Whether a label could be a person's name. `sections` and `tags` are names.
export const mayBeName = (label, {sections = [], tags = []} = {}) =>
  isNameShaped(label) &&
  isNoTopic(
    label,
    sectionFinder(sections.map(name => ({name}))),
    new Set(tags.map(nameKey)),
  );

const byShape = openings => Object.values(groupBy(openings, 'shape'));

// The openings that name speakers. Those with times outrank the others, and
// without times, labels of one shape count once one recurs or is a reader.
function pickOpenings(openings, isSigned, {finder, readers, tags}) {
  const known = new Set(readers.map(nameKey));
  const firstNames = new Set([...known].map(key => key.split(' ')[0]));
  const tagKeys = new Set(tags.map(nameKey));
  const keyOf = ({name}) => nameKey(name);
  const hasQuestions = openings.some(one => /^Q\d*$/.test(one?.name));
  const mayBeSpeaker = one =>
    !(isSigned && (one.message || !one.isTimed)) &&
    !(hasQuestions && /^[QA]\d*$/.test(one.name)) &&
    (known.has(keyOf(one)) ||
      (one.shape !== 'bare' && isNoTopic(one.name, finder, tagKeys)));
  const named = openings.filter(
    one => one?.name && (one.isDated || mayBeSpeaker(one)),
  );
  const timed =
    maxBy(byShape(named.filter(one => one.isTimed)), 'length') ?? [];
  if (timed.length > 1 || (timed[0]?.isDated && timed[0] === openings[0])) {
    return timed;
  }
  const labels = named.filter(one => !one.isTimed);
  const counts = countBy(labels, one => `:${keyOf(one)}`);
  const tells = one =>
    counts[`:${keyOf(one)}`] > 1 ||
    known.has(keyOf(one)) ||
    firstNames.has(keyOf(one));
  return byShape(labels)
    .filter(same => same.some(tells))
    .flat();
}

// Each message lasts until the next. A row with a time and no sender is
// nobody's, and with a date it is a notice.
function readChat(rows, openings, picked) {
  const [{shape}] = picked;
  let said = null;
  return rows.flatMap((row, turn) => {
    const opening = openings[turn];
    if (picked.has(opening)) {
      said = {author: opening.name, turn};
    } else if (opening?.shape === 'stampFirst' && shape === opening.shape) {
      said = null;
      return {...row, aside: opening.isDated && 'chatNotice'};
    }
    const message = readMessage(
      picked.has(opening) ? opening.message : row.text,
    );
    return message.text && !opening?.isStamp
      ? {...row, ...said, ...message, isMessage: true}
      : [];
  });
}

// A name before a remark reaches to the end of its paragraph, or to any other
// label. One on a line of its own reaches the next name, and takes in headings
// unless those came first.
function readMinutes(rows, openings, picked, finder) {
  let speaker = null;
  let hasOwnHeadings = true;
  return readMarkers(rows).flatMap((marked, turn) => {
    const [row, opening] = [rows[turn], openings[turn]];
    if (picked.has(opening)) {
      speaker = {...marked, ...opening, said: {author: opening.name, turn}};
      const text = opening.message;
      return text ? {...row, ...speaker.said, text, aside: null} : [];
    }
    const heads = isHeading({place: readPlace(marked, finder)});
    hasOwnHeadings &&= !heads || Boolean(speaker);
    const isOver = speaker?.message
      ? heads ||
        row.afterGap ||
        (opening?.isShort &&
          ['colon', speaker.shape].includes(opening.shape)) ||
        (marked.isItem && !isItemOf(speaker, marked))
      : heads && !hasOwnHeadings;
    speaker = isOver ? null : speaker;
    return opening?.isStamp ? [] : {...row, ...speaker?.said};
  });
}

// Null, or `{rows, isChat}` where the rows name speakers. Each row that one said
// gets their name as `author`, and the number of their `turn`. `mail` is the same
// rows as `readMail` marks them.
export function readSpeakers(rows, mail, options) {
  const openings = readOpenings(rows).map((opening, index) =>
    ['header', 'quoted'].includes(mail[index].aside) ? null : opening,
  );
  const isSigned = mail.some(row => row.aside === 'signOff' && row.sender);
  const picked = pickOpenings(openings, isSigned, options);
  const read = picked[0]?.isTimed
    ? readChat(rows, openings, new Set(picked))
    : picked[0] && readMinutes(mail, openings, new Set(picked), options.finder);
  return read && {rows: read, isChat: picked.some(opening => opening.isDated)};
}

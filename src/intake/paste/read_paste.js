import {LIMITS} from '../../rules/limits';
import {findAuthor} from './author';
import {readBlocks} from './blocks';
import {readChat} from './chat';
import {fileBlocks} from './filing';
import {readRows} from './lines';
import {readMail} from './mail';
import {attachQuestions} from './questions';
import {sectionFinder} from './section_finder';
import {keyWords} from './section_keys';
import {readTables, unwrapCells} from './tables';

// Neighbouring rows with one of these reasons come back together.
const WHOLE_PIECES = ['header', 'quoted', 'signOff', 'signature', 'coverNote'];

const kindOf = ({heading}) => keyWords(heading.name)[0];

// A heading leaves the lines only if one below it shows its section, or if it is
// a part above its first chapter. One with more than a name is set aside.
function resolveHeadings(entries) {
  let below = null;
  let shownBelow = new Set();
  const resolve = entry => {
    if (entry.aside) {
      return entry;
    }
    const next = below;
    below = entry;
    if (!entry.heading) {
      shownBelow.add(entry.sectionId);
      return entry;
    }
    const isShown = entry.sectionId !== null && shownBelow.has(entry.sectionId);
    const isPart =
      next?.heading && kindOf(next) === 'chapter' && kindOf(entry) === 'part';
    shownBelow = new Set();
    if (isShown && entry.heading.form === 'name') {
      return entry;
    }
    return {...entry, heading: null, aside: (isShown || isPart) && 'heading'};
  };
  return [...entries].reverse().map(resolve).reverse();
}

function collect(entries) {
  const [lines, setAside, headings] = [[], [], []];
  entries.forEach((entry, at) => {
    const {text, aside: reason, sectionId, comment = '', location = ''} = entry;
    if (entry.heading) {
      headings.push(text);
    } else if (!reason) {
      const {goesOn} = entry;
      lines.push({summary: text, comment, location, sectionId, goesOn});
    } else if (
      WHOLE_PIECES.includes(reason) &&
      entries[at - 1]?.aside === reason
    ) {
      setAside.at(-1).text += (entry.afterGap ? '\n\n' : '\n') + text;
    } else {
      setAside.push({text, reason, index: lines.length, sectionId});
    }
  });
  return {lines, setAside, headings};
}

// Headings, quotes and a chat's times make more rows than lines, but not this many.
const MOST_ROWS = 5 * LIMITS.feedbackLines;

// Very short sentences share a line, so there may be more of those.
const MOST_SENTENCES = 2 * MOST_ROWS;

const countIn = (text, pattern) => text.match(pattern)?.length ?? 0;

// Whether a paste is too long to be worth reading: it would not fit a feedback.
export const hasTooManyRows = text =>
  countIn(text, /\S.*/g) > MOST_ROWS ||
  countIn(text, /\w[.!?] /g) > MOST_SENTENCES;

// Reads a reader's pasted feedback. Each piece of it ends up in one of:
// - `lines`: `{summary, comment, location, sectionId, goesOn}`, one for each
//   point, where `goesOn` says that it is in the paragraph of the line above;
// - `setAside`: `{text, reason, index, sectionId}`, which stood before
//   `lines[index]`;
// - `headings`: the names of sections that the lines below them now have.
// The `author` is whoever signed or sent it, if that shows.
// Lines above the first heading get `sectionId`. For a chat, the result's
// `senders` are all who wrote, and the option names those whose messages to take.
export function readPaste(
  text,
  {sections = [], sectionId = null, senders} = {},
) {
  const finder = sectionFinder(sections);
  const rows = readRows(unwrapCells(text));
  const chat = readChat(rows, senders);
  // A single line may be dictated or typed, so nothing of it is set aside.
  const ownRows = chat?.rows ?? (rows.length > 1 ? readMail(rows) : rows);
  const blocks = attachQuestions(
    readBlocks(readTables(ownRows, finder), finder),
  );
  const entries = resolveHeadings(fileBlocks(blocks, finder, sectionId));
  const author = chat ? (chat.senders[0] ?? '') : findAuthor(ownRows);
  return {...collect(entries), senders: chat?.senders ?? [], author};
}

function toRemarks({lines, setAside}, sections, author) {
  const asideAt = index =>
    setAside
      .filter(piece => piece.index === index && piece.reason !== 'sender')
      .map(piece => ({summary: piece.text, aside: piece.reason}));
  return [
    ...lines.flatMap(({summary, comment, location, sectionId}, index) => {
      const about = sections.find(({id}) => id === sectionId)?.name;
      return [
        ...asideAt(index),
        {summary, comment, location, ...(about && {about}), ...author},
      ];
    }),
    ...asideAt(lines.length),
  ];
}

export function pasteRemarks(text, {sections = []} = {}) {
  const read = readPaste(text, {sections});
  const remarksOf = author =>
    toRemarks(readPaste(text, {sections, senders: [author]}), sections, {
      author,
    });
  return {
    remarks:
      read.senders.length > 0
        ? read.senders.flatMap(remarksOf)
        : toRemarks(read, sections),
    speakers: read.senders,
    mayBeCharacters: false,
    signedBy: read.senders.length > 1 ? '' : read.author,
  };
}

export const answerReader =
  (sections = []) =>
  text =>
    toRemarks(readPaste(text, {sections}), sections);

import uniq from 'lodash/uniq';
import {LIMITS} from '../../rules/limits';
import {readBlocks} from './blocks';
import {readRows} from './lines';
import {readMail} from './mail';
import {attachQuestions} from './questions';
import {toRemarks} from './remarks';
import {sectionFinder} from './section_finder';
import {readSpeakers} from './speakers';

// Headings, quotes and a chat's times make more rows than lines, but not this many.
const MOST_ROWS = 5 * LIMITS.feedbackLines;

// Very short sentences share a line, so there may be more of those.
const MOST_SENTENCES = 2 * MOST_ROWS;

const countIn = (text, pattern) => text.match(pattern)?.length ?? 0;

// Whether a paste is too long to be worth reading: it would not fit a feedback.
export const hasTooManyRows = text =>
  countIn(text, /\S.*/g) > MOST_ROWS ||
  countIn(text, /\w[.!?] /g) > MOST_SENTENCES;

const splitGreeting = row =>
  row.greeting ? [{...row, text: row.greeting, aside: 'greeting'}, row] : row;

function remarksOf(sourceRows, finder) {
  const rows = sourceRows.filter(row => !row.isInPrompt).flatMap(splitGreeting);
  return toRemarks(attachQuestions(readBlocks(rows, finder)), finder);
}

// Reads pasted feedback into `remarks`, each `{summary, author, comment, location,
// about, aside}`. `speakers` are their authors, which `mayBeCharacters` if they
// were only labels. `signedBy` is who signed or sent it, or ''. `readers` and
// `tags` are names.
export function pasteRemarks(
  text,
  {sections = [], readers = [], tags = [], hasNoSpeakers} = {},
) {
  const finder = sectionFinder(sections);
  const rows = readRows(text);
  // A single line may be dictated or typed, so nothing of it is set aside.
  const mail = rows.length > 1 ? readMail(rows) : rows;
  const talk =
    !hasNoSpeakers && readSpeakers(rows, mail, {finder, readers, tags});
  const remarks = remarksOf(talk ? talk.rows : mail, finder);
  const said = remarks.filter(remark => remark.author && !remark.aside);
  const speakers = uniq(said.map(remark => remark.author));
  const mayBeCharacters = speakers.length > 0 && !talk.isChat;
  // The last name wins: a forwarded message stands below the note that passes it on.
  const sender = talk
    ? speakers.length === 1 && !mayBeCharacters && speakers[0]
    : mail.findLast(row => row.sender)?.sender;
  return {remarks, speakers, mayBeCharacters, signedBy: sender || ''};
}

// Gives a function from one written answer of a questionnaire to its remarks.
export function answerReader(sections = []) {
  const finder = sectionFinder(sections);
  return text => remarksOf(readRows(text), finder);
}

import {nameKey} from '../../rules/text';
import {isSectionName} from '../filing';

// Titles and instructions may stand above the header, but no more rows than this.
export const ROWS_TO_HEADER = 10;

const LONGEST_UNKNOWN_HEADING = 4;

// What people call each kind of column, once its punctuation is gone.
const HEADINGS = {
  reader:
    /^(?:(?:your |full |first |beta |reader s? ?)*name|(?:beta )?readers?|reviewers?|critiquers?|commenter|author|source|person|from|by|who|(?:said|raised|given|suggested|noted) by|who (?:said|raised) (?:it|this)|who are you|what(?: i)?s your name|what s your name)(?: optional| if you like| or initials)?$/,
  date: /^(?:time ?stamp|(?:start|completion) time|submitted(?: at| on)?|received(?: on)?|when|date(?: \w+)?|(?:submission|start|end) date)$/,
  section:
    /^(?:ch|chap|chapters?|sections?|scenes?|parts?|acts?|episodes?|also in)(?: s| no| number| scene| section)?$/,
  draft:
    /^(?:(?:draft|version|round)(?: no| number)?|which (?:draft|version) did you read)$/,
  location: /^(?:pages?|pg|p|location|where|lines?)(?: s| no| number| line)?$/,
  tags: /^(?:tags?|types?|categor(?:y|ies)|topics?|themes?|labels?|areas?|kind|(?:issue|feedback) type|type of \w+)$/,
  priority: /^(?:priority|prio|importance|severity|urgency)$/,
  done: /^(?:done|status|state|fixed|resolved|addressed|completed?)$/,
  praise: /^(?:praise|positive)$/,
  declined: /^won t change$/,
  flag: /^flag(?:ged)?$/,
  fix: /^my fix$/,
  note: /^(?:feedback|summary|issues?|problems?|points?|remarks?|critique|what (?:they|was) said|(?:reader s? ?|their )(?:feedback|notes?|comments?))$/,
  // The note itself, unless another column is.
  comment:
    /^(?:notes?|comments?|details?|description|text|quote|suggestions?|action|fix|plan|response|my \w+)$/,
  skip: /^(?:id|no|project|file|updated|(?:note|feedback|response|respondent) id|last modified time|e ?mail(?: address)?|username|ip address|phone)$/,
};

export function roleOfHeading(heading) {
  const words = nameKey(heading.slice(0, 80))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  return Object.keys(HEADINGS).find(role => HEADINGS[role].test(words));
}

export const isQuestion = heading => /[?？؟]/.test(heading);

export const countFilled = row => row.filter(Boolean).length;

const isLabel = cell =>
  cell.split(/\s+/, LONGEST_UNKNOWN_HEADING + 1).length <=
    LONGEST_UNKNOWN_HEADING && !/^\d|[.!]$/.test(cell);

// `end` is the number of rows up to and with the header, or 0 if there is none.
// `named` counts the roles that its headings name. A title is
// narrower than the table below it.
export function findHeader(rows) {
  const top = rows.slice(0, ROWS_TO_HEADER);
  const widest = Math.max(...top.map(countFilled));
  const countNamed = row =>
    new Set(row.map(roleOfHeading).filter(Boolean)).size;
  const index = top.findIndex(
    row =>
      countNamed(row) >= Math.min(2, widest) ||
      countFilled(row) >= Math.max(2, widest - 1),
  );
  const row = top[index] ?? [''];
  const named = countNamed(row);
  const isHeader =
    named > 1 ||
    (!isSectionName(row[0]) &&
      (named > 0 || row.filter(isQuestion).length > 1 || row.every(isLabel)));
  return isHeader ? {end: index + 1, named} : {end: 0, named: 0};
}

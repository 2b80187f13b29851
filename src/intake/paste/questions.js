import {isBare} from './headings';
import {isMarkedAsQuestion} from './markers';
import {isQuestion} from './sentences';

const LONGEST_QUESTION = 500;

const ASKS_FOR_SECTION =
  /\b(?:which|what|any|favou?rite|best|worst|weakest|strongest)\b.{0,20}\b(?:chapter|part|section)s?\b(?! \d)|\b(?:where|when|point|far) (?:did|do|would|were) you\b|^chapters (?:that|which|I|to)\b/i;
const ASKS_READER = /\byour?\b/i;
const SHORT_ANSWER =
  /^(?:(?:yes|yep|yeah|nope|mostly|not really|sort of|kind of)\b|no(?:[,.!]|$)|[\d★*][\d★☆*/. ]{0,9}$)/i;

const asks = block =>
  block.isPrompt ||
  (!block.aside &&
    !block.table &&
    !block.heading &&
    block.text.length <= LONGEST_QUESTION &&
    (isQuestion(block.text) ||
      isMarkedAsQuestion(block.text) ||
      (block.text.endsWith(':') && ASKS_FOR_SECTION.test(block.text))));

// The paragraph under a question. An answer to a quoted one may ask back.
function findAnswers(blocks, index) {
  const question = blocks[index];
  const answers = [];
  for (let at = index + 1; at < blocks.length; at += 1) {
    const block = blocks[at];
    const isFirst = answers.length === 0;
    const asksAnew = asks(block) && (block.isPrompt || !question.isPrompt);
    if (block.aside || asksAnew || (block.afterGap && !isFirst)) {
      break;
    }
    answers.push(block);
  }
  // The next item of the same list answers nothing.
  const [first] = answers;
  const isSibling =
    question.isItem &&
    first?.isItem &&
    first.indent === question.indent &&
    (first.number === undefined) === (question.number === undefined);
  return isSibling ? [] : answers;
}

// Whether a section's name under a question answers it, or heads more notes.
function isNamedInAnswer({question, answers, next}, index, isWriters) {
  const block = answers[index];
  // The reader's own next question is a note.
  const below = answers[index + 1] ?? (!isWriters && !next?.afterGap && next);
  const hasNotes = below && !below.heading;
  const isFirst = index === 0;
  if ((hasNotes && block.leadsList) || answers[index - 1]?.heading) {
    return false;
  }
  if (
    ASKS_FOR_SECTION.test(question.text) ||
    isMarkedAsQuestion(question.text)
  ) {
    return isFirst || !hasNotes;
  }
  if (!isBare(block.heading)) {
    return isWriters;
  }
  const isClose = question.isPrompt || (!block.afterGap && !question.isItem);
  const isListed = isFirst || answers[index - 1].ownName;
  // In a numbered questionnaire, the list that it seems to lead is the questions.
  const isPlaced =
    (isClose && !block.leadsList) || (isWriters && !block.afterGap);
  return isPlaced && isListed && !hasNotes && !block.isMarked;
}

const looksAsked = ({question, answers: [first]}) =>
  ASKS_READER.test(question.text) ||
  ASKS_FOR_SECTION.test(question.text) ||
  SHORT_ANSWER.test(first.text);

// Readers ask questions too, and those are notes. It takes several that look
// like the writer's, and few that don't, to make a questionnaire.
function isQuestionnaire(pairs) {
  const asked = pairs.filter(looksAsked).length;
  return asked >= 2 && asked >= pairs.length / 2;
}

// Moves the writer's questions into the `comment` of their answers, and takes
// the `heading` from a section's name that is given as an answer.
export function attachQuestions(blocks) {
  const pairs = blocks.flatMap((question, index) => {
    const answers = asks(question) ? findAnswers(blocks, index) : [];
    const next = blocks[index + 1 + answers.length];
    return answers.length > 0 ? {question, answers, next} : [];
  });
  const unquoted = pairs.filter(
    ({question}) => !question.isPrompt && !question.isMessage,
  );
  const inQuestionnaire = new Set(isQuestionnaire(unquoted) ? unquoted : []);
  const moved = new Set();
  for (const pair of pairs) {
    const {question, answers} = pair;
    // It is itself an answer, which asks back.
    if (question.comment) {
      continue;
    }
    const isWriters =
      question.isPrompt ||
      isMarkedAsQuestion(question.text) ||
      (inQuestionnaire.has(pair) && (looksAsked(pair) || !answers[0].afterGap));
    for (const [index, block] of answers.entries()) {
      const isNamed = block.heading && isNamedInAnswer(pair, index, isWriters);
      if (isNamed) {
        const {isTitle, name} = block.heading;
        const isSection = !isTitle || ASKS_FOR_SECTION.test(question.text);
        Object.assign(block, {heading: null, ownName: isSection && name});
      }
      const isReply = isNamed || (index === 0 && SHORT_ANSWER.test(block.text));
      if (isWriters && !isBare(block.heading)) {
        block.comment = question.text;
        moved.add(question);
      } else if (isReply) {
        block.comment = question.text;
      }
    }
  }
  return blocks.flatMap(block => {
    if (moved.has(block) && !block.aside) {
      return [];
    }
    return block.isPrompt ? {aside: 'quoted', ...block} : block;
  });
}

import {isItemOf} from './blocks';
import {isHeading} from './headings';
import {isQuestion} from './sentences';

const LONGEST_QUESTION = 500;

const Q = /^Q\d{0,2}[:.)] /;
const A = /^A\d{0,2}[:.)] /;
const ASKS_FOR_SECTION =
  /\b(?:which|what|any|favou?rite|best|worst|weakest|strongest)\b.{0,20}\b(?:chapter|part|section)s?\b(?! \d)|\b(?:where|when|point|far) (?:did|do|would|were) you\b/i;
const ASKS_READER = /\byour?\b/i;
const SHORT_ANSWER =
  /^(?:(?:yes|yep|yeah|nope|mostly|not really|sort of|kind of)\b|no(?:[,.!]|$)|[\d★*][\d★☆*/. ]{0,9}$)/i;

const asks = ({text, isPrompt, aside, place}) =>
  isPrompt ||
  (!aside &&
    !place &&
    text.length <= LONGEST_QUESTION &&
    (isQuestion(text) ||
      Q.test(text) ||
      (text.endsWith(':') && ASKS_FOR_SECTION.test(text))));

// The paragraph under a question. An answer to a quoted one may ask back. A
// section's name is an answer, unless it has notes of its own below it.
function findAnswers(blocks, index) {
  const question = blocks[index];
  const answers = [];
  for (let at = index + 1; at < blocks.length; at += 1) {
    const [block, next] = [blocks[at], blocks[at + 1]];
    const isFirst = answers.length === 0;
    const asksAnew = asks(block) && (block.isPrompt || !question.isPrompt);
    const hasNotes = next && !next.afterGap && !next.place && !asks(next);
    const heads =
      isHeading(block) &&
      (block.isMarked || hasNotes) &&
      !(isFirst && ASKS_FOR_SECTION.test(question.text) && !block.leadsList);
    const isSibling = block.isItem && !isItemOf(question, block);
    const isApart =
      !isFirst && (block.afterGap || block.turn !== answers[0].turn);
    if (block.aside || asksAnew || heads || isSibling || isApart) {
      break;
    }
    answers.push(block);
  }
  return answers;
}

const looksAsked = ({question, answers: [first]}) =>
  ASKS_READER.test(question.text) ||
  ASKS_FOR_SECTION.test(question.text) ||
  SHORT_ANSWER.test(first.text);

// Moves the writer's questions into the `comment` of their answers. Readers ask
// questions too, and those are notes: it takes several that look like the
// writer's, and few that don't, to make a questionnaire.
export function attachQuestions(blocks) {
  const pairs = blocks.flatMap((question, index) => {
    const answers = asks(question) ? findAnswers(blocks, index) : [];
    return answers.length > 0 ? {question, answers} : [];
  });
  const plain = pairs.filter(({question}) => !question.isPrompt);
  const asked = plain.filter(looksAsked).length;
  const isQuestionnaire = asked >= 2 && asked >= plain.length / 2;
  for (const pair of pairs) {
    const {question, answers} = pair;
    const [first] = answers;
    const isReply =
      SHORT_ANSWER.test(first.text) ||
      (first.place && ASKS_FOR_SECTION.test(question.text));
    const isWriters =
      first.turn === question.turn &&
      (question.isPrompt ||
        Q.test(question.text) ||
        (isQuestionnaire && (looksAsked(pair) || !first.afterGap)) ||
        (isReply && ASKS_FOR_SECTION.test(question.text)));
    // A question that has a comment is itself an answer, which asks back.
    if (!question.comment && (isWriters || isReply)) {
      question.isMoved = isWriters;
      for (const block of isWriters ? answers : [first]) {
        block.comment = question.text;
        block.text = block.text.replace(A, '');
        const isName =
          block.place?.isTitle && !ASKS_FOR_SECTION.test(question.text);
        block.place = block.place && !isName && {...block.place, form: 'label'};
      }
    }
  }
  return blocks
    .filter(block => !block.isMoved)
    .map(block => (block.isPrompt ? {...block, aside: 'quoted'} : block));
}

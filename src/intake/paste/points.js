import {LIMITS} from '../../rules/limits';
import {textLength} from '../../rules/text';
import {findMentions} from './mentions';
import {splitSentences} from './sentences';

const VERY_SHORT = 25;
// One Chinese character says about as much as this many letters.
const IDEOGRAPH_WEIGHT = 4;

// Counting code points is slow, and they never outnumber UTF-16 units.
const fits = text =>
  text.length <= LIMITS.summary || textLength(text) <= LIMITS.summary;

function isVeryShort(text) {
  const ideographs = text.match(/[\u3040-\u9fff\uac00-\ud7af]/g)?.length ?? 0;
  const size = text.trimEnd().length + ideographs * (IDEOGRAPH_WEIGHT - 1);
  return size <= VERY_SHORT;
}

function staysWith(point, sentence) {
  if (sentence.isItem || point.text.length > 2 * LIMITS.summary) {
    return false;
  }
  const belongs =
    isVeryShort(point.text) ||
    (isVeryShort(sentence.text) && (!sentence.name || point.asks));
  return belongs && fits(point.text + sentence.text);
}

// The points of one paragraph. One that fits a note is a single point, unless
// it goes from chapter to chapter. A longer one is split into its sentences.
export function splitPoints({text, number}, finder) {
  const isShort = fits(text);
  if (isShort && findMentions(text, finder).length < 2) {
    return [text];
  }
  const points = [];
  for (const found of splitSentences(text, number)) {
    const name = findMentions(found.text, finder)[0]?.name;
    const sentence = {...found, name};
    const point = points.at(-1);
    const turnsAway = point?.name && name && name !== point.name;
    if (point && !turnsAway && (isShort || staysWith(point, sentence))) {
      point.text += sentence.text;
      point.name ??= name;
      point.asks = sentence.asks;
    } else {
      points.push(sentence);
    }
  }
  return points.length > 1 ? points.map(point => point.text.trimEnd()) : [text];
}

import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import {createTermReader, CUE_WEIGHTS} from './suggestions/terms';

const COUNTING_NUMBER = /^\d{1,3}$/;
// "This letter" is the feedback itself, whatever a chapter is called.
const NOT_IN_THE_WORK = /\b(?:this|my) \w+/gi;

// Makes a function from a text to the id of a section, or to null: the first if
// it speaks of the opening, or else the first whose whole title it mentions. That is
// only a hint, since a title may be a character's name.
export function createSectionHinter(sections) {
  const termsOf = createTermReader();
  const named = sections.map(({id, name}) => ({
    id,
    words: [...termsOf(name).words].filter(word => !COUNTING_NUMBER.test(word)),
  }));
  // A word that most of the names have, such as "Chapter", is no title.
  const uses = countBy(named.flatMap(({words}) => words));
  const isLabel = word => uses[word] > Math.max(1, sections.length / 2);
  const titles = named
    .map(({id, words}) => ({id, words: words.filter(word => !isLabel(word))}))
    .filter(({words}) => words.length > 0);
  const byFirstWord = new Map(Object.entries(groupBy(titles, 'words.0')));

  return function hintFor(text) {
    const {words, topics} = termsOf(text.replace(NOT_IN_THE_WORK, ''));
    const mentioned = [...words]
      .flatMap(word => byFirstWord.get(word) ?? [])
      .filter(title => title.words.every(word => words.has(word)));
    // "The Second Well" is meant, rather than "The Well" within it.
    const around = mentioned.filter(title =>
      mentioned[0].words.every(word => title.words.includes(word)),
    );
    const first =
      topics.get('opening') >= CUE_WEIGHTS.name ? sections[0] : null;
    return (first ?? maxBy(around, 'words.length'))?.id ?? null;
  };
}

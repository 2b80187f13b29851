import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import {nameKey} from '../../rules/text';
import {learnRanking} from './ranking';
import {createTermReader, CUE_WEIGHTS} from './terms';

const SUGGESTIONS = 3;
const MOST_TOPICS = 2;

// A project is new until its notes have been tagged this often.
const NEW_PROJECT_USES = 50;

// A tag that fits less than this shares a word by chance.
const LEAST_FIT = 0.03;

// A tag that leans this much on a topic stands for it, whatever it is called.
const STANDS_FOR_TOPIC = 0.45;

// Readers often fault the same thing in a section, so it counts as a word.
const inSection = (terms, sectionId) =>
  sectionId
    ? {...terms, counts: new Map(terms.counts).set(`§${sectionId}`, 1)}
    : terms;

// The tags as they would be once `unsaved` is saved, the most used first.
function countIn(tags, unsaved) {
  const counted = new Map(tags.map(tag => [tag.id, tag]));
  for (const name of unsaved.flatMap(example => example.tags)) {
    const id = nameKey(name);
    const tag = counted.get(id) ?? {id, name, notes: 0};
    counted.set(id, {...tag, notes: tag.notes + 1});
  }
  return orderBy([...counted.values()], 'notes', 'desc');
}

// The project's own tags that fit come first. A new project is then offered
// common topics that it has no tag for.
function suggestFrom(tags, examples, termsOf) {
  const {rank, weightOf} = learnRanking(tags, examples);
  const isNew = sumBy(tags, 'notes') < NEW_PROJECT_USES;
  const named = new Set(
    tags.flatMap(({terms}) =>
      [...terms.topics].flatMap(([topic, weight]) =>
        weight >= CUE_WEIGHTS.name ? topic : [],
      ),
    ),
  );
  const isCalledFor = ([topic, weight]) =>
    isNew &&
    weight >= CUE_WEIGHTS.call &&
    !named.has(topic) &&
    weightOf(topic) < STANDS_FOR_TOPIC;

  return function suggest(text, except = [], sectionId) {
    if (text.trim() === '') {
      return [];
    }
    const terms = inSection(termsOf(text), sectionId);
    const skipped = except.map(nameKey);
    const fitting = rank(terms).filter(({fit}) => fit >= LEAST_FIT);
    const topics = orderBy([...terms.topics].filter(isCalledFor), '1', 'desc');
    return [
      ...fitting.map(({tag}) => tag),
      ...topics.slice(0, MOST_TOPICS).map(([name]) => ({id: name, name})),
    ]
      .filter(tag => !skipped.includes(tag.id))
      .slice(0, SUGGESTIONS)
      .map(tag => tag.name);
  };
}

// `tags` are a project's, with their counts of `notes`, and each example is a
// tagged note as `{text, sectionId, tags}`. The result takes the examples of a
// form that is not yet saved, and gives `{tags, suggest(text, except, sectionId)}`.
export function createSuggester({tags, examples}) {
  const termsOf = createTermReader();
  const withTerms = tag => ({...tag, terms: termsOf(tag.name)});
  const read = example => ({
    terms: inSection(termsOf(example.text), example.sectionId),
    keys: example.tags.map(nameKey),
  });
  const stored = examples.map(read);
  return (unsaved = []) => {
    const counted = countIn(tags, unsaved);
    return {
      tags: counted,
      suggest: suggestFrom(
        counted.map(withTerms),
        [...stored, ...unsaved.map(read)],
        termsOf,
      ),
    };
  };
}

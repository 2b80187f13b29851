import {nameKey} from '../../rules/text';
import {createTermReader} from './terms';

export const SUGGESTIONS = 3;

export const W = {
  topic: 1.5,
  name: 0.3,
  nameTopic: 0.4,
  use: 0.15,
  shrink: 1,
  fit: 0.06,
  newUntil: 60,
};

const add = (map, key, amount) => map.set(key, (map.get(key) ?? 0) + amount);

function toUnitLength(vector) {
  let squares = 0;
  vector.forEach(weight => (squares += weight * weight));
  vector.forEach((weight, term) =>
    vector.set(term, weight / Math.sqrt(squares)),
  );
  return vector;
}

// A topic counts as one more word, which all its cues share.
const topicTerm = topic => `#${topic}`;

// Makes a function from a text's terms to its tf-idf vector.
function weighByRarity(examples) {
  const holders = new Map();
  for (const {words, topics} of examples) {
    words.forEach(word => add(holders, word, 1));
    topics.forEach((_, topic) => add(holders, topicTerm(topic), 1));
  }
  const rarity = term =>
    Math.log((examples.length + 2) / ((holders.get(term) ?? 0) + 1));
  return ({words, topics}) => {
    const vector = new Map();
    words.forEach(word => vector.set(word, rarity(word)));
    topics.forEach((weight, topic) => {
      const term = topicTerm(topic);
      vector.set(term, W.topic * Math.sqrt(weight) * rarity(term));
    });
    return toUnitLength(vector);
  };
}

// What speaks for a tag: the centroid of its notes, its name's words, and the
// topics that its name means.
function profileOf({name, vectors}, vectorOf) {
  const profile = new Map();
  for (const vector of vectors) {
    vector.forEach((weight, term) => add(profile, term, weight));
  }
  const trust = vectors.length / (vectors.length + W.shrink);
  toUnitLength(profile).forEach((weight, term) =>
    profile.set(term, weight * trust),
  );
  toUnitLength(vectorOf({...name, topics: new Map()})).forEach((weight, word) =>
    add(profile, word, W.name * weight),
  );
  toUnitLength(new Map(name.topics)).forEach((weight, topic) =>
    add(
      profile,
      topicTerm(topic),
      (W.nameTopic * weight) / Math.sqrt(1 + name.plainWords),
    ),
  );
  return profile;
}

function learn(tags, examples, termsOf) {
  const vectorOf = weighByRarity(examples);
  const learned = new Map(
    tags.map(tag => [tag.id, {name: termsOf(tag.name), vectors: []}]),
  );
  for (const example of examples) {
    const vector = vectorOf(example);
    example.keys.forEach(key => learned.get(key)?.vectors.push(vector));
  }
  const index = new Map();
  const covered = new Set();
  tags.forEach((tag, place) => {
    const {name} = learned.get(tag.id);
    profileOf(learned.get(tag.id), vectorOf).forEach((weight, term) =>
      (index.get(term) ?? index.set(term, []).get(term)).push(place, weight),
    );
    name.topics.forEach((weight, topic) => weight >= 1 && covered.add(topic));
  });
  const uses = tags.reduce((sum, tag) => sum + tag.notes, 0);
  const byUse = tags
    .map((_, place) => place)
    .sort((a, b) => tags[b].notes - tags[a].notes);

  return function suggest(text, except = []) {
    const terms = termsOf(text);
    const fits = new Map();
    vectorOf(terms).forEach((weight, term) => {
      const entries = index.get(term) ?? [];
      for (let at = 0; at < entries.length; at += 2) {
        add(fits, entries[at], weight * entries[at + 1]);
      }
    });
    const score = place =>
      (fits.get(place) ?? 0) +
      W.use * Math.sqrt(tags[place].notes / (uses || 1));
    const ranked = [
      ...new Set([
        ...fits.keys(),
        ...byUse.slice(0, SUGGESTIONS + except.length),
      ]),
    ].sort((a, b) => score(b) - score(a));
    const isNew = uses < W.newUntil;
    const fitting = isNew
      ? ranked.filter(place => fits.get(place) >= W.fit)
      : ranked;
    const topics = [...terms.topics]
      .filter(([topic]) => !covered.has(topic))
      .sort((a, b) => b[1] - a[1])
      .map(([topic]) => topic);
    const skipped = except.map(nameKey);
    const nameAt = place => tags[place].name;
    return [
      ...new Set([...fitting.map(nameAt), ...topics, ...ranked.map(nameAt)]),
    ]
      .filter(name => !skipped.includes(nameKey(name)))
      .slice(0, SUGGESTIONS);
  };
}

export function createSuggester({tags, examples}) {
  const termsOf = createTermReader();
  const read = example => ({
    ...termsOf(example.text),
    keys: example.tags.map(nameKey),
  });
  const stored = examples.map(read);
  return function including(unsaved = []) {
    const all = new Map(tags.map(tag => [tag.id, tag]));
    for (const name of unsaved.flatMap(example => example.tags)) {
      const id = nameKey(name);
      const tag = all.get(id) ?? {id, name, notes: 0};
      all.set(id, {...tag, notes: tag.notes + 1});
    }
    return {
      tags,
      suggest: learn(
        [...all.values()],
        [...stored, ...unsaved.map(read)],
        termsOf,
      ),
    };
  };
}

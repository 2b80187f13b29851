// A topic, beside a word that is as rare.
const TOPIC_WEIGHT = 1.7;
// A tag's name, and its share of all uses, beside the centroid of its notes.
const NAME_WEIGHT = 0.7;
const USE_WEIGHT = 0.05;
// A text that holds all of a tag's name, however long it is besides.
const NAMED_FIT = 0.15;
// A tag's centroid is trusted by `notes / (notes + DOUBT)`.
const DOUBT = 0.5;

const add = (map, key, amount) => map.set(key, (map.get(key) ?? 0) + amount);

// Adds `vector` to `sum`, as if it were `length` long.
function addScaled(sum, vector, length) {
  let squares = 0;
  vector.forEach(weight => (squares += weight * weight));
  const scale = length / Math.sqrt(squares);
  vector.forEach((weight, term) => add(sum, term, weight * scale));
  return sum;
}

// A topic counts as one more word, which all its cues share.
const topicTerm = topic => `#${topic}`;

// Makes a function from a text's terms to their tf-idf weights.
function weighByRarity(examples) {
  const holders = new Map();
  for (const {counts, topics} of examples) {
    counts.forEach((_, word) => add(holders, word, 1));
    topics.forEach((_, topic) => add(holders, topicTerm(topic), 1));
  }
  const rarity = term =>
    Math.log((examples.length + 1) / ((holders.get(term) ?? 0) + 0.5));
  return ({counts = [], topics = []}) => {
    const vector = new Map();
    counts.forEach((count, word) => vector.set(word, count * rarity(word)));
    topics.forEach((weight, topic) => {
      const term = topicTerm(topic);
      vector.set(term, TOPIC_WEIGHT * Math.sqrt(weight) * rarity(term));
    });
    return vector;
  };
}

// What speaks for a tag: the centroid of its notes, trusted more as they grow in
// number, the words of its name, and the topics that its name means.
function profileOf({counts, topics, plainWords}, vectors, vectorOf) {
  const centroid = new Map();
  vectors.forEach(vector => addScaled(centroid, vector, 1));
  const trust = vectors.length / (vectors.length + DOUBT);
  const profile = addScaled(new Map(), centroid, trust);
  addScaled(profile, vectorOf({counts}), NAME_WEIGHT);
  const share = 1 / Math.sqrt(1 + plainWords);
  return addScaled(profile, vectorOf({topics}), NAME_WEIGHT * share);
}

const isNamedIn = ({words}, {terms: name}) =>
  name.words.size > 0 && [...name.words].every(word => words.has(word));

// Each tag is `{id, notes, terms}` and each example `{keys, terms}`. Gives
// `rank(terms)`, which lists the tags that share a term with a text, the
// likeliest first, as `{tag, fit}`; and `weightOf(topic)` in its closest tag.
export function learnRanking(tags, examples) {
  const vectorOf = weighByRarity(examples.map(example => example.terms));
  const vectors = new Map(tags.map(tag => [tag.id, []]));
  for (const {keys, terms} of examples) {
    const vector = vectorOf(terms);
    keys.forEach(key => vectors.get(key)?.push(vector));
  }
  const holders = new Map();
  const holdersOf = term => holders.get(term) ?? [];
  for (const tag of tags) {
    profileOf(tag.terms, vectors.get(tag.id), vectorOf).forEach(
      (weight, term) => {
        holders.set(term, holdersOf(term));
        holders.get(term).push({tag, weight});
      },
    );
  }
  const uses = tags.reduce((sum, tag) => sum + tag.notes, 1);

  return {
    rank(terms) {
      const fits = new Map();
      addScaled(new Map(), vectorOf(terms), 1).forEach((share, term) =>
        holdersOf(term).forEach(({tag, weight}) =>
          add(fits, tag, share * weight),
        ),
      );
      return Array.from(fits, ([tag, shared]) => {
        const fit = shared + (isNamedIn(terms, tag) ? NAMED_FIT : 0);
        const score = fit + USE_WEIGHT * Math.sqrt(tag.notes / uses);
        return {tag, fit, score};
      }).sort((a, b) => b.score - a.score);
    },
    weightOf: topic =>
      Math.max(0, ...holdersOf(topicTerm(topic)).map(({weight}) => weight)),
  };
}

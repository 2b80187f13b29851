// A topic, beside a word that is as rare.
const TOPIC_WEIGHT = 2;
// A tag's name, and its share of all uses, beside the centroid of its notes.
const NAME_WEIGHT = 0.5;
const USE_WEIGHT = 0.2;
// With this many notes, a tag's centroid is half trusted.
const HALF_TRUSTED = 2;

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
  for (const {words, topics} of examples) {
    words.forEach(word => add(holders, word, 1));
    topics.forEach((_, topic) => add(holders, topicTerm(topic), 1));
  }
  const rarity = term =>
    Math.log((examples.length + 2) / ((holders.get(term) ?? 0) + 1));
  return ({words = [], topics = []}) => {
    const vector = new Map();
    words.forEach(word => vector.set(word, rarity(word)));
    topics.forEach((weight, topic) => {
      const term = topicTerm(topic);
      vector.set(term, TOPIC_WEIGHT * Math.sqrt(weight) * rarity(term));
    });
    return vector;
  };
}

// What speaks for a tag: the centroid of its notes, trusted more as they grow in
// number, the words of its name, and the topics that its name means.
function profileOf({words, topics, plainWords}, vectors, vectorOf) {
  const centroid = new Map();
  vectors.forEach(vector => addScaled(centroid, vector, 1));
  const trust = vectors.length / (vectors.length + HALF_TRUSTED);
  const profile = addScaled(new Map(), centroid, trust);
  addScaled(profile, vectorOf({words}), NAME_WEIGHT);
  const share = 1 / Math.sqrt(1 + plainWords);
  return addScaled(profile, vectorOf({topics}), NAME_WEIGHT * share);
}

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
      return Array.from(fits, ([tag, fit]) => ({
        tag,
        fit,
        score: fit + USE_WEIGHT * Math.sqrt(tag.notes / uses),
      })).sort((a, b) => b.score - a.score);
    },
    weightOf: topic =>
      Math.max(0, ...holdersOf(topicTerm(topic)).map(({weight}) => weight)),
  };
}

// The English words that tell a heading from a remark.

export const wordSet = words => new Set(words.trim().split(/\s+/));

export const wordsOf = text =>
  text
    .toLowerCase()
    .replace(/’/g, "'")
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}']*/gu) ?? [];

// These only lead from one place to the next, or name feedback as such.
const NEUTRAL = wordSet(`
  a an the my some few couple of on onto to in into for from about re regarding
  concerning as at with and then now next up so ok okay right moving move going
  turning back starting start let's here here's first more further additional
  quick small smaller minor major specific detailed random continued cont cont'd
  contd again note notes comment comments thought thoughts feedback remarks
  observations impression impressions reaction reactions question questions
  queries point points things bits stuff edits suggestions review critique
  finally lastly issues line reading read having picking revisited`);

// A line with one of these says something: it has a subject, a verb or a verdict.
const REMARKING = wordSet(`
  i i'm i'd i've me you you're he she it it's we they this that is are was were
  has have had does did do not no never isn't wasn't don't didn't doesn't can't
  could should would needs need too very really quite why who how love loved
  loving like liked hate hated great good nice lovely bad best worst better slow
  boring brilliant amazing perfect confusing confused weak strong wow yes cut
  got felt lost gave went made fell favourite favorite`);

const GENERAL = wordSet(`
  overall general generally summary sum misc miscellaneous final closing other
  conclusion big picture whole book novel story manuscript everything else`);

const TOPICS = wordSet(`
  character characters characterisation characterization cast plot pacing pace
  dialogue structure prose style voice setting worldbuilding theme themes ending
  typos grammar spelling continuity pov strengths weaknesses pros cons likes
  dislikes nitpicks`);

// Labels that recur in letters, forms and minutes.
const FIELDS = wordSet(`
  typo suggestion example fix original change quote title tone tension romance
  opening beginning middle end description imagery plus minus pro con query
  answer rating score verdict page scene para paragraph item ps nb edit update
  date time subject sent cc present attendees apologies agenda action decision
  all everyone group what where when also but concern concerns praise strength
  weakness positive negative positives negatives problem issue idea instead try
  before after result reason clarity conflict stakes logic research q`);

const SMALL_WORD = /^(?:of|the|an?|and|in|to|at|on|for)$/;

export const isTitleCase = text =>
  text
    .match(/\p{L}[\p{L}'’]*/gu)
    ?.every(
      (word, index) =>
        /^\p{Lu}/u.test(word) || (index > 0 && SMALL_WORD.test(word)),
    );

export const isNeutral = word => NEUTRAL.has(word);

export const makesRemark = words => words.some(word => REMARKING.has(word));

const onlyFrom = set => words =>
  words.some(word => set.has(word)) &&
  words.every(word => set.has(word) || isNeutral(word));

export const namesWholeWork = onlyFrom(GENERAL);

export const namesTopic = onlyFrom(TOPICS);

// A surname may be any word, so mostly the first word tells. "A" is an initial.
export function namesNoPerson(words) {
  const [first] = words.filter(word => word !== 'the');
  const sets = [NEUTRAL, REMARKING, GENERAL, TOPICS, FIELDS];
  return (
    (first !== 'a' && sets.some(set => set.has(first))) ||
    TOPICS.has(words.at(-1))
  );
}

import {attribute, valueOf} from './xml';

const LEVELS = 9;
// Bullets, letters and "none" give no chapter a number.
const COUNTS = /^(?:decimal|ordinal|cardinal|(?:upper|lower)Roman)/;

// Gives a function that counts each numbered paragraph in turn, as Word does, and
// gives what Word shows before it, in digits: "Chapter 12", "3." or ''.
export async function readNumbering(parse, entry) {
  const designs = new Map();
  const lists = new Map();
  let [owner, level] = [{levels: []}, {}];

  const begin = (map, id) => attributes => {
    owner = {levels: [], counts: []};
    map.set(attribute(attributes, id), owner);
  };
  const beginLevel = attributes => {
    const at = attribute(attributes, 'ilvl') % LEVELS;
    owner.levels[at] ??= {};
    level = owner.levels[at];
  };
  const sets = field => attributes => (level[field] = valueOf(attributes));
  await parse(entry, {
    open: {
      abstractNum: begin(designs, 'abstractNumId'),
      num: begin(lists, 'numId'),
      abstractNumId: attributes => (owner.designId = valueOf(attributes)),
      lvl: beginLevel,
      lvlOverride: beginLevel,
      start: sets('start'),
      startOverride: sets('restart'),
      numFmt: sets('notation'),
      lvlText: sets('text'),
    },
  });

  return function count({listId, listLevel = 0}) {
    const list = lists.get(listId);
    const design = designs.get(list?.designId);
    if (!design) {
      return '';
    }
    const levelAt = at => ({
      start: 1,
      ...design.levels[at],
      ...list.levels[at],
    });
    const at = listLevel % LEVELS || 0;
    const {start, restart, notation = 'decimal', text = ''} = levelAt(at);
    // Lists of one design count together, unless one starts anew.
    const {counts} = design;
    const isNew = counts[at] === undefined || (restart && !list.counts[at]);
    counts[at] = list.counts[at] = isNew
      ? Number(restart ?? start)
      : counts[at] + 1;
    counts.length = at + 1;
    return COUNTS.test(notation) && text.includes('%')
      ? text.replace(/%(\d)/g, (_, n) => counts[n - 1] ?? levelAt(n - 1).start)
      : '';
  };
}

import fc from 'fast-check';
import range from 'lodash/range';
import {deleteNotes} from '../../src/db/notes';
import {readTagExamples} from '../../src/db/tag_examples';
import {arrangeChips} from '../../src/intake/suggestions/chips';
import {createSuggester} from '../../src/intake/suggestions/suggester';
import {openNovel} from '../support/novel';

const inNewProject = createSuggester({tags: [], examples: []});
const taught = (...pairs) =>
  inNewProject(pairs.map(([tag, text]) => ({text, tags: [tag]})));

test('no tag is offered on an empty line, or only to fill a place', () => {
  const {suggest} = inNewProject(
    range(60).map(at => ({
      text: `word${at}`,
      sectionId: 'one',
      tags: [`tag${at % 3}`],
    })),
  );
  expect(suggest(' ', [], 'one')).toEqual([]);
  expect(suggest('Stilted dialogue')).toEqual([]);
  expect(suggest('Stilted word4')).toEqual(['tag1']);
});

test('a tag that a long line names is offered for it', () => {
  const {suggest} = taught(
    ['Odile', 'Love her'],
    ['pacing', 'The middle drags and the start is slow'],
    ['ending', 'The ending is abrupt'],
    ['tension', 'No stakes and no threat'],
  );
  expect(
    suggest(
      'Odile can leave the valley whenever she likes and lose nothing by it, which explains the slack middle, the thin ending and the low stakes',
    ),
  ).toContain('Odile');
});

describe('a new project', () => {
  test.each([
    ['The middle drags', ['pacing']],
    ['Her dialogue is stilted', ['dialogue']],
    ['It feels confusing', ['clarity']],
    ['See you next time, and say hello to her', []],
    ['', []],
  ])('is offered for “%s” %j', (text, names) => {
    expect(inNewProject().suggest(text)).toEqual(names);
  });

  test.each(['Tempo', 'slow bits', '#Pace'])(
    'is offered its own “%s” in place of pacing',
    name => {
      const {suggest} = taught(['aunt', 'Who is she'], [name, 'Chapter 2']);
      expect(suggest('The middle drags')).toEqual([name]);
    },
  );

  test('learns what a tag of any name stands for', () => {
    const {suggest} = taught(
      ['aunt', 'More of her'],
      ['zzz', 'So slow'],
      ['zzz', 'Sluggish'],
      ['zzz', 'Slow, I skimmed'],
    );
    expect(suggest('The middle drags')).toEqual(['zzz']);
  });

  test('has no tag that fits pushed out by a topic', () => {
    const {suggest} = taught(
      ['aunt', 'More of her'],
      ['harbor', 'Lovely'],
      ['letters', 'Too many'],
      ['dog', 'Good boy'],
    );
    expect(suggest('The aunt’s letter from the harbor drags').sort()).toEqual([
      'aunt',
      'harbor',
      'letters',
    ]);
    expect(suggest('The dog drags', ['DOG'])[0]).toBe('pacing');
  });
});

test('words of any script are learned', () => {
  const {suggest} = taught(
    ['甲', '节奏太慢'],
    ['乙', '对话很好'],
    ['в', 'Финал слабый'],
  );
  expect(suggest('这段对话')[0]).toBe('乙');
  expect(suggest('Какой финал!')[0]).toBe('в');
});

test('any text gets up to three different names, and none that it has', () => {
  const {suggest} = taught(
    ...['__proto__', 'constructor', 'plot', '?'].map(name => [name, name]),
  );
  const word = fc.oneof(
    fc.constantFrom('constructor', 'twist', 'drags'),
    fc.string({unit: 'binary'}),
  );
  fc.assert(
    fc.property(fc.array(word), words => {
      const names = suggest(words.join(' '), ['Plot']);
      expect([...new Set(names)].slice(0, 3)).toEqual(names);
      expect(names).not.toContain('plot');
    }),
    {seed: 1},
  );
});

test('a large project learns from each tag’s latest live notes, rare tags too', async () => {
  const novel = await openNovel();
  await novel.add('Reader A', [
    {summary: 'The lantern again', tags: ['motif']},
    {summary: 'Withdrawn', tags: ['motif']},
    ...range(300).map(n => ({summary: `Point ${n}`, tags: ['a', 'b', 'c']})),
  ]);
  const [, withdrawn] = await novel.noteIds();
  await novel.run(tx => deleteNotes(tx, [withdrawn]));
  const stored = await novel.read(readTagExamples);
  expect(stored.examples.map(example => example.text)).toEqual([
    'The lantern again',
    ...range(200, 300).map(n => `Point ${n}`),
  ]);
  expect(createSuggester(stored)().suggest('Lanterns')[0]).toBe('motif');
});

describe('chips', () => {
  const offering = (...names) => ({suggest: () => names});
  const line = {
    text: 'A point',
    chosen: [],
    suggester: offering('a', 'b', 'c'),
  };
  const first = arrangeChips(null, line);
  const later = offering('c', 'd', 'a');

  test('keep their places while other lines teach', () => {
    expect(arrangeChips(first, line)).toBe(first);
    const chips = arrangeChips(first, {...line, suggester: later});
    expect(chips.suggested).toEqual(['a', 'd', 'c']);
  });

  test('hold still once one is on, and off again, until the text changes', () => {
    const on = arrangeChips(first, {
      ...line,
      suggester: later,
      chosen: ['b', 'e'],
    });
    expect(on).toMatchObject({own: ['e'], suggested: ['a', 'b', 'c']});
    expect(arrangeChips(on, {...line, suggester: later})).toBe(on);
    expect(
      arrangeChips(on, {text: 'Another', suggester: later, chosen: ['b']}),
    ).toMatchObject({own: ['b'], suggested: ['c', 'd', 'a']});
  });
});

test('a text with no telling word gets the tag that its section has', () => {
  const {suggest} = createSuggester({tags: [], examples: []})([
    {text: 'Gulls', sectionId: 'one', tags: ['birds']},
    {text: 'Terns', sectionId: 'one', tags: ['birds']},
    {text: 'Lanterns', sectionId: 'two', tags: ['motif']},
  ]);
  expect(suggest('Hmm')).toEqual([]);
  expect(suggest('Hmm', [], 'two')[0]).toBe('motif');
});

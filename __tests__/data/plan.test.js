import {setNotesStatus} from '../../src/db/notes';
import {readPlan} from '../../src/db/plan';
import {planText} from '../../src/wording/plan_text';
import {numberReaders} from '../../src/wording/reader_numbers';
import {writeFix} from '../support/fixes';
import {openNovel} from '../support/novel';

async function novelWithTwoReaders() {
  const novel = await openNovel({sections: ['Opening', 'Close']});
  await novel.add('The editor', [
    {summary: 'Abrupt', section: 'Close', tags: ['ending']},
  ]);
  await novel.add('A neighbour', [
    {summary: 'Slow', section: 'Opening', priority: 'high', location: 'p. 2'},
    {summary: 'Vivid', praise: true},
  ]);
  const text = async (view, withNames = false) =>
    planText(await novel.read(readPlan, {withNotes: true, ...view}), {
      withNames,
    });
  return {...novel, text};
}

test('a reader keeps their number under a filter, in the line on filters too', async () => {
  const {text, ids} = await novelWithTwoReaders();
  const filters = {reader: [ids['A neighbour']], priority: 'high'};
  const opening = name => `Novel: revision plan
From 1 reader.
Filtered by reader: ${name}; priority: High.

OPEN NOTES

Opening
- Slow (${name}; p. 2; High priority)`;
  expect(await text({filters})).toBe(opening('Reader 2'));
  expect(await text({filters}, true)).toBe(opening('A neighbour'));
});

test('the status filter leaves the other lists out', async () => {
  const {text} = await novelWithTwoReaders();
  const plan = await text({filters: {status: 'praise'}});
  expect(plan).toContain('WHAT WORKS\n\nNo section\n- Vivid (Reader 2)');
  expect(plan).not.toMatch(/Slow|Abrupt/);
});

test('a preview holds the first notes of the manuscript', async () => {
  const {read} = await novelWithTwoReaders();
  expect(
    (await read(readPlan, {limit: 1, withNotes: true})).open,
  ).toMatchObject({
    isShortened: true,
    notes: [{summary: 'Slow'}],
  });
});

test('the plan starts with the decisions, and the notes list a span once', async () => {
  const sections = ['Chapter 8', 'Chapter 9', 'Chapter 10'];
  const novel = await openNovel({sections});
  await novel.add('Ada Lane', [
    {summary: 'Sags', section: sections, tags: ['pacing']},
    {summary: 'Too grim', tags: ['tone']},
    {summary: 'Lose the dog', tags: ['pacing']},
  ]);
  await novel.add('Bo', [
    {summary: 'As Ada says', section: 'Chapter 9', tags: ['pacing']},
    {summary: 'Vivid', tags: ['prose'], praise: true},
  ]);
  for (const search of ['grim', 'dog']) {
    const ids = await novel.noteIds({search});
    await novel.run(tx => setNotesStatus(tx, ids, 'declined'));
  }
  await novel.run(writeFix(novel, 'pacing', 'Ask Bo'));
  const text = async withNotes =>
    planText(await novel.read(readPlan, {withNotes}), {withNames: false});
  expect(await text(false)).toBe(`Novel: revision plan
From 2 readers.
No filters are set.

WHERE READERS AGREE

1. pacing: 2 of 2 readers (100%)
   Sections: “Chapter 9” (2 readers), “Chapter 8”, “Chapter 10”
   Notes: 2 open, 1 won’t change
   My fix: Ask Reader 2

WON’T CHANGE

- tone: 1 of 2 readers (50%)
   Notes: 0 open, 1 won’t change

No section
- Lose the dog (Reader 1; pacing)

WHAT WORKS

- prose: 1 of 2 liked it`);
  expect(await text(true)).toContain(`OPEN NOTES

Chapter 8
- Sags (Reader 1; Chapters 8–10; pacing)

Chapter 9
- As Reader 1 says (Reader 2; pacing)
- See also the note on Chapters 8–10, under Chapter 8

Chapter 10
- See also the note on Chapters 8–10, under Chapter 8

WON’T CHANGE`);
});

test.each([
  [
    'Will said it will do, in Willow Lane',
    'Reader 1 said it will do, in Willow Lane',
  ],
  [
    'Ada Moss’s point, and Moss’s, and ADA MOSS',
    'Reader 2’s point, and Reader 2’s, and Reader 2',
  ],
  ['Ada agrees', 'a reader agrees'],
  ['The plot lost the editor', 'The plot lost Reader 4'],
  ['Reader 1 (sic) and (x+)', 'Reader 5 (sic) and Reader 6'],
  ['田中さんも同じ', 'Reader 7さんも同じ'],
])('with names off, "%s" is "%s"', (typed, shared) => {
  const names = [
    'Will',
    'Ada Moss',
    'Ada Kay',
    'The Editor',
    'Reader 1',
    '(x+)',
    '田中',
  ];
  const {hideNames} = numberReaders(names.map(name => ({id: name, name})));
  expect(hideNames(typed)).toBe(shared);
});

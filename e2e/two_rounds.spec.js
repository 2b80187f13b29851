const {test, expect} = require('./support/fixtures');
const {
  act,
  addChapters,
  addDrafts,
  addFeedback,
  button,
  checkbox,
  expectNames,
  filterBy,
  field,
  pick,
  sheet,
  startInProject,
  tab,
  tap,
  text,
  toggle,
} = require('./support/steps');

const fault = (tag, chapter, summary) => ({
  summary,
  tags: [tag],
  section: `Chapter ${chapter}`,
});
const praise = (...note) => ({...fault(...note), praise: true});

// Each reader with their notes. All of them read the whole draft.
const FIRST_ROUND = [
  [
    'A',
    praise('pacing', 1, 'Keep the calm start'),
    fault('ending', 8, 'The last scene is hasty'),
    fault('names', 2, 'Two names sound alike'),
  ],
  [
    'B',
    praise('pacing', 1, 'A patient first page'),
    fault('twist', 7, 'The culprit is plain'),
    fault('names', 2, 'I mixed up the cousins'),
  ],
  [
    'C',
    praise('pacing', 1, 'It takes its time well'),
    praise('prose', 2, 'Fine sentences'),
    fault('names', 2, 'Who is who'),
  ],
  [
    'D',
    fault('pacing', 1, 'Too slow to start'),
    fault('setting', 6, 'I can’t see the harbor'),
  ],
  [
    'E',
    fault('pacing', 1, 'Begin later'),
    fault('typos', 1, 'A word is doubled'),
  ],
  ['F'],
];
const SECOND_ROUND = [
  ['A', praise('ending', 8, 'The last scene lands')],
  ['B', fault('names', 2, 'The cousins still blur')],
  ['C'],
  ['G'],
];

async function addRound(page, round) {
  for (const [reader, ...notes] of round) {
    await addFeedback(page, {reader: `Reader ${reader}`, readAll: true, notes});
  }
}

const cards = page => button(page, /^\w+, \d of \d (readers?, |liked it)/);
const card = (page, tag) =>
  button(page, new RegExp(`^${tag}, \\d of`)).locator('..');
const cells = page => button(page, /^\w+ in /);
const verdicts = page => button(page, /^\w+, \d of \d to /);
const row = (page, tag) => button(page, tag).locator('../..');

const colorOf = locator =>
  locator.evaluate(node => getComputedStyle(node).color);
const GREEN = 'rgb(22, 101, 52)';

const PLAN = `Novel: revision plan
From 6 readers.
Filtered by draft: Draft 1.

WHERE READERS AGREE

1. names: 3 of 6 readers (50%)
   Sections: “Chapter 2” (3 readers)
   Notes: 3 open

2. pacing: 2 of 6 readers (33%), 3 liked it
   Readers disagree on “Chapter 1”
   Sections: “Chapter 1” (2 readers)
   Notes: 2 open
   My fix: Open with a question

3. ending: 1 of 6 readers (16%)
   Sections: “Chapter 8”
   Notes: 1 open

4. twist: 1 of 6 readers (16%)
   Sections: “Chapter 7”
   Notes: 1 open

5. setting: 1 of 6 readers (16%)
   Sections: “Chapter 6”
   Notes: 0 open, 1 won’t change

6. typos: 1 of 6 readers (16%)
   Sections: “Chapter 1”
   Notes: 0 open, 1 complete

OPEN NOTES

Chapter 1
- Too slow to start (Reader 4; pacing)
- Begin later (Reader 5; pacing)

Chapter 2
- Two names sound alike (Reader 1; names)
- I mixed up the cousins (Reader 2; names)
- Who is who (Reader 3; names)

Chapter 7
- The culprit is plain (Reader 2; twist)

Chapter 8
- The last scene is hasty (Reader 1; ending)

WON’T CHANGE

Chapter 6
- I can’t see the harbor (Reader 4; setting)

WHAT WORKS

prose: 1 of 6 liked it

Chapter 1
- Keep the calm start (Reader 1; pacing)
- A patient first page (Reader 2; pacing)
- It takes its time well (Reader 3; pacing)

Chapter 2
- Fine sentences (Reader 3; prose)`;

test('two rounds with praise, disagreement and silent readers', async ({
  page,
  context,
}) => {
  test.slow();
  await page.setViewportSize({width: 900, height: 2000});
  await startInProject(page);
  await tap(page, 'Sections & drafts');
  await addChapters(page, 9);
  await addDrafts(page, 1);
  await tap(page, 'Back');
  await addRound(page, FIRST_ROUND);

  await test.step('those who defend a passage are not counted against it', async () => {
    await tab(page, 'Agreement').click();
    await expectNames(cards(page), [
      'names, 3 of 6 readers, 50%, 3 notes, 3 open',
      'pacing, 2 of 6 readers, 33%, 5 notes, 2 open, 3 liked it, Readers disagree',
      'ending, 1 of 6 readers, 16%, 1 note, 1 open',
      'setting, 1 of 6 readers, 16%, 1 note, 1 open',
      'twist, 1 of 6 readers, 16%, 1 note, 1 open',
      'typos, 1 of 6 readers, 16%, 1 note, 1 open',
      'prose, 1 of 6 liked it, 1 note',
    ]);
    await expect(card(page, 'pacing')).toContainText(
      '“Too slow to start”Reader D, Reader EIn “Chapter 1”Readers disagree on “Chapter 1”',
    );
    await expect(page.getByRole('heading', {name: 'What works'})).toBeVisible();
  });

  await test.step('a silent reader of the whole draft is in a section’s share', async () => {
    await tab(page, 'By section').click();
    await expectNames(cells(page), [
      'pacing in Chapter 1, 2 of 6 readers, 3 liked it',
      'typos in Chapter 1, 1 of 6 readers',
      'names in Chapter 2, 3 of 6 readers',
      'prose in Chapter 2, 0 of 6 readers, 1 liked it',
      'setting in Chapter 6, 1 of 6 readers',
      'twist in Chapter 7, 1 of 6 readers',
      'ending in Chapter 8, 1 of 6 readers',
    ]);
    await expect(
      text(page, 'Chapter 3 – Chapter 5').last().locator('..'),
    ).toContainText('Read, no comments');
    await tab(page, 'By tag').click();
    await filterBy(page, 'section', 'Chapter 6');
    await expectNames(cards(page), [
      'setting, 1 of 6 readers, 16%, 1 note, 1 open',
    ]);
    await expect(card(page, 'setting')).toContainText(
      '5 other readers have no note here',
    );
    await tap(page, 'Clear filters');
  });

  await test.step('a decision is shown, and is never a completion', async () => {
    await tap(page, 'typos');
    await checkbox(page, 'Complete A word is doubled').click();
    await tap(page, 'Back');
    await tap(page, 'setting');
    await act(page, 'I can’t see the harbor', "Won't change");
    await tap(page, 'Back');
    await tap(page, 'pacing');
    await field(page, 'My fix').fill('Open with a question');
    await tap(page, 'Save');
    await tap(page, 'Back');
    await expect(card(page, 'typos')).toContainText('0 open1 complete');
    await expect(card(page, 'setting')).toContainText('0 open1 won’t change');
    await expect(card(page, 'pacing')).toContainText(
      'My fix: Open with a question',
    );
  });

  await tap(page, 'Sections & drafts');
  await tab(page, 'Drafts').click();
  await tap(page, 'Add draft');
  await button(sheet(page), 'Add').click();
  await tap(page, 'Make current');
  await tap(page, 'Back');
  await addRound(page, SECOND_ROUND);

  await test.step('the comparison counts problems, and is green only with evidence', async () => {
    await tab(page, 'Agreement').click();
    await tab(page, 'By draft').click();
    await expectNames(verdicts(page), [
      'names, 3 of 6 to 1 of 4, Still raised',
      'pacing, 2 of 6 to 0 of 4, Not raised again',
      'ending, 1 of 6 to 0 of 4, Now praised',
      'setting, 1 of 6 to 0 of 4, Not raised again',
      'twist, 1 of 6 to 0 of 4, Not raised again',
      'typos, 1 of 6 to 0 of 4, Not raised again',
    ]);
    const isGreen = async tag =>
      (await colorOf(row(page, tag).getByText(/^(Not|Now) /))) === GREEN;
    expect(
      await Promise.all(['twist', 'setting', 'typos', 'ending'].map(isGreen)),
    ).toEqual([false, false, true, true]);
    await expect(row(page, 'twist')).toContainText(
      '1 of 1 who raised it read the later draft0 of 1 note completed',
    );
    await expect(row(page, 'pacing')).toContainText(
      '0 of 2 who raised it read the later draft',
    );
    await expect(row(page, 'setting')).toContainText(
      '0 of 1 note completed · 1 won’t change',
    );
    await filterBy(page, 'section', 'Chapter 9');
    await expect(text(page, 'passes the filters')).toBeVisible();
    await tap(page, 'Show all notes');
  });

  await test.step('pooled drafts are named, and the latest is one tap away', async () => {
    await tab(page, 'By tag').click();
    await expect(text(page, '2 drafts counted together')).toBeVisible();
    await expect(
      button(page, 'ending, 1 of 7 readers, 14%, 2 notes, 1 open, 1 liked it'),
    ).toBeVisible();
    await tap(page, 'Only Draft 2');
    await expectNames(cards(page), [
      'names, 1 of 4 readers, 25%, 1 note, 1 open',
      'ending, 1 of 4 liked it, 1 note',
    ]);
    await tap(page, 'Clear filters');
  });

  await test.step('the shared plan follows the filters, and hides names until asked', async () => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await filterBy(page, 'draft', 'Draft 1');
    await act(page, 'Novel', 'Share plan');
    await tap(page, 'Copy');
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(PLAN);
    await toggle(page, /^Show readers’ names/).click();
    // Only the paragraphs in view are drawn.
    await page.setViewportSize({width: 390, height: 2000});
    await expect(page.getByRole('region', {name: 'Preview'})).toContainText(
      'Too slow to start (Reader D; pacing)',
    );
  });
});

test('a pair of drafts is remembered when chosen, and not pinned by Cancel', async ({
  page,
}) => {
  await startInProject(page);
  await tap(page, 'Sections & drafts');
  await addDrafts(page, 3);
  await tap(page, 'Back');
  const hear = draft =>
    addFeedback(page, {
      reader: 'Reader A',
      draft,
      notes: [{summary: 'Slow', tags: ['pacing']}],
    });
  await hear('Draft 1');
  await hear('Draft 2');
  await tab(page, 'Agreement').click();
  await tab(page, 'By draft').click();
  await tap(page, 'Earlier draft');
  await expect(sheet(page)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toBeHidden();
  await hear('Draft 3');
  await tab(page, 'Agreement').click();
  await expect(button(page, 'Later draft, Draft 3')).toBeVisible();

  await pick(page, 'Earlier draft', 'Draft 1');
  await expect(button(page, 'Earlier draft, Draft 1')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Earlier draft, Draft 1')).toBeVisible();
});

test('no tag’s name breaks inside a word on the map, and a tag named Untagged is told apart', async ({
  page,
}) => {
  const tags = ['characterization', 'WORLDBUILDING mistakes', 'Untagged'];
  await page.setViewportSize({width: 320, height: 700});
  await startInProject(page);
  await tap(page, 'Sections & drafts');
  await addChapters(page, 3);
  await tap(page, 'Back');
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [
      {summary: 'Thin', tags: [tags[0], tags[1]], section: 'Chapter 1'},
      {summary: 'No rules', tags: [tags[2]], section: 'Chapter 2'},
      'A stray thought',
    ],
  });
  await tab(page, 'Agreement').click();
  await tab(page, 'By section').click();
  await expect(text(page, 'No feedback yet').last()).toBeVisible();
  const names = page.getByTestId('map tags').locator('[dir=auto]');
  const linesOfEachWord = () =>
    names.evaluateAll(nodes =>
      nodes.flatMap(({firstChild}) =>
        [...firstChild.data.matchAll(/\S+/g)].map(word => {
          const range = new Range();
          range.setStart(firstChild, word.index);
          range.setEnd(firstChild, word.index + word[0].length);
          return range.getClientRects().length;
        }),
      ),
    );
  await expect.poll(linesOfEachWord).toEqual([1, 1, 1, 1]);
  // Columns differ in width, and the empty cells on either side keep theirs.
  const edgeOf = async name =>
    Math.round((await button(page, name).boundingBox()).x);
  expect(await edgeOf('“Untagged” in Chapter 2')).toBe(
    await edgeOf('“Untagged”'),
  );

  await page.setViewportSize({width: 390, height: 1200});
  await tab(page, 'By tag').click();
  await expectNames(button(page, /Untagged/), [
    '“Untagged”, 1 of 1 reader, 100%, 1 note, 1 open',
    'Untagged, 1 of 1 reader, 100%, 1 note, 1 open',
  ]);
});

test('a parent whose notes are all in subprojects points to Include subprojects', async ({
  page,
}) => {
  await startInProject(page);
  await tab(page, 'Subprojects').click();
  await tap(page, 'Create subproject');
  await field(page, 'Title').fill('Book two');
  await tap(page, 'Save');
  await tap(page, 'Book two');
  await addFeedback(page, {
    reader: 'Reader A',
    notes: [{summary: 'Slow', tags: ['pacing']}],
  });
  await tap(page, 'Back');
  await tab(page, 'Agreement').click();
  await tap(page, 'Include subprojects');
  await expectNames(cards(page), [
    'pacing, 1 of 1 reader, 100%, 1 note, 1 open',
  ]);
});

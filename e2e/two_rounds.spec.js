const {test, expect} = require('./support/fixtures');
const {
  act,
  addChapters,
  addDrafts,
  addFeedback,
  button,
  checkbox,
  chooseReader,
  expectNames,
  field,
  filterBy,
  paste,
  pick,
  saveFeedback,
  sheet,
  startInProject,
  tab,
  tagLine,
  tap,
  text,
  toggle,
} = require('./support/steps');

const card = (page, tag) =>
  button(page, new RegExp(`^${tag}, \\d of \\d reader`)).locator('..');
const cells = (page, tag) => button(page, new RegExp(`^${tag} in `));
const verdicts = page => button(page, /^\w+, \d of \d to /);
const verdict = (page, tag) => button(page, tag).locator('../..');

// Pastes a reader's lines, each `[text, tag, 'praise' if it is]`, and tags them.
async function enter(page, reader, lines, {draft, readAll} = {}) {
  await tap(page, 'Add feedback');
  await chooseReader(page, reader);
  if (draft) {
    await pick(page, 'Choose draft', draft);
  }
  if (readAll) {
    await toggle(page, 'Read the whole draft').click();
  }
  await paste(page, 'Note 1', lines.map(([line]) => `- ${line}\n`).join(''));
  for (const [index, [, tag, praise]] of lines.entries()) {
    await tagLine(page, index + 1, [tag]);
    if (praise) {
      await checkbox(page, `Note ${index + 1} is praise`).click();
    }
  }
}

async function insert(page, where, section, name) {
  await act(page, section, `Insert ${where}`);
  await field(page, 'Section name').fill(name);
  await page.keyboard.press('Enter');
}

async function showAgreement(page, view) {
  await tab(page, 'Agreement').click();
  await tab(page, view).click();
}

test('a novel goes through two drafts with a cut, an insert, Renumber and a late reader', async ({
  page,
}) => {
  await startInProject(page);
  await tap(page, 'Sections & drafts');
  await addChapters(page, 16);
  await insert(page, 'before', 'Chapter 1', 'Prologue');
  await addDrafts(page, 1);
  await tap(page, 'Back');

  await test.step('a note counts in each of its chapters', async () => {
    await enter(
      page,
      'Reader A',
      [
        ['Chapters 8-10 drag badly.', 'pacing'],
        ['Prologue: nothing happens in it.', 'opening'],
        ['Prologue: the dream is a cheat.', 'dream'],
        ['Chapter 16: the last scene is hasty.', 'ending'],
      ],
      {readAll: true},
    );
    await saveFeedback(page);
    await enter(
      page,
      'Reader B',
      [
        ['I skimmed chapters 7 to 9.', 'pacing'],
        ['Chapter 1: I like how she talks.', 'voice', 'praise'],
      ],
      {readAll: true},
    );
    await saveFeedback(page);
    await enter(page, 'Reader C', [
      ['It sags in chapter 9.', 'pacing'],
      ['Chapter 1: she sounds arch.', 'voice'],
    ]);
    await pick(page, 'Read part of it…', 'Chapter 12');
    await saveFeedback(page);
    await showAgreement(page, 'By section');
    await expectNames(cells(page, 'pacing'), [
      'pacing in Chapter 7, 1 of 3 readers',
      'pacing in Chapter 8, 2 of 3 readers',
      'pacing in Chapter 9, 3 of 3 readers',
      'pacing in Chapter 10, 1 of 3 readers',
    ]);
  });

  await test.step('one who stopped at chapter 12 is silent only up to there', () =>
    expectNames(cells(page, 'ending'), [
      'ending in Chapter 16, 1 of 2 readers',
    ]));

  await tab(page, 'By tag').click();
  await tap(page, 'opening');
  await field(page, 'My fix').fill('Cut the prologue');
  await tap(page, 'Save');
  await tap(page, 'Back');

  await test.step('a cut section keeps its notes', async () => {
    await tap(page, 'Sections & drafts');
    await act(page, 'Prologue', 'Cut…');
    await button(sheet(page), 'Cut').click();
    await expect(
      button(page, 'Prologue, Cut in Draft 2, 2 notes'),
    ).toBeVisible();
    await insert(page, 'after', 'Chapter 2', 'Chapter 3: The Wake');
    await expect(
      button(page, 'Chapter 3: The Wake, New in Draft 2'),
    ).toBeVisible();
    await tap(page, 'Renumber');
    await tap(page, 'Renumber 14 sections');
    await tap(page, 'Back');
    await tab(page, 'Notes').click();
    await expect(
      page.getByRole('heading', {name: /^Prologue ?, Cut in Draft 2$/}),
    ).toBeVisible();
  });

  await test.step('a late reader of Draft 1 goes by its numbers', async () => {
    await enter(
      page,
      'Reader D',
      [
        ['Ch 16: it ends too soon.', 'ending'],
        ['Ch 16: who gets the boat?', 'ending'],
      ],
      {draft: 'Draft 1'},
    );
    await saveFeedback(page);
    await showAgreement(page, 'By section');
    await expectNames(cells(page, 'ending'), [
      'ending in Chapter 17, 2 of 3 readers',
    ]);
    await tab(page, 'Notes').click();
    await filterBy(page, 'reader', 'Reader D');
    await expect(button(page, /^Ch 16: it ends.*was Chapter 16/)).toBeVisible();
    await tap(page, 'Clear filters');
  });

  await enter(
    page,
    'Reader B',
    [
      ['Chapter 1: I was lost at first.', 'opening'],
      ['Chapter 1: I still like how she talks.', 'voice', 'praise'],
      ['The last two go on and on.', 'pacing'],
    ],
    {readAll: true},
  );
  await tap(page, 'Section for note 3');
  await tap(page, 'Several sections');
  await checkbox(sheet(page), 'Chapter 1').setChecked(false);
  await checkbox(sheet(page), 'Chapter 15').click();
  await checkbox(sheet(page), 'Chapter 17').click();
  await tap(page, 'Add the 1 in between');
  await tap(page, 'Done');
  await expect(text(page, 'Chapters 15–17').first()).toBeVisible();
  await saveFeedback(page);
  await tap(page, 'Add feedback');
  await chooseReader(page, 'Reader A');
  await tap(page, 'Save');
  await button(sheet(page), 'Read the whole draft').click();

  await test.step('a fix stays with the draft that it answered', async () => {
    await showAgreement(page, 'By tag');
    await expect(card(page, 'opening')).toContainText(
      'Your fix for Draft 1: Cut the prologue',
    );
    await expect(card(page, 'opening')).toContainText('Draft 2: 1 of 2');
  });

  await test.step('verdicts go by where it was raised, and by who praises it', async () => {
    await tab(page, 'By draft').click();
    await expectNames(verdicts(page), [
      'pacing, 3 of 4 to 1 of 2, Raised elsewhere',
      'opening, 1 of 4 to 1 of 2, Raised elsewhere',
      'ending, 2 of 4 to 0 of 2, Not raised again',
      'dream, 1 of 4 to 0 of 2, Section cut',
      'voice, 1 of 4 to 0 of 2, Not raised again',
    ]);
  });

  await test.step('a silent reader counts in both figures', () =>
    expect(verdict(page, 'pacing')).toContainText(
      '2 of 3 who raised it read the later draft',
    ));
});

test('chapters that are set up after Draft 2 were read in Draft 1', async ({
  page,
}) => {
  await startInProject(page);
  await tap(page, 'Sections & drafts');
  await addDrafts(page, 2);
  await tap(page, 'Back');
  const read = {draft: 'Draft 1', readAll: true};
  await addFeedback(page, {
    ...read,
    reader: 'Reader A',
    notes: [{summary: 'Slow start', tags: ['pacing']}],
  });
  await addFeedback(page, {...read, reader: 'Reader B'});
  await addFeedback(page, {...read, reader: 'Reader C'});
  await tap(page, 'Sections & drafts');
  await addChapters(page, 3);
  await tap(page, 'Back');
  await tap(page, 'Slow start');
  await pick(page, 'Section', 'Chapter 1');
  await tap(page, 'Back');
  await showAgreement(page, 'By section');
  await expectNames(cells(page, 'pacing'), [
    'pacing in Chapter 1, 1 of 3 readers',
  ]);
});

test('readers of two books in a series don’t disagree', async ({page}) => {
  await startInProject(page, 'Series');
  await tab(page, 'Subprojects').click();
  for (const [title, reader, praise] of [
    ['Book 1', 'Reader A', true],
    ['Book 2', 'Reader B', false],
  ]) {
    await tap(page, 'Create subproject');
    await field(page, 'Title').fill(title);
    await tap(page, 'Save');
    await tap(page, title);
    await addFeedback(page, {
      reader,
      notes: [{summary: 'The last scene', tags: ['ending'], praise}],
    });
    await tap(page, 'Back');
  }
  await tab(page, 'Agreement').click();
  await tap(page, 'Include subprojects');
  await expectNames(button(page, 'ending'), [
    'ending, 1 of 2 readers, 50%, 2 notes, 1 open, 1 liked it',
  ]);
});

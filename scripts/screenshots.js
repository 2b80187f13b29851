// Redraws the pictures in docs/images by using the built app. The book and its
// feedback are model-written. The pictures look best where Roboto is installed.
const {join} = require('node:path');
const {chromium} = require('@playwright/test');
const {DOCX_TYPE, manuscript} = require('../__tests__/word/docx');
const {launchOptions} = require('../e2e/support/browser');
const {chooseFile} = require('../e2e/support/choose_file');
const {startApp} = require('../e2e/support/fixtures');
const {
  act,
  addChapters,
  addDrafts,
  addFeedback,
  button,
  checkbox,
  chooseReader,
  field,
  paste,
  radio,
  saveFeedback,
  sheet,
  startInProject,
  tab,
  tap,
  toggle,
} = require('../e2e/support/steps');

const TITLE = 'The Lighthouse';

const note = (chapter, tag, summary) => ({
  summary,
  tags: [tag],
  section: `Chapter ${chapter}`,
});
const praise = (...parts) => ({...note(...parts), praise: true});

const FIRST_ROUND = {
  'Reader A': [
    note(1, 'pacing', 'The storm takes ten pages to arrive.'),
    note(3, 'pacing', 'The market scene goes nowhere.'),
    note(2, 'dialogue', 'The two brothers sound alike.'),
    note(7, 'pacing', 'The long night at sea repeats itself.'),
    note(12, 'ending', 'The rescue feels unearned.'),
  ],
  'Reader B': [
    praise(1, 'pacing', 'I liked waiting for the storm.'),
    note(3, 'pacing', 'I skimmed the haggling.'),
    note(2, 'dialogue', 'Too much is explained out loud.'),
    praise(4, 'setting', 'I could smell the harbor.'),
    note(7, 'pacing', 'One watch at sea would do.'),
    note(8, 'dialogue', 'The keeper makes speeches.'),
  ],
  'Reader C': [
    note(3, 'pacing', 'Cut the market by half.'),
    note(11, 'ending', 'It all resolves too fast.'),
    note(12, 'ending', 'I wanted one more page.'),
    praise(8, 'setting', 'The lamp room is so vivid.'),
    praise(4, 'dialogue', 'The captain made me laugh.'),
  ],
};

const MAIL = `Hi!

Chapter 2
- I lost track of who was speaking.
- The harbor at night is beautiful.

Chapter 3
- The market drags.

Chapter 12
- The ending came out of nowhere.

Best wishes,
Reader D`;

const MARGINS = [
  'Chapter 3',
  {
    author: 'Reader E',
    text: 'Slow here.',
    passage: 'They argued over the rope.',
  },
  {
    author: 'Reader E',
    text: 'Nobody talks like this.',
    passage: 'As you know, brother',
  },
  'Chapter 4',
  {
    author: 'Reader E',
    text: 'What a view of the harbor!',
    passage: 'Masts ticked in the dark.',
  },
];

const SECOND_ROUND = {
  'Reader A': [
    note(3, 'pacing', 'Better, but the market still drags.'),
    praise(12, 'ending', 'Now the rescue costs her something.'),
  ],
  'Reader B': [],
  'Reader C': [],
};

async function shoot(page, name, colorScheme = 'light') {
  await page.emulateMedia({colorScheme});
  await page.locator('.toast').waitFor({state: 'detached'});
  await page.waitForTimeout(600);
  if (await button(page, 'Dismiss').isVisible()) {
    await tap(page, 'Dismiss');
  }
  await page.evaluate(() => document.activeElement.blur());
  await page.waitForTimeout(400);
  await page.screenshot({
    path: join(__dirname, '..', 'docs', 'images', `${name}.png`),
  });
}

async function addRound(page, round) {
  for (const [reader, notes] of Object.entries(round)) {
    await addFeedback(page, {reader, notes, readAll: true});
  }
}

// Each of the form's lines takes one of its suggested tags.
async function tapChips(page, tags) {
  for (const [index, tag] of tags.entries()) {
    const name = `Suggested tags for note ${index + 1}`;
    await checkbox(page.getByRole('group', {name}), tag).click();
  }
}

async function drawCondensing(page) {
  await tap(page, 'Add feedback');
  await chooseReader(page, 'Reader D');
  await paste(page, 'Note 1', MAIL);
  await toggle(page, 'Read the whole draft').click();
  await tapChips(page, ['dialogue', 'setting', 'pacing', 'ending']);
  await checkbox(page, 'Note 2 is praise').click();
  await shoot(page, 'feedback');
  await saveFeedback(page);

  await tap(page, 'Add feedback');
  await chooseFile(page, 'Import a Word file', {
    name: 'Comments.docx',
    mimeType: DOCX_TYPE,
    buffer: manuscript(MARGINS),
  });
  await tap(page, 'Add as notes');
  await field(page, 'Note 3').waitFor();
  await shoot(page, 'word');
  await tapChips(page, ['pacing', 'dialogue', 'setting']);
  await checkbox(page, 'Note 3 is praise').click();
  await saveFeedback(page);
}

async function drawRevising(page) {
  await tab(page, 'Agreement').click();
  await tap(page, 'pacing');
  await field(page, 'My fix').fill('Halve the market scene.');
  await tap(page, 'The market scene goes nowhere.');
  await radio(page, 'High').click();
  await tap(page, 'Back');
  await tap(page, 'Back');
  await shoot(page, 'agreement');
  await tab(page, 'By section').click();
  await shoot(page, 'map', 'dark');
  await act(page, TITLE, 'Share plan');
  await shoot(page, 'share');
  await tap(page, 'Back');

  await tab(page, 'By tag').click();
  await tap(page, 'ending');
  await tap(page, 'Change all');
  await tap(page, 'Complete');
  await tap(page, 'Back');
  await tab(page, 'Notes').click();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -2000);
  await act(page, 'The storm takes ten pages to arrive.', "Won't change");
  await checkbox(page, 'Complete The two brothers sound alike.').click();
  await shoot(page, 'plan');
}

async function draw(page) {
  await startInProject(page, TITLE);
  await tap(page, 'Sections & drafts');
  await addChapters(page, 12);
  await addDrafts(page, 1);
  await tap(page, 'Back');
  await addRound(page, FIRST_ROUND);
  await drawCondensing(page);
  await drawRevising(page);

  await tap(page, 'Sections & drafts');
  await shoot(page, 'sections');
  await tab(page, 'Drafts').click();
  await tap(page, 'Add draft');
  await tap(sheet(page), 'Add');
  await tap(page, 'Make current');
  await tap(page, 'Back');
  await addRound(page, SECOND_ROUND);
  await tab(page, 'Agreement').click();
  await tab(page, 'By draft').click();
  await shoot(page, 'comparison');
}

async function main() {
  const app = await startApp();
  const browser = await chromium.launch(launchOptions);
  try {
    await draw(
      await browser.newPage({
        baseURL: app.url,
        viewport: {width: 390, height: 844},
        deviceScaleFactor: 1.5,
      }),
    );
  } finally {
    await browser.close();
    await app.stop();
  }
}

main();

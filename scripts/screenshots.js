// Redraws the pictures in docs/images by using the built app.
const {join} = require('node:path');
const {chromium} = require('@playwright/test');
const {launchOptions} = require('../e2e/support/browser');
const {startApp} = require('../e2e/support/fixtures');
const {
  addChapters,
  addDrafts,
  addFeedback,
  checkbox,
  chooseReader,
  paste,
  radio,
  saveFeedback,
  startInProject,
  tab,
  tagLine,
  tap,
  toggle,
} = require('../e2e/support/steps');

const note = (chapter, tag, summary) => ({
  summary,
  tags: [tag],
  section: `Chapter ${chapter}`,
});

const FEEDBACK = [
  [
    'A',
    1,
    note(1, 'pacing', 'The storm takes ten pages to arrive.'),
    note(2, 'dialogue', 'The two brothers sound alike.'),
    note(7, 'ending', 'The rescue feels unearned.'),
  ],
  [
    'B',
    1,
    note(1, 'pacing', 'Nearly put it down before the wreck.'),
    note(3, 'pacing', 'The market scene goes nowhere.'),
    note(2, 'POV', 'Whose head are we in?'),
  ],
  [
    'C',
    1,
    note(1, 'pacing', 'Start at the wreck.'),
    note(2, 'dialogue', 'Too much is explained out loud.'),
    note(5, 'POV', 'The view shifts in mid-scene.'),
    note(7, 'ending', 'It all resolves too fast.'),
  ],
  [
    'D',
    1,
    note(3, 'pacing', 'I skimmed the haggling.'),
    note(4, 'dialogue', 'Nobody talks like the captain.'),
  ],
  [
    'A',
    2,
    note(3, 'pacing', 'Better, but the market still drags.'),
    note(4, 'setting', 'I can’t picture the harbor.'),
    note(5, 'setting', 'What season is it?'),
  ],
];

const MAIL = `Chapter 2
- The letter is a lovely touch, but who is telling this?

Chapter 4
- Where is this town? I wanted a map.
- The captain’s speech runs long.`;

async function draw(page) {
  async function shoot(name, colorScheme = 'light') {
    await page.emulateMedia({colorScheme});
    await page.evaluate(() => document.activeElement.blur());
    await page.locator('.toast').waitFor({state: 'detached'});
    await page.waitForTimeout(600);
    await page.screenshot({
      path: join(__dirname, '..', 'docs', 'images', `${name}.png`),
    });
  }

  await startInProject(page, 'The Salt Road');
  await tap(page, 'Sections & drafts');
  await addChapters(page, 12);
  await addDrafts(page, 2);
  await tap(page, 'Back');
  for (const [reader, draft, ...notes] of FEEDBACK) {
    await addFeedback(page, {
      reader: `Reader ${reader}`,
      draft: `Draft ${draft}`,
      notes,
    });
  }
  await tap(page, 'Add feedback');
  await chooseReader(page, 'Reader E');
  await paste(page, 'Note 1', MAIL);
  await checkbox(page, 'POV').first().click();
  await tagLine(page, 2, ['setting']);
  await tap(page, 'Tags for note 2');
  await checkbox(page, 'pacing').nth(2).click();
  await tap(page, 'Show pasted text');
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 900);
  await shoot('feedback');
  await saveFeedback(page);

  await checkbox(page, /^Complete The storm/).click();
  await tap(page, 'Start at the wreck.');
  await radio(page, 'High').click();
  await toggle(page, 'Flag').click();
  await tap(page, 'Back');
  await shoot('plan');
  await tap(page, 'Sections & drafts');
  await shoot('sections');
  await tap(page, 'Back');
  await tab(page, 'Agreement').click();
  await shoot('agreement');
  await tab(page, 'By section').click();
  await shoot('map', 'dark');
  await tab(page, 'By draft').click();
  await shoot('comparison');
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

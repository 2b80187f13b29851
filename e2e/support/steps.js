const {expect} = require('@playwright/test');

// A string is a control's whole name, or its name up to a comma.
const named = name =>
  typeof name === 'string'
    ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`)
    : name;

const control = role => (scope, name) =>
  scope.getByRole(role, {name: named(name)});

const button = control('button');
const checkbox = control('checkbox');
const field = control('textbox');
const radio = control('radio');
const tab = control('tab');
const toggle = control('switch');
const sheet = page => page.getByRole('dialog');

// Covered screens stay in the page, so text is looked for only where it shows.
const text = (page, words) => page.getByText(words).filter({visible: true});

const tap = (page, name) => button(page, name).click();

// What a screen reader would read out for each match, from the top of the screen.
const namesOf = locator =>
  locator.evaluateAll(nodes =>
    nodes
      .map(node => [
        node.getBoundingClientRect().top,
        node.ariaLabel ?? node.textContent,
      ])
      .sort((a, b) => a[0] - b[0])
      .map(([, name]) => name),
  );

const expectNames = (locator, names) =>
  expect.poll(() => namesOf(locator)).toEqual(names);

async function startWithoutAccount(page) {
  await page.goto('/');
  await tap(page, 'Use without account');
}

async function createProject(page, title) {
  await tap(page, 'Create project');
  await field(page, 'Title').fill(title);
  await tap(page, 'Save');
  await expect(button(page, title)).toBeVisible();
}

async function startInProject(page, title = 'Novel') {
  await startWithoutAccount(page);
  await createProject(page, title);
  await tap(page, title);
  await expect(button(page, 'Add feedback')).toBeVisible();
}

// Opens the More menu of the row with this name, and takes one of its actions.
async function act(page, name, action) {
  await tap(page, `More for ${name}`);
  await button(sheet(page), action).click();
}

async function chooseReader(page, name) {
  await tap(page, 'Choose reader');
  await field(page, 'Find or add reader').fill(name);
  await page.keyboard.press('Enter');
  await expect(sheet(page)).toBeHidden();
}

async function pick(page, opener, option) {
  await tap(page, opener);
  await radio(sheet(page), option).click();
}

async function tagLine(page, number, tags) {
  await tap(page, `Tags for note ${number}`);
  for (const tag of tags) {
    await field(page, 'Find or add tag').fill(tag);
    await page.keyboard.press('Enter');
  }
}

// Each note is a summary, or `{summary, tags, section, praise}`.
async function typeNotes(page, notes) {
  for (const [index, note] of notes.entries()) {
    const {summary = note, tags = [], section, praise} = note;
    if (index > 0) {
      await field(page, `Note ${index}`).press('Enter');
    }
    await field(page, `Note ${index + 1}`).fill(summary);
    if (section) {
      await pick(page, `Section for note ${index + 1}`, section);
    }
    if (praise) {
      await checkbox(page, `Note ${index + 1} is praise`).click();
    }
    if (tags.length > 0) {
      await tagLine(page, index + 1, tags);
    }
  }
}

const expectLines = (page, values) =>
  expect
    .poll(() =>
      field(page, /^Note \d+$/).evaluateAll(nodes =>
        nodes.map(node => node.value),
      ),
    )
    .toEqual(values);

// Save may ask who it is from or what they read, and then records neither.
async function saveFeedback(page) {
  const asIs = button(sheet(page), /^(Save as Unknown|Don’t know yet)/);
  await tap(page, 'Save');
  await expect(tab(page, 'Notes').or(asIs)).toBeVisible();
  if (await asIs.isVisible()) {
    await asIs.click();
    await expect(tab(page, 'Notes')).toBeVisible();
  }
}

async function addFeedback(page, {reader, draft, readAll, notes = []}) {
  await tap(page, 'Add feedback');
  await chooseReader(page, reader);
  if (draft) {
    await pick(page, 'Choose draft', draft);
  }
  if (readAll) {
    await toggle(page, 'Read the whole draft').click();
  }
  await typeNotes(page, notes);
  await saveFeedback(page);
}

// Puts text into a field in one go, as a paste does.
async function paste(page, name, content) {
  await field(page, name).focus();
  await page.keyboard.insertText(content);
}

async function filterBy(page, facet, ...values) {
  await tap(page, `Filter by ${facet}`);
  for (const value of values) {
    await checkbox(sheet(page), value).click();
  }
  await tap(page, 'Done');
}

// These two start and end in the manager.
async function addChapters(page, count) {
  await tap(page, 'Add sections');
  await tab(page, 'Numbered run').click();
  await field(page, 'To').fill(String(count));
  await tap(page, `Add ${count} sections`);
  await expect(button(page, 'Chapter 1')).toBeVisible();
}

async function addDrafts(page, count) {
  await tab(page, 'Drafts').click();
  for (let number = 1; number <= count; number++) {
    await tap(page, 'Add draft');
    await button(sheet(page), 'Add').click();
    if (number > 1) {
      await tap(page, 'Make current');
    }
    await expect(button(page, `Draft ${number}, Current`)).toBeVisible();
  }
}

module.exports = {
  act,
  addChapters,
  addDrafts,
  addFeedback,
  button,
  checkbox,
  chooseReader,
  createProject,
  expectLines,
  expectNames,
  field,
  filterBy,
  namesOf,
  paste,
  pick,
  radio,
  saveFeedback,
  sheet,
  startInProject,
  startWithoutAccount,
  tab,
  tagLine,
  tap,
  text,
  toggle,
  typeNotes,
};

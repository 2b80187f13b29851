const {
  act,
  addDrafts,
  button,
  field,
  paste,
  tab,
  tap,
  text,
} = require('../steps');
const {DRAFT, SECTION, TITLE} = require('./names');

async function visitFirstScreens(page, see) {
  await page.goto('/');
  await see('Welcome', button(page, 'Use without account'));
  await tap(page, 'Use without account');
  await see('No projects', text(page, 'No projects yet'));
  await tap(page, 'Create project');
  await field(page, 'Title').fill(TITLE);
  await field(page, 'Description').fill('A long description. '.repeat(50));
  await see('Project form', button(page, 'Discard'));
  await tap(page, 'Save');
  await tap(page, TITLE);
  await see('No notes', text(page, 'No notes yet'));
}

async function visitOutline(page, see) {
  const contents = `${SECTION}\nChapter 1\nChapter 2\nChapter 3: The Wake`;
  await tap(page, 'Sections & drafts');
  await tap(page, 'Add sections');
  await tab(page, 'Numbered run').click();
  await see('Add sections', field(page, 'To'));
  await tab(page, 'Paste a list').click();
  await paste(page, 'Table of contents', contents);
  await tap(page, 'Add 4 sections');
  await tap(page, 'Add sections');
  await tab(page, 'Paste a list').click();
  await paste(page, 'Table of contents', `${contents}\nChapter 5`);
  await see('Sections that exist', button(page, 'Add all 5 anyway'));
  await tap(page, 'Add 1 section');
  await see('Sections', text(page, 'Numbers are out of order'));
  await tap(page, 'Renumber');
  await see('Renumber', button(page, 'Renumber 1 section'));
  await tap(page, 'Cancel');
  await tap(page, `More for ${SECTION}`);
  await see('Actions', button(page, 'Move down'));
  await tap(page, 'Cancel');
  await addDrafts(page, 2);
  await act(page, 'Draft 2', 'Rename');
  await field(page, 'Draft name').fill(DRAFT);
  await tap(page, 'Save');
  await see('Drafts', button(page, DRAFT));
  await tab(page, 'Sections').click();
  await act(page, SECTION, 'In which drafts…');
  await see('In which drafts', button(page, 'Done'));
  await tap(page, 'Cancel');
  await tap(page, 'Back');
}

module.exports = [visitFirstScreens, visitOutline];

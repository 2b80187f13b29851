const {chooseFile} = require('../choose_file');
const {act, button, field, sheet, tab, tap} = require('../steps');
const {FILE, READER, TITLE} = require('./names');

async function visitFiles(page, see) {
  await tab(page, 'Files').click();
  await chooseFile(page, 'Import file', {
    name: FILE,
    mimeType: 'text/plain',
    buffer: Buffer.from('Dear writer'),
  });
  await see('File detail', button(page, 'Open file'));
  await tap(page, 'Back');
  await see('Files', button(page, /^Filew/));
  await tap(page, /^More for Filew/);
  await tap(sheet(page), 'Delete');
  await see('No files', button(page, 'Undo'));
}

async function visitReaders(page, see) {
  await tab(page, 'Readers').click();
  await see('Readers', button(page, READER));
  await tap(page, READER);
  await see('A reader’s page', button(page, 'Show the whole text'));
  await tap(page, 'Back');
  await tap(page, 'Add reader');
  await field(page, 'Name').fill(READER);
  await see('Reader profile', button(page, 'Discard'));
  await tap(page, 'Save');
  await see('Same-name reader', button(page, 'Keep both'));
  await tap(sheet(page), `Merge with ${READER}`);
}

async function visitProjects(page, see) {
  await tab(page, 'Subprojects').click();
  await see('Subprojects', button(page, 'Create subproject'));
  await tap(page, 'Back');
  await see('Projects', button(page, TITLE));
  await act(page, TITLE, 'Delete');
  await see('Question', button(sheet(page), 'Delete'));
  await tap(page, 'Cancel');
}

async function visitSettings(page, see) {
  await tap(page, 'Settings');
  await see('Settings', button(page, 'Back up to file'));
  await tap(page, 'Protect your work');
  await see('Protect your work', button(sheet(page), 'Back up to file'));
  await tap(sheet(page), 'Close');
  await tap(page, 'Erase this device’s work');
  await see('Erase', button(page, 'Erase everything'));
  await tap(page, 'Cancel');
  await tap(page, 'Recently deleted');
  await see('Recently deleted', button(page, /^Restore Filew/));
}

module.exports = [visitFiles, visitReaders, visitProjects, visitSettings];

import {act, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {readAgreement} from '../../src/db/agreement';
import {readCatalog} from '../../src/db/catalog';
import {deleteDraft, makeDraftCurrent} from '../../src/db/drafts';
import {deleteSection, moveSection} from '../../src/db/sections';
import {deleteTag} from '../../src/db/tags';
import Database from '../../src/stores/Database';
import {
  answer,
  control,
  launchWithoutAccount,
  press,
  read,
  type,
} from '../support/app';
import {openNovel} from '../support/novel';

async function openReadNovel() {
  await launchWithoutAccount();
  const novel = await openNovel({
    db: Database.db,
    sections: ['A', 'B'],
    drafts: ['Draft 1'],
  });
  await novel.add('Reader A', [{section: 'A'}], {draft: 'Draft 1'});
  await press('Novel');
}

test('an insert asks once which draft it belongs to, and one Undo takes back a draft that it started', async () => {
  await openReadNovel();
  await press('Sections & drafts');
  async function insert(name, choice) {
    await press('More for A');
    await answer('Insert after');
    if (choice) {
      await answer(choice);
    }
    await type('Section name', name);
    await answer('Add 1 section');
  }
  await insert('Storm', 'Start Draft 2');
  await control('Storm, New in Draft 2');
  await press('Undo');
  await insert('Calm', 'Correct Draft 1');
  await control('Calm, No notes');
  await insert('Thaw');
  await control('Thaw, No notes');
  await press('Drafts', 'tab');
  expect(await screen.findByText('1 draft')).toBeOnTheScreen();
});

test('Delete offers Cut, and In which drafts… takes a cut back', async () => {
  await openReadNovel();
  await press('Sections & drafts');
  await press('More for A');
  await answer('Delete');
  await answer('Cut it instead', 'radio');
  await answer('Cut');
  await control('A, Cut in Draft 2, 1 note');
  await press('More for A');
  await answer('In which drafts…');
  await press('Draft 2', 'checkbox');
  await answer('Done');
  expect(await control('A, 1 note')).toBeOnTheScreen();
});

test('sections that are set up one by one are in every draft, and a list adds only what is new', async () => {
  await launchWithoutAccount();
  const {run, projectId, ids} = await openNovel({
    db: Database.db,
    drafts: ['One', 'Two'],
  });
  await run(tx => makeDraftCurrent(tx, projectId, ids.Two));
  await press('Novel');
  await press('Sections & drafts');
  await press('Add sections');
  await type('Section name', 'Chapter 1');
  await answer('Add 1 section');
  await control('Chapter 1, No notes');
  await press('Add sections');
  await press('Paste a list', 'tab');
  await type('Table of contents', 'Chapter 1\nChapter 2');
  await control('Add all 2 anyway');
  await answer('Add 1 section');
  expect(await control('Chapter 2, No notes')).toBeOnTheScreen();
});

test('the phone’s Back spares a sheet that holds typed text', async () => {
  await openReadNovel();
  await press('Sections & drafts');
  await press('More for A');
  await answer('Rename');
  await type('Section name', 'The Storm');
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  // Longer than a sheet takes to slide away.
  await act(() => new Promise(resolve => setTimeout(resolve, 400)));
  await answer('Save');
  expect(await control('The Storm, 1 note')).toBeOnTheScreen();
});

test('Renumber can keep or drop the number that a volume starts at', async () => {
  await launchWithoutAccount();
  await openNovel({db: Database.db, sections: ['Chapter XI', 'Chapter XIII']});
  await press('Novel');
  await press('Sections & drafts');
  await press('Renumber');
  await control('Chapter XII, Was Chapter XIII', 'checkbox');
  await press('Start from 1', 'switch');
  await answer('Renumber 2 sections');
  await control('Chapter II, No notes');
  await press('Undo');
  expect(await control('Chapter XIII, No notes')).toBeOnTheScreen();
});

test('Move to puts a section after another, and a merge can be undone', async () => {
  await openReadNovel();
  await press('Sections & drafts');
  await press('More for A');
  await answer('Move to');
  await answer('2. After B', 'radio');
  await screen.findByText('Moved “A” down 1 place');
  await press('More for A');
  await answer('Merge into');
  await answer('B', 'radio');
  await control('B, 1 note, 1 open, 1 reader');
  await press('Undo');
  expect(await control('B, No notes')).toBeOnTheScreen();
});

test('a move goes by the stored order, although its menu was opened before another', async () => {
  await launchWithoutAccount();
  const {run, projectId, ids} = await openNovel({
    db: Database.db,
    sections: ['A', 'B', 'C', 'D'],
  });
  await press('Novel');
  await press('Sections & drafts');
  await press('More for B');
  await control('Move up');
  await act(() => run(tx => moveSection(tx, projectId, ids.B, 3)));
  await answer('Move up');
  await screen.findByText('Moved “B” up 1 place');
  const {section} = await read(readCatalog, {projectId});
  expect(section.map(({name}) => name)).toEqual(['A', 'C', 'B', 'D']);
});

test('Recently deleted brings back a draft and a tag, and takes back a merge', async () => {
  await launchWithoutAccount();
  const {run, add, projectId, ids} = await openNovel({
    db: Database.db,
    sections: ['A', 'B'],
    drafts: ['Draft 1'],
  });
  await add('Reader A', [{section: 'A', tags: ['pacing']}], {draft: 'Draft 1'});
  const cards = () => read(readAgreement, {projectId});
  const before = await cards();
  await run(tx => deleteDraft(tx, projectId, ids['Draft 1']));
  await run(tx => deleteTag(tx, {projectId}, 'pacing'));
  await run(tx => deleteSection(tx, projectId, ids.A, ids.B));
  await press('Settings');
  await press('Recently deleted');
  for (const name of ['Draft 1', 'pacing', 'A']) {
    await answer(`Restore ${name}`);
  }
  await screen.findByText('Nothing was deleted lately');
  expect(await cards()).toEqual(before);
});

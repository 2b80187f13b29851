import {act, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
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
    drafts: ['One', 'Two'],
  });
  await novel.add(
    'Reader A',
    [
      {section: 'A', tags: ['pacing']},
      {section: 'B', tags: ['voice']},
    ],
    {draft: 'One'},
  );
  await novel.add('Reader B', [{section: 'A', tags: ['pacing']}], {
    draft: 'Two',
  });
  await press('Novel');
}

test('the map and the comparison open their notes, under shared filters', async () => {
  await openReadNovel();
  await press('Agreement', 'tab');
  await press('By draft', 'tab');
  await control('pacing, 1 of 1 to 1 of 1, Still raised');
  await control('voice, 1 of 1 to 0 of 1, Not re-read');
  await press('By section', 'tab');
  await control('pacing in A, 2 of 2 readers');
  await press('Filter by draft');
  await press('Two, 1 note', 'checkbox');
  await answer('Done');
  await press('pacing in A, 1 of 1 reader');
  expect(
    await screen.findByRole('heading', {name: 'Reader B'}),
  ).toBeOnTheScreen();
});

test('the manager adds a run, merges with Undo, and changes the current draft', async () => {
  await openReadNovel();
  await press('Sections & drafts');
  await press('Add sections');
  await press('Numbered run', 'tab');
  await type('To', '4');
  await answer('Add 2 sections');
  await control('Chapter 4, No notes');

  await press('More for B');
  await answer('Merge into');
  await answer('A', 'radio');
  await control('A, 3 notes, 3 open, 2 readers');
  await press('Undo');
  await control('B, 1 note, 1 open, 1 reader');

  await press('Drafts', 'tab');
  await press('More for Two');
  await answer('Make current');
  expect(await control('Two, Current')).toBeOnTheScreen();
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
  expect(await control('The Storm, 2 notes')).toBeOnTheScreen();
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

// As in the moment between a change and the list's next read.
async function openOutlineBehindDatabase() {
  await launchWithoutAccount();
  await openNovel({
    db: Database.db,
    sections: ['1. Sun', '2. Rain', '3. Snow'],
  });
  await press('Novel');
  await press('Sections & drafts');
  await control('3. Snow, No notes');
  await Database.db.writeQuietly(tx =>
    tx.all(`UPDATE sections SET "order" = 0 WHERE name = '3. Snow'`),
  );
}

test('Renumber goes by the stored order, though the list has yet to show it', async () => {
  await openOutlineBehindDatabase();
  await press('Renumber');
  await control('1. Snow, Was 3. Snow', 'checkbox');
  await answer('Renumber 3 sections');
  expect(await control('3. Rain, No notes')).toBeOnTheScreen();
});

test('a move starts from the stored place, though the list has yet to show it', async () => {
  await openOutlineBehindDatabase();
  await press('More for 2. Rain');
  await answer('Move up');
  await control('Undo');
  const rows = await read(tx =>
    tx.all('SELECT name FROM sections ORDER BY "order"'),
  );
  expect(rows.map(row => row.name)).toEqual(['3. Snow', '2. Rain', '1. Sun']);
});

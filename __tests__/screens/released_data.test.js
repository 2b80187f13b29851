import fs from 'node:fs';
import path from 'node:path';
import {screen} from '@testing-library/react-native';
import {openDatabase} from '../../src/db/core/open';
import {selectRows} from '../../src/db/core/rows';
import {openSqlite} from '../../src/device/sqlite';
import {phoneFolder} from '../doubles/phone';
import expected from '../fixtures/device_0.1.0/expected.json';
import {control, launch, press} from '../support/app';

const NAME = 'feedback.sqlite';

const install = release =>
  fs.copyFileSync(
    path.join(__dirname, '..', 'fixtures', `device_${release}`, NAME),
    path.join(phoneFolder('Library'), NAME),
  );

test('a database from 0.1.0 opens with every row and its queue', async () => {
  install('0.1.0');
  const db = await openDatabase(await openSqlite(NAME));
  for (const [table, rows] of Object.entries(expected.rows)) {
    expect(
      await db.read(tx => selectRows(tx, table, 'true ORDER BY id')),
    ).toMatchObject(rows);
  }
  const queue = await db.read(tx =>
    tx.all(
      'SELECT "table", rowId, op, base IS NOT NULL AS hasBase FROM syncQueue ORDER BY id',
    ),
  );
  expect(queue).toEqual(expected.queue);
});

test('its notes, agreement and unsaved forms show as they were', async () => {
  install('0.1.0');
  launch();
  await press('Use without account');
  await press('Novel, 3 notes, 2 open, 1 complete');
  await control(
    'Zoë’s start is slow 😀, Reader Á, Draft 1, p. 3, pacing, High priority, Has a comment',
  );
  await press('Drags, Reader B, Draft 2, pacing, voice, Flagged');
  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue(
    'Half a thought',
  );
  await press('Back');
  await press('Agreement', 'tab');
  await control('pacing, 2 of 2 readers, 100%, 2 notes, 1 open');
  await press('Add feedback');
  expect(await screen.findByLabelText('Note 1')).toHaveDisplayValue(
    'Never saved',
  );
});

test('the unsaved forms of a database from 0.2.0 show as they were', async () => {
  install('0.2.0');
  launch();
  await press('Use without account');
  await press('Novel, 4 notes, 2 open');
  await press('Drags, Reader B, Draft 1, pacing');
  expect(await screen.findByLabelText('Summary')).toHaveDisplayValue(
    'Drags, half a thought',
  );
  await press('Back');
  await press('Add feedback');
  expect(await screen.findByLabelText('Note 1')).toHaveDisplayValue(
    'Never saved, the ending is rushed',
  );
  expect(await control('Note 2 is praise', 'checkbox')).toBeChecked();
  await control('Set aside, 2');
  await press('Close');
  await press('Agreement', 'tab');
  await press('pacing, 2 of 2 readers, 100%');
  await screen.findByDisplayValue('Start with the storm, then');
});

import times from 'lodash/times';
import {DAY} from '../../server/time.js';
import {DATABASES, backendFor, refusal} from '../support/server_cluster.js';
import {deleted, edited, newItem, resultsOf} from '../support/server_rows.js';

describe.each(DATABASES)('an account’s limits on %s', database => {
  const backend = backendFor(database, () => ({
    ACCOUNT_ROWS: '5',
    ACCOUNT_MEGABYTES: '1',
  }));
  const SIZE = 600_000;
  const bytes = Buffer.alloc(SIZE);

  test('refuse only the rows past them, and still take edits and deletions', async () => {
    const account = await backend.registerPremium();
    const notes = times(6, () => newItem('notes'));
    const reply = await account.push(...notes);
    expect(resultsOf(reply)).toEqual([
      ...times(5, () => 'applied'),
      'rejected',
    ]);
    expect(reply.body.results[5].error.code).toBe('account_full');
    expect(
      resultsOf(
        await account.push(
          edited(notes[0], 1, {comment: 'Cut'}),
          deleted(notes[1], 1),
        ),
      ),
    ).toEqual(['applied', 'applied']);

    const other = await backend.registerPremium();
    expect(resultsOf(await other.push(notes[5]))).toEqual(['applied']);
  });

  test('count text and files together, until the purge frees their space', async () => {
    let account = await backend.registerPremium();
    const [first, second] = times(2, () => newItem('files', {sizeBytes: SIZE}));
    await account.push(first, second);
    expect((await account.upload(first.rowId, bytes)).status).toBe(200);
    expect((await account.upload(first.rowId, bytes)).status).toBe(200);
    await account.push(edited(first, 1, {sizeBytes: 0}));
    expect(refusal(await account.upload(second.rowId, bytes))).toBe(
      '413 account_full',
    );
    const long = newItem('sessions', {sourceText: '😀'.repeat(150_000)});
    expect(resultsOf(await account.push(long))).toEqual(['rejected']);

    await account.push(deleted(first, 2));
    backend.advance(31 * DAY);
    await backend.purge();
    account = await backend.logIn(account);
    expect((await account.upload(second.rowId, bytes)).status).toBe(200);
  });
});

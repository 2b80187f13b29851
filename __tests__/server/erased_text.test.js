import {DAY} from '../../server/time.js';
import {filesHolding} from '../support/raw_files.js';
import {backendFor} from '../support/server_cluster.js';
import {deleted, newItem} from '../support/server_rows.js';

describe('erased text in SQLite’s files', () => {
  const backend = backendFor('SQLite');
  const holding = words => filesHolding(backend.dataDir, words);

  async function accountWith(summary) {
    const account = await backend.registerPremium();
    const note = newItem('notes', {summary});
    await account.push(note, newItem('notes'));
    expect(holding(summary)).not.toEqual([]);
    return {account, note};
  }

  test('goes with the account', async () => {
    const {account} = await accountWith('The butler did it');
    await account.call('DELETE', '/account');
    expect(holding('The butler did it')).toEqual([]);
    expect(holding(account.email)).toEqual([]);
  });

  test('goes at the purge', async () => {
    const {account, note} = await accountWith('The twin did it');
    await account.push(deleted(note, 1));
    backend.advance(31 * DAY);
    await backend.purge();
    expect(holding('The twin did it')).toEqual([]);
  });
});

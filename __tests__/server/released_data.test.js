import {cpSync} from 'node:fs';
import {join} from 'node:path';
import sumBy from 'lodash/sumBy';
import {bytesOf} from '../../server/sync/quota.js';
import expected from '../fixtures/backend_0.1.0/expected.json';
import {makeTempDir, removeDir, startServer} from '../support/server.js';
import {edited, newItem} from '../support/server_rows.js';

// The fixture is a data folder as release 0.1.0 left it. Never regenerate it.
test('opens the data of release 0.1.0 whole', async () => {
  const {time, secret, user, password, refreshToken, file, pulled} = expected;
  const dataDir = makeTempDir();
  cpSync(join(__dirname, '../fixtures/backend_0.1.0/data'), dataDir, {
    recursive: true,
  });
  const server = await startServer({
    env: {DATA_DIR: dataDir, TOKEN_SECRET: secret},
    now: () => Date.parse(time),
  });
  try {
    const login = await server.post('/auth/login', {
      email: user.email,
      password,
    });
    expect(login.body.user).toMatchObject(user);
    const account = server.signedIn(
      (await server.post('/auth/refresh', {refreshToken})).body,
    );
    expect(await account.pullAll()).toMatchObject(pulled);
    expect(String((await account.download(file.id)).body)).toBe(file.text);

    // A cursor of that release is no sign of a restore, and its rows can be edited.
    const {payload} = newItem(
      'notes',
      pulled.rows.find(({table}) => table === 'notes').row,
    );
    const edit = edited({table: 'notes', payload}, 0, {
      updatedAt: time,
      praise: true,
    });
    await account.push(edit);
    expect(await account.pullAll({since: pulled.next})).toMatchObject({
      epoch: pulled.epoch,
      rows: [{row: edit.payload}],
    });
    const {rows} = await account.pullAll();
    expect(
      await server.db.selectFrom('users').selectAll().execute(),
    ).toMatchObject([
      {
        row_count: rows.length,
        byte_count: sumBy(rows, ({row}) => bytesOf(row)),
      },
    ]);
  } finally {
    await server.stop();
    removeDir(dataDir);
  }
});

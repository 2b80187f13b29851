import {cpSync} from 'node:fs';
import {join} from 'node:path';
import expected from '../fixtures/backend_0.1.0/expected.json';
import {makeTempDir, removeDir, startServer} from '../support/server.js';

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
  } finally {
    await server.stop();
    removeDir(dataDir);
  }
});

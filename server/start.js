import {buildApp} from './app.js';
import {runDailyPurge} from './daily_purge.js';
import {prepareDataFolder} from './data_folder.js';
import {openDatabase} from './db/open.js';
import {describeFailure} from './error_replies.js';
import {OperatorError} from './errors.js';
import {openFileStore} from './files/store.js';
import {readOrMakeSecret} from './secret.js';
import {DAY, SECOND} from './time.js';

const GRACE_WHEN_STOPPING = 5 * SECOND;

async function listen(app, {host, port}) {
  try {
    await app.listen({host, port});
  } catch (error) {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop the program that uses it, or set PORT. A browser keeps separate data for each port.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`,
    );
  }
  const name = ['127.0.0.1', '0.0.0.0', '::'].includes(host)
    ? 'localhost'
    : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${app.server.address().port}`;
}

// `backend`, built here, is what every route and job receives.
export async function startBackend({
  config,
  webDir,
  log,
  now = Date.now,
  scryptCost,
}) {
  prepareDataFolder(config, log);
  const backend = {
    config,
    webDir,
    log,
    now,
    scryptCost,
    secret: config.tokenSecret ?? readOrMakeSecret(config.secretFile),
    files: await openFileStore(config.filesDir),
    db: await openDatabase(config),
  };
  let app;
  let url;
  try {
    app = await buildApp(backend);
    url = await listen(app, config);
  } catch (error) {
    await backend.db.destroy();
    throw error;
  }

  let purging;
  const purge = () => {
    purging = Promise.resolve(purging)
      .then(() => runDailyPurge(backend))
      .catch(error => log({job: 'purge', ...describeFailure(error)}));
    return purging;
  };
  purge();
  const purgeTimer = setInterval(purge, DAY);

  async function close() {
    clearInterval(purgeTimer);
    const cutOff = setTimeout(
      () => app.server.closeAllConnections(),
      GRACE_WHEN_STOPPING,
    );
    await Promise.all([app.close(), purging]);
    clearTimeout(cutOff);
    await backend.db.destroy();
  }
  let closing;
  return {url, db: backend.db, purge, stop: () => (closing ??= close())};
}

import {describeFailure} from './error_replies.js';
import {ApiError} from './errors.js';

// A counter that has already expired, so the purge drops it. SQLite skips a
// write that changes nothing, hence the new time.
const writeToDatabase = ({db, now}) =>
  db
    .insertInto('rate_counters')
    .values({key: 'health', hits: 0, expires_at: now()})
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({expires_at: now()}),
    )
    .execute();

async function checkWrites(backend) {
  try {
    await writeToDatabase(backend);
    await backend.files.receive('health', 'ok', () => {});
  } catch (error) {
    backend.log({route: '/health', ...describeFailure(error)});
    throw new ApiError('unavailable');
  }
}

export async function healthRoutes(app, {backend}) {
  // Anyone may ask, so those who ask at the same time share one check.
  let checking = null;

  app.get('/health', async () => {
    checking ??= checkWrites(backend).finally(() => {
      checking = null;
    });
    await checking;
    return {status: 'ok'};
  });
}

import {randomUUID} from 'node:crypto';
import {LIMITS} from '../../src/rules/limits.js';
import {cleanText} from '../../src/rules/text.js';
import {emptyLog} from '../db/empty_log.js';
import {withOwnerLock} from '../db/owner_lock.js';
import {ApiError} from '../errors.js';
import {hashPassword, matchesPassword} from './passwords.js';

// No spelling of an allowed password is this long, and normalizing a longer one
// can hold up the whole server.
const LONGEST_GUESS = 16 * LIMITS.passwordMax;

export const normalizeEmail = email => cleanText(email.toLowerCase());

const passwordAuthId = email => `password:${email}`;

const insertUser = ({db, now}, fields) =>
  db
    .insertInto('users')
    .values({id: randomUUID(), created_at: now(), ...fields})
    .returning('id');

export const findPasswordUser = (db, email) =>
  db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('auth_id', '=', passwordAuthId(email))
    .executeTakeFirst();

export async function createPasswordUser(backend, {email, password}) {
  const user = await insertUser(backend, {
    auth_id: passwordAuthId(email),
    email,
    password_hash: await hashPassword(password, backend.scryptCost),
  })
    .onConflict(conflict => conflict.column('auth_id').doNothing())
    .executeTakeFirst();
  if (!user) {
    throw new ApiError('email_taken', {field: 'email'});
  }
  return user.id;
}

export async function checkCredentials({db, scryptCost}, {email, password}) {
  if (password.length > LONGEST_GUESS) {
    throw new ApiError('invalid_credentials');
  }
  const user = await findPasswordUser(db, email);
  if (!user) {
    // An unknown address takes as long as a wrong password.
    await hashPassword(password, scryptCost);
  } else if (await matchesPassword(password, user.password_hash)) {
    return user.id;
  }
  throw new ApiError('invalid_credentials');
}

// Never by e-mail: registering does not prove an address, so whoever had
// registered a writer's address first would get to share their data.
export async function findOrCreatePlatformUser(
  backend,
  {provider, sub, email},
) {
  const user = await insertUser(backend, {auth_id: `${provider}:${sub}`, email})
    .onConflict(conflict =>
      conflict.column('auth_id').doUpdateSet(eb => ({
        email: eb.fn.coalesce('excluded.email', 'users.email'),
      })),
    )
    .executeTakeFirst();
  return user.id;
}

export async function deleteUser(backend, userId) {
  await withOwnerLock(backend.db, userId, async trx => {
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    await backend.files.eraseOwner(userId);
  });
  await emptyLog(backend);
}

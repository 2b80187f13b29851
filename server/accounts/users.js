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

const USER_COLUMNS = ['id', 'password_hash'];

const insertUser = ({db, now}, fields) =>
  db
    .insertInto('users')
    .values({id: randomUUID(), created_at: now(), ...fields})
    .returning(USER_COLUMNS);

export const findPasswordUser = (db, email) =>
  db
    .selectFrom('users')
    .select(USER_COLUMNS)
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
  return user;
}

async function isPasswordOf(user, password, scryptCost) {
  if (password.length > LONGEST_GUESS) {
    return false;
  }
  if (!user?.password_hash) {
    // An unknown address takes as long as a wrong password.
    await hashPassword(password, scryptCost);
    return false;
  }
  return matchesPassword(password, user.password_hash);
}

export async function checkCredentials({db, scryptCost}, {email, password}) {
  const user = await findPasswordUser(db, email);
  if (!(await isPasswordOf(user, password, scryptCost))) {
    throw new ApiError('invalid_credentials');
  }
  return user;
}

const readUser = (db, id) =>
  db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();

// Checking a password is slow, and it may be replaced meanwhile. This runs
// `work(trx)` only if it was not, and else refuses with `code`.
export const withSamePassword = (db, user, code, work) =>
  withOwnerLock(db, user.id, async trx => {
    const {password_hash} = await readUser(trx, user.id);
    if (password_hash !== user.password_hash) {
      throw new ApiError(code);
    }
    await work(trx);
  });

// Ends the account's sign-ins, but for the one that is named.
export async function replacePassword(trx, userId, hash, keptSignInId = '') {
  await trx
    .updateTable('users')
    .set({password_hash: hash})
    .where('id', '=', userId)
    .execute();
  await trx
    .deleteFrom('sign_ins')
    .where('user_id', '=', userId)
    .where('id', '!=', keptSignInId)
    .execute();
}

export async function changePassword(
  {db, scryptCost},
  {id, signInId},
  {password, newPassword},
) {
  const user = await readUser(db, id);
  if (!(await isPasswordOf(user, password, scryptCost))) {
    throw new ApiError('wrong_password', {field: 'password'});
  }
  const hash = await hashPassword(newPassword, scryptCost);
  await withSamePassword(db, user, 'wrong_password', trx =>
    replacePassword(trx, id, hash, signInId),
  );
}

// Never by e-mail: registering does not prove an address, so whoever had
// registered a writer's address first would get to share their data.
export const findOrCreatePlatformUser = (backend, {provider, sub, email}) =>
  insertUser(backend, {auth_id: `${provider}:${sub}`, email})
    .onConflict(conflict =>
      conflict.column('auth_id').doUpdateSet(eb => ({
        email: eb.fn.coalesce('excluded.email', 'users.email'),
      })),
    )
    .executeTakeFirst();

export async function deleteUser(backend, userId) {
  await withOwnerLock(backend.db, userId, async trx => {
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    await backend.files.eraseOwner(userId);
  });
  await emptyLog(backend);
}

import {day} from '../src/rules/fields.js';
import {hashPassword} from './accounts/passwords.js';
import {
  findPasswordUser,
  normalizeEmail,
  replacePassword,
} from './accounts/users.js';
import {ownPurchase, recordPurchase} from './billing/purchases.js';
import {replaceEveryEpoch} from './db/epoch.js';
import {OperatorError} from './errors.js';
import {randomToken} from './secret.js';

// Each command resolves to the line that it prints.

export async function grantPremium(db, account, until) {
  if (until !== undefined && !day.safeParse(until).success) {
    throw new OperatorError('--until must be a day such as 2030-01-31.');
  }
  const users = await db
    .selectFrom('users')
    .select(['id', 'auth_id'])
    .where(eb =>
      eb('id', '=', account).or('email', '=', normalizeEmail(account)),
    )
    .execute();
  if (users.length === 0) {
    throw new OperatorError('No account has that e-mail address or id.');
  }
  if (users.length > 1) {
    const choices = users.map(
      user => `${user.id} (${user.auth_id.split(':')[0]})`,
    );
    throw new OperatorError(
      [
        'Several accounts have that address. Give one of their ids:',
        ...choices,
      ].join('\n'),
    );
  }
  const [{id}] = users;
  const endsAt = until ? Date.parse(until) : null;
  await recordPurchase(db, id, 'operator', ownPurchase(id, {endsAt}));
  return `Account ${id} has premium ${until ? `until ${until}` : 'with no end'}.`;
}

export async function resetPassword(db, email) {
  const user = await findPasswordUser(db, normalizeEmail(email));
  if (!user) {
    throw new OperatorError('No password account has that e-mail address.');
  }
  const password = randomToken(12);
  const hash = await hashPassword(password);
  await db.transaction().execute(trx => replacePassword(trx, user.id, hash));
  return `The account is signed out everywhere. Its new password is ${password}`;
}

export async function afterRestore(db) {
  await db.transaction().execute(async trx => {
    await replaceEveryEpoch(trx);
    await trx.deleteFrom('sign_ins').execute();
  });
  return 'Every device will ask for sign-in, then send what the backup lacks.';
}

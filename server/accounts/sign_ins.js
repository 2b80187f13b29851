import {randomUUID, webcrypto} from 'node:crypto';
import {SignJWT, jwtVerify} from 'jose';
import {
  everHadPremium,
  selectActivePurchases,
  summarizePremium,
} from '../billing/purchases.js';
import {ApiError} from '../errors.js';
import {derive, randomToken, sha256} from '../secret.js';
import {DAY, MINUTE, toSeconds, toTimestamp} from '../time.js';
import {withSamePassword} from './users.js';

const ACCESS_SECONDS = toSeconds(15 * MINUTE);
const REFRESH_LIFETIME = 180 * DAY;

// One record for each signed-in device, and the tokens that name it.
export async function createSignIns(backend) {
  const {db, now, secret} = backend;
  const key = await webcrypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    {name: 'HMAC', hash: 'SHA-256'},
    false,
    ['sign', 'verify'],
  );

  async function findUser(signInId) {
    const rows = await db
      .selectFrom('sign_ins')
      .innerJoin('users', 'users.id', 'sign_ins.user_id')
      .leftJoin(
        selectActivePurchases(backend).as('active'),
        'active.user_id',
        'users.id',
      )
      .select(['users.id', 'email', 'password_hash', 'created_at'])
      .select(['active.user_id', 'ends_at'])
      .where('sign_ins.id', '=', signInId)
      .execute();
    return (
      rows[0] && {
        id: rows[0].id,
        email: rows[0].email,
        hasPassword: rows[0].password_hash !== null,
        ...summarizePremium(rows.filter(row => row.user_id)),
        createdAt: toTimestamp(rows[0].created_at),
      }
    );
  }

  async function issue(signInId, refreshToken) {
    const user = await findUser(signInId);
    if (!user) {
      throw new ApiError('invalid_refresh_token');
    }
    const accessToken = await new SignJWT({sid: signInId})
      .setProtectedHeader({alg: 'HS256'})
      .setSubject(user.id)
      .setExpirationTime(toSeconds(now()) + ACCESS_SECONDS)
      .sign(key);
    const hadPremium = await everHadPremium(backend, user.id);
    return {
      accessToken,
      refreshToken,
      expiresIn: ACCESS_SECONDS,
      user: {...user, hadPremium},
    };
  }

  const holds = hash => eb =>
    eb('token_hash', '=', hash).or('previous_hash', '=', hash);

  return {
    // `user` is the record as it was when its owner proved who they are.
    async begin(user) {
      const id = randomUUID();
      const refreshToken = randomToken();
      await withSamePassword(db, user, 'invalid_credentials', trx =>
        trx
          .insertInto('sign_ins')
          .values({
            id,
            user_id: user.id,
            token_hash: sha256(refreshToken),
            expires_at: now() + REFRESH_LIFETIME,
          })
          .execute(),
      );
      return issue(id, refreshToken);
    },

    // The successor follows from the token, so a device whose reply was lost
    // presents the previous token again and gets the same one.
    async refresh(refreshToken) {
      const successor = derive(secret, 'refresh', refreshToken);
      const hash = sha256(refreshToken);
      const record = await db
        .updateTable('sign_ins')
        .set({
          previous_hash: hash,
          token_hash: sha256(successor),
          expires_at: now() + REFRESH_LIFETIME,
        })
        .where(holds(hash))
        .where('expires_at', '>', now())
        .returning('id')
        .executeTakeFirst();
      if (!record) {
        throw new ApiError('invalid_refresh_token');
      }
      return issue(record.id, successor);
    },

    end: refreshToken =>
      db
        .deleteFrom('sign_ins')
        .where(holds(sha256(refreshToken)))
        .execute(),

    async userOfAccessToken(token) {
      const verified = await jwtVerify(token, key, {
        algorithms: ['HS256'],
        requiredClaims: ['sid', 'exp'],
        currentDate: new Date(now()),
      }).catch(() => null);
      const signInId = verified?.payload.sid;
      const user = signInId && (await findUser(signInId));
      return user && {...user, signInId};
    },
  };
}

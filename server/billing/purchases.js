import {withOwnerLock} from '../db/owner_lock.js';
import {ApiError} from '../errors.js';
import {toTimestamp} from '../time.js';

// A store's answer is `{purchaseId, transactionId, revision, state, endsAt}`.
// Of one transaction the highest revision is kept, so that an old receipt
// cannot undo a refund. `state` is paid, pending or refunded.

// A purchase that no store made. An account has one, and the latest counts.
export const ownPurchase = (userId, {state = 'paid', endsAt = null}) => ({
  purchaseId: userId,
  transactionId: userId,
  revision: 0,
  state,
  endsAt,
});

// Binds the purchase to its first account. Resolves to the kept transaction.
export const recordPurchase = (db, userId, store, answer) =>
  withOwnerLock(db, userId, async trx => {
    const binding = await trx
      .insertInto('purchases')
      .values({store, id: answer.purchaseId, user_id: userId})
      // Changes nothing, but returns the row that is already there.
      .onConflict(conflict =>
        conflict.columns(['store', 'id']).doUpdateSet({store}),
      )
      .returning('user_id')
      .executeTakeFirst();
    if (binding.user_id !== userId) {
      throw new ApiError('receipt_in_use');
    }
    const key = {
      store,
      purchase_id: answer.purchaseId,
      id: answer.transactionId,
    };
    const facts = {
      revision: answer.revision,
      state: answer.state,
      ends_at: answer.endsAt,
    };
    await trx
      .insertInto('store_transactions')
      .values({...key, ...facts})
      .onConflict(conflict =>
        conflict
          .columns(Object.keys(key))
          .doUpdateSet(facts)
          .where('store_transactions.revision', '<=', answer.revision),
      )
      .execute();
    return trx
      .selectFrom('store_transactions')
      .select(['state', 'ends_at'])
      .where(eb => eb.and(key))
      .executeTakeFirst();
  });

export function describeState({state, ends_at}, time) {
  if (state !== 'paid') {
    return state;
  }
  return ends_at === null || ends_at > time ? 'active' : 'expired';
}

const selectTransactions = ({db, config}) =>
  db
    .selectFrom('purchases')
    .innerJoin('store_transactions', join =>
      join
        .onRef('store_transactions.store', '=', 'purchases.store')
        .onRef('purchase_id', '=', 'purchases.id'),
    )
    .select(['user_id', 'ends_at'])
    // A copied development database unlocks nothing.
    .$if(!config.localBilling, query =>
      query.where('purchases.store', '!=', 'local'),
    );

// Asked on each request, so that expiry needs no job.
export const selectActivePurchases = backend =>
  selectTransactions(backend)
    .where('state', '=', 'paid')
    .where(eb => eb('ends_at', 'is', null).or('ends_at', '>', backend.now()));

// True also after it has expired or been refunded.
export const everHadPremium = (backend, userId) =>
  selectTransactions(backend)
    .where('user_id', '=', userId)
    .where('state', '!=', 'pending')
    .executeTakeFirst()
    .then(Boolean);

export function summarizePremium(activePurchases) {
  const end = Math.max(
    ...activePurchases.map(({ends_at}) => ends_at ?? Infinity),
  );
  return {
    isPremium: activePurchases.length > 0,
    premiumUntil: Number.isFinite(end) ? toTimestamp(end) : null,
  };
}

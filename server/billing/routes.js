import * as z from 'zod';
import {ApiError, parseRequest} from '../errors.js';
import {appStoreReceiptReader} from './app_store.js';
import {playReceiptReader} from './google_play.js';
import {isFromThisMachine, readLocalReceipt} from './local_store.js';
import {
  describeState,
  recordPurchase,
  selectActivePurchases,
  summarizePremium,
} from './purchases.js';

const RECEIPT = z.discriminatedUnion('store', [
  z.object({store: z.literal('apple'), signedTransaction: z.string()}),
  z.object({
    store: z.literal('google'),
    purchaseData: z.string(),
    signature: z.string(),
  }),
  z.object({store: z.literal('local'), receipt: z.string()}),
]);

// Each reader works offline, and throws unless the receipt is in order.
const configuredReaders = ({appStore, play, localBilling}) => ({
  apple: appStore && appStoreReceiptReader(appStore),
  google: play && playReceiptReader(play),
  local: localBilling && readLocalReceipt,
});

export async function billingRoutes(app, {backend, guards}) {
  const readers = configuredReaders(backend.config);

  async function readReceipt(receipt, request) {
    const read = readers[receipt.store];
    if (!read || (receipt.store === 'local' && !isFromThisMachine(request))) {
      throw new ApiError('not_configured');
    }
    try {
      return await read(receipt, request.user.id);
    } catch {
      throw new ApiError('invalid_receipt');
    }
  }

  app.post('/billing/verify', {onRequest: guards.signedIn}, async request => {
    const userId = request.user.id;
    const receipt = parseRequest(RECEIPT, request.body);
    const answer = await readReceipt(receipt, request);
    const kept = await recordPurchase(
      backend.db,
      userId,
      receipt.store,
      answer,
    );
    const active = await selectActivePurchases(backend)
      .where('user_id', '=', userId)
      .execute();
    return {
      ...summarizePremium(active),
      state: describeState(kept, backend.now()),
    };
  });
}

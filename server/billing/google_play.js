import assert from 'node:assert/strict';
import {verify} from 'node:crypto';
import * as z from 'zod';
import {sha256} from '../secret.js';

const PURCHASED = 0;
const PENDING = 4;

export function playReceiptReader({packageName, productId, licenseKey}) {
  const schema = z.object({
    packageName: z.literal(packageName),
    productId: z.literal(productId),
    purchaseState: z.literal([PURCHASED, PENDING]),
    purchaseToken: z.string().min(1),
  });

  return ({purchaseData, signature}) => {
    assert(
      verify(
        'sha1',
        Buffer.from(purchaseData),
        licenseKey,
        Buffer.from(signature, 'base64'),
      ),
    );
    const purchase = schema.parse(JSON.parse(purchaseData));
    const id = sha256(purchase.purchaseToken);
    const isPaid = purchase.purchaseState === PURCHASED;
    // Play signs no time of change, but a purchase only goes from pending to paid.
    return {
      purchaseId: id,
      transactionId: id,
      revision: isPaid ? 1 : 0,
      state: isPaid ? 'paid' : 'pending',
      endsAt: null,
    };
  };
}

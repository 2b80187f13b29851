import {codedError} from '../utils/errors';
import {settings} from './settings';

let hasReceipt = false;

async function fixedReceipt() {
  if (!settings.localBilling) {
    throw codedError('unavailable');
  }
  hasReceipt = true;
  return {store: 'local', receipt: 'premium'};
}

// The local store, with fixed answers. `purchase` and `restore` resolve to the
// body of POST /billing/verify. `isPremium` is only the store's view: the
// backend decides what an account may do.
export const billing = {
  get isAvailable() {
    return settings.localBilling;
  },
  purchase: fixedReceipt,
  restore: fixedReceipt,
  isPremium: async () => hasReceipt,
};

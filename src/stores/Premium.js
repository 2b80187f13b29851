import {types} from 'mobx-state-tree';
import {billing} from '../device/billing';
import Account from './Account';

// The store sells premium, but only the backend can say that an account has it.
const Premium = types
  .model('Premium')
  .views(() => ({
    get is_unlocked() {
      return Account.user?.isPremium === true;
    },
  }))
  .actions(self => {
    // Resolves to the purchase's state: active, pending, expired or refunded.
    async function verify(getReceipt) {
      const {api} = Account;
      const {isPremium, premiumUntil, state} = await api.verifyPurchase(
        await getReceipt(),
      );
      await Account.updateUser({isPremium, premiumUntil});
      return state;
    }

    return {
      purchase: () => verify(() => billing.purchase()),
      restore: () => verify(() => billing.restore()),

      // Learns of a purchase on another device, then passes on the store's latest
      // word: that is how a renewal or a refund reaches the backend. Offline,
      // the last known answer stands.
      async check() {
        try {
          await Account.refresh();
          if (
            billing.isAvailable &&
            (self.is_unlocked || (await billing.isPremium()))
          ) {
            await self.restore();
          }
        } catch {}
      },

      async lapse() {
        await Account.updateUser({isPremium: false}).catch(() => {});
        await self.check();
      },
    };
  });

export default Premium.create();

import {types} from 'mobx-state-tree';
import {billing} from '../device/billing';
import Account from './Account';
import AccountData from './AccountData';
import {reportUnexpected} from './unexpected_errors';

// The store sells premium, but only the backend can say that an account has it.
const Premium = types
  .model('Premium')
  .views(self => ({
    get is_unlocked() {
      return Account.user?.isPremium === true;
    },
    // A backend that was restored from a backup may have forgotten the premium.
    get has_ended() {
      const hadPremium =
        Account.user?.hadPremium ||
        (Account.owns_data && AccountData.has_synced);
      return hadPremium && !self.is_unlocked;
    },
  }))
  .actions(self => {
    // Resolves to the purchase's state: active, pending, expired or refunded.
    async function verify(getReceipt) {
      const {api} = Account;
      const {isPremium, premiumUntil, state} = await api.verifyPurchase(
        await getReceipt(),
      );
      const hadPremium = isPremium || Account.user.hadPremium;
      await Account.updateUser({isPremium, premiumUntil, hadPremium});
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
        } catch (error) {
          reportUnexpected(error);
        }
      },

      async lapse() {
        await Account.updateUser({isPremium: false, hadPremium: true}).catch(
          reportUnexpected,
        );
        await self.check();
      },
    };
  });

export default Premium.create();

import {flow, types} from 'mobx-state-tree';
import {createAccountApi} from '../api/AccountApi';
import {baseURL, publicApi, send} from '../api/backend';
import {keepTokens} from '../api/token_pair';
import * as files from '../device/files';
import {readSecret, removeSecret, writeSecret} from '../device/secrets';
import {codedError} from '../utils/errors';
import AccountData from './AccountData';
import {reportUnexpected} from './unexpected_errors';

// Holds a sign-in, or only its `user` once the backend has refused it.
const SECRET = 'sign-in';

const SIGNED_OUT = {user: null, api: null, expired_user: null};

const Account = types
  .model('Account')
  .volatile(() => SIGNED_OUT)
  .views(self => ({
    get owns_data() {
      return self.user?.id === AccountData.owner_id;
    },
    // Signed in on a device that holds someone else's data, or nobody's.
    get must_choose() {
      return self.user !== null && !self.owns_data;
    },
    get faces_anothers_data() {
      return self.must_choose && AccountData.owner_id !== null;
    },
  }))
  .actions(self => {
    let tokens = null;
    let stored = null;

    function store(signIn) {
      stored = signIn;
      return writeSecret(SECRET, JSON.stringify(signIn));
    }

    function open(signIn) {
      stored = signIn;
      tokens = keepTokens({
        publicApi,
        signIn,
        save: self.save,
        onRefused: self.expire,
      });
      self.api = createAccountApi({send, tokens, files, baseURL});
      self.user = signIn.user;
      self.expired_user = null;
    }

    function close() {
      tokens?.end();
      tokens = null;
      Object.assign(self, SIGNED_OUT);
    }

    return {
      // A locked keychain must not keep anyone from their notes.
      load: flow(function* () {
        const secret = yield readSecret(SECRET).catch(reportUnexpected);
        const signIn = JSON.parse(secret ?? null);
        if (signIn?.refreshToken) {
          open(signIn);
        } else {
          Object.assign(self, SIGNED_OUT, {expired_user: signIn?.user ?? null});
        }
      }),

      // `route` is 'register', 'login' or 'platform'.
      signIn: flow(function* (route, body) {
        const signIn = yield publicApi[route](body);
        close();
        yield AccountData.claimIfEmpty(signIn.user.id);
        yield store(signIn);
        open(signIn);
      }),

      save(signIn) {
        self.user = signIn.user;
        return store(signIn);
      },

      updateUser: changes =>
        self.save({...stored, user: {...self.user, ...changes}}),

      // The reply tells whether the account has premium by now.
      refresh: () => tokens.refresh(),

      expire() {
        const {user} = self;
        close();
        self.expired_user = user;
        return store({user});
      },

      signOut() {
        close();
        return removeSecret(SECRET);
      },

      // Nobody stays signed in over another account's work: whatever they
      // changed would reach that account at its next sign-in.
      async cancelIfUndecided() {
        if (self.faces_anothers_data) {
          await self.signOut();
        }
      },

      // Its screen stays open when the sign-in ends.
      async changePassword(passwords) {
        if (!self.api) {
          throw codedError('signed_out');
        }
        await self.api.changePassword(passwords);
      },

      // What is on this device stays, and then belongs to nobody.
      deleteAccount: flow(function* () {
        const ownedData = self.owns_data;
        yield self.api.deleteAccount();
        yield self.signOut();
        if (ownedData) {
          yield AccountData.disown();
        }
      }),
    };
  });

export default Account.create();

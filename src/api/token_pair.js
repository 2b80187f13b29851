import {codedError} from '../utils/errors';

// The tokens of one sign-in, from its first pair until it ends. `save` stores a
// renewed sign-in; `onRefused` is called when the backend no longer knows this one.
export function keepTokens({publicApi, signIn, save, onRefused}) {
  let pair = signIn;
  let refreshing = null;
  let hasEnded = false;

  // A reply to an earlier sign-in must never be taken for the present one's.
  async function whileOpen(call) {
    const check = () => {
      if (hasEnded) {
        throw codedError('cancelled');
      }
    };
    check();
    return call().finally(check);
  }

  async function renew() {
    try {
      const renewed = await whileOpen(() =>
        publicApi.refresh(pair.refreshToken),
      );
      await save(renewed);
      pair = renewed;
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      hasEnded = true;
      await onRefused();
      throw codedError('signed_out');
    }
  }

  const refresh = () =>
    (refreshing ??= renew().finally(() => (refreshing = null)));

  return {
    refresh,

    // Resolves once no refresh is under way.
    idle: () => whileOpen(() => Promise.allSettled([refreshing])),

    // Runs `call(accessToken)`. After a 401 it refreshes once and runs it again.
    async authorized(call) {
      const attempt = () => whileOpen(() => call(pair.accessToken));
      const used = pair;
      try {
        return await attempt();
      } catch (error) {
        if (error.status !== 401) {
          throw error;
        }
      }
      if (used === pair) {
        await refresh();
      }
      return attempt();
    },

    // Signing out works offline too. The backend's record then expires unused.
    end() {
      hasEnded = true;
      publicApi.logout(pair.refreshToken).catch(() => {});
    },
  };
}

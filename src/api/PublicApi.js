import {SIGN_IN} from './replies';

// The routes that need no access token.
export function createPublicApi(send) {
  const post = (url, data, reply) => send({method: 'post', url, data, reply});
  return {
    register: credentials => post('/auth/register', credentials, SIGN_IN),
    login: credentials => post('/auth/login', credentials, SIGN_IN),
    platform: identity => post('/auth/platform', identity, SIGN_IN),
    refresh: refreshToken => post('/auth/refresh', {refreshToken}, SIGN_IN),
    logout: refreshToken => post('/auth/logout', {refreshToken}),
    reportCrash: report => post('/crash', report),
  };
}

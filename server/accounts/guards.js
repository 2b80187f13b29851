import {ApiError} from '../errors.js';

// `onRequest` hooks, so that they refuse a request before its body is read.
export function createGuards(signIns) {
  async function signedIn(request) {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    request.user = token && (await signIns.userOfAccessToken(token));
    if (!request.user) {
      throw new ApiError('unauthorized');
    }
  }

  async function premium(request) {
    await signedIn(request);
    if (!request.user.isPremium) {
      throw new ApiError('premium_required');
    }
  }

  return {signedIn, premium};
}

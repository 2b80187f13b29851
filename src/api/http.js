import axios from 'axios';
import {codedError} from '../utils/errors';

const TIMEOUT_MS = 30_000;

const CODES = {
  401: 'unauthorized',
  413: 'too_large',
  429: 'rate_limited',
  // A network that wants its own sign-in first.
  511: 'bad_reply',
};

// For a failure that lacks the backend's own code, as a proxy's does.
export const codeOfStatus = status =>
  CODES[status] ?? (status >= 500 ? 'unavailable' : 'bad_reply');

// An axios error holds the request's tokens and body. This keeps none of it.
function plainError(error) {
  if (axios.isCancel(error)) {
    return codedError('cancelled');
  }
  if (!error.response?.status) {
    return codedError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  }
  const {status, data, headers} = error.response;
  const code = String(data?.error?.code ?? '');
  return codedError(/^[a-z_]{1,40}$/.test(code) ? code : codeOfStatus(status), {
    status,
    retryAfter: Number(headers['retry-after']) || 0,
  });
}

export const bearer = token => ({Authorization: `Bearer ${token}`});

// Returns `send(request)`, which takes axios' options and resolves to the body.
// A hotel's Wi-Fi answers 200 too, so the body must fit the schema `reply`, and
// without one the status must be 204.
export function createSender(baseURL) {
  const client = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });
  return async function send({reply, ...request}) {
    const {data, status} = await client.request(request).catch(error => {
      throw plainError(error);
    });
    if (reply ? !reply.safeParse(data).success : status !== 204) {
      throw codedError('bad_reply');
    }
    return data;
  };
}

import http from 'node:http';
import {inspect} from 'node:util';
import {createAccountApi} from '../../src/api/AccountApi';
import {createSender} from '../../src/api/http';
import {createPublicApi} from '../../src/api/PublicApi';
import {keepTokens} from '../../src/api/token_pair';
import {codedError} from '../../src/utils/errors';
import {serverForTests} from '../sync/device';

const server = serverForTests();

// A sign-in whose access token the backend no longer takes.
async function expiredSignIn(network = (request, send) => send(request)) {
  const account = await server.registerPremium();
  const deliver = createSender(server.url);
  const calls = [];
  const send = request => calls.push(request.url) && network(request, deliver);
  const onRefused = jest.fn();
  const tokens = keepTokens({
    publicApi: createPublicApi(send),
    signIn: {...account, accessToken: 'expired'},
    save: () => calls.push('saved'),
    onRefused,
  });
  const api = createAccountApi({send, tokens});
  const pull = () => api.pull({limit: 1});
  return {account, calls, onRefused, tokens, pull};
}

test('calls that meet a 401 share one refresh, saved before they retry', async () => {
  const {calls, pull} = await expiredSignIn();
  await Promise.all([pull(), pull()]);
  expect(calls).toEqual([
    '/sync/pull',
    '/sync/pull',
    '/auth/refresh',
    'saved',
    '/sync/pull',
    '/sync/pull',
  ]);
});

test('a refused refresh asks for sign-in, and ends the calls', async () => {
  const {account, calls, onRefused, pull} = await expiredSignIn();
  await server.post('/auth/logout', {refreshToken: account.refreshToken});
  await expect(pull()).rejects.toMatchObject({code: 'signed_out'});
  await expect(pull()).rejects.toMatchObject({code: 'cancelled'});
  expect(onRefused).toHaveBeenCalledTimes(1);
  expect(calls).toEqual(['/sync/pull', '/auth/refresh']);
});

test('a refresh whose reply is lost signs nobody out', async () => {
  let losses = 1;
  const {onRefused, pull} = await expiredSignIn(async (request, send) => {
    const reply = await send(request);
    if (request.url === '/auth/refresh' && losses-- > 0) {
      throw codedError('timeout');
    }
    return reply;
  });
  await expect(pull()).rejects.toMatchObject({code: 'timeout'});
  await expect(pull()).resolves.toMatchObject({rows: []});
  expect(onRefused).not.toHaveBeenCalled();
});

test('a refresh that is under way at sign-out is neither saved nor used', async () => {
  const {calls, tokens, pull} = await expiredSignIn(async (request, send) => {
    const reply = await send(request);
    if (request.url === '/auth/refresh') {
      tokens.end();
    }
    return reply;
  });
  await expect(pull()).rejects.toMatchObject({code: 'cancelled'});
  expect(calls).toEqual(['/sync/pull', '/auth/refresh', '/auth/logout']);
});

test.each([
  ['unreachable', response => response.destroy()],
  ['timeout', () => {}],
  ['bad_reply', response => response.end('<p>Hotel Wi-Fi: secret</p>')],
  ['unavailable', response => response.writeHead(502).end('secret')],
  ['bad_reply', response => response.writeHead(511).end('secret')],
  ['bad_reply', response => response.writeHead(403).end('secret')],
  ['too_large', response => response.writeHead(413).end('secret')],
  ['rate_limited', response => response.writeHead(429).end()],
])('the error "%s" holds no token and no text', async (code, answer) => {
  const proxy = http.createServer((_, response) => answer(response));
  await new Promise(resolve => proxy.listen(0, '127.0.0.1', resolve));
  const send = createSender(`http://127.0.0.1:${proxy.address().port}`);
  const timeout = code === 'timeout' ? 50 : 60_000;
  const error = await createPublicApi(request => send({...request, timeout}))
    .refresh('secret')
    .catch(failure => failure);
  proxy.closeAllConnections();
  proxy.close();

  expect(error.code).toBe(code);
  expect(inspect(error, {depth: null, showHidden: true})).not.toMatch(/secret/);
});

test('a Wi-Fi page’s 200 is not taken for a success that has no body', async () => {
  const portal = http.createServer((_, response) => response.end('<p>Hotel'));
  await new Promise(resolve => portal.listen(0, '127.0.0.1', resolve));
  const api = createAccountApi({
    send: createSender(`http://127.0.0.1:${portal.address().port}`),
    tokens: {authorized: call => call('token')},
  });
  const errors = await Promise.all(
    [api.deleteAccount(), api.changePassword({})].map(call =>
      call.catch(error => error.code),
    ),
  );
  portal.closeAllConnections();
  portal.close();
  expect(errors).toEqual(['bad_reply', 'bad_reply']);
});

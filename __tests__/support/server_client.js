import {randomUUID} from 'node:crypto';

export const PASSWORD = 'a long enough password';

// Plain HTTP calls to a backend. `nextUrl` is asked before each, so that the
// calls can take turns among several instances.
export function clientOf(nextUrl) {
  // `json` is sent as JSON, `body` as it is. The reply's `body` is parsed JSON,
  // or else a Buffer.
  async function call(method, path, {token, json, body, headers} = {}) {
    const response = await fetch(nextUrl() + path, {
      method,
      body: body ?? JSON.stringify(json),
      duplex: 'half',
      redirect: 'manual',
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(json !== undefined && {'content-type': 'application/json'}),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson && bytes.length > 0 ? JSON.parse(bytes) : bytes,
    };
  }

  const post = (path, json, options) => call('POST', path, {json, ...options});

  // A `SignIn` reply with its user's calls. Set `accessToken` after a refresh.
  function signedIn(signIn) {
    const account = {
      ...signIn,
      call: (method, path, options) =>
        call(method, path, {token: account.accessToken, ...options}),
      verify: (json, options) =>
        account.call('POST', '/billing/verify', {json, ...options}),
      // `receipt` is premium, expired or refunded.
      buy: receipt => account.verify({store: 'local', receipt}),
      push: (...items) => account.call('POST', '/sync/push', {json: {items}}),
      pull: query =>
        account.call('GET', `/sync/pull?${new URLSearchParams(query)}`),
      async pullAll(query = {}) {
        const {body} = await account.pull({limit: 2000, ...query});
        if (!body.hasMore) {
          return body;
        }
        const rest = await account.pullAll({...query, since: body.next});
        return {...rest, rows: [...body.rows, ...rest.rows]};
      },
      upload: (id, body) =>
        account.call('PUT', `/files/${id}`, {
          body,
          headers: {'content-type': 'application/octet-stream'},
        }),
      download: id => account.call('GET', `/files/${id}`),
    };
    return account;
  }

  // Resolves to {email, password, accessToken, refreshToken, user, ...calls}.
  async function register({
    email = `${randomUUID()}@example.com`,
    password = PASSWORD,
  } = {}) {
    const {status, body} = await post('/auth/register', {email, password});
    if (status !== 201) {
      throw new Error(`Registering gave ${status}`);
    }
    return signedIn({...body, email, password});
  }

  async function registerPremium(credentials) {
    const account = await register(credentials);
    account.user.isPremium = (await account.buy('premium')).body.isPremium;
    return account;
  }

  return {call, post, signedIn, register, registerPremium};
}

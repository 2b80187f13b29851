import {generateKeyPair, sign} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {promisify} from 'node:util';

const PROVIDERS = {
  apple: {
    iss: 'https://appleid.apple.com',
    aud: 'com.example.feedback.web',
    responseType: 'code id_token',
    cancelError: 'user_cancelled_authorize',
  },
  google: {
    iss: 'https://accounts.google.com',
    aud: 'feedback.apps.example.com',
    responseType: 'id_token',
    cancelError: 'access_denied',
  },
};

const encode = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

// Signed without jose, so that the backend's library is not checked against itself.
export function signJws(header, payload, key) {
  const signed = `${encode(header)}.${encode(payload)}`;
  const signature = sign('sha256', Buffer.from(signed), {
    key,
    dsaEncoding: 'ieee-p1363',
  });
  return `${signed}.${signature.toString('base64url')}`;
}

const form = (action, label, fields) =>
  `<form method="post" action="${action}">${Object.entries(fields)
    .map(
      ([name, value]) =>
        `<input type="hidden" name="${name}" value="${value}">`,
    )
    .join('')}<button>${label}</button></form>`;

// A loopback stand-in for Apple and Google, for Jest and Playwright alike.
// Start the backend with `env`. The sign-in page has the buttons "Continue" and
// "Cancel", and signs in whoever `person` says.
export async function startTokenIssuer() {
  const {publicKey, privateKey} = await promisify(generateKeyPair)('rsa', {
    modulusLength: 2048,
  });
  const header = {alg: 'RS256', kid: 'test'};
  const keySet = {keys: [{...publicKey.export({format: 'jwk'}), ...header}]};
  const person = {sub: 'writer-a', email: 'writer-a@example.com'};

  function issueToken(
    provider,
    claims,
    {key = privateKey, ...headerChanges} = {},
  ) {
    const {iss, aud} = PROVIDERS[provider];
    const iat = Math.floor(Date.now() / 1000);
    return signJws(
      {...header, ...headerChanges},
      {
        iss,
        aud,
        iat,
        exp: iat + 600,
        ...person,
        email_verified: true,
        ...claims,
      },
      key,
    );
  }

  function signInPage(provider, query) {
    const {aud, responseType, cancelError} = PROVIDERS[provider];
    const {redirect_uri, state, nonce} = query;
    const isInOrder =
      query.client_id === aud &&
      query.response_type === responseType &&
      query.response_mode === 'form_post' &&
      nonce;
    return isInOrder
      ? form(redirect_uri, 'Continue', {
          state,
          id_token: issueToken(provider, {nonce}),
        }) + form(redirect_uri, 'Cancel', {state, error: cancelError})
      : 'invalid_request';
  }

  const server = createServer((request, response) => {
    const {pathname, searchParams} = new URL(request.url, 'http://issuer');
    const page = pathname.slice(1);
    if (page === 'keys') {
      response
        .setHeader('content-type', 'application/json')
        .end(JSON.stringify(keySet));
    } else if (page in PROVIDERS) {
      response
        .setHeader('content-type', 'text/html')
        .end(signInPage(page, Object.fromEntries(searchParams)));
    } else {
      // A browser asks for an icon, and would log a 404 as an error.
      response.writeHead(204).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    url,
    person,
    issueToken,
    env: Object.fromEntries(
      Object.entries(PROVIDERS).flatMap(([name, {aud}]) => [
        [`${name.toUpperCase()}_CLIENT_IDS`, aud],
        [`${name.toUpperCase()}_AUTHORIZE_URL`, `${url}/${name}`],
        [`${name.toUpperCase()}_KEYS_URL`, `${url}/keys`],
      ]),
    ),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

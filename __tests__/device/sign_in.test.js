import {createHash} from 'node:crypto';
import {AppState, Linking} from 'react-native';
import {requestIdentity} from '../../src/device/sign_in';
import {ANSWER_GRACE_MS} from '../../src/device/sign_in_attempt';

jest.mock('../../src/device/settings', () => ({
  settings: {serverUrl: 'https://feedback.example.com'},
}));

const listeners = {url: new Set(), change: new Set()};
const emit = (type, event) =>
  listeners[type].forEach(listener => listener(event));
const startUrl = () => new URL(Linking.openURL.mock.lastCall[0]);
const nonceHash = () => startUrl().searchParams.get('nonceHash');
const comeBackWith = (query, hash = nonceHash()) =>
  emit('url', {url: `writerfeedback://identity?nonceHash=${hash}&${query}`});

beforeEach(() => {
  jest.useFakeTimers();
  Linking.openURL.mockResolvedValue(true);
  for (const source of [Linking, AppState]) {
    source.addEventListener.mockImplementation((type, listener) => {
      listeners[type].add(listener);
      return {remove: () => listeners[type].delete(listener)};
    });
  }
});

afterEach(() => jest.useRealTimers());

test('opens the backend with a hash, and returns the token with its nonce', async () => {
  const pending = requestIdentity('apple');
  expect(startUrl().href).toBe(
    `https://feedback.example.com/auth/platform/start?provider=apple&client=phone&nonceHash=${nonceHash()}`,
  );
  comeBackWith('identityToken=a.b-_.c');
  const identity = await pending;
  expect(identity).toEqual({
    provider: 'apple',
    identityToken: 'a.b-_.c',
    nonce: expect.stringMatching(/^[\w-]{43}$/),
  });
  expect(createHash('sha256').update(identity.nonce).digest('hex')).toBe(
    nonceHash(),
  );
  expect(listeners.url.size + listeners.change.size).toBe(0);
});

test('ignores the answer to another attempt, and other links', async () => {
  const pending = requestIdentity('google');
  comeBackWith('identityToken=other', '0'.repeat(64));
  emit('url', {url: 'writerfeedback://identity?%zz'});
  emit('url', {
    url: `https://example.com/?nonceHash=${nonceHash()}&identityToken=other`,
  });
  comeBackWith('identityToken=own');
  expect((await pending).identityToken).toBe('own');
});

test('gives null when the user cancels at the provider', async () => {
  const pending = requestIdentity('google');
  comeBackWith('error=cancelled');
  expect(await pending).toBeNull();
});

test('gives null when the user comes back without finishing', async () => {
  const pending = requestIdentity('google');
  emit('change', 'background');
  emit('change', 'active');
  jest.advanceTimersByTime(ANSWER_GRACE_MS);
  expect(await pending).toBeNull();
});

test('keeps waiting when the user only passes through the app', async () => {
  const pending = requestIdentity('google');
  emit('change', 'active');
  emit('change', 'background');
  jest.advanceTimersByTime(10 * ANSWER_GRACE_MS);
  emit('change', 'active');
  jest.advanceTimersByTime(ANSWER_GRACE_MS - 1);
  comeBackWith('identityToken=late');
  expect((await pending).identityToken).toBe('late');
});

test('fails when the provider does, or no browser opens', async () => {
  const pending = requestIdentity('apple');
  comeBackWith('error=failed');
  await expect(pending).rejects.toMatchObject({code: 'sign_in_failed'});

  Linking.openURL.mockRejectedValue(new Error('No Activity found'));
  await expect(requestIdentity('apple')).rejects.toMatchObject({
    code: 'sign_in_failed',
  });
  expect(listeners.url.size + listeners.change.size).toBe(0);
});
